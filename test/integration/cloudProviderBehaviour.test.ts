import { describe, expect, it, vi } from 'vitest';
import { describeCloudError } from '../../src/ui/errorMessages/cloudMessages';
import {
  BOX_SESSION_CONTENT,
  COMMIT_PATTERN,
  connectDrive,
  DOWNLOAD_PATTERN,
  LARGE_CONTENT,
  SMALL_CONTENT,
} from '../support/connectDrive';

function createJsonReply(status: number, body: object) {
  return { type: 'reply', status, body: JSON.stringify(body) } as const;
}

describe.each(['dropbox', 'gdrive', 'onedrive', 'box'] as const)('%s', (provider) => {
  it.each([
    ['longer', BOX_SESSION_CONTENT.subarray(7, 5_000_000)],
    ['equally long', BOX_SESSION_CONTENT.subarray(7, 7 + LARGE_CONTENT.length)],
    ['shorter', SMALL_CONTENT],
  ])('restarts a download whose file is replaced by a %s one', async (_length, newContent) => {
    const { client, remote, fileSystem, listRoot } = await connectDrive(provider);
    const { id } = remote.addItem(remote.rootId, 'A.pdf', LARGE_CONTENT);
    const onProgress = vi.fn().mockImplementationOnce(() => remote.replaceContent(id, newContent));
    await client.downloadFile((await listRoot())[0].id, 'download', { onProgress });
    expect(newContent.equals(fileSystem.readFile('download'))).toBe(true);
  });

  it('downloads an empty file', async () => {
    await (await connectDrive(provider)).downloadContent(Buffer.alloc(0));
  });

  it('lists, downloads from and uploads to a shared subfolder', async () => {
    const { client, remote, fileSystem, listRoot, uploadContent, expectRemoteFiles } =
      await connectDrive(provider);
    const team = remote.addItem(remote.rootId, 'Team', null, true);
    const drafts = remote.addItem(team.id, 'Drafts', null);
    remote.addItem(drafts.id, 'A.pdf', SMALL_CONTENT);
    const [{ id: folderId }] = await client.listFolder((await listRoot())[0].id);
    await client.downloadFile((await client.listFolder(folderId))[0].id, 'download');
    expect(SMALL_CONTENT.equals(fileSystem.readFile('download'))).toBe(true);
    await uploadContent(SMALL_CONTENT, { folderId });
    expectRemoteFiles({ 'A.pdf': SMALL_CONTENT, 'Notes.pdf': SMALL_CONTENT }, drafts.id);
  });
});

describe('OneDrive', () => {
  /** Replaces the metadata of every file with one that has a wrong size and no hash. */
  async function connectWithWrongMetadata(host = 'my.microsoftpersonalcontent.com') {
    const drive = await connectDrive('onedrive');
    const { id } = drive.remote.addItem(drive.remote.rootId, 'A.pdf', LARGE_CONTENT);
    const metadata = {
      id,
      name: 'A.pdf',
      size: 1000,
      file: {},
      '@microsoft.graph.downloadUrl': `https://${host}/download/${id}`,
    };
    drive.faults.injectFault({
      pattern: /\/items\/[^/]+$/,
      effect: createJsonReply(200, metadata),
      failureCount: 9,
    });
    return drive;
  }

  it('downloads the complete file when its metadata understates the size', async () => {
    await (await connectWithWrongMetadata()).downloadContent(LARGE_CONTENT);
  });

  it('does not append a range that starts at another offset', async () => {
    const { faults, downloadContent } = await connectWithWrongMetadata();
    const headers = { 'Content-Range': `bytes 0-2/${LARGE_CONTENT.length}` };
    faults.injectFault({
      pattern: DOWNLOAD_PATTERN,
      effect: { type: 'reply', status: 206, headers, body: 'abc' },
      skipCount: 1,
    });
    await downloadContent(LARGE_CONTENT);
  });

  it.each(['example.sharepoint.com.example.org', 'graph.microsoft.com.example.org'])(
    'sends no token to %s',
    async (host) => {
      const { cloudPlatform, restartClient, listRoot } = await connectWithWrongMetadata(host);
      const fetch = vi.spyOn(cloudPlatform, 'fetch');
      await expect(
        restartClient().downloadFile((await listRoot())[0].id, 'download'),
      ).rejects.toMatchObject({ code: 'NOT_FOUND' });
      const [url, { headers }] = fetch.mock.lastCall!;
      expect(url).toContain(host);
      expect(headers).not.toHaveProperty('Authorization');
    },
  );

  it('transfers with a work account, whose URLs are not pre-authenticated', async () => {
    const { remote, oauth, faults, downloadContent, uploadContent } =
      await connectDrive('onedrive');
    remote.accountType = 'work';
    await downloadContent(LARGE_CONTENT);
    await uploadContent(LARGE_CONTENT, {}, { onProgress: () => oauth.expireAccessTokens() });
    expect(remote.listChildren(remote.rootId)[1].content!.equals(LARGE_CONTENT)).toBe(true);
    expect(faults.requestLines.at(-1)).toMatch(/^PUT \/example-my.sharepoint.com/);
  });

  it('continues an upload after status 416 for a fragment that has arrived', async () => {
    const { cloudPlatform, restartClient, fileSystem, expectRemoteFiles } =
      await connectDrive('onedrive');
    const { fetch } = cloudPlatform;
    // An HTTP stack can repeat a request by itself after a lost connection.
    vi.spyOn(cloudPlatform, 'fetch').mockImplementation(async (url, options) => {
      if (options.headers['Content-Range']?.startsWith('bytes 0-')) await fetch(url, options);
      return fetch(url, options);
    });
    fileSystem.files.set('upload', LARGE_CONTENT);
    const client = restartClient();
    await client.uploadFile({
      path: 'upload',
      name: 'A.pdf',
      folderId: client.rootFolderId,
      saveCheckpoint: async () => {},
    });
    expectRemoteFiles({ 'A.pdf': LARGE_CONTENT });
  });
});

describe('Box', () => {
  it.each(['operation_blocked_temporary', 'name_temporarily_reserved'])(
    'retries after %s',
    async (code) => {
      const { faults, uploadContent } = await connectDrive('box');
      faults.injectFault({ pattern: COMMIT_PATTERN, effect: createJsonReply(409, { code }) });
      expect(await uploadContent(SMALL_CONTENT)).toBe('Notes.pdf');
    },
  );

  it('polls a commit through 10 replies of parts_mismatch and 10 of status 202', async () => {
    const { faults, uploadContent, expectRemoteFiles } = await connectDrive('box');
    for (const effect of [
      createJsonReply(400, { code: 'parts_mismatch' }),
      createJsonReply(202, {}),
    ])
      faults.injectFault({ pattern: /\/commit/, effect, failureCount: 10 });
    await uploadContent(BOX_SESSION_CONTENT);
    expectRemoteFiles({ 'Notes.pdf': BOX_SESSION_CONTENT });
  });
});

it.each([
  ['path/access_restricted/..', 'restricts access'],
  ['path/locked/..', 'is locked'],
  ['upload_traffic_limit_reached/..', 'upload limit'],
])('explains the Dropbox error %s', async (summary, expectedText) => {
  const { faults, uploadContent } = await connectDrive('dropbox');
  faults.injectFault({
    pattern: COMMIT_PATTERN,
    effect: createJsonReply(409, { error_summary: summary }),
  });
  const error = await uploadContent(SMALL_CONTENT).catch((cause) => cause);
  expect(describeCloudError(error, 'dropbox')).toContain(expectedText);
});
