import { toBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import * as z from 'zod/mini';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import { parseResponse } from '../http/response';
import type { ProtocolContext, Upload } from './DriveProtocol';
import { visitBlocks } from './fileBlocks';
import { buildBodyOptions, buildMultipartBody } from './requestBodies';
import { discardSession, formatContentRange } from './sendChunks';

const UPLOAD_URL = 'https://upload.box.com/api/2.0/files';
/** Box rejects an upload session for a smaller file. */
const MIN_SESSION_SIZE_BYTES = 20_000_000;

/** Box can take minutes to process the parts of a large file. */
const MAX_COMMIT_RETRY_COUNT = 40;

const sessionSchema = z.object({
  part_size: z.number().check(z.positive()),
  session_endpoints: z.object({
    upload_part: z.string(),
    list_parts: z.string(),
    commit: z.string(),
    abort: z.string(),
  }),
});
const partListSchema = z.object({ entries: z.array(z.unknown()) });

export async function buildBoxUploadRequest(upload: Upload): Promise<HttpRequest> {
  const { reader, name, folderId, contentHash, signal } = upload;
  // A file cannot contain its own hash.
  const boundary = contentHash;
  const body = await buildMultipartBody(boundary, reader, {
    metadata: { name, parent: { id: folderId } },
    metadataHeader: 'Content-Disposition: form-data; name="attributes"',
    contentHeaders: ['Content-Disposition: form-data; name="file"; filename="upload"'],
  });
  return {
    url: `${UPLOAD_URL}/content`,
    method: 'POST',
    // Despite its name, Box's `Content-MD5` holds a SHA-1.
    headers: {
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
      'Content-MD5': contentHash,
    },
    ...buildBodyOptions(body),
    signal,
  };
}

async function uploadInParts(
  { http, digestBytes }: ProtocolContext,
  { reader, contentHash, signal, onProgress }: Upload,
  { part_size: partSizeBytes, session_endpoints: endpoints }: z.infer<typeof sessionSchema>,
): Promise<void> {
  await visitBlocks(reader, partSizeBytes, async (part, offset) => {
    await http.sendRequest({
      url: endpoints.upload_part,
      method: 'PUT',
      headers: {
        'Content-Range': formatContentRange(part, offset, reader.sizeBytes),
        Digest: `sha=${toBase64(await digestBytes('SHA-1', part))}`,
      },
      ...buildBodyOptions(part),
      signal,
      // The part arrived earlier, but its response was lost.
      acceptedStatuses: [416],
    });
    onProgress?.((offset + part.length) / reader.sizeBytes);
  });
  async function commitParts(): Promise<void> {
    const partListResponse = await http.sendRequest({
      url: `${endpoints.list_parts}?limit=1000`,
      signal,
    });
    await http.sendRequestOnce({
      url: endpoints.commit,
      method: 'POST',
      headers: { Digest: `sha=${toBase64(fromHex(contentHash))}` },
      json: { parts: parseResponse(partListResponse, partListSchema).entries },
      signal,
    });
  }
  await http.runWithRetries(commitParts, { signal, maxRetryCount: MAX_COMMIT_RETRY_COUNT });
}

export async function uploadToBox(context: ProtocolContext, upload: Upload): Promise<void> {
  const { reader, name, folderId, signal } = upload;
  if (reader.sizeBytes < MIN_SESSION_SIZE_BYTES) {
    await context.http.sendRequest(await buildBoxUploadRequest(upload));
    return;
  }
  const response = await context.http.sendRequest({
    url: `${UPLOAD_URL}/upload_sessions`,
    method: 'POST',
    json: { folder_id: folderId, file_size: reader.sizeBytes, file_name: name },
    signal,
  });
  const session = parseResponse(response, sessionSchema);
  try {
    await uploadInParts(context, upload, session);
  } catch (error) {
    discardSession(context.http, { url: session.session_endpoints.abort });
    throw error;
  }
}
