import { showTextDialog } from '../../ui';
import type { PasswordPrompt } from '../../documents/unlockPdf';

export const showPasswordPrompt: PasswordPrompt = (documentName, verifyPassword) =>
  showTextDialog({
    title: 'This PDF is locked',
    message: `Enter the password for “${documentName}”. It won’t be saved.`,
    label: 'Password',
    confirmLabel: 'Open',
    isSecure: true,
    onSubmit: async (password) => ((await verifyPassword(password)) ? null : 'Incorrect password'),
  });
