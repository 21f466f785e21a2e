import type { AudioClip } from '../../../domain/entities';
import type { AudioRecorder } from '../../../platform/audio';
import type { FileSystem } from '../../../platform/FileSystem';
import { streamFile, writeFile } from '../../../storage/fileContent';
import type { Storage } from '../../../storage/Storage';

export interface FinishServices {
  readonly storage: Pick<Storage, 'clips' | 'files'>;
  readonly fileSystem: FileSystem;
  readonly audioPlatform: { readonly recorder: Pick<AudioRecorder, 'collectRecording'> };
}

/** Returns the duration in ms. The index precedes the fragments, so they are written twice. */
async function writeSeekableFile(
  { storage, fileSystem }: FinishServices,
  sourcePath: string,
  targetPath: string,
): Promise<number> {
  // Imported here, so that start-up does not evaluate mediabunny.
  const { remuxRecording } = await import('./remuxRecording');
  const fragmentsFile = await storage.files.createOutgoingFile('fragments');
  const reader = await fileSystem.openReader(sourcePath);
  try {
    const { headerBoxes, durationMs } = await writeFile(
      fileSystem,
      fragmentsFile.path,
      (writeChunk) => remuxRecording(reader, writeChunk),
    );
    await writeFile(fileSystem, targetPath, async (writeChunk) => {
      for (const box of headerBoxes) await writeChunk(box);
      await streamFile(fileSystem, fragmentsFile.path)(writeChunk);
    });
    return durationMs;
  } finally {
    await reader.close();
    await storage.files.discardTemporaryFile(fragmentsFile);
  }
}

/**
 * Replaces a stopped or killed recording with a seekable `.m4a`, in every clip that refers to it.
 * On failure the clips and the recording are unchanged. Only a recording of zero bytes is deleted.
 */
export async function finishRecording(services: FinishServices, fileId: string): Promise<void> {
  const { clips, files } = services.storage;
  // Listed at the last moment, because a clip can be copied or deleted during the remux.
  const listClips = async (): Promise<AudioClip[]> =>
    (await clips.listUnfinishedClips()).filter((clip) => clip.fileId === fileId);

  const sourcePath = await files.getFilePath(fileId);
  await services.audioPlatform.recorder.collectRecording(sourcePath);
  if (!(await services.fileSystem.getFileSize(sourcePath))) {
    for (const clip of await listClips()) await clips.deleteClip(clip);
    return;
  }
  const file = await files.createTemporaryFile('m4a');
  try {
    const durationMs = await writeSeekableFile(services, sourcePath, file.path);
    for (const clip of await listClips())
      await clips.saveClip({ ...clip, fileId: file.id, durationMs });
  } finally {
    await files.discardTemporaryFile(file);
  }
}
