import { containsPoint, getRectCenter, type Rect } from '../geometry/geometry';
import type { SearchablePage, TextBlock } from '../text/pageText';
import { splitOptionValues } from './formField';

export interface EnteredValue {
  readonly rect: Rect;
  readonly value: string;
}

/** Replaces the file's field values with those that the user has entered. */
export function applyEnteredValues(
  { text, blocks }: SearchablePage,
  enteredValues: readonly EnteredValue[],
): SearchablePage {
  const applyValue = (block: TextBlock): TextBlock => {
    const entered = enteredValues.find(
      ({ rect }) =>
        containsPoint(block.rect, getRectCenter(rect)) &&
        containsPoint(rect, getRectCenter(block.rect)),
    );
    return entered ? { ...block, text: splitOptionValues(entered.value).join('\n') } : block;
  };
  return {
    text,
    blocks: blocks.map((block) => (block.type === 'field' ? applyValue(block) : block)),
  };
}
