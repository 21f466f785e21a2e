import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { observable, runInAction, when } from 'mobx';
import { describe, expect, it, vi } from 'vitest';
import { MemoryFileSystem } from '../../../test/fakes/MemoryFileSystem';
import {
  buildPoints,
  buildStrokeFromCoordinates,
  listEllipseVertices,
} from '../../../test/fixtures/ink';
import { getColorDistance, getPixel } from '../../../test/support/bitmap';
import { renderInkTiles } from '../../../test/support/inkTiles';
import { createNodeEngine } from '../../../test/support/nodeEngine';
import { encodePoints } from '../../domain/ink/pointCodec';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import { intersectsRect } from '../../domain/geometry/geometry';
import { getWritableRect } from '../../domain/geometry/pageGeometry';
import type { Stroke } from '../../domain/items/pageItems';
import { StrokeTimeline, type ReplayTime } from '../../domain/rendering/StrokeTimeline';
import { PdfEngineClient } from '../../engine/PdfEngineClient';
import { SkiaPainter } from '../drawing/SkiaPainter';
import { PageContent } from '../../documents/PageContent';
import { InkLayers } from './InkLayers';
import type { TileServices } from './tileServices';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);

const geometry = { widthPt: 600, heightPt: 600, rotation: 0 } as const;
const pageRect = getWritableRect(geometry);

const workingEngine = createNodeEngine(new MemoryFileSystem());
const failingEngine = { callService: () => Promise.reject(new Error('the worker crashed')) };

function decodeBase64(base64: string) {
  return Skia.Data.fromBase64(base64);
}

async function drawPage(
  strokes: Stroke[],
  pdfEngine: TileServices['pdfEngine'] = workingEngine,
  getTime?: () => ReplayTime | null,
) {
  const content = new PageContent('page');
  content.applyChange({ added: strokes, removed: [] });
  const layers = new InkLayers({ pdfEngine, decodeBase64 }, geometry, content, undefined, getTime);
  await renderInkTiles(layers, pageRect);
  return layers;
}

