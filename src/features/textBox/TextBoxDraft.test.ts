import { expect, it, vi } from 'vitest';
import { buildPaperPages } from '../../../test/fixtures/sampleLibrary';
import { buildTextBox } from '../../../test/fixtures/textBox';
import { MemoryFileSystem } from '../../../test/fakes/MemoryFileSystem';
import { createNodeEngine } from '../../../test/support/nodeEngine';
import { createTestStorage } from '../../../test/support/testStorage';
import { DocumentModel } from '../../documents/DocumentModel';
import { containsPoint, getRectCorners, inflateRect } from '../../domain/geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../../domain/geometry/matrix';
import {
  getDisplayedSize,
  getWritableRect,
  getPageToDisplayMatrix,
  type Rotation,
} from '../../domain/geometry/pageGeometry';
import type { TextBox } from '../../domain/items/pageItems';
import { createTextRect, getSizeEm } from '../../domain/items/textBox';
import { TextBoxDraft } from './TextBoxDraft';

const engine = createNodeEngine(new MemoryFileSystem());

async function openDraft(rotation: Rotation = 0) {
  const { storage } = await createTestStorage();
  const [page] = buildPaperPages(1);
  const notebook = await storage.library.createNotebook('Notes', null, [page]);
  const model = new DocumentModel(notebook.id, [page], storage.items);
  await model.contents.loadContent(page.id);
  const geometry = { widthPt: 400, heightPt: 300, rotation };
  const loadLayout = vi.fn((request) => engine.callService('layout', 'layoutTextBox', request));
  const context = { model, loadLayout, geometry, reportError: vi.fn() };
  const draft = new TextBoxDraft(buildTextBox(geometry, { pageId: page.id }), context);
  const listStoredItems = () =>
    model.saveQueue.flush().then(() => storage.items.listPageItems(page.id));
  return { ...context, draft, listStoredItems };
}

it('stores typed text, and reports the error, when layout fails', async () => {
  const { draft, loadLayout, reportError, listStoredItems } = await openDraft();
  loadLayout.mockRejectedValue(new Error('engine failure'));
  draft.updateBox({ text: 'Stored' });
  expect(await listStoredItems()).toMatchObject([{ text: 'Stored' }]);
  expect(reportError).toHaveBeenCalledOnce();
});

it('records no undo step for a box that stays blank', async () => {
  const { draft, model } = await openDraft();
  draft.updateBox({ text: ' \n' });
  expect(await draft.finishEditing()).toBeUndefined();
  expect(model.canUndo).toBe(false);
});

it('does not restore an undone box when its layout resolves', async () => {
  const { draft, model, listStoredItems } = await openDraft();
  draft.updateBox({ text: 'One' });
  draft.updateBox({ text: 'One\nTwo' });
  model.undo();
  await draft.finishEditing();
  expect(await listStoredItems()).toEqual([]);
});

it('narrows an unwrapped box to its text, and keeps the width of a wrapped box', async () => {
  const { draft, ...context } = await openDraft();
  draft.updateBox({ text: 'One two three' });
  const unwrappedBox = (await draft.finishEditing())!;
  expect(getSizeEm(unwrappedBox).width).toBeCloseTo(7, 0);

  const secondDraft = new TextBoxDraft(unwrappedBox, context);
  secondDraft.setWrapWidth(5);
  const { box } = new TextBoxDraft((await secondDraft.finishEditing())!, context);
  expect(getSizeEm(box)).toEqual({ width: expect.closeTo(5), height: expect.closeTo(3.1) });
});

it.each([0, 90] as const)(
  'extends text leftwards from the right edge at rotation %i',
  async (rotation) => {
    const {
      draft: { box },
      ...context
    } = await openDraft(rotation);
    const pageToDisplay = getPageToDisplayMatrix(context.geometry);
    const { width } = getDisplayedSize(context.geometry);
    const point = transformPoint(invertMatrix(pageToDisplay), { x: width - 10, y: 50 });
    const draft = new TextBoxDraft(
      { ...box, rect: createTextRect(context.geometry, point, 16) },
      context,
    );
    const startX = transformRect(pageToDisplay, draft.box.rect).x;
    const typeText = async (text: string) => {
      draft.updateBox({ text });
      return transformRect(pageToDisplay, (await draft.finishEditing())!.rect);
    };

    const lineRect = await typeText('Check this figure again');
    expect(lineRect.height).toBeCloseTo(28);
    expect(lineRect.x + lineRect.width).toBeCloseTo(0.98 * width);
    expect((await typeText('A longer remark. '.repeat(4))).width).toBeGreaterThan(150);
    expect((await typeText('OK')).x).toBeCloseTo(startX);
  },
);

it('restores the font size of a stored box that shrank, once its text fits', async () => {
  const { draft, ...context } = await openDraft();
  draft.updateBox({ text: 'A long paragraph. '.repeat(100) });
  await draft.finishEditing();
  const secondDraft = new TextBoxDraft((await context.listStoredItems())[0] as TextBox, context);
  secondDraft.updateBox({ text: 'Short' });
  expect((await secondDraft.finishEditing())!.fontSizePt).toBeCloseTo(16);
});

it.each([0, 90, 180, 270] as const)(
  'keeps long text on a page rotated by %i degrees',
  async (rotation) => {
    const { draft, geometry } = await openDraft(rotation);
    draft.updateBox({ text: 'A long paragraph. '.repeat(100) });
    const { rect, fontSizePt } = (await draft.finishEditing())!;
    const pageRect = inflateRect(getWritableRect(geometry), 0.01);
    expect(getRectCorners(rect).filter((corner) => !containsPoint(pageRect, corner))).toEqual([]);
    expect(fontSizePt).toBeLessThan(10);
    expect(fontSizePt).toBeGreaterThan(5);
  },
);
