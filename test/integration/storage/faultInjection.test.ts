import { isDeepStrictEqual } from 'node:util';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { recoverLibrary } from '../../../src/storage/recovery/recoverLibrary';
import type { Storage, StorageServices } from '../../../src/storage/api/Storage';
import { getStorageErrorCode } from '../../../src/storage/StorageError';
import { FaultInjector, type FaultMode } from '../../fakes/FaultInjector';
import { MemoryFileSystem } from '../../fakes/MemoryFileSystem';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';
import {
  buildAnnotation,
  buildImage,
  buildPaperPages,
  buildStroke,
  sampleFileInspector,
} from '../../fixtures/sampleLibrary';
import { addSampleLibrary } from '../../support/sampleStorage';
import { BACKUP_OPTIONS } from '../../support/backup';
import { buildPagePlan, describeLibrary, getEntryRef } from '../../support/libraryState';
import { createTestStorage, writeTemporaryFile } from '../../support/testStorage';

type Device = { sqlDriver: NodeSqlDriver; fileSystem: MemoryFileSystem };

interface Scenario {
  createDevice(): Device;
  /** Calls `armFault` before the first write under test. */
  runOperation(services: StorageServices, armFault: () => void): Promise<unknown>;
  readState(device: Device): Promise<object>;
}

vi.useFakeTimers({ toFake: ['Date'] });

const template = await createTestStorage();
const sample = await addSampleLibrary(template);
const { notebook, notebookPages, pdf, pdfPages, clip, work, biology, oldFolder } = sample;
await template.storage.backups.writeBackup('backup.zip', BACKUP_OPTIONS);
await template.storage.updateSnapshot();
// Both documents now differ from the backup and the snapshot.
const stroke = buildStroke(notebookPages[0].id, { zIndex: 5 });
await template.storage.items.commitChange(notebook.id, { added: [stroke], removed: [] });
await template.storage.bookmarks.saveBookmark({ pageId: pdfPages[0].id, label: 'Start' });
vi.advanceTimersByTime(1000);

const newStroke = buildStroke(notebookPages[0].id, { color: '#ff0000', zIndex: 6 });
const note = buildAnnotation(pdfPages[0].id, { type: 'sticky', noteText: 'New', zIndex: 9 });
const image = buildImage(notebookPages[0].id, '');
const [newPage] = buildPaperPages(1);
const writeFile = (storage: Storage, { fileSystem }: StorageServices, extension: string) =>
  writeTemporaryFile({ storage, fileSystem }, extension, Buffer.from(`new ${extension}`));

const OPERATIONS: Record<
  string,
  (storage: Storage, services: StorageServices) => Promise<unknown>
> = {
  stroke: ({ items }) => items.commitChange(notebook.id, { added: [newStroke], removed: [stroke] }),
  note: ({ items }) => items.commitChange(pdf.id, { added: [note], removed: [] }),
  async image(storage, services) {
    const added = [{ ...image, fileId: (await writeFile(storage, services, 'png')).id }];
    await storage.items.commitChange(notebook.id, { added, removed: [] });
  },
  'add page': ({ items }) =>
    items.commitChange(notebook.id, {
      added: [],
      removed: [],
      insertedPages: [{ page: newPage, pageIndex: 0 }],
    }),
  bookmark: ({ bookmarks }) => bookmarks.deleteBookmark(pdfPages[1].id),
  'save clip': async (storage, services) =>
    storage.clips.saveClip({ ...clip, fileId: (await writeFile(storage, services, 'm4a')).id }),
  'attach document to clip': ({ clips }) =>
    clips.attachDocument(clip.id, pdf.id, [{ pageId: pdfPages[1].id, offsetMs: 3000 }]),
  flag: ({ clips }) => clips.addFlag(clip.id, { id: 'flag', offsetMs: 1000 }),
  'delete clip': ({ clips }) => clips.deleteClip(clip),
  'new folder': ({ library }) => library.createFolder('New', work.id),
  'new notebook': ({ library }) => library.createNotebook('New', work.id, [newPage]),
  async 'import or download'(storage, services) {
    const file = await writeFile(storage, services, 'pdf');
    await storage.library.createPdf({
      name: 'New',
      folderId: work.id,
      file,
      pageCount: 2,
      encrypted: false,
    });
  },
  'first unlock': ({ pages }) => pages.ensurePdfPages(sample.lockedPdf.id, 2),
  rename: ({ library }) => library.renameEntry(getEntryRef(pdf), 'Renamed'),
  copy: ({ library }) => library.copyEntries([getEntryRef(work)], null),
  move: ({ library }) => library.moveEntries([pdf, biology].map(getEntryRef), null),
  delete: ({ trash }) => trash.trashEntries([getEntryRef(work)]),
  'restore from trash': ({ trash }) => trash.restoreEntries([getEntryRef(oldFolder)]),
  'delete forever': ({ trash }) => trash.purgeEntries([getEntryRef(oldFolder)]),
  'page save': async (storage, services) =>
    storage.pages.applyPagePlan(
      buildPagePlan([pdf], [[2, 0]]),
      await writeFile(storage, services, 'pdf'),
    ),
  'page reorder': async (storage, services) =>
    storage.pages.applyPagePlan(
      buildPagePlan([pdf], [[2, 1, 0]]),
      await writeFile(storage, services, 'pdf'),
    ),
  merge: async (storage, services) =>
    storage.pages.applyPagePlan(
      buildPagePlan([pdf, sample.draftPdf], [[0, 1, 2], [0]], 'Merged'),
      await writeFile(storage, services, 'pdf'),
    ),
  async 'update to new version'(storage, services) {
    const [first, second, third] = pdfPages;
    const items = await storage.items.listPageItems(second.id);
    await storage.revisions.applyUpdate({
      document: (await storage.library.getDocument(pdf.id))!,
      plan: {
        pages: [third, first].map((page, pdfPageIndex) => ({
          ...page,
          paperStyle: null,
          pdfPageIndex,
        })),
        filePages: [0, 1].map((pageIndex) => ({ version: 'new', pageIndex })),
        successorIds: { [second.id]: first.id },
        bookmarks: [{ pageId: first.id, label: 'Start · Methods' }],
      },
      itemsByPageId: new Map([[first.id, items.map((item) => ({ ...item, pageId: first.id }))]]),
      file: await writeFile(storage, services, 'pdf'),
      isEncrypted: false,
      importedDocumentId: sample.lockedPdf.id,
    });
  },
  'restore from backup': ({ backups }) => backups.restoreBackup('backup.zip', BACKUP_OPTIONS),
};

