import { describe, expect, it } from 'vitest';
import {
  canDeleteSelection,
  createDraft,
  deleteSelection,
  hasChanges,
  insertPaper,
  listPlannedPages,
  movePages,
  redoEdit,
  rotateSelection,
  selectPages,
  undoEdit,
  type PageDraft,
} from './pageDraft';

const GEOMETRY = { widthPt: 100, heightPt: 200, rotation: 0 } as const;
const listKeys = (draft: PageDraft) => draft.pages.map(({ key }) => key);

describe('page draft', () => {
  it.each([
    [[4], 0, [4, 0, 1, 2, 3]],
    [[0], 2, [1, 2, 0, 3, 4]],
    [[3, 0], 1, [1, 0, 3, 2, 4]],
    [[0, 1], 4, [2, 3, 4, 0, 1]],
  ])('moves keys %j to index %i', (keys, targetIndex, expected) => {
    expect(listKeys(movePages(createDraft(5), new Set(keys), targetIndex))).toEqual(expected);
  });

  it('records no undo step for a move to the same index', () => {
    expect(movePages(createDraft(3), new Set([1]), 1).undoStack).toEqual([]);
  });

  it('rejects the deletion of an empty selection or of all pages', () => {
    const allSelected = selectPages(createDraft(2), [0, 1]);
    expect([createDraft(2), allSelected].map(canDeleteSelection)).toEqual([false, false]);
    expect(() => deleteSelection(allSelected)).toThrow(RangeError);
  });

  it('restores pages and selection on undo, and clears redo on a new edit', () => {
    const undone = undoEdit(deleteSelection(selectPages(createDraft(3), [1])));
    expect([listKeys(undone), [...undone.selectedKeys]]).toEqual([[0, 1, 2], [1]]);
    expect(listKeys(redoEdit(undone))).toEqual([0, 2]);
    expect(redoEdit(undone).selectedKeys.size).toBe(0);
    expect(rotateSelection(undone, 90).redoStack).toEqual([]);
  });

  it('reports no changes when edits cancel out', () => {
    const rotated = rotateSelection(selectPages(createDraft(2), [0]), -90);
    expect(listPlannedPages(rotated)[0]).toMatchObject({ addedRotation: 270 });
    expect([rotated, rotateSelection(rotated, 90)].map(hasChanges)).toEqual([true, false]);
    expect(hasChanges(deleteSelection(selectPages(createDraft(2), [1])))).toBe(true);
  });

  it('inserts paper after the selection, or at the end', () => {
    const appended = insertPaper(createDraft(2), 'grid', GEOMETRY);
    expect(listKeys(insertPaper(selectPages(appended, [0]), 'lined', GEOMETRY))).toEqual([
      0, 3, 1, 2,
    ]);
  });
});
