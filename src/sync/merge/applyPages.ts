import type { Page } from '../../domain/entities';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { sql } from '../../storage/database/sql';
import { deleteFileContent } from '../../storage/operations/replaceContent';
import { replacePages } from '../../storage/operations/replacePages';
import { recomputeTotals } from '../../storage/rows/documentRows';
import { readPages, upsertPages } from '../../storage/rows/pageRows';
import {
  getContentKey,
  getPageFieldKey,
  ITEM_PREFIX,
  LAYOUT_KEY,
  MARKER_PREFIX,
  PAGE_LIST_KEY,
  PAGE_PREFIX,
  parseKey,
  RECOGNITION_PREFIX,
} from '../replica/keys';
import type { Register } from '../replica/Register';
import { matchPrefix, type Replica } from '../replica/Replica';
import { encodeOptional, encodeValue } from '../replica/values';
import { applyItems } from './applyItems';
import { saveConflictCopy } from './conflictCopies';
import type { LocalDocument } from './entryValues';
import { encodeGaps } from './itemValues';
import { createAliases, getSharedPageId } from './localPages';
import {
  encodePageList,
  encodePaper,
  EXISTS_VALUE,
  readBookmarks,
  readShownLayout,
  resolveLayout,
  type Layout,
} from './pageValues';
import { resolvePages, type MergedPage } from './resolvePages';
import type { ScopeContext } from './ScopeContext';

interface LayoutChange {
  readonly oldLayout: Layout;
  readonly layout: Layout;
  /** True when nothing has superseded `oldLayout`: two devices have each replaced the file. */
  readonly isConcurrent: boolean;
}

async function findLayoutChange(
  replica: Replica,
  layout: Layout | null,
): Promise<LayoutChange | null> {
  const oldLayout = await readShownLayout(replica);
  if (!oldLayout || !layout || encodeValue(oldLayout) === encodeValue(layout)) return null;
  const register = replica.getRegister(LAYOUT_KEY);
  const isUnlocking = oldLayout.pageIdRuns.length === 0;
  const isConcurrent =
    !isUnlocking && register.listVersions().some(({ value }) => value === register.baseline.value);
  return { oldLayout, layout, isConcurrent };
}

/** Whether the new file loses, displaces or orphans an edit that this device shows. */
async function hasLayoutConflict(
  replica: Replica,
  { oldLayout, layout, isConcurrent }: LayoutChange,
  orphanedPageIds: readonly string[],
): Promise<boolean> {
  if (isConcurrent) return true;
  const isShown = sql`is_live AND NOT is_pending`;
  for (const pageId of orphanedPageIds) {
    const isOnPage = matchPrefix(getContentKey(ITEM_PREFIX, pageId));
    if (await replica.hasRegister(sql`${isOnPage} AND ${isShown}`)) return true;
  }
  if (layout.generation <= oldLayout.generation) return false;
  // An update deletes the markers that it has seen.
  const markers = await replica.loadRegisters(sql`${matchPrefix(MARKER_PREFIX)} AND ${isShown}`);
  return markers.some(({ value }) => Number(value) >= 0 && Number(value) < layout.generation);
}

/** Returns `oldPage` itself if it is unchanged. */
function buildPage({ page }: MergedPage, oldPage: Page, hasNewFile: boolean): Page {
  const hasSameSource = page.paperStyle
    ? oldPage.paperStyle !== null && encodePaper(page) === encodePaper(oldPage)
    : !hasNewFile && oldPage.pdfPageIndex === page.pdfPageIndex;
  if (!hasSameSource) return { ...page, id: oldPage.id };
  const hasSameSpace = encodeOptional(page.space) === encodeOptional(oldPage.space);
  return hasSameSpace ? oldPage : { ...oldPage, space: page.space };
}

