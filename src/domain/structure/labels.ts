/** The words and numbers with which documents label their parts. */

type LabelKind = 'figure' | 'table' | 'listing' | 'section';

/** In lower case. An abbreviation may be followed by a full stop. */
export const LABEL_WORDS: Record<LabelKind, readonly string[]> = {
  figure: ['figure', 'fig', 'figura', 'figuur', 'abbildung', 'abb', 'рисунок', 'рис', '图', '図'],
  table: ['table', 'tab', 'tabelle', 'tableau', 'tabla', 'tabella', 'tabela', 'таблица', '表'],
  listing: ['listing', 'algorithm'],
  section: ['section', 'sec', 'chapter', 'appendix', 'abschnitt', 'kapitel', 'chapitre'],
};

const KINDS_BY_WORD = new Map(
  Object.entries(LABEL_WORDS).flatMap(([kind, words]) =>
    words.map((word) => [word, kind as LabelKind] as const),
  ),
);

/** Its groups are a word and a number, such as "3", "2.1", "A.4", "S1" or "IV". */
export const LABEL_PATTERN =
  '(\\p{Lu}?\\p{Ll}+|\\p{Lu}+|[图図表])\\.?\\s*((?:[A-Z][.-]?)?\\d+(?:[.-]\\d+)*|[IVX]+\\b|[A-Z]\\b)';
const LEADING_LABEL = new RegExp(`^${LABEL_PATTERN}(\\s*[.:|–—-]|\\s*$|\\s+[^\\p{Ll}])`, 'u');

export interface Label {
  readonly kind: LabelKind;
  readonly number: string;
}

/** Accepts an English plural. */
export function getLabelKind(word: string): LabelKind | undefined {
  const lowerCaseWord = word.toLowerCase();
  return KINDS_BY_WORD.get(lowerCaseWord) ?? KINDS_BY_WORD.get(lowerCaseWord.replace(/s$/, ''));
}

/** Returns the label of a caption: of "Figure 2: Results", but not of "Figure 2 shows". */
export function parseCaptionLabel(text: string): Label | null {
  const match = LEADING_LABEL.exec(text);
  const kind = match && getLabelKind(match[1]);
  // The pattern can backtrack from "2.1 shows" to "2" and a full stop.
  if (!kind || kind === 'section' || /^[.-]\d/.test(text.slice(match[0].length - 1))) return null;
  return { kind, number: match[2] };
}

/** Matches the number of a heading, such as "2.1", "A.3", "IV." or "B.". Its group omits the last stop. */
export const SECTION_NUMBER =
  /^((?:\d{1,2}|[A-Z](?=\.\d))(?:\.\d{1,2}){0,4}(?=\.?\s)|(?:[IVX]+|[A-Z])(?=\.\s))\.?\s+(?=\S)/;

export const LIST_MARKER =
  /^(?:[•◦▪■□●○‣∙·*\ue000-\uf8ff]|[-–—]\s|\[\w[\w+]{0,7}\]\s|\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})\)\s|(?:\d{1,3}|[a-z])\.\s)/;

export const SENTENCE_END = /[.!?:;。！？][)\]"'’”»]*$/;

/** The end of an entry in a table of contents. */
export const DOT_LEADER = /(?:[.·…_] ?){5,}\s*\S*$/;
