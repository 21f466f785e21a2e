import { getFrameGeometry, getSourceRect } from '../../../domain/geometry/pageGeometry';
import { analysePage, NEIGHBOUR_OFFSETS } from '../../../domain/structure/analysePage';
import { listHeadings, type Heading } from '../../../domain/structure/headings';
import { readPageLines } from '../../../domain/structure/textLines';
import type { PageRange } from '../../rpc/readMethods';
import { listPageIndexes } from '../listPageIndexes';
import type { PageLoader } from './PageLoader';
import { readTextLayout } from './pageText';

/** Renders nothing, so the analysis sees no graphics. Neighbours come from `range` only. */
export function readHeadings(loader: PageLoader, range: PageRange): (Heading[] | null)[] {
  const pages = listPageIndexes(range, loader.file.pageCount).map((pageIndex) =>
    loader.visitPage(pageIndex, (page) => {
      const { layout, hasUndecodedText } = readTextLayout(page);
      const pageRect = getSourceRect(getFrameGeometry(page.getFrame()));
      return { ...readPageLines(layout), layout, pageRect, pageIndex, hasUndecodedText };
    }),
  );
  return pages.map((page, index) => {
    if (page.hasUndecodedText || page.lines.length === 0) return null;
    const neighbourLines = NEIGHBOUR_OFFSETS.flatMap(
      (offset) => pages[index + offset]?.lines ?? [],
    );
    return listHeadings(analysePage({ ...page, graphics: [], neighbourLines }), page.pageIndex);
  });
}
