import { Group, PaintStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { useCallback, type ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Drawing } from '../../canvas/drawing/Drawing';
import { drawScaledImage, renderImage } from '../../canvas/drawing/imageCodec';
import type { RenderedPage } from '../../canvas/scene/PageOverlay';
import type { Point } from '../../domain/geometry/geometry';

const FILL_COLOR = '#ffffffb0';
const LINE_COLOR = '#4c5d53';
const LINE_WIDTH_DP = 1;

interface EraserCursorProps {
  /** In page points. */
  readonly center: SharedValue<Point>;
  readonly radiusDp: number;
  readonly page: RenderedPage;
}

function drawCircle(canvas: SkCanvas, radiusDp: number): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(FILL_COLOR));
  canvas.drawCircle(0, 0, radiusDp, paint);
  paint.setColor(Skia.Color(LINE_COLOR));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(LINE_WIDTH_DP);
  canvas.drawCircle(0, 0, radiusDp, paint);
  paint.dispose();
}

/** An image, because the GPU would compile shaders for a circle in the eraser's first frame. */
export function EraserCursor({
  center,
  radiusDp,
  page: { scale, pixelsPerPoint },
}: EraserCursorProps): ReactNode {
  const transform = useDerivedValue(() => [
    { translateX: center.get().x },
    { translateY: center.get().y },
  ]);
  const drawCursor = useCallback(
    (canvas: SkCanvas) => {
      const pixelRatio = pixelsPerPoint / scale;
      const sidePx = 2 * Math.ceil((radiusDp + LINE_WIDTH_DP) * pixelRatio);
      const image = renderImage({ width: sidePx, height: sidePx }, (imageCanvas) => {
        imageCanvas.translate(sidePx / 2, sidePx / 2);
        imageCanvas.scale(pixelRatio, pixelRatio);
        drawCircle(imageCanvas, radiusDp);
      });
      const sidePt = sidePx / pixelsPerPoint;
      canvas.translate(-sidePt / 2, -sidePt / 2);
      drawScaledImage(canvas, image, { width: sidePt, height: sidePt });
      image.dispose();
    },
    [radiusDp, scale, pixelsPerPoint],
  );
  return (
    <Group transform={transform}>
      <Drawing draw={drawCursor} />
    </Group>
  );
}
