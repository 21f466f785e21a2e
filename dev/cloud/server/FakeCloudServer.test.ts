/** Checks the fake against the providers' own clients. Microsoft's types check it at compile time. */
import { drive as createGoogleClient } from '@googleapis/drive';
import { deserializeAccessToken } from 'box-node-sdk/lib/schemas/accessToken';
import { deserializeClientError } from 'box-node-sdk/lib/schemas/clientError';
import { deserializeFileFull } from 'box-node-sdk/lib/schemas/fileFull';
import { deserializeFiles } from 'box-node-sdk/lib/schemas/files';
import { deserializeItems } from 'box-node-sdk/lib/schemas/items';
import { deserializeUploadedPart } from 'box-node-sdk/lib/schemas/uploadedPart';
import { deserializeUploadParts } from 'box-node-sdk/lib/schemas/uploadParts';
import { deserializeUploadSession } from 'box-node-sdk/lib/schemas/uploadSession';
import { Dropbox } from 'dropbox';
import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { beforeEach, expect, it } from 'vitest';
import type { CloudProvider } from '../../../src/platform/CloudPlatform';
import { toFakeCloudUrl } from '../fakeCloudAddress';
import { FakeCloudServer } from './FakeCloudServer';

const NAME = 'Résumé 📄.pdf';
const CONTENT = Buffer.from('abcdefghijklmnopqrstuvwxyz');

let server: FakeCloudServer;

beforeEach(async () => {
  server = await FakeCloudServer.start();
  return () => server.close();
});

function fetchFromFake(url: string | URL | Request, options?: RequestInit) {
  return fetch(toFakeCloudUrl(server.origin, new Request(url).url), options);
}

function fetchAuthorized(
  provider: CloudProvider,
  url: string,
  options: RequestInit & { headers?: Record<string, string> } = {},
) {
  const authorization = `Bearer ${server.oauth[provider].issueAccessToken()}`;
  return fetchFromFake(url, { ...options, headers: { ...options.headers, authorization } });
}

async function exchangeCode(
  authorizationUrl: string,
  tokenUrl: string,
  query: Record<string, string>,
  form: Record<string, string>,
) {
  const common = { client_id: query.client_id, redirect_uri: 'http://localhost/' };
  const search = new URLSearchParams({ ...common, ...query, response_type: 'code', state: '1' });
  const consent = await fetchFromFake(`${authorizationUrl}?${search}`, {
    method: 'POST',
    body: new URLSearchParams({ decision: 'allow' }),
    redirect: 'manual',
  });
  const code = new URL(consent.headers.get('Location')!).searchParams.get('code')!;
  const body = new URLSearchParams({ ...common, ...form, grant_type: 'authorization_code', code });
  return (await fetchFromFake(tokenUrl, { method: 'POST', body })).json();
}

it('serves the official Dropbox client', async () => {
  const client = new Dropbox({
    accessToken: server.oauth.dropbox.issueAccessToken(),
    fetch: fetchFromFake,
  });
  await client.filesUpload({ path: `/${NAME}`, contents: CONTENT });
  const { result: session } = await client.filesUploadSessionStart({
    contents: CONTENT.subarray(0, 10),
  });
  await client.filesUploadSessionAppendV2({
    cursor: { ...session, offset: 10 },
    contents: CONTENT.subarray(10, 20),
  });
  await client.filesUploadSessionFinish({
    cursor: { ...session, offset: 20 },
    commit: { path: '/Session.pdf' },
    contents: CONTENT.subarray(20),
  });

  const { result: firstPage } = await client.filesListFolder({ path: '', limit: 1 });
  const { result: lastPage } = await client.filesListFolderContinue({ cursor: firstPage.cursor });
  expect(firstPage).toMatchObject({ has_more: true, entries: [{ name: NAME }] });
  expect(lastPage).toMatchObject({ has_more: false, entries: [{ name: 'Session.pdf' }] });
  for (const entry of [...firstPage.entries, ...lastPage.entries].filter(
    (entry) => 'id' in entry,
  )) {
    expect((await client.filesDownload({ path: entry.id })).result).toMatchObject({
      name: entry.name,
      fileBinary: CONTENT,
    });
  }
});

