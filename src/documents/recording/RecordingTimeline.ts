import { makeObservable, observable, runInAction } from 'mobx';
import PQueue from 'p-queue';
import type { PageVisit } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { AudioPosition } from '../../domain/items/audioLink';
import type { Storage } from '../../storage/api/Storage';

/**
 * Stores the page visits and flags of one recording, each with its offset. It outlives the
 * capture, for a stroke or a note that is still being written when the recording ends.
 */
export class RecordingTimeline {
  flagCount = 0;
  /** The wall-clock time of offset 0. */
  private startEpochMs = Infinity;
  private endEpochMs = Infinity;
  private latestVisit: PageVisit | null = null;
  private readonly unsavedVisits: { documentId: string; visit: PageVisit }[] = [];
  private readonly saveQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly storage: Pick<Storage, 'clips'>,
    readonly clipId: string,
  ) {
    makeObservable(this, { flagCount: observable });
  }

  /** Call it at each poll of the recorder, so that the wall clock cannot drift from the audio. */
  synchroniseClock(positionMs: number): void {
    this.startEpochMs = Date.now() - positionMs;
  }

  stopClock(): void {
    this.endEpochMs = Date.now();
    this.saveVisits();
  }

  /** Returns null for an `epochMs` outside the recording. */
  getPosition(epochMs: number): AudioPosition | null {
    if (epochMs < this.startEpochMs || epochMs > this.endEpochMs) return null;
    return { clipId: this.clipId, offsetMs: Math.round(epochMs - this.startEpochMs) };
  }

  /**
   * Records that the user turned to a page at `offsetMs`, which adds its document to the recording.
   * Offsets are made strictly ascending, because equal ones identify the copies of a page.
   */
  addVisit(documentId: string, pageId: string, offsetMs: number): void {
    if (pageId === this.latestVisit?.pageId) return;
    const minOffsetMs = this.latestVisit ? this.latestVisit.offsetMs + 1 : 0;
    this.latestVisit = { pageId, offsetMs: Math.max(offsetMs, minOffsetMs) };
    this.unsavedVisits.push({ documentId, visit: this.latestVisit });
    this.saveVisits();
  }

  async addFlag(): Promise<void> {
    const offsetMs = this.getPosition(Date.now())?.offsetMs ?? 0;
    await this.storage.clips.addFlag(this.clipId, { id: createId(), offsetMs });
    runInAction(() => this.flagCount++);
  }

  /** After a failure the visits stay queued until the next visit, or the end of the recording. */
  private saveVisits(): void {
    this.saveQueue
      .add(async () => {
        while (this.unsavedVisits.length > 0) {
          const [{ documentId, visit }] = this.unsavedVisits;
          await this.storage.clips.attachDocument(this.clipId, documentId, [visit]);
          this.unsavedVisits.shift();
        }
      })
      .catch(console.warn);
  }
}