function readBitmap(layers: InkLayers) {
  const surface = Skia.Surface.Make(600, 600)!;
  surface.getCanvas().clear(Skia.Color('white'));
  layers.drawTiles(surface.getCanvas());
  const format = {
    width: 600,
    height: 600,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return { ...format, data: surface.makeImageSnapshot().readPixels(0, 0, format) as Uint8Array };
}

function buildStrokeGrid(length: number) {
  return Array.from({ length }, (_, zIndex) => {
    const [x, y] = [(zIndex * 37) % 590, (zIndex * 101) % 587];
    return buildStrokeFromCoordinates('page', `${x},${y} ${x + 9},${y + 12}`, {
      zIndex,
      color: zIndex % 2 ? '#ff0000' : '#0000ff',
    });
  });
}

it.each([10, 10_000])(
  'draws one path for a new stroke on a page of %i strokes',
  async (strokeCount) => {
    const layers = await drawPage(buildStrokeGrid(strokeCount));
    const drawSpy = vi.spyOn(SkiaPainter.prototype, 'drawInk');
    const stroke = buildStrokeFromCoordinates('page', '20,20 400,400', {
      zIndex: layers.content.nextZIndex,
    });
    layers.content.applyChange({ added: [stroke], removed: [] });
    await when(() => layers.isComplete);
    expect(drawSpy).toHaveBeenCalledTimes(1);
    drawSpy.mockRestore();
  },
);

it.each([
  ['short pen', () => ({})],
  ['marker', () => ({ tool: 'marker', widthPt: 8 })],
  [
    'long curved',
    (index) => ({
      encodedPoints: encodePoints(
        buildPoints(listEllipseVertices(20 + (index % 370), 390 - (index % 350), 40)),
      ),
    }),
  ],
])(
  'produces the exact pixels of a full redraw after removing and restoring %s strokes',
  async (_, getFields) => {
    const strokes = buildStrokeGrid(1500).map((stroke, index) =>
      index % 11 ? stroke : ({ ...stroke, ...getFields(index) } as Stroke),
    );
    const layers = await drawPage(strokes, failingEngine);
    // Small changes are drawn as patches.
    const getBatch = (index: number) => strokes.slice(32 * index, 32 * (index + 1));
    for (const change of [
      ...[0, 1, 2, 3, 4, 5].map((index) => ({ added: [], removed: getBatch(index) })),
      ...[3, 4, 5].map((index) => ({ added: getBatch(index), removed: [] })),
    ]) {
      layers.content.applyChange(change);
      await when(() => layers.isComplete);
    }
    const expectedData = readBitmap(await drawPage(strokes.slice(96), failingEngine)).data;
    const errors = readBitmap(layers).data.map((value, index) =>
      Math.abs(value - expectedData[index]),
    );
    expect(errors.reduce((maxError, error) => Math.max(maxError, error))).toBe(0);
  },
);

describe('undoing a drag', () => {
  const strokes = buildStrokeGrid(600);
  const getBatch = (index: number) => strokes.slice(20 * index, 20 * (index + 1));

  async function eraseBatches(layers: InkLayers, indexes: number[], dragKey = {}) {
    for (const index of indexes) {
      layers.content.applyChange({ added: [], removed: getBatch(index) }, dragKey);
      await when(() => layers.isComplete);
    }
  }

  async function restoreBatches(layers: InkLayers, indexes: number[]) {
    layers.content.applyChange({ added: indexes.flatMap(getBatch), removed: [] });
    await when(() => layers.isComplete);
  }

  async function expectStrokesDrawn(layers: InkLayers, expectedStrokes: Stroke[]) {
    const expectedData = readBitmap(await drawPage(expectedStrokes, failingEngine)).data;
    expect(Buffer.compare(readBitmap(layers).data, expectedData)).toBe(0);
  }

  it('restores the tiles of the latest drag without drawing a stroke, and redraws for an earlier one', async () => {
    const layers = await drawPage(strokes, failingEngine);
    await eraseBatches(layers, [0]);
    await eraseBatches(layers, [1, 2, 3]);
    const drawSpy = vi.spyOn(SkiaPainter.prototype, 'drawInk');
    await restoreBatches(layers, [1, 2, 3]);
    expect(drawSpy).not.toHaveBeenCalled();
    drawSpy.mockRestore();
    await expectStrokesDrawn(layers, strokes.slice(20));
    await restoreBatches(layers, [0]);
    await expectStrokesDrawn(layers, strokes);
  });

  it('keeps a stroke that another writer added during the drag', async () => {
    const layers = await drawPage(strokes.slice(0, -1), failingEngine);
    const dragKey = {};
    await eraseBatches(layers, [0], dragKey);
    layers.content.applyChange({ added: strokes.slice(-1), removed: [] });
    await eraseBatches(layers, [1], dragKey);
    await restoreBatches(layers, [0, 1]);
    await expectStrokesDrawn(layers, strokes);
  });

  it('redraws the tiles when only part of the drag is reverted', async () => {
    const layers = await drawPage(strokes, failingEngine);
    await eraseBatches(layers, [0, 1]);
    await restoreBatches(layers, [1]);
    await expectStrokesDrawn(layers, strokes.slice(20));
  });

  it('redraws a tile that was first drawn during the drag', async () => {
    const content = new PageContent('page');
    const dragKey = {};
    content.applyChange({ added: strokes, removed: [] });
    content.applyChange({ added: [], removed: getBatch(0) }, dragKey);
    const layers = new InkLayers({ pdfEngine: failingEngine, decodeBase64 }, geometry, content);
    await renderInkTiles(layers, pageRect);
    await eraseBatches(layers, [1], dragKey);
    await restoreBatches(layers, [0, 1]);
    await expectStrokesDrawn(layers, strokes);
  });
});

it.each(['pen', 'marker'] as const)(
  'draws a %s stroke outside the ink to which its tile was cropped',
  async (tool) => {
    const strokes = ['20,20 60,60', '50,30 400,400'].map((coordinates, zIndex) =>
      buildStrokeFromCoordinates('page', coordinates, { tool, zIndex, widthPt: 6 }),
    );
    const layers = await drawPage(strokes.slice(0, 1));
    layers.content.applyChange({ added: strokes.slice(1), removed: [] });
    await when(() => layers.isComplete);
    expect(Buffer.compare(readBitmap(layers).data, readBitmap(await drawPage(strokes)).data)).toBe(
      0,
    );
  },
);

it('keeps the cause of a failed tile until an update redraws it', async () => {
  const cause = new Error('out of memory');
  const drawSpy = vi.spyOn(SkiaPainter.prototype, 'drawInk').mockImplementation(() => {
    throw cause;
  });
  const layers = await drawPage([
    buildStrokeFromCoordinates('page', '0,50 100,50', { color: '#000000', widthPt: 6 }),
  ]);
  drawSpy.mockRestore();
  expect(layers.failure).toEqual({ cause });
  layers.content.applyChange({
    added: [buildStrokeFromCoordinates('page', '200,200')],
    removed: [],
  });
  await when(() => layers.isComplete);
  expect(layers.failure).toBeNull();
  expect(getPixel(readBitmap(layers), { x: 50, y: 50 })).toEqual([0, 0, 0]);
});

it('draws dense tiles in the engine, with the colours and order of a Skia rendering', async () => {
  const markerStyle = { tool: 'marker', color: '#ffd60a', widthPt: 8 } as const;
  const strokes = buildStrokeGrid(4000).map((stroke, index) =>
    index % 3 ? { ...stroke, widthPt: 5 } : { ...stroke, ...markerStyle },
  );
  const drawSpy = vi.spyOn(SkiaPainter.prototype, 'drawInk');
  const readFadedPage = async (engine: TileServices['pdfEngine']) => {
    const time = observable.box<ReplayTime | null>(null, { deep: false });
    const layers = await drawPage(strokes, engine, () => time.get());
    const timeline = new StrokeTimeline(strokes, ({ zIndex }) => zIndex);
    runInAction(() => time.set({ timeline, timeMs: 999 }));
    await when(() => layers.isComplete);
    return readBitmap(layers).data;
  };
  const engineData = await readFadedPage(workingEngine);
  // Only the narrow tiles at the edges have few strokes.
  expect(drawSpy.mock.calls.length).toBeLessThan(strokes.length / 4);
  drawSpy.mockRestore();
  const skiaData = await readFadedPage(failingEngine);
  const errors = engineData.map((value, index) => Math.abs(value - skiaData[index]));
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(2);
  expect(errors.filter((error) => error > 100)).toHaveLength(0);
});

it('redraws the neighbours of removed strokes as a patch from the engine', async () => {
  const erasedRect = { x: 300, y: 200, width: 12, height: 12 };
  const strokes = buildStrokeGrid(8000);
  const layers = await drawPage(strokes);
  const [removed, remaining] = [true, false].map((isRemoved) =>
    strokes.filter((stroke) => intersectsRect(getStrokeBounds(stroke), erasedRect) === isRemoved),
  );
  const callSpy = vi.spyOn(workingEngine, 'callService');
  layers.content.applyChange({ added: [], removed });
  await when(() => layers.isComplete);
  expect(callSpy).toHaveBeenCalledTimes(1);
  expect(callSpy.mock.lastCall![2]).toMatchObject({
    pixelRect: { width: expect.toSatisfy((width) => width < 100) },
  });
  callSpy.mockRestore();
  const expectedData = readBitmap(await drawPage(remaining)).data;
  const errors = readBitmap(layers).data.map((value, index) =>
    Math.abs(value - expectedData[index]),
  );
  expect(errors.filter((error) => error > 64)).toHaveLength(0);
});

it('falls back to Skia for dense tiles when the engine times out', async () => {
  const layers = await drawPage(buildStrokeGrid(1000), new PdfEngineClient(new MemoryFileSystem()));
  expect(layers.failure).toBeNull();
  expect(readBitmap(layers).data.filter((value) => value === 0).length).toBeGreaterThan(10_000);
});

it('draws a self-crossing marker stroke in one colour, and keeps earlier black ink black', async () => {
  const pen = buildStrokeFromCoordinates('page', '150,50 150,150', {
    color: '#000000',
    widthPt: 6,
  });
  const markerStyle = { tool: 'marker', color: '#ffd60a', widthPt: 16, zIndex: 1 } as const;
  const marker = buildStrokeFromCoordinates('page', '100,100 400,100 300,20 300,200', markerStyle);
  const bitmap = readBitmap(await drawPage([pen, marker]));
  expect(getColorDistance(getPixel(bitmap, { x: 200, y: 100 }), [255, 237, 145])).toBeLessThan(3);
  expect(getPixel(bitmap, { x: 300, y: 100 })).toEqual(getPixel(bitmap, { x: 200, y: 100 }));
  expect(getPixel(bitmap, { x: 150, y: 100 })).toEqual([0, 0, 0]);
});

it('shows the old tiles until those of a new scale are drawn', async () => {
  const layers = await drawPage([
    buildStrokeFromCoordinates('page', '0,50 100,50', { color: '#000000', widthPt: 6 }),
  ]);
  layers.setView({
    pixelsPerPoint: 2,
    visibleRect: pageRect,
    prefetchRect: pageRect,
    isBaseScale: false,
  });
  expect(layers.isComplete).toBe(false);
  expect(getPixel(readBitmap(layers), { x: 50, y: 50 })).toEqual([0, 0, 0]);
});
