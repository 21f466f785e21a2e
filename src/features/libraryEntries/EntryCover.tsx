import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Document } from '../../domain/entities';
import { createThemedStyles, Icon, radii, shadows, useTheme } from '../../ui';
import { PageThumbnail } from '../../canvas/thumbnails/PageThumbnail';
import { useThumbnail } from '../../canvas/thumbnails/useThumbnail';
import type { LibraryEntry } from '../../domain/library/libraryEntry';

/** An A4 page and the spine. */
const COVER_ASPECT_RATIO = 0.77;

function FolderCover({ width, hasFiles }: { width: number; hasFiles: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width * 0.8} viewBox="0 0 100 80">
      <Path
        d="M9 0h22a9 9 0 0 1 7 3l4 5a9 9 0 0 0 7 3h42a9 9 0 0 1 9 9v30H0V9a9 9 0 0 1 9-9z"
        fill={colors.notebookSpine}
      />
      {hasFiles && <Rect x={8} y={17} width={84} height={30} rx={3} fill={colors.paper} />}
      <Rect y={23} width={100} height={57} rx={9} fill={colors.notebookSpine} />
      <Rect y={23} width={100} height={57} rx={9} fill={colors.paper} opacity={0.22} />
    </Svg>
  );
}

function NotebookCover({ document, height }: { document: Document; height: number }): ReactNode {
  const styles = useStyles();
  const uri = useThumbnail(document).value?.uri;
  return (
    <View style={[styles.page, { height }]}>
      {uri !== undefined && (
        <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={styles.firstPage} />
      )}
      <View style={styles.spine} />
    </View>
  );
}

function DocumentCover({ document, height }: { document: Document; height: number }): ReactNode {
  const styles = useStyles();
  if (document.encrypted) {
    return (
      <View style={[styles.page, styles.locked, { height }]}>
        <Icon name="lock" color="notebookSpine" size={Math.max(18, height / 4)} />
      </View>
    );
  }
  if (document.kind === 'notebook') return <NotebookCover document={document} height={height} />;
  return <PageThumbnail document={document} style={{ width: height, height }} />;
}

/** A folder, or a document's first page, within a square of side `size`. */
export function EntryCover({
  entry,
  size,
}: {
  readonly entry: LibraryEntry;
  readonly size: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size }]}>
      {entry.type === 'folder' ? (
        <FolderCover width={size * 0.76} hasFiles={entry.fileCount > 0} />
      ) : (
        <DocumentCover document={entry} height={size} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center' },
  page: {
    aspectRatio: COVER_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.page,
    backgroundColor: colors.paper,
    boxShadow: shadows.page,
  },
  locked: { alignItems: 'center', justifyContent: 'center' },
  firstPage: { flex: 1, marginLeft: '8%' },
  spine: {
    position: 'absolute',
    width: '10%',
    minWidth: 5,
    height: '100%',
    backgroundColor: colors.notebookSpine,
  },
}));
