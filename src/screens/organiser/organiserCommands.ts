/** The organiser's actions that involve a dialog or a message. */
import type { Document } from '../../domain/entities';
import {
  canDeleteSelection,
  deleteSelection,
  hasChanges,
  hasDeletedPages,
  movePages,
  selectPages,
} from '../../domain/pages/pageDraft';
import { formatPageRanges, parsePageNumber, parsePageRanges } from '../../domain/pages/pageRanges';
import type { Storage } from '../../storage/api/Storage';
import {
  formatCount,
  runWithProgress,
  showChoiceDialog,
  showConfirmDialog,
  showError,
  showTextDialog,
  showToast,
} from '../../ui';
import {
  openPageSource,
  type OrganiserStore,
  type PageSource,
  type StoreServices,
} from './state/OrganiserStore';

async function promptForPageIndex(
  store: OrganiserStore,
  options: { title: string; message?: string; confirmLabel: string },
): Promise<number | null> {
  const pageCount = store.draft.pages.length;
  const text = await showTextDialog({
    ...options,
    label: `Page number (1 to ${pageCount})`,
    inputMode: 'numeric',
    onSubmit: (value) =>
      parsePageNumber(value, pageCount) === null ? `Enter a number from 1 to ${pageCount}.` : null,
  });
  return parsePageNumber(text ?? '', pageCount);
}

export async function moveSelectionToPosition(store: OrganiserStore): Promise<void> {
  const { size } = store.draft.selectedKeys;
  const index = await promptForPageIndex(store, {
    title: 'Move to position',
    message: size > 1 ? `The ${formatCount(size, 'page')} will start at this position.` : undefined,
    confirmLabel: 'Move',
  });
  if (index === null) return;
  store.updateDraft((draft) => movePages(draft, draft.selectedKeys, index));
  store.scrollToPage(index);
}

export async function promptForScrollTarget(store: OrganiserStore): Promise<void> {
  const index = await promptForPageIndex(store, { title: 'Go to page', confirmLabel: 'Go' });
  if (index !== null) store.scrollToPage(index);
}

async function promptForPageIndexes(
  pageCount: number,
  options: { title: string; message?: string; initialValue?: string; confirmLabel: string },
): Promise<number[] | null> {
  const text = await showTextDialog({
    ...options,
    label: 'Pages',
    placeholder: '1-3, 7',
    onSubmit: (value) =>
      parsePageRanges(value, pageCount)
        ? null
        : `Enter pages from 1 to ${pageCount}, such as 1-3, 7.`,
  });
  return parsePageRanges(text ?? '', pageCount);
}

export async function selectPageRanges(store: OrganiserStore): Promise<void> {
  const indexes = await promptForPageIndexes(store.draft.pages.length, {
    title: 'Select by number',
    confirmLabel: 'Select',
  });
  if (!indexes) return;
  store.updateDraft((draft) => selectPages(draft, indexes));
  store.scrollToPage(indexes[0]);
}

/** Asks only if there is a choice of pages, or a password that they lose. */
async function promptForInsertedPages(
  target: Document,
  { document, pages }: PageSource,
): Promise<number[] | null> {
  if (pages.length === 1 && !document.encrypted) return [0];
  const warning = target.encrypted
    ? `Its pages will open with the password of “${target.name}” instead of their own.`
    : `It has a password, and “${target.name}” has none. Anyone who gets that document can read the pages that you insert.`;
  return promptForPageIndexes(pages.length, {
    title: `Insert from “${document.name}”`,
    message: document.encrypted ? warning : undefined,
    initialValue: formatPageRanges([...pages.keys()]),
    confirmLabel: 'Insert',
  });
}

/** Returns why the organised document cannot take pages of `document`, or null if it can. */
export function findInsertionProblem(store: OrganiserStore, document: Document): string | null {
  if (document.id === store.document.id)
    return 'These pages are already here. Choose another document.';
  return store.document.kind === 'notebook' && document.kind === 'pdf'
    ? 'A notebook takes pages of other notebooks only. Insert its pages into the PDF instead.'
    : null;
}

export async function insertDocumentPages(
  store: OrganiserStore,
  services: StoreServices,
  documentId: string,
): Promise<void> {
  let source: PageSource | null = null;
  try {
    source = await openPageSource(services, documentId);
    const pageIndexes = source && (await promptForInsertedPages(store.document, source));
    if (source && pageIndexes) return store.insertSourcePages(source, pageIndexes);
  } catch (error) {
    showError(error, 'Couldn’t insert the pages');
  }
  source?.release();
}

export function deleteSelectedPages(store: OrganiserStore): void {
  if (canDeleteSelection(store.draft)) store.updateDraft(deleteSelection);
  else showToast('At least one page must stay. Deselect a page first.');
}

export async function extractSelectedPages(
  store: OrganiserStore,
  { library }: Pick<Storage, 'library'>,
): Promise<void> {
  try {
    const { name, encrypted, folderId } = await runWithProgress('Extracting pages', (options) =>
      store.extractSelection(options),
    );
    store.updateDraft((draft) => selectPages(draft, []));
    const folderName = await library.getFolderName(folderId);
    showToast(
      `Saved “${name}” in ${folderName}.${encrypted ? ' It opens with the same password.' : ''}`,
    );
  } catch (error) {
    showError(error, 'Couldn’t extract the pages');
  }
}

async function confirmSignatureLoss({ rewrittenPdf }: OrganiserStore): Promise<boolean> {
  if (!(await rewrittenPdf?.pdf.getFormInfo())?.signatureCount) return true;
  return showConfirmDialog({
    title: 'Change a signed PDF?',
    message:
      'This PDF is digitally signed, and changing its pages invalidates the signature. To keep the signed original, select the pages and choose Extract instead.',
    confirmLabel: 'Save anyway',
    isDestructive: true,
  });
}

/** Prompts only if the draft deletes pages of a PDF with attachments. Null means cancelled. */
async function promptForAttachments({
  rewrittenPdf,
  draft,
}: OrganiserStore): Promise<'keep' | 'remove' | null> {
  const names = hasDeletedPages(draft) ? await rewrittenPdf?.pdf.getAttachmentNames() : null;
  if (!names?.length) return 'remove';
  const isSingle = names.length === 1;
  const subject = `“${names[0]}” ${isSingle ? 'is' : `and ${formatCount(names.length - 1, 'other file')} are`}`;
  return showChoiceDialog({
    title: `Keep the attached ${isSingle ? 'file' : 'files'}?`,
    message: `${subject} attached to this PDF. An attachment may hold what was on the deleted pages.`,
    choices: [
      { value: 'keep', label: 'Keep' },
      { value: 'remove', label: 'Remove' },
    ],
  });
}

/** Resolves to whether the document now matches the draft. After a failure the draft is kept. */
export async function saveChanges(store: OrganiserStore): Promise<boolean> {
  if (!hasChanges(store.draft)) return true;
  try {
    if (!(await confirmSignatureLoss(store))) return false;
    const choice = await promptForAttachments(store);
    if (choice === null) return false;
    await runWithProgress('Saving pages', (options) => store.saveDraft(options, choice === 'keep'));
    if (hasDeletedPages(store.draft)) showToast('Saved. The previous version is in Trash.');
    return true;
  } catch (error) {
    showError(error, 'Couldn’t save the pages');
    return false;
  }
}
