/** The organiser's actions that involve a dialog or a message. */
import {
  canDeleteSelection,
  deleteSelection,
  hasChanges,
  hasDeletedPages,
  movePages,
  selectPages,
} from '../../domain/pages/pageDraft';
import { parsePageNumber, parsePageRanges } from '../../domain/pages/pageRanges';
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
import type { OrganiserStore } from './state/OrganiserStore';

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

export async function selectPageRanges(store: OrganiserStore): Promise<void> {
  const pageCount = store.draft.pages.length;
  const text = await showTextDialog({
    title: 'Select by number',
    label: 'Pages',
    placeholder: '1-3, 7',
    confirmLabel: 'Select',
    onSubmit: (value) =>
      parsePageRanges(value, pageCount)
        ? null
        : `Enter pages from 1 to ${pageCount}, such as 1-3, 7.`,
  });
  const indexes = parsePageRanges(text ?? '', pageCount);
  if (!indexes) return;
  store.updateDraft((draft) => selectPages(draft, indexes));
  store.scrollToPage(indexes[0]);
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
