import * as z from 'zod/mini';
import { hasErrorCode } from '../CloudError';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import { parseResponse, type HttpResponse } from '../http/response';
import {
  API_URL,
  CONTENT_URL,
  convertToEntry,
  encodeHeader,
  listingSchema,
} from '../providers/dropbox';
import { buildBodyOptions } from '../providers/requestBodies';
import {
  createdItemSchema,
  type DirectoryProtocol,
  type RequestContext,
} from './DirectoryProtocol';

const folderResultSchema = z.object({ metadata: createdItemSchema });
const cursorSchema = z.object({ cursor: z.string() });
const searchResultSchema = z.object({
  matches: z.array(
    z.object({
      metadata: z.object({
        metadata: z.object({ name: z.string(), path_lower: z.optional(z.string()) }),
      }),
    }),
  ),
});

/** Uses the default namespace, because a team's root is not writable. */
function callRoute(
  { http, signal }: RequestContext,
  route: string,
  json: object,
  acceptedStatuses?: number[],
): Promise<HttpResponse> {
  const url = `${API_URL}/files/${route}`;
  return http.sendRequest({ url, method: 'POST', json, signal, acceptedStatuses });
}

function buildContentRequest(route: string, argument: object): HttpRequest {
  const headers = { 'Dropbox-API-Arg': encodeHeader(argument) };
  return { url: `${CONTENT_URL}/files/${route}`, headers };
}

/** A file's ID is its name, because the feed reports a deletion only by name. */
export const dropboxDirectory: DirectoryProtocol = {
  async createDirectory(context, name) {
    const response = await callRoute(context, 'create_folder_v2', { path: `/${name}` });
    return parseResponse(response, folderResultSchema).metadata.id;
  },

  async searchDirectoryIds(context, { word, extension, isMatch }) {
    const options = { filename_only: true, file_extensions: [extension], max_results: 1000 };
    const response = await callRoute(context, 'search_v2', { query: word, options });
    const directoryIds: string[] = [];
    for (const match of parseResponse(response, searchResultSchema).matches) {
      const { name, path_lower: filePath = '' } = match.metadata.metadata;
      const path = filePath.slice(0, filePath.lastIndexOf('/'));
      if (!path || !isMatch(name)) continue;
      const folder = await callRoute(context, 'get_metadata', { path }, [409]);
      if (folder.status !== 409) directoryIds.push(parseResponse(folder, createdItemSchema).id);
    }
    return directoryIds;
  },

  // `permanently_delete` exists only for business teams.
  async deleteDirectory(context) {
    await callRoute(context, 'delete_v2', { path: context.directoryId });
  },

  getFileId: (entry) => entry.name,

  async getLatestCursor(context) {
    const argument = { path: context.directoryId, limit: 2000 };
    const response = await callRoute(context, 'list_folder/get_latest_cursor', argument);
    return parseResponse(response, cursorSchema).cursor;
  },

  async readFeed(context, cursor) {
    const response = await callRoute(context, 'list_folder/continue', { cursor }, [409]);
    if (response.status === 409) return null;
    const page = parseResponse(response, listingSchema);
    const changes = page.entries.map((metadata) => ({
      fileId: metadata.name ?? '',
      entry: 'id' in metadata ? convertToEntry(metadata) : null,
    }));
    return { changes, cursor: page.cursor, hasMore: page.has_more };
  },

  async createFile({ http, directoryId, signal }, name, content) {
    const argument = { path: `${directoryId}/${name}`, mode: 'add', autorename: false, mute: true };
    const request = { ...buildContentRequest('upload', argument), ...buildBodyOptions(content) };
    try {
      await http.sendRequest({ ...request, method: 'POST', signal });
    } catch (error) {
      if (!hasErrorCode(error, 'NAME_CONFLICT')) throw error;
    }
    return name;
  },

  getContentRequest: async ({ directoryId }, name) =>
    buildContentRequest('download', { path: `${directoryId}/${name}` }),

  async deleteFile(context, name) {
    await callRoute(context, 'delete_v2', { path: `${context.directoryId}/${name}` });
  },
};
