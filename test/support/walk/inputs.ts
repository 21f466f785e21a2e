import { createCommentedPdf } from '../../fixtures/commentedPdf';
import { createFormPdf } from '../../fixtures/formPdf';
import { createLinkedPdf } from '../../fixtures/linkedPdf';
import { createPaperPdf } from '../../fixtures/paperPdf';
import { createPdf } from '../../fixtures/pdf';
import { createJpegPhoto } from '../../fixtures/photos';
import { createScannedPdf } from '../../fixtures/scannedPdf';

export const PASSWORD = 'sécret';

export const TEXT_INPUTS = [
  '',
  '   ',
  'Page',
  'Work',
  'work',
  '1',
  '2',
  '0',
  '-1',
  '99999999999999999999',
  '..',
  'a/b',
  '.pdf',
  'Cafe\u0301',
  '%_*?[(\\',
  `<b>"it's"</b> & $1`,
  '__proto__',
  'two\nlines\tand a tab',
  'Zażółć Привет 日本語 👩‍👩‍👧',
  'مرحبا (שלום) 12',
  '\u200b\u202e',
  'W'.repeat(100),
  'long text '.repeat(200),
];

export type PdfName = keyof Awaited<ReturnType<typeof createInputFiles>>['pdfsByName'];

function listFiles(bytesByName: Record<string, Uint8Array>) {
  return Object.entries(bytesByName).map(([name, bytes]) => ({ name, bytes }));
}

/** The name of each file that the app must reject starts with "Invalid". */
export async function createInputFiles() {
  const lines = Array.from(
    { length: 26 },
    (_, index) => `Page text, line ${index}: the work of a café is never quite finished`,
  );
  const link = { rect: { x: 72, y: 300, width: 200, height: 60 }, target: { pageIndex: 3 } };
  const report = await createPdf({
    pages: [
      { lines, links: [link] },
      { lines, rotation: 90, cropBox: { x: 30, y: 50, width: 500, height: 700 } },
      { lines: [], widthPt: 200, heightPt: 100 },
      { lines, rotation: 180, userUnit: 2 },
      { lines },
    ],
    outline: [{ title: 'Start', pageIndex: 0, children: [{ title: 'End', pageIndex: 4 }] }],
    pageLabels: [{ startIndex: 0, style: 'r' }],
  });
  const revisedReport = await createPdf({
    pages: [{ lines: ['Errata'] }, { lines: ['A new first line', ...lines.slice(2)] }, { lines }],
  });
  const pdfsByName = {
    'Report.pdf': report,
    Form: await createLinkedPdf('Form', 3),
    'Paper.pdf': await createPaperPdf(),
    'Review.pdf': await createCommentedPdf(),
    'Application.pdf': await createFormPdf(),
    'Scan.pdf': await createScannedPdf([{ lines: ['Harbour traffic fell during the winter'] }]),
  };
  return {
    pdfsByName,
    documents: listFiles({
      ...pdfsByName,
      'Report, revised.pdf': revisedReport,
      'Locked.PDF': await createPdf({ pages: [{ lines }, {}], password: PASSWORD }),
      [`Re\u0301sume\u0301 ${'long '.repeat(30)}.pdf`]: await createPdf({ pages: 1 }),
      'Invalid (empty).pdf': new Uint8Array(),
      'Invalid (truncated).pdf': report.subarray(0, 200),
    }),
    images: listFiles({
      'Photo.jpg': createJpegPhoto(400, 200),
      'Small.jpg': createJpegPhoto(4, 2),
    }),
  };
}
