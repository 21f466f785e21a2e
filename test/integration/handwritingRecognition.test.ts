import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getPointBounds, getRectCenter, type Point } from '../../src/domain/geometry/geometry';
import { invertMatrix, transformPoint } from '../../src/domain/geometry/matrix';
import { getUprightMatrix } from '../../src/domain/geometry/pageGeometry';
import { findPageHits } from '../../src/domain/handwriting/handwritingHits';
import { getLineText, type HandwrittenLine } from '../../src/domain/handwriting/handwrittenLine';
import { createKeyword } from '../../src/domain/handwriting/spotKeyword';
import { transcribeStrokes } from '../../src/features/lasso/handwritingConversion';
import { writeText } from '../fixtures/handwriting';
import { listEllipseVertices, parseCoordinates, tracePolyline } from '../fixtures/ink';
import {
  buildInkStrokes,
  encodeStroke,
  handwritingEngine,
  recognisePoints,
} from '../support/handwriting';

const ORIGIN = { x: 60, y: 100 };

function findHits(lines: HandwrittenLine[], foldedQuery: string) {
  return findPageHits(lines, createKeyword(foldedQuery)!);
}

function traceStrokes(...coordinates: string[]) {
  return coordinates.map((text) => tracePolyline(parseCoordinates(text), 0.4));
}

function traceCircle(x: number, y: number, radius: number) {
  return tracePolyline(
    listEllipseVertices(radius, radius, 16).map((vertex) => [
      vertex[0] - 200 + x,
      vertex[1] - 200 + y,
    ]),
  );
}

function expectHitOnInk(
  hit: { rect: { x: number; y: number; width: number; height: number } },
  strokes: Point[][],
) {
  const bounds = getPointBounds(strokes.flat());
  const [actual, expected] = [getRectCenter(hit.rect), getRectCenter(bounds)];
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(3);
  expect(hit.rect.width - bounds.width).toBeGreaterThan(0);
  expect(hit.rect.width - bounds.width).toBeLessThan(10);
}

describe('handwriting recognition', () => {
  it('finds words, parts of words and phrases, and no word across a gap', async () => {
    const lines = await recognisePoints(
      writeText('harbour traffic\nthe rest of the harbour', ORIGIN),
    );
    const hits = await findHits(lines, 'harbour');
    expect(hits.map(({ snippet }) => snippet)).toEqual([
      { before: '', match: 'harbour', after: ' traffic' },
      { before: 'the rest of the ', match: 'harbour', after: '' },
    ]);
    expectHitOnInk(hits[0], writeText('harbour', ORIGIN));
    expect(await findHits(lines, 'traff')).toHaveLength(1);
    expect(await findHits(lines, 'rest of')).toHaveLength(1);
    for (const query of ['here', 'harvest', 'winter'])
      expect(await findHits(lines, query)).toEqual([]);
  });

  it.each([90, 180, 270] as const)(
    'reads writing that is upright at %i degrees',
    async (rotation) => {
      const matrix = invertMatrix(getUprightMatrix(rotation));
      const strokes = writeText('winter', ORIGIN).map((points) =>
        points.map((point) => transformPoint(matrix, point)),
      );
      const [hit] = await findHits(await recognisePoints(strokes), 'winter');
      expect(hit.rect.rotation).toBe(rotation);
      expectHitOnInk(hit, strokes);
    },
  );

  it('reads a sloping line, and a large heading above small writing', async () => {
    const slopingStrokes = writeText('sloping words', ORIGIN, 5).map((points) =>
      points.map(({ x, y }) => ({ x, y: y + 0.15 * (x - ORIGIN.x) })),
    );
    const lines = await recognisePoints([
      ...writeText('heading', { x: 60, y: 60 }, 25),
      ...slopingStrokes,
    ]);
    expect(lines).toHaveLength(2);
    for (const query of ['heading', 'sloping', 'words'])
      expect(await findHits(lines, query)).toHaveLength(1);
  });

  it('joins a letter that is added later to its word', async () => {
    const [first, missing, ...others] = writeText('ocean', ORIGIN);
    const strokes = [first, ...others, ...writeText('below', { x: 60, y: 130 }), missing];
    expect((await recognisePoints(strokes)).map(getLineText)).toEqual(['ocean', 'below']);
  });

  it('returns no lattice for a diagram', async () => {
    const lines = await recognisePoints([
      ...traceStrokes('20,20 120,20 120,70 20,70 20,20', '120,45 200,45', '190,38 200,45 190,52'),
      traceCircle(240, 45, 35),
      ...traceStrokes('20,120 20,260 220,260', '20,250 70,170 120,220 200,130'),
      ...[0, 1, 2, 3, 4].map((index) => traceCircle(30 + 25 * index, 320, 8)),
      ...[0, 1, 2, 3, 4, 5].flatMap((index) =>
        traceStrokes(`${30 + 8 * index},400 ${45 + 8 * index},380`),
      ),
      ...traceStrokes('300,480 330,430 360,480 300,480', '380,430 430,430 430,480 380,480 380,430'),
      Array.from({ length: 120 }, (_, index) => ({
        x: 20 + 2 * index,
        y: 560 + 12 * Math.sin(index / 3),
      })),
    ]);
    expect(lines.filter(({ lattices }) => lattices.length > 0)).toEqual([]);
  });

  it('assigns any stroke to at most one line', async () => {
    const coordinate = fc.integer({ min: 0, max: 40 });
    const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.array(stroke, { maxLength: 20 }), async (strokes) => {
        const lines = await handwritingEngine.callService('handwriting', 'segmentInk', {
          strokes: strokes.map(encodeStroke),
          rotation: 0,
        });
        const indexes = lines.flatMap(({ strokeIndexes }) => strokeIndexes);
        expect(new Set(indexes).size).toBe(indexes.length);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('transcribes rows in reading order, and leaves an underline as ink', async () => {
    const words = [
      ...writeText('second', { x: 60, y: 140 }),
      ...writeText('one', { x: 300, y: 100 }),
      ...writeText('number', ORIGIN),
    ];
    const strokes = buildInkStrokes('page', [...words, ...traceStrokes('55,106 140,107')]);
    const result = await transcribeStrokes(handwritingEngine, strokes, {
      widthPt: 595,
      heightPt: 842,
      rotation: 0,
    });
    expect(result?.text).toBe('number one\nsecond');
    expect(new Set(result?.strokes)).toEqual(new Set(strokes.slice(0, -1)));
  });
});
