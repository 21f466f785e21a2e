import type { AudioClip } from '../../domain/entities';
import type { AudioRecorder } from '../../platform/audio';
import type { FileReader, FileSystem } from '../../platform/FileSystem';
import { streamFile, writeFile, type ChunkConsumer } from '../../storage/fileContent';
import type { Storage } from '../../storage/api/Storage';
import type * as Remuxer from './remuxRecording';

export interface FinishServices {
  readonly storage: Pick<Storage, 'clips' | 'files' | 'subscribe'>;
  readonly fileSystem: FileSystem;
  readonly audioPlatform: { readonly recorder: Pick<AudioRecorder, 'collectRecording'> };
}

const MAX_BUFFERED_SIZE_BYTES = 4_000_000;
/** A shorter clip would be listed as 0:00. */
const MIN_CLIP_DURATION_MS = 1000;
/** A larger file with so little readable audio is damaged, not short. */
const MAX_SHORT_CLIP_SIZE_BYTES = 32_000;

/** Imported on demand, so that start-up does not evaluate mediabunny. */
export function loadRemuxer(): Promise<typeof Remuxer> {
  return import('./remuxRecording');
}

/**
 * Returns the duration in ms. The index precedes the fragments, so they are buffered: in memory, or
 * past `MAX_BUFFERED_SIZE_BYTES` in a temporary file.
 */
async function streamSeekableFile(
  { storage, fileSystem }: FinishServices,
  reader: FileReader,
  writeChunk: ChunkConsumer,
): Promise<number> {
  const { remuxRecording } = await loadRemuxer();
  if (reader.sizeBytes <= MAX_BUFFERED_SIZE_BYTES) {
    const boxes: Uint8Array[] = [];
    const { headerBoxes, durationMs } = await remuxRecording(reader, (box) => void boxes.push(box));
    for (const box of [...headerBoxes, ...boxes]) await writeChunk(box);
    return durationMs;
  }
  const fragmentsFile = await storage.files.createOutgoingFile('fragments');
  try {
    const { headerBoxes, durationMs } = await writeFile(fileSystem, fragmentsFile.path, (write) =>
      remuxRecording(reader, write),
    );
    for (const box of headerBoxes) await writeChunk(box);
    await streamFile(fileSystem, fragmentsFile.path)(writeChunk);
    return durationMs;
  } finally {
    await storage.files.discardTemporaryFile(fragmentsFile);
  }
}

/**
 * Replaces a stopped or killed recording with a seekable `.m4a`, in every clip that refers to it.
 * On failure the clips and the recording are unchanged. Returns the finished clips, or null for a
 * recording shorter than `MIN_CLIP_DURATION_MS`, which is deleted.
 */
export async function finishRecording(
  services: FinishServices,
  fileId: string,
): Promise<AudioClip[] | null> {
  const { clips, files } = services.storage;
  // Listed at the last moment, because a clip can be copied or deleted during the remux.
  const deleteClips = async (): Promise<null> => {
    for (const clip of await clips.listUnfinishedClips()) {
      if (clip.fileId === fileId) await clips.deleteClip(clip);
    }
    return null;
  };

  const sourcePath = await files.getFilePath(fileId);
  await services.audioPlatform.recorder.collectRecording(sourcePath);
  if (!(await services.fileSystem.getFileSize(sourcePath))) return deleteClips();
  const file = await files.createTemporaryFile('m4a');
  try {
    const reader = await services.fileSystem.openReader(sourcePath);
    const durationMs = await writeFile(services.fileSystem, file.path, (writeChunk) =>
      streamSeekableFile(services, reader, writeChunk),
    ).finally(() => reader.close());
    if (durationMs < MIN_CLIP_DURATION_MS && reader.sizeBytes <= MAX_SHORT_CLIP_SIZE_BYTES)
      return await deleteClips();
    return await clips.finishClips(fileId, file.id, durationMs);
  } finally {
    await files.discardTemporaryFile(file);
  }
}
