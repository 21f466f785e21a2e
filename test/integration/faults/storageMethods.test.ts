import { it, vi } from 'vitest';
import type { Page } from '../../../src/domain/entities';
import type { PageItem } from '../../../src/domain/items/pageItems';
import { createPageText } from '../../../src/domain/text/pageText';
import type { Storage, StorageServices } from '../../../src/storage/api/Storage';
import { TRASH_RETENTION_DAYS } from '../../../src/storage/api/trash';
import { openStorage } from '../../../src/storage/startup/openStorage';
import {
  buildAnnotation,
  buildEditedComment,
  buildImage,
  buildItemBase,
  buildOutlineEntry,
  buildPaperPages,
  buildStroke,
  buildTape,
  SAMPLE_DRAWING,
  SAMPLE_RECOGNISED_LINE,
  SAMPLE_RECT,
} from '../../fixtures/sampleLibrary';
import { addUnfinishedClip } from '../../support/audio';
import { BACKUP_OPTIONS, BACKUP_PATH } from '../../support/backup';
import { describeDevice, expectOldOrNewState, type Device } from '../../support/faultScenarios';
import { buildPagePlan, getEntryRef, SAMPLE_SETTING } from '../../support/libraryState';
import { openSampleLibrary } from '../../support/sampleStorage';
import { createTestStorage, writeTemporaryFile } from '../../support/testStorage';

type Operation = (storage: Storage, services: StorageServices) => Promise<unknown>;

/** A method counts as a write unless its name says that it is none. */
type ReadName =
  | `${'get' | 'list' | 'find' | 'count' | 'has' | 'search' | 'read' | 'filter' | 'measure'}${string}`
  | 'subscribe'
  | 'deferNotifications'
  | 'saveStatus';

/** `faults/recovery.test.ts` has `updateSnapshot`. */
type RepositoryName = Exclude<
  keyof Storage,
  ReadName | 'checkIntegrity' | 'updateSnapshot' | 'close'
>;

type WriteName = {
  [Name in RepositoryName]: `${Name}.${Exclude<keyof Storage[Name] & string, ReadName>}`;
}[RepositoryName];

const DAY_MS = 24 * 60 * 60 * 1000;

vi.useFakeTimers({ toFake: ['Date'] });

const sample = await openSampleLibrary();
const { notebook, notebookPages, pdf, pdfPages, clip, work, biology, oldFolder } = sample;
const { lockedPdf, draftPdf } = sample;

/** Adds the unfinished work that some methods need, and makes the library differ from its backup. */
async function addPendingWork() {
  const { storage } = sample;
  await storage.backups.writeBackup(BACKUP_PATH, BACKUP_OPTIONS);
  await storage.updateSnapshot();
  const stroke = buildStroke(notebookPages[0].id, { zIndex: 5 });
  const deletedPage = { page: buildPaperPages(1)[0], pageIndex: 2 };
  const deletedStroke = buildStroke(deletedPage.page.id);
  await storage.items.commitChange(notebook.id, {
    added: [stroke, deletedStroke],
    removed: [],
    insertedPages: [deletedPage],
  });
  await storage.items.commitChange(notebook.id, {
    added: [],
    removed: [deletedStroke],
    removedPages: [deletedPage],
  });
  await storage.bookmarks.saveBookmark({ pageId: pdfPages[0].id, label: 'Start' });
  // The excerpt's caption still has the old name.
  await storage.library.renameEntry(getEntryRef(pdf), 'Article');
  await storage.recognition.enqueueDocument(pdf.id);

  const slides = await sample.addPdf(Buffer.from('%PDF slides'), { name: 'Slides', pageCount: 3 });
  async function saveUnverifiedPages(pageIndexes: number[]) {
    const plan = buildPagePlan([slides], [pageIndexes]);
    const file = await sample.writeTemporaryFile('pdf', Buffer.from(`%PDF ${pageIndexes.join()}`));
    await storage.verifications.addVerification(file.id, plan);
    await storage.pages.applyPagePlan(plan, file);
    return file.id;
  }
  const failedFileId = await saveUnverifiedPages([2, 1, 0]);
  await storage.verifications.failVerification(failedFileId);
  const unverifiedFileId = await saveUnverifiedPages([1, 0]);
  const slidePages = await storage.pages.listPages(slides.id);
  const failedText = { pageId: slidePages[1].id, ...createPageText(null, '') };
  await storage.pageTexts.savePageTexts(slides.id, [failedText]);
  return {
    ...{ stroke, failedFileId, unverifiedFileId, slidePages },
    slides: (await storage.library.getDocument(slides.id))!,
    unfinishedClip: await addUnfinishedClip(sample, slides.id, Buffer.from('unfinished')),
    trashedPage: (await storage.trash.listEntries()).find(({ kind }) => kind === 'page')!,
    signature: (await storage.signatures.listSignatures())[0],
    flag: (await storage.clips.listClips(notebook.id))[0].flags[0],
  };
}

