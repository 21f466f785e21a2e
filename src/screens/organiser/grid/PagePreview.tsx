import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PaperStyle } from '../../../domain/entities';
import type { Size } from '../../../domain/geometry/geometry';
import { getDisplayedSize, type PageGeometry } from '../../../domain/geometry/pageGeometry';
import type { PlannedPage } from '../../../domain/pages/pagePlan';
import { getPaperLines, PAPER_LINE_COLOR } from '../../../domain/paper';
import { createThemedStyles, radii, shadows } from '../../../ui';
import { PdfThumbnail } from '../../../canvas/thumbnails/PdfThumbnail';
import { NotebookThumbnail } from '../../../canvas/thumbnails/NotebookThumbnail';
import type { OrganiserStore } from '../state/OrganiserStore';

/** The ruling is drawn wider than on the page, where it would be invisible at this scale. */
const LINE_WIDTH_TO_PAGE_WIDTH = 1 / 250;

function PaperRuling({
  paperStyle,
  geometry,
}: {
  readonly paperStyle: PaperStyle;
  readonly geometry: PageGeometry;
}): ReactNode {
  const { widthPt, heightPt } = geometry;
  const lines = getPaperLines(paperStyle, geometry);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${widthPt} ${heightPt}`}>
      <Path
        d={lines.map(({ start, end }) => `M${start.x} ${start.y}L${end.x} ${end.y}`).join('')}
        stroke={PAPER_LINE_COLOR}
        strokeWidth={widthPt * LINE_WIDTH_TO_PAGE_WIDTH}
      />
    </Svg>
  );
}

interface FittedSheetProps {
  readonly frame: Size;
  /** The size of `children` before rotation, and the rotation to apply. */
  readonly geometry: PageGeometry;
  readonly children: ReactNode;
}

function FittedSheet({ frame, geometry, children }: FittedSheetProps): ReactNode {
  const styles = useStyles();
  const displayedSize = getDisplayedSize(geometry);
  const scale = Math.min(frame.width / displayedSize.width, frame.height / displayedSize.height);
  const sheetStyle = {
    width: geometry.widthPt * scale,
    height: geometry.heightPt * scale,
    transform: [{ rotate: `${geometry.rotation}deg` }],
  };
  return (
    <View style={[styles.frame, frame]}>
      <View style={[styles.sheet, sheetStyle]}>{children}</View>
    </View>
  );
}

interface PagePreviewProps extends Size {
  readonly store: OrganiserStore;
  readonly page: PlannedPage;
}

/** Shows `page` as it will be after Save. Rotating reuses the cached thumbnail. */
export const PagePreview = memo(function PagePreview({
  store,
  page,
  ...frame
}: PagePreviewProps): ReactNode {
  const { document } = store;
  if (page.type === 'paper') {
    return (
      <FittedSheet frame={frame} geometry={page.geometry}>
        <PaperRuling paperStyle={page.paperStyle} geometry={page.geometry} />
      </FittedSheet>
    );
  }
  const { pageIndex, addedRotation: rotation } = page;
  const storedPage = store.sourcePages[pageIndex];
  if (document.kind === 'pdf' || !storedPage.geometry) {
    return (
      <PdfThumbnail document={document} pageIndex={pageIndex} rotation={rotation} style={frame} />
    );
  }
  const { width, height } = getDisplayedSize(storedPage.geometry);
  return (
    <FittedSheet frame={frame} geometry={{ widthPt: width, heightPt: height, rotation }}>
      <NotebookThumbnail
        document={document}
        page={storedPage}
        pageIndex={pageIndex}
        style={StyleSheet.absoluteFill}
      />
    </FittedSheet>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.page,
    backgroundColor: colors.paper,
    boxShadow: shadows.page,
  },
}));
