import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Lucide has no squiggly underline; this one uses the same 24-unit grid. */
export function SquigglyIcon({ size, color, strokeWidth }: LucideProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M7 3v6a5 5 0 0 0 10 0V3M3 19.5q1.5-3 3 0t3 0t3 0t3 0t3 0t3 0"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
