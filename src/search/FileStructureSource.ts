import PQueue from 'p-queue';
import type { Rect } from '../domain/geometry/geometry';
import { getSourceRect } from '../domain/geometry/pageGeometry';
import { PageCache } from '../domain/PageCache';
import type { OutlineItem } from '../domain/pdfContent';
import { analysePage, NEIGHBOUR_OFFSETS } from '../domain/structure/analysePage';
import {
  buildOutline,
  isAmbiguousHeading,
  listHeadings,
  type Heading,
} from '../domain/structure/headings';
import type { PageStructure } from '../domain/structure/pageStructure';
import { readPageLines, type PageLines } from '../domain/structure/textLines';
import { throwIfAborted, type TaskOptions } from '../domain/task';
import type { TextLayout } from '../domain/text/textLayout';
import { runInTimeSlice } from '../domain/timeSlices';
import type { PdfDocument } from '../engine/PdfDocument';
import { hasPdfErrorCode } from '../engine/rpc/types';
import type { PageTextSource } from './PageTextSource';

type StructurePdf = Pick<
  PdfDocument,
  'pageCount' | 'getPageGeometries' | 'getGraphics' | 'getContentBounds' | 'findHeadings'
>;

const BATCH_PAGE_COUNT = 24;
const CONCURRENT_BATCH_COUNT = 4;
/** Bounds the time of an outline for slides, on which no heading precedes a paragraph. */
const MAX_RENDERED_PAGE_COUNT = 24;

/**
 * The layout analysis of one open PDF, by the file's page indexes and in source points. A result
 * lasts as long as `textSource` keeps the page's layout, so it follows a change of the text.
 */
export class FileStructureSource {
  private readonly linesByLayout = new WeakMap<TextLayout, PageLines>();
  private readonly structuresByLayout = new WeakMap<TextLayout, Promise<PageStructure>>();
  private readonly contentBounds: PageCache<Rect | null>;
  /** Per batch, what the engine found in the file's own text. */
  private readonly headingsByBatch = new Map<number, (Heading[] | null)[]>();

  constructor(
    private readonly pdf: StructurePdf,
    private readonly textSource: Pick<PageTextSource, 'loadLayout'>,
  ) {
    this.contentBounds = new PageCache(pdf.pageCount, (pageIndex) =>
      pdf.getContentBounds(pageIndex),
    );
  }

  async loadStructure(pageIndex: number): Promise<PageStructure> {
    const layout = await this.textSource.loadLayout(pageIndex);
    const structure = this.structuresByLayout.get(layout) ?? this.analysePage(pageIndex, true);
    this.structuresByLayout.set(layout, structure);
    return structure.catch((error: unknown) => {
      this.structuresByLayout.delete(layout);
      throw error;
    });
  }

  loadContentBounds(pageIndex: number): Promise<Rect | null> {
    return this.contentBounds.loadValue(pageIndex);
  }

  async deriveOutline({ signal, onProgress }: TaskOptions = {}): Promise<OutlineItem[]> {
    let readPageCount = 0;
    const addReadPages = (pageCount: number): void => {
      readPageCount += pageCount;
      onProgress?.(readPageCount / this.pdf.pageCount);
    };
    addReadPages(0);
    const queue = new PQueue({ concurrency: CONCURRENT_BATCH_COUNT });
    const batchCount = Math.ceil(this.pdf.pageCount / BATCH_PAGE_COUNT);
    const batches = await queue.addAll(
      Array.from({ length: batchCount }, (_, index) => async () => {
        const pages = await this.loadBatch(index, signal);
        addReadPages(pages.filter((page) => page !== null).length);
        return pages;
      }),
    );
    const headings: Heading[] = [];
    let renderedPageCount = 0;
    for (const [pageIndex, fileHeadings] of batches.flat().entries()) {
      throwIfAborted(signal);
      let pageHeadings = fileHeadings ?? (await this.loadHeadings(pageIndex, false));
      if (pageHeadings.some(isAmbiguousHeading) && renderedPageCount++ < MAX_RENDERED_PAGE_COUNT)
        pageHeadings = await this.loadHeadings(pageIndex, true);
      headings.push(...pageHeadings);
      if (fileHeadings === null) addReadPages(1);
    }
    return buildOutline(headings);
  }

  private async loadBatch(batchIndex: number, signal?: AbortSignal): Promise<(Heading[] | null)[]> {
    throwIfAborted(signal);
    const startIndex = batchIndex * BATCH_PAGE_COUNT;
    const pageCount = Math.min(BATCH_PAGE_COUNT, this.pdf.pageCount - startIndex);
    const pages =
      this.headingsByBatch.get(batchIndex) ??
      (await skipFailedPage(this.pdf.findHeadings(startIndex, pageCount, { signal }))) ??
      new Array<null>(pageCount).fill(null);
    this.headingsByBatch.set(batchIndex, pages);
    return pages;
  }

  private async loadHeadings(pageIndex: number, hasGraphics: boolean): Promise<Heading[]> {
    const structure = await skipFailedPage(
      hasGraphics ? this.loadStructure(pageIndex) : this.analysePage(pageIndex, false),
    );
    return structure ? listHeadings(structure, pageIndex) : [];
  }

  private async loadLines(pageIndex: number): Promise<PageLines & { layout: TextLayout }> {
    const layout = await this.textSource.loadLayout(pageIndex);
    const lines = await runInTimeSlice(
      () => this.linesByLayout.get(layout) ?? readPageLines(layout),
    );
    this.linesByLayout.set(layout, lines);
    return { ...lines, layout };
  }

  private async analysePage(pageIndex: number, hasGraphics: boolean): Promise<PageStructure> {
    const { pdf } = this;
    const page = await this.loadLines(pageIndex);
    const neighbourIndexes = NEIGHBOUR_OFFSETS.map((offset) => pageIndex + offset).filter(
      (index) => page.lines.length > 0 && index >= 0 && index < pdf.pageCount,
    );
    const textRects = page.lines.map((line) => line.pageRect);
    const [[geometry], graphics, neighbours] = await Promise.all([
      pdf.getPageGeometries(pageIndex, 1),
      hasGraphics ? pdf.getGraphics(pageIndex, textRects) : [],
      Promise.all(neighbourIndexes.map((index) => skipFailedPage(this.loadLines(index)))),
    ]);
    // A page without text is upright as it is displayed.
    const { rotation } = geometry;
    return runInTimeSlice(() =>
      analysePage({
        ...page,
        ...(page.lines.length === 0 && { rotation, direction: rotation }),
        graphics,
        pageRect: getSourceRect(geometry),
        neighbourLines: neighbours.flatMap((neighbour) => neighbour?.lines ?? []),
      }),
    );
  }
}

/** Resolves to null for a page that cannot be read. The view of that page shows its error. */
async function skipFailedPage<Value>(request: Promise<Value>): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (hasPdfErrorCode(error, 'PAGE_FAILED', 'PAGE_TOO_LARGE', 'STREAM_TOO_LARGE')) return null;
    throw error;
  }
}
