import { MARK_TYPES } from '../../domain/items/markTypes';
import type { NoteEntry } from '../notes/noteEntry';

type SummaryEntry = Pick<NoteEntry, 'type' | 'quotedText' | 'noteText' | 'author'>;

export interface SummaryPage {
  readonly pageIndex: number;
  readonly pageLabel: string | undefined;
  readonly entries: readonly SummaryEntry[];
}

/** Returns lines that CommonMark renders as `text`, never as markup, a link, an image or HTML. */
function escapeLines(text: string): string[] {
  return text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) =>
      line
        .trim()
        .replace(/[\\`*_[\]<>#|~&$]|^[-+=:]/g, '\\$&')
        .replace(/^(\d+)([.)])/, '$1\\$2'),
    );
}

function formatInline(text: string): string {
  return escapeLines(text).join(' ');
}

function formatEntry({ type, quotedText, noteText, author }: SummaryEntry): string[] {
  const blocks = [`**${MARK_TYPES[type].label}**${author ? ` by ${formatInline(author)}` : ''}`];
  if (quotedText) blocks.push(`> ${formatInline(quotedText)}`);
  if (noteText) blocks.push(escapeLines(noteText).join('  \n'));
  return blocks;
}

function formatPage({ pageIndex, pageLabel, entries }: SummaryPage): string[] {
  const pageNumber = String(pageIndex + 1);
  const suffix = pageLabel && pageLabel !== pageNumber ? ` (${formatInline(pageLabel)})` : '';
  return [`## Page ${pageNumber}${suffix}`, ...entries.flatMap(formatEntry)];
}

export function formatSummary(title: string, pages: readonly SummaryPage[]): string {
  return `${[`# ${formatInline(title)}`, ...pages.flatMap(formatPage)].join('\n\n')}\n`;
}
