import type { LazyBytes } from '../../bytes/LazyBytes';
import { toBytes, toByteString } from './byteStrings';
import { createEntryTable, encodeEntryTable, ENTRY_TYPE, listSubsections } from './crossReference';
import { encryptStreamData, isStreamEncrypted, type SecurityHandler } from './encryption';
import { CosStream, type CosDict, type CosObject, type CosReference } from './model';
import { Serialiser } from './Serialiser';
import { createFlateStream } from './streamFilters';

const STREAM_SUFFIX = toBytes('\nendstream\nendobj\n');

/** Writes indirect objects, and then the cross-reference section that lists them. */
export class SectionWriter {
  /** The data of a source's stream is only a range of its file. */
  readonly chunks: LazyBytes[] = [];
  /** Indexed by object number, and sparse in an incremental update. */
  readonly entries = createEntryTable();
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

  appendChunk(chunk: LazyBytes): void {
    this.chunks.push(chunk);
    this.offset += chunk.length;
  }

  writeObject(
    objectNumber: number,
    object: CosObject,
    handler: SecurityHandler | null,
    generation = 0,
  ): void {
    let data: LazyBytes | null = null;
    if (object instanceof CosStream) {
      data = object.openData();
      if (handler && isStreamEncrypted(handler, object)) {
        data = encryptStreamData(handler, data, objectNumber, generation);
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
    const { dict, data } = encodeEntryTable(this.entries, trailer);
    this.writeObject(objectNumber, await createFlateStream(dict, data), null);
    this.writeFooter(startOffset);
  }

  /** A table cannot list compressed objects. */
  writeCrossReferenceTable(trailer: CosDict): void {
    const { serialiser, offset: startOffset } = this;
    serialiser.writeText('xref\n');
    for (const { firstNumber, entries } of listSubsections(this.entries)) {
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

  private writeFooter(sectionOffset: number): void {
    this.appendChunk(toBytes(`startxref\n${sectionOffset}\n%%EOF\n`));
  }
}
