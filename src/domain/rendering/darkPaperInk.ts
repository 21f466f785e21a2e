/** The luma of black ink on dark paper. A lighter ink needs less, down to 0.5. */
const BLACK_INK_LUMA = 0.95;
const LUMA_SLOPE = 0.9;

/** Mixes a dark `color` with white, which preserves its hue. A light colour is unchanged. */
export function getDarkPaperInkColor(color: string): string {
  'worklet';
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  const luma = (0.299 * channels[0] + 0.587 * channels[1] + 0.114 * channels[2]) / 255;
  const targetLuma = BLACK_INK_LUMA - LUMA_SLOPE * luma;
  if (luma >= targetLuma) return color;
  const whiteFraction = (targetLuma - luma) / (1 - luma);
  const bytes = channels.map((value) => Math.round(value + whiteFraction * (255 - value)));
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}
