import { PDFName } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { createCorruptStream } from '../fixtures/hiddenMarks';
import { buildPdfDocument } from '../fixtures/pdf';
import { startsWithBytes } from '../support/annotatedExport';
import { buildSourcePages, writePages } from '../support/pagePlanJobs';
import { dumpPdfObjects, readPdfStructure } from '../support/pdfStructure';

it('drops the resources of a removed page when the kept page is corrupt', async () => {
  const document = await buildPdfDocument({ pages: 2 });
  const { context } = document;
  const createForm = (marker: string) =>
    context.register(
      context.stream(`0 0 9 9 re f % ${marker}`, { Subtype: 'Form', BBox: [0, 0, 9, 9] }),
    );
  const resources = context.register(
    context.obj({
      XObject: { First: createForm('KeptForm'), Second: createForm('RemovedForm') },
      ColorSpace: { Spot: ['Separation', 'RemovedColorant', 'DeviceGray', {}] },
    }),
  );
  const streams = [
    createCorruptStream(context, '/First Do '),
    context.register(context.stream('/Spot cs /Second Do')),
  ];
  for (const [index, { node }] of document.getPages().entries()) {
    node.set(PDFName.of('Resources'), resources);
    node.set(PDFName.of('Contents'), streams[index]);
  }
  const output = await writePages([await document.save()], buildSourcePages([0]));
  expect(
    Buffer.from(output)
      .toString('latin1')
      .match(/\w+Form\b/g),
  ).toEqual(['KeptForm']);

  document
    .getPage(0)
    .node.set(PDFName.of('Contents'), context.register(context.stream('/First Do')));
  const intactOutput = await writePages([await document.save()], buildSourcePages([0]));
  expect(await dumpPdfObjects(intactOutput)).not.toContain('Removed');
});

describe.each([
  ['an incremental update', [3, 2, 0, 1, 4], true],
  ['a full save', [3, 2, 0, 1], false],
])('a reorder in %s', (_, order, isIncremental) => {
  it('sorts the outline, except for a list that was not in page order', async () => {
    const createItems = (prefix: string, pageIndexes: number[]) =>
      pageIndexes.map((pageIndex) => ({ title: `${prefix}${pageIndex}`, pageIndex }));
    const document = await buildPdfDocument({
      pages: 5,
      outline: [
        { title: 'One', pageIndex: 0, children: createItems('index', [1, 3, 2, 0]) },
        { title: 'Two', pageIndex: 2, children: createItems('section', [2, 3]) },
      ],
    });
    document.context.register(document.context.stream(' '.repeat(40_000)));
    const original = await document.save();
    const output = await writePages([original], buildSourcePages(order));
    const { outline } = await readPdfStructure(output);
    expect(outline.map(({ title, pageIndex }) => `${title}:${pageIndex}`).join(' ')).toBe(
      'Two:1 section3:0 section2:1 One:2 index1:3 index3:0 index2:1 index0:2',
    );
    expect(startsWithBytes(output, original)).toBe(isIncremental);
  });
});
