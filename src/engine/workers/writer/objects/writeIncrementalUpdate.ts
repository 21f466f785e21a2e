import { concatenateLazily, type LazyBytes } from '../../bytes/LazyBytes';
import { toBytes } from './byteStrings';
import { CosStream, createDict, type CosReference } from './model';
import { ObjectStreamWriter } from './ObjectStreamWriter';
import { SectionWriter } from './SectionWriter';
import type { SourceFile } from './sourceFile';

const RETAINED_TRAILER_KEYS = ['Root', 'Info', 'ID', 'Encrypt'];

/**
 * Returns the file's bytes, followed by its own objects among `modifiedReferences` and the new
 * objects reachable from them. The original bytes are unchanged, so digital signatures still verify.
 */
export async function writeIncrementalUpdate(
  { bytes, reader }: SourceFile,
  modifiedReferences: readonly CosReference[],
  { shouldPackObjects = false } = {},
): Promise<LazyBytes> {
  const references = new Set(modifiedReferences.filter((item) => reader.ownsReference(item)));
  if (references.size === 0) return bytes;

  const enqueueReference = (reference: CosReference): string => {
    if (reader.ownsReference(reference))
      return ` ${reference.sourceNumber} ${reference.sourceGeneration} R`;
    reference.outputNumber ||= section.allocateObjectNumber();
    references.add(reference);
    return ` ${reference.outputNumber} 0 R`;
  };
  const startOffset = bytes.length - reader.headerOffset;
  const section = new SectionWriter(enqueueReference, startOffset, reader.maxObjectNumber + 1);
  section.appendChunk(toBytes('\n'));
  const objectStreams = new ObjectStreamWriter(section, reader.securityHandler);
  for (const reference of references) {
    const { sourceNumber, outputNumber, sourceGeneration } = reference;
    const [objectNumber, generation] = outputNumber
      ? [outputNumber, 0]
      : [sourceNumber, sourceGeneration];
    const object = reference.getTarget();
    if (shouldPackObjects && generation === 0 && !(object instanceof CosStream)) {
      objectStreams.addObject(objectNumber, object);
      if (objectStreams.isFull) await objectStreams.flushObjects();
    } else {
      section.writeObject(objectNumber, object, reader.securityHandler, generation);
    }
  }
  await objectStreams.flushObjects();

  const trailer = createDict({ Prev: String(reader.sectionOffset) });
  for (const key of RETAINED_TRAILER_KEYS) trailer.set(key, reader.trailer.getUnresolved(key));
  // Some readers reject an update whose section has a different format from the previous one.
  if (reader.trailer instanceof CosStream) await section.writeCrossReferenceStream(trailer);
  else section.writeCrossReferenceTable(trailer);
  return concatenateLazily([bytes, ...section.chunks]);
}
