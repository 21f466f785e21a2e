import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { BlockImage } from '../../editor/reflow/BlockImage';
import { useTapeCovers, type TapeProps } from '../../editor/reflow/useTapeCovers';
import { Touchable } from '../../ui';

type TextViewFigureProps = ComponentProps<typeof BlockImage> & TapeProps;

/** A figure with its tape. A press shows it on its page. */
export const TextViewFigure = observer(function TextViewFigure({
  isTapeRevealed,
  ...props
}: TextViewFigureProps): ReactNode {
  const { reader, block } = props;
  const { viewport } = reader.editor;
  const { closedCovers } = useTapeCovers({ reader, isTapeRevealed }, block.pageIndex);
  const showOnPage = (): void => {
    viewport.setReflowed(false);
    viewport.revealRect(block.pageIndex, block.rect);
  };
  return (
    <Touchable aria-label="Show this figure on its page" onPress={showOnPage}>
      <BlockImage {...props} covers={closedCovers} />
    </Touchable>
  );
});
