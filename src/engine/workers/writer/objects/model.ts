/**
 * PDF's low-level (COS) objects. A reference holds its target rather than an object number, so
 * objects of several files can be combined without renumbering.
 */
import { readAllBytes, type LazyBytes } from '../../bytes/LazyBytes';

/** A number, a Boolean or a name with its slash, in PDF syntax. Numbers are never reformatted. */
export type CosAtom = string;
export type CosObject = CosAtom | CosString | CosDict | CosValue[] | null;
export type CosValue = CosObject | CosReference;

export class CosString {
  /** `value` holds one byte per UTF-16 code unit. */
  constructor(readonly value: string) {}
}

export class CosReference {
  /** Assigned by the writer; 0 until then. */
  outputNumber = 0;
  /** The target stays in the file as it is, so writing this reference need not load it. */
  isRetained = false;
  private target: CosObject | undefined;

  constructor(
    private readonly loadTarget: (sourceNumber: number) => CosValue,
    /** The object number in the file that the reference was read from; 0 for a new object. */
    readonly sourceNumber = 0,
    readonly sourceGeneration = 0,
  ) {}

  get isLoaded(): boolean {
    return this.target !== undefined;
  }

  getTarget(): CosObject {
    if (this.target === undefined) {
      // An object that depends on itself resolves to null instead of recursing.
      this.target = null;
      this.target = resolveValue(this.loadTarget(this.sourceNumber));
      if (this.target instanceof CosDict) this.target.reference ??= this;
    }
    return this.target;
  }

  /** Frees a target that has been written. */
  releaseTarget(): void {
    this.isRetained = true;
    this.target = undefined;
  }
}

/** Keys have no slash. Getters resolve references and return an empty result for a wrong type. */
export class CosDict {
  reference: CosReference | null = null;
  /** Once set, every value that refers to this dictionary resolves to null. */
  isRemoved = false;

  constructor(readonly entries = new Map<string, CosValue>()) {}

  getUnresolved(key: string): CosValue {
    return this.entries.get(key) ?? null;
  }

  get(key: string): CosObject {
    return resolveValue(this.getUnresolved(key));
  }

  getDict(key: string): CosDict | null {
    return resolveDict(this.getUnresolved(key));
  }

  getArray(key: string): CosValue[] {
    const value = this.get(key);
    return Array.isArray(value) ? value : [];
  }

  /** Reads an entry that is either one value or an array of values. */
  getList(key: string): CosValue[] {
    const value = this.get(key);
    if (value === null) return [];
    return Array.isArray(value) ? value : [this.getUnresolved(key)];
  }

  getDicts(key: string): CosDict[] {
    return this.getList(key)
      .map(resolveDict)
      .filter((dict) => dict !== null);
  }

  getNumber(key: string): number | null {
    return resolveNumber(this.getUnresolved(key));
  }

  getString(key: string): string | null {
    const value = this.get(key);
    return value instanceof CosString ? value.value : null;
  }

  /** A null `value` deletes the entry. */
  set(key: string, value: CosValue): void {
    if (value === null) this.entries.delete(key);
    else this.entries.set(key, value);
  }

  deleteKeys(...keys: string[]): void {
    for (const key of keys) this.entries.delete(key);
  }

  toReference(): CosReference {
    return (this.reference ??= new CosReference(() => this));
  }
}

export class CosStream extends CosDict {
  /** `readData` returns the decrypted, still encoded bytes. Nothing retains them. */
  constructor(
    dict: CosDict,
    public readData: () => Uint8Array,
    /** Returns the same bytes without reading them yet. */
    public openData: () => LazyBytes = readData,
  ) {
    super(dict.entries);
  }

  /** `data` is encoded as the stream's entries specify. */
  replaceData(data: LazyBytes): void {
    this.readData = () => readAllBytes(data);
    this.openData = () => data;
  }
}

export function resolveValue(value: CosValue): CosObject {
  const target = value instanceof CosReference ? value.getTarget() : value;
  return target instanceof CosDict && target.isRemoved ? null : target;
}

/** Whether `value` is written as null. */
export function isAbsent(value: CosValue): boolean {
  return !(value instanceof CosReference && value.isRetained) && resolveValue(value) === null;
}

export function resolveDict(value: CosValue): CosDict | null {
  const target = resolveValue(value);
  return target instanceof CosDict ? target : null;
}

export function resolveNumber(value: CosValue): number | null {
  const target = resolveValue(value);
  const number = typeof target === 'string' ? Number(target) : NaN;
  return Number.isFinite(number) ? number : null;
}

export function createDict(entries: Record<string, CosValue> = {}): CosDict {
  return new CosDict(new Map(Object.entries(entries)));
}

/** Lists the dictionaries among the values of `dict`. */
export function listDictValues(dict: CosDict | null): CosDict[] {
  return [...(dict?.entries.values() ?? [])].map(resolveDict).filter((value) => value !== null);
}

export function toReferences(dicts: Iterable<CosDict>): CosReference[] {
  return Array.from(dicts, (dict) => dict.toReference());
}
