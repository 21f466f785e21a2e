import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import PQueue from 'p-queue';
import type { DocumentRegistry } from '../DocumentRegistry';
import type { AudioClip } from '../../domain/entities';
import type { AudioPosition } from '../../domain/items/audioLink';
import { MAX_RECORDING_DURATION_MS } from '../../domain/limits';
import type { Unsubscribe } from '../../domain/task';
import type { AudioPlatform, Recording } from '../../platform/audio';
import type { AppLifecycle } from '../../platform/system';
import type { SystemUiTracker } from '../../platform/SystemUiTracker';
import type { WakeLock } from '../../platform/WakeLock';
import type { Storage } from '../../storage/api/Storage';
import type { ClipStore } from './ClipStore';
import { createPdfRetainer } from './createPdfRetainer';
import { RecordingTimeline } from './RecordingTimeline';
import type { PageRef } from './Review';

/** Why a recording did not start, ended without the user's request, or cannot be played yet. */
export interface RecordingNotice {
  readonly reason:
    | 'denied'
    | 'startFailed'
    | 'background'
    | 'interrupted'
    | 'limit'
    | 'deleted'
    | 'writeFailed'
    | 'finishFailed'
    | 'recovered'
    | 'recoveryFailed';
  /** The document that the recording used last, in which Continue records. */
  readonly documentId?: string;
  readonly documentName?: string;
  /** True when the clip was too short to keep. */
  readonly isDiscarded?: boolean;
  readonly error?: unknown;
}

export interface RecordingServices {
  readonly audioPlatform: Pick<AudioPlatform, 'recorder'>;
  readonly documents: Pick<DocumentRegistry, 'isOpen' | 'openSession'>;
  readonly lifecycle: AppLifecycle;
  readonly storage: Pick<Storage, 'clips' | 'library' | 'subscribe'>;
  readonly systemUi: Pick<SystemUiTracker, 'isSystemUiOpen'>;
  readonly wakeLock: Pick<WakeLock, 'acquireLock'>;
  readonly showMessage: (message: string) => void;
}

/** Returns the position at `epochMs` in the recording that was running or playing, if there was one. */
export type AudioClock = (epochMs: number) => AudioPosition | null;

interface Capture {
  readonly clip: AudioClip;
  readonly path: string;
  readonly recording: Recording;
  readonly retainUnlockedPdf: (documentId: string) => void;
  readonly disposers: readonly Unsubscribe[];
}

const POLL_INTERVAL_MS = 100;
/** The user can leave from inside a picker, which the app cannot detect. */
export const SYSTEM_UI_TIMEOUT_MS = 2 * 60 * 1000;

