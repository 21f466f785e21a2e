import * as z from 'zod/mini';
import { createId } from '../../domain/id';
import { encodeParameters } from '../encodeParameters';
import { parseResponse } from '../http/response';
import { createMemoryReader } from '../providers/fileBlocks';
import { convertToEntry, FILES_URL, fileSchema, UPLOAD_URL } from '../providers/googleDrive';
import { buildBodyOptions, buildMultipartBody } from '../providers/requestBodies';
import type {
  DirectoryChange,
  DirectoryContext,
  DirectoryProtocol,
  FeedPage,
  RequestContext,
} from './DirectoryProtocol';

const CHANGES_URL = 'https://www.googleapis.com/drive/v3/changes';
const CHANGE_FIELDS = 'fileId,removed,file(id,name,mimeType,size,modifiedTime,parents,trashed)';

const idListSchema = z.object({ ids: z.array(z.string()).check(z.minLength(1)) });
const startTokenSchema = z.object({ startPageToken: z.string() });
const searchResultSchema = z.object({
  files: z.array(z.object({ name: z.string(), parents: z.optional(z.array(z.string())) })),
});
const changesSchema = z.array(
  z.object({
    /** Absent for a change of a shared drive. */
    fileId: z.optional(z.string()),
    file: z.optional(
      z.extend(fileSchema, {
        parents: z.optional(z.array(z.string())),
        trashed: z.optional(z.boolean()),
      }),
    ),
  }),
);
const feedSchema = z.union([
  z.object({ changes: changesSchema, nextPageToken: z.string() }),
  z.object({ changes: changesSchema, newStartPageToken: z.string() }),
]);

function getFileUrl(fileId: string): string {
  return `${FILES_URL}/${encodeURIComponent(fileId)}`;
}

async function deleteItem({ http, signal }: RequestContext, id: string): Promise<void> {
  await http.sendRequest({ url: getFileUrl(id), method: 'DELETE', signal });
}

async function readFeed(
  { http, directoryId, signal }: DirectoryContext,
  cursor: string,
): Promise<FeedPage | null> {
  const query = encodeParameters({
    pageToken: cursor,
    pageSize: '1000',
    restrictToMyDrive: 'true',
    fields: `nextPageToken,newStartPageToken,changes(${CHANGE_FIELDS})`,
  });
  const response = await http.sendRequest({ url: `${CHANGES_URL}?${query}`, signal });
  const page = parseResponse(response, feedSchema);
  const changes: DirectoryChange[] = [];
  for (const { fileId, file } of page.changes) {
    if (fileId === undefined) continue;
    if (!file || file.trashed) {
      // The files of a trashed directory have no changes of their own.
      if (fileId === directoryId) return null;
      changes.push({ fileId, entry: null });
    } else if (file.parents?.includes(directoryId)) {
      changes.push({ fileId, entry: convertToEntry(file) });
    } else if (file.name.endsWith('.bin')) {
      changes.push({ fileId, entry: null });
    }
  }
  return 'nextPageToken' in page
    ? { changes, cursor: page.nextPageToken, hasMore: true }
    : { changes, cursor: page.newStartPageToken, hasMore: false };
}

/** Names never conflict here. Each item has a generated ID, which turns a repeated request into a 409. */
export function createGoogleDirectory(): DirectoryProtocol {
  const unusedIds: string[] = [];

  async function reserveId({ http, signal }: RequestContext): Promise<string> {
    if (unusedIds.length === 0) {
      const response = await http.sendRequest({
        url: `${FILES_URL}/generateIds?count=100`,
        signal,
      });
      unusedIds.push(...parseResponse(response, idListSchema).ids);
    }
    return unusedIds.shift()!;
  }

  return {
    async createDirectory(context, name) {
      const id = await reserveId(context);
      await context.http.sendRequest({
        url: FILES_URL,
        method: 'POST',
        json: { id, name, parents: ['root'], mimeType: 'application/vnd.google-apps.folder' },
        signal: context.signal,
        acceptedStatuses: [409],
      });
      return id;
    },

    async searchDirectoryIds({ http, signal }, { word, extension, isMatch }) {
      const query = encodeParameters({
        q: `name contains '${word} ${extension}' and 'me' in owners and trashed=false`,
        fields: 'files(name,parents)',
        pageSize: '1000',
      });
      const response = await http.sendRequest({ url: `${FILES_URL}?${query}`, signal });
      const { files } = parseResponse(response, searchResultSchema);
      return files.flatMap(({ name, parents = [] }) => (isMatch(name) ? parents : []));
    },

    deleteDirectory: (context) => deleteItem(context, context.directoryId),
    getFileId: (entry) => entry.id.split('/')[0],

    async getLatestCursor({ http, signal }) {
      const response = await http.sendRequest({ url: `${CHANGES_URL}/startPageToken`, signal });
      return parseResponse(response, startTokenSchema).startPageToken;
    },

    readFeed,

    async createFile(context, name, content) {
      const id = await reserveId(context);
      const boundary = createId();
      const body = await buildMultipartBody(boundary, createMemoryReader(content), {
        metadata: { id, name, parents: [context.directoryId] },
        metadataHeader: 'Content-Type: application/json',
        contentHeaders: [],
      });
      await context.http.sendRequest({
        url: `${UPLOAD_URL}?uploadType=multipart&fields=id`,
        method: 'POST',
        headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
        ...buildBodyOptions(body),
        signal: context.signal,
        acceptedStatuses: [409],
      });
      return id;
    },

    getContentRequest: async (_context, fileId) => ({ url: `${getFileUrl(fileId)}?alt=media` }),
    deleteFile: deleteItem,
  };
}
