import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { normaliseRotation } from '../../domain/geometry/pageGeometry';
import {
  ActionBar,
  ActionButton,
  BarTextScope,
  Button,
  createThemedStyles,
  describeError,
  EmptyState,
  LoadingState,
  SegmentedControl,
  shadows,
  spacing,
  useIsTextLarge,
} from '../../ui';
import { PagePicture } from './PagePicture';
import { PageStrip } from './PageStrip';
import { confirmPageDeletion } from './scanCommands';
import type { ScanStore } from './ScanStore';
import { useIsStacked } from './useIsStacked';

const FILTER_OPTIONS = [
  { value: 'color', label: 'Colour' },
  { value: 'grey', label: 'Grey' },
  { value: 'bilevel', label: 'Black and white' },
  { value: 'photo', label: 'Photo' },
] as const;
/** These fit in one row with large text. */
const SHORT_FILTER_OPTIONS = FILTER_OPTIONS.map((option) =>
  option.value === 'bilevel' ? { ...option, label: 'B&W' } : option,
);

export const ReviewStep = observer(function ReviewStep({
  store,
}: {
  readonly store: ScanStore;
}): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const isTextLarge = useIsTextLarge();
  const { draft, selectedIndex, selectedPage: page } = store;
  if (!page) return <LoadingState />;
  const { photoPath, filter } = page;
  const otherPages = draft.pages.filter((other) => other.corners && other.filter !== filter);
  return (
    <View style={[styles.fill, !isStacked && styles.row]}>
      <View style={styles.canvas}>
        {draft.errors.has(photoPath) ? (
          <EmptyState
            title="Can’t prepare this page"
            message={describeError(draft.errors.get(photoPath))}
          >
            <Button label="Try again" onPress={() => draft.processPage(photoPath)} />
          </EmptyState>
        ) : (
          <View
            accessible
            role="img"
            testID="scan-page"
            aria-label={`Page ${selectedIndex + 1}`}
            aria-busy={!draft.getCurrentImage(page)}
            style={styles.fill}
          >
            <PagePicture draft={draft} page={page} />
          </View>
        )}
        {page.corners && otherPages.length > 0 && (
          <BarTextScope>
            <Button
              variant="secondary"
              label="Apply to all pages"
              style={styles.applyButton}
              onPress={() =>
                otherPages.forEach((other) => draft.updatePage(other.photoPath, { filter }))
              }
            />
          </BarTextScope>
        )}
      </View>
      <View style={[styles.controls, !isStacked && styles.sideControls]}>
        <BarTextScope>
          <SegmentedControl
            label="Look"
            options={isTextLarge ? SHORT_FILTER_OPTIONS : FILTER_OPTIONS}
            value={filter}
            onChange={(value) => draft.updatePage(photoPath, { filter: value })}
          />
          <PageStrip store={store} />
          <ActionBar>
            <ActionButton
              icon="crop"
              label="Crop"
              isDisabled={!page.corners}
              onPress={() => store.showStep('corners')}
            />
            <ActionButton
              icon="rotateRight"
              label="Rotate"
              onPress={() =>
                draft.updatePage(photoPath, { rotation: normaliseRotation(page.rotation + 90) })
              }
            />
            <ActionButton icon="camera" label="Retake" onPress={() => store.showStep('retake')} />
            <ActionButton
              icon="arrowLeft"
              label="Earlier"
              aria-label="Move earlier"
              isDisabled={selectedIndex === 0}
              onPress={() => store.moveSelectedPage(-1)}
            />
            <ActionButton
              icon="arrowRight"
              label="Later"
              aria-label="Move later"
              isDisabled={selectedIndex === draft.pages.length - 1}
              onPress={() => store.moveSelectedPage(1)}
            />
            <ActionButton
              icon="trash"
              label="Delete"
              isDestructive
              onPress={() => void confirmPageDeletion(store, photoPath)}
            />
          </ActionBar>
        </BarTextScope>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  canvas: { flex: 1, padding: spacing.md, backgroundColor: colors.canvas },
  applyButton: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    boxShadow: shadows.floating,
  },
  controls: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  sideControls: { width: 340, gap: spacing.md },
}));
