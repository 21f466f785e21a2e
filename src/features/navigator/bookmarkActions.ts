import { when } from 'mobx';
import { hideToast, showError, showTextDialog, showToast } from '../../ui';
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
  const showPageToast = (message: string, action: { label: string; onPress(): void }): void => {
    showToast(message, { action });
    // Undo can remove the page, which the action needs.
    when(
      () => !navigation.pages.some(({ id }) => id === pageId),
      () => hideToast(message),
    );
  };
  try {
    if (label === undefined) {
      await bookmarks.saveBookmark(pageId, '');
      const onPress = (): void => void renameBookmark(bookmarks, pageId);
      showPageToast(`Page ${pageLabel} bookmarked`, { label: 'Add label', onPress });
    } else {
      await bookmarks.deleteBookmark(pageId);
      const onPress = (): void => void bookmarks.saveBookmark(pageId, label).catch(reportError);
      showPageToast(`Bookmark removed from page ${pageLabel}`, { label: 'Restore', onPress });
    }
  } catch (error) {
    reportError(error);
  }
}
