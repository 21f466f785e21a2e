/** One contract for the four drives, against fakes that lag and throttle. */
import { randomBytes } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { FakeCloudServer } from '../../dev/cloud/server/FakeCloudServer';
import { createCloudDrive } from '../../src/cloud/client/createCloudDrive';
import type { CloudProvider } from '../../src/platform/CloudPlatform';
import { DIRECTORY_NAME } from '../../src/sync/drive/driveFileNames';
import { createLibrary, eraseLibrary, findLibraries } from '../../src/sync/drive/driveLibraries';
import { DriveRemoteStore, PART_SIZE_BYTES } from '../../src/sync/drive/DriveRemoteStore';
import { createRecoveryKey, deriveLibraryKeys } from '../../src/sync/drive/recoveryKey';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createNodeCloudPlatform } from '../support/fakeCloud';

const TWO_PART_CONTENT = randomBytes(PART_SIZE_BYTES + 1000);
const UPLOAD_PATTERN = /files\/upload|uploadType=multipart|^PUT |files\/content/;
const DOWNLOAD_PATTERN = /\/download|alt=media/;
const CREATE_DIRECTORY_PATTERN = /^POST .*(create_folder|v3\/files$|children$|folders$)/;
const DELETE_PATTERN = /delete_v2|^DELETE |permanentDelete/;
const DAY_MS = 24 * 60 * 60 * 1000;

async function startDrive(provider: CloudProvider) {
  const server = await FakeCloudServer.start();
  onTestFinished(() => server.close());
  const drive = server.drives[provider];
  drive.enableServiceLimits();
  const { cloudPlatform } = createNodeCloudPlatform(server.origin);
  const fileSystem = new MemoryFileSystem();
  const delaysMs: number[] = [];
  const httpTiming = {
    idleTimeoutMs: 30_000,
    async waitForDelay(delayMs: number) {
      delaysMs.push(delayMs);
      drive.advanceClock(delayMs);
    },
  };
  const client = createCloudDrive(provider, { cloudPlatform, fileSystem, httpTiming })!;
  await client.signIn();
  const createKeys = async () =>
    deriveLibraryKeys(cloudPlatform, await createRecoveryKey(cloudPlatform));
  return {
    drive,
    fileSystem,
    delaysMs,
    createKeys,
    client: client.directoryClient,
    faults: server.faults,
    oauth: server.oauth[provider],
    endLag: () => drive.advanceClock(10_000),
  };
}

async function startLibrary(provider: CloudProvider) {
  const context = await startDrive(provider);
  const { drive, client, fileSystem, endLag } = context;
  const keys = await context.createKeys();
  const directoryId = await createLibrary(client, keys.libraryId);
  const directory = drive.getChild(drive.rootId, DIRECTORY_NAME);
  const createStore = () => new DriveRemoteStore({ client, directoryId, keys, fileSystem });
  const listStoredFiles = () => drive.listChildren(directory.id);
  const listParts = (name: string) =>
    listStoredFiles().filter((item) => item.name.includes(`.${name}.`));
  fileSystem.files.set('large', TWO_PART_CONTENT);

  /** Keeps the names that the feed reports, as the engine does. */
  function createObserver() {
    let store = createStore();
    let cursor: string | null = null;
    const names = new Set<string>();
    return {
      restart: () => (store = createStore()),
      getStore: () => store,
      async pullNames() {
        endLag();
        const changes = await store.listChanges(cursor);
        cursor = changes.cursor;
        if (changes.isComplete) names.clear();
        for (const name of changes.addedNames) names.add(name);
        for (const name of changes.deletedNames) names.delete(name);
        return [...names].sort();
      },
    };
  }

  const observer = createObserver();
  await observer.pullNames();
  const store = createStore();
  return {
    ...context,
    keys,
    directory,
    directoryId,
    store,
    observer,
    createStore,
    listStoredFiles,
    listParts,
  };
}

