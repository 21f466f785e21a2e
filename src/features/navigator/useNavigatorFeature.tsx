import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { usePane } from '../../editor/usePane';
import { useServices } from '../../services/AppServices';
import { IconButton, type MenuItem } from '../../ui';
import { toggleBookmark } from './bookmarkActions';
import { createBookmarkOverlay } from './bookmarkOverlay';
import { BookmarksPanel } from './BookmarksPanel';
import { BookmarkStore } from './BookmarkStore';
import type { NavigatorProps, NavigatorState } from './NavigatorProps';
import { OutlinePanel } from './OutlinePanel';
import { OutlineStore } from './OutlineStore';
import { ThumbnailsPanel } from './ThumbnailsPanel';

function isPageBookmarked({ bookmarks, navigation }: NavigatorState): boolean {
  return bookmarks.labelsByPageId.has(navigation.currentPage.id);
}

function createBookmarkItem(state: NavigatorState): MenuItem & { readonly icon: 'bookmark' } {
  const { bookmarks, navigation } = state;
  return {
    // A getter, so that scrolling to another page renders only the top bar.
    get label() {
      const pageName = `page ${navigation.getPageLabel(navigation.currentPageIndex)}`;
      return isPageBookmarked(state) ? `Remove bookmark from ${pageName}` : `Bookmark ${pageName}`;
    },
    icon: 'bookmark',
    onPress: () => void toggleBookmark(bookmarks, navigation),
  };
}

const BookmarkButton = observer(function BookmarkButton({ state }: NavigatorProps): ReactNode {
  const isFilled = isPageBookmarked(state);
  return (
    <IconButton
      {...createBookmarkItem(state)}
      isFilled={isFilled}
      color={isFilled ? 'accent' : 'text'}
    />
  );
});

/** The outline, thumbnails and bookmarks. */
export function useNavigatorFeature({
  editor,
  pdf,
  navigation,
  panels,
  reportError,
}: ReaderContext): ReaderFeature {
  const { storage } = useServices();
  const { isWide } = usePane();
  const [state] = useState<NavigatorState>(() => ({
    editor,
    navigation,
    panels,
    outline: new OutlineStore(pdf, navigation),
    bookmarks: new BookmarkStore(storage),
  }));
  const [overlay] = useState(() => createBookmarkOverlay(state.bookmarks));
  useEffect(
    () => state.bookmarks.observeBookmarks(editor.session.document.id, reportError),
    [state, editor, reportError],
  );
  return {
    overlays: [overlay],
    panels: [
      {
        name: 'outline',
        label: 'Outline',
        icon: 'outline',
        content: <OutlinePanel state={state} />,
      },
      {
        name: 'thumbnails',
        label: 'Thumbnails',
        icon: 'grid',
        content: <ThumbnailsPanel state={state} />,
      },
      {
        name: 'bookmarks',
        label: 'Bookmarks',
        icon: 'bookmarks',
        content: <BookmarksPanel state={state} />,
      },
    ],
    barActions: isWide && <BookmarkButton state={state} />,
    menuItems: isWide ? [] : [createBookmarkItem(state)],
  };
}
