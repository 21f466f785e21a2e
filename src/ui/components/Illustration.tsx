import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { createThemedStyles, useTheme } from '../theme/theme';
import { lightColors, radii, TOUCH_TARGET_STYLE } from '../theme/tokens';

/** A highlighted page behind a handwritten one. `icon` adds a badge that names the subject. */
export function Illustration({ icon }: { readonly icon?: IconName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={176} height={144} viewBox="0 0 176 144" fill="none" strokeLinecap="round">
        <Circle cx={88} cy={72} r={70} fill={colors.accentSoft} />
        <G transform="rotate(9 112 68)">
          <Rect x={78} y={22} width={68} height={90} rx={4} fill={lightColors.surface} />
          <Rect x={102} y={46} width={36} height={9} rx={2} fill={colors.highlight} />
          <Path
            d="M90 38h44M90 50.5h44M90 63h44M90 75h36"
            stroke={lightColors.textMuted}
            strokeOpacity={0.4}
            strokeWidth={2.5}
          />
        </G>
        <G transform="rotate(-7 68 76)">
          <Rect
            x={34}
            y={30}
            width={73}
            height={96}
            rx={5}
            fill={lightColors.text}
            opacity={0.12}
          />
          <Rect x={32} y={28} width={72} height={95} rx={4} fill={colors.paper} />
          <Path d="M36 28h5v95h-5a4 4 0 0 1-4-4V32a4 4 0 0 1 4-4z" fill={colors.notebookSpine} />
          <Path
            d="M49 68h47M49 87h47M49 106h47"
            stroke={lightColors.accentSoft}
            strokeWidth={1.5}
          />
          <Path
            d="M50 64c7-4 12-19 8-19s-5 13-4 20c2-9 8-11 8-4s5 3 7-1s5-3 4 1s4 4 7-1s4 0 5 2s6 1 9-3M51 83c3-7 6-6 6-2s4 2 6-1s4 0 5 2s7 0 11-3"
            stroke={lightColors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </G>
      </Svg>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: 20,
    bottom: 8,
    ...TOUCH_TARGET_STYLE,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
}));
