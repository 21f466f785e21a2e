import { clampValue } from '../../../domain/geometry/geometry';
import { MAX_OUTLINE_DEPTH } from '../../../domain/limits';
import { invertMatrix, transformPoint, transformRect } from '../../../domain/geometry/matrix';
import {
  getFrameGeometry,
  getPageToDisplayMatrix,
  getUserToPageMatrix,
} from '../../../domain/geometry/pageGeometry';
import { resolvePageAction } from '../../../domain/pageActions';
import type { Destination, OutlineItem, PdfLink } from '../../../domain/pdfContent';
import type { Pdfium } from '../pdfium/Pdfium';
import type { PdfiumFile } from '../pdfium/PdfiumFile';
import { listLinkHandles, readPageAction } from './actions';
import type { PageLoader } from './PageLoader';

const PDFACTION_GOTO = 1;
const PDFACTION_URI = 3;

/** The parameter indexes of left and top, by PDFDEST_VIEW: FitH, FitV, FitR, FitBH, FitBV. */
const VIEW_PARAMETER_INDEXES: Readonly<Record<number, { x?: number; y?: number }>> = {
  3: { y: 0 },
  4: { x: 0 },
  5: { x: 0, y: 3 },
  7: { y: 0 },
  8: { x: 0 },
};

/** In user space. A coordinate that the destination does not specify is null. */
function readLocation(pdfium: Pdfium, handle: number): { x: number | null; y: number | null } {
  const { api, scratch } = pdfium;
  const [hasX, hasY, hasZoom, x, y, zoom] = [0, 1, 2, 3, 4, 5].map((index) => scratch + 4 * index);
  if (api.FPDFDest_GetLocationInPage(handle, hasX, hasY, hasZoom, x, y, zoom)) {
    return {
      x: pdfium.getScratchInteger(0) ? pdfium.getScratchFloat(3) : null,
      y: pdfium.getScratchInteger(1) ? pdfium.getScratchFloat(4) : null,
    };
  }
  const indexes = VIEW_PARAMETER_INDEXES[api.FPDFDest_GetView(handle, scratch, scratch + 4)] ?? {};
  const getParameter = (index = Infinity): number | null =>
    // PDFium reports a null parameter as 0.
    index < pdfium.getScratchInteger(0) ? pdfium.getScratchFloat(1 + index) || null : null;
  return { x: getParameter(indexes.x), y: getParameter(indexes.y) };
}

function readDestination({ file, frames }: PageLoader, handle: number): Destination | null {
  if (handle === 0) return null;
  // With the whole page tree loaded, PDFium finds a page index without traversing the tree again.
  frames.getFrame(file.pageCount - 1);
  const pageIndex = file.pdfium.api.FPDFDest_GetDestPageIndex(file.handle, handle);
  const frame = frames.getFrame(pageIndex);
  if (!frame) return null;
  const { x, y } = readLocation(file.pdfium, handle);
  if (x === null && y === null) return { pageIndex, point: null };

  const geometry = getFrameGeometry(frame);
  const topLeft = transformPoint(invertMatrix(getPageToDisplayMatrix(geometry)), { x: 0, y: 0 });
  const location = transformPoint(getUserToPageMatrix(frame), { x: x ?? 0, y: y ?? 0 });
  const point = {
    x: clampValue(x === null ? topLeft.x : location.x, 0, geometry.widthPt),
    y: clampValue(y === null ? topLeft.y : location.y, 0, geometry.heightPt),
  };
  return { pageIndex, point };
}

/** PDFium also returns the destination of an action that targets another file. */
function isLocalAction({ api }: Pdfium, action: number): boolean {
  return action === 0 || api.FPDFAction_GetType(action) === PDFACTION_GOTO;
}

/** Returns the target of a named action that turns the page, if the document has that page. */
function readNamedDestination(
  { pdfium, pageCount }: PdfiumFile,
  sourcePageIndex: number,
  action: number,
): Destination | null {
  const pageAction = readPageAction(pdfium, action);
  const pageIndex = pageAction && resolvePageAction(pageAction, sourcePageIndex, pageCount);
  return pageIndex === null ? null : { pageIndex, point: null };
}

function readLinkTarget(
  loader: PageLoader,
  pageIndex: number,
  link: number,
): PdfLink['target'] | null {
  const { pdfium, handle } = loader.file;
  const { api } = pdfium;
  const action = api.FPDFLink_GetAction(link);
  if (api.FPDFAction_GetType(action) !== PDFACTION_URI) {
    const destination = isLocalAction(pdfium, action)
      ? readDestination(loader, api.FPDFLink_GetDest(handle, link))
      : readNamedDestination(loader.file, pageIndex, action);
    return destination && { type: 'internal', destination };
  }
  const bytes = pdfium.readBuffer((...buffer) =>
    api.FPDFAction_GetURIPath(handle, action, ...buffer),
  );
  const uri = new TextDecoder().decode(bytes.subarray(0, -1)).trim();
  return uri === '' ? null : { type: 'external', uri };
}

/** Includes push buttons. Omits those that run a script, launch a file or have no valid destination. */
export function readLinks(loader: PageLoader, pageIndex: number): PdfLink[] {
  const page = loader.getPage(pageIndex);
  const { pdfium, getFrame } = page;
  const userToPage = getUserToPageMatrix(getFrame());
  const links: PdfLink[] = [];
  for (const link of listLinkHandles(page)) {
    const target = readLinkTarget(loader, pageIndex, link);
    if (target && pdfium.api.FPDFLink_GetAnnotRect(link, pdfium.scratch)) {
      links.push({ rect: transformRect(userToPage, pdfium.getScratchRect()), target });
    }
  }
  return links;
}

/** Visits each item once, also in a cyclic outline. Deeper items stay at the last level. */
export function readOutline(loader: PageLoader): OutlineItem[] {
  const { pdfium, handle } = loader.file;
  const { api } = pdfium;
  const items: OutlineItem[] = [];
  const visitedBookmarks = new Set([0]);
  const stack = [{ bookmark: api.FPDFBookmark_GetFirstChild(handle, 0), depth: 0 }];
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { bookmark, depth } = entry;
    if (visitedBookmarks.has(bookmark)) continue;
    visitedBookmarks.add(bookmark);
    const title = pdfium.readString((...buffer) => api.FPDFBookmark_GetTitle(bookmark, ...buffer));
    const action = api.FPDFBookmark_GetAction(bookmark);
    const target = isLocalAction(pdfium, action)
      ? { destination: readDestination(loader, api.FPDFBookmark_GetDest(handle, bookmark)) }
      : { destination: null, pageAction: readPageAction(pdfium, action) ?? undefined };
    items.push({ title: title.trim(), depth: Math.min(depth, MAX_OUTLINE_DEPTH - 1), ...target });
    stack.push(
      { bookmark: api.FPDFBookmark_GetNextSibling(handle, bookmark), depth },
      { bookmark: api.FPDFBookmark_GetFirstChild(handle, bookmark), depth: depth + 1 },
    );
  }
  return items;
}

/** A page with an empty label gets its number. */
export function readPageLabels({ pdfium, handle, pageCount }: PdfiumFile): string[] | null {
  const labels = Array.from({ length: pageCount }, (_, pageIndex) =>
    pdfium.readString((...buffer) => pdfium.api.FPDF_GetPageLabel(handle, pageIndex, ...buffer)),
  );
  if (labels.every((label) => label === '')) return null;
  return labels.map((label, pageIndex) => label || String(pageIndex + 1));
}
