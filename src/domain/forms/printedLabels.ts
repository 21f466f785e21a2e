/** Finds the text that is printed beside buttons, whose names in the file are rarely meaningful. */
import { getRectCenter, getRectUnion, type Rect } from '../geometry/geometry';
import { invertMatrix, transformRect } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';
import type { TextLayout } from '../text/textLayout';

/** All three are in heights of the text's line. */
const MAX_WORD_GAP = 0.9;
const MAX_SIDE_DISTANCE = 4;
const MAX_HEADING_DISTANCE = 25;

export interface ButtonContext {
  readonly rect: OrientedRect;
  readonly layout: TextLayout;
}

interface Phrase {
  readonly text: string;
  readonly rect: Rect;
}

interface Label {
  readonly text: string;
  readonly distancePt: number;
}

/** Splits lines at wide gaps. Rectangles are in the button's content points. */
function listPhrases({ rect: buttonRect, layout: { text, boxes } }: ButtonContext): Phrase[] {
  const pageToContent = invertMatrix(getContentToPageMatrix(buttonRect));
  const getBox = (index: number): Rect => {
    const [x, y, width, height] = boxes.slice(4 * index, 4 * index + 4);
    return transformRect(pageToContent, { x, y, width, height });
  };
  const phrases: Phrase[] = [];
  // The excluded characters are rules and printed circles or squares.
  for (const { 0: word, index } of text.matchAll(/[^\s_\p{So}\p{Co}]+/gu)) {
    const rect = getRectUnion([getBox(index), getBox(index + word.length - 1)]);
    const previous = phrases.at(-1);
    const union = previous ? getRectUnion([previous.rect, rect]) : rect;
    const continuesPhrase =
      previous &&
      union.height < previous.rect.height + rect.height / 2 &&
      union.width < previous.rect.width + rect.width + MAX_WORD_GAP * rect.height;
    if (continuesPhrase)
      phrases[phrases.length - 1] = { text: `${previous.text} ${word}`, rect: union };
    else phrases.push({ text: word, rect });
  }
  return phrases.filter((phrase) => /[\p{L}\p{N}]/u.test(phrase.text));
}

/** Returns the nearest phrases to the right of the button, to its left and above it. */
function findNearestLabels(button: ButtonContext): (Label | undefined)[] {
  const { width, height } = getContentSize(button.rect);
  const phrases = listPhrases(button);
  const findNearestLabel = (
    maxDistance: number,
    getDistancePt: (rect: Rect) => number | false,
  ): Label | undefined =>
    phrases
      .flatMap(({ text, rect }) => {
        const distancePt = getDistancePt(rect);
        return distancePt !== false && distancePt <= maxDistance * rect.height
          ? { text, distancePt }
          : [];
      })
      .sort((first, second) => first.distancePt - second.distancePt)
      .at(0);
  const isInRow = (rect: Rect): boolean =>
    Math.abs(getRectCenter(rect).y - height / 2) < Math.max(height, rect.height) / 2;
  const isInColumn = (rect: Rect): boolean => Math.abs(getRectCenter(rect).x - width / 2) < width;
  return [
    findNearestLabel(
      MAX_SIDE_DISTANCE,
      (rect) => isInRow(rect) && rect.x > width / 2 && rect.x - width,
    ),
    findNearestLabel(
      MAX_SIDE_DISTANCE,
      (rect) => isInRow(rect) && rect.x + rect.width < width / 2 && -rect.x - rect.width,
    ),
    findNearestLabel(
      MAX_HEADING_DISTANCE,
      (rect) => isInColumn(rect) && getRectCenter(rect).y < 0 && -rect.y - rect.height,
    ),
  ];
}

/**
 * Returns a different label for each button of a group, all from the same side. Returns null if no
 * side has one for each. Only a group can confirm a side, so a single button has none.
 */
export function findPrintedLabels(buttons: readonly ButtonContext[]): string[] | null {
  if (buttons.length < 2) return null;
  const candidates = buttons.map(findNearestLabels);
  const sumDistances = (labels: readonly Label[]): number =>
    labels.reduce((sum, { distancePt }) => sum + distancePt, 0);
  const labels = [0, 1, 2]
    .map((sideIndex) => candidates.flatMap((sides) => sides[sideIndex] ?? []))
    .filter((side) => new Set(side.map(({ text }) => text)).size === buttons.length)
    .sort((first, second) => sumDistances(first) - sumDistances(second))
    .at(0);
  return labels?.map(({ text }) => text) ?? null;
}
