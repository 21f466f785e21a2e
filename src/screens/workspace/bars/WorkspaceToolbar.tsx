import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Toolbar } from '../../../editor/body/Toolbar';
import type { Tool, ToolbarTool } from '../../../editor/tools/Tool';
import { spacing, TOUCH_TARGET_SIZE_DP } from '../../../ui';
import type { DocumentView } from '../state/Pane';
import type { WorkspaceStore } from '../state/WorkspaceStore';

/** Reserved while a document opens, so that the canvas keeps its size. */
const TOOLBAR_HEIGHT_DP = TOUCH_TARGET_SIZE_DP + spacing.sm;

function listWritingTools({ reader, features }: DocumentView): ToolbarTool[] {
  const { pen, marker, eraser } = reader.editor.tools;
  return [pen, marker, eraser, ...features.flatMap(({ toolbarTools }) => toolbarTools ?? [])];
}

function findWritingTool(view: DocumentView, tool: Tool): ToolbarTool | undefined {
  return listWritingTools(view).find((candidate) => candidate === tool);
}

function getInactiveView({ panes, activePane }: WorkspaceStore): DocumentView | null {
  return panes.find((pane) => pane !== activePane)?.view ?? null;
}

/** Selects the view's own instance of another pane's `tool`, or else its initial tool. */
function selectEquivalentTool(view: DocumentView, tool: ToolbarTool): void {
  const { tools, pdf } = view.reader.editor;
  const equivalent = listWritingTools(view).find(
    ({ button }) => button.label === tool.button.label,
  );
  tools.selectTool(equivalent ?? (pdf ? tools.read : tools.pen));
}

/** While both panes have a writing tool, it is the one that the toolbar shows. */
function useSharedTool(store: WorkspaceStore): void {
  useEffect(
    () =>
      reaction(
        () => {
          const { view } = store.activePane;
          return view && findWritingTool(view, view.reader.editor.tools.activeTool);
        },
        (tool) => {
          const view = getInactiveView(store);
          if (tool && view && findWritingTool(view, view.reader.editor.tools.activeTool))
            selectEquivalentTool(view, tool);
        },
      ),
    [store],
  );
}

/** The active pane's toolbar. A tool that is pressed applies to both panes. */
export const WorkspaceToolbar = observer(function WorkspaceToolbar({
  store,
}: {
  readonly store: WorkspaceStore;
}): ReactNode {
  const { view } = store.activePane;
  const [widthDp, setWidthDp] = useState(useWindowDimensions().width);
  useSharedTool(store);
  const isHidden = view?.features.some(({ isToolbarHidden }) => isToolbarHidden);
  // The other pane would move if its height depended on which one is active.
  if (isHidden && !store.tabs.isSplit) return null;
  return (
    <View
      style={{ minHeight: TOOLBAR_HEIGHT_DP }}
      // A hidden toolbar has a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidthDp(layout.width)}
    >
      {view && !isHidden && (
        <Toolbar
          editor={view.reader.editor}
          features={view.features}
          widthDp={widthDp}
          onToolPress={(tool) => {
            const inactiveView = getInactiveView(store);
            if (inactiveView) selectEquivalentTool(inactiveView, tool);
          }}
        />
      )}
    </View>
  );
});
