import { Path } from '@shopify/react-native-skia';
import type { PageOverlay, RenderedPage } from '../../canvas/scene/PageOverlay';
import { invertMatrix, transformPoint } from '../../domain/geometry/matrix';
import { getDisplayedSize, getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import { PAGE_ACCENT_COLOR } from '../../ui/theme/tokens';
import type { BookmarkStore } from './BookmarkStore';

/** In dp from the top right of the displayed page. */
const RIBBON_POINTS = [
  { x: -28, y: 0 },
  { x: -12, y: 0 },
  { x: -12, y: 26 },
  { x: -20, y: 20 },
  { x: -28, y: 26 },
];

function getRibbonPath({ geometry, scale }: RenderedPage): string {
  const displayToPage = invertMatrix(getPageToDisplayMatrix(geometry));
  const { width } = getDisplayedSize(geometry);
  const points = RIBBON_POINTS.map(({ x, y }) =>
    transformPoint(displayToPage, { x: width + x / scale, y: y / scale }),
  );
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Draws a ribbon on each bookmarked page. */
export function createBookmarkOverlay(bookmarks: BookmarkStore): PageOverlay {
  return {
    renderPageLayer: (layer, page) =>
      layer === 'selection' &&
      bookmarks.labelsByPageId.has(page.pageId) && (
        <Path path={getRibbonPath(page)} color={PAGE_ACCENT_COLOR} />
      ),
  };
}
