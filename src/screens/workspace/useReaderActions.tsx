import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import { IconButton, type MenuItem } from '../../ui';
import { usePane } from '../../editor/usePane';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { ShareSheet } from '../../features/share/ShareSheet';
import { toggleBookmark } from '../../features/navigator/bookmarkActions';
import { showGoToPageDialog } from '../../features/navigator/showGoToPageDialog';
import { BookmarksPanel } from '../../features/navigator/BookmarksPanel';
import { OutlinePanel } from '../../features/navigator/OutlinePanel';
import { ThumbnailsPanel } from '../../features/navigator/ThumbnailsPanel';
import type { ReaderFeature } from '../../editor/ReaderFeature';
import type { ReaderProps, ReaderStore } from './ReaderStore';

function isPageBookmarked({ bookmarks, navigation }: ReaderStore): boolean {
  return bookmarks.labelsByPageId.has(navigation.currentPage.id);
}

function createBookmarkItem(reader: ReaderStore): MenuItem & { readonly icon: 'bookmark' } {
  const { bookmarks, navigation } = reader;
  return {
    // A getter, so that scrolling to another page renders only the top bar.
    get label() {
      const pageName = `page ${navigation.getPageLabel(navigation.currentPageIndex)}`;
      return isPageBookmarked(reader) ? `Remove bookmark from ${pageName}` : `Bookmark ${pageName}`;
    },
    icon: 'bookmark',
    onPress: () => void toggleBookmark(bookmarks, navigation),
  };
}

const BookmarkButton = observer(function BookmarkButton({ reader }: ReaderProps): ReactNode {
  const isFilled = isPageBookmarked(reader);
  return (
    <IconButton
      {...createBookmarkItem(reader)}
      isFilled={isFilled}
      color={isFilled ? 'accent' : 'text'}
    />
  );
});

/** The reader's own panels and commands. Call it from an observer. */
export function useReaderActions(reader: ReaderStore, document: Document): ReaderFeature {
  const { editor, navigation } = reader;
  const { isWide } = usePane();
  const [isSharing, setIsSharing] = useState(false);
  const share = {
    label: 'Share',
    icon: 'share',
    onPress: () => runAfterSaving(editor, 'Couldn’t share', () => setIsSharing(true)),
  } satisfies MenuItem;
  return {
    panels: [
      {
        name: 'outline',
        label: 'Outline',
        icon: 'outline',
        content: <OutlinePanel reader={reader} />,
      },
      {
        name: 'thumbnails',
        label: 'Thumbnails',
        icon: 'grid',
        content: <ThumbnailsPanel reader={reader} />,
      },
      {
        name: 'bookmarks',
        label: 'Bookmarks',
        icon: 'bookmarks',
        content: <BookmarksPanel reader={reader} />,
      },
    ],
    barActions: isWide && (
      <>
        <BookmarkButton reader={reader} />
        <IconButton {...share} />
      </>
    ),
    menuItems: [
      ...(isWide ? [] : [createBookmarkItem(reader), share]),
      {
        label: 'Go to page',
        icon: 'arrowRight',
        onPress: () => void showGoToPageDialog(navigation),
      },
      {
        label: 'Organise pages',
        icon: 'pages',
        onPress: () =>
          runAfterSaving(editor, 'Couldn’t open the pages', () =>
            router.push(`/organiser/${document.id}`),
          ),
      },
    ],
    footer: (
      <ShareSheet document={document} isVisible={isSharing} onClose={() => setIsSharing(false)} />
    ),
  };
}
