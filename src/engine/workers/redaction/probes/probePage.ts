/** Lets PDFium interpret a font or an image of the object layer, on a page of a file of its own. */
import type { Size } from '../../../../domain/geometry/geometry';
import { concatenateLazily, type LazyBytes } from '../../bytes/LazyBytes';
import { toByteSource } from '../../pdfium/ByteSource';
import type { Pdfium } from '../../pdfium/Pdfium';
import { PdfiumFile } from '../../pdfium/PdfiumFile';
import { toBoxArray } from '../../writer/content/operators';
import { toBytes } from '../../writer/objects/byteStrings';
import { CosStream, createDict, type CosDict, type CosReference } from '../../writer/objects/model';
import { buildPageTree } from '../../writer/objects/pageTree';
import { SectionWriter } from '../../writer/objects/SectionWriter';

interface ProbePage extends Size {
  readonly operations: string;
  readonly resources: CosDict;
}

/** Unlike `writeCompactFile`, it leaves the objects loaded and unnumbered for the real output. */
function writeProbeFile({ operations, resources, ...size }: ProbePage): LazyBytes {
  const page = createDict({
    MediaBox: toBoxArray({ x: 0, y: 0, ...size }),
    Resources: resources,
    Contents: new CosStream(createDict(), () => toBytes(operations)).toReference(),
  });
  const root = createDict({ Type: '/Catalog', Pages: buildPageTree([page]) }).toReference();
  const objectNumbers = new Map<CosReference, number>();
  const section: SectionWriter = new SectionWriter((reference) => {
    if (!objectNumbers.has(reference)) objectNumbers.set(reference, section.allocateObjectNumber());
    return ` ${objectNumbers.get(reference)} 0 R`;
  });
  section.appendChunk(toBytes('%PDF-1.7\n'));
  section.formatReference(root);
  for (const [reference, objectNumber] of objectNumbers) {
    section.writeObject(objectNumber, reference.getTarget(), null);
  }
  section.writeCrossReferenceTable(createDict({ Root: root }));
  return concatenateLazily(section.chunks);
}

/** Passes the page's FPDF_PAGE to `visitor`. */
export function visitProbePage<Result>(
  pdfium: Pdfium,
  page: ProbePage,
  visitor: (handle: number) => Result,
): Result {
  const file = PdfiumFile.open(pdfium, toByteSource(writeProbeFile(page)), null);
  const handle = pdfium.api.FPDF_LoadPage(file.handle, 0);
  try {
    return visitor(handle);
  } finally {
    pdfium.api.FPDF_ClosePage(handle);
    file.close();
  }
}
