import { AbortError } from '../../domain/task';
import type { PasswordRequest } from '../../storage/api/backups';
import { formatCount, showTextDialog } from '../../ui';

interface PasswordDialogOptions {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  /** Returns a message that rejects the password, or null. */
  readonly findError: (password: string) => Promise<string | null> | string | null;
}

/** Keyboards differ in how they compose accented letters, so the result is in NFC. */
async function showPasswordDialog({
  findError,
  ...options
}: PasswordDialogOptions): Promise<string | null> {
  const text = await showTextDialog({
    ...options,
    label: 'Backup password',
    isSecure: true,
    onSubmit: (value) => (value === '' ? 'Enter a password.' : findError(value.normalize('NFC'))),
  });
  return text && text.normalize('NFC');
}

/** `protectedNames` is null when the entire backup is encrypted. Rejects with `AbortError` on cancel. */
export async function promptForNewPassword(
  protectedNames: readonly string[] | null,
): Promise<string> {
  const protectedPdfText =
    protectedNames?.length === 1
      ? `the protected PDF “${protectedNames[0]}”`
      : protectedNames && formatCount(protectedNames.length, 'protected PDF');
  const password = await showPasswordDialog({
    title: 'Choose a password',
    message: protectedPdfText
      ? `It encrypts the notes and recordings of ${protectedPdfText}. Everything else restores without it.`
      : 'It encrypts the whole backup. A long one is safest.',
    confirmLabel: 'Continue',
    findError: () => null,
  });
  if (password === null) throw new AbortError();
  const confirmation = await showPasswordDialog({
    title: 'Repeat the password',
    message: 'Keep it somewhere safe. The app doesn’t store it and can’t recover it.',
    confirmLabel: 'Back up',
    findError: (value) => (value === password ? null : 'The passwords don’t match.'),
  });
  if (confirmation === null) throw new AbortError();
  return password;
}

export function promptForBackupPassword({
  isRequired,
  checkPassword,
}: PasswordRequest): Promise<string | null> {
  return showPasswordDialog({
    title: 'Enter the password',
    message: isRequired
      ? 'This backup is encrypted with the password that was chosen for it.'
      : 'The notes on this backup’s protected PDFs are encrypted. If you cancel, everything else is still restored.',
    confirmLabel: 'Restore',
    findError: async (password) => ((await checkPassword(password)) ? null : 'Incorrect password'),
  });
}
