import { strFromU8, unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';
import { createId } from '../../../src/domain/id';
import type { PasswordRequest } from '../../../src/storage/api/backups';
import { buildAnnotation, buildImage } from '../../fixtures/sampleLibrary';
import { openSampleLibrary } from '../../support/sampleStorage';
import { BACKUP_OPTIONS, restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import { describeLibrary } from '../../support/libraryState';
import { createTestStorage } from '../../support/testStorage';

const AES_METHOD = 99;
/** The AES extra field: its ID and size, AE-2, the vendor, and strength 3 (256 bits). */
const AES_256_FIELD = '\x01\x99\x07\x00\x02\x00AE\x03';

async function createLibraryWithSecrets() {
  const library = await openSampleLibrary();
  const { storage, lockedPdf, writeTemporaryFile } = library;
  await storage.pages.ensurePdfPages(lockedPdf.id, 1);
  const [{ id: pageId }] = await storage.pages.listPages(lockedPdf.id);
  const image = await writeTemporaryFile('png', Buffer.from('Secret image'));
  const audio = await writeTemporaryFile('m4a', Buffer.from('Secret audio'));
  const added = [
    buildAnnotation(pageId, { type: 'sticky', noteText: 'Secret note' }),
    buildImage(pageId, image.id),
  ];
  await storage.items.commitChange(lockedPdf.id, { added, removed: [] });
  await storage.bookmarks.saveBookmark({ pageId, label: 'Secret label' });
  await storage.clips.saveClip({
    id: createId(),
    documentId: lockedPdf.id,
    fileId: audio.id,
    durationMs: 1000,
    startedAt: 1,
  });
  return library;
}

function readPlainEntries(zipBytes: Uint8Array) {
  const entries = unzipSync(zipBytes, { filter: ({ compression }) => compression !== AES_METHOD });
  return Object.values(entries).map((bytes) => strFromU8(bytes));
}

const source = await createLibraryWithSecrets();

it('requests no password when nothing was added to a protected PDF', async () => {
  const requestPassword = vi.fn();
  const zipBytes = await writeBackupBytes(await openSampleLibrary(), { requestPassword });
  await restoreBackupBytes(await createTestStorage(), zipBytes, { requestPassword });
  expect(requestPassword).not.toHaveBeenCalled();
});

it('encrypts the notes, bookmarks, images and recordings of a protected PDF with AES-256', async () => {
  const requestPassword = vi.fn(BACKUP_OPTIONS.requestPassword);
  const zipBytes = await writeBackupBytes(source, { requestPassword });
  expect(requestPassword.mock.calls).toEqual([[['Locked.pdf']]]);
  expect(readPlainEntries(zipBytes).join()).toContain('Quoted highlight');
  expect(readPlainEntries(zipBytes).join() + strFromU8(zipBytes, true)).not.toContain('Secret');
  expect(strFromU8(zipBytes, true)).toContain(AES_256_FIELD);
});

it('restores everything else without the password, and the rest once it is given', async () => {
  const zipBytes = await writeBackupBytes(source);
  const target = await createTestStorage();
  expect(
    await restoreBackupBytes(target, zipBytes, { requestPassword: async () => null }),
  ).toMatchObject({
    addedCount: 4,
    incompleteNames: [],
    lockedNames: ['Locked.pdf'],
  });
  const expected = await describeLibrary(source);
  expect((await describeLibrary(target)).documents).toMatchObject({
    ...expected.documents,
    '/Locked.pdf': { file: '%PDF locked', clips: [], pages: [{ items: [] }] },
  });

  expect(await restoreBackupBytes(target, zipBytes)).toMatchObject({
    addedCount: 0,
    repairedCount: 1,
    lockedNames: [],
  });
  expect(await describeLibrary(target)).toEqual(expected);
  expect(await target.storage.checkIntegrity()).toEqual([]);
});

it('encrypts every entry with encryptsAll, and accepts only the right password', async () => {
  const zipBytes = await writeBackupBytes(source, { encryptsAll: true });
  expect(readPlainEntries(zipBytes)).toEqual([]);
  const target = await createTestStorage();
  await expect(
    restoreBackupBytes(target, zipBytes, { requestPassword: async () => null }),
  ).rejects.toMatchObject({ name: 'AbortError' });

  async function requestPassword({ isRequired, checkPassword }: PasswordRequest) {
    const password = await BACKUP_OPTIONS.requestPassword();
    expect([isRequired, await checkPassword('wrong'), await checkPassword(password)]).toEqual([
      true,
      false,
      true,
    ]);
    return password;
  }
  await restoreBackupBytes(target, zipBytes, { requestPassword });
  expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
});

it('encrypts a recording that a protected PDF shares with a notebook, and restores it to both', async () => {
  const library = await createLibraryWithSecrets();
  const { storage, lockedPdf, notebook } = library;
  const [{ id: clipId }] = await storage.clips.listClips(lockedPdf.id);
  await storage.clips.attachDocument(clipId, notebook.id, []);
  const zipBytes = await writeBackupBytes(library);
  expect(strFromU8(zipBytes, true)).not.toContain('Secret audio');

  const target = await createTestStorage();
  const summary = await restoreBackupBytes(target, zipBytes, { requestPassword: async () => null });
  expect(summary.incompleteNames).toEqual([]);
  expect([...summary.lockedNames].sort()).toEqual(['Locked.pdf', notebook.name].sort());
  await restoreBackupBytes(target, zipBytes);
  expect(await describeLibrary(target)).toEqual(await describeLibrary(library));
  const clips = await target.storage.clips.listSharedClips([clipId]);
  expect(clips.map(({ fileId }) => fileId)).toEqual([clips[0].fileId, clips[0].fileId]);
});
