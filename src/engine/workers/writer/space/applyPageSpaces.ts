import type { Rect } from '../../../../domain/geometry/geometry';
import { transformRect } from '../../../../domain/geometry/matrix';
import {
  getFrameGeometry,
  getPageToUserMatrix,
  getSourceRect,
  getWritableRect,
  type PageSpace,
} from '../../../../domain/geometry/pageGeometry';
import type { AnnotatedExportPage } from '../../../rpc/writeJob';
import { createContentStream } from '../content/ContentStream';
import { formatRect, toBoxArray } from '../content/operators';
import type { FileEditor } from '../editing/FileEditor';
import { readPageContent } from '../editing/isolateContent';
import { toBytes } from '../objects/byteStrings';
import type { CosDict } from '../objects/model';
import { readPageFrame } from '../objects/pageFrame';
import type { SourceFile } from '../objects/sourceFile';
import { sliceContent } from './ContentSlicer';
import { moveAnnotations } from './moveAnnotations';
import { moveDestinations } from './moveDestinations';
import { UserSpaceGaps } from './UserSpaceGaps';

/** Returns null for a page without gaps. */
function applyPageSpace(editor: FileEditor, page: CosDict, space: PageSpace): UserSpaceGaps | null {
  const frame = readPageFrame(page);
  const geometry = { ...getFrameGeometry(frame), space };
  const toUserRect = (rect: Rect): Rect => transformRect(getPageToUserMatrix(frame), rect);
  const gaps = space.gaps.length > 0 ? new UserSpaceGaps(frame, space) : null;
  const content = gaps && readPageContent(page);
  if (content) {
    const { data, resources } = sliceContent(content.data, page.getDict('Resources'), gaps);
    page.set('Contents', createContentStream(data).toReference());
    page.set('Resources', resources.toReference());
  } else {
    // What lies outside the crop box must not show in a margin. No `Q` can undo this clip.
    const clip = toBytes(`${formatRect(toUserRect(getSourceRect(geometry)))}W n\n`);
    page.set('Contents', [createContentStream(clip).toReference(), ...page.getList('Contents')]);
  }
  if (gaps) moveAnnotations(editor, page, gaps);
  for (const key of ['MediaBox', 'CropBox']) {
    page.set(key, toBoxArray(toUserRect(getWritableRect(geometry))));
  }
  page.deleteKeys('TrimBox', 'BleedBox', 'ArtBox', 'Thumb');
  editor.markModified(page);
  return gaps;
}

/**
 * Makes each page's margins and gaps part of the file. Page points keep their position in user
 * space, so the origin of the page's new frame is the top left of its writable rectangle.
 */
export function applyPageSpaces(
  editor: FileEditor,
  file: SourceFile,
  pages: readonly AnnotatedExportPage[],
): void {
  const gapsByPage = new Map<CosDict, UserSpaceGaps>();
  for (const { pageIndex, space } of pages) {
    const gaps = space && applyPageSpace(editor, file.pages[pageIndex], space);
    if (gaps) gapsByPage.set(file.pages[pageIndex], gaps);
  }
  if (gapsByPage.size > 0) moveDestinations(editor, file, gapsByPage);
}
