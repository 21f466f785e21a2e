/** Reads a PDF's page references, with libraries that share no code with the app's writer. */
import { decodePDFRawStream, PDFDocument, PDFHexString, PDFRawStream } from 'pdf-lib';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { runWithPdfJs } from './pdfReader';

type OutlineNodes = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>;

/** Returns null for a destination that resolves to no page. */
async function resolvePageIndex(document: PDFDocumentProxy, destination: unknown) {
  const array =
    typeof destination === 'string' ? await document.getDestination(destination) : destination;
  if (!Array.isArray(array)) return null;
  return typeof array[0] === 'number'
    ? array[0]
    : document.getPageIndex(array[0]).catch(() => null);
}

function flattenOutline(
  nodes: OutlineNodes | null,
  depth = 0,
): { title: string; depth: number; dest: unknown }[] {
  return (nodes ?? []).flatMap(({ title, dest, items }) => [
    { title, depth, dest },
    ...flattenOutline(items, depth + 1),
  ]);
}

async function readPageStructure(document: PDFDocumentProxy, pageIndex: number) {
  const page = await document.getPage(pageIndex + 1);
  const annotations = await page.getAnnotations();
  const links = annotations.filter(({ subtype, dest }) => subtype === 'Link' && dest);
  return {
    linkTargets: await Promise.all(links.map(({ dest }) => resolvePageIndex(document, dest))),
    fields: annotations
      .filter(({ subtype }) => subtype === 'Widget')
      .map(({ fieldName, fieldValue }) => ({
        name: fieldName as string,
        value: fieldValue as unknown,
      })),
  };
}

export function readPdfStructure(bytes: Uint8Array, password?: string | null) {
  const readStructure = async (document: PDFDocumentProxy) => ({
    labels: await document.getPageLabels(),
    outline: await Promise.all(
      flattenOutline(await document.getOutline()).map(async ({ dest, ...item }) => ({
        ...item,
        pageIndex: await resolvePageIndex(document, dest),
      })),
    ),
    pages: await Promise.all(
      Array.from({ length: document.numPages }, (_, index) => readPageStructure(document, index)),
    ),
  });
  return runWithPdfJs(bytes, readStructure, password);
}

/** Returns every object of an unencrypted file, reachable or not, with streams decoded and UTF-16 read as ASCII. */
export async function dumpPdfObjects(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const decodeContents = (stream: PDFRawStream) =>
    String(stream.dict).includes('/DCTDecode')
      ? stream.contents
      : decodePDFRawStream(stream).decode();
  const dumpObject = (object: object) =>
    object instanceof PDFRawStream
      ? `${object.dict}${Buffer.from(decodeContents(object)).toString('latin1')}`
      : String(object).replace(/<([0-9a-f]+)>/gi, (_, digits) =>
          PDFHexString.of(digits).decodeText(),
        );
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => dumpObject(object).replaceAll('\0', ''))
    .join('\n');
}
