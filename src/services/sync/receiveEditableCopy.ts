import type { Document } from '../../domain/entities';
import { AbortError } from '../../domain/task';
import { createZipCodec } from '../../engine/createZipCodec';
import type { PasswordRequest } from '../../storage/api/backups';
import { getStorageErrorCode } from '../../storage/StorageError';
import {
  runWithProgress,
  showConfirmDialog,
  showTextDialog,
  showToast,
  UserFacingError,
} from '../../ui';
import type { AppServices } from '../AppServices';
import { describeSyncNotice } from './describeSyncNotice';
import { loadEditableCopyModule } from './loadSync';

export type EditableCopyServices = Pick<AppServices, 'storage' | 'documents' | 'pdfEngine'>;

export function isEditableCopy(
  { storage, pdfEngine }: EditableCopyServices,
  path: string,
): Promise<boolean> {
  const zipCodec = createZipCodec(pdfEngine);
  return loadEditableCopyModule()
    .isEditableCopy(storage, path, { zipCodec })
    .catch(throwUserFacingError);
}

function throwUserFacingError(error: unknown): never {
  switch (getStorageErrorCode(error)) {
    case 'BACKUP_INVALID':
      throw new UserFacingError('This editable copy is damaged. Ask for a new one.');
    case 'BACKUP_TOO_NEW':
      throw new UserFacingError(
        'This editable copy is from a newer version of the app. Update the app to open it.',
      );
    case 'DOCUMENT_CHANGED':
      throw new UserFacingError(
        'This document is still being changed or synced. Open the copy again once that is done.',
      );
    default:
      throw error;
  }
}

/** Keyboards differ in how they compose accented letters, so the result is in NFC. */
async function requestPassword({ checkPassword }: PasswordRequest): Promise<string> {
  const password = await showTextDialog({
    title: 'Enter the password',
    message: 'This is a copy of a protected PDF. It opens with that PDF’s password.',
    label: 'Password',
    confirmLabel: 'Open',
    isSecure: true,
    onSubmit: async (text) =>
      text !== '' && (await checkPassword(text.normalize('NFC'))) ? null : 'Incorrect password',
  });
  if (password === null) throw new AbortError();
  return password.normalize('NFC');
}

/** Adds the copy's document to `folderId`, or merges it into the library's, and reports the result. */
export async function receiveEditableCopy(
  services: EditableCopyServices,
  path: string,
  folderId: string | null,
): Promise<Document> {
  const zipCodec = createZipCodec(services.pdfEngine);
  const { document, isUpdate, notices } = await runWithProgress('Opening the copy…', (options) =>
    loadEditableCopyModule().openEditableCopy(services, path, {
      ...options,
      zipCodec,
      folderId,
      requestPassword,
    }),
  ).catch(throwUserFacingError);
  const folderName = await services.storage.library.getFolderName(document.folderId);
  const title = isUpdate
    ? `Updated “${document.name}”`
    : `Added “${document.name}” to ${folderName}`;
  const message = notices.map(describeSyncNotice).join('\n\n');
  if (message) await showConfirmDialog({ title, message, confirmLabel: 'OK', cancelLabel: null });
  else showToast(title);
  return document;
}
