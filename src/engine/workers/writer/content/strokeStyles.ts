/**
 * An ink annotation has one colour and one width, and no pressure. A private entry keeps them for
 * each stroke, as "colour width pressures;…". Geometry stays in /InkList, where other apps edit it.
 */
import { NOMINAL_PRESSURE } from '../../../../domain/ink/inkPath';
import { roundNumber } from './operators';

export const STROKE_STYLES_KEY = 'PNTA_StrokeStyles';

/** One base 36 digit holds a pressure. */
const PRESSURE_STEP_COUNT = 32;
const STYLE = /^(#[\da-f]{6}) (\d+\.?\d*) ?([\da-w]*)$/i;

export interface StrokeStyle {
  readonly color: string;
  /** Relative to the annotation's border width, which another app may scale. */
  readonly widthRatio: number;
  /** One per vertex. Empty if all are nominal. */
  readonly pressures: readonly number[];
}

function formatStyle({ color, widthRatio, pressures }: StrokeStyle): string {
  const digits = pressures.some((pressure) => pressure !== NOMINAL_PRESSURE)
    ? pressures.map((pressure) => Math.round(pressure * PRESSURE_STEP_COUNT).toString(36))
    : [];
  return `${color} ${roundNumber(widthRatio)} ${digits.join('')}`;
}

/** Returns null if the standard entries suffice. */
export function formatStrokeStyles(styles: readonly StrokeStyle[]): string | null {
  const texts = styles.map(formatStyle);
  const plainText = formatStyle({ ...styles[0], pressures: [] });
  return texts.every((text) => text === plainText) ? null : texts.join(';');
}

/** PDFium truncates each channel, so a colour can be read one step darker than it was written. */
function isSameColor(first: string, second: string): boolean {
  const readChannel = (color: string, offset: number): number =>
    parseInt(color.slice(offset, offset + 2), 16);
  return [1, 3, 5].every(
    (offset) => Math.abs(readChannel(first, offset) - readChannel(second, offset)) <= 1,
  );
}

/** Returns no styles if another app has since changed the annotation's `color` or its strokes. */
export function parseStrokeStyles(
  text: string,
  color: string,
  vertexCounts: readonly number[],
): StrokeStyle[] {
  const styles = text.split(';').flatMap((part) => {
    const match = STYLE.exec(part);
    if (!match) return [];
    const pressures = Array.from(match[3], (digit) => parseInt(digit, 36) / PRESSURE_STEP_COUNT);
    return { color: match[1], widthRatio: Number(match[2]), pressures };
  });
  const isCurrent =
    styles.length === vertexCounts.length &&
    isSameColor(styles[0].color, color) &&
    styles.every(
      ({ pressures: { length } }, index) => length === 0 || length === vertexCounts[index],
    );
  return isCurrent ? styles : [];
}
