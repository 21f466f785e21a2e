import { PDFName, type PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';
import type { PageSpace } from '../../src/domain/geometry/pageGeometry';
import { COURIER, createContentPdf, showText } from '../fixtures/contentPdf';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf, RAW_PAGE } from '../fixtures/rawPdf';
import { exportAnnotated, startsWithBytes } from '../support/annotatedExport';
import { measureSpaceMismatch } from '../support/pageSpace';
import { readPdfPages, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';

const MARGINS_PT = { left: 30, top: 20, right: 50, bottom: 10 };
/** On a page of 400 pt, the gap is at y = 200 in user space too. */
const SPACE: PageSpace = {
  marginsPt: MARGINS_PT,
  gaps: [{ axis: 'y', offsetPt: 200, sizePt: 80 }],
};
const GEOMETRY = { widthPt: 400, heightPt: 400, rotation: 0, space: SPACE } as const;
const COLUMNS = [
  showText('one', 40, 240),
  showText('two', 40, 140),
  showText('three', 240, 240),
  showText('four', 240, 140),
].join('');

const readText = async (bytes: Uint8Array) =>
  (await readPdfPages(bytes))[0].text.replace(/\s/g, '');

async function measureMismatch(original: Uint8Array, output: Uint8Array, geometry: object = {}) {
  const [before, after] = await Promise.all([original, output].map((pdf) => renderWithPdfJs(pdf)));
  return measureSpaceMismatch(before, after, { ...GEOMETRY, ...geometry });
}

it.each([
  ['two columns', COLUMNS],
  ['a form', '/X Do'],
  ['relative lines', `BT /F 20 Tf 100 TL 40 340 Td (a) Tj (b) Tj (c) ' 2 1 (d e) " T* (f) Tj ET`],
  ['text under a box', `${COLUMNS} 1 0 0 rg 30 100 90 200 re f 0 0 1 rg ${showText('x', 50, 110)}`],
  ['a clip', `q 50 50 m 350 90 l 100 380 l W n 0 1 0 rg 0 0 400 400 re f 0 g ${COLUMNS} Q`],
  ['an inline image', 'q 200 0 0 200 90 90 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID 40> EI Q'],
  ['content beyond the page', `-90 -90 600 150 re f ${COLUMNS}`],
  ['a vertical line of text', 'BT /F 20 Tf 0 1 -1 0 90 164 Tm [(ab) 0 (cd)] TJ (ef) Tj ET'],
  ['unbalanced operators', `Q EMC q /P BMC ${COLUMNS}`],
])('moves %s, and keeps the text once and in order', async (_, content) => {
  const createFont = () => ({ ...COURIER, FirstChar: 32, Widths: new Array(96).fill(600) });
  const formContent = `10 10 20 380 re f ${COLUMNS}`;
  const original = await createContentPdf(content, { formContent, createFont });
  const output = await exportAnnotated(original, 'notes', [{ space: SPACE }]);
  expect(startsWithBytes(output, original)).toBe(true);
  expect(await readText(output)).toBe(await readText(original));
  expect(await measureMismatch(original, output)).toBe(0);
});

it.each([
  ['a syntax error', '0 0 99 400 re f ) '],
  ['a pattern', '/Pattern cs /P scn 0 0 300 300 re f'],
])('draws a page with %s as the screen does', async (_, content) => {
  const editDocument = (document: PDFDocument) => {
    const Function = { FunctionType: 2, Domain: [0, 1], C0: [0], C1: [1], N: 1 };
    const Shading = { ShadingType: 2, ColorSpace: 'DeviceGray', Coords: [0, 0, 0, 300], Function };
    const patterns = document.context.obj({ P: { PatternType: 2, Shading } });
    document.getPage(0).node.Resources()!.set(PDFName.of('Pattern'), patterns);
  };
  const original = await createRawPdf({ content, editDocument });
  const output = await exportAnnotated(original, 'flattened', [{ space: SPACE }]);
  expect(await measureMismatch(original, output, RAW_PAGE)).toBe(0);
});

it('follows a detour around a line of the second column', async () => {
  const content = `0.8 g 0 0 400 400 re f 0 g ${showText('one', 40, 210)} ${showText('two', 240, 196)} ${showText('three', 40, 180)}`;
  const original = await createContentPdf(content);
  const detours = [{ startPt: 230, endPt: 300, shiftPt: 12 }];
  const space = { ...SPACE, gaps: [{ ...SPACE.gaps[0], detours }] };
  const output = await exportAnnotated(original, 'notes', [{ space }]);
  expect(await readText(output)).toBe('onetwothree');
  expect(await measureMismatch(original, output, { space })).toBe(0);
});

it.each([0, 90, 180, 270] as const)(
  'hides what an offset crop box hides, at rotation %i',
  async (rotation) => {
    const cropBox = { x: 50, y: 70, width: 400, height: 400 };
    const filledRects = [{ x: -40, y: -40, width: 300, height: 300 }];
    const original = await createPdf({ pages: [{ cropBox, rotation, filledRects }] });
    const gap = { axis: rotation % 180 === 0 ? 'y' : 'x', offsetPt: 200, sizePt: 80 } as const;
    for (const gaps of [[], [gap]]) {
      const space = { marginsPt: MARGINS_PT, gaps };
      const output = await exportAnnotated(original, 'notes', [{ space }]);
      expect(await measureMismatch(original, output, { rotation, space })).toBe(0);
    }
  },
);

it('moves fields and links, and divides a highlight and a link that the gap crosses', async () => {
  const QuadPoints = [110, 90].flatMap((y) => [20, y + 8, 90, y + 8, 20, y - 8, 90, y - 8]);
  const original = await createRawPdf({
    annotations: [
      { entries: { Subtype: 'Widget', FT: 'Tx', Rect: [200, 20, 300, 40] } },
      { entries: { Subtype: 'Link', Border: [0, 0, 0], Rect: [200, 80, 300, 120] } },
      {
        entries: { Subtype: 'Highlight', Rect: [20, 82, 90, 118], QuadPoints },
        appearance: '1 1 0 rg 0 0 70 16 re 0 20 70 16 re f',
      },
    ],
  });
  const output = await exportAnnotated(original, 'notes', [{ space: SPACE }]);
  const [{ annotations }] = await readPdfPages(output);
  const listRects = (subtype: string) =>
    annotations.filter((item) => item.subtype === subtype).map(({ rect }) => rect);
  expect(listRects('Widget')).toEqual([[200, -60, 300, -40]]);
  expect(listRects('Link')).toEqual([
    [200, 100, 300, 120],
    [200, 0, 300, 20],
  ]);
  const { quadPoints } = annotations.find(({ subtype }) => subtype === 'Highlight')!;
  expect([quadPoints[1], quadPoints[9]]).toEqual([118, 18]);
  expect(await measureMismatch(original, output, RAW_PAGE)).toBe(0);
});

it('moves the destinations of links and of the outline', async () => {
  const rect = { x: 0, y: 0, width: 9, height: 9 };
  const original = await createPdf({
    pages: [{}, { links: [{ rect, target: { pageIndex: 0, topPt: 300 } }] }],
    outline: [100, 300].map((topPt) => ({ title: 'Section', pageIndex: 0, topPt })),
  });
  const output = await exportAnnotated(original, 'notes', [{ space: SPACE }]);
  const destinations = await runWithPdfJs(output, async (document) => [
    ...(await document.getOutline()),
    ...(await (await document.getPage(2)).getAnnotations()),
  ]);
  expect(destinations.map(({ dest }) => dest[3])).toEqual([692, 412, 412]);
});
