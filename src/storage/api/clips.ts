import type { AudioClip, AudioFlag, PageVisit, ResumePoint } from '../../domain/entities';

export type NewClip = Pick<AudioClip, 'id' | 'documentId' | 'fileId' | 'durationMs' | 'startedAt'> &
  Partial<AudioClip>;

/** Without `documentId`, it selects the clip in every document. */
export interface ClipSelector {
  readonly id: string;
  readonly documentId?: string;
}

/** From `offsetMs` until the next transition, the writing is on each of `pageIds`. */
export interface PageTransition {
  readonly clipId: string;
  readonly offsetMs: number;
  readonly pageIds: readonly string[];
}

/** A method that takes a `clipId` acts on every document of that recording. */
export interface ClipRepository {
  /** Ascending by `startedAt`. */
  listClips(documentId: string): Promise<AudioClip[]>;
  /** The clips of the documents outside the trash, with only the visits of pages that exist. */
  listSharedClips(clipIds: readonly string[]): Promise<AudioClip[]>;
  /** Clips of any document whose `durationMs` is null. */
  listUnfinishedClips(): Promise<AudioClip[]>;
  /** Inserts the clip, or replaces its file and times and releases the file that it had. */
  saveClip(clip: NewClip): Promise<void>;
  /** Gives `fileId` and `durationMs` to the unfinished clips of `sourceFileId`, and returns them. */
  finishClips(sourceFileId: string, fileId: string, durationMs: number): Promise<AudioClip[]>;
  /**
   * Adds the document to the recording unless it belongs to it, and then adds `pageVisits`. Does
   * nothing if the document or the recording is deleted.
   */
  attachDocument(
    clipId: string,
    documentId: string,
    pageVisits: readonly PageVisit[],
  ): Promise<void>;
  renameClip(clipId: string, name: string | null): Promise<void>;
  addFlag(clipId: string, flag: AudioFlag): Promise<void>;
  deleteFlag(clipId: string, flagId: string): Promise<void>;
  saveResumePoint(clipId: string, resumePoint: ResumePoint): Promise<void>;
  /** The deletion from the last document releases the file. */
  deleteClip(clip: ClipSelector): Promise<void>;
  /**
   * The first stroke of each clip, and each stroke on other pages than the one before it in its
   * clip. A stroke that was copied is on several pages. Ascending by `offsetMs`.
   */
  listPageTransitions(documentId: string): Promise<PageTransition[]>;
}
