import type { drive_v3 } from '@googleapis/drive';
import type { Context, Hono } from 'hono';
import { hash } from 'node:crypto';
import { assertRequest, RequestRejectedError, type FakeDrive, type FakeItem } from './FakeDrive';
import {
  readBody,
  readChunk,
  readJson,
  sendContent,
  slicePage,
  type FakeProvider,
  type RejectionCodes,
} from './FakeProvider';

const FILES_PATH = '/www.googleapis.com/drive/v3/files';
const UPLOAD_PATH = '/www.googleapis.com/upload/drive/v3/files';
const CHANGES_PATH = '/www.googleapis.com/drive/v3/changes';
const MAX_MULTIPART_SIZE_BYTES = 5_000_000;
const CHUNK_UNIT_BYTES = 256 * 1024;
const DEFAULT_FIELDS = 'nextPageToken,kind,id,name,mimeType';
/** The service returns short pages regardless of `pageSize`. */
const MAX_PAGE_LENGTH = 460;

const RESOURCE_KEY = '0-fake-resource-key';

const REJECTION_CODES: RejectionCodes = {
  unauthorized: [401, 'authError'],
  notFound: [404, 'notFound'],
  conflict: [409, 'duplicate'],
  quota: [403, 'storageQuotaExceeded'],
  invalidName: [400, 'invalid'],
  badRequest: [400, 'badRequest'],
  throttled: [403, 'userRateLimitExceeded'],
};

function listRequestedFields(context: Context): string[] {
  return (context.req.query('fields') ?? DEFAULT_FIELDS).split(/\W+/);
}

/** A link-shared item does not exist for a request without its resource key. */
function resolveId(context: Context, drive: FakeDrive, id: string): string {
  const hasKey = context.req.header('X-Goog-Drive-Resource-Keys') === `${id}/${RESOURCE_KEY}`;
  if (drive.isSharedItem(id) && !hasKey) throw new RequestRejectedError('notFound');
  return id;
}

/** My Drive holds only a shortcut to a shared item. */
function formatShortcut({ id, name, mimeType }: drive_v3.Schema$File): drive_v3.Schema$File {
  return {
    id: `shortcut-${id}`,
    name,
    mimeType: 'application/vnd.google-apps.shortcut',
    shortcutDetails: { targetId: id!, targetMimeType: mimeType!, targetResourceKey: RESOURCE_KEY },
  };
}

function formatItem(item: FakeItem, fields: string[]): drive_v3.Schema$File {
  const fileType = /\.pdf$/i.test(item.name) ? 'application/pdf' : 'text/plain';
  const file: drive_v3.Schema$File = {
    kind: 'drive#file',
    id: item.id,
    name: item.name,
    mimeType: item.content ? fileType : 'application/vnd.google-apps.folder',
    size: item.content?.length.toString(),
    modifiedTime: item.modifiedAt,
    parents: [item.parentId],
    md5Checksum: item.contentHash,
    resourceKey: item.isShared ? RESOURCE_KEY : undefined,
  };
  return Object.fromEntries(Object.entries(file).filter(([field]) => fields.includes(field)));
}

function listFiles(context: Context, drive: FakeDrive): drive_v3.Schema$FileList {
  const { q: query = '', pageSize = '100', pageToken = '0' } = context.req.query();
  const fields = listRequestedFields(context);
  const words = /^name contains '([^']+)' and 'me' in owners and trashed=false$/.exec(query)?.[1];
  if (words) return { files: drive.searchFiles(words).map((item) => formatItem(item, fields)) };
  const parentId = /^'([^']+)' in parents and trashed ?= ?false$/.exec(query)?.[1];
  assertRequest(parentId, `q "${query}" is not supported`);
  assertRequest(Number(pageSize) <= 1000, `pageSize ${pageSize} is greater than 1000`);
  const { items, nextOffset } = slicePage(
    drive.listIndexedChildren(resolveId(context, drive, parentId)),
    Number(pageToken),
    Math.min(Number(pageSize), MAX_PAGE_LENGTH),
  );
  return {
    files: items.map((item) =>
      item.isShared && parentId === drive.rootId
        ? formatShortcut(formatItem(item, fields))
        : formatItem(item, fields),
    ),
    nextPageToken: fields.includes('nextPageToken') ? nextOffset?.toString() : undefined,
  };
}

async function handleMultipartUpload(context: Context, drive: FakeDrive): Promise<Response> {
  const boundary = /^multipart\/related; boundary=(.+)$/.exec(
    context.req.header('Content-Type') ?? '',
  )?.[1];
  assertRequest(boundary, 'Content-Type is not multipart/related');
  const [metadata, content] = (await readBody(context))
    .toString('latin1')
    .split(`--${boundary}`)
    .slice(1, 3)
    .map((part) => Buffer.from(part.slice(part.indexOf('\r\n\r\n') + 4, -2), 'latin1'));
  assertRequest(
    content.length <= MAX_MULTIPART_SIZE_BYTES,
    `content of ${content.length} bytes needs a resumable upload`,
  );
  const { id, name, parents } = JSON.parse(metadata.toString()) as drive_v3.Schema$File;
  const item = drive.storeItem(
    parents?.[0] ?? drive.rootId,
    name ?? 'Untitled',
    content,
    'duplicate',
    id ?? undefined,
  );
  return context.json(formatItem(item, listRequestedFields(context)));
}

