import * as z from 'zod/mini';
import type { CloudEntry } from '../CloudDrive';
import { encodeHex } from '../encoding';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import { createReplyError, parseReply, tryParseReply } from '../http/reply';
import { getFileKind, type DriveProtocol } from './DriveProtocol';
import { runWithReader, visitBlocks } from './fileBlocks';
import { sendChunks } from './sendChunks';

const API_URL = 'https://api.dropboxapi.com/2';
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
const deletionSchema = z.object({ '.tag': z.literal('deleted') });
const listingSchema = z.object({
  entries: z.array(z.union([deletionSchema, metadataSchema])),
  cursor: z.string(),
  has_more: z.boolean(),
});
const sessionSchema = z.object({ session_id: z.string() });
const incorrectOffsetSchema = z.object({ error: z.object({ correct_offset: z.number() }) });

function toEntry(metadata: z.infer<typeof metadataSchema>): CloudEntry {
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

function buildRpcRequest(route: string, json: object, signal?: AbortSignal): HttpRequest {
  return { url: `${API_URL}/files/${route}`, method: 'POST', json, signal };
}

/** The argument travels in a header, which must be ASCII. */
function buildContentRequest(route: string, argument: object): HttpRequest {
  const header = JSON.stringify(argument).replace(
    /[\u007f-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return {
    url: `https://content.dropboxapi.com/2/files/${route}`,
    method: 'POST',
    headers: { 'Dropbox-API-Arg': header },
  };
}

export const dropboxProtocol: DriveProtocol = {
  oauth: {
    authorizationUrl: 'https://www.dropbox.com/oauth2/authorize',
    tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
    revocation: { url: `${API_URL}/auth/token/revoke`, style: 'bearer' },
    scopes: ['files.metadata.read', 'files.content.read', 'files.content.write'],
    usesPkce: true,
    extraParameters: { token_access_type: 'offline' },
  },
  rootFolderId: '',
  forbiddenNamePattern: /[/\\\p{Cc}]/gu,

  async listPage(http, folderId, cursor, signal) {
    const request = cursor
      ? buildRpcRequest('list_folder/continue', { cursor }, signal)
      : buildRpcRequest('list_folder', { path: folderId, limit: 2000 }, signal);
    const page = parseReply(await http.sendRequest(request), listingSchema);
    return {
      entries: page.entries.filter((entry) => 'id' in entry).map(toEntry),
      nextCursor: page.has_more ? page.cursor : null,
    };
  },

  async getFile(http, fileId, signal) {
    const reply = await http.sendRequest(buildRpcRequest('get_metadata', { path: fileId }, signal));
    return {
      ...toEntry(parseReply(reply, metadataSchema)),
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
    return encodeHex(await digestBytes('SHA-256', Uint8Array.from(blockDigests)));
  },

  async uploadFile({ http }, upload) {
    const { reader, folderId, name, signal } = upload;
    const buildSessionRequest = (
      step: string,
      argument: object,
      body: Uint8Array | string = '',
    ): HttpRequest => ({
      ...buildContentRequest(`upload_session/${step}`, argument),
      body,
      signal,
    });
    const session = parseReply(
      await http.sendRequest(buildSessionRequest('start', {})),
      sessionSchema,
    );
    await sendChunks(http, upload, {
      chunkUnitBytes: 256 * 1024,
      async sendChunk(chunk, offset) {
        const request = buildSessionRequest('append_v2', { cursor: { ...session, offset } }, chunk);
        const reply = await http.sendRequestOnce({ ...request, acceptedStatus: 409 });
        if (reply.status !== 409) return offset + chunk.length;
        const correction = tryParseReply(reply, incorrectOffsetSchema);
        if (!correction) throw createReplyError(reply);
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
