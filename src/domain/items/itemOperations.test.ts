import { describe, expect, it } from 'vitest';
import { createAllMarks, createPolylineStroke } from '../../../test/fixtures/marks';
import type { DrawCommand } from '../drawing/drawCommands';
import { getRectCenter } from '../geometry/geometry';
import {
  filterItems,
  getItemBounds,
  getItemNote,
  getItemType,
  isItemHit,
  listDrawCommands,
  listItemFileIds,
  listKindsWithOperation,
  mapItemReferences,
  recolorItem,
  transformItem,
} from './itemOperations';
import { ITEM_DEFINITIONS, type PageItem } from './pageItems';
import { storedItemSchema } from './storedItemSchema';

const rect = { x: 10, y: 20, width: 80, height: 30, rotation: 0 } as const;
const identity = { id: 'item', pageId: 'page', zIndex: 0, createdAt: 0 };
const fields = { ...identity, rect };
const items: PageItem[] = [
  ...createAllMarks().flatMap((mark) => mark.items),
  { ...fields, kind: 'textBox', text: 'Text', fontSizePt: 16, color: '#000000' },
  { ...fields, kind: 'formValue', value: 'Value' },
  { ...identity, kind: 'redaction', origin: 'area', rects: [rect], quotedText: null },
  { ...fields, kind: 'tape', color: '#ffd60a' },
];

function listColors(command: DrawCommand): string[] {
  if (command.kind === 'group') return command.commands.flatMap(listColors);
  if (command.kind === 'image') return [];
  return [command.kind === 'text' ? command.color : command.paint.color];
}

it('keys each definition by the type that its schema accepts', () => {
  for (const [
    type,
    {
      schema: { shape },
    },
  ] of Object.entries(ITEM_DEFINITIONS)) {
    expect(('type' in shape ? shape.type : shape.kind).def.values).toEqual([type]);
  }
});

describe.each(items.map((item) => [getItemType(item), item] as const))('%s', (_, item) => {
  it('parses with all its fields, and is rejected without any one required field', () => {
    const parsed = storedItemSchema.parse(item);
    expect(item).toMatchObject(parsed);
    expect(Object.keys(parsed).sort()).toEqual(Object.keys(item).sort());
    for (const key of Object.keys(item).filter((name) => name !== 'pageId')) {
      expect(storedItemSchema.safeParse({ ...item, [key]: undefined }).success, key).toBe(false);
    }
  });

  it('scales and translates its bounds by the matrix', () => {
    const bounds = getItemBounds(item);
    const actual = getItemBounds(transformItem(item, [2, 0, 0, 2, 5, 0]));
    expect(actual.x).toBeCloseTo(2 * bounds.x + 5, 1);
    expect(actual.height).toBeCloseTo(2 * bounds.height, 1);
  });

  it('draws nothing in its previous colour after recolorItem', () => {
    const colors = listDrawCommands(recolorItem(item, '#123456')).flatMap(listColors);
    const previousColor = 'color' in item ? item.color : null;
    expect(colors).toEqual(
      listDrawCommands(item)
        .flatMap(listColors)
        .map((color) => (color === previousColor ? '#123456' : color)),
    );
  });
});

it('hits every item at its centre, except an L-shaped stroke and its group', () => {
  const missedItems = items.filter((item) => !isItemHit(item, getRectCenter(getItemBounds(item))));
  expect(missedItems.map(getItemType)).toEqual(['ink', 'stroke']);
});

it('lists the stored kinds that have a note or a file', () => {
  expect(listKindsWithOperation('getNote')).toEqual(
    expect.arrayContaining(['annotation', 'textBox']),
  );
  expect(listKindsWithOperation('getNote')).not.toContain('stroke');
  expect(listKindsWithOperation('getFileId')).toContain('image');
});

it.each([
  ['tick', { text: '✔' }],
  ['cross', { text: '✖' }],
  ['date', { text: '11 Jan 2027', isDate: true }],
  ['freeText', { text: '✔ done' }],
])('lists a text box as a note of type %s', (type, content) => {
  const style = { fontSizePt: 16, color: '#000000' };
  expect(getItemNote({ ...fields, kind: 'textBox', ...style, ...content })?.type).toBe(type);
});

describe('mapItemReferences', () => {
  it('maps file and document IDs', () => {
    const mapped = mapItemReferences(items, {
      mapFileId: () => 'file',
      mapDocumentId: () => 'copy',
    });
    expect(listItemFileIds(mapped)).toEqual(['file']);
    expect(filterItems(mapped, 'handwrittenInsert')).toMatchObject([{ linkedNotebookId: 'copy' }]);
  });

  it('omits only the image when mapFileId returns null', () => {
    expect(mapItemReferences(items, { mapFileId: () => null })).toEqual(
      items.filter(({ kind }) => kind !== 'image'),
    );
  });

  it('clears audioOffsetMs with audioClipId, and returns an unchanged stroke itself', () => {
    const stroke = createPolylineStroke([{ x: 1, y: 1 }], {
      audioClipId: 'clip',
      audioOffsetMs: 5,
    });
    expect(mapItemReferences([stroke], { mapClipId: () => null })).toMatchObject([
      { audioClipId: null, audioOffsetMs: null },
    ]);
    expect(mapItemReferences([stroke], { mapClipId: (clipId) => clipId })[0]).toBe(stroke);
  });
});
