import { showChoiceDialog } from '../../ui';

const MAX_LISTED_COUNT = 5;

export function formatShortList(texts: readonly string[]): string {
  const otherCount = texts.length - MAX_LISTED_COUNT;
  return (
    texts.slice(0, MAX_LISTED_COUNT).join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '')
  );
}

export async function showNotice(title: string, message: string, label = 'OK'): Promise<void> {
  await showChoiceDialog({ title, message, choices: [{ value: true, label }], cancelLabel: null });
}