const { stroke, slides, slidePages, unfinishedClip, trashedPage, ...pending } =
  await addPendingWork();
vi.advanceTimersByTime(1000);

const [newPage] = buildPaperPages(1);
const NO_MARGINS = { left: 0, top: 0, right: 0, bottom: 0 };
const THUMBNAIL_KEY = { document: pdf, sizePx: 100 };

function writeFile(storage: Storage, { fileSystem }: StorageServices, extension: string) {
  return writeTemporaryFile({ storage, fileSystem }, extension, Buffer.from(`new ${extension}`));
}

function addPdfItems(...added: PageItem[]): Operation {
  return ({ items }) => items.commitChange(pdf.id, { added, removed: [] });
}

/** Also moves the items of the PDF's second page, as a gap above them does. */
function changeSpace(space: Page['space']): Operation {
  return async ({ items }) => {
    const page = pdfPages[1];
    const removed = (await items.listPageItems(page.id)).filter((item) => 'rects' in item);
    await items.commitChange(pdf.id, {
      removed,
      added: removed.map((item) => ({ ...item, rects: [{ ...SAMPLE_RECT, y: 300 }] })),
      removedPages: [{ page, pageIndex: 1 }],
      insertedPages: [{ page: { ...page, space }, pageIndex: 1 }],
    });
  };
}

function applyPlanWithFile(...plan: Parameters<typeof buildPagePlan>): Operation {
  return async (storage, services) =>
    storage.pages.applyPagePlan(buildPagePlan(...plan), await writeFile(storage, services, 'pdf'));
}

function applyPlanWithoutFile(...plan: Parameters<typeof buildPagePlan>): Operation {
  return ({ pages }) => pages.applyPagePlan(buildPagePlan(...plan), null);
}

