import { concatenateLazily } from '../../bytes/LazyBytes';
import { toBytes } from '../objects/byteStrings';
import { CosFileReader } from '../objects/CosFileReader';
import { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { isComment } from './embeddedMarks';

const MAX_SCANNED_OBJECT_COUNT = 1_000_000;

function openRevision({ bytes, reader }: SourceFile, sectionOffset: number): CosFileReader {
  const footer = toBytes(`\nstartxref\n${sectionOffset}\n`);
  const revision = new CosFileReader(concatenateLazily([bytes, footer]), true);
  revision.securityHandler = reader.securityHandler;
  return revision;
}

function hasCommentObject(revision: CosFileReader): boolean {
  for (let objectNumber = 1; objectNumber <= revision.maxObjectNumber; objectNumber++) {
    const object = revision.readObject(objectNumber);
    if (object instanceof CosDict && [object, ...object.getDicts('Annots')].some(isComment)) {
      return true;
    }
  }
  return false;
}

/**
 * For a file whose pages have no comment: whether one remains in an earlier revision or as an
 * unreferenced object. Also true if the file is too large or too damaged to scan.
 */
export function hasDeletedComment(file: SourceFile): boolean {
  const sectionOffsets = new Set([file.reader.sectionOffset]);
  try {
    for (const sectionOffset of sectionOffsets) {
      if (sectionOffsets.size * file.reader.maxObjectNumber > MAX_SCANNED_OBJECT_COUNT) return true;
      const revision = openRevision(file, sectionOffset);
      if (hasCommentObject(revision)) return true;
      sectionOffsets.add(revision.trailer.getNumber('Prev') || sectionOffset);
    }
    return false;
  } catch (error) {
    if (error instanceof SyntaxError) return true;
    throw error;
  }
}
