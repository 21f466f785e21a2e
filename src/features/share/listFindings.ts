/** Turns the results of the check into what the sheet lists, for the options as they are now. */
import {
  needsRewrite,
  resolveShareOptions,
  type ShareOptions,
} from '../../documents/export/shareOptions';
import type { Document } from '../../domain/entities';
import type { ItemType } from '../../domain/items/pageItems';
import { formatPageRanges } from '../../domain/pages/pageRanges';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import { formatCount, formatSize } from '../../ui/formatting/format';
import type { CheckStore } from './CheckStore';
import type { ShareStore } from './ShareStore';

/** The limit of Gmail and Yahoo Mail. */
export const EMAIL_SIZE_LIMIT_BYTES = 25_000_000;
/** A limit that mail servers of companies still have. */
export const SMALL_SIZE_LIMIT_BYTES = 10_000_000;
const MAX_RANGE_LIST_LENGTH = 16;
const ITEM_NOUNS: Partial<Record<ItemType, string>> = {
  signature: 'signature',
  textBox: 'text box',
};

export interface FindingTarget extends DocumentTarget {
  readonly document: Document;
}

export interface Finding {
  readonly type:
    | 'unmarkedHits'
    | 'fileRedactions'
    | 'coveredItems'
    | 'hiddenWords'
    | 'emptyFields'
    | 'size'
    | 'attachments'
    | 'comments';
  readonly message: string;
  /** The copy no longer has the problem, and the action brings it back. */
  readonly isFixed: boolean;
  readonly actionLabel: string;
  /** Distinguishes equal labels, and contains `actionLabel`. */
  readonly actionName: string;
  readonly action: Partial<ShareOptions> | FindingTarget;
}

type CheckState = Pick<CheckStore, 'documents' | 'options' | 'inspections' | 'hiddenWords'>;

/** Lists the entries of all documents that are on the pages to be sent. */
function collectEntries<Entry extends { readonly pageIndex: number | null }>(
  { documents, options }: CheckState,
  listEntries: (documentId: string) => readonly Entry[] | undefined,
): (Entry & { document: Document })[] {
  const pageIndexes = options.pageIndexes && new Set<number | null>(options.pageIndexes);
  return documents.flatMap((document) =>
    (listEntries(document.id) ?? [])
      .filter(({ pageIndex }) => pageIndexes?.has(pageIndex) ?? true)
      .map((entry) => ({ ...entry, document })),
  );
}

function describeLocation(
  { documents }: CheckState,
  entries: readonly { document: Document; pageIndex: number }[],
): string {
  if (documents.length > 1) {
    const names = [...new Set(entries.map(({ document }) => document.name))];
    return `in ${names.length === 1 ? `“${names[0]}”` : formatCount(names.length, 'document')}`;
  }
  const pageIndexes = [...new Set(entries.map(({ pageIndex }) => pageIndex))];
  const ranges = formatPageRanges(pageIndexes.sort((first, second) => first - second));
  if (ranges.length > MAX_RANGE_LIST_LENGTH) return `on ${formatCount(pageIndexes.length, 'page')}`;
  return `on ${pageIndexes.length === 1 ? 'page' : 'pages'} ${ranges}`;
}

function createRemovalFinding(
  type: Finding['type'],
  noun: string,
  isFixed: boolean,
  message: string,
  action: Partial<ShareOptions>,
): Finding {
  const actionLabel = isFixed ? 'Keep' : 'Remove';
  return { type, message, isFixed, actionLabel, actionName: `${actionLabel} ${noun}`, action };
}

function findUnmarkedHits(state: CheckState): Finding | null {
  const allHits = collectEntries(state, (id) => state.inspections.get(id)?.unmarkedHits);
  if (allHits.length === 0) return null;
  const [{ document, pageIndex, query }] = allHits;
  const hits = allHits.filter((hit) => hit.query === query);
  return {
    type: 'unmarkedHits',
    message: `You redacted “${query}”, but it can still be read ${describeLocation(state, hits)}.`,
    isFixed: false,
    actionLabel: 'Show',
    actionName: 'Show unmarked text',
    action: { document, pageIndex, query },
  };
}

function findFileRedactions(state: CheckState): Finding | null {
  const regions = collectEntries(state, (id) => state.inspections.get(id)?.redactions);
  if (regions.length === 0) return null;
  const isFixed = !!resolveShareOptions(state.options).shouldApplyFileRedactions;
  const marks = `Another app marked ${formatCount(regions.length, 'area')} ${describeLocation(state, regions)} for redaction`;
  const message = isFixed
    ? `${marks}. What is there will be removed from the copy.`
    : `${marks}, but what is there is still in the file.`;
  return createRemovalFinding('fileRedactions', 'marked areas', isFixed, message, {
    shouldApplyFileRedactions: !isFixed,
  });
}

function findCoveredItems(state: CheckState): Finding | null {
  const items = collectEntries(state, (id) => state.inspections.get(id)?.partlyCoveredItems);
  if (items.length === 0 || state.options.content === 'original') return null;
  const [{ document, pageIndex, type, rect }] = items;
  const subject =
    items.length === 1 ? `Your ${ITEM_NOUNS[type] ?? 'note'}` : `${items.length} of your notes`;
  return {
    type: 'coveredItems',
    message: `${subject} ${describeLocation(state, items)} will be left out: a redaction mark overlaps ${items.length === 1 ? 'it' : 'them'}.`,
    isFixed: false,
    actionLabel: 'Show',
    actionName: 'Show what is left out',
    action: { document, pageIndex, rects: [rect] },
  };
}

