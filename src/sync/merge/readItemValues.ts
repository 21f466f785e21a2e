import type { Page } from '../../domain/entities';
import { isStroke } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { visitInTimeSlices } from '../../domain/timeSlices';
import {
  CONTENT_PREFIXES,
  getContentKey,
  ITEM_PREFIX,
  NOTE_PREFIX,
  RECOGNITION_PREFIX,
} from '../replica/keys';
import { matchPrefix } from '../replica/Replica';
import { encodeOptional, type LocalValues } from '../replica/values';
import {
  encodeGaps,
  encodeItem,
  encodeStroke,
  getItemText,
  readLocalItems,
  readRecognitionValue,
} from './itemValues';
import { findLocalPage } from './localPages';
import { readShownLayout } from './pageValues';
import type { ScopeContext } from './ScopeContext';

interface ItemValues {
  readonly values: LocalValues;
  /** Null if the document no longer has the page. */
  readonly page: Page | null;
  readonly itemsByKey: ReadonlyMap<string, PageItem>;
}

/** Loads and returns the values of `itemKeys` on a page, or else of all of the page's content. */
export async function readItemValues(
  context: ScopeContext,
  pageId: string,
  itemKeys?: readonly string[],
): Promise<ItemValues> {
  const { transaction, replica, scopeId } = context;
  const values: LocalValues = new Map();
  if (itemKeys) {
    for (const itemKey of itemKeys) {
      values.set(getContentKey(ITEM_PREFIX, pageId, itemKey), null);
      values.set(getContentKey(NOTE_PREFIX, pageId, itemKey), null);
    }
    await replica.loadKeys([...values.keys()]);
  } else {
    for (const prefix of CONTENT_PREFIXES) {
      const registers = await replica.loadRegisters(matchPrefix(getContentKey(prefix, pageId)));
      for (const { key } of registers) values.set(key, null);
    }
  }
  const page = await findLocalPage(transaction, scopeId, pageId);
  if (!page) return { values, page, itemsByKey: new Map() };
  const itemsByKey = await readLocalItems(transaction, page.id, itemKeys);
  const gapsText = encodeGaps(page);
  const objectKeys: string[] = [];
  await visitInTimeSlices(itemKeys ?? itemsByKey.keys(), (itemKey) => {
    const item = itemsByKey.get(itemKey);
    if (!item) return;
    if (!isStroke(item)) objectKeys.push(itemKey);
    else values.set(getContentKey(ITEM_PREFIX, pageId, itemKey), encodeStroke(item) + gapsText);
  });
  for (const itemKey of objectKeys) {
    const item = itemsByKey.get(itemKey)!;
    const key = getContentKey(ITEM_PREFIX, pageId, itemKey);
    const value = await encodeItem(context, item, gapsText);
    // An item whose file is lost is neither changed nor deleted.
    if (value === null) values.delete(key);
    else values.set(key, value);
    values.set(getContentKey(NOTE_PREFIX, pageId, itemKey), encodeOptional(getItemText(item)));
  }
  if (!itemKeys && page.paperStyle === null) {
    const generation = (await readShownLayout(replica))?.generation ?? 0;
    const value = await readRecognitionValue(transaction, page.id, generation);
    values.set(getContentKey(RECOGNITION_PREFIX, pageId), value);
  }
  return { values, page, itemsByKey };
}
