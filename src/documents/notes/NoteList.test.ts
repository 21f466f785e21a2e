import { when } from 'mobx';
import { PDFHexString } from 'pdf-lib';
import { expect, it } from 'vitest';
import { createMark } from '../../../test/fixtures/marks';
import { buildPdfDocument } from '../../../test/fixtures/pdf';
import { openPdfBytes } from '../../../test/support/nodeEngine';
import { createTestStorage } from '../../../test/support/testStorage';
import { DocumentModel } from '../DocumentModel';
import { createId } from '../../domain/id';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../domain/paper';
import { insertPage } from '../notebooks/notebookPages';
import { NoteList } from './NoteList';

/** Page 1 has two columns. Page 2 has another app's comment. */
async function openNotes(encrypted: boolean) {
  const source = await buildPdfDocument({ pages: [{ lines: ['first', 'second'] }, {}] });
  source.getPage(0).drawText('third', { x: 350, y: 692, size: 16 });
  const comment = {
    Subtype: 'Text',
    Rect: [10, 10, 30, 30],
    Contents: PDFHexString.fromText('Déjà vu'),
  };
  source.getPage(1).node.addAnnot(source.context.register(source.context.obj(comment)));
  const bytes = await source.save();
  const { storage, addPdf } = await createTestStorage();
  const { id } = await addPdf(bytes, { pageCount: 2, encrypted });
  const model = new DocumentModel(id, await storage.pages.listPages(id), storage.items);
  const pdf = await openPdfBytes(bytes);
  const textSource = { loadLayout: (pageIndex: number) => pdf.getTextLayout(pageIndex) };
  function addHighlight(x: number, y: number, quotedText: string) {
    const rect = { x, y, width: 80, height: 18, rotation: 0 } as const;
    model.applyChange({
      added: createMark('highlight', rect, { pageId: model.pages[0].id, quotedText }),
      removed: [],
    });
  }
  return {
    model,
    addHighlight,
    notes: new NoteList({ model, items: storage.items, pdf, textSource, getUserName: () => null }),
  };
}

it.each([false, true])(
  'lists marks by column, with their quoted text (encrypted: %s)',
  async (encrypted) => {
    const { model, notes, addHighlight } = await openNotes(encrypted);
    addHighlight(350, 86, 'third');
    addHighlight(72, 110, 'second');
    await model.saveQueue.flush();
    notes.ensureLoading();
    await when(() => notes.fraction === 1);
    await notes.locateEntries(0);
    expect(
      notes.entries.map(({ pageIndex, foldedText }) => [pageIndex, foldedText.trim()]),
    ).toEqual([
      [0, 'second'],
      [0, 'third'],
      [1, 'deja vu'],
    ]);
  },
);

it('lists changes made before, during and after loading', async () => {
  const { model, notes, addHighlight } = await openNotes(false);
  const listQuotes = () => notes.entries.flatMap(({ quotedText }) => quotedText ?? []);
  addHighlight(72, 86, 'first');
  notes.ensureLoading();
  addHighlight(72, 110, 'second');
  await when(() => notes.fraction === 1);
  expect(listQuotes()).toEqual(['first', 'second']);
  model.undo();
  expect(listQuotes()).toEqual(['first']);
});

it('lists a text box once, with its latest text', async () => {
  const { model, notes } = await openNotes(false);
  const rect = { x: 0, y: 0, width: 80, height: 18, rotation: 0 } as const;
  const fields = { id: createId(), pageId: model.pages[0].id, zIndex: 0, createdAt: 0, rect };
  const textBox = {
    ...fields,
    kind: 'textBox',
    text: 'Draft',
    fontSizePt: 12,
    color: '#000000',
  } as const;
  model.applyChange({ added: [textBox], removed: [] });
  await model.saveQueue.flush();
  notes.ensureLoading();
  await when(() => notes.fraction === 1);
  expect(notes.entries[0].noteText).toBe('Draft');
  model.applyChange({ added: [{ ...textBox, text: 'Final' }], removed: [textBox] });
  expect(notes.entries.map(({ foldedText }) => foldedText.trim())).toEqual(['final', 'deja vu']);
});

it('follows its pages when a page is inserted before them', async () => {
  const { model, notes, addHighlight } = await openNotes(false);
  addHighlight(72, 86, 'first');
  notes.ensureLoading();
  await when(() => notes.fraction === 1);
  insertPage(model, 0, createPaperPage(DEFAULT_PAPER_FORMAT));
  await when(() => notes.fraction === 1);
  expect(notes.entries.find(({ quotedText }) => quotedText === 'first')?.pageIndex).toBe(1);
});
