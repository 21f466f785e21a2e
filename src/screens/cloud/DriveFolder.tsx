import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CloudEntry } from '../../cloud/CloudDrive';
import type { Document } from '../../domain/entities';
import {
  BarTextScope,
  Button,
  EmptyState,
  formatCount,
  LoadingState,
  spacing,
  Text,
  useIsTablet,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import type { ShareOptions } from '../../documents/export/shareOptions';
import { useServices } from '../../services/AppServices';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { describeCloudError } from '../../ui/errorMessages/cloudMessages';
import { DriveListing } from './DriveListing';
import { TransferRow } from './TransferRow';
import { UploadSheet } from './UploadSheet';
import { useCloudStore } from './useCloudStore';
import { useDriveListing } from './useDriveListing';

interface DriveFolderProps {
  readonly account: CloudAccount;
  /** Null is the drive's root. */
  readonly remoteFolderId: string | null;
  /** The destination of downloads. */
  readonly libraryFolderId: string | null;
  /** A change reloads the listing. */
  readonly refreshCount: number;
  readonly onRefresh: () => void;
  readonly onOpenFolder: (folder: CloudEntry) => void;
}

function useLibraryFolderName(folderId: string | null): string {
  const { library } = useServices().storage;
  const loadPath = useCallback(
    async () => (folderId ? library.getFolderPath(folderId) : []),
    [library, folderId],
  );
  const folder = useAsyncValue(loadPath).value?.at(-1);
  return folder ? `“${folder.name}”` : 'your library';
}

/** Replaces the transfer list, which a phone cannot show beside a drive. */
const CurrentTransfer = observer(function CurrentTransfer(): ReactNode {
  const transfer = useCloudStore().queue.primaryTransfer;
  return transfer && <TransferRow transfer={transfer} />;
});

/** One remote folder, with its selection and its Download and Upload actions. */
export const DriveFolder = observer(function DriveFolder({
  account,
  remoteFolderId,
  libraryFolderId,
  refreshCount,
  onRefresh,
  onOpenFolder,
}: DriveFolderProps): ReactNode {
  const { queue } = useCloudStore();
  const isTablet = useIsTablet();
  const { provider } = account;
  const { value: entries, error } = useDriveListing(account, remoteFolderId, refreshCount);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const [isUploadVisible, setUploadVisible] = useState(false);
  const destinationName = useLibraryFolderName(libraryFolderId);
  const selectedFiles =
    entries?.filter(({ kind, id }) => kind === 'pdf' && selectedIds.includes(id)) ?? [];

  const handleEntryPress = (entry: CloudEntry): void => {
    if (entry.kind === 'folder') return onOpenFolder(entry);
    setSelectedIds((ids) =>
      ids.includes(entry.id) ? ids.filter((id) => id !== entry.id) : [...ids, entry.id],
    );
  };

  const handleDownload = (): void => {
    queue.enqueueJobs(
      selectedFiles.map(({ id, name }) => ({
        direction: 'download',
        provider,
        name,
        remoteFileId: id,
        libraryFolderId,
      })),
    );
    setSelectedIds([]);
  };

  const handleUpload = ({ id, name }: Document, exportOptions: ShareOptions): void => {
    queue.enqueueJobs([
      { direction: 'upload', provider, name, documentId: id, exportOptions, remoteFolderId },
    ]);
    setUploadVisible(false);
  };

  return (
    <>
      <View style={styles.listing}>
        {entries && (
          <DriveListing
            entries={entries}
            selectedIds={selectedIds}
            onEntryPress={handleEntryPress}
          />
        )}
        {!entries && !error && <LoadingState label="Loading the folder" />}
        {error !== undefined && (
          <EmptyState
            icon="cloudOff"
            title="Couldn’t open the folder"
            message={describeCloudError(error, provider)}
          >
            <Button label="Try again" onPress={onRefresh} />
          </EmptyState>
        )}
      </View>
      {!isTablet && <CurrentTransfer />}
      <BarTextScope>
        <Text variant="caption" color="textMuted" numberOfLines={1} isCentered>
          {selectedFiles.length > 0
            ? `${formatCount(selectedFiles.length, 'PDF')} will be saved in ${destinationName}`
            : `Select PDFs to save in ${destinationName}`}
        </Text>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="upload"
            label="Upload here"
            isDisabled={!entries}
            style={styles.action}
            onPress={() => setUploadVisible(true)}
          />
          <Button
            icon="download"
            label="Download"
            isDisabled={selectedFiles.length === 0}
            style={styles.action}
            onPress={handleDownload}
          />
        </View>
      </BarTextScope>
      {isUploadVisible && (
        <UploadSheet
          driveName={account.displayName}
          initialFolderId={libraryFolderId}
          onUpload={handleUpload}
          onClose={() => setUploadVisible(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  listing: { flex: 1 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  action: { flex: 1, maxWidth: 220, paddingHorizontal: spacing.xs },
});
