import type { Context, Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { hash, randomUUID } from 'node:crypto';
import { assertRequest, type FakeDrive, type FakeItem, type FakeUploadSession } from './FakeDrive';
import {
  readChunk,
  readJson,
  sendContent,
  slicePage,
  type FakeProvider,
  type RejectionCodes,
} from './FakeProvider';

const API_PATH = '/api.box.com/2.0';
const UPLOAD_PATH = '/upload.box.com/api/2.0';
const SESSIONS_PATH = `${UPLOAD_PATH}/files/upload_sessions`;
const MIN_SESSION_SIZE_BYTES = 20_000_000;
const PART_SIZE_BYTES = 8 * 1024 * 1024;

const REJECTION_CODES: RejectionCodes = {
  unauthorized: [401, 'unauthorized'],
  notFound: [404, 'not_found'],
  conflict: [409, 'item_name_in_use'],
  quota: [403, 'storage_limit_exceeded'],
  invalidName: [400, 'item_name_invalid'],
  badRequest: [400, 'bad_request'],
  throttled: [429, 'rate_limit_exceeded'],
};

function sendError(
  context: Context,
  status: ContentfulStatusCode,
  code: string,
  message = code,
  conflictingId?: string,
): Response {
  const body = { type: 'error', status, code, message, request_id: randomUUID() };
  const contextInfo = conflictingId && { conflicts: { type: 'file', id: conflictingId } };
  if (status === 429) context.header('Retry-After', '1');
  return context.json({ ...body, context_info: contextInfo }, status);
}

/** A listing has `size` and `modified_at` only when `fields` names them. */
function formatItem(item: FakeItem, fields = 'size,modified_at'): object {
  return {
    type: item.content ? 'file' : 'folder',
    id: item.id,
    etag: '0',
    name: item.name,
    sha1: item.contentHash,
    size: fields.includes('size') ? (item.content?.length ?? 0) : undefined,
    modified_at: fields.includes('modified_at')
      ? item.modifiedAt.replace('Z', '+00:00')
      : undefined,
  };
}

function formatPart(chunk: Buffer, index: number): object {
  return {
    part_id: String(index).padStart(8, '0'),
    offset: index * PART_SIZE_BYTES,
    size: chunk.length,
    sha1: hash('sha1', chunk),
  };
}

function formatSession({ id, totalBytes }: FakeUploadSession): object {
  const url = `https:/${SESSIONS_PATH}/${id}`;
  return {
    type: 'upload_session',
    id,
    part_size: PART_SIZE_BYTES,
    total_parts: Math.ceil(totalBytes / PART_SIZE_BYTES),
    num_parts_processed: 0,
    session_endpoints: {
      upload_part: url,
      abort: url,
      commit: `${url}/commit`,
      list_parts: `${url}/parts`,
    },
  };
}

function hasDigest(context: Context, content: Buffer): boolean {
  return context.req.header('Digest') === `sha=${hash('sha1', content, 'base64')}`;
}

async function handleMultipartUpload(context: Context, drive: FakeDrive): Promise<Response> {
  const form = await context.req.parseBody();
  const { attributes, file } = form;
  assertRequest(
    Object.keys(form).join() === 'attributes,file',
    'part attributes must precede part file',
  );
  assertRequest(
    typeof attributes === 'string' && file instanceof File,
    'part file has no filename',
  );
  const { name, parent } = JSON.parse(attributes) as { name: string; parent: { id: string } };
  const content = Buffer.from(await file.arrayBuffer());
  const expectedSha1 = context.req.header('Content-MD5');
  if (expectedSha1 && expectedSha1 !== hash('sha1', content))
    return sendError(context, 400, 'bad_digest');
  return context.json(
    { total_count: 1, entries: [formatItem(drive.storeItem(parent.id, name, content, 'fail'))] },
    201,
  );
}

function addSessionRoutes(app: Hono, drive: FakeDrive): void {
  app.post(SESSIONS_PATH, async (context) => {
    const {
      folder_id: parentId,
      file_name: name,
      file_size: totalBytes,
    } = await readJson<{ folder_id: string; file_name: string; file_size: number }>(context);
    if (totalBytes < MIN_SESSION_SIZE_BYTES) return sendError(context, 400, 'file_size_too_small');
    drive.checkUpload(parentId, name, totalBytes, 'fail');
    return context.json(formatSession(drive.createSession({ parentId, name, totalBytes })), 201);
  });
  app.put(`${SESSIONS_PATH}/:id`, async (context) => {
    const { chunk, offset, isLast } = await readChunk(context);
    const session = drive.getSession(context.req.param('id'));
    if (!hasDigest(context, chunk)) return sendError(context, 412, 'precondition_failed');
    if (offset < session.receivedBytes)
      return sendError(context, 416, 'range_overlaps_existing_part');
    if (offset > session.receivedBytes || (!isLast && chunk.length !== PART_SIZE_BYTES)) {
      return sendError(context, 416, 'range_mismatch');
    }
    drive.appendChunk(session, chunk);
    return context.json({ part: formatPart(chunk, session.chunks.length - 1) });
  });
  app.get(`${SESSIONS_PATH}/:id/parts`, (context) => {
    const entries = drive.getSession(context.req.param('id')).chunks.map(formatPart);
    return context.json({ entries, total_count: entries.length, offset: 0, limit: 1000 });
  });
  app.delete(`${SESSIONS_PATH}/:id`, (context) => {
    drive.deleteSession(context.req.param('id'));
    return context.body(null, 204);
  });
  app.post(`${SESSIONS_PATH}/:id/commit`, async (context) => {
    const session = drive.getSession(context.req.param('id'));
    const { parts } = await readJson<{ parts: object[] }>(context);
    assertRequest(
      JSON.stringify(parts) === JSON.stringify(session.chunks.map(formatPart)),
      'parts differ from the uploaded parts',
    );
    if (!hasDigest(context, Buffer.concat(session.chunks)))
      return sendError(context, 412, 'precondition_failed');
    drive.deleteSession(session.id);
    return context.json(
      { total_count: 1, entries: [formatItem(drive.commitSession(session))] },
      201,
    );
  });
}

function addItemRoutes(app: Hono, drive: FakeDrive): void {
  app.post(`${API_PATH}/folders`, async (context) => {
    const { name, parent } = await readJson<{ name: string; parent: { id: string } }>(context);
    return context.json(formatItem(drive.storeItem(parent.id, name, null, 'fail')), 201);
  });
  app.get(`${API_PATH}/search`, (context) => {
    const entries = drive.searchFiles(context.req.query('query') ?? '').map((item) => ({
      ...formatItem(item, context.req.query('fields')),
      parent: { type: 'folder', id: item.parentId },
    }));
    return context.json({ type: 'search_results_items', entries, total_count: entries.length });
  });
  app.delete(`${API_PATH}/:type/:id`, (context) => {
    const { type, id } = context.req.param();
    const isFolder = drive.getItem(id).content === null;
    assertRequest(type === (isFolder ? 'folders' : 'files'), `item ${id} is not in ${type}`);
    if (isFolder && context.req.query('recursive') !== 'true' && drive.listChildren(id).length > 0)
      return sendError(context, 400, 'folder_not_empty');
    drive.deleteItem(id, 'trash');
    return context.body(null, 204);
  });
  app.delete(`${API_PATH}/:type/:id/trash`, (context) =>
    drive.trashedItems.delete(context.req.param('id'))
      ? context.body(null, 204)
      : sendError(context, 404, 'not_found'),
  );
}

export const fakeBox: FakeProvider = {
  driveRules: {
    rootId: '0',
    idPrefix: '',
    invalidNamePattern: /[/\\\p{Cc}]|^ | $|^$|^.{256}/u,
    writesPerSecond: 4,
    computeHash: (content) => hash('sha1', content),
  },

  oauthRules: {
    displayName: 'Box',
    authorizationPath: '/account.box.com/api/oauth2/authorize',
    tokenPath: '/api.box.com/oauth2/token',
    revocationPath: '/api.box.com/oauth2/revoke',
    requiredScopes: ['root_readwrite'],
    refreshRotation: 'singleUse',
    isRefreshTokenRequested: () => true,
  },

  formatRejection: (context, { reason, message, itemId }) =>
    sendError(context, ...REJECTION_CODES[reason], message, itemId),

  addRoutes(app, drive, oauth) {
    app.use(`${API_PATH}/*`, oauth.requireBearer).use(`${UPLOAD_PATH}/*`, oauth.requireBearer);
    app.get(`${API_PATH}/folders/:id/items`, (context) => {
      const {
        limit = '100',
        marker = '0',
        usemarker,
        fields = '',
        sort,
        direction,
      } = context.req.query();
      assertRequest(Number(limit) <= 1000, `limit ${limit} is greater than 1000`);
      const children = drive.listIndexedChildren(context.req.param('id'));
      if (sort === 'date')
        children.sort(
          (first, second) => Date.parse(first.modifiedAt) - Date.parse(second.modifiedAt),
        );
      if (direction === 'DESC') children.reverse();
      const { items, nextOffset } = slicePage(children, Number(marker), Number(limit));
      return context.json({
        entries: items.map((item) => formatItem(item, fields)),
        limit: Number(limit),
        total_count: usemarker === 'true' ? undefined : children.length,
        next_marker: usemarker === 'true' ? (nextOffset?.toString() ?? null) : undefined,
      });
    });
    app.get(`${API_PATH}/files/:id`, (context) =>
      context.json(formatItem(drive.getFile(context.req.param('id')), context.req.query('fields'))),
    );
    // The HTTP stack follows this redirect itself, so its target is relative to the fake's origin.
    app.get(`${API_PATH}/files/:id/content`, (context) =>
      context.redirect(`/dl.boxcloud.com/download/${drive.getFile(context.req.param('id')).id}`),
    );
    app.get('/dl.boxcloud.com/download/:id', (context) =>
      sendContent(context, drive.getFile(context.req.param('id')).content),
    );
    app.post(`${UPLOAD_PATH}/files/content`, (context) => handleMultipartUpload(context, drive));
    addSessionRoutes(app, drive);
    addItemRoutes(app, drive);
  },
};
