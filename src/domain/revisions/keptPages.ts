/** An old page that keeps its notes gets a label, in a margin of its own. */
import { invertMatrix, transformRect } from '../geometry/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
  type PageSpace,
} from '../geometry/pageGeometry';
import type { PageItem, TextBox } from '../items/pageItems';
import { LINE_HEIGHT_EM, PADDING_EM } from '../items/textBox';
import { getPageSpace } from '../space/pageSpace';

const LABEL_ID = 'kept-page-label';
const LABEL_TEXTS = {
  removed: 'This page was removed in the new version',
  replaced: 'Previous version of this page',
};
const LABEL_COLOR = '#b3261e';
const FONT_SIZE_TO_PAGE_WIDTH = 1 / 32;
const MARGIN_EM = 2.5;
const TOP_SIDES = { 0: 'top', 90: 'left', 180: 'bottom', 270: 'right' } as const;

export function isKeptPageLabel({ id }: PageItem): boolean {
  return id === LABEL_ID;
}

export function createKeptPageLabel(
  pageId: string,
  geometry: PageGeometry,
  reason: keyof typeof LABEL_TEXTS,
): { label: TextBox; space: PageSpace } {
  const { width } = getDisplayedSize(geometry);
  const fontSizePt = width * FONT_SIZE_TO_PAGE_WIDTH;
  const { marginsPt, gaps } = getPageSpace(geometry);
  const side = TOP_SIDES[geometry.rotation];
  const space = {
    gaps,
    marginsPt: { ...marginsPt, [side]: marginsPt[side] + MARGIN_EM * fontSizePt },
  };
  const height = (LINE_HEIGHT_EM + 2 * PADDING_EM) * fontSizePt;
  const y = (MARGIN_EM * fontSizePt - height) / 2;
  const displayToPage = invertMatrix(getPageToDisplayMatrix({ ...geometry, space }));
  const rect = transformRect(displayToPage, {
    x: fontSizePt,
    y,
    width: width - 2 * fontSizePt,
    height,
  });
  const label: TextBox = {
    kind: 'textBox',
    id: LABEL_ID,
    pageId,
    zIndex: 0,
    createdAt: Date.now(),
    rect: { ...rect, rotation: geometry.rotation },
    text: LABEL_TEXTS[reason],
    fontSizePt,
    color: LABEL_COLOR,
  };
  return { label, space };
}
