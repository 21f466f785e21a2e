import { containsPoint, getRectCenter, type Rect } from '../geometry/geometry';
import type { EmbeddedEdit } from '../items/pageItems';
import type { SearchablePage, TextBlock } from '../text/pageText';
import { splitOptionValues } from './formField';

export const ENTERED_VALUE_KINDS = ['formValue', 'embeddedEdit'] as const;

/** What replaces a text of the file: a form value, or an edit of an annotation. */
export type EnteredValue = { readonly rect: Rect; readonly value: string } | EmbeddedEdit;

function applyFieldValue(block: TextBlock, enteredValues: readonly EnteredValue[]): TextBlock {
  const entered = enteredValues
    .filter((enteredValue) => 'value' in enteredValue)
    .find(
      ({ rect }) =>
        containsPoint(block.rect, getRectCenter(rect)) &&
        containsPoint(rect, getRectCenter(block.rect)),
    );
  return entered ? { ...block, text: splitOptionValues(entered.value).join('\n') } : block;
}

function applyEdit(block: TextBlock, enteredValues: readonly EnteredValue[]): TextBlock {
  const edit = enteredValues
    .filter((enteredValue) => 'rank' in enteredValue)
    .find(({ rank }) => rank === block.rank);
  if (!edit) return block;
  const text = edit.isDeleted ? '' : (edit.noteText ?? block.text);
  return { ...block, text, ...(edit.isMoved && { rect: edit.rect, isInPagePoints: true }) };
}

/** Replaces the file's field values and free text with what the user has entered. */
export function applyEnteredValues(
  { text, blocks }: SearchablePage,
  enteredValues: readonly EnteredValue[],
): SearchablePage {
  const applyValue = (block: TextBlock): TextBlock =>
    (block.type === 'field' ? applyFieldValue : applyEdit)(block, enteredValues);
  return { text, blocks: blocks.map(applyValue) };
}
