import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPolylineStroke } from '../../../test/fixtures/marks';
import { DocumentModel } from '../../documents/DocumentModel';
import type { InkUpdate } from '../../documents/PageContent';
import { getRectUnion } from '../../domain/geometry/geometry';
import { createId } from '../../domain/id';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import { isAnnotation, transformItem } from '../../domain/items/itemOperations';
import { SaveStatus } from '../../storage/SaveStatus';
import { deriveInkGrouping } from './inkGrouping';

async function openPage() {
  const pages = [{ id: 'page', geometry: null, paperStyle: null, pdfPageIndex: 0 }];
  const model = new DocumentModel(createId(), pages, {
    listPageItems: async () => [],
    saveStatus: new SaveStatus(),
    commitChange: async () => {},
  });
  model.addChangeRule((change) => deriveInkGrouping(model, change));
  const content = await model.contents.loadContent('page');
  function drawStroke(x: number, delayMs = 0) {
    const points = [
      { x, y: 100 },
      { x: x + 10, y: 120 },
    ];
    const stroke = createPolylineStroke(points, {
      zIndex: content.nextZIndex,
      createdAt: Date.now() + delayMs,
    });
    model.applyChange({ added: [stroke], removed: [] });
    return content.strokeIndex.getStroke(stroke.id)!;
  }
  return { model, content, drawStroke };
}

it('groups strokes that are close in both time and position', async () => {
  const { drawStroke, content } = await openPage();
  const { annotationId } = drawStroke(100);
  expect(drawStroke(130).annotationId).toBe(annotationId);
  expect(drawStroke(400).annotationId).not.toBe(annotationId);
  expect(drawStroke(110, 60_000).annotationId).not.toBe(annotationId);
  expect(content.objects).toHaveLength(3);
});

it('draws a new stroke without redrawing the ink beneath it', async () => {
  const { drawStroke, content } = await openPage();
  drawStroke(100);
  const updates: InkUpdate[] = [];
  content.subscribeToInk((published) => updates.push(...published));
  drawStroke(105);
  expect(updates.map(({ isAppended }) => isAppended)).toEqual([true]);
});

it('keeps each annotation fitted to its strokes through edits, undo and redo', async () => {
  const step = fc.tuple(
    fc.constantFrom('draw', 'draw', 'erase', 'move', 'undo', 'redo'),
    fc.nat(500),
  );
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      const { model, content, drawStroke } = await openPage();
      for (const [operation, value] of steps) {
        const removed = content.strokeIndex
          .listStrokes()
          .filter((_, index) => index % 3 === value % 3);
        if (operation === 'draw') drawStroke(value);
        else if (operation === 'erase') model.applyChange({ removed, added: [] });
        else if (operation === 'move')
          model.applyChange({
            removed,
            added: removed.map((item) => transformItem(item, [1, 0, 0, 1, 0, value])),
          });
        else model[operation]();

        const groups = Map.groupBy(
          content.strokeIndex.listStrokes(),
          (stroke) => stroke.annotationId,
        );
        expect(content.objects).toHaveLength(groups.size);
        for (const { id, rects } of content.objects.filter(isAnnotation)) {
          const expected = getRectUnion(groups.get(id)!.map(getStrokeBounds));
          for (const key of ['x', 'y', 'width', 'height'] as const)
            expect(rects[0][key]).toBeCloseTo(expected[key]);
        }
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
