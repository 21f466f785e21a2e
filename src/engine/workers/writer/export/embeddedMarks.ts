/** Handles the comments that are already in a file, from another app or an earlier export. */
import { strFromU8, strToU8 } from 'fflate';
import { transformRect } from '../../../../domain/geometry/matrix';
import { getUserToPageMatrix, type PdfPageFrame } from '../../../../domain/geometry/pageGeometry';
import { groupBy } from '../../../../domain/groupBy';
import type { ContentStream } from '../content/ContentStream';
import { COMMENT_SUBTYPES, isCommentSubtype, isMarkSubtype } from '../objects/commentSubtypes';
import { readText } from '../objects/fieldEntries';
import { isAbsent, type CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { listDescendants } from '../objects/trees';
import { editMetadata } from '../pagePlan/editMetadata';
import { pruneStructureTree } from '../pagePlan/structureTree';
import type { DrawingAssets } from '../drawing/DrawingAssets';
import {
  beginAnnotation,
  drawAppearance,
  findAppearance,
  hasFlag,
  isHidden,
} from '../content/appearances';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import { drawMissingAppearance, readCommentText } from './missingAppearances';
import { formatThreadText, type PageNote } from './noteNumbers';
import { readBox } from '../objects/pageFrame';

/** What a retained comment needs to be drawn and opened. Any other entry may hold text. */
const RETAINED_KEY = /^(Type|Subtype|Rect|F|P|AP|AS|OC|C|CA|BM|Name|FS|StructParent)$/;
const XMP_LIST_ITEM = /<rdf:li(?:\s[^<>]*)?>([^<]*)<\/rdf:li>/g;

function isMark(annotation: CosDict): boolean {
  return isMarkSubtype(String(annotation.get('Subtype')));
}

export function isComment(annotation: CosDict): boolean {
  return isCommentSubtype(String(annotation.get('Subtype')));
}

export function listVisibleMarks(page: CosDict): CosDict[] {
  return page
    .getDicts('Annots')
    .filter((annotation) => isMark(annotation) && !isHidden(annotation));
}

/** The index of each is its rank. */
export function listRankedComments(page: CosDict): CosDict[] {
  return page
    .getDicts('Annots')
    .filter((annotation) => COMMENT_SUBTYPES.has(readText(annotation.get('Subtype'))));
}

/** Readers list a reply in its thread, and do not draw it. */
export function isReply(annotation: CosDict): boolean {
  const isUngroupedNote =
    annotation.get('Subtype') === '/Text' && annotation.get('RT') !== '/Group';
  return isUngroupedNote && annotation.getDict('IRT') !== null;
}

/** Returns the replies of each thread, by the mark that begins it. */
function groupFileReplies(marks: readonly CosDict[]): Map<CosDict | undefined, CosDict[]> {
  return groupBy(
    marks.filter((mark) => isReply(mark) && !mark.get('StateModel')),
    (reply) =>
      listDescendants([reply], (child) => (isReply(child) ? child.getDicts('IRT') : [])).at(-1),
  );
}

export function listEmbeddedNotes(page: CosDict, frame: PdfPageFrame): PageNote[] {
  const marks = listVisibleMarks(page);
  const repliesByMark = groupFileReplies(marks);
  return marks.flatMap((annotation) => {
    const replies = (repliesByMark.get(annotation) ?? []).map((reply) => ({
      author: readText(reply.get('T')),
      noteText: readCommentText(reply),
    }));
    // A free text annotation shows its text on the page.
    const isShown = annotation.get('Subtype') === '/FreeText';
    const noteText = formatThreadText(isShown ? null : readCommentText(annotation), replies);
    const rect = readBox(annotation, 'Rect');
    if (!noteText || !rect || isReply(annotation)) return [];
    const caption = readText(annotation.get('T'));
    return { rect: transformRect(getUserToPageMatrix(frame), rect), noteText, caption };
  });
}

/** Draws the page's marks into `content`, in user space. */
export async function drawEmbeddedMarks(
  content: ContentStream,
  page: CosDict,
  frame: PdfPageFrame,
  assets: DrawingAssets,
): Promise<void> {
  for (const annotation of listVisibleMarks(page)) {
    if (isReply(annotation)) continue;
    const closingOperations = beginAnnotation(content, annotation, frame);
    const appearance = findAppearance(annotation);
    if (appearance) drawAppearance(content, annotation, appearance);
    else await drawMissingAppearance(content, annotation, assets);
    content.writeText(closingOperations);
  }
}

/** Page content can be neither an attached file nor a stamp that shows only in print. */
function needsAnnotation(comment: CosDict): boolean {
  if (hasFlag(comment, ANNOTATION_FLAGS.hidden)) return false;
  const subtype = comment.get('Subtype');
  const isPrintOnly = isHidden(comment) && hasFlag(comment, ANNOTATION_FLAGS.print);
  return subtype === '/FileAttachment' || (subtype === '/Stamp' && isPrintOnly);
}

/** A reviewer's program often records the reviewer as the document's author too. */
function removeAuthorMetadata({ reader, catalog }: SourceFile, authors: ReadonlySet<string>): void {
  const info = reader.trailer.getDict('Info');
  if (info && authors.has(readText(info.get('Author')).trim())) info.deleteKeys('Author');
  editMetadata(catalog, (xml) =>
    xml.replace(XMP_LIST_ITEM, (item, text: string) =>
      authors.has(strFromU8(strToU8(text, true)).trim()) ? '' : item,
    ),
  );
}

/**
 * Removes every comment with its text and author, and returns whether there was one. The file must
 * then be saved in full.
 */
export function removeComments(file: SourceFile): boolean {
  const pages = file.pages.filter((page) => page.getDicts('Annots').some(isComment));
  if (pages.length === 0) return false;
  const comments = pages.flatMap((page) => page.getDicts('Annots').filter(isComment));
  const authors = comments.map((comment) => readText(comment.get('T')).trim());
  for (const comment of comments) {
    comment.isRemoved = !needsAnnotation(comment);
    comment.deleteKeys(...[...comment.entries.keys()].filter((key) => !RETAINED_KEY.test(key)));
    comment.getDict('FS')?.deleteKeys('Desc');
  }
  for (const page of pages) {
    page.set(
      'Annots',
      page.getList('Annots').filter((value) => !isAbsent(value)),
    );
  }
  pruneStructureTree(file);
  removeAuthorMetadata(file, new Set(authors.filter(Boolean)));
  return true;
}
