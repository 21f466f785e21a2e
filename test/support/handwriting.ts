import type { Point } from '../../src/domain/geometry/geometry';
import { encodePoints } from '../../src/domain/ink/pointCodec';
import { InkRecogniser } from '../../src/documents/handwriting/InkRecogniser';
import type { PdfEngine } from '../../src/engine/PdfEngine';
import { HandwritingService } from '../../src/engine/workers/handwriting/HandwritingService';
import { buildStroke } from '../fixtures/sampleLibrary';
import { readAsset } from './nodeServices';

const service = new HandwritingService(Promise.resolve(readAsset));

/** Calls the real service directly, so that one test file loads the model once. */
export const handwritingEngine: Pick<PdfEngine, 'callService'> = {
  callService: async (_service, method, parameters) =>
    Reflect.get(service, method).call(service, parameters),
};

export function encodeStroke(points: Point[]) {
  return encodePoints(
    points.map(({ x, y }, index) => ({ x, y, pressure: 0.5, timeMs: 8 * index })),
  );
}

export async function recognisePoints(strokes: Point[][]) {
  const results = await new InkRecogniser(handwritingEngine).recogniseInk(
    { strokes: strokes.map(encodeStroke), rotation: 0 },
    { waitUntilIdle: async () => undefined },
  );
  return results.map(({ line }) => line);
}

export function buildInkStrokes(pageId: string, strokes: Point[][], firstZIndex = 0) {
  return strokes.map((points, index) =>
    buildStroke(pageId, {
      tool: 'pen',
      zIndex: firstZIndex + index,
      encodedPoints: encodeStroke(points),
    }),
  );
}
