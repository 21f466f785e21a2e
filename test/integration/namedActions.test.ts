import { expect, it } from 'vitest';
import { formatStream, serialisePdf } from '../fixtures/pdfSyntax';
import { openPdfBytes } from '../support/nodeEngine';

const ACTION_NAMES = ['LastPage', 'NextPage', 'FirstPage', 'PrevPage', 'Print'];
const PUSH_BUTTON = '/FT/Btn/Ff 65536';
const PAGE_COUNT = 5;

const formatAction = (name: string) => `/A<</S/Named/N/${name}>>`;
const formatWidget = (entries: string) =>
  `<</Type/Annot/Subtype/Widget/Rect[10 10 50 30]/AP<</N 8 0 R>>${entries}>>`;
const formatReferences = (firstNumber: number, length: number) =>
  Array.from({ length }, (_, index) => `${firstNumber + index} 0 R`).join(' ');

/** `annotations` are on the middle page, and `extraObjects` start at object 9. */
function openPdf(catalogEntries: string, annotations: string, extraObjects: string[]) {
  const objects = [
    `<</Type/Catalog/Pages 2 0 R${catalogEntries}>>`,
    `<</Type/Pages/Count ${PAGE_COUNT}/Kids[${formatReferences(3, PAGE_COUNT)}]>>`,
    ...Array.from(
      { length: PAGE_COUNT },
      (_, index) =>
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 100 100]/Annots[${index === 2 ? annotations : ''}]>>`,
    ),
    formatStream('0 0 1 1 re f', '/Subtype/Form/BBox[0 0 1 1]'),
    ...extraObjects,
  ];
  return openPdfBytes(Buffer.from([...serialisePdf(objects)].join(''), 'latin1'));
}

const createLink = (pageIndex: number) => ({
  rect: { x: 10, y: 70, width: 40, height: 20 },
  target: { type: 'internal', destination: { pageIndex, point: null } },
});

it('lists push buttons with a page action as links, and leaves the page unchanged', async () => {
  const references = formatReferences(10, ACTION_NAMES.length);
  const pdf = await openPdf('/AcroForm<</Fields[9 0 R]>>', references, [
    `<<${PUSH_BUTTON}/T(navigation)/Kids[${references}]>>`,
    ...ACTION_NAMES.map((name) => formatWidget(`/Parent 9 0 R${formatAction(name)}`)),
  ]);
  const thumbnail = await pdf.renderThumbnail(2, 100);
  expect(await pdf.getLinks(2)).toEqual([4, 3, 0, 1].map(createLink));
  expect(await pdf.getLinks(2)).toHaveLength(4);
  expect(await pdf.renderThumbnail(2, 100)).toEqual(thumbnail);
});

it('reads direct push buttons without a form, and omits hidden ones and other fields', async () => {
  const widgets = [
    PUSH_BUTTON + formatAction('NextPage'),
    `${PUSH_BUTTON}/A<</S/GoTo/D[3 0 R/Fit]>>`,
    PUSH_BUTTON,
    `${PUSH_BUTTON}/F 2${formatAction('LastPage')}`,
    `/FT/Btn${formatAction('LastPage')}`,
  ];
  const pdf = await openPdf('', widgets.map(formatWidget).join(''), []);
  expect(await pdf.getLinks(2)).toEqual([3, 0].map(createLink));
  expect(await pdf.getLinks(2)).toHaveLength(2);
});

it('reads the page action of an outline item', async () => {
  const items = ACTION_NAMES.map(
    (name, index) => `<</Title(${name})/Next ${10 + index} 0 R${formatAction(name)}>>`,
  );
  const outline = await (await openPdf('/Outlines<</First 9 0 R>>', '', items)).getOutline();
  expect(outline.map(({ pageAction }) => pageAction)).toEqual([
    ...ACTION_NAMES.slice(0, 4),
    undefined,
  ]);
});
