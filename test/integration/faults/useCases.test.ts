/** The use cases that take several storage operations, with the real engine. */
import { expect, it, vi } from 'vitest';
import { importComments } from '../../../src/documents/comments/importComments';
import { DocumentRegistry } from '../../../src/documents/DocumentRegistry';
import { captureExcerpt, type Region } from '../../../src/documents/excerpts/captureExcerpt';
import { insertExcerpt } from '../../../src/documents/excerpts/insertExcerpt';
import { saveToLibrary, type SendServices } from '../../../src/documents/export/sendDocument';
import { DEFAULT_SHARE_OPTIONS } from '../../../src/documents/export/shareOptions';
import { importFiles } from '../../../src/documents/import/importFiles';
import { createNotebook } from '../../../src/documents/notebooks/createNotebook';
import { executePagePlan } from '../../../src/documents/pagePlans/executePagePlan';
import { mergeDocuments } from '../../../src/documents/pagePlans/mergeDocuments';
import { startPagePlanVerification } from '../../../src/documents/pagePlans/pagePlanVerification';
import { PdfSessions } from '../../../src/documents/PdfSessions';
import { finishRecording } from '../../../src/documents/recording/finishRecording';
import { applyRedactions } from '../../../src/documents/redaction/applyRedactions';
import { applyUpdate } from '../../../src/documents/revisions/applyUpdate';
import { prepareUpdate } from '../../../src/documents/revisions/prepareUpdate';
import { saveScan } from '../../../src/documents/scan/saveScan';
import { ScanDraft } from '../../../src/documents/scan/ScanDraft';
import { ScanFiles } from '../../../src/documents/scan/ScanFiles';
import type { Document } from '../../../src/domain/entities';
import { PHOTO_CORNERS } from '../../../src/domain/scan/scanSettings';
import type { Storage, StorageServices } from '../../../src/storage/api/Storage';
import { openStorage } from '../../../src/storage/startup/openStorage';
import { createAdtsRecording } from '../../fixtures/adts';
import { createCommentedPdf } from '../../fixtures/commentedPdf';
import { createPdf } from '../../fixtures/pdf';
import { createPhotoPdf, drawPhoto } from '../../fixtures/photoPdf';
import { buildStroke } from '../../fixtures/sampleLibrary';
import { addUnfinishedClip } from '../../support/audio';
import {
  describeDevice,
  expectOldOrNewState,
  type Device,
  type Scenario,
} from '../../support/faultScenarios';
import { buildPagePlan } from '../../support/libraryState';
import { createNodeEngine } from '../../support/nodeEngine';
import { buildAreaMark } from '../../support/redaction';
import { FIRST_LINE } from '../../support/sendHarness';
import { createTestStorage, writeTemporaryFile } from '../../support/testStorage';
import { createUpdateServices, TASK_OPTIONS } from '../../support/versionUpdate';

type Services = ReturnType<typeof createServices>;
type State = Awaited<ReturnType<typeof readState>>;

interface UseCase extends Partial<Pick<Scenario<State>, 'listPartialStates' | 'readState'>> {
  runUseCase(services: Services): Promise<unknown>;
}

vi.useFakeTimers({ toFake: ['Date'] });

/** Small pages are quick to verify. */
const PAGE_SIZE = { widthPt: 400, heightPt: 120 };
const CELLS = { ...PAGE_SIZE, lines: ['Every cell has a thin outer membrane'] };
const ENERGY = { ...PAGE_SIZE, lines: ['Mitochondria make most of the fuel'] };
const VIRUSES = { ...PAGE_SIZE, lines: ['Viruses need a host to multiply'] };
const PHOTO_SIZE_PX = { width: 60, height: 80 };
const photo = drawPhoto(PHOTO_SIZE_PX.width, PHOTO_SIZE_PX.height, 1).toBuffer('image/jpeg');
const commentedPdf = await createCommentedPdf();

/** Replaces OpenCV, which writes nothing. */
const SCAN_RESULTS = {
  warmUp: null,
  detectSheet: { corners: PHOTO_CORNERS, isPaper: true },
  scanPage: {
    base64: photo.toString('base64'),
    previewBase64: photo.toString('base64'),
    encoding: 'jpeg',
    sizePx: PHOTO_SIZE_PX,
    sizePt: PHOTO_SIZE_PX,
  },
};

