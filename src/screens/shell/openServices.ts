import { autorun } from 'mobx';
import { DocumentRegistry } from '../../documents/DocumentRegistry';
import { startSourceTracking } from '../../documents/excerpts/trackSources';
import { HandwritingIndexer } from '../../documents/handwriting/HandwritingIndexer';
import { PdfSessions } from '../../documents/PdfSessions';
import { startPagePlanVerification } from '../../documents/pagePlans/pagePlanVerification';
import { TabStore } from '../../documents/TabStore';
import { TextRecogniser } from '../../documents/recognition/TextRecogniser';
import { SETTINGS } from '../../domain/settings';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PlatformServices } from '../../platform/PlatformServices';
import { SystemUiTracker } from '../../platform/SystemUiTracker';
import { WakeLock } from '../../platform/WakeLock';
import { LibraryIndexer } from '../../search/LibraryIndexer';
import { openStorage } from '../../storage/startup/openStorage';
import { SYNC_SETTINGS } from '../../sync/drive/syncSettings';
import { getSyncController } from '../../services/sync/loadSync';
import { hasSlowTask, setThemePreference, showError, showToast } from '../../ui';
import { startAudioServices } from '../../documents/recording/startAudioServices';
import { promptForRedactedCopy, reportRasterisedPages } from './redactionDialogs';
import { showPasswordPrompt } from './showPasswordPrompt';
import type { AppServices } from '../../services/AppServices';
import { showVerificationFailure } from './showVerificationFailure';

function reportWakeLockFailure(error: unknown): void {
  console.warn(error);
  showToast('Couldn’t keep the screen on. If it locks, recording stops and other work pauses.', {
    tone: 'error',
  });
}

/** Opens the library and starts the work that runs for the life of the process. */
export async function openServices(
  platformServices: PlatformServices,
  pdfEngine: PdfEngine,
): Promise<AppServices> {
  const storage = await openStorage(platformServices);
  const pdfSessions = new PdfSessions(storage, pdfEngine, showPasswordPrompt);
  const documents = new DocumentRegistry({ storage, pdfSessions });
  const textRecogniser = new TextRecogniser({ storage, pdfSessions, documents });
  const systemUi = new SystemUiTracker(platformServices.lifecycle);
  const services = {
    ...platformServices,
    filePicker: systemUi.trackAdapter(platformServices.filePicker),
    cameraPermission: systemUi.trackAdapter(platformServices.cameraPermission),
    documentOutput: systemUi.trackAdapter(platformServices.documentOutput),
    wakeLock: new WakeLock(platformServices.screenLock, reportWakeLockFailure),
    storage,
    pdfEngine,
    pdfSessions,
    documents,
    tabs: new TabStore(storage, documents),
    textRecogniser,
    promptForRedactedCopy,
    reportRasterisedPages,
    handwritingIndexer: new HandwritingIndexer(storage, pdfEngine),
    libraryIndexer: new LibraryIndexer({
      storage,
      pdfEngine,
      // Recognition can hold its session for an hour, and needs no background worker.
      isPaused: () => pdfSessions.sessionCount > Number(textRecogniser.isRunning),
    }),
  };
  autorun(() => setThemePreference(storage.settings.getSetting(SETTINGS.theme)));
  services.wakeLock.acquireLockWhile(hasSlowTask);
  services.libraryIndexer.startIndexing();
  services.handwritingIndexer.startIndexing(platformServices.lifecycle);
  textRecogniser.startRecognising();
  startSourceTracking(storage, (error) => showError(error, 'Couldn’t update an excerpt’s source'));
  if (storage.settings.getSetting(SYNC_SETTINGS.connection)) getSyncController(services);
  startPagePlanVerification(services, showVerificationFailure).catch((error: unknown) =>
    showError(error, 'Couldn’t finish checking an edited PDF'),
  );
  return {
    ...services,
    ...startAudioServices({ ...services, systemUi, showMessage: showToast, showError }),
  };
}