/** A new method of the storage that writes is a type error until it has an entry here. */
const OPERATIONS: Record<WriteName, Operation | Record<string, Operation>> = {
  'items.commitChange': {
    stroke: ({ items }) =>
      items.commitChange(notebook.id, {
        added: [buildStroke(notebookPages[0].id, { color: '#ff0000', zIndex: 6 })],
        removed: [stroke],
      }),
    note: addPdfItems(buildAnnotation(pdfPages[0].id, { type: 'sticky', noteText: 'New' })),
    tape: addPdfItems(buildTape(pdfPages[0].id)),
    'outline entry': addPdfItems(buildOutlineEntry(pdfPages[0].id, 'Introduction')),
    'edited comment': addPdfItems(...buildEditedComment(pdfPages[0].id)),
    'redaction mark': addPdfItems({
      kind: 'redaction',
      ...buildItemBase(pdfPages[0].id, 10),
      origin: 'area',
      rects: [SAMPLE_RECT],
      quotedText: null,
    }),
    async image(storage, services) {
      const file = await writeFile(storage, services, 'png');
      const added = [buildImage(notebookPages[0].id, file.id)];
      await storage.items.commitChange(notebook.id, { added, removed: [] });
    },
    margin: changeSpace({ marginsPt: { ...NO_MARGINS, left: 200 }, gaps: [] }),
    gap: changeSpace({ marginsPt: NO_MARGINS, gaps: [{ axis: 'y', offsetPt: 50, sizePt: 200 }] }),
    'notebook page': ({ items }) =>
      items.commitChange(notebook.id, {
        added: [],
        removed: [],
        insertedPages: [{ page: newPage, pageIndex: 0 }],
      }),
    'paper page in a PDF': ({ items }) =>
      items.commitChange(pdf.id, {
        added: [buildStroke(newPage.id)],
        removed: [],
        insertedPages: [{ page: newPage, pageIndex: 1 }],
      }),
    'page deletion': async ({ items }) =>
      items.commitChange(notebook.id, {
        added: [],
        removed: await items.listPageItems(notebookPages[1].id),
        removedPages: [{ page: notebookPages[1], pageIndex: 1 }],
      }),
  },
  'excerpts.refreshSources': ({ excerpts }) => excerpts.refreshSources([pdf.id], false),
  'bookmarks.saveBookmark': ({ bookmarks }) =>
    bookmarks.saveBookmark({ pageId: pdfPages[2].id, label: 'End' }),
  'bookmarks.deleteBookmark': ({ bookmarks }) => bookmarks.deleteBookmark(pdfPages[1].id),

  'clips.saveClip': async (storage, services) =>
    storage.clips.saveClip({ ...clip, fileId: (await writeFile(storage, services, 'm4a')).id }),
  async 'clips.finishClips'(storage, services) {
    const file = await writeFile(storage, services, 'm4a');
    await storage.clips.finishClips(unfinishedClip.fileId, file.id, 5000);
  },
  'clips.attachDocument': ({ clips }) =>
    clips.attachDocument(clip.id, pdf.id, [{ pageId: pdfPages[1].id, offsetMs: 3000 }]),
  'clips.renameClip': ({ clips }) => clips.renameClip(clip.id, 'Week 1'),
  'clips.addFlag': ({ clips }) => clips.addFlag(clip.id, { id: 'flag', offsetMs: 1000 }),
  'clips.deleteFlag': ({ clips }) => clips.deleteFlag(clip.id, pending.flag.id),
  'clips.saveResumePoint': ({ clips }) =>
    clips.saveResumePoint(clip.id, { offsetMs: 7000, playedAt: Date.now() }),
  'clips.deleteClip': ({ clips }) => clips.deleteClip(clip),

  'library.createFolder': ({ library }) => library.createFolder('New', work.id),
  'library.createNotebook': ({ library }) => library.createNotebook('New', work.id, [newPage]),
  async 'library.createPdf'(storage, services) {
    const file = await writeFile(storage, services, 'pdf');
    const fields = { name: 'New', folderId: work.id, pageCount: 2, encrypted: false };
    await storage.library.createPdf({ ...fields, file });
  },
  'library.renameEntry': ({ library }) => library.renameEntry(getEntryRef(pdf), 'Renamed'),
  'library.saveFavourites': ({ library }) => library.saveFavourites([pdf.id, slides.id], true),
  'library.copyEntries': ({ library }) => library.copyEntries([getEntryRef(work)], null),
  'library.moveEntries': ({ library }) =>
    library.moveEntries([pdf, biology].map(getEntryRef), null),
  'library.saveReadingPosition': ({ library }) =>
    library.saveReadingPosition(pdf.id, {
      pageId: pdfPages[2].id,
      xFraction: 0,
      yFraction: 0,
      zoom: 1,
    }),

  'trash.trashEntries': ({ trash }) => trash.trashEntries([getEntryRef(work)]),
  'trash.restoreEntries': {
    folder: ({ trash }) => trash.restoreEntries([getEntryRef(oldFolder)]),
    page: ({ trash }) => trash.restoreEntries([trashedPage]),
  },
  'trash.purgeEntries': ({ trash }) => trash.purgeEntries([getEntryRef(oldFolder)]),
  async 'trash.purgeExpiredEntries'({ trash }) {
    const nowMs = Date.now();
    vi.setSystemTime(nowMs + (TRASH_RETENTION_DAYS + 1) * DAY_MS);
    await trash.purgeExpiredEntries().finally(() => vi.setSystemTime(nowMs));
  },

  'pages.ensurePdfPages': ({ pages }) => pages.ensurePdfPages(lockedPdf.id, 2),
  'pages.savePageGeometries': ({ pages }) =>
    pages.savePageGeometries(
      slides,
      slidePages.map(({ id }) => ({ id, geometry: { widthPt: 600, heightPt: 300, rotation: 0 } })),
    ),
  'pages.applyPagePlan': {
    deletion: applyPlanWithFile([pdf], [[2, 0]]),
    reorder: applyPlanWithFile([pdf], [[2, 1, 0]]),
    extraction: applyPlanWithFile([pdf], [[1]], 'Extract'),
    merge: applyPlanWithFile([pdf, draftPdf], [[0, 1, 2], [0]], 'Merged'),
    'insertion of PDF pages': applyPlanWithFile(
      [slides, pdf],
      [
        [0, 1],
        [1, 2],
      ],
    ),
    'insertion of notebook pages': applyPlanWithoutFile(
      [pdf, notebook],
      [
        [0, 1, 2],
        [0, 1],
      ],
    ),
    'notebook reorder': applyPlanWithoutFile([notebook], [[1, 0]]),
  },
  async 'revisions.applyUpdate'(storage, services) {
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
      importedDocumentId: lockedPdf.id,
    });
  },
  async 'verifications.addVerification'(storage, services) {
    const plan = buildPagePlan([pdf], [[1, 0]]);
    const file = await writeFile(storage, services, 'pdf');
    await storage.verifications.addVerification(file.id, plan);
    await storage.pages.applyPagePlan(plan, file);
  },
  'verifications.removeVerification': ({ verifications }) =>
    verifications.removeVerification(pending.unverifiedFileId),
  'verifications.failVerification': ({ verifications }) =>
    verifications.failVerification(pending.unverifiedFileId),
  'verifications.removeFailure': ({ verifications }) =>
    verifications.removeFailure(pending.failedFileId),

  'signatures.saveSignature': ({ signatures }) =>
    signatures.saveSignature({ id: 'signature', createdAt: Date.now(), ...SAMPLE_DRAWING }),
  'signatures.deleteSignature': ({ signatures }) =>
    signatures.deleteSignature(pending.signature.id),
  'settings.saveSetting': ({ settings }) =>
    settings.saveSetting(SAMPLE_SETTING, { isEnabled: false }),

  'recognition.saveLines': ({ recognition }) =>
    recognition.saveLines(pdf, pdfPages[0].id, [SAMPLE_RECOGNISED_LINE]),
  'recognition.enqueueDocument': ({ recognition }) => recognition.enqueueDocument(slides.id),
  'recognition.dequeueDocument': ({ recognition }) => recognition.dequeueDocument(pdf.id),
  async 'handwriting.saveLines'({ handwriting }) {
    const { id: pageId } = notebookPages[0];
    const words = [{ rect: SAMPLE_RECT, text: 'cell' }];
    const line = { key: 'line', rotation: 0, words, lattices: [], isJoined: false } as const;
    await handwriting.saveLines(pageId, (await handwriting.readPageInk(pageId))!, [line]);
  },
  'pageTexts.savePageTexts': ({ pageTexts }) =>
    pageTexts.savePageTexts(slides.id, [
      { pageId: slidePages[0].id, ...createPageText('pdfium', 'Mitochondria') },
    ]),
  'pageTexts.updateSearchIndex': ({ pageTexts }) => pageTexts.updateSearchIndex(),
  'pageTexts.deleteFailedPages': ({ pageTexts }) => pageTexts.deleteFailedPages(slides.id),
  'thumbnails.saveThumbnail': ({ thumbnails }) => thumbnails.saveThumbnail(THUMBNAIL_KEY, 'image'),

  'files.createTemporaryFile': (storage, services) => writeFile(storage, services, 'pdf'),
  async 'files.createOutgoingFile'({ files }, { fileSystem }) {
    await fileSystem.copyFile(BACKUP_PATH, (await files.createOutgoingFile('Backup.zip')).path);
  },
  'files.discardTemporaryFile': async (storage, services) =>
    storage.files.discardTemporaryFile(await writeFile(storage, services, 'pdf')),
  'backups.writeBackup': ({ backups }) => backups.writeBackup('new.zip', BACKUP_OPTIONS),
  'backups.restoreBackup': ({ backups }) => backups.restoreBackup(BACKUP_PATH, BACKUP_OPTIONS),
};

