/** Converts between "#rrggbb" and red, green and blue channels in [0, 1]. */
import { clampValue } from '../geometry/geometry';

export function parseColor(color: string): number[] {
  'worklet';
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** Clamps each channel. */
export function formatColor(channels: readonly number[]): string {
  'worklet';
  const bytes = channels.map((value) => Math.round(255 * clampValue(value, 0, 1)));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

export function getLuma([red, green, blue]: readonly number[]): number {
  'worklet';
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Returns the channels of `color` at `opacity`, composited over white. */
export function getTint(color: string, opacity: number): number[] {
  'worklet';
  return parseColor(color).map((value) => 1 - opacity * (1 - value));
}
