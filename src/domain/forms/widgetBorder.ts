/** The border styles of a widget (ISO 32000-2, table 168), as rectangles in content points. */
import { inflateRect, subtractRect, type Rect, type Size } from '../geometry/geometry';
import type { FormWidget } from './formField';

/** A pattern that needs more dashes and gaps is too fine to see, and is drawn solid. */
const MAX_DASH_SEGMENT_COUNT = 10_000;
const WHITE = '#ffffff';
const INSET_COLORS = ['#808080', '#bfbfbf'];

export interface FilledRect {
  readonly rect: Rect;
  readonly color: string;
}

/** Such a border has a shaded band of the same width inside it. */
export function hasShadedBorder({ borderStyle }: FormWidget): boolean {
  return borderStyle === 'bevelled' || borderStyle === 'inset';
}

function halveBrightness(color: string): string {
  return color.replace(/[\da-f]{2}/gi, (channel) =>
    (parseInt(channel, 16) >> 1).toString(16).padStart(2, '0'),
  );
}

/** Returns the offset and length of each dash on a side of `sideLengthPt`. */
function listDashes(sideLengthPt: number, patternPt: readonly number[]): [number, number][] {
  const dashes: [number, number][] = [];
  for (let index = 0, offsetPt = 0; offsetPt < sideLengthPt; index++) {
    if (index === MAX_DASH_SEGMENT_COUNT) return [[0, sideLengthPt]];
    const lengthPt = patternPt[index % patternPt.length];
    if (index % 2 === 0 && lengthPt > 0)
      dashes.push([offsetPt, Math.min(lengthPt, sideLengthPt - offsetPt)]);
    offsetPt += lengthPt;
  }
  return dashes;
}

function listOutlineRects(
  { borderStyle, dashPatternPt }: FormWidget,
  size: Size,
  widthPt: number,
): Rect[] {
  const bounds = { x: 0, y: 0, ...size };
  if (borderStyle === 'underline')
    return [{ ...bounds, y: size.height - widthPt, height: widthPt }];
  if (borderStyle !== 'dashed') return subtractRect(bounds, inflateRect(bounds, -widthPt));
  return [
    ...listDashes(size.width, dashPatternPt).flatMap(([x, width]) =>
      [0, size.height - widthPt].map((y) => ({ x, y, width, height: widthPt })),
    ),
    ...listDashes(size.height, dashPatternPt).flatMap(([y, height]) =>
      [0, size.width - widthPt].map((x) => ({ x, y, width: widthPt, height })),
    ),
  ];
}

function listShadingFills(widget: FormWidget, size: Size, widthPt: number): FilledRect[] {
  const band = inflateRect({ x: 0, y: 0, ...size }, -widthPt);
  const [topLeftColor, bottomRightColor] =
    widget.borderStyle === 'inset'
      ? INSET_COLORS
      : [WHITE, halveBrightness(widget.backgroundColor ?? WHITE)];
  return [
    { rect: { ...band, height: widthPt }, color: topLeftColor },
    { rect: { ...band, width: widthPt }, color: topLeftColor },
    { rect: { ...band, y: band.height, height: widthPt }, color: bottomRightColor },
    { rect: { ...band, x: band.width, width: widthPt }, color: bottomRightColor },
  ];
}

export function listBorderFills(
  widget: FormWidget,
  size: Size,
  widthPt: number,
  color: string,
): FilledRect[] {
  return [
    ...listOutlineRects(widget, size, widthPt).map((rect) => ({ rect, color })),
    ...(hasShadedBorder(widget) ? listShadingFills(widget, size, widthPt) : []),
  ];
}
