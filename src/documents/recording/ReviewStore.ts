import { makeAutoObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import type { AudioClip } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { AudioPosition } from '../../domain/items/audioLink';
import type { Unsubscribe } from '../../domain/task';
import type { AppLifecycle } from '../../platform/system';
import type { ClipStore } from './ClipStore';
import type { RecordingStore } from './RecordingStore';
import { isFinishedClip } from './ClipTimeline';
import { loadReview, type PageRef, type Review, type ReviewServices } from './Review';

export interface ReviewStoreServices extends ReviewServices {
  readonly lifecycle: AppLifecycle;
}

/** The app's one review. It continues through every tab and pane, whichever document began it. */
export class ReviewStore {
  /** The page from which the review was opened. Null while there is no review. */
  origin: PageRef | null = null;
  /** Of the document of `origin`, with their current names and flags. */
  clips: readonly AudioClip[] = [];
  /** Null until a finished clip of `origin` is loaded. */
  review: Review | null = null;
  /** Increases with each `openReview`, which selects the review tool in every pane. */
  openCount = 0;
  /** True while the user has chosen a tool that edits. The view then stays still. */
  isWriting = false;
  /** An item that was created since is never faded, and is linked to the player's position. */
  openedAt = 0;
  /** The documents that a pane shows. A document in both panes occurs twice. */
  readonly visibleDocumentIds = observable.array<string>();
  /** Pending until its clip is finished and loaded. */
  private playRequest: { position: AudioPosition; tappedPage?: PageRef } | null = null;
  private closeLoadedReview: Unsubscribe | null = null;

  constructor(
    private readonly services: ReviewStoreServices,
    private readonly clipStore: ClipStore,
    recordingStore: Pick<RecordingStore, 'documentId'>,
  ) {
    makeAutoObservable<this, 'services' | 'clipStore' | 'playRequest' | 'closeLoadedReview'>(
      this,
      {
        services: false,
        clipStore: false,
        playRequest: false,
        closeLoadedReview: false,
        origin: observableRef,
        clips: observableRef,
        review: observableRef,
      },
      { autoBind: true },
    );
    clipStore.subscribe(this.reloadClips);
    services.lifecycle.subscribe('background', this.pausePlayback);
    reaction(
      () => recordingStore.documentId !== null,
      (isRecording) => isRecording && this.closeReview(),
    );
    reaction(
      () =>
        this.clips
          .flatMap((clip) => (isFinishedClip(clip) ? `${clip.documentId}/${clip.id}` : []))
          .join(),
      this.replaceReview,
    );
  }

  get isOpen(): boolean {
    return this.origin !== null;
  }

  get isFinishing(): boolean {
    return this.clips.some(
      (clip) => !isFinishedClip(clip) && !this.clipStore.errorsByFileId.has(clip.fileId),
    );
  }

  /** The clip at the player's position. */
  get currentClip(): AudioClip | undefined {
    const clipId = this.review?.player.clip.id;
    return this.clips.find(({ id }) => id === clipId);
  }

  /** The document that was in view at the player's time. A visible copy of it takes precedence. */
  get lectureDocumentId(): string | undefined {
    if (!this.origin) return undefined;
    return this.review?.findDocumentId([...this.visibleDocumentIds, this.origin.documentId]);
  }

  addVisibleDocument(documentId: string): Unsubscribe {
    this.visibleDocumentIds.push(documentId);
    return () => void runInAction(() => this.visibleDocumentIds.remove(documentId));
  }

  /** `clips` are those of the document of `page`. A review that is playing one of them continues. */
  openReview(page: PageRef, clips: readonly AudioClip[]): void {
    this.isWriting = false;
    this.openCount++;
    if (!clips.some(({ id }) => id === this.currentClip?.id)) this.setOrigin(page, clips);
  }

  /** Opens a review unless one has the clip, and plays from `position`. With `isItemTap`, the view stays on `page`. */
  playClip(
    page: PageRef,
    clips: readonly AudioClip[],
    position: AudioPosition,
    isItemTap = false,
  ): void {
    if (!this.clips.some(({ id }) => id === position.clipId)) this.setOrigin(page, clips);
    this.playRequest = { position, tappedPage: isItemTap ? page : undefined };
    this.playRequestedClip();
  }

  setWriting(isWriting: boolean): void {
    this.isWriting = isWriting && this.isOpen;
  }

  closeReview(): void {
    this.origin = this.playRequest = null;
    this.clips = [];
    this.isWriting = false;
  }

  /** Returns the player's position at `epochMs`, or null if nothing had been played by then. */
  getAudioPosition(epochMs: number): AudioPosition | null {
    const player = this.review?.player;
    if (!player || player.seekCount === 0 || player.isAtEnd || epochMs < this.openedAt) return null;
    const elapsedMs = player.isPlaying ? (Date.now() - epochMs) * player.rate : 0;
    return {
      clipId: player.clip.id,
      offsetMs: Math.max(0, Math.round(player.offsetMs - elapsedMs)),
    };
  }

  async addFlag(): Promise<void> {
    const player = this.review?.player;
    if (!player) return;
    const flag = { id: createId(), offsetMs: Math.round(player.offsetMs) };
    await this.services.storage.clips.addFlag(player.clip.id, flag);
  }

  private pausePlayback(): void {
    this.playRequest = null;
    this.review?.player.pause();
  }

  private setOrigin(page: PageRef, clips: readonly AudioClip[]): void {
    if (page.documentId !== this.origin?.documentId) {
      this.pausePlayback();
      this.openedAt = Date.now();
    }
    this.origin = page;
    this.clips = clips;
  }

  private playRequestedClip(): void {
    const { playRequest: request, review } = this;
    // After `setOrigin`, the previous review lacks the clip, and the request waits for the next.
    if (request && review?.playFrom(request.position, request.tappedPage)) this.playRequest = null;
  }

  private replaceReview(): void {
    const { origin, review: previousReview } = this;
    // Playback continues when another clip is finished or deleted.
    if (origin && previousReview?.player.isPlaying) {
      const { clip, offsetMs } = previousReview.player;
      this.playRequest ??= { position: { clipId: clip.id, offsetMs } };
    }
    this.closeLoadedReview?.();
    this.closeLoadedReview = this.review = null;
    const clips = this.clips.filter(isFinishedClip);
    if (!origin || clips.length === 0) return;
    let isClosed = false;
    this.closeLoadedReview = () => (isClosed = true);
    loadReview(this.services, origin, clips).then(
      (review) => isClosed || this.setReview(review),
      this.handleLoadError,
    );
  }

  private setReview(review: Review): void {
    this.closeLoadedReview = review.startReactions();
    this.review = review;
    this.playRequestedClip();
  }

  private reloadClips(): void {
    const documentId = this.origin?.documentId;
    if (documentId === undefined) return;
    this.clipStore
      .listClips(documentId)
      .then((clips) => this.setClips(documentId, clips), this.handleLoadError);
  }

  private setClips(documentId: string, clips: readonly AudioClip[]): void {
    if (documentId !== this.origin?.documentId) return;
    if (clips.length === 0) this.closeReview();
    else this.clips = clips;
  }

  private handleLoadError(error: unknown): void {
    this.closeReview();
    this.services.showError(error, 'Couldn’t load the recordings');
  }
}
