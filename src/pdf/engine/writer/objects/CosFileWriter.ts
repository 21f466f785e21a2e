import { toBytes, toByteString } from './byteStrings';
import { ENTRY_TYPE } from './CosFileReader';
import { isStreamEncrypted, type SecurityHandler } from './encryption';
import { CosDict, CosStream, createDict, type CosObject, type CosReference } from './model';
import { Serialiser } from './Serialiser';
import { concatenateBytes, createFlateStream } from './streamFilters';

/** Larger streams compress better, but a reader inflates a whole stream to reach one object. */
const OBJECT_STREAM_SIZE_BYTES = 64 * 1024;
const OBJECT_STREAM_MIN_VERSION = 1.5;
const ENTRY_SIZE_BYTES = 7;
const STREAM_SUFFIX = toBytes('\nendstream\nendobj\n');

type Entry = readonly [type: number, location: number, generationOrIndex: number];

/**
 * Writes the objects that are reachable from a trailer, and no others, as one file with object
 * streams. Stream data is copied without decoding.
 */
export class CosFileWriter {
  private readonly chunks: Uint8Array[] = [];
  private sizeBytes = 0;
  /** Indexed by object number. */
  private readonly entries: Entry[] = [[ENTRY_TYPE.free, 0, 0xffff]];
  private readonly references: CosReference[] = [];
  private readonly serialiser = new Serialiser((reference) => this.enqueueReference(reference));
  private readonly batchSerialiser = new Serialiser((reference) =>
    this.enqueueReference(reference),
  );
  private batch: { objectNumber: number; offset: number }[] = [];

  constructor(
    private readonly trailer: CosDict,
    private readonly securityHandler: SecurityHandler | null,
  ) {}

  async writeFile(version: number, onProgress?: (sizeBytes: number) => void): Promise<Uint8Array> {
    const headerVersion = Math.max(version, OBJECT_STREAM_MIN_VERSION).toFixed(1);
    this.appendChunk(toBytes(`%PDF-${headerVersion}\n%\xe2\xe3\xcf\xd3\n`));
    // Serialising a value enqueues its references, so the loop also visits what it discovers.
    this.serialiser.writeValue(this.trailer);
    this.serialiser.takeBytes();
    const encryptionDict = this.trailer.getDict('Encrypt');
    for (const reference of this.references) {
      const object = reference.getTarget();
      if (object instanceof CosStream) {
        this.writeObject(reference.outputNumber, object, this.securityHandler);
      } else if (object === encryptionDict) {
        this.writeObject(reference.outputNumber, object, null);
      } else {
        this.addToBatch(reference.outputNumber, object);
      }
      if (this.batchSerialiser.length >= OBJECT_STREAM_SIZE_BYTES) await this.flushBatch();
      onProgress?.(this.sizeBytes);
    }
    if (this.batch.length > 0) await this.flushBatch();
    await this.writeCrossReferenceStream();
    return concatenateBytes(this.chunks);
  }

  private allocateObjectNumber(): number {
    return this.entries.push(this.entries[0]) - 1;
  }

  private enqueueReference(reference: CosReference): number {
    if (reference.outputNumber === 0) {
      reference.outputNumber = this.allocateObjectNumber();
      this.references.push(reference);
    }
    return reference.outputNumber;
  }

  private appendChunk(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.sizeBytes += chunk.length;
  }

  private writeObject(
    objectNumber: number,
    object: CosObject,
    handler: SecurityHandler | null,
  ): void {
    let data: Uint8Array | null = null;
    if (object instanceof CosStream) {
      data = object.readData();
      if (handler && isStreamEncrypted(handler, object)) {
        data = handler.encryptStream(data, objectNumber, 0);
      }
      object.set('Length', String(data.length));
    }
    const { serialiser } = this;
    serialiser.encryptString =
      handler && ((value) => toByteString(handler.encryptString(toBytes(value), objectNumber, 0)));
    serialiser.writeText(`${objectNumber} 0 obj\n`);
    serialiser.writeValue(object);
    serialiser.writeText(data ? '\nstream\n' : '\nendobj\n');
    this.entries[objectNumber] = [ENTRY_TYPE.uncompressed, this.sizeBytes, 0];
    this.appendChunk(serialiser.takeBytes());
    if (data) [data, STREAM_SUFFIX].forEach((chunk) => this.appendChunk(chunk));
  }

  private addToBatch(objectNumber: number, object: CosObject): void {
    this.batch.push({ objectNumber, offset: this.batchSerialiser.length });
    this.batchSerialiser.writeValue(object);
    this.batchSerialiser.writeText('\n');
  }

  private async flushBatch(): Promise<void> {
    const streamNumber = this.allocateObjectNumber();
    const header = this.batch
      .map(({ objectNumber, offset }) => `${objectNumber} ${offset} `)
      .join('');
    this.batch.forEach(({ objectNumber }, index) => {
      this.entries[objectNumber] = [ENTRY_TYPE.compressed, streamNumber, index];
    });
    const stream = await createFlateStream(
      createDict({ Type: '/ObjStm', N: String(this.batch.length), First: String(header.length) }),
      concatenateBytes([toBytes(header), this.batchSerialiser.takeBytes()]),
    );
    this.writeObject(streamNumber, stream, this.securityHandler);
    this.batch = [];
  }

  private async writeCrossReferenceStream(): Promise<void> {
    const objectNumber = this.allocateObjectNumber();
    const startOffset = this.sizeBytes;
    this.entries[objectNumber] = [ENTRY_TYPE.uncompressed, startOffset, 0];
    const table = new DataView(new ArrayBuffer(this.entries.length * ENTRY_SIZE_BYTES));
    this.entries.forEach(([type, location, generationOrIndex], index) => {
      table.setUint8(index * ENTRY_SIZE_BYTES, type);
      table.setUint32(index * ENTRY_SIZE_BYTES + 1, location);
      table.setUint16(index * ENTRY_SIZE_BYTES + 5, generationOrIndex);
    });
    const header = createDict({
      Type: '/XRef',
      Size: String(objectNumber + 1),
      W: ['1', '4', '2'],
    });
    const dict = new CosDict(new Map([...header.entries, ...this.trailer.entries]));
    this.writeObject(
      objectNumber,
      await createFlateStream(dict, new Uint8Array(table.buffer)),
      null,
    );
    this.appendChunk(toBytes(`startxref\n${startOffset}\n%%EOF\n`));
  }
}
