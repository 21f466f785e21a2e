import type { Page } from '../entities';
import {
  EMPTY_UNDO_STACKS,
  pushStep,
  transferStep,
  type StackName,
  type UndoStacks,
} from '../undoStacks';
import { composeChangeSets, invertChangeSet, isEmptyChangeSet, type ChangeSet } from './changeSet';
import { excludeExternalItems } from './excludeExternalItems';
import { rebaseChanges } from './rebaseChanges';

export class UndoHistory {
  private stacks: UndoStacks<ChangeSet> = EMPTY_UNDO_STACKS;
  private lastMergeKey: string | undefined;

  get canUndo(): boolean {
    return this.stacks.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.stacks.redoStack.length > 0;
  }

  /** Consecutive changes with the same `mergeKey` become one step, or none if they cancel out. Only the first may change pages. */
  recordChange(change: ChangeSet, mergeKey?: string): void {
    const undoStack = [...this.stacks.undoStack];
    const previous = mergeKey && mergeKey === this.lastMergeKey ? undoStack.pop() : undefined;
    const step = previous ? { ...previous, ...composeChangeSets([previous, change]) } : change;
    const isEmpty = isEmptyChangeSet(step);
    const stacks = { undoStack, redoStack: [] };
    this.stacks = isEmpty ? stacks : pushStep(stacks, step);
    this.lastMergeKey = isEmpty ? undefined : mergeKey;
  }

  /** Keeps the steps valid after an edit outside this history turned `oldPages` into `newPages`. */
  rebaseSteps(
    oldPages: readonly Page[],
    newPages: readonly Page[],
    retainedPageIds?: ReadonlySet<string>,
  ): void {
    const invertSequence = (changes: readonly ChangeSet[]): ChangeSet[] =>
      changes.map(invertChangeSet).reverse();
    const rebaseStack = (name: StackName): ChangeSet[] =>
      invertSequence(
        rebaseChanges(invertSequence(this.stacks[name]), oldPages, newPages, retainedPageIds),
      );
    this.stacks = { undoStack: rebaseStack('undoStack'), redoStack: rebaseStack('redoStack') };
    this.lastMergeKey = undefined;
  }

  /** Keeps the steps from reverting, duplicating or deleting what another writer's `change` did. */
  excludeChange(change: ChangeSet, pages: readonly Page[]): void {
    const undoStack = excludeExternalItems(this.stacks.undoStack, change);
    const redoStack = excludeExternalItems(this.stacks.redoStack, change);
    if (undoStack.at(-1) !== this.stacks.undoStack.at(-1)) this.lastMergeKey = undefined;
    this.stacks = { undoStack, redoStack };
    const pageIds = new Set(change.added.map(({ pageId }) => pageId));
    const canRemovePage = [...undoStack, ...redoStack].some(({ insertedPages }) =>
      insertedPages?.some(({ page }) => pageIds.has(page.id)),
    );
    if (canRemovePage) this.rebaseSteps(pages, pages, pageIds);
  }

  /** Returns the change that reverts the latest step. */
  takeUndoChange(): ChangeSet | null {
    return this.takeChange('undoStack');
  }

  takeRedoChange(): ChangeSet | null {
    return this.takeChange('redoStack');
  }

  private takeChange(stackName: StackName): ChangeSet | null {
    const step = this.stacks[stackName].at(-1);
    if (!step) return null;
    const inverse = invertChangeSet(step);
    this.stacks = transferStep(this.stacks, stackName, inverse);
    this.lastMergeKey = undefined;
    return inverse;
  }
}
