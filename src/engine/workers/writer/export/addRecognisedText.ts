import { getPageToUserMatrix } from '../../../../domain/geometry/pageGeometry';
import type { AnnotatedJob } from '../../../rpc/writeJob';
import { ContentStream } from '../content/ContentStream';
import { formatTransform } from '../content/operators';
import type { FileEditor } from '../editing/FileEditor';
import { readPageFrame } from '../objects/pageFrame';
import type { SourceFile } from '../objects/sourceFile';
import { drawInvisibleText } from '../text/drawInvisibleText';
import type { FontSet } from '../text/FontSet';

/** Adds the invisible layer in source points, so it must precede the pages' margins and gaps. */
export async function addRecognisedText(
  { recognisedPages = [] }: AnnotatedJob,
  file: SourceFile,
  editor: FileEditor,
  fonts: FontSet,
): Promise<void> {
  for (const [pageIndex, lines] of recognisedPages) {
    const page = file.pages[pageIndex];
    const content = new ContentStream();
    content.writeText(formatTransform(getPageToUserMatrix(readPageFrame(page))));
    await drawInvisibleText(content, lines, fonts);
    editor.appendContent(page, content);
  }
}
