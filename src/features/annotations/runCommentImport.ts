import { importComments, type CommentImportResult } from '../../documents/comments/importComments';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { AppServices } from '../../services/AppServices';
import { formatCount, runWithProgress, showConfirmDialog, showToast } from '../../ui';

function confirmProtectedCopy(name: string): Promise<boolean> {
  return showConfirmDialog({
    title: 'Import from a protected PDF?',
    message: `The comments in “${name}” will be kept like your own notes, which its password doesn’t protect on this device.`,
    confirmLabel: 'Import',
  });
}

function describeResult({ commentCount, replyCount, skippedCount }: CommentImportResult): string {
  const counts = [
    commentCount > 0 && formatCount(commentCount, 'comment'),
    replyCount > 0 && formatCount(replyCount, 'reply', 'replies'),
  ].filter(Boolean);
  const summary = counts.length > 0 ? `Imported ${counts.join(' and ')}.` : 'No new comments.';
  if (skippedCount === 0) return summary;
  return `${summary} Left out ${formatCount(skippedCount, 'mark')}: attached files, or on pages that this PDF doesn’t have.`;
}

/** Lets the user choose returned copies of the document, and imports their comments. */
export async function runCommentImport(
  services: AppServices,
  { editor, panels }: ReaderContext,
): Promise<void> {
  const files = await services.filePicker.pickDocuments();
  if (files.length === 0) return;
  const result = await runWithProgress('Importing comments', (options) =>
    importComments({ ...services, confirmProtectedCopy }, editor.session, files, options),
  ).finally(() => Promise.all(files.map((file) => file.release())));
  const hasImports = result.commentCount + result.replyCount > 0;
  const action = { label: 'Show', onPress: () => panels.showPanel('notes') };
  showToast(describeResult(result), hasImports ? { action } : {});
}
