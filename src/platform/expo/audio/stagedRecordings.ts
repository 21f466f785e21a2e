/**
 * The native recorder names its own file: after a media-services reset, iOS prepares it again, which
 * would truncate a file with a fixed name. A pointer file maps each `FileSystem` path to that name.
 */
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { resolveFileUrl } from '../files/expoFileSystem';

const POINTER_SUFFIX = '.pointer';
const SEPARATOR = '_';

interface Pointer {
  readonly file: File | Directory;
  readonly path: string;
  readonly stagedName: string;
}

/** expo-audio records only into this directory. */
function getStagingDirectory(): Directory {
  return new Directory(Paths.document, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
}

function listPointers(): Pointer[] {
  const directory = getStagingDirectory();
  return (directory.exists ? directory.list() : [])
    .filter(({ name }) => name.endsWith(POINTER_SUFFIX))
    .map((file) => {
      const [stagedName, ...segments] = file.name.slice(0, -POINTER_SUFFIX.length).split(SEPARATOR);
      return { file, path: segments.join('/'), stagedName };
    });
}

/** The pointer is an empty file whose name holds both values, so it cannot be partly written. */
export function registerStagedRecording(path: string, stagedUri: string): void {
  const name = [new File(stagedUri).name, ...path.split('/')].join(SEPARATOR) + POINTER_SUFFIX;
  new File(getStagingDirectory(), name).create();
}

export async function listStagedPaths(): Promise<string[]> {
  return listPointers().map(({ path }) => path);
}

export async function collectRecording(path: string): Promise<void> {
  const pointer = listPointers().find((candidate) => candidate.path === path);
  const target = new File(resolveFileUrl(path));
  // In a library of format 1 or 2, a staged file has the name of its target.
  const staged = new File(getStagingDirectory(), pointer?.stagedName ?? target.name);
  if (staged.exists) {
    if (!target.exists) target.create({ intermediates: true });
    await staged.move(target, { overwrite: true });
  }
  pointer?.file.delete();
}
