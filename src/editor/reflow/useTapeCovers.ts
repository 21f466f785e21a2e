import type { TextStyle } from 'react-native';
import { containsPoint, type Rect } from '../../domain/geometry/geometry';
import { filterItems } from '../../domain/items/itemOperations';
import type { Tape } from '../../domain/items/pageItems';
import type { Word } from '../../domain/structure/words';
import type { ReaderContext } from '../reader/ReaderContext';
import { usePageObjects } from './usePageObjects';

export interface TapeProps {
  readonly reader: ReaderContext;
  /** Observable. */
  readonly isTapeRevealed: (tape: Tape) => boolean;
}

interface TapeCover {
  readonly rect: Rect;
  readonly color: string;
  /** For the words beneath it. */
  readonly style: TextStyle;
}

export function findCoverStyle(covers: readonly TapeCover[], word: Word): TextStyle | undefined {
  return covers.findLast(({ rect }) => containsPoint(rect, word.center))?.style;
}

/** Returns the page's closed and revealed tape, for reflowed content. Call it from an observer. */
export function useTapeCovers(
  { reader, isTapeRevealed }: TapeProps,
  pageIndex: number,
): { closedCovers: TapeCover[]; revealedCovers: TapeCover[] } {
  const tapes = filterItems(usePageObjects(reader, pageIndex), 'tape');
  return {
    closedCovers: tapes
      .filter((tape) => !isTapeRevealed(tape))
      .map((tape) => ({ ...tape, style: { backgroundColor: tape.color, color: 'transparent' } })),
    revealedCovers: tapes
      .filter(isTapeRevealed)
      .map((tape) => ({ ...tape, style: { backgroundColor: `${tape.color}30` } })),
  };
}
