import { useIsFocused, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ScanDraft } from '../../documents/scan/ScanDraft';
import { throwIfAborted } from '../../domain/task';
import { scanImageQueue } from '../../features/routing/scanRoute';
import { useServices, type AppServices } from '../../services/AppServices';
import {
  Banner,
  Button,
  describeError,
  EmptyState,
  formatCount,
  LoadingState,
  navigateBack,
  Screen,
  showToast,
  spacing,
  TopBar,
  useBackHandler,
} from '../../ui';
import { useAsyncValue } from '../../ui/hooks/useAsyncValue';
import { CameraStep } from './CameraStep';
import { CornersStep } from './CornersStep';
import { ReviewStep } from './ReviewStep';
import { addImageFiles, confirmClose, saveToLibrary } from './scanCommands';
import { ScanStore } from './ScanStore';

const ScanView = observer(function ScanView({ store }: { readonly store: ScanStore }): ReactNode {
  const services = useServices();
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  const { draft, step, selectedPage, selectedIndex, isBusy } = store;
  const pageCount = draft.pages.length;
  // A document from another app can open on top of this screen.
  const isFocused = useIsFocused();

  const saveDraft = (): Promise<boolean> => saveToLibrary(services, store, folderId);
  const closeIfAllowed = async (
    checkIsAllowed: () => Promise<boolean>,
    closeScreen: () => void,
  ): Promise<void> => {
    if (store.isBusy || !(await store.runBusyTask(checkIsAllowed))) return;
    disablePrevention();
    closeScreen();
  };
  const disablePrevention = usePreventRemove(pageCount > 0 || isBusy, ({ repeat }) => {
    void closeIfAllowed(() => confirmClose(store, saveDraft), repeat);
  });
  const isSubstep = step === 'retake' || step === 'corners';
  const showReview = (): void => store.showStep('review');
  useBackHandler(isSubstep && isFocused, showReview);

  if (step === 'corners' && selectedPage)
    return <CornersStep draft={draft} page={selectedPage} onClose={showReview} />;
  const subtitle =
    step === 'camera'
      ? formatCount(pageCount, 'page')
      : `Page ${selectedIndex + 1} of ${pageCount}`;
  const rejectionMessages = draft.rejections.map(
    ({ fileName, error }) =>
      `Couldn’t add ${fileName ? `“${fileName}”` : 'an image'}. ${describeError(error)}`,
  );
  return (
    <>
      <TopBar
        title={isSubstep ? 'Retake' : 'Scan'}
        subtitle={pageCount > 0 ? subtitle : undefined}
        onBack={isSubstep ? showReview : undefined}
      >
        {pageCount > 0 && !isSubstep && (
          <Button
            label="Save"
            isDisabled={isBusy}
            style={styles.saveButton}
            onPress={() => void closeIfAllowed(saveDraft, navigateBack)}
          />
        )}
      </TopBar>
      {rejectionMessages.length > 0 && (
        <ScrollView style={styles.rejections}>
          <Banner
            tone="error"
            message={rejectionMessages.join('\n\n')}
            onDismiss={() => draft.clearRejections()}
          />
        </ScrollView>
      )}
      {step === 'review' ? <ReviewStep store={store} /> : isFocused && <CameraStep store={store} />}
    </>
  );
});

/** The store works, and takes the images of `openScan`, until `signal` aborts. */
async function openStore(services: AppServices, signal: AbortSignal): Promise<ScanStore> {
  const draft = await ScanDraft.open(services);
  if (signal.aborted) draft.close();
  throwIfAborted(signal);
  if (draft.pages.length > 0) showToast('Your unsaved scan was kept');
  const store = new ScanStore(draft);
  const unsubscribe = scanImageQueue.subscribe((files) => void addImageFiles(store, files));
  signal.addEventListener('abort', () => {
    unsubscribe();
    draft.close();
  });
  return store;
}

export function ScanScreen(): ReactNode {
  const services = useServices();
  const { value: store, error } = useAsyncValue(
    useCallback((signal) => openStore(services, signal), [services]),
  );
  if (store) {
    return (
      <Screen>
        <ScanView store={store} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar title="Scan" />
      {error === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState icon="alert" title="Can’t start a scan" message={describeError(error)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: spacing.sm },
  rejections: {
    flexGrow: 0,
    maxHeight: '30%',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
});
