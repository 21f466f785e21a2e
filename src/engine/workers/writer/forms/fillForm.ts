import { findEnteredValue, getLocationKey } from '../../../../domain/forms/findEnteredValue';
import {
  isButtonField,
  splitOptionValues,
  type FormField,
} from '../../../../domain/forms/formField';
import { transformRect } from '../../../../domain/geometry/matrix';
import { getPageToUserMatrix } from '../../../../domain/geometry/pageGeometry';
import { evaluateForm } from '../../../rpc/formScriptMethods';
import { filterItems } from '../../../../domain/items/itemOperations';
import type { AnnotatedJob } from '../../../rpc/writeJob';
import { toBoxArray } from '../content/operators';
import { ANNOTATION_FLAGS } from '../objects/annotationFlags';
import type { FileEditor } from '../editing/FileEditor';
import { readBox } from '../objects/pageFrame';
import { encodeText } from '../objects/byteStrings';
import {
  CosString,
  createDict,
  listDictValues,
  type CosDict,
  type CosValue,
} from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { removeSignatureValues } from '../pagePlan/formFields';
import type { FontSet } from '../text/FontSet';
import type { WriteContext } from '../writeContext';
import {
  createButtonAppearance,
  createTextAppearance,
  type AppearanceTarget,
} from './appearanceStreams';
import {
  findEntryOwner,
  findStateAppearances,
  listAncestors,
  OFF_STATE,
  readOnState,
  readText,
} from '../objects/fieldEntries';
import { FIELD_FLAGS, readFieldFlags, readForm, type SourceField } from './readForm';

const SIZE_TOLERANCE = 0.01;
const TICK_CAPTION = '4';

/** Null for a field without one. */
function listEnteredValues(
  { pages }: AnnotatedJob,
  fields: readonly FormField[],
): (string | null)[] {
  const itemsByLocation = new Map(
    pages.flatMap(({ pageIndex, items }) =>
      filterItems(items, 'formValue').map(
        (item) => [getLocationKey(pageIndex, item.rect), item] as const,
      ),
    ),
  );
  return fields.map((field) => findEnteredValue(field, itemsByLocation));
}

function encodeValue({ field, sources }: SourceField, value: string): CosValue {
  if (isButtonField(field)) {
    const states = sources.map(({ dict }) => readOnState(dict));
    return `/${states.find((state) => readText(state) === value) ?? OFF_STATE}`;
  }
  // ISO 32000-2, table 231: the value of a password field is never stored in the file.
  if (field.isPassword) return null;
  const texts = field.isMultiSelect ? splitOptionValues(value) : [value];
  const strings = texts.map((text) => new CosString(encodeText(text)));
  return strings.length > 1 ? strings : (strings.at(0) ?? null);
}

function encodeSelectedIndexes(field: FormField, value: string): CosValue {
  if (field.type !== 'listBox') return null;
  const values = new Set(splitOptionValues(value));
  return field.options.flatMap((option, index) => (values.has(option.value) ? String(index) : []));
}

/** Removes an entry that `widget` has or inherits. Other fields that inherit it get a copy. */
function removeInheritedEntry(editor: FileEditor, widget: CosDict, key: string): void {
  for (const node of listAncestors(widget).reverse()) {
    if (!node.entries.has(key)) continue;
    for (const child of node.getDicts('Kids')) {
      if (!child.entries.has('T') || child.entries.has(key)) continue;
      child.set(key, node.getUnresolved(key));
      editor.markModified(child);
    }
    node.deleteKeys(key);
    editor.markModified(node);
  }
}

function writeValue(
  editor: FileEditor,
  sourceField: SourceField,
  value: string,
  mode: AnnotatedJob['mode'],
): void {
  const { field, sources } = sourceField;
  // The default value usually repeats the value that is being replaced.
  const staleKeys = ['V', 'RV', 'I', ...(field.fileValue ? ['DV'] : [])];
  const encodedValue = encodeValue(sourceField, value);
  for (const { dict } of sources) {
    for (const key of staleKeys) removeInheritedEntry(editor, dict, key);
    if (mode !== 'notes')
      dict.set('F', String((dict.getNumber('F') ?? 0) | ANNOTATION_FLAGS.print));
  }
  for (const node of new Set(sources.map(({ dict }) => findEntryOwner(dict, 'T')))) {
    node.set('V', encodedValue);
    node.set('I', encodeSelectedIndexes(field, value));
    if (mode !== 'notes') node.set('Ff', String(readFieldFlags(node) | FIELD_FLAGS.readOnly));
    editor.markModified(node);
  }
}

