import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CameraHandle } from '../../platform/Camera';
import { useServices } from '../../services/AppServices';
import {
  BarTextScope,
  Button,
  CameraView,
  createThemedStyles,
  IconButton,
  radii,
  showError,
  spacing,
  Text,
  Touchable,
} from '../../ui';
import { PagePicture } from './PagePicture';
import { chooseImages } from './scanCommands';
import type { ScanStore } from './ScanStore';

const SHUTTER_SIZE_DP = 68;
const SOURCES = [
  { source: 'photos', icon: 'image', label: 'Photos' },
  { source: 'files', icon: 'folder', label: 'Files' },
] as const;

export const CameraStep = observer(function CameraStep({
  store,
}: {
  readonly store: ScanStore;
}): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const { width, height } = useWindowDimensions();
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const { draft } = store;
  const retakenPage = store.step === 'retake' ? store.selectedPage : undefined;
  const lastPage = draft.pages.at(-1);
  const isLandscape = width > height;

  async function capturePage(): Promise<void> {
    if (!camera) return;
    // Deleting the last page shows the camera without a request for it.
    if (!retakenPage) store.showStep('camera');
    try {
      await store.runBusyTask(async () =>
        draft.addCameraPhoto(await camera.takePhoto(), retakenPage?.photoPath),
      );
      if (retakenPage) store.showStep('review');
    } catch (error) {
      showError(error, 'Couldn’t take the photo');
    }
  }

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={[styles.fill, styles.preview]}>
        <CameraView
          services={services}
          mode="photos"
          onCameraChange={setCamera}
          alternative={{
            message: 'You can also make a PDF from photos that you already have.',
            buttons: (
              <Button
                variant="secondary"
                label="Choose photos"
                onPress={() => chooseImages(services, store, 'photos')}
              />
            ),
          }}
        />
      </View>
      <View style={isLandscape ? styles.sideBar : styles.bottomBar}>
        <View style={[styles.group, !isLandscape && styles.row]}>
          {!retakenPage &&
            SOURCES.map(({ source, icon, label }) => (
              <IconButton
                key={source}
                icon={icon}
                label={label}
                caption={label}
                color="accent"
                onPress={() => chooseImages(services, store, source)}
              />
            ))}
        </View>
        <Touchable
          aria-label="Take photo"
          isDisabled={!camera || store.isBusy}
          onPress={() => void capturePage()}
          style={styles.shutter}
        >
          <View style={styles.shutterFace} />
        </Touchable>
        <View style={styles.group}>
          {lastPage && !retakenPage && (
            <Touchable
              aria-label="Review pages"
              isDisabled={store.isBusy}
              onPress={() => store.showPage(draft.pages.length - 1)}
              style={styles.reviewButton}
            >
              <View style={styles.thumbnail}>
                <PagePicture draft={draft} page={lastPage} />
              </View>
              <BarTextScope>
                <Text variant="caption" color="accent">
                  Review
                </Text>
              </BarTextScope>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: { margin: spacing.sm },
  bottomBar: {
    width: '100%',
    maxWidth: 560,
    minHeight: 88,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  sideBar: { width: 96, flexDirection: 'column-reverse', alignItems: 'center' },
  group: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shutter: {
    width: SHUTTER_SIZE_DP,
    height: SHUTTER_SIZE_DP,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: SHUTTER_SIZE_DP / 2,
    borderColor: colors.accent,
  },
  shutterFace: { flex: 1, borderRadius: SHUTTER_SIZE_DP / 2, backgroundColor: colors.accent },
  reviewButton: { alignItems: 'center', gap: 2, padding: spacing.xs, borderRadius: radii.control },
  thumbnail: { width: 56, height: 52 },
}));
