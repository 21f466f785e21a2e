import { findTargetRank } from '../comments/ranks';
import type { Page } from '../entities';
import { intersectsRect, type Rect } from '../geometry/geometry';
import { splitSourceRect } from '../geometry/sourceMapping';
import {
  filterItems,
  getItemBounds,
  getItemGroupId,
  getItemType,
  isAnnotation,
  isGroupItem,
  isIconAnnotation,
  isNoteItem,
  isOpaqueItem,
  isStroke,
  listItemPartBounds,
  mapItemReferences,
} from '../items/itemOperations';
import { isTextMarkupType } from '../items/markTypes';
import type { PageItem, TextMarkupAnnotation } from '../items/pageItems';
import { listUncoveredParts, measureCoverage, overlapsObject } from './coverage';
import { listPictureAreas } from './pictureAreas';
import { redactStroke } from './redactStroke';
import type { TextRedactor } from './TextRedactor';

/** The fields, at any depth of an item, that hold text. */
const TEXT_KEY = /^(text|value|author|label)$|Text$/;
const QUOTE_KEY = /^(title|quotedText)$/;
/** They are not drawn. Each is removed only with its referent, such as its field or its comment. */
const DEPENDENT_KINDS: readonly PageItem['kind'][] = [
  'outlineEntry',
  'formValue',
  'embeddedEdit',
  'reply',
];
/** Of a line's thickness. A smaller remainder of a highlight marks no character. */
const MIN_REMAINDER_FRACTION = 0.5;
/** With less of it under marks, the user may not expect an item to be removed. */
const MIN_INTENDED_COVERAGE = 0.5;

/** Returns `value` itself if none of its text changes. */
function redactFields(value: unknown, key: string, texts: TextRedactor): unknown {
  if (typeof value === 'string') {
    if (QUOTE_KEY.test(key)) return texts.redactQuote(value);
    return TEXT_KEY.test(key) ? texts.redactText(value) : value;
  }
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value);
  const results = entries.map(([name, field]) => redactFields(field, name, texts));
  if (results.every((result, index) => result === entries[index][1])) return value;
  if (Array.isArray(value)) return results;
  return Object.fromEntries(entries.map(([name], index) => [name, results[index]]));
}

export function redactItemTexts(items: readonly PageItem[], texts: TextRedactor): PageItem[] {
  return items.map((item) => (isStroke(item) ? item : (redactFields(item, '', texts) as PageItem)));
}

/** Keeps the parts beside `areas`. A null quote is read again, from the redacted page. */
function trimMarkup(markup: TextMarkupAnnotation, areas: readonly Rect[]): PageItem[] {
  const rects = markup.rects.flatMap((rect) => {
    const minSidePt = MIN_REMAINDER_FRACTION * Math.min(rect.width, rect.height);
    const overlappingAreas = areas.filter((area) => overlapsObject([area], rect));
    return listUncoveredParts(overlappingAreas, rect)
      .filter(({ width, height }) => Math.min(width, height) >= minSidePt)
      .map((part) => ({ ...part, rotation: rect.rotation }));
  });
  return rects.length > 0 ? [{ ...markup, rects, quotedText: null }] : [];
}

function isCovered(item: PageItem, areas: readonly Rect[], page: Pick<Page, 'space'>): boolean {
  if (item.kind === 'excerptAnchor')
    return item.rects
      .flatMap((rect) => splitSourceRect(page, rect))
      .some((rect) => overlapsObject(areas, rect));
  if (DEPENDENT_KINDS.includes(item.kind) || isGroupItem(item)) return false;
  const bounds = getItemBounds(item);
  return (
    areas.some((area) => intersectsRect(area, bounds)) &&
    listItemPartBounds(item).some((rect) => overlapsObject(areas, rect))
  );
}

export function listMarkedAreas(items: readonly PageItem[]): Rect[] {
  return filterItems(items, 'redaction').flatMap(({ rects }) => rects);
}

