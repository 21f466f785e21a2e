import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactNode } from 'react';
import { Pressable, type TextStyle } from 'react-native';
import { containsPoint } from '../../domain/geometry/geometry';
import { filterItems, isAnnotation } from '../../domain/items/itemOperations';
import { isTextMarkupType } from '../../domain/items/markTypes';
import type { Annotation, Tape } from '../../domain/items/pageItems';
import type { Word } from '../../domain/structure/words';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { BlockText } from '../../editor/reflow/BlockText';
import type { ReflowedBlock } from '../../editor/reflow/reflowedBlock';
import { useTheme } from '../../ui';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import { usePageObjects } from './usePageObjects';

const SELECTION_STYLE = { backgroundColor: `${PAGE_ACCENT_COLOR}55` };

export interface WordPress {
  readonly block: ReflowedBlock;
  readonly word: Word;
  /** The topmost of the user's marks on the word. */
  readonly mark: Annotation | undefined;
  readonly isLongPress: boolean;
}

interface TextViewBlockProps {
  readonly reader: ReaderContext;
  readonly block: ReflowedBlock;
  readonly fontSizeDp: number;
  readonly isTapeRevealed: (tape: Tape) => boolean;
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

function getTapeStyle({ color }: Tape, isRevealed: boolean): TextStyle {
  return isRevealed
    ? { backgroundColor: `${color}30` }
    : { backgroundColor: color, color: 'transparent' };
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
  const tapes = filterItems(objects, 'tape').map((tape) => {
    const isRevealed = isTapeRevealed(tape);
    return { rect: tape.rect, isRevealed, style: getTapeStyle(tape, isRevealed) };
  });
  const selectedRanges = computed(
    () => reader.textSelection.getPart(block.pageIndex)?.ranges,
  ).get();
  const markStyles = new Map(marks.map((mark) => [mark, getMarkStyle(mark, isDark)]));
  const findMark = ({ center }: Word): Annotation | undefined =>
    marks.findLast(({ rects }) => rects.some((rect) => containsPoint(rect, center)));

  function getDecoration(word: Word): TextStyle | undefined {
    const wordTapes = tapes.filter(({ rect }) => containsPoint(rect, word.center));
    const coveringTape = wordTapes.findLast(({ isRevealed }) => !isRevealed);
    if (coveringTape) return coveringTape.style;
    const { start } = word.range;
    if (selectedRanges?.some((range) => start >= range.start && start < range.end))
      return SELECTION_STYLE;
    const mark = findMark(word);
    return mark ? markStyles.get(mark) : wordTapes.at(-1)?.style;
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
