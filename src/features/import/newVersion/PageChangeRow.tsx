import { useCallback, useState, type ReactNode } from 'react';
import { Image, Text as InlineText, View } from 'react-native';
import type { PreparedUpdate } from '../../../documents/revisions/prepareUpdate';
import type { PageChange, WordEdit } from '../../../domain/revisions/pageChanges';
import type { PdfDocument } from '../../../engine/PdfDocument';
import { Button, createThemedStyles, formatCount, radii, spacing, Text } from '../../../ui';
import { useAsyncValue } from '../../../ui/hooks/useAsyncValue';
import { CHANGE_LABELS } from './describeUpdate';

const THUMBNAIL_SIDE_DP = 76;
const THUMBNAIL_SIDE_PX = 3 * THUMBNAIL_SIDE_DP;
const COLLAPSED_EDIT_COUNT = 3;

function FileThumbnail({
  pdf,
  pageIndex,
}: {
  readonly pdf: PdfDocument;
  readonly pageIndex: number;
}): ReactNode {
  const styles = useStyles();
  const { value: image } = useAsyncValue(
    useCallback(
      (signal) => pdf.renderThumbnail(pageIndex, THUMBNAIL_SIDE_PX, { signal }),
      [pdf, pageIndex],
    ),
  );
  return (
    <View aria-hidden style={styles.thumbnail}>
      {image && (
        <Image
          source={{ uri: `data:${image.mimeType};base64,${image.base64}` }}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

/** Lines through and under the words distinguish the two kinds without their colours. */
function EditText({ before, removed, added, after }: WordEdit): ReactNode {
  const styles = useStyles();
  const description = [
    before,
    removed && `removed: ${removed},`,
    added && `added: ${added},`,
    after,
  ];
  return (
    <Text
      variant="caption"
      color="textMuted"
      accessibilityLabel={description.filter(Boolean).join(' ')}
    >
      {before && `${before} `}
      {removed && <InlineText style={styles.removed}>{removed}</InlineText>}
      {removed && added && ' '}
      {added && <InlineText style={styles.added}>{added}</InlineText>}
      {after && (/^[.,;:!?)]/.test(after) ? after : ` ${after}`)}
    </Text>
  );
}

interface PageChangeRowProps {
  readonly change: PageChange;
  readonly pdfs: PreparedUpdate['pdfs'];
  readonly isKept: boolean;
}

export function PageChangeRow({ change, pdfs, isKept }: PageChangeRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { type, oldPageIndex, newPageIndex, edits, editCount } = change;
  const pageIndex = newPageIndex ?? oldPageIndex ?? 0;
  const shownEdits = isExpanded ? edits : edits.slice(0, COLLAPSED_EDIT_COUNT);
  const hiddenCount = editCount - shownEdits.length;
  const remarks = [
    oldPageIndex !== null && oldPageIndex !== pageIndex && `Was page ${oldPageIndex + 1}`,
    type === 'changed' && editCount === 0 && 'Looks different',
    type === 'removed' && isKept && 'Kept, because it has notes',
  ].filter(Boolean);
  return (
    <View testID="page-change" style={styles.row}>
      <FileThumbnail pdf={newPageIndex === null ? pdfs.old : pdfs.new} pageIndex={pageIndex} />
      <View style={styles.texts}>
        <Text variant="label">
          {newPageIndex === null ? 'Old page' : 'Page'} {pageIndex + 1} · {CHANGE_LABELS[type]}
        </Text>
        {remarks.length > 0 && <Text variant="caption">{remarks.join(' · ')}</Text>}
        {shownEdits.map((edit, index) => (
          <EditText key={index} {...edit} />
        ))}
        {hiddenCount > 0 && isExpanded && (
          <Text variant="caption">and {formatCount(hiddenCount, 'more change')}</Text>
        )}
        {hiddenCount > 0 && !isExpanded && (
          <Button
            variant="plain"
            label={`Show ${formatCount(hiddenCount, 'more change')}`}
            onPress={() => setIsExpanded(true)}
            style={styles.moreButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIDE_DP + 2 * spacing.xs,
    height: THUMBNAIL_SIDE_DP + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.page,
    backgroundColor: colors.surfaceMuted,
  },
  image: { flex: 1 },
  texts: { flex: 1, gap: spacing.xs },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerSoft,
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.text,
    backgroundColor: colors.accentSoft,
    textDecorationLine: 'underline',
  },
  moreButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
