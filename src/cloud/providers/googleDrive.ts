import * as z from 'zod/mini';
import type { CloudEntry } from '../CloudDrive';
import { CloudError } from '../CloudError';
import { encodeParameters } from '../encodeParameters';
import type { HttpClient } from '../http/HttpClient';
import { parseResponse } from '../http/response';
import { getFileKind, type DriveProtocol, type Upload } from './DriveProtocol';
import { formatContentRange, sendChunks } from './sendChunks';

export const FILES_URL = 'https://www.googleapis.com/drive/v3/files';
export const UPLOAD_URL = 'https://www.googleapis.com/upload/drive/v3/files';
const GOOGLE_TYPE_PREFIX = 'application/vnd.google-apps.';

export const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.optional(z.string()),
  modifiedTime: z.optional(z.string()),
  md5Checksum: z.optional(z.string()),
  resourceKey: z.optional(z.string()),
  shortcutDetails: z.optional(
    z.object({
      targetId: z.string(),
      targetMimeType: z.optional(z.string()),
      targetResourceKey: z.optional(z.string()),
    }),
  ),
});
const listingSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.optional(z.string()),
});
const FILE_FIELDS = Object.keys(fileSchema.shape).join();

/** An entry's ID is "<file ID>/<resource key>" where a link-shared file needs that key. */
function parseEntryId(entryId: string): { id: string; headers: Record<string, string> } {
  const [id, resourceKey] = entryId.split('/');
  return { id, headers: resourceKey ? { 'X-Goog-Drive-Resource-Keys': entryId } : {} };
}

export function convertToEntry(file: z.infer<typeof fileSchema>): CloudEntry {
  const { name, shortcutDetails } = file;
  const idParts = shortcutDetails
    ? [shortcutDetails.targetId, shortcutDetails.targetResourceKey]
    : [file.id, file.resourceKey];
  const id = idParts.filter(Boolean).join('/');
  const mimeType = shortcutDetails?.targetMimeType ?? file.mimeType;
  if (mimeType.startsWith(GOOGLE_TYPE_PREFIX)) {
    return { id, name, kind: mimeType === `${GOOGLE_TYPE_PREFIX}folder` ? 'folder' : 'other' };
  }
  return {
    id,
    name,
    kind: getFileKind(name, mimeType),
    sizeBytes: file.size === undefined ? undefined : Number(file.size),
    modifiedTime: file.modifiedTime,
    contentHash: file.md5Checksum,
  };
}

async function createSessionUrl(
  http: HttpClient,
  { reader, name, folderId, signal }: Upload,
): Promise<string> {
  const folder = parseEntryId(folderId);
  const response = await http.sendRequest({
    url: `${UPLOAD_URL}?uploadType=resumable&supportsAllDrives=true`,
    method: 'POST',
    headers: {
      ...folder.headers,
      'X-Upload-Content-Type': 'application/pdf',
      'X-Upload-Content-Length': String(reader.sizeBytes),
    },
    json: { name, parents: [folder.id], mimeType: 'application/pdf' },
    signal,
  });
  const url = response.headers.get('Location');
  if (!url)
    throw new CloudError('UNEXPECTED_REPLY', 'upload session response has no Location header');
  return url;
}

export const googleDriveProtocol: DriveProtocol = {
  oauth: {
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    // No revocation: Google's covers the account's grant, which would sign out its other devices.
    scopes: ['https://www.googleapis.com/auth/drive'],
    usesPkce: true,
    hasOptionalScopes: true,
  },
  rootFolderId: 'root',
  forbiddenNamePattern: null,

  async listPage(http, folderId, cursor, signal) {
    const { id, headers } = parseEntryId(folderId);
    const query = encodeParameters({
      q: `'${id.replace(/[\\']/g, '\\$&')}' in parents and trashed=false`,
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      pageSize: '1000',
      pageToken: cursor,
      supportsAllDrives: 'true',
      includeItemsFromAllDrives: 'true',
    });
    const page = parseResponse(
      await http.sendRequest({ url: `${FILES_URL}?${query}`, headers, signal }),
      listingSchema,
    );
    return { entries: page.files.map(convertToEntry), nextCursor: page.nextPageToken };
  },

  async getFile(http, fileId, signal) {
    const { id, headers } = parseEntryId(fileId);
    const url = `${FILES_URL}/${encodeURIComponent(id)}?supportsAllDrives=true`;
    const response = await http.sendRequest({
      url: `${url}&fields=${FILE_FIELDS}`,
      headers,
      signal,
    });
    return {
      ...convertToEntry(parseResponse(response, fileSchema)),
      contentRequest: { url: `${url}&alt=media`, headers },
    };
  },

  computeContentHash: ({ fileSystem }, path) => fileSystem.computeDigest(path, 'MD5'),

  async uploadFile({ http }, upload) {
    const { sizeBytes } = upload.reader;
    const url = await createSessionUrl(http, upload);
    async function putRange(contentRange: string, body?: Uint8Array): Promise<number> {
      const headers = { 'Content-Range': contentRange };
      // Here 308 means "continue", and `Range` gives the bytes that the server has stored.
      const response = await http.sendRequestOnce({
        url,
        method: 'PUT',
        headers,
        body,
        signal: upload.signal,
        acceptedStatuses: [308],
      });
      if (response.status !== 308) return sizeBytes;
      const lastOffset = response.headers.get('Range')?.split('-')[1];
      return lastOffset ? Number(lastOffset) + 1 : 0;
    }
    await sendChunks(http, upload, {
      chunkUnitBytes: 256 * 1024,
      sendChunk: (chunk, offset) => putRange(formatContentRange(chunk, offset, sizeBytes), chunk),
      queryOffset: () => putRange(`bytes */${sizeBytes}`),
    });
  },
};
