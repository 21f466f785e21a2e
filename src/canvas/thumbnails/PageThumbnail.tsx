import { Fragment, useState, type ReactNode } from 'react';
import { Image, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';
import type { Document, Page, PaperStyle } from '../../domain/entities';
import type { Size } from '../../domain/geometry/geometry';
import {
  getDisplayedSize,
  getSourceRect,
  type Rotation,
  type SourceGeometry,
} from '../../domain/geometry/pageGeometry';
import { listPaperCommands } from '../../domain/rendering/paperCommands';
import { createThemedStyles, Icon, radii, shadows } from '../../ui';
import { svgPainter } from './svgPainter';
import { useLatestDocument } from './useLatestDocument';
import { useThumbnail } from './useThumbnail';

const A4_SIZE_PT = { width: 595, height: 842 };
/** The ruling is drawn wider than on the page, where it would be invisible at this scale. */
const RULING_WIDTH_FACTOR = 3.5;

interface FrameProps {
  /** Added to the page's own rotation. */
  readonly rotation?: Rotation;
  /** Gives the frame its size. The page is fitted and centred in it. */
  readonly style?: ViewProps['style'];
}

function PageFrame({
  sizePt: { width, height },
  rotation = 0,
  style,
  children,
}: FrameProps & { readonly sizePt: Size; readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const rotatedSize = getDisplayedSize({ widthPt: width, heightPt: height, rotation });
  const scale = Math.min(frame.width / rotatedSize.width, frame.height / rotatedSize.height);
  const pageStyle = {
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${rotation}deg` }],
  };
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <View style={[styles.page, pageStyle]}>{children}</View>
    </View>
  );
}

interface PageThumbnailProps extends FrameProps {
  /** The thumbnail shows the page as of its `modifiedAt`. Without it, the page stays empty. */
  readonly document: Document | undefined;
  /** Defaults to the first page. */
  readonly page?: Page;
}

/** A page with everything on it, or a lock while the document is locked. */
export function PageThumbnail({ document, page, ...frameProps }: PageThumbnailProps): ReactNode {
  const styles = useStyles();
  const { value: thumbnail, error } = useThumbnail(document, page);
  const placeholderSizePt = page?.geometry ? getDisplayedSize(page.geometry) : A4_SIZE_PT;
  return (
    <PageFrame sizePt={thumbnail?.sizePt ?? placeholderSizePt} {...frameProps}>
      {thumbnail && <Image source={{ uri: thumbnail.uri }} style={styles.image} fadeDuration={0} />}
      {thumbnail === null && <Icon name="lock" color="textMuted" />}
      {error !== undefined && <Icon name="alert" color="textMuted" />}
    </PageFrame>
  );
}

/** A page of an open document. It updates after each edit of that page. */
export function OpenPageThumbnail(
  props: FrameProps & { readonly document: Document; readonly page: Page },
): ReactNode {
  const document = useLatestDocument(props.document, props.page.id);
  return <PageThumbnail {...props} document={document} />;
}

/** Empty paper that is in no document yet. */
export function PaperThumbnail({
  paperStyle,
  geometry,
  style,
}: Pick<FrameProps, 'style'> & {
  readonly paperStyle: PaperStyle;
  readonly geometry: SourceGeometry;
}): ReactNode {
  const styles = useStyles();
  const { widthPt, heightPt, rotation } = geometry;
  return (
    <PageFrame sizePt={getSourceRect(geometry)} rotation={rotation} style={style}>
      <View style={[styles.image, styles.paper]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${widthPt} ${heightPt}`}>
          {listPaperCommands(paperStyle, geometry).map((command, index) => (
            <Fragment key={index}>
              {svgPainter.drawPath({
                ...command,
                lineWidthPt: command.lineWidthPt && command.lineWidthPt * RULING_WIDTH_FACTOR,
              })}
            </Fragment>
          ))}
        </Svg>
      </View>
    </PageFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  page: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.page,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.page,
  },
  image: { width: '100%', height: '100%', borderRadius: radii.page },
  paper: { overflow: 'hidden', backgroundColor: colors.paper },
}));
