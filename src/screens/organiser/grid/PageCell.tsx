import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { DraftPage } from '../../../domain/pages/pageDraft';
import {
  BarTextScope,
  CheckIndicator,
  createThemedStyles,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../../ui';
import { MOTION_DURATION_MS } from '../../../ui/theme/tokens';
import type { OrganiserStore } from '../state/OrganiserStore';
import { CELL_FOOTER_HEIGHT_DP, getCellOrigin, type GridLayout } from './gridLayout';
import { PagePreview } from './PagePreview';

const CELL_PADDING_DP = spacing.sm + 2;

interface PageCardProps {
  readonly store: OrganiserStore;
  readonly layout: GridLayout;
  readonly page: DraftPage;
  readonly caption: string;
  readonly isSelected: boolean;
}

export function PageCard({ store, layout, page, caption, isSelected }: PageCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.card, isSelected && styles.selectedCard]}>
      <PagePreview
        store={store}
        page={page.content}
        width={layout.cellWidth - 2 * CELL_PADDING_DP}
        height={layout.cellHeight - CELL_FOOTER_HEIGHT_DP - CELL_PADDING_DP}
      />
      <View style={styles.footer}>
        <BarTextScope>
          <Text
            variant="caption"
            color={isSelected ? 'text' : 'textMuted'}
            isTabular
            numberOfLines={1}
          >
            {caption}
          </Text>
        </BarTextScope>
      </View>
      {isSelected && (
        <View style={styles.indicator}>
          <CheckIndicator isChecked />
        </View>
      )}
    </View>
  );
}

function describePage({ sources }: OrganiserStore, { content }: DraftPage, index: number): string {
  const name = `Page ${index + 1}`;
  if (content.type === 'paper') return `${name}, new ${content.paperStyle} page`;
  const { sourceIndex, pageIndex } = content;
  const otherName = sourceIndex > 0 ? ` of ${sources[sourceIndex].document.name}` : '';
  const origin = pageIndex === index && !otherName ? '' : `, was page ${pageIndex + 1}${otherName}`;
  return `${name}${origin}${content.addedRotation ? `, rotated ${content.addedRotation}°` : ''}`;
}

interface PageCellProps extends Omit<PageCardProps, 'caption'> {
  readonly index: number;
  /** The cell that the page occupies. It differs from `index` during a drag. */
  readonly cellIndex: number;
  readonly isDragged: boolean;
  readonly onPressIn: () => void;
  readonly onPress: (key: number) => void;
}

export const PageCell = memo(function PageCell(props: PageCellProps): ReactNode {
  const { index, cellIndex, isDragged, onPressIn, onPress, ...cardProps } = props;
  const { layout, page, isSelected } = cardProps;
  const styles = useStyles();
  const { x, y } = getCellOrigin(layout, cellIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, { duration: MOTION_DURATION_MS }) },
      { translateY: withTiming(y, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Animated.View
      style={[styles.cell, { width: layout.cellWidth, height: layout.cellHeight }, positionStyle]}
    >
      <Touchable
        testID={`page-thumbnail-${index}`}
        role="checkbox"
        aria-label={describePage(cardProps.store, page, index)}
        aria-checked={isSelected}
        style={[styles.button, isDragged && styles.dropTarget]}
        onPressIn={onPressIn}
        onPress={() => onPress(page.key)}
      >
        {!isDragged && <PageCard {...cardProps} caption={String(cellIndex + 1)} />}
      </Touchable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { position: 'absolute', left: 0, top: 0, padding: CELL_PADDING_DP - spacing.sm },
  button: { flex: 1, borderRadius: radii.control },
  dropTarget: { backgroundColor: colors.canvas },
  card: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  selectedCard: { backgroundColor: colors.accentSoft },
  footer: { flex: 1, justifyContent: 'center' },
  indicator: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
