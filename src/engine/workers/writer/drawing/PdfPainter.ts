import type {
  DrawCommand,
  GroupCommand,
  ImageCommand,
  InkCommand,
  PathCommand,
  TextCommand,
} from '../../../../domain/drawing/drawCommands';
import { paintCommand, type Painter } from '../../../../domain/drawing/Painter';
import { multiplyMatrices } from '../../../../domain/geometry/matrix';
import { getMatrixScale } from '../../../../domain/items/rectItem';
import type { ContentStream } from '../content/ContentStream';
import {
  formatFillColor,
  formatPolygon,
  formatPolyline,
  formatRect,
  formatStrokeStyle,
  formatTransform,
} from '../content/operators';
import { drawPositionedLines, positionLines } from '../text/textBoxLayout';
import type { DrawingAssets } from './DrawingAssets';
import { drawInk } from './drawInk';

/** Fewer strokes take less time to draw than an ink worker takes to start. */
const MIN_FORM_STROKE_COUNT = 200;

class PdfPainter implements Painter<void | Promise<void>> {
  /** Adjacent ink commands share one transform, or one form XObject. */
  private readonly pendingInk: InkCommand[] = [];
  /** The operations that set the current colour and line style. Only `drawPath` changes those. */
  private pathStyle = '';

  /** `scale` is the number of page points per unit of the commands. */
  constructor(
    private readonly content: ContentStream,
    private readonly assets: DrawingAssets,
    private readonly scale: number,
  ) {}

  drawInk(command: InkCommand): void {
    this.pendingInk.push(command);
  }

  drawPath({ polylines, paint, lineWidthPt }: PathCommand): void {
    const [style, path] =
      lineWidthPt === undefined
        ? [formatFillColor(paint.color), `${polylines.map(formatPolygon).join('')}f\n`]
        : [
            formatStrokeStyle(paint.color, lineWidthPt),
            `${polylines.map(formatPolyline).join('')}S\n`,
          ];
    if (style !== this.pathStyle) this.content.writeText(style);
    this.pathStyle = style;
    const blending = this.content.addBlendState(paint, lineWidthPt !== undefined);
    this.content.writeText(blending ? `q\n${blending}${path}Q\n` : path);
  }

  async drawText(command: TextCommand): Promise<void> {
    // Editors show the font size of the text operations, so it stays out of the transform.
    const fontSize = getMatrixScale(command.matrix);
    const matrix = multiplyMatrices([1 / fontSize, 0, 0, 1 / fontSize, 0, 0], command.matrix);
    const lines = await positionLines(command, this.assets.fonts);
    this.content.writeText(`q\n${formatTransform(matrix)}`);
    drawPositionedLines(this.content, lines, fontSize, command.color);
    this.content.writeText('Q\n');
  }

  async drawImage({ fileId, matrix }: ImageCommand): Promise<void> {
    // The first row of a PDF image is at y = 1.
    this.content.writeText(`q\n${formatTransform(multiplyMatrices([1, 0, 0, -1, 0, 1], matrix))}`);
    this.content.writeXObject(await this.assets.loadImage(fileId));
    this.content.writeText('Q\n');
  }

  async drawGroup({ commands, matrix, clipRects }: GroupCommand): Promise<void> {
    const { content, assets, scale } = this;
    content.writeText('q\n');
    if (clipRects) content.writeText(`${clipRects.map(formatRect).join('')}W n\n`);
    if (matrix) content.writeText(formatTransform(matrix));
    const painter = new PdfPainter(
      content,
      assets,
      matrix ? scale * getMatrixScale(matrix) : scale,
    );
    for (const command of commands) {
      if (command.kind !== 'ink') await painter.flushInk();
      await paintCommand<void | Promise<void>>(painter, command);
    }
    await painter.flushInk();
    content.writeText('Q\n');
  }

  private async flushInk(): Promise<void> {
    const { content, assets, scale } = this;
    const commands = this.pendingInk.splice(0);
    if (commands.length >= MIN_FORM_STROKE_COUNT && scale === 1) {
      content.writeXObject(await assets.inkForms.createForm(commands));
    } else if (commands.length > 0) {
      drawInk(content, commands, scale);
    }
  }
}

/** `content` must be in page points. Its graphics state is unchanged afterwards. */
export function writeDrawCommands(
  content: ContentStream,
  commands: readonly DrawCommand[],
  assets: DrawingAssets,
): Promise<void> {
  return new PdfPainter(content, assets, 1).drawGroup({ kind: 'group', commands });
}
