import type { TaskOptions } from '../../domain/task';
import type { ExternalFile } from '../../platform/DocumentInput';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Storage } from '../../storage/Storage';
import type { RestoreSummary } from '../../storage/api/backups';
import { formatCount, runWithProgress, showToast } from '../../ui';
import type { ClipStore } from '../audio/clips/ClipStore';
import { shareTemporaryFile } from '../share/shareTemporaryFile';
import { formatShortList, showNotice } from './notices';

interface BackupServices extends Pick<
  PlatformServices,
  'documentOutput' | 'filePicker' | 'fileSystem' | 'lifecycle'
> {
  readonly clipStore: Pick<ClipStore, 'finishClips'>;
  readonly storage: Pick<Storage, 'backups' | 'checkIntegrity' | 'files'>;
}

function getBackupFileName(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Notes backup ${parts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}

export async function backUpLibrary(services: BackupServices): Promise<void> {
  const { storage, clipStore } = services;
  const name = getBackupFileName(new Date());
  await shareTemporaryFile(services, { name, mimeType: 'application/zip' }, async (path) => {
    const { missingFileCount } = await runWithProgress('Backing up', async (options) => {
      // Finishing replaces a clip's file, which the backup would then miss.
      await clipStore.finishClips();
      return storage.backups.writeBackup(path, options);
    });
    if (missingFileCount > 0) {
      await showNotice(
        'Some files are missing',
        `${formatCount(missingFileCount, 'file')} could not be found on this device. The backup has everything else, so keep your older backups too.`,
      );
    }
  });
}

async function restoreExternalFile(
  { storage, fileSystem }: BackupServices,
  externalFile: ExternalFile,
  options: TaskOptions,
): Promise<RestoreSummary> {
  const file = await storage.files.createOutgoingFile('Restore.zip');
  try {
    await fileSystem.importFile(externalFile.uri, file.path).finally(() => externalFile.release());
    return await storage.backups.restoreBackup(file.path, options);
  } finally {
    await storage.files.discardTemporaryFile(file);
  }
}

function describeRestore({ addedCount, unchangedCount }: RestoreSummary): string {
  const added = `Restored ${formatCount(addedCount, 'document')}.`;
  if (unchangedCount === 0) return added;
  return addedCount === 0
    ? 'Your library already has every document in this backup.'
    : `${added} Your library already had the rest.`;
}

export async function restoreFromBackup(services: BackupServices): Promise<void> {
  const externalFile = await services.filePicker.pickBackup();
  if (!externalFile) return;
  const summary = await runWithProgress('Restoring', (options) =>
    restoreExternalFile(services, externalFile, options),
  );
  if (summary.incompleteNames.length === 0) return showToast(describeRestore(summary));
  await showNotice(
    'Some content is missing',
    `Restored ${formatCount(summary.addedCount, 'document')}. This backup lacks part or all of: ${formatShortList(summary.incompleteNames)}. An older backup may have the rest.`,
  );
}

export async function checkLibrary({ storage }: BackupServices): Promise<void> {
  const problems = await runWithProgress('Checking the library', () => storage.checkIntegrity());
  if (problems.length === 0) return showToast('No problems found.');
  await showNotice(
    `${formatCount(problems.length, 'problem')} found`,
    `Back up your library now. If a document won’t open, delete it and restore an earlier backup.\n\nDetails: ${formatShortList(problems)}`,
  );
}
