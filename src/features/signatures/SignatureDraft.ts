import { action, makeObservable, observableRef } from 'mobx';
import type { SignatureDrawing } from '../../domain/entities';
import { getRectUnion } from '../../domain/geometry/geometry';
import type { Contour } from '../../domain/ink/contour';
import type { InkPath, InkStyle } from '../../domain/ink/inkPath';
import {
  appendOutlinePoint,
  buildTipContours,
  createOutlineBuilder,
  type OutlineBuilder,
} from '../../domain/ink/outline';
import { decodePoints, encodePoints } from '../../domain/ink/pointCodec';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import {
  appendStrokeSample,
  createStrokeSampler,
  type StrokeSampler,
} from '../../domain/ink/strokeSampler';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { createPointerRouter, routePointerSample } from '../../domain/input/pointerRouter';

export const SIGNATURE_STYLE: InkStyle = { tool: 'pen', color: '#000000', widthPt: 3 };
const ROUTING_OPTIONS = { toolInput: 'ink', canFingerUseTool: true, isOnTarget: false } as const;

/** The ink on the signature pad, in dp. It rejects a palm as the canvas does. */
export class SignatureDraft {
  strokes: readonly InkPath[] = [];
  activeContours: readonly Contour[] = [];
  private readonly router = createPointerRouter();
  private activeStroke: { sampler: StrokeSampler; builder: OutlineBuilder } | null = null;

  constructor() {
    makeObservable(this, {
      strokes: observableRef,
      activeContours: observableRef,
      handleSample: action,
      clearStrokes: action,
    });
  }

  handleSample(sample: PointerSample): void {
    for (const inputAction of routePointerSample(this.router, sample, ROUTING_OPTIONS)) {
      if (inputAction.type === 'capture') this.captureSample(inputAction.sample);
    }
  }

  clearStrokes(): void {
    this.strokes = [];
  }

  /** Returns `strokes`, which must not be empty, cropped to their bounds. */
  buildDrawing(): SignatureDrawing {
    const { x, y, width, height } = getRectUnion(this.strokes.map(getStrokeBounds));
    const strokes = this.strokes.map((stroke) => {
      const points = decodePoints(stroke.encodedPoints).map((point) => ({
        ...point,
        x: point.x - x,
        y: point.y - y,
      }));
      return { ...stroke, encodedPoints: encodePoints(points) };
    });
    return { strokes, size: { width, height } };
  }

  private captureSample(sample: PointerSample): void {
    const { sampler, builder } = (this.activeStroke ??= {
      sampler: createStrokeSampler([1, 0, 0, 1, 0, 0], sample.timeMs),
      builder: createOutlineBuilder(SIGNATURE_STYLE),
    });
    const point = appendStrokeSample(sampler, sample);
    if (point) appendOutlinePoint(builder, point);
    if (sample.phase === 'up')
      this.strokes = [
        ...this.strokes,
        { ...SIGNATURE_STYLE, encodedPoints: encodePoints(sampler.points) },
      ];
    if (sample.phase === 'up' || sample.phase === 'cancel') this.activeStroke = null;
    this.activeContours = this.activeStroke
      ? [...builder.finishedContours, ...buildTipContours(builder)]
      : [];
  }
}
