import { createContext, use } from 'react';
import type { DocumentRegistry } from '../documents/DocumentRegistry';
import type { PdfEngine } from '../engine/PdfEngine';
import type { PlatformServices } from '../platform/PlatformServices';
import type { WakeLock } from '../platform/WakeLock';
import type { LibraryIndexer } from '../search/LibraryIndexer';
import type { Storage } from '../storage/api/Storage';
import type { AudioServices } from '../documents/recording/startAudioServices';
import type { TextRecogniser } from '../documents/recognition/TextRecogniser';
import type { HandwritingIndexer } from '../documents/handwriting/HandwritingIndexer';
import type { PdfSessions } from '../documents/PdfSessions';
import type { RedactionServices } from '../documents/redaction/redactionServices';
import type { RedactionChoiceServices } from '../documents/redaction/runWithRedactions';
import type { TabStore } from '../documents/TabStore';

export interface AppServices
  extends
    PlatformServices,
    AudioServices,
    Pick<RedactionServices, 'reportRasterisedPages'>,
    Pick<RedactionChoiceServices, 'promptForRedactedCopy'> {
  readonly storage: Storage;
  readonly libraryIndexer: LibraryIndexer;
  readonly handwritingIndexer: HandwritingIndexer;
  readonly textRecogniser: TextRecogniser;
  readonly pdfEngine: PdfEngine;
  readonly pdfSessions: PdfSessions;
  readonly documents: DocumentRegistry;
  readonly tabs: TabStore;
  readonly wakeLock: WakeLock;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
