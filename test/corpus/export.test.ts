import { describe, expect, it } from 'vitest';
import type { NotebookExportPage } from '../../src/engine/rpc/writeJob';
import { createAllMarks } from '../fixtures/marks';
import { exportAnnotated, measureMarkErrorPt } from '../support/annotatedExport';
import { describeMarkVisibility } from '../support/markVisibility';
import { openPdfBytes } from '../support/nodeEngine';
import { readAnnotations, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';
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

describeMarkVisibility(renderWithPoppler);

describe.each(CORPUS)('$file', ({ file, password, pageCount }) => {
  const original = readCorpusFile(file);

  it('exports every type of mark, and shows each in Poppler and pdf.js', async () => {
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
    // The line from a note to its printed number would count as part of the mark.
    const itemsWithoutNotes = pages[0].items.map((item) => ({ ...item, noteText: null }));
    const comparisons = [
      { render: renderWithPoppler, baseline: original, output: annotated },
      { render: renderWithPdfJs, baseline: original, output: annotated },
      {
        render: renderWithPoppler,
        baseline: await exportAnnotated(original, 'print', [], password),
        output: await exportAnnotated(original, 'print', [{ items: itemsWithoutNotes }], password),
      },
    ];
    for (const { render, baseline, output } of comparisons) {
      const before = await render(baseline, { maxSidePx: MAX_SIDE_PX, password });
      const after = await render(output, { maxSidePx: MAX_SIDE_PX, password });
      for (const mark of marks) {
        // pdf.js applies the NoRotate flag only in its viewer, not when it renders to one canvas.
        if (mark.isIcon && geometry.rotation !== 0 && render === renderWithPdfJs) continue;
        const errorPt = measureMarkErrorPt(mark, { geometry, pixelsPerPoint, before, after });
        const label = `${output === annotated ? 'annotated' : 'printed'} ${mark.type} in ${render.name}`;
        expect.soft(errorPt, label).toBeLessThan(TOLERANCE_PX / pixelsPerPoint);
      }
    }

    await runWithPdfJs(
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

  it('has no comment after flattening', async () => {
    const items = createAllMarks().flatMap((mark) => mark.items);
    const flattened = await exportAnnotated(original, 'flattened', [{ items }], password);
    const pdf = await openPdfBytes(flattened, password);
    const comments = await pdf.getEmbeddedAnnotations(0, pageCount);
    pdf.close();
    expect(comments.filter(({ noteText, author }) => noteText ?? author)).toEqual([]);
    if (file.startsWith('signed-')) {
      expect(listSignatureVerdicts(flattened)).toEqual(['Signature is Valid.']);
    }
  });
});
