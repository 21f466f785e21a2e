/** The field tree of one source. */
import { listActions } from './actions';
import { decodeText, encodeText, toByteString } from '../objects/byteStrings';
import { CosStream, CosString, resolveValue, toReferences, type CosDict } from '../objects/model';
import { decodeStream } from '../objects/streamFilters';
import { listDescendants } from '../objects/trees';
import { reserveNames } from './renaming';
import { listAnnotations, type PlanSource } from './planSource';

/** The arguments that name fields in the scripts that form editors generate. */
const FIELD_NAME_ARGUMENTS =
  /(getField\s*\(|AFSimple_Calculate\s*\([^,]*,)((?:"[^"]*"|'[^']*'|[^"')])*)/g;

/** Lists fields and widgets, parents first. Some files omit fields from /Fields. */
export function listFields({
  catalog,
  keptPages,
}: Pick<PlanSource, 'catalog' | 'keptPages'>): CosDict[] {
  const widgets = listAnnotations(keptPages).filter((item) => item.get('Subtype') === '/Widget');
  const ancestors = listDescendants(widgets, (field) => field.getDicts('Parent'));
  const roots = ancestors.filter((field) => !field.getDict('Parent'));
  const listedRoots = catalog.getDict('AcroForm')?.getDicts('Fields') ?? [];
  return listDescendants([...listedRoots, ...roots], (field) => field.getDicts('Kids'));
}

/** Removes the fields that have lost every widget, which takes their values with them. */
export function pruneFields(source: PlanSource): void {
  for (const field of listFields(source).reverse()) {
    const children = field.getDicts('Kids');
    if (children.length === field.getArray('Kids').length) continue;
    field.set('Kids', toReferences(children));
    field.isRemoved = children.length === 0;
    // A radio group's value names the appearance of its selected button.
    const value = field.get('V');
    if (typeof value !== 'string') continue;
    const hasButton = children.some((child) =>
      child.getDict('AP')?.getDict('N')?.get(value.slice(1)),
    );
    if (!hasButton) field.set('V', '/Off');
  }
}

export function hasSignatureValue({ catalog }: Pick<PlanSource, 'catalog'>): boolean {
  const fields = listFields({ catalog, keptPages: new Set() });
  return fields.some((field) => field.getDict('V')?.get('ByteRange'));
}

/** A digital signature covers the bytes of its file, so none is valid after a full save. */
export function removeSignatureValues(source: PlanSource): void {
  for (const field of listFields(source)) {
    const value = field.getDict('V');
    if (value?.get('ByteRange')) value.isRemoved = true;
  }
  source.catalog.deleteKeys('Perms', 'DSS');
  source.catalog.getDict('AcroForm')?.deleteKeys('SigFlags');
}

function renameInAction(action: CosDict, renameField: (qualifiedName: string) => string): void {
  const listKey = action.get('S') === '/Hide' ? 'T' : 'Fields';
  const fields = action.getList(listKey).map((value) => {
    const name = resolveValue(value);
    if (!(name instanceof CosString)) return value;
    return new CosString(encodeText(renameField(decodeText(name.value))));
  });
  if (fields.length > 0) action.set(listKey, fields);

  const stream = action.get('JS');
  const data = stream instanceof CosStream && decodeStream(stream);
  const script = decodeText(data ? toByteString(data) : (action.getString('JS') ?? ''));
  const renamedScript = script.replace(
    FIELD_NAME_ARGUMENTS,
    (_, call: string, names: string) =>
      call +
      names.replace(
        /(["'])(.*?)\1/g,
        (__, quote: string, name: string) => quote + renameField(name) + quote,
      ),
  );
  if (renamedScript !== script) action.set('JS', new CosString(encodeText(renamedScript)));
}

/** Renames top-level fields that collide with `usedNames`: fields with one name share one value. */
export function renameFields(source: PlanSource, usedNames: Set<string>): void {
  const fields = listFields(source);
  const getName = (field: CosDict): string => decodeText(field.getString('T') ?? '');
  const topLevelFields = listDescendants(
    fields.filter((field) => !field.getDict('Parent')),
    (field) => (getName(field) ? [] : field.getDicts('Kids')),
  ).filter(getName);
  const newNames = reserveNames(topLevelFields.map(getName), usedNames);
  if (newNames.size === 0) return;
  for (const field of topLevelFields) {
    const newName = newNames.get(getName(field));
    if (newName) field.set('T', new CosString(encodeText(newName)));
  }
  const renameField = (name: string): string =>
    newNames.get(name) ?? name.replace(/^[^.]+/, (rootName) => newNames.get(rootName) ?? rootName);
  const owners = [...fields, ...listAnnotations(source.keptPages), ...source.keptPages];
  for (const action of listActions(owners)) renameInAction(action, renameField);
}
