/** The immutable undo and redo stacks of any kind of step. */
export interface UndoStacks<Step> {
  readonly undoStack: readonly Step[];
  readonly redoStack: readonly Step[];
}

export type StackName = keyof UndoStacks<unknown>;

const MAX_STEP_COUNT = 500;

export const EMPTY_UNDO_STACKS: UndoStacks<never> = { undoStack: [], redoStack: [] };

export function pushStep<Step>({ undoStack }: UndoStacks<Step>, step: Step): UndoStacks<Step> {
  return { undoStack: [...undoStack, step].slice(-MAX_STEP_COUNT), redoStack: [] };
}

/** Pops `sourceName`, which must not be empty, and pushes `inverseStep` onto the other stack. */
export function transferStep<Step>(
  { undoStack, redoStack }: UndoStacks<Step>,
  sourceName: StackName,
  inverseStep: Step,
): UndoStacks<Step> {
  return sourceName === 'undoStack'
    ? { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, inverseStep] }
    : { undoStack: [...undoStack, inverseStep], redoStack: redoStack.slice(0, -1) };
}
