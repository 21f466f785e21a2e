import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { InkPoint } from '../../src/domain/ink/inkPath';

type RecordedPoint = Omit<InkPoint, 'timeMs'> & { timeMs: number | null };

/** Reads a stylus recording, with times from each stroke's start. An untimed one gets 120 Hz. */
export function readInkRecording(corpusDirectory: string, fileName: string): InkPoint[][] {
  const strokes: RecordedPoint[][] = JSON.parse(
    readFileSync(path.join(corpusDirectory, 'ink', fileName), 'utf8'),
  );
  return strokes.map((points) =>
    points.map((point, index) => ({
      ...point,
      timeMs: point.timeMs === null ? 8 * index : point.timeMs - points[0].timeMs!,
    })),
  );
}
