import { createFailedCalculationResult, type FieldResult } from '../../domain/forms/fieldResult';
import { hasScripts, type Form, type FormField } from '../../domain/forms/formField';
import { isEngineFailure } from './createRpc';

export interface ScriptField extends Pick<
  FormField,
  'type' | 'name' | 'fileValue' | 'defaultValue' | 'options' | 'isMultiSelect' | 'scripts'
> {
  readonly enteredValue: string | null;
}

export interface FormScriptRequest extends Pick<Form, 'documentScripts' | 'calculationOrder'> {
  readonly fields: readonly ScriptField[];
}

export interface FormScriptMethods {
  /** Returns one result for each field. No state remains from an earlier call. */
  runScripts(request: FormScriptRequest): Promise<FieldResult[]>;
}

function toScriptField(field: FormField, enteredValue: string | null): ScriptField {
  const { type, name, fileValue, defaultValue, options, isMultiSelect, scripts } = field;
  return { type, name, fileValue, defaultValue, options, isMultiSelect, scripts, enteredValue };
}

/**
 * Derives what each field holds from `enteredValues`, for both screen and export. No script runs
 * until a value has been entered.
 */
export async function evaluateForm(
  form: Form,
  enteredValues: readonly (string | null)[],
  runScripts: FormScriptMethods['runScripts'],
): Promise<FieldResult[]> {
  const { documentScripts, calculationOrder } = form;
  const fields = form.fields.map((field, index) => toScriptField(field, enteredValues[index]));
  const unscriptedResults = fields.map((field) => ({
    value: field.enteredValue ?? field.fileValue,
  }));
  if (!hasScripts(form) || enteredValues.every((value) => value === null)) return unscriptedResults;
  try {
    return await runScripts({ fields, documentScripts, calculationOrder });
  } catch (error) {
    if (!isEngineFailure(error)) throw error;
    return fields.map(({ scripts, enteredValue }, index) =>
      scripts.Calculate ? createFailedCalculationResult(enteredValue) : unscriptedResults[index],
    );
  }
}
