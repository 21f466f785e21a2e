/** Stores a small library that has every kind of entry and item. */
import { createId } from '../../src/domain/id';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../src/domain/paper';
import { createPageText } from '../../src/domain/text/pageText';
import {
  buildAnnotation,
  buildItemBase,
  buildImage,
  buildEditedComment,
  buildOutlineEntry,
  buildPaperPages,
  buildStroke,
  buildTape,
  SAMPLE_DRAWING,
  SAMPLE_RECOGNISED_LINE,
  SAMPLE_RECT,
} from '../fixtures/sampleLibrary';
import { SAMPLE_SETTING } from './libraryState';
import { createTestStorage, type TestStorage } from './testStorage';

function buildHandwrittenInsert(pageId: string, linkedNotebookId: string) {
  const type = 'handwrittenInsert';
  return buildAnnotation(pageId, { type, linkedNotebookId, hasCreatedNotebook: true });
}

async function addNotebook({ storage, writeTemporaryFile }: TestStorage, folderId: string) {
  const pages = [
    ...buildPaperPages(1),
    createPaperPage({ ...DEFAULT_PAPER_FORMAT, style: 'dotted-dark' }),
  ];
  const notebook = await storage.library.createNotebook('Lecture', folderId, pages);
  const audioFile = await writeTemporaryFile('m4a', Buffer.from('audio bytes'));
  const imageFile = await writeTemporaryFile('png', Buffer.from('image bytes'));
  const timing = { durationMs: 9000, startedAt: Date.now() };
  const clip = { id: createId(), documentId: notebook.id, fileId: audioFile.id, ...timing };
  await storage.clips.saveClip({
    ...clip,
    name: 'Cell biology',
    flags: [{ id: createId(), offsetMs: 4000 }],
    pageVisits: [0, 6000].map((offsetMs) => ({ pageId: pages[0].id, offsetMs })),
    resumePoint: { offsetMs: 2000, playedAt: Date.now() },
  });
  const textStyle = { fontSizePt: 14, color: '#1a1a1a' };
  await storage.items.commitChange(notebook.id, {
    removed: [],
    added: [
      buildStroke(pages[0].id, { audioClipId: clip.id, audioOffsetMs: 5000 }),
      buildStroke(pages[1].id, { tool: 'marker', color: '#ffd400', widthPt: 12, zIndex: 1 }),
      {
        kind: 'textBox',
        ...buildItemBase(pages[1].id, 2),
        ...textStyle,
        rect: SAMPLE_RECT,
        text: 'Zażółć 🙂',
      },
      buildImage(pages[1].id, imageFile.id),
      buildTape(pages[1].id),
      buildOutlineEntry(pages[1].id, 'Summary'),
    ],
  });
  await storage.library.saveFavourites([notebook.id], true);
  return { notebook, notebookPages: pages, clip };
}

