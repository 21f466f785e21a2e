import type { files } from 'dropbox';
import type { Context, Hono } from 'hono';
import { createHash, hash } from 'node:crypto';
import {
  assertRequest,
  RequestRejectedError,
  type FakeDrive,
  type FakeItem,
  type FakeUploadSession,
} from './FakeDrive';
import {
  readBody,
  readJson,
  sendContent,
  slicePage,
  type FakeProvider,
  type RejectionCodes,
} from './FakeProvider';

const API_PATH = '/api.dropboxapi.com/2';
const CONTENT_PATH = '/content.dropboxapi.com/2';

const ROOT_NAMESPACE_ID = '7001';

const REJECTION_CODES: RejectionCodes = {
  unauthorized: [401, 'expired_access_token'],
  notFound: [409, 'path/not_found'],
  conflict: [409, 'path/conflict/file'],
  quota: [409, 'path/insufficient_space'],
  invalidName: [409, 'path/malformed_path'],
  badRequest: [400, ''],
  throttled: [409, 'too_many_write_operations'],
};

/** Builds the nested tagged union that a summary such as "path/not_found" represents. */
function formatError(summary: string, details: object = {}): object {
  const formatUnion = ([tag, ...innerTags]: string[]): object => ({
    '.tag': tag,
    ...(innerTags.length > 0 ? { [tag]: formatUnion(innerTags) } : details),
  });
  return { error_summary: `${summary}/..`, error: formatUnion(summary.split('/')) };
}

function formatItem({
  id,
  name,
  content,
  contentHash,
  modifiedAt,
}: FakeItem): files.FileMetadataReference | files.FolderMetadataReference {
  if (!content) return { '.tag': 'folder', id, name };
  return {
    '.tag': 'file',
    id,
    name,
    size: content.length,
    rev: id.slice(3).padStart(9, '0'),
    client_modified: modifiedAt,
    server_modified: modifiedAt,
    content_hash: contentHash,
    is_downloadable: true,
  };
}

/** A team's items lie outside the member's own namespace, which is the default root. */
function isInRequestNamespace(context: Context, isShared: boolean): boolean {
  const expectedHeader = JSON.stringify({ '.tag': 'root', root: ROOT_NAMESPACE_ID });
  return !isShared || context.req.header('Dropbox-API-Path-Root') === expectedHeader;
}

/** `path` is an ID, which is empty for the root, and then any names. */
function resolvePath(context: Context, drive: FakeDrive, path: string): string {
  const [id, ...names] = path.split('/');
  if (!isInRequestNamespace(context, drive.isSharedItem(id)))
    throw new RequestRejectedError('notFound');
  return names.reduce((parentId, name) => drive.getChild(parentId, name).id, id);
}

function listPage(
  context: Context,
  drive: FakeDrive,
  path: string,
  offset: number,
  limit: number,
): files.ListFolderResult {
  const children = drive
    .listIndexedChildren(path)
    .filter(({ isShared }) => isInRequestNamespace(context, isShared));
  const { items, nextOffset } = slicePage(children, offset, limit);
  return {
    entries: items.map(formatItem),
    cursor: btoa(JSON.stringify([path, nextOffset, limit])),
    has_more: nextOffset !== null,
  };
}

function formatFeedCursor(path: string, position: number): string {
  return btoa(JSON.stringify({ path, position }));
}

function readFeed(
  context: Context,
  drive: FakeDrive,
  { path, position }: { path: string; position: number },
): Response {
  drive.getItem(path);
  const page = drive.changeLog.readPage(position);
  if (!page) return context.json(formatError('reset'), 409);
  const entries = page.changes
    .filter(({ item }) => item.parentId === path)
    .map(({ item, isRemoval }) =>
      isRemoval ? ({ '.tag': 'deleted', name: item.name } as const) : formatItem(item),
    );
  return context.json({
    entries,
    cursor: formatFeedCursor(path, page.position),
    has_more: page.hasMore,
  } satisfies files.ListFolderResult);
}

