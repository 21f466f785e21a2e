import { concatenateBytes } from '../../concatenateBytes';
import { toBytes } from './byteStrings';
import { CosStream, createDict, type CosDict, type CosReference } from './model';
import { SectionWriter } from './SectionWriter';
import type { SourceFile } from './sourceFile';

const RETAINED_TRAILER_KEYS = ['Root', 'Info', 'ID', 'Encrypt'];

/**
 * Returns the file's bytes, followed by the indirect objects among `modifiedDicts` and the new
 * objects that they reach. The original bytes are unchanged, so digital signatures still verify.
 */
export async function writeIncrementalUpdate(
  { bytes, reader }: SourceFile,
  modifiedDicts: Iterable<CosDict>,
): Promise<Uint8Array> {
  const references = new Set<CosReference>();
  for (const { reference } of modifiedDicts) if (reference?.sourceNumber) references.add(reference);
  if (references.size === 0) return bytes;

  const enqueueReference = (reference: CosReference): string => {
    if (reference.sourceNumber) return ` ${reference.sourceNumber} ${reference.sourceGeneration} R`;
    reference.outputNumber ||= section.allocateObjectNumber();
    references.add(reference);
    return ` ${reference.outputNumber} 0 R`;
  };
  const startOffset = bytes.length - reader.headerOffset;
  const section = new SectionWriter(enqueueReference, startOffset, reader.maxObjectNumber + 1);
  section.appendChunk(toBytes('\n'));
  for (const reference of references) {
    const { sourceNumber, outputNumber, sourceGeneration } = reference;
    const object = reference.getTarget();
    section.writeObject(
      sourceNumber || outputNumber,
      object,
      reader.securityHandler,
      sourceGeneration,
    );
  }

  const trailer = createDict({ Prev: String(reader.sectionOffset) });
  for (const key of RETAINED_TRAILER_KEYS) trailer.set(key, reader.trailer.getUnresolved(key));
  // Some readers reject an update whose section has a different format from the previous one.
  if (reader.trailer instanceof CosStream) await section.writeCrossReferenceStream(trailer);
  else section.writeCrossReferenceTable(trailer);
  return concatenateBytes([bytes, ...section.chunks]);
}
