import { ColorMatrix, Group, Paint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

interface NightFilterProps {
  readonly isEnabled: boolean;
  readonly children: ReactNode;
}

/** Inverts lightness and keeps hue: white becomes a dark grey, and black a light one. */
// prettier-ignore
const NIGHT_COLOR_MATRIX = [
  0.448, -1.116, -0.112, 0, 0.89,
  -0.332, -0.336, -0.112, 0, 0.9,
  -0.332, -1.116, 0.668, 0, 0.89,
  0, 0, 0, 1, 0,
];

const nightLayer = (
  <Paint>
    <ColorMatrix matrix={NIGHT_COLOR_MATRIX} />
  </Paint>
);

export function NightFilter({ isEnabled, children }: NightFilterProps): ReactNode {
  return <Group layer={isEnabled ? nightLayer : undefined}>{children}</Group>;
}