/** The app's one recording, which no document or screen owns. Starts and stops run in the order of their calls. */
export class RecordingStore {
  /** The document that the recording used last. Null unless one is starting or running. */
  documentId: string | null = null;
  /** Null unless audio is being captured. */
  progress: { readonly positionMs: number; readonly levelDb: number } | null = null;
  /** True from the request to stop until the microphone is released. */
  isStopping = false;
  /** Stays until the user dismisses it or records again. */
  notice: RecordingNotice | null = null;
  /** Of the latest recording. */
  timeline: RecordingTimeline | null = null;
  private capture: Capture | null = null;
  /** Set while the recording continues behind a picker or dialog of the system. */
  private backgroundDeadlineMs: number | null = null;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly services: RecordingServices,
    private readonly clipStore: ClipStore,
  ) {
    makeObservable<this, 'pollStatus'>(this, {
      documentId: observable,
      progress: observableRef,
      isStopping: observable,
      notice: observableRef,
      timeline: observableRef,
      isRecording: computed,
      setNotice: action,
      recordVisit: action,
      pollStatus: action,
    });
    services.storage.subscribe(({ changes }) => {
      if (changes.some((change) => change.type === 'entries' && change.action === 'purged'))
        this.stopIfDeleted().catch(console.warn);
    });
  }

  get isRecording(): boolean {
    return this.progress !== null;
  }

  setNotice(notice: RecordingNotice | null): void {
    this.notice = notice;
  }

  /** Finishes the clips that a kill left unfinished, and announces the latest. */
  async recoverRecordings(): Promise<void> {
    try {
      const { clips, library } = this.services.storage;
      const clipId = (await this.clipStore.finishClips()).at(-1)?.id;
      const clip = clipId && (await clips.listSharedClips([clipId])).at(0);
      const document = clip && (await library.getDocument(clip.documentId));
      if (document)
        this.setNotice({
          reason: 'recovered',
          documentId: document.id,
          documentName: document.name,
        });
    } catch (error) {
      this.setNotice({ reason: 'recoveryFailed', error });
    }
  }

  /** Does nothing during a recording. A failure sets `notice`. */
  startRecording(documentId: string): Promise<void> {
    return this.queue.add(async () => {
      if (this.capture) return;
      runInAction(() => (this.documentId = documentId));
      this.setNotice(null);
      try {
        if (await this.services.audioPlatform.recorder.requestPermission()) {
          this.capture = await this.startCapture(documentId);
          const timeline = new RecordingTimeline(this.services.storage, this.capture.clip.id);
          runInAction(() => (this.timeline = timeline));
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
      if (!this.capture) return;
      const { clip, path, recording, disposers } = this.capture;
      this.capture = this.backgroundDeadlineMs = null;
      runInAction(() => (this.isStopping = true));
      this.timeline?.stopClock();
      for (const dispose of disposers) dispose();
      const finalNotice = await recording.stop().then(
        () => notice,
        (error: unknown): RecordingNotice => ({ reason: 'writeFailed', error }),
      );
      const isDeleted = notice?.reason === 'deleted';
      const documentId = isDeleted ? undefined : (this.documentId ?? undefined);
      runInAction(() => {
        this.documentId = this.progress = null;
        this.isStopping = false;
        if (finalNotice) this.notice = { ...finalNotice, documentId };
      });
      if (isDeleted) this.clipStore.discardClip(clip, path).catch(console.warn);
      else void this.finishClip(clip);
    });
  }

  /** Resolves once each requested start and stop has run. */
  waitUntilIdle(): Promise<void> {
    return this.queue.onIdle();
  }

  /** Returns the position in the latest recording at `epochMs`, or null outside it. */
  getAudioPosition(epochMs: number): AudioPosition | null {
    return this.timeline?.getPosition(epochMs) ?? null;
  }

  /** Adds the page, and with it its document, to the timeline. Ignores a `time` outside it. */
  recordVisit({ documentId, pageId }: PageRef, time: number | 'start'): void {
    const offsetMs = time === 'start' ? 0 : this.getAudioPosition(time)?.offsetMs;
    if (offsetMs === undefined) return;
    this.timeline?.addVisit(documentId, pageId, offsetMs);
    if (!this.capture) return;
    this.documentId = documentId;
    this.capture.retainUnlockedPdf(documentId);
  }

  private async startCapture(documentId: string): Promise<Capture> {
    const { audioPlatform, lifecycle, wakeLock } = this.services;
    const { recorder } = audioPlatform;
    // Not earlier: Android reports its permission prompt as backgrounding.
    const subscriptions = [
      lifecycle.subscribe('background', () => this.handleBackground()),
      lifecycle.subscribe('foreground', () => this.handleForeground()),
    ];
    let openedClip: { clip: AudioClip; path: string } | undefined;
    try {
      openedClip = await this.clipStore.openClip(documentId, recorder.fileExtension);
      const recording = await recorder.startRecording(openedClip.path);
      const timer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
      const { retainUnlockedPdf, releasePdfs } = createPdfRetainer(this.services.documents);
      const disposers = [
        ...subscriptions,
        wakeLock.acquireLock(),
        () => clearInterval(timer),
        releasePdfs,
      ];
      return { ...openedClip, recording, retainUnlockedPdf, disposers };
    } catch (error) {
      for (const unsubscribe of subscriptions) unsubscribe();
      // The clip is empty. If deleting it fails too, the next start deletes it.
      if (openedClip) void Promise.allSettled([this.clipStore.closeClip(openedClip.clip)]);
      throw error;
    }
  }

  private handleBackground(): void {
    const canContinue =
      this.services.systemUi.isSystemUiOpen && this.capture?.recording.setCaptureTimeout;
    if (canContinue) this.setBackgroundTimeout(SYSTEM_UI_TIMEOUT_MS);
    else void this.stopRecording({ reason: 'background' });
  }

  private handleForeground(): void {
    if (this.backgroundDeadlineMs === null) return;
    if (Date.now() < this.backgroundDeadlineMs) this.setBackgroundTimeout(null);
    this.pollStatus();
  }

  private setBackgroundTimeout(timeoutMs: number | null): void {
    this.backgroundDeadlineMs = timeoutMs === null ? null : Date.now() + timeoutMs;
    try {
      this.capture?.recording.setCaptureTimeout?.(timeoutMs);
    } catch (error) {
      void this.stopRecording({ reason: 'writeFailed', error });
    }
  }

  private async stopIfDeleted(): Promise<void> {
    const { capture } = this;
    if (!capture || (await this.clipStore.isClipStored(capture.clip))) return;
    if (capture === this.capture) await this.stopRecording({ reason: 'deleted' });
  }

  private async finishClip(clip: AudioClip): Promise<void> {
    const { showMessage } = this.services;
    const { notice } = this;
    try {
      if (await this.clipStore.closeClip(clip)) return;
      if (notice && notice === this.notice) this.setNotice({ ...notice, isDiscarded: true });
      else showMessage('The recording was too short to keep.');
    } catch (error) {
      this.setNotice(this.notice ?? { reason: 'finishFailed', error });
    }
  }

  private pollStatus(): void {
    if (!this.capture) return;
    const { recording } = this.capture;
    if (Date.now() >= (this.backgroundDeadlineMs ?? Infinity))
      return void this.stopRecording({ reason: 'background' });
    try {
      const { positionMs, levelDb, isInterrupted } = recording.readStatus();
      if (isInterrupted) return void this.stopRecording({ reason: 'interrupted' });
      this.progress = { positionMs, levelDb };
      this.timeline?.synchroniseClock(positionMs);
      if (positionMs >= MAX_RECORDING_DURATION_MS) void this.stopRecording({ reason: 'limit' });
    } catch (error) {
      void this.stopRecording({ reason: 'writeFailed', error });
    }
  }
}
