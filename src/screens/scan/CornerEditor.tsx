import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { clampValue, type Point, type Size } from '../../domain/geometry/geometry';
import { isConvex, type Corners } from '../../domain/scan/scanSettings';
import { shadows, spacing, TOUCH_TARGET_SIZE_DP, TOUCH_TARGET_STYLE } from '../../ui';
import { lightColors, PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';

const CORNER_LABELS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const MAGNIFIER_SIZE_DP = 104;
const MAGNIFICATION = 2.5;
const ACCESSIBILITY_STEP_DP = 6;
const MOVE_ACTIONS = [
  { name: 'left', label: 'Move left', x: -1, y: 0 },
  { name: 'right', label: 'Move right', x: 1, y: 0 },
  { name: 'up', label: 'Move up', x: 0, y: -1 },
  { name: 'down', label: 'Move down', x: 0, y: 1 },
];

interface OutlinedPhotoProps {
  readonly uri: string;
  readonly size: Size;
  readonly corners: Corners;
}

function OutlinedPhoto({ uri, size, corners }: OutlinedPhotoProps): ReactNode {
  const { width, height } = size;
  const outline = `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;
  return (
    <View aria-hidden style={[size, styles.nonInteractive]}>
      <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 0H${width}V${height}H0Z${outline}`}
          fillRule="evenodd"
          fill={lightColors.backdrop}
        />
        <Path d={outline} fill="none" stroke={PAGE_ACCENT_COLOR} strokeWidth={2} />
      </Svg>
    </View>
  );
}

/** Shows what the finger covers, on the opposite side of the photo. */
function Magnifier({
  corner,
  size,
  ...photo
}: OutlinedPhotoProps & { readonly corner: Point }): ReactNode {
  const [width, height] = [size.width * MAGNIFICATION, size.height * MAGNIFICATION];
  const translateX = MAGNIFIER_SIZE_DP / 2 - corner.x * width;
  const translateY = MAGNIFIER_SIZE_DP / 2 - corner.y * height;
  return (
    <View style={[styles.magnifier, corner.x < 0.5 ? { right: spacing.sm } : { left: spacing.sm }]}>
      <View style={{ transform: [{ translateX }, { translateY }] }}>
        <OutlinedPhoto {...photo} size={{ width, height }} />
      </View>
    </View>
  );
}

export function CornerEditor({
  onChange,
  ...photo
}: OutlinedPhotoProps & { readonly onChange: (corners: Corners) => void }): ReactNode {
  const { corners, size } = photo;
  const [drag, setDrag] = useState<{ index: number; corner: Point; pointer: Point } | null>(null);

  /** Ignores a move that would fold the sheet. */
  function moveCorner(index: number, origin: Point, offsetXDp: number, offsetYDp: number): void {
    const movedCorners: [...Corners] = [...corners];
    movedCorners[index] = {
      x: clampValue(origin.x + offsetXDp / size.width, 0, 1),
      y: clampValue(origin.y + offsetYDp / size.height, 0, 1),
    };
    if (isConvex(movedCorners)) onChange(movedCorners);
  }

  return (
    <>
      <OutlinedPhoto {...photo} />
      {corners.map((corner, index) => (
        <View
          key={CORNER_LABELS[index]}
          accessible
          role="button"
          aria-label={`${CORNER_LABELS[index]} corner`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const { x = 0, y = 0 } =
              MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName) ?? {};
            moveCorner(index, corner, x * ACCESSIBILITY_STEP_DP, y * ACCESSIBILITY_STEP_DP);
          }}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
            setDrag({ index, corner, pointer: { x: pageX, y: pageY } })
          }
          onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
            if (drag)
              moveCorner(index, drag.corner, pageX - drag.pointer.x, pageY - drag.pointer.y);
          }}
          onResponderRelease={() => setDrag(null)}
          onResponderTerminate={() => setDrag(null)}
          style={[styles.handle, { left: corner.x * size.width, top: corner.y * size.height }]}
        >
          <View style={styles.ring} />
        </View>
      ))}
      {drag && <Magnifier {...photo} corner={corners[drag.index]} />}
    </>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
  handle: {
    ...TOUCH_TARGET_STYLE,
    position: 'absolute',
    margin: -TOUCH_TARGET_SIZE_DP / 2,
    userSelect: 'none',
  },
  ring: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 3,
    borderColor: lightColors.paper,
    backgroundColor: `${PAGE_ACCENT_COLOR}99`,
    boxShadow: shadows.page,
  },
  magnifier: {
    position: 'absolute',
    top: spacing.sm,
    width: MAGNIFIER_SIZE_DP,
    height: MAGNIFIER_SIZE_DP,
    borderRadius: MAGNIFIER_SIZE_DP / 2,
    overflow: 'hidden',
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: lightColors.paper,
    backgroundColor: lightColors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
