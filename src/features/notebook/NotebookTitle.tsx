import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Editor } from '../../canvas/Editor';
import {
  describeError,
  showTextDialog,
  spacing,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
} from '../../ui';
import { useServices } from '../shell/ServicesContext';

interface NotebookTitleProps {
  readonly editor: Editor;
  readonly name: string;
  readonly onRename: (name: string) => void;
}

export const NotebookTitle = observer(function NotebookTitle({
  editor,
  name,
  onRename,
}: NotebookTitleProps): ReactNode {
  const { storage } = useServices();
  const { model, viewport } = editor;
  const submitName = async (newName: string): Promise<string | null> => {
    try {
      onRename(
        await storage.library.renameEntry({ type: 'document', id: model.documentId }, newName),
      );
      return null;
    } catch (error) {
      return describeError(error);
    }
  };
  const showRenameDialog = (): void =>
    void showTextDialog({
      title: 'Rename notebook',
      label: 'Name',
      initialValue: name,
      confirmLabel: 'Rename',
      onSubmit: submitName,
    });
  return (
    <Touchable
      testID="notebook-title"
      aria-label={`Rename ${name}`}
      onPress={showRenameDialog}
      style={styles.title}
    >
      <Text variant="barTitle" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted" isTabular numberOfLines={1}>
        {`${viewport.currentPageIndex + 1} of ${model.pages.length}`}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
