import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Document } from '../../domain/entities';
import { getMergedName } from '../../domain/pages/buildPlans';
import {
  Banner,
  Button,
  createThemedStyles,
  Icon,
  ListRow,
  runWithProgress,
  Sheet,
  showError,
  showToast,
  spacing,
  Text,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import { mergeDocuments, type DocumentPair } from '../../documents/pagePlans/mergeDocuments';
import { formatDocumentSize } from '../../features/libraryEntries/formatEntry';

interface MergeSheetProps {
  /** In selection order. */
  readonly documents: DocumentPair;
  readonly onClose: () => void;
  /** Called after `onClose`. */
  readonly onMerged: (document: Document) => void;
}

function DocumentRow({
  document,
  position,
}: {
  readonly document: Document;
  readonly position: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      testID="merge-item"
      style={styles.row}
      title={document.name}
      subtitle={formatDocumentSize(document)}
      leading={
        <Text variant="title" color="accent" isCentered style={styles.position}>
          {position}
        </Text>
      }
      trailing={document.encrypted && <Icon name="lock" color="textMuted" />}
    />
  );
}

export function MergeSheet({ documents, onClose, onMerged }: MergeSheetProps): ReactNode {
  const services = useServices();
  const styles = useStyles();
  const [pair, setPair] = useState(documents);
  const [isMerging, setIsMerging] = useState(false);
  useEffect(() => services.pdfEngine.prepareWriter(), [services]);
  const protectedDocument = pair.find((document) => document.encrypted);
  const passwordNotice =
    protectedDocument && `The merged PDF opens with the password of “${protectedDocument.name}”.`;

  const handleMerge = async (): Promise<void> => {
    setIsMerging(true);
    try {
      const mergedDocument = await runWithProgress('Merging', (options) =>
        mergeDocuments(services, pair, options),
      );
      const folderName = await services.storage.library.getFolderName(mergedDocument.folderId);
      showToast(`Created “${mergedDocument.name}” in ${folderName}.`);
      onClose();
      onMerged(mergedDocument);
    } catch (error) {
      showError(error, 'Couldn’t merge');
      setIsMerging(false);
    }
  };

  return (
    <Sheet
      isVisible
      title="Merge PDFs"
      onClose={onClose}
      footer={
        <Button
          testID="dialog-confirm"
          label="Merge"
          icon="merge"
          isBusy={isMerging}
          onPress={() => void handleMerge()}
        />
      }
    >
      <View style={styles.content}>
        {pair.map((document, index) => (
          <DocumentRow key={document.id} document={document} position={index + 1} />
        ))}
        <Button
          variant="plain"
          icon="sort"
          label="Swap order"
          isDisabled={isMerging}
          onPress={() => setPair([pair[1], pair[0]])}
        />
        {passwordNotice && <Banner message={passwordNotice} />}
        <Text variant="caption" color="textMuted" isCentered>
          {`Creates “${getMergedName(...pair)}” with your notes and bookmarks. Both originals stay as they are.`}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm },
  row: { backgroundColor: colors.background },
  position: { minWidth: spacing.xl },
}));
