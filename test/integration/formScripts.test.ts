import { PDFString } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { FormScriptService } from '../../src/engine/workers/formScript/FormScriptService';
import { evaluateForm } from '../../src/engine/rpc/formScriptMethods';
import { PdfError } from '../../src/engine/rpc/types';
import {
  createNumberScripts,
  createScriptedFormPdf,
  EXPENSE_FIELDS,
  type FieldSpecification,
} from '../fixtures/scriptedFormPdf';
import { exportAnnotated, startsWithBytes } from '../support/annotatedExport';
import { readWidgets } from '../support/formReader';
import { createFilledPages, loadForm } from '../support/forms';
import { createNodeSandbox } from '../support/nodeSandbox';

const service = new FormScriptService(createNodeSandbox);
const expenseForm = await createScriptedFormPdf(EXPENSE_FIELDS);

/** Returns the results by field name. */
async function evaluateFields(
  fields: readonly FieldSpecification[],
  values: Record<string, string>,
  { documentScript = '', runScripts = service.runScripts.bind(service) } = {},
) {
  const form = await loadForm(await createScriptedFormPdf(fields, { documentScript }));
  const results = await evaluateForm(
    form,
    form.fields.map(({ name }) => values[name] ?? null),
    runScripts,
  );
  return Object.fromEntries(form.fields.map(({ name }, index) => [name, results[index]]));
}

it.each(['notes', 'flattened', 'print'] as const)(
  'exports calculated and formatted values in %s mode',
  async (mode) => {
    const values: Record<string, string> = { Hotel: '1120', Travel: '80' };
    const pages = createFilledPages(
      (await loadForm(expenseForm)).fields,
      ({ name }) => values[name],
    );
    const bytes = await exportAnnotated(expenseForm, mode, pages);
    expect(await readWidgets(bytes)).toMatchObject({
      values: { ...values, Total: '1200' },
      drawnTexts: { Hotel: '$1,120.00', Travel: '80', Total: '$1,200.00' },
    });
    // An incremental save keeps a digital signature valid.
    if (mode === 'notes') expect(startsWithBytes(bytes, expenseForm)).toBe(true);
  },
);

describe('calculation', () => {
  it('uses document functions, field groups, buttons, choices and later subtotals', async () => {
    const fields = [
      {
        name: 'Total',
        scripts: {
          C: 'event.value = read("Net") * read("Rate") + (read("Post") == "Yes" ? 0.1 : 0);',
        },
      },
      { name: 'Net', scripts: { C: 'AFSimple_Calculate("SUM", "item");' }, entries: { F: 2 } },
      { name: 'item.0', value: '0.04' },
      { name: 'item.1' },
      {
        name: 'Rate',
        entries: {
          FT: 'Ch',
          Ff: 1 << 17,
          Opt: [['2', 'Double'].map((text) => PDFString.of(text))],
        },
      },
      { name: 'Post', entries: { FT: 'Btn' } },
    ];
    const documentScript = 'function read(name) { return getField(name).value; }';
    const values = { 'item.1': '0.06', Rate: '2', Post: 'Yes' };
    expect(await evaluateFields(fields, values, { documentScript })).toMatchObject({
      Total: { value: '0.3' },
      Net: { value: '0.1' },
      Rate: { value: '2' },
      Post: { value: 'Yes' },
    });
  });

  it('formats a value that the script of another field sets', async () => {
    const fields = [
      { name: 'Source', scripts: { V: 'getField("Copy").value = event.value;' } },
      { name: 'Copy', scripts: createNumberScripts() },
    ];
    expect((await evaluateFields(fields, { Source: '7' })).Copy).toEqual({
      value: '7',
      formattedValue: '$7.00',
    });
  });

  it('runs no script while no value is entered', async () => {
    const runScripts = vi.fn();
    expect((await evaluateFields(EXPENSE_FIELDS, {}, { runScripts })).Total).toEqual({
      value: '0.00',
    });
    expect(runScripts).not.toHaveBeenCalled();
  });
});

