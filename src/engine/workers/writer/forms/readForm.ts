import {
  getWidgetKey,
  isButtonField,
  joinOptionValues,
  MAX_FIELD_LENGTH,
  type Form,
  type FormField,
  type FormOption,
  type FormWidget,
} from '../../../../domain/forms/formField';
import { createDict, resolveValue, type CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import {
  findEntryOwner,
  OFF_STATE,
  readOnState,
  readQualifiedName,
  readText,
} from '../objects/fieldEntries';
import { readCalculationOrder, readDocumentScripts, readFieldScripts } from './readScripts';
import { readWidget, readWidgetLocation } from './readWidget';
import { listWidgetSources, type WidgetSource } from './widgetSources';

export const FIELD_FLAGS = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  combo: 1 << 17,
  editable: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
};

interface SourceWidget extends WidgetSource {
  /** Null when the widget is not visible. */
  readonly widget: FormWidget | null;
}

/** A field with the dictionaries that it was read from. */
export interface SourceField {
  readonly field: FormField;
  readonly sources: readonly SourceWidget[];
}

export function readFieldFlags(dict: CosDict): number {
  return findEntryOwner(dict, 'Ff').getNumber('Ff') ?? 0;
}

/** Returns null for a push button and for a signature field. */
function readFieldType(dict: CosDict): FormField['type'] | null {
  const flags = readFieldFlags(dict);
  const type = findEntryOwner(dict, 'FT').get('FT');
  if (type === '/Tx') return 'text';
  if (type === '/Ch') return flags & FIELD_FLAGS.combo ? 'comboBox' : 'listBox';
  if (type !== '/Btn' || flags & FIELD_FLAGS.pushButton) return null;
  return flags & FIELD_FLAGS.radio ? 'radio' : 'checkBox';
}

function readChoiceOptions(dict: CosDict): FormOption[] {
  return findEntryOwner(dict, 'Opt')
    .getArray('Opt')
    .map(resolveValue)
    .map((option) => (Array.isArray(option) ? option : [option]).map(readText))
    .map(([value = '', label = value]) => ({ value, label }));
}

/** With /Opt, the state names are indexes into it. */
function readButtonOptions(dicts: readonly CosDict[]): FormOption[] {
  const exportValues = readChoiceOptions(dicts[0]);
  const values = new Set(dicts.map((dict) => readText(readOnState(dict))));
  return [...values].map((value) => ({
    value,
    label: (/^\d+$/.test(value) && exportValues.at(Number(value))?.label) || value,
  }));
}

/** Readers show a button's appearance state, also where /V disagrees with it. */
function readFileValue(dicts: readonly CosDict[], type: FormField['type']): string {
  const values = dicts.map((dict) => {
    const value = joinOptionValues(findEntryOwner(dict, 'V').getList('V').map(readText));
    if (!isButtonField({ type })) return value;
    const state = readText(dict.get('AS')) || value;
    return state === OFF_STATE ? '' : state;
  });
  return values.find(Boolean) ?? '';
}

function readField(sources: readonly SourceWidget[], type: FormField['type']): FormField {
  const dicts = sources.map((source) => source.dict);
  const [dict] = dicts;
  const hasFlag = (flag: keyof typeof FIELD_FLAGS, flagType = type): boolean =>
    type === flagType && (readFieldFlags(dict) & FIELD_FLAGS[flag]) !== 0;
  const readEntry = (key: string): string => readText(findEntryOwner(dict, key).get(key)).trim();
  const maxLength = Math.floor(findEntryOwner(dict, 'MaxLen').getNumber('MaxLen') ?? 0);
  const choiceOptions = type === 'text' ? [] : readChoiceOptions(dict);
  return {
    type,
    name: readQualifiedName(dict),
    label: readEntry('TU') || readEntry('T').replace(/\[\d+\]$/, ''),
    fileValue: readFileValue(dicts, type),
    defaultValue: readEntry('DV'),
    options: isButtonField({ type }) ? readButtonOptions(dicts) : choiceOptions,
    maxLength: maxLength > 0 ? Math.min(maxLength, MAX_FIELD_LENGTH) : null,
    acceptsText: type === 'text' || hasFlag('editable', 'comboBox'),
    isMultiline: hasFlag('multiline', 'text') && !hasFlag('password'),
    isComb: hasFlag('comb', 'text') && maxLength > 0,
    isPassword: hasFlag('password', 'text'),
    isMultiSelect: hasFlag('multiSelect', 'listBox'),
    isRequired: hasFlag('required'),
    isReadOnly: hasFlag('readOnly'),
    widgets: sources.flatMap(({ widget }) => widget ?? []),
    // Scripts would see only the dots that are stored for a password.
    scripts: hasFlag('password', 'text') ? {} : readFieldScripts(dict),
  };
}

/** A stored value names a rectangle, so of several fields in one only the last can be filled. */
function lockOccludedFields(fields: readonly SourceField[]): SourceField[] {
  const getKey = ({ pageIndex, rect }: FormWidget): string => `${pageIndex} ${getWidgetKey(rect)}`;
  const topFields = new Map<string, FormField>();
  for (const { field } of fields) {
    if (!field.isReadOnly) for (const widget of field.widgets) topFields.set(getKey(widget), field);
  }
  return fields.map(({ field, sources }) => {
    const isOccluded = field.widgets.some((widget) => topFields.get(getKey(widget)) !== field);
    return { field: { ...field, isReadOnly: field.isReadOnly || isOccluded }, sources };
  });
}

/**
 * Reads fields from the pages' widgets, because some files omit fields from /Fields. Widgets with
 * one type and qualified name are one field, also when they have no common parent.
 */
function readFields(widgetSources: readonly WidgetSource[], acroForm: CosDict): SourceField[] {
  const groups = new Map<string | CosDict, { type: FormField['type']; sources: SourceWidget[] }>();
  for (const source of widgetSources) {
    const type = readFieldType(source.dict);
    if (!type) continue;
    const name = readQualifiedName(source.dict);
    const key = name ? `${type} ${name}` : findEntryOwner(source.dict, 'FT');
    const group = groups.get(key) ?? { type, sources: [] };
    group.sources.push({ ...source, widget: readWidget(source, type, acroForm) });
    groups.set(key, group);
  }
  return lockOccludedFields(
    [...groups.values()].map(({ type, sources }) => ({ field: readField(sources, type), sources })),
  );
}

function isUnsignedSignatureField({ dict }: WidgetSource): boolean {
  return (
    findEntryOwner(dict, 'FT').get('FT') === '/Sig' &&
    !findEntryOwner(dict, 'V').getDict('V') &&
    !(readFieldFlags(dict) & FIELD_FLAGS.readOnly)
  );
}

/** `sourceFields` has the order of `form.fields`. */
export function readForm(file: Pick<SourceFile, 'catalog' | 'pages'>): {
  form: Form;
  sourceFields: SourceField[];
} {
  const { catalog } = file;
  const widgetSources = listWidgetSources(file);
  const sourceFields = readFields(widgetSources, catalog.getDict('AcroForm') ?? createDict());
  const fields = sourceFields.map(({ field }) => field);
  const form = {
    fields,
    signatureWidgets: widgetSources
      .filter(isUnsignedSignatureField)
      .flatMap((source) => readWidgetLocation(source) ?? []),
    documentScripts: readDocumentScripts(catalog),
    calculationOrder: readCalculationOrder(catalog, fields),
  };
  return { form, sourceFields };
}

/** Returns the form of `file` as a JSON value. */
export function describeForm(file: Pick<SourceFile, 'catalog' | 'pages'>): Form {
  return readForm(file).form;
}
