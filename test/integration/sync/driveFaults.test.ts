import { expect, it, onTestFinished, vi } from 'vitest';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import { buildPaperPages, buildStroke, sampleFileInspector } from '../../fixtures/sampleLibrary';
import { restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import { getEntryRef, listDocumentNames } from '../../support/libraryState';
import { addSampleLibrary } from '../../support/sampleStorage';
import {
  createDevice,
  createDevices,
  describeSharedState,
  syncDevices,
} from '../../support/sync/devices';
import { createTestStorage, restartTestStorage } from '../../support/testStorage';

const DAY_MS = 86_400_000;

/** The phone has published the sample library, and the tablet has not synced yet. */
async function publishSample() {
  const { drive, devices } = await createDevices(2);
  const [phone, tablet] = devices;
  const sample = await addSampleLibrary(phone);
  await syncDevices(drive, [phone]);
  return { drive, devices, phone, tablet, ...sample, state: await describeSharedState(phone) };
}

it.each(['emptied', 'damaged'])(
  'publishes everything again to a drive that is %s',
  async (fault) => {
    const { drive, devices, state } = await publishSample();
    for (const [name, bytes] of [...drive.files]) {
      if (fault === 'emptied') drive.removeFile(name);
      else drive.files.set(name, bytes.subarray(1));
    }
    await syncDevices(drive, devices);
    for (const device of devices) expect(await describeSharedState(device)).toEqual(state);
  },
);

it.each([true, false])(
  'uses a new name for a blob that is deleted after an unconfirmed upload (listed before: %s)',
  async (isListed) => {
    const { drive, devices } = await createDevices(2);
    const [phone, tablet] = devices;
    const { remote } = phone;
    const { uploadFile, listChanges } = remote;
    await phone.addPdf(Buffer.from('%PDF'), { pageCount: 1 });
    remote.uploadFile = async (...parameters) => {
      await uploadFile(...parameters);
      throw new Error('network: the reply was lost');
    };
    await expect(phone.runRound()).rejects.toThrow('the reply was lost');
    remote.uploadFile = uploadFile;
    if (isListed) await phone.runRound();
    await tablet.runRound();
    const [deletedName] = drive.listNames('b.');
    drive.removeFile(deletedName);
    tablet.network.maxFileSizeBytes = 0;
    await tablet.runRound();
    // A complete listing reports no deletions.
    remote.listChanges = () => listChanges(null);
    await phone.runRound();
    remote.listChanges = listChanges;
    expect(drive.listNames('b.')).toHaveLength(1);
    expect(drive.listNames('b.')).not.toContain(deletedName);
    tablet.network.maxFileSizeBytes = Infinity;
    await syncDevices(drive, devices);
    expect(await describeSharedState(tablet)).toEqual(await describeSharedState(phone));
  },
);

it.each([false, true])(
  'publishes deleted files again if the feed reports their creation late (listed before: %s)',
  async (isListed) => {
    const { drive, devices } = await createDevices(2);
    const [phone, tablet] = devices;
    const { remote } = phone;
    const { listChanges } = remote;
    await phone.addPdf(Buffer.from('%PDF'));
    await phone.runRound();
    if (isListed) await phone.runRound();
    const addedNames = drive.listNames();
    for (const name of addedNames) drive.removeFile(name);
    phone.network.maxFileSizeBytes = 0;
    remote.listChanges = () => listChanges(null);
    await phone.runRound();
    remote.listChanges = async (cursor) => ({
      ...(await listChanges(cursor)),
      ...(cursor && { addedNames }),
    });
    await phone.runRound();
    remote.listChanges = listChanges;
    phone.network.maxFileSizeBytes = Infinity;
    drive.serverTimeMs += DAY_MS;
    await syncDevices(drive, devices);
    expect(await listDocumentNames(tablet.storage)).toEqual(['Document.pdf']);
  },
);

it('returns to the feed after a complete listing omits the segments that it has compacted', async () => {
  const { phone, work } = await publishSample();
  await phone.storage.trash.trashEntries([getEntryRef(work)]);
  await phone.storage.trash.purgeEntries([getEntryRef(work)]);
  await phone.runRound();
  const { listChanges } = phone.remote;
  const spy = vi.spyOn(phone.remote, 'listChanges').mockImplementationOnce(() => listChanges(null));
  await phone.runRound();
  await phone.runRound();
  expect(spy.mock.lastCall![0]).not.toBeNull();
});

it('downloads a blob whose last parts were deleted and uploaded again', async () => {
  const { drive, tablet, state } = await publishSample();
  tablet.network.maxFileSizeBytes = 0;
  const blobs = drive.listNames('b.').map((name) => [name, drive.files.get(name)!] as const);
  await tablet.runRound();
  for (const [name] of blobs) drive.removeFile(name);
  await tablet.runRound();
  for (const [name, bytes] of blobs) drive.addFile(name, bytes);
  tablet.network.maxFileSizeBytes = Infinity;
  await syncDevices(drive, [tablet]);
  expect(await describeSharedState(tablet)).toEqual(state);
});

it('skips a document that a newer version has changed, and syncs the others', async () => {
  const { drive, phone, tablet, notebook, notebookPages, pdf } = await publishSample();
  await tablet.runRound();
  drive.addFile(`s.${notebook.id}.newer`, Buffer.from('{"format":2}'));
  const names = drive.listNames(`s.${notebook.id}`);
  await phone.editItems(notebook.id, [buildStroke(notebookPages[0].id)]);
  await phone.storage.library.renameEntry(getEntryRef(pdf), 'Renamed');
  expect(await syncDevices(drive, [phone, tablet])).toEqual(['needsUpdate', 'needsUpdate']);
  expect(drive.listNames(`s.${notebook.id}`)).toEqual(names);
  expect(await tablet.storage.library.getDocument(pdf.id)).toMatchObject({ name: 'Renamed.pdf' });
});

it('syncs ink while files wait for the network', async () => {
  const { drive, devices, tablet, notebook, state } = await publishSample();
  tablet.network.maxFileSizeBytes = 0;
  expect(await tablet.runRound()).toEqual({ type: 'waitingForNetwork', fileCount: 5 });
  expect(await tablet.storage.items.listDocumentItems(notebook.id, ['stroke'])).toHaveLength(2);
  tablet.network.maxFileSizeBytes = Infinity;
  await syncDevices(drive, devices);
  expect(await describeSharedState(tablet)).toEqual(state);
});

it('erases from the drive and the other device what was deleted forever', async () => {
  const { drive, devices, phone, tablet, work } = await publishSample();
  await tablet.runRound();
  await phone.storage.trash.trashEntries([getEntryRef(work)]);
  await phone.storage.trash.purgeEntries([getEntryRef(work)]);
  await syncDevices(drive, devices);
  drive.serverTimeMs += DAY_MS;
  await syncDevices(drive, devices);
  expect(Buffer.concat([...drive.files.values()]).toString()).not.toMatch(
    /Work|Lecture|Résumé|bytes|PDF paper/,
  );
  expect(await describeSharedState(tablet)).toEqual(await describeSharedState(phone));
  // An image's file is deleted at the next start.
  await restartTestStorage(tablet);
  expect(await tablet.fileSystem.listFiles('files')).toHaveLength(2);
});

it('expires the trash only when the drive agrees with the clock', async () => {
  const { drive, phone } = await publishSample();
  const spy = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 400 * DAY_MS);
  onTestFinished(() => spy.mockRestore());
  let device = phone;
  for (const [elapsedDays, entryCount] of [
    [1, 1],
    [30, 0],
  ]) {
    drive.serverTimeMs += elapsedDays * DAY_MS;
    device = createDevice(drive, await restartTestStorage(device));
    await device.runRound();
    expect(await device.storage.trash.listEntries()).toHaveLength(entryCount);
  }
});

