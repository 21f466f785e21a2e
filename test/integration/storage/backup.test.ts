import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { addSampleLibrary, buildStroke } from '../../fixtures/sampleLibrary';
import { describeLibrary, getEntryRef, listDocumentNames } from '../../support/libraryState';
import { createTestStorage, type TestStorage } from '../../support/testStorage';

const BACKUP_PATH = 'backup.zip';

async function createBackup() {
  const source = await createTestStorage();
  const sample = await addSampleLibrary(source);
  await source.storage.settings.saveSetting('cloud.accounts', [{ tokenRef: 'secret-reference' }]);
  // The signatures of a data descriptor and of a local header, inside a stored entry.
  await source.addPdf(Buffer.from('%PDF PK\x07\x08 PK\x03\x04 attachment'), { name: 'With zip' });
  await source.storage.backups.writeBackup(BACKUP_PATH);
  return { source, sample, zipBytes: source.fileSystem.readFile(BACKUP_PATH) };
}

function restoreBytes({ storage, fileSystem }: TestStorage, zipBytes: Uint8Array, options = {}) {
  fileSystem.files.set(BACKUP_PATH, zipBytes);
  return storage.backups.restoreBackup(BACKUP_PATH, options);
}

function replaceInEntries(zipBytes: Uint8Array, pattern: string | RegExp, replacement: string) {
  const entries = Object.entries(unzipSync(zipBytes)).map(
    ([name, bytes]) =>
      [
        name.replace(pattern, replacement),
        name.includes('.json') ? strToU8(strFromU8(bytes).replace(pattern, replacement)) : bytes,
      ] as const,
  );
  return zipSync(Object.fromEntries(entries));
}

function editBytes(zipBytes: Uint8Array, edit: (bytes: Buffer) => void) {
  const bytes = Buffer.from(zipBytes);
  edit(bytes);
  return bytes;
}

const { source, zipBytes } = await createBackup();

