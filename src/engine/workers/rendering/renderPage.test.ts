import { expect, it } from 'vitest';
import { createPdf } from '../../../../test/fixtures/pdf';
import { getPdfium } from '../../../../test/support/nodeEngine';
import { createMemorySource } from '../pdfium/ByteSource';
import { PageLoader } from '../reader/PageLoader';
import { renderThumbnail } from './renderPage';

it("keeps a bitmap's pixels readable after PDFium's heap grows", async () => {
  const pdfium = await getPdfium();
  const loader = new PageLoader(pdfium, createMemorySource(await createPdf({ pages: 1 })), null);
  const bitmap = renderThumbnail(loader.getPage(0), 64);
  const expectedPixels = bitmap.pixels.slice();
  loader.close();

  pdfium.freePointer(pdfium.allocateBytes(pdfium.runtime.HEAPU8.length));

  expect(bitmap.pixels.length).toBe(4 * bitmap.width * bitmap.height);
  expect(bitmap.pixels).toEqual(expectedPixels);
});
