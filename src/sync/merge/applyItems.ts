import { z } from 'zod';
import { groupReplies, hasReplies } from '../../domain/comments/threads';
import type { Page } from '../../domain/entities';
import { getItemFileId, isStroke, mapItemReferences } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { runInTimeSlice } from '../../domain/timeSlices';
import { sql } from '../../storage/database/sql';
import { deleteFileContent } from '../../storage/operations/replaceContent';
import { commitChange } from '../../storage/operations/commitChange';
import { COMPUTED_IS_INDEXED } from '../../storage/rows/documentRows';
import { addRecognisedPage } from '../../storage/rows/recognisedTextRows';
import { readStrokes } from '../../storage/rows/strokeRows';
import { findFileRef } from '../replica/fileRefs';
import { getContentKey, ITEM_PREFIX, NOTE_PREFIX, RECOGNITION_PREFIX } from '../replica/keys';
import type { Register } from '../replica/Register';
import { encodeOptional, listValues } from '../replica/values';
import { saveConflictCopy } from './conflictCopies';
import type { LocalDocument } from './entryValues';
import {
  decodeItem,
  encodeGaps,
  encodeItem,
  getItemText,
  readLocalItems,
  readRecognitionValue,
  recognitionSchema,
  replaceItemText,
} from './itemValues';
import { getSharedPageId } from './localPages';
import { readShownLayout } from './pageValues';
import {
  convertToSticky,
  detachFromComment,
  findParentId,
  joinTexts,
  relocateItem,
  repairParent,
} from './repairItems';
import type { ScopeContext } from './ScopeContext';

const textSchema = z.string();
const DELETED_FIELD = '"isDeleted":true';

/** The item cannot be shown yet, so its register stays pending. */
const UNRESOLVED = Symbol('unresolved');

/** Writes the merged items of one page. */
class PageMerger {
  private readonly pageId: string;
  private readonly gapsText: string;
  private readonly added: PageItem[] = [];
  private readonly removed: PageItem[] = [];
  private hasMergedText = false;
  /** The form values that this device shows and that lose to a concurrent one. */
  private readonly losingValues: string[] = [];
  /** The handwritten inserts whose notebook is purged. One with text is shown as a sticky note. */
  private readonly unlinkedKeys = new Set<string>();

  constructor(
    private readonly context: ScopeContext,
    private readonly document: LocalDocument,
    private readonly page: Page,
    private readonly localItems: ReadonlyMap<string, PageItem>,
  ) {
    this.pageId = getSharedPageId(page.id);
    this.gapsText = encodeGaps(page);
  }

  async applyItems(itemKeys: readonly string[]): Promise<void> {
    const parentIds = new Set<string>();
    await this.loadRegisters(itemKeys);
    for (const itemKey of itemKeys) {
      const item = await runInTimeSlice(() => this.resolveItem(itemKey));
      if (item === UNRESOLVED) continue;
      const versions = [item, this.localItems.get(itemKey)].filter((version) => !!version);
      for (const version of versions) {
        const parentId = findParentId(version);
        if (parentId !== null) parentIds.add(parentId);
      }
      if (this.unlinkedKeys.has(itemKey)) parentIds.add(itemKey);
      if (!this.localItems.has(itemKey) && !item) this.markApplied(itemKey, null, null);
      else if (!parentIds.has(itemKey)) await this.showItem(itemKey, item);
    }
    await this.writeChanges();
    await this.applyParents([...parentIds]);
    if (this.hasMergedText) await this.context.addNotice('mergedText');
  }

  /** Applies the items that depend on their strokes and replies, once those are written. */
  private async applyParents(parentIds: readonly string[]): Promise<void> {
    if (parentIds.length === 0) return;
    await this.loadRegisters(parentIds);
    const { transaction } = this.context;
    const members = await readStrokes(transaction, this.page.id, 'annotationId', parentIds);
    const membersByGroupId = new Map(parentIds.map((id) => [id, [] as typeof members]));
    for (const member of members) membersByGroupId.get(member.annotationId!)!.push(member);
    // The first step may have written a note that is a group only because a later stroke joins it.
    const localItems = await readLocalItems(transaction, this.page.id, []);
    const repliesByParentId = groupReplies([...localItems.values()]);
    for (const [id, groupMembers] of membersByGroupId) {
      const item = await runInTimeSlice(() => this.resolveItem(id));
      if (item === UNRESOLVED) continue;
      const hasReply = hasReplies(repliesByParentId.get(id) ?? [], id);
      const isUnlinked = this.unlinkedKeys.has(id);
      const isHidden = isUnlinked && !hasReply && !getItemText(item!);
      const shownItem = isHidden ? null : repairParent(id, item, groupMembers, hasReply);
      await this.showItem(id, shownItem, localItems);
      // It is applied again in case the notebook returns.
      if (isUnlinked) this.getRegister(ITEM_PREFIX, id).markPending();
    }
    await this.writeChanges();
  }

  private loadRegisters(itemKeys: readonly string[]): Promise<void> {
    return this.context.replica.loadKeys(
      [ITEM_PREFIX, NOTE_PREFIX].flatMap((prefix) =>
        itemKeys.map((itemKey) => getContentKey(prefix, this.pageId, itemKey)),
      ),
    );
  }

  private getRegister(prefix: string, itemKey: string): Register {
    return this.context.replica.getRegister(getContentKey(prefix, this.pageId, itemKey));
  }

