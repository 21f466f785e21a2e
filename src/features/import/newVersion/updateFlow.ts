/** The steps of "Update to new version". They outlive the reader, which the update reloads. */
import { observable, runInAction } from 'mobx';
import {
  findPreviousVersion,
  type DetectionServices,
} from '../../../documents/revisions/findPreviousVersion';
import {
  prepareUpdate,
  type NewVersion,
  type PreparedUpdate,
  type UpdateServices,
} from '../../../documents/revisions/prepareUpdate';
import type { Document } from '../../../domain/entities';
import { runWithProgress, showError, showToastAfterOverlays } from '../../../ui';

const OFFER_DURATION_MS = 20_000;
/** A larger import is a collection, and checking each file would delay the indexing. */
const MAX_CHECKED_DOCUMENT_COUNT = 5;

type UpdateStep = { readonly document: Document } | { readonly update: PreparedUpdate } | null;

export const updateStep = observable.box<UpdateStep>(null, { deep: false });

/** Releases the update that the previous step showed. */
export function showUpdateStep(step: UpdateStep): void {
  const previousStep = updateStep.get();
  runInAction(() => updateStep.set(step));
  if (previousStep && 'update' in previousStep) previousStep.update.release().catch(console.warn);
}

export function chooseNewVersion(document: Document): void {
  showUpdateStep({ document });
}

/** Never rejects. */
export async function previewUpdate(
  services: UpdateServices,
  documentId: string,
  newVersion: NewVersion,
): Promise<void> {
  showUpdateStep(null);
  try {
    const update = await runWithProgress('Comparing the versions…', (options) =>
      prepareUpdate(services, documentId, newVersion, options),
    );
    showUpdateStep({ update });
  } catch (error) {
    showError(error, 'Couldn’t compare the versions');
  }
}

/** Offers the update if one of the imported `documents` is a new version of an annotated PDF. */
export async function offerUpdate(
  services: DetectionServices & UpdateServices,
  documents: readonly Document[],
): Promise<void> {
  for (const document of documents.length <= MAX_CHECKED_DOCUMENT_COUNT ? documents : []) {
    const previousVersion = await findPreviousVersion(services, document);
    if (!previousVersion) continue;
    const onPress = (): void =>
      void previewUpdate(services, previousVersion.id, { document, isImported: true });
    const message = `“${document.name}” looks like a new version of “${previousVersion.name}”.`;
    return showToastAfterOverlays(message, {
      action: { label: 'Update to new version', onPress },
      durationMs: OFFER_DURATION_MS,
    });
  }
}
