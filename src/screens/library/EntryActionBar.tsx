import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Document } from '../../domain/entities';
import {
  ActionBar,
  ActionButton,
  BarTextScope,
  showError,
  spacing,
  Text,
  useToastClearance,
  type IconName,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import { promptForDeletion, promptForRename } from './entryPrompts';
import { createFavouriteAction } from './favouriteAction';
import type { LibraryEntry } from '../../domain/library/libraryEntry';

export type LibrarySheet =
  | { readonly type: 'info'; readonly entry: LibraryEntry }
  | { readonly type: 'move' | 'copy'; readonly entries: readonly LibraryEntry[] }
  | { readonly type: 'merge'; readonly documents: readonly [Document, Document] }
  | { readonly type: 'share'; readonly documents: readonly Document[] };

interface EntryAction {
  readonly label: string;
  readonly icon: IconName;
  readonly isAvailable: boolean;
  readonly isActive?: boolean;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

interface EntryActionBarProps {
  readonly entries: readonly LibraryEntry[];
  /** Omits the actions that do not apply to `entries`, instead of disabling them. */
  readonly hidesUnavailable?: boolean;
  readonly onOpenSheet: (sheet: LibrarySheet) => void;
  /** Select mode has no space for it here, and offers it in its header. */
  readonly offersFavourite?: boolean;
  /** Called after a change of favourites, a rename or a deletion. */
  readonly onComplete: () => void;
}

export function EntryActionBar({
  entries,
  hidesUnavailable,
  offersFavourite,
  onOpenSheet,
  onComplete,
}: EntryActionBarProps): ReactNode {
  const { storage } = useServices();
  const documents = entries.filter((entry) => entry.type === 'document');
  const pdfs = documents.filter(({ kind }) => kind === 'pdf');
  const hasEntries = entries.length > 0;
  const canShare = hasEntries && documents.length === entries.length;
  const canMerge = entries.length === 2 && pdfs.length === 2;
  const hasHint = !canMerge && entries.length > 1;
  const handleHintLayout = useToastClearance(hasHint);
  const awaitPrompt = (prompt: Promise<boolean>): void => {
    prompt.then((isConfirmed) => isConfirmed && onComplete(), showError);
  };
  const starAction = createFavouriteAction(storage.library, entries, onComplete);
  const actions: EntryAction[] = [
    ...(offersFavourite ? [starAction] : []),
    {
      label: 'Share',
      icon: 'share',
      isAvailable: canShare,
      onPress: () => onOpenSheet({ type: 'share', documents }),
    },
    {
      label: 'Copy',
      icon: 'copy',
      isAvailable: hasEntries,
      onPress: () => onOpenSheet({ type: 'copy', entries }),
    },
    {
      label: 'Move',
      icon: 'move',
      isAvailable: hasEntries,
      onPress: () => onOpenSheet({ type: 'move', entries }),
    },
    {
      label: 'Rename',
      icon: 'rename',
      isAvailable: entries.length === 1,
      onPress: () => awaitPrompt(promptForRename(storage, entries[0])),
    },
    {
      label: 'Merge',
      icon: 'merge',
      isAvailable: canMerge,
      onPress: () => onOpenSheet({ type: 'merge', documents: [pdfs[0], pdfs[1]] }),
    },
    {
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      isAvailable: hasEntries,
      onPress: () => awaitPrompt(promptForDeletion(storage, entries)),
    },
  ];
  return (
    <>
      {hasHint && (
        <BarTextScope>
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            onLayout={handleHintLayout}
            style={styles.hint}
          >
            {`Merge takes exactly two PDFs.${canShare ? ' To join these, choose Share, then One PDF.' : ''}`}
          </Text>
        </BarTextScope>
      )}
      <ActionBar>
        {actions
          .filter(({ isAvailable }) => isAvailable || !hidesUnavailable)
          .map(({ isAvailable, ...action }) => (
            <ActionButton key={action.label} {...action} isDisabled={!isAvailable} />
          ))}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
