import { usePreventRemove } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../domain/geometry/geometry';
import {
  hasChanges,
  redoEdit,
  rotateSelection,
  selectPages,
  undoEdit,
} from '../../domain/pages/pageDraft';
import {
  BarTextScope,
  Button,
  formatCount,
  IconButton,
  MenuButton,
  navigateBack,
  showChoiceDialog,
  spacing,
  Text,
  TopBar,
  useBackHandler,
  useScreenMargin,
  useTheme,
} from '../../ui';
import { useShortcut } from '../../editor/useShortcut';
import { useServices } from '../../services/AppServices';
import { PageGrid } from './grid/PageGrid';
import {
  deleteSelectedPages,
  promptForScrollTarget,
  saveChanges,
  selectPageRanges,
} from './organiserCommands';
import type { OrganiserStore } from './state/OrganiserStore';
import { OrganiserToolbar } from './OrganiserToolbar';

interface StoreProps {
  readonly store: OrganiserStore;
}

/** Resolves to whether the screen may close. */
async function confirmClose(store: OrganiserStore): Promise<boolean> {
  const choice = await showChoiceDialog({
    title: 'Save your changes?',
    message: 'The document stays as it was unless you save.',
    choices: [
      { value: 'discard', label: 'Discard', variant: 'danger' },
      { value: 'save', label: 'Save' },
    ],
  });
  return choice === 'save' ? saveChanges(store) : choice === 'discard';
}

const SelectionBar = observer(function SelectionBar({ store }: StoreProps): ReactNode {
  const { pages, selectedKeys } = store.draft;
  const isAllSelected = selectedKeys.size === pages.length;
  const margin = useScreenMargin();
  const setSelection = (indexes: Iterable<number>): void =>
    store.updateDraft((draft) => selectPages(draft, indexes));
  return (
    <View style={[styles.selectionBar, { paddingLeft: margin, paddingRight: margin - spacing.md }]}>
      <BarTextScope>
        <Text variant="label" color="textMuted" aria-live="polite" style={styles.fill}>
          {selectedKeys.size > 0
            ? `${selectedKeys.size.toLocaleString()} selected`
            : formatCount(pages.length, 'page')}
        </Text>
        {selectedKeys.size > 0 && (
          <Button variant="plain" label="Deselect" onPress={() => setSelection([])} />
        )}
        <Button
          variant="plain"
          label="Select all"
          isDisabled={isAllSelected}
          onPress={() => setSelection(pages.keys())}
        />
      </BarTextScope>
    </View>
  );
});

export const OrganiserView = observer(function OrganiserView({ store }: StoreProps): ReactNode {
  const { draft } = store;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const { pdfEngine } = useServices();
  // The writer worker terminates when idle, so each change of the draft resets its timeout.
  useEffect(() => {
    if (store.session) pdfEngine.prepareWriter();
  }, [pdfEngine, store, draft]);
  const closeIfAllowed = async (
    isAllowed: Promise<boolean>,
    closeScreen: () => void,
  ): Promise<void> => {
    if (!(await isAllowed)) return;
    setIsClosing(true);
    closeScreen();
  };
  const disablePrevention = usePreventRemove(hasChanges(draft) && !isClosing, ({ repeat }) => {
    if (!store.isWriting) void closeIfAllowed(confirmClose(store), repeat);
  });
  const handleSave = (): void =>
    void closeIfAllowed(saveChanges(store), () => {
      disablePrevention();
      navigateBack();
    });
  const handleUndo = (): void => store.updateDraft(undoEdit);
  const handleRedo = (): void => store.updateDraft(redoEdit);
  useShortcut('undo', handleUndo);
  useShortcut('redo', handleRedo);
  useShortcut('delete', () => deleteSelectedPages(store), draft.selectedKeys.size > 0);
  useBackHandler(draft.selectedKeys.size > 0, () =>
    store.updateDraft((current) => selectPages(current, [])),
  );

  return (
    <>
      <TopBar title="Pages" subtitle={store.document.name}>
        <IconButton
          icon="undo"
          label="Undo"
          isDisabled={draft.undoStack.length === 0}
          onPress={handleUndo}
        />
        <IconButton
          icon="redo"
          label="Redo"
          isDisabled={draft.redoStack.length === 0}
          onPress={handleRedo}
        />
        <MenuButton
          items={[
            {
              label: 'Go to page',
              icon: 'arrowRight',
              onPress: () => void promptForScrollTarget(store),
            },
            {
              label: 'Select by number',
              icon: 'selectAll',
              onPress: () => void selectPageRanges(store),
            },
            {
              label: 'Rotate left',
              icon: 'rotateLeft',
              isDisabled: draft.selectedKeys.size === 0,
              onPress: () => store.updateDraft((current) => rotateSelection(current, -90)),
            },
          ]}
        />
        <Button
          label="Save"
          isDisabled={store.isWriting || isClosing}
          style={styles.saveButton}
          onPress={handleSave}
        />
      </TopBar>
      <SelectionBar store={store} />
      <View style={styles.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {viewport && viewport.width > 0 && <PageGrid store={store} viewport={viewport} />}
      </View>
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <OrganiserToolbar store={store} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  saveButton: { marginRight: spacing.sm },
  selectionBar: { flexDirection: 'row', alignItems: 'center' },
});
