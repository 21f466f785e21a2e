import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, type ReactNode } from 'react';
import { BarButton } from '../../editor/BarButton';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { ReaderFeature } from '../../editor/reader/ReaderFeature';
import { useServices } from '../../services/AppServices';
import { useIsTablet, type GroupedMenuItem } from '../../ui';
import { toggleBookmark } from './bookmarkActions';
import { createBookmarkOverlay } from './bookmarkOverlay';
import { BookmarksPanel } from './BookmarksPanel';
import { BookmarkStore } from './BookmarkStore';
import type { NavigatorProps, NavigatorState } from './NavigatorProps';
import { OutlinePanel } from './OutlinePanel';
import { OutlineStore } from './OutlineStore';
import { ReturnBar } from './ReturnBar';
import { showGoToPageDialog } from './showGoToPageDialog';
import { ThumbnailsPanel } from './ThumbnailsPanel';

function isPageBookmarked({ bookmarks, navigation }: NavigatorState): boolean {
  return bookmarks.labelsByPageId.has(navigation.currentPage.id);
}

function createBookmarkItem(
  state: NavigatorState,
): GroupedMenuItem & { readonly icon: 'bookmark' } {
  const { bookmarks, navigation } = state;
  return {
    // A getter, so that scrolling to another page renders only the top bar.
    get label() {
      const pageName = `page ${navigation.getPageLabel(navigation.currentPageIndex)}`;
      return isPageBookmarked(state) ? `Remove bookmark from ${pageName}` : `Bookmark ${pageName}`;
    },
    icon: 'bookmark',
    group: MORE_GROUPS.page,
    onPress: () => void toggleBookmark(bookmarks, navigation),
  };
}

const BookmarkButton = observer(function BookmarkButton({ state }: NavigatorProps): ReactNode {
  const isFilled = isPageBookmarked(state);
  const { label, icon, onPress } = createBookmarkItem(state);
  return (
    <BarButton
      caption="Bookmark"
      {...{ label, icon, onPress }}
      isFilled={isFilled}
      color={isFilled ? 'accent' : 'text'}
    />
  );
});

/** The thumbnails, outline and bookmarks, and the way back from a jump. */
export function useNavigatorFeature(reader: ReaderContext): ReaderFeature {
  const { editor, navigation, reportError } = reader;
  const { storage } = useServices();
  const isTablet = useIsTablet();
  const state = useMemo<NavigatorState>(
    () => ({
      editor: reader.editor,
      navigation: reader.navigation,
      outline: new OutlineStore(reader, storage.items),
      bookmarks: new BookmarkStore(storage),
    }),
    [reader, storage],
  );
  const overlay = useMemo(() => createBookmarkOverlay(state.bookmarks), [state]);
  useEffect(
    () => state.bookmarks.observeBookmarks(editor.session.document.id, reportError),
    [state, editor, reportError],
  );
  const goToPageItem: GroupedMenuItem = {
    label: 'Go to page',
    icon: 'arrowRight',
    group: MORE_GROUPS.page,
    onPress: () => void showGoToPageDialog(navigation),
  };
  return {
    overlays: [overlay],
    panels: [
      {
        name: 'thumbnails',
        label: 'Thumbnails',
        icon: 'grid',
        content: <ThumbnailsPanel state={state} />,
      },
      {
        name: 'outline',
        label: 'Outline',
        icon: 'outline',
        content: <OutlinePanel state={state} />,
      },
      {
        name: 'bookmarks',
        label: 'Bookmarks',
        icon: 'bookmarks',
        content: <BookmarksPanel state={state} />,
      },
    ],
    barActions: isTablet && <BookmarkButton state={state} />,
    menuItems: isTablet ? [goToPageItem] : [createBookmarkItem(state), goToPageItem],
    footer: <ReturnBar navigation={navigation} />,
  };
}
