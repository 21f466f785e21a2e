import {
  FilterMode,
  MipmapMode,
  Skia,
  type BlendMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { scaleRect } from './tileGrid';
import type { TilePatch } from './TileLayer';

export function drawTilePatches(
  canvas: SkCanvas,
  patches: readonly TilePatch<SkImage>[],
  blendMode: BlendMode,
): void {
  const paint = Skia.Paint();
  // Anti-aliased edges would leave seams between tiles.
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  for (const { image, frame, rect } of patches) {
    const localRect = { ...rect, x: rect.x - frame.rect.x, y: rect.y - frame.rect.y };
    const sourceRect = scaleRect(localRect, frame.pixelsPerPoint);
    canvas.drawImageRectOptions(image, sourceRect, rect, FilterMode.Linear, MipmapMode.None, paint);
  }
  paint.dispose();
}
