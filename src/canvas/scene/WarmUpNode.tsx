import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';
import { useCallback, type ReactNode } from 'react';
import { getSourceRect } from '../../domain/geometry/pageGeometry';
import { Drawing } from '../drawing/Drawing';
import { drawPaper } from '../drawing/paperDrawing';
import { drawTilePatches } from '../tiles/tileDrawing';
import { listTileFrames } from '../tiles/tileGrid';
import { decodeTile, type TileServices } from '../tiles/tileServices';

const SIDE_PX = 2;
const GEOMETRY = { widthPt: SIDE_PX, heightPt: SIDE_PX, rotation: 0 } as const;
/** A white greyscale PNG of `SIDE_PX` square. */
const TILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAAAAABX3VL4AAAADklEQVR4nGP4/5/h/38AC/oD/eAlihAAAAAASUVORK5CYII=';

function drawSamplePage(canvas: SkCanvas, services: TileServices): void {
  drawPaper(canvas, GEOMETRY, 'blank');
  const bounds = getSourceRect(GEOMETRY);
  const [frame] = listTileFrames(bounds, bounds, 1, SIDE_PX);
  const image = decodeTile(services, { base64: TILE_BASE64, mimeType: 'image/png' });
  drawTilePatches(canvas, [{ image, frame, rect: frame.rect }], BlendMode.SrcOver);
  image.dispose();
}

/** Draws a tiny page, so that the first document on this surface waits for no shader. */
export function WarmUpNode({ services }: { readonly services: TileServices }): ReactNode {
  const drawPage = useCallback((canvas: SkCanvas) => drawSamplePage(canvas, services), [services]);
  return <Drawing draw={drawPage} />;
}
