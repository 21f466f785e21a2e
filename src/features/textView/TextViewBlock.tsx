import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactNode } from 'react';
import { Pressable, type TextStyle } from 'react-native';
import { containsPoint, type Rect } from '../../domain/geometry/geometry';
import { isAnnotation } from '../../domain/items/itemOperations';
import { isTextMarkupType } from '../../domain/items/markTypes';
import type { Annotation } from '../../domain/items/pageItems';
import { listMarkedAreas } from '../../domain/redaction/redactItems';
import type { Word } from '../../domain/structure/words';
import { BlockText } from '../../editor/reflow/BlockText';
import type { ReflowedBlock } from '../../editor/reflow/reflowedBlock';
import { usePageObjects } from '../../editor/reflow/usePageObjects';
import { findCoverStyle, useTapeCovers, type TapeProps } from '../../editor/reflow/useTapeCovers';
import { useTheme } from '../../ui';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';

const SELECTION_STYLE = { backgroundColor: `${PAGE_ACCENT_COLOR}55` };
/** Grey with a red edge, as on the page. */
const REDACTION_STYLE: TextStyle = {
  backgroundColor: '#80808070',
  textDecorationLine: 'underline',
  textDecorationColor: '#e5231b',
};

export interface WordPress {
  readonly block: ReflowedBlock;
  readonly word: Word;
  /** The topmost of the user's marks on the word. */
  readonly mark: Annotation | undefined;
  readonly isLongPress: boolean;
}

interface TextViewBlockProps extends TapeProps {
  readonly block: ReflowedBlock;
  readonly fontSizeDp: number;
  readonly onPressWord: (press: WordPress) => void;
}

function getMarkStyle({ type, color }: Annotation, isDark: boolean): TextStyle {
  if (type === 'highlight') return { backgroundColor: color + (isDark ? '50' : '80') };
  return {
    textDecorationLine: type === 'strikeout' ? 'line-through' : 'underline',
    textDecorationStyle: type === 'squiggly' ? 'dotted' : 'solid',
    textDecorationColor: color,
  };
}

function containsWord(rects: readonly Rect[], { center }: Word): boolean {
  return rects.some((rect) => containsPoint(rect, center));
}

/** A block of text with its marks, its tape and its part of the selection. */
export const TextViewBlock = observer(function TextViewBlock({
  reader,
  block,
  fontSizeDp,
  isTapeRevealed,
  onPressWord,
}: TextViewBlockProps): ReactNode {
  const { isDark } = useTheme();
  const touchedWord = useRef<Word | null>(null);
  const objects = usePageObjects(reader, block.pageIndex);
  const marks = objects.filter(isAnnotation).filter(({ type }) => isTextMarkupType(type));
  const redactedAreas = listMarkedAreas(objects);
  const { closedCovers, revealedCovers } = useTapeCovers(
    { reader, isTapeRevealed },
    block.pageIndex,
  );
  const selectedRanges = computed(
    () => reader.textSelection.getPart(block.pageIndex)?.ranges,
  ).get();
  const markStyles = new Map(marks.map((mark) => [mark, getMarkStyle(mark, isDark)]));
  const findMark = (word: Word): Annotation | undefined =>
    marks.findLast(({ rects }) => containsWord(rects, word));

  function getDecoration(word: Word): TextStyle | undefined {
    const coverStyle = findCoverStyle(closedCovers, word);
    if (coverStyle) return coverStyle;
    const { start } = word.range;
    if (selectedRanges?.some((range) => start >= range.start && start < range.end))
      return SELECTION_STYLE;
    if (containsWord(redactedAreas, word)) return REDACTION_STYLE;
    const mark = findMark(word);
    return mark ? markStyles.get(mark) : findCoverStyle(revealedCovers, word);
  }

  function handlePress(isLongPress: boolean): void {
    const word = touchedWord.current;
    touchedWord.current = null;
    if (word && block.words.includes(word))
      onPressWord({ block, word, mark: findMark(word), isLongPress });
    else reader.textSelection.clearSelection();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => handlePress(false)}
      onLongPress={() => handlePress(true)}
      // Precedes the word's own call, so that a touch beside the text finds no earlier word.
      onStartShouldSetResponderCapture={() => {
        touchedWord.current = null;
        return false;
      }}
    >
      <BlockText
        {...{ block, fontSizeDp, getDecoration }}
        onTouchWord={(word) => (touchedWord.current = word)}
      />
    </Pressable>
  );
});
