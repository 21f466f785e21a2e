import { LRUCache } from 'lru-cache';
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';
import type { TaskOptions } from '../../domain/task';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { InkLine, InkRequest } from '../../engine/rpc/handwritingMethods';

const MAX_CACHED_LINE_COUNT = 4000;

interface RecognisedInkLine {
  readonly inkLine: InkLine;
  readonly line: HandwrittenLine;
}

interface RecognitionOptions extends Pick<TaskOptions, 'onProgress'> {
  /** Precedes each call of the engine. It can delay the call, or reject to end the recognition. */
  readonly waitUntilIdle: () => Promise<void>;
  readonly knownLines?: readonly HandwrittenLine[];
}

/** Keeps recent lines in memory, so that interrupted and concurrent calls recognise each line once. */
export class InkRecogniser {
  private readonly linesByKey = new LRUCache<string, Promise<HandwrittenLine>>({
    max: MAX_CACHED_LINE_COUNT,
  });

  constructor(private readonly pdfEngine: Pick<PdfEngine, 'callService'>) {}

  /** Returns the lines in reading order. */
  async recogniseInk(
    { strokes, rotation }: InkRequest,
    { waitUntilIdle, knownLines = [], onProgress }: RecognitionOptions,
  ): Promise<RecognisedInkLine[]> {
    if (strokes.length === 0) return [];
    await waitUntilIdle();
    const inkLines = await this.pdfEngine.callService('handwriting', 'segmentInk', {
      strokes,
      rotation,
    });
    const knownLinesByKey = new Map(knownLines.map((line) => [line.key, line]));
    const results: RecognisedInkLine[] = [];
    for (const inkLine of inkLines) {
      const { key } = inkLine;
      if (!knownLinesByKey.has(key) && !this.linesByKey.has(key)) await waitUntilIdle();
      results.push({
        inkLine,
        line: knownLinesByKey.get(key) ?? (await this.loadLine(strokes, inkLine)),
      });
      onProgress?.(results.length / inkLines.length);
    }
    return results;
  }

  private loadLine(
    strokes: readonly string[],
    { key, rotation, strokeIndexes }: InkLine,
  ): Promise<HandwrittenLine> {
    const cachedLine = this.linesByKey.get(key);
    if (cachedLine) return cachedLine;
    const request = { strokes: strokeIndexes.map((index) => strokes[index]), rotation };
    const line = this.pdfEngine
      .callService('handwriting', 'recogniseLine', request)
      .then((result) => ({ key, rotation, ...result }));
    this.linesByKey.set(key, line);
    line.catch(() => this.linesByKey.delete(key));
    return line;
  }
}
