import { createId } from '../../src/domain/id';
import { ClipStore } from '../../src/documents/recording/ClipStore';
import type { FinishServices } from '../../src/documents/recording/finishRecording';
import { createNodeEngine } from './nodeEngine';
import type { TestStorage } from './testStorage';

/** Returns a store for recordings that are already in the library's directory. */
export function createClipStore(
  services: Pick<FinishServices, 'storage' | 'fileSystem'>,
  pdfEngine: FinishServices['pdfEngine'] = createNodeEngine(services.fileSystem),
) {
  return new ClipStore({
    ...services,
    pdfEngine,
    audioPlatform: { recorder: { collectRecording: async () => {} } },
  });
}

/** Stores `bytes` as a clip with a null `durationMs`, the state after the process is killed. */
export async function addUnfinishedClip(
  { storage, writeTemporaryFile }: TestStorage,
  documentId: string,
  bytes: Uint8Array,
  extension = 'aac',
) {
  const { id: fileId } = await writeTemporaryFile(extension, bytes);
  const id = createId();
  await storage.clips.saveClip({ id, documentId, fileId, durationMs: null, startedAt: Date.now() });
  return (await storage.clips.listClips(documentId)).find((clip) => clip.id === id)!;
}
