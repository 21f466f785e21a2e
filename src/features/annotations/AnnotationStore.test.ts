import { expect, it, vi } from 'vitest';
import { createPolylineStroke } from '../../../test/fixtures/marks';
import { createTestStorage } from '../../../test/support/testStorage';
import type { Editor } from '../../editor/Editor';
import { ItemSelection } from '../../editor/ItemSelection';
import { READ_TOOL } from '../../editor/tools/readTool';
import { listThreads } from '../../domain/comments/threads';
import { DocumentModel } from '../../documents/DocumentModel';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../domain/paper';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { createIconRect } from '../../domain/items/annotationFactory';
import { AnnotationStore } from './AnnotationStore';
import { MarkTapCycle } from './MarkTapCycle';
import { listMarkerChanges, reconcileMarkerNotebook } from './markerNotebooks';

const WORD = { x: 100, y: 100, width: 40, height: 12, rotation: 0 } as const;
const LINE = { ...WORD, width: 300 };

async function openMarkedPdf() {
  const { storage, addPdf } = await createTestStorage();
  const { id } = await addPdf(Buffer.from('%PDF'));
  const model = new DocumentModel(id, await storage.pages.listPages(id), storage.items);
  const editor = {
    model,
    selection: new ItemSelection(model),
    tools: { activeTool: READ_TOOL },
  } as unknown as Editor;
  const store = new AnnotationStore(editor, storage.settings);
  store.startChangeRules();
  const pageId = model.pages[0].id;
  const content = await model.contents.loadContent(pageId);
  const addMarkup = (type: 'highlight' | 'underline', rect) =>
    store.addAnnotation(pageId, [rect], { type, quotedText: null });
  return { storage, model, store, pageId, content, addMarkup };
}

it('stores a sticky note only while it has text', async () => {
  const { store, content, pageId, model } = await openMarkedPdf();
  await store.beginStickyNote(pageId, WORD);
  store.noteEdit!.setText(' ');
  store.endNoteEdit();
  expect([content.objects, model.canUndo]).toEqual([[], false]);
  await store.beginStickyNote(pageId, WORD);
  for (const text of ['a', '', 'check']) store.noteEdit!.setText(text);
  store.endNoteEdit();
  expect(content.objects).toMatchObject([{ type: 'sticky', noteText: 'check' }]);
  model.undo();
  expect([content.objects, model.canUndo]).toEqual([[], false]);
});

it('marks no text twice in one style, and keeps the note of a contained mark', async () => {
  const { store, content, addMarkup } = await openMarkedPdf();
  for (const rect of [WORD, WORD, LINE, WORD]) await addMarkup('highlight', rect);
  expect(content.objects).toMatchObject([{ rects: [LINE] }]);
  store.setLastColor('highlight', '#00ff00');
  await addMarkup('highlight', LINE);
  store.beginNoteEdit(store.activeThread!);
  store.noteEdit!.setText('check');
  expect(content.objects).toMatchObject([{ color: '#00ff00' }]);
  await addMarkup('highlight', { ...LINE, width: 400 });
  expect(content.objects).toMatchObject([{ noteText: 'check' }, { noteText: null }]);
});

it('activates overlapping marks and a comment in sequence, and then leaves the tap unhandled', async () => {
  const { store, pageId, model, addMarkup } = await openMarkedPdf();
  await addMarkup('highlight', LINE);
  await addMarkup('underline', LINE);
  const comments = [
    {
      type: 'highlight',
      rects: [WORD],
      noteText: 'Why?',
      rank: 0,
      replies: [],
    } as unknown as EmbeddedAnnotation,
  ];
  model.embeddedMarks.setSource({
    getPageAnnotations: async () => comments,
    renderAnnotation: vi.fn(),
  });
  await model.embeddedMarks.loadPage(pageId);
  const cycle = new MarkTapCycle(store);
  const outcomes = Array.from({ length: 5 }, () => {
    const isHandled = cycle.handleTap({
      pageId,
      point: { x: 110, y: 105 },
      scale: 1,
      pointerType: 'touch',
    });
    return isHandled && (store.activeThread!.noteText ?? store.activeThread!.type);
  });
  expect(outcomes).toEqual(['underline', 'highlight', 'Why?', false, 'underline']);
});

it('converts the note of an erased drawing into a sticky note, in the same undo step', async () => {
  const { store, content, pageId, model } = await openMarkedPdf();
  model.applyChange({
    added: [createPolylineStroke([WORD, { x: 150, y: 150 }], { pageId })],
    removed: [],
  });
  store.beginNoteEdit(listThreads(content.objects, [])[0]);
  store.noteEdit!.setText('check');
  model.applyChange({ added: [], removed: content.strokeIndex.listStrokes() });
  expect(content.objects).toMatchObject([{ type: 'sticky', noteText: 'check' }]);
  model.undo();
  expect(content.objects).toMatchObject([{ type: 'ink', noteText: 'check' }]);
});

it('sizes an icon to the same fraction of the width on a slide and on a portrait page', () => {
  const getWidthFraction = (widthPt: number, heightPt: number) =>
    createIconRect({ widthPt, heightPt, rotation: 0 }, WORD).width / widthPt;
  expect(getWidthFraction(960, 540)).toBeCloseTo(0.055);
  expect(getWidthFraction(612, 792)).toBeCloseTo(0.055);
});

it('trashes the notebook of an undone marker only while it is empty, and restores it', async () => {
  const { store, pageId, model, storage } = await openMarkedPdf();
  const notebook = await storage.library.createNotebook('Notes', null, [
    createPaperPage(DEFAULT_PAPER_FORMAT),
  ]);
  await store.addAnnotation(pageId, [WORD], {
    type: 'handwrittenInsert',
    linkedNotebookId: notebook.id,
    hasCreatedNotebook: true,
  });
  async function isTrashedAfter(command: 'undo' | 'redo') {
    const { added, removed } = listMarkerChanges(model[command]()!);
    await model.saveQueue.flush();
    await reconcileMarkerNotebook(storage, [...added, ...removed][0]);
    return (await storage.library.getDocument(notebook.id))!.deletedAt !== null;
  }
  expect([await isTrashedAfter('undo'), await isTrashedAfter('redo')]).toEqual([true, false]);
  const [page] = await storage.pages.listPages(notebook.id);
  const added = [createPolylineStroke([WORD, LINE], { pageId: page.id })];
  await storage.items.commitChange(notebook.id, { added, removed: [] });
  expect(await isTrashedAfter('undo')).toBe(false);
});
