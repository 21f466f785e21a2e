import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo, type ReactNode } from 'react';
import type { DrawCommand, ImageCommand, TextCommand } from '../../domain/drawing/drawCommands';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import { addDarkRegionPasses } from '../../domain/rendering/darkRegionPass';
import { buildDisplayList, sortInDrawingOrder } from '../../domain/rendering/displayList';
import { listNoteBadgeCommands } from '../../domain/rendering/noteBadges';
import { adaptItemsToPaper } from '../../domain/rendering/paperCommands';
import { AsyncPicture, reportDrawingError } from '../drawing/AsyncPicture';
import { Drawing } from '../drawing/Drawing';
import { getImageSidePx, loadImagePicture } from '../drawing/imagePictures';
import { drawCommands } from '../drawing/SkiaPainter';
import { loadTextPicture } from '../drawing/textPictures';
import type { RenderedPage } from './PageOverlay';

type NodeProps<Props> = Readonly<Props & { page: RenderedPage }>;

/** One picture: a text command, an image command, or a run of the other commands. */
interface Segment {
  readonly key: string;
  readonly isAsynchronous: boolean;
  readonly commands: DrawCommand[];
}

/** A key contains its item's ID, so that an edited item keeps its picture until the next has loaded. */
function listSegments(items: readonly PageItem[]): Segment[] {
  const segments: Segment[] = [];
  for (const item of sortInDrawingOrder(items)) {
    for (const [index, command] of buildDisplayList([item]).entries()) {
      const isAsynchronous = command.kind === 'text' || command.kind === 'image';
      const lastSegment = segments.at(-1);
      if (lastSegment?.isAsynchronous === false && !isAsynchronous)
        lastSegment.commands.push(command);
      else segments.push({ key: `${item.id} ${index}`, isAsynchronous, commands: [command] });
    }
  }
  return segments;
}

function TextNode({ command, page: { services } }: NodeProps<{ command: TextCommand }>): ReactNode {
  const { text, maxWidthEm, color, matrix } = command;
  const loadPicture = useCallback(
    () => loadTextPicture(services.pdfEngine, { text, maxWidthEm, color }),
    [services, text, maxWidthEm, color],
  );
  return <AsyncPicture loadPicture={loadPicture} matrix={matrix} onError={reportDrawingError} />;
}

function ImageNode({
  command,
  imageCount,
  page: { services, pixelsPerPoint },
}: NodeProps<{ command: ImageCommand; imageCount: number }>): ReactNode {
  const { fileId, matrix } = command;
  const maxSidePx = getImageSidePx(command, pixelsPerPoint, imageCount);
  const loadPicture = useCallback(
    () => loadImagePicture(services, fileId, maxSidePx),
    [services, fileId, maxSidePx],
  );
  return <AsyncPicture loadPicture={loadPicture} matrix={matrix} onError={reportDrawingError} />;
}

/** Records `commands`, none of them text or an image, as one picture. */
export function CommandsNode({
  commands,
  page: { getDarkRegions },
}: NodeProps<{ commands: readonly DrawCommand[] }>): ReactNode {
  const draw = useCallback(
    (canvas: SkCanvas) => drawCommands(canvas, addDarkRegionPasses(commands, getDarkRegions)),
    [commands, getDarkRegions],
  );
  return commands.length > 0 && <Drawing draw={draw} />;
}

/** Draws `items` without tiles. They need not be stored on the page. */
export function ItemsNode({ items, page }: NodeProps<{ items: readonly PageItem[] }>): ReactNode {
  const { paperStyle } = page;
  const segments = useMemo(
    () => listSegments(adaptItemsToPaper(items, paperStyle)),
    [items, paperStyle],
  );
  const imageCount = segments.filter(({ commands }) => commands[0].kind === 'image').length;
  return segments.map(({ key, commands }) => {
    const [command] = commands;
    if (command.kind === 'text') return <TextNode key={key} command={command} page={page} />;
    if (command.kind === 'image')
      return <ImageNode key={key} command={command} imageCount={imageCount} page={page} />;
    return <CommandsNode key={key} commands={commands} page={page} />;
  });
}

export function NoteBadgesNode({
  anchors,
  page,
}: NodeProps<{ anchors: readonly OrientedRect[] }>): ReactNode {
  const commands = listNoteBadgeCommands(anchors, page.geometry, page.scale);
  return <CommandsNode commands={commands} page={page} />;
}
