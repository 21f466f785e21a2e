import { getRectUnion, type Rect } from '../../../domain/geometry/geometry';
import type { AnnotationCover } from '../../rpc/readMethods';
import { HIDDEN_OR_NO_VIEW_FLAGS, readTextEntry } from '../reader/annotationEntries';
import { visitPageComments, type CommentNode } from '../reader/commentNodes';
import type { MarkHandle } from '../reader/embeddedAnnotations';
import type { LoadedPage } from '../reader/PageLoader';
import { isCommentSubtype } from '../writer/objects/commentSubtypes';
import { findOpaqueRects } from './findOpaqueRects';
import { getOwnerRank, readBounds, renderMark } from './renderComments';

const ICON_SUBTYPE = /^(Text|Caret|FileAttachment|Sound)$/;
/** An icon of up to this size lies on the text only by chance. */
const MAX_ICON_SIDE_PT = 48;

function readOpaqueRects(page: LoadedPage, mark: MarkHandle, subtype: string): Rect[] {
  if (mark.flags & HIDDEN_OR_NO_VIEW_FLAGS || subtype === 'Popup') return [];
  const rects = findOpaqueRects(readBounds(page, mark), (...args) =>
    renderMark(page, mark, ...args),
  );
  if (rects.length === 0 || !ICON_SUBTYPE.test(subtype)) return rects;
  const { width, height } = getRectUnion(rects);
  return Math.max(width, height) > MAX_ICON_SIDE_PT ? rects : [];
}

/** `node` is undefined for an annotation without a rank. */
function readCover(
  page: LoadedPage,
  index: number,
  node: CommentNode | undefined,
  requiresComment: boolean,
): AnnotationCover | null {
  const { api } = page.pdfium;
  if (node?.role === 'reply' || node?.role === 'state') return null;
  const handle = api.FPDFPage_GetAnnot(page.handle, index);
  try {
    const subtype = readTextEntry(page.pdfium, handle, 'Subtype') ?? '';
    const isComment = isCommentSubtype(`/${subtype}`);
    if (requiresComment && !isComment) return null;
    const mark = node ?? { handle, type: 'other', flags: api.FPDFAnnot_GetFlags(handle) };
    const rects = readOpaqueRects(page, mark, subtype);
    return rects.length > 0 ? { rank: node ? getOwnerRank(node) : null, isComment, rects } : null;
  } finally {
    api.FPDFPage_CloseAnnot(handle);
  }
}

/** Without `annotationIndexes`, it examines all comments. */
export function readCovers(
  page: LoadedPage,
  annotationIndexes?: readonly number[],
): AnnotationCover[] {
  const annotationCount = page.pdfium.api.FPDFPage_GetAnnotCount(page.handle);
  return visitPageComments(page, (nodes) => {
    const nodesByIndex = new Map(nodes.map((node) => [node.index, node]));
    return (annotationIndexes ?? [...Array(annotationCount).keys()]).flatMap(
      (index) => readCover(page, index, nodesByIndex.get(index), !annotationIndexes) ?? [],
    );
  });
}
