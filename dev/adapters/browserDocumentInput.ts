import type { ExternalFile, FilePicker, IncomingFiles } from '../../src/platform/DocumentInput';
import { IncomingFileQueue } from '../../src/platform/IncomingFileQueue';

export function createExternalFile(file: File): ExternalFile {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    name: file.name,
    sizeBytes: file.size,
    release: async () => URL.revokeObjectURL(uri),
  };
}

function showFileChooser(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<ExternalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], createExternalFile));
    };
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  // Import decides by content, so a PDF without an extension must be selectable.
  pickDocuments: () => showFileChooser({ multiple: true }),
  pickBackup: async () => (await showFileChooser({})).at(0) ?? null,
  pickImage: async () => (await showFileChooser({ accept: 'image/*' })).at(0) ?? null,
  pickImages: () => showFileChooser({ accept: 'image/*,.heic,.heif', multiple: true }),
};

/** Files dropped on the window stand in for "Open in" and share-to-app. */
export function createDroppedFiles(): IncomingFiles {
  const queue = new IncomingFileQueue();
  window.addEventListener('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  window.addEventListener('drop', (event) => {
    if (!event.dataTransfer?.files.length) return;
    event.preventDefault();
    queue.addFiles(Array.from(event.dataTransfer.files, createExternalFile));
  });
  return queue;
}
