import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getItemKey, type ChangeSet } from '../changes/changeSet';
import type { OutlineEntryItem } from '../items/pageItems';
import type { OutlineItem } from '../pdfContent';
import { EditedOutline, type OutlineEntry } from './EditedOutline';
import {
  deleteEntry,
  indentEntry,
  insertEntry,
  moveEntryDown,
  moveEntryUp,
  outdentEntry,
} from './outlineEdits';

const pages = Array.from({ length: 6 }, (_, index) => ({ id: `page-${index}` }));

/** Each line is an indented title, then a page index or "-". */
function parseOutline(lines: string[]): OutlineItem[] {
  return lines.map((line) => {
    const [title, page] = line.trim().split(' ');
    const destination = page === '-' ? null : { pageIndex: Number(page), point: null };
    return { title, depth: line.search(/\S/), destination };
  });
}

function formatOutline(entries: readonly OutlineItem[]): string[] {
  return entries.map(
    ({ title, depth, destination }) =>
      `${' '.repeat(depth)}${title} ${destination?.pageIndex ?? '-'}`,
  );
}

function applyChange(items: OutlineEntryItem[], { added, removed }: ChangeSet) {
  const removedKeys = new Set(removed.map(getItemKey));
  return [
    ...items.filter((item) => !removedKeys.has(getItemKey(item))),
    ...added,
  ].reverse() as OutlineEntryItem[];
}

function renameEntry(entries: readonly OutlineEntry[], index: number) {
  return entries.with(index, { ...entries[index], title: `${entries[index].title}!` });
}

const source = parseOutline(['Part -', ' A 0', '  A1 2', ' B 2', 'Link -', 'C 4', 'C 4', 'D 1']);

describe('outline edits', () => {
  const entries = parseOutline(['A 0', ' A1 1', ' A2 2', 'B 3']);

  it.each([
    [moveEntryUp, 3, ['B 3', 'A 0', ' A1 1', ' A2 2']],
    [moveEntryUp, 1, ['A1 1', 'A 0', ' A2 2', 'B 3']],
    [moveEntryUp, 0, null],
    [moveEntryDown, 0, ['B 3', 'A 0', ' A1 1', ' A2 2']],
    [moveEntryDown, 2, ['A 0', ' A1 1', 'A2 2', 'B 3']],
    [moveEntryDown, 3, null],
    [indentEntry, 3, ['A 0', ' A1 1', ' A2 2', ' B 3']],
    [indentEntry, 1, null],
    [outdentEntry, 1, ['A 0', ' A2 2', 'A1 1', 'B 3']],
    [outdentEntry, 0, null],
    [deleteEntry, 0, ['B 3']],
  ])('%o at index %i', (editOutline, index, expected) => {
    const result = editOutline(entries, index);
    expect(result && formatOutline(result)).toEqual(expected);
  });
});

describe('EditedOutline', () => {
  it('reproduces any sequence of edits from its items, with or without stored titles', () => {
    const edits = [moveEntryUp, moveEntryDown, indentEntry, outdentEntry, deleteEntry, renameEntry];
    const step = fc.tuple(fc.nat(edits.length + 1), fc.nat(), fc.nat(pages.length - 1));
    const property = fc.property(
      fc.array(step, { maxLength: 30 }),
      fc.boolean(),
      (steps, isEncrypted) => {
        let items: OutlineEntryItem[] = [];
        let outline = new EditedOutline(source, items, pages);
        for (const [editIndex, position, pageIndex] of steps) {
          const { entries } = outline;
          const entry = outline.createEntry(`N${position}`, { pageIndex, point: null });
          const expected =
            entries.length > 0 && editIndex < edits.length
              ? edits[editIndex](entries, position % entries.length)
              : insertEntry(entries, position % (entries.length + 1), entry);
          if (!expected) continue;
          items = applyChange(items, outline.buildChange(expected));
          if (isEncrypted) items = items.map((item) => ({ ...item, quotedText: null }));
          outline = new EditedOutline(source, items, pages);
          expect(formatOutline(outline.entries)).toEqual(formatOutline(expected));
          expect(outline.buildChange(outline.entries)).toEqual({ added: [], removed: [] });
        }
      },
    );
    fc.assert(property, { seed: 19, numRuns: 200 });
  });

  it('stores two items for a move in a long outline, and none once it is moved back', () => {
    const longSource = parseOutline(Array.from({ length: 500 }, (_, index) => `T${index} 0`));
    const outline = new EditedOutline(longSource, [], pages);
    const items = applyChange([], outline.buildChange(moveEntryUp(outline.entries, 250)!));
    expect(items).toHaveLength(2);
    const moved = new EditedOutline(longSource, items, pages);
    expect(applyChange(items, moved.buildChange(moveEntryDown(moved.entries, 249)!))).toEqual([]);
  });

  it('keeps added entries in page order when the pages are reordered or deleted', () => {
    const outline = new EditedOutline([], [], pages);
    const entries = [0, 1, 2].map((pageIndex) => ({
      ...outline.createEntry(`N${pageIndex}`, { pageIndex, point: null }),
      depth: Math.min(pageIndex, 1),
    }));
    const items = applyChange([], outline.buildChange(entries));
    const listLines = (pageIndexes: number[]) =>
      formatOutline(
        new EditedOutline(
          [],
          items,
          pageIndexes.map((index) => pages[index]),
        ).entries,
      );
    expect(listLines([0, 2, 1])).toEqual(['N0 0', ' N2 1', ' N1 2']);
    expect(listLines([1, 2])).toEqual(['N1 0', 'N2 1']);
  });

  it('does not apply an edit to another entry that takes the rank of its own', () => {
    const outline = new EditedOutline(parseOutline(['A 0', 'B 1']), [], pages);
    const change = outline.buildChange(renameEntry(deleteEntry(outline.entries, 0), 0));
    const newSource = parseOutline(['X 0', 'Y 1']);
    const { entries } = new EditedOutline(newSource, applyChange([], change), pages);
    expect(formatOutline(entries)).toEqual(['X 0', 'Y 1', 'B! 1']);
  });

  it('keeps the edit of a leading entry without a destination when paper is added before it', () => {
    const outline = new EditedOutline(parseOutline(['Website -', 'A 0']), [], pages);
    const items = applyChange([], outline.buildChange(renameEntry(outline.entries, 0)));
    const newSource = parseOutline(['Website -', 'A 1']);
    const { entries } = new EditedOutline(newSource, items, [{ id: 'paper' }, ...pages]);
    expect(formatOutline(entries)).toEqual(['Website! -', 'A 1']);
  });

  it('lists each entry once when placements form a cycle', () => {
    const outline = new EditedOutline([], [], pages);
    const [first, second] = ['A', 'B'].map(
      (title, pageIndex) => outline.createEntry(title, { pageIndex, point: null }).item!,
    );
    const items: OutlineEntryItem[] = [
      { ...first, placement: { side: 'after', entryId: second.id } },
      { ...second, placement: { side: 'after', entryId: first.id } },
    ];
    expect(formatOutline(new EditedOutline([], items, pages).entries)).toEqual(['A 0', 'B 1']);
  });
});
