import { transformRect } from '../../../domain/matrix';
import { getUserToPageMatrix, type Rotation } from '../../../domain/pageGeometry';
import type { TextLayout } from '../../../domain/text/textLayout';
import type { LoadedPage } from './PageLoader';
import { readCharacters } from './readCharacters';
import { joinCharacters, TextPage } from './TextPage';

/** Hundredths of a point keep the JSON short. */
function roundCoordinate(valuePt: number): number {
  return Number.isFinite(valuePt) ? Math.round(valuePt * 100) / 100 : 0;
}

export function readPageText(page: LoadedPage): string {
  const textPage = new TextPage(page);
  const text = joinCharacters(readCharacters(textPage));
  textPage.close();
  return text;
}

export function readTextLayout(page: LoadedPage): TextLayout {
  const textPage = new TextPage(page);
  const userToPage = getUserToPageMatrix(page.getFrame());
  const characters = readCharacters(textPage);
  const boxes: number[] = [];
  const rotations: Rotation[] = [];
  let rotation: Rotation = 0;
  for (const { text, glyphIndex } of characters) {
    let box = [0, 0, 0, 0];
    if (!textPage.isGenerated(glyphIndex)) {
      const { x, y, width, height } = transformRect(userToPage, textPage.getBox(glyphIndex));
      box = [x, y, width, height].map(roundCoordinate);
      rotation = textPage.getRotation(glyphIndex);
    }
    for (let unitIndex = 0; unitIndex < text.length; unitIndex++) {
      boxes.push(...box);
      rotations.push(rotation);
    }
  }
  textPage.close();
  return { text: joinCharacters(characters), boxes, rotations };
}
