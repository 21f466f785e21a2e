import { expect, it } from 'vitest';
import { buildStrokeFromCoordinates } from '../../../test/fixtures/ink';
import { decodePoints } from '../ink/pointCodec';
import { StrokeIndex } from '../items/StrokeIndex';
import type { Stroke } from '../items/pageItems';
import { eraseAlongSegment, type EraserOptions } from './eraser';

const pen = buildStrokeFromCoordinates('page', '0,50 100,50', {
  widthPt: 2,
  audioClipId: 'clip',
  audioOffsetMs: 1000,
});
const marker = buildStrokeFromCoordinates('page', '0,80 100,80', { tool: 'marker' });
const dot = buildStrokeFromCoordinates('page', '53,20');
const surroundingStroke = buildStrokeFromCoordinates('page', '0,0 0,200 100,200');

function eraseVertically(options: Partial<EraserOptions>) {
  const index = new StrokeIndex();
  index.addStrokes([pen, marker, dot, surroundingStroke]);
  const path = { start: { x: 50, y: 0 }, end: { x: 50, y: 150 } };
  return eraseAlongSegment(index, path, {
    mode: 'stroke',
    isMarkerOnly: false,
    radiusPt: 4,
    ...options,
  });
}

it('removes the strokes between two samples, and none whose bounds alone are crossed', () => {
  expect(eraseVertically({})).toEqual({ added: [], removed: [pen, marker, dot] });
});

it('removes only marker strokes with isMarkerOnly', () => {
  expect(eraseVertically({ isMarkerOnly: true }).removed).toEqual([marker]);
});

it('splits a stroke in partial mode, and gives each piece its own audio offset', () => {
  const pieces = (eraseVertically({ mode: 'partial' }).added as Stroke[]).filter(
    ({ tool }) => tool === 'pen',
  );
  expect(pieces.map(({ encodedPoints }) => decodePoints(encodedPoints).map(({ x }) => x))).toEqual([
    [0, 44.5],
    [55.5, 100],
  ]);
  expect(pieces.map(({ audioOffsetMs }) => audioOffsetMs)).toEqual([1000, 1009]);
});
