export type FieldProblem =
  /** A script rejected the entered value. `message` is the form's own, or "". */
  | { readonly type: 'rejected'; readonly message: string }
  /** The entered value is an operand of a calculation, and could be either of `candidates`. */
  | { readonly type: 'ambiguousNumber'; readonly candidates: readonly string[] }
  /** The entered value is not a date in the field's `pattern`, which is "" if unknown. */
  | { readonly type: 'invalidDate'; readonly pattern: string }
  /** The field's calculation threw an exception or timed out. */
  | { readonly type: 'calculationFailed' };

/** The state of a field after the form's scripts have run. */
export interface FieldResult {
  readonly value: string;
  /** Drawn instead of `value`. */
  readonly formattedValue?: string;
  readonly problem?: FieldProblem;
}

/** The file's value may be outdated by the entered ones, so only an entered value is kept. */
export function createFailedCalculationResult(enteredValue: string | null): FieldResult {
  return { value: enteredValue ?? '', problem: { type: 'calculationFailed' } };
}
