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
  const { reader } = props;
  return (
    <View>
      <View style={styles.fieldRow}>
        <IconButton icon="arrowLeft" label="Back" onPress={() => reader.showPanel(null)} />
        <SearchField reader={reader} />
      </View>
      {!reader.hasJumpedFromPanel && <SearchTabs {...props} />}
      <SearchStatusBar {...props}>
        {reader.hasJumpedFromPanel && (
          <IconButton
            icon="list"
            label="List of results"
            onPress={() => reader.showPanel('search')}
          />
        )}
      </SearchStatusBar>
    </View>
  );
});

/** Covers the page until a hit is chosen. */
export const PhoneSearchResults = observer(function PhoneSearchResults(
  props: SearchProps,
): ReactNode {
  const styles = useStyles();
  const { reader } = props;
  if (reader.search.results === null || reader.hasJumpedFromPanel) return null;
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
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
