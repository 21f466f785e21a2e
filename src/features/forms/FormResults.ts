import { action, compareStructural, makeObservable, observable, reaction } from 'mobx';
import type { FieldResult } from '../../domain/forms/fieldResult';
import { hasScripts, type Form, type FormField } from '../../domain/forms/formField';
import type { PdfEngine } from '../../engine/PdfEngine';
import { evaluateForm } from '../../engine/rpc/formScriptMethods';
import type { FormValues } from './FormValues';

interface Evaluation {
  /** The field's own input to the evaluation. */
  readonly enteredValue: string | null;
  readonly result: FieldResult;
}

/** The output of the form's scripts for the entered values, observable per field. It is never stored. */
export class FormResults {
  private readonly evaluations = observable.map<FormField, Evaluation>([], { deep: false });

  constructor(
    private readonly values: FormValues,
    private readonly engine: Pick<PdfEngine, 'callService'>,
  ) {
    makeObservable<this, 'setEvaluations'>(this, { setEvaluations: action });
  }

  /** Evaluations run sequentially and skip superseded values, so fast typing builds no backlog. */
  startEvaluating(form: Form, signal: AbortSignal, reportError: (error: unknown) => void): void {
    if (!hasScripts(form)) return;
    let lastEvaluation = Promise.resolve();
    let latestValues: readonly (string | null)[];
    const evaluateValues = async (enteredValues: typeof latestValues): Promise<void> => {
      if (enteredValues !== latestValues) return;
      const results = await evaluateForm(form, enteredValues, (request) =>
        this.engine.callService('formScript', 'runScripts', request, { signal }),
      );
      this.setEvaluations(
        form,
        results.map((result, index) => ({ enteredValue: enteredValues[index], result })),
      );
    };
    reaction(
      () => form.fields.map((field) => this.values.getEnteredValue(field)),
      (enteredValues) => {
        latestValues = enteredValues;
        lastEvaluation = lastEvaluation
          .then(() => evaluateValues(enteredValues))
          .catch(reportError);
      },
      { fireImmediately: true, signal },
    );
  }

  /** Until the scripts have evaluated a newly entered value, the result is that value. */
  getResult(field: FormField): FieldResult {
    const evaluation = this.evaluations.get(field);
    return evaluation?.enteredValue === this.values.getEnteredValue(field)
      ? evaluation.result
      : { value: this.values.getValue(field) };
  }

  /** Unlike `getResult`, keeps a problem while the next evaluation is pending. */
  getProblem(field: FormField): FieldResult['problem'] {
    return this.evaluations.get(field)?.result.problem;
  }

  private setEvaluations({ fields }: Form, evaluations: readonly Evaluation[]): void {
    for (const [index, field] of fields.entries()) {
      if (compareStructural(this.evaluations.get(field), evaluations[index])) continue;
      this.evaluations.set(field, evaluations[index]);
    }
  }
}
