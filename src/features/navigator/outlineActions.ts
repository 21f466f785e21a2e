import { when } from 'mobx';
import { deleteEntry } from '../../domain/outline/outlineEdits';
import { formatCount, hideToast, showTextDialog, showToast } from '../../ui';
import type { NavigatorState } from './NavigatorProps';
import type { OutlineStore } from './OutlineStore';

const MAX_TITLE_LENGTH = 500;

async function promptForTitle(
  dialog: { title: string; message?: string; confirmLabel: string; initialValue?: string },
  saveTitle: (title: string) => void,
): Promise<void> {
  await showTextDialog({
    ...dialog,
    label: 'Title',
    onSubmit(input) {
      const title = input.trim();
      if (title === '') return 'Enter a title.';
      if (title.length > MAX_TITLE_LENGTH) return `Use at most ${MAX_TITLE_LENGTH} characters.`;
      saveTitle(title);
      return null;
    },
  });
}

export function promptForNewEntry({ outline, navigation }: NavigatorState): Promise<void> {
  const destination = navigation.currentDestination;
  const message = `It will lead to page ${navigation.getPageLabel(destination.pageIndex)}.`;
  return promptForTitle({ title: 'New outline entry', message, confirmLabel: 'Add' }, (title) =>
    outline.addEntry(title, destination),
  );
}

export function promptForEntryRename(outline: OutlineStore, entryIndex: number): Promise<void> {
  const { key, title: initialValue } = outline.entries[entryIndex];
  return promptForTitle({ title: 'Rename entry', confirmLabel: 'Rename', initialValue }, (title) =>
    outline.saveEntries(
      outline.entries.map((entry) => (entry.key === key ? { ...entry, title } : entry)),
    ),
  );
}

/** Offers to restore the entry until the outline changes again or `signal` aborts. */
export function deleteEntryWithUndo(
  outline: OutlineStore,
  entryIndex: number,
  signal: AbortSignal,
): void {
  const oldEntries = outline.entries;
  const newEntries = deleteEntry(oldEntries, entryIndex);
  outline.saveEntries(newEntries);
  const childCount = oldEntries.length - newEntries.length - 1;
  const message =
    childCount === 0
      ? 'Entry deleted'
      : `Entry and ${formatCount(childCount, 'subsection')} deleted`;
  showToast(message, {
    action: { label: 'Restore', onPress: () => outline.saveEntries(oldEntries) },
  });
  const hideMessage = (): void => hideToast(message);
  let savedEntries: typeof oldEntries | undefined;
  when(() => (savedEntries ??= outline.entries) !== outline.entries, hideMessage, { signal });
  signal.addEventListener('abort', hideMessage);
}
