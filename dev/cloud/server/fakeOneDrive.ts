import type { DriveItem, UploadSession } from '@microsoft/microsoft-graph-types';
import type { Context, Hono } from 'hono';
import {
  assertRequest,
  RequestRejectedError,
  type ConflictMode,
  type FakeDrive,
  type FakeItem,
  type FakeUploadSession,
} from './FakeDrive';
import {
  readBody,
  readChunk,
  readJson,
  sendContent,
  slicePage,
  type FakeProvider,
  type RejectionCodes,
} from './FakeProvider';

const GRAPH_PATH = '/graph.microsoft.com/v1.0';
const SHAREPOINT_PATH = '/example-my.sharepoint.com';
const ITEM_PATH_PATTERN = /\/(?:me\/drive|drives\/(\w+))\/(?:items\/)?([^/:]+)(.*)$/;
/** Serves pre-authenticated URLs. */
const CONTENT_PATH = '/my.microsoftpersonalcontent.com';
const CONFLICT_PARAMETER = '@microsoft.graph.conflictBehavior';
const MAX_SIMPLE_UPLOAD_BYTES = 4_000_000;
const CHUNK_UNIT_BYTES = 320 * 1024;

const REJECTION_CODES: RejectionCodes = {
  unauthorized: [401, 'InvalidAuthenticationToken'],
  notFound: [404, 'itemNotFound'],
  conflict: [409, 'nameAlreadyExists'],
  quota: [507, 'quotaLimitReached'],
  invalidName: [400, 'invalidRequest'],
  badRequest: [400, 'invalidRequest'],
  throttled: [503, 'activityLimitReached'],
};

function getDriveId(isShared: boolean): string {
  return isShared ? 'shared' : 'own';
}

/** An item is found only in the drive that holds it. `suffix` is the path after its ID. */
function parseItemPath(context: Context, drive: FakeDrive): { id: string; suffix: string } {
  const match = ITEM_PATH_PATTERN.exec(new URL(context.req.url).pathname);
  assertRequest(match, `path ${context.req.path} is not supported`);
  const [, driveId = getDriveId(false), encodedId, suffix] = match;
  const id = decodeURIComponent(encodedId);
  if (driveId !== getDriveId(drive.isSharedItem(id))) throw new RequestRejectedError('notFound');
  return { id, suffix };
}

function formatItem({
  id,
  name,
  content,
  contentHash,
  modifiedAt,
  parentId,
  isShared,
}: FakeItem): DriveItem {
  const item: DriveItem = {
    id,
    name,
    size: content?.length ?? 0,
    lastModifiedDateTime: modifiedAt,
    parentReference: { id: parentId, driveId: getDriveId(isShared) },
  };
  return content
    ? { ...item, file: { hashes: { quickXorHash: contentHash } } }
    : { ...item, folder: {} };
}

function formatSession({ receivedBytes }: FakeUploadSession): UploadSession {
  return {
    expirationDateTime: new Date(Date.now() + 3_600_000).toISOString(),
    nextExpectedRanges: [`${receivedBytes}-`],
  };
}

/** Uses a big integer as the register, so it shares no arithmetic with the client's version. */
function computeQuickXorHash(content: Buffer): string {
  const columns = new Uint8Array(160);
  for (let index = 0; index < content.length; index++) columns[index % 160] ^= content[index];
  let register = BigInt(content.length) << 96n;
  columns.forEach((byte, index) => {
    const shiftedByte = BigInt(byte) << BigInt((11 * index) % 160);
    register ^= BigInt.asUintN(160, shiftedByte) | (shiftedByte >> 160n);
  });
  return Buffer.from(register.toString(16).padStart(40, '0'), 'hex').reverse().toString('base64');
}

function listChildren(context: Context, drive: FakeDrive, parentId: string): Response {
  const { $top: top = '200', $skiptoken: skipToken = '0' } = context.req.query();
  const { items, nextOffset } = slicePage(
    drive.listIndexedChildren(parentId),
    Number(skipToken),
    Math.min(Number(top), 1000),
  );
  return context.json({
    value: items.map(formatItem),
    '@odata.nextLink':
      nextOffset === null
        ? undefined
        : `https:/${context.req.path}?$top=${top}&$skiptoken=${nextOffset}`,
  });
}

/** Only the root has a delta, and a deleted item has no name, as on an older work drive. */
function readDelta(context: Context, drive: FakeDrive): Response {
  const token = context.req.query('token');
  const page =
    token === 'latest'
      ? { changes: [], position: drive.changeLog.latestPosition, hasMore: false }
      : drive.changeLog.readPage(Number(token));
  if (!page) return context.json({ error: { code: 'resyncRequired' } }, 410);
  return context.json({
    value: page.changes.map(({ item, isRemoval }): DriveItem =>
      isRemoval ? { id: item.id, deleted: { state: 'deleted' } } : formatItem(item),
    ),
    [page.hasMore ? '@odata.nextLink' : '@odata.deltaLink']:
      `https:/${context.req.path}?token=${page.position}`,
  });
}

