import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import type { FormField } from '../../src/domain/forms/formField';
import { scaleRect } from '../../src/domain/geometry/geometry';
import { exportAnnotated } from '../support/annotatedExport';
import { findChangedBounds } from '../support/bitmap';
import { readWidgets } from '../support/formReader';
import { createFilledPages, readFormFields } from '../support/forms';
import { renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { listQpdfProblems, renderWithPoppler } from '../support/pdfTools';
import { CORPUS, readCorpusFile } from './manifest';

const ACCENTED_TEXT = 'Żółć-Éõß';
const RENDER_OPTIONS = { pixelsPerPoint: 2 };

function getNewValue(field: FormField) {
  if (field.type === 'text') return ACCENTED_TEXT.slice(0, field.maxLength ?? undefined);
  return field.options.findLast(({ value }) => value !== field.fileValue)?.value;
}

const forms = CORPUS.filter(({ file }) => file.startsWith('form-'));

describe.each(forms)('$file', ({ file }) => {
  const original = readCorpusFile(file);

  it.each(['notes', 'flattened', 'print'] as const)('shows its values in %s mode', async (mode) => {
    const fields = (await readFormFields(original)).filter(
      (field) => !field.isReadOnly && getNewValue(field) !== undefined,
    );
    const bytes = await exportAnnotated(original, mode, createFilledPages(fields, getNewValue));
    const objects = await dumpPdfObjects(bytes);
    for (const { type, fileValue } of fields) {
      // A shorter value can occur by chance.
      if (type === 'text' && fileValue.length > 4)
        expect(objects.includes(fileValue), fileValue).toBe(false);
    }
    expect(listQpdfProblems(bytes)).toEqual([]);

    const { values, drawnTexts } = await readWidgets(bytes);
    const textFields = fields.filter(({ type }) => type === 'text');
    expect(textFields.length).toBeGreaterThan(3);
    for (const field of textFields) {
      expect(values[field.name]).toBe(getNewValue(field));
      expect(drawnTexts[field.name]).toBe(getNewValue(field));
    }
    const popplerText = execFileSync('pdftotext', ['-raw', '-l', '1', '-', '-'], { input: bytes });
    expect(popplerText.toString().replace(/\s/g, '').split(ACCENTED_TEXT).length - 1).toBe(
      textFields.filter((field) => getNewValue(field) === ACCENTED_TEXT).length,
    );

    for (const render of [renderWithPoppler, renderWithPdfJs]) {
      const before = await render(original, RENDER_OPTIONS);
      const after = await render(bytes, RENDER_OPTIONS);
      const unchangedFields = fields.filter(({ widgets }) =>
        widgets.every(
          ({ rect }) =>
            !findChangedBounds(before, after, scaleRect(rect, RENDER_OPTIONS.pixelsPerPoint)),
        ),
      );
      expect(
        unchangedFields.map(({ name }) => name),
        render.name,
      ).toEqual([]);
    }
  });
});
