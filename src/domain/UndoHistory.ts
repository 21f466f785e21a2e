import { composeChangeSets, invertChangeSet, type ChangeSet } from './changeSet';

const MAX_STEP_COUNT = 500;

export class UndoHistory {
  private readonly undoSteps: ChangeSet[] = [];
  private redoSteps: ChangeSet[] = [];
  private lastMergeKey: string | undefined;

  get canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  /** Consecutive changes with the same `mergeKey` become one step. */
  recordChange(change: ChangeSet, mergeKey?: string): void {
    const previous = mergeKey && mergeKey === this.lastMergeKey ? this.undoSteps.pop() : undefined;
    this.undoSteps.push(previous ? composeChangeSets([previous, change]) : change);
    if (this.undoSteps.length > MAX_STEP_COUNT) this.undoSteps.shift();
    this.redoSteps = [];
    this.lastMergeKey = mergeKey;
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
