import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createThemedStyles, useFontScale, useMaxFontScale, useTheme } from '../theme/theme';
import { radii, spacing, TOUCH_TARGET_SIZE_DP, typography } from '../theme/tokens';

/** A platform's default for the body font. */
const INPUT_LINE_HEIGHT_DP = 20;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly ref?: Ref<ComponentRef<typeof TextInput>>;
  /** The accessible name. Also shown above the field unless `isLabelHidden`. */
  readonly label: string;
  readonly isLabelHidden?: boolean;
  /** Keeps a multiline field one line high. */
  readonly isCompact?: boolean;
  readonly icon?: IconName;
  readonly errorMessage?: string | null;
  readonly trailing?: ReactNode;
  readonly style?: ViewProps['style'];
}

export function TextField({
  label,
  isLabelHidden,
  isCompact,
  icon,
  errorMessage,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const compactHeightDp = INPUT_LINE_HEIGHT_DP * Math.max(1, useFontScale('body')) + 2 * spacing.md;
  const compactStyle = { minHeight: compactHeightDp, maxHeight: compactHeightDp };
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <Text variant="caption" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" size={20} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={useMaxFontScale('body')}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && [styles.multiline, isCompact && compactStyle]]}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text variant="caption" color="danger" role="alert">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  invalid: { boxShadow: `inset 0 0 0 2px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE_DP,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
