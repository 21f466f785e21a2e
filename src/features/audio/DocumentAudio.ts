import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Editor } from '../../editor/Editor';
import type { AudioClip } from '../../domain/entities';
import type { Unsubscribe } from '../../domain/task';
import { showError, showToast } from '../../ui';
import type { AppServices } from '../../services/AppServices';
import { isFinishedClip } from './review/ClipTimeline';
import { loadReview, type Review } from './review/Review';
import { ReviewTool } from './review/ReviewTool';

type DocumentAudioServices = Pick<
  AppServices,
  'storage' | 'audioPlatform' | 'lifecycle' | 'clipStore' | 'recordingStore' | 'playbackOwner'
>;

export interface DocumentAudioProps {
  readonly audio: DocumentAudio;
}

function reportLoadError(error: unknown): void {
  showError(error, 'Couldn’t load the recordings');
}

/** The recordings of one open document, and its review mode. */
export class DocumentAudio {
  clips: readonly AudioClip[] = [];
  /** Null outside review mode, and in it until a finished clip is loaded. */
  review: Review | null = null;
  isClipListVisible = false;
  private readonly reviewTool: ReviewTool;
  /** The playback start position, pending until its clip is finished and loaded. */
  private playRequest: { clipId: string; offsetMs: number; pageId?: string } | null = null;

  constructor(
    private readonly services: DocumentAudioServices,
    private readonly editor: Editor,
  ) {
    this.reviewTool = new ReviewTool(editor.model, this);
    makeAutoObservable<this, 'services'>(
      this,
      { services: false, clips: observableRef, review: observableRef },
      { autoBind: true },
    );
  }

  get isReviewing(): boolean {
    return this.editor.tools.isActive(this.reviewTool);
  }

  /** True for a recording of any document. */
  get isRecording(): boolean {
    return this.services.recordingStore.progress !== null;
  }

  /** The recording belongs to the other pane, or to the screen beneath this one. */
  get isRecordingElsewhere(): boolean {
    return (
      this.isRecording && this.services.recordingStore.documentId !== this.editor.model.documentId
    );
  }

  get isFinishing(): boolean {
    return this.clips.some(
      (clip) => !isFinishedClip(clip) && !this.services.clipStore.errorsByFileId.has(clip.fileId),
    );
  }

  startReactions(): Unsubscribe {
    const { clipStore, recordingStore, playbackOwner, lifecycle } = this.services;
    this.editor.setAudioClock(recordingStore.createAudioClock(this.editor.model.documentId));
    void this.reloadClips();
    // A restore adds unfinished clips, and one that failed for lack of space may succeed now.
    clipStore.finishClips().catch(reportLoadError);
    let closeReview: Unsubscribe | null = null;
    const disposers = [
      clipStore.subscribe(() => void this.reloadClips()),
      lifecycle.subscribe('background', this.pausePlayback),
      reaction(
        () => this.review?.player.isPlaying,
        (isPlaying) => isPlaying && playbackOwner.set(this),
      ),
      reaction(
        () => playbackOwner.get(),
        (owner) => owner === this || this.pausePlayback(),
      ),
      reaction(
        () => this.isReviewing && recordingStore.documentId !== null,
        (hasConflict) => hasConflict && this.exitReview(),
      ),
      reaction(
        () =>
          this.isReviewing &&
          this.clips
            .filter(isFinishedClip)
            .map(({ id }) => id)
            .join(),
        (clipIds) => {
          if (!this.isReviewing) this.playRequest = null;
          // Playback continues when another clip is finished or deleted.
          const player = this.review?.player;
          if (clipIds && player?.isPlaying)
            this.playRequest ??= { clipId: player.clip.id, offsetMs: player.offsetMs };
          closeReview?.();
          closeReview = clipIds ? this.openReview() : null;
        },
        { fireImmediately: true },
      ),
    ];
    return () => {
      for (const dispose of disposers) dispose();
      closeReview?.();
    };
  }

  startRecording(): void {
    if (this.isRecordingElsewhere) void this.services.recordingStore.stopRecording();
    void this.services.recordingStore.startRecording(this.editor.model.documentId);
  }

  enterReview(): void {
    // Reloaded first, because a recording may have stopped since the last load.
    void this.reloadClips().then(() =>
      this.clips.length > 0
        ? this.editor.tools.selectTool(this.reviewTool)
        : showToast('No recordings yet. Tap Record and write as you listen.'),
    );
  }

  exitReview(): void {
    this.editor.tools.exitTool(this.reviewTool);
  }

  playClip(clipId: string, offsetMs = 0, pageId?: string): void {
    this.playRequest = { clipId, offsetMs, pageId };
    this.isClipListVisible = false;
    this.editor.tools.selectTool(this.reviewTool);
    this.playRequestedClip();
  }

  pausePlayback(): void {
    this.playRequest = null;
    this.review?.player.pause();
  }

  setClipListVisible(isVisible: boolean): void {
    this.isClipListVisible = isVisible;
  }

  private playRequestedClip(): void {
    if (!this.review || !this.playRequest) return;
    const { player } = this.review;
    const { clipId, offsetMs, pageId } = this.playRequest;
    const clipIndex = player.timeline.clips.findIndex(({ id }) => id === clipId);
    if (clipIndex < 0) return;
    this.playRequest = null;
    this.review.tappedPageId = pageId;
    player.play({ clipIndex, offsetMs });
  }

  private openReview(): Unsubscribe {
    let isClosed = false;
    let stopReview: Unsubscribe | undefined;
    loadReview(this.services, this.editor, this.clips.filter(isFinishedClip)).then((review) => {
      if (isClosed) return;
      stopReview = review.startReactions();
      runInAction(() => (this.review = review));
      this.playRequestedClip();
    }, reportLoadError);
    return () => {
      isClosed = true;
      stopReview?.();
      runInAction(() => (this.review = null));
    };
  }

  private reloadClips(): Promise<void> {
    return this.services.clipStore
      .listClips(this.editor.model.documentId)
      .then(this.setClips, reportLoadError);
  }

  private setClips(clips: readonly AudioClip[]): void {
    this.clips = clips;
    if (clips.length === 0) this.exitReview();
  }
}
