import * as z from 'zod/mini';
import type { CloudEntry } from '../CloudDrive';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import { parseResponse, type HttpResponse } from '../http/response';
import { getFileKind, type DriveProtocol } from './DriveProtocol';
import { runWithReader } from './fileBlocks';
import { computeQuickXorHash } from './quickXorHash';
import { discardSession, formatContentRange, sendChunks } from './sendChunks';

const GRAPH_ORIGIN = 'https://graph.microsoft.com';
export const API_URL = `${GRAPH_ORIGIN}/v1.0`;
const SHAREPOINT_ORIGIN_PATTERN = /^https:\/\/[a-z0-9-]+\.sharepoint\.com(?=\/)/i;

const facetsShape = {
  id: z.string(),
  size: z.optional(z.number()),
  folder: z.optional(z.object({})),
  parentReference: z.optional(z.object({ driveId: z.optional(z.string()) })),
  specialFolder: z.nullish(z.object({ name: z.optional(z.string()) })),
  /** A OneNote notebook. */
  package: z.optional(z.object({})),
  file: z.optional(
    z.object({
      mimeType: z.nullish(z.string()),
      hashes: z.nullish(z.object({ quickXorHash: z.optional(z.string()) })),
    }),
  ),
};
const itemSchema = z.object({
  ...facetsShape,
  name: z.string(),
  lastModifiedDateTime: z.optional(z.string()),
  remoteItem: z.optional(z.object(facetsShape)),
});
const downloadSchema = z.extend(itemSchema, { '@microsoft.graph.downloadUrl': z.string() });
const listingSchema = z.object({
  value: z.array(itemSchema),
  '@odata.nextLink': z.optional(z.string()),
});
const sessionSchema = z.object({ uploadUrl: z.string() });
const progressSchema = z.object({ nextExpectedRanges: z.array(z.string()).check(z.minLength(1)) });

/** An entry's ID is its Graph path, because a shared item belongs to another drive. */
function convertToEntry(item: z.infer<typeof itemSchema>): CloudEntry {
  const { name, remoteItem } = item;
  const facets = remoteItem ?? item;
  const driveId = facets.parentReference?.driveId;
  const drivePath = driveId ? `drives/${encodeURIComponent(driveId)}` : 'me/drive';
  const id = `${drivePath}/items/${encodeURIComponent(facets.id)}`;
  // Graph cannot list the Personal Vault.
  const isVault = [item, facets].some(({ specialFolder }) => specialFolder?.name === 'vault');
  if (!facets.file)
    return { id, name, kind: facets.folder && !facets.package && !isVault ? 'folder' : 'other' };
  return {
    id,
    name,
    kind: getFileKind(name, facets.file.mimeType),
    sizeBytes: facets.size,
    modifiedTime: item.lastModifiedDateTime,
    contentHash: facets.file.hashes?.quickXorHash,
  };
}

/** Gives a URL from a response the token that its host needs. Any other host receives none. */
export function createTarget(url: string): HttpRequest {
  if (url.startsWith(`${GRAPH_ORIGIN}/`)) return { url };
  const resourceOrigin = SHAREPOINT_ORIGIN_PATTERN.exec(url)?.[0];
  return resourceOrigin && !/[?&]tempauth=/i.test(url)
    ? { url, resourceOrigin }
    : { url, isPreauthenticated: true };
}

function parseNextOffset(response: HttpResponse): number {
  return parseInt(parseResponse(response, progressSchema).nextExpectedRanges[0], 10);
}

export const oneDriveProtocol: DriveProtocol = {
  oauth: {
    authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    scopes: ['Files.ReadWrite.All', 'offline_access'],
    usesPkce: true,
    extraParameters: { prompt: 'select_account' },
  },
  rootFolderId: 'me/drive/root',
  forbiddenNamePattern: /["*:<>?/\\|\p{Cc}]|^~/gu,

  async listPage(http, folderId, cursor, signal) {
    const url = cursor ?? `${API_URL}/${folderId}/children?$top=1000`;
    const page = parseResponse(
      await http.sendRequest({ ...createTarget(url), signal }),
      listingSchema,
    );
    return { entries: page.value.map(convertToEntry), nextCursor: page['@odata.nextLink'] };
  },

  async getFile(http, fileId, signal) {
    const item = parseResponse(
      await http.sendRequest({ url: `${API_URL}/${fileId}`, signal }),
      downloadSchema,
    );
    // `/content` redirects to this URL, which returns 401 if the bearer token is forwarded.
    return {
      ...convertToEntry(item),
      contentRequest: createTarget(item['@microsoft.graph.downloadUrl']),
    };
  },

  computeContentHash: ({ fileSystem }, path) =>
    runWithReader(fileSystem, path, computeQuickXorHash),

  async uploadFile({ http }, upload) {
    const { reader, folderId, name, signal } = upload;
    const sessionResponse = await http.sendRequest({
      url: `${API_URL}/${folderId}:/${encodeURIComponent(name)}:/createUploadSession`,
      method: 'POST',
      json: { item: { '@microsoft.graph.conflictBehavior': 'fail' } },
      signal,
    });
    const target = createTarget(parseResponse(sessionResponse, sessionSchema).uploadUrl);
    const queryOffset = async (): Promise<number> =>
      parseNextOffset(await http.sendRequestOnce({ ...target, signal }));
    try {
      await sendChunks(http, upload, {
        chunkUnitBytes: 320 * 1024,
        async sendChunk(body, offset) {
          const headers = { 'Content-Range': formatContentRange(body, offset, reader.sizeBytes) };
          const response = await http.sendRequestOnce({
            ...target,
            method: 'PUT',
            headers,
            body,
            signal,
            acceptedStatuses: [202, 416],
          });
          // The fragment arrived earlier, but its response was lost.
          if (response.status === 416) return queryOffset();
          return response.status === 202 ? parseNextOffset(response) : reader.sizeBytes;
        },
        queryOffset,
      });
    } catch (error) {
      discardSession(http, target);
      throw error;
    }
  },
};