/** Drops each group that has lost all of its members, and each reply to an item that is gone. */
function dropOrphans(items: readonly PageItem[]): PageItem[] {
  const groupIds = new Set(items.map(getItemGroupId));
  const keptItems = items.filter((item) => !isGroupItem(item) || groupIds.has(item.id));
  const ids = new Set(keptItems.map(({ id }) => id));
  return keptItems.filter(
    (item) => item.kind !== 'reply' || findTargetRank(item) !== null || ids.has(item.parentId),
  );
}

/**
 * Applies the redaction marks among the items of one page, and omits them. A covered item is
 * removed whole, except strokes, text markup and a picture whose redacted file is in
 * `pictureFileIds`, by item ID. An unchanged item keeps its identity.
 */
export function redactItems(
  items: readonly PageItem[],
  texts: TextRedactor,
  page: Pick<Page, 'space'>,
  pictureFileIds: ReadonlyMap<string, string>,
): PageItem[] {
  const areas = listMarkedAreas(items);
  const keptItems = items.flatMap((item) => {
    if (item.kind === 'redaction') return [];
    const fileId = pictureFileIds.get(item.id);
    if (fileId) return mapItemReferences([item], { mapFileId: () => fileId });
    if (areas.length === 0 || !isCovered(item, areas, page)) return item;
    if (isStroke(item)) return redactStroke(item, areas);
    const isMarkup = isTextMarkupType(getItemType(item));
    return isMarkup ? trimMarkup(item as TextMarkupAnnotation, areas) : [];
  });
  return redactItemTexts(areas.length > 0 ? dropOrphans(keptItems) : keptItems, texts);
}

/** Returns the items of one page that `redactItems` removes whole, although they are mostly unmarked. */
export function listPartlyCoveredItems(items: readonly PageItem[]): PageItem[] {
  const areas = listMarkedAreas(items);
  return items.filter(
    (item) =>
      isNoteItem(item) &&
      !isStroke(item) &&
      !isTextMarkupType(getItemType(item)) &&
      isCovered(item, areas, {}) &&
      listPictureAreas(item, areas).length === 0 &&
      measureCoverage(areas, getItemBounds(item)) < MIN_INTENDED_COVERAGE,
  );
}

/** Whether `item` can hide a part of the page. An icon lies on the text only by chance. */
export function isCoverItem(item: PageItem): boolean {
  return isOpaqueItem(item) && !(isAnnotation(item) && isIconAnnotation(item));
}

/** Returns the items of one page that can hide a part of it, and that `redactItems` removes whole. */
export function listRemovedCovers(items: readonly PageItem[]): PageItem[] {
  const areas = listMarkedAreas(items);
  if (areas.length === 0) return [];
  return items.filter(
    (item) =>
      !isStroke(item) &&
      isCoverItem(item) &&
      isCovered(item, areas, {}) &&
      listPictureAreas(item, areas).length === 0,
  );
}

/** Handwriting cannot be redacted, so an export then includes a linked notebook only on request. */
export function excludeLinkedNotebooks(items: readonly PageItem[]): PageItem[] {
  return items.map((item) =>
    'hasCreatedNotebook' in item ? { ...item, hasCreatedNotebook: false } : item,
  );
}

/** Clears the quote of each text markup on `areas`, so that it is read again from the new page. */
export function clearQuotes(items: readonly PageItem[], areas: readonly Rect[]): PageItem[] {
  return items.map((item) =>
    isTextMarkupType(getItemType(item)) && isCovered(item, areas, {})
      ? { ...(item as TextMarkupAnnotation), quotedText: null }
      : item,
  );
}

/** Returns the ranks of the file's comments that the user has moved under one of the page's marks. */
export function listCoveredRanks(items: readonly PageItem[]): number[] {
  const areas = listMarkedAreas(items);
  return filterItems(items, 'embeddedEdit')
    .filter(({ isMoved, rect }) => isMoved && overlapsObject(areas, rect))
    .map(({ rank }) => rank);
}
