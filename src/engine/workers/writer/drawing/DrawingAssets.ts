import { PDF, PdfName, PdfNumber, PdfRef, PdfStream } from '@libpdf/core';
import { CosStream, createDict } from '../objects/model';
import { FontSet } from '../text/FontSet';
import type { WriteContext } from '../writeContext';
import { InkForms } from './InkForms';

/** Copies an image, and its soft mask, out of libpdf's object model. */
function copyImageStream(pdf: PDF, ref: PdfRef): CosStream {
  const stream = pdf.getObject(ref);
  if (!(stream instanceof PdfStream))
    throw new TypeError(`objectNumber ${ref.objectNumber} is not a stream`);
  const dict = createDict();
  for (const [{ value: key }, value] of stream) {
    if (value instanceof PdfName) dict.set(key, `/${value.value}`);
    if (value instanceof PdfNumber) dict.set(key, String(value.value));
    if (value instanceof PdfRef) dict.set(key, copyImageStream(pdf, value).toReference());
  }
  return new CosStream(dict, () => stream.data);
}

/** The images, fonts and ink forms of one output file. An image or font is embedded once. */
export class DrawingAssets {
  readonly fonts: FontSet;
  readonly inkForms: InkForms;
  private readonly imagesByFileId = new Map<string, CosStream>();

  constructor(
    private readonly context: WriteContext,
    private readonly imagePathsByFileId: Readonly<Record<string, string>>,
  ) {
    this.fonts = new FontSet(context);
    this.inkForms = new InkForms(context);
  }

  /** Call it after the last drawing, and before the file is written. */
  async finishAssets(): Promise<void> {
    await this.fonts.embedSubsets();
    await this.inkForms.waitUntilEncoded();
  }

  async loadImage(fileId: string): Promise<CosStream> {
    let image = this.imagesByFileId.get(fileId);
    if (!image) {
      const bytes = await this.context.readFile(this.imagePathsByFileId[fileId]);
      const pdf = PDF.create();
      image = copyImageStream(pdf, pdf.embedImage(bytes).ref);
      this.imagesByFileId.set(fileId, image);
    }
    return image;
  }
}
