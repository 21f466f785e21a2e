import { composeChangeSets, invertChangeSet, isEmptyChangeSet, type ChangeSet } from './changeSet';
import type { Page } from '../entities';
import { rebaseChanges } from './rebaseChanges';

const MAX_STEP_COUNT = 500;

export class UndoHistory {
  private undoSteps: ChangeSet[] = [];
  private redoSteps: ChangeSet[] = [];
  private lastMergeKey: string | undefined;

  get canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  /** Consecutive changes with the same `mergeKey` become one step, or none if they cancel out. */
  recordChange(change: ChangeSet, mergeKey?: string): void {
    const previous = mergeKey && mergeKey === this.lastMergeKey ? this.undoSteps.pop() : undefined;
    const step = previous ? composeChangeSets([previous, change]) : change;
    const isEmpty = isEmptyChangeSet(step);
    if (!isEmpty) this.undoSteps.push(step);
    if (this.undoSteps.length > MAX_STEP_COUNT) this.undoSteps.shift();
    this.redoSteps = [];
    this.lastMergeKey = isEmpty ? undefined : mergeKey;
  }

  /** Keeps the steps valid after an edit outside this history turned `oldPages` into `newPages`. */
  rebaseSteps(oldPages: readonly Page[], newPages: readonly Page[]): void {
    const invertSequence = (changes: readonly ChangeSet[]): ChangeSet[] =>
      changes.map(invertChangeSet).reverse();
    const rebaseStack = (steps: readonly ChangeSet[]): ChangeSet[] =>
      invertSequence(rebaseChanges(invertSequence(steps), oldPages, newPages));
    this.undoSteps = rebaseStack(this.undoSteps);
    this.redoSteps = rebaseStack(this.redoSteps);
    this.lastMergeKey = undefined;
  }

  /** Returns the change that reverts the latest step. */
  takeUndoChange(): ChangeSet | null {
    return this.transferStep(this.undoSteps, this.redoSteps);
  }

  takeRedoChange(): ChangeSet | null {
    return this.transferStep(this.redoSteps, this.undoSteps);
  }

  private transferStep(source: ChangeSet[], target: ChangeSet[]): ChangeSet | null {
    const step = source.pop();
    if (!step) return null;
    const inverse = invertChangeSet(step);
    target.push(inverse);
    this.lastMergeKey = undefined;
    return inverse;
  }
}
