import { expect, it } from 'vitest';
import { buildStrokeFromCoordinates } from '../../../test/fixtures/ink';
import { buildAnnotation, buildImage } from '../../../test/fixtures/sampleLibrary';
import { decodePoints } from '../ink/pointCodec';
import { getContentSize } from '../geometry/pageGeometry';
import type { ImageItem, Stroke } from './pageItems';
import { copyItems, getMinScale, getScalingMatrix } from './itemTransform';
import { transformItem } from './itemOperations';

const geometry = { widthPt: 600, heightPt: 800, rotation: 0 } as const;
const destination = { pageId: 'target', geometry, center: { x: 300, y: 300 }, firstZIndex: 7 };

it('scales the points and width of a stroke, and keeps its audio link', () => {
  const stroke = buildStrokeFromCoordinates('page', '10,10 20,30', {
    widthPt: 2,
    audioClipId: 'clip',
    audioOffsetMs: 5,
  });
  const scaled = transformItem(stroke, getScalingMatrix(2, { x: 10, y: 10 })) as Stroke;
  expect(scaled).toMatchObject({
    id: stroke.id,
    widthPt: 4,
    audioClipId: 'clip',
    audioOffsetMs: 5,
  });
  expect(decodePoints(scaled.encodedPoints)).toMatchObject([
    { x: 10, y: 10 },
    { x: 30, y: 50, timeMs: 16 },
  ]);
});

it.each([1.7, 6, 18])('restores a stroke that is reduced %f times and enlarged again', (factor) => {
  const stroke = buildStrokeFromCoordinates('page', '10.35,10.7 220.15,330.45 401.3,90.85', {
    widthPt: 1.5,
  });
  const reduced = transformItem(stroke, getScalingMatrix(1 / factor, { x: 5, y: 5 }));
  const enlargement = getScalingMatrix(factor, { x: 5, y: 5 });
  expect(transformItem(reduced, enlargement)).toEqual(stroke);
  const reloaded = structuredClone(reduced);
  expect((transformItem(reloaded, enlargement) as Stroke).widthPt).toBeCloseTo(1.5, 3);
});

it('limits a reduction by the thinnest stroke, and never forces an enlargement', () => {
  const strokes = [1.5, 14].map((widthPt) =>
    buildStrokeFromCoordinates('page', '0,0 500,500', { widthPt }),
  );
  expect(getMinScale(strokes)).toBeCloseTo(1 / 20);
  expect(getMinScale([buildStrokeFromCoordinates('page', '5,5')])).toBe(1);
});

it.each([0, 90, 180, 270] as const)(
  'keeps a copy upright and on a page with rotation %i',
  (rotation) => {
    const source = { items: [buildImage('page', 'file')], rotation: 0 } as const;
    const [{ rect }] = copyItems(source, {
      ...destination,
      geometry: { ...geometry, rotation },
      center: { x: -50, y: -50 },
    }) as ImageItem[];
    expect(rect).toMatchObject({ x: 0, y: 0, rotation });
    expect(getContentSize(rect)).toEqual({ width: 120, height: 14 });
  },
);

it('links a copied stroke to the copy of its annotation', () => {
  const annotation = buildAnnotation('page', { type: 'ink', noteText: 'note' });
  const stroke = buildStrokeFromCoordinates('page', '10,10', { annotationId: annotation.id });
  const [strokeCopy, annotationCopy] = copyItems(
    { items: [stroke, annotation], rotation: 0 },
    destination,
  );
  expect(annotationCopy.id).not.toBe(annotation.id);
  expect(strokeCopy).toMatchObject({
    pageId: 'target',
    zIndex: 7,
    annotationId: annotationCopy.id,
  });
});
