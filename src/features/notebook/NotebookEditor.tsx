import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, MenuButton, navigateBack, spacing, useIsTablet } from '../../ui';
import { EditorBody } from '../editor/EditorBody';
import { FeatureSlot } from '../editor/FeatureSlot';
import { useEditor } from '../editor/useEditor';
import { useSharedFeatures } from '../editor/useSharedFeatures';
import type { StoredDocument } from '../editor/useStoredDocument';
import { NotebookTitle } from './NotebookTitle';
import { useNotebookActions } from './useNotebookActions';

export const NotebookEditor = observer(function NotebookEditor({
  stored,
}: {
  stored: StoredDocument;
}): ReactNode {
  const isTablet = useIsTablet();
  const editor = useEditor(stored, null);
  const [name, setName] = useState(stored.document.name);
  const notebook = { ...stored.document, name };
  const sharedFeatures = useSharedFeatures(editor, notebook);
  const features = [useNotebookActions(editor, notebook, !isTablet), ...sharedFeatures];
  return (
    <>
      <View style={[styles.bar, isTablet && styles.tabletBar]}>
        <IconButton icon="arrowLeft" label="Back" onPress={navigateBack} />
        <NotebookTitle editor={editor} name={name} onRename={setName} />
        <FeatureSlot features={features} slot="barActions" />
        <MenuButton items={features.flatMap(({ menuItems }) => menuItems ?? [])} />
      </View>
      <EditorBody editor={editor} features={features} />
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  tabletBar: { minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.md },
});
