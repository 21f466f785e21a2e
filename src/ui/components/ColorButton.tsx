import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { ColorSwatch } from './ColorPicker';
import { Touchable } from './Touchable';

interface ColorButtonProps {
  readonly name: string;
  readonly color: string;
  readonly isActive: boolean;
  readonly onPress: () => void;
}

export function ColorButton({ name, color, isActive, onPress }: ColorButtonProps): ReactNode {
  return (
    <Touchable aria-label={name} isActive={isActive} onPress={onPress} style={styles.button}>
      <ColorSwatch color={color} size={26} icon={isActive ? 'check' : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
