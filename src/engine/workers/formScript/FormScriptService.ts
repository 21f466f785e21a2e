import {
  createFailedCalculationResult,
  type FieldProblem,
  type FieldResult,
} from '../../../domain/forms/fieldResult';
import type {
  FormScriptMethods,
  FormScriptRequest,
  ScriptField,
} from '../../rpc/formScriptMethods';
import { findViolatedDatePattern } from './dateInput';
import { FormSandbox, type SandboxFactory } from './FormSandbox';
import { parseEnteredNumber, toKeystrokeValue } from './numericInput';

/** More than one pass is needed where a form lists a total before its subtotals. */
const MAX_CALCULATION_PASS_COUNT = 5;

function calculateUntilStable(sandbox: FormSandbox): void {
  for (let passIndex = 0; passIndex < MAX_CALCULATION_PASS_COUNT; passIndex++) {
    if (!sandbox.runCalculations()) return;
  }
}

/** Returns the problems of the rejected values by field index. */
function commitEnteredValues(
  sandbox: FormSandbox,
  fields: readonly ScriptField[],
): Map<number, FieldProblem> {
  const problems = new Map<number, FieldProblem>();
  // A combo box often fills in text fields, and a value that was typed there takes precedence.
  for (const type of ['comboBox', 'text']) {
    for (const [index, field] of fields.entries()) {
      if (field.type !== type || field.enteredValue === null) continue;
      const message = sandbox.commitValue(index, toKeystrokeValue(field, field.enteredValue));
      // Clearing a field always succeeds, so that the file's value cannot return.
      if (!field.enteredValue) continue;
      const pattern = findViolatedDatePattern(field, sandbox.results[index].formattedValue);
      if (message !== null) problems.set(index, { type: 'rejected', message });
      else if (pattern !== null) problems.set(index, { type: 'invalidDate', pattern });
    }
  }
  return problems;
}

/** Runs a form's calculate, validate and format actions. */
export class FormScriptService implements FormScriptMethods {
  constructor(private readonly createSandbox: SandboxFactory) {}

  async runScripts(request: FormScriptRequest): Promise<FieldResult[]> {
    const problems = new Map<number, FieldProblem>();
    const calculationSource = request.fields
      .flatMap(({ scripts }) => scripts.Calculate ?? [])
      .join();
    const fields = request.fields.map((field, index) => {
      const candidates = parseEnteredNumber(field, calculationSource);
      if (candidates.length > 1) problems.set(index, { type: 'ambiguousNumber', candidates });
      return { ...field, enteredValue: candidates.at(0) ?? field.enteredValue };
    });
    const results = await this.evaluateFields({ ...request, fields }, problems);
    // Without a format action, a number is drawn as it was typed.
    return results.map((result, index) => {
      const { type, enteredValue } = request.fields[index];
      const isEnteredValue = type === 'text' && result.value === fields[index].enteredValue;
      return isEnteredValue && enteredValue ? { formattedValue: enteredValue, ...result } : result;
    });
  }

  /** Omits the entered values that have `problems`, and starts again if the form rejects more. */
  private async evaluateFields(
    request: FormScriptRequest,
    problems: Map<number, FieldProblem>,
  ): Promise<FieldResult[]> {
    const fields = request.fields.map((field, index) =>
      problems.has(index) ? { ...field, enteredValue: '' } : field,
    );
    const sandbox = await FormSandbox.open(this.createSandbox, { ...request, fields });
    // A validation may read a calculated value, and may change an operand.
    calculateUntilStable(sandbox);
    const newProblems = commitEnteredValues(sandbox, fields);
    if (newProblems.size > 0)
      return this.evaluateFields(request, new Map([...problems, ...newProblems]));
    calculateUntilStable(sandbox);

    return fields.map(({ type, scripts, enteredValue }, index) => {
      if (sandbox.failedIndexes.has(index)) return createFailedCalculationResult(enteredValue);
      const isFormatted = sandbox.results[index].formattedValue !== undefined;
      if (type === 'text' && scripts.Format && !isFormatted) sandbox.formatValue(index);
      return { ...sandbox.results[index], problem: problems.get(index) };
    });
  }
}
