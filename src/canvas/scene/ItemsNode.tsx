import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo, type ReactNode } from 'react';
import type { DrawCommand, ImageCommand, TextCommand } from '../../domain/drawing/drawCommands';
import type { PageItem } from '../../domain/items/pageItems';
import { addDarkRegionPasses } from '../../domain/rendering/darkRegionPass';
import {
  buildDisplayList,
  fadeCommand,
  FUTURE_ITEM_OPACITY,
  sortInDrawingOrder,
} from '../../domain/rendering/displayList';
import { adaptCommandToNight } from '../../domain/rendering/nightMarkers';
import { adaptItemsToPaper } from '../../domain/rendering/paperCommands';
import { AsyncPicture, reportDrawingError } from '../drawing/AsyncPicture';
import { Drawing } from '../drawing/Drawing';
import { getImageSidePx, loadImagePicture } from '../drawing/imagePictures';
import { applyOpacity } from '../drawing/picture';
import { drawCommands } from '../drawing/SkiaPainter';
import { loadTextPicture } from '../drawing/textPictures';
import { drawRasterisedCommands } from './drawRasterisedCommands';
import type { RenderedPage } from './PageOverlay';

type NodeProps<Props> = Readonly<Props & { page: RenderedPage }>;

interface RasterProps {
  /** For what changes rarely and has no transform but the page's. Omitted, paths stay scalable. */
  readonly rasterPixelsPerPoint?: number;
}

/** One picture: a text command, an image command, or a run of the other commands. */
interface Segment {
  readonly key: string;
  readonly isAsynchronous: boolean;
  /** Of text or an image. Any other command has its own. */
  readonly opacity: number;
  readonly commands: DrawCommand[];
}

/** A key contains its item's ID, so that an edited item keeps its picture until the next has loaded. */
function listSegments(
  items: readonly PageItem[],
  futureItems: readonly PageItem[] = [],
): Segment[] {
  const futureIds = new Set(futureItems.map(({ id }) => id));
  const segments: Segment[] = [];
  for (const item of sortInDrawingOrder(items)) {
    const isFuture = futureIds.has(item.id);
    const opacity = isFuture ? FUTURE_ITEM_OPACITY : 1;
    const commands = buildDisplayList([item]);
    for (const [index, command] of (isFuture ? commands.map(fadeCommand) : commands).entries()) {
      const isAsynchronous = command.kind === 'text' || command.kind === 'image';
      const lastSegment = segments.at(-1);
      if (lastSegment?.isAsynchronous === false && !isAsynchronous)
        lastSegment.commands.push(command);
      else
        segments.push({ key: `${item.id} ${index}`, isAsynchronous, opacity, commands: [command] });
    }
  }
  return segments;
}

function TextNode({
  command,
  opacity,
  page: { services },
}: NodeProps<{ command: TextCommand; opacity: number }>): ReactNode {
  const { text, maxWidthEm, color, matrix } = command;
  const loadPicture = useCallback(
    async () =>
      applyOpacity(await loadTextPicture(services.pdfEngine, { text, maxWidthEm, color }), opacity),
    [services, text, maxWidthEm, color, opacity],
  );
  return <AsyncPicture loadPicture={loadPicture} matrix={matrix} onError={reportDrawingError} />;
}

function ImageNode({
  command,
  imageCount,
  opacity,
  page: { services, pixelsPerPoint },
}: NodeProps<{ command: ImageCommand; imageCount: number; opacity: number }>): ReactNode {
  const { fileId, matrix } = command;
  const maxSidePx = getImageSidePx(command, pixelsPerPoint, imageCount);
  const loadPicture = useCallback(
    async () => applyOpacity(await loadImagePicture(services, fileId, maxSidePx), opacity),
    [services, fileId, maxSidePx, opacity],
  );
  return <AsyncPicture loadPicture={loadPicture} matrix={matrix} onError={reportDrawingError} />;
}

/** Records `commands`, none of them text or an image, as one picture. */
export function CommandsNode({
  commands,
  rasterPixelsPerPoint,
  page: { getDarkRegions, isNightMode },
}: NodeProps<RasterProps & { commands: readonly DrawCommand[] }>): ReactNode {
  const draw = useCallback(
    (canvas: SkCanvas) => {
      const passes = addDarkRegionPasses(commands, getDarkRegions);
      const adaptedPasses = isNightMode ? passes.map(adaptCommandToNight) : passes;
      if (rasterPixelsPerPoint) drawRasterisedCommands(canvas, adaptedPasses, rasterPixelsPerPoint);
      else drawCommands(canvas, adaptedPasses);
    },
    [commands, getDarkRegions, isNightMode, rasterPixelsPerPoint],
  );
  return commands.length > 0 && <Drawing draw={draw} />;
}

/** Draws `items` without tiles. They need not be stored on the page. `futureItems` are faded. */
export function ItemsNode({
  items,
  futureItems,
  rasterPixelsPerPoint,
  page,
}: NodeProps<
  RasterProps & { items: readonly PageItem[]; futureItems?: readonly PageItem[] }
>): ReactNode {
  const { paperStyle } = page;
  const segments = useMemo(
    () => listSegments(adaptItemsToPaper(items, paperStyle), futureItems),
    [items, futureItems, paperStyle],
  );
  const imageCount = segments.filter(({ commands }) => commands[0].kind === 'image').length;
  return segments.map(({ key, commands, opacity }) => {
    const [command] = commands;
    if (command.kind === 'text')
      return <TextNode key={key} command={command} opacity={opacity} page={page} />;
    if (command.kind === 'image')
      return (
        <ImageNode
          key={key}
          command={command}
          imageCount={imageCount}
          opacity={opacity}
          page={page}
        />
      );
    return <CommandsNode key={key} {...{ commands, rasterPixelsPerPoint, page }} />;
  });
}
