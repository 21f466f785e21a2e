/** Reads the entries that a widget has or inherits (ISO 32000-2, 12.7.4). */
import { decodeText, toByteString } from './byteStrings';
import { CosStream, CosString, resolveValue, type CosDict, type CosValue } from './model';
import { decodeName } from './Parser';
import { decodeStream } from './streamFilters';
import { listDescendants } from './trees';

export const OFF_STATE = 'Off';
export const DEFAULT_ON_STATE = 'Yes';

/** Lists `node` and its ancestors, nearest first. */
export function listAncestors(node: CosDict): CosDict[] {
  return listDescendants([node], (child) => child.getDicts('Parent'));
}

/** Returns the dictionary from which `node` inherits `key`, or `node` when none has it. */
export function findEntryOwner(node: CosDict, key: string): CosDict {
  return listAncestors(node).find((ancestor) => ancestor.get(key) !== null) ?? node;
}

/** Decodes a text string, a text stream or a name. Returns "" for any other value. */
export function readText(value: CosValue): string {
  const object = resolveValue(value);
  if (typeof object === 'string') return decodeText(decodeName(object.replace(/^\//, '')));
  const data = object instanceof CosStream && decodeStream(object);
  const byteString = object instanceof CosString ? object.value : data ? toByteString(data) : '';
  return decodeText(byteString).replace(/\r\n?/g, '\n');
}

export function readQualifiedName(widget: CosDict): string {
  const partialNames = listAncestors(widget).map((node) => readText(node.get('T')));
  return partialNames.filter(Boolean).reverse().join('.');
}

/** Returns the appearance streams of a button by state, or null when it has none. */
export function findStateAppearances(widget: CosDict): CosDict | null {
  const normal = widget.getDict('AP')?.getDict('N') ?? null;
  return normal instanceof CosStream ? null : normal;
}

/** Returns a name in PDF syntax, without its slash. */
export function readOnState(widget: CosDict): string {
  const states = [...(findStateAppearances(widget)?.entries.keys() ?? [])];
  return states.find((state) => state !== OFF_STATE) ?? DEFAULT_ON_STATE;
}
