import * as z from 'zod/mini';
import type { DrawCommand } from '../drawing/drawCommands';
import { getUnitSquareToPageMatrix } from './imageGeometry';
import {
  audioLinkShape,
  entityIdSchema,
  itemSchema,
  type InferItem,
  type ItemDefinition,
  type ReferenceMapping,
} from './ItemDefinition';
import { orientedRectSchema, RECT_GEOMETRY } from './rectItem';

const schema = z.extend(itemSchema, {
  ...audioLinkShape,
  kind: z.literal('image'),
  rect: orientedRectSchema,
  /** An upright JPEG or PNG without metadata. */
  fileId: entityIdSchema,
});

export function listImageCommands({
  fileId,
  rect,
}: Pick<InferItem<typeof schema>, 'fileId' | 'rect'>): DrawCommand[] {
  return [{ kind: 'image', fileId, matrix: getUnitSquareToPageMatrix(rect) }];
}

export function mapFileReference<Item extends { readonly fileId: string }>(
  item: Item,
  { mapFileId }: ReferenceMapping,
): Item | null {
  const fileId = mapFileId ? mapFileId(item.fileId) : item.fileId;
  return fileId === null ? null : { ...item, fileId };
}

export const image = {
  ...RECT_GEOMETRY,
  schema,
  manipulation: 'moveAndResize',
  getLayer: () => 'images',
  listDrawCommands: listImageCommands,
  getCoverage: () => 'opaque',
  applyColor: null,
  getNote: null,
  getFileId: ({ fileId }) => fileId,
  mapReferences: mapFileReference,
} satisfies ItemDefinition<InferItem<typeof schema>>;
