import { SETTINGS } from '../../domain/settings';
import type { TaskOptions } from '../../domain/task';
import { createZipCodec } from '../../engine/createZipCodec';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Storage } from '../../storage/api/Storage';
import { AmbiguousBackupError, type RestoreSummary } from '../../storage/api/backups';
import {
  formatCount,
  runWithProgress,
  showChoiceDialog,
  showConfirmDialog,
  showToast,
  UserFacingError,
} from '../../ui';
import type { RecordingStore } from '../../documents/recording/RecordingStore';
import type { ClipStore } from '../../documents/recording/ClipStore';
import { shareTemporaryFile } from '../../documents/export/shareTemporaryFile';
import {
  isEditableCopy,
  receiveEditableCopy,
  type EditableCopyServices,
} from '../../services/sync/receiveEditableCopy';
import { describeRestore, formatShortList, showNotice } from './notices';
import { promptForBackupPassword, promptForNewPassword } from './passwordPrompts';

interface BackupServices extends Pick<
  PlatformServices,
  'documentOutput' | 'filePicker' | 'fileSystem' | 'lifecycle'
> {
  readonly clipStore: Pick<ClipStore, 'finishClips'>;
  readonly recordingStore: Pick<RecordingStore, 'isRecording' | 'stopRecording'>;
  readonly storage: Pick<Storage, 'backups' | 'checkIntegrity' | 'files' | 'settings'>;
  readonly pdfEngine: Pick<PdfEngine, 'callService'>;
}

const ZIP_MIME_TYPE = 'application/zip';

function joinZeroPadded(...values: number[]): string {
  return values.map((value) => String(value).padStart(2, '0')).join('-');
}

function getBackupBaseName(date: Date): string {
  return `Notes backup ${joinZeroPadded(date.getFullYear(), date.getMonth() + 1, date.getDate())}`;
}

async function writeBackupFile(
  { storage, clipStore, pdfEngine }: BackupServices,
  path: string,
): Promise<void> {
  const encryptsAll = storage.settings.getSetting(SETTINGS.encryptsWholeBackup);
  const { missingFileCount } = await runWithProgress('Backing up', async (options) => {
    // Finishing replaces a clip's file, which the backup would then omit.
    await clipStore.finishClips();
    return storage.backups.writeBackup(path, {
      ...options,
      zipCodec: createZipCodec(pdfEngine),
      encryptsAll,
      requestPassword: (protectedNames) =>
        promptForNewPassword(encryptsAll ? null : protectedNames),
    });
  });
  if (missingFileCount === 0) return;
  await showNotice(
    'Some files are missing',
    `${formatCount(missingFileCount, 'file')} could not be found on this device. The backup has everything else, so keep your older backups too.`,
  );
}

async function saveBackupToDevice(services: BackupServices): Promise<void> {
  const { storage, documentOutput } = services;
  const now = new Date();
  // The time keeps two backups of one day from conflicting in the chosen directory.
  const name = `${getBackupBaseName(now)} ${joinZeroPadded(now.getHours(), now.getMinutes(), now.getSeconds())}.zip`;
  const file = await storage.files.createOutgoingFile(name);
  try {
    await writeBackupFile(services, file.path);
    const isSaved = await runWithProgress('Saving', async () =>
      documentOutput.saveFile?.({ path: file.path, mimeType: ZIP_MIME_TYPE }),
    );
    if (isSaved) showToast(`Saved “${name}”`);
  } finally {
    await storage.files.discardTemporaryFile(file);
  }
}

function shareBackup(services: BackupServices): Promise<void> {
  const name = `${getBackupBaseName(new Date())}.zip`;
  return shareTemporaryFile(services, { name, mimeType: ZIP_MIME_TYPE }, (path) =>
    writeBackupFile(services, path),
  );
}

export async function backUpLibrary(services: BackupServices): Promise<void> {
  if (services.recordingStore.isRecording) {
    const isConfirmed = await showConfirmDialog({
      title: 'Stop recording first?',
      message: 'A backup can hold a recording only once it has stopped.',
      confirmLabel: 'Stop and back up',
    });
    if (!isConfirmed) return;
    await services.recordingStore.stopRecording();
  }
  if (!services.documentOutput.saveFile) return shareBackup(services);
  const deliverBackup = await showChoiceDialog({
    title: 'Where should the backup go?',
    message: 'A copy that you keep somewhere else also survives losing this device.',
    choices: [
      { value: shareBackup, label: 'Send to another app' },
      { value: saveBackupToDevice, label: 'Save to device' },
    ],
  });
  await deliverBackup?.(services);
}

async function restoreBackupFile(
  { storage, pdfEngine }: BackupServices,
  path: string,
  options: TaskOptions,
): Promise<RestoreSummary> {
  try {
    return await storage.backups.restoreBackup(path, {
      ...options,
      zipCodec: createZipCodec(pdfEngine),
      requestPassword: promptForBackupPassword,
    });
  } catch (error) {
    if (!(error instanceof AmbiguousBackupError)) throw error;
    throw new UserFacingError(
      'This file holds more than one backup. Zip and restore each one separately.',
    );
  }
}

async function reportRestore(summary: RestoreSummary): Promise<void> {
  const message = describeRestore(summary);
  if (summary.incompleteNames.length + summary.lockedNames.length === 0) showToast(message);
  else await showNotice('Some content is missing', message);
}

/** Also opens an editable copy. */
export async function restoreFromBackup(
  services: BackupServices & EditableCopyServices,
): Promise<void> {
  const { storage, filePicker, fileSystem } = services;
  const externalFile = await filePicker.pickBackup();
  if (!externalFile) return;
  const file = await storage.files.createOutgoingFile('Restore.zip');
  try {
    const summary = await runWithProgress('Restoring', async (options) => {
      await fileSystem
        .importFile(externalFile.uri, file.path)
        .finally(() => externalFile.release());
      const isCopy = await isEditableCopy(services, file.path);
      return isCopy ? null : restoreBackupFile(services, file.path, options);
    });
    if (summary) await reportRestore(summary);
    else await receiveEditableCopy(services, file.path, null);
  } finally {
    await storage.files.discardTemporaryFile(file);
  }
}

export async function checkLibrary({ storage }: BackupServices): Promise<void> {
  const problems = await runWithProgress('Checking the library', () => storage.checkIntegrity());
  if (problems.length === 0) return showToast('No problems found.');
  await showNotice(
    `${formatCount(problems.length, 'problem')} found`,
    `Back up your library now. If a document won’t open, delete it and restore an earlier backup.\n\nDetails: ${formatShortList(problems)}`,
  );
}
