import type { Document } from '../../domain/entities';
import { showConfirmDialog } from '../../ui';

/** Implements `ExportServices.confirmSignatureRemoval`. */
export function confirmSignatureRemoval({ name }: Document): Promise<boolean> {
  return showConfirmDialog({
    title: 'Remove the digital signature?',
    message: `“${name}” is digitally signed. This copy can’t keep that signature, because it leaves out earlier comments or form entries. The PDF in your library stays signed.`,
    confirmLabel: 'Remove and send',
    isDestructive: true,
  });
}
