import { describe, expect, it } from 'vitest';
import { createPaperPage, DEFAULT_PAPER_FORMAT } from '../../domain/paper';
import { getOpenableUrl } from '../links/externalLink';
import { findSectionIndex, listAncestorIndexes, listVisibleRows } from './outlineTree';
import { layOutThumbnails } from './thumbnailLayout';
import { findLabelledPageIndex, getPageLabel } from '../../editor/navigation/pageLabels';

describe('getOpenableUrl', () => {
  it.each([
    [' HTTPS://example.com/a?b=c ', 'https://example.com/a?b=c'],
    ['www.example.com', 'https://www.example.com'],
    ['mailto:name@example.com', 'mailto:name@example.com'],
    ['http://example.com/a b\u202efdp.exe', 'http://example.com/a%20b%E2%80%AEfdp.exe'],
  ])('accepts %j', (uri, expected) => {
    expect(getOpenableUrl(uri)).toBe(expected);
  });

  it.each([
    'javascript:alert(1)//https://example.com',
    'file:///document.pdf',
    'intent://scan',
    'tel:123',
    'data:text/html,x',
    'other.pdf',
    'https://',
    '',
  ])('returns null for %j', (uri) => {
    expect(getOpenableUrl(uri)).toBeNull();
  });
});

describe('page labels', () => {
  const labels = ['i', '', 'I', '1', '2', 'A-3'];

  it('uses the position of a page without a label', () => {
    expect([getPageLabel(labels, 0), getPageLabel(labels, 1), getPageLabel(null, 4)]).toEqual([
      'i',
      '2',
      '5',
    ]);
  });

  it.each([
    ['I', 2],
    [' a-3 ', 5],
    ['2', 4],
    ['6', 5],
    ['６', 5],
    ['7', null],
    ['0', null],
    ['1.5', null],
    ['', null],
  ])('resolves %j to pageIndex %s', (input, expected) => {
    expect(findLabelledPageIndex(labels, labels.length, input)).toBe(expected);
  });
});

describe('outline tree', () => {
  const items = [0, 1, 2, 1, 0].map((depth) => ({ title: '', depth, destination: null }));

  it('hides every descendant of a collapsed item', () => {
    const listIndexes = (expanded: number[]) =>
      listVisibleRows(items, (item) => expanded.includes(items.indexOf(item))).map(
        (row) => row.entryIndex,
      );
    expect(listIndexes([1])).toEqual([0, 4]);
    expect(listIndexes([0])).toEqual([0, 1, 3, 4]);
    expect(listIndexes(listAncestorIndexes(items, 2))).toEqual([0, 1, 2, 3, 4]);
  });

  it('finds the current section in an outline that is out of page order', () => {
    const startPositions = [2, 2, null, 8.5, 4];
    expect([1, 3, 8.2, 9].map((position) => findSectionIndex(startPositions, position))).toEqual([
      null,
      1,
      4,
      3,
    ]);
  });
});

it('gives each thumbnail cell the shape of its page, or of the measured page before it', () => {
  const page = createPaperPage(DEFAULT_PAPER_FORMAT);
  const geometries = [
    { widthPt: 800, heightPt: 400, rotation: 0 },
    { widthPt: 600, heightPt: 400, rotation: 90 },
    null,
    { widthPt: 100, heightPt: 9000, rotation: 0 },
  ] as const;
  const pages = geometries.map((geometry) => ({ ...page, geometry }));
  const { rows } = layOutThumbnails(pages, 240, { width: 20, height: 30 });
  expect(rows.map(({ cells }) => cells.map(({ heightDp }) => heightDp))).toEqual([
    [80, 180],
    [180, 230],
  ]);
  expect(rows[1].offsetDp).toBe(180);
});
