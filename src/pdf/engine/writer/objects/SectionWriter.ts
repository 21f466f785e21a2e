import { toBytes, toByteString } from './byteStrings';
import { ENTRY_TYPE } from './CosFileReader';
import { isStreamEncrypted, type SecurityHandler } from './encryption';
import { CosDict, CosStream, createDict, type CosObject, type CosReference } from './model';
import { Serialiser } from './Serialiser';
import { createFlateStream } from './streamFilters';

const ENTRY_SIZE_BYTES = 7;
const STREAM_SUFFIX = toBytes('\nendstream\nendobj\n');

type Entry = readonly [type: number, location: number, generationOrIndex: number];

interface Subsection {
  readonly firstNumber: number;
  readonly entries: Entry[];
}

/** Writes indirect objects, and then the cross-reference section that lists them. */
export class SectionWriter {
  readonly chunks: Uint8Array[] = [];
  /** Indexed by object number, and sparse in an incremental update. */
  readonly entries: Entry[] = [[ENTRY_TYPE.free, 0, 0xffff]];
  private readonly serialiser: Serialiser;

  constructor(
    readonly formatReference: (reference: CosReference) => string,
    /** Relative to the file's header. */
    public offset = 0,
    private nextObjectNumber = 1,
  ) {
    this.serialiser = new Serialiser(formatReference);
  }

  allocateObjectNumber(): number {
    return this.nextObjectNumber++;
  }

  appendChunk(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.offset += chunk.length;
  }

  writeObject(
    objectNumber: number,
    object: CosObject,
    handler: SecurityHandler | null,
    generation = 0,
  ): void {
    let data: Uint8Array | null = null;
    if (object instanceof CosStream) {
      data = object.readData();
      if (handler && isStreamEncrypted(handler, object)) {
        data = handler.encryptStream(data, objectNumber, generation);
      }
      object.set('Length', String(data.length));
    }
    const { serialiser } = this;
    serialiser.encryptString =
      handler &&
      ((value) => toByteString(handler.encryptString(toBytes(value), objectNumber, generation)));
    serialiser.writeText(`${objectNumber} ${generation} obj\n`);
    serialiser.writeValue(object);
    serialiser.writeText(data ? '\nstream\n' : '\nendobj\n');
    serialiser.encryptString = null;
    this.entries[objectNumber] = [ENTRY_TYPE.uncompressed, this.offset, generation];
    this.appendChunk(serialiser.takeBytes());
    if (data) [data, STREAM_SUFFIX].forEach((chunk) => this.appendChunk(chunk));
  }

  async writeCrossReferenceStream(trailer: CosDict): Promise<void> {
    const objectNumber = this.allocateObjectNumber();
    const startOffset = this.offset;
    this.entries[objectNumber] = [ENTRY_TYPE.uncompressed, startOffset, 0];
    const subsections = this.listSubsections();
    const entries = subsections.flatMap((subsection) => subsection.entries);
    const table = new DataView(new ArrayBuffer(entries.length * ENTRY_SIZE_BYTES));
    entries.forEach(([type, location, generationOrIndex], index) => {
      table.setUint8(index * ENTRY_SIZE_BYTES, type);
      table.setUint32(index * ENTRY_SIZE_BYTES + 1, location);
      table.setUint16(index * ENTRY_SIZE_BYTES + 5, generationOrIndex);
    });
    const header = createDict({
      Type: '/XRef',
      Size: String(this.nextObjectNumber),
      W: ['1', '4', '2'],
      Index: subsections.flatMap((part) => [String(part.firstNumber), String(part.entries.length)]),
    });
    const dict = new CosDict(new Map([...header.entries, ...trailer.entries]));
    const stream = await createFlateStream(dict, new Uint8Array(table.buffer));
    this.writeObject(objectNumber, stream, null);
    this.writeFooter(startOffset);
  }

  /** A table cannot list compressed objects. */
  writeCrossReferenceTable(trailer: CosDict): void {
    const { serialiser, offset: startOffset } = this;
    serialiser.writeText('xref\n');
    for (const { firstNumber, entries } of this.listSubsections()) {
      serialiser.writeText(`${firstNumber} ${entries.length}\n`);
      for (const [type, offset, generation] of entries) {
        const fields = [String(offset).padStart(10, '0'), String(generation).padStart(5, '0')];
        serialiser.writeText(`${fields.join(' ')} ${type === ENTRY_TYPE.free ? 'f' : 'n'}\r\n`);
      }
    }
    trailer.set('Size', String(this.nextObjectNumber));
    serialiser.writeText('trailer\n');
    serialiser.writeValue(trailer);
    serialiser.writeText('\n');
    this.appendChunk(serialiser.takeBytes());
    this.writeFooter(startOffset);
  }

  private listSubsections(): Subsection[] {
    const subsections: Subsection[] = [];
    this.entries.forEach((entry, objectNumber) => {
      if (this.entries[objectNumber - 1]) subsections[subsections.length - 1].entries.push(entry);
      else subsections.push({ firstNumber: objectNumber, entries: [entry] });
    });
    return subsections;
  }

  private writeFooter(sectionOffset: number): void {
    this.appendChunk(toBytes(`startxref\n${sectionOffset}\n%%EOF\n`));
  }
}