function addItemRoutes(app: Hono, drive: FakeDrive): void {
  app.get(`${GRAPH_PATH}/me/drive/root/delta`, (context) => readDelta(context, drive));
  app.post(`${GRAPH_PATH}/me/drive/root/children`, async (context) => {
    const body = await readJson<{ name: string; [CONFLICT_PARAMETER]?: ConflictMode }>(context);
    const mode = body[CONFLICT_PARAMETER] ?? 'fail';
    return context.json(formatItem(drive.storeItem(drive.rootId, body.name, null, mode)), 201);
  });
  app.put(`${GRAPH_PATH}/*`, async (context) => {
    const { id: parentId, suffix } = parseItemPath(context, drive);
    const name = /^:\/([^/:]+):\/content$/.exec(suffix)?.[1];
    assertRequest(name, `path suffix ${suffix} is not supported`);
    const content = await readBody(context);
    assertRequest(
      content.length <= MAX_SIMPLE_UPLOAD_BYTES,
      `content of ${content.length} bytes needs an upload session`,
    );
    const mode = (context.req.query(CONFLICT_PARAMETER) ?? 'replace') as ConflictMode;
    return context.json(formatItem(drive.storeItem(parentId, name, content, mode)), 201);
  });
  app.post(`${GRAPH_PATH}/drives/:driveId/items/:id/permanentDelete`, (context) => {
    if (drive.accountType === 'work') return context.json({ error: { code: 'notAllowed' } }, 403);
    drive.deleteItem(parseItemPath(context, drive).id, 'erase');
    return context.body(null, 204);
  });
  app.delete(`${GRAPH_PATH}/*`, (context) => {
    drive.deleteItem(parseItemPath(context, drive).id, 'trash');
    return context.body(null, 204);
  });
}

function addUploadRoutes(app: Hono, drive: FakeDrive): void {
  app.post(`${GRAPH_PATH}/*`, async (context) => {
    const { id: parentId, suffix } = parseItemPath(context, drive);
    const match = /^:\/([^/:]+):\/createUploadSession$/.exec(suffix);
    assertRequest(match, `path suffix ${suffix} is not supported`);
    const name = decodeURIComponent(match[1]);
    const { item } = await readJson<{ item?: Record<string, ConflictMode> }>(context);
    const conflictMode = item?.[CONFLICT_PARAMETER] ?? 'fail';
    drive.checkUpload(parentId, name, 0, conflictMode);
    const session = drive.createSession({ parentId, name, conflictMode });
    const hostPath = drive.accountType === 'work' ? SHAREPOINT_PATH : CONTENT_PATH;
    const uploadUrl = `https:/${hostPath}/upload/${session.id}`;
    return context.json({ ...formatSession(session), uploadUrl });
  });
  for (const hostPath of [CONTENT_PATH, SHAREPOINT_PATH])
    addSessionRoutes(app.basePath(hostPath), drive);
}

function addSessionRoutes(app: Hono, drive: FakeDrive): void {
  app.get('/upload/:id', (context) =>
    context.json(formatSession(drive.getSession(context.req.param('id')))),
  );
  app.delete('/upload/:id', (context) => {
    drive.deleteSession(context.req.param('id'));
    return context.body(null, 204);
  });
  app.put('/upload/:id', async (context) => {
    const { chunk, offset, isLast } = await readChunk(context);
    const session = drive.getSession(context.req.param('id'));
    if (offset !== session.receivedBytes) {
      return context.json(
        { error: { code: 'invalidRange', message: `offset ${offset} is not expected` } },
        416,
      );
    }
    assertRequest(
      isLast || chunk.length % CHUNK_UNIT_BYTES === 0,
      `chunk length ${chunk.length} is not a multiple of 320 KiB`,
    );
    drive.appendChunk(session, chunk);
    if (!isLast) return context.json(formatSession(session), 202);
    drive.deleteSession(session.id);
    return context.json(formatItem(drive.commitSession(session)), 201);
  });
}

export const fakeOneDrive: FakeProvider = {
  driveRules: {
    rootId: 'root',
    idPrefix: 'A1B2C3!',
    invalidNamePattern: /["*:<>?/\\|\p{Cc}]|^[ ~]|[ .]$|^.{256}/u,
    writesPerSecond: 10,
    computeHash: computeQuickXorHash,
  },

  oauthRules: {
    displayName: 'OneDrive',
    authorizationPath: '/login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenPath: '/login.microsoftonline.com/common/oauth2/v2.0/token',
    requiredScopes: ['Files.ReadWrite.All'],
    refreshRotation: 'reusable',
    isRefreshTokenRequested: ({ scope = '' }) => scope.split(' ').includes('offline_access'),
  },

  formatRejection(context, { reason, message }) {
    const [status, code] = REJECTION_CODES[reason];
    return context.json({ error: { code, message } }, status);
  },

  addRoutes(app, drive, oauth) {
    app.use(`${GRAPH_PATH}/*`, oauth.requireBearer);
    app.use(`${CONTENT_PATH}/*`, (context, next) => {
      if (context.req.header('Authorization')) throw new RequestRejectedError('unauthorized');
      return next();
    });
    app.use(`${SHAREPOINT_PATH}/*`, (context, next) => {
      oauth.getBearerGrant(context, `https:/${SHAREPOINT_PATH}`);
      return next();
    });
    addItemRoutes(app, drive);
    app.get(`${GRAPH_PATH}/*`, (context) => {
      const { id, suffix } = parseItemPath(context, drive);
      if (suffix === '/children') return listChildren(context, drive, id);
      const query = /^\/search\(q='(.+)'\)$/.exec(decodeURIComponent(suffix))?.[1];
      if (query) return context.json({ value: drive.searchFiles(query).map(formatItem) });
      if (suffix.startsWith(':/'))
        return context.json(formatItem(drive.getChild(id, suffix.slice(2))));
      const file = drive.getFile(id);
      if (suffix === '/contentStream') return sendContent(context, file.content);
      const downloadPath =
        drive.accountType === 'work'
          ? `${context.req.path}/contentStream`
          : `${CONTENT_PATH}/download/${id}`;
      return context.json({
        ...formatItem(file),
        '@microsoft.graph.downloadUrl': `https:/${downloadPath}`,
      });
    });
    app.get(`${CONTENT_PATH}/download/:id`, (context) =>
      sendContent(context, drive.getFile(context.req.param('id')).content),
    );
    addUploadRoutes(app, drive);
  },
};
