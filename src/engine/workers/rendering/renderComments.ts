/** Leaves comments out of a page's rendering, and renders one alone. */
import { getRectUnion, scalePixelSize, type Rect } from '../../../domain/geometry/geometry';
import { invertMatrix, multiplyMatrices, type Matrix } from '../../../domain/geometry/matrix';
import { getFrameGeometry, getPageToDisplayMatrix } from '../../../domain/geometry/pageGeometry';
import { PdfError } from '../../rpc/types';
import type { Bitmap } from '../pdfium/Bitmap';
import { findOwner, visitPageComments, type CommentNode } from '../reader/commentNodes';
import { readMarkRects, type MarkHandle } from '../reader/embeddedAnnotations';
import type { LoadedPage } from '../reader/PageLoader';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';
import { drawBitmap, RENDER_FLAGS } from './drawBitmap';

const NORMAL_APPEARANCE_MODE = 0;
const TRANSPARENT = 0;

interface DrawnComment {
  readonly index: number;
  /** The rank that hides it. Null for a reply, which belongs in its thread and is never drawn. */
  readonly ownerRank: number | null;
}

const commentsByPage = new WeakMap<LoadedPage, DrawnComment[]>();

export function getOwnerRank(node: CommentNode): number {
  return (node.role === 'auxiliary' ? (findOwner(node) ?? node) : node).rank;
}

function listDrawnComments(page: LoadedPage): DrawnComment[] {
  const comments =
    commentsByPage.get(page) ??
    visitPageComments(page, (nodes) =>
      nodes.map((node) => {
        const { index, role } = node;
        return {
          index,
          ownerRank: role === 'reply' || role === 'state' ? null : getOwnerRank(node),
        };
      }),
    );
  commentsByPage.set(page, comments);
  return comments;
}

/** Hides the replies, and the marks with `hiddenRanks`, for the duration of `render`. */
export function runWithHiddenComments<Result>(
  page: LoadedPage,
  hiddenRanks: readonly number[],
  render: () => Result,
): Result {
  const { api } = page.pdfium;
  const ranks = new Set<number | null>([null, ...hiddenRanks]);
  const annotations = listDrawnComments(page)
    .filter(({ ownerRank }) => ranks.has(ownerRank))
    .map(({ index }) => {
      const handle = api.FPDFPage_GetAnnot(page.handle, index);
      const flags = api.FPDFAnnot_GetFlags(handle);
      api.FPDFAnnot_SetFlags(handle, flags | ANNOTATION_FLAGS.hidden);
      return { handle, flags };
    });
  try {
    return render();
  } finally {
    for (const { handle, flags } of annotations.reverse()) {
      api.FPDFAnnot_SetFlags(handle, flags);
      api.FPDFPage_CloseAnnot(handle);
    }
  }
}

export function readBounds(page: LoadedPage, node: MarkHandle): Rect {
  return getRectUnion(readMarkRects(page.pdfium, node, page.getFrame()));
}

/** `background` is an ARGB value. */
export function renderMark(
  page: LoadedPage,
  node: MarkHandle,
  maxSidePx: number,
  background: number,
): Bitmap {
  const { pdfium } = page;
  const frame = page.getFrame();
  const { x, y, width, height } = readBounds(page, node);
  const sizePx = scalePixelSize({ width, height }, maxSidePx / Math.max(width, height, 1));
  const [scaleX, scaleY] = [sizePx.width / (width || 1), sizePx.height / (height || 1)];
  // PDFium first maps to the displayed page, without UserUnit.
  const matrices: Matrix[] = [
    [frame.userUnit, 0, 0, frame.userUnit, 0, 0],
    invertMatrix(getPageToDisplayMatrix(getFrameGeometry(frame))),
    [scaleX, 0, 0, scaleY, -x * scaleX, -y * scaleY],
  ];
  return drawBitmap(pdfium, sizePx, background, (bitmap) => {
    const { api, runtime, scratch } = pdfium;
    runtime.HEAPF32.set(matrices.reduce(multiplyMatrices), scratch / 4);
    api.EPDF_RenderAnnotBitmap(
      bitmap,
      page.handle,
      node.handle,
      NORMAL_APPEARANCE_MODE,
      scratch,
      RENDER_FLAGS,
    );
  });
}

/** Renders the bounds of the mark's rectangles, unrotated. */
export function renderComment(page: LoadedPage, rank: number, maxSidePx: number): Bitmap {
  return visitPageComments(page, (nodes) => {
    const node = nodes.at(rank);
    if (!node) throw new PdfError('PAGE_FAILED', `rank ${rank} is outside [0, ${nodes.length})`);
    return renderMark(page, node, maxSidePx, TRANSPARENT);
  });
}
