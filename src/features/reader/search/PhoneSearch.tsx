import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, IconButton, spacing } from '../../../ui';
import type { ReaderProps } from '../ReaderStore';
import { SearchField, SearchResultsView, SearchStatusBar } from './SearchPanel';

/** Replaces the top bar while searching. */
export const PhoneSearchBar = observer(function PhoneSearchBar({ reader }: ReaderProps): ReactNode {
  const styles = useStyles();
  const { search, hasJumpedFromPanel } = reader;

  function toggleResults(): void {
    if (hasJumpedFromPanel) reader.showPanel('search');
    else if (search.activeHitIndex === null) search.activateAdjacentHit(1);
    else search.activateHit(search.activeHitIndex);
  }

  return (
    <View>
      <View style={styles.fieldRow}>
        <IconButton icon="arrowLeft" label="Back" onPress={() => reader.showPanel(null)} />
        <SearchField reader={reader} />
      </View>
      <SearchStatusBar reader={reader}>
        <IconButton
          icon="list"
          label="List of results"
          isActive={!!search.results?.hitCount && !hasJumpedFromPanel}
          isDisabled={!search.results?.hitCount}
          onPress={toggleResults}
        />
      </SearchStatusBar>
    </View>
  );
});

/** Covers the page until a hit is chosen. */
export const PhoneSearchResults = observer(function PhoneSearchResults({
  reader,
}: ReaderProps): ReactNode {
  const styles = useStyles();
  if (reader.search.results === null || reader.hasJumpedFromPanel) return null;
  return (
    <View style={styles.results}>
      <SearchResultsView reader={reader} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingBottom: 0,
  },
  results: {
    position: 'absolute',
    inset: 0,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
