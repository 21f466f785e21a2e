import { foldText } from '../../../domain/text/foldText';
import {
  RECOGNITION_LANGUAGES,
  type RecognitionLanguage,
} from '../../../domain/text/recognisedText';

/** Folded, because the model of another language drops accents. Single letters are also variables. */
const STOP_WORDS: Record<RecognitionLanguage, string> = {
  eng: 'the of and to in is that for it with as are on be by this was or from at an which not have we you can will has no do',
  fra: 'le la les de des du et est un une en que qui dans pour pas sur au aux par ce cette il elle sont avec ne se plus ou nous vous son',
  deu: 'der die das und ist in den von zu mit sich des auf fur nicht ein eine einer einen dem im es auch werden wird sind bei oder wir sie aus nach',
  spa: 'el la los las de del en que un una por con para es se no al lo como mas su sus pero este esta son muy hay fue',
  ita: 'il la le di del della dei delle che un una per in con non si sono gli nel nella al alla da come piu anche questo ha lo',
  por: 'de do da dos das os as que em um uma para com nao no na por se ao mais como foi sao pelo pela seu sua ou esta',
};
/** By how many stop words a language must exceed the default. */
const MIN_WORD_COUNT_DIFFERENCE = 3;

/** Returns `defaultLanguage` unless `text` clearly has more stop words of another language. */
export function detectLanguage(
  text: string,
  defaultLanguage: RecognitionLanguage,
): RecognitionLanguage {
  const words = foldText(text).split(/\P{L}+/u);
  const scoreLanguage = (language: RecognitionLanguage): number => {
    const stopWords = new Set(STOP_WORDS[language].split(' '));
    const wordCount = words.filter((word) => stopWords.has(word)).length;
    return language === defaultLanguage ? wordCount + MIN_WORD_COUNT_DIFFERENCE - 0.5 : wordCount;
  };
  const scores = RECOGNITION_LANGUAGES.map(scoreLanguage);
  return RECOGNITION_LANGUAGES[scores.indexOf(Math.max(...scores))];
}
