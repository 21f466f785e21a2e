import { Observer, observer } from 'mobx-react-lite';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../domain/geometry/geometry';
import type { AppLifecycle } from '../../platform/system';
import { useTheme } from '../../ui';
import { CLIPPED_OVERFLOW } from '../../ui/theme/theme';
import { darkColors } from '../../ui/theme/tokens';
import type { CanvasController } from './CanvasController';
import { CanvasGestureDetector } from '../../canvas/input/CanvasGestureDetector';
import { SceneCanvas } from '../../canvas/scene/SceneCanvas';
import { readCamera } from '../../canvas/viewport/sharedCamera';
import type { Viewport } from '../../canvas/viewport/Viewport';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import type { InputHandler } from '../tools/InputHandler';

export interface VerticalInsets {
  readonly top: number;
  readonly bottom: number;
}

export const ZERO_INSETS: VerticalInsets = { top: 0, bottom: 0 };

interface DocumentCanvasProps {
  /** The caller starts it. It can be replaced, or be null, at no cost of a graphics context. */
  readonly controller: CanvasController | null;
  readonly handlers: readonly InputHandler[];
  readonly overlays?: readonly PageOverlay[];
  readonly lifecycle: AppLifecycle;
  readonly isNightMode?: boolean;
  /** How far drawing and input extend beyond the viewport. Only the part within `padding` shows. */
  readonly overscan?: VerticalInsets;
  /** Between the canvas's edges and the viewport. Hiding a bar adds its height, so no page moves. */
  readonly padding?: VerticalInsets;
  /** Rendered within the input area, at the viewport's position. */
  readonly pageFrames?: ReactNode;
  readonly onStylusDown?: () => void;
  /** Positioned absolutely over the viewport. */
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
  ...props
}: {
  readonly controller: CanvasController | null;
  readonly isNightMode: boolean;
  readonly originYDp: number;
}): ReactNode {
  if (!controller?.viewport.isMeasured) return <SceneCanvas {...props} content={null} />;
  const { key, editor, scene, viewport, overlays, inputContext } = controller;
  const { tools, selection } = editor;
  const content = {
    ...{ key, scene, viewport, overlays },
    ink: inputContext.ink,
    // A selection can be dragged over other pages.
    topPageId: selection.items.at(0)?.pageId,
    activeInkType: tools.activeInkType,
  };
  return <SceneCanvas {...props} content={content} />;
});

/**
 * Fills its parent, and keeps its greatest height until the width changes. A bar or a keyboard then
 * only clips the surfaces, which a resize would allocate and draw again.
 */
function SurfaceFrame({ children }: { readonly children: ReactNode }): ReactNode {
  const [maxSize, setMaxSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      style={styles.surfaceFrame}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width !== maxSize.width || layout.height > maxSize.height) setMaxSize(layout);
      }}
    >
      <View style={[styles.fill, { minHeight: maxSize.height }]}>{children}</View>
    </View>
  );
}

/** It is mounted once for each `controller`. */
function InputArea({
  controller: { viewport, inputContext },
  originYDp,
  children,
}: {
  readonly controller: CanvasController;
  readonly originYDp: number;
  readonly children: ReactNode;
}): ReactNode {
  useCameraSync(viewport);
  return (
    <CanvasGestureDetector context={inputContext} originYDp={originYDp}>
      <View
        collapsable={false}
        style={styles.fill}
        // A browser follows a tap with mouse events, which would blur a field that the tap opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      >
        <View style={[styles.layer, { top: originYDp, bottom: 0 }]}>{children}</View>
      </View>
    </CanvasGestureDetector>
  );
}

const HandlerControls = observer(function HandlerControls({
  controller,
}: {
  readonly controller: CanvasController;
}): ReactNode {
  return [controller.editor.tools.activeTool, ...controller.handlers].map(
    (handler, index) =>
      handler.renderControls && (
        <Observer key={index}>{() => <>{handler.renderControls?.()}</>}</Observer>
      ),
  );
});

/** The scrolling, zooming column of pages that notebooks and PDFs share. */
export function DocumentCanvas({
  controller,
  handlers,
  overlays,
  lifecycle,
  isNightMode = false,
  overscan = ZERO_INSETS,
  padding = ZERO_INSETS,
  pageFrames,
  onStylusDown,
  children,
}: DocumentCanvasProps): ReactNode {
  const { colors } = useTheme();
  const viewport = controller?.viewport;
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  useLayoutEffect(
    () => controller?.setHandlers(handlers, overlays ?? []),
    [controller, handlers, overlays],
  );
  useLayoutEffect(() => controller?.setStylusListener(onStylusDown), [controller, onStylusDown]);
  // `onLayout` would delay the first tile requests by a frame.
  useLayoutEffect(() => {
    if (viewportRef.current) viewport?.setViewSize(viewportRef.current.getBoundingClientRect());
  }, [viewport]);
  useEffect(
    () => lifecycle.subscribe('memoryWarning', () => controller?.scene.releaseMemory()),
    [lifecycle, controller],
  );

  const surfaceInsets = {
    top: padding.top - overscan.top,
    bottom: padding.bottom - overscan.bottom,
  };
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: isNightMode ? darkColors.canvas : colors.canvas },
      ]}
    >
      <View style={[styles.layer, surfaceInsets]}>
        <SurfaceFrame>
          <EditorScene controller={controller} isNightMode={isNightMode} originYDp={overscan.top} />
        </SurfaceFrame>
        {controller && (
          <InputArea key={controller.key} controller={controller} originYDp={overscan.top}>
            {pageFrames}
          </InputArea>
        )}
      </View>
      <View
        key={controller?.key}
        ref={viewportRef}
        style={[styles.layer, styles.controls, padding]}
        onLayout={({ nativeEvent }) => viewport?.setViewSize(nativeEvent.layout)}
      >
        {controller && <HandlerControls controller={controller} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: CLIPPED_OVERFLOW },
  layer: { position: 'absolute', left: 0, right: 0 },
  surfaceFrame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  controls: { pointerEvents: 'box-none' },
  fill: { flex: 1 },
});
