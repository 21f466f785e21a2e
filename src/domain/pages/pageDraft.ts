/** The organiser's unsaved page list. A draft is immutable; each edit returns a new one. */
import type { PaperStyle } from '../entities';
import { normaliseRotation, type PageGeometry } from '../geometry/pageGeometry';
import {
  EMPTY_UNDO_STACKS,
  pushStep,
  transferStep,
  type StackName,
  type UndoStacks,
} from '../undoStacks';
import { listSourcePages } from './buildPlans';
import type { PlannedPage } from './pagePlan';

export interface DraftPage {
  /** Identifies the page across edits. For a page of the document, it is the original index. */
  readonly key: number;
  readonly content: PlannedPage;
}

interface Snapshot {
  readonly pages: readonly DraftPage[];
  readonly selectedKeys: ReadonlySet<number>;
}

export interface PageDraft extends Snapshot, UndoStacks<Snapshot> {
  readonly sourcePageCount: number;
  readonly nextKey: number;
}

export function createDraft(pageCount: number): PageDraft {
  return {
    pages: listSourcePages(pageCount).map((content, key) => ({ key, content })),
    selectedKeys: new Set(),
    sourcePageCount: pageCount,
    nextKey: pageCount,
    ...EMPTY_UNDO_STACKS,
  };
}

function getSnapshot({ pages, selectedKeys }: PageDraft): Snapshot {
  return { pages, selectedKeys };
}

function commitEdit(draft: PageDraft, change: Partial<PageDraft>): PageDraft {
  return { ...draft, ...change, ...pushStep(draft, getSnapshot(draft)) };
}

function restoreSnapshot(draft: PageDraft, stackName: StackName): PageDraft {
  const snapshot = draft[stackName].at(-1);
  if (!snapshot) return draft;
  return { ...draft, ...snapshot, ...transferStep(draft, stackName, getSnapshot(draft)) };
}

export function undoEdit(draft: PageDraft): PageDraft {
  return restoreSnapshot(draft, 'undoStack');
}

export function redoEdit(draft: PageDraft): PageDraft {
  return restoreSnapshot(draft, 'redoStack');
}

function isOwnPage(page: PlannedPage): page is PlannedPage & { type: 'source' } {
  return page.type === 'source' && page.sourceIndex === 0;
}

/** Compares with the document, so edits that cancel out are not changes. */
export function hasChanges({ pages, sourcePageCount }: PageDraft): boolean {
  const isOriginal = ({ content }: DraftPage, index: number): boolean =>
    isOwnPage(content) && content.pageIndex === index && content.addedRotation === 0;
  return pages.length !== sourcePageCount || !pages.every(isOriginal);
}

export function hasDeletedPages({ pages, sourcePageCount }: PageDraft): boolean {
  return pages.filter(({ content }) => isOwnPage(content)).length < sourcePageCount;
}

export function listPlannedPages(draft: PageDraft): PlannedPage[] {
  return draft.pages.map((page) => page.content);
}

export function listSelectedIndexes({ pages, selectedKeys }: PageDraft): number[] {
  return pages.flatMap(({ key }, index) => (selectedKeys.has(key) ? index : []));
}

export function selectPages(draft: PageDraft, indexes: Iterable<number>): PageDraft {
  return {
    ...draft,
    selectedKeys: new Set(Array.from(indexes, (index) => draft.pages[index].key)),
  };
}

export function toggleSelection(draft: PageDraft, key: number): PageDraft {
  const selectedKeys = new Set(draft.selectedKeys);
  if (!selectedKeys.delete(key)) selectedKeys.add(key);
  return { ...draft, selectedKeys };
}

/** Moves the pages as one block that starts at `targetIndex`, or as near to it as fits. */
export function movePages(
  draft: PageDraft,
  keys: ReadonlySet<number>,
  targetIndex: number,
): PageDraft {
  const movedPages = draft.pages.filter(({ key }) => keys.has(key));
  const otherPages = draft.pages.filter(({ key }) => !keys.has(key));
  const pages = [
    ...otherPages.slice(0, targetIndex),
    ...movedPages,
    ...otherPages.slice(targetIndex),
  ];
  return pages.every((page, index) => page === draft.pages[index])
    ? draft
    : commitEdit(draft, { pages });
}

/** At least one page must stay. */
export function canDeleteSelection({ pages, selectedKeys }: PageDraft): boolean {
  return selectedKeys.size > 0 && selectedKeys.size < pages.length;
}

export function deleteSelection(draft: PageDraft): PageDraft {
  const { pages, selectedKeys } = draft;
  if (!canDeleteSelection(draft)) {
    throw new RangeError(`selectedKeys.size ${selectedKeys.size} is outside [1, ${pages.length})`);
  }
  return commitEdit(draft, {
    pages: pages.filter(({ key }) => !selectedKeys.has(key)),
    selectedKeys: new Set(),
  });
}

function rotatePage(page: PlannedPage, degrees: number): PlannedPage {
  if (page.type === 'source') {
    return { ...page, addedRotation: normaliseRotation(page.addedRotation + degrees) };
  }
  const rotation = normaliseRotation(page.geometry.rotation + degrees);
  return { ...page, geometry: { ...page.geometry, rotation } };
}

/** Positive `degrees` are clockwise. */
export function rotateSelection(draft: PageDraft, degrees: number): PageDraft {
  const pages = draft.pages.map((page) =>
    draft.selectedKeys.has(page.key)
      ? { ...page, content: rotatePage(page.content, degrees) }
      : page,
  );
  return commitEdit(draft, { pages });
}

/** A new page follows the last selected page, or the last page. */
export function getInsertionIndex(draft: PageDraft): number {
  return (listSelectedIndexes(draft).at(-1) ?? draft.pages.length - 1) + 1;
}

export function insertPages(draft: PageDraft, newPages: readonly PlannedPage[]): PageDraft {
  const index = getInsertionIndex(draft);
  const pages = [
    ...draft.pages.slice(0, index),
    ...newPages.map((content, offset) => ({ key: draft.nextKey + offset, content })),
    ...draft.pages.slice(index),
  ];
  return commitEdit(draft, { pages, nextKey: draft.nextKey + newPages.length });
}

export function insertPaper(
  draft: PageDraft,
  paperStyle: PaperStyle,
  geometry: PageGeometry,
): PageDraft {
  return insertPages(draft, [{ type: 'paper', paperStyle, geometry }]);
}
