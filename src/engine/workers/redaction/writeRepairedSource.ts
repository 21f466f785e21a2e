import { concatenateBytes } from '../../../domain/concatenateBytes';
import type { LazyBytes } from '../bytes/LazyBytes';
import { createContentStream } from '../writer/content/ContentStream';
import { readContent } from '../writer/content/readContent';
import { visitOperations } from '../writer/content/contentOperations';
import { lacksImageSeparator } from '../writer/content/inlineImages';
import { toBytes, toByteString } from '../writer/objects/byteStrings';
import { CosStream } from '../writer/objects/model';
import type { SourceFile } from '../writer/objects/sourceFile';
import { writeCompactFile } from '../writer/objects/writeCompactFile';
import { listContentStreams, listPageDicts } from '../writer/content/contentOwners';

/** Returns null if white space precedes the `EI` of every inline image. */
function insertImageSeparators(data: Uint8Array): Uint8Array | null {
  if (!/\bBI\b/.test(toByteString(data))) return null;
  const chunks: Uint8Array[] = [];
  let copiedOffset = 0;
  visitOperations(data, ({ operator, endOffset }) => {
    if (operator !== 'BI' || !lacksImageSeparator(data, endOffset)) return;
    chunks.push(data.subarray(copiedOffset, endOffset - 'EI'.length), toBytes('\nEI'));
    copiedOffset = endOffset;
  });
  return chunks.length > 0 ? concatenateBytes([...chunks, data.subarray(copiedOffset)]) : null;
}

/**
 * Returns an unencrypted copy of `file` in which PDFium reads all inline images of the given pages
 * and of their forms, as it does in their redacted content. Null if `file` needs no repair.
 */
export async function writeRepairedSource(
  file: SourceFile,
  pageIndexes: readonly number[],
): Promise<LazyBytes | null> {
  const pages = new Set(pageIndexes.flatMap((pageIndex) => file.pages.at(pageIndex) ?? []));
  let isRepaired = false;
  for (const dict of listPageDicts([...pages])) {
    if (!pages.has(dict) && dict.get('Subtype') !== '/Form') continue;
    const data = insertImageSeparators(readContent(listContentStreams(dict, pages)).data);
    if (!data) continue;
    isRepaired = true;
    if (dict instanceof CosStream) {
      dict.deleteKeys('Filter', 'DecodeParms');
      dict.replaceData(data);
    } else {
      dict.set('Contents', createContentStream(data).toReference());
    }
  }
  if (!isRepaired) return null;
  const { catalog, reader } = file;
  return writeCompactFile({ catalog, info: null, version: reader.version, protectedSource: null });
}
