import { expect, it } from 'vitest';
import { buildImage, buildStroke } from '../../../test/fixtures/sampleLibrary';
import { findRecolorableItems } from './recolor';

const pen = buildStroke('page', { tool: 'pen' });
const marker = buildStroke('page', { tool: 'marker' });

it('excludes a marker stroke that is selected with pen ink', () => {
  expect(findRecolorableItems([marker, pen])).toEqual({ coloredItems: [pen], tool: 'pen' });
});

it('includes a marker stroke when nothing else has a colour', () => {
  expect(findRecolorableItems([marker, buildImage('page', 'file')])).toEqual({
    coloredItems: [marker],
    tool: 'marker',
  });
});