it('serves the official Google client', async () => {
  const { files } = createGoogleClient({
    version: 'v3',
    headers: { authorization: `Bearer ${server.oauth.gdrive.issueAccessToken()}` },
    fetchImplementation: fetchFromFake,
  });
  const { data: file } = await files.create({
    requestBody: { name: NAME },
    media: { mimeType: 'application/pdf', body: Readable.from([CONTENT]) },
  });
  const listing = await files.list({
    q: "'root' in parents and trashed=false",
    fields: 'files(id,name,size)',
  });
  expect(listing.data.files).toEqual([{ id: file.id, name: NAME, size: '26' }]);
  const download = await files.get({ fileId: file.id!, alt: 'media' }, { responseType: 'text' });
  expect(download.data).toBe(CONTENT.toString());
});

it('sends replies that Box’s validators accept', async () => {
  const fetchJson = async (url: string, options?: Parameters<typeof fetchAuthorized>[2]) =>
    (await fetchAuthorized('box', url, options)).json();
  const apiUrl = 'https://api.box.com/2.0';
  const uploadUrl = 'https://upload.box.com/api/2.0/files';
  const tokens = await exchangeCode(
    'https://account.box.com/api/oauth2/authorize',
    'https://api.box.com/oauth2/token',
    { client_id: 'fake-box-client', scope: 'root_readwrite' },
    { client_secret: 'fake-box-secret' },
  );
  expect(deserializeAccessToken(tokens).refreshToken).toBeDefined();

  const form = new FormData();
  form.set('attributes', JSON.stringify({ name: NAME, parent: { id: '0' } }));
  form.set('file', new Blob([CONTENT]));
  const [{ id }] = deserializeFiles(
    await fetchJson(`${uploadUrl}/content`, { method: 'POST', body: form }),
  ).entries!;
  server.drives.box.addItem('0', 'Folder', null);
  expect(
    deserializeItems(
      await fetchJson(`${apiUrl}/folders/0/items?usemarker=true&fields=size,modified_at`),
    ).entries,
  ).toMatchObject([{ type: 'file', name: NAME, size: 26 }, { type: 'folder' }]);
  expect(deserializeFileFull(await fetchJson(`${apiUrl}/files/${id}`)).sha1).toBe(
    hash('sha1', CONTENT),
  );
  expect(deserializeClientError(await fetchJson(`${apiUrl}/files/1`)).code).toBe('not_found');

  const session = deserializeUploadSession(
    await fetchJson(`${uploadUrl}/upload_sessions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ folder_id: '0', file_name: 'Large.pdf', file_size: 20_000_000 }),
    }),
  );
  const part = Buffer.alloc(session.partSize!);
  const uploadedPart = deserializeUploadedPart(
    await fetchJson(session.sessionEndpoints!.uploadPart!, {
      method: 'PUT',
      headers: {
        'Content-Range': `bytes 0-${part.length - 1}/20000000`,
        Digest: `sha=${hash('sha1', part, 'base64')}`,
      },
      body: part,
    }),
  );
  expect(
    deserializeUploadParts(await fetchJson(session.sessionEndpoints!.listParts!)).entries,
  ).toEqual([uploadedPart.part]);
});

it('computes the reference QuickXorHash', () => {
  expect(server.drives.onedrive.addItem('root', NAME, CONTENT).contentHash).toBe(
    'YB6yiAtM7mObOtFoRbrK29AGN7w=',
  );
});

it('rejects a wrong PKCE verifier', async () => {
  const query = {
    client_id: 'fake-gdrive-client',
    scope: 'https://www.googleapis.com/auth/drive',
    code_challenge: hash('sha256', 'verifier', 'base64url'),
    code_challenge_method: 'S256',
  };
  const exchangeWithVerifier = (verifier: string) =>
    exchangeCode(
      'https://accounts.google.com/o/oauth2/v2/auth',
      'https://oauth2.googleapis.com/token',
      query,
      { code_verifier: verifier },
    );
  expect(await exchangeWithVerifier('other')).toEqual({ error: 'invalid_grant' });
  expect(await exchangeWithVerifier('verifier')).toHaveProperty('access_token');
});

it('rejects a non-ASCII Dropbox header, and a bearer token on a OneDrive download URL', async () => {
  const dropboxReply = await fetchAuthorized(
    'dropbox',
    'https://content.dropboxapi.com/2/files/download',
    { method: 'POST', headers: { 'Dropbox-API-Arg': '{"path":"/é"}' } },
  );
  expect(dropboxReply.status).toBe(400);
  const { id } = server.drives.onedrive.addItem('root', NAME, CONTENT);
  const item = await (
    await fetchAuthorized('onedrive', `https://graph.microsoft.com/v1.0/me/drive/items/${id}`)
  ).json();
  expect((await fetchAuthorized('onedrive', item['@microsoft.graph.downloadUrl'])).status).toBe(
    401,
  );
});
