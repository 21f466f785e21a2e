/** A merge can extend its first file, which then is neither parsed whole nor sent over the bridge. */
import type { LazyBytes } from '../../bytes/LazyBytes';
import { listModifiedReferences } from '../objects/listModifiedReferences';
import { CosStream, type CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { writeIncrementalUpdate } from '../objects/writeIncrementalUpdate';

function hasCrossReferenceStream({ reader }: SourceFile): boolean {
  return reader.trailer instanceof CosStream;
}

/**
 * An update keeps all bytes of the first file. So that file must have nothing that a merge drops:
 * no earlier revision, and no form, with its signatures and XFA.
 */
export function canAppendMergedFiles(
  files: readonly SourceFile[],
  outputPages: readonly CosDict[],
): boolean {
  const [first] = files;
  return (
    first.pages.every((page, pageIndex) => page === outputPages[pageIndex]) &&
    files.every(({ isRepaired, reader }) => !isRepaired && !reader.securityHandler) &&
    first.reader.ownsReference(first.catalog.toReference()) &&
    first.reader.headerOffset === 0 &&
    !first.reader.trailer.get('Prev') &&
    !['AcroForm', 'Perms'].some((key) => first.catalog.get(key)) &&
    // After a cross-reference table, compressed objects would have to be written uncompressed.
    (hasCrossReferenceStream(first) || !files.some(hasCrossReferenceStream))
  );
}

/** The first file's catalog must already be that of the merged file. */
export function appendMergedFiles(first: SourceFile, version: number): Promise<LazyBytes> {
  const catalogVersion = first.catalog.get('Version');
  const firstVersion = Math.max(first.reader.version, Number(String(catalogVersion).slice(1)) || 0);
  if (version > firstVersion) first.catalog.set('Version', `/${version.toFixed(1)}`);
  return writeIncrementalUpdate(first, listModifiedReferences(first.reader), {
    shouldPackObjects: hasCrossReferenceStream(first),
  });
}
