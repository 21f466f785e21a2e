import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_TEXT_BOX_LENGTH } from '../../domain/items/textBox';
import {
  Button,
  createThemedStyles,
  formatCount,
  IconButton,
  radii,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { typography } from '../../ui/theme/tokens';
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

/** Rendered between the canvas and the keyboard. The page shows the text as it is typed. */
export const TextBoxPanel = observer(function TextBoxPanel({
  store,
  draft,
}: {
  readonly store: TextBoxStore;
  readonly draft: TextBoxDraft;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { viewport, model } = store.editor;
  const { viewSize } = viewport.layout;
  const { box } = draft;
  // Only the initial caret position is controlled.
  const [selection, setSelection] = useState<TextInputProps['selection']>({
    start: box.text.length,
    end: box.text.length,
  });
  useEffect(
    () => viewport.revealRect(model.getPageIndex(box.pageId), box.rect),
    [viewport, model, box, viewSize],
  );
  return (
    <View style={styles.panel}>
      <View style={styles.content}>
        <TextInput
          ref={inputRef}
          testID="text-box-input"
          aria-label="Text"
          placeholder="Type here"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          multiline
          autoFocus
          maxLength={MAX_TEXT_BOX_LENGTH}
          value={box.text}
          selection={selection}
          onSelectionChange={() => setSelection(undefined)}
          onChangeText={(text) => draft.updateBox({ text })}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && store.finishEditing()}
          style={styles.input}
        />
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
              onChange={(fields) => {
                store.updateStyle(fields);
                inputRef.current?.focus();
              }}
            />
          </ScrollView>
          <Button label="Done" onPress={() => store.finishEditing()} />
        </View>
        <MissingCharactersNotice text={box.text} destination="on the page" style={styles.notice} />
        {box.text.length >= MAX_TEXT_BOX_LENGTH && (
          <Text variant="caption" color="danger" role="alert">
            A text box holds up to {formatCount(MAX_TEXT_BOX_LENGTH, 'character')}. Put the rest in
            another.
          </Text>
        )}
      </View>
      <KeyboardSpacer />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: 900,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
  input: {
    flexGrow: 100,
    flexBasis: 280,
    height: 76,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontSize: typography.body.fontSize,
    textAlignVertical: 'top',
    outlineColor: colors.accent,
  },
  toolbar: {
    flexGrow: 1,
    flexBasis: 300,
    gap: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  notice: { width: '100%' },
  controls: { alignItems: 'center' },
  fontSize: { minWidth: 44, textAlign: 'center' },
}));