/** What these write must not be noticeable after a restart. */
const STATE_CONSTANT_NAMES: readonly WriteName[] = [
  'files.createTemporaryFile',
  'files.createOutgoingFile',
  'files.discardTemporaryFile',
  'backups.writeBackup',
  'pageTexts.updateSearchIndex',
];

async function readState(device: Device) {
  const restarted = await createTestStorage(device);
  const { pages, pageTexts, search, handwriting, thumbnails } = restarted.storage;
  const hits = await search.searchPageTexts('mitochondria', 9, 9);
  const ink = await handwriting.readPageInk(notebookPages[0].id);
  return {
    ...(await describeDevice(restarted)),
    geometries: (await pages.listPages(slides.id)).map(({ geometry }) => geometry),
    hits: hits.map(({ document, pageIndex }) => `${document.name} ${pageIndex}`).sort(),
    failedPageCount: await pageTexts.countFailedPages(slides.id),
    handwriting: { lines: ink?.lines, isPending: ink?.inkToken !== null },
    thumbnail: await thumbnails.getThumbnail(THUMBNAIL_KEY),
  };
}

const CASES = Object.entries(OPERATIONS).flatMap(([name, variants]) => {
  const isStateConstant = STATE_CONSTANT_NAMES.includes(name as WriteName);
  return Object.entries(typeof variants === 'function' ? { '': variants } : variants).map(
    ([variant, operation]) => [`${name} ${variant}`.trim(), operation, isStateConstant] as const,
  );
});

it.each(CASES)(
  'leaves the old or the new state after a fault at any write of %s',
  async (_, operation, isStateConstant) => {
    await expectOldOrNewState({
      template: sample,
      async runOperation(services, armFault) {
        const storage = await openStorage(services);
        armFault();
        await operation(storage, services);
      },
      readState,
      isStateConstant,
    });
  },
);
