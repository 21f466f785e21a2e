import { describe, expect, it } from 'vitest';
import type { UploadCheckpoint } from '../../src/cloud/CloudDrive';
import {
  BOX_SESSION_CONTENT,
  CHUNK_PATTERN,
  COMMIT_PATTERN,
  connectDrive,
  DOWNLOAD_PATTERN,
  LARGE_CONTENT,
  LIST_PATTERN,
  SMALL_CONTENT,
} from '../support/connectDrive';

const UNREVOKED_PROVIDERS = ['gdrive', 'onedrive'];

describe.each(['dropbox', 'gdrive', 'onedrive', 'box'] as const)('%s', (provider) => {
  describe('listing', () => {
    it('returns all 2,500 folders and PDFs, and no other file', async () => {
      const { remote, listRoot } = await connectDrive(provider);
      const names = Array.from(
        { length: 2499 },
        (_, index) => `File ${index}.${index % 2 ? 'pdf' : 'PDF'}`,
      );
      for (const name of [...names, 'Other.txt'])
        remote.addItem(remote.rootId, name, Buffer.from('abc'));
      remote.addItem(remote.rootId, 'Folder.pdf', null);
      const entries = await listRoot();
      expect(entries.map(({ name }) => name)).toEqual([...names, 'Folder.pdf']);
      expect(entries[0]).toMatchObject({
        kind: 'pdf',
        sizeBytes: 3,
        modifiedTime: expect.any(String),
      });
      expect(entries.at(-1)!.kind).toBe('folder');
    });

    it('lists an empty subfolder, and uploads into it', async () => {
      const { client, remote, listRoot, uploadContent, expectRemoteFiles } =
        await connectDrive(provider);
      const folder = remote.addItem(remote.rootId, "Tom's é", null);
      const [{ id: folderId }] = await listRoot();
      expect(await client.listFolder(folderId)).toEqual([]);
      await uploadContent(SMALL_CONTENT, { folderId });
      expectRemoteFiles({ 'Notes.pdf': SMALL_CONTENT }, folder.id);
    });
  });

  describe('names', () => {
    it('keeps apostrophes, accents, emoji and URL syntax', async () => {
      const { listRoot, uploadContent } = await connectDrive(provider);
      const names = [
        "Tom's “notes”.pdf",
        'Re\u0301sume\u0301 日本語 📄.pdf',
        '50% #1 a+b&c=%41.pdf',
      ];
      for (const name of names) await uploadContent(SMALL_CONTENT, { name });
      expect((await listRoot()).map(({ name }) => name)).toEqual(
        names.map((name) => name.normalize()),
      );
    });

    it('replaces the characters that the provider forbids', async () => {
      const { uploadContent, expectRemoteFiles } = await connectDrive(provider);
      const expectedName = {
        dropbox: '~"a"_b:c*?<>|.pdf',
        gdrive: '~"a"\\b:c*?<>|.pdf',
        onedrive: '__a__b_c_____.pdf',
        box: '~"a"_b_c_____.pdf',
      }[provider];
      expect(await uploadContent(SMALL_CONTENT, { name: '~"a"\\b:c*?<>|.pdf' })).toBe(expectedName);
      expectRemoteFiles({ [expectedName]: SMALL_CONTENT });
    });

    it('renames an upload that conflicts in any letter case', async () => {
      const { remote, uploadContent, expectRemoteFiles } = await connectDrive(provider);
      const original = Buffer.from('original');
      remote.addItem(remote.rootId, 'NOTES.PDF', original);
      expect(await uploadContent(SMALL_CONTENT)).toBe('Notes (2).pdf');
      expectRemoteFiles({ 'NOTES.PDF': original, 'Notes (2).pdf': SMALL_CONTENT });
    });

    it('keeps a file of the same name and size that appears during the upload', async () => {
      const { remote, uploadContent } = await connectDrive(provider);
      const otherContent = Buffer.alloc(SMALL_CONTENT.length);
      await uploadContent(SMALL_CONTENT, {
        async saveCheckpoint({ name }) {
          if (name === 'Notes.pdf') remote.addItem(remote.rootId, name, otherContent);
        },
      });
      expect(remote.listChildren(remote.rootId).map(({ content }) => content)).toEqual([
        otherContent,
        SMALL_CONTENT,
      ]);
    });
  });

  describe('tokens', () => {
    it('refreshes once for concurrent requests, and again after a restart', async () => {
      const { oauth, listRoot, restartClient } = await connectDrive(provider);
      oauth.expireAccessTokens();
      await Promise.all(Array.from({ length: 5 }, listRoot));
      expect(oauth.refreshCount).toBe(1);
      const client = restartClient();
      expect(await client.listFolder(client.rootFolderId)).toEqual([]);
      expect(oauth.refreshCount).toBe(2);
    });

    it('continues transfers whose token expires', async () => {
      const { oauth, uploadContent, downloadContent, remote } = await connectDrive(provider);
      const options = { onProgress: () => oauth.expireAccessTokens() };
      await downloadContent(LARGE_CONTENT, options);
      await uploadContent(LARGE_CONTENT, {}, options);
      expect(remote.listChildren(remote.rootId)[1].content!.equals(LARGE_CONTENT)).toBe(true);
    });

    it('requires a new sign-in when the grant is revoked, and works after it', async () => {
      const { client, oauth, listRoot } = await connectDrive(provider);
      oauth.revokeAllGrants();
      await expect(listRoot()).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
      await client.signIn();
      expect(await listRoot()).toEqual([]);
    });

    it('refreshes only once when the new token is rejected too', async () => {
      const { faults, oauth, listRoot } = await connectDrive(provider);
      faults.injectFault({
        pattern: LIST_PATTERN,
        effect: { type: 'reply', status: 401 },
        failureCount: 9,
      });
      await expect(listRoot()).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
      expect(oauth.refreshCount).toBe(1);
    });

    it('revokes and deletes the token on sign-out, and never puts one in a URL', async () => {
      const { client, oauth, secrets, faults, listRoot } = await connectDrive(provider);
      expect(secrets.size).toBe(1);
      expect(await client.signOut()).toBe(true);
      expect(secrets.size).toBe(0);
      // Microsoft has no revocation endpoint, and Google's would sign out other devices.
      expect(oauth.hasActiveGrant).toBe(UNREVOKED_PROVIDERS.includes(provider));
      await expect(listRoot()).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
      expect(faults.requestLines.join()).not.toMatch(/fake-token|secret/);
    });

    it('deletes the token and reports the missing revocation when offline', async () => {
      const { client, secrets, setOnline } = await connectDrive(provider);
      setOnline(false);
      expect(await client.signOut()).toBe(UNREVOKED_PROVIDERS.includes(provider));
      expect(secrets.size).toBe(0);
    });
  });

  describe('throttling', () => {
    it('backs off on the provider’s own rate-limit error', async () => {
      const { oauth, delaysMs, listRoot } = await connectDrive(provider);
      oauth.throttledRequestCount = 3;
      await listRoot();
      expect(delaysMs).toEqual([1000, 2000, 4000]);
    });

    it('honours Retry-After', async () => {
      const { faults, delaysMs, listRoot } = await connectDrive(provider);
      faults.injectFault({
        pattern: LIST_PATTERN,
        effect: { type: 'reply', status: 429, headers: { 'Retry-After': '17' }, body: 'Too many' },
      });
      await listRoot();
      expect(delaysMs).toEqual([17_000]);
    });

    it('fails an upload after 3 retries of a server error', async () => {
      const { faults, delaysMs, uploadContent } = await connectDrive(provider);
      faults.injectFault({
        pattern: CHUNK_PATTERN,
        effect: { type: 'reply', status: 500 },
        failureCount: 99,
      });
      await expect(uploadContent(SMALL_CONTENT)).rejects.toMatchObject({ code: 'UNAVAILABLE' });
      expect(delaysMs).toHaveLength(3);
    });

    it('reports a full drive without retrying', async () => {
      const { remote, delaysMs, uploadContent } = await connectDrive(provider);
      remote.freeBytes = 10;
      await expect(uploadContent(SMALL_CONTENT)).rejects.toMatchObject({ code: 'DRIVE_FULL' });
      expect(delaysMs).toEqual([]);
    });
  });

  describe('interrupted transfers', () => {
    it('resumes a download after a disconnection, with monotonic progress', async () => {
      const { faults, delaysMs, downloadContent } = await connectDrive(provider);
      faults.injectFault({ pattern: DOWNLOAD_PATTERN, effect: { type: 'cut' }, skipCount: 1 });
      const fractions: number[] = [];
      await downloadContent(LARGE_CONTENT, { onProgress: (fraction) => fractions.push(fraction) });
      expect(delaysMs).toHaveLength(1);
      expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
      expect(fractions.at(-1)).toBe(1);
    });

    it('rejects a download whose bytes differ from its hash', async () => {
      const { faults, downloadContent } = await connectDrive(provider);
      faults.injectFault({ pattern: DOWNLOAD_PATTERN, effect: { type: 'corrupt' } });
      await expect(downloadContent(SMALL_CONTENT)).rejects.toMatchObject({
        code: 'CONTENT_MISMATCH',
      });
    });

    it.each(['', 'x'.repeat(2000)])('rejects a download of the wrong size %#', async (body) => {
      const { faults, downloadContent } = await connectDrive(provider);
      faults.injectFault({
        pattern: DOWNLOAD_PATTERN,
        effect: { type: 'reply', status: 200, body },
      });
      await expect(downloadContent(SMALL_CONTENT)).rejects.toMatchObject({
        code: 'CONTENT_MISMATCH',
      });
    });

    it('fails stalled transfers after the idle timeout', async () => {
      const { faults, httpTiming, downloadContent, uploadContent } = await connectDrive(provider);
      faults.injectFault({ pattern: DOWNLOAD_PATTERN, effect: { type: 'stall' } });
      faults.injectFault({ pattern: CHUNK_PATTERN, effect: { type: 'stall' } });
      httpTiming.idleTimeoutMs = 80;
      await expect(downloadContent(SMALL_CONTENT)).rejects.toMatchObject({ code: 'TIMEOUT' });
      await expect(uploadContent(SMALL_CONTENT)).rejects.toMatchObject({ code: 'TIMEOUT' });
    });

    it('cancels a stalled download immediately', async () => {
      const { faults, downloadContent } = await connectDrive(provider);
      faults.injectFault({ pattern: DOWNLOAD_PATTERN, effect: { type: 'stall' } });
      const controller = new AbortController();
      const options = { signal: controller.signal, onProgress: () => controller.abort() };
      await expect(downloadContent(SMALL_CONTENT, options)).rejects.toMatchObject({
        name: 'AbortError',
      });
    });

    it.each([
      ['chunk', CHUNK_PATTERN, LARGE_CONTENT],
      ['commit', COMMIT_PATTERN, SMALL_CONTENT],
    ])('stores one copy when the reply to a %s is lost', async (_step, pattern, content) => {
      const { faults, delaysMs, uploadContent, expectRemoteFiles } = await connectDrive(provider);
      faults.injectFault({ pattern, effect: { type: 'dropReply' } });
      expect(await uploadContent(content)).toBe('Notes.pdf');
      expect(delaysMs).not.toEqual([]);
      expectRemoteFiles({ 'Notes.pdf': content });
    });

    it('finds its committed file when the user retries, even with a regenerated export', async () => {
      const { uploadContent, expectRemoteFiles } = await connectDrive(provider);
      let checkpoint: UploadCheckpoint | undefined;
      await uploadContent(SMALL_CONTENT, {
        saveCheckpoint: async (value) => void (checkpoint = value),
      });
      expect(await uploadContent(Buffer.from('regenerated'), { checkpoint })).toBe('Notes.pdf');
      expectRemoteFiles({ 'Notes.pdf': SMALL_CONTENT });
    });
  });
});

