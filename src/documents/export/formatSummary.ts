import { getAuthorName, type Message } from '../../domain/comments/threads';
import { MARK_TYPES } from '../../domain/items/markTypes';
import type { NoteEntry } from '../notes/noteEntry';

type SummaryEntry = Pick<
  NoteEntry,
  'type' | 'quotedText' | 'noteText' | 'author' | 'replies' | 'isResolved'
>;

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

function formatReply(reply: Message, userName: string | null): string {
  const author = formatInline(getAuthorName(reply, userName) ?? 'Reply');
  return `- **${author}:** ${escapeLines(reply.noteText ?? '').join('  \n  ')}`;
}

function formatEntry(entry: SummaryEntry, userName: string | null): string[] {
  const { type, quotedText, noteText, replies, isResolved } = entry;
  const author = getAuthorName(entry, userName);
  const byline = author ? ` by ${formatInline(author)}` : '';
  const blocks = [`**${MARK_TYPES[type].label}**${byline}${isResolved ? ' (resolved)' : ''}`];
  if (quotedText) blocks.push(`> ${formatInline(quotedText)}`);
  if (noteText) blocks.push(escapeLines(noteText).join('  \n'));
  if (replies.length > 0)
    blocks.push(replies.map((reply) => formatReply(reply, userName)).join('\n'));
  return blocks;
}

function formatPage(
  { pageIndex, pageLabel, entries }: SummaryPage,
  userName: string | null,
): string[] {
  const pageNumber = String(pageIndex + 1);
  const suffix = pageLabel && pageLabel !== pageNumber ? ` (${formatInline(pageLabel)})` : '';
  return [
    `## Page ${pageNumber}${suffix}`,
    ...entries.flatMap((entry) => formatEntry(entry, userName)),
  ];
}

export function formatSummary(
  title: string,
  pages: readonly SummaryPage[],
  userName: string | null,
): string {
  return `${[`# ${formatInline(title)}`, ...pages.flatMap((page) => formatPage(page, userName))].join('\n\n')}\n`;
}
