/** Scripts read "1,200.50" as 1.2 and "$80" as 0, so typed numbers are normalised before they run. */
import { parseTypedNumber } from '../../../domain/forms/typedNumber';
import type { ScriptField } from '../../rpc/formScriptMethods';
import { listParentNames } from './sandboxData';

/** Captures the format's type and its `sepStyle` argument. */
const NUMBER_FORMAT = /AF(Number|Percent)_\w+\(\s*\d+\s*,\s*(\d)/;
const DECIMAL_COMMA_STYLES = ['2', '3'];

function isOperand({ name }: ScriptField, calculationSource: string): boolean {
  return (
    calculationSource.includes(name) ||
    listParentNames(name).some((parentName) => calculationSource.includes(`"${parentName}"`))
  );
}

/**
 * Returns the numbers that a numeric field's entered value can mean. `calculationSource` holds all
 * calculation scripts of the form.
 */
export function parseEnteredNumber(field: ScriptField, calculationSource: string): string[] {
  const { enteredValue: text, scripts } = field;
  if (field.type !== 'text' || !text) return [];
  const format = NUMBER_FORMAT.exec([scripts.Keystroke, scripts.Format].join());
  if (!format) {
    const isPlainNumber = Number.isFinite(Number(text));
    const hasOtherFormat = scripts.Keystroke ?? scripts.Format;
    const numbers = isPlainNumber || hasOtherFormat ? [] : parseTypedNumber(text, null);
    return numbers.length > 0 && isOperand(field, calculationSource) ? numbers : [];
  }
  const [, formatType, separatorStyle] = format;
  const separator = DECIMAL_COMMA_STYLES.includes(separatorStyle) ? ',' : '.';
  if (formatType === 'Number' || !text.includes('%')) return parseTypedNumber(text, separator);
  return parseTypedNumber(text.replace('%', ''), separator).map((percent) =>
    String(Number(`${percent}e-2`)),
  );
}

/** Returns `value` as the field's keystroke script expects it to be typed or chosen. */
export function toKeystrokeValue({ scripts, options }: ScriptField, value: string): string {
  const separatorStyle = Number(NUMBER_FORMAT.exec(String(scripts.Keystroke))?.[2]);
  const text = options.find((option) => option.value === value)?.label ?? value;
  return separatorStyle > 1 ? text.replace('.', ',') : text;
}
