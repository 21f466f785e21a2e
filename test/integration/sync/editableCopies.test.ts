import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { AbortError } from '../../../src/domain/task';
import { zipService } from '../../../src/engine/workers/zip/zipService';
import { isEditableCopy } from '../../../src/sync/copies/editableCopy';
import { buildAnnotation, buildPaperPages, buildStroke } from '../../fixtures/sampleLibrary';
import { BACKUP_PATH, restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import {
  buildPagePlan,
  getEntryRef,
  getRawDatabase,
  listDocumentNames,
} from '../../support/libraryState';
import { addSampleLibrary } from '../../support/sampleStorage';
import {
  COPY_PATH,
  createDevices,
  openCopyBytes,
  sendEditableCopy,
  writeCopyBytes,
} from '../../support/sync/devices';

async function createNotebookPair() {
  const [sender, recipient] = (await createDevices(2)).devices;
  const [page] = buildPaperPages(1);
  const { id } = await sender.storage.library.createNotebook('Notes', null, [page]);
  const strokes = [0, 1, 2, 3].map((zIndex) => buildStroke(page.id, { zIndex }));
  await sender.editItems(id, strokes.slice(0, 2));
  return { sender, recipient, id, page, strokes };
}

it('carries a PDF with its notes, its linked notebook and the audio, and nothing personal', async () => {
  const [sender, recipient] = (await createDevices(2)).devices;
  const { pdf, notebook } = await addSampleLibrary(sender);
  const folder = await recipient.storage.library.createFolder('Inbox', null);
  const bytes = await writeCopyBytes(sender, pdf.id);
  expect(await openCopyBytes(recipient, bytes, { folderId: folder.id })).toMatchObject({
    document: { name: 'Paper.pdf', folderId: folder.id, readingPosition: null },
    isUpdate: false,
    notices: [],
  });
  const { library, items, clips } = recipient.storage;
  expect(await library.getDocument(notebook.id)).toMatchObject({
    isFavourite: false,
    hasRecording: true,
  });
  expect(await clips.listClips(notebook.id)).toMatchObject([
    { name: 'Cell biology', resumePoint: null },
  ]);
  const [expectedIds, ids] = await Promise.all(
    [sender.storage.items, items].map(async (source) =>
      (await source.listDocumentItems(pdf.id)).map(({ id }) => id).sort(),
    ),
  );
  expect(ids).toEqual(expectedIds);
  expect(await recipient.storage.checkIntegrity()).toEqual([]);
});

it('merges later copies in both directions, and ignores an earlier one', async () => {
  const { sender, recipient, id, strokes } = await createNotebookPair();
  const firstBytes = await writeCopyBytes(sender, id);
  await openCopyBytes(recipient, firstBytes);
  await sender.editItems(id, [strokes[2]], [strokes[0]]);
  await recipient.editItems(id, [strokes[3]]);
  expect(await sendEditableCopy(sender, recipient, id)).toMatchObject({ isUpdate: true });
  await openCopyBytes(recipient, firstBytes);
  await sendEditableCopy(recipient, sender, id);
  for (const { storage } of [sender, recipient]) {
    expect(await listDocumentNames(storage)).toEqual(['Notes']);
    expect(await storage.items.listDocumentItems(id)).toEqual(strokes.slice(1));
  }
  await sender.editItems(id, [], [strokes[1]]);
  expect(getRawDatabase(sender).prepare('SELECT * FROM sync_outbox').all()).toEqual([]);
});

it.each(['trash', 'purge'])('opens a copy again after a %s', async (action) => {
  const { sender, recipient, id, strokes } = await createNotebookPair();
  const bytes = await writeCopyBytes(sender, id);
  const entries = [getEntryRef((await openCopyBytes(recipient, bytes)).document)];
  await recipient.storage.trash.trashEntries(entries);
  if (action === 'purge') await recipient.storage.trash.purgeEntries(entries);
  expect(await openCopyBytes(recipient, bytes)).toMatchObject({
    document: { deletedAt: null },
    notices: [],
  });
  expect(await recipient.storage.items.listDocumentItems(id)).toEqual(strokes.slice(0, 2));
});

it('updates a document that came from a backup, without a duplicate', async () => {
  const { sender, recipient, id, strokes } = await createNotebookPair();
  await restoreBackupBytes(recipient, await writeBackupBytes(sender));
  await sender.editItems(id, [strokes[2]]);
  await recipient.editItems(id, [strokes[3]]);
  await sendEditableCopy(sender, recipient, id);
  expect(await listDocumentNames(recipient.storage)).toEqual(['Notes']);
  expect(await recipient.storage.items.listDocumentItems(id)).toEqual(strokes);
});

it('does not report a copy as damaged while sync has a later PDF to download', async () => {
  const [sender, recipient] = (await createDevices(2)).devices;
  const pdf = await sender.addPdf(Buffer.from('%PDF'), { pageCount: 2 });
  const bytes = await writeCopyBytes(sender, pdf.id);
  const file = await sender.writeTemporaryFile('pdf', Buffer.from('%PDF reordered'));
  await sender.storage.pages.applyPagePlan(buildPagePlan([pdf], [[1, 0]]), file);
  await sender.runRound();
  recipient.network.maxFileSizeBytes = 0;
  await recipient.runRound();
  await expect(openCopyBytes(recipient, bytes)).rejects.toMatchObject({ code: 'DOCUMENT_CHANGED' });
});

it('leaves deleted text out of the copy, and out of the replica after Delete forever', async () => {
  const { sender, id, page } = await createNotebookPair();
  const notes = ['Deleted', 'Kept'].map((noteText) =>
    buildAnnotation(page.id, { type: 'sticky', noteText }),
  );
  await sender.editItems(id, notes);
  await writeCopyBytes(sender, id);
  await sender.editItems(id, [], [notes[0]]);
  const text = Buffer.concat(Object.values(unzipSync(await writeCopyBytes(sender, id)))).toString();
  expect([text.includes('Deleted'), text.includes('Kept')]).toEqual([false, true]);
  await sender.storage.trash.trashEntries([{ type: 'document', id }]);
  await sender.storage.trash.purgeEntries([{ type: 'document', id }]);
  expect(Buffer.from(getRawDatabase(sender).serialize()).includes('Kept')).toBe(false);
});

it('encrypts the name, notes and audio of a protected PDF with its password', async () => {
  const [sender, recipient] = (await createDevices(2)).devices;
  const pdf = await sender.addPdf(Buffer.from('%PDF'), { name: 'Payslip', encrypted: true });
  const { id: pageId } = (await sender.storage.pages.getFirstPage(pdf.id))!;
  const note = buildAnnotation(pageId, { type: 'sticky', noteText: 'Salary' });
  await sender.editItems(pdf.id, [note]);
  const { id: fileId } = await sender.writeTemporaryFile('m4a', Buffer.from('Spoken words'));
  await sender.storage.clips.saveClip({
    id: 'clip',
    documentId: pdf.id,
    fileId,
    durationMs: 9000,
    startedAt: 1,
  });
  const bytes = await writeCopyBytes(sender, pdf.id);
  const entries = await new ZipReader(new Uint8ArrayReader(bytes)).getEntries();
  expect(entries.flatMap(({ filename, encrypted }) => (encrypted ? [] : filename))).toEqual([
    'editable-copy.json',
    expect.stringMatching(/-pdf$/),
  ]);

  const requestPassword = async ({ checkPassword }) => {
    expect([await checkPassword('wrong'), await checkPassword('secret')]).toEqual([false, true]);
    throw new AbortError();
  };
  await expect(openCopyBytes(recipient, bytes, { requestPassword })).rejects.toThrow(AbortError);
  expect([
    await listDocumentNames(recipient.storage),
    await recipient.storage.checkIntegrity(),
  ]).toEqual([[], []]);
  await openCopyBytes(recipient, bytes);
  expect(await recipient.storage.items.listDocumentItems(pdf.id)).toEqual([note]);
  expect(await recipient.storage.clips.listClips(pdf.id)).toHaveLength(1);
});

it('distinguishes a copy from a backup, and rejects a damaged or newer one without a change', async () => {
  const [sender, recipient] = (await createDevices(2)).devices;
  const pdf = await sender.addPdf(Buffer.from('%PDF'));
  const entries = unzipSync(await writeCopyBytes(sender, pdf.id));
  await writeBackupBytes(sender);
  const checkPath = (path: string) =>
    isEditableCopy(sender.storage, path, { zipCodec: zipService });
  expect([await checkPath(COPY_PATH), await checkPath(BACKUP_PATH)]).toEqual([true, false]);
  const newerManifest = JSON.stringify({ format: 'pdf-note-taking-editable-copy', version: 99 });
  for (const [prefix, text, code] of [
    ['files/', '%PDX', 'BACKUP_INVALID'],
    ['files/', '', 'BACKUP_INVALID'],
    ['segments/', '{"format":1', 'BACKUP_INVALID'],
    ['editable-copy.json', newerManifest, 'BACKUP_TOO_NEW'],
  ]) {
    const name = Object.keys(entries).find((entryName) => entryName.startsWith(prefix))!;
    await expect(
      openCopyBytes(recipient, zipSync({ ...entries, [name]: strToU8(text) })),
    ).rejects.toMatchObject({ code });
  }
  expect(
    getRawDatabase(recipient)
      .prepare('SELECT id FROM sync_scopes UNION SELECT id FROM files')
      .all(),
  ).toEqual([]);
});
