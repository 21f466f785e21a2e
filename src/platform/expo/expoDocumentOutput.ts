import { Directory, File } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { DocumentOutput, OutgoingFile } from '../DocumentOutput';
import { convertUrlToPath, resolveFileUrl } from './files/expoFileSystem';
import { multiShareModule } from './multiShareModule';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function saveFile({ path }: OutgoingFile): Promise<boolean> {
  try {
    await new File(resolveFileUrl(path)).copy(await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export const expoDocumentOutput: DocumentOutput = {
  async printFile({ path }) {
    try {
      await printAsync({ uri: resolveFileUrl(path) });
    } catch (error) {
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
  shareFile: ({ path, mimeType }) => shareAsync(resolveFileUrl(path), { mimeType }),
  shareFiles: (files) =>
    multiShareModule.shareFiles(
      files.map(({ path }) => convertUrlToPath(resolveFileUrl(path))),
      files[0].mimeType,
    ),
  saveFile: Platform.OS === 'android' ? saveFile : undefined,
  canSendEmail: () => isAvailableAsync(),
  async emailFiles(files, subject) {
    await composeAsync({ subject, attachments: files.map(({ path }) => resolveFileUrl(path)) });
  },
};
