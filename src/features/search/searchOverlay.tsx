import { Rect as SkiaRect } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import type { DocumentModel } from '../../documents/DocumentModel';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { TextTint } from '../../editor/textSelection/TextTint';
import type { HitRect } from './HitSource';
import type { SearchResults } from './SearchResults';
import type { SearchStore } from './SearchStore';

/** Blue and orange, so that a hit is not taken for a yellow highlight. */
const HIT_COLOR = '#1a8cff40';
const ACTIVE_HIT_COLOR = '#ff7a0066';

/** Relative to a hit's height, so that it suits writing of any size. */
const OUTLINE_WIDTH_RATIO = 0.05;

function HitMarks({ rects, color }: { rects: readonly HitRect[]; color: string }): ReactNode {
  const opaqueColor = color.slice(0, '#rrggbb'.length);
  return (
    <>
      <TextTint rects={rects} color={color} />
      {rects
        .filter(({ isOutlined }) => isOutlined)
        .map(({ x, y, width, height }, index) => (
          <SkiaRect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height}
            color={opaqueColor}
            style="stroke"
            strokeJoin="round"
            strokeWidth={OUTLINE_WIDTH_RATIO * Math.min(width, height)}
          />
        ))}
    </>
  );
}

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
    useCallback(
      async () => [
        await results.loadContinuedRects(pageIndex),
        ...(await results.loadHitRects(pageIndex)),
      ],
      [results, pageIndex],
    ),
  );
  // The first entry is the rest of the previous hit.
  const firstHitIndex = results.countHitsBeforePage(pageIndex) - 1;
  const activeRects = rectsByHit?.[(search.activeHitIndex ?? -1) - firstHitIndex];
  // Hits in one text box share its rectangle, which is tinted once.
  const otherRects = new Set(rectsByHit?.flat());
  for (const rect of activeRects ?? []) otherRects.delete(rect);
  return (
    <>
      <HitMarks rects={[...otherRects]} color={HIT_COLOR} />
      {activeRects && <HitMarks rects={activeRects} color={ACTIVE_HIT_COLOR} />}
    </>
  );
});

export function createSearchOverlay(
  search: SearchStore,
  model: Pick<DocumentModel, 'pages'>,
): PageOverlay {
  return {
    renderPageLayer(layer, { pageIndex }) {
      if (layer !== 'selection' || search.scope !== 'pageText') return null;
      const { results } = search;
      // A match continues across added paper.
      let previousIndex = pageIndex - 1;
      while (model.pages[pageIndex]?.paperStyle === null && model.pages[previousIndex]?.paperStyle)
        previousIndex--;
      const hitCount = results
        ? results.countHitsOnPage(previousIndex) + results.countHitsOnPage(pageIndex)
        : 0;
      // The key reloads the rectangles when another source reports the page.
      return (
        results &&
        hitCount > 0 && (
          <PageHighlights key={hitCount} search={search} results={results} pageIndex={pageIndex} />
        )
      );
    },
  };
}
