import { showError, showTextDialog, showToast } from '../../ui';
import type { BookmarkStore } from './BookmarkStore';
import type { NavigationStore } from '../../editor/navigation/NavigationStore';

export async function renameBookmark(bookmarks: BookmarkStore, pageId: string): Promise<void> {
  await showTextDialog({
    title: 'Bookmark label',
    label: 'Label',
    initialValue: bookmarks.labelsByPageId.get(pageId),
    onSubmit: (label) => bookmarks.saveBookmark(pageId, label.trim()),
  });
}

export async function toggleBookmark(
  bookmarks: BookmarkStore,
  navigation: NavigationStore,
  pageIndex = navigation.currentPageIndex,
): Promise<void> {
  const pageId = navigation.pages[pageIndex].id;
  const pageLabel = navigation.getPageLabel(pageIndex);
  const label = bookmarks.labelsByPageId.get(pageId);
  const reportError = (error: unknown): void => showError(error, 'Couldn’t change the bookmark');
  try {
    if (label === undefined) {
      await bookmarks.saveBookmark(pageId, '');
      const onPress = (): void => void renameBookmark(bookmarks, pageId);
      showToast(`Page ${pageLabel} bookmarked`, { action: { label: 'Add label', onPress } });
    } else {
      await bookmarks.deleteBookmark(pageId);
      const onPress = (): void => void bookmarks.saveBookmark(pageId, label).catch(reportError);
      showToast(`Bookmark removed from page ${pageLabel}`, {
        action: { label: 'Restore', onPress },
      });
    }
  } catch (error) {
    reportError(error);
  }
}
