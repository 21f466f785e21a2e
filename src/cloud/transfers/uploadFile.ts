import { resolveNameConflict } from '../../domain/library/names';
import type { TaskOptions } from '../../domain/task';
import type { CloudEntry, UploadRequest } from '../CloudDrive';
import { hasErrorCode } from '../CloudError';
import { listAllEntries } from './listAllEntries';
import type { DriveProtocol, ProtocolContext } from '../providers/DriveProtocol';
import { runWithReader } from '../providers/fileBlocks';

/**
 * Uploads under a name that is unused in the folder, and records that name and the hash first. When
 * the response to a commit is lost, the next attempt finds the file in the listing and sends nothing.
 */
export async function uploadFile(
  protocol: DriveProtocol,
  context: ProtocolContext,
  request: UploadRequest,
  taskOptions: TaskOptions,
): Promise<string> {
  const { http, fileSystem } = context;
  const { path, folderId } = request;
  const { forbiddenNamePattern } = protocol;
  const validName = forbiddenNamePattern
    ? request.name.replace(forbiddenNamePattern, '_')
    : request.name;
  const contentHash = await protocol.computeContentHash(context, path);
  /** An abandoned upload session can hold a name that no listing shows. */
  const conflictingNames: string[] = [];
  let { checkpoint } = request;

  const matchesCheckpoint = (entry: CloudEntry): boolean =>
    entry.name.normalize() === checkpoint?.name && entry.contentHash === checkpoint.contentHash;

  async function attemptUpload(): Promise<string> {
    const entries = await listAllEntries(protocol, http, folderId, taskOptions.signal);
    const uploadedEntry = entries.find(matchesCheckpoint);
    if (uploadedEntry) return uploadedEntry.name;
    const siblingNames = entries.map((entry) => entry.name).concat(conflictingNames);
    const name = resolveNameConflict(validName.normalize(), 'pdf', siblingNames);
    checkpoint = { name, contentHash };
    await request.saveCheckpoint(checkpoint);
    try {
      await runWithReader(fileSystem, path, (reader) =>
        protocol.uploadFile(context, { ...taskOptions, reader, name, folderId, contentHash }),
      );
      return name;
    } catch (error) {
      if (hasErrorCode(error, 'NAME_CONFLICT')) conflictingNames.push(name);
      throw error;
    }
  }

  return http.runWithRetries(attemptUpload, {
    signal: taskOptions.signal,
    extraCodes: ['NAME_CONFLICT', 'NOT_FOUND'],
  });
}