async function replaceFile(
  { transaction, replica, scopeId: documentId }: ScopeContext,
  fileId: string,
  { oldLayout, layout, isConcurrent }: LayoutChange,
  pages: readonly Page[],
): Promise<void> {
  const isNewVersion = oldLayout.generation !== layout.generation;
  transaction.recordChange({ type: 'file', documentId, fileId });
  if (isNewVersion) transaction.recordChange({ type: 'version', documentId });
  await transaction.runStatement(sql`
    UPDATE documents SET file_id = ${fileId}, is_encrypted = ${layout.encrypted} WHERE id = ${documentId}`);
  // A page edit keeps the content of the pages that remain in the file.
  const isAllStale = isNewVersion || isConcurrent || layout.encrypted;
  const stalePages = pages.filter(({ paperStyle }) => isAllStale || paperStyle !== null);
  await deleteFileContent(
    transaction,
    stalePages.map(({ id }) => id),
  );
  await replica.markPrefixPending(RECOGNITION_PREFIX);
  // Applying an item again removes its quoted text.
  if (layout.encrypted && !oldLayout.encrypted) await replica.markPrefixPending(ITEM_PREFIX);
}

/** A new version gives a changed page another ID, so the reading position keeps its page index. */
async function keepReadingIndex(
  { transaction, scopeId }: ScopeContext,
  { position }: LocalDocument,
  oldPages: readonly Page[],
  pages: readonly Page[],
): Promise<void> {
  const oldIndex = oldPages.findIndex(
    ({ id, paperStyle }) => id === position?.pageId && !paperStyle,
  );
  if (oldIndex < 0 || pages.some(({ id, paperStyle }) => id === position!.pageId && !paperStyle))
    return;
  const { id: pageId } = pages[Math.min(oldIndex, pages.length - 1)];
  await transaction.runStatement(
    sql`UPDATE documents SET reading_position = ${{ ...position, pageId }} WHERE id = ${scopeId}`,
  );
}

async function applyBookmarks(
  { transaction, scopeId: documentId }: ScopeContext,
  mergedPages: readonly MergedPage[],
  pages: readonly Page[],
): Promise<void> {
  const oldLabels = await readBookmarks(transaction, documentId);
  const rows = mergedPages.flatMap(({ bookmarkLabel: label }, index) => {
    const pageId = pages[index].id;
    return label === (oldLabels.get(pageId) ?? null) ? [] : { pageId, label };
  });
  if (rows.length === 0) return;
  for (const row of rows) transaction.recordChange({ type: 'bookmark', documentId, ...row });
  await transaction.runStatement(sql`
    UPDATE pages SET bookmark_label = value ->> 'label' FROM json_each(${rows})
    WHERE pages.id = value ->> 'pageId'`);
  await transaction.runStatement(
    sql`UPDATE documents SET revision = revision + 1 WHERE id = ${documentId}`,
  );
}

function getShownValue(register: Register, field: string, merged?: MergedPage): string | null {
  if (field === 'bookmark') return encodeOptional(merged?.bookmarkLabel);
  if (field === 'exists') return merged?.page.paperStyle && !merged.isRevived ? EXISTS_VALUE : null;
  if (field === 'space' && merged) return encodeOptional(merged.page.space);
  return register.value;
}

async function markPagesApplied(
  replica: Replica,
  registers: readonly Register[],
  mergedPages: readonly MergedPage[],
): Promise<void> {
  const mergedById = new Map(mergedPages.map((merged) => [merged.page.id, merged]));
  await visitInTimeSlices(registers, (register) => {
    const { id, rest: field } = parseKey(register.key);
    const merged = mergedById.get(id);
    if (id === '' || (field === 'paper' && merged?.page.paperStyle)) return;
    register.markApplied(getShownValue(register, field, merged));
  });
  await visitInTimeSlices(mergedPages, ({ page }) => {
    if (!page.paperStyle) return;
    replica.getRegister(getPageFieldKey(page.id, 'paper')).markApplied(encodePaper(page));
  });
  const pageList = await encodePageList(mergedPages.map(({ page }) => page));
  replica.getRegister(PAGE_LIST_KEY).markApplied(pageList);
}

