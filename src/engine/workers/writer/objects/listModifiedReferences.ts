import type { CosFileReader } from './CosFileReader';
import { CosDict, CosReference, CosString, resolveValue, type CosValue } from './model';

function isUnmodified(value: CosValue, stored: CosValue): boolean {
  if (value instanceof CosReference) {
    // A reference to a removed dictionary is written as null.
    return value === stored && (!value.isLoaded || resolveValue(value) === value.getTarget());
  }
  if (value instanceof CosString)
    return stored instanceof CosString && value.value === stored.value;
  if (Array.isArray(value)) {
    return (
      Array.isArray(stored) &&
      value.length === stored.length &&
      value.every((item, index) => isUnmodified(item, stored[index]))
    );
  }
  if (!(value instanceof CosDict && stored instanceof CosDict)) return value === stored;
  return (
    !value.isRemoved &&
    value.entries.size === stored.entries.size &&
    [...value.entries].every(([key, item]) => isUnmodified(item, stored.getUnresolved(key)))
  );
}

/** Lists the loaded objects of `reader` that differ from its file, apart from removed ones. */
export function listModifiedReferences(reader: CosFileReader): CosReference[] {
  return reader.listLoadedReferences().filter((reference) => {
    const object = resolveValue(reference);
    return object !== null && !isUnmodified(object, reader.readObject(reference.sourceNumber));
  });
}
