import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type BlendMode,
  type SkCanvas,
  type SkColorFilter,
  type SkImage,
} from '@shopify/react-native-skia';
import type { TilePatch } from './TileLayer';

export function drawTilePatches(
  canvas: SkCanvas,
  patches: readonly TilePatch<SkImage>[],
  blendMode: BlendMode,
  colorFilter?: SkColorFilter,
): void {
  const paint = Skia.Paint();
  // Anti-aliased edges would leave seams between tiles.
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  if (colorFilter) paint.setColorFilter(colorFilter);
  for (const { image, frame, rect } of patches) {
    // Drawing part of an image needs a slower shader than clipping all of it.
    const sourceRect = { ...frame.pixelRect, x: 0, y: 0 };
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.drawImageRectOptions(
      image,
      sourceRect,
      frame.rect,
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
    canvas.restore();
  }
  paint.dispose();
}
