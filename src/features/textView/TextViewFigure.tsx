import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { filterItems } from '../../domain/items/itemOperations';
import type { Tape } from '../../domain/items/pageItems';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { BlockImage } from '../../editor/reflow/BlockImage';
import { Touchable } from '../../ui';
import { usePageObjects } from './usePageObjects';

interface TextViewFigureProps extends ComponentProps<typeof BlockImage> {
  readonly reader: ReaderContext;
  readonly isTapeRevealed: (tape: Tape) => boolean;
}

/** A figure with its tape. A press shows it on its page. */
export const TextViewFigure = observer(function TextViewFigure({
  isTapeRevealed,
  ...props
}: TextViewFigureProps): ReactNode {
  const { reader, block } = props;
  const { viewport } = reader.editor;
  const tapes = filterItems(usePageObjects(reader, block.pageIndex), 'tape');
  const showOnPage = (): void => {
    viewport.setReflowed(false);
    viewport.revealRect(block.pageIndex, block.rect);
  };
  return (
    <Touchable aria-label="Show this figure on its page" onPress={showOnPage}>
      <BlockImage {...props} covers={tapes.filter((tape) => !isTapeRevealed(tape))} />
    </Touchable>
  );
});
