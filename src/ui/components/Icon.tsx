import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorName;
  /** A literal colour, such as an ink colour. Overrides `color`. */
  readonly tint?: string;
  readonly size?: number;
  readonly isFilled?: boolean;
}

export const Icon = memo(function Icon({
  name,
  color = 'text',
  tint,
  size = 22,
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = icons[name];
  const strokeColor = tint ?? colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        strokeWidth={1.8}
        fill={isFilled ? strokeColor : 'none'}
      />
    </View>
  );
});