function createServices(storage: Storage, { fileSystem }: StorageServices) {
  const pdfEngine = createNodeEngine(fileSystem);
  const pdfSessions = new PdfSessions(storage, pdfEngine, () => Promise.reject(new Error()));
  const documents = new DocumentRegistry({ storage, pdfSessions });
  return { storage, fileSystem, pdfEngine, pdfSessions, documents };
}

function createExternalFile(name: string, bytes: Uint8Array) {
  const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  return { uri, name, sizeBytes: bytes.length, release: async () => {} };
}

function openScan({ fileSystem, pdfEngine }: Pick<Services, 'fileSystem' | 'pdfEngine'>) {
  const callService = async (_: string, method: PropertyKey) => SCAN_RESULTS[method];
  const serveFiles = pdfEngine.serveFiles.bind(pdfEngine);
  return ScanDraft.open({ fileSystem, pdfEngine: { callService, serveFiles } });
}

async function openSession({ documents }: Services, { id }: Document) {
  const session = await documents.openSession(id, TASK_OPTIONS.signal);
  await session.loadContent();
  return session;
}

async function createTemplate() {
  const template = await createUpdateServices();
  const { storage, importBytes } = template;
  const slides = await importBytes(await createPdf({ pages: [CELLS, ENERGY] }), 'Slides.pdf');
  const secret = await importBytes(await createPdf({ pages: [VIRUSES] }), 'Secret.pdf');
  const notebook = await createNotebook(storage, 'Notes', null);
  for (const document of [slides, secret, notebook]) {
    const { id: pageId } = (await storage.pages.listPages(document.id)).at(-1)!;
    const added = [
      buildStroke(pageId),
      ...(document === secret ? [buildAreaMark(pageId, FIRST_LINE)] : []),
    ];
    await storage.items.commitChange(document.id, { added, removed: [] });
  }
  const draft = await openScan(template);
  await draft.addFiles([createExternalFile('First.jpg', photo)]);
  await draft.finishPages();
  draft.close();
  const canvas = drawPhoto(300, 200, 1);
  return {
    ...template,
    ...{ slides, secret, notebook },
    newSlides: await importBytes(await createPdf({ pages: [VIRUSES, CELLS] }), 'New.pdf'),
    review: await importBytes(await createCommentedPdf({ hasComments: false }), 'Review.pdf'),
    photos: await importBytes(await createPhotoPdf([{ format: 'png', canvas }]), 'Photos.pdf'),
    clip: await addUnfinishedClip(template, notebook.id, createAdtsRecording(1500)),
  };
}

const template = await createTemplate();
const { slides, secret, notebook, newSlides, review, photos, clip } = template;
vi.advanceTimersByTime(1000);

function createExcerptUseCase(type: Region['type']): UseCase {
  return {
    async runUseCase(services) {
      const session = await openSession(services, slides);
      const region = { type, parts: [{ pageIndex: 0, rects: [FIRST_LINE] }] };
      const excerpt = await captureExcerpt(
        session,
        session.pdfPages!.structureSource,
        region,
        null,
      );
      // Replaces `renderArea`, which needs Skia, by the same writes.
      const file = type === 'area' ? await writeTemporaryFile(services, 'jpg', photo) : undefined;
      const picture = file && { fileId: file.id, sizePt: PHOTO_SIZE_PX };
      await insertExcerpt(services, { ...excerpt, picture }, { notebookId: notebook.id });
    },
    // The anchor, which is invisible, precedes the excerpt.
    listPartialStates: (oldState, { documents }) => [
      {
        ...oldState,
        documents: { ...oldState.documents, '/Slides.pdf': documents['/Slides.pdf'] },
      },
    ],
  };
}

