import type { Document } from '../../domain/entities';
import { appliesFileRedactions, DEFAULT_EXPORT_OPTIONS, type ExportOptions } from './exportOptions';

/** What the share sheet does to an export. With the defaults, it does nothing. */
export interface ShareOptions extends ExportOptions {
  /** Ascending, among the pages of the only document. Omitted for all. */
  readonly pageIndexes?: readonly number[];
  /** Several documents become one PDF. */
  readonly isCombined?: boolean;
  /** Removes comments, attachments, metadata and earlier revisions. */
  readonly isClean?: boolean;
  readonly shouldRemoveAttachments?: boolean;
  /** Applies to a copy without notes, whose comments are all the file's own. */
  readonly shouldRemoveFileComments?: boolean;
  /** Null removes the password. If omitted, a copy keeps that of its source. */
  readonly password?: string | null;
  /** Of all files together. */
  readonly maxSizeBytes?: number;
}

export interface ShareRequest {
  /** In the order of a combined PDF. */
  readonly documents: readonly Document[];
  /** Of the output, if there is only one. By default, that of the first document. */
  readonly name?: string;
  readonly options: ShareOptions;
}

export const DEFAULT_SHARE_OPTIONS: ShareOptions = DEFAULT_EXPORT_OPTIONS;

/** Whether the exports of `request` are rewritten, which removes any digital signature. */
export function needsRewrite({ documents, options }: ShareRequest): boolean {
  return (
    (!!options.isCombined && documents.length > 1) ||
    !!(options.pageIndexes || options.isClean || options.shouldRemoveAttachments) ||
    removesComments(options) ||
    options.password !== undefined ||
    options.maxSizeBytes !== undefined
  );
}

export function removesComments(options: ShareOptions): boolean {
  return !!(
    options.isClean ||
    (options.content === 'original' && options.shouldRemoveFileComments)
  );
}

/**
 * Applies the defaults that depend on the options of the share sheet. A copy that omits the user's
 * ink, or another app's redaction marks, omits the words beneath them too.
 */
export function resolveShareOptions(options: ShareOptions): ShareOptions {
  const { hiddenWords, shouldApplyFileRedactions, content, isClean } = options;
  return {
    ...options,
    hiddenWords: hiddenWords ?? (content === 'notes' && isClean ? 'remove' : undefined),
    shouldApplyFileRedactions:
      shouldApplyFileRedactions ?? (removesComments(options) || appliesFileRedactions(options)),
  };
}
