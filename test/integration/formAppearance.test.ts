import { PDFBool, PDFDocument, PDFName, rgb } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { inflateRect } from '../../src/domain/geometry/geometry';
import { exportAnnotated } from '../support/annotatedExport';
import { findChangedBounds, getPixel } from '../support/bitmap';
import { createFilledPages, readFormFields } from '../support/forms';
import { decodeImage, findInkBounds, openPdfBytes } from '../support/nodeEngine';
import { renderWithPdfJs } from '../support/pdfReader';

const CHECK_BOX_INTERIOR = inflateRect({ x: 10, y: 60, width: 30, height: 30 }, -4);

/** The text field spans 10 to 90 and 10 to 40 in page points. */
async function createForm() {
  const document = await PDFDocument.create();
  const page = document.addPage([100, 100]);
  const form = document.getForm();
  const options = { x: 10, height: 30, borderWidth: 0, borderColor: rgb(0, 0, 0) };
  const textField = form.createTextField('text');
  textField.addToPage(page, { ...options, y: 60, width: 80 });
  const checkBox = form.createCheckBox('box');
  checkBox.addToPage(page, { ...options, y: 10, width: 30 });
  const saveForm = () => document.save({ updateFieldAppearances: false });
  return { context: document.context, form, textField, checkBox, saveForm };
}

async function renderExport(bytes: Uint8Array, values: Record<string, string>) {
  const pages = createFilledPages(await readFormFields(bytes), ({ name }) => values[name]);
  return renderWithPdfJs(await exportAnnotated(bytes, 'notes', pages));
}

describe('the exported border of a changed field', () => {
  /** Returns a function that reads the red channel at an offset in the field. */
  async function renderBorder(key: string, value: object) {
    const { context, textField, saveForm } = await createForm();
    const [{ dict }] = textField.acroField.getWidgets();
    dict.delete(PDFName.of('BS'));
    dict.set(PDFName.of(key), context.obj(value as never));
    const bitmap = await renderExport(await saveForm(), { text: '.' });
    return (x: number, y: number) => getPixel(bitmap, { x: 10 + x, y: 10 + y })[0];
  }

  it.each([
    ['BS', { S: 'D', W: 2, D: [4, 2] }, '####..####..'],
    ['BS', { S: 'D', W: 2 }, '###...###...'],
    ['Border', [0, 0, 2, [2, 1]], '##.##.##.##.'],
    ['BS', { S: 'D', W: 2, D: [0, 0] }, '############'],
    ['BS', { S: 'S', W: 2, D: [3] }, '############'],
  ])('follows /%s %j', async (key, value, expectedRow) => {
    const readRed = await renderBorder(key, value);
    const row = Array.from({ length: 12 }, (_, x) => (readRed(12 + x, 1) < 128 ? '#' : '.'));
    expect(row.join('')).toBe(expectedRow);
  });

  it.each([
    ['B', [0, 255, 127]],
    ['I', [0, 128, 191]],
  ])('is shaded for the style /%s', async (style, expectedValues) => {
    const readRed = await renderBorder('BS', { S: style, W: 2 });
    expect([1, 3, 27].map((y) => readRed(60, y))).toEqual(expectedValues);
  });
});

describe.each([true, false])(
  'with /NeedAppearances, a check box (has /AP: %s)',
  (hasAppearance) => {
    it.each([
      ['Yes', 'Yes', true],
      ['Off', 'Off', false],
      ['Yes', 'Off', false],
      ['Off', 'Yes', true],
      ['Yes', null, true],
      ['Off', null, false],
    ])(
      'with /V %s and /AS %s has the same state on screen and in the export',
      async (value, state, isOn) => {
        const { form, checkBox, saveForm } = await createForm();
        form.acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
        checkBox.acroField.dict.set(PDFName.of('V'), PDFName.of(value));
        const [{ dict }] = checkBox.acroField.getWidgets();
        if (state) dict.set(PDFName.of('AS'), PDFName.of(state));
        else dict.delete(PDFName.of('AS'));
        if (!hasAppearance) dict.delete(PDFName.of('AP'));
        const bytes = await saveForm();

        const pdf = await openPdfBytes(bytes);
        const request = { pageIndex: 0, pixelsPerPoint: 1, pixelRect: CHECK_BOX_INTERIOR };
        const widgetOverride = { annotationIndex: 1, appearanceState: isOn ? 'Off' : 'Yes' };
        const tiles = [
          await pdf.renderTile(request),
          await pdf.renderTile({ ...request, widgetOverride }),
        ];
        pdf.close();
        const exportedBitmaps = [
          await renderExport(bytes, { text: '.' }),
          await renderExport(bytes, { box: isOn ? '' : 'Yes' }),
        ];
        const blankBitmap = { ...exportedBitmaps[0], data: exportedBitmaps[0].data.map(() => 255) };
        expect({
          screen: tiles.map((tile) => findInkBounds(decodeImage(tile)) !== null),
          export: exportedBitmaps.map(
            (bitmap) => findChangedBounds(blankBitmap, bitmap, CHECK_BOX_INTERIOR) !== null,
          ),
        }).toEqual({ screen: [isOn, !isOn], export: [isOn, !isOn] });
      },
    );
  },
);