it('joins a restored backup without duplicates, and copies only a document that differs', async () => {
  const { drive, devices, phone, tablet, notebook, work, biology } = await publishSample();
  await restoreBackupBytes(tablet, await writeBackupBytes(phone));
  const strokes = await phone.storage.items.listDocumentItems(notebook.id, ['stroke']);
  await phone.editItems(notebook.id, [], strokes);
  await syncDevices(drive, devices);
  expect(await listDocumentNames(phone.storage, work.id)).toEqual(['Paper.pdf']);
  expect(await listDocumentNames(phone.storage, biology.id)).toEqual([
    'Lecture',
    'Lecture (conflict copy)',
  ]);
  const [{ copyId }] = await tablet.listNotices();
  expect(await phone.storage.items.listDocumentItems(copyId!, ['stroke'])).toHaveLength(2);
  expect(await describeSharedState(tablet)).toEqual(await describeSharedState(phone));
});

it('restores the missing records of a database recovered from an old snapshot', async () => {
  const { drive, phone, notebook, notebookPages } = await publishSample();
  await phone.storage.updateSnapshot();
  await phone.editItems(notebook.id, [buildStroke(notebookPages[0].id)]);
  await phone.runRound();
  const state = await describeSharedState(phone);
  await phone.storage.close();
  await phone.sqlDriver.deleteDatabase('library-0.db');
  await recoverLibrary(phone, sampleFileInspector);
  phone.sqlDriver.databases.delete('library-0.db');
  const recovered = createDevice(drive, await createTestStorage(phone));
  await syncDevices(drive, [recovered]);
  expect(await describeSharedState(recovered)).toEqual(state);
});

it('sends one stroke as one small segment, compacts many, and then only lists', async () => {
  const { drive, devices } = await createDevices(2);
  const [phone, tablet] = devices;
  const [page] = buildPaperPages(1);
  const { id } = await phone.storage.library.createNotebook('Notes', null, [page]);
  await phone.editItems(
    id,
    Array.from({ length: 1200 }, () => buildStroke(page.id)),
  );
  await syncDevices(drive, devices);
  const sizesBytes: number[] = [];
  for (let index = 0; index < 70; index++) {
    const { uploadedBytes } = drive;
    await phone.editItems(id, [buildStroke(page.id)]);
    await phone.runRound();
    sizesBytes.push(drive.uploadedBytes - uploadedBytes);
  }
  expect(sizesBytes.filter((sizeBytes) => sizeBytes > 1000)).toHaveLength(1);
  expect(drive.files.size).toBeLessThan(15);
  const names = drive.listNames();
  await syncDevices(drive, devices);
  expect(drive.listNames()).toEqual(names);
  expect(await tablet.storage.items.listPageItems(page.id)).toHaveLength(1270);
  drive.requestCount = 0;
  await tablet.runRound();
  expect(drive.requestCount).toBe(1);
});