/** Writes the merged page list and file. Returns false, with nothing written, if either is missing. */
export async function applyPages(context: ScopeContext, document: LocalDocument): Promise<boolean> {
  const { transaction, replica, scopeId: documentId } = context;
  const registers = await replica.loadRegisters(matchPrefix(PAGE_PREFIX));
  const layout = document.kind === 'pdf' ? await resolveLayout(replica) : null;
  const layoutChange = await findLayoutChange(replica, layout);
  const fileId =
    layout &&
    (layoutChange ? await context.findFile(layout.fileId, document.fileId) : document.fileId);
  if (document.kind === 'pdf' && fileId === null) return false;
  const oldPages = await readPages(transaction, documentId);
  const oldPagesById = new Map(oldPages.map((page) => [getSharedPageId(page.id), page]));
  const mergedPages = await resolvePages(replica, registers, layout, [...oldPagesById.keys()]);
  if (mergedPages.length === 0 && (!layout?.encrypted || oldPages.length > 0)) return false;

  const revivedIds = mergedPages.flatMap(({ page, isRevived }) => (isRevived ? page.id : []));
  const orphanedIds = revivedIds.filter((id) => oldPagesById.get(id)?.paperStyle === null);
  if (layoutChange && (await hasLayoutConflict(replica, layoutChange, orphanedIds))) {
    await saveConflictCopy(context, encodeValue([layoutChange.oldLayout, layout]));
  }
  for (const id of oldPages.length > 0 ? revivedIds : []) {
    const { entries, baseline } = replica.getRegister(getPageFieldKey(id, 'exists'));
    const isNewlyRevived = !oldPagesById.get(id)?.paperStyle || baseline.value !== null;
    const wasPaper = Object.keys(entries).length > 0;
    if (isNewlyRevived) await context.addNotice(wasPaper ? 'restoredPage' : 'detachedItems');
  }

  const newPageIds = mergedPages.flatMap(({ page }) => (oldPagesById.has(page.id) ? [] : page.id));
  const aliases = await createAliases(transaction, newPageIds);
  const pages: Page[] = [];
  const stalePages: Page[] = [];
  await visitInTimeSlices(mergedPages, (merged) => {
    const { id } = merged.page;
    const oldPage = oldPagesById.get(id);
    const page = oldPage
      ? buildPage(merged, oldPage, layoutChange !== null)
      : { ...merged.page, id: aliases.get(id) ?? id };
    pages.push(page);
    if (!oldPage || page === oldPage) return;
    if (encodeGaps(page) !== encodeGaps(oldPage) || !page.paperStyle !== !oldPage.paperStyle)
      stalePages.push(page);
  });
  const isChanged =
    layoutChange !== null ||
    pages.length !== oldPages.length ||
    pages.some((page, index) => page !== oldPages[index]);
  if (isChanged) transaction.recordChange({ type: 'pages', documentId });
  if (layoutChange) await replaceFile(context, fileId!, layoutChange, pages);
  if (layoutChange && layoutChange.oldLayout.generation !== layoutChange.layout.generation)
    await keepReadingIndex(context, document, oldPages, pages);
  if (oldPages.length === 0) {
    await upsertPages(
      transaction,
      documentId,
      pages.map((page, pageIndex) => ({ page, pageIndex })),
    );
  } else if (isChanged) {
    await replacePages(transaction, documentId, oldPages, pages);
  }
  if (isChanged) await recomputeTotals(transaction, documentId);
  await applyBookmarks(context, mergedPages, pages);
  await markPagesApplied(replica, registers, mergedPages);
  if (layout) replica.getRegister(LAYOUT_KEY).markApplied(encodeValue(layout));

  // A stored item depends on its page's gaps and source, so they change in one transaction.
  for (const page of stalePages) {
    const prefix = getContentKey(ITEM_PREFIX, getSharedPageId(page.id));
    const itemKeys = (await replica.loadRegisters(matchPrefix(prefix))).map(
      ({ key }) => parseKey(key).rest,
    );
    await applyItems(
      context,
      { ...document, encrypted: Number(layout?.encrypted ?? false) },
      page,
      itemKeys,
    );
  }
  return true;
}
