import type { FieldResult } from '../../../domain/forms/fieldResult';
import { MAX_FIELD_LENGTH } from '../../../domain/forms/formField';
import type { FormScriptRequest, ScriptField } from '../../rpc/formScriptMethods';
import { PdfError } from '../../rpc/types';
import {
  buildSandboxData,
  CALCULATE_EVENT_NAME,
  formatObjectId,
  toFieldValue,
} from './sandboxData';

/** Acrobat's JavaScript API in a QuickJS interpreter, which exchanges only JSON with its host. */
export interface PdfJsSandbox {
  create(data: object): void;
  dispatchEvent(event: object): void;
}

/** `window` is the only host object that the sandbox can access. */
export type SandboxFactory = (window: object) => Promise<PdfJsSandbox>;

interface SandboxMessage {
  readonly id?: string;
  readonly command?: string;
  readonly value?: unknown;
  readonly formattedValue?: unknown;
  readonly selRange?: unknown;
}

const CALCULATION_ERROR = /^Error when executing "Calculate" for field "(\d+)/;

function ignoreCall(): void {}

/** Timers never fire, and `confirm` and `prompt` return as if cancelled. */
function createWindow(messages: SandboxMessage[]): object {
  return {
    setTimeout: ignoreCall,
    clearTimeout: ignoreCall,
    setInterval: ignoreCall,
    clearInterval: ignoreCall,
    confirm: () => false,
    prompt: () => null,
    alert: (value: string) => void messages.push({ command: 'alert', value }),
    console: {
      log: ignoreCall,
      error: (value: unknown) => messages.push({ command: 'crash', value }),
    },
    CustomEvent,
    dispatchEvent: ({ detail }: CustomEvent<SandboxMessage>) => messages.push(detail),
  };
}

/**
 * One run of a form's scripts. It reads field values and alerts from the sandbox's messages, and
 * drops all others, such as those that print, open a URL or hide a field.
 */
export class FormSandbox {
  readonly results: FieldResult[];
  /** The indexes of the fields whose latest calculation threw an exception. */
  readonly failedIndexes = new Set<number>();

  private constructor(
    private readonly sandbox: PdfJsSandbox,
    private readonly messages: SandboxMessage[],
    private readonly fields: readonly ScriptField[],
  ) {
    this.results = fields.map((field) => ({ value: field.enteredValue ?? field.fileValue }));
    // Defines the document's functions.
    this.applyMessages(this.dispatchEvent({ id: 'doc', name: 'Open' }));
  }

  static async open(
    createSandbox: SandboxFactory,
    request: FormScriptRequest,
  ): Promise<FormSandbox> {
    const messages: SandboxMessage[] = [];
    const sandbox = await createSandbox(createWindow(messages));
    sandbox.create(buildSandboxData(request));
    return new FormSandbox(sandbox, messages, request.fields);
  }

  /** Runs each calculation once. Returns whether a value changed. */
  runCalculations(): boolean {
    const previousResults = [...this.results];
    const messages = this.dispatchEvent({ id: 'doc', name: CALCULATE_EVENT_NAME });
    this.applyMessages(messages);
    this.failedIndexes.clear();
    for (const { command, value } of messages) {
      const match = command === 'error' && CALCULATION_ERROR.exec(String(value));
      if (match) this.failedIndexes.add(Number(match[1]));
    }
    return this.results.some(({ value }, index) => value !== previousResults[index].value);
  }

  /** Returns null if the field accepts `value`, and otherwise the text of its alert, or "". */
  commitValue(fieldIndex: number, value: string): string | null {
    const id = formatObjectId(fieldIndex);
    const messages = this.dispatchEvent({ id, name: 'Keystroke', value, willCommit: true });
    // pdf.js reports a rejected value by clearing the field and its selection.
    if (messages.at(-1)?.selRange) {
      const alert = messages.find(({ command }) => command === 'alert');
      return alert ? String(alert.value) : '';
    }
    this.applyMessages(messages);
    return null;
  }

  /** Changes no value. */
  formatValue(fieldIndex: number): void {
    const { value } = this.results[fieldIndex];
    // pdf.js reports a formatted value only after a validation.
    const message = this.dispatchEvent({
      id: formatObjectId(fieldIndex),
      name: 'Validate',
      value,
    }).at(-1);
    if (message) this.applyMessages([{ ...message, value }]);
  }

  private dispatchEvent(event: object): SandboxMessage[] {
    this.sandbox.dispatchEvent(event);
    const crash = this.messages.find(({ command }) => command === 'crash');
    if (crash) throw new PdfError('ENGINE_FAILED', `the sandbox crashed: ${String(crash.value)}`);
    return this.messages.splice(0);
  }

  private applyMessages(messages: readonly SandboxMessage[]): void {
    for (const { id = '', value, formattedValue } of messages) {
      const fieldIndex = parseInt(id, 10);
      if (value === undefined || !(fieldIndex in this.fields)) continue;
      const field = this.fields[fieldIndex];
      const isFormatted = field.type === 'text' && typeof formattedValue === 'string';
      this.results[fieldIndex] = {
        value: toFieldValue(field, value).slice(0, MAX_FIELD_LENGTH),
        ...(isFormatted && { formattedValue: formattedValue.slice(0, MAX_FIELD_LENGTH) }),
      };
    }
  }
}
