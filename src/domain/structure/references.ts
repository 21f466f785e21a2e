/** Recognises references in running text, such as "[12]" or "Figure 6", and their targets. */
import { foldText } from '../text/foldText';
import {
  getLabelKind,
  LABEL_PATTERN,
  LABEL_WORDS,
  parseCaptionLabel,
  SECTION_NUMBER,
} from './labels';
import { continuesParagraph, type ContentBlock, type PageStructure } from './pageStructure';

export interface CrossReference {
  /** A page that has the target contains one of these. They are folded. */
  readonly queries: readonly string[];
  /** A bibliography follows its citations. Any other target is near. */
  readonly isCitation: boolean;
  /** Tests a line of a page's text, which is cheaper than an analysis of the page. */
  startsTarget(line: string): boolean;
  isTarget(block: ContentBlock): boolean;
  /** Whether a target counts only if the document has no other. */
  isWeakTarget?(block: ContentBlock): boolean;
}

const CONTEXT_LENGTH = 90;
const BRACKETS = /\[([^[\]]{1,80})\]/g;
const PARENTHESISED_NUMBERS = /(?<!\b(?:eqs?\.|equations?)\s*|\S)\(([\d\s,;–-]{1,40})\)/gi;
const BRACKETED_CITATION = /[^\n]\[\d{1,3}[\],;–-]/;
const CITATION_KEY = /^(?:[1-9]\d{0,2}|\p{Lu}[\p{L}+]{1,6}\d{2}[a-z]?)$/u;
const LABEL = new RegExp(LABEL_PATTERN, 'gu');
const NAME = "\\p{Lu}[\\p{L}\\p{M}'’-]+";
const YEAR = '(?:1[6-9]|20)\\d\\d';
const AUTHOR_YEAR = new RegExp(
  `(${NAME}(?:,\\s+${NAME}){0,5}(?:,?\\s+(?:and|und|et|&)\\s+${NAME}|\\s+et\\s+al\\.?)?),?\\s+[([]?(${YEAR}[a-z]?)\\b`,
  'gu',
);
/** How far into an entry its first author's surname ends. */
const MAX_AUTHOR_LENGTH = 40;
const MIN_ENTRY_LENGTH = 40;
const ENTRY_MARKER = /^\[[^\]]+\]\s/;
const MAX_PREVIEW_LENGTH = 500;
const MAX_PREVIEW_BLOCK_COUNT = 6;

function findMatchAt(text: string, pattern: RegExp, offset: number): RegExpExecArray | undefined {
  return [...text.matchAll(pattern)].find(
    (match) => offset >= match.index && offset < match.index + match[0].length,
  );
}

function findKeyCitation(text: string, offset: number, pattern: RegExp): CrossReference | null {
  const brackets = findMatchAt(text, pattern, offset);
  const keys = [...(brackets?.[1].matchAll(/[\p{L}\d+]+/gu) ?? [])];
  if (!brackets || keys.length === 0 || !CITATION_KEY.test(keys[0][0])) return null;
  const [key] =
    keys.findLast(
      (match) => CITATION_KEY.test(match[0]) && brackets.index + 1 + match.index <= offset,
    ) ?? keys[0];
  const startsTarget = (line: string): boolean =>
    line.startsWith(`[${key}]`) || (pattern === BRACKETS && `${line} `.startsWith(`${key}. `));
  return {
    queries: [`[${key}]`, `${key}. `].map(foldText),
    isCitation: true,
    startsTarget,
    isWeakTarget: (block) => !block.text.startsWith('['),
    // A numbered list item is an entry only if it has a year. A sentence can start with a citation.
    isTarget: ({ type, text: entry }) =>
      type !== 'heading' &&
      (entry.startsWith(`[${key}]`)
        ? !/^\[[^\]]+\]\s*(?:[,.;)]|\p{Ll}+ \p{Ll})/u.test(entry)
        : startsTarget(entry) && entry.length > MIN_ENTRY_LENGTH && new RegExp(YEAR).test(entry)),
  };
}

function findLabelReference(text: string, offset: number): CrossReference | null {
  const [, word = '', number] = findMatchAt(text, LABEL, offset) ?? [];
  const kind = getLabelKind(word);
  if (!kind) return null;
  const startsTarget = (line: string): boolean => {
    const label = parseCaptionLabel(line);
    if (kind !== 'section') return label?.kind === kind && label.number === number;
    const title = line.replace(/^\p{L}+\.?\s+/u, (first) =>
      getLabelKind(first.replace(/\P{L}/gu, '')) === kind ? '' : first,
    );
    return title.replace(/[.:]$/, '') === number || SECTION_NUMBER.exec(title)?.[1] === number;
  };
  const words = LABEL_WORDS[kind].filter((other) =>
    other.startsWith(word.slice(0, 3).toLowerCase()),
  );
  const queries =
    kind === 'section'
      ? [`${number} `, `${number}. `]
      : words.flatMap((other) => [' ', '. ', '.', ''].map((gap) => other + gap + number));
  return {
    queries: queries.map(foldText),
    isCitation: false,
    // The text of a figure can precede its caption without a line break.
    startsTarget: (line) =>
      startsTarget(line) ||
      [...line.matchAll(LABEL)].some(
        ({ index }) => kind !== 'section' && startsTarget(line.slice(index)),
      ),
    // Each article of a law can have a "Section 2".
    isWeakTarget: ({ text: title }) => kind === 'section' && /^sec/i.test(title),
    isTarget: (block) =>
      block.type === (kind === 'section' ? 'heading' : 'caption') && startsTarget(block.text),
  };
}

