import { toBase64 } from '@exodus/bytes/base64.js';
import { MAX_PAGE_COUNT } from '../../../domain/limits';
import { getFrameGeometry } from '../../../domain/geometry/pageGeometry';
import type { DocumentInfo, ExtractedPage, ReadMethods } from '../../rpc/readMethods';
import { PdfError } from '../../rpc/types';
import { listPageIndexes } from '../listPageIndexes';
import type { ImageEncoder } from '../pdfium/Bitmap';
import type { PdfiumFile } from '../pdfium/PdfiumFile';
import { renderWithFreeText, type TextLayoutProvider } from '../rendering/freeTextAppearances';
import { encodeTransparentPng } from '../rendering/encodePng';
import { encodeTile } from '../rendering/encodeTile';
import { readCovers } from '../rendering/readCovers';
import { renderComment } from '../rendering/renderComments';
import { renderFingerprint } from '../rendering/renderFingerprint';
import { readAnnotationText } from '../reader/annotationText';
import { readEmbeddedAnnotations } from '../reader/embeddedAnnotations';
import { readHeadings } from '../reader/readHeadings';
import { readLinks, readOutline, readPageLabels } from '../reader/navigation';
import { DEFAULT_FRAME } from '../reader/PageFrames';
import {
  checkPageSize,
  exceedsPageSizeLimit,
  type LoadedPage,
  type PageLoader,
} from '../reader/PageLoader';
import { readContentText, readTextLayout } from '../reader/pageText';
import {
  readContentBounds,
  readDarkRegions,
  readGraphics,
  renderThumbnail,
  renderTile,
} from '../rendering/renderPage';
import { isScannedPage } from './isScannedPage';

function countSignatures({ pdfium: { api }, handle }: PdfiumFile): number {
  const fields = Array.from({ length: api.FPDF_GetSignatureCount(handle) }, (_, index) =>
    api.FPDF_GetSignatureObject(handle, index),
  );
  return fields.filter((field) => api.FPDFSignatureObj_GetContents(field, 0, 0) > 0).length;
}

function readAttachmentNames({ pdfium, handle }: PdfiumFile): string[] {
  const { api } = pdfium;
  return Array.from({ length: api.FPDFDoc_GetAttachmentCount(handle) }, (_, index) => {
    const attachment = api.FPDFDoc_GetAttachment(handle, index);
    return pdfium.readString((...buffer) => api.FPDFAttachment_GetName(attachment, ...buffer));
  });
}

function readInfo({ file, frames, source }: PageLoader): DocumentInfo {
  const { pageCount, acceptedPassword } = file;
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PdfError('TOO_MANY_PAGES', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  const firstFrame = frames.getFrame(0);
  if (firstFrame) {
    checkPageSize(firstFrame, 0);
  } else {
    const pageIndexes = listPageIndexes({ startIndex: 0, count: pageCount }, pageCount);
    if (!pageIndexes.some((pageIndex) => frames.getFrame(pageIndex))) {
      throw new PdfError('DAMAGED', `none of pageCount ${pageCount} pages has a dictionary`);
    }
  }
  const { bufferedSizeBytes } = source;
  const signatureCount = countSignatures(file);
  const hasForm = file.pdfium.api.FPDF_GetFormType(file.handle) !== 0;
  return { pageCount, signatureCount, hasForm, acceptedPassword, bufferedSizeBytes };
}

function extractPage(page: LoadedPage): ExtractedPage {
  const { text, hasUndecodedText } = readContentText(page);
  return {
    pageText: {
      source: 'pdfium',
      text,
      ...readAnnotationText(page),
      isScan: isScannedPage(page, text),
    },
    undecodedLayout: hasUndecodedText ? readTextLayout(page).layout : null,
  };
}

export function createReadMethods(
  loader: PageLoader,
  encodeImage: ImageEncoder,
  layoutText: TextLayoutProvider,
): ReadMethods {
  const { pageCount } = loader.file;
  const renderUncachedPage = <Result>(
    pageIndex: number,
    render: (page: LoadedPage) => Result | Promise<Result>,
  ): Promise<Result> =>
    renderWithFreeText((visitor) => loader.visitPage(pageIndex, visitor), layoutText, render);
  return {
    getInfo: () => readInfo(loader),
    getAttachmentNames: () => readAttachmentNames(loader.file),
    preloadPageTree: () => loader.frames.preloadFrames(),
    getPageGeometries: (range) =>
      // Starting at the last page reads the whole range as one batch.
      listPageIndexes(range, pageCount)
        .reverse()
        .map((pageIndex) => loader.frames.getFrame(pageIndex) ?? DEFAULT_FRAME)
        .map((frame) => getFrameGeometry(exceedsPageSizeLimit(frame) ? DEFAULT_FRAME : frame))
        .reverse(),
    renderTile: (request) =>
      renderWithFreeText(
        (visitor) => visitor(loader.getPage(request.pageIndex)),
        layoutText,
        (page: LoadedPage) => encodeTile(renderTile(page, request), encodeImage),
      ),
    renderThumbnail: ({ pageIndex, maxSidePx }) =>
      renderUncachedPage(pageIndex, (page) => encodeImage(renderThumbnail(page, maxSidePx))),
    renderEditedThumbnail: ({ pageIndex, maxSidePx, hiddenRanks }) =>
      renderUncachedPage(pageIndex, (page) =>
        encodeImage(renderThumbnail(page, maxSidePx, hiddenRanks)),
      ),
    renderAnnotation: ({ pageIndex, rank, maxSidePx }) =>
      renderUncachedPage(pageIndex, async (page) => ({
        mimeType: 'image/png',
        base64: toBase64(await encodeTransparentPng(renderComment(page, rank, maxSidePx))),
      })),
    getCovers: ({ pageIndex, annotationIndexes }) =>
      renderUncachedPage(pageIndex, (page) => readCovers(page, annotationIndexes)),
    renderFingerprint: ({ pageIndex }) => loader.visitPage(pageIndex, renderFingerprint),
    getDarkRegions: ({ pageIndex }) => renderUncachedPage(pageIndex, readDarkRegions),
    getContentBounds: ({ pageIndex }) => renderUncachedPage(pageIndex, readContentBounds),
    getGraphics: ({ pageIndex, textRects }) =>
      loader.visitPage(pageIndex, (page) => readGraphics(page, textRects)),
    extractPageTexts: (range) =>
      listPageIndexes(range, pageCount).map((index) => loader.visitPage(index, extractPage)),
    getTextLayout: ({ pageIndex }) => loader.visitPage(pageIndex, readTextLayout),
    getOutline: () => readOutline(loader),
    findHeadings: (range) => readHeadings(loader, range),
    getPageLabels: () => readPageLabels(loader.file),
    getLinks: ({ pageIndex }) => readLinks(loader, pageIndex),
    getEmbeddedAnnotations: (range) =>
      listPageIndexes(range, pageCount).flatMap((index) => readEmbeddedAnnotations(loader, index)),
    getPageAnnotations: ({ pageIndex }) =>
      readEmbeddedAnnotations(loader, pageIndex, { includesGraphics: true }),
  };
}
