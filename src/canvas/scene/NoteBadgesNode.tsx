import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { clampValue } from '../../domain/geometry/geometry';
import { getContentToPageMatrix, type OrientedRect } from '../../domain/geometry/pageGeometry';
import { listNoteBadgeCommands, listNoteBadgeRects } from '../../domain/rendering/noteBadges';
import { Drawing } from '../drawing/Drawing';
import { drawScaledImage, renderImage } from '../drawing/imageCodec';
import { toSkiaMatrix } from '../drawing/picture';
import { drawCommands } from '../drawing/SkiaPainter';
import type { RenderedPage } from './PageOverlay';

const MIN_SIDE_PX = 8;
const MAX_SIDE_PX = 256;
/** Keyed by powers of two, so all of them together take under 400 KB. */
const imagesBySidePx = new Map<number, SkImage>();

function getBadgeImage(minSidePx: number): SkImage {
  const sidePx = clampValue(2 ** Math.ceil(Math.log2(minSidePx)), MIN_SIDE_PX, MAX_SIDE_PX);
  const rect = { x: 0, y: 0, width: sidePx, height: sidePx, rotation: 0 } as const;
  const image =
    imagesBySidePx.get(sidePx) ??
    renderImage(rect, (canvas) => drawCommands(canvas, listNoteBadgeCommands(rect)));
  imagesBySidePx.set(sidePx, image);
  return image;
}

/** Badges are images, because one path makes the GPU multisample every frame that shows it. */
export function NoteBadgesNode({
  anchors,
  page: { geometry, scale, pixelsPerPoint },
}: {
  readonly anchors: readonly OrientedRect[];
  readonly page: RenderedPage;
}): ReactNode {
  const drawBadges = (canvas: SkCanvas): void => {
    for (const rect of listNoteBadgeRects(anchors, geometry, scale)) {
      const { width, height } = rect;
      canvas.save();
      canvas.concat(toSkiaMatrix(getContentToPageMatrix(rect)));
      drawScaledImage(canvas, getBadgeImage(width * pixelsPerPoint), { width, height });
      canvas.restore();
    }
  };
  return <Drawing draw={drawBadges} />;
}