function findAuthorCitation(text: string, offset: number): CrossReference | null {
  const [, authors, year] = findMatchAt(text, AUTHOR_YEAR, offset) ?? [];
  if (!authors) return null;
  const names = authors.match(new RegExp(NAME, 'gu'))!.map(foldText);
  // The first word can also start the sentence: "However, Smith (2020)".
  const firstNames = names.slice(0, /^\S+,/.test(authors) ? 2 : 1);
  const findFirstName = (line: string): string | undefined => {
    const start = line.replace(ENTRY_MARKER, '').slice(0, MAX_AUTHOR_LENGTH);
    // Only given names, initials and particles precede the first surname.
    const [author] = /^(?:(?:\p{Lu}[\p{L}\p{M}'’.-]*|v[ao]n|de[lnr]?|d[aiu]|l[ae])\s*)*/u.exec(
      start,
    )!;
    const words = foldText(author).split(/[\s.]+/);
    return firstNames.find((name) => words.includes(name));
  };
  return {
    queries: firstNames,
    isCitation: true,
    startsTarget: (line) => findFirstName(line) !== undefined,
    isTarget: ({ type, text: entry }) => {
      const firstName = findFirstName(entry);
      if (type === 'heading' || !firstName || !entry.includes(year)) return false;
      // A sentence that starts with the citation has no given name.
      const isSentence = findMatchAt(entry, AUTHOR_YEAR, 0) && !/^\S+,?\s+\p{Lu}/u.test(entry);
      const foldedEntry = foldText(entry);
      const otherNames = names.slice(names.indexOf(firstName));
      return !isSentence && otherNames.every((name) => foldedEntry.includes(name));
    },
  };
}

/** Returns the reference that `pageText` has at `offset`. */
export function findCrossReference(pageText: string, offset: number): CrossReference | null {
  const start = Math.max(0, offset - CONTEXT_LENGTH);
  const joinHyphenatedWords = (text: string): string => text.replace(/(?<=\p{L})-\n/gu, '');
  const before = joinHyphenatedWords(pageText.slice(start, offset));
  const text = before + joinHyphenatedWords(pageText.slice(offset, offset + CONTEXT_LENGTH));
  return (
    findKeyCitation(text, before.length, BRACKETS) ??
    findLabelReference(text, before.length) ??
    findAuthorCitation(text, before.length) ??
    // Where citations have brackets, a number in parentheses is an equation's or a list item's.
    (BRACKETED_CITATION.test(pageText)
      ? null
      : findKeyCitation(text, before.length, PARENTHESISED_NUMBERS))
  );
}

/** Returns `caption` with the figure that it describes, which can lie above or below it. */
function listCaptionedBlocks({ blocks }: PageStructure, caption: ContentBlock): ContentBlock[] {
  const index = blocks.indexOf(caption);
  const isFigure = (offset: number): boolean => blocks[index + offset]?.type === 'figure';
  const isTable = parseCaptionLabel(caption.text)?.kind === 'table';
  // A figure between two captions belongs to the upper one only if that is a table's.
  const step = isFigure(1) && (isTable || !isFigure(-1)) ? 1 : -1;
  const figures: ContentBlock[] = [];
  for (let offset = step; isFigure(offset); offset += step) figures.push(blocks[index + offset]);
  return step > 0 ? [caption, ...figures] : [...figures.reverse(), caption];
}

/** Returns what a preview of `target` shows: an entry, a figure with its caption, or some text. */
export function listPreviewBlocks(
  structure: PageStructure,
  target: ContentBlock,
  isCitation: boolean,
): ContentBlock[] {
  const blocks = structure.blocks.filter(({ type }) => type !== 'running');
  const index = blocks.indexOf(target);
  const next = blocks.at(index + 1);
  if (target.type === 'caption') return listCaptionedBlocks(structure, target);
  if (target.type === 'figure' && next?.type === 'caption') return [target, next];
  if (isCitation || target.type === 'footnote' || ENTRY_MARKER.test(target.text)) {
    const isDivided =
      next && next.columnIndex !== target.columnIndex && !ENTRY_MARKER.test(next.text);
    return isDivided && continuesParagraph(target, next) ? [target, next] : [target];
  }
  let length = 0;
  return blocks
    .slice(index, index + MAX_PREVIEW_BLOCK_COUNT)
    .filter(({ text }) => (length += text.length) - text.length < MAX_PREVIEW_LENGTH);
}