function addItemRoutes(app: Hono, drive: FakeDrive): void {
  app.post(`${API_PATH}/files/list_folder/get_latest_cursor`, async (context) => {
    const { path } = await readJson<files.ListFolderArg>(context);
    const cursor = formatFeedCursor(drive.getItem(path).id, drive.changeLog.latestPosition);
    return context.json({ cursor } satisfies files.ListFolderGetLatestCursorResult);
  });
  app.post(`${API_PATH}/files/create_folder_v2`, async (context) => {
    const { parentId, name } = parseCommit(await readJson<files.CreateFolderArg>(context));
    const metadata = formatItem(drive.storeItem(parentId, name, null, 'fail'));
    return context.json({ metadata });
  });
  app.post(`${API_PATH}/files/search_v2`, async (context) => {
    const { query } = await readJson<files.SearchV2Arg>(context);
    const matches = drive.searchFiles(query).map((item): files.SearchMatchV2 => ({
      metadata: {
        '.tag': 'metadata',
        metadata: { ...formatItem(item), path_lower: drive.getPath(item)?.toLowerCase() },
      },
    }));
    return context.json({ matches, has_more: false } satisfies files.SearchV2Result);
  });
  app.post(`${API_PATH}/files/delete_v2`, async (context) => {
    const { path } = await readJson<files.DeleteArg>(context);
    const item = drive.getItem(resolvePath(context, drive, path));
    drive.deleteItem(item.id, 'trash');
    return context.json({ metadata: formatItem(item) } satisfies files.DeleteResult);
  });
}

function readArgument<Argument>(context: Context): Argument {
  const header = context.req.header('Dropbox-API-Arg') ?? '';
  assertRequest(/^[ -~]+$/.test(header), 'Dropbox-API-Arg: could not decode input as JSON');
  return JSON.parse(header) as Argument;
}

function readUploadBody(context: Context): Promise<Buffer> {
  const contentType = context.req.header('Content-Type');
  assertRequest(
    contentType === 'application/octet-stream',
    `Bad HTTP "Content-Type" header: ${contentType}`,
  );
  return readBody(context);
}

function parseCommit({
  path,
  mode,
  autorename,
}: files.CommitInfo): Pick<FakeUploadSession, 'parentId' | 'name' | 'conflictMode'> {
  const [parentId, ...segments] = path.split('/');
  const isOverwrite = (mode?.['.tag'] ?? mode) === 'overwrite';
  return {
    parentId,
    name: segments.join('/'),
    conflictMode: isOverwrite ? 'replace' : autorename ? 'rename' : 'fail',
  };
}

function addUploadRoutes(app: Hono, drive: FakeDrive): void {
  app.post(`${CONTENT_PATH}/files/upload`, async (context) => {
    const { parentId, name, conflictMode } = parseCommit(readArgument(context));
    return context.json(
      formatItem(drive.storeItem(parentId, name, await readUploadBody(context), conflictMode)),
    );
  });
  app.post(`${CONTENT_PATH}/files/upload_session/start`, async (context) => {
    const session = drive.createSession({});
    drive.appendChunk(session, await readUploadBody(context));
    return context.json({ session_id: session.id } satisfies files.UploadSessionStartResult);
  });
  app.on(
    'POST',
    ['append_v2', 'finish'].map((step) => `${CONTENT_PATH}/files/upload_session/${step}`),
    async (context) => {
      const isFinish = context.req.path.endsWith('finish');
      const { cursor, commit } = readArgument<files.UploadSessionFinishArg>(context);
      const chunk = await readUploadBody(context);
      const session = drive.getSession(cursor.session_id);
      const errorPrefix = isFinish ? 'lookup_failed/' : '';
      if (session.committedItem) return context.json(formatError(`${errorPrefix}closed`), 409);
      if (cursor.offset !== session.receivedBytes) {
        return context.json(
          formatError(`${errorPrefix}incorrect_offset`, { correct_offset: session.receivedBytes }),
          409,
        );
      }
      drive.appendChunk(session, chunk);
      if (!isFinish) return context.json(null);
      resolvePath(context, drive, parseCommit(commit).parentId);
      return context.json(
        formatItem(drive.commitSession(Object.assign(session, parseCommit(commit)))),
      );
    },
  );
}

