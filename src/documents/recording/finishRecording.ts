import type { AudioClip } from '../../domain/entities';
import { OutputFile } from '../../engine/OutputFile';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { AudioRecorder } from '../../platform/audio';
import type { FileSystem } from '../../platform/FileSystem';
import type { Storage } from '../../storage/api/Storage';

export interface FinishServices {
  readonly storage: Pick<Storage, 'clips' | 'files' | 'subscribe'>;
  readonly fileSystem: FileSystem;
  readonly pdfEngine: Pick<PdfEngine, 'callService' | 'serveFiles'>;
  readonly audioPlatform: { readonly recorder: Pick<AudioRecorder, 'collectRecording'> };
}

/** A shorter clip would be listed as 0:00. */
const MIN_CLIP_DURATION_MS = 1000;
/** A larger file with so little readable audio is damaged, not short. */
const MAX_SHORT_CLIP_SIZE_BYTES = 32_000;

/** Returns the duration in ms, once `outputPath` holds every byte that the engine has produced. */
async function writeSeekableFile(
  { fileSystem, pdfEngine }: FinishServices,
  sourcePath: string,
  outputPath: string,
): Promise<number> {
  const output = new OutputFile(fileSystem, outputPath);
  const { durationMs, sizeBytes } = await output.runWrite(() =>
    pdfEngine.serveFiles((fileCallbacks) =>
      pdfEngine.callService('audio', 'remuxRecording', sourcePath, {
        callbacks: { ...fileCallbacks, ...output.callbacks },
      }),
    ),
  );
  const writtenSizeBytes = await fileSystem.getFileSize(outputPath);
  if (writtenSizeBytes === sizeBytes) return durationMs;
  throw new Error(`${outputPath} has ${writtenSizeBytes} bytes, expected ${sizeBytes}`);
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
  const sourceSizeBytes = await services.fileSystem.getFileSize(sourcePath);
  if (!sourceSizeBytes) return deleteClips();
  const file = await files.createTemporaryFile('m4a');
  try {
    const durationMs = await writeSeekableFile(services, sourcePath, file.path);
    if (durationMs < MIN_CLIP_DURATION_MS && sourceSizeBytes <= MAX_SHORT_CLIP_SIZE_BYTES)
      return await deleteClips();
    return await clips.finishClips(fileId, file.id, durationMs);
  } finally {
    await files.discardTemporaryFile(file);
  }
}
