/** The fillable fields of a PDF form. All geometry is in page points. */
import type { Rect } from '../geometry/geometry';
import type { OrientedRect } from '../geometry/pageGeometry';

export const MAX_FIELD_LENGTH = 10_000;
/** Separates the selected options in the value of a multiple-selection list. */
const OPTION_SEPARATOR = '\u001f';

export interface WidgetLocation {
  readonly pageIndex: number;
  /** The index in the page's /Annots. */
  readonly annotationIndex: number;
  readonly rect: OrientedRect;
  /** `rect` in source points, if they can differ. Entered values and tiles use it. */
  readonly sourceRect?: OrientedRect;
}

/** One occurrence of a field on a page. */
export interface FormWidget extends WidgetLocation {
  /** The field value at which a check box or radio button is on. Null for other types. */
  readonly onValue: string | null;
  /** The largest font size. Text that does not fit is drawn smaller. */
  readonly fontSizePt: number;
  /** 0 for left, 0.5 for centred and 1 for right. */
  readonly alignment: number;
  readonly textColor: string;
  readonly backgroundColor: string | null;
  readonly borderColor: string | null;
  readonly borderWidthPt: number;
  readonly borderStyle: 'solid' | 'dashed' | 'bevelled' | 'inset' | 'underline';
  /** Alternating dash and gap lengths. Used only by the `dashed` style. */
  readonly dashPatternPt: readonly number[];
}

export interface FormOption {
  readonly value: string;
  /** For a button, its export value. */
  readonly label: string;
}

export interface FormField {
  readonly type: 'text' | 'checkBox' | 'radio' | 'comboBox' | 'listBox';
  /** The fully qualified name. */
  readonly name: string;
  readonly label: string;
  /** The value in the file. "" is empty, off or unselected. */
  readonly fileValue: string;
  readonly defaultValue: string;
  readonly options: readonly FormOption[];
  readonly maxLength: number | null;
  /** True for a text field and for an editable combo box. */
  readonly acceptsText: boolean;
  readonly isMultiline: boolean;
  /** Shows one character in each of `maxLength` cells. */
  readonly isComb: boolean;
  readonly isPassword: boolean;
  readonly isMultiSelect: boolean;
  readonly isRequired: boolean;
  readonly isReadOnly: boolean;
  /** The visible widgets. */
  readonly widgets: readonly FormWidget[];
  /** JavaScript by the name of the event that runs it. */
  readonly scripts: Partial<
    Record<'Keystroke' | 'Validate' | 'Calculate' | 'Format', readonly string[]>
  >;
}

export interface Form {
  /** In tab order. */
  readonly fields: readonly FormField[];
  /** The visible widgets of the signature fields that are not signed. */
  readonly signatureWidgets: readonly WidgetLocation[];
  /** JavaScript that runs before any field's. */
  readonly documentScripts: readonly string[];
  /** Indexes into `fields`. */
  readonly calculationOrder: readonly number[];
}

/** Identifies a widget within its page. Unlike a field name, page edits and merging preserve it. */
export function getWidgetKey({ x, y, width, height }: Rect): string {
  return [x, y, width, height].map((valuePt) => Math.round(10 * valuePt)).join(' ');
}

export function hasScripts({ fields }: Form): boolean {
  return fields.some(({ scripts }) => Object.keys(scripts).length > 0);
}

/** A read-only field becomes editable when its calculation fails. */
export function acceptsEnteredValue({ isReadOnly, scripts }: FormField): boolean {
  return !isReadOnly || scripts.Calculate !== undefined;
}

export function isButtonField({ type }: Pick<FormField, 'type'>): boolean {
  return type === 'checkBox' || type === 'radio';
}

export function splitOptionValues(value: string): string[] {
  return value ? value.split(OPTION_SEPARATOR) : [];
}

export function joinOptionValues(values: readonly string[]): string {
  return values.join(OPTION_SEPARATOR);
}

/** Returns the field's value after a press on an option. A selected option is deselected. */
export function toggleOption(field: FormField, value: string, optionValue: string): string {
  if (!field.isMultiSelect) return value === optionValue ? '' : optionValue;
  const selectedValues = new Set(splitOptionValues(value));
  if (!selectedValues.delete(optionValue)) selectedValues.add(optionValue);
  const optionValues = new Set(field.options.map((option) => option.value));
  return joinOptionValues([...optionValues].filter((candidate) => selectedValues.has(candidate)));
}

export function maskPassword(password: string): string {
  return '•'.repeat([...password].length);
}