  private async resolveItem(itemKey: string): Promise<PageItem | null | typeof UNRESOLVED> {
    const versions = this.getRegister(ITEM_PREFIX, itemKey).listVersions();
    // An edit of the PDF's own comment or outline entry records a deletion as a field.
    const version = versions.find(({ value }) => !value.includes(DELETED_FIELD)) ?? versions.at(0);
    if (!version) return null;
    const { value } = version;
    const decoded = decodeItem(value, this.page.id, itemKey);
    if (!decoded) return UNRESOLVED;
    const gaps = this.page.space?.gaps ?? [];
    const hasSameGaps = this.gapsText ? value.endsWith(this.gapsText) : decoded.gaps.length === 0;
    let item = hasSameGaps ? decoded.item : relocateItem(decoded.item, decoded.gaps, gaps);
    if (isStroke(item)) return item;
    const texts = listValues(textSchema, this.getRegister(NOTE_PREFIX, itemKey));
    if (texts.length > 0) item = replaceItemText(item, joinTexts(texts));
    if (this.document.encrypted && 'quotedText' in item)
      item = { ...item, quotedText: null } as PageItem;
    return this.resolveReferences(detachFromComment(item, this.page), itemKey, findFileRef(value));
  }

  private async resolveReferences(
    item: PageItem,
    itemKey: string,
    fileRef: string | null,
  ): Promise<PageItem | typeof UNRESOLVED> {
    const { context } = this;
    if ('linkedNotebookId' in item) {
      const [hasNotebook, isErased] = (await context.transaction.selectRow<number[]>(sql`
        SELECT json_array((SELECT 1 FROM documents WHERE id = ${item.linkedNotebookId}),
          (SELECT is_erased FROM sync_scopes WHERE id = ${item.linkedNotebookId}))`))!;
      if (hasNotebook) return item;
      if (!isErased) return UNRESOLVED;
      this.unlinkedKeys.add(itemKey);
      return convertToSticky(item, item.rects[0]);
    }
    if (getItemFileId(item) === null) return item;
    const localItem = this.localItems.get(itemKey);
    const fileId =
      fileRef && (await context.findFile(fileRef, localItem && getItemFileId(localItem)));
    return mapItemReferences([item], { mapFileId: () => fileId }).at(0) ?? UNRESOLVED;
  }

  private async showItem(
    itemKey: string,
    item: PageItem | null,
    localItems = this.localItems,
  ): Promise<void> {
    const localItem = localItems.get(itemKey);
    const value = item && (await encodeItem(this.context, item, this.gapsText));
    const localValue = localItem ? await encodeItem(this.context, localItem, this.gapsText) : null;
    if (value !== localValue || (localItem && !item)) {
      if (localItem) this.removed.push(localItem);
      if (item) this.added.push(item);
      if (item && !isStroke(item)) this.detectConflicts(itemKey, item, localItem);
    }
    this.markApplied(itemKey, value, item);
  }

  private detectConflicts(itemKey: string, item: PageItem, localItem: PageItem | undefined): void {
    const note = this.getRegister(NOTE_PREFIX, itemKey);
    const texts = listValues(textSchema, note);
    this.hasMergedText ||=
      note.isPending && texts.length > 1 && !texts.includes(getItemText(item)!);
    if (item.kind !== 'formValue' || localItem?.kind !== 'formValue') return;
    const register = this.getRegister(ITEM_PREFIX, itemKey);
    const isLive = register.listVersions().some(({ value }) => value === register.baseline.value);
    if (isLive && item.value !== localItem.value) this.losingValues.push(register.baseline.value!);
  }

  private markApplied(itemKey: string, value: string | null, item: PageItem | null): void {
    this.getRegister(ITEM_PREFIX, itemKey).markApplied(value);
    this.getRegister(NOTE_PREFIX, itemKey).markApplied(encodeOptional(item && getItemText(item)));
  }

  private async writeChanges(): Promise<void> {
    const { context, added, removed } = this;
    const losingValues = this.losingValues.splice(0);
    if (losingValues.length > 0 && !context.hasConflictCopy) {
      await saveConflictCopy(context, losingValues.join());
    }
    if (added.length + removed.length === 0) return;
    const change = { added: added.splice(0), removed: removed.splice(0) };
    await commitChange(context.transaction, context.scopeId, change);
  }
}

export async function applyItems(
  context: ScopeContext,
  document: LocalDocument,
  page: Page,
  itemKeys: readonly string[],
): Promise<void> {
  const localItems = await readLocalItems(context.transaction, page.id, itemKeys);
  await new PageMerger(context, document, page, localItems).applyItems(itemKeys);
}

/** A page is recognised only once for each version of its PDF, so any device's result serves. */
export async function applyRecognition(
  { transaction, replica, scopeId: documentId }: ScopeContext,
  document: LocalDocument,
  page: Page,
): Promise<void> {
  const key = getContentKey(RECOGNITION_PREFIX, getSharedPageId(page.id));
  await replica.loadKeys([key]);
  const register = replica.getRegister(key);
  const generation = (await readShownLayout(replica))?.generation ?? 0;
  const isRecognisable = page.paperStyle === null && !document.encrypted;
  const result = listValues(recognitionSchema, register).find(
    (value) => isRecognisable && value.generation === generation,
  );
  const localValue = await readRecognitionValue(transaction, page.id, generation);
  const value = encodeOptional(result);
  if (value !== localValue) {
    if (localValue !== null) await deleteFileContent(transaction, [page.id]);
    if (result) await addRecognisedPage(transaction, documentId, [page.id, result.lines]);
    else transaction.recordChange({ type: 'recognisedText', documentId, pageId: page.id });
    await transaction.runStatement(sql`
      UPDATE documents SET revision = revision + 1, repair_count = repair_count + 1,
        is_indexed = ${COMPUTED_IS_INDEXED}
      WHERE id = ${documentId}`);
  }
  register.markApplied(value);
}
