import { formatColor, getLuma, parseColor } from '../drawing/color';

/** The luma of black ink on dark paper. A lighter ink needs less, down to 0.5. */
const BLACK_INK_LUMA = 0.95;
const LUMA_SLOPE = 0.9;

/** Mixes a dark `color` with white, which preserves its hue. A light colour is unchanged. */
export function getDarkPaperInkColor(color: string): string {
  'worklet';
  const channels = parseColor(color);
  const luma = getLuma(channels);
  const targetLuma = BLACK_INK_LUMA - LUMA_SLOPE * luma;
  if (luma >= targetLuma) return color;
  const whiteFraction = (targetLuma - luma) / (1 - luma);
  return formatColor(channels.map((value) => value + whiteFraction * (1 - value)));
}
