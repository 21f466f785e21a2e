import { toHex } from '@exodus/bytes/hex.js';
import * as z from 'zod/mini';
import { createResponseError, parseResponse, tryParseResponse } from '../http/response';
import { API_URL, convertToEntry, ITEM_FIELDS, itemSchema } from '../providers/box';
import { buildBoxUploadRequest } from '../providers/boxUpload';
import { createMemoryReader } from '../providers/fileBlocks';
import {
  createdItemSchema,
  ignoreNotFound,
  type DirectoryContext,
  type DirectoryProtocol,
} from './DirectoryProtocol';

const NEWEST_FILE_COUNT = 100;

const newestFilesSchema = z.object({ entries: z.array(itemSchema), total_count: z.number() });
const searchResultSchema = z.object({
  entries: z.array(z.object({ name: z.string(), parent: z.nullish(createdItemSchema) })),
});
const uploadSchema = z.object({ entries: z.array(createdItemSchema).check(z.minLength(1)) });
const conflictSchema = z.object({ context_info: z.object({ conflicts: createdItemSchema }) });

type NewestFiles = z.infer<typeof newestFilesSchema>;

async function listNewestFiles(context: DirectoryContext): Promise<NewestFiles> {
  const { http, directoryId, signal } = context;
  const query = `fields=${ITEM_FIELDS}&sort=date&direction=DESC&limit=${NEWEST_FILE_COUNT}`;
  const url = `${API_URL}/folders/${directoryId}/items?${query}`;
  const page = parseResponse(await http.sendRequest({ url, signal }), newestFilesSchema);
  // Folders sort first, whatever their date.
  return { ...page, entries: page.entries.filter(({ type }) => type === 'file') };
}

function formatCursor({ entries, total_count: itemCount }: NewestFiles): string {
  return `${itemCount} ${entries.at(0)?.id ?? ''}`;
}

async function deleteItem(
  { http, signal }: DirectoryContext,
  itemPath: string,
  query = '',
): Promise<void> {
  const url = `${API_URL}/${itemPath}`;
  await http.sendRequest({ url: url + query, method: 'DELETE', signal }).catch(ignoreNotFound);
  // An enterprise can forbid its users to empty the trash.
  const acceptedStatuses = [403];
  await http.sendRequest({ url: `${url}/trash`, method: 'DELETE', signal, acceptedStatuses });
}

/**
 * Box's event stream is unordered and expires, so the feed is the head of the listing by date. The
 * cursor holds the item count and the newest file's ID. A count that the files newer than that one
 * do not explain means a deletion.
 */
export const boxDirectory: DirectoryProtocol = {
  async createDirectory({ http, signal }, name) {
    const json = { name, parent: { id: '0' } };
    const url = `${API_URL}/folders`;
    const response = await http.sendRequest({ url, method: 'POST', json, signal });
    return parseResponse(response, createdItemSchema).id;
  },

  async searchDirectoryIds({ http, signal }, { word, extension, isMatch }) {
    const query = `query=${word}&file_extensions=${extension}&content_types=name&fields=name,parent&limit=200`;
    const response = await http.sendRequest({ url: `${API_URL}/search?${query}`, signal });
    const { entries } = parseResponse(response, searchResultSchema);
    return entries.flatMap(({ name, parent }) => (parent && isMatch(name) ? parent.id : []));
  },

  deleteDirectory: (context) =>
    deleteItem(context, `folders/${context.directoryId}`, '?recursive=true'),

  getFileId: (entry) => entry.id,
  getLatestCursor: async (context) => formatCursor(await listNewestFiles(context)),

  async readFeed(context, cursor) {
    const [itemCount, newestId] = cursor.split(' ');
    const page = await listNewestFiles(context);
    const addedCount = page.entries.findIndex(({ id }) => id === newestId);
    if (addedCount < 0 || Number(itemCount) + addedCount !== page.total_count) return null;
    const changes = page.entries
      .slice(0, addedCount)
      .reverse()
      .map((item) => ({ fileId: item.id, entry: convertToEntry(item) }));
    return { changes, cursor: formatCursor(page), hasMore: false };
  },

  async createFile({ http, digestBytes, directoryId, signal }, name, content) {
    const request = await buildBoxUploadRequest({
      reader: createMemoryReader(content),
      name,
      folderId: directoryId,
      contentHash: toHex(await digestBytes('SHA-1', content)),
      signal,
    });
    async function sendUpload(): Promise<string> {
      const response = await http.sendRequestOnce({ ...request, acceptedStatuses: [409] });
      if (response.status !== 409) return parseResponse(response, uploadSchema).entries[0].id;
      const conflict = tryParseResponse(response, conflictSchema);
      if (!conflict) throw createResponseError(response);
      return conflict.context_info.conflicts.id;
    }
    return http.runWithRetries(sendUpload, { signal });
  },

  getContentRequest: async (_context, fileId) => ({ url: `${API_URL}/files/${fileId}/content` }),
  deleteFile: (context, fileId) => deleteItem(context, `files/${fileId}`),
};
