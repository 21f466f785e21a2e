import { showError, showTextDialog, showToast } from '../../../ui';
import type { BookmarkStore } from './BookmarkStore';

export async function renameBookmark(bookmarks: BookmarkStore, pageId: string): Promise<void> {
  await showTextDialog({
    title: 'Bookmark label',
    label: 'Label',
    initialValue: bookmarks.labelsByPageId.get(pageId),
    onSubmit: (label) => bookmarks.saveBookmark(pageId, label.trim()),
  });
}

export async function toggleBookmark(bookmarks: BookmarkStore, pageId: string): Promise<void> {
  const label = bookmarks.labelsByPageId.get(pageId);
  const reportError = (error: unknown): void => showError(error, 'Couldn’t change the bookmark');
  try {
    if (label === undefined) {
      await bookmarks.saveBookmark(pageId, '');
      const onPress = (): void => void renameBookmark(bookmarks, pageId);
      showToast('Page bookmarked', { action: { label: 'Add label', onPress } });
    } else {
      await bookmarks.deleteBookmark(pageId);
      const onPress = (): void => void bookmarks.saveBookmark(pageId, label).catch(reportError);
      showToast('Bookmark removed', { action: { label: 'Restore', onPress } });
    }
  } catch (error) {
    reportError(error);
  }
}
