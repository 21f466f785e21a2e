import { useRef, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type View,
  type ViewProps,
} from 'react-native';

/** ARIA allows only `pressed` on a button; VoiceOver and TalkBack know only `selected`. */
const ACTIVE_STATE_PROP = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export type ViewHandle = ComponentRef<typeof View>;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onLongPress'
> {
  readonly ref?: Ref<ViewHandle>;
  readonly style?: ViewProps['style'];
  readonly children?: ReactNode;
  readonly isDisabled?: boolean;
  /** The state of a toggle button. */
  readonly isActive?: boolean;
  readonly onPress?: () => void;
  /** Also called on a right click. */
  readonly onLongPress?: () => void;
}

/** The base of every control: a button role, and pressed and disabled feedback. */
export function Touchable({
  style,
  isDisabled,
  isActive,
  onPress,
  onLongPress,
  ...props
}: TouchableProps): ReactNode {
  const wasLongPressed = useRef(false);
  const longPressProps = onLongPress && {
    onTouchStart: () => {
      wasLongPressed.current = false;
    },
    onLongPress: () => {
      wasLongPressed.current = true;
      onLongPress();
    },
    // A browser follows the release with a click on whatever the long press has opened.
    onTouchEnd: (event: { preventDefault(): void }) => {
      if (wasLongPressed.current) event.preventDefault();
    },
    onContextMenu: (event: { preventDefault(): void }) => {
      event.preventDefault();
      onLongPress();
    },
  };
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress?.()}
      {...{ [ACTIVE_STATE_PROP]: isActive }}
      {...longPressProps}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
