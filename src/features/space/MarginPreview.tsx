import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  getDisplayedSize,
  type PageGeometry,
  type PageSide,
} from '../../domain/geometry/pageGeometry';
import { getMarginPt } from '../../domain/space/margins';
import { createThemedStyles, shadows, spacing } from '../../ui';
import { lightColors } from '../../ui/theme/tokens';

interface MarginPreviewProps {
  readonly geometry: PageGeometry;
  readonly side: PageSide;
  /** The margin after the change. */
  readonly marginPt: number;
}

const FRAME_DP = { width: 220, height: 84 };
const LINE_WIDTHS = ['55%', '100%', '100%', '80%'] as const;
const FLEX_DIRECTIONS = {
  left: 'row-reverse',
  right: 'row',
  top: 'column-reverse',
  bottom: 'column',
} as const;

/** The page as it is, and beside it the paper that would be added. */
export function MarginPreview({ geometry, side, marginPt }: MarginPreviewProps): ReactNode {
  const styles = useStyles();
  const pageSize = getDisplayedSize(geometry);
  const dimension = side === 'left' || side === 'right' ? 'width' : 'height';
  const addedPt = marginPt - getMarginPt(geometry, side);
  const width = pageSize.width + (dimension === 'width' ? addedPt : 0);
  const height = pageSize.height + (dimension === 'height' ? addedPt : 0);
  const scale = Math.min(FRAME_DP.width / width, FRAME_DP.height / height);
  const size = { width: width * scale, height: height * scale };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.paper, size, { flexDirection: FLEX_DIRECTIONS[side] }]}>
        <View style={[styles.page, { [dimension]: pageSize[dimension] * scale }]}>
          {LINE_WIDTHS.map((lineWidth, index) => (
            <View key={index} style={[styles.line, { width: lineWidth }]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  frame: { height: FRAME_DP.height, alignItems: 'center', justifyContent: 'center' },
  paper: {
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: lightColors.accentSoft,
    boxShadow: shadows.floating,
  },
  page: { paddingHorizontal: 6, justifyContent: 'space-evenly', backgroundColor: 'white' },
  line: { height: 3, borderRadius: 2, backgroundColor: lightColors.canvas },
}));
