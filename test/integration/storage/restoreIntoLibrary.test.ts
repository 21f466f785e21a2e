import { reaction } from 'mobx';
import { afterEach, expect, it, vi } from 'vitest';
import { SETTINGS, TOOL_SETTINGS } from '../../../src/domain/settings';
import { buildStroke } from '../../fixtures/sampleLibrary';
import { openSampleLibrary } from '../../support/sampleStorage';
import { restoreBackupBytes, writeBackupBytes } from '../../support/backup';
import { describeLibrary, getEntryRef } from '../../support/libraryState';
import { createTestStorage, restartTestStorage } from '../../support/testStorage';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => vi.useRealTimers());

it('adds nothing on a second restore, also after the changed originals are purged', async () => {
  const library = await openSampleLibrary();
  const { storage, notebook, notebookPages, work, oldFolder } = library;
  const zipBytes = await writeBackupBytes(library);
  await storage.items.commitChange(notebook.id, {
    added: [buildStroke(notebookPages[0].id)],
    removed: [],
  });
  await storage.trash.trashEntries([getEntryRef(work)]);
  await storage.trash.restoreEntries([getEntryRef(oldFolder)]);
  expect(await restoreBackupBytes(library, zipBytes)).toMatchObject({ addedCount: 2 });

  const expected = await describeLibrary(library);
  expect(await restoreBackupBytes(library, zipBytes)).toMatchObject({
    addedCount: 0,
    unchangedCount: 4,
  });
  expect(await describeLibrary(library)).toEqual(expected);
  expect(await storage.trash.listEntries()).toHaveLength(2);
  await storage.trash.purgeEntries([getEntryRef(work)]);
  expect(await restoreBackupBytes(library, zipBytes)).toMatchObject({ addedCount: 0 });

  const otherDevice = await createTestStorage();
  await restoreBackupBytes(otherDevice, await writeBackupBytes(library));
  expect(await restoreBackupBytes(otherDevice, zipBytes)).toMatchObject({ addedCount: 0 });
  expect(await storage.checkIntegrity()).toEqual([]);
});

it('rewrites missing and truncated files, whose IDs differ from those in the backup', async () => {
  const source = await openSampleLibrary();
  const zipBytes = await writeBackupBytes(source);
  const target = await createTestStorage();
  await restoreBackupBytes(target, zipBytes);
  for (const path of await target.fileSystem.listFiles('files')) {
    if (path.endsWith('.pdf')) target.fileSystem.files.set(path, new Uint8Array(2));
    else await target.fileSystem.deletePath(path);
  }
  expect(await restoreBackupBytes(target, zipBytes)).toMatchObject({
    addedCount: 0,
    repairedCount: 4,
  });
  expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  expect(await target.storage.checkIntegrity()).toEqual([]);
});

it('rewrites the lost recording of a notebook that changed after the backup', async () => {
  const library = await openSampleLibrary();
  const { storage, fileSystem, notebook, notebookPages, clip } = library;
  const zipBytes = await writeBackupBytes(library);
  await storage.items.commitChange(notebook.id, {
    added: [buildStroke(notebookPages[0].id)],
    removed: [],
  });
  const path = await storage.files.getFilePath(clip.fileId);
  await fileSystem.deletePath(path);
  expect(await restoreBackupBytes(library, zipBytes)).toMatchObject({
    addedCount: 1,
    repairedCount: 1,
  });
  expect(Buffer.from(fileSystem.readFile(path)).toString()).toBe('audio bytes');
});

it('starts the retention period of restored trash at the restore', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const zipBytes = await writeBackupBytes(await openSampleLibrary());
  vi.advanceTimersByTime(90 * DAY_MS);
  let target = await createTestStorage();
  await restoreBackupBytes(target, zipBytes);
  for (const [dayCount, entryCount] of [
    [29, 1],
    [2, 0],
  ]) {
    vi.advanceTimersByTime(dayCount * DAY_MS);
    target = await restartTestStorage(target);
    expect(await target.storage.trash.listEntries()).toHaveLength(entryCount);
  }
});

it('notifies observers of a restored setting, and reads an invalid one as its default', async () => {
  const source = await createTestStorage();
  await source.storage.settings.saveSetting(SETTINGS.theme, 'dark');
  await source.storage.settings.saveSetting<unknown>(TOOL_SETTINGS.pen, { widthPt: 'wide' });
  const target = await createTestStorage();
  const { settings } = target.storage;
  const themes: string[] = [];
  const dispose = reaction(
    () => settings.getSetting(SETTINGS.theme),
    (theme) => themes.push(theme),
  );
  await restoreBackupBytes(target, await writeBackupBytes(source));
  dispose();
  expect(themes).toEqual(['dark']);
  expect(settings.getSetting(TOOL_SETTINGS.pen)).toBe(TOOL_SETTINGS.pen.defaultValue);
});
