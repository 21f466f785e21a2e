/** Removes shadows and colour casts by dividing a page by the colour that its paper has there. */
import { getMatSize, type Mat, type MatScope } from './openCv';

const INK_REMOVAL_SIDE_PX = 1200;
const LIGHTING_SIDE_PX = 400;
/** Across three pixels of the lighting map, paper changes by less than this fraction. */
const MAX_RELATIVE_STEP = 0.06;
/** A region this close to the edge of the page, as a fraction of its side, is in the margin. */
const MARGIN_FRACTION = 0.025;
/** A region darker than this fraction of the paper is print, even in the margin. */
const MIN_SHADOW_LEVEL = 0.28;
/** How far a shadow's hue may differ from the paper's, as a ratio of channel gains. */
const MAX_SHADOW_TINT = 1.35;
/** The fractions of the paper's level that become black and white. */
const BLACK_POINT = 0.18;
const WHITE_POINT = 0.9;

interface Region {
  pixelCount: number;
  reachesMargin: boolean;
  readonly colorSum: [number, number, number];
}

/** Labels the areas that sharp edges separate. Label 0 is the edges. */
function labelRegions(scope: MatScope, background: Mat): { labels: Int32Array; regions: Region[] } {
  const { cv } = scope;
  const { width, height } = getMatSize(background);
  const gradient = scope.applyMorphology(background, cv.MORPH_GRADIENT, 3);
  const flatMask = scope.addMat(new cv.Mat(height, width, cv.CV_8U));
  const [steps, levels, flags] = [gradient.data, background.data, flatMask.data];
  flags.fill(1);
  steps.forEach((step, offset) => {
    if (step > 2 + MAX_RELATIVE_STEP * levels[offset]) flags[Math.floor(offset / 3)] = 0;
  });
  const labelMat = scope.addMat(new cv.Mat());
  const regions = Array.from(
    { length: cv.connectedComponents(flatMask, labelMat, 4) },
    (): Region => ({ pixelCount: 0, reachesMargin: false, colorSum: [0, 0, 0] }),
  );
  const [labels, colors] = [labelMat.data32S.slice(), background.data];
  labels.forEach((label, index) => {
    if (label === 0) return;
    const region = regions[label];
    const [x, y] = [(index % width) / width, index / width / height];
    region.pixelCount++;
    region.reachesMargin ||= Math.min(x, y, 1 - x, 1 - y) < MARGIN_FRACTION;
    for (const channel of [0, 1, 2]) region.colorSum[channel] += colors[3 * index + channel];
  });
  return { labels, regions };
}

/** A shadow enters from the edge of the page and keeps the paper's hue. A picture does not. */
function createPaperMask(scope: MatScope, background: Mat): Mat {
  const { cv } = scope;
  const { labels, regions } = labelRegions(scope, background);
  const getMeanColor = ({ colorSum, pixelCount }: Region): number[] =>
    colorSum.map((sum) => sum / pixelCount);
  // Brightness outweighs area, so that a large picture is not taken for the paper.
  const getPaperScore = (region: Region): number =>
    region.pixelCount && Math.sqrt(region.pixelCount) * Math.min(...getMeanColor(region)) ** 2;
  const paper = regions.reduce((best, region) =>
    getPaperScore(region) > getPaperScore(best) ? region : best,
  );
  const paperColor = getMeanColor(paper);
  const paperFlags = regions.map((region) => {
    const gains = getMeanColor(region).map((level, channel) => level / paperColor[channel]);
    const [minimum, maximum] = [Math.min(...gains), Math.max(...gains)];
    const isShadow =
      region.reachesMargin && minimum > MIN_SHADOW_LEVEL && maximum < MAX_SHADOW_TINT * minimum;
    return region === paper || isShadow;
  });
  const mask = scope.addMat(new cv.Mat(background.rows, background.cols, cv.CV_8U));
  mask.data.set(labels.map((label) => Number(paperFlags[label])));
  // Adds the edge between two paper regions, but not the edge of a picture.
  return scope.applyMorphology(mask, cv.MORPH_CLOSE, 11);
}

/**
 * `weightedColors` has four channels: colour times weight, and weight. Returns it with every
 * weight 1, filling the gaps from ever coarser copies. Without any weight, the result is white.
 */
function fillGaps(scope: MatScope, weightedColors: Mat): Mat {
  const sidePx = Math.max(weightedColors.cols, weightedColors.rows);
  if (sidePx === 1) {
    const values = weightedColors.data32F;
    const weight = values[3];
    values.set(weight > 0 ? values.map((value) => value / weight) : [255, 255, 255, 1]);
    return weightedColors;
  }
  const coarseColors = fillGaps(scope, scope.reduceImage(weightedColors, Math.floor(sidePx / 2)));
  const fallbacks = scope.resizeImage(coarseColors, getMatSize(weightedColors)).data32F;
  const values = weightedColors.data32F;
  for (let offset = 0; offset < values.length; offset += 4) {
    const missingWeight = 1 - values[offset + 3];
    for (let index = offset; index < offset + 4; index++)
      values[index] += missingWeight * fallbacks[index];
  }
  return weightedColors;
}

/** Returns a small RGB image of the page as it would look without anything on it. */
function estimateLighting(scope: MatScope, image: Mat): Mat {
  const { cv } = scope;
  const reducedImage = scope.reduceImage(image, INK_REMOVAL_SIDE_PX);
  const inklessImage = scope.applyMorphology(reducedImage, cv.MORPH_CLOSE, 9);
  const background = scope.applyMorphology(
    scope.reduceImage(inklessImage, LIGHTING_SIDE_PX),
    cv.MORPH_CLOSE,
    5,
  );
  const mask = createPaperMask(scope, background);
  const weightedColors = scope.addMat(cv.Mat.zeros(mask.rows, mask.cols, cv.CV_32FC4));
  const [colors, values] = [background.data, weightedColors.data32F];
  mask.data.forEach((isPaper, index) => {
    if (!isPaper) return;
    for (const channel of [0, 1, 2]) values[4 * index + channel] = colors[3 * index + channel];
    values[4 * index + 3] = 1;
  });
  const lighting = scope.convertColor(fillGaps(scope, weightedColors), cv.COLOR_RGBA2RGB);
  return scope.createMat((target) => lighting.convertTo(target, cv.CV_8U));
}

/** Returns RGB if `hasColor`, and otherwise one channel. */
export function whitenPaper(scope: MatScope, image: Mat, hasColor: boolean): Mat {
  const { cv } = scope;
  const [page, lighting] = [image, estimateLighting(scope, image)].map((mat) =>
    hasColor ? mat : scope.convertColor(mat, cv.COLOR_RGB2GRAY),
  );
  const result = scope.resizeImage(lighting, getMatSize(page));
  cv.divide(page, result, result, 255);
  const gain = 1 / (WHITE_POINT - BLACK_POINT);
  result.convertTo(result, cv.CV_8U, gain, -255 * BLACK_POINT * gain);
  return result;
}
