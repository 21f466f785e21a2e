import type { ZipCodec } from '../domain/zip';
import type { PdfEngine } from './PdfEngine';

/** Returns the codec that runs in the engine's zip worker. */
export function createZipCodec(engine: Pick<PdfEngine, 'callService'>): ZipCodec {
  return {
    writeZip: (request, callbacks) => engine.callService('zip', 'writeZip', request, { callbacks }),
    listEntries: (request, callbacks) =>
      engine.callService('zip', 'listEntries', request, { callbacks }),
    extractEntries: (request, callbacks) =>
      engine.callService('zip', 'extractEntries', request, { callbacks }),
  };
}
