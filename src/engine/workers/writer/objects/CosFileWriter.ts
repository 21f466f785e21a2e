import { concatenateLazily, type LazyBytes } from '../../bytes/LazyBytes';
import { toBytes } from './byteStrings';
import type { SecurityHandler } from './encryption';
import { CosStream, type CosDict, type CosReference } from './model';
import { ObjectStreamWriter } from './ObjectStreamWriter';
import { SectionWriter } from './SectionWriter';
import { Serialiser } from './Serialiser';

const OBJECT_STREAM_MIN_VERSION = 1.5;

/**
 * Writes the objects that are reachable from a trailer, and no others, as one file with object
 * streams. Stream data is not decoded, and is read only when the result is.
 */
export class CosFileWriter {
  private readonly references: CosReference[] = [];
  private readonly section = new SectionWriter((reference) => this.enqueueReference(reference));

  constructor(
    private readonly trailer: CosDict,
    private readonly securityHandler: SecurityHandler | null,
  ) {}

  async writeFile(version: number, onProgress?: (sizeBytes: number) => void): Promise<LazyBytes> {
    const { section } = this;
    const objectStreams = new ObjectStreamWriter(section, this.securityHandler);
    const headerVersion = Math.max(version, OBJECT_STREAM_MIN_VERSION).toFixed(1);
    section.appendChunk(toBytes(`%PDF-${headerVersion}\n%\xe2\xe3\xcf\xd3\n`));
    // Serialising a value enqueues its references, so the loop also visits what it discovers.
    new Serialiser(section.formatReference).writeValue(this.trailer);
    const encryptionDict = this.trailer.getDict('Encrypt');
    for (const reference of this.references) {
      const object = reference.getTarget();
      if (object instanceof CosStream) {
        section.writeObject(reference.outputNumber, object, this.securityHandler);
      } else if (object === encryptionDict) {
        section.writeObject(reference.outputNumber, object, null);
      } else {
        objectStreams.addObject(reference.outputNumber, object);
      }
      reference.releaseTarget();
      if (objectStreams.isFull) await objectStreams.flushObjects();
      onProgress?.(section.offset);
    }
    await objectStreams.flushObjects();
    await section.writeCrossReferenceStream(this.trailer);
    return concatenateLazily(section.chunks);
  }

  private enqueueReference(reference: CosReference): string {
    if (reference.outputNumber === 0) {
      reference.outputNumber = this.section.allocateObjectNumber();
      this.references.push(reference);
    }
    return ` ${reference.outputNumber} 0 R`;
  }
}
