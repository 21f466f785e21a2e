import type { DriveItem, UploadSession } from '@microsoft/microsoft-graph-types';
import type { Context, Hono } from 'hono';
import {
  assertRequest,
  RefusalError,
  type ConflictMode,
  type FakeDrive,
  type FakeItem,
  type FakeUploadSession,
} from './FakeDrive';
import {
  readChunk,
  readJson,
  sendContent,
  slicePage,
  type FakeProvider,
  type RefusalCodes,
} from './FakeProvider';

const DRIVE_PATH = '/graph.microsoft.com/v1.0/me/drive';
/** Serves pre-authenticated URLs. */
const CONTENT_PATH = '/my.microsoftpersonalcontent.com';
const CHUNK_UNIT_BYTES = 320 * 1024;

const REFUSAL_CODES: RefusalCodes = {
  unauthorized: [401, 'InvalidAuthenticationToken'],
  notFound: [404, 'itemNotFound'],
  conflict: [409, 'nameAlreadyExists'],
  quota: [507, 'quotaLimitReached'],
  invalidName: [400, 'invalidRequest'],
  badRequest: [400, 'invalidRequest'],
  throttled: [503, 'activityLimitReached'],
};

function formatItem({ id, name, content, contentHash, modifiedAt, parentId }: FakeItem): DriveItem {
  const item: DriveItem = {
    id,
    name,
    size: content?.length ?? 0,
    lastModifiedDateTime: modifiedAt,
    parentReference: { id: parentId },
  };
  return content
    ? { ...item, file: { hashes: { quickXorHash: contentHash } } }
    : { ...item, folder: {} };
}

function formatSession({ id, receivedBytes }: FakeUploadSession): UploadSession {
  return {
    uploadUrl: `https:/${CONTENT_PATH}/upload/${id}`,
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
    drive.listChildren(parentId),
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

function addUploadRoutes(app: Hono, drive: FakeDrive): void {
  app.post(`${DRIVE_PATH}/*`, async (context) => {
    const match = /\/drive\/(?:items\/)?([^/:]+):\/([^/:]+):\/createUploadSession$/.exec(
      new URL(context.req.url).pathname,
    );
    assertRequest(match, `path ${context.req.path} is not supported`);
    const [parentId, name] = match.slice(1).map(decodeURIComponent);
    const { item } = await readJson<{ item?: Record<string, ConflictMode> }>(context);
    const conflictMode = item?.['@microsoft.graph.conflictBehavior'] ?? 'fail';
    drive.checkUpload(parentId, name, 0, conflictMode);
    return context.json(formatSession(drive.createSession({ parentId, name, conflictMode })));
  });
  app.get(`${CONTENT_PATH}/upload/:id`, (context) =>
    context.json(formatSession(drive.getSession(context.req.param('id')))),
  );
  app.delete(`${CONTENT_PATH}/upload/:id`, (context) => {
    drive.deleteSession(context.req.param('id'));
    return context.body(null, 204);
  });
  app.put(`${CONTENT_PATH}/upload/:id`, async (context) => {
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
    if (!isLast) return context.json({ ...formatSession(session), uploadUrl: undefined }, 202);
    drive.deleteSession(session.id);
    return context.json(formatItem(drive.commitSession(session)), 201);
  });
}

export const fakeOneDrive: FakeProvider = {
  driveRules: {
    rootId: 'root',
    idPrefix: 'A1B2C3!',
    invalidNamePattern: /["*:<>?/\\|\p{Cc}]|^[ ~]|[ .]$|^.{256}/u,
    computeHash: computeQuickXorHash,
  },

  oauthRules: {
    displayName: 'OneDrive',
    authorizationPath: '/login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenPath: '/login.microsoftonline.com/common/oauth2/v2.0/token',
    requiredScopes: ['Files.ReadWrite'],
    refreshRotation: 'reusable',
    isRefreshTokenRequested: ({ scope = '' }) => scope.split(' ').includes('offline_access'),
  },

  formatRefusal(context, { refusal, message }) {
    const [status, code] = REFUSAL_CODES[refusal];
    return context.json({ error: { code, message } }, status);
  },

  addRoutes(app, drive, oauth) {
    app.use(`${DRIVE_PATH}/*`, oauth.requireBearer);
    app.use(`${CONTENT_PATH}/*`, (context, next) => {
      if (context.req.header('Authorization')) throw new RefusalError('unauthorized');
      return next();
    });
    app.get(`${DRIVE_PATH}/root/children`, (context) => listChildren(context, drive, drive.rootId));
    app.get(`${DRIVE_PATH}/items/:id/children`, (context) =>
      listChildren(context, drive, context.req.param('id')),
    );
    app.get(`${DRIVE_PATH}/items/:id`, (context) => {
      const file = drive.getFile(context.req.param('id'));
      return context.json({
        ...formatItem(file),
        '@microsoft.graph.downloadUrl': `https:/${CONTENT_PATH}/download/${file.id}`,
      });
    });
    app.get(`${CONTENT_PATH}/download/:id`, (context) =>
      sendContent(context, drive.getFile(context.req.param('id')).content),
    );
    addUploadRoutes(app, drive);
  },
};
