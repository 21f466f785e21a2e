import { saveScan } from '../../documents/scan/saveScan';
import { openDocument } from '../../features/routing/documentRoutes';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { AppServices } from '../../services/AppServices';
import {
  formatCount,
  runWithProgress,
  showChoiceDialog,
  showConfirmDialog,
  showError,
  showToast,
} from '../../ui';
import type { ScanStore } from './ScanStore';

export async function addImageFiles(store: ScanStore, files: ExternalFile[]): Promise<void> {
  if (files.length === 0) return;
  store.showPage(store.draft.pages.length);
  await store.runBusyTask(() =>
    runWithProgress(`Adding ${formatCount(files.length, 'image')}…`, (options) =>
      store.draft.addFiles(files, options),
    ),
  );
}

export function chooseImages(
  { filePicker }: AppServices,
  store: ScanStore,
  source: 'photos' | 'files',
): void {
  filePicker
    .pickImages(source)
    .then((files) => addImageFiles(store, files))
    .catch(showError);
}

export async function confirmPageDeletion(store: ScanStore, photoPath: string): Promise<void> {
  const isConfirmed = await showConfirmDialog({
    title: `Delete page ${store.selectedIndex + 1}?`,
    message: 'It is removed from this scan.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await store.draft.removePage(photoPath).catch(showError);
}

/** A single chosen file gives its name. A date in this form sorts, and has no slash. */
function createScanName({ draft: { pages } }: ScanStore): string {
  const baseName = pages.length === 1 && pages[0].fileName?.replace(/\.\w+$/, '');
  const now = new Date();
  const localDate = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  return `${baseName || `Scan ${localDate.toISOString().slice(0, 10)}`}.pdf`;
}

/** Resolves to whether the scan is now in the library. */
export async function saveToLibrary(
  services: AppServices,
  store: ScanStore,
  folderId: string | null,
): Promise<boolean> {
  const { draft } = store;
  try {
    const document = await runWithProgress('Saving the scan…', (options) =>
      saveScan(services, draft, { name: createScanName(store), folderId }, options),
    );
    if (document) {
      showToast(`Saved “${document.name}”`, {
        action: { label: 'Open', onPress: () => openDocument(document) },
      });
    } else {
      const failedIndex = draft.pages.findIndex(({ photoPath }) => draft.errors.has(photoPath));
      store.showPage(Math.max(0, failedIndex));
    }
    return document !== null;
  } catch (error) {
    showError(error, 'Couldn’t save the scan');
    return false;
  }
}

/** Resolves to whether the screen may close. */
export async function confirmClose(
  { draft }: ScanStore,
  saveDraft: () => Promise<boolean>,
): Promise<boolean> {
  const choice = await showChoiceDialog({
    title: 'Save this scan?',
    message: `If you discard it, you lose ${formatCount(draft.pages.length, 'page')}.`,
    choices: [
      { value: 'discard', label: 'Discard', variant: 'danger' },
      { value: 'save', label: 'Save' },
    ],
  });
  if (choice === 'discard') await draft.discard().catch(showError);
  return choice === 'save' ? saveDraft() : choice === 'discard';
}
