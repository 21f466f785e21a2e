import type { LibraryEntry } from '../../domain/library/libraryEntry';
import type { LibraryRepository } from '../../storage/api/library';
import { formatEntryNames } from '../../features/libraryEntries/formatEntry';
import { showError, showToast } from '../../ui';

interface FavouriteAction {
  readonly label: string;
  readonly icon: 'star';
  /** True when every document is a favourite. The action then removes them. */
  readonly isActive: boolean;
  readonly isAvailable: boolean;
  readonly onPress: () => void;
}

/** Toggles the documents among `entries`. */
export function createFavouriteAction(
  library: LibraryRepository,
  entries: readonly LibraryEntry[],
  onComplete: () => void,
): FavouriteAction {
  const documents = entries.filter((entry) => entry.type === 'document');
  const isAvailable = documents.length > 0;
  const isFavourite = isAvailable && documents.every((document) => document.isFavourite);

  async function toggleFavourites(): Promise<void> {
    await library.saveFavourites(
      documents.map(({ id }) => id),
      !isFavourite,
    );
    onComplete();
    const result = isFavourite ? 'removed from' : 'added to';
    showToast(`${formatEntryNames(documents)} ${result} Favourites`);
  }

  return {
    label: 'Favourite',
    icon: 'star',
    isActive: isFavourite,
    isAvailable,
    onPress: () =>
      void toggleFavourites().catch((error: unknown) =>
        showError(error, 'Couldn’t change the favourites'),
      ),
  };
}
