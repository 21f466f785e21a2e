/** The share sheet's actions that involve a dialog or a message. */
import { strToU8 } from 'fflate';
import {
  saveToLibrary,
  sendDocuments,
  sendPageImages,
  sendSummary,
  type Destination,
  type SendServices,
} from '../../documents/export/sendDocument';
import type { ShareOptions } from '../../documents/export/shareOptions';
import type { Document } from '../../domain/entities';
import { findNameError, getBaseName, repairName } from '../../domain/library/names';
import { MAX_PAGE_IMAGE_COUNT, MAX_PASSWORD_SIZE_BYTES } from '../../domain/limits';
import { formatPageRanges, parsePageRanges } from '../../domain/pages/pageRanges';
import type { AppServices } from '../../services/AppServices';
import {
  describeError,
  formatCount,
  formatSize,
  showConfirmDialog,
  showError,
  showTextDialog,
  showToast,
  UserFacingError,
} from '../../ui';
import type { CheckStore } from './CheckStore';
import { confirmEditableCopy, shareEditableCopy } from './editableCopy';
import type { ShareStore } from './ShareStore';

/** What a command needs to send, and to close the sheet once nothing can be declined in it. */
export interface SendContext {
  readonly services: SendServices;
  readonly appServices: AppServices;
  readonly store: ShareStore;
  readonly onClose: () => void;
}

/** An option that reads the file first prompts for the password of a locked PDF. */
export async function applyOptions(
  check: CheckStore,
  change: Partial<ShareOptions>,
): Promise<void> {
  try {
    if (await check.unlockDocuments()) check.updateOptions(change);
  } catch (error) {
    showError(error, 'Couldn’t open the PDF');
  }
}

export async function promptForName(store: ShareStore): Promise<void> {
  const name = await showTextDialog({
    title: 'Name of the copy',
    label: 'File name',
    initialValue: getBaseName(store.name, 'pdf'),
    onSubmit(value) {
      const error = findNameError(value, 'pdf');
      return error && describeError(error);
    },
  });
  if (name !== null) store.renameFile(repairName(name, 'pdf'));
}

export async function promptForPages(store: ShareStore): Promise<void> {
  if (!(await store.check.unlockDocuments())) return;
  const [{ pageCount }] = store.documents;
  const text = await showTextDialog({
    title: 'Pages to send',
    message: `Leave it empty for all ${formatCount(pageCount, 'page')}.`,
    label: 'Page numbers',
    placeholder: '1-3, 7',
    initialValue: formatPageRanges(store.options.pageIndexes ?? []),
    confirmLabel: 'Done',
    onSubmit: (value) =>
      !value.trim() || parsePageRanges(value, pageCount)
        ? null
        : `Enter pages from 1 to ${pageCount}, such as 1-3, 7.`,
  });
  if (text === null) return;
  const indexes = parsePageRanges(text, pageCount)?.sort((first, second) => first - second);
  store.check.updateOptions({ pageIndexes: indexes?.length === pageCount ? undefined : indexes });
}

export async function promptForPassword(store: ShareStore): Promise<void> {
  const password = await showTextDialog({
    title: 'Add a password',
    message: 'The copy opens only with this password. Tell it to the recipient separately.',
    label: 'Password',
    isSecure: true,
    confirmLabel: 'Add',
    onSubmit(value) {
      if (!value.trim()) return 'Enter a password.';
      const isTooLong = strToU8(value.normalize('NFKC')).length > MAX_PASSWORD_SIZE_BYTES;
      return isTooLong ? 'This password is too long for a PDF. Choose a shorter one.' : null;
    },
  });
  if (password !== null) await applyOptions(store.check, { password });
}

/** Offers sharing when the device has no mail account. Resolves to null if the user declines. */
async function resolveDestination(
  { documentOutput }: SendServices,
  destination: Destination,
): Promise<Destination | null> {
  if (destination !== 'email' || (await documentOutput.canSendEmail())) return destination;
  const shouldShare = await showConfirmDialog({
    title: 'No mail account',
    message: 'Mail isn’t set up on this device. You can send the file with another app instead.',
    confirmLabel: 'Choose an app',
  });
  return shouldShare ? 'share' : null;
}

