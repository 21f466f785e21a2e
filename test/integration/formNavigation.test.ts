import { degrees, PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';
import { findPrintedLabels } from '../../src/domain/forms/printedLabels';
import { createScriptedFormPdf } from '../fixtures/scriptedFormPdf';
import { loadForm } from '../support/forms';
import { openPdfBytes } from '../support/nodeEngine';

it.each([
  ['', 'abcd'],
  ['R', 'abcd'],
  ['C', 'acbd'],
  ['W', 'bdac'],
  ['S', 'cadb'],
])('orders the fields of a page with /Tabs "%s" as %s', async (tabOrder, expectedOrder) => {
  const origins = { b: [200, 400], d: [200, 300], a: [50, 402], c: [52, 300] };
  const fields = Object.entries(origins).map(([name, [x, y]]) => ({
    name,
    entries: { Rect: [x, y, x + 100, y + 20] },
  }));
  const form = await loadForm(await createScriptedFormPdf(fields, { tabOrder }));
  expect(form.fields.map(({ name }) => name).join('')).toBe(expectedOrder);
});

it.each([
  [90, 0, 'abc'],
  [180, 0, 'abc'],
  [90, 90, 'cab'],
  [0, 90, 'cab'],
])(
  'orders the fields of a page with /Rotate %i and /MK /R %i as %s',
  async (rotation, R, expectedOrder) => {
    const origins = { a: [50, 400], b: [200, 400], c: [50, 300] };
    const fields = Object.entries(origins).map(([name, [x, y]]) => ({
      name,
      entries: { Rect: [x, y, x + 40, y + 40], MK: { R } },
    }));
    const document = await PDFDocument.load(await createScriptedFormPdf(fields));
    document.getPage(0).setRotation(degrees(rotation));
    const form = await loadForm(await document.save());
    expect(form.fields.map(({ name }) => name).join('')).toBe(expectedOrder);
  },
);

it('lists only visible signature fields without a value', async () => {
  const fields = [{ V: { Type: 'Sig' } }, {}, { F: 2 }].map((entries, index) => ({
    name: `Signature ${index}`,
    entries: { FT: 'Sig', ...entries },
  }));
  const { signatureWidgets } = await loadForm(await createScriptedFormPdf(fields));
  expect(signatureWidgets).toMatchObject([{ annotationIndex: 1, rect: { x: 120, y: 100 } }]);
});

it.each([
  [
    'to the right',
    { 'Send by:': [40, 0], 'First class': [116, 0], Email: [186, 0] },
    ['First class', 'Email'],
  ],
  ['to the left', { Yes: [75, 0], No: [152, 0], 'See note 4': [215, 0] }, ['Yes', 'No']],
  ['above', { Agree: [92, 40], Disagree: [155, 40], Question: [40, 0] }, ['Agree', 'Disagree']],
  ['nowhere', { Question: [40, 0] }, null],
])('finds button labels that are printed %s', async (_, texts, expectedLabels) => {
  const document = await PDFDocument.create();
  const page = document.addPage([400, 200]);
  for (const [text, [x, rise]] of Object.entries(texts))
    page.drawText(text, { x, y: 90 + rise, size: 11 });
  const pdf = await openPdfBytes(await document.save());
  const layout = await pdf.getTextLayout(0);
  pdf.close();
  const buttons = [100, 170].map((x) => ({
    layout,
    rect: { x, y: 100, width: 12, height: 12, rotation: 0 as const },
  }));
  expect(findPrintedLabels(buttons)).toEqual(expectedLabels);
});
