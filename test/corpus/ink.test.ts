import { describe, expect, it } from 'vitest';
import { getDistance } from '../../src/domain/geometry/geometry';
import type { InkPoint } from '../../src/domain/ink/inkPath';
import { encodePoints } from '../../src/domain/ink/pointCodec';
import { SHAPE_HOLD_MS, SHAPE_HOLD_RADIUS_DP } from '../../src/domain/tools/shapeHold';
import { recogniseShape } from '../../src/domain/tools/shapeRecognition';
import { readInkRecording } from '../support/inkRecordings';

/** Returns the prefix of `points` before each pause of at least `SHAPE_HOLD_MS`. */
function listHeldPrefixes(points: InkPoint[], scale: number) {
  let holdStart = points[0];
  return points.flatMap((point, index) => {
    const wasHeld = point.timeMs - holdStart.timeMs >= SHAPE_HOLD_MS;
    if (getDistance(holdStart, point) * scale > SHAPE_HOLD_RADIUS_DP) holdStart = point;
    return wasHeld ? [points.slice(0, index)] : [];
  });
}

describe.each(['timed-cell-structure-notes.json', 'timed-four-lines-of-prose.json'])(
  '%s',
  (fileName) => {
    const strokes = readInkRecording(process.env.CORPUS_DIRECTORY!, fileName);

    it.each([0.6, 4 / 3, 2.5])(
      'has no stroke that snaps to a shape at %f dp per point',
      (scale) => {
        const shapes = strokes
          .flatMap((points) => listHeldPrefixes(points, scale))
          .flatMap((points) => recogniseShape(points, scale)?.type ?? []);
        expect(strokes.length).toBeGreaterThan(100);
        expect(shapes).toEqual([]);
      },
    );

    it('encodes in at most 6 bytes per point', () => {
      expect(
        strokes.map(encodePoints).join('').length / 2 / strokes.flat().length,
      ).toBeLessThanOrEqual(6);
    });
  },
);
