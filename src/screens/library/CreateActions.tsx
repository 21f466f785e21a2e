import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  IconButton,
  showError,
  spacing,
  useIsTablet,
  useIsTextLarge,
  type IconName,
} from '../../ui';
import { runImport, type ImportFailure } from '../../features/import/runImport';
import { createNotebook } from '../../documents/notebooks/createNotebook';
import { useServices } from '../../services/AppServices';
import { promptForNewFolder } from './entryPrompts';
import { openDocument } from '../../features/routing/documentRoutes';
import { openScan } from '../../features/routing/scanRoute';

/** In a narrower window, the four buttons fit in one row only without the icons of the long two. */
const MIN_ICON_WINDOW_WIDTH_DP = 385;
/** In a narrower one, that label would push a tablet's buttons below the search field. */
const MIN_SCAN_LABEL_WINDOW_WIDTH_DP = 900;

interface CreateActionsProps {
  readonly folderId: string | null;
  /** Receives null when every file was imported. */
  readonly onImportFinished: (failure: ImportFailure | null) => void;
}

export function CreateActions({ folderId, onImportFinished }: CreateActionsProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  // With large text, a phone's row has space for only one label.
  const hasOneLabel = useIsTextLarge() && !isTablet;
  const hasIcons = width >= MIN_ICON_WINDOW_WIDTH_DP && !hasOneLabel;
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
    const { failure } = await runImport(services, files, folderId, openDocument);
    onImportFinished(failure);
  }

  const importButton = {
    icon: 'import',
    label: 'Import',
    onPress: () => void importPickedFiles().catch(showError),
  } as const;
  const renderMinorButton = (
    hasLabel: boolean,
    props: { icon: IconName; label: string; onPress: () => void },
  ): ReactNode =>
    hasLabel ? (
      <Button variant="secondary" {...props} />
    ) : (
      <IconButton color="accent" style={styles.iconButton} {...props} />
    );
  return (
    <View style={[styles.row, !isTablet && styles.dock]}>
      <BarTextScope>
        {renderMinorButton(isTablet, {
          icon: 'folderAdd',
          label: 'New folder',
          onPress: () => void promptForNewFolder(storage, folderId),
        })}
        {renderMinorButton(width >= MIN_SCAN_LABEL_WINDOW_WIDTH_DP, {
          icon: 'camera',
          label: 'Scan',
          onPress: () => openScan(folderId),
        })}
        {hasOneLabel ? (
          renderMinorButton(false, importButton)
        ) : (
          <Button
            variant="secondary"
            {...importButton}
            icon={hasIcons ? importButton.icon : undefined}
            style={!isTablet && styles.dockButton}
          />
        )}
        <Button
          icon={hasIcons ? 'notebook' : undefined}
          label="New notebook"
          onPress={() => void openNewNotebook()}
          style={!isTablet && styles.dockButton}
        />
      </BarTextScope>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dock: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dockButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  iconButton: { backgroundColor: colors.accentSoft },
}));
