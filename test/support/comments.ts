/** Edits, exports and imports comments below the UI, with the real storage and engine. */
import { PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import { importComments } from '../../src/documents/comments/importComments';
import { exportDocument } from '../../src/documents/export/exportDocument';
import type { ExportContent } from '../../src/documents/export/exportOptions';
import { listThreads } from '../../src/domain/comments/threads';
import type { Editor } from '../../src/editor/Editor';
import { ItemSelection } from '../../src/editor/ItemSelection';
import { READ_TOOL } from '../../src/editor/tools/readTool';
import { AnnotationStore } from '../../src/features/annotations/AnnotationStore';
import { RANKS } from '../fixtures/commentedPdf';
import { dumpPdfObjects } from './pdfStructure';
import { createUpdateServices, TASK_OPTIONS } from './versionUpdate';

export async function openForReview(bytes: Uint8Array, passwords: string[] = []) {
  const services = await createUpdateServices(passwords);
  const { storage, fileSystem } = services;
  const document = await services.importBytes(bytes);
  const session = await services.documents.openSession(document.id, TASK_OPTIONS.signal);
  await session.loadContent();
  const { model } = session;
  const editor = { model, selection: new ItemSelection(model), tools: { activeTool: READ_TOOL } };
  const store = new AnnotationStore(editor as unknown as Editor, storage.settings);
  store.startChangeRules();

  async function loadThreads(pageIndex = 0) {
    const pageId = model.pages[pageIndex].id;
    const content = await model.contents.loadContent(pageId);
    await model.embeddedMarks.loadPage(pageId);
    return listThreads(content.objects, model.embeddedMarks.getMarks(pageId));
  }

  async function exportBytes(content: ExportContent = 'notes', isForPrint = false) {
    await model.saveQueue.flush();
    const file = await exportDocument(services, document, {
      content,
      notebookChoices: {},
      isForPrint,
    });
    const reader = await fileSystem.openReader(file.path);
    return reader.readBytes(0, reader.sizeBytes).finally(() => reader.close());
  }

  async function importCopy(copy: Uint8Array) {
    const { path } = await services.writeTemporaryFile('pdf', copy);
    const importFile = (_: string, targetPath: string) => fileSystem.copyFile(path, targetPath);
    return importComments(
      {
        ...services,
        fileSystem: Object.create(fileSystem, { importFile: { value: importFile } }),
        confirmProtectedCopy: async () => true,
      },
      session,
      [{ uri: path, name: 'Copy.pdf', sizeBytes: copy.length, release: async () => {} }],
      TASK_OPTIONS,
    );
  }

  return { ...services, document, session, model, store, loadThreads, exportBytes, importCopy };
}

export type Review = Awaited<ReturnType<typeof openForReview>>;

export async function findThread(review: Review, name: string) {
  return (await review.loadThreads()).find(({ item }) => item.id === `embedded-${RANKS[name]}`)!;
}

export async function addReply(review: Review, name: string, noteText: string) {
  review.store.addReply(await findThread(review, name), { noteText, state: null });
}

export async function listTexts(review: Review) {
  const threads = await review.loadThreads();
  return threads.map((thread) =>
    [thread, ...thread.replies].map(({ noteText }) => noteText).join(' > '),
  );
}

export function rewriteNote({ store }: { store: AnnotationStore }, thread, text: string): void {
  store.beginNoteEdit(thread);
  store.noteEdit!.setText(text);
  store.endNoteEdit();
}

/** Returns each annotation's entries as text, without those that refer to other objects. */
export async function readAnnotationEntries(bytes: Uint8Array, pageIndex = 0) {
  const document = await PDFDocument.load(bytes, { updateMetadata: false });
  const annotations = document.getPage(pageIndex).node.Annots();
  return Array.from({ length: annotations?.size() ?? 0 }, (_, index) => {
    const dict = annotations!.lookup(index, PDFDict);
    const entries = dict.keys().map((key) => {
      const value = dict.lookup(key) as { decodeText?: () => string };
      const target = key === PDFName.of('IRT') && (value as PDFDict).lookup(PDFName.of('NM'));
      const shown = (target || value) as typeof value;
      return [key.decodeText(), shown?.decodeText?.() ?? String(shown)];
    });
    return Object.fromEntries(
      entries.filter(([key]) => !/^(P|AP|Parent|Popup)$/.test(key)),
    ) as Record<string, string>;
  });
}

/** Adds the raw bytes, which hold any earlier revision, to the text of the current objects. */
export async function dumpAllRevisions(bytes: Uint8Array) {
  return `${Buffer.from(bytes).toString('latin1')}\n${await dumpPdfObjects(bytes)}`;
}
