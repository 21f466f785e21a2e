import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SETTINGS } from '../../domain/settings';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { useSetting } from '../../services/useSetting';
import { BarTextScope, Button, createThemedStyles, IconButton, spacing, Text } from '../../ui';

const FONT_SIZES_DP = [13, 15, 17, 19, 22, 26, 30];

/** Replaces the toolbar in the text view. */
export const TextViewBar = observer(function TextViewBar({
  reader: { editor, textSelection },
}: {
  readonly reader: ReaderContext;
}): ReactNode {
  const styles = useStyles();
  const [fontSizeDp, saveFontSizeDp] = useSetting(SETTINGS.textViewFontSizeDp);
  const sizeButtons = [
    {
      icon: 'textSmaller',
      label: 'Smaller text',
      sizeDp: FONT_SIZES_DP.findLast((size) => size < fontSizeDp),
    },
    {
      icon: 'textLarger',
      label: 'Larger text',
      sizeDp: FONT_SIZES_DP.find((size) => size > fontSizeDp),
    },
  ] as const;
  return (
    <View style={styles.bar}>
      <BarTextScope>
        {textSelection.activeSelection ? (
          <Text variant="caption" color="textMuted" style={styles.hint}>
            Tap another word to select up to it.
          </Text>
        ) : (
          <View style={styles.tools}>
            {sizeButtons.map(({ sizeDp, ...button }) => (
              <IconButton
                key={button.label}
                {...button}
                isDisabled={!sizeDp}
                onPress={() => sizeDp && saveFontSizeDp(sizeDp)}
              />
            ))}
            <IconButton
              icon="undo"
              label="Undo"
              isDisabled={!editor.model.canUndo}
              onPress={() => editor.model.undo()}
            />
            <IconButton
              icon="redo"
              label="Redo"
              isDisabled={!editor.model.canRedo}
              onPress={() => editor.model.redo()}
            />
          </View>
        )}
        <Button
          variant="secondary"
          label="Page view"
          style={styles.pageButton}
          onPress={() => editor.viewport.setReflowed(false)}
        />
      </BarTextScope>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.background,
  },
  pageButton: { paddingHorizontal: spacing.md },
  tools: { flexDirection: 'row' },
  hint: { flexShrink: 1, paddingHorizontal: spacing.sm },
}));
