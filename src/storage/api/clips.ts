import type { AudioClip } from '../../domain/entities';

export interface ClipRepository {
  /** Ascending by `startedAt`. */
  listClips(documentId: string): Promise<AudioClip[]>;
  /** Clips of any document whose `durationMs` is null. */
  listUnfinishedClips(): Promise<AudioClip[]>;
  /** Inserts or replaces the clip, and releases the file that it referred to before. */
  saveClip(clip: AudioClip): Promise<void>;
  deleteClip(clip: AudioClip): Promise<void>;
  /**
   * The first stroke of each clip, and each stroke on other pages than the one before it in its
   * clip. A stroke that was copied is on several pages. Ascending by `offsetMs`.
   */
  listPageTransitions(
    documentId: string,
  ): Promise<{ clipId: string; offsetMs: number; pageIds: string[] }[]>;
}
