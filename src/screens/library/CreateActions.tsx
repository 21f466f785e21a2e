import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, IconButton, showError, spacing, useIsTablet } from '../../ui';
import { runImport } from '../../features/import/runImport';
import { createNotebook } from '../../documents/notebooks/createNotebook';
import { useServices } from '../../services/AppServices';
import { promptForNewFolder } from './entryPrompts';
import { openDocument } from '../../features/routing/documentRoutes';

interface CreateActionsProps {
  readonly folderId: string | null;
  /** Receives null when every file was imported. */
  readonly onImportFinished: (failureMessage: string | null) => void;
}

export function CreateActions({ folderId, onImportFinished }: CreateActionsProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const services = useServices();
  const { storage, filePicker } = services;
  const [isCreating, setIsCreating] = useState(false);

  async function openNewNotebook(): Promise<void> {
    if (isCreating) return;
    setIsCreating(true);
    try {
      openDocument(await createNotebook(storage, 'Notebook', folderId));
    } catch (error) {
      showError(error, 'Couldn’t create a notebook');
    } finally {
      setIsCreating(false);
    }
  }

  async function importPickedFiles(): Promise<void> {
    const files = await filePicker.pickDocuments();
    const { failureMessage } = await runImport(services, files, folderId, openDocument);
    onImportFinished(failureMessage);
  }

  const folderProps = {
    icon: 'folderAdd',
    label: 'New folder',
    onPress: () => void promptForNewFolder(storage, folderId),
  } as const;
  return (
    <View style={[styles.row, !isTablet && styles.dock]}>
      {isTablet ? (
        <Button variant="secondary" {...folderProps} />
      ) : (
        <IconButton color="accent" style={styles.folderButton} {...folderProps} />
      )}
      <Button
        variant="secondary"
        icon="import"
        label="Import"
        onPress={() => void importPickedFiles().catch(showError)}
        style={!isTablet && styles.dockButton}
      />
      <Button
        icon="notebook"
        label="New notebook"
        onPress={() => void openNewNotebook()}
        style={!isTablet && styles.dockButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dock: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dockButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  folderButton: { backgroundColor: colors.accentSoft },
}));
