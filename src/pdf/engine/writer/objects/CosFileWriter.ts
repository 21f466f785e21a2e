import { concatenateBytes } from '../../concatenateBytes';
import { toBytes } from './byteStrings';
import { ENTRY_TYPE } from './CosFileReader';
import type { SecurityHandler } from './encryption';
import { CosStream, createDict, type CosDict, type CosObject, type CosReference } from './model';
import { SectionWriter } from './SectionWriter';
import { Serialiser } from './Serialiser';
import { createFlateStream } from './streamFilters';

/** Larger streams compress better, but a reader inflates a whole stream to reach one object. */
const OBJECT_STREAM_SIZE_BYTES = 64 * 1024;
const OBJECT_STREAM_MIN_VERSION = 1.5;

/**
 * Writes the objects that are reachable from a trailer, and no others, as one file with object
 * streams. Stream data is copied without decoding.
 */
export class CosFileWriter {
  private readonly references: CosReference[] = [];
  private readonly section = new SectionWriter((reference) => this.enqueueReference(reference));
  private readonly batchSerialiser = new Serialiser((reference) =>
    this.enqueueReference(reference),
  );
  private batch: { objectNumber: number; offset: number }[] = [];

  constructor(
    private readonly trailer: CosDict,
    private readonly securityHandler: SecurityHandler | null,
  ) {}

  async writeFile(version: number, onProgress?: (sizeBytes: number) => void): Promise<Uint8Array> {
    const { section, batchSerialiser } = this;
    const headerVersion = Math.max(version, OBJECT_STREAM_MIN_VERSION).toFixed(1);
    section.appendChunk(toBytes(`%PDF-${headerVersion}\n%\xe2\xe3\xcf\xd3\n`));
    // Serialising a value enqueues its references, so the loop also visits what it discovers.
    batchSerialiser.writeValue(this.trailer);
    batchSerialiser.takeBytes();
    const encryptionDict = this.trailer.getDict('Encrypt');
    for (const reference of this.references) {
      const object = reference.getTarget();
      if (object instanceof CosStream) {
        section.writeObject(reference.outputNumber, object, this.securityHandler);
      } else if (object === encryptionDict) {
        section.writeObject(reference.outputNumber, object, null);
      } else {
        this.addToBatch(reference.outputNumber, object);
      }
      if (batchSerialiser.length >= OBJECT_STREAM_SIZE_BYTES) await this.flushBatch();
      onProgress?.(section.offset);
    }
    if (this.batch.length > 0) await this.flushBatch();
    await section.writeCrossReferenceStream(this.trailer);
    return concatenateBytes(section.chunks);
  }

  private enqueueReference(reference: CosReference): string {
    if (reference.outputNumber === 0) {
      reference.outputNumber = this.section.allocateObjectNumber();
      this.references.push(reference);
    }
    return ` ${reference.outputNumber} 0 R`;
  }

  private addToBatch(objectNumber: number, object: CosObject): void {
    this.batch.push({ objectNumber, offset: this.batchSerialiser.length });
    this.batchSerialiser.writeValue(object);
    this.batchSerialiser.writeText('\n');
  }

  private async flushBatch(): Promise<void> {
    const streamNumber = this.section.allocateObjectNumber();
    const header = this.batch
      .map(({ objectNumber, offset }) => `${objectNumber} ${offset} `)
      .join('');
    this.batch.forEach(({ objectNumber }, index) => {
      this.section.entries[objectNumber] = [ENTRY_TYPE.compressed, streamNumber, index];
    });
    const stream = await createFlateStream(
      createDict({ Type: '/ObjStm', N: String(this.batch.length), First: String(header.length) }),
      concatenateBytes([toBytes(header), this.batchSerialiser.takeBytes()]),
    );
    this.section.writeObject(streamNumber, stream, this.securityHandler);
    this.batch = [];
  }
}
