import type { Document } from '../../domain/entities';
import { formatPageRanges } from '../../domain/pages/pageRanges';
import { showNotice } from '../../features/backup/notices';
import { showChoiceDialog } from '../../ui';

export function promptForRedactedCopy({ name }: Document): Promise<boolean | null> {
  return showChoiceDialog({
    title: 'Send a redacted copy?',
    message: `Parts of “${name}” are marked for redaction. The original still shows everything under the marks.`,
    choices: [
      { value: false, label: 'Send original' },
      { value: true, label: 'Send redacted copy' },
    ],
  });
}

export async function reportRasterisedPages(
  { name }: Document,
  pageIndexes: readonly number[],
): Promise<void> {
  const isSingle = pageIndexes.length === 1;
  await showNotice(
    isSingle ? 'One page is now an image' : 'Some pages are now images',
    `${isSingle ? 'Page' : 'Pages'} ${formatPageRanges(pageIndexes)} of “${name}” couldn’t be redacted safely as text, so the copy has a redacted image instead. The other words can still be searched.`,
  );
}
