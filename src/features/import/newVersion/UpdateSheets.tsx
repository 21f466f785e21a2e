import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Document } from '../../../domain/entities';
import { NewVersionPicker } from './NewVersionPicker';
import { updateStep } from './updateFlow';
import { UpdatePreview } from './UpdatePreview';

/** Shows the current step of "Update to new version", over any screen. */
export const UpdateSheets = observer(function UpdateSheets({
  onOpenDocument,
}: {
  readonly onOpenDocument: (document: Document) => void;
}): ReactNode {
  const step = updateStep.get();
  if (!step) return null;
  return 'document' in step ? (
    <NewVersionPicker document={step.document} />
  ) : (
    <UpdatePreview update={step.update} onOpenDocument={onOpenDocument} />
  );
});
