import type { RestoreSummary } from '../../storage/api/backups';
import { formatCount, showChoiceDialog } from '../../ui';

const MAX_LISTED_COUNT = 5;

export function formatShortList(texts: readonly string[]): string {
  const otherCount = texts.length - MAX_LISTED_COUNT;
  return (
    texts.slice(0, MAX_LISTED_COUNT).join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '')
  );
}

export function describeRestore(summary: RestoreSummary): string {
  const { addedCount, unchangedCount, repairedCount, incompleteNames, lockedNames } = summary;
  const isComplete = incompleteNames.length + lockedNames.length === 0;
  const sentences = [
    addedCount > 0 && `Restored ${formatCount(addedCount, 'document')}.`,
    repairedCount > 0 &&
      `Put back what was missing from ${formatCount(repairedCount, 'document')}.`,
    isComplete &&
      addedCount > 0 &&
      unchangedCount > repairedCount &&
      'Your library already had the rest.',
    incompleteNames.length > 0 &&
      `In this backup, part or all of these is missing or damaged: ${formatShortList(incompleteNames)}. Another backup may have the rest.`,
    lockedNames.length > 0 &&
      `Notes or recordings of ${formatShortList(lockedNames)} are encrypted. To get them, restore this backup again with its password.`,
  ];
  return (
    sentences.filter(Boolean).join(' ') || 'Your library already has every document in this backup.'
  );
}

export async function showNotice(title: string, message: string, label = 'OK'): Promise<void> {
  await showChoiceDialog({ title, message, choices: [{ value: true, label }], cancelLabel: null });
}
