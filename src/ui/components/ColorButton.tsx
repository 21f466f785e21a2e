import type { ReactNode } from 'react';
import { TOUCH_TARGET_STYLE } from '../theme/tokens';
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
    <Touchable aria-label={name} isActive={isActive} onPress={onPress} style={TOUCH_TARGET_STYLE}>
      <ColorSwatch color={color} size={26} icon={isActive ? 'check' : undefined} />
    </Touchable>
  );
}