async function handleSessionStart(context: Context, drive: FakeDrive): Promise<Response> {
  const metadata = await readJson<drive_v3.Schema$File>(context);
  const parentId = resolveId(context, drive, metadata.parents?.[0] ?? drive.rootId);
  const name = metadata.name ?? 'Untitled';
  drive.checkUpload(
    parentId,
    name,
    Number(context.req.header('X-Upload-Content-Length') ?? 0),
    'duplicate',
  );
  const { id } = drive.createSession({ parentId, name, conflictMode: 'duplicate' });
  context.header('Location', `https:/${UPLOAD_PATH}?uploadType=resumable&upload_id=${id}`);
  return context.body(null, 200);
}

async function handleSessionChunk(context: Context, drive: FakeDrive): Promise<Response> {
  const session = drive.getSession(context.req.query('upload_id') ?? '');
  if (!session.committedItem && !context.req.header('Content-Range')?.startsWith('bytes */')) {
    const { chunk, offset, isLast } = await readChunk(context);
    assertRequest(
      offset === session.receivedBytes,
      `offset ${offset} is not ${session.receivedBytes}`,
    );
    assertRequest(
      isLast || chunk.length % CHUNK_UNIT_BYTES === 0,
      `chunk length ${chunk.length} is not a multiple of 256 KiB`,
    );
    // The service may keep only a prefix of a chunk, so a client must follow `Range`.
    const isTruncated = !isLast && chunk.length > CHUNK_UNIT_BYTES && session.chunks.length === 1;
    drive.appendChunk(session, isTruncated ? chunk.subarray(0, -CHUNK_UNIT_BYTES) : chunk);
    if (isLast) drive.commitSession(session);
  }
  if (session.committedItem)
    return context.json(formatItem(session.committedItem, listRequestedFields(context)));
  if (session.receivedBytes > 0) context.header('Range', `bytes=0-${session.receivedBytes - 1}`);
  return context.body(null, 308);
}

function listChanges(context: Context, drive: FakeDrive): drive_v3.Schema$ChangeList {
  const page = drive.changeLog.readPage(Number(context.req.query('pageToken')));
  assertRequest(page, 'pageToken is invalid');
  const fields = listRequestedFields(context);
  return {
    changes: page.changes.map(({ item, type }) => ({
      fileId: item.id,
      removed: type === 'erase',
      file:
        type === 'erase' ? undefined : { ...formatItem(item, fields), trashed: type === 'trash' },
    })),
    [page.hasMore ? 'nextPageToken' : 'newStartPageToken']: String(page.position),
  };
}

function addItemRoutes(app: Hono, drive: FakeDrive): void {
  app.get(`${FILES_PATH}/generateIds`, (context) => {
    const length = Number(context.req.query('count') ?? 10);
    const ids = Array.from({ length }, () => drive.createItemId());
    return context.json({ ids } satisfies drive_v3.Schema$GeneratedIds);
  });
  app.post(FILES_PATH, async (context) => {
    const { id, name, parents, mimeType } = await readJson<drive_v3.Schema$File>(context);
    assertRequest(mimeType?.endsWith('.folder'), `mimeType ${mimeType} is not supported`);
    const parentId = parents?.[0] ?? drive.rootId;
    const folder = drive.storeItem(parentId, name!, null, 'duplicate', id ?? undefined);
    return context.json(formatItem(folder, listRequestedFields(context)));
  });
  app.delete(`${FILES_PATH}/:id`, (context) => {
    drive.deleteItem(context.req.param('id'), 'erase');
    return context.body(null, 204);
  });
  app.get(`${CHANGES_PATH}/startPageToken`, (context) => {
    const startPageToken = String(drive.changeLog.latestPosition);
    return context.json({ startPageToken } satisfies drive_v3.Schema$StartPageToken);
  });
  app.get(CHANGES_PATH, (context) => context.json(listChanges(context, drive)));
}

export const fakeGoogleDrive: FakeProvider = {
  driveRules: {
    rootId: 'root',
    idPrefix: '1Ab-',
    invalidNamePattern: /^$/,
    writesPerSecond: 2,
    computeHash: (content) => hash('md5', content),
  },

  oauthRules: {
    displayName: 'Google Drive',
    authorizationPath: '/accounts.google.com/o/oauth2/v2/auth',
    tokenPath: '/oauth2.googleapis.com/token',
    requiredScopes: ['https://www.googleapis.com/auth/drive'],
    refreshRotation: 'none',
    isRefreshTokenRequested: () => true,
  },

  formatRejection(context, { reason: rejectionReason, message }) {
    const [code, reason] = REJECTION_CODES[rejectionReason];
    return context.json(
      { error: { code, message, errors: [{ domain: 'global', reason, message }] } },
      code,
    );
  },

  addRoutes(app, drive, oauth) {
    app.use('/www.googleapis.com/*', oauth.requireBearer);
    addItemRoutes(app, drive);
    app.get(FILES_PATH, (context) => context.json(listFiles(context, drive)));
    app.get(`${FILES_PATH}/:id`, (context) => {
      const file = drive.getFile(resolveId(context, drive, context.req.param('id')));
      if (context.req.query('alt') === 'media') return sendContent(context, file.content);
      return context.json(formatItem(file, listRequestedFields(context)));
    });
    app.post(UPLOAD_PATH, (context) =>
      context.req.query('uploadType') === 'resumable'
        ? handleSessionStart(context, drive)
        : handleMultipartUpload(context, drive),
    );
    app.put(UPLOAD_PATH, (context) => handleSessionChunk(context, drive));
  },
};
