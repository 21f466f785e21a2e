import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colorSchema } from '../../domain/ink/inkSchemas';
import { defineSetting } from '../../domain/settings';
import { INK_COLORS } from '../../editor/inkColors';
import { ToolTray } from '../../editor/ToolTray';
import { useSetting } from '../../services/useSetting';
import { Button, spacing, Text } from '../../ui';
import { ColorButton } from '../../ui/components/ColorButton';

export const TAPE_COLOR_SETTING = defineSetting('tapeColor', colorSchema, '#38b6ff');

/** Explains the tool, or offers its colours after a tap on the swatch. */
export function TapeTray({ onDone }: { readonly onDone: () => void }): ReactNode {
  const [activeColor, saveColor] = useSetting(TAPE_COLOR_SETTING);
  const [isPickingColor, setIsPickingColor] = useState(false);
  if (isPickingColor) {
    return (
      <ToolTray>
        {INK_COLORS.marker.map(({ name, color }) => (
          <ColorButton
            key={color}
            name={name}
            color={color}
            isActive={color === activeColor}
            onPress={() => {
              saveColor(color);
              setIsPickingColor(false);
            }}
          />
        ))}
      </ToolTray>
    );
  }
  return (
    <ToolTray>
      <Text role="status" style={styles.prompt}>
        Drag over an answer
      </Text>
      <ColorButton
        name="Tape colour"
        color={activeColor}
        isActive={false}
        onPress={() => setIsPickingColor(true)}
      />
      <Button variant="plain" label="Done" onPress={onDone} />
    </ToolTray>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 1, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
