import { compareShallow, makeAutoObservable, observableRef, reaction } from 'mobx';
import { createAudioLinkRule } from '../../documents/recording/createAudioLinkRule';
import type { PageRef, Review } from '../../documents/recording/Review';
import type { AudioClip } from '../../domain/entities';
import type { AudioPosition } from '../../domain/items/audioLink';
import type { PageItem } from '../../domain/items/pageItems';
import type { Unsubscribe } from '../../domain/task';
import type { Editor } from '../../editor/Editor';
import type { Workspace } from '../../editor/reader/Workspace';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import type { AppServices } from '../../services/AppServices';
import { showError } from '../../ui';
import { recordPageVisits } from './recording/recordPageVisits';
import { followPlayback } from './review/followPlayback';
import { InkReplay } from './review/InkReplay';
import { ReviewTool } from './review/ReviewTool';

type DocumentAudioServices = Pick<
  AppServices,
  'storage' | 'pdfSessions' | 'clipStore' | 'recordingStore' | 'reviewStore'
>;

function reportLoadError(error: unknown): void {
  showError(error, 'Couldn’t load the recordings');
}

/** Connects one view of a document to the app's recording and to its review. */
export class DocumentAudio {
  clips: readonly AudioClip[] = [];
  isClipListVisible = false;
  /** While a stylus writes, a finger's tap on earlier writing still seeks. */
  readonly fingerTapHandler: InputHandler;
  private readonly reviewTool: ReviewTool;

  constructor(
    private readonly services: DocumentAudioServices,
    private readonly editor: Editor,
    private readonly workspace: Workspace,
  ) {
    this.reviewTool = new ReviewTool(editor.model, this);
    this.fingerTapHandler = {
      priority: INPUT_PRIORITY.playback,
      handleTap: (pointer) =>
        services.reviewStore.isOpen &&
        editor.tools.activeTool.input === 'ink' &&
        this.reviewTool.handleTap(pointer),
    };
    makeAutoObservable<this, 'services' | 'workspace'>(
      this,
      { services: false, workspace: false, fingerTapHandler: false, clips: observableRef },
      { autoBind: true },
    );
  }

  get isReviewToolActive(): boolean {
    return this.editor.tools.isActive(this.reviewTool);
  }

  /** True while a review is open that has a recording of this document. */
  get isInReview(): boolean {
    const clipIds = new Set(this.services.reviewStore.clips.map(({ id }) => id));
    return this.clips.some(({ id }) => clipIds.has(id));
  }

  startReactions(): Unsubscribe {
    const { clipStore, recordingStore, reviewStore } = this.services;
    const { editor } = this;
    const getAudioPosition = (epochMs: number): AudioPosition | null =>
      recordingStore.getAudioPosition(epochMs) ?? reviewStore.getAudioPosition(epochMs);
    editor.setAudioClock(getAudioPosition);
    void this.reloadClips();
    // A restore adds unfinished clips, and one that failed for lack of space may succeed now.
    clipStore.finishClips().catch(reportLoadError);
    let stopReplay: Unsubscribe | undefined;
    const disposers = [
      clipStore.subscribe(() => void this.reloadClips()),
      reviewStore.addVisibleDocument(editor.model.documentId),
      editor.model.addChangeRule(createAudioLinkRule(getAudioPosition, this.handleLinkedItem)),
      recordPageVisits(editor, recordingStore),
      this.synchroniseTool(),
      reaction(
        () => reviewStore.review,
        (review) => {
          stopReplay?.();
          stopReplay = review ? this.startReplay(review) : undefined;
        },
        { fireImmediately: true },
      ),
      () => stopReplay?.(),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }

  startRecording(): void {
    void this.services.recordingStore.startRecording(this.editor.model.documentId);
  }

  /** Returns to the review tool from any other, and from that tool closes the review. */
  toggleReview(): void {
    const { recordingStore, reviewStore } = this.services;
    if (this.isReviewToolActive) return reviewStore.closeReview();
    // Reloaded first, for the latest resume points and for a recording that has just stopped.
    void recordingStore
      .waitUntilIdle()
      .then(this.reloadClips)
      .then(() => {
        if (this.clips.length > 0) reviewStore.openReview(this.getCurrentPage(), this.clips);
      });
  }

  playClip(position: AudioPosition): void {
    this.isClipListVisible = false;
    this.services.reviewStore.playClip(this.getCurrentPage(), this.clips, position);
  }

  playItem(link: AudioPosition, pageId: string): void {
    const page = { documentId: this.editor.model.documentId, pageId };
    this.services.reviewStore.playClip(page, this.clips, link, true);
  }

  /** Shows a document of the review at the page that was in view at the player's time. */
  showLectureDocument(documentId: string): void {
    const page = this.services.reviewStore.review?.findPage({ documentId, pageId: '' });
    this.workspace.openTab(documentId, { pageId: page?.pageId });
  }

  setClipListVisible(isVisible: boolean): void {
    this.isClipListVisible = isVisible;
    if (isVisible) void this.reloadClips();
  }

  private getCurrentPage(): PageRef {
    return {
      documentId: this.editor.model.documentId,
      pageId: this.editor.viewport.position.pageId,
    };
  }

  /** Adds this document to the recording that a new item refers to. */
  private handleLinkedItem({ pageId, createdAt }: PageItem, { clipId }: AudioPosition): void {
    const { recordingStore, storage } = this.services;
    const { documentId } = this.editor.model;
    if (recordingStore.getAudioPosition(createdAt)) {
      recordingStore.recordVisit({ documentId, pageId }, createdAt);
    } else if (!this.clips.some(({ id }) => id === clipId)) {
      storage.clips
        .attachDocument(clipId, documentId, [])
        .catch((error: unknown) => showError(error, 'Couldn’t link your notes to the recording'));
    }
  }

  /** Selects the review tool for a review, and notifies the review of a tool change. */
  private synchroniseTool(): Unsubscribe {
    const { reviewStore } = this.services;
    const { tools } = this.editor;
    let isMounted = true;
    const disposers = [
      reaction(
        () => (this.isInReview ? reviewStore.openCount : null),
        (openCount) => {
          if (openCount === null) tools.exitTool(this.reviewTool);
          else if (!reviewStore.isWriting) tools.selectTool(this.reviewTool);
        },
        { fireImmediately: true },
      ),
      reaction(
        () => tools.activeTool,
        // Deferred, because an unmounting view also releases its tool.
        (tool) =>
          void Promise.resolve().then(
            () =>
              isMounted && reviewStore.setWriting(tool !== this.reviewTool && tool !== tools.read),
          ),
      ),
      () => (isMounted = false),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }

  private startReplay(review: Review): Unsubscribe {
    const { reviewStore, pdfSessions } = this.services;
    const replay = new InkReplay(this.editor, review.player, reviewStore.openedAt);
    const showDocument = (documentId: string): void => {
      const document = review.documentsById.get(documentId);
      // Playback never causes a password prompt.
      if (document && this.isInReview && !pdfSessions.isLocked(document))
        this.showLectureDocument(documentId);
    };
    const disposers = [
      replay.start(),
      followPlayback(this.editor, { reviewStore, review, replay, showDocument }),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }

  private reloadClips(): Promise<void> {
    return this.services.clipStore
      .listClips(this.editor.model.documentId)
      .then(this.setClips, reportLoadError);
  }

  private setClips(clips: readonly AudioClip[]): void {
    // A new array would render every feature again.
    if (!compareShallow(clips, this.clips)) this.clips = clips;
  }
}
