import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { TOUCH_TARGET_SIZE_DP } from '../theme/tokens';

interface SliderProps {
  /** The accessible name. */
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  /** The value as a screen reader announces it, such as "3 pt". */
  readonly valueText?: string;
  readonly onChange?: (value: number) => void;
  readonly onChangeEnd?: (value: number) => void;
  readonly style?: ViewProps['style'];
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  valueText,
  onChange,
  onChangeEnd,
  style,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <NativeSlider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.accentSoft}
        thumbTintColor={colors.accent}
        style={{ height: TOUCH_TARGET_SIZE_DP }}
      />
    </View>
  );
}
