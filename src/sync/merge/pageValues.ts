/** The registers of a document's page list: its PDF, its paper, their order, space and bookmarks. */
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { z } from 'zod';
import { findLongestAscendingSubsequence } from '../../domain/ascendingSubsequence';
import type { Page } from '../../domain/entities';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import { PAPER_STYLES } from '../../domain/paper';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { pageGeometry } from '../../storage/archive/archiveFormat';
import type { Session } from '../../storage/database/Session';
import { sql } from '../../storage/database/sql';
import { readPages } from '../../storage/rows/pageRows';
import { findFileRef } from '../replica/fileRefs';
import { getPageFieldKey, LAYOUT_KEY, PAGE_LIST_KEY, PAGE_PREFIX, parseKey } from '../replica/keys';
import { matchPrefix, type Replica } from '../replica/Replica';
import {
  decodeValue,
  encodeOptional,
  encodeValue,
  listValues,
  type LocalValues,
} from '../replica/values';
import type { LocalDocument } from './entryValues';
import { getSharedPageId } from './localPages';
import { expandIdRuns, listIdRuns } from './pageIdRuns';
import type { ScopeContext } from './ScopeContext';

export const EXISTS_VALUE = 'true';

export const PAGE_ID_PATTERN = /^[\w-]{1,64}$/;

/** A PDF and the IDs of its pages change together, so they are one value. */
export const layoutSchema = z.object({
  fileId: z.string().refine((fileId) => findFileRef(encodeValue({ fileId })) !== null),
  encrypted: z.boolean(),
  /** Counts the uses of Update to new version, after which earlier positions mean nothing. */
  generation: z.int().nonnegative(),
  pageIdRuns: z
    .array(z.tuple([z.string().regex(PAGE_ID_PATTERN), z.int().positive()]))
    .refine((runs) => runs.reduce((sum, run) => sum + run[1], 0) <= MAX_PAGE_COUNT),
});
export const paperSchema = z.object({ geometry: pageGeometry, paperStyle: z.enum(PAPER_STYLES) });
/** Paper follows the PDF page `anchorId`, or with null precedes all, in the order of its `key`. */
export const orderSchema = z.object({ anchorId: z.string().nullable(), key: z.string() });

export type Layout = z.infer<typeof layoutSchema>;

/** A new version overrides a page edit, whose device has not moved the items to match. */
export async function resolveLayout(replica: Replica): Promise<Layout | null> {
  await replica.loadKeys([LAYOUT_KEY]);
  const getRank = ({ generation, pageIdRuns }: Layout): number =>
    2 * generation + Math.sign(pageIdRuns.length);
  return listValues(layoutSchema, replica.getRegister(LAYOUT_KEY)).reduce<Layout | null>(
    (best, layout) => (best && getRank(best) >= getRank(layout) ? best : layout),
    null,
  );
}

/** Returns the layout that the library's rows have. */
export async function readShownLayout(replica: Replica): Promise<Layout | null> {
  await replica.loadKeys([LAYOUT_KEY]);
  return decodeValue(layoutSchema, replica.getRegister(LAYOUT_KEY).baseline.value);
}

export function encodePaper({ geometry, paperStyle }: Page): string {
  const { widthPt, heightPt, rotation } = geometry!;
  return encodeValue({
    geometry: { widthPt, heightPt, rotation },
    paperStyle: paperStyle ?? 'blank',
  });
}

export async function encodePageList(pages: readonly Page[]): Promise<string> {
  return JSON.stringify(await listIdRuns(pages.map(({ id }) => getSharedPageId(id))));
}

/** Keyed by the stored page's ID. */
export async function readBookmarks(
  session: Session,
  documentId: string,
): Promise<Map<string, string>> {
  return new Map(
    await session.selectRows<[string, string]>(sql`
      SELECT json_array(id, bookmark_label) FROM pages
      WHERE document_id = ${documentId} AND bookmark_label IS NOT NULL`),
  );
}

function isOrderKey(key: string): boolean {
  try {
    return generateKeyBetween(key, null) > key;
  } catch {
    return false;
  }
}

/** Keeps as many of `oldKeys` as are in order. Pages that two devices appended have equal keys. */
function assignOrderKeys(
  pageIds: readonly string[],
  oldKeys: readonly (string | null)[],
): string[] {
  const sortKeys = oldKeys.map((key, index) =>
    key && isOrderKey(key) ? `${key} ${pageIds[index]}` : '',
  );
  const keptSortKeys = findLongestAscendingSubsequence(sortKeys.filter(Boolean));
  const keys: string[] = [];
  const fillKeys = (endIndex: number, nextKey: string | null): void => {
    if (endIndex === keys.length) return;
    for (const key of generateNKeysBetween(keys.at(-1) ?? null, nextKey, endIndex - keys.length)) {
      keys.push(key);
    }
  };
  for (const [index, key] of oldKeys.entries()) {
    const isKeyAvailable = index === keys.length || key !== keys.at(-1);
    if (key === null || !keptSortKeys.has(sortKeys[index]) || !isKeyAvailable) continue;
    fillKeys(index, key);
    keys.push(key);
  }
  fillKeys(pageIds.length, null);
  return keys;
}

