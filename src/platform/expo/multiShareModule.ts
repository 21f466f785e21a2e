import { requireNativeModule } from 'expo';

interface MultiShareModule {
  /** Opens the system's share sheet for the files at absolute `paths`. */
  shareFiles(paths: readonly string[], mimeType: string): Promise<void>;
}

/** `modules/multi-share` implements it, because expo-sharing takes only one file. */
export const multiShareModule = requireNativeModule<MultiShareModule>('MultiShare');
