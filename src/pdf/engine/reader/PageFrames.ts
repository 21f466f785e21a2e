import type { Rect } from '../../../domain/geometry';
import type { PdfPageFrame, Rotation } from '../../../domain/pageGeometry';
import type { PdfiumFile } from '../pdfium/PdfiumFile';

const MEDIA_BOX = 0;
const CROP_BOX = 1;
const MIN_BATCH_PAGE_COUNT = 8;

/** What PDFium substitutes for a missing or empty page box. */
export const DEFAULT_FRAME: PdfPageFrame = {
  cropBox: { left: 0, bottom: 0, right: 612, top: 792 },
  userUnit: 1,
  rotation: 0,
};

function readBox({ pdfium, handle }: PdfiumFile, pageIndex: number, boxType: number): Rect | null {
  if (!pdfium.api.EPDF_GetPageBoxByIndex(handle, pageIndex, boxType, pdfium.scratch)) return null;
  const box = pdfium.getScratchRect();
  return box.width > 0 && box.height > 0 ? box : null;
}

function readFrame(file: PdfiumFile, pageIndex: number): Omit<PdfPageFrame, 'userUnit'> | null {
  const mediaBox = readBox(file, pageIndex, MEDIA_BOX);
  if (!mediaBox) return null;
  const box = readBox(file, pageIndex, CROP_BOX) ?? mediaBox;
  const left = Math.max(box.x, mediaBox.x);
  const bottom = Math.max(box.y, mediaBox.y);
  const right = Math.min(box.x + box.width, mediaBox.x + mediaBox.width);
  const top = Math.min(box.y + box.height, mediaBox.y + mediaBox.height);
  return {
    cropBox: left < right && bottom < top ? { left, bottom, right, top } : DEFAULT_FRAME.cropBox,
    rotation: (file.pdfium.api.EPDF_GetPageRotationByIndex(file.handle, pageIndex) *
      90) as Rotation,
  };
}

/**
 * Returns UserUnit by object number for the page dictionaries loaded so far. PDFium ignores the
 * key and has no getter for it, but serialises dictionaries decompressed and decrypted.
 */
function readUserUnits(file: PdfiumFile): Map<number, number> {
  const decoder = new TextDecoder('latin1');
  let text = '';
  file.writeLoadedObjects((chunk) => (text += decoder.decode(chunk)));
  const userUnits = new Map<number, number>();
  for (const match of text.matchAll(/\/UserUnit (\d*\.?\d+)(?![\d. ])/g)) {
    const keywordOffset = text.lastIndexOf(' obj\r\n', match.index);
    const header = /(\d+) \d+$/.exec(text.slice(Math.max(keywordOffset - 20, 0), keywordOffset));
    if (header && Number(match[1]) > 0) userUnits.set(Number(header[1]), Number(match[1]));
  }
  return userUnits;
}

/** Reads page frames from the page dictionaries, without parsing any content. */
export class PageFrames {
  private readonly frames: (PdfPageFrame | null)[] = [];

  constructor(private readonly getFile: () => PdfiumFile) {}

  /** Null when the page tree has no such page. */
  getFrame(pageIndex: number): PdfPageFrame | null {
    if (pageIndex >= this.frames.length) this.readBatch(pageIndex + 1);
    return this.frames[pageIndex] ?? null;
  }

  /** Each batch serialises all earlier pages again; doubling keeps the total cost linear. */
  private readBatch(minPageCount: number): void {
    const file = this.getFile();
    const startIndex = this.frames.length;
    const endIndex = Math.min(
      Math.max(minPageCount + MIN_BATCH_PAGE_COUNT, 2 * startIndex),
      file.pageCount,
    );
    if (endIndex <= startIndex) return;
    const batch = Array.from({ length: endIndex - startIndex }, (_, offset) =>
      readFrame(file, startIndex + offset),
    );
    const userUnits = readUserUnits(file);
    const { api } = file.pdfium;
    batch.forEach((frame, offset) => {
      const objectNumber = api.EPDFDoc_GetPageObjectNumberByIndex(file.handle, startIndex + offset);
      this.frames.push(frame && { ...frame, userUnit: userUnits.get(objectNumber) ?? 1 });
    });
  }
}