function createEmptyDevice(): Device {
  return { sqlDriver: new NodeSqlDriver(), fileSystem: new MemoryFileSystem() };
}

function cloneTemplateFiles(): Device {
  return { ...createEmptyDevice(), fileSystem: new MemoryFileSystem(template.fileSystem.files) };
}

function cloneTemplate(): Device {
  const device = cloneTemplateFiles();
  for (const [name, source] of template.sqlDriver.databases) {
    device.sqlDriver.loadDatabase(name, source.serialize());
  }
  return device;
}

async function restartAndDescribe(device: Device) {
  const restarted = await createTestStorage(device);
  expect(await restarted.storage.checkIntegrity()).toEqual([]);
  const fileCount = (await device.fileSystem.listFiles('files')).length;
  return { ...(await describeLibrary(restarted)), fileCount };
}

async function recoverAndDescribe(device: Device) {
  return restartAndDescribe(device).catch(async (error: unknown) => {
    expect(getStorageErrorCode(error)).toBe('DATABASE_DAMAGED');
    await recoverLibrary(device, sampleFileInspector);
    return restartAndDescribe(device);
  });
}

function createScenario(operation: (typeof OPERATIONS)[string]): Scenario {
  return {
    createDevice: cloneTemplate,
    async runOperation(services, armFault) {
      const storage = await openStorage(services);
      armFault();
      await operation(storage, services);
    },
    readState: restartAndDescribe,
  };
}

const RECOVERY_SCENARIO: Scenario = {
  createDevice: cloneTemplateFiles,
  runOperation(services, armFault) {
    armFault();
    return recoverLibrary(services, sampleFileInspector);
  },
  readState: recoverAndDescribe,
};

const SCENARIOS: Record<string, Scenario> = {
  ...Object.fromEntries(
    Object.entries(OPERATIONS).map(([name, operation]) => [name, createScenario(operation)]),
  ),
  'first start': {
    createDevice: createEmptyDevice,
    runOperation(services, armFault) {
      armFault();
      return openStorage(services);
    },
    readState: restartAndDescribe,
  },
  snapshot: {
    ...createScenario((storage) => storage.updateSnapshot()),
    readState: ({ fileSystem }) =>
      recoverAndDescribe({ sqlDriver: new NodeSqlDriver(), fileSystem }),
  },
  recovery: RECOVERY_SCENARIO,
  salvage: { ...RECOVERY_SCENARIO, createDevice: cloneTemplate },
};

async function runWithFault(scenario: Scenario, mode: FaultMode, writeIndex: number) {
  const device = scenario.createDevice();
  const injector = new FaultInjector();
  const services = injector.wrapServices(device);
  const [{ status }] = await Promise.allSettled([
    scenario.runOperation(services, () => injector.armFault(mode, writeIndex)),
  ]);
  const openTransactions = [...device.sqlDriver.databases.values()].filter(
    (database) => database.isTransaction,
  );
  if (mode === 'fail') expect(openTransactions).toEqual([]);
  for (const database of openTransactions) database.exec('ROLLBACK');
  if (mode === 'powerCut') injector.dropUnsyncedWrites(device.fileSystem);
  const { writeCount, hasUnsyncedWrites } = injector;
  return { status, writeCount, hasUnsyncedWrites, state: await scenario.readState(device) };
}

describe('a fault at any write', () => {
  let faultPointCount = 0;
  afterAll(() => console.info(`Fault injection covered ${faultPointCount} fault points`));

  it.each(Object.entries(SCENARIOS))(
    'leaves the old or the new state: %s',
    async (name, scenario) => {
      const oldState = await scenario.readState(scenario.createDevice());
      const {
        state: newState,
        writeCount,
        status,
      } = await runWithFault(scenario, 'fail', Infinity);
      expect(status).toBe('fulfilled');
      if (!['first start', 'recovery', 'salvage'].includes(name))
        expect(newState).not.toEqual(oldState);
      // The last index is a fault just after the operation has finished.
      for (let writeIndex = 0; writeIndex <= writeCount; writeIndex++) {
        for (const mode of ['fail', 'kill', 'powerCut'] as const) {
          const result = await runWithFault(scenario, mode, writeIndex);
          const isUnchanged =
            result.status === 'rejected' && isDeepStrictEqual(result.state, oldState);
          if (!isUnchanged)
            expect(result.state, `${mode} at writeIndex ${writeIndex}`).toEqual(newState);
          faultPointCount++;
          // Without unsynced writes, a power cut is identical to a kill.
          if (mode === 'kill' && !result.hasUnsyncedWrites) break;
        }
      }
    },
  );
});
