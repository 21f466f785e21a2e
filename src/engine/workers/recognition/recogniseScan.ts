import { inflateRect } from '../../../domain/geometry/geometry';
import { multiplyMatrices } from '../../../domain/geometry/matrix';
import { normaliseRotation } from '../../../domain/geometry/pageGeometry';
import type { RecognitionLanguage } from '../../../domain/text/recognisedText';
import type { RecognisedPage } from '../../rpc/recognitionMethods';
import { convertLines } from './convertLines';
import { detectLanguage } from './detectLanguage';
import { eraseRect, extractRegion, type GreyImage, type ImageRegion } from './greyImage';
import type { Scan } from './renderScan';
import type { Tesseract, TesseractLine, TesseractWord } from './Tesseract';
import { findSampleRegion, getUprightRegion, listTextAxes } from './textDirection';

const MIN_WORD_CONFIDENCE = 80;
/** A sample with this much confident text is upright, so no other direction is tried. */
const MIN_UPRIGHT_SAMPLE = { characterCount: 15, fraction: 0.3 };

const ERASED_MARGIN_PX = 4;

interface Sample {
  /** The whole page, in the sample's direction. */
  readonly pageRegion: ImageRegion;
  readonly text: string;
  readonly confidentCharacterCount: number;
}

function joinWords(lines: readonly TesseractLine[]): string {
  return lines.flatMap(({ words }) => words.map(({ text }) => text)).join(' ');
}

function isConfidentWord({ text, confidence }: TesseractWord): boolean {
  return confidence >= MIN_WORD_CONFIDENCE && /[\p{L}\p{N}]{3}/u.test(text);
}

function countConfidentCharacters(lines: readonly TesseractLine[]): number {
  return lines
    .flatMap(({ words }) => words)
    .filter(isConfidentWord)
    .reduce((sum, { text }) => sum + text.length, 0);
}

/** Recognises a few lines in each direction, the most probable first, until they are legible. */
function findUprightSample(
  tesseract: Tesseract,
  { image, rotation }: Scan,
  language: RecognitionLanguage,
): Sample {
  const samples: Sample[] = [];
  for (const { angleDegrees, edges } of listTextAxes(image)) {
    const isDisplayedReversed = normaliseRotation(angleDegrees + rotation) === 180;
    for (const turnDegrees of isDisplayedReversed ? [180, 0] : [0, 180]) {
      const pageRegion = getUprightRegion(image, angleDegrees + turnDegrees);
      const sampleImage = extractRegion(image, findSampleRegion(pageRegion, edges));
      const lines = tesseract.recogniseImage(sampleImage, language, 'block');
      const text = joinWords(lines);
      const sample = { pageRegion, text, confidentCharacterCount: countConfidentCharacters(lines) };
      const { characterCount, fraction } = MIN_UPRIGHT_SAMPLE;
      if (sample.confidentCharacterCount >= Math.max(characterCount, fraction * text.length)) {
        return sample;
      }
      samples.push(sample);
    }
  }
  return samples.reduce((best, sample) =>
    sample.confidentCharacterCount > best.confidentCharacterCount ? sample : best,
  );
}

/**
 * Page segmentation skips the text of diagrams, and sometimes a line. This erases `lines` from
 * `image`, and returns the lines of the remainder that have a confident word.
 */
function recogniseRemainder(
  tesseract: Tesseract,
  image: GreyImage,
  lines: readonly TesseractLine[],
  language: RecognitionLanguage,
): TesseractLine[] {
  for (const { box } of lines.flatMap(({ words }) => words)) {
    eraseRect(image, inflateRect(box, ERASED_MARGIN_PX));
  }
  return tesseract
    .recogniseImage(image, language, 'sparse')
    .filter(({ words }) => words.some(isConfidentWord));
}

/** A sample decides the direction and the language, so that most pages are recognised only once. */
export function recogniseScan(
  tesseract: Tesseract,
  scan: Scan,
  defaultLanguage: RecognitionLanguage,
): RecognisedPage {
  const { pageRegion, text } = findUprightSample(tesseract, scan, defaultLanguage);
  const image = extractRegion(scan.image, pageRegion);
  const sampleLanguage = detectLanguage(text, defaultLanguage);
  let lines = tesseract.recogniseImage(image, sampleLanguage, 'page');
  const language = detectLanguage(joinWords(lines), sampleLanguage);
  if (language !== sampleLanguage) lines = tesseract.recogniseImage(image, language, 'page');
  lines.push(...recogniseRemainder(tesseract, image, lines, language));
  const pointsPerPixel = 1 / scan.pixelsPerPoint;
  const matrix = multiplyMatrices(pageRegion.matrix, [pointsPerPixel, 0, 0, pointsPerPixel, 0, 0]);
  return { language, lines: convertLines(lines, matrix) };
}
