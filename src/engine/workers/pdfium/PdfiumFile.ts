import { hasPdfErrorCode, PdfError } from '../../rpc/types';
import type { LazyBytes } from '../bytes/LazyBytes';
import { normaliseHeader } from '../writer/objects/fileHeader';
import { rebuildCrossReference } from '../writer/objects/rebuildCrossReference';
import { toByteSource, toLazyBytes, type ByteSource } from './ByteSource';
import type { Pdfium } from './Pdfium';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_INCREMENTAL = 1;
const FPDF_NO_INCREMENTAL = 2;

/** Receives a view that is valid only during the call. */
type ChunkConsumer = (chunk: Uint8Array) => void;

/** Keyboards and PDF producers disagree on the normal form of accented characters. */
function listPasswordCandidates(password: string | null): Set<string> {
  if (password === null) return new Set(['']);
  const forms = ['NFC', 'NFKC', 'NFD'].map((form) => password.normalize(form));
  return new Set(['', password, ...forms]);
}

/** An FPDF_DOCUMENT that reads from a `ByteSource`. */
export class PdfiumFile {
  readonly handle: number;
  readonly pageCount: number;
  readonly acceptedPassword: string | null;
  /** Bytes read since opening. PDFium retains every stream that it reads. */
  readSizeBytes = 0;

  private readonly readCallback: number;
  private readonly fileAccess: number;
  /** During `writeLoadedObjects`: where PDFium's sequential copy of the file continues. */
  private skippedCopyOffset: number | null = null;

  private constructor(
    readonly pdfium: Pdfium,
    /** Starts with a header, and has a rebuilt cross-reference section if it needed one. */
    readonly source: ByteSource,
    password: string | null,
  ) {
    this.readCallback = pdfium.runtime.addFunction((_parameter, offset, pointer, length) => {
      return this.readBlock(offset, pointer, length) ? 1 : 0;
    }, 'iiiii');
    this.fileAccess = pdfium.allocateStruct([source.sizeBytes, this.readCallback, 0]);

    this.handle = 0;
    this.acceptedPassword = null;
    let errorCode = 0;
    for (const candidate of listPasswordCandidates(password)) {
      this.handle = pdfium.api.FPDF_LoadCustomDocument(this.fileAccess, candidate);
      this.acceptedPassword = candidate || null;
      errorCode = this.handle === 0 ? pdfium.api.FPDF_GetLastError() : 0;
      if (errorCode !== FPDF_ERR_PASSWORD) break;
    }
    this.pageCount = pdfium.api.FPDF_GetPageCount(this.handle);
    this.readSizeBytes = 0;
    if (this.pageCount <= 0) {
      this.close();
      throw this.createLoadError(errorCode);
    }
  }

  /** Supplies a missing header or trailer, which PDFium does not. Throws `PdfError`. */
  static open(pdfium: Pdfium, source: ByteSource, password: string | null): PdfiumFile {
    const openBytes = (bytes: LazyBytes): PdfiumFile =>
      new PdfiumFile(pdfium, toByteSource(bytes), password);
    const storedBytes = toLazyBytes(source);
    const bytes = normaliseHeader(storedBytes);
    try {
      return openBytes(bytes);
    } catch (error) {
      if (!hasPdfErrorCode(error, 'DAMAGED')) throw error;
      const reindexedBytes = rebuildCrossReference(bytes);
      if (reindexedBytes) return openBytes(reindexedBytes);
      // A file of another type can mention the header in its text.
      throw bytes === storedBytes ? error : new PdfError('NOT_PDF', String(error));
    }
  }

  /** Serialises the whole document. */
  writeCopy(consumeChunk: ChunkConsumer): void {
    this.saveDocument(FPDF_NO_INCREMENTAL, consumeChunk);
  }

  /**
   * Serialises the objects that PDFium has parsed so far. They are the tail of an incremental
   * save, whose leading copy of the file is neither read nor passed on.
   */
  writeLoadedObjects(consumeChunk: ChunkConsumer): void {
    let writtenSizeBytes = 0;
    this.skippedCopyOffset = 0;
    try {
      this.saveDocument(FPDF_INCREMENTAL, (chunk) => {
        const copiedLength = Math.max((this.skippedCopyOffset ?? 0) - writtenSizeBytes, 0);
        writtenSizeBytes += chunk.length;
        if (copiedLength < chunk.length) consumeChunk(chunk.subarray(copiedLength));
      });
    } finally {
      this.skippedCopyOffset = null;
    }
  }

  close(): void {
    this.pdfium.api.FPDF_CloseDocument(this.handle);
    this.pdfium.freePointer(this.fileAccess);
    this.pdfium.runtime.removeFunction(this.readCallback);
  }

  private readBlock(offset: number, pointer: number, length: number): boolean {
    if (offset < 0 || offset + length > this.source.sizeBytes) return false;
    if (offset === this.skippedCopyOffset) {
      this.skippedCopyOffset += length;
    } else {
      const bytes = this.source.readRange(offset, length);
      this.pdfium.viewBytes(pointer, length).set(bytes);
      this.readSizeBytes += length;
    }
    return true;
  }

  private saveDocument(flags: number, consumeChunk: ChunkConsumer): void {
    const { pdfium } = this;
    const writeCallback = pdfium.runtime.addFunction((_fileWrite, pointer, length) => {
      consumeChunk(pdfium.viewBytes(pointer, length));
      return 1;
    }, 'iiii');
    const fileWrite = pdfium.allocateStruct([1, writeCallback]);
    const isSaved = pdfium.api.FPDF_SaveAsCopy(this.handle, fileWrite, flags);
    pdfium.freePointer(fileWrite);
    pdfium.runtime.removeFunction(writeCallback);
    if (!isSaved) throw new PdfError('DAMAGED', `FPDF_SaveAsCopy failed with flags ${flags}`);
  }

  private createLoadError(errorCode: number): PdfError {
    const message = `FPDF_LoadCustomDocument gave error ${errorCode} and pageCount ${this.pageCount}`;
    if (errorCode === FPDF_ERR_PASSWORD) return new PdfError('PASSWORD_REQUIRED', message);
    if (errorCode === FPDF_ERR_SECURITY) return new PdfError('UNSUPPORTED_SECURITY', message);
    return new PdfError('DAMAGED', message);
  }
}