function findCoveredWords(state: CheckState): Finding | null {
  const pages = collectEntries(state, (id) => state.hiddenWords.get(id));
  const wordCount = pages.reduce((sum, page) => sum + page.wordCount, 0);
  if (wordCount === 0) return null;
  const { content, isClean } = state.options;
  const { hiddenWords } = resolveShareOptions(state.options);
  const words = `${formatCount(wordCount, 'word')} that you covered ${describeLocation(state, pages)}`;
  if (content === 'original' || (content === 'notes' && isClean && hiddenWords !== 'remove')) {
    return {
      type: 'hiddenWords',
      message: `${words} can be read in this copy.`,
      isFixed: false,
      actionLabel: 'Flatten',
      actionName: 'Flatten',
      action: { content: 'flattened', hiddenWords: undefined },
    };
  }
  const isSigned = pages.some(({ document }) => state.inspections.get(document.id)?.isSigned);
  const isFixed = hiddenWords ? hiddenWords === 'remove' : content === 'flattened' && !isSigned;
  const message = isFixed
    ? `${words} will be removed from the copy.`
    : `${words} can still be copied out.`;
  return createRemovalFinding('hiddenWords', 'covered words', isFixed, message, {
    hiddenWords: isFixed ? 'keep' : 'remove',
  });
}

function findEmptyFields(state: CheckState): Finding | null {
  const fields = collectEntries(state, (id) => state.inspections.get(id)?.emptyFields);
  // A copy without notes has none of the user's entries, so filling one in would change nothing.
  if (fields.length === 0 || state.options.content === 'original') return null;
  const [{ document, pageIndex, name, label }] = fields;
  const subject =
    fields.length === 1
      ? `The required field “${label}” is`
      : `${formatCount(fields.length, 'required field')} are`;
  return {
    type: 'emptyFields',
    message: `${subject} empty ${describeLocation(state, fields)}.`,
    isFixed: false,
    actionLabel: 'Fill in',
    actionName: 'Fill in',
    action: { document, pageIndex, fieldName: name },
  };
}

function findExcessSize(
  { options, documents }: CheckState,
  size: ShareStore['size'],
): Finding | null {
  // The stored size of a notebook is mostly its recordings, which a PDF does not have.
  const isKnown = size && (size.isExact || documents.every(({ kind }) => kind === 'pdf'));
  if (!isKnown || size.sizeBytes <= EMAIL_SIZE_LIMIT_BYTES || options.maxSizeBytes) return null;
  return {
    type: 'size',
    message: `Too large for email, which takes up to ${formatSize(EMAIL_SIZE_LIMIT_BYTES)}.`,
    isFixed: false,
    actionLabel: 'Shrink',
    actionName: 'Shrink',
    action: { maxSizeBytes: EMAIL_SIZE_LIMIT_BYTES },
  };
}

function findAttachments(state: CheckState): Finding | null {
  const { content, isClean, shouldKeepAttachments, shouldRemoveAttachments } = state.options;
  const allAttachments = collectEntries(state, (id) => state.inspections.get(id)?.attachments);
  if (allAttachments.length === 0 || isClean) return null;
  // Without notes, the user may yet choose the original over the redacted copy.
  const isKept = ({ id }: Document): boolean =>
    !!shouldKeepAttachments || content === 'original' || !state.inspections.get(id)?.hasMarks;
  const keptAttachments = allAttachments.filter(({ document }) => isKept(document));
  const isFixed = !!shouldRemoveAttachments || keptAttachments.length === 0;
  const attachments = isFixed ? allAttachments : keptAttachments;
  const [{ name }] = attachments;
  const files =
    attachments.length === 1 && name
      ? `The attached file “${name}”`
      : formatCount(attachments.length, 'attached file');
  const message = `${files} will be ${isFixed ? 'left out' : 'sent too'}.`;
  return createRemovalFinding('attachments', 'attachments', isFixed, message, {
    shouldRemoveAttachments: !isFixed,
    shouldKeepAttachments: isFixed,
  });
}

function findComments(state: CheckState): Finding | null {
  const { content, isClean, shouldRemoveFileComments: isFixed = false } = state.options;
  if (content !== 'original' || isClean) return null;
  const countComments = (key: 'commentPageIndexes' | 'replacedCommentPageIndexes'): number =>
    collectEntries(state, (id) =>
      state.inspections.get(id)?.[key].map((pageIndex) => ({ pageIndex })),
    ).length;
  const commentCount = countComments('commentPageIndexes');
  if (commentCount === 0) return null;
  const comments = `${formatCount(commentCount, 'comment')} that came with the PDF`;
  const originalMessage = state.documents.every(({ id }) => state.inspections.get(id)?.hasMarks)
    ? 'Comments that came with the PDF will be sent too. Only the redacted copy leaves out what you deleted or rewrote.'
    : `This is the original file: ${comments} will be sent too, even what you deleted or rewrote.`;
  const replacedMessage =
    needsRewrite(state) || state.options.shouldApplyFileRedactions
      ? 'Comments that came with the PDF will be sent too, except what you deleted or rewrote.'
      : originalMessage;
  const message =
    !isFixed && countComments('replacedCommentPageIndexes') > 0
      ? replacedMessage
      : `${comments} will be ${isFixed ? 'left out, along with anything that is hidden underneath' : 'sent too'}.`;
  return createRemovalFinding('comments', 'comments', isFixed, message, {
    shouldRemoveFileComments: !isFixed,
  });
}

/** Empty for a clean document. Without `size`, the copy is not too large. */
export function listFindings(state: CheckState, size: ShareStore['size'] = null): Finding[] {
  return [
    findUnmarkedHits,
    findFileRedactions,
    findCoveredItems,
    findCoveredWords,
    findEmptyFields,
    findExcessSize,
    findAttachments,
    findComments,
  ].flatMap((findProblem) => findProblem(state, size) ?? []);
}
