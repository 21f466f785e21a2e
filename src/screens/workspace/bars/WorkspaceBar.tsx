import { observer } from 'mobx-react-lite';
import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasBarCaptions } from '../../../editor/BarButton';
import { findTopBar } from '../../../editor/EditorFeature';
import { FeatureSlot } from '../../../editor/FeatureSlot';
import type { ReaderContext } from '../../../editor/reader/ReaderContext';
import { showGoToPageDialog } from '../../../features/navigator/showGoToPageDialog';
import { useServices } from '../../../services/AppServices';
import { IconButton, spacing, Text, TopBar, TOUCH_TARGET_SIZE_DP, Touchable } from '../../../ui';
import { canSplitWindow } from '../state/splitWindow';
import { useWorkspaceLifecycle } from '../state/WorkspaceLifecycle';
import type { WorkspaceStore } from '../state/WorkspaceStore';
import { formatCurrentPage } from '../tabs/documentTitle';
import { showRenameDialog } from '../tabs/showRenameDialog';
import { TabsButton } from '../tabs/TabsButton';
import { TabStrip } from '../tabs/TabStrip';
import { MoreButton } from './MoreButton';

const MIN_STRIP_WIDTH_DP = 820;
/** From this width, three tabs fit beside the actions. */
const MIN_SINGLE_ROW_WIDTH_DP = 1100;
const BLANK_TEXT = '\u00a0';

interface BarProps {
  readonly store: WorkspaceStore;
}

/** Separate, so that scrolling to another page renders none of the actions. */
const TitleBar = observer(function TitleBar({
  store,
  ...props
}: BarProps & Pick<ComponentProps<typeof TopBar>, 'onBack' | 'children'>): ReactNode {
  const { library } = useServices().storage;
  const reader = store.activePane.view?.reader;
  if (!reader) {
    const title = store.tabs.getDocument(store.tabs.activeDocumentId ?? '')?.name;
    // Blank text reserves its line, so that the canvas keeps its size.
    return <TopBar {...props} title={title} subtitle={BLANK_TEXT} />;
  }
  const { document } = reader.editor.session;
  const pageText = formatCurrentPage(reader.navigation);
  const label = `${document.name}, ${pageText}`;
  const titleAction =
    document.kind === 'pdf'
      ? { label, onPress: () => void showGoToPageDialog(reader.navigation) }
      : { label: `Rename ${label}`, onPress: () => showRenameDialog(library, document) };
  return <TopBar {...props} title={document.name} subtitle={pageText} titleAction={titleAction} />;
});

const PageButton = observer(function PageButton({
  reader: { editor, navigation },
}: {
  readonly reader: ReaderContext;
}): ReactNode {
  const pageText = formatCurrentPage(navigation);
  return (
    <Touchable
      aria-label={`${editor.session.document.name}, ${pageText}`}
      onPress={() => void showGoToPageDialog(navigation)}
      style={styles.pageButton}
    >
      <Text variant="caption" color="textMuted" isTabular numberOfLines={1}>
        {pageText}
      </Text>
    </Touchable>
  );
});

/** Back, the tabs, and the title and actions of the active pane's document. */
export const WorkspaceBar = observer(function WorkspaceBar({ store }: BarProps): ReactNode {
  const windowSize = useWindowDimensions();
  const { navigateBack } = useWorkspaceLifecycle();
  const hasCaptions = useHasBarCaptions();
  const { isSplit } = store.tabs;
  const { view } = store.activePane;
  const hasStrip = windowSize.width >= MIN_STRIP_WIDTH_DP;
  // In a split view, it replaces the pane's header instead.
  const topBar = !isSplit && findTopBar(view?.features);
  if (topBar) return <Fragment key={view?.key}>{topBar}</Fragment>;

  const actions = (
    <>
      {view && <FeatureSlot key={view.key} features={view.features} slot="barActions" />}
      {!hasStrip && store.tabs.panes.length > 0 && <TabsButton store={store} hasStrip={false} />}
      {view && <MoreButton store={store} features={view.features} />}
    </>
  );
  if (!hasStrip)
    return (
      <TitleBar store={store} onBack={navigateBack}>
        {actions}
      </TitleBar>
    );
  const isSingleRow =
    isSplit || windowSize.width >= MIN_SINGLE_ROW_WIDTH_DP || !canSplitWindow(windowSize);
  return (
    <>
      <View
        style={[
          styles.row,
          isSingleRow && styles.singleRow,
          isSingleRow && hasCaptions && styles.captionedRow,
        ]}
      >
        <IconButton icon="arrowLeft" label="Back" onPress={navigateBack} />
        <TabStrip store={store} />
        <TabsButton store={store} hasStrip />
        {isSingleRow && !isSplit && view && <PageButton reader={view.reader} />}
        {isSingleRow && actions}
      </View>
      {!isSingleRow && (
        <TitleBar store={store} onBack={null}>
          {actions}
        </TitleBar>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  singleRow: { paddingVertical: spacing.xs },
  // The height with the document's actions, which the row has before they are mounted.
  captionedRow: { minHeight: 56 },
  pageButton: {
    minHeight: TOUCH_TARGET_SIZE_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
