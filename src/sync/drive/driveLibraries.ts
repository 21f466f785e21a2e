import { strToU8 } from 'fflate';
import { CloudError, hasErrorCode } from '../../cloud/CloudError';
import type { CloudEntry } from '../../cloud/CloudDrive';
import type { DirectoryClient, DirectoryOptions } from '../../cloud/directory/DirectoryClient';
import {
  DIRECTORY_NAME,
  formatMarkerName,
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

/** Writes nothing. */
export async function findLibraries(
  client: DirectoryClient,
  signal?: AbortSignal,
): Promise<DriveLibrary[]> {
  const libraries: DriveLibrary[] = [];
  for (const directoryId of await client.findDirectoryIds(DIRECTORY_NAME, signal)) {
    for (const { name } of await listExistingEntries(client, { directoryId, signal })) {
      const marker = parseMarkerName(name);
      if (marker) libraries.push({ ...marker, directoryId });
    }
  }
  return libraries;
}

/**
 * Returns the directory's ID once listings show the library. If they show another one too, two
 * devices raced, and this one withdraws with `CREATED_CONCURRENTLY`.
 */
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
  const libraries = await client.retryUntilListed(async () => {
    const listedLibraries = await findLibraries(client, signal);
    if (listedLibraries.some((library) => library.libraryId === libraryId)) return listedLibraries;
    throw new CloudError('NOT_FOUND', `file ${markerName} is not listed`);
  }, signal);
  if (libraries.every((library) => library.libraryId === libraryId)) return directoryId;
  await client.deleteFile(markerId, { directoryId });
  throw new LibraryError('CREATED_CONCURRENTLY', `the drive lists ${libraries.length} libraries`);
}

/**
 * Deletes the directory, or only the library's files if it holds others: the user's, or those of a
 * later library. Resolves once listings no longer show the library.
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
    if ((await findLibraries(client, signal)).some((library) => library.libraryId === libraryId))
      throw new CloudError('NAME_CONFLICT', `library ${libraryId} is still listed`);
  }, signal);
}
