import type { Page } from '../domain/entities';
import { getRectUnion, type Rect } from '../domain/geometry/geometry';
import { mapSourcePoint, splitSourceRect } from '../domain/geometry/sourceMapping';
import type { OutlineItem } from '../domain/pdfContent';
import type { PageStructure } from '../domain/structure/pageStructure';
import type { TaskOptions } from '../domain/task';
import { createTextLayout } from '../domain/text/textLayout';
import { FileStructureSource } from '../search/FileStructureSource';
import type { PageTextSource } from '../search/PageTextSource';
import type { PdfSession } from './PdfSessions';

/** The layout analysis of one document's pages. */
export interface PageStructureSource {
  loadStructure(pageIndex: number): Promise<PageStructure>;
  /** What the PDF draws on the page, in source points. Null for a blank page and for paper. */
  loadContentBounds(pageIndex: number): Promise<Rect | null>;
  /** The connected components of the rendered page, in page points. Empty for paper. */
  loadGraphicRects(pageIndex: number): Promise<Rect[]>;
  /** Reads every page. Empty if the document has no headings. */
  deriveOutline(options?: TaskOptions): Promise<OutlineItem[]>;
}

const PAPER_STRUCTURE: PageStructure = {
  layout: createTextLayout([]),
  rotation: 0,
  bodySizePt: 0,
  columns: [],
  blocks: [],
};

export const PAPER_STRUCTURE_SOURCE: PageStructureSource = {
  loadStructure: async () => PAPER_STRUCTURE,
  loadContentBounds: async () => null,
  loadGraphicRects: async () => [],
  deriveOutline: async () => [],
};

/** The analysis of a file outlasts a change of the document's margins, gaps and paper pages. */
const sourcesByFile = new WeakMap<PdfSession['pdf'], FileStructureSource>();

/** `textSource` has the indexes and coordinates of `pages`, and so has the result. */
export function createStructureSource(
  file: Pick<PdfSession, 'pdf' | 'textSource'>,
  pages: readonly Page[],
  textSource: Pick<PageTextSource, 'loadLayout'>,
): PageStructureSource {
  function getFileSource(): FileStructureSource {
    const source =
      sourcesByFile.get(file.pdf) ?? new FileStructureSource(file.pdf, file.textSource);
    sourcesByFile.set(file.pdf, source);
    return source;
  }

  return {
    async loadStructure(pageIndex) {
      const page = pages[pageIndex];
      if (page?.paperStyle !== null) return PAPER_STRUCTURE;
      const structure = await getFileSource().loadStructure(page.pdfPageIndex);
      if (!page.space?.gaps.length) return structure;
      const mapRect = (rect: Rect): Rect => getRectUnion(splitSourceRect(page, rect));
      return {
        ...structure,
        layout: await textSource.loadLayout(pageIndex),
        columns: structure.columns.map(mapRect),
        blocks: structure.blocks.map((block) => ({ ...block, rect: mapRect(block.rect) })),
      };
    },
    async loadContentBounds(pageIndex) {
      const page = pages[pageIndex];
      return page?.paperStyle === null
        ? getFileSource().loadContentBounds(page.pdfPageIndex)
        : null;
    },
    async loadGraphicRects(pageIndex) {
      const page = pages[pageIndex];
      if (page?.paperStyle !== null) return [];
      const graphics = await file.pdf.getGraphics(page.pdfPageIndex, []);
      return graphics.flatMap(({ rect }) => splitSourceRect(page, rect));
    },
    async deriveOutline(options) {
      const items = await getFileSource().deriveOutline(options);
      const pdfPageIndexes = pages.flatMap((page, index) =>
        page.paperStyle === null ? index : [],
      );
      return items.map((item) => {
        const { pageIndex: pdfIndex, point } = item.destination!;
        const pageIndex = pdfPageIndexes[pdfIndex];
        return {
          ...item,
          destination: { pageIndex, point: point && mapSourcePoint(pages[pageIndex], point) },
        };
      });
    },
  };
}