async function addAnnotatedPdf(
  { storage, addPdf }: TestStorage,
  folderId: string,
  notebookId: string,
) {
  const pdf = await addPdf(Buffer.from('%PDF paper'), { name: 'Paper', folderId, pageCount: 3 });
  const pdfPages = await storage.pages.listPages(pdf.id);
  const [first, second, third] = pdfPages.map((page) => page.id);
  const ink = buildAnnotation(second, { type: 'ink', noteText: 'Sketch', zIndex: 1 });
  const markupTypes = ['highlight', 'underline', 'squiggly', 'strikeout'] as const;
  await storage.items.commitChange(pdf.id, {
    removed: [],
    added: [
      ...markupTypes.map((type, zIndex) =>
        buildAnnotation(first, { type, zIndex, quotedText: `Quoted ${type}` }),
      ),
      buildAnnotation(second, {
        type: 'sticky',
        noteText: 'Check the Résumé',
        audioClipId: 'deleted',
        audioOffsetMs: 7000,
      }),
      ink,
      buildStroke(second, { annotationId: ink.id, zIndex: 2 }),
      buildHandwrittenInsert(third, notebookId),
      buildAnnotation(third, { type: 'signature', drawing: SAMPLE_DRAWING, zIndex: 1 }),
      {
        kind: 'redaction',
        ...buildItemBase(second, 3),
        origin: 'search',
        rects: [SAMPLE_RECT],
        quotedText: 'quoted query',
      },
      { kind: 'formValue', ...buildItemBase(third, 2), rect: SAMPLE_RECT, value: 'Ada' },
      ...buildEditedComment(third),
    ],
  });
  const geometry = { widthPt: 612, heightPt: 792, rotation: 0 } as const;
  await storage.pages.savePageGeometries(pdf, [{ id: first, geometry }]);
  await storage.pageTexts.savePageTexts(pdf.id, [
    { pageId: first, ...createPageText('pdfium', 'Mitochondria and more mitochondria') },
    { pageId: second, ...createPageText('pdfium', 'Ribosome'), isScan: true },
    { pageId: third, ...createPageText('pdfium', 'Nucleus near the mitochondria') },
  ]);
  await storage.recognition.saveLines(pdf, second, [SAMPLE_RECOGNISED_LINE]);
  await storage.bookmarks.saveBookmark({ pageId: second, label: 'Methods' });
  const position = { pageId: second, xFraction: 0, yFraction: 0.25, zoom: 1.5 };
  await storage.library.saveReadingPosition(pdf.id, position);
  return { pdf, pdfPages };
}

async function addExcerpts(
  { storage }: TestStorage,
  { notebook, notebookPages }: Awaited<ReturnType<typeof addNotebook>>,
  { pdf, pdfPages }: Awaited<ReturnType<typeof addAnnotatedPdf>>,
) {
  const anchorFields = { kind: 'excerptAnchor', target: 'text', rects: [SAMPLE_RECT] } as const;
  const anchor = { ...buildItemBase(pdfPages[0].id, 9), ...anchorFields };
  await storage.items.commitChange(pdf.id, { added: [anchor], removed: [] });
  const excerpt = {
    kind: 'excerpt',
    ...buildItemBase(notebookPages[1].id, 9),
    rect: SAMPLE_RECT,
    fontSizePt: 4,
    color: '#000000',
    text: 'An excerpt',
    source: {
      documentId: pdf.id,
      anchorId: anchor.id,
      name: 'Paper',
      pageIndex: 0,
      pageLabel: 'i',
    },
  } as const;
  await storage.items.commitChange(notebook.id, { added: [excerpt], removed: [] });
}

export async function addSampleLibrary(testStorage: TestStorage) {
  const { storage, addPdf } = testStorage;
  const work = await storage.library.createFolder('Work', null);
  const biology = await storage.library.createFolder('Biology', work.id);
  const notebookParts = await addNotebook(testStorage, biology.id);
  const pdfParts = await addAnnotatedPdf(testStorage, work.id, notebookParts.notebook.id);
  await addExcerpts(testStorage, notebookParts, pdfParts);
  const lockedPdf = await addPdf(Buffer.from('%PDF locked'), {
    name: 'Locked',
    pageCount: 0,
    encrypted: true,
  });
  const oldFolder = await storage.library.createFolder('Old', null);
  const draftPdf = await addPdf(Buffer.from('%PDF draft'), {
    name: 'Draft',
    folderId: oldFolder.id,
  });
  await storage.trash.trashEntries([{ type: 'folder', id: oldFolder.id }]);
  await storage.signatures.saveSignature({
    id: createId(),
    createdAt: Date.now(),
    ...SAMPLE_DRAWING,
  });
  await storage.settings.saveSetting(SAMPLE_SETTING, { isEnabled: true });
  return { work, biology, oldFolder, lockedPdf, draftPdf, ...notebookParts, ...pdfParts };
}

export async function openSampleLibrary() {
  const testStorage = await createTestStorage();
  return { ...testStorage, ...(await addSampleLibrary(testStorage)) };
}
