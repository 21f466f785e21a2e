import type { CloudDrive, UploadCheckpoint } from '../../cloud/CloudDrive';
import type { JobContext, Transfer } from '../../cloud/transfers/TransferQueue';
import type { Document } from '../../domain/entities';
import { AbortError } from '../../domain/task';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { UserFacingError } from '../../ui/errorMessages/describeError';
import { importPdf, type ImportServices } from '../../documents/import/importPdf';
import { prepareFiles } from '../../documents/export/prepareFiles';
import type { ExportServices } from '../../documents/export/exportServices';
import type { ShareOptions } from '../../documents/export/shareOptions';
import { discardOnFailure } from '../../documents/discardOnFailure';

export type TransferServices = ImportServices &
  ExportServices & {
    /** Resolves to true when the user confirms a second copy of `existingDocument`. */
    confirmDuplicate(existingDocument: Document): Promise<boolean>;
  };

interface BaseJob {
  readonly provider: CloudProvider;
  readonly name: string;
}

interface DownloadJob extends BaseJob {
  readonly direction: 'download';
  readonly remoteFileId: string;
  readonly libraryFolderId: string | null;
}

interface UploadJob extends BaseJob {
  readonly direction: 'upload';
  readonly documentId: string;
  /** They are stored with the job, so they hold no password. */
  readonly exportOptions: Omit<ShareOptions, 'password'>;
  /** Null is the drive's root. */
  readonly remoteFolderId: string | null;
  readonly checkpoint?: UploadCheckpoint;
}

export type TransferJob = DownloadJob | UploadJob;

export interface TransferResult {
  /** The name at the destination, after any conflict was resolved. */
  readonly name: string;
  /** The document that a download created. */
  readonly document?: Document;
  readonly folderName?: string;
}

export type CloudTransfer = Transfer<TransferJob, TransferResult>;

export async function runDownload(
  services: TransferServices,
  drive: CloudDrive,
  job: DownloadJob,
  context: JobContext<TransferJob>,
): Promise<TransferResult> {
  const { storage } = services;
  const file = await storage.files.createTemporaryFile('pdf');
  await discardOnFailure(storage, file, async () => {
    await drive.downloadFile(job.remoteFileId, file.path, context);
    const existingDocument = await storage.library.findDuplicatePdf(file);
    if (existingDocument && !(await services.confirmDuplicate(existingDocument)))
      throw new AbortError();
  });
  const document = await importPdf(
    services,
    { file, name: job.name, folderId: job.libraryFolderId },
    context.signal,
  );
  const folderName = await storage.library.getFolderName(document.folderId);
  return { name: document.name, document, folderName };
}

export async function runUpload(
  services: TransferServices,
  drive: CloudDrive,
  job: UploadJob,
  context: JobContext<TransferJob>,
): Promise<TransferResult> {
  const { storage } = services;
  const document = await storage.library.getDocument(job.documentId);
  if (document?.deletedAt !== null)
    throw new UserFacingError('The document is no longer in your library.');
  const shareRequest = { documents: [document], options: job.exportOptions };
  const [file] = await prepareFiles(services, shareRequest, 'file', { signal: context.signal });
  const request = {
    path: file.path,
    name: file.name,
    folderId: job.remoteFolderId ?? drive.rootFolderId,
    checkpoint: job.checkpoint,
    saveCheckpoint: (checkpoint: UploadCheckpoint): Promise<void> =>
      context.updateJob({ ...job, checkpoint }),
  };
  try {
    return { name: await drive.uploadFile(request, context) };
  } finally {
    await storage.files.discardTemporaryFile(file);
  }
}
