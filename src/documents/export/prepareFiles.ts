/** Exports each document, then rewrites the exports if an option of the share sheet needs that. */
import type { Document, Page } from '../../domain/entities';
import { getBaseName, resolveNameConflict } from '../../domain/library/names';
import { sumValues } from '../../domain/sumValues';
import { AbortError, throwIfAborted, type TaskOptions } from '../../domain/task';
import type { CopyJob, WriteJob } from '../../engine/rpc/writeJob';
import type { StoredFile } from '../../storage/api/files';
import { exportDocument, type ExportedFile } from './exportDocument';
import {
  getPdfName,
  reloadDocument,
  requirePdfSession,
  type ExportServices,
} from './exportServices';
import {
  needsRewrite,
  removesComments,
  resolveShareOptions,
  type ShareRequest,
} from './shareOptions';
import { discardInBackground } from './shareTemporaryFile';

/** A temporary PDF. Its receiver passes it to `discardTemporaryFile`. */
export interface PreparedFile extends StoredFile {
  readonly name: string;
  readonly sizeBytes: number;
}

/** The output medium. Images and printouts have no digital signature, so its loss needs no consent. */
export type Medium = 'file' | 'print' | 'image';

type Part = CopyJob['parts'][number] & { readonly sizeBytes: number };

/** The fraction of the progress that the exports take when a rewrite follows. */
const EXPORT_PROGRESS_FRACTION = 0.3;

function sumSizeBytes(files: readonly { readonly sizeBytes: number }[]): number {
  return sumValues(files.map(({ sizeBytes }) => sizeBytes));
}

/** Returns the options of step `index` of `count` equal ones in the range from `start` to `end`. */
function getStepOptions(
  { signal, onProgress }: TaskOptions,
  [start, end]: readonly [number, number],
  index: number,
  count: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.(start + ((end - start) * (index + fraction)) / count),
  };
}

/** Returns how many pages `job` writes for each of `pages`: a linked notebook follows its marker. */
function countOutputPages(job: WriteJob | null, pages: readonly Page[]): number[] {
  if (job?.type === 'notebook') return pages.map(() => 1);
  const { pages: filePages = [], paperPages = [] } = job?.type === 'annotated' ? job : {};
  const filePagesByIndex = new Map(filePages.map((page) => [page.pageIndex, page]));
  let paperIndex = 0;
  return pages.map(({ pdfPageIndex = null }) => {
    if (pdfPageIndex !== null)
      return 1 + (filePagesByIndex.get(pdfPageIndex)?.insertedPages.length ?? 0);
    const paper = paperPages.at(paperIndex++);
    return paper ? 1 + paper.insertedPages.length : 0;
  });
}

function mapPageIndexes(
  pageIndexes: readonly number[],
  { job }: ExportedFile,
  pages: readonly Page[],
): number[] {
  let nextIndex = 0;
  const outputIndexes = countOutputPages(job, pages).map((length) =>
    Array.from({ length }, () => nextIndex++),
  );
  return pageIndexes.flatMap((pageIndex) => outputIndexes[pageIndex]);
}

/** Asks at most once per document, and never if `medium` has no signature to lose. */
function cacheSignatureConsent(services: ExportServices, medium: Medium): ExportServices {
  const confirmedIds = new Set<string>();
  const { chooseHiddenWordRemoval } = services;
  return {
    ...services,
    chooseHiddenWordRemoval:
      chooseHiddenWordRemoval &&
      (async (document, wordCount) => {
        const choice = await chooseHiddenWordRemoval(document, wordCount);
        if (choice) confirmedIds.add(document.id);
        return choice;
      }),
    async confirmSignatureRemoval(document) {
      const isConfirmed =
        medium !== 'file' ||
        confirmedIds.has(document.id) ||
        !!(await services.confirmSignatureRemoval?.(document));
      if (isConfirmed) confirmedIds.add(document.id);
      return isConfirmed;
    },
  };
}

/** Returns one name per output. */
export function listFileNames({ documents, name, options }: ShareRequest): string[] {
  if (options.isCombined || documents.length === 1) return [name ?? getPdfName(documents[0])];
  const names: string[] = [];
  for (const document of documents)
    names.push(resolveNameConflict(getPdfName(document), 'pdf', names));
  return names;
}

class FilePreparer {
  readonly temporaryFiles: StoredFile[] = [];

  constructor(
    private readonly services: ExportServices,
    private readonly request: ShareRequest,
    private readonly medium: Medium,
    private readonly task: TaskOptions,
  ) {}

  async exportFiles(): Promise<PreparedFile[]> {
    const { documents, options } = this.request;
    const names = listFileNames(this.request);
    const files: PreparedFile[] = [];
    for (const [index, document] of documents.entries()) {
      const request = {
        ...options,
        name: names[index],
        isForPrint: this.medium === 'print',
        isIntermediate: this.medium === 'image',
      };
      const task = getStepOptions(this.task, [0, 1], index, documents.length);
      const file = await exportDocument(this.services, document, request, task);
      this.temporaryFiles.push(file);
      files.push(await this.measureFile(file));
    }
    return files;
  }

