import type { Word } from '../../domain/structure/words';
import type { TextRange } from '../../domain/text/foldText';
import { appendRange } from '../../domain/text/textSelection';
import type { ReflowedBlock } from '../../editor/reflow/reflowedBlock';
import type { LayoutSource, PageRanges } from '../../editor/textSelection/TextSelectionStore';

export interface WordPosition {
  readonly block: ReflowedBlock;
  readonly word: Word;
}

/** Returns the words from one position to the other, without the captions and footnotes between them. */
function listWordsBetween(
  blocks: readonly ReflowedBlock[],
  anchor: WordPosition,
  focus: WordPosition,
): WordPosition[] {
  const blockIndexes = [anchor, focus].map(({ block }) => blocks.indexOf(block));
  const positions = blocks
    .slice(Math.min(...blockIndexes), Math.max(...blockIndexes) + 1)
    .filter(
      (block) =>
        ['paragraph', 'heading'].includes(block.type) ||
        block === anchor.block ||
        block === focus.block,
    )
    .flatMap((block) => block.words.map((word) => ({ block, word })));
  const indexes = [anchor, focus].map((end) =>
    positions.findIndex(({ word }) => word === end.word),
  );
  return positions.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}

/** Returns the text from `anchor` to `focus`, which are words of `blocks`, page by page. */
export async function loadWordRanges(
  textSource: LayoutSource,
  blocks: readonly ReflowedBlock[],
  anchor: WordPosition,
  focus: WordPosition,
): Promise<PageRanges[]> {
  const positions = listWordsBetween(blocks, anchor, focus);
  const pageIndexes = new Set(positions.map(({ block }) => block.pageIndex));
  return Promise.all(
    [...pageIndexes].map(async (pageIndex) => {
      const layout = await textSource.loadLayout(pageIndex);
      const ranges: TextRange[] = [];
      for (const { block, word } of positions) {
        if (block.pageIndex === pageIndex) appendRange(layout.text, ranges, word.range);
      }
      return { pageIndex, layout, ranges };
    }),
  );
}
