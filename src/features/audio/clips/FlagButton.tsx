import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton, showError } from '../../../ui';

/** It shows no toast, which would cover the page. Its owner shows the new flag. */
export function FlagButton({ addFlag }: { readonly addFlag: () => Promise<void> }): ReactNode {
  const handlePress = (): void =>
    void addFlag().then(
      () => AccessibilityInfo.announceForAccessibility('Flagged'),
      (error: unknown) => showError(error, 'Couldn’t save the flag'),
    );
  return <IconButton icon="flag" label="Flag this moment" onPress={handlePress} />;
}
