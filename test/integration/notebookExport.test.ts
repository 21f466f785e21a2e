import { expect, it } from 'vitest';
import { MARKER_OPACITY } from '../../src/domain/ink/inkPath';
import type { NotebookExportPage } from '../../src/engine/rpc/writeJob';
import { createPolylineStroke } from '../fixtures/marks';
import { createPdf } from '../fixtures/pdf';
import { exportAnnotated } from '../support/annotatedExport';
import { getColorDistance, getPixel, type Rgb } from '../support/bitmap';
import { runVerifiedJob } from '../support/nodeEngine';
import { readPdfPages, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';

const GEOMETRY = { widthPt: 200, heightPt: 150, rotation: 0 } as const;

async function exportNotebook(pages: Partial<NotebookExportPage>[], title = 'Notes') {
  const { bytes } = await runVerifiedJob({
    type: 'notebook',
    title,
    pages: pages.map((page) => ({ geometry: GEOMETRY, paperStyle: 'blank', items: [], ...page })),
    imagePathsByFileId: {},
  });
  return bytes;
}

it('writes one page per notebook page, with its size and paper', async () => {
  const output = await exportNotebook(
    [{ paperStyle: 'lined' }, { geometry: { ...GEOMETRY, rotation: 90 } }],
    'Wykład (1)',
  );
  expect(await readPdfPages(output)).toMatchObject([
    { widthPt: 200, heightPt: 150 },
    { widthPt: 150, heightPt: 200 },
  ]);
  const bitmap = await renderWithPdfJs(output, { pixelsPerPoint: 4 });
  expect(getPixel(bitmap, { x: 400, y: 4 * 72 })).toEqual([0xc9, 0xd3, 0xd9]);
  expect(getPixel(bitmap, { x: 400, y: 4 * 84 })).toEqual([255, 255, 255]);
  const { info } = await runWithPdfJs(output, (pdf) => pdf.getMetadata());
  expect(info).toMatchObject({ Title: 'Wykład (1)' });
});

it('draws the colour and the dots of paper, and legible ink on dark paper', async () => {
  const items = [
    createPolylineStroke([{ x: 50, y: 50 }], { color: '#000000', widthPt: 8 }),
    createPolylineStroke([{ x: 106, y: 50 }], { tool: 'marker', color: '#ffd60a', widthPt: 14 }),
  ];
  const output = await exportNotebook([
    { paperStyle: 'blank-dark', items },
    { paperStyle: 'dotted-cream', items },
  ]);
  const [dark, cream] = await Promise.all(
    [0, 1].map((pageIndex) => renderWithPdfJs(output, { pageIndex, pixelsPerPoint: 4 })),
  );
  const paperColor = getPixel(dark, { x: 20, y: 20 });
  expect(paperColor).toEqual([0x20, 0x25, 0x23]);
  expect(Math.min(...getPixel(dark, { x: 200, y: 200 }))).toBeGreaterThan(230);
  expect(getColorDistance(getPixel(dark, { x: 424, y: 200 }), paperColor)).toBeGreaterThan(50);
  expect(getPixel(cream, { x: 200, y: 200 })).toEqual([0, 0, 0]);
  expect(getPixel(cream, { x: 85, y: 56 })).toEqual([0xfb, 0xf4, 0xdf]);
  expect(getPixel(cream, { x: 56, y: 56 })).toEqual([0xa9, 0x9c, 0x79]);
});

// From 200 strokes of one tool, the ink workers draw them.
it.each(
  (['notebook', 'notes', 'flattened'] as const).flatMap((mode) =>
    [0, 400].map((dotCount) => [mode, dotCount] as const),
  ),
)(
  'gives a self-crossing marker one colour and keeps ink under it black (%s, %i dots)',
  async (mode, dotCount) => {
    const createPoints = (pairs: number[][]) => pairs.map(([x, y]) => ({ x, y }));
    const penPoints = createPoints([
      [30, 10],
      [30, 140],
    ]);
    const markerPoints = createPoints([
      [20, 20],
      [120, 120],
      [120, 20],
      [20, 120],
    ]);
    const items = [
      createPolylineStroke(penPoints, { color: '#000000', widthPt: 4 }),
      createPolylineStroke(markerPoints, {
        tool: 'marker',
        color: '#ffff00',
        widthPt: 16,
        zIndex: 1,
      }),
      ...Array.from({ length: dotCount }, (_, index) =>
        createPolylineStroke([{ x: 180, y: index / 3 }], { tool: index % 2 ? 'pen' : 'marker' }),
      ),
    ];
    const printedRect = { x: 115, y: 60, width: 10, height: 10 };
    const original = await createPdf({
      pages: [{ ...GEOMETRY, lines: [], filledRects: [printedRect] }],
    });
    const bitmap = await renderWithPdfJs(
      await (mode === 'notebook'
        ? exportNotebook([{ items }])
        : exportAnnotated(original, mode, [{ items }])),
    );
    const markerColor: Rgb = [255, 255, 255 * (1 - MARKER_OPACITY)];
    for (const point of createPoints([
      [50, 50],
      [70, 70],
      [120, 120],
    ])) {
      expect(getColorDistance(getPixel(bitmap, point), markerColor)).toBeLessThan(2);
    }
    expect(getPixel(bitmap, { x: 30, y: 30 })).toEqual([0, 0, 0]);
    if (mode !== 'notebook') expect(getPixel(bitmap, { x: 120, y: 65 })).toEqual([0, 0, 0]);
  },
);
