import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import PQueue from 'p-queue';
import type { AudioClock } from '../../../canvas/Editor';
import type { AudioClip } from '../../../domain/entities';
import { MAX_RECORDING_DURATION_MS } from '../../../domain/limits';
import type { Unsubscribe } from '../../../domain/task';
import type { AudioPlatform, Recording } from '../../../platform/audio';
import type { AppLifecycle } from '../../../platform/system';
import type { ClipStore } from '../clips/ClipStore';
import { loadRemuxer } from '../clips/finishRecording';

/** Why a recording did not start, ended without the user's request, or cannot be played yet. */
export interface RecordingNotice {
  readonly reason:
    | 'denied'
    | 'startFailed'
    | 'background'
    | 'interrupted'
    | 'limit'
    | 'writeFailed'
    | 'finishFailed';
  readonly error?: unknown;
}

interface RecordingServices {
  readonly audioPlatform: Pick<AudioPlatform, 'recorder' | 'wakeLock'>;
  readonly lifecycle: AppLifecycle;
}

interface Session {
  readonly clip: AudioClip;
  readonly recording: Recording;
  readonly disposers: readonly Unsubscribe[];
}

const POLL_INTERVAL_MS = 100;

/** The app's one recording. Starts and stops run in the order of their calls. */
export class RecordingStore {
  /** The document that is being recorded, or for which a recording is starting. */
  documentId: string | null = null;
  /** Null unless audio is being captured. */
  progress: { readonly positionMs: number; readonly levelDb: number } | null = null;
  notice: RecordingNotice | null = null;
  private session: Session | null = null;
  /** Outlives the session, for a stroke that is still being drawn when the recording ends. */
  private timeline: { clip: AudioClip; startEpochMs: number; endEpochMs: number } | null = null;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly services: RecordingServices,
    private readonly clipStore: ClipStore,
  ) {
    makeObservable<this, 'pollStatus'>(this, {
      documentId: observable,
      progress: observableRef,
      notice: observableRef,
      setNotice: action,
      pollStatus: action,
    });
  }

  setNotice(notice: RecordingNotice | null): void {
    this.notice = notice;
  }

  /** Does nothing during a recording. A failure sets `notice`. */
  startRecording(documentId: string): Promise<void> {
    return this.queue.add(async () => {
      if (this.session) return;
      runInAction(() => (this.documentId = documentId));
      this.setNotice(null);
      try {
        if (await this.services.audioPlatform.recorder.requestPermission()) {
          this.session = await this.openSession(documentId);
          // Loaded early, so that Stop does not wait for it. Finishing reports any failure.
          void Promise.allSettled([loadRemuxer()]);
          return this.pollStatus();
        }
        this.setNotice({ reason: 'denied' });
      } catch (error) {
        this.setNotice({ reason: 'startFailed', error });
      }
      runInAction(() => (this.documentId = null));
    });
  }

  /** Resolves when the microphone is released. The clip is finished in the background. */
  stopRecording(notice: RecordingNotice | null = null): Promise<void> {
    return this.queue.add(async () => {
      if (!this.session) return;
      const { clip, recording, disposers } = this.session;
      this.session = null;
      if (this.timeline) this.timeline.endEpochMs = Math.min(this.timeline.endEpochMs, Date.now());
      for (const dispose of disposers) dispose();
      this.setNotice(notice);
      await recording
        .stop()
        .catch((error: unknown) => this.setNotice({ reason: 'writeFailed', error }));
      runInAction(() => (this.documentId = this.progress = null));
      this.closeClip(clip);
    });
  }

  createAudioClock(documentId: string): AudioClock {
    return (epochMs) => {
      if (this.timeline?.clip.documentId !== documentId) return null;
      const { clip, startEpochMs, endEpochMs } = this.timeline;
      if (epochMs < startEpochMs || epochMs > endEpochMs) return null;
      return { clipId: clip.id, offsetMs: Math.round(epochMs - startEpochMs) };
    };
  }

  private async openSession(documentId: string): Promise<Session> {
    const { recorder, wakeLock } = this.services.audioPlatform;
    // Not earlier: Android reports its permission prompt as backgrounding.
    const unsubscribe = this.services.lifecycle.subscribe(
      'background',
      () => void this.stopRecording({ reason: 'background' }),
    );
    let opened: { clip: AudioClip; path: string } | undefined;
    try {
      opened = await this.clipStore.openClip(documentId, recorder.fileExtension);
      const recording = await recorder.startRecording(opened.path);
      const timer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
      const disposers = [unsubscribe, wakeLock.acquireLock(), () => clearInterval(timer)];
      return { clip: opened.clip, recording, disposers };
    } catch (error) {
      unsubscribe();
      if (opened) this.closeClip(opened.clip);
      throw error;
    }
  }

  private closeClip(clip: AudioClip): void {
    this.clipStore
      .closeClip(clip)
      .catch((error: unknown) => this.setNotice(this.notice ?? { reason: 'finishFailed', error }));
  }

  private pollStatus(): void {
    if (!this.session) return;
    const { clip, recording } = this.session;
    try {
      const { positionMs, levelDb, isInterrupted } = recording.readStatus();
      if (isInterrupted) return void this.stopRecording({ reason: 'interrupted' });
      this.progress = { positionMs, levelDb };
      // Derived anew each time, so that the wall clock cannot drift from the audio.
      this.timeline = { clip, startEpochMs: Date.now() - positionMs, endEpochMs: Infinity };
      if (positionMs >= MAX_RECORDING_DURATION_MS) void this.stopRecording({ reason: 'limit' });
    } catch (error) {
      void this.stopRecording({ reason: 'writeFailed', error });
    }
  }
}
