import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import CustomColorPicker, { colorKit, HueSlider, Panel1 } from 'reanimated-color-picker';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { createThemedStyles, useTheme } from '../theme/theme';
import { lightColors, radii, spacing, TOUCH_TARGET_SIZE_DP } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ColorSwatchProps {
  readonly color: string;
  readonly size?: number;
  readonly icon?: IconName;
}

const MIN_SWATCH_CONTRAST = 3;

/** A non-interactive disc. It has a solid outline unless it contrasts with the theme's surfaces. */
export function ColorSwatch({ color, size = 32, icon }: ColorSwatchProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOutlined = colorKit.contrastRatio(color, colors.accentSoft) < MIN_SWATCH_CONTRAST;
  return (
    <View
      style={[
        styles.swatch,
        isOutlined && styles.outline,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          tint={colorKit.isDark(color) ? lightColors.paper : lightColors.text}
        />
      )}
    </View>
  );
}

interface ColorPickerProps {
  /** `name` is the swatch's accessible name. */
  readonly presets: readonly { readonly name: string; readonly color: string }[];
  /** Lower-case "#rrggbb". */
  readonly value: string;
  readonly onChange: (color: string) => void;
  readonly hasCustomColor?: boolean;
}

export function ColorPicker({
  presets,
  value,
  onChange,
  hasCustomColor = true,
}: ColorPickerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isCustomExpanded, setIsCustomExpanded] = useState(false);
  const isPresetValue = presets.some(({ color }) => color === value);
  return (
    <View style={styles.column}>
      <View role="group" aria-label="Colours" style={styles.swatches}>
        {presets.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <ColorSwatch color={color} icon={color === value ? 'check' : undefined} />
          </Touchable>
        ))}
        {hasCustomColor && (
          <Touchable
            aria-label="Custom colour"
            aria-expanded={isCustomExpanded}
            onPress={() => setIsCustomExpanded(!isCustomExpanded)}
            style={styles.target}
          >
            <ColorSwatch color={isPresetValue ? colors.surfaceMuted : value} icon="palette" />
          </Touchable>
        )}
      </View>
      {isCustomExpanded && (
        <CustomColorPicker
          value={value}
          onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toLowerCase())}
          thumbSize={28}
          sliderThickness={TOUCH_TARGET_SIZE_DP}
          boundedThumb
          style={styles.column}
        >
          <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
          <HueSlider accessibilityLabel="Hue" style={styles.hueSlider} />
        </CustomColorPicker>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { gap: spacing.md },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: '20%',
    minWidth: TOUCH_TARGET_SIZE_DP,
    height: TOUCH_TARGET_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET_SIZE_DP,
  },
  outline: { borderWidth: 1.5, borderColor: colors.textMuted },
  panel: { height: 140, borderRadius: radii.control },
  hueSlider: { borderRadius: radii.control },
}));
