/** Finds what a page draws from its pixels, which treats drawings, pictures and scans alike. */
import {
  getRectUnion,
  inflateRect,
  scaleRect,
  type Rect,
  type Size,
} from '../../../domain/geometry/geometry';
import type { PageGraphic } from '../../../domain/pdfContent';

const MAX_SIDE_PX = 900;
/** The difference in luminance from the background at which a pixel counts as drawn. */
const MIN_CONTRAST = 36;
/** A component that is smaller on both axes is scanner noise. */
const MIN_SIZE_PX = 3;
/** Joins the words of a line of text that is a picture. */
const MAX_GAP_PX = 6;
const MAX_GRAPHIC_COUNT = 400;
/** Glyphs overshoot their boxes, and a recognised word's box is approximate. */
const TEXT_PADDING_PX = 1.5;
const MAX_RULE_THICKNESS_PX = 3;
const MIN_RULE_LENGTH_FRACTION = 0.8;

type RgbaImage = Size & { readonly pixels: Uint8Array };
type RenderImage = (pixelsPerPoint: number) => RgbaImage;

/** Returns 1 for each pixel that differs from the most frequent luminance. */
function createForegroundMask({ pixels }: RgbaImage): Uint8Array {
  const mask = new Uint8Array(pixels.length / 4);
  const counts = new Int32Array(32);
  for (let index = 0; index < mask.length; index++) {
    const offset = 4 * index;
    mask[index] = (77 * pixels[offset] + 151 * pixels[offset + 1] + 28 * pixels[offset + 2]) >> 8;
    counts[mask[index] >> 3]++;
  }
  const background = 8 * counts.indexOf(Math.max(...counts)) + 4;
  for (let index = 0; index < mask.length; index++)
    mask[index] = Math.abs(mask[index] - background) > MIN_CONTRAST ? 1 : 0;
  return mask;
}

function clearRect(mask: Uint8Array, { width, height }: Size, rect: Rect): void {
  const left = Math.max(0, Math.floor(rect.x));
  const right = Math.min(width, Math.ceil(rect.x + rect.width));
  const bottom = Math.min(height, rect.y + rect.height);
  for (let y = Math.max(0, Math.floor(rect.y)); y < bottom && left < right; y++)
    mask.fill(0, y * width + left, y * width + right);
}

/** Counts the thin bands of rows that are drawn across most of `width`. */
function countRules(rowCounts: Int32Array, width: number): number {
  let ruleCount = 0;
  let thickness = 0;
  for (let y = 0; y <= rowCounts.length; y++) {
    if (rowCounts[y] >= MIN_RULE_LENGTH_FRACTION * width) {
      thickness++;
    } else {
      if (thickness > 0 && thickness <= MAX_RULE_THICKNESS_PX) ruleCount++;
      thickness = 0;
    }
  }
  return ruleCount;
}

/** Returns the connected components of `mask` in pixels, and clears it. */
function extractComponents(mask: Uint8Array, { width, height }: Size): PageGraphic[] {
  const components: PageGraphic[] = [];
  const stack = new Int32Array(mask.length);
  const rowCounts = new Int32Array(height);
  for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
    const top = Math.floor(seed / width);
    let [left, right, bottom] = [width, 0, top];
    stack[0] = seed;
    mask[seed] = 0;
    for (let stackSize = 1; stackSize > 0;) {
      const index = stack[--stackSize];
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
      rowCounts[y]++;
      const lastX = Math.min(width - 1, x + MAX_GAP_PX);
      for (let nextY = Math.max(0, y - 1); nextY <= Math.min(height - 1, y + 1); nextY++) {
        for (let nextX = Math.max(0, x - MAX_GAP_PX); nextX <= lastX; nextX++) {
          if (mask[nextY * width + nextX] === 0) continue;
          mask[nextY * width + nextX] = 0;
          stack[stackSize++] = nextY * width + nextX;
        }
      }
    }
    const rect = { x: left, y: top, width: right + 1 - left, height: bottom + 1 - top };
    if (Math.max(rect.width, rect.height) >= MIN_SIZE_PX) {
      const ruleCount = countRules(rowCounts.subarray(top, bottom + 1), rect.width);
      components.push({ rect, ruleCount });
    }
    rowCounts.fill(0, top, bottom + 1);
  }
  return components;
}

function listComponents(
  sizePt: Size,
  textRects: readonly Rect[],
  renderImage: RenderImage,
): PageGraphic[] {
  const scale = MAX_SIDE_PX / Math.max(sizePt.width, sizePt.height);
  const image = renderImage(scale);
  const mask = createForegroundMask(image);
  for (const rect of textRects)
    clearRect(mask, image, inflateRect(scaleRect(rect, scale), TEXT_PADDING_PX));
  return extractComponents(mask, image).map(({ rect, ruleCount }) => ({
    rect: scaleRect(rect, 1 / scale),
    ruleCount,
  }));
}

/** Returns the largest graphics outside `textRects`. `renderImage` renders the whole unrotated page. */
export function findGraphics(
  sizePt: Size,
  textRects: readonly Rect[],
  renderImage: RenderImage,
): PageGraphic[] {
  const getExtent = ({ rect }: PageGraphic): number => rect.width + rect.height;
  return listComponents(sizePt, textRects, renderImage)
    .sort((first, second) => getExtent(second) - getExtent(first))
    .slice(0, MAX_GRAPHIC_COUNT);
}

/** Returns the bounding box of everything on the page, or null for a blank page. */
export function findContentBounds(sizePt: Size, renderImage: RenderImage): Rect | null {
  const rects = listComponents(sizePt, [], renderImage).map(({ rect }) => rect);
  return rects.length > 0 ? getRectUnion(rects) : null;
}
