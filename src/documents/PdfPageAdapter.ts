import { mapAnnotation } from '../domain/comments/embeddedMark';
import type { Page } from '../domain/entities';
import type { Form, WidgetLocation } from '../domain/forms/formField';
import { mapSourcePoint, mapSourceRect, splitSourceRect } from '../domain/geometry/sourceMapping';
import type { Destination, EmbeddedAnnotation, PdfLink } from '../domain/pdfContent';
import type { SearchablePage } from '../domain/text/pageText';
import { createTextLayout, type TextLayout } from '../domain/text/textLayout';
import type { PdfDocument } from '../engine/PdfDocument';
import type { PageTextSource } from '../search/PageTextSource';
import { createStructureSource, type PageStructureSource } from './PageStructureSource';
import type { PdfSession } from './PdfSessions';

export type DocumentPdf = Pick<
  PdfDocument,
  | 'pageCount'
  | 'getFormInfo'
  | 'readForm'
  | 'renderTile'
  | 'getDarkRegions'
  | 'getLinks'
  | 'getOutline'
  | 'getPageLabels'
  | 'getEmbeddedAnnotations'
>;

const PAPER_TEXT: SearchablePage = { text: '', blocks: [] };
const PAPER_LAYOUT = createTextLayout([]);

/** Each added page or gap replaces the adapter, and must not parse the form again. */
const formsByPdf = new WeakMap<PdfDocument, Form>();

async function loadForm(pdf: PdfDocument): Promise<Form> {
  const form = formsByPdf.get(pdf) ?? (await pdf.readForm());
  formsByPdf.set(pdf, form);
  return form;
}

function mapLayout(page: Page, layout: TextLayout): TextLayout {
  if (!page.space?.gaps.length) return layout;
  const boxes = [...layout.boxes];
  for (let index = 0; index < boxes.length; index += 4) {
    const [x, y, width, height] = boxes.slice(index, index + 4);
    const rect = mapSourceRect(page, { x, y, width, height });
    [boxes[index], boxes[index + 1]] = [rect.x, rect.y];
  }
  return { ...layout, boxes };
}

function mapBlocks(page: Page, pageText: SearchablePage): SearchablePage {
  const blocks = pageText.blocks.map((block) => ({
    ...block,
    rect: block.isInPagePoints ? block.rect : mapSourceRect(page, block.rect),
  }));
  return { ...pageText, blocks };
}

/**
 * Presents a file as the document's `pages`: `pdf` and `textSource` use indexes into `pages`, and
 * page points. Only tiles stay in source points. `pages` must hold each page of the file
 * once, in the file's order. Whatever caches a result by page index must not outlive the adapter.
 */
export class PdfPageAdapter {
  readonly pdf: DocumentPdf;
  readonly textSource: PageTextSource;
  readonly structureSource: PageStructureSource;
  private readonly pageIndexesByPdfIndex: number[] = [];

  constructor(
    file: Pick<PdfSession, 'pdf' | 'textSource'>,
    private readonly pages: readonly Page[],
    /** For a tile request without `hiddenRanks`. */
    private readonly loadHiddenRanks?: (pageId: string) => Promise<readonly number[]>,
  ) {
    pages.forEach(({ pdfPageIndex = null }, pageIndex) => {
      if (pdfPageIndex !== null) this.pageIndexesByPdfIndex[pdfPageIndex] = pageIndex;
    });
    this.pdf = this.adaptPdf(file.pdf);
    this.textSource = this.adaptTextSource(file.textSource);
    this.structureSource = createStructureSource(file, pages, this.textSource);
  }

  private adaptPdf(pdf: PdfDocument): DocumentPdf {
    return {
      pageCount: this.pages.length,
      getFormInfo: () => pdf.getFormInfo(),
      getEmbeddedAnnotations: async (startIndex, count, options) => {
        const pages = this.pages.slice(startIndex, startIndex + count);
        const pdfIndexes = pages.flatMap((page) => page.pdfPageIndex ?? []);
        if (pdfIndexes.length === 0) return [];
        const annotations = await pdf.getEmbeddedAnnotations(
          pdfIndexes[0],
          pdfIndexes.length,
          options,
        );
        return annotations.map((annotation) => this.mapAnnotation(annotation));
      },
      renderTile: async (request, options) => {
        const pageIndex = this.requirePdfIndex(request.pageIndex);
        const hiddenRanks =
          request.hiddenRanks ?? (await this.loadHiddenRanks?.(this.pages[request.pageIndex].id));
        return pdf.renderTile({ ...request, pageIndex, hiddenRanks }, options);
      },
      getDarkRegions: async (pageIndex, options) =>
        this.readPage(pageIndex, [], async (pdfIndex, page) =>
          (await pdf.getDarkRegions(pdfIndex, options)).flatMap((rect) =>
            splitSourceRect(page, rect),
          ),
        ),
      getLinks: async (pageIndex, options) =>
        this.readPage(pageIndex, [], async (pdfIndex, page) =>
          (await pdf.getLinks(pdfIndex, options)).flatMap((link) => this.mapLink(page, link)),
        ),
      getOutline: async (options) =>
        (await pdf.getOutline(options)).map((item) => ({
          ...item,
          destination: item.destination && this.mapDestination(item.destination),
        })),
      getPageLabels: async (options) => {
        const labels = await pdf.getPageLabels(options);
        return (
          labels &&
          this.pages.map((_, index) => this.readPage(index, '', (pdfIndex) => labels[pdfIndex]))
        );
      },
      readForm: async () => this.mapForm(await loadForm(pdf)),
    };
  }

