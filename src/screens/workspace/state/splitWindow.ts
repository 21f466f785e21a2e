import type { Size } from '../../../domain/geometry/geometry';

/** Two panes as wide as a small phone. The height excludes a phone in landscape. */
export const MIN_SPLIT_SIZE_DP = { width: 720, height: 500 };

export function canSplitWindow({ width, height }: Size): boolean {
  return width >= MIN_SPLIT_SIZE_DP.width && height >= MIN_SPLIT_SIZE_DP.height;
}
