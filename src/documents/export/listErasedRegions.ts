import type { Document } from '../../domain/entities';
import type { ErasedRegion } from '../redaction/buildRedactionJob';
import { inspectFile, requirePdfSession, type ExportServices } from './exportServices';
import { appliesFileRedactions, type ExportOptions } from './exportOptions';
import { listHiddenWordRegions } from './findHiddenWords';
import { resolveShareOptions, type ShareOptions } from './shareOptions';

/** Lists the areas of the file's /Redact annotations, if `options` apply those. */
export async function listFileRedactions(
  services: ExportServices,
  document: Document,
  options: ExportOptions,
  signal: AbortSignal | undefined,
): Promise<ErasedRegion[]> {
  if (document.kind !== 'pdf' || !appliesFileRedactions(options)) return [];
  const session = await requirePdfSession(services, document);
  const { redactions } = await inspectFile(services, session, { signal }).finally(() =>
    session.release(),
  );
  return redactions.map((region) => ({ ...region, hasBox: true }));
}

/** Lists what `options` remove from a copy that keeps its comments, such as a summary. */
export async function listErasedRegions(
  services: ExportServices,
  document: Document,
  shareOptions: ShareOptions,
  signal: AbortSignal | undefined,
): Promise<ErasedRegion[]> {
  const options = resolveShareOptions(shareOptions);
  return [
    ...(await listHiddenWordRegions(services, document, options, signal)),
    ...(await listFileRedactions(services, document, options, signal)),
  ];
}
