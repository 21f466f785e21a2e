import {
  invertMatrix,
  multiplyMatrices,
  transformRect,
  type Matrix,
} from '../../../domain/geometry/matrix';
import { getUserToPageMatrix, type Rotation } from '../../../domain/geometry/pageGeometry';
import { createTextLayout, type PositionedText } from '../../../domain/text/textLayout';
import type { ExtractedLayout } from '../../rpc/readMethods';
import type { LoadedPage } from './PageLoader';
import { readCharacters } from './readCharacters';
import { joinCharacters, TextPage, type PageCharacter } from './TextPage';
import { containsUndecodedText } from './undecodedText';
import {
  runUnrotated,
  UPRIGHT_DIRECTION,
  visitTextDirections,
  type TextDirection,
} from './uprightText';

/** The text of one direction. */
interface TextSection {
  readonly text: string;
  /** Empty unless geometry was requested. */
  readonly glyphs: readonly PositionedText[];
  readonly isUpright: boolean;
  readonly hasUndecodedText: boolean;
}

function startsRotatedWord(
  textPage: TextPage,
  characters: readonly PageCharacter[],
  index: number,
): boolean {
  const { text, glyphIndex } = characters[index];
  const startsWord = text > ' ' && (index === 0 || characters[index - 1].text <= ' ');
  return startsWord && textPage.getRotation(glyphIndex) !== 0;
}

function positionCharacters(
  textPage: TextPage,
  characters: readonly PageCharacter[],
  matrix: Matrix,
  rotation: Rotation,
): PositionedText[] {
  const getStyle = textPage.createStyleGetter(Math.hypot(matrix[0], matrix[1]));
  return characters.map(({ text, glyphIndex }) => {
    if (textPage.isGenerated(glyphIndex)) return { text, rect: null };
    // This runs for each glyph, where an object spread is several times slower.
    const { x, y, width, height } = transformRect(matrix, textPage.getBox(glyphIndex));
    return { text, rect: { x, y, width, height, rotation }, style: getStyle(glyphIndex) };
  });
}

function readSection(
  page: LoadedPage,
  { rotation, userToUpright }: TextDirection,
  userToPage: Matrix | null,
): TextSection {
  const textPage = new TextPage(page);
  const characters = readCharacters(textPage);
  const text = joinCharacters(characters);
  const matrix = userToPage && multiplyMatrices(invertMatrix(userToUpright), userToPage);
  const glyphs = matrix ? positionCharacters(textPage, characters, matrix, rotation) : [];
  const isUpright = !characters.some((_, index) => startsRotatedWord(textPage, characters, index));
  const hasUndecodedText = containsUndecodedText(textPage, characters, text);
  textPage.close();
  return { text, glyphs, isUpright, hasUndecodedText };
}

/** Returns the longest section first, so that the order does not depend on the page's orientation. */
function readSections(page: LoadedPage, userToPage: Matrix | null): TextSection[] {
  return runUnrotated(page, () => {
    const unsplitSection = readSection(page, UPRIGHT_DIRECTION, userToPage);
    if (unsplitSection.isUpright) return [unsplitSection];
    return visitTextDirections(page, (direction) => readSection(page, direction, userToPage))
      .filter(({ text }) => text !== '')
      .sort((first, second) => second.text.length - first.text.length);
  });
}

export function readContentText(page: LoadedPage): { text: string; hasUndecodedText: boolean } {
  const sections = readSections(page, null);
  return {
    text: sections.map(({ text }) => text).join('\n'),
    hasUndecodedText: sections.some((section) => section.hasUndecodedText),
  };
}

export function readTextLayout(page: LoadedPage): ExtractedLayout {
  const sections = readSections(page, getUserToPageMatrix(page.getFrame()));
  const glyphs = sections.reduce<PositionedText[]>(
    (joined, section) => joined.concat({ text: '\n', rect: null }, section.glyphs),
    [],
  );
  return {
    layout: createTextLayout(glyphs.slice(1)),
    hasUndecodedText: sections.some((section) => section.hasUndecodedText),
  };
}
