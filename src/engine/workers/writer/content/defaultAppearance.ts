import { clampValue } from '../../../../domain/geometry/geometry';

const FONT_SIZE_OPERATION = /\s([\d.]+)\s+Tf/;
const FILL_COLOR_OPERATION = /(?:^|\s)((?:[\d.]+\s+){1,4})(?:g|rg|k)\b/;
const STROKE_COLOR_OPERATION = /(?:^|\s)((?:[\d.]+\s+){1,4})(?:G|RG|K)\b/;

interface DefaultAppearance {
  /** 0 means automatic. */
  readonly fontSize: number;
  readonly fillColor: string;
  readonly strokeColor: string | null;
}

/** Converts grey, RGB or CMYK components to "#rrggbb". No components mean transparent. */
export function formatColor(components: readonly number[]): string | null {
  if (![1, 3, 4].includes(components.length)) return null;
  const [first, second = first, third = first, black] = components;
  const channels = [first, second, third]
    .map((value) => (components.length === 4 ? (1 - value) * (1 - black) : value))
    .map((value) => Math.round(255 * clampValue(value || 0, 0, 1)));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Parses the /DA entry of a form field or a free text annotation. */
export function parseDefaultAppearance(operations: string): DefaultAppearance {
  const findColor = (operation: RegExp): string | null =>
    formatColor(operation.exec(operations)?.[1].trim().split(/\s+/).map(Number) ?? []);
  return {
    fontSize: Number(FONT_SIZE_OPERATION.exec(operations)?.[1]) || 0,
    fillColor: findColor(FILL_COLOR_OPERATION) ?? '#000000',
    strokeColor: findColor(STROKE_COLOR_OPERATION),
  };
}
