import { getRectCenter, getRectUnion, type Rect } from '../../../domain/geometry/geometry';
import { transformPoint } from '../../../domain/geometry/matrix';
import { getUprightMatrix, type Rotation } from '../../../domain/geometry/pageGeometry';
import { decodePoints } from '../../../domain/ink/pointCodec';
import type { AssetReader } from '../../rpc/assets';
import type { HandwritingMethods, InkLine, InkRequest } from '../../rpc/handwritingMethods';
import { createShape, type InkShape } from './inkShape';
import { canBeWriting, isJoinedWriting, isLegible } from './lineFilters';
import { LineModel, type LineReading } from './LineModel';
import { normaliseLine } from './normaliseLine';
import { rasteriseLine } from './rasteriseLine';
import { segmentLines } from './segmentLines';
import { groupByRotation } from './writingDirection';

/** Each style is tried unless an earlier reading has `sufficientConfidence`. Search uses them all. */
const RASTER_STYLES = [
  { stemPitchPx: 8.2, penWidthPx: 2.4, slant: 0, sufficientConfidence: Infinity },
  { stemPitchPx: 7.3, penWidthPx: 2, slant: 0.2, sufficientConfidence: 0.95 },
  { stemPitchPx: 6, penWidthPx: 1.7, slant: 0, sufficientConfidence: 0.88 },
];

/**
 * An illegible frame lists most of the alphabet, which makes its line a candidate for any query.
 * Joined writing has no limit, because its letters are often far down that list.
 */
const MAX_UNJOINED_FRAME_SYMBOL_COUNT = 6;

/** Skips a stroke that has no decodable point. */
function decodeShapes(strokes: readonly string[]): InkShape[] {
  return strokes.flatMap((encodedPoints, index) => {
    const points = decodePoints(encodedPoints);
    return points.length > 0 ? createShape(points, index) : [];
  });
}

function rotateShapesUpright(shapes: readonly InkShape[], rotation: Rotation): InkShape[] {
  const matrix = getUprightMatrix(rotation);
  return shapes.map(({ points, index }) =>
    createShape(
      points.map((point) => transformPoint(matrix, point)),
      index,
    ),
  );
}

/** Two 32-bit multiplicative hashes. A cache key needs no resistance to deliberate collisions. */
function hashText(text: string): string {
  return [0x01000193, 0x5bd1e995]
    .map((multiplier) => {
      let hash = text.length;
      for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
        hash ^= hash >>> 15;
      }
      return (hash >>> 0).toString(36);
    })
    .join('-');
}

/** Returns rows from top to bottom, each from left to right. */
function arrangeInRows(lines: readonly InkShape[][]): InkShape[][][] {
  const entries = lines.map((shapes) => ({ shapes, bounds: getRectUnion(shapes) }));
  const getMiddle = ({ bounds }: (typeof entries)[number]): number => getRectCenter(bounds).y;
  const rows: (typeof entries)[] = [];
  for (const entry of entries.sort((first, second) => getMiddle(first) - getMiddle(second))) {
    const row = rows.at(-1);
    const isBeside = (other: typeof entry): boolean =>
      getMiddle(entry) - getMiddle(other) < Math.min(entry.bounds.height, other.bounds.height) / 2;
    if (row && isBeside(row[0])) row.push(entry);
    else rows.push([entry]);
  }
  return rows.map((row) =>
    row.sort((first, second) => first.bounds.x - second.bounds.x).map(({ shapes }) => shapes),
  );
}

function roundRect({ x, y, width, height }: Rect): Rect {
  const roundValue = (value: number): number => Math.round(10 * value) / 10;
  return {
    x: roundValue(x),
    y: roundValue(y),
    width: roundValue(width),
    height: roundValue(height),
  };
}

export class HandwritingService implements HandwritingMethods {
  private model: Promise<LineModel> | undefined;

  constructor(private readonly readAsset: Promise<AssetReader>) {}

  segmentInk({ strokes, rotation: pageRotation }: InkRequest): InkLine[] {
    const rows = [...groupByRotation(decodeShapes(strokes), pageRotation)].flatMap(
      ([rotation, shapes]) =>
        arrangeInRows(segmentLines(rotateShapesUpright(shapes, rotation)).filter(canBeWriting)).map(
          (lines) => ({ rotation, lines }),
        ),
    );
    return rows.flatMap(({ rotation, lines }, rowIndex) =>
      lines.map((shapes) => {
        const strokeIndexes = shapes.map(({ index }) => index);
        const key = hashText([rotation, ...strokeIndexes.map((index) => strokes[index])].join());
        return { key, rotation, strokeIndexes, rowIndex };
      }),
    );
  }

  async recogniseLine({
    strokes,
    rotation,
  }: InkRequest): ReturnType<HandwritingMethods['recogniseLine']> {
    const model = await (this.model ??= this.readAsset.then((readAsset) =>
      LineModel.create(readAsset),
    ));
    const shapes = rotateShapesUpright(decodeShapes(strokes), rotation);
    const line = normaliseLine(shapes);
    const isJoined = isJoinedWriting(line);
    const maxFrameSymbolCount = isJoined ? Infinity : MAX_UNJOINED_FRAME_SYMBOL_COUNT;
    const readings: LineReading[] = [];
    for (const style of RASTER_STYLES) {
      if (readings.some(({ confidence }) => confidence >= style.sufficientConfidence)) break;
      readings.push(await model.readLine(rasteriseLine(line, style), maxFrameSymbolCount));
    }
    const legibleReadings = readings
      .filter((reading) => isLegible(reading, line))
      .sort((first, second) => second.confidence - first.confidence);
    return {
      words: line.words.map((word, wordIndex) => ({
        rect: roundRect(getRectUnion(word.map(({ index }) => shapes[index]))),
        text: legibleReadings.at(0)?.wordTexts[wordIndex] ?? '',
      })),
      lattices: legibleReadings.map(({ lattice }) => lattice),
      isJoined,
    };
  }
}
