/** Computes the margins and gaps of the new version's pages. */
import type { PageGap, PageSpace } from '../geometry/pageGeometry';
import { getPageSpace } from '../space/pageSpace';
import type { Alignment } from './alignment/alignVersions';
import { NO_INDEX } from './alignment/IndexMap';
import type { GapRelocation } from './anchoring/relocateGaps';

type Margins = PageSpace['marginsPt'];

/** Separates two gaps that now follow the same line. */
const GAP_SEPARATION_PT = 0.01;

function combineMargins(
  first: Margins,
  second: Margins,
  selectValue: (first: number, second: number) => number,
): Margins {
  return {
    left: selectValue(first.left, second.left),
    top: selectValue(first.top, second.top),
    right: selectValue(first.right, second.right),
    bottom: selectValue(first.bottom, second.bottom),
  };
}

/** A page gets the margins that all old pages had, and those of each old page whose text it has. */
function listMargins(
  { words, wordLinks, successorIndexes }: Alignment,
  oldSpaces: readonly (PageSpace | undefined)[],
): Margins[] {
  const commonMargins = oldSpaces
    .map((space) => getPageSpace({ space }).marginsPt)
    .reduce((first, second) => combineMargins(first, second, Math.min));
  const margins = words.new.bodyRanges.map(() => commonMargins);
  oldSpaces.forEach((space, oldPageIndex) => {
    if (!space) return;
    const { start, end } = words.old.bodyRanges[oldPageIndex];
    const pageIndexes = new Set([successorIndexes[oldPageIndex]]);
    for (const newIndex of wordLinks.newIndexes.subarray(start, end)) {
      if (newIndex !== NO_INDEX) pageIndexes.add(words.new.pageIndexes[newIndex]);
    }
    pageIndexes.delete(NO_INDEX);
    for (const pageIndex of pageIndexes)
      margins[pageIndex] = combineMargins(margins[pageIndex], space.marginsPt, Math.max);
  });
  return margins;
}

/** Both inputs are by old page. The result has `gapRelocations` again, with distinct offsets. */
export function buildNewSpaces(
  alignment: Alignment,
  oldSpaces: readonly (PageSpace | undefined)[],
  gapRelocations: readonly (readonly GapRelocation[])[],
): { spaces: (PageSpace | undefined)[]; gapRelocations: GapRelocation[][] } {
  const margins = listMargins(alignment, oldSpaces);
  const gapLists = margins.map((): PageGap[] => []);
  const addGap = (relocation: GapRelocation): GapRelocation => {
    const gaps = gapLists[relocation.pageIndex];
    const gap = { ...relocation.gap };
    while (gaps.some(({ axis, offsetPt }) => axis === gap.axis && offsetPt === gap.offsetPt))
      gap.offsetPt += GAP_SEPARATION_PT;
    gaps.push(gap);
    return { ...relocation, gap };
  };
  const distinctRelocations = gapRelocations.map((relocations) => relocations.map(addGap));
  const spaces = margins.map((marginsPt, pageIndex) => {
    const gaps = gapLists[pageIndex].sort((first, second) => first.offsetPt - second.offsetPt);
    return gaps.length > 0 || Object.values(marginsPt).some(Boolean)
      ? { marginsPt, gaps }
      : undefined;
  });
  return { spaces, gapRelocations: distinctRelocations };
}
