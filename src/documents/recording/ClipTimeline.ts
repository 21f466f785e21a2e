import type { AudioClip } from '../../domain/entities';
import { clampValue } from '../../domain/geometry/geometry';
import { getAudioLink, type AudioPosition } from '../../domain/items/audioLink';
import type { PageItem } from '../../domain/items/pageItems';
import { countStartedEntries } from '../../domain/rendering/StrokeTimeline';

export type FinishedClip = AudioClip & { readonly durationMs: number };

export interface ClipPosition {
  readonly clipIndex: number;
  readonly offsetMs: number;
}

export function isFinishedClip(clip: AudioClip): clip is FinishedClip {
  return clip.durationMs !== null;
}

/** Concatenates one or more clips. A `timeMs` is relative to the start of the first. */
export class ClipTimeline {
  readonly durationMs: number;
  private readonly spans: { startMs: number }[] = [];
  private readonly clipIndexesById: Map<string, number>;

  constructor(readonly clips: readonly FinishedClip[]) {
    this.clipIndexesById = new Map(clips.map(({ id }, index) => [id, index]));
    let startMs = 0;
    for (const { durationMs } of clips) {
      this.spans.push({ startMs });
      startMs += durationMs;
    }
    this.durationMs = startMs;
  }

  getTimeMs({ clipIndex, offsetMs }: ClipPosition): number {
    return this.spans[clipIndex].startMs + Math.min(offsetMs, this.clips[clipIndex].durationMs);
  }

  /** Clamps `timeMs` to the timeline. */
  getPosition(timeMs: number): ClipPosition {
    const clipIndex = Math.max(0, countStartedEntries(this.spans, timeMs) - 1);
    const offsetMs = timeMs - this.spans[clipIndex].startMs;
    return { clipIndex, offsetMs: clampValue(offsetMs, 0, this.clips[clipIndex].durationMs) };
  }

  /** Returns null for a clip that is deleted, or that belongs to other documents. */
  findPosition({ clipId, offsetMs }: AudioPosition): ClipPosition | null {
    const clipIndex = this.clipIndexesById.get(clipId);
    return clipIndex === undefined ? null : { clipIndex, offsetMs };
  }

  /** Returns the time at which `item` was added, or null if that was during none of the clips. */
  findItemTimeMs(item: PageItem): number | null {
    const link = getAudioLink(item);
    const position = link && this.findPosition(link);
    return position && this.getTimeMs(position);
  }
}