export const fakeDropbox: FakeProvider = {
  driveRules: {
    rootId: '',
    idPrefix: 'id:',
    invalidNamePattern: /[/\\\p{Cc}]| $|^$|^.{256}/u,
    writesPerSecond: 4,
    computeHash(content) {
      const blockSizeBytes = 4 * 1024 * 1024;
      const outerHash = createHash('sha256');
      for (let offset = 0; offset < content.length; offset += blockSizeBytes) {
        outerHash.update(
          hash('sha256', content.subarray(offset, offset + blockSizeBytes), 'buffer'),
        );
      }
      return outerHash.digest('hex');
    },
  },

  oauthRules: {
    displayName: 'Dropbox',
    authorizationPath: '/www.dropbox.com/oauth2/authorize',
    tokenPath: '/api.dropboxapi.com/oauth2/token',
    requiredScopes: ['files.metadata.read', 'files.content.read', 'files.content.write'],
    refreshRotation: 'none',
    isRefreshTokenRequested: (authorization) => authorization.token_access_type === 'offline',
  },

  formatRejection(context, { reason, message }) {
    const [status, summary] = REJECTION_CODES[reason];
    return status === 400 ? context.text(message, 400) : context.json(formatError(summary), status);
  },

  addRoutes(app, drive, oauth) {
    app.use(`${API_PATH}/*`, oauth.requireBearer).use(`${CONTENT_PATH}/*`, oauth.requireBearer);
    app.post(`${API_PATH}/auth/token/revoke`, (context) => {
      oauth.getBearerGrant(context).isRevoked = true;
      return context.json(null);
    });
    app.post(`${API_PATH}/users/get_current_account`, (context) =>
      context.json({
        root_info: {
          '.tag': 'user',
          root_namespace_id: ROOT_NAMESPACE_ID,
          home_namespace_id: '7002',
        },
      }),
    );
    app.post(`${API_PATH}/files/list_folder`, async (context) => {
      const { path, limit = 500 } = await readJson<files.ListFolderArg>(context);
      assertRequest(path !== '/', 'Specify the root folder as an empty string rather than as "/".');
      assertRequest(limit <= 2000, `limit ${limit} is greater than 2000`);
      return context.json(listPage(context, drive, path, 0, limit));
    });
    app.post(`${API_PATH}/files/list_folder/continue`, async (context) => {
      const { cursor } = await readJson<files.ListFolderContinueArg>(context);
      const state = JSON.parse(atob(cursor)) as
        [string, number, number] | Parameters<typeof readFeed>[2];
      if (!Array.isArray(state)) return readFeed(context, drive, state);
      return context.json(listPage(context, drive, ...state));
    });
    app.post(`${API_PATH}/files/get_metadata`, async (context) => {
      const { path } = await readJson<files.GetMetadataArg>(context);
      return context.json(formatItem(drive.getItem(resolvePath(context, drive, path))));
    });
    app.on(['GET', 'POST'], `${CONTENT_PATH}/files/download`, (context) => {
      const { path } = readArgument<files.DownloadArg>(context);
      const file = drive.getFile(resolvePath(context, drive, path));
      const result = JSON.stringify(formatItem(file)).replace(
        /[^ -~]/g,
        (unit) => `\\u${Buffer.from(unit, 'utf16le').swap16().toString('hex')}`,
      );
      context.header('Dropbox-API-Result', result);
      return sendContent(context, file.content);
    });
    addUploadRoutes(app, drive);
    addItemRoutes(app, drive);
  },
};
