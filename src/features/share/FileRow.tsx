import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPageRanges } from '../../domain/pages/pageRanges';
import {
  createThemedStyles,
  formatCount,
  formatSize,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { promptForName } from './shareCommands';
import type { ShareStore } from './ShareStore';

function describePages({ documents, options: { pageIndexes } }: ShareStore): string | null {
  if (pageIndexes)
    return `${pageIndexes.length === 1 ? 'Page' : 'Pages'} ${formatPageRanges(pageIndexes)}`;
  // A PDF that was never unlocked has no page count.
  if (documents.some(({ pageCount }) => pageCount === 0)) return null;
  return formatCount(
    documents.reduce((sum, { pageCount }) => sum + pageCount, 0),
    'page',
  );
}

/** The name of the copy, which a tap edits, above its size and its pages. */
export const FileRow = observer(function FileRow({
  store,
}: {
  readonly store: ShareStore;
}): ReactNode {
  const styles = useStyles();
  const { size, hasOneFile } = store;
  const sizeText = size && `${size.isExact ? '' : 'About '}${formatSize(size.sizeBytes)}`;
  const texts = (
    <View style={styles.texts}>
      <Text numberOfLines={1} ellipsizeMode="middle">
        {hasOneFile ? store.name : formatCount(store.documents.length, 'PDF')}
      </Text>
      <Text testID="share-size" variant="caption" color="textMuted">
        {[describePages(store), sizeText ?? '…'].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
  if (!hasOneFile) return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable
      testID="share-name"
      accessibilityHint="Changes the name of the copy"
      style={styles.row}
      onPress={() => void promptForName(store)}
    >
      {texts}
      <Icon name="edit" color="accent" size={20} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
}));
