import { concatenateLazily, type LazyBytes } from '../../bytes/LazyBytes';
import { createEntryTable, encodeEntryTable, ENTRY_TYPE } from './crossReference';
import { findPattern, findStreamEnd, parseAtOffset, readObjectOffsets } from './fileSyntax';
import { inflateBytes } from './inflateBytes';
import { CosDict, CosReference, createDict, type CosValue } from './model';
import { Parser } from './Parser';
import { Serialiser } from './Serialiser';

const ELEMENT_PATTERN = /\d{1,7}\s{1,9}\d{1,5}\s{1,9}obj|trailer|xref/;
const TRAILER_KEYS = ['Root', 'Info', 'ID', 'Encrypt'];
/** Earlier revisions derive the key from the trailer's /ID. */
const MIN_REVISION_WITHOUT_ID = 5;

/** Finds the objects and the trailer of a file by reading it from start to end. */
class ObjectScanner {
  readonly entries = createEntryTable();
  readonly trailer = createDict();
  private readonly referencedNumbers = new Set<number>();
  private endsWithCrossReference = false;
  private hasUnreadObjectStream = false;
  private requiresId = false;

  constructor(private readonly bytes: LazyBytes) {
    for (let offset = 0; (offset = findPattern(bytes, ELEMENT_PATTERN, offset)) >= 0;) {
      try {
        offset = this.scanCrossReference(offset) ?? this.scanObject(offset);
      } catch (error) {
        if (!(error instanceof SyntaxError)) throw error;
        offset = findPattern(bytes, /[a-z]/, offset) + 1;
      }
    }
  }

  /** False for a file that has lost more than its index, such as a partial download. */
  get isComplete(): boolean {
    const { trailer, entries } = this;
    return (
      trailer.entries.has('Root') &&
      (trailer.entries.has('ID') || !this.requiresId) &&
      !this.hasUnreadObjectStream &&
      (this.endsWithCrossReference || [...this.referencedNumbers].every((item) => entries[item]))
    );
  }

  private readonly getReference = (objectNumber: number, generation: number): CosReference => {
    const reference = new CosReference(() => null, objectNumber, generation);
    reference.isRetained = true;
    this.referencedNumbers.add(objectNumber);
    return reference;
  };

  /** Returns the offset after an "xref" or a trailer, or null if neither is at `offset`. */
  private scanCrossReference(offset: number): number | null {
    return parseAtOffset(this.bytes, offset, this.getReference, (parser) => {
      const isTrailer = parser.acceptKeyword('trailer');
      if (!isTrailer && !parser.acceptKeyword('xref')) return null;
      this.endsWithCrossReference = true;
      // Entry by entry, so that those before a truncation are kept.
      if (isTrailer) parser.expectKeyword('<<');
      while (isTrailer && !parser.acceptKeyword('>>')) {
        this.addTrailerEntry(String(parser.readValue()).slice(1), parser.readValue());
      }
      return offset + parser.offset;
    });
  }

  /** Returns the offset after the object's value or stream data. */
  private scanObject(offset: number): number {
    const { bytes } = this;
    this.endsWithCrossReference = false;
    const object = parseAtOffset(bytes, offset, this.getReference, (parser) => parser.readObject());
    const { objectNumber, generation, value, isStream } = object;
    const dataOffset = offset + object.endOffset;
    let endOffset = dataOffset;
    this.inspectValue(value, objectNumber, generation);
    if (isStream && value instanceof CosDict) {
      endOffset = findStreamEnd(bytes, value, dataOffset, true);
      if (value.get('Type') === '/ObjStm') {
        this.scanObjectStream(objectNumber, value, bytes.subarray(dataOffset, endOffset));
      }
    }
    this.entries[objectNumber] = [ENTRY_TYPE.uncompressed, offset, generation];
    return endOffset;
  }

  private scanObjectStream(streamNumber: number, stream: CosDict, encodedData: Uint8Array): void {
    try {
      const data = stream.get('Filter') ? inflateBytes(encodedData) : encodedData;
      [...readObjectOffsets(stream, data)].forEach(([objectNumber, offset], index) => {
        this.entries[objectNumber] = [ENTRY_TYPE.compressed, streamNumber, index];
        this.inspectValue(new Parser(data, offset, this.getReference).readValue(), objectNumber, 0);
      });
    } catch {
      // The stream is encrypted, corrupt or too large.
      this.hasUnreadObjectStream = true;
    }
  }

  /** Collects the entries from which a missing trailer is rebuilt. */
  private inspectValue(value: CosValue, objectNumber: number, generation: number): void {
    if (!(value instanceof CosDict)) return;
    const { trailer } = this;
    if (value.get('Type') === '/XRef') {
      this.endsWithCrossReference = true;
      value.entries.forEach((item, key) => this.addTrailerEntry(key, item));
    } else if (value.get('Type') === '/Catalog' && !trailer.entries.has('Root')) {
      trailer.set('Root', this.getReference(objectNumber, generation));
    } else if (value.get('Filter') === '/Standard' && value.entries.has('U')) {
      trailer.set('Encrypt', this.getReference(objectNumber, generation));
      this.requiresId = (value.getNumber('R') ?? 0) < MIN_REVISION_WITHOUT_ID;
    }
  }

  private addTrailerEntry(key: string, value: CosValue): void {
    // A truncated reference parses as a number.
    if (TRAILER_KEYS.includes(key) && typeof value !== 'string') this.trailer.set(key, value);
  }
}

/**
 * Returns `bytes`, which start with the header, followed by a cross-reference stream that lists the
 * objects found in them. Null if objects are missing.
 */
export function rebuildCrossReference(bytes: LazyBytes): LazyBytes | null {
  const { isComplete, entries, trailer } = new ObjectScanner(bytes);
  if (!isComplete) return null;
  const [streamNumber, sectionOffset] = [entries.length, bytes.length + 1];
  entries.push([ENTRY_TYPE.uncompressed, sectionOffset, 0]);
  const { dict, data } = encodeEntryTable(entries, trailer);
  dict.set('Length', String(data.length));
  const serialiser = new Serialiser((item) => ` ${item.sourceNumber} ${item.sourceGeneration} R`);
  serialiser.writeText(`\n${streamNumber} 0 obj\n`);
  serialiser.writeValue(dict);
  serialiser.writeText('\nstream\n');
  const head = serialiser.takeBytes();
  serialiser.writeText(`\nendstream\nendobj\nstartxref\n${sectionOffset}\n%%EOF\n`);
  return concatenateLazily([bytes, head, data, serialiser.takeBytes()]);
}
