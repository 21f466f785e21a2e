import { makeAutoObservable } from 'mobx';
import PQueue from 'p-queue';
import { clampValue } from '../../domain/geometry/geometry';
import type { Playback, PlaybackListener } from '../../platform/audio';
import type { ClipPosition, ClipTimeline, FinishedClip } from './ClipTimeline';

type OpenPlayback = (clip: FinishedClip, listener: PlaybackListener) => Promise<Playback>;

/** A seek to `durationMs` would make a native player report that it has finished. */
const END_MARGIN_MS = 100;
const DISPLAY_STEP_MS = 200;

/** Plays a timeline. The observable state changes synchronously, and the native player asynchronously. */
export class PlayerStore {
  clipIndex: number;
  offsetMs: number;
  isPlaying = false;
  rate = 1;
  /** Increases with each seek. */
  seekCount = 0;
  private loadedClip: { clip: FinishedClip; playback: Playback } | null = null;
  private isSeeking = false;
  private frameId: number | null = null;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    readonly timeline: ClipTimeline,
    startPosition: ClipPosition,
    private readonly openPlayback: OpenPlayback,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.clipIndex = startPosition.clipIndex;
    this.offsetMs = startPosition.offsetMs;
    makeAutoObservable<this, 'loadedClip' | 'isSeeking' | 'frameId'>(this, {
      loadedClip: false,
      isSeeking: false,
      frameId: false,
    });
  }

  get clip(): FinishedClip {
    return this.timeline.clips[this.clipIndex];
  }

  get isAtEnd(): boolean {
    return (
      this.clipIndex === this.timeline.clips.length - 1 && this.offsetMs >= this.clip.durationMs
    );
  }

  /** Infinity at the end, so that ink written after the last stored audio is complete too. */
  get timeMs(): number {
    return this.isAtEnd ? Infinity : this.timeline.getTimeMs(this);
  }

  /** `offsetMs` in steps, for controls that need not render on every frame. */
  get displayOffsetMs(): number {
    return this.isAtEnd ? this.offsetMs : this.offsetMs - (this.offsetMs % DISPLAY_STEP_MS);
  }

  play(position: ClipPosition = this.isAtEnd ? { clipIndex: 0, offsetMs: 0 } : this): void {
    this.setPlaying(true);
    this.seekTo(position);
  }

  pause(): void {
    this.setPlaying(false);
    this.loadedClip?.playback.pause();
  }

  skipBy(deltaMs: number): void {
    this.seekTo(this.timeline.getPosition(this.timeline.getTimeMs(this) + deltaMs));
  }

  seekTo({ clipIndex, offsetMs }: ClipPosition): void {
    this.clipIndex = clipIndex;
    this.offsetMs = Math.min(offsetMs, this.clip.durationMs);
    this.isSeeking = true;
    const seekNumber = ++this.seekCount;
    this.queue
      .add(() => this.runSeek(() => seekNumber === this.seekCount))
      .catch((error: unknown) => this.handleError(error));
  }

  setRate(rate: number): void {
    this.rate = rate;
    this.loadedClip?.playback.setRate(rate);
  }

  /** Pauses and releases the native player. A later `play` loads it again. */
  release(): void {
    this.pause();
    this.seekCount++;
    void this.queue.add(() => this.closePlayback());
  }

  private async runSeek(isLatest: () => boolean): Promise<void> {
    if (!isLatest()) return;
    const { clip, offsetMs } = this;
    const playback =
      this.loadedClip?.clip === clip ? this.loadedClip.playback : await this.loadClip(clip);
    await playback.seekTo(clampValue(offsetMs, 0, Math.max(0, clip.durationMs - END_MARGIN_MS)));
    if (!isLatest()) return;
    this.isSeeking = false;
    playback.setRate(this.rate);
    if (this.isPlaying) playback.play();
  }

  private async loadClip(clip: FinishedClip): Promise<Playback> {
    this.closePlayback();
    const playback = await this.openPlayback(clip, {
      handlePlayingChange: (isPlaying) => this.isSeeking || this.setPlaying(isPlaying),
      handleEnd: () => this.isSeeking || this.handleClipEnd(),
      handleError: (error) => this.handleError(error),
    });
    this.loadedClip = { clip, playback };
    return playback;
  }

  private closePlayback(): void {
    this.loadedClip?.playback.close();
    this.loadedClip = null;
  }

  private handleClipEnd(): void {
    this.offsetMs = this.clip.durationMs;
    if (this.isAtEnd) this.pause();
    else this.play({ clipIndex: this.clipIndex + 1, offsetMs: 0 });
  }

  private handleError(error: unknown): void {
    this.release();
    this.reportError(error);
  }

  private setPlaying(isPlaying: boolean): void {
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    if (this.frameId !== null) cancelAnimationFrame(this.frameId);
    this.frameId = isPlaying ? requestAnimationFrame(() => this.handleFrame()) : null;
  }

  private handleFrame(): void {
    this.frameId = requestAnimationFrame(() => this.handleFrame());
    if (!this.loadedClip || this.isSeeking) return;
    // Monotonic: jitter in the reported position would make strokes flicker.
    this.offsetMs = clampValue(
      this.loadedClip.playback.getPositionMs(),
      this.offsetMs,
      this.clip.durationMs,
    );
  }
}