describe('provider-specific behaviour', () => {
  const NOT_READY = { type: 'reply', status: 202, headers: { 'Retry-After': '5' } } as const;

  it('uploads to Box in parts, through a lost reply and a commit that is not ready', async () => {
    const { faults, delaysMs, uploadContent, expectRemoteFiles } = await connectDrive('box');
    faults.injectFault({ pattern: /^PUT /, effect: { type: 'dropReply' }, skipCount: 2 });
    faults.injectFault({ pattern: /\/commit/, effect: NOT_READY });
    await uploadContent(BOX_SESSION_CONTENT);
    expect(delaysMs).toEqual([1000, 5000]);
    expectRemoteFiles({ 'Notes.pdf': BOX_SESSION_CONTENT });
  });

  it('waits for a Box download that is not ready', async () => {
    const { faults, delaysMs, downloadContent } = await connectDrive('box');
    faults.injectFault({ pattern: /\/content/, effect: NOT_READY });
    await downloadContent(SMALL_CONTENT);
    expect(delaysMs).toEqual([5000]);
  });

  it('requests a new OneDrive download URL when the first expires', async () => {
    const { faults, downloadContent } = await connectDrive('onedrive');
    faults.injectFault({ pattern: DOWNLOAD_PATTERN, effect: { type: 'reply', status: 401 } });
    await downloadContent(SMALL_CONTENT);
    expect(faults.requestLines.filter((line) => line.includes('/items/'))).toHaveLength(2);
  });

  const GOOGLE_TYPE = 'application/vnd.google-apps';
  it.each([
    [
      'dropbox',
      {
        cursor: '',
        has_more: false,
        entries: [
          { '.tag': 'deleted', name: 'Deleted.pdf' },
          { '.tag': 'file', id: 'id:1', name: 'Paper.pdf', is_downloadable: false },
        ],
      },
      [],
    ],
    [
      'gdrive',
      {
        files: [
          { id: '1', name: 'Native.pdf', mimeType: `${GOOGLE_TYPE}.document` },
          { id: '2', name: 'No extension', mimeType: 'application/pdf' },
          {
            id: '3',
            name: 'Shortcut',
            mimeType: `${GOOGLE_TYPE}.shortcut`,
            shortcutDetails: { targetId: '4', targetMimeType: `${GOOGLE_TYPE}.folder` },
          },
        ],
      },
      ['pdf 2', 'folder 4'],
    ],
    [
      'onedrive',
      {
        value: [
          { id: '1', name: 'OneNote', package: {}, folder: {} },
          { id: '5', name: 'Personal Vault', folder: {}, specialFolder: { name: 'vault' } },
          {
            id: '2',
            name: 'Shared',
            remoteItem: { id: '3', folder: {}, parentReference: { driveId: '4' } },
          },
        ],
      },
      ['folder drives/4/items/3'],
    ],
    ['box', { entries: [{ type: 'web_link', id: '1', name: 'Link.pdf' }] }, []],
  ] as const)('maps the special entries of %s', async (provider, listing, expectedEntries) => {
    const { faults, listRoot } = await connectDrive(provider);
    faults.injectFault({
      pattern: LIST_PATTERN,
      effect: { type: 'reply', status: 200, body: JSON.stringify(listing) },
    });
    expect((await listRoot()).map(({ kind, id }) => `${kind} ${id}`)).toEqual(expectedEntries);
  });

  it('rejects a Google sign-in without the Drive scope', async () => {
    const { client, oauth, secrets } = await connectDrive('gdrive');
    await client.signOut();
    oauth.grantedScope = 'openid';
    await expect(client.signIn()).rejects.toMatchObject({ code: 'SCOPE_DENIED' });
    expect(secrets.size).toBe(0);
  });
});
