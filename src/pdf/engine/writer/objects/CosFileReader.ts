import { toByteString } from './byteStrings';
import { createDecryptor, type SecurityHandler } from './encryption';
import { CosDict, CosReference, CosStream, resolveNumber, type CosValue } from './model';
import { Parser } from './Parser';
import { decodeStream } from './streamFilters';

/** The entry types of a cross-reference stream. */
export const ENTRY_TYPE = { free: 0, uncompressed: 1, compressed: 2 };

interface Entry {
  readonly type: number;
  /** A byte offset, or the object number of the containing object stream. */
  readonly location: number;
}

interface ObjectStream {
  readonly data: Uint8Array;
  readonly offsetsByNumber: Map<number, number>;
}

const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 4096;

/** Reads a PDF's objects on demand. It repairs nothing: damage throws a `SyntaxError`. */
export class CosFileReader {
  readonly version: number;
  /** The number of bytes before the header. Offsets in the file are relative to the header. */
  readonly headerOffset: number;
  /** The offset of the newest cross-reference section. */
  readonly sectionOffset: number;
  /** The newest trailer: a `CosStream` when its section is a cross-reference stream. */
  readonly trailer: CosDict;
  /** The highest object number that any section lists. */
  maxObjectNumber = 0;
  /** Must be set before any encrypted object is read. */
  securityHandler: SecurityHandler | null = null;

  private readonly bytes: Uint8Array;
  private readonly entries = new Map<number, Entry>();
  private readonly references = new Map<number, CosReference>();
  private readonly objectStreams = new Map<number, ObjectStream>();

  constructor(fileBytes: Uint8Array) {
    const header = /%PDF-(\d\.\d)/.exec(toByteString(fileBytes.subarray(0, HEADER_SEARCH_BYTES)));
    const footer = /.*startxref\s+(\d+)/sy.exec(
      toByteString(fileBytes.subarray(-TRAILER_SEARCH_BYTES)),
    );
    if (!header || !footer) throw new SyntaxError('expected "%PDF-" and "startxref"');
    this.version = Number(header[1]);
    this.bytes = fileBytes.subarray(header.index);
    this.headerOffset = header.index;
    this.sectionOffset = Number(footer[1]);
    this.trailer = this.readSections(this.sectionOffset);
  }

  ownsReference(reference: CosReference): boolean {
    return this.references.get(reference.sourceNumber) === reference;
  }

  listLoadedReferences(): CosReference[] {
    return [...this.references.values()].filter(({ isLoaded }) => isLoaded);
  }

  private readonly getReference = (objectNumber: number, generation: number): CosReference => {
    let reference = this.references.get(objectNumber);
    if (!reference) {
      reference = new CosReference(() => this.readObject(objectNumber), objectNumber, generation);
      this.references.set(objectNumber, reference);
    }
    return reference;
  };

  /** Reads the cross-reference sections from newest to oldest, and returns the newest trailer. */
  private readSections(startOffset: number): CosDict {
    const trailers: CosDict[] = [];
    const offsets = new Set([startOffset]);
    for (const offset of offsets) {
      const parser = new Parser(this.bytes, offset, this.getReference);
      const trailer = parser.acceptKeyword('xref')
        ? this.readTableSection(parser)
        : this.readStreamSection(offset);
      trailers.push(trailer);
      const previousOffset = trailer.getNumber('Prev');
      if (previousOffset) offsets.add(previousOffset);
    }
    return trailers[0];
  }

  private addEntry(objectNumber: number, type: number, location: number): void {
    if (!this.entries.has(objectNumber)) this.entries.set(objectNumber, { type, location });
    this.maxObjectNumber = Math.max(this.maxObjectNumber, objectNumber);
  }

  private readTableSection(parser: Parser): CosDict {
    const freeNumbers: number[] = [];
    while (!parser.acceptKeyword('trailer')) {
      const firstNumber = parser.readInteger();
      const endNumber = firstNumber + parser.readInteger();
      for (let objectNumber = firstNumber; objectNumber < endNumber; objectNumber++) {
        const [offset] = [parser.readInteger(), parser.readInteger()];
        if (parser.readValue() === 'f' || offset === 0) freeNumbers.push(objectNumber);
        else this.addEntry(objectNumber, ENTRY_TYPE.uncompressed, offset);
      }
    }
    const trailer = parser.readValue();
    if (!(trailer instanceof CosDict)) throw new SyntaxError('trailer is not a dictionary');
    // A hybrid file's table lists its compressed objects as free.
    const streamOffset = trailer.getNumber('XRefStm');
    if (streamOffset) this.readStreamSection(streamOffset);
    for (const objectNumber of freeNumbers) this.addEntry(objectNumber, ENTRY_TYPE.free, 0);
    return trailer;
  }

