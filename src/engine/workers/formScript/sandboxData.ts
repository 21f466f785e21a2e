/** Converts between a form's fields and the objects of pdf.js's sandbox. */
import {
  isButtonField,
  joinOptionValues,
  splitOptionValues,
} from '../../../domain/forms/formField';
import type { FormScriptRequest, ScriptField } from '../../rpc/formScriptMethods';

/** The document event that runs every calculation once. Committing a value runs none. */
export const CALCULATE_EVENT_NAME = 'WillSave';

const OFF_VALUE = 'Off';
/** Removes the binary rounding error of a sum such as 0.1 + 0.2. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const SANDBOX_TYPES: Record<ScriptField['type'], string> = {
  text: 'text',
  checkBox: 'checkbox',
  radio: 'radiobutton',
  comboBox: 'combobox',
  listBox: 'listbox',
};

export function formatObjectId(fieldIndex: number, widgetIndex = 0): string {
  return `${fieldIndex}.${widgetIndex}`;
}

function listWidgetObjects(field: ScriptField, fieldIndex: number): object[] {
  const { name, options, scripts, enteredValue, defaultValue } = field;
  const value = enteredValue ?? field.fileValue;
  // A calculated value that fails validation would leave the outdated one in its field.
  const actions =
    scripts.Calculate && enteredValue === null ? { ...scripts, Validate: undefined } : scripts;
  const type = SANDBOX_TYPES[field.type];
  const object = { id: formatObjectId(fieldIndex), name, type, actions, value, defaultValue };
  if (field.type === 'text') return [object];
  if (isButtonField(field)) {
    const exportValue = options.find((option) => option.value === value)?.label ?? OFF_VALUE;
    return options.map(({ label }, index) => ({
      ...object,
      id: formatObjectId(fieldIndex, index),
      value: exportValue,
      exportValues: label,
    }));
  }
  const items = options.map((option) => ({
    exportValue: option.value,
    displayValue: option.label,
  }));
  if (field.isMultiSelect) {
    return [{ ...object, items, multipleSelection: true, value: splitOptionValues(value) }];
  }
  // pdf.js ignores a value that is not among the items.
  if (!options.some((option) => option.value === value))
    items.push({ exportValue: value, displayValue: value });
  return [{ ...object, items }];
}

/** Lists "a" and "a.b" for the qualified name "a.b.c". */
export function listParentNames(name: string): string[] {
  return [...name.matchAll(/\./g)].map(({ index }) => name.slice(0, index));
}

export function buildSandboxData({
  fields,
  documentScripts,
  calculationOrder,
}: FormScriptRequest): object {
  const objects = new Map<string, object[]>();
  for (const [index, field] of fields.entries()) {
    const hasUniqueName = field.name && !objects.has(field.name);
    objects.set(hasUniqueName ? field.name : `#${index}#`, listWidgetObjects(field, index));
  }
  for (const name of fields.flatMap((field) => listParentNames(field.name))) {
    if (!objects.has(name)) objects.set(name, [{ id: `parent ${name}`, name, type: '' }]);
  }
  const actions = {
    Document: [...documentScripts, 'calculate = false;'],
    [CALCULATE_EVENT_NAME]: ['calculate = true; calculateNow();', 'calculate = false;'],
  };
  return {
    objects,
    calculationOrder: calculationOrder.map((fieldIndex) => formatObjectId(fieldIndex)),
    appInfo: { language: 'en-US', platform: '' },
    docInfo: { actions },
  };
}

function formatScalar(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // NaN and Infinity arrive as null.
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

export function toFieldValue(field: ScriptField, sandboxValue: unknown): string {
  const value = joinOptionValues([sandboxValue].flat().map(formatScalar));
  if (isButtonField(field)) return field.options.find(({ label }) => label === value)?.value ?? '';
  const equalsFileValue =
    typeof sandboxValue === 'number' &&
    field.fileValue.trim() !== '' &&
    Number(field.fileValue) === Number(value);
  return equalsFileValue ? field.fileValue : value;
}
