import { createDict, type CosDict } from './model';

/** The entry types of a cross-reference stream. */
export const ENTRY_TYPE = { free: 0, uncompressed: 1, compressed: 2 };

const ENTRY_SIZE_BYTES = 7;

export type CrossReferenceEntry = readonly [
  type: number,
  location: number,
  generationOrIndex: number,
];

interface Subsection {
  readonly firstNumber: number;
  readonly entries: CrossReferenceEntry[];
}

/** Returns a sparse array that is indexed by object number. */
export function createEntryTable(): CrossReferenceEntry[] {
  return [[ENTRY_TYPE.free, 0, 0xffff]];
}

export function listSubsections(table: readonly CrossReferenceEntry[]): Subsection[] {
  const subsections: Subsection[] = [];
  table.forEach((entry, objectNumber) => {
    if (table[objectNumber - 1]) subsections[subsections.length - 1].entries.push(entry);
    else subsections.push({ firstNumber: objectNumber, entries: [entry] });
  });
  return subsections;
}

/** Returns the dictionary and the unencoded data of a cross-reference stream. */
export function encodeEntryTable(
  table: readonly CrossReferenceEntry[],
  trailer: CosDict,
): { dict: CosDict; data: Uint8Array } {
  const subsections = listSubsections(table);
  const entries = subsections.flatMap((subsection) => subsection.entries);
  const view = new DataView(new ArrayBuffer(entries.length * ENTRY_SIZE_BYTES));
  entries.forEach(([type, location, generationOrIndex], index) => {
    view.setUint8(index * ENTRY_SIZE_BYTES, type);
    view.setUint32(index * ENTRY_SIZE_BYTES + 1, location);
    view.setUint16(index * ENTRY_SIZE_BYTES + 5, generationOrIndex);
  });
  const dict = createDict({
    Type: '/XRef',
    Size: String(table.length),
    W: ['1', '4', '2'],
    Index: subsections.flatMap((part) => [String(part.firstNumber), String(part.entries.length)]),
    ...Object.fromEntries(trailer.entries),
  });
  return { dict, data: new Uint8Array(view.buffer) };
}
