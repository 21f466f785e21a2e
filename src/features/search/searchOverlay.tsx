import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { TextTint } from '../../editor/textSelection/TextTint';
import type { SearchResults } from './SearchResults';
import type { SearchStore } from './SearchStore';

/** Blue and orange, so that a hit is not taken for a yellow highlight. */
const HIT_COLOR = '#1a8cff40';
const ACTIVE_HIT_COLOR = '#ff7a0066';

interface PageHighlightsProps {
  readonly search: SearchStore;
  readonly results: SearchResults;
  readonly pageIndex: number;
}

const PageHighlights = observer(function PageHighlights({
  search,
  results,
  pageIndex,
}: PageHighlightsProps): ReactNode {
  // A page whose layout cannot be read shows its own error.
  const { value: rectsByHit } = useAsyncValue(
    useCallback(() => results.loadHitRects(pageIndex), [results, pageIndex]),
  );
  const firstHitIndex = results.countHitsBeforePage(pageIndex);
  return rectsByHit?.map((rects, indexInPage) => (
    <TextTint
      key={indexInPage}
      rects={rects}
      color={firstHitIndex + indexInPage === search.activeHitIndex ? ACTIVE_HIT_COLOR : HIT_COLOR}
    />
  ));
});

export function createSearchOverlay(search: SearchStore): PageOverlay {
  return {
    renderPageLayer: (layer, { pageIndex }) =>
      layer === 'selection' &&
      search.scope === 'pageText' &&
      search.results?.hasHitsOnPage(pageIndex) && (
        <PageHighlights search={search} results={search.results} pageIndex={pageIndex} />
      ),
  };
}
