import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_TEXT_BOX_LENGTH } from '../../domain/items/textBox';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  formatCount,
  IconButton,
  spacing,
  Text,
} from '../../ui';
import { ColorButton } from '../../ui/components/ColorButton';
import { INK_COLORS } from '../../editor/inkColors';
import { MissingCharactersNotice } from '../../editor/MissingCharactersNotice';
import { KeyboardSpacer } from '../../ui/components/KeyboardSpacer';
import type { TextBoxDraft, TextStyle } from './TextBoxDraft';
import type { TextBoxStore } from './TextBoxStore';

const FONT_SIZES = [6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 36, 48, 72];

interface StyleControlsProps {
  readonly textStyle: TextStyle;
  readonly fontScale: number;
  readonly onChange: (fields: Partial<TextStyle>) => void;
}

function StyleControls({ textStyle, fontScale, onChange }: StyleControlsProps): ReactNode {
  const styles = useStyles();
  const [isPickingColor, setIsPickingColor] = useState(false);
  if (isPickingColor) {
    return INK_COLORS.pen.map((preset) => (
      <ColorButton
        key={preset.color}
        {...preset}
        isActive={preset.color === textStyle.color}
        onPress={() => {
          setIsPickingColor(false);
          onChange({ color: preset.color });
        }}
      />
    ));
  }
  const fontSize = Math.round(textStyle.fontSizePt / fontScale);
  const getStepProps = (size: number | undefined): { isDisabled: boolean; onPress(): void } => ({
    isDisabled: size === undefined,
    onPress: () => onChange({ fontSizePt: (size ?? fontSize) * fontScale }),
  });
  return (
    <>
      <ColorButton
        name="Text colour"
        color={textStyle.color}
        isActive={false}
        onPress={() => setIsPickingColor(true)}
      />
      <IconButton
        icon="minus"
        label="Smaller text"
        {...getStepProps(FONT_SIZES.findLast((size) => size < fontSize))}
      />
      <Text role="status" style={styles.fontSize}>
        {fontSize} pt
      </Text>
      <IconButton
        icon="add"
        label="Larger text"
        {...getStepProps(FONT_SIZES.find((size) => size > fontSize))}
      />
    </>
  );
}

/** Rendered between the canvas and the keyboard, so that the canvas ends above both. */
export const TextStyleBar = observer(function TextStyleBar({
  store,
  draft,
}: {
  readonly store: TextBoxStore;
  readonly draft: TextBoxDraft;
}): ReactNode {
  const styles = useStyles();
  const { box } = draft;
  return (
    <View style={styles.panel}>
      <BarTextScope>
        <View style={styles.content}>
          <View role="toolbar" aria-label="Text style" style={styles.toolbar}>
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="always"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.controls}
            >
              <StyleControls
                textStyle={box}
                fontScale={store.getFontScale(box.pageId)}
                onChange={(fields) => store.updateStyle(fields)}
              />
            </ScrollView>
            <Button label="Done" onPress={() => store.finishEditing()} />
          </View>
          <MissingCharactersNotice text={box.text} destination="on the page" />
          {box.text.length >= MAX_TEXT_BOX_LENGTH && (
            <Text variant="caption" color="danger" role="alert">
              A text box holds up to {formatCount(MAX_TEXT_BOX_LENGTH, 'character')}. Put the rest
              in another.
            </Text>
          )}
        </View>
      </BarTextScope>
      <KeyboardSpacer />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  toolbar: { gap: spacing.sm, flexDirection: 'row', alignItems: 'center' },
  controls: { alignItems: 'center' },
  fontSize: { minWidth: 44, textAlign: 'center' },
}));
