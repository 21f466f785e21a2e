import * as z from 'zod/mini';
import type { CloudEntry } from '../CloudDrive';
import { encodeParameters } from '../encodeParameters';
import { parseResponse } from '../http/response';
import { uploadToBox } from './boxUpload';
import { getFileKind, type DriveProtocol } from './DriveProtocol';

export const API_URL = 'https://api.box.com/2.0';
export const ITEM_FIELDS = 'name,size,modified_at,sha1';

export const itemSchema = z.object({
  type: z.string(),
  id: z.string(),
  name: z.string(),
  size: z.nullish(z.number()),
  modified_at: z.nullish(z.string()),
  sha1: z.nullish(z.string()),
});
const listingSchema = z.object({
  entries: z.array(itemSchema),
  next_marker: z.nullish(z.string()),
});

export function convertToEntry(item: z.infer<typeof itemSchema>): CloudEntry {
  const { id, name, type } = item;
  if (type !== 'file') return { id, name, kind: type === 'folder' ? 'folder' : 'other' };
  return {
    id,
    name,
    kind: getFileKind(name),
    sizeBytes: item.size ?? undefined,
    modifiedTime: item.modified_at ?? undefined,
    contentHash: item.sha1 ?? undefined,
  };
}

export const boxProtocol: DriveProtocol = {
  oauth: {
    authorizationUrl: 'https://account.box.com/api/oauth2/authorize',
    tokenUrl: 'https://api.box.com/oauth2/token',
    revocation: { url: 'https://api.box.com/oauth2/revoke', style: 'form' },
    scopes: ['root_readwrite'],
    usesPkce: false,
  },
  rootFolderId: '0',
  forbiddenNamePattern: /[*:<>?/\\|\p{Cc}]/gu,

  async listPage(http, folderId, cursor, signal) {
    const query = encodeParameters({
      fields: ITEM_FIELDS,
      limit: '1000',
      usemarker: 'true',
      marker: cursor,
    });
    const url = `${API_URL}/folders/${encodeURIComponent(folderId)}/items?${query}`;
    const page = parseResponse(await http.sendRequest({ url, signal }), listingSchema);
    return { entries: page.entries.map(convertToEntry), nextCursor: page.next_marker };
  },

  async getFile(http, fileId, signal) {
    const url = `${API_URL}/files/${encodeURIComponent(fileId)}`;
    const response = await http.sendRequest({ url: `${url}?fields=${ITEM_FIELDS}`, signal });
    return {
      ...convertToEntry(parseResponse(response, itemSchema)),
      contentRequest: { url: `${url}/content` },
    };
  },

  computeContentHash: ({ fileSystem }, path) => fileSystem.computeDigest(path, 'SHA-1'),
  uploadFile: uploadToBox,
};