/** Such a tick is invisible in a reader whose system lacks ZapfDingbats. */
function isTickInSystemFont(
  dict: CosDict,
  { field }: AppearanceTarget,
  appearance: CosDict,
): boolean {
  const caption = dict.getDict('MK')?.getString('CA') ?? TICK_CAPTION;
  const fonts = listDictValues(appearance.getDict('Resources')?.getDict('Font') ?? null);
  return (
    field.type === 'checkBox' &&
    caption === TICK_CAPTION &&
    fonts.some((font) => font.get('BaseFont') === '/ZapfDingbats' && !font.get('FontDescriptor'))
  );
}

function writeButtonAppearance(
  dict: CosDict,
  target: AppearanceTarget | null,
  value: string,
): void {
  const onState = readOnState(dict);
  const isOn = readText(onState) === value;
  dict.set('AS', `/${isOn ? onState : OFF_STATE}`);
  const appearance = findStateAppearances(dict)?.getDict(onState);
  if (!target || (appearance && !(isOn && isTickInSystemFont(dict, target, appearance)))) return;
  const states = createDict({
    [onState]: createButtonAppearance(target, true).toReference(),
    [OFF_STATE]: createButtonAppearance(target, false).toReference(),
  });
  dict.set('AP', createDict({ N: states }));
}

/** /Rect changes only for a widget that `readWidget` has enlarged. */
function writeEnlargedRect(dict: CosDict, { widget, frame }: AppearanceTarget): void {
  const box = transformRect(getPageToUserMatrix(frame), widget.rect);
  const { width, height } = readBox(dict, 'Rect') ?? box;
  if (box.width + box.height > width + height + SIZE_TOLERANCE) dict.set('Rect', toBoxArray(box));
}

async function writeAppearances(
  editor: FileEditor,
  { field, sources }: SourceField,
  value: string,
  fonts: FontSet,
): Promise<void> {
  for (const { dict, page, frame, widget } of sources) {
    const target = widget && { field, widget, frame };
    if (isButtonField(field)) {
      writeButtonAppearance(dict, target, value);
    } else {
      const appearance = target && (await createTextAppearance(target, value, fonts));
      dict.set('AP', appearance && createDict({ N: appearance.toReference() }));
      if (target) writeEnlargedRect(dict, target);
    }
    editor.markModified(dict);
    if (dict.reference?.sourceNumber) continue;
    // A direct widget is saved with its page.
    page.set('Annots', page.getArray('Annots'));
    editor.markModified(page);
  }
}

/**
 * Writes the job's `FormValue` items, and what the form's scripts derive from them, into the file's
 * fields. Entering a value over the file's forces a full save, because an incremental one would
 * keep the replaced value in the earlier revision.
 */
export async function fillForm(
  job: AnnotatedJob,
  file: SourceFile,
  editor: FileEditor,
  fonts: FontSet,
  { callService }: Pick<WriteContext, 'callService'>,
): Promise<void> {
  if (job.pages.every(({ items }) => filterItems(items, 'formValue').length === 0)) return;
  const { form, sourceFields } = readForm(file);
  const enteredValues = listEnteredValues(job, form.fields);
  const acroForm = file.catalog.getDict('AcroForm');
  if (!acroForm || enteredValues.every((value) => value === null)) return;
  const results = await evaluateForm(form, enteredValues, (request) =>
    callService('formScript', 'runScripts', request),
  );

  const needsAppearances = acroForm.get('NeedAppearances') === 'true';
  for (const [index, sourceField] of sourceFields.entries()) {
    const { value, formattedValue = value } = results[index];
    const isChanged = value !== sourceField.field.fileValue;
    if (isChanged) writeValue(editor, sourceField, value, job.mode);
    if (isChanged || needsAppearances)
      await writeAppearances(editor, sourceField, formattedValue, fonts);
  }
  // With NeedAppearances, readers redraw values in the form's own font, which lacks most scripts.
  // XFA holds a second copy of each value, which Acrobat prefers.
  if (needsAppearances || acroForm.entries.has('XFA')) {
    acroForm.deleteKeys('NeedAppearances', 'XFA');
    file.catalog.deleteKeys('NeedsRendering');
    editor.markModified(acroForm, file.catalog);
  }
  if (
    form.fields.some(({ fileValue }, index) => fileValue.trim() && enteredValues[index] !== null)
  ) {
    editor.requiresFullSave = true;
    removeSignatureValues({ ...file, keptPages: new Set(file.pages), removedPages: [] });
  }
}
