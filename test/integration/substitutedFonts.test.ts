import { expect, it } from 'vitest';
import { createAllMarks } from '../fixtures/marks';
import { encodeLatin1, formatStream, serialisePdf } from '../fixtures/pdfSyntax';
import { exportAnnotated } from '../support/annotatedExport';
import { readPdfPages } from '../support/pdfReader';

it('verifies an export after rendering has changed the substitute of a missing font', async () => {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 300 300]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    formatStream('0 0 120 120 re f BT /F 90 Tf 150 150 Td (W) Tj ET'),
    '<</Type/Font/Subtype/TrueType/BaseFont/Garamond/Encoding/WinAnsiEncoding/FirstChar 87/LastChar 87/Widths[500]>>',
  ];
  const original = encodeLatin1([...serialisePdf(objects)].join(''));
  const items = createAllMarks(0, 1).flatMap((mark) => mark.items);
  const [{ text }] = await readPdfPages(await exportAnnotated(original, 'flattened', [{ items }]));
  expect(text).toMatch(/^W/);
});
