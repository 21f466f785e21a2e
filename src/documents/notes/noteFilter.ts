import { getAuthorName, type Message } from '../../domain/comments/threads';
import type { MarkType } from '../../domain/items/markTypes';
import type { NoteEntry } from './noteEntry';

const MAX_COLOR_COUNT = 32;

/** A null field matches every entry. */
export interface NoteFilter {
  readonly type: MarkType | null;
  readonly color: string | null;
  /** One of `FilteredNotes.authors`. */
  readonly author: string | null;
  readonly isUnresolvedOnly: boolean;
}

export const NO_FILTER: NoteFilter = {
  type: null,
  color: null,
  author: null,
  isUnresolvedOnly: false,
};

export interface FilteredNotes {
  /** Without the values that no entry has, whose controls are no longer shown. */
  readonly filter: NoteFilter;
  readonly entries: readonly NoteEntry[];
  readonly types: readonly MarkType[];
  readonly colors: readonly string[];
  readonly authors: readonly string[];
}

export function getAuthorLabel(message: Message, userName: string | null): string {
  return getAuthorName(message, userName) ?? (message.author === undefined ? 'You' : 'No name');
}

/** An author matches the threads that they began or answered. */
export function filterEntries(
  allEntries: readonly NoteEntry[],
  requested: NoteFilter,
  userName: string | null,
): FilteredNotes {
  const listAuthors = (entry: NoteEntry): string[] =>
    [entry, ...entry.replies].map((message) => getAuthorLabel(message, userName));
  const types = [...new Set(allEntries.map((entry) => entry.type))];
  const type = types.find((candidate) => candidate === requested.type) ?? null;
  const typeEntries = allEntries.filter((entry) => !type || entry.type === type);
  const colors = [...new Set(typeEntries.flatMap((entry) => entry.color ?? []))].slice(
    0,
    MAX_COLOR_COUNT,
  );
  const color = colors.find((candidate) => candidate === requested.color) ?? null;
  const authors = [...new Set(allEntries.flatMap(listAuthors))].sort();
  const author = authors.find((candidate) => candidate === requested.author) ?? null;
  const { isUnresolvedOnly } = requested;
  const entries = typeEntries.filter(
    (entry) =>
      (!color || entry.color === color) &&
      (!author || listAuthors(entry).includes(author)) &&
      !(isUnresolvedOnly && entry.isResolved),
  );
  return { filter: { type, color, author, isUnresolvedOnly }, entries, types, colors, authors };
}
