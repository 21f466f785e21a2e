import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActiveInk } from '../input/activeInk';
import type { SharedCamera } from '../viewport/sharedCamera';
import { createInkStrip, useActiveInkRecording, type InkStrip } from './activeInkRecording';
import { NightFilter } from './NightFilter';

interface PenSurfacesProps {
  /** False creates no graphics context. */
  readonly isEnabled: boolean;
  /** Both are undefined between two documents. */
  readonly ink?: ActiveInk;
  readonly sharedCamera?: SharedCamera;
  readonly isNightMode: boolean;
  readonly originYDp: number;
}

/** An integer number of pixels at every density of Android, whose unit is 1 / 160 inch. */
const HEIGHT_STEP_DP = 160;
const MIN_STRIP_HEIGHT_DP = 2 * HEIGHT_STEP_DP;
/** A browser allows 16 WebGL contexts, and three canvases can be on screen. */
const MAX_STRIP_COUNT = 4;

function createStrips(heightDp: number, originYDp: number): InkStrip[] {
  const stripHeightDp = Math.max(
    MIN_STRIP_HEIGHT_DP,
    HEIGHT_STEP_DP * Math.ceil(heightDp / MAX_STRIP_COUNT / HEIGHT_STEP_DP),
  );
  return Array.from({ length: Math.ceil(heightDp / stripHeightDp) }, (_, index) =>
    createInkStrip(
      index * stripHeightDp - originYDp,
      Math.min(heightDp, (index + 1) * stripHeightDp) - originYDp,
    ),
  );
}

/** Memoised, because each render of a `Canvas` redraws it. */
const StripSurface = memo(function StripSurface({
  strip: { topDp, bottomDp, picture },
  isNightMode,
}: {
  readonly strip: InkStrip;
  readonly isNightMode: boolean;
}): ReactNode {
  return (
    <Canvas style={{ height: bottomDp - topDp }} colorSpace="srgb">
      <NightFilter isEnabled={isNightMode}>
        <Group transform={[{ translateY: -topDp }]}>
          <Picture picture={picture} />
        </Group>
      </NightFilter>
    </Canvas>
  );
});

function PenRecorder({
  ink,
  sharedCamera,
  strips,
}: Required<Pick<PenSurfacesProps, 'ink' | 'sharedCamera'>> & {
  readonly strips: readonly InkStrip[];
}): ReactNode {
  useActiveInkRecording({ ink, sharedCamera, tool: 'pen' }, strips);
  // A document can close during a stroke.
  useEffect(
    () => () => strips.forEach(({ picture, emptyPicture }) => picture.set(emptyPicture)),
    [ink, strips],
  );
  return null;
}

/**
 * Draws the active pen strokes on horizontal strips, so that a sample redraws and presents a
 * fraction of the screen. The strips never move: a view's transform and a surface's pixels can
 * reach the screen in different frames.
 */
export function PenSurfaces({
  isEnabled,
  ink,
  sharedCamera,
  isNightMode,
  originYDp,
}: PenSurfacesProps): ReactNode {
  const [heightDp, setHeightDp] = useState(0);
  const strips = useMemo(
    () => (isEnabled ? createStrips(heightDp, originYDp) : []),
    [isEnabled, heightDp, originYDp],
  );
  return (
    <View
      style={styles.container}
      // A screen that is hidden behind another has no height, and keeps its surfaces.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeightDp(layout.height)}
    >
      {strips.map((strip, index) => (
        <StripSurface key={index} strip={strip} isNightMode={isNightMode} />
      ))}
      {isEnabled && ink && sharedCamera && <PenRecorder {...{ ink, sharedCamera, strips }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
