import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { BookmarkStore } from './BookmarkStore';
import type { OutlineStore } from './OutlineStore';

export interface NavigatorState extends Pick<ReaderContext, 'editor' | 'navigation'> {
  readonly outline: OutlineStore;
  readonly bookmarks: BookmarkStore;
}

export interface NavigatorProps {
  readonly state: NavigatorState;
}
