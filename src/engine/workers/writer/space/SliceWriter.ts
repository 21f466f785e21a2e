type ClosingOperator = 'Q' | 'ET' | 'EMC';

/** An operation that is still in effect, and that a new run must therefore repeat. */
interface ActiveOperation {
  readonly text: string;
  readonly isState?: boolean;
  /** A later operation with the same key overrides this one. */
  readonly key?: string;
  readonly closingOperator?: ClosingOperator;
}

/** Balanced operations that paint in one slice, and that depend on no other run. */
export interface SliceRun {
  readonly sliceIndex: number;
  operations: string;
  hasText: boolean;
}

interface OpenRun extends SliceRun {
  /** Written before the next painting, so that a scope without one leaves no trace. */
  readonly pendingOperations: ActiveOperation[];
}

function joinOperations(operations: readonly ActiveOperation[]): string {
  return operations.map(({ text }) => `${text}\n`).join('');
}

/** Removes the scope that begins at `index`. A `Q` also reverts the state that was set in it. */
function removeScope(operations: ActiveOperation[], index: number): void {
  const [{ closingOperator }, ...innerOperations] = operations.splice(index);
  for (const operation of innerOperations) {
    if (closingOperator !== 'Q' || !operation.isState) operations.push(operation);
  }
}

/**
 * Distributes a content stream over runs. Slices do not overlap, so only the order of text matters
 * between them: a run ends when text continues in another slice.
 */
export class SliceWriter {
  private readonly completedRuns: SliceRun[] = [];
  private readonly openRuns = new Map<number, OpenRun>();
  private readonly activeOperations: ActiveOperation[] = [];

  /** Adds an operation that changes the graphics state. */
  setState(text: string, key?: string): void {
    if (key) this.discardState(key);
    this.addOperation({ text, key, isState: true });
  }

  discardState(key: string): void {
    const index = this.activeOperations.findLastIndex(
      (operation) => operation.key === key || operation.closingOperator === 'Q',
    );
    if (this.activeOperations[index]?.key === key) this.activeOperations.splice(index, 1);
  }

  /** Begins a saved state, a text object or marked content. */
  openScope(text: string, closingOperator: ClosingOperator): void {
    this.addOperation({ text, closingOperator });
  }

  /** Ignores an operator that closes nothing. */
  closeScope(operator: ClosingOperator): void {
    const operations = this.activeOperations;
    const index = operations.findLastIndex(({ closingOperator }) => closingOperator === operator);
    if (index < 0) return;
    for (const { pendingOperations } of this.openRuns.values()) {
      const pendingIndex = pendingOperations.lastIndexOf(operations[index]);
      if (pendingIndex >= 0) removeScope(pendingOperations, pendingIndex);
      else pendingOperations.push({ text: operator });
    }
    removeScope(operations, index);
  }

  paint(sliceIndex: number, text: string, hasText: boolean): void {
    for (const run of this.openRuns.values()) {
      if (hasText && run.hasText && run.sliceIndex !== sliceIndex) this.completeRun(run);
    }
    const run = this.openRuns.get(sliceIndex) ?? this.openRun(sliceIndex);
    run.operations += `${joinOperations(run.pendingOperations.splice(0))}${text}\n`;
    run.hasText ||= hasText;
  }

  /** Returns the runs in the order in which they must be drawn. */
  finishRuns(): SliceRun[] {
    for (const run of this.openRuns.values()) this.completeRun(run);
    return this.completedRuns;
  }

  private addOperation(operation: ActiveOperation): void {
    this.activeOperations.push(operation);
    for (const run of this.openRuns.values()) run.pendingOperations.push(operation);
  }

  private openRun(sliceIndex: number): OpenRun {
    const pendingOperations = [...this.activeOperations];
    const run = { sliceIndex, operations: '', hasText: false, pendingOperations };
    this.openRuns.set(sliceIndex, run);
    return run;
  }

  private completeRun(run: OpenRun): void {
    const { pendingOperations } = run;
    const writtenScopes = this.activeOperations.filter(
      (operation) => operation.closingOperator && !pendingOperations.includes(operation),
    );
    const operators = writtenScopes.map(({ closingOperator }) => closingOperator).reverse();
    const pendingClosings = pendingOperations.filter(
      ({ isState, closingOperator }) => !isState && !closingOperator,
    );
    run.operations += `${joinOperations(pendingClosings)}${operators.join(' ')}\n`;
    this.openRuns.delete(run.sliceIndex);
    this.completedRuns.push(run);
  }
}
