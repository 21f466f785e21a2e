import type { ScriptField } from '../../rpc/formScriptMethods';

/** Captures the pattern, which a format that is given by index does not have. */
const DATE_FORMAT = /AFDate_Format\w*\(\s*(?:"([^"]+)")?/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DATE_COMPONENT = new RegExp(String.raw`\d+|${MONTH_NAMES.join('|')}`, 'g');

/** Returns the day, the month and the year within its century, in ascending order. */
function listDateComponents(text: string): number[] {
  return (text.toLowerCase().match(DATE_COMPONENT) ?? [])
    .slice(0, 3)
    .map((component) => MONTH_NAMES.indexOf(component) + 1 || Number(component) % 100)
    .sort((first, second) => first - second);
}

/**
 * pdf.js reads "31/02/2027" as 3 March, and month 25 as January two years later. Returns the field's
 * date pattern, or "", if formatting changed the entered date, and otherwise null.
 */
export function findViolatedDatePattern(
  { scripts, enteredValue }: ScriptField,
  formattedValue = '',
): string | null {
  const format = DATE_FORMAT.exec(String(scripts.Format));
  if (!format || !enteredValue) return null;
  const [enteredComponents, formattedComponents] = [enteredValue, formattedValue].map(
    listDateComponents,
  );
  const isChanged =
    enteredComponents.length === formattedComponents.length &&
    enteredComponents.join() !== formattedComponents.join();
  return isChanged ? (format.at(1) ?? '') : null;
}
