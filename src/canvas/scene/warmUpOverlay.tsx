import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';
import { highlight } from '../../domain/items/highlight';
import { underline } from '../../domain/items/underline';
import { listNoteBadgeCommands } from '../../domain/rendering/noteBadges';
import { Drawing } from '../drawing/Drawing';
import { drawTilePatches } from '../tiles/tileDrawing';
import { listTileFrames } from '../tiles/tileGrid';
import { decodeTile, type TileServices } from '../tiles/tileServices';
import { CommandsNode } from './ItemsNode';
import { NoteBadgesNode } from './NoteBadgesNode';
import type { PageOverlay } from './PageOverlay';

const BOUNDS = { x: 0, y: 0, width: 2, height: 2 };
const MARK_RECT = { x: 20, y: 20, width: 12, height: 12, rotation: 0 } as const;
const MARK_COMMANDS = [
  ...highlight.listDrawCommands({ rects: [MARK_RECT], color: highlight.defaultColor }),
  ...underline.listDrawCommands({ rects: [MARK_RECT], color: underline.defaultColor }),
  ...listNoteBadgeCommands(MARK_RECT),
];
/** A greyscale and an indexed PNG with the size of `BOUNDS`. */
const TILE_BASE64_STRINGS = [
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAAAAABX3VL4AAAADklEQVR4nGP4/5/h/38AC/oD/eAlihAAAAAASUVORK5CYII=',
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAMAAABFaP0WAAAAA1BMVEX///7QwyteAAAAC0lEQVR4nGNgAAEAAAYAAf6MZ8gAAAAASUVORK5CYII=',
];

function drawSampleTiles(canvas: SkCanvas, services: TileServices): void {
  const [frame] = listTileFrames(BOUNDS, BOUNDS, 1, BOUNDS.width);
  for (const base64 of TILE_BASE64_STRINGS) {
    const image = decodeTile(services, { base64, mimeType: 'image/png' });
    drawTilePatches(canvas, [{ image, frame, rect: frame.rect }], BlendMode.SrcOver);
    image.dispose();
  }
}

/** Draws a PDF tile of each pixel format, marks and a badge, which compiles their shaders. */
export const WARM_UP_OVERLAY: PageOverlay = {
  renderPageLayer: (layer, page) =>
    layer === 'objects' && (
      <>
        <Drawing draw={(canvas) => drawSampleTiles(canvas, page.services)} />
        <CommandsNode
          commands={MARK_COMMANDS}
          rasterPixelsPerPoint={page.pixelsPerPoint}
          page={page}
        />
        <NoteBadgesNode anchors={[MARK_RECT]} page={page} />
      </>
    ),
};
