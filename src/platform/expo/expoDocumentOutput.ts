import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentOutput } from '../DocumentOutput';
import { resolveFileUrl } from './expoFileSystem';

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoDocumentOutput: DocumentOutput = {
  async printFile({ path }) {
    try {
      await printAsync({ uri: resolveFileUrl(path) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
  shareFile: ({ path, mimeType }) => shareAsync(resolveFileUrl(path), { mimeType }),
  canSendEmail: () => isAvailableAsync(),
  async emailFile({ path }, subject) {
    await composeAsync({ subject, attachments: [resolveFileUrl(path)] });
  },
};
