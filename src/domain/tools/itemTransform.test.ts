import { expect, it } from 'vitest';
import { buildStrokeThrough } from '../../../test/fixtures/ink';
import { buildAnnotation, buildImage } from '../../../test/fixtures/sampleLibrary';
import { decodePoints } from '../ink/pointCodec';
import { getContentSize } from '../pageGeometry';
import type { ImageItem, Stroke } from '../pageItems';
import { copyItems, getScalingMatrix, transformItem } from './itemTransform';

const geometry = { widthPt: 600, heightPt: 800, rotation: 0 } as const;
const destination = { pageId: 'target', geometry, center: { x: 300, y: 300 }, firstZIndex: 7 };

it('scales the points and width of a stroke, and keeps its audio link', () => {
  const stroke = buildStrokeThrough('page', '10,10 20,30', {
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
  const stroke = buildStrokeThrough('page', '10,10', { annotationId: annotation.id });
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