  async rewriteFiles(): Promise<PreparedFile[]> {
    const { documents, options } = this.request;
    const parts: Part[] = [];
    for (const [index, document] of documents.entries()) {
      const range = [0, EXPORT_PROGRESS_FRACTION] as const;
      const task = getStepOptions(this.task, range, index, documents.length);
      parts.push(await this.exportPart(document, task));
    }
    const groups = options.isCombined ? [parts] : parts.map((part) => [part]);
    const names = listFileNames(this.request);
    const files: PreparedFile[] = [];
    for (const [index, group] of groups.entries()) {
      const { maxSizeBytes, isClean } = options;
      const usedSizeBytes = sumSizeBytes(files);
      const sizeFraction = sumSizeBytes(group) / sumSizeBytes(groups.slice(index).flat());
      const job: CopyJob = {
        type: 'copy',
        parts: group,
        shouldRemoveComments: removesComments(options),
        shouldRemoveAttachments: isClean || options.shouldRemoveAttachments,
        shouldRemoveMetadata: isClean,
        password: options.password,
        maxSizeBytes: maxSizeBytes && Math.max(1, (maxSizeBytes - usedSizeBytes) * sizeFraction),
      };
      const task = getStepOptions(this.task, [EXPORT_PROGRESS_FRACTION, 1], index, groups.length);
      files.push(await this.writeFile(job, names[index], task));
    }
    return files;
  }

  /** Flattens and numbers the notes of a decrypted copy, so that only those of its pages are listed. */
  writePrintCopy({ path, name }: PreparedFile): Promise<PreparedFile> {
    const source = { path, password: null };
    return this.writeFile(
      { type: 'annotated', mode: 'print', source, pages: [], imagePathsByFileId: {} },
      name,
      { signal: this.task.signal },
    );
  }

  private async exportPart(document: Document, task: TaskOptions): Promise<Part> {
    const { services } = this;
    const { options } = this.request;
    const session = document.kind === 'pdf' ? await requirePdfSession(services, document) : null;
    try {
      const file = await exportDocument(
        services,
        document,
        {
          ...resolveShareOptions(options),
          // Flattening makes each cover a part of the page, where it stays.
          erasesCoveredContent: removesComments(options) && options.content !== 'flattened',
          canReturnStoredFile: true,
          isIntermediate: true,
        },
        task,
      );
      if (file.id !== document.fileId) this.temporaryFiles.push(file);
      const { path, sizeBytes } = await this.measureFile(file);
      const isSigned = !!(await session?.pdf.getFormInfo())?.signatureCount;
      if (isSigned && !(await services.confirmSignatureRemoval?.(document))) throw new AbortError();
      const pageIndexes =
        options.pageIndexes &&
        mapPageIndexes(
          options.pageIndexes,
          file,
          await services.storage.pages.listPages(document.id),
        );
      const source = { path, password: session?.source.password ?? null };
      return { source, title: getBaseName(document.name, document.kind), pageIndexes, sizeBytes };
    } finally {
      session?.release();
    }
  }

  private async writeFile(job: WriteJob, name: string, task: TaskOptions): Promise<PreparedFile> {
    const file = await this.services.storage.files.createOutgoingFile(name);
    this.temporaryFiles.push(file);
    await this.services.pdfEngine.writePdf(job, file.path, task);
    return this.measureFile({ ...file, name });
  }

  private async measureFile({
    id,
    path,
    name,
  }: Omit<PreparedFile, 'sizeBytes'>): Promise<PreparedFile> {
    return { id, path, name, sizeBytes: (await this.services.fileSystem.getFileSize(path)) ?? 0 };
  }
}

/** A print job is one file, with no password and no size limit. */
function getPrintRequest(request: ShareRequest): ShareRequest {
  const options = {
    ...request.options,
    isCombined: true,
    password: undefined,
    maxSizeBytes: undefined,
    shouldRemoveAttachments: false,
    shouldKeepAttachments: undefined,
  };
  if (!needsRewrite({ ...request, options })) return { ...request, options };
  // The notes stay annotations until `writePrintCopy`.
  const keepsNotes = options.content === 'flattened' && !options.isClean;
  const noteOptions = {
    ...resolveShareOptions(options),
    content: 'notes',
    hiddenWords: options.hiddenWords ?? 'remove',
  } as const;
  return { ...request, options: { ...options, ...(keepsNotes && noteOptions), password: null } };
}

/** Writes the files that `request` sends. It leaves no other file, and none after a failure. */
export async function prepareFiles(
  services: ExportServices,
  shareRequest: ShareRequest,
  medium: Medium,
  task: TaskOptions = {},
): Promise<PreparedFile[]> {
  const documents = await Promise.all(
    shareRequest.documents.map((document) => reloadDocument(services.storage, document)),
  );
  const currentRequest = { ...shareRequest, documents };
  const request = medium === 'print' ? getPrintRequest(currentRequest) : currentRequest;
  const preparer = new FilePreparer(cacheSignatureConsent(services, medium), request, medium, task);
  let keptIds = new Set<string>();
  try {
    const isRewritten = needsRewrite(request);
    let files = await (isRewritten ? preparer.rewriteFiles() : preparer.exportFiles());
    if (isRewritten && medium === 'print' && request.options.content === 'notes')
      files = [await preparer.writePrintCopy(files[0])];
    throwIfAborted(task.signal);
    keptIds = new Set(files.map(({ id }) => id));
    return files;
  } finally {
    for (const file of preparer.temporaryFiles)
      if (!keptIds.has(file.id)) discardInBackground(services.storage, file);
  }
}
