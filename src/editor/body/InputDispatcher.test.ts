import { expect, it, vi } from 'vitest';
import { createPolylineStroke } from '../../../test/fixtures/marks';
import { buildPaperPages } from '../../../test/fixtures/sampleLibrary';
import { createTestStorage } from '../../../test/support/testStorage';
import { Viewport } from '../../canvas/viewport/Viewport';
import { DocumentModel } from '../../documents/DocumentModel';
import { EraserTool } from '../tools/EraserTool';
import type { InputHandler } from '../tools/InputHandler';
import { InputDispatcher } from './InputDispatcher';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('@shopify/react-native-skia', () => ({ PathVerb: {}, BlendMode: {} }));
vi.mock('../tools/EraserOptions', () => ({ EraserOptions: () => null }));

async function createDispatcher() {
  const { storage } = await createTestStorage();
  const [page] = buildPaperPages(1);
  const notebook = await storage.library.createNotebook('Notes', null, [page]);
  const model = new DocumentModel(notebook.id, [page], storage.items);
  const content = await model.contents.loadContent(page.id);
  const viewport = new Viewport(model, 5);
  viewport.setViewSize({ width: 416, height: 500 });
  const handlers: InputHandler[] = [];
  const eraser = new EraserTool(model, storage.settings);
  const dispatcher = new InputDispatcher(model, viewport, () => handlers, eraser);
  const createSample = (phase, xPt: number) => {
    const { x, y } = viewport.mapRectToScreen(0, { x: xPt, y: 100, width: 0, height: 0 });
    return { pointerId: 1, pointerType: 'stylus', phase, x, y, pressure: 1, timeMs: 0 } as const;
  };
  return {
    model,
    content,
    handlers,
    eraser,
    createVerticalStroke: (x: number) =>
      createPolylineStroke(
        [50, 150].map((y) => ({ x, y })),
        { pageId: page.id },
      ),
    sendTap: () => dispatcher.handleTap(createSample('up', 100), viewport.camera),
    sendDragSample: (phase, xPt: number) =>
      dispatcher.handleCapture('drag', createSample(phase, xPt), viewport.camera),
  };
}

it.each([[[1, 2, 3]], [[3, 2, 1]], [[2, 1, 3]]])(
  'dispatches a tap by descending priority until it is handled, for the order %j',
  async (priorities) => {
    const { handlers, sendTap } = await createDispatcher();
    const handleTap = vi.fn((priority) => priority <= 2);
    handlers.push(
      ...priorities.map((priority) => ({ priority, handleTap: () => handleTap(priority) })),
    );
    sendTap();
    expect(handleTap.mock.calls).toEqual([[3], [2]]);
  },
);

it('throws when two handlers have the same priority', async () => {
  const { handlers, sendTap } = await createDispatcher();
  handlers.push({ priority: 5 }, { priority: 7 }, { priority: 5 });
  expect(sendTap).toThrow('priority 5');
});

it('applies the change that a tap returns', async () => {
  const { handlers, sendTap, createVerticalStroke, content, model } = await createDispatcher();
  handlers.push({
    priority: 1,
    handleTap: () => ({ added: [createVerticalStroke(100)], removed: [] }),
  });
  sendTap();
  expect([content.strokeCount, model.canUndo]).toEqual([1, true]);
});

it.each([
  ['up', { countAfterDrag: 0, countAfterUndo: 2 }],
  ['cancel', { countAfterDrag: 2, countAfterUndo: 0 }],
])(
  'applies each change of a drag immediately, and commits or reverts them atomically on %s',
  async (phase, expected) => {
    const { handlers, eraser, sendDragSample, createVerticalStroke, content, model } =
      await createDispatcher();
    handlers.push(eraser);
    model.applyChange({ added: [100, 200].map(createVerticalStroke), removed: [] });
    sendDragSample('down', 100);
    expect(content.strokeCount).toBe(1);
    sendDragSample('move', 250);
    expect(content.strokeCount).toBe(0);
    sendDragSample(phase, 250);
    const countAfterDrag = content.strokeCount;
    model.undo();
    expect({ countAfterDrag, countAfterUndo: content.strokeCount }).toEqual(expected);
  },
);
