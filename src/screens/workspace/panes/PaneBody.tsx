import { observer } from 'mobx-react-lite';
import { Fragment, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { PageFrames } from '../../../canvas/PageFrames';
import { PageScrubber } from '../../../canvas/PageScrubber';
import { clampValue } from '../../../domain/geometry/geometry';
import type { CanvasController } from '../../../editor/body/CanvasController';
import { DocumentCanvas, type VerticalInsets } from '../../../editor/body/DocumentCanvas';
import { useEdgeExclusion } from '../../../editor/body/useEdgeExclusion';
import { FeatureSlot } from '../../../editor/FeatureSlot';
import { SaveFailureBanner } from '../../../editor/SaveFailureBanner';
import { useServices } from '../../../services/AppServices';
import { createThemedStyles, shadows, spacing, useIsScreenFocused } from '../../../ui';
import { useWorkspaceLifecycle } from '../state/WorkspaceLifecycle';
import type { PaneProps } from './PaneProvider';
import { PaneStatus } from './PaneStatus';

const ZOOM_PER_WHEEL_DP = 0.005;

/** See `DocumentCanvas`. */
export interface CanvasInsets {
  readonly overscan: VerticalInsets;
  readonly padding: VerticalInsets;
}

/** Separate, so that revealing the workspace does not render the pane again. */
const PanePageFrames = observer(function PanePageFrames({
  controller: { editor, viewport, scene },
}: {
  readonly controller: CanvasController;
}): ReactNode {
  const { isShown } = useWorkspaceLifecycle();
  const { isErasing } = editor.tools.eraser;
  return isShown && <PageFrames model={editor.model} {...{ viewport, scene, isErasing }} />;
});

/** A pane's canvas, which is never mounted again, within the slots of its document's features. */
export const PaneBody = observer(function PaneBody({
  store,
  pane,
  overscan,
  padding,
}: PaneProps & CanvasInsets): ReactNode {
  const styles = useStyles();
  const { lifecycle, desktopInput } = useServices();
  const { view } = pane;
  const features = view?.features ?? [];
  const workspace = useWorkspaceLifecycle();
  const controller = workspace.getCanvasController(pane);
  const editor = controller?.editor;
  const viewport = editor?.viewport;
  const isReflowed = viewport?.isReflowed;
  const canvasRef = useRef<ComponentRef<typeof View>>(null);
  // The canvas takes input before the workspace is open.
  const isListening = useIsScreenFocused() || !workspace.isOpen;
  const handleTouchStart = useEdgeExclusion(editor?.tools);
  useEffect(() => {
    if (!canvasRef.current || !isListening || !viewport || isReflowed) return undefined;
    return desktopInput?.subscribeToWheel(canvasRef.current, ({ position, delta, isZooming }) => {
      if (!isZooming) return viewport.scrollBy(delta);
      const scale = Math.exp(clampValue(-delta.y * ZOOM_PER_WHEEL_DP, -2, 2));
      viewport.zoomBy(scale, { x: position.x, y: position.y - padding.top });
    });
  }, [desktopInput, isListening, viewport, isReflowed, padding.top]);

  const renderSlot = (slot: 'header' | 'sidePanel' | 'footer'): ReactNode => (
    <FeatureSlot key={`${slot}/${view?.key}`} features={features} slot={slot} />
  );
  return (
    <View style={styles.fill}>
      {renderSlot('header')}
      <View style={styles.row}>
        {renderSlot('sidePanel')}
        <View
          ref={canvasRef}
          style={styles.fill}
          onLayout={({ nativeEvent }) => pane.setCanvasSize(nativeEvent.layout)}
          onTouchStart={handleTouchStart}
        >
          <DocumentCanvas
            {...{ controller, lifecycle, overscan, padding }}
            handlers={features.flatMap(({ handlers }) => handlers ?? [])}
            overlays={features.flatMap(({ overlays }) => overlays ?? [])}
            onStylusDown={() => store.tabs.activatePane(pane.key)}
            isNightMode={editor?.isNightMode}
            pageFrames={controller && <PanePageFrames controller={controller} />}
          >
            {view && (
              <Fragment key={view.key}>
                <PageScrubber
                  viewport={view.reader.editor.viewport}
                  getPageLabel={(pageIndex) => view.reader.navigation.getPageLabel(pageIndex)}
                  onJump={(origin) => view.reader.navigation.recordJump(origin)}
                />
                <FeatureSlot features={features} slot="canvasControls" />
                <SaveFailureBanner style={styles.banner} />
              </Fragment>
            )}
          </DocumentCanvas>
          {!view && !controller && (
            <View style={styles.status}>
              {workspace.hasCanvas && pane.tab && <PaneStatus tab={pane.tab} />}
            </View>
          )}
        </View>
      </View>
      {renderSlot('footer')}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  status: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  // Floats, so that the page does not move under the pen.
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    margin: spacing.sm,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
