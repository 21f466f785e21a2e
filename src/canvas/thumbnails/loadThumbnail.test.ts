import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { expect, it, vi } from 'vitest';
import { createFormPdf } from '../../../test/fixtures/formPdf';
import { createAllMarks, createMark, createQuarterImage } from '../../../test/fixtures/marks';
import { createPdf } from '../../../test/fixtures/pdf';
import { buildPaperPages } from '../../../test/fixtures/sampleLibrary';
import { findChangedBounds } from '../../../test/support/bitmap';
import { readFormFields } from '../../../test/support/forms';
import { createNodeEngine } from '../../../test/support/nodeEngine';
import { createTestStorage } from '../../../test/support/testStorage';
import { PdfSessions } from '../../documents/PdfSessions';
import type { Document } from '../../domain/entities';
import { scaleRect, type Rect } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import { getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import { mapItemReferences } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { decodeTile } from '../tiles/tileServices';
import { loadThumbnail } from './loadThumbnail';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);
// Headless Skia is CanvasKit, as in the browser.
vi.stubEnv('EXPO_OS', 'web');

const PASSWORD = 'secret';
const ITEM_FIELDS = { pageId: '', zIndex: 0, createdAt: 0 };
const RECT = { x: 400, y: 600, width: 150, height: 60, rotation: 0 } as const;
const { signal } = new AbortController();

async function createLibrary() {
  const library = await createTestStorage();
  const { storage, fileSystem } = library;
  const pdfEngine = createNodeEngine(fileSystem);
  const showPrompt = vi.fn((_, verifyPassword) => verifyPassword(PASSWORD));
  const services = {
    storage,
    fileSystem,
    pdfEngine,
    pdfSessions: new PdfSessions(storage, pdfEngine, showPrompt),
    decodeBase64: (base64: string) => Skia.Data.fromBase64(base64),
  };

  async function readThumbnail({ id }: Document, pageIndex?: number) {
    const document = (await storage.library.getDocument(id))!;
    const page =
      pageIndex === undefined ? undefined : (await storage.pages.listPages(id))[pageIndex];
    const thumbnail = (await loadThumbnail(services, document, page, signal))!;
    const image = decodeTile(services, thumbnail.image);
    const size = { width: image.width(), height: image.height() };
    const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const mapRect = (rect: Rect) => scaleRect(rect, size.width / thumbnail.sizePt.width);
    return { ...size, data: image.readPixels(0, 0, format) as Uint8Array, mapRect };
  }

  async function editFirstPage({ id }: Document, change: 'added' | 'removed', items: PageItem[]) {
    const { modifiedAt } = (await storage.library.getDocument(id))!;
    await vi.waitUntil(() => Date.now() > modifiedAt);
    const pageId = (await storage.pages.getFirstPage(id))!.id;
    const pageItems = items.map((item) => ({ ...item, pageId }));
    await storage.items.commitChange(id, { added: [], removed: [], [change]: pageItems });
  }

  return { ...library, services, showPrompt, readThumbnail, editFirstPage };
}

it.each(['pdf', 'notebook'])(
  'shows each type of item on a %s page, until it is removed',
  async (kind) => {
    const { storage, addPdf, writeTemporaryFile, readThumbnail, editFirstPage } =
      await createLibrary();
    const document =
      kind === 'pdf'
        ? await addPdf(await createPdf({ pages: 1 }))
        : await storage.library.createNotebook('Lecture', null, buildPaperPages(1));
    const { id: fileId } = await writeTemporaryFile('png', createQuarterImage());
    const notebook = await storage.library.createNotebook('Insert', null, buildPaperPages(1));
    const textBox = { kind: 'textBox', text: 'Text', fontSizePt: 30, color: '#000000' } as const;
    const marks = [
      ...createAllMarks(0, 3),
      {
        type: 'textBox',
        rect: RECT,
        items: [{ ...ITEM_FIELDS, ...textBox, id: 'box', rect: RECT }],
      },
    ];
    const items = mapItemReferences(
      marks.flatMap((mark): PageItem[] => mark.items),
      { mapFileId: () => fileId, mapDocumentId: () => notebook.id },
    );
    const before = await readThumbnail(document);
    await editFirstPage(document, 'added', items);
    const after = await readThumbnail(document);
    for (const { type, rect } of marks) {
      // The left half excludes the badge of the mark's note.
      const region = after.mapRect({ ...rect, width: rect.width / 2 });
      expect(findChangedBounds(before, after, region), type).not.toBeNull();
    }
    await editFirstPage(document, 'removed', items);
    expect(Buffer.compare((await readThumbnail(document)).data, before.data)).toBe(0);
  },
);

it('shows a form value in each widget of its field, also on a rotated page without items', async () => {
  const { addPdf, readThumbnail, editFirstPage } = await createLibrary();
  const bytes = await createFormPdf();
  const [{ widgets }] = await readFormFields(bytes);
  const document = await addPdf(bytes, { pageCount: 2 });
  const before = await readThumbnail(document, 1);
  await editFirstPage(document, 'added', [
    { ...ITEM_FIELDS, id: 'name', kind: 'formValue', rect: widgets[0].rect, value: 'W'.repeat(12) },
  ]);
  const after = await readThumbnail(document, 1);
  const matrix = getPageToDisplayMatrix({ widthPt: 400, heightPt: 500, rotation: 90 });
  const region = after.mapRect(transformRect(matrix, widgets[1].rect));
  const bounds = findChangedBounds(before, after, region)!;
  expect(Math.max(bounds.width, bounds.height)).toBeGreaterThan(
    Math.max(region.width, region.height) / 2,
  );
});

it('shows no password prompt, and stores nothing of an encrypted PDF', async () => {
  const { storage, services, showPrompt, addPdf, readThumbnail, editFirstPage } =
    await createLibrary();
  const bytes = await createPdf({ pages: 1, password: PASSWORD });
  const document = await addPdf(bytes, { pageCount: 0, encrypted: true });
  expect(await loadThumbnail(services, document, undefined, signal)).toBeNull();
  expect(showPrompt).not.toHaveBeenCalled();

  const session = (await services.pdfSessions.openSession(document))!;
  const saveSpy = vi.spyOn(storage.thumbnails, 'saveThumbnail');
  const before = await readThumbnail(document);
  await editFirstPage(document, 'added', createMark('highlight', RECT));
  const after = await readThumbnail(document);
  expect(findChangedBounds(before, after, after.mapRect(RECT))).not.toBeNull();
  await Promise.all(saveSpy.mock.results.map(({ value }) => value));
  expect(await storage.thumbnails.getThumbnail(saveSpy.mock.lastCall![0])).toBeNull();
  session.release();
  expect(await loadThumbnail(services, document, undefined, signal)).toBeNull();
  expect(showPrompt).toHaveBeenCalledTimes(1);
});
