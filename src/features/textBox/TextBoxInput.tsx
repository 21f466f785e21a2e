import { useFonts } from 'expo-font';
import { observer } from 'mobx-react-lite';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getPageScale, getPageToScreenMatrix } from '../../canvas/viewport/pageLayout';
import { readCamera } from '../../canvas/viewport/sharedCamera';
import { getItemKey } from '../../domain/changes/changeSet';
import { multiplyMatrices, transformRect } from '../../domain/geometry/matrix';
import {
  getEmToPageMatrix,
  getEndCaretRect,
  getLayoutRequest,
  getSizeEm,
  LINE_HEIGHT_EM,
  MAX_TEXT_BOX_LENGTH,
  PADDING_EM,
} from '../../domain/items/textBox';
import { isDarkPaper } from '../../domain/paper';
import { getDarkPaperInkColor } from '../../domain/rendering/darkPaperInk';
import type { Editor } from '../../editor/Editor';
import { FONT_ASSET_IDS } from '../../platform/engineAssets';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import type { LayoutLoader, TextBoxDraft } from './TextBoxDraft';

interface TextBoxInputProps {
  readonly editor: Editor;
  readonly draft: TextBoxDraft;
  readonly loadLayout: LayoutLoader;
  readonly onEscape: () => void;
}

const FONT_FAMILY = 'PageText';
/** A platform centres the font in its line, which puts the baseline this far below the engine's. */
const BASELINE_OFFSET_EM = 0.063;
const CARET_MARGIN_DP = 16;
const PLACEHOLDER_OPACITY_HEX = '80';

/** Scrolls to the caret after each edit, and when the keyboard resizes the canvas. */
function useCaretReveal(
  { editor, draft, loadLayout }: TextBoxInputProps,
  caretOffset: number,
): void {
  const { viewport, model } = editor;
  const { viewSize } = viewport.layout;
  const { box } = draft;
  useEffect(() => {
    let isSuperseded = false;
    loadLayout({ ...getLayoutRequest(box), text: box.text.slice(0, caretOffset) }).then(
      (layout) => {
        if (isSuperseded) return;
        const rect = transformRect(getEmToPageMatrix(box), getEndCaretRect(layout));
        viewport.revealRect(model.getPageIndex(box.pageId), rect, CARET_MARGIN_DP);
      },
      // The draft reports the failure of its own layout.
      () => undefined,
    );
    return () => void (isSuperseded = true);
  }, [viewport, model, loadLayout, box, caretOffset, viewSize]);
}

/** Replaces the open box on the page by an input in the same font. It follows the camera on the UI thread. */
export const TextBoxInput = observer(function TextBoxInput(props: TextBoxInputProps): ReactNode {
  const { editor, draft, onEscape } = props;
  const { viewport, model, sceneState } = editor;
  const { sharedCamera, layout, idleCamera } = viewport;
  const { box } = draft;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFontLoaded] = useFonts({ [FONT_FAMILY]: FONT_ASSET_IDS.latin });
  // Only the initial caret position is controlled.
  const [caretOffset, setCaretOffset] = useState<number | null>(null);
  // A platform's fallback fonts can need more lines than the engine's.
  const [contentHeightEm, setContentHeightEm] = useState(0);
  useCaretReveal(props, caretOffset ?? box.text.length);
  const itemKey = getItemKey(box);
  useLayoutEffect(() => {
    sceneState.setHiddenItem(itemKey);
    return () => sceneState.setHiddenItem(null);
  }, [sceneState, itemKey]);
  // In a browser, a style button takes the focus.
  useEffect(() => inputRef.current?.focus(), [box.color, box.fontSizePt]);

  const pageIndex = model.getPageIndex(box.pageId);
  const fontSizeDp = box.fontSizePt * getPageScale(layout, idleCamera.zoom, pageIndex);
  const emToPage = getEmToPageMatrix(box);
  const transformStyle = useAnimatedStyle(() => {
    const [a, b, , , e, f] = multiplyMatrices(
      emToPage,
      getPageToScreenMatrix(sharedCamera.layout.get(), readCamera(sharedCamera), pageIndex),
    );
    return {
      transform: [
        { translateX: e },
        { translateY: f },
        { rotate: `${Math.atan2(b, a)}rad` },
        { scale: Math.hypot(a, b) / fontSizeDp },
      ],
    };
  });
  const sizeEm = getSizeEm(box);
  const size = {
    width: sizeEm.width * fontSizeDp,
    height: Math.max(sizeEm.height, contentHeightEm) * fontSizeDp,
  };
  const isOnDarkPage = editor.isNightMode || isDarkPaper(editor.getDrawnPaperStyle(pageIndex));
  const color = isOnDarkPage ? getDarkPaperInkColor(box.color) : box.color;
  const textStyle = {
    color,
    fontFamily: isFontLoaded ? FONT_FAMILY : undefined,
    fontSize: fontSizeDp,
    lineHeight: LINE_HEIGHT_EM * fontSizeDp,
    paddingHorizontal: PADDING_EM * fontSizeDp,
    paddingTop: (PADDING_EM - BASELINE_OFFSET_EM) * fontSizeDp,
  };
  return (
    <Animated.View style={[styles.frame, size, transformStyle]}>
      <TextInput
        ref={inputRef}
        testID="text-box-input"
        aria-label="Text"
        placeholder="Type here"
        placeholderTextColor={color + PLACEHOLDER_OPACITY_HEX}
        cursorColor={PAGE_ACCENT_COLOR}
        allowFontScaling={false}
        disableFullscreenUI
        multiline
        autoFocus
        maxLength={MAX_TEXT_BOX_LENGTH}
        value={box.text}
        selection={
          caretOffset === null ? { start: box.text.length, end: box.text.length } : undefined
        }
        onSelectionChange={({ nativeEvent }) => setCaretOffset(nativeEvent.selection.end)}
        onContentSizeChange={({ nativeEvent }) =>
          setContentHeightEm(nativeEvent.contentSize.height / fontSizeDp)
        }
        onChangeText={(text) => draft.updateBox({ text })}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onEscape()}
        style={[styles.input, size, textStyle]}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
  input: {
    paddingBottom: 0,
    overflow: 'hidden',
    includeFontPadding: false,
    textAlign: 'left',
    textAlignVertical: 'top',
    // The page draws the box's frame.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
