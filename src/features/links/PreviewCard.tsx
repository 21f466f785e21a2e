import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import type { Viewport } from '../../canvas/viewport/Viewport';
import { clampValue } from '../../domain/geometry/geometry';
import { transformPoint } from '../../domain/geometry/matrix';
import { BlockImage } from '../../editor/reflow/BlockImage';
import { BlockText } from '../../editor/reflow/BlockText';
import type { ReflowedBlock } from '../../editor/reflow/reflowedBlock';
import { findCoverStyle, useTapeCovers, type TapeProps } from '../../editor/reflow/useTapeCovers';
import { MENU_EXTENT_DP } from '../../editor/SelectionMenu';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  IconButton,
  radii,
  shadows,
  spacing,
  Text,
} from '../../ui';
import type { PreviewOrigin, PreviewStore } from './PreviewStore';

const MAX_WIDTH_DP = 480;
const MAX_HEIGHT_DP = 440;
const FONT_SIZE_DP = 15;
/** Between the pressed word and the card, on a side with the selection's menu and on one without. */
const MENU_CLEARANCE_DP = MENU_EXTENT_DP + spacing.xl;
const HANDLE_CLEARANCE_DP = 30;

/** Places the card on the side of the pressed word that has more space. */
function getPlacement(
  viewport: Viewport,
  { pageIndex, point }: PreviewOrigin,
): ViewStyle & { width: number } {
  const view = viewport.screenRect;
  const width = Math.min(MAX_WIDTH_DP, view.width - 2 * spacing.sm);
  if (viewport.isReflowed)
    return { left: (view.width - width) / 2, top: spacing.sm, width, maxHeight: view.height / 2 };
  const { x, y } = transformPoint(viewport.getPageToScreenMatrix(pageIndex), point);
  const left = clampValue(x - width / 2, spacing.sm, view.width - spacing.sm - width);
  const top = y + (y < MENU_CLEARANCE_DP ? MENU_CLEARANCE_DP : HANDLE_CLEARANCE_DP);
  const [heightAbove, heightBelow] = [y - MENU_CLEARANCE_DP, view.height - top];
  const maxHeight = Math.min(MAX_HEIGHT_DP, Math.max(heightAbove, heightBelow) - spacing.sm);
  return {
    left,
    width,
    maxHeight,
    ...(heightAbove > heightBelow ? { bottom: view.height - heightAbove } : { top }),
  };
}

const PreviewBlock = observer(function PreviewBlock({
  block,
  maxWidthDp,
  ...props
}: TapeProps & { readonly block: ReflowedBlock; readonly maxWidthDp: number }): ReactNode {
  const { closedCovers } = useTapeCovers(props, block.pageIndex);
  const blockProps = { block, fontSizeDp: FONT_SIZE_DP };
  return block.type === 'figure' ? (
    <BlockImage
      {...blockProps}
      reader={props.reader}
      maxWidthDp={maxWidthDp}
      covers={closedCovers}
    />
  ) : (
    <BlockText {...blockProps} getDecoration={(word) => findCoverStyle(closedCovers, word)} />
  );
});

interface PreviewCardProps extends TapeProps {
  readonly store: PreviewStore;
}

export const PreviewCard = observer(function PreviewCard({
  reader,
  store,
  isTapeRevealed,
}: PreviewCardProps): ReactNode {
  const styles = useStyles();
  const { editor, navigation, textSelection } = reader;
  const { preview } = store;
  const closePreview = (): void => {
    store.closePreview();
    textSelection.clearSelection();
  };
  usePaneBackHandler(preview !== null, closePreview);
  if (!preview) return null;
  const { destination, blocks, origin } = preview;
  const placement = getPlacement(editor.viewport, origin);
  const maxWidthDp = placement.width - 2 * spacing.md;
  return (
    <View testID="link-preview" role="group" aria-label="Preview" style={[styles.card, placement]}>
      <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
        {blocks.map((block, index) => (
          <PreviewBlock key={index} {...{ reader, block, maxWidthDp, isTapeRevealed }} />
        ))}
        {blocks.length === 0 && <Text color="textMuted">This page is blank.</Text>}
      </ScrollView>
      <View style={styles.actions}>
        <BarTextScope>
          <Button
            variant="plain"
            icon="arrowRight"
            label={`Go to page ${navigation.getPageLabel(destination.pageIndex)}`}
            onPress={() => {
              closePreview();
              void navigation.jumpTo(destination);
            }}
            style={styles.jumpButton}
          />
        </BarTextScope>
        <IconButton icon="close" label="Close preview" onPress={closePreview} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  jumpButton: { flexShrink: 1, paddingHorizontal: spacing.md },
}));
