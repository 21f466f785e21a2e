import { LRUCache } from 'lru-cache';
import { readAllBytes, readWindow, sliceLazily, type LazyBytes } from '../../bytes/LazyBytes';
import { toByteString } from './byteStrings';
import { ENTRY_TYPE } from './crossReference';
import { createStreamDecryptor, decryptString, type SecurityHandler } from './encryption';
import { findStreamEnd, parseAtOffset, readObjectOffsets } from './fileSyntax';
import { CosDict, CosReference, CosStream, resolveNumber, type CosValue } from './model';
import { Parser } from './Parser';
import { decodeStream } from './streamFilters';

interface ObjectStream {
  readonly data: Uint8Array;
  readonly offsetsByNumber: Map<number, number>;
}

const HEADER_SEARCH_SIZE_BYTES = 1024;
const TRAILER_SEARCH_SIZE_BYTES = 4096;
const OBJECT_STREAM_CACHE_SIZE_BYTES = 32_000_000;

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

  private readonly bytes: LazyBytes;
  /** By object number. Two arrays fill several times faster than a map of objects. */
  private readonly entryTypes: number[] = [];
  /** A byte offset, or the object number of the containing object stream. */
  private readonly entryLocations: number[] = [];
  private readonly references = new Map<number, CosReference>();
  private readonly objectStreams = new LRUCache<number, ObjectStream>({
    maxSize: OBJECT_STREAM_CACHE_SIZE_BYTES,
    sizeCalculation: ({ data }) => Math.min(data.length + 1, OBJECT_STREAM_CACHE_SIZE_BYTES),
  });

  constructor(
    fileBytes: LazyBytes,
    private readonly acceptsWrongStreamLength: boolean,
  ) {
    const header = /%PDF-(\d\.\d)/.exec(
      toByteString(readWindow(fileBytes, 0, HEADER_SEARCH_SIZE_BYTES)),
    );
    const footerOffset = Math.max(fileBytes.length - TRAILER_SEARCH_SIZE_BYTES, 0);
    const footer = /.*startxref\s+(\d+)/sy.exec(
      toByteString(fileBytes.subarray(footerOffset, fileBytes.length)),
    );
    if (!header || !footer) throw new SyntaxError('expected "%PDF-" and "startxref"');
    this.version = Number(header[1]);
    this.bytes = sliceLazily(fileBytes, header.index);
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

  readonly getReference = (objectNumber: number, generation: number): CosReference => {
    let reference = this.references.get(objectNumber);
    if (!reference) {
      reference = new CosReference(this.readObject, objectNumber, generation);
      this.references.set(objectNumber, reference);
    }
    return reference;
  };

  /** Reads the cross-reference sections from newest to oldest, and returns the newest trailer. */
  private readSections(startOffset: number): CosDict {
    const trailers: CosDict[] = [];
    const offsets = new Set([startOffset]);
    for (const offset of offsets) {
      const trailer = parseAtOffset(this.bytes, offset, this.getReference, (parser) =>
        parser.acceptKeyword('xref')
          ? this.readTableSection(parser)
          : this.readStreamSection(offset),
      );
      trailers.push(trailer);
      const previousOffset = trailer.getNumber('Prev');
      if (previousOffset) offsets.add(previousOffset);
    }
    return trailers[0];
  }

  private addEntry(objectNumber: number, type: number, location: number): void {
    this.entryTypes[objectNumber] ??= type;
    this.entryLocations[objectNumber] ??= location;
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
  readonly readObject = (objectNumber: number): CosValue => {
    const type = this.entryTypes[objectNumber];
    const location = this.entryLocations[objectNumber];
    if (type === ENTRY_TYPE.uncompressed) {
      return this.readObjectAt(location, objectNumber);
    }
    if (type !== ENTRY_TYPE.compressed) return null;
    const { data, offsetsByNumber } = this.getObjectStream(location);
    const offset = offsetsByNumber.get(objectNumber);
    if (offset === undefined) {
      throw new SyntaxError(`object ${objectNumber} is not in object stream ${location}`);
    }
    return new Parser(data, offset, this.getReference).readValue();
  };

  private getObjectStream(streamNumber: number): ObjectStream {
    let objectStream = this.objectStreams.get(streamNumber);
    if (objectStream) return objectStream;
    const { stream, data } = this.decodeRequiredStream(
      this.getReference(streamNumber, 0).getTarget(),
    );
    objectStream = { data, offsetsByNumber: readObjectOffsets(stream, data) };
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }

  private decodeRequiredStream(stream: CosValue): { stream: CosStream; data: Uint8Array } {
    const data = stream instanceof CosStream && decodeStream(stream);
    if (!data) throw new SyntaxError('cross-reference or object stream cannot be decoded');
    return { stream, data };
  }

  private readObjectAt(offset: number, expectedNumber?: number): CosValue {
    const { bytes, securityHandler: handler } = this;
    const object = parseAtOffset(bytes, offset, this.getReference, (parser) =>
      parser.readObject(handler ? (...args) => decryptString(handler, ...args) : undefined),
    );
    const { objectNumber, generation, value } = object;
    if (objectNumber !== (expectedNumber ?? objectNumber)) {
      throw new SyntaxError(`expected object ${expectedNumber} at offset ${offset}`);
    }
    if (!(object.isStream && value instanceof CosDict)) return value;

    const startOffset = offset + object.endOffset;
    const endOffset = findStreamEnd(bytes, value, startOffset, this.acceptsWrongStreamLength);
    const data = sliceLazily(bytes, startOffset, endOffset);
    const decryptData = handler && createStreamDecryptor(handler, value, objectNumber, generation);
    const openData = (): LazyBytes => (decryptData ? decryptData(data) : data);
    return new CosStream(value, () => readAllBytes(openData()), openData);
  }
}
