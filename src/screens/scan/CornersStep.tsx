import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScanDraft } from '../../documents/scan/ScanDraft';
import type { DraftPage } from '../../documents/scan/ScanFiles';
import { PHOTO_CORNERS } from '../../domain/scan/scanSettings';
import { useServices } from '../../services/AppServices';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  describeError,
  EmptyState,
  FittedView,
  LoadingState,
  showError,
  showToast,
  spacing,
  TopBar,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { CornerEditor } from './CornerEditor';
import { useIsStacked } from './useIsStacked';

interface CornersStepProps {
  readonly draft: ScanDraft;
  readonly page: DraftPage;
  readonly onClose: () => void;
}

export function CornersStep({ draft, page, onClose }: CornersStepProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const { pdfEngine } = useServices();
  const { photoPath } = page;
  const [corners, setCorners] = useState(page.corners ?? PHOTO_CORNERS);
  const { value: photo, error } = useAsyncValue(
    useCallback(
      async (signal) => {
        const { width, height, base64 } = await pdfEngine.serveFiles((callbacks) =>
          pdfEngine.callService('scan', 'previewPhoto', photoPath, { callbacks, signal }),
        );
        return { aspectRatio: width / height, uri: `data:image/jpeg;base64,${base64}` };
      },
      [pdfEngine, photoPath],
    ),
  );

  async function findSheet(): Promise<void> {
    const detection = await draft.detectSheet(photoPath);
    if (detection.corners) setCorners(detection.corners);
    else showToast('No sheet found. Drag the corners into place.');
  }

  function applyCorners(): void {
    draft.updatePage(photoPath, { corners });
    onClose();
  }

  return (
    <>
      <TopBar title="Crop" subtitle="Drag the corners" onBack={onClose}>
        <Button label="Done" style={styles.doneButton} onPress={applyCorners} />
      </TopBar>
      <View style={[styles.fill, !isStacked && styles.row]}>
        <View style={styles.canvas}>
          {photo && (
            <FittedView aspectRatio={photo.aspectRatio}>
              {(size) => (
                <CornerEditor uri={photo.uri} size={size} corners={corners} onChange={setCorners} />
              )}
            </FittedView>
          )}
          {error !== undefined && (
            <EmptyState title="Can’t show this photo" message={describeError(error)} />
          )}
          {!photo && error === undefined && <LoadingState />}
        </View>
        <View style={[styles.actions, isStacked && styles.row]}>
          <BarTextScope>
            <Button
              variant="secondary"
              label="Find sheet"
              onPress={() => void findSheet().catch(showError)}
            />
            <Button
              variant="secondary"
              label="Whole photo"
              onPress={() => setCorners(PHOTO_CORNERS)}
            />
          </BarTextScope>
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  doneButton: { marginRight: spacing.sm },
  // The padding keeps a handle clear of Android's Back gesture.
  canvas: { flex: 1, padding: spacing.xxl, backgroundColor: colors.canvas },
  actions: { justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
}));