function addOrderValues(replica: Replica, pages: readonly Page[], values: LocalValues): void {
  const pageIdsByAnchorId = new Map<string | null, string[]>();
  let lastAnchorId: string | null = null;
  for (const page of pages) {
    const pageId = getSharedPageId(page.id);
    if (page.paperStyle === null) lastAnchorId = pageId;
    else if (pageIdsByAnchorId.has(lastAnchorId)) pageIdsByAnchorId.get(lastAnchorId)!.push(pageId);
    else pageIdsByAnchorId.set(lastAnchorId, [pageId]);
  }
  for (const [anchorId, pageIds] of pageIdsByAnchorId) {
    const oldKeys = pageIds.map((pageId) => {
      const register = replica.getRegister(getPageFieldKey(pageId, 'order'));
      const order = decodeValue(orderSchema, register.baseline.value ?? register.value);
      return order?.anchorId === anchorId ? order.key : null;
    });
    assignOrderKeys(pageIds, oldKeys).forEach((key, index) => {
      values.set(getPageFieldKey(pageIds[index], 'order'), encodeValue({ anchorId, key }));
      values.set(getPageFieldKey(pageIds[index], 'exists'), EXISTS_VALUE);
    });
  }
}

async function encodeLayout(
  context: ScopeContext,
  { fileId, encrypted }: LocalDocument,
  pages: readonly Page[],
  isNewVersion: boolean,
): Promise<string | null> {
  const { replica } = context;
  const fileRef = fileId && (await context.getFileRef(fileId));
  if (!fileRef) return null;
  const pdfPageIds = pages.flatMap((page) => (page.paperStyle ? [] : getSharedPageId(page.id)));
  const oldLayout =
    (await readShownLayout(replica)) ??
    listValues(layoutSchema, replica.getRegister(LAYOUT_KEY)).find(
      (layout) => layout.fileId === fileRef,
    );
  return encodeValue({
    fileId: fileRef,
    encrypted: !!encrypted,
    generation: (oldLayout?.generation ?? 0) + Number(isNewVersion),
    pageIdRuns: await listIdRuns(pdfPageIds),
  } satisfies Layout);
}

interface PageListValues {
  readonly values: LocalValues;
  /** The baseline of `PAGE_LIST_KEY`. */
  readonly pageList: string;
  /** The pages that the last comparison had and the document no longer has. */
  readonly removedPageIds: readonly string[];
}

/** A deleted page keeps its paper, order and space, in case another device has written on it. */
export async function readPageListValues(
  context: ScopeContext,
  document: LocalDocument,
  isNewVersion: boolean,
): Promise<PageListValues> {
  const { transaction, replica, scopeId } = context;
  const registers = await replica.loadRegisters(matchPrefix(PAGE_PREFIX));
  const pages = await readPages(transaction, scopeId);
  const bookmarks = await readBookmarks(transaction, scopeId);
  const values: LocalValues = new Map();
  const layout = await encodeLayout(context, document, pages, isNewVersion);
  if (layout) values.set(LAYOUT_KEY, layout);
  const pagesById = new Map<string, Page>();
  await visitInTimeSlices(pages, (page) => {
    const pageId = getSharedPageId(page.id);
    pagesById.set(pageId, page);
    if (page.paperStyle) values.set(getPageFieldKey(pageId, 'paper'), encodePaper(page));
    if (page.space) values.set(getPageFieldKey(pageId, 'space'), encodeValue(page.space));
    if (!bookmarks.has(page.id)) return;
    values.set(getPageFieldKey(pageId, 'bookmark'), encodeOptional(bookmarks.get(page.id)));
  });
  const pageList = await encodePageList(pages);
  const oldPageList = replica.getRegister(PAGE_LIST_KEY).baseline.value;
  // Otherwise the position of a page that a merge has placed would count as an edit.
  if (pageList !== oldPageList) addOrderValues(replica, pages, values);
  await visitInTimeSlices(registers, ({ key }) => {
    const { id, rest: field } = parseKey(key);
    const page = pagesById.get(id);
    const isAbsent =
      field === 'bookmark' ||
      (field === 'space' && page) ||
      (field === 'exists' && !page?.paperStyle);
    if (isAbsent && !values.has(key)) values.set(key, null);
  });
  const oldPageIds =
    oldPageList === null || oldPageList === pageList
      ? []
      : await expandIdRuns(JSON.parse(oldPageList) as Layout['pageIdRuns']);
  return { values, pageList, removedPageIds: oldPageIds.filter((id) => !pagesById.has(id)) };
}