/** Added paper is not in a copy without notes, so a range of only such pages would be empty. */
async function assertRangeHasPages({ services, store }: SendContext): Promise<void> {
  const { documents, options } = store;
  if (!options.pageIndexes || options.content !== 'original') return;
  const pages = await services.storage.pages.listPages(documents[0].id);
  if (options.pageIndexes.some((pageIndex) => pages[pageIndex].paperStyle === null)) return;
  throw new UserFacingError('You added these pages, so a copy without notes doesn’t have them.');
}

/** Closes the sheet once `confirmSend` has resolved to a choice, and then runs `sendCopy`. */
function runSend<Choice>(
  context: SendContext,
  failureTitle: string,
  confirmSend: () => Promise<Choice | null | false>,
  sendCopy: (choice: Choice, preparation: ShareStore['preparation']) => Promise<unknown>,
): void {
  const sending = context.store.runSend(async (preparation) => {
    await assertRangeHasPages(context);
    const choice = await confirmSend();
    if (!choice) return;
    context.onClose();
    await sendCopy(choice, preparation);
  });
  sending.catch((error: unknown) => showError(error, failureTitle));
}

export function sendFiles(context: SendContext, requestedDestination: Destination): void {
  const { services, store } = context;
  runSend(
    context,
    `Nothing was ${requestedDestination === 'print' ? 'printed' : 'sent'}`,
    () => resolveDestination(services, requestedDestination),
    (destination, preparation) => sendDocuments(services, store.request, destination, preparation),
  );
}

export function saveFile(context: SendContext, onOpen: (document: Document) => void): void {
  const { services, store } = context;
  runSend(
    context,
    'Nothing was saved',
    () => store.check.unlockDocuments(),
    async (_, preparation) => {
      const password = store.check.getOutputPassword(store.documents[0]);
      const pdf = await saveToLibrary(services, store.request, password, preparation);
      const folderName = await services.storage.library.getFolderName(pdf.folderId);
      showToast(`Saved “${pdf.name}” (${formatSize(pdf.sizeBytes)}) in ${folderName}`, {
        action: { label: 'Open', onPress: () => onOpen(pdf) },
      });
    },
  );
}

function confirmUnprotectedExport(message: string): Promise<boolean> {
  return showConfirmDialog({
    title: 'Export without a password?',
    message,
    confirmLabel: 'Export',
  });
}

export function sendImages(context: SendContext): void {
  const { services, store } = context;
  const confirmSend = async (): Promise<boolean> => {
    if (!(await store.check.unlockDocuments())) return false;
    const [document] = store.documents;
    if ((store.options.pageIndexes?.length ?? document.pageCount) > MAX_PAGE_IMAGE_COUNT) {
      const limit = formatCount(MAX_PAGE_IMAGE_COUNT, 'page');
      throw new UserFacingError(
        `Up to ${limit} can go as images at once. Choose them under Pages.`,
      );
    }
    return (
      store.check.getOutputPassword(document) === null ||
      confirmUnprotectedExport(
        'Images can’t have a password. Anyone who gets them can read the pages.',
      )
    );
  };
  runSend(context, 'Nothing was sent', confirmSend, (_, preparation) => {
    preparation?.dispose();
    return sendPageImages(services, store.request);
  });
}

export function exportSummary(context: SendContext): void {
  const [document] = context.store.documents;
  const confirmSend = async (): Promise<boolean> =>
    !(document.encrypted || context.store.options.password) ||
    confirmUnprotectedExport(
      'This PDF has a password, but its summary is plain text. Anyone who gets the summary can read the quotes and notes in it.',
    );
  runSend(context, 'Couldn’t export the summary', confirmSend, async (_, preparation) => {
    preparation?.dispose();
    const isSent = await sendSummary(context.services, document, context.store.options);
    if (!isSent) showToast('Nothing to summarise yet. Highlight some text or add a note first.');
  });
}

export function sendEditableCopy(context: SendContext): void {
  const { appServices, store } = context;
  runSend(
    context,
    'Nothing was sent',
    () => confirmEditableCopy(appServices, store.documents[0]),
    (request, preparation) => {
      preparation?.dispose();
      return shareEditableCopy(appServices, request);
    },
  );
}
