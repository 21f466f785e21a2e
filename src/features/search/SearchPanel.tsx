import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../domain/text/textSearch';
import {
  Banner,
  BarTextScope,
  Button,
  describeError,
  formatCount,
  IconButton,
  ProgressBar,
  SegmentedControl,
  spacing,
  Text,
  TextField,
} from '../../ui';
import type { ReaderFeature, SearchSummary, SearchTab } from '../../editor/reader/ReaderFeature';
import { JOINED_WRITING_ADVICE } from '../../ui/formatting/searchAdvice';
import { RecognitionPrompt } from './RecognitionPrompt';
import { SearchHitList } from './SearchHitList';
import type { SearchStore } from './SearchStore';

export interface SearchProps {
  readonly search: SearchStore;
  readonly searchTab: SearchTab | undefined;
  readonly renderAction: ReaderFeature['renderSearchAction'];
}

function getStatusText(results: SearchSummary | null): string {
  if (results === null) return `Type at least ${MIN_QUERY_LENGTH} characters`;
  switch (results.status) {
    case 'searching':
      return results.hitCount === 0 ? 'Searching…' : `Searching… ${results.hitCount} so far`;
    case 'complete':
      return results.hitCount === 0 ? 'No results' : formatCount(results.hitCount, 'result');
    case 'noText':
      return 'No searchable text';
    case 'failed':
      return 'Search stopped';
  }
}

/** A search is unfinished for as long as further hits may arrive. */
function getPageTextSummary(search: SearchStore): SearchSummary | null {
  const { results } = search;
  const isUnfinished = search.isRecognising || search.isRefreshing;
  return results && isUnfinished ? { status: 'searching', hitCount: results.hitCount } : results;
}

function getAdviceText({ results }: SearchStore): string | null {
  if (results?.hasJoinedWriting && results.hitCount === 0) return JOINED_WRITING_ADVICE;
  if (results?.unrecognisedPageCount) return null;
  switch (results?.status) {
    case 'complete':
      return results.hitCount === 0 ? 'Check the spelling, or try a shorter phrase.' : null;
    case 'noText':
      return 'The pages of this PDF are pictures, as in a scan. You can still write on them.';
    case 'failed':
      return describeError(results.error);
    default:
      return null;
  }
}

export const SearchField = observer(function SearchField({
  search,
}: Pick<SearchProps, 'search'>): ReactNode {
  const label = `Find in this ${search.documentKind === 'pdf' ? 'PDF' : 'notebook'}`;
  return (
    <TextField
      key={search.focusRequestCount}
      testID="search-input"
      label={label}
      placeholder={label}
      isLabelHidden
      icon="search"
      value={search.query}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={search.focusRequestCount > 0}
      selectTextOnFocus={search.query !== ''}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={(query) => search.findText(query)}
      // With a hardware keyboard the field keeps the focus, so that Enter steps through the hits.
      blurOnSubmit={false}
      onSubmitEditing={() => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
        if (search.scope === 'pageText') search.activateAdjacentHit(1);
      }}
      trailing={
        search.query !== '' && (
          <IconButton
            icon="close"
            label="Clear"
            color="textMuted"
            onPress={() => {
              search.setQuery('');
              search.focusField();
            }}
          />
        )
      }
      style={styles.fill}
    />
  );
});

export const SearchTabs = observer(function SearchTabs({
  search,
  searchTab,
}: SearchProps): ReactNode {
  if (searchTab === undefined) return null;
  const options = [
    { value: 'pageText', label: 'Text' },
    { value: 'featureTab', label: searchTab.label },
  ] as const;
  return (
    <SegmentedControl
      label="Search in"
      optionRole="tab"
      options={options}
      value={search.scope}
      onChange={(scope) => search.setScope(scope)}
      style={styles.tabs}
    />
  );
});

const HitStepper = observer(function HitStepper({
  search,
}: Pick<SearchProps, 'search'>): ReactNode {
  const { results, activeHitIndex } = search;
  return (
    <>
      <IconButton
        icon="chevronUp"
        label="Previous result"
        isDisabled={!results?.hitCount}
        onPress={() => search.activateAdjacentHit(-1)}
      />
      {activeHitIndex !== null && (
        <Text testID="search-position" variant="label" isTabular>
          {activeHitIndex + 1}
        </Text>
      )}
      <IconButton
        icon="chevronDown"
        label="Next result"
        isDisabled={!results?.hitCount}
        onPress={() => search.activateAdjacentHit(1)}
      />
    </>
  );
});

/** The hit count and progress, with previous and next. `children` are further buttons. */
export const SearchStatusBar = observer(function SearchStatusBar({
  search,
  searchTab,
  renderAction,
  children,
}: SearchProps & { readonly children?: ReactNode }): ReactNode {
  const { results, scope } = search;
  const progress =
    results && searchTab && scope === 'featureTab'
      ? searchTab.getProgress()
      : getPageTextSummary(search);
  const isSearching = progress?.status === 'searching';
  // A phone's bar is too narrow for both the action and `children`.
  const hasAction = scope === 'pageText' && progress?.status === 'complete' && !children;
  return (
    <BarTextScope>
      <View style={styles.statusBar}>
        <View style={styles.status}>
          <Text
            testID="search-status"
            variant="caption"
            color="textMuted"
            isTabular
            aria-live={isSearching ? 'off' : 'polite'}
          >
            {getStatusText(progress)}
          </Text>
          {results?.status === 'searching' && scope === 'pageText' && !!results?.fraction && (
            <ProgressBar label="Search progress" fraction={results.fraction} />
          )}
        </View>
        {hasAction && !!results?.hitCount && renderAction?.(results)}
        {scope === 'pageText' && <HitStepper search={search} />}
        {children}
      </View>
    </BarTextScope>
  );
});

export const SearchResultsView = observer(function SearchResultsView({
  search,
  searchTab,
}: SearchProps): ReactNode {
  if (search.scope === 'featureTab') return searchTab?.content;
  const { results, recognition } = search;
  const adviceText = getAdviceText(search);
  return (
    <View style={styles.fill}>
      {!!results?.failedPageCount && (
        <Banner
          icon="warning"
          message={`${formatCount(results.failedPageCount, 'page')} couldn’t be searched.`}
          action={{ label: 'Try again', onPress: () => search.retryFailedPages() }}
          style={styles.banner}
        />
      )}
      {recognition && !!results?.unrecognisedPageCount && (
        <RecognitionPrompt
          recognition={recognition}
          unrecognisedPageCount={results.unrecognisedPageCount}
          hasText={results.status !== 'noText'}
        />
      )}
      {adviceText !== null && (
        <View style={styles.advice}>
          <Text color="textMuted" isCentered>
            {adviceText}
          </Text>
          {results?.status === 'failed' && (
            <Button label="Try again" variant="secondary" onPress={() => search.restartSearch()} />
          )}
        </View>
      )}
      {results !== null && results.hitCount > 0 && (
        <SearchHitList key={results.foldedQuery} search={search} results={results} />
      )}
    </View>
  );
});

/** The content of a tablet's side panel. */
export function SearchPanel(props: SearchProps): ReactNode {
  return (
    <>
      <View style={styles.fieldRow}>
        <SearchField search={props.search} />
      </View>
      <SearchTabs {...props} />
      <SearchStatusBar {...props} />
      <SearchResultsView {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  tabs: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  statusBar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    padding: spacing.xs,
  },
  status: { flex: 1, gap: spacing.xs, paddingRight: spacing.sm },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  advice: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
});
