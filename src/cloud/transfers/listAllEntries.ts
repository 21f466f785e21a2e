import type { CloudEntry } from '../CloudDrive';
import type { HttpClient } from '../http/HttpClient';
import type { DriveProtocol } from '../providers/DriveProtocol';

/** Follows every page. An entry that is listed twice, such as through a shortcut, counts once. */
export async function listAllEntries(
  protocol: DriveProtocol,
  http: HttpClient,
  folderId: string,
  signal: AbortSignal | undefined,
): Promise<CloudEntry[]> {
  const entriesByKey = new Map<string, CloudEntry>();
  let cursor: string | undefined;
  do {
    const page = await protocol.listPage(http, folderId, cursor, signal);
    // Box numbers files and folders independently.
    for (const entry of page.entries) entriesByKey.set(`${entry.kind} ${entry.id}`, entry);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return [...entriesByKey.values()];
}
