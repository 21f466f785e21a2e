import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import {
  createSamples,
  updateGestureState,
  useTouchGesture,
} from '../../canvas/input/touchGesture';
import { clampValue } from '../../domain/geometry/geometry';
import type { Contour } from '../../domain/ink/contour';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { PAPER_PALETTES } from '../../domain/paper';
import { createThemedStyles, radii, shadows, spacing } from '../../ui';
import { StrokePath } from '../../canvas/thumbnails/InkPreview';
import { formatOutline } from '../../canvas/thumbnails/svgPainter';
import { SIGNATURE_STYLE, type SignatureDraft } from './SignatureDraft';

const MIN_HEIGHT_DP = 100;
const MAX_HEIGHT_DP = 180;
/** The sheet's margins, header and buttons, in landscape. */
const SHEET_CHROME_HEIGHT_DP = 230;

/** A finished contour keeps its identity, so a sample redraws only the tip. */
const ContourPath = memo(function ContourPath({
  contour,
}: {
  readonly contour: Contour;
}): ReactNode {
  return <Path d={formatOutline([contour])} fill={SIGNATURE_STYLE.color} />;
});

const DraftInk = observer(function DraftInk({
  draft,
}: {
  readonly draft: SignatureDraft;
}): ReactNode {
  return (
    <Svg width="100%" height="100%">
      {draft.strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
      {draft.activeContours.map((contour, index) => (
        <ContourPath key={index} contour={contour} />
      ))}
    </Svg>
  );
});

export function SignaturePad({ draft }: { readonly draft: SignatureDraft }): ReactNode {
  const styles = useStyles();
  const height = clampValue(
    useWindowDimensions().height - SHEET_CHROME_HEIGHT_DP,
    MIN_HEIGHT_DP,
    MAX_HEIGHT_DP,
  );
  const handleSamples = (samples: PointerSample[]): void => {
    for (const sample of samples) draft.handleSample(sample);
  };
  const gesture = useTouchGesture((event) => {
    'worklet';
    scheduleOnRN(handleSamples, createSamples(event));
    updateGestureState(event);
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="signature-pad"
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        style={[styles.pad, { height }]}
      >
        <View style={styles.baseline} />
        <DraftInk draft={draft} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.paper,
    boxShadow: shadows.page,
    pointerEvents: 'box-only',
  },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: '27%',
    height: 1,
    backgroundColor: PAPER_PALETTES.white.line,
    zIndex: -1,
  },
}));
