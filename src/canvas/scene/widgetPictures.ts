/** Records the two layers of a widget whose value has changed. The caller disposes each picture. */
import { BlendMode, Skia, type SkPicture } from '@shopify/react-native-skia';
import { recordPicture } from '../drawing/picture';
import { drawTilePatches } from '../tiles/tileDrawing';
import { expandToPixelGrid } from '../tiles/tileGrid';
import { decodeTile, type TileServices } from '../tiles/tileServices';
import type { FormWidget } from '../../domain/forms/formField';
import type { WidgetAppearance } from '../../domain/forms/widgetAppearance';
import { scaleRect, translateRect } from '../../domain/geometry/geometry';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PdfDocument } from '../../engine/PdfDocument';
import { recordTextPicture } from '../drawing/textPictures';

const MAX_PATCH_SIDE_PX = 2048;

/** Returns the appearance state of a button whose field has `value`, or null for another widget. */
export function getButtonState({ onValue }: FormWidget, value: string): string | null {
  return onValue && (onValue === value ? value : 'Off');
}

/**
 * Renders the part of the page under `widget`, in page points, to occlude the file's value in the
 * tiles. A button is drawn in `appearanceState`; null omits the widget.
 */
export async function loadPatchPicture(
  services: TileServices,
  pdf: Pick<PdfDocument, 'renderTile'>,
  { pageIndex, annotationIndex, rect, sourceRect = rect }: FormWidget,
  appearanceState: string | null,
  screenPixelsPerPoint: number,
): Promise<SkPicture> {
  const pixelsPerPoint = Math.min(
    screenPixelsPerPoint,
    MAX_PATCH_SIDE_PX / Math.max(rect.width, rect.height),
  );
  const pixelRect = expandToPixelGrid(scaleRect(sourceRect, pixelsPerPoint));
  const widgetOverride = { annotationIndex, appearanceState };
  const tile = await pdf.renderTile({ pageIndex, pixelsPerPoint, pixelRect, widgetOverride });
  const image = decodeTile(services, tile);
  const offset = { x: rect.x - sourceRect.x, y: rect.y - sourceRect.y };
  const frame = {
    key: '',
    pixelsPerPoint,
    pixelRect,
    rect: translateRect(scaleRect(pixelRect, 1 / pixelsPerPoint), offset),
  };
  const picture = recordPicture((canvas) =>
    drawTilePatches(canvas, [{ image, frame, rect }], BlendMode.SrcOver),
  );
  image.dispose();
  return picture;
}

/** Draws `appearance` in content points, with the glyphs and line breaks of an export. */
export async function loadValuePicture(
  engine: Pick<PdfEngine, 'callService'>,
  { fills, textRect, textRequest }: WidgetAppearance,
  textColor: string,
): Promise<SkPicture> {
  const layout = await engine.callService('layout', 'layoutFieldText', textRequest);
  const fontSizePt = textRect.width / layout.sizeEm.width;
  const textPicture = recordTextPicture(layout, textColor);
  const paint = Skia.Paint();
  const picture = recordPicture((canvas) => {
    for (const { rect, color } of fills) {
      paint.setColor(Skia.Color(color));
      canvas.drawRect(rect, paint);
    }
    canvas.translate(textRect.x, textRect.y);
    canvas.scale(fontSizePt, fontSizePt);
    canvas.drawPicture(textPicture);
  });
  paint.dispose();
  textPicture.dispose();
  return picture;
}
