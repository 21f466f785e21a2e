import { action, makeObservable, observableRef, reaction } from 'mobx';
import { z } from 'zod';
import type { Document } from '../../domain/entities';
import type { AudioPosition } from '../../domain/items/audioLink';
import { defineSetting } from '../../domain/settings';
import type { Unsubscribe } from '../../domain/task';
import type { AudioPlatform } from '../../platform/audio';
import type { Storage } from '../../storage/api/Storage';
import { ClipTimeline, type ClipPosition, type FinishedClip } from './ClipTimeline';
import { loadLectureTimeline, selectSpanId, type LectureTimeline } from './LectureTimeline';
import { PlayerStore } from './PlayerStore';

export interface ReviewServices {
  readonly storage: Pick<Storage, 'clips' | 'library' | 'settings' | 'files'>;
  readonly audioPlatform: Pick<AudioPlatform, 'player'>;
  readonly showError: (error: unknown, summary: string) => void;
}

export interface PageRef {
  readonly documentId: string;
  readonly pageId: string;
}

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

const PLAYBACK_RATE_SETTING = defineSetting('playbackRate', z.literal(PLAYBACK_RATES), 1);
/** The maximum duration that is played again after a kill. */
const RESUME_POINT_INTERVAL_MS = 5000;

/** A player for the recordings of one document, and the page that was in view at its time. */
export class Review {
  /** The item that was tapped last. Its page overrides the timeline until the next span. */
  private tap: (PageRef & { readonly timeMs: number }) | null = null;
  private isSavingResumePoint = false;
  private hasUnsavedResumePoint = false;

  constructor(
    private readonly services: ReviewServices,
    readonly player: PlayerStore,
    private readonly lecture: LectureTimeline,
    /** Every document of the recordings that is outside the trash. */
    readonly documentsById: ReadonlyMap<string, Document>,
  ) {
    makeObservable<this, 'tap'>(this, { tap: observableRef, playFrom: action });
  }

  /** Saves the position and the speed as they change. The result also releases the player. */
  startReactions(): Unsubscribe {
    const { player } = this;
    const { storage, showError } = this.services;
    const disposers = [
      reaction(
        () => {
          const stepMs = player.isPlaying ? RESUME_POINT_INTERVAL_MS : 1;
          return `${player.clipIndex} ${stepMs} ${Math.floor(player.offsetMs / stepMs)}`;
        },
        () => void this.saveResumePoint(),
      ),
      reaction(
        () => player.rate,
        (rate) =>
          void storage.settings
            .saveSetting(PLAYBACK_RATE_SETTING, rate)
            .catch((error: unknown) => showError(error, 'Couldn’t save the speed')),
      ),
    ];
    return () => {
      for (const dispose of disposers) dispose();
      if (player.isPlaying) void this.saveResumePoint();
      player.release();
    };
  }

  /** Returns false if the clip of `link` is not in this review. */
  playFrom(link: AudioPosition, tappedPage?: PageRef): boolean {
    const { player } = this;
    const position = player.timeline.findPosition(link);
    if (!position) return false;
    this.tap = tappedPage ? { ...tappedPage, timeMs: player.timeline.getTimeMs(position) } : null;
    player.play(position);
    return true;
  }

  /** Returns the lecture's document. Among copies, `preferredIds` gives the precedence. */
  findDocumentId(preferredIds: readonly string[]): string | undefined {
    const { lecture, player, tap } = this;
    const span = lecture.findDocumentSpan(player.timeMs);
    if (tap && span === lecture.findDocumentSpan(tap.timeMs)) return tap.documentId;
    return span && selectSpanId(span, preferredIds);
  }

  /** Returns the lecture's page in the document of `currentPage`, and the time of its visit. */
  findPage({ documentId, pageId }: PageRef): { pageId: string; startMs: number } | undefined {
    const { lecture, player } = this;
    const tap = this.tap?.documentId === documentId ? this.tap : null;
    const span = lecture.findPageSpan(documentId, player.timeMs);
    if (tap && span === lecture.findPageSpan(documentId, tap.timeMs))
      return { pageId: tap.pageId, startMs: tap.timeMs };
    return span && { pageId: selectSpanId(span, [tap?.pageId, pageId]), startMs: span.startMs };
  }

  /** One write runs at a time, so that a drag of the scrubber builds no backlog. */
  private async saveResumePoint(): Promise<void> {
    this.hasUnsavedResumePoint = true;
    if (this.isSavingResumePoint) return;
    this.isSavingResumePoint = true;
    while (this.hasUnsavedResumePoint) {
      this.hasUnsavedResumePoint = false;
      const { clip, offsetMs } = this.player;
      const resumePoint = { offsetMs: Math.round(offsetMs), playedAt: Date.now() };
      // A failure is ignored, because a full disk would otherwise show an error every few seconds.
      await Promise.allSettled([this.services.storage.clips.saveResumePoint(clip.id, resumePoint)]);
    }
    this.isSavingResumePoint = false;
  }
}

/**
 * Returns where listening stopped, unless that was at the end or a clip was recorded since. Otherwise
 * returns the start of the first clip that shows `currentPage`, or else of the last clip.
 */
function findStartPosition(
  timeline: ClipTimeline,
  lecture: LectureTimeline,
  { documentId, pageId }: PageRef,
): ClipPosition {
  const { clips } = timeline;
  const lastUseTimesMs = clips.map(
    ({ resumePoint, startedAt }) => resumePoint?.playedAt ?? startedAt,
  );
  const clipIndex = lastUseTimesMs.lastIndexOf(Math.max(...lastUseTimesMs));
  const { resumePoint, durationMs } = clips[clipIndex];
  if (resumePoint && resumePoint.offsetMs < durationMs)
    return { clipIndex, offsetMs: resumePoint.offsetMs };
  const span = lecture.listPageSpans(documentId).find(({ ids }) => ids.includes(pageId));
  return {
    clipIndex: span ? timeline.getPosition(span.startMs).clipIndex : clips.length - 1,
    offsetMs: 0,
  };
}

/** Returns a paused review of `clips`, which belong to the document of `currentPage`. */
export async function loadReview(
  services: ReviewServices,
  currentPage: PageRef,
  clips: readonly FinishedClip[],
): Promise<Review> {
  const { storage, audioPlatform, showError } = services;
  const timeline = new ClipTimeline(clips);
  const sharedClips = await storage.clips.listSharedClips(clips.map(({ id }) => id));
  const documentsById = new Map<string, Document>();
  for (const documentId of new Set(sharedClips.map((clip) => clip.documentId))) {
    const document = await storage.library.getDocument(documentId);
    if (document) documentsById.set(documentId, document);
  }
  // In a copied folder, the lecture continues in the copies.
  const folderId = documentsById.get(currentPage.documentId)?.folderId;
  const getRank = ({ documentId }: { documentId: string }): number =>
    Number(documentsById.get(documentId)?.folderId !== folderId);
  sharedClips.sort((first, second) => getRank(first) - getRank(second));
  const lecture = await loadLectureTimeline(storage, timeline, sharedClips);
  const player = new PlayerStore(
    timeline,
    findStartPosition(timeline, lecture, currentPage),
    async ({ fileId }, listener) =>
      audioPlatform.player.openPlayback(await storage.files.getFilePath(fileId), listener),
    (error) => showError(error, 'Couldn’t play the recording'),
  );
  player.setRate(storage.settings.getSetting(PLAYBACK_RATE_SETTING));
  return new Review(services, player, lecture, documentsById);
}
