import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { runWithPdfJs } from './pdfReader';

/** Returns the text that pdf.js draws for each annotation, by annotation ID. */
async function readDrawnTexts(page: PDFPageProxy) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const texts: Record<string, string> = {};
  let annotationId = '';
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.beginAnnotation) annotationId = argsArray[index][0];
    if (operator !== OPS.showText) continue;
    const glyphs: { unicode?: string }[] = argsArray[index][0];
    texts[annotationId] =
      (texts[annotationId] ?? '') + glyphs.map((glyph) => glyph.unicode).join('');
  }
  return texts;
}

/** Reads a page's widgets with pdf.js. Both results are keyed by qualified field name. */
export function readWidgets(bytes: Uint8Array, pageIndex = 0, password?: string) {
  return runWithPdfJs(
    bytes,
    async (document) => {
      const page = await document.getPage(pageIndex + 1);
      const textsById = await readDrawnTexts(page);
      const values: Record<string, string | string[] | null> = {};
      const drawnTexts: Record<string, string> = {};
      for (const { id, fieldName, fieldValue } of await page.getAnnotations()) {
        values[fieldName] = fieldValue;
        drawnTexts[fieldName] = textsById[id] ?? '';
      }
      return { values, drawnTexts };
    },
    password,
  );
}
