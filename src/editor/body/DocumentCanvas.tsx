import { Observer, observer } from 'mobx-react-lite';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { AppLifecycle } from '../../platform/system';
import { useTheme } from '../../ui';
import { CLIPPED_OVERFLOW } from '../../ui/theme/theme';
import { darkColors } from '../../ui/theme/tokens';
import { CanvasController } from './CanvasController';
import type { Editor } from '../Editor';
import { CanvasGestureDetector } from '../../canvas/input/CanvasGestureDetector';
import { PageFrames } from '../../canvas/PageFrames';
import { SceneCanvas } from '../../canvas/scene/SceneCanvas';
import { readCamera } from '../../canvas/viewport/sharedCamera';
import type { Viewport } from '../../canvas/viewport/Viewport';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import type { InputHandler } from '../tools/InputHandler';

interface DocumentCanvasProps {
  readonly editor: Editor;
  /** A second view of the document has its own viewport, and no page elements. */
  readonly viewport?: Viewport;
  readonly handlers: readonly InputHandler[];
  readonly overlays?: readonly PageOverlay[];
  readonly lifecycle: AppLifecycle;
  readonly isNightMode?: boolean;
  readonly onStylusDown?: () => void;
  /** Positioned absolutely over the canvas. */
  readonly children?: ReactNode;
}

function useCameraSync(viewport: Viewport): void {
  const sharedCamera = viewport.sharedCamera;
  const { handleCameraChange } = viewport;
  useAnimatedReaction(
    () => ({
      camera: readCamera(sharedCamera),
      isGestureActive: sharedCamera.isGestureActive.get(),
      jumpCount: sharedCamera.jumpCount.get(),
    }),
    ({ camera, isGestureActive, jumpCount }, previous) => {
      if (previous) scheduleOnRN(handleCameraChange, camera, isGestureActive, jumpCount);
    },
  );
}

/** Separate, so that a change of tool or selection does not render the gesture detector again. */
const EditorScene = observer(function EditorScene({
  controller,
  isNightMode,
}: {
  readonly controller: CanvasController;
  readonly isNightMode: boolean;
}): ReactNode {
  const { editor, scene, viewport, overlays, inputContext } = controller;
  const { tools, selection } = editor;
  return (
    <SceneCanvas
      {...{ scene, viewport, overlays, isNightMode }}
      ink={inputContext.ink}
      // A selection can be dragged over other pages.
      topPageId={selection.items.at(0)?.pageId}
      activeInkType={tools.isActive(tools.inkTool) ? tools.inkTool.style.tool : null}
    />
  );
});

/** The scrolling, zooming column of pages that notebooks and PDFs share. */
export const DocumentCanvas = observer(function DocumentCanvas({
  editor,
  viewport = editor.viewport,
  handlers,
  overlays,
  lifecycle,
  isNightMode = false,
  onStylusDown,
  children,
}: DocumentCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { model } = editor;
  const controller = useMemo(() => new CanvasController(editor, viewport), [editor, viewport]);
  const { scene, inputContext } = controller;
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  useCameraSync(viewport);
  useLayoutEffect(
    () => controller.setHandlers(handlers, overlays ?? []),
    [controller, handlers, overlays],
  );
  useLayoutEffect(() => controller.setStylusListener(onStylusDown), [controller, onStylusDown]);
  useLayoutEffect(() => controller.startReactions(), [controller]);
  // `onLayout` would delay the first tile requests by a frame.
  useLayoutEffect(() => {
    if (containerRef.current) viewport.setViewSize(containerRef.current.getBoundingClientRect());
  }, [viewport]);
  useEffect(
    () => lifecycle.subscribe('memoryWarning', () => scene.releaseMemory()),
    [lifecycle, scene],
  );

  return (
    <View
      ref={containerRef}
      style={[
        styles.container,
        { backgroundColor: isNightMode ? darkColors.canvas : colors.canvas },
      ]}
      onLayout={({ nativeEvent }) => viewport.setViewSize(nativeEvent.layout)}
    >
      {viewport.isMeasured && <EditorScene controller={controller} isNightMode={isNightMode} />}
      <CanvasGestureDetector context={inputContext}>
        <View
          collapsable={false}
          style={styles.inputArea}
          // A browser follows a tap with mouse events, which would blur a field that the tap opened.
          onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        >
          {viewport === editor.viewport && <PageFrames {...{ model, viewport, scene }} />}
        </View>
      </CanvasGestureDetector>
      <Observer>{() => <>{editor.tools.activeTool.renderControls?.()}</>}</Observer>
      {controller.handlers.map(
        (handler, index) =>
          handler.renderControls && (
            <Observer key={index}>{() => <>{handler.renderControls?.()}</>}</Observer>
          ),
      )}
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: CLIPPED_OVERFLOW },

  inputArea: { flex: 1 },
});
