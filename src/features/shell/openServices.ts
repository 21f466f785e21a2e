import { autorun } from 'mobx';
import { DocumentRegistry } from '../../documents/DocumentRegistry';
import { SETTINGS } from '../../domain/settings';
import type { PdfEngine } from '../../pdf/PdfEngine';
import type { PlatformServices } from '../../platform/PlatformServices';
import { openStorage } from '../../storage/openStorage';
import { setThemePreference } from '../../ui';
import { startAudioServices } from '../audio/startAudioServices';
import { PdfSessions } from '../../documents/PdfSessions';
import { showPasswordPrompt } from '../pdfSession/showPasswordPrompt';
import { startLibraryIndexing } from '../pdfSession/startLibraryIndexing';
import type { Services } from './ServicesContext';

/** Opens the library and starts the work that runs for the life of the process. */
export async function openServices(
  platformServices: PlatformServices,
  pdfEngine: PdfEngine,
): Promise<Services> {
  const storage = await openStorage(platformServices);
  const pdfSessions = new PdfSessions(storage, pdfEngine, showPasswordPrompt);
  const documents = new DocumentRegistry({ storage, pdfSessions });
  const services = { ...platformServices, storage, pdfEngine, pdfSessions, documents };
  autorun(() => setThemePreference(storage.settings.getSetting(SETTINGS.theme)));
  startLibraryIndexing(services);
  return { ...services, ...startAudioServices(services) };
}
