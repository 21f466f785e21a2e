import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, IconButton, spacing } from '../../ui';
import {
  SearchField,
  SearchResultsView,
  SearchStatusBar,
  SearchTabs,
  type SearchProps,
} from './SearchPanel';

/** Replaces the top bar while searching. */
export const PhoneSearchBar = observer(function PhoneSearchBar(props: SearchProps): ReactNode {
  const styles = useStyles();
  const { search } = props;
  const { panels } = search.reader;
  return (
    <View>
      <View style={styles.fieldRow}>
        <IconButton icon="arrowLeft" label="Back" onPress={() => panels.showPanel(null)} />
        <SearchField search={search} />
      </View>
      {!panels.hasJumped && <SearchTabs {...props} />}
      <SearchStatusBar {...props}>
        {panels.hasJumped && (
          <IconButton
            icon="list"
            label="List of results"
            onPress={() => panels.showPanel('search')}
          />
        )}
      </SearchStatusBar>
    </View>
  );
});

/** Overlays the page until a hit is selected. */
export const PhoneSearchResults = observer(function PhoneSearchResults(
  props: SearchProps,
): ReactNode {
  const styles = useStyles();
  const { search } = props;
  const { panels } = search.reader;
  if (search.results === null || panels.hasJumped) return null;
  return (
    <View style={styles.results}>
      <SearchResultsView {...props} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: 0,
  },
  results: {
    position: 'absolute',
    inset: 0,
    // Above the menus and trays of the page beneath.
    zIndex: 1,
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
