import { useRef } from 'react';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { Point } from '../../domain/geometry/geometry';
import type { Annotation, Tape } from '../../domain/items/pageItems';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { WordPress } from './TextViewBlock';
import type { TextViewStore } from './TextViewStore';
import { loadWordRanges, type WordPosition } from './wordSelection';

/** A word's centre is exact, so a link or reference needs no tolerance around it. */
const EXACT_SCALE = 100;

export interface TextViewCallbacks {
  readonly onActivateMark: (mark: Annotation | null) => void;
  /** A press has selected the word at this point. */
  readonly onPressWord: (origin: Pick<PagePointer, 'pageIndex' | 'point' | 'scale'>) => void;
  /** Observable. */
  readonly isTapeRevealed: (tape: Tape) => boolean;
  /** Reveals or covers the tape at `point`. Returns false if there is none. */
  readonly toggleTape: (pageIndex: number, point: Point) => boolean;
}

/** A press selects a word or activates its mark. A tap on another word then extends the selection. */
export function useWordPress(
  {
    reader,
    onActivateMark,
    onPressWord,
    toggleTape,
  }: TextViewCallbacks & { readonly reader: ReaderContext },
  store: TextViewStore,
): (press: WordPress) => void {
  const anchor = useRef<WordPosition | null>(null);
  return ({ mark, isLongPress, ...position }) => {
    const { textSelection, textSource, reportError } = reader;
    const blocks = store.entries.flatMap(({ block }) => block ?? []);
    const isExtending =
      !isLongPress &&
      textSelection.activeSelection !== null &&
      blocks.some((block) => block === anchor.current?.block);
    if (!isExtending && !isLongPress && toggleTape(position.block.pageIndex, position.word.center))
      return;
    if (isExtending && position.word === anchor.current?.word)
      return textSelection.clearSelection();
    onActivateMark(isExtending || isLongPress ? null : (mark ?? null));
    if (!isExtending && !isLongPress && mark) return;
    if (!isExtending) anchor.current = position;
    loadWordRanges(textSource, blocks, anchor.current!, position).then((pages) => {
      textSelection.selectRanges(pages);
      if (!isExtending)
        onPressWord({
          pageIndex: position.block.pageIndex,
          point: position.word.center,
          scale: EXACT_SCALE,
        });
    }, reportError);
  };
}
