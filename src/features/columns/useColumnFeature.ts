import { reaction } from 'mobx';
import { useEffect, useMemo } from 'react';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import { ColumnNavigator } from './ColumnNavigator';

const EDGE_WIDTH_FRACTION = 0.18;
const MAX_EDGE_WIDTH_DP = 120;

function createColumnHandler(
  { editor, reportError }: ReaderContext,
  columns: ColumnNavigator,
): InputHandler {
  return {
    priority: INPUT_PRIORITY.columns,
    handleTap({ screenPoint: { x }, pointerType }) {
      const { width } = editor.viewport.screenRect;
      const isAtEdge =
        Math.min(x, width - x) < Math.min(MAX_EDGE_WIDTH_DP, EDGE_WIDTH_FRACTION * width);
      const isStep =
        isAtEdge && pointerType === 'touch' && editor.tools.isReading && columns.hasActiveColumn;
      if (isStep) columns.queueStep(x > width / 2 ? 1 : -1).catch(reportError);
      return isStep;
    },
    handleDoubleTap(pointer) {
      // A page that cannot be analysed shows its own error, and is zoomed like any other.
      columns.toggleFit(pointer).catch(() => editor.viewport.toggleZoom(pointer.screenPoint));
      return true;
    },
  };
}

/** A double tap fits a column. While one is fitted, a tap at either side of the view takes a step. */
export function useColumnFeature(reader: ReaderContext): EditorFeature {
  const { editor, structureSource } = reader;
  const { viewport } = editor;
  const columns = useMemo(
    () => new ColumnNavigator(viewport, structureSource),
    [viewport, structureSource],
  );
  useEffect(
    () =>
      reaction(
        () => editor.hasDrawnView && viewport.idleCamera,
        (camera) => camera && void Promise.allSettled([columns.updateActiveColumn()]),
        { fireImmediately: true },
      ),
    [columns, editor, viewport],
  );
  return useMemo(
    () => ({ appliesTo: 'pdf', handlers: [createColumnHandler(reader, columns)] }),
    [reader, columns],
  );
}
