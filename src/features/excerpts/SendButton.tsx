import type { ReactNode } from 'react';
import { Button, IconButton, spacing } from '../../ui';

interface SendButtonProps {
  /** For a menu that is wide enough for the label. */
  readonly hasText?: boolean;
  readonly onPress: () => void;
}

export function SendButton({ hasText, onPress }: SendButtonProps): ReactNode {
  const props = { icon: 'excerpt', label: 'Send to notebook', onPress } as const;
  return hasText ? (
    <Button {...props} variant="plain" style={{ paddingHorizontal: spacing.md }} />
  ) : (
    <IconButton {...props} />
  );
}
