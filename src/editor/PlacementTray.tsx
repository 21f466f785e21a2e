import type { ReactNode } from 'react';
import { Button, spacing, Text } from '../ui';
import { ToolTray } from './ToolTray';

interface PlacementTrayProps {
  readonly prompt: string;
  readonly onCancel: () => void;
}

/** The tray of a tool that waits for one tap. */
export function PlacementTray({ prompt, onCancel }: PlacementTrayProps): ReactNode {
  return (
    <ToolTray>
      <Text role="status" style={{ flexShrink: 1, paddingLeft: spacing.lg }}>
        {prompt}
      </Text>
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </ToolTray>
  );
}