describe('backup and restore', () => {
  it('gives an equal library in an empty app', async () => {
    const target = await createTestStorage();
    const summary = await restoreBytes(target, zipBytes);
    expect(summary).toEqual({ addedCount: 5, unchangedCount: 0, incompleteNames: [] });
    expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
    expect(await target.storage.checkIntegrity()).toEqual([]);
    expect(await target.storage.search.searchItems('resume', 10)).toHaveLength(1);
  });

  it('contains neither cloud settings nor cached text', () => {
    const text = Object.values(unzipSync(zipBytes))
      .map((bytes) => strFromU8(bytes))
      .join();
    expect(text).toContain('Quoted highlight');
    expect(text).not.toMatch(/secret-reference|Ribosome/);
  });

  it('adds only what is missing or different, and keeps the newer version', async () => {
    const { source, sample, zipBytes } = await createBackup();
    const { storage } = source;
    const added = [buildStroke(sample.notebookPages[0].id)];
    await storage.items.commitChange(sample.notebook.id, { added, removed: [] });
    await storage.trash.trashEntries([getEntryRef(sample.pdf)]);
    const before = await describeLibrary(source);

    expect(await restoreBytes(source, zipBytes)).toMatchObject({
      addedCount: 2,
      unchangedCount: 3,
    });
    const after = await describeLibrary(source);
    expect(after).toMatchObject(before);
    expect(await listDocumentNames(storage, sample.biology.id)).toEqual(['Lecture', 'Lecture (2)']);
    expect(after.documents['/Work/Paper.pdf'].pages[2].items[0]).toMatchObject({
      linkedNotebookId: '/Work/Biology/Lecture (2)',
    });
    expect(await storage.checkIntegrity()).toEqual([]);
  });

  it('streams entries that span many chunks', async () => {
    const { source, sample } = await createBackup();
    await source.addPdf(Buffer.alloc(2_500_000, 'large PDF'));
    const added = Array.from({ length: 3000 }, (_, zIndex) =>
      buildStroke(sample.notebookPages[0].id, { zIndex }),
    );
    await source.storage.items.commitChange(sample.notebook.id, { added, removed: [] });
    await source.storage.backups.writeBackup(BACKUP_PATH);
    const target = await createTestStorage();
    await restoreBytes(target, source.fileSystem.readFile(BACKUP_PATH));
    expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  });

  it('backs up everything else when a file is missing, and reports it', async () => {
    const { source, sample } = await createBackup();
    source.fileSystem.files.delete(
      await source.storage.files.getFilePath(sample.lockedPdf.fileId!),
    );
    expect(await source.storage.backups.writeBackup(BACKUP_PATH)).toEqual({ missingFileCount: 1 });
    const summary = await restoreBytes(
      await createTestStorage(),
      source.fileSystem.readFile(BACKUP_PATH),
    );
    expect(summary).toEqual({ addedCount: 4, unchangedCount: 0, incompleteNames: ['Locked.pdf'] });
  });

  it('restores everything else when one item is invalid, and names its document', async () => {
    const target = await createTestStorage();
    const summary = await restoreBytes(
      target,
      replaceInEntries(zipBytes, '"value":"Ada"', '"value":1'),
    );
    expect(summary).toMatchObject({ addedCount: 5, incompleteNames: ['Paper.pdf'] });
    const { documents } = await describeLibrary(target);
    expect(documents['/Work/Paper.pdf'].pages.map(({ items }) => items.length)).toEqual([4, 3, 2]);
  });

  it('adds nothing when it is cancelled during the import', async () => {
    const target = await createTestStorage();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0.55 && controller.abort();
    const restore = restoreBytes(target, zipBytes, { signal: controller.signal, onProgress });
    await expect(restore).rejects.toMatchObject({ name: 'AbortError' });
    expect(await describeLibrary(target)).toEqual(await describeLibrary(await createTestStorage()));
    expect([...target.fileSystem.files.keys()]).toEqual([BACKUP_PATH]);
  });

  it.each([
    ['an empty file', new Uint8Array(), /no end of central directory/],
    ['a truncated file', zipBytes.subarray(0, zipBytes.length - 40), /no end of central directory/],
    ['another zip', zipSync({ 'a.txt': strToU8('a') }), /manifest.json is missing/],
    [
      'a changed byte',
      editBytes(zipBytes, (bytes) => bytes[bytes.indexOf('%PDF draft')]++),
      /checksum/,
    ],
    [
      'an entry larger than declared',
      editBytes(zipBytes, (bytes) =>
        bytes.writeUInt32LE(10, bytes.lastIndexOf('manifest.json') - 22),
      ),
      /exceeds 10 bytes/,
    ],
    [
      'a path outside the library',
      replaceInEntries(zipBytes, /files\//g, 'files/../../'),
      /files\[0\].path/,
    ],
    [
      'a page past the end',
      replaceInEntries(zipBytes, '"pageIndex":2', '"pageIndex":7'),
      /pageIndex 7/,
    ],
    [
      'too many pages',
      replaceInEntries(zipBytes, '"pageCount":3', '"pageCount":20001'),
      /pageCount/,
    ],
    [
      'a folder inside itself',
      replaceInEntries(
        zipBytes,
        /"id":("\w+"),"name":"Work","parentId":null/,
        '"id":$1,"name":"Work","parentId":$1',
      ),
      /does not follow its folder/,
    ],
    [
      'a newer version',
      replaceInEntries(zipBytes, '"version":2', '"version":3'),
      /version 3 exceeds 2/,
    ],
  ])('refuses %s and leaves nothing behind', async (name, bytes, expectedMessage) => {
    const target = await createTestStorage();
    const before = await describeLibrary(target);
    const restore = restoreBytes(target, bytes);
    await expect(restore).rejects.toThrow(expectedMessage);
    await expect(restore).rejects.toMatchObject({
      code: name === 'a newer version' ? 'BACKUP_TOO_NEW' : 'BACKUP_INVALID',
    });
    expect(await describeLibrary(target)).toEqual(before);
    expect([...target.fileSystem.files.keys()]).toEqual([BACKUP_PATH]);
  });
});
