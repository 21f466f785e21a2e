import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ExternalFile, FilePicker } from '../DocumentInput';
import { createExternalFile } from './createExternalFile';

async function pickFiles(mimeType: string, isMultiple: boolean): Promise<ExternalFile[]> {
  // The module would copy on the main thread, and fail the whole selection for one unreadable file.
  const { assets } = await getDocumentAsync({
    type: mimeType,
    multiple: isMultiple,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map((asset) => createExternalFile(asset.uri, asset.name, asset.size));
}

/** The system's photo picker runs outside the app, so it needs no permission. */
async function pickPhotos(isMultiple: boolean): Promise<ExternalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: isMultiple,
    orderedSelection: isMultiple,
    // Below 1, Android re-encodes the photo, which converts HEIC to JPEG.
    quality: 0.95,
    // Makes iOS convert HEIC, which Skia cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) =>
    createExternalFile(asset.uri, asset.fileName ?? '', asset.fileSize),
  );
}

export const expoFilePicker: FilePicker = {
  // Import decides by content, so a PDF without an extension must be selectable.
  pickDocuments: () => pickFiles('*/*', true),
  pickBackup: async () => (await pickFiles('*/*', false)).at(0) ?? null,
  pickImage: async (source) =>
    (await (source === 'photos' ? pickPhotos(false) : pickFiles('image/*', false))).at(0) ?? null,
  pickImages: (source) => (source === 'photos' ? pickPhotos(true) : pickFiles('image/*', true)),
};
