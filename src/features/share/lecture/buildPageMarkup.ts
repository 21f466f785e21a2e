import type { ClipTimeline } from '../../../documents/recording/ClipTimeline';
import type { Document, Page } from '../../../domain/entities';
import type { Rect } from '../../../domain/geometry/geometry';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../../domain/geometry/pageGeometry';
import { splitSourceRect } from '../../../domain/geometry/sourceMapping';
import { filterItems, isAnnotation, isBlendedItem } from '../../../domain/items/itemOperations';
import type { PageItem } from '../../../domain/items/pageItems';
import { getPageGeometry } from '../../../domain/pages/page';
import { addDarkRegionPasses } from '../../../domain/rendering/darkRegionPass';
import { buildDisplayList, sortInDrawingOrder } from '../../../domain/rendering/displayList';
import {
  adaptItemsToPaper,
  listPaperCommands,
  listPaperDarkRegions,
} from '../../../domain/rendering/paperCommands';
import type { PdfDocument } from '../../../engine/PdfDocument';
import type { AppServices } from '../../../services/AppServices';
import type { PdfPageRef } from './encodeImages';
import { escapeHtml, formatElement, formatNumber } from './html';
import { formatMatrix, listInkPaths, type MarkupPainter } from './MarkupPainter';

export interface LecturePage {
  readonly document: Document;
  /** Null for a notebook. */
  readonly pdf: PdfDocument | null;
  readonly page: Page;
  readonly pageIndex: number;
  /** Counts the pages of the file's earlier documents too. */
  readonly elementId: string;
}

interface PageContext {
  readonly services: Pick<AppServices, 'storage' | 'pdfEngine'>;
  readonly timeline: ClipTimeline;
  readonly painter: MarkupPainter;
  readonly signal: AbortSignal;
}

export interface PageMarkup {
  readonly markup: string;
  /** The file must define the element `imageId` as this page's image in the unit square. */
  readonly background: (PdfPageRef & { readonly imageId: string }) | null;
}

async function loadSource(
  { document, pdf, page, elementId }: LecturePage,
  items: readonly PageItem[],
  signal: AbortSignal,
): Promise<Pick<PageMarkup, 'background'> & { geometry: PageGeometry; darkRegions: Rect[] }> {
  const paperGeometry = page.paperStyle && getPageGeometry(page);
  if (paperGeometry) {
    const darkRegions = listPaperDarkRegions(page.paperStyle, paperGeometry);
    return { geometry: paperGeometry, darkRegions, background: null };
  }
  const { pdfPageIndex } = page;
  if (!pdf || typeof pdfPageIndex !== 'number')
    throw new TypeError(`page ${page.id} has no source`);
  const options = { priority: 'thumbnail', signal } as const;
  const [sourceGeometry] = await pdf.getPageGeometries(pdfPageIndex, 1, options);
  const regions = items.some(isBlendedItem) ? await pdf.getDarkRegions(pdfPageIndex, options) : [];
  const geometry = { ...sourceGeometry, space: page.space ?? undefined };
  return {
    geometry,
    darkRegions: regions.flatMap((region) => splitSourceRect(page, region)),
    background: {
      document,
      pdf,
      pdfPageIndex,
      edits: filterItems(items, 'embeddedEdit'),
      geometry,
      imageId: `${elementId}-image`,
    },
  };
}

/** Returns the page's section: its display list as SVG, followed by the notes of its marks. */
export async function buildPageMarkup(
  { services, timeline, painter, signal }: PageContext,
  lecturePage: LecturePage,
): Promise<PageMarkup> {
  const { document, page, pageIndex, elementId } = lecturePage;
  const storedItems = await services.storage.items.listPageItems(page.id);
  const items = sortInDrawingOrder(adaptItemsToPaper(storedItems, page.paperStyle));
  const { geometry, darkRegions, background } = await loadSource(lecturePage, items, signal);
  const commandLists = items.map((item) =>
    addDarkRegionPasses(buildDisplayList([item]), () => darkRegions),
  );
  const inkPaths = [...new Set(listInkPaths(commandLists.flat()))];
  const pathData =
    inkPaths.length > 0
      ? await services.pdfEngine.callService('ink', 'formatInkPaths', inkPaths, { signal })
      : [];
  painter.pathDataByInkPath = new Map(inkPaths.map((path, index) => [path, pathData[index]]));

  const getTimeAttribute = (item: PageItem): { 'data-time': number | undefined } => ({
    'data-time': timeline.findItemTimeMs(item) ?? undefined,
  });
  const itemsMarkup = items.map((item, index) =>
    commandLists[index].length > 0
      ? formatElement('g', getTimeAttribute(item), painter.paintCommands(commandLists[index]))
      : '',
  );
  const paperMarkup = page.paperStyle
    ? painter.paintCommands(listPaperCommands(page.paperStyle, geometry))
    : '';
  const sizePt = getDisplayedSize(geometry);
  const [width, height] = [sizePt.width, sizePt.height].map(formatNumber);
  const backgroundMarkup = background
    ? formatElement('use', {
        href: `#${background.imageId}`,
        transform: `scale(${width} ${height})`,
      })
    : '';
  const transform = formatMatrix(getPageToDisplayMatrix(geometry));
  const svg = formatElement(
    'svg',
    { viewBox: `0 0 ${width} ${height}` },
    backgroundMarkup + formatElement('g', { transform }, paperMarkup + itemsMarkup.join('')),
  );
  const notes = items.map((item) =>
    isAnnotation(item) && item.noteText
      ? formatElement('p', { dir: 'auto' }, escapeHtml(item.noteText))
      : '',
  );
  const label = `Page ${pageIndex + 1} of ${document.pageCount}`;
  const attributes = { id: elementId, 'data-testid': elementId, 'aria-label': label };
  return { markup: formatElement('section', attributes, svg + notes.join('')), background };
}
