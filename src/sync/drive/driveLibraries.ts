import { strToU8 } from 'fflate';
import { CloudError, hasErrorCode } from '../../cloud/CloudError';
import type { CloudEntry } from '../../cloud/CloudDrive';
import type { DirectoryClient, DirectoryOptions } from '../../cloud/directory/DirectoryClient';
import {
  DIRECTORY_NAME,
  formatMarkerName,
  MARKER_SEARCH,
  parseMarkerName,
  parsePartName,
  type MarkerName,
} from './driveFileNames';
import { LibraryError } from './LibraryError';

const MARKER_TEXT =
  'This folder holds the encrypted sync data of Pdf Note Taking. Please leave it as it is.\n';

export interface DriveLibrary extends MarkerName {
  readonly directoryId: string;
}

async function listExistingEntries(
  client: DirectoryClient,
  options: DirectoryOptions,
): Promise<CloudEntry[]> {
  try {
    return await client.listEntries(options);
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND')) return [];
    throw error;
  }
}

async function listLibraries(
  client: DirectoryClient,
  options: DirectoryOptions,
): Promise<DriveLibrary[]> {
  return (await listExistingEntries(client, options)).flatMap(({ name }) => {
    const marker = parseMarkerName(name);
    return marker ? { ...marker, directoryId: options.directoryId } : [];
  });
}

/** Writes nothing. The libraries in a renamed, moved or copied directory come last. */
export async function findLibraries(
  client: DirectoryClient,
  signal?: AbortSignal,
): Promise<DriveLibrary[]> {
  const directoryIds = new Set([
    ...(await client.findDirectoryIds(DIRECTORY_NAME, signal)),
    ...(await client.searchDirectoryIds(MARKER_SEARCH, signal)),
  ]);
  const libraries: DriveLibrary[] = [];
  for (const directoryId of directoryIds)
    libraries.push(...(await listLibraries(client, { directoryId, signal })));
  return libraries;
}

/**
 * Resolves once listings show no library but `libraryId`. Of libraries that were created together,
 * the lowest ID waits for the others to withdraw, which one that has seen no other never does.
 */
async function waitUntilOnlyLibrary(
  client: DirectoryClient,
  libraryId: string,
  signal?: AbortSignal,
): Promise<void> {
  const checkListing = async (): Promise<void> => {
    const ids = (await findLibraries(client, signal)).map((library) => library.libraryId);
    if (!ids.includes(libraryId))
      throw new CloudError('NOT_FOUND', `library ${libraryId} is not listed`);
    if (ids.some((id) => id < libraryId))
      throw new LibraryError('CREATED_CONCURRENTLY', `library ${libraryId} lacks the lowest ID`);
    if (ids.some((id) => id > libraryId))
      throw new CloudError('NAME_CONFLICT', `the drive lists ${ids.length} libraries`);
  };
  await client.retryUntilListed(checkListing, signal).catch((cause: unknown) => {
    if (!hasErrorCode(cause, 'NAME_CONFLICT')) throw cause;
    throw new LibraryError('CREATED_CONCURRENTLY', 'another library has not withdrawn', { cause });
  });
}

/** Returns the directory's ID. If another device wins a race, it withdraws with `CREATED_CONCURRENTLY`. */
export async function createLibrary(
  client: DirectoryClient,
  libraryId: string,
  signal?: AbortSignal,
): Promise<string> {
  const markerName = formatMarkerName(libraryId);
  const { directoryId, markerId } = await client.retryUntilListed(async () => {
    const options = { directoryId: await client.ensureDirectory(DIRECTORY_NAME, signal), signal };
    return {
      ...options,
      markerId: await client.createFile(markerName, strToU8(MARKER_TEXT), options),
    };
  }, signal);
  try {
    await waitUntilOnlyLibrary(client, libraryId, signal);
    return directoryId;
  } catch (error) {
    await client.deleteFile(markerId, { directoryId });
    throw error;
  }
}

/**
 * Deletes the directory, or only the library's files if it holds others: the user's, or those of a
 * later library. Resolves once the directory no longer lists the library.
 */
export async function eraseLibrary(
  client: DirectoryClient,
  { directoryId, libraryId }: Omit<DriveLibrary, 'format'>,
  signal?: AbortSignal,
): Promise<void> {
  const options = { directoryId, signal };
  const entries = await listExistingEntries(client, options);
  const markers = entries.filter(({ name }) => parseMarkerName(name)?.libraryId === libraryId);
  const parts = entries.filter(({ name }) => parsePartName(name)?.libraryId === libraryId);
  if (markers.length + parts.length === entries.length) await client.deleteDirectory(options);
  // Deletes markers first, so that other devices pause instead of uploading the files again.
  else for (const { id } of [...markers, ...parts]) await client.deleteFile(id, options);
  await client.retryUntilListed(async () => {
    if ((await listLibraries(client, options)).some((library) => library.libraryId === libraryId))
      throw new CloudError('NAME_CONFLICT', `library ${libraryId} is still listed`);
  }, signal);
}
