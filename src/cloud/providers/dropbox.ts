import { toHex } from '@exodus/bytes/hex.js';
import * as z from 'zod/mini';
import type { CloudEntry } from '../CloudDrive';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import type { HttpClient } from '../http/HttpClient';
import { createResponseError, parseResponse, tryParseResponse } from '../http/response';
import { getFileKind, type DriveProtocol } from './DriveProtocol';
import { runWithReader, visitBlocks } from './fileBlocks';
import { sendChunks } from './sendChunks';

export const API_URL = 'https://api.dropboxapi.com/2';
export const CONTENT_URL = 'https://content.dropboxapi.com/2';
const HASH_BLOCK_SIZE_BYTES = 4 * 1024 * 1024;

const metadataSchema = z.object({
  '.tag': z.string(),
  id: z.string(),
  name: z.string(),
  size: z.optional(z.number()),
  server_modified: z.optional(z.string()),
  content_hash: z.optional(z.string()),
  is_downloadable: z.optional(z.boolean()),
});
/** A later page reports an entry that was deleted during the listing, without an ID. */
const deletionSchema = z.object({ '.tag': z.literal('deleted'), name: z.optional(z.string()) });
export const listingSchema = z.object({
  entries: z.array(z.union([deletionSchema, metadataSchema])),
  cursor: z.string(),
  has_more: z.boolean(),
});
const accountSchema = z.object({ root_info: z.object({ root_namespace_id: z.string() }) });
const sessionSchema = z.object({ session_id: z.string() });
const incorrectOffsetSchema = z.object({ error: z.object({ correct_offset: z.number() }) });

export function convertToEntry(metadata: z.infer<typeof metadataSchema>): CloudEntry {
  const { id, name } = metadata;
  if (metadata['.tag'] === 'folder') return { id, name, kind: 'folder' };
  return {
    id,
    name,
    kind: metadata.is_downloadable === false ? 'other' : getFileKind(name),
    sizeBytes: metadata.size,
    modifiedTime: metadata.server_modified,
    contentHash: metadata.content_hash,
  };
}

/** A header must be ASCII. */
export function encodeHeader(argument: object): string {
  return JSON.stringify(argument).replace(
    /[\u007f-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

type BuildRequest = (route: string, argument: object) => HttpRequest;

/** Requests name the account's root namespace. The default one omits a team's folders. */
async function createRequestBuilder(
  http: HttpClient,
  signal: AbortSignal | undefined,
): Promise<Record<'buildRpcRequest' | 'buildContentRequest', BuildRequest>> {
  const url = `${API_URL}/users/get_current_account`;
  const response = await http.sendRequest({ url, method: 'POST', json: null, signal });
  const root = parseResponse(response, accountSchema).root_info.root_namespace_id;
  const headers = { 'Dropbox-API-Path-Root': encodeHeader({ '.tag': 'root', root }) };
  return {
    buildRpcRequest: (route, json) => ({
      url: `${API_URL}/files/${route}`,
      method: 'POST',
      headers,
      json,
      signal,
    }),
    buildContentRequest: (route, argument) => ({
      url: `${CONTENT_URL}/files/${route}`,
      headers: { ...headers, 'Dropbox-API-Arg': encodeHeader(argument) },
      signal,
    }),
  };
}

export const dropboxProtocol: DriveProtocol = {
  oauth: {
    authorizationUrl: 'https://www.dropbox.com/oauth2/authorize',
    tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
    revocation: { url: `${API_URL}/auth/token/revoke`, style: 'bearer' },
    scopes: [
      'account_info.read',
      'files.metadata.read',
      'files.content.read',
      'files.content.write',
    ],
    usesPkce: true,
    extraParameters: { token_access_type: 'offline' },
  },
  rootFolderId: '',
  forbiddenNamePattern: /[/\\\p{Cc}]/gu,

  async listPage(http, folderId, cursor, signal) {
    const { buildRpcRequest } = await createRequestBuilder(http, signal);
    const request = cursor
      ? buildRpcRequest('list_folder/continue', { cursor })
      : buildRpcRequest('list_folder', { path: folderId, limit: 2000 });
    const page = parseResponse(await http.sendRequest(request), listingSchema);
    return {
      entries: page.entries.filter((entry) => 'id' in entry).map(convertToEntry),
      nextCursor: page.has_more ? page.cursor : null,
    };
  },

  async getFile(http, fileId, signal) {
    const { buildRpcRequest, buildContentRequest } = await createRequestBuilder(http, signal);
    const response = await http.sendRequest(buildRpcRequest('get_metadata', { path: fileId }));
    return {
      ...convertToEntry(parseResponse(response, metadataSchema)),
      // A GET, because iOS can give a POST without a body a content type that Dropbox rejects.
      contentRequest: buildContentRequest('download', { path: fileId }),
    };
  },

  async computeContentHash({ fileSystem, digestBytes }, path) {
    const blockDigests: number[] = [];
    await runWithReader(fileSystem, path, (reader) =>
      visitBlocks(reader, HASH_BLOCK_SIZE_BYTES, async (block) => {
        blockDigests.push(...(await digestBytes('SHA-256', block)));
      }),
    );
    return toHex(await digestBytes('SHA-256', Uint8Array.from(blockDigests)));
  },

  async uploadFile({ http }, upload) {
    const { reader, folderId, name, signal } = upload;
    const { buildContentRequest } = await createRequestBuilder(http, signal);
    const buildSessionRequest = (
      step: string,
      argument: object,
      body: Uint8Array | string = '',
    ): HttpRequest => ({
      ...buildContentRequest(`upload_session/${step}`, argument),
      method: 'POST',
      body,
    });
    const session = parseResponse(
      await http.sendRequest(buildSessionRequest('start', {})),
      sessionSchema,
    );
    await sendChunks(http, upload, {
      chunkUnitBytes: 256 * 1024,
      async sendChunk(chunk, offset) {
        const request = buildSessionRequest('append_v2', { cursor: { ...session, offset } }, chunk);
        const response = await http.sendRequestOnce({ ...request, acceptedStatuses: [409] });
        if (response.status !== 409) return offset + chunk.length;
        const correction = tryParseResponse(response, incorrectOffsetSchema);
        if (!correction) throw createResponseError(response);
        return correction.error.correct_offset;
      },
    });
    await http.sendRequest(
      buildSessionRequest('finish', {
        cursor: { ...session, offset: reader.sizeBytes },
        commit: { path: `${folderId}/${name}`, mode: 'add', autorename: false },
      }),
    );
  },
};
