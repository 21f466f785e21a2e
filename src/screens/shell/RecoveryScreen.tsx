import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PlatformServices } from '../../platform/PlatformServices';
import { recoverLibrary, type RecoverySummary } from '../../storage/recovery/recoverLibrary';
import { getStorageErrorCode, type StorageErrorCode } from '../../storage/StorageError';
import {
  Button,
  describeError,
  EmptyState,
  formatDateTime,
  Screen,
  showError,
  type IconName,
} from '../../ui';
import { formatShortList, showNotice } from '../../features/backup/notices';
import { inspectPdf } from '../../documents/import/importPdf';

interface RecoveryScreenProps {
  /** The rejection of `openStorage`. */
  readonly error: unknown;
  readonly services: Pick<PlatformServices, 'sqlDriver' | 'fileSystem' | 'audioPlatform'>;
  /** Its host must be mounted. */
  readonly pdfEngine: Pick<PdfEngine, 'openDocument'>;
  readonly onRetry: () => void;
}

interface Explanation {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
}

const EXPLANATIONS: Partial<Record<StorageErrorCode, Explanation>> = {
  DATABASE_DAMAGED: {
    icon: 'restore',
    title: 'Your library needs repair',
    message:
      'The file that holds your notes is damaged. The app can rebuild the library from what is still readable and from its last automatic copy. Nothing will be deleted, and the damaged file is kept as it is.',
  },
  DATABASE_TOO_NEW: {
    icon: 'download',
    title: 'Update the app',
    message:
      'A newer version of the app saved this library. Install the latest version to open it. Nothing has been changed.',
  },
  DATABASE_LOCKED: {
    icon: 'layers',
    title: 'Open in another tab',
    message: 'Your library can be open in one tab at a time. Close the other tab, then try again.',
  },
};

function explainError(error: unknown): Explanation {
  const code = getStorageErrorCode(error);
  return (
    (code && EXPLANATIONS[code]) ?? {
      icon: 'warning',
      title: 'Couldn’t open your library',
      message: describeError(error),
    }
  );
}

function describeSource({ isSalvaged, snapshotTime }: RecoverySummary): string {
  if (isSalvaged) {
    return 'Everything that could still be read is back, your latest changes included. Any file that lost its place is in the Recovered folder.';
  }
  if (snapshotTime === null) {
    return 'The damaged file couldn’t be read, and there was no automatic copy of your notes. Any PDFs, recordings and images are in the Recovered folder. If you have a backup, restore it in Settings.';
  }
  return `The damaged file couldn’t be read, so your notes are as they were on ${formatDateTime(snapshotTime)}. Any PDFs, recordings and images added since are in the Recovered folder.`;
}

function describeRecovery(summary: RecoverySummary): string {
  if (summary.incompleteNames.length === 0) return describeSource(summary);
  return `${describeSource(summary)}\n\nSomething may be missing from ${formatShortList(summary.incompleteNames)}.`;
}

async function runRecovery({ services, pdfEngine }: RecoveryScreenProps): Promise<void> {
  // Recovery reads only the library's files, and an unfinished recording is not among them yet.
  const { recorder } = services.audioPlatform;
  for (const path of await recorder.listStagedPaths()) await recorder.collectRecording(path);
  const summary = await recoverLibrary(services, {
    inspectPdf: (path) => inspectPdf(pdfEngine, path),
    async measureImage(path) {
      const url = await services.fileSystem.getFileUrl(path);
      // react-native-web has only the callback form.
      return new Promise((resolve, reject) =>
        Image.getSize(url, (width, height) => resolve({ width, height }), reject),
      );
    },
  });
  await showNotice('Library recovered', describeRecovery(summary), 'Open library');
}

/** Replaces the app while the library cannot be opened. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactNode {
  const { error, onRetry } = props;
  const [isRecovering, setIsRecovering] = useState(false);

  function startRecovery(): void {
    setIsRecovering(true);
    void runRecovery(props)
      .then(onRetry, (cause: unknown) => showError(cause, 'Couldn’t recover the library'))
      .finally(() => setIsRecovering(false));
  }

  return (
    <Screen>
      <EmptyState {...explainError(error)}>
        {getStorageErrorCode(error) === 'DATABASE_DAMAGED' ? (
          <Button
            variant="primary"
            label="Recover library"
            isBusy={isRecovering}
            onPress={startRecovery}
          />
        ) : (
          <Button variant="primary" label="Try again" onPress={onRetry} />
        )}
      </EmptyState>
    </Screen>
  );
}