const USE_CASES: Record<string, UseCase> = {
  import: {
    async runUseCase(services) {
      const files = [createExternalFile('Returned.pdf', commentedPdf)];
      const options = { folderId: null, allowsDuplicates: false };
      const [failure] = (await importFiles(services, files, options)).failures;
      if (failure) throw failure.error;
    },
  },
  'page insertion': {
    async runUseCase(services) {
      const { storage, pdfEngine } = services;
      const verifyAllPages = vi.spyOn(pdfEngine, 'verifyAllPages');
      const documents = [slides, secret, notebook];
      const sources = documents.map(async ({ fileId }) =>
        fileId === null ? null : { path: await storage.files.getFilePath(fileId), password: null },
      );
      const plan = buildPagePlan(documents, [[0, 1], [0], [0]]);
      await executePagePlan(services, plan, await Promise.all(sources));
      // The faults also reach the verification, which continues in the background.
      await new Promise(setImmediate);
      await Promise.allSettled(verifyAllPages.mock.results.map(({ value }) => value));
    },
  },
  'merge with redaction marks': {
    runUseCase: (services) => mergeDocuments(services, [slides, secret]),
  },
  'Apply redactions': { runUseCase: (services) => applyRedactions(services, secret) },
  'Update to new version, with a kept page': {
    async runUseCase(services) {
      const newVersion = { document: newSlides, isImported: true };
      const update = await prepareUpdate(services, slides.id, newVersion, TASK_OPTIONS);
      await applyUpdate(services, update).finally(update.release);
    },
  },
  'Import comments': {
    async runUseCase(services) {
      const session = await openSession(services, review);
      const files = [createExternalFile('Returned.pdf', commentedPdf)];
      const confirmProtectedCopy = async () => true;
      await importComments({ ...services, confirmProtectedCopy }, session, files, TASK_OPTIONS);
      await session.model.saveQueue.flush();
    },
  },
  'text excerpt': createExcerptUseCase('text'),
  'picture excerpt': createExcerptUseCase('area'),
  'Reduce size and Save to library': {
    runUseCase: (services) =>
      saveToLibrary(
        { ...services, runTask: (task) => task({}) } as Partial<SendServices> as SendServices,
        {
          documents: [photos],
          options: { ...DEFAULT_SHARE_OPTIONS, maxSizeBytes: photos.sizeBytes - 1 },
        },
        null,
      ),
  },
  'adding a photo to a scan': {
    async runUseCase(services) {
      const draft = await openScan(services);
      await draft.addCameraPhoto(createExternalFile('Second.jpg', photo));
      await draft.finishPages();
    },
  },
  'saving a scan': {
    async runUseCase(services) {
      const textRecogniser = { queueDocument: services.storage.recognition.enqueueDocument };
      const target = { name: 'Scan.pdf', folderId: null };
      if (!(await saveScan({ ...services, textRecogniser }, await openScan(services), target)))
        throw new Error('a page of the scan has an error');
    },
    // Once the PDF is stored, a fault can leave it unqueued for recognition, and the draft beside it.
    async readState(device) {
      const state = await readState(device);
      return '/Scan.pdf' in state.documents
        ? { ...state, queuedCount: 0, scanPhotoSizes: [] }
        : state;
    },
  },
  'finishing a recording': {
    runUseCase: (services) =>
      finishRecording(
        { ...services, audioPlatform: { recorder: { collectRecording: async () => {} } } },
        clip.fileId,
      ),
  },
};

async function readState(device: Device) {
  const restarted = await createTestStorage(device);
  await startPagePlanVerification(createServices(restarted.storage, device), async (failure) =>
    expect.fail(`the verification of ${failure.documentName} failed`),
  );
  const scanPages = await new ScanFiles(device.fileSystem).readPages();
  return {
    ...(await describeDevice(restarted)),
    scanPhotoSizes: scanPages.map(({ photoPath }) => device.fileSystem.readFile(photoPath).length),
  };
}

it.each(Object.entries(USE_CASES))(
  'leaves the old or the new state after a fault at any write: %s',
  async (_, { runUseCase, ...options }) => {
    await expectOldOrNewState({
      template,
      readState,
      ...options,
      async runOperation(storageServices, armFault) {
        const storage = await openStorage(storageServices);
        armFault();
        await runUseCase(createServices(storage, storageServices));
      },
    });
  },
);
