import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { enlargeMargins, removeMargins } from '../../documents/pageMargins';
import type { PageSide } from '../../domain/geometry/pageGeometry';
import { getPageGeometry } from '../../domain/pages/page';
import { getEnlargedMarginPt, getMarginPt } from '../../domain/space/margins';
import type { Editor } from '../../editor/Editor';
import { useServices } from '../../services/AppServices';
import {
  Button,
  formatCount,
  runWithProgress,
  SegmentedControl,
  Sheet,
  showError,
  showToast,
  spacing,
} from '../../ui';
import { MarginPreview } from './MarginPreview';

interface MarginSheetProps {
  readonly editor: Editor;
  readonly onClose: () => void;
}

const MIN_PREVIEW_WINDOW_HEIGHT_DP = 500;

const SIDES = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'top', label: 'Top' },
  { value: 'bottom', label: 'Bottom' },
] as const;

/** Fractions of the page's own width or height. */
const SIZES = [
  { value: 0.25, label: 'Narrow' },
  { value: 0.5, label: 'Medium' },
  { value: 1, label: 'Wide' },
];

const SCOPES = [
  { value: false, label: 'This page' },
  { value: true, label: 'All pages' },
];

export const MarginSheet = observer(function MarginSheet({
  editor,
  onClose,
}: MarginSheetProps): ReactNode {
  const { storage } = useServices();
  const { model, viewport } = editor;
  const [side, setSide] = useState<PageSide>('right');
  const [fraction, setFraction] = useState(SIZES[1].value);
  const [isAllPages, setIsAllPages] = useState(false);
  const hasPreview = useWindowDimensions().height >= MIN_PREVIEW_WINDOW_HEIGHT_DP;
  const pageIndex = viewport.currentPageIndex;
  const page = model.pages[pageIndex];
  const target = { side, pageId: isAllPages ? null : page.id };
  const geometry = viewport.getPageGeometry(pageIndex);
  const marginPt = getEnlargedMarginPt(geometry, side, fraction);
  const canRemove = (isAllPages ? model.pages : [page]).some(
    (candidate) => candidate.space && getMarginPt(getPageGeometry(candidate) ?? geometry, side) > 0,
  );

  function changeMargins(applyChange: () => Promise<void> | void): void {
    onClose();
    runWithProgress('Changing margins', async ({ signal }) => {
      // Each page's rotation decides which of its sides is meant.
      const { pageMeasurer } = editor;
      await (isAllPages
        ? pageMeasurer?.measureRemainingPages(signal)
        : pageMeasurer?.measurePage(pageIndex));
      await applyChange();
    }).catch((error: unknown) => showError(error, 'Couldn’t change the margin'));
  }

  async function removeMargin(): Promise<void> {
    const occupiedPageCount = await removeMargins(model, storage.items, target);
    if (occupiedPageCount === 0) return;
    const pages = isAllPages ? ` on ${formatCount(occupiedPageCount, 'page')}` : '';
    showToast(`The part of the margin that holds your notes stays${pages}.`);
  }

  const footer = (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }}>
      {canRemove && (
        <Button
          variant="secondary"
          label="Remove margin"
          style={{ flexGrow: 1 }}
          onPress={() => changeMargins(removeMargin)}
        />
      )}
      <Button
        label="Add margin"
        testID="dialog-confirm"
        style={{ flexGrow: 1 }}
        onPress={() => changeMargins(() => enlargeMargins(model, target, marginPt))}
      />
    </View>
  );
  return (
    <Sheet isVisible onClose={onClose} title="Margin" footer={footer}>
      {hasPreview && <MarginPreview geometry={geometry} side={side} marginPt={marginPt} />}
      <SegmentedControl label="Side" options={SIDES} value={side} onChange={setSide} />
      <SegmentedControl label="Size" options={SIZES} value={fraction} onChange={setFraction} />
      {model.storedPages.length > 1 && (
        <SegmentedControl
          label="Pages"
          options={SCOPES}
          value={isAllPages}
          onChange={setIsAllPages}
        />
      )}
    </Sheet>
  );
});
