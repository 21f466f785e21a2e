import { zipService } from '../../src/pdf/engine/zip/zipService';

/** Runs the engine's zip codec in the test's thread, and answers each password request. */
export const BACKUP_OPTIONS = { zipCodec: zipService, requestPassword: async () => 'Hasło 123' };