describe.each(['dropbox', 'gdrive', 'onedrive', 'box'] as const)('%s', (provider) => {
  it('creates one library despite lost replies, and finds it again', async () => {
    const { drive, client, faults, createKeys } = await startDrive(provider);
    expect(await findLibraries(client)).toEqual([]);
    for (const pattern of [CREATE_DIRECTORY_PATTERN, UPLOAD_PATTERN])
      faults.injectFault({ pattern, effect: { type: 'dropReply' } });
    const { libraryId } = await createKeys();
    const directoryId = await createLibrary(client, libraryId);
    expect(await findLibraries(client)).toEqual([{ directoryId, libraryId, format: 1 }]);
    expect(drive.listChildren(drive.rootId)).toHaveLength(1);
  });

  it('lets exactly one of two racing devices create a library', async () => {
    const { client, createKeys, endLag } = await startDrive(provider);
    const results = await Promise.allSettled(
      [await createKeys(), await createKeys()].map((keys) => createLibrary(client, keys.libraryId)),
    );
    const failures = results.filter((result) => result.status === 'rejected');
    expect(failures).toMatchObject([{ reason: { code: 'CREATED_CONCURRENTLY' } }]);
    endLag();
    expect(await findLibraries(client)).toHaveLength(1);
  });

  it.each(['0', 'f'])('withdraws the library ID %s… for an existing library', async (digit) => {
    const { client, keys, endLag } = await startLibrary(provider);
    await expect(createLibrary(client, digit.repeat(16))).rejects.toMatchObject({
      code: 'CREATED_CONCURRENTLY',
    });
    endLag();
    expect(await findLibraries(client)).toMatchObject([{ libraryId: keys.libraryId }]);
  });

  it('finds a directory that is renamed and moved, and needs no search for one that is not', async () => {
    const { drive, client, faults, directory, directoryId, keys, endLag } =
      await startLibrary(provider);
    const expected = [{ directoryId, libraryId: keys.libraryId, format: 1 }];
    faults.injectFault({
      pattern: /search|name%20contains/,
      effect: { type: 'reply', status: 403 },
    });
    expect(await findLibraries(client)).toEqual(expected);
    const parent = drive.addItem(drive.rootId, 'Apps', null);
    drive.addItem(parent.id, 'library.bin', Buffer.from('x'));
    drive.renameItem(directory.id, 'Notes', parent.id);
    endLag();
    expect(await findLibraries(client)).toEqual(expected);
  });

  it('reads its own write before it is listed, and stores no plaintext', async () => {
    const { store, observer, listParts } = await startLibrary(provider);
    const text = 'Confidential – 機密 📄';
    await store.writeText('a', text);
    await store.writeText('empty', '');
    expect(await store.readText('a')).toBe(text);
    expect(listParts('a')[0].content!.includes('Confidential')).toBe(false);
    expect(await observer.pullNames()).toEqual(['a', 'empty']);
    expect(await observer.getStore().readText('a')).toBe(text);
    expect(await observer.getStore().readText('empty')).toBe('');
  });

  it('stores one file when replies are lost or writes are throttled', async () => {
    const { store, observer, faults, delaysMs, listStoredFiles } = await startLibrary(provider);
    faults.injectFault({ pattern: UPLOAD_PATTERN, effect: { type: 'dropReply' }, failureCount: 2 });
    await store.writeText('first', 'text');
    expect(await store.readText('first')).toBe('text');
    delaysMs.length = 0;
    const names = Array.from({ length: 40 }, (_, index) => `file${index}`);
    await Promise.all(names.map((name) => store.writeText(name, name)));
    expect(delaysMs).not.toEqual([]);
    expect(listStoredFiles()).toHaveLength(42);
    expect(await observer.pullNames()).toEqual([...names, 'first'].sort());
  });

  it('reports a large file only when complete, and resumes its upload after a restart', async () => {
    const library = await startLibrary(provider);
    const { drive, store, observer, faults, fileSystem, createStore, listParts } = library;
    drive.freeBytes = PART_SIZE_BYTES + 500;
    await expect(store.uploadFile('blob', 'large', {})).rejects.toMatchObject({
      code: 'DRIVE_FULL',
    });
    expect(await observer.pullNames()).toEqual([]);
    expect(await createStore().canResumeUpload('blob')).toBe(true);
    expect(await createStore().canResumeUpload('other')).toBe(false);

    drive.freeBytes = Infinity;
    faults.requestBodyBytes = 0;
    await createStore().uploadFile('blob', 'large', {});
    expect(faults.requestBodyBytes).toBeLessThan(3000);
    expect(listParts('blob')).toHaveLength(2);
    observer.restart();
    expect(await observer.pullNames()).toEqual(['blob']);
    faults.injectFault({ pattern: DOWNLOAD_PATTERN, effect: { type: 'cut' } });
    await observer.getStore().downloadFile('blob', 'copy', {});
    expect(TWO_PART_CONTENT.equals(fileSystem.readFile('copy'))).toBe(true);

    drive.removeItem(listParts('blob')[1].id, 'trash');
    expect(await observer.pullNames()).toEqual([]);
  });

  it('resumes no upload whose first part is deleted', async () => {
    const { drive, directory, keys, store } = await startLibrary(provider);
    drive.addItem(directory.id, `${keys.libraryId}.partial.1-2.bin`, Buffer.from('x'));
    expect(await store.canResumeUpload('partial')).toBe(false);
  });

  it('deletes the parts of an abandoned upload, but not of a recent one', async () => {
    const { drive, directory, keys, store, listStoredFiles } = await startLibrary(provider);
    const addPart = (name: string) =>
      drive.addItem(directory.id, `${keys.libraryId}.${name}.0-2.bin`, Buffer.from('x'));
    drive.advanceClock(-20 * DAY_MS);
    addPart('old');
    drive.advanceClock(20 * DAY_MS);
    const recentPart = addPart('recent');
    drive.advanceClock(10_000);
    await store.listChanges(null);
    expect(listStoredFiles().slice(1)).toEqual([recentPart]);
  });

  it('deletes permanently where the provider allows it, also after a restart', async () => {
    const library = await startLibrary(provider);
    const { drive, store, observer, faults, createStore, listParts } = library;
    for (const name of ['a', 'b', 'c']) await store.writeText(name, name);
    expect(await observer.pullNames()).toEqual(['a', 'b', 'c']);
    faults.injectFault({ pattern: DELETE_PATTERN, effect: { type: 'dropReply' } });
    await createStore().deleteFile('a');
    await store.deleteFile('a');
    await store.deleteFile('unknown');
    expect(listParts('a')).toEqual([]);
    expect(drive.trashedItems.size).toBe(provider === 'dropbox' ? 1 : 0);
    await expect(observer.getStore().readText('a')).rejects.toMatchObject({ code: 'NOT_FOUND' });
    expect(await observer.pullNames()).toEqual(['b', 'c']);

    await store.deleteFile('b');
    await store.writeText('d', 'd');
    expect(await observer.pullNames()).toEqual(['c', 'd']);
    await store.deleteFile('c');
    observer.restart();
    expect(await observer.pullNames()).toEqual(['d']);
  });

  it('needs one request when nothing changed among 2,500 files, also after a restart', async () => {
    const { drive, directory, keys, observer, faults, store } = await startLibrary(provider);
    for (let index = 0; index < 2500; index++)
      drive.addItem(directory.id, `${keys.libraryId}.f${index}.0-1.bin`, Buffer.from('x'));
    drive.addItem(directory.id, 'desktop.ini', Buffer.from('x'));
    expect(await observer.pullNames()).toHaveLength(2500);
    observer.restart();
    drive.addItem(drive.rootId, 'Unrelated.pdf', Buffer.from('x'));
    faults.requestLines.length = 0;
    expect(await observer.pullNames()).toHaveLength(2500);
    expect(faults.requestLines).toHaveLength(1);

    await store.writeText('new', 'text');
    faults.requestLines.length = 0;
    expect(await observer.pullNames()).toContain('new');
    expect(faults.requestLines).toHaveLength(1);
  });

  it('lists again after an expired cursor, and follows a renamed directory', async () => {
    const { drive, directory, store, observer, endLag } = await startLibrary(provider);
    await store.writeText('a', 'a');
    drive.renameItem(directory.id, 'Renamed');
    endLag();
    drive.changeLog.expireCursors();
    expect(await observer.pullNames()).toEqual(['a']);
    expect((await store.listChanges(null)).serverTimeMs).toBeGreaterThan(Date.now() - DAY_MS);
  });

  it('detects truncated and swapped content', async () => {
    const { drive, store, listParts } = await startLibrary(provider);
    for (const name of ['a', 'b']) await store.writeText(name, 'text');
    const [part] = listParts('a');
    for (const content of [
      part.content!.subarray(0, -1),
      Buffer.alloc(0),
      listParts('b')[0].content!,
    ]) {
      drive.replaceContent(part.id, content);
      await expect(store.readText('a')).rejects.toMatchObject({ code: 'DAMAGED' });
    }
  });

  it.each(['emptied', 'trashed'])('pauses when the directory is %s', async (damage) => {
    const { drive, directory, store, observer, listStoredFiles } = await startLibrary(provider);
    await store.writeText('a', 'a');
    await observer.pullNames();
    for (const { id } of damage === 'emptied' ? listStoredFiles() : [directory])
      drive.removeItem(id, 'trash');
    await expect(observer.pullNames()).rejects.toMatchObject({ code: 'MISSING' });
    observer.restart();
    await expect(observer.pullNames()).rejects.toMatchObject({ code: 'MISSING' });
  });

  it('reports a newer format and an expired sign-in', async () => {
    const { drive, directory, keys, observer, oauth } = await startLibrary(provider);
    drive.addItem(directory.id, `${keys.libraryId}.library-2.bin`, Buffer.from('x'));
    await expect(observer.pullNames()).rejects.toMatchObject({ code: 'NEWER_FORMAT' });
    oauth.revokeAllGrants();
    await expect(observer.pullNames()).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
  });

  it.each([false, true])('erases the library, and keeps a user’s file: %s', async (hasUserFile) => {
    const { drive, directory, directoryId, keys, client, store, endLag } =
      await startLibrary(provider);
    await store.writeText('a', 'a');
    const userFile = hasUserFile && drive.addItem(directory.id, 'Tax.pdf', Buffer.from('x'));
    endLag();
    await eraseLibrary(client, { directoryId, libraryId: keys.libraryId });
    expect(drive.listChildren(userFile ? directory.id : drive.rootId)).toEqual(
      userFile ? [userFile] : [],
    );
    await eraseLibrary(client, { directoryId, libraryId: keys.libraryId });
    await createLibrary(client, keys.libraryId);
    expect(await findLibraries(client)).toHaveLength(1);
  });
});

it('uses the recycle bin of a OneDrive work account that forbids permanent deletion', async () => {
  const { drive, store } = await startLibrary('onedrive');
  drive.accountType = 'work';
  await store.writeText('a', 'text');
  expect(await store.readText('a')).toBe('text');
  await store.deleteFile('a');
  expect(drive.trashedItems.size).toBe(1);
});
