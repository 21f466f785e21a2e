import { createMemorySource } from '../pdfium/ByteSource';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { PageLoader } from '../reader/PageLoader';
import { encodeTile } from '../rendering/encodeTile';
import { renderThumbnail } from '../rendering/renderPage';

const WARM_UP_SIDE_PX = 512;
/** Grey text above a coloured rule, for which a tile's encoder tries both of its formats. */
const WARM_UP_CONTENT = `0 0 1 RG 9 3 80 1 re S BT /F 3 Tf 3 TL 2 99 Td ${`(${'Aag '.repeat(16)})' `.repeat(30)}ET`;
/** PDFium rebuilds the missing cross-reference table. */
const WARM_UP_PDF = `%PDF-1.7
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Times-Roman>>>>>>>> endobj
4 0 obj <</Length ${WARM_UP_CONTENT.length}>> stream
${WARM_UP_CONTENT}
endstream endobj
trailer <</Root 1 0 R>>`;

/** Renders one page, so that the user's first page does not wait for lazy compilation. */
export async function warmUpReader({ pdfium, encodeImage }: WorkerEnvironment): Promise<void> {
  const source = createMemorySource(new TextEncoder().encode(WARM_UP_PDF));
  const loader = new PageLoader(pdfium, source, null);
  const bitmap = renderThumbnail(loader.getPage(0), WARM_UP_SIDE_PX);
  loader.close();
  await encodeTile(bitmap, encodeImage);
}
