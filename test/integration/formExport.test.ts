import { describe, expect, it } from 'vitest';
import { joinOptionValues } from '../../src/domain/forms/formField';
import { inflateRect } from '../../src/domain/geometry/geometry';
import type { AnnotatedJob } from '../../src/engine/rpc/writeJob';
import { createFormPdf, OLD_NAME } from '../fixtures/formPdf';
import { encryptPdf } from '../fixtures/pdf';
import { exportAnnotated, startsWithBytes } from '../support/annotatedExport';
import { findChangedBounds } from '../support/bitmap';
import { readWidgets } from '../support/formReader';
import { createFilledPages, readFormFields } from '../support/forms';
import { decodeImage, findInkBounds, openPdfBytes } from '../support/nodeEngine';
import { buildSourcePages, writePages } from '../support/pagePlanJobs';
import { renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';

const original = await createFormPdf();
const fields = await readFormFields(original);

const getField = (label: string) => fields.find((field) => field.label === label)!;
const fillPages = (values: Record<string, string>) =>
  createFilledPages(fields, ({ label }) => values[label]);
const exportValues = (values: Record<string, string>, mode: AnnotatedJob['mode'] = 'notes') =>
  exportAnnotated(original, mode, fillPages(values));

describe('reading', () => {
  it('returns every type of field with its inherited entries', () => {
    expect(fields).toMatchObject([
      {
        name: 'person.name',
        fileValue: OLD_NAME,
        widgets: [{ pageIndex: 0 }, { pageIndex: 1, rect: { rotation: 90 } }],
      },
      { label: 'address', isMultiline: true },
      { label: 'code', isComb: true, maxLength: 5 },
      { label: 'pin', isPassword: true },
      { label: 'reference', isReadOnly: true },
      { type: 'checkBox', fileValue: '', widgets: [{ onValue: 'Yes' }] },
      { type: 'radio', options: [{ label: 'By post' }, { label: 'By email' }] },
      { type: 'comboBox', options: [{ value: 'AT', label: 'Österreich' }, { value: 'ES' }] },
      { type: 'listBox', isMultiSelect: true },
    ]);
  });

  it('applies a widget override to one tile only', async () => {
    const pdf = await openPdfBytes(original);
    const hasInk = async (label: string, appearanceState?: string | null) => {
      const [{ rect, annotationIndex }] = getField(label).widgets;
      const tile = await pdf.renderTile({
        pageIndex: 0,
        pixelsPerPoint: 1,
        pixelRect: inflateRect(rect, -2.5),
        ...(appearanceState !== undefined && {
          widgetOverride: { annotationIndex, appearanceState },
        }),
      });
      return findInkBounds(decodeImage(tile)) !== null;
    };
    expect([await hasInk('name', null), await hasInk('name')]).toEqual([false, true]);
    expect([await hasInk('consent', 'Yes'), await hasInk('consent')]).toEqual([true, false]);
    pdf.close();
  });
});

describe('export', () => {
  it.each(['notes', 'flattened', 'print'] as const)(
    'writes and draws values in %s mode',
    async (mode) => {
      const values = {
        name: 'Zoë (Łukasz) \\ Ελένη',
        address: 'Straße 1\nМосква',
        code: 'É1234',
        pin: '9731',
        reference: 'ignored',
        consent: 'Yes',
        contact: '1',
        country: 'ES',
        topics: joinOptionValues(['Art', 'Music']),
      };
      const widgets = await readWidgets(await exportValues(values, mode));
      expect(widgets.values).toEqual({
        'person.name': values.name,
        'person.address': values.address,
        'person.code': values.code,
        'person.pin': '',
        'person.reference': '',
        consent: 'Yes',
        contact: 'By email',
        country: ['ES'],
        topics: ['Art', 'Music'],
      });
      expect(widgets.drawnTexts).toMatchObject({
        'person.name': values.name,
        'person.address': 'Straße 1Москва',
        'person.code': values.code,
        'person.pin': '••••',
        country: 'España',
      });
    },
  );

  it('draws a value in every widget of its field, in a fallback font', async () => {
    const { drawnTexts } = await readWidgets(await exportValues({ name: '山田 たろう' }), 1);
    expect(drawnTexts).toEqual({ 'person.name': '山田 たろう' });
  });

  it('saves incrementally when only empty fields are filled', async () => {
    const bytes = await exportValues({ address: 'Rue 1', consent: 'Yes', name: OLD_NAME });
    expect(startsWithBytes(bytes, original)).toBe(true);
    expect((await readWidgets(bytes)).values).toMatchObject({
      'person.address': 'Rue 1',
      consent: 'Yes',
    });
  });

  it.each(['Ada', ''])('leaves no copy of a value replaced by "%s"', async (name) => {
    expect(await dumpPdfObjects(original)).toContain(OLD_NAME);
    const bytes = await exportValues({ name });
    const hexName = Buffer.from(OLD_NAME).toString('hex');
    expect(startsWithBytes(bytes, original)).toBe(false);
    expect(await dumpPdfObjects(bytes)).not.toMatch(new RegExp(`${OLD_NAME}|${hexName}`, 'i'));
    expect((await readWidgets(bytes)).values['person.name']).toBe(name);
  });

  it('removes a digital signature only when a value is replaced', async () => {
    const signed = await createFormPdf({ hasSignature: true });
    const filled = await exportAnnotated(signed, 'notes', fillPages({ address: 'Rue 1' }));
    const replaced = await exportAnnotated(signed, 'notes', fillPages({ name: 'Ada' }));
    expect(startsWithBytes(filled, signed)).toBe(true);
    expect(await dumpPdfObjects(filled)).toContain('ByteRange');
    expect(await dumpPdfObjects(replaced)).not.toContain('ByteRange');
  });

  it.each(['name', 'address'])('keeps the encryption after filling %s', async (label) => {
    const encrypted = await encryptPdf(original, 'secret');
    const bytes = await exportAnnotated(
      encrypted,
      'notes',
      fillPages({ [label]: 'Zoë' }),
      'secret',
    );
    await expect(readWidgets(bytes)).rejects.toThrow(/password/i);
    expect((await readWidgets(bytes, 0, 'secret')).values[`person.${label}`]).toBe('Zoë');
  });

  it('shrinks long text into its widget, and spreads comb text over its cells', async () => {
    const before = await renderWithPdfJs(await exportValues({ name: '', code: ' ' }));
    const values = { name: 'HH '.repeat(15).trim(), address: 'HHHH '.repeat(60), code: 'III' };
    const after = await renderWithPdfJs(await exportValues(values));
    const measureInk = (label: string) => {
      const [{ rect }] = getField(label).widgets;
      const ink = findChangedBounds(before, after, inflateRect(rect, -1.5))!;
      return {
        x: (ink.x - rect.x) / rect.width,
        width: ink.width / rect.width,
        heightPt: ink.height,
      };
    };
    expect(measureInk('name').heightPt).toBeLessThan(8);
    expect(measureInk('address').heightPt).toBeLessThan(61);
    expect(measureInk('code')).toMatchObject({
      x: expect.closeTo(0.1, 1),
      width: expect.closeTo(0.4, 1),
    });
  });

  it('stores separate values for two merged copies of a form', async () => {
    const merged = await writePages(
      [original, original],
      [...buildSourcePages([0]), ...buildSourcePages([0], 1)],
    );
    const pages = ['Ada', 'Grace'].map((name, pageIndex) => ({
      ...fillPages({ name })[0],
      pageIndex,
    }));
    const bytes = await exportAnnotated(merged, 'notes', pages);
    for (const { pageIndex, items } of pages) {
      expect(Object.values((await readWidgets(bytes, pageIndex)).values)[0]).toBe(items[0].value);
    }
  });
});
