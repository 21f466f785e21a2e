/** The registers of a page's items. A value is the item, a line break, and the gaps that it assumes. */
import { z } from 'zod';
import type { Page } from '../../domain/entities';
import type { PageGap } from '../../domain/geometry/pageGeometry';
import { getItemFileId, isStroke, mapItemReferences } from '../../domain/items/itemOperations';
import type { PageItem, Stroke } from '../../domain/items/pageItems';
import { storedItemSchema } from '../../domain/items/storedItemSchema';
import { stroke } from '../../domain/items/stroke';
import { isInPagePoints } from '../../domain/space/pageSpace';
import { recognisedLineSchema } from '../../domain/text/recognisedText';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { pageSpace } from '../../storage/archive/archiveFormat';
import { getSharedItemKey } from '../../storage/database/outbox';
import type { Session } from '../../storage/database/Session';
import { sql } from '../../storage/database/sql';
import { readItems, selectItemsField } from '../../storage/rows/itemRows';
import { RECOGNISED_LINES } from '../../storage/rows/recognisedTextRows';
import { readStrokes } from '../../storage/rows/strokeRows';
import { decodeValue, encodeValue, parseJson } from '../replica/values';
import type { ScopeContext } from './ScopeContext';

export const recognitionSchema = z.object({
  /** Of the PDF that was recognised. */
  generation: z.int(),
  lines: z.array(recognisedLineSchema),
});

interface DecodedItem {
  /** Its file ID is a file reference. */
  readonly item: PageItem;
  readonly gaps: readonly PageGap[];
}

/** Returns the suffix of the values of the items on `page`. */
export function encodeGaps({ space }: Page): string {
  return space?.gaps.length ? `\n${encodeValue(space.gaps)}` : '';
}

/** Times are rounded, because the stored form keeps no exact fraction. */
export function encodeStroke(item: Stroke): string {
  const { zIndex, tool, color, widthPt, audioClipId, annotationId, encodedPoints } = item;
  const audioOffsetMs = item.audioOffsetMs === null ? null : Math.round(item.audioOffsetMs);
  const style = [tool, color, widthPt, audioClipId, annotationId];
  return JSON.stringify([
    zIndex,
    Math.round(item.createdAt),
    audioOffsetMs,
    encodedPoints,
    ...style,
  ]);
}

function decodeStroke(tuple: readonly unknown[], id: string): unknown {
  return {
    kind: 'stroke',
    id,
    zIndex: tuple[0],
    createdAt: tuple[1],
    audioOffsetMs: tuple[2],
    encodedPoints: tuple[3],
    tool: tuple[4],
    color: tuple[5],
    widthPt: tuple[6],
    audioClipId: tuple[7],
    annotationId: tuple[8],
  } satisfies Record<Exclude<keyof Stroke, 'pageId'>, unknown>;
}

/** `gapsText` is the result of `encodeGaps`. Returns null if the disk has lost the item's file. */
export async function encodeItem(
  context: ScopeContext,
  item: PageItem,
  gapsText: string,
): Promise<string | null> {
  if (isStroke(item)) return encodeStroke(item) + gapsText;
  const fileId = getItemFileId(item);
  const fileRef = fileId && (await context.getFileRef(fileId));
  const sharedItem = mapItemReferences([item], { mapFileId: () => fileRef }).at(0);
  if (!sharedItem) return null;
  return encodeValue({ ...sharedItem, pageId: undefined }) + (isInPagePoints(item) ? gapsText : '');
}

/** Returns null for an invalid value, and for a type that this version lacks. */
export function decodeItem(value: string, pageId: string, itemKey: string): DecodedItem | null {
  const { 0: itemText, 1: gapsText = null } = value.split('\n') as [string, string?];
  const json = parseJson(itemText);
  const { data } = Array.isArray(json)
    ? stroke.schema.safeParse(decodeStroke(json, itemKey))
    : storedItemSchema.safeParse(json);
  const item = data && ({ ...data, pageId } as PageItem);
  if (!item || getSharedItemKey(item) !== itemKey) return null;
  return { item, gaps: decodeValue(pageSpace.shape.gaps, gapsText) ?? [] };
}

/** Returns the field that holds what the user typed, which has a register of its own. */
function findTextField(item: PageItem): 'noteText' | 'text' | null {
  if ('noteText' in item) return 'noteText';
  return 'text' in item ? 'text' : null;
}

export function getItemText(item: PageItem): string | null {
  const field = findTextField(item);
  return field && (item as Partial<Record<typeof field, string | null>>)[field]!;
}

export function replaceItemText(item: PageItem, text: string): PageItem {
  const field = findTextField(item);
  return field ? { ...item, [field]: text } : item;
}

/** Keyed by shared item key. With `itemKeys`, the only strokes are those with such a key. */
export async function readLocalItems(
  session: Session,
  pageId: string,
  itemKeys?: readonly string[],
): Promise<Map<string, PageItem>> {
  const isPage = sql`pages.id = ${pageId}`;
  const readObjects = async (): Promise<PageItem[]> =>
    (await session.selectRow<{ items: PageItem[] }>(
      sql`SELECT json_object(${selectItemsField()}) FROM pages WHERE ${isPage}`,
    ))!.items;
  const items = itemKeys
    ? [...(await readObjects()), ...(await readStrokes(session, pageId, 'id', itemKeys))]
    : await readItems(session, isPage);
  const itemsByKey = new Map<string, PageItem>();
  await visitInTimeSlices(items, (item) => itemsByKey.set(getSharedItemKey(item), item));
  return itemsByKey;
}

export async function readRecognitionValue(
  session: Session,
  pageId: string,
  generation: number,
): Promise<string | null> {
  const lines = await session.selectRow(
    sql`SELECT ${RECOGNISED_LINES} FROM pages WHERE id = ${pageId}`,
  );
  return lines === null ? null : encodeValue({ generation, lines });
}
