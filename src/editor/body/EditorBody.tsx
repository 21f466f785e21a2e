import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DocumentCanvas } from './DocumentCanvas';
import type { Editor } from '../Editor';
import { PageScrubber } from '../../canvas/PageScrubber';
import { clampValue } from '../../domain/geometry/geometry';
import { shadows, spacing, useIsTablet } from '../../ui';
import { CLIPPED_OVERFLOW } from '../../ui/theme/theme';
import { useServices } from '../../services/AppServices';
import type { EditorFeature } from '../EditorFeature';
import { FeatureSlot } from '../FeatureSlot';
import { SaveFailureBanner } from '../SaveFailureBanner';
import { Toolbar } from './Toolbar';
import { useEdgeExclusion } from './useEdgeExclusion';
import { usePane } from '../usePane';
import { useShortcut } from '../useShortcut';

interface EditorBodyProps {
  readonly editor: Editor;
  readonly features: readonly EditorFeature[];
  readonly getPageLabel?: (pageIndex: number) => string;
}

const ZOOM_PER_WHEEL_DP = 0.005;

/** Everything below the top bar of a notebook or reader screen. */
export function EditorBody({ editor, features, getPageLabel }: EditorBodyProps): ReactNode {
  const { lifecycle, desktopInput } = useServices();
  const { activatePane } = usePane();
  const { viewport } = editor;
  const windowSize = useWindowDimensions();
  const [widthDp, setWidthDp] = useState(windowSize.width);
  const canvasRef = useRef<ComponentRef<typeof View>>(null);
  const isFocused = useIsFocused();
  const handleTouchStart = useEdgeExclusion(editor.tools);
  useEffect(() => () => editor.tools.releaseFeatureTool(), [editor]);
  useShortcut('undo', () => editor.undo());
  useShortcut('redo', () => editor.redo());
  useEffect(() => {
    if (!canvasRef.current || !isFocused) return undefined;
    return desktopInput?.subscribeToWheel(canvasRef.current, ({ position, delta, isZooming }) => {
      if (isZooming)
        viewport.zoomBy(Math.exp(clampValue(-delta.y * ZOOM_PER_WHEEL_DP, -2, 2)), position);
      else viewport.scrollBy(delta);
    });
  }, [desktopInput, isFocused, viewport]);

  // On a phone the tools are under the thumb. On a tablet the writing hand rests there.
  const isToolbarOnTop = useIsTablet();
  const toolbar = !features.some(({ isToolbarHidden }) => isToolbarHidden) && (
    <Toolbar editor={editor} features={features} widthDp={widthDp} />
  );
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}>
      {isToolbarOnTop && toolbar}
      <FeatureSlot features={features} slot="header" />
      <View style={styles.row}>
        <FeatureSlot features={features} slot="sidePanel" />
        <View ref={canvasRef} style={styles.canvas} onTouchStart={handleTouchStart}>
          <DocumentCanvas
            editor={editor}
            handlers={features.flatMap(({ handlers }) => handlers ?? [])}
            overlays={features.flatMap(({ overlays }) => overlays ?? [])}
            lifecycle={lifecycle}
            onStylusDown={activatePane}
            isNightMode={features.some(({ isNightMode }) => isNightMode)}
          />
          <PageScrubber viewport={viewport} getPageLabel={getPageLabel} />
          <FeatureSlot features={features} slot="canvasControls" />
          <SaveFailureBanner style={styles.banner} />
        </View>
      </View>
      <FeatureSlot features={features} slot="footer" />
      {!isToolbarOnTop && toolbar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { flex: 1, overflow: CLIPPED_OVERFLOW },
  row: { flex: 1, flexDirection: 'row' },
  // Floats, so that the page does not move under the pen.
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    margin: spacing.sm,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
