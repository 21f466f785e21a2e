import { listLinkedNotebooks } from '../../documents/export/exportOptions';
import { shareTemporaryFile } from '../../documents/export/shareTemporaryFile';
import { applyRedactions } from '../../documents/redaction/applyRedactions';
import { hasMarkedExcerpts } from '../../documents/redaction/redactExcerpts';
import { hasReplacedComments } from '../../documents/redaction/redactionServices';
import { shouldSendRedactedCopy } from '../../documents/redaction/runWithRedactions';
import type { Document } from '../../domain/entities';
import { EDITABLE_COPY_EXTENSION, getBaseName } from '../../domain/library/names';
import { createZipCodec } from '../../engine/createZipCodec';
import type { AppServices } from '../../services/AppServices';
import { loadEditableCopyModule } from '../../services/sync/loadSync';
import { runWithProgress, showConfirmDialog } from '../../ui';

interface EditableCopyRequest {
  readonly document: Document;
  readonly isRedacted: boolean;
  /** Null unless the PDF is protected. */
  readonly password: string | null;
}

/** Asks only if the copy reveals more than the shared PDF would by default. Null if declined. */
export async function confirmEditableCopy(
  services: AppServices,
  document: Document,
): Promise<EditableCopyRequest | null> {
  const pdfSession = document.encrypted ? await services.pdfSessions.openSession(document) : null;
  if (document.encrypted && !pdfSession) return null;
  const password = pdfSession?.source.password?.normalize('NFC') ?? null;
  pdfSession?.release();
  const isRedacted = await shouldSendRedactedCopy(services, document);
  const links = await listLinkedNotebooks(services.storage, document.id);
  const markedExcerptFlags = await Promise.all(
    [document, ...links.map(({ notebook }) => notebook)].map(({ id }) =>
      hasMarkedExcerpts(services, id),
    ),
  );
  const notebookNames = links
    .filter(({ isIncludedByDefault }) => isRedacted || !isIncludedByDefault)
    .map(({ notebook }) => `“${notebook.name}”`);
  const message = [
    markedExcerptFlags.includes(true) &&
      'Its excerpts still show what you marked for redaction in their PDF.',
    !isRedacted &&
      (await hasReplacedComments(services.storage, document)) &&
      'It has the original PDF, with the comments that you deleted or rewrote.',
    notebookNames.length > 0 &&
      `The copy includes everything in ${notebookNames.join(' and ')}, which this document links to.${isRedacted ? ' Nothing there is redacted.' : ''}`,
  ]
    .filter(Boolean)
    .join('\n\n');
  const isConfirmed =
    !message ||
    (await showConfirmDialog({ title: 'Send all of this?', message, confirmLabel: 'Send' }));
  return isConfirmed ? { document, isRedacted, password } : null;
}

export async function shareEditableCopy(
  services: AppServices,
  request: EditableCopyRequest,
): Promise<void> {
  const { storage, clipStore, pdfEngine } = services;
  const { document } = request.isRedacted
    ? await runWithProgress('Applying redactions…', (options) =>
        applyRedactions(services, request.document, options),
      )
    : request;
  const name = getBaseName(document.name, document.kind) + EDITABLE_COPY_EXTENSION;
  // Android offers the app for this type, but not for every zip.
  await shareTemporaryFile(services, { name, mimeType: 'application/octet-stream' }, (path) =>
    runWithProgress('Preparing the copy…', async (options) => {
      // Finishing replaces a clip's file, which the copy would then omit.
      await clipStore.finishClips();
      await loadEditableCopyModule().writeEditableCopy(storage, document.id, path, {
        ...options,
        zipCodec: createZipCodec(pdfEngine),
        password: request.password,
      });
    }),
  );
}