describe('entered values', () => {
  it.each([
    ['$1,200.50', 0, '1200.5', '$1,200.50'],
    ['1,200', 0, '1200', '$1,200.00'],
    ['12,5', 0, '12.5', '$12.50'],
    ['1.200,50 €', 2, '1200.5', '$1.200,50'],
    ['12.5', 2, '12.5', '$12,50'],
    ['0', 2, '0', '$0,00'],
    ['1,20,000', 0, '120000', '$120,000.00'],
  ])(
    'reads %s in separator style %i as %s',
    async (Amount, separatorStyle, total, formattedValue) => {
      const fields = [
        { name: 'Amount', scripts: createNumberScripts(separatorStyle) },
        { name: 'Total', scripts: { C: 'AFSimple_Calculate("SUM", "Amount");' } },
      ];
      expect(await evaluateFields(fields, { Amount })).toMatchObject({
        Amount: { formattedValue },
        Total: { value: total },
      });
    },
  );

  it.each([
    ['3.4.27', '03/04/2027'],
    ['5 March 2027', '05/03/2027'],
    ['31/02/2027', null],
    ['12/25/2027', null],
    ['5 Mar 11', null],
  ])('formats the date %s as %s, where null is a rejection', async (Start, formattedValue) => {
    const scripts = { K: 'AFDate_KeystrokeEx("dd/mm/yyyy");', F: 'AFDate_FormatEx("dd/mm/yyyy");' };
    const rejection = { value: '', problem: { type: 'invalidDate', pattern: 'dd/mm/yyyy' } };
    const results = await evaluateFields([{ name: 'Start', scripts }], { Start });
    expect(results.Start).toMatchObject(formattedValue ? { formattedValue } : rejection);
  });

  it('reads a percent sign in a percentage field', async () => {
    const scripts = { K: 'AFPercent_Keystroke(1, 0);', F: 'AFPercent_Format(1, 0);' };
    expect((await evaluateFields([{ name: 'Rate', scripts }], { Rate: '7.5 %' })).Rate).toEqual({
      value: '0.075',
      formattedValue: '7.5%',
    });
  });

  it('reads grouped digits in an operand without a format, and rejects ambiguous ones', async () => {
    expect(await evaluateFields(EXPENSE_FIELDS, { Travel: '£1,200.50' })).toMatchObject({
      Travel: { formattedValue: '£1,200.50' },
      Total: { value: '1200.5' },
    });
    expect((await evaluateFields(EXPENSE_FIELDS, { Travel: '1,200' })).Travel).toEqual({
      value: '',
      problem: { type: 'ambiguousNumber', candidates: ['1200', '1.200'] },
    });
  });

  it.each([
    ['9000', /less than or equal to 5000/],
    ['lots', /does not match the format/],
  ])('omits the rejected value %s from its field and from the total', async (Hotel, message) => {
    expect(await evaluateFields(EXPENSE_FIELDS, { Hotel, Travel: '80' })).toMatchObject({
      Hotel: { value: '', problem: { type: 'rejected', message: expect.stringMatching(message) } },
      Total: { value: '80' },
    });
  });
});

describe('isolation', () => {
  const createFields = (script: string) => [
    { name: 'Input' },
    { name: 'Output', value: 'outdated', scripts: { C: script } },
  ];
  const failedResult = { value: '', problem: { type: 'calculationFailed' } };

  it('gives a script no host object, and ignores its requests and timers', async () => {
    const script = `print(); app.setTimeOut('getField("Input").value = "late"', 0);
      getField("Input").display = display.hidden;
      event.value = [typeof fetch, typeof XMLHttpRequest, typeof process, typeof window].join();`;
    expect(await evaluateFields(createFields(script), { Input: '1' })).toMatchObject({
      Input: { value: '1' },
      Output: { value: 'undefined,undefined,undefined,undefined' },
    });
  });

  it('keeps no state between evaluations', async () => {
    const fields = createFields(
      'event.value = global.first = global.first || getField("Input").value;',
    );
    await evaluateFields(fields, { Input: 'secret' });
    expect((await evaluateFields(fields, { Input: 'other' })).Output.value).toBe('other');
  });

  it.each(['getField("Absent").value', '(function recurse() { recurse(); })()'])(
    'clears a field whose calculation is %s',
    async (script) => {
      expect((await evaluateFields(createFields(script), { Input: '1' })).Output).toEqual(
        failedResult,
      );
    },
  );

  it('keeps entered values and clears calculated ones after a timeout', async () => {
    const options = { runScripts: () => Promise.reject(new PdfError('ENGINE_FAILED', 'timeout')) };
    const fields = createFields('for (;;);');
    expect(await evaluateFields(fields, { Input: '1' }, options)).toEqual({
      Input: { value: '1' },
      Output: failedResult,
    });
    expect((await evaluateFields(fields, { Output: '5' }, options)).Output.value).toBe('5');
  });
});
