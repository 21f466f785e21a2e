import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Editor } from '../../editor/Editor';
import { findTopBar } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { usePane } from '../../editor/usePane';
import { usePositionSaving } from '../../editor/usePositionSaving';
import { useShortcut } from '../../editor/useShortcut';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { hasTopBarControls } from '../../features/audio/recording/RecordingControls';
import type { Pane } from './state/Pane';
import { canSplitWindow } from './state/splitWindow';
import { useWorkspaceLifecycle } from './state/WorkspaceLifecycle';
import type { WorkspaceStore } from './state/WorkspaceStore';
import { useBarToggleFeature } from './useBarToggleFeature';
import { useFeatures } from './useFeatures';
import { useReaderContext } from './useReaderContext';

interface PaneFeaturesProps {
  readonly store: WorkspaceStore;
  readonly pane: Pane;
}

/** Back and Escape exit the most recently entered of these modes. */
function useModeBackHandlers({ editor, textSelection }: ReaderContext): void {
  const { tools, pdf } = editor;
  const hasSelection = computed(() => textSelection.activeSelection !== null).get();
  const hasTool = pdf !== null && !tools.isReading;
  usePaneBackHandler(hasTool, () => tools.selectTool(tools.read));
  usePaneBackHandler(hasSelection, () => textSelection.clearSelection());
}

const DocumentFeatures = observer(function DocumentFeatures({
  store,
  pane,
  editor,
}: PaneFeaturesProps & { readonly editor: Editor }): null {
  const key = useId();
  const isReady = editor.session.state.status === 'ready';
  const target = usePane().isActive && isReady ? store.target : null;
  const reader = useReaderContext(editor, store);
  usePositionSaving(editor);
  useModeBackHandlers(reader);
  useShortcut('undo', () => editor.undo());
  useShortcut('redo', () => editor.redo());
  useEffect(() => () => editor.tools.releaseFeatureTool(), [editor]);
  const features = useFeatures(reader, target);
  const isPhone = !canSplitWindow(useWindowDimensions());
  const needsBars = store.tabs.isSplit || findTopBar(features) !== undefined || hasTopBarControls();
  const barToggle = useBarToggleFeature(reader, store, isPhone && !needsBars);
  useLayoutEffect(() => {
    if (target) store.clearTarget();
  }, [store, target]);
  useLayoutEffect(() =>
    pane.setView(isReady ? { key, reader, features: [...features, barToggle] } : null),
  );
  useLayoutEffect(() => () => pane.setView(null), [pane]);
  return null;
});

/**
 * Runs the feature hooks of the pane's document, and stores their result in `pane.view`. The bars
 * and the canvas render that result elsewhere, so they stay mounted when the document changes.
 */
export const PaneFeatures = observer(function PaneFeatures(props: PaneFeaturesProps): ReactNode {
  if (!useWorkspaceLifecycle().isOpen) return null;
  const { editor, tab } = props.pane;
  if (!editor) return null;
  const { document, state, pdfSession } = editor.session;
  // The hooks, and so the active tool, outlast the moment in which a page edit replaces the file.
  const isReloading =
    state.status === 'loading' && pdfSession !== null && document.deletedAt === null;
  if (!tab?.readySession && !isReloading) return null;
  return <DocumentFeatures key={document.id} {...props} editor={editor} />;
});
