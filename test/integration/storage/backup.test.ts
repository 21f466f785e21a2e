import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { ARCHIVE_VERSION } from '../../../src/storage/archive/archiveFormat';
import { defineSetting } from '../../../src/domain/settings';
import { buildStroke } from '../../fixtures/sampleLibrary';
import { addSampleLibrary } from '../../support/sampleStorage';
import {
  BACKUP_OPTIONS,
  BACKUP_PATH,
  restoreBackupBytes,
  writeBackupBytes,
} from '../../support/backup';
import { describeLibrary, getEntryRef, listDocumentNames } from '../../support/libraryState';
import { createTestStorage } from '../../support/testStorage';

const NO_FAULTS = { repairedCount: 0, incompleteNames: [], lockedNames: [] };

async function createBackup() {
  const source = await createTestStorage();
  const sample = await addSampleLibrary(source);
  await source.storage.settings.saveSetting(
    defineSetting('cloud.token', z.string(), ''),
    'secret-reference',
  );
  // The signatures of a data descriptor and of a local header, inside a stored entry.
  await source.addPdf(Buffer.from('%PDF PK\x07\x08 PK\x03\x04 attachment'), { name: 'With zip' });
  return { source, sample, zipBytes: await writeBackupBytes(source) };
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

const { source, sample, zipBytes } = await createBackup();

function renameEntries(mapName: (name: string) => string | null) {
  return Object.fromEntries(
    Object.entries(unzipSync(zipBytes)).flatMap(([name, bytes]) => {
      const newName = mapName(name);
      return newName === null ? [] : [[newName, bytes]];
    }),
  );
}

function omitEntry(namePart: string) {
  return zipSync(renameEntries((name) => (name.includes(namePart) ? null : name)));
}

describe('backup and restore', () => {
  it('restores an equal library in an empty app', async () => {
    const target = await createTestStorage();
    const summary = await restoreBackupBytes(target, zipBytes);
    expect(summary).toEqual({ addedCount: 5, unchangedCount: 0, ...NO_FAULTS });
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

    expect(await restoreBackupBytes(source, zipBytes)).toMatchObject({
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
    const target = await createTestStorage();
    await restoreBackupBytes(target, await writeBackupBytes(source));
    expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  });

  it('backs up everything else when a file is missing, and reports it', async () => {
    const { source, sample } = await createBackup();
    source.fileSystem.files.delete(
      await source.storage.files.getFilePath(sample.lockedPdf.fileId!),
    );
    expect(await source.storage.backups.writeBackup(BACKUP_PATH, BACKUP_OPTIONS)).toEqual({
      missingFileCount: 1,
    });
    const summary = await restoreBackupBytes(
      await createTestStorage(),
      source.fileSystem.readFile(BACKUP_PATH),
    );
    expect(summary).toMatchObject({
      addedCount: 4,
      unchangedCount: 0,
      incompleteNames: ['Locked.pdf'],
    });
  });

  it('restores everything else when one item is invalid, and names its document', async () => {
    const target = await createTestStorage();
    const summary = await restoreBackupBytes(
      target,
      replaceInEntries(zipBytes, '"value":"Ada"', '"value":1'),
    );
    expect(summary).toMatchObject({ addedCount: 5, incompleteNames: ['Paper.pdf'] });
    const { documents } = await describeLibrary(target);
    expect(documents['/Work/Paper.pdf'].pages.map(({ items }) => items.length)).toEqual([5, 4, 4]);
  });

  it('adds nothing when it is cancelled during the import', async () => {
    const target = await createTestStorage();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= 0.75 && controller.abort();
    const restore = restoreBackupBytes(target, zipBytes, { signal: controller.signal, onProgress });
    await expect(restore).rejects.toMatchObject({ name: 'AbortError' });
    expect(await describeLibrary(target)).toEqual(await describeLibrary(await createTestStorage()));
    expect([...target.fileSystem.files.keys()]).toEqual([BACKUP_PATH]);
  });

  it.each([
    ['an empty file', new Uint8Array(), /no readable central directory/],
    [
      'a truncated file',
      zipBytes.subarray(0, zipBytes.length - 40),
      /no readable central directory/,
    ],
    ['another zip', zipSync({ 'a.txt': strToU8('a') }), /manifest.json is missing/],
    [
      'a path outside the library',
      replaceInEntries(zipBytes, /files\//g, 'files/../../'),
      /files\[0\].path/,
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
      replaceInEntries(zipBytes, `"version":${ARCHIVE_VERSION}`, '"version":9'),
      `version 9 exceeds ${ARCHIVE_VERSION}`,
    ],
  ])('rejects %s and leaves the library unchanged', async (name, bytes, expectedMessage) => {
    const target = await createTestStorage();
    const before = await describeLibrary(target);
    const restore = restoreBackupBytes(target, bytes);
    await expect(restore).rejects.toThrow(expectedMessage);
    await expect(restore).rejects.toMatchObject({
      code: name === 'a newer version' ? 'BACKUP_TOO_NEW' : 'BACKUP_INVALID',
    });
    expect(await describeLibrary(target)).toEqual(before);
    expect([...target.fileSystem.files.keys()]).toEqual([BACKUP_PATH]);
  });
});

describe('a backup that was zipped again', () => {
  it.each([
    [
      'Finder',
      {
        'Notes backup/': new Uint8Array(),
        'Notes backup/.DS_Store': strToU8('Bud1'),
        '__MACOSX/Notes backup/._manifest.json': strToU8('AppleDouble'),
        ...renameEntries((name) => `Notes backup/${name}`),
      },
    ],
    ['PowerShell', renameEntries((name) => `Notes/${name}`.replaceAll('/', '\\'))],
    ['bsdtar', renameEntries((name) => `./${name}`)],
    ['zip with a relative path', renameEntries((name) => `../Kopie/Zażółć/${name}`)],
  ])('restores every document from the layout of %s', async (_, entries) => {
    const target = await createTestStorage();
    expect(await restoreBackupBytes(target, zipSync(entries))).toMatchObject(NO_FAULTS);
    expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  });

  it('rejects two backups in one zip as ambiguous', async () => {
    const entries = {
      ...renameEntries((name) => `a/${name}`),
      ...renameEntries((name) => `b/${name}`),
    };
    await expect(
      restoreBackupBytes(await createTestStorage(), zipSync(entries)),
    ).rejects.toMatchObject({
      name: 'AmbiguousBackupError',
    });
  });
});

describe('a damaged backup', () => {
  const pdfPagesName = `pages/${sample.pdf.id}.jsonl`;
  const declareSize = (name: string, sizeBytes: number) =>
    editBytes(zipBytes, (bytes) => bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(name) - 22));

  it.each([
    [
      'a changed byte',
      editBytes(zipBytes, (bytes) => bytes[bytes.indexOf('%PDF draft')]++),
      4,
      ['Draft.pdf'],
    ],
    ['a missing PDF', omitEntry(sample.pdf.fileId!), 4, ['Paper.pdf']],
    ['a missing recording', omitEntry(sample.clip.fileId), 5, ['Lecture']],
    ['a missing image', omitEntry('.png'), 5, ['Lecture']],
    ['missing notes', omitEntry(pdfPagesName), 5, ['Paper.pdf']],
    ['missing notebook pages', omitEntry(sample.notebook.id), 4, ['Lecture']],
    [
      'a page past the end',
      replaceInEntries(zipBytes, '"pageIndex":2', '"pageIndex":7'),
      5,
      ['Paper.pdf'],
    ],
    ['an entry larger than declared', declareSize(pdfPagesName, 10), 5, ['Paper.pdf']],
    ['a decompression bomb', declareSize(pdfPagesName, 3e9), 5, ['Paper.pdf']],
    ['a damaged manifest', declareSize('manifest.json', 10), 5, []],
  ])(
    'restores the rest despite %s, and an intact backup completes it',
    async (_, bytes, addedCount, incompleteNames) => {
      const target = await createTestStorage();
      expect(await restoreBackupBytes(target, bytes)).toMatchObject({
        addedCount,
        incompleteNames,
      });
      expect(await target.storage.checkIntegrity()).toEqual([]);
      expect(await restoreBackupBytes(target, bytes)).toMatchObject({
        addedCount: 0,
        repairedCount: 0,
      });

      expect(await restoreBackupBytes(target, zipBytes)).toMatchObject({
        addedCount: 5 - addedCount,
      });
      expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
      expect(await restoreBackupBytes(target, zipBytes)).toMatchObject({
        addedCount: 0,
        ...NO_FAULTS,
      });
      expect(await target.storage.checkIntegrity()).toEqual([]);
    },
  );
});