  private adaptTextSource(source: PageTextSource): PageTextSource {
    // A selection drag requests the layout at each pointer sample.
    const mappedLayouts = new WeakMap<TextLayout, TextLayout>();
    const getMappedLayout = (page: Page, layout: TextLayout): TextLayout => {
      const mappedLayout = mappedLayouts.get(layout) ?? mapLayout(page, layout);
      mappedLayouts.set(layout, mappedLayout);
      return mappedLayout;
    };
    return {
      indexMissingPages: (...args) => source.indexMissingPages(...args),
      getCoverage: () => source.getCoverage(),
      resetFailedPages: () => source.resetFailedPages(),
      subscribe: (listener) =>
        source.subscribe((pdfIndex) => listener(this.pageIndexesByPdfIndex[pdfIndex])),
      searchPages: (foldedQuery, signal, onProgress) =>
        source.searchPages(foldedQuery, signal, ({ pages, fraction }) =>
          onProgress({ pages: pages.map((hits) => this.mapPageIndex(hits)), fraction }),
        ),
      findPageBreakMatches: async (foldedQuery) =>
        (await source.findPageBreakMatches(foldedQuery)).map((match) => ({
          ...this.mapPageIndex(match),
          nextPageIndex: this.pageIndexesByPdfIndex[match.nextPageIndex],
        })),
      loadPageText: async (pageIndex) =>
        this.readPage(pageIndex, PAPER_TEXT, async (pdfIndex, page) =>
          mapBlocks(page, await source.loadPageText(pdfIndex)),
        ),
      loadLayout: (pageIndex) => {
        const layout = this.readPage(
          pageIndex,
          Promise.resolve(PAPER_LAYOUT),
          async (pdfIndex, page) => getMappedLayout(page, await source.loadLayout(pdfIndex)),
        );
        // A caller that only prefetches may ignore the promise.
        void Promise.allSettled([layout]);
        return layout;
      },
      getLoadedLayout: (pageIndex) =>
        this.readPage(pageIndex, PAPER_LAYOUT, (pdfIndex, page) => {
          const layout = source.getLoadedLayout(pdfIndex);
          return layout && getMappedLayout(page, layout);
        }),
    };
  }

  private readPage<PaperResult, Result>(
    pageIndex: number,
    paperResult: PaperResult,
    readPdfPage: (pdfIndex: number, page: Page) => Result,
  ): PaperResult | Result {
    const page = this.pages[pageIndex];
    return page.paperStyle === null ? readPdfPage(page.pdfPageIndex, page) : paperResult;
  }

  private requirePdfIndex(pageIndex: number): number {
    const { pdfPageIndex = null } = this.pages[pageIndex];
    if (pdfPageIndex === null)
      throw new TypeError(`pageIndex ${pageIndex} is paper, not a PDF page`);
    return pdfPageIndex;
  }

  private mapPageIndex<Value extends { readonly pageIndex: number }>(value: Value): Value {
    return { ...value, pageIndex: this.pageIndexesByPdfIndex[value.pageIndex] };
  }

  private getPdfPage(pdfIndex: number): Page {
    return this.pages[this.pageIndexesByPdfIndex[pdfIndex]];
  }

  private mapDestination({ pageIndex, point }: Destination): Destination {
    return this.mapPageIndex({
      pageIndex,
      point: point && mapSourcePoint(this.getPdfPage(pageIndex), point),
    });
  }

  private mapLink(page: Page, link: PdfLink): PdfLink[] {
    const target =
      link.target.type === 'internal'
        ? { ...link.target, destination: this.mapDestination(link.target.destination) }
        : link.target;
    return splitSourceRect(page, link.rect).map((rect) => ({ rect, target }));
  }

  private mapAnnotation(annotation: EmbeddedAnnotation): EmbeddedAnnotation {
    const { space } = this.getPdfPage(annotation.pageIndex);
    return this.mapPageIndex(mapAnnotation(space, annotation));
  }

  private mapForm(form: Form): Form {
    const mapWidget = <Widget extends WidgetLocation>(widget: Widget): Widget => {
      const rect = mapSourceRect(this.getPdfPage(widget.pageIndex), widget.rect);
      return this.mapPageIndex({ ...widget, rect, sourceRect: widget.rect });
    };
    return {
      ...form,
      fields: form.fields.map((field) => ({ ...field, widgets: field.widgets.map(mapWidget) })),
      signatureWidgets: form.signatureWidgets.map(mapWidget),
    };
  }
}
