import { describe, expect, it } from 'vitest';
import type { NotebookExportPage } from '../../src/pdf/rpc/writeJob';
import { createAllMarks } from '../fixtures/marks';
import { exportAnnotated, measureMarkErrorPt } from '../support/annotatedExport';
import { openPdfBytes } from '../support/nodeEngine';
import { readAnnotations, renderWithPdfJs, withPdfJs } from '../support/pdfReader';
import { listQpdfProblems, listSignatureVerdicts, renderWithPoppler } from '../support/pdfTools';
import { CORPUS, readCorpusFile } from './manifest';

const MAX_SIDE_PX = 360;
const TOLERANCE_PX = 2;
const NOTEBOOK_PAGE: NotebookExportPage = {
  geometry: { widthPt: 595, heightPt: 842, rotation: 0 },
  paperStyle: 'lined',
  items: [],
};

/** Object numbers and offsets differ between a file and its export. */
function listProblemKinds(bytes: Uint8Array, password: string | null) {
  return listQpdfProblems(bytes, password).map((problem) => problem.replace(/\(.*?\)|\d+/g, ''));
}

describe.each(CORPUS)('$file', ({ file, password, pageCount, formFieldCount }) => {
  const original = readCorpusFile(file);

  it('takes every type of mark, and shows each in Poppler and pdf.js', async () => {
    const pdf = await openPdfBytes(original, password);
    const [geometry] = await pdf.getPageGeometries(0, 1);
    pdf.close();
    const marks = createAllMarks(
      geometry.rotation,
      Math.min(geometry.widthPt, geometry.heightPt) / 180,
    );
    const pages = [{ items: marks.flatMap((mark) => mark.items), insertedPages: [NOTEBOOK_PAGE] }];
    const annotated = await exportAnnotated(original, 'notes', pages, password);
    const printed = await exportAnnotated(original, 'print', pages, password);

    const problems = [...listProblemKinds(annotated, password), ...listProblemKinds(printed, null)];
    const originalProblems = problems.length > 0 ? listProblemKinds(original, password) : [];
    expect(problems.filter((problem) => !originalProblems.includes(problem))).toEqual([]);

    const pixelsPerPoint = MAX_SIDE_PX / Math.max(geometry.widthPt, geometry.heightPt);
    const comparisons = [
      { render: renderWithPoppler, outputs: [annotated, printed] },
      { render: renderWithPdfJs, outputs: [annotated] },
    ];
    for (const { render, outputs } of comparisons) {
      const before = await render(original, { maxSidePx: MAX_SIDE_PX, password });
      for (const output of outputs) {
        const after = await render(output, { maxSidePx: MAX_SIDE_PX, password });
        // Only presence is checked where a mark has a line to its printed number, and where
        // pdf.js draws form fields over all other annotations.
        const isObscured = output === printed || (render === renderWithPdfJs && formFieldCount);
        const maxErrorPt = isObscured ? Infinity : TOLERANCE_PX / pixelsPerPoint;
        for (const mark of marks) {
          // pdf.js applies the NoRotate flag only in its viewer, not when it renders to one canvas.
          if (mark.isIcon && geometry.rotation !== 0 && render === renderWithPdfJs) continue;
          const errorPt = measureMarkErrorPt(mark, { geometry, pixelsPerPoint, before, after });
          expect.soft(errorPt, `${mark.type} in ${render.name}`).toBeLessThan(maxErrorPt);
        }
      }
    }

    await withPdfJs(
      annotated,
      async (document) => {
        expect(document.numPages).toBe(pageCount + 1);
        const annotations = await readAnnotations(await document.getPage(1));
        expect(annotations.filter(({ contents }) => /^\w+ note$/.test(contents))).toHaveLength(7);
      },
      password,
    );
    if (file.startsWith('signed-')) {
      expect(listSignatureVerdicts(annotated)).toEqual(['Signature is Valid.']);
    }
  });
});
