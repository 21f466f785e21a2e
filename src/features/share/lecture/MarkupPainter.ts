import type {
  DrawCommand,
  GroupCommand,
  ImageCommand,
  InkCommand,
  Paint,
  PathCommand,
  TextCommand,
} from '../../../domain/drawing/drawCommands';
import { paintCommand, type Painter } from '../../../domain/drawing/Painter';
import type { Matrix } from '../../../domain/geometry/matrix';
import type { InkPath } from '../../../domain/ink/inkPath';
import { SVG_INK_UNITS_PER_POINT } from '../../../engine/rpc/inkMethods';
import { formatElement, formatNumber, escapeHtml, type Attributes } from './html';

/** Text is laid out at this size and scaled down, because a browser enlarges very small fonts. */
export const TEXT_FONT_SIZE_PX = 100;
/** The recipient's font can be slightly wider than the app's. */
const TEXT_WIDTH_TOLERANCE_EM = 0.15;

export function formatMatrix(matrix: Matrix): string {
  return `matrix(${matrix.map((value) => Number(value.toPrecision(6))).join(' ')})`;
}

function getBlendAttributes({ blendMode }: Paint): Attributes {
  return { class: blendMode === 'normal' ? undefined : blendMode };
}

function getFillAttributes(paint: Paint): Attributes {
  const opacity = paint.opacity < 1 ? paint.opacity : undefined;
  return { fill: paint.color, 'fill-opacity': opacity, ...getBlendAttributes(paint) };
}

export function listInkPaths(commands: readonly DrawCommand[]): InkPath[] {
  return commands.flatMap((command) => {
    if (command.kind === 'group') return listInkPaths(command.commands);
    return command.kind === 'ink' ? command.path : [];
  });
}

/** Paints draw commands as the SVG markup of one HTML file. */
export class MarkupPainter implements Painter<string> {
  /** The result of the engine's `formatInkPaths` for each path that is about to be painted. */
  pathDataByInkPath: ReadonlyMap<InkPath, string> = new Map();
  /** The file must define each of these elements as an image of the unit square. */
  readonly imageIdsByFileId = new Map<string, string>();
  private clipPathCount = 0;

  paintCommands(commands: readonly DrawCommand[]): string {
    return commands.map((command) => paintCommand(this, command)).join('');
  }

  drawInk({ path, paint }: InkCommand): string {
    const transform = `scale(${1 / SVG_INK_UNITS_PER_POINT})`;
    const d = this.pathDataByInkPath.get(path);
    return formatElement('path', { ...getFillAttributes(paint), transform, d });
  }

  drawPath({ polylines, paint, lineWidthPt }: PathCommand): string {
    const d = polylines
      .map(
        (points) =>
          `M${points.map(({ x, y }) => `${formatNumber(x)} ${formatNumber(y)}`).join(' ')}`,
      )
      .join('');
    if (lineWidthPt === undefined) return formatElement('path', { ...getFillAttributes(paint), d });
    return formatElement('path', {
      ...getBlendAttributes(paint),
      fill: 'none',
      stroke: paint.color,
      'stroke-opacity': paint.opacity,
      'stroke-width': lineWidthPt,
      d,
    });
  }

  drawText({ text, maxWidthEm, color, matrix }: TextCommand): string {
    const attributes = {
      transform: `${formatMatrix(matrix)} scale(${1 / TEXT_FONT_SIZE_PX})`,
      width: Math.ceil((maxWidthEm + TEXT_WIDTH_TOLERANCE_EM) * TEXT_FONT_SIZE_PX),
      height: TEXT_FONT_SIZE_PX,
      color,
    };
    return formatElement('foreignObject', attributes, formatElement('div', {}, escapeHtml(text)));
  }

  drawImage({ fileId, matrix }: ImageCommand): string {
    const imageId = this.imageIdsByFileId.get(fileId) ?? `photo-${this.imageIdsByFileId.size}`;
    this.imageIdsByFileId.set(fileId, imageId);
    return formatElement('use', { href: `#${imageId}`, transform: formatMatrix(matrix) });
  }

  drawGroup({ commands, matrix, clipRects }: GroupCommand): string {
    const transform = matrix && formatMatrix(matrix);
    const content = formatElement('g', { transform }, this.paintCommands(commands));
    if (!clipRects) return content;
    const id = `clip-${this.clipPathCount++}`;
    const rects = clipRects.map(({ x, y, width, height }) =>
      formatElement('rect', { x, y, width, height }),
    );
    // A clip isolates its content from the page, so the group takes over the content's blend mode.
    const [command] = commands;
    const blendAttributes = 'paint' in command ? getBlendAttributes(command.paint) : {};
    return (
      formatElement('clipPath', { id }, rects.join('')) +
      formatElement('g', { 'clip-path': `url(#${id})`, ...blendAttributes }, content)
    );
  }
}
