import { observable, runInAction } from 'mobx';
import PQueue from 'p-queue';
import type { AudioClip } from '../../domain/entities';
import { createId } from '../../domain/id';
import type { Unsubscribe } from '../../domain/task';
import type { ClipSelector } from '../../storage/api/clips';
import type { CommittedChange } from '../../storage/api/commits';
import { finishRecording, type FinishServices } from './finishRecording';

/** Page visits and resume points change often, and no list shows them. */
function isListedChange(change: CommittedChange): boolean {
  return (
    change.type === 'clip' ||
    (change.type === 'clipField' && (change.field === 'name' || change.field === 'flags'))
  );
}

/** Creates, finishes and deletes the clips of all documents. It outlives every screen. */
export class ClipStore {
  /** Why the latest attempt to finish a recording failed. */
  readonly errorsByFileId = observable.map<string, unknown>([], { deep: false });
  private readonly openFileIds = new Set<string>();
  private readonly closingFileIds = new Set<string>();
  private readonly deletingClipIds = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly finishQueue = new PQueue({ concurrency: 1 });

  constructor(private readonly services: FinishServices) {
    services.storage.subscribe(({ changes }) => {
      if (changes.some(isListedChange)) this.notifyListeners();
    });
  }

  /** Notifies whenever a result of `listClips` may have changed. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Omits a clip that is being recorded or deleted. */
  async listClips(documentId: string): Promise<AudioClip[]> {
    const clips = await this.services.storage.clips.listClips(documentId);
    return clips.filter(
      ({ id, fileId }) => !this.openFileIds.has(fileId) && !this.deletingClipIds.has(id),
    );
  }

  /** Stores the clip before any audio exists, so that the next start finds it after a kill. */
  async openClip(
    documentId: string,
    extension: string,
  ): Promise<{ clip: AudioClip; path: string }> {
    const { clips, files } = this.services.storage;
    const { id: fileId, path } = await files.createTemporaryFile(extension);
    const details = { name: null, flags: [], pageVisits: [], resumePoint: null };
    const clip = {
      id: createId(),
      documentId,
      fileId,
      durationMs: null,
      startedAt: Date.now(),
      ...details,
    };
    this.openFileIds.add(fileId);
    await clips.saveClip(clip);
    return { clip, path };
  }

  /**
   * Call it when the recorder has stopped. Resolves to false if the clip was too short to keep, and
   * rejects if it could not be finished.
   */
  async closeClip({ fileId }: AudioClip): Promise<boolean> {
    this.openFileIds.delete(fileId);
    this.closingFileIds.add(fileId);
    this.notifyListeners();
    const finishedClips = await this.finishQueue.add(() => this.finishFile(fileId));
    this.closingFileIds.delete(fileId);
    if (this.errorsByFileId.has(fileId)) throw this.errorsByFileId.get(fileId);
    return finishedClips !== null;
  }

  /** Whether a document still has the clip. The last one can be deleted forever during a recording. */
  async isClipStored({ fileId }: AudioClip): Promise<boolean> {
    const clips = await this.services.storage.clips.listUnfinishedClips();
    return clips.some((clip) => clip.fileId === fileId);
  }

  /** Deletes the audio of a stopped clip that no document has. `path` is that of `openClip`. */
  async discardClip({ fileId }: AudioClip, path: string): Promise<void> {
    this.openFileIds.delete(fileId);
    await this.services.audioPlatform.recorder.collectRecording(path);
    await this.services.fileSystem.deletePath(path);
  }

  /** Finishes and returns the clips that a kill, a restore or an earlier failure left unfinished. */
  finishClips(): Promise<AudioClip[]> {
    return this.finishQueue.add(async () => {
      const clips = await this.services.storage.clips.listUnfinishedClips();
      const finishedClips: AudioClip[] = [];
      for (const fileId of new Set(clips.map((clip) => clip.fileId))) {
        if (this.openFileIds.has(fileId) || this.closingFileIds.has(fileId)) continue;
        finishedClips.push(...((await this.finishFile(fileId)) ?? []));
      }
      return finishedClips;
    });
  }

  /** `listClips` omits the clip before its file is deleted, and includes it again after a failure. */
  async deleteClip(clip: ClipSelector): Promise<void> {
    this.deletingClipIds.add(clip.id);
    this.notifyListeners();
    try {
      await this.services.storage.clips.deleteClip(clip);
      this.deletingClipIds.delete(clip.id);
    } catch (error) {
      this.deletingClipIds.delete(clip.id);
      this.notifyListeners();
      throw error;
    }
  }

  /** A failure is recorded in `errorsByFileId`. */
  private async finishFile(fileId: string): Promise<AudioClip[] | null> {
    runInAction(() => this.errorsByFileId.delete(fileId));
    try {
      return await finishRecording(this.services, fileId);
    } catch (error) {
      runInAction(() => this.errorsByFileId.set(fileId, error));
      return [];
    }
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
