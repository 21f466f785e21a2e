import type { ReactNode } from 'react';
import { Text } from './Text';
import { spacing } from '../theme/tokens';

export function SectionHeading({ title }: { readonly title: string }): ReactNode {
  return (
    <Text
      variant="barTitle"
      role="heading"
      {...{ 'aria-level': 2 }}
      style={{ paddingTop: spacing.lg, paddingBottom: spacing.sm }}
    >
      {title}
    </Text>
  );
}