  private readStreamSection(offset: number): CosDict {
    const { stream, data } = this.decodeRequiredStream(this.readObjectAt(offset));
    const readNumbers = (key: string): number[] =>
      stream.getArray(key).map((value) => resolveNumber(value) ?? 0);
    const [typeWidth, locationWidth, lastWidth] = readNumbers('W');
    const ranges = stream.get('Index') ? readNumbers('Index') : [0, stream.getNumber('Size') ?? 0];
    let dataOffset = 0;
    const readField = (width: number): number => {
      const endOffset = dataOffset + width;
      if (!(width > 0 && endOffset <= data.length)) {
        throw new SyntaxError(`cross-reference stream at offset ${offset} has an invalid /W`);
      }
      let value = 0;
      while (dataOffset < endOffset) value = value * 256 + data[dataOffset++];
      return value;
    };
    for (let rangeIndex = 0; rangeIndex < ranges.length; rangeIndex += 2) {
      for (let index = 0; index < ranges[rangeIndex + 1]; index++) {
        const type = typeWidth ? readField(typeWidth) : ENTRY_TYPE.uncompressed;
        this.addEntry(ranges[rangeIndex] + index, type, readField(locationWidth));
        if (lastWidth) readField(lastWidth);
      }
    }
    return stream;
  }

  /** Parses the object anew at each call. */
  readObject(objectNumber: number): CosValue {
    const entry = this.entries.get(objectNumber);
    if (entry?.type === ENTRY_TYPE.uncompressed) {
      return this.readObjectAt(entry.location, objectNumber);
    }
    if (entry?.type !== ENTRY_TYPE.compressed) return null;
    const { data, offsetsByNumber } = this.getObjectStream(entry.location);
    const offset = offsetsByNumber.get(objectNumber);
    if (offset === undefined) {
      throw new SyntaxError(`object ${objectNumber} is not in object stream ${entry.location}`);
    }
    return new Parser(data, offset, this.getReference).readValue();
  }

  private getObjectStream(streamNumber: number): ObjectStream {
    let objectStream = this.objectStreams.get(streamNumber);
    if (objectStream) return objectStream;
    const { stream, data } = this.decodeRequiredStream(
      this.getReference(streamNumber, 0).getTarget(),
    );
    const parser = new Parser(data, 0);
    const firstOffset = stream.getNumber('First') ?? 0;
    objectStream = { data, offsetsByNumber: new Map() };
    for (let remaining = stream.getNumber('N') ?? 0; remaining > 0; remaining--) {
      objectStream.offsetsByNumber.set(parser.readInteger(), firstOffset + parser.readInteger());
    }
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }

  private decodeRequiredStream(stream: CosValue): { stream: CosStream; data: Uint8Array } {
    const data = stream instanceof CosStream && decodeStream(stream);
    if (!data) throw new SyntaxError('cross-reference or object stream cannot be decoded');
    return { stream, data };
  }

  private readObjectAt(offset: number, expectedNumber?: number): CosValue {
    const parser = new Parser(this.bytes, offset, this.getReference);
    const [objectNumber, generation] = [parser.readInteger(), parser.readInteger()];
    parser.expectKeyword('obj');
    if (objectNumber !== (expectedNumber ?? objectNumber)) {
      throw new SyntaxError(`expected object ${expectedNumber} at offset ${offset}`);
    }
    const decryptor =
      this.securityHandler && createDecryptor(this.securityHandler, objectNumber, generation);
    parser.decryptString = decryptor && decryptor.decryptString;
    const value = parser.readValue();
    if (!(value instanceof CosDict && parser.acceptKeyword('stream'))) return value;

    parser.skipLineBreak();
    const startOffset = parser.offset;
    parser.offset += value.getNumber('Length') ?? 0;
    const data = this.bytes.subarray(startOffset, parser.offset);
    parser.expectKeyword('endstream');
    return decryptor ? decryptor.decryptStream(value, data) : new CosStream(value, () => data);
  }
}
