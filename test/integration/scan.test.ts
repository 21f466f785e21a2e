import { when } from 'mobx';
import { describe, expect, it, vi } from 'vitest';
import { saveScan } from '../../src/documents/scan/saveScan';
import { ScanDraft } from '../../src/documents/scan/ScanDraft';
import { MAX_IMAGE_SIZE_BYTES } from '../../src/domain/limits';
import { isConvex, PHOTO_CORNERS } from '../../src/domain/scan/scanSettings';
import { yieldToEventLoop } from '../../src/domain/timeSlices';
import { streamText, writeFile } from '../../src/storage/fileContent';
import { createJpegPhoto, LOCATION_TEXT, readHeicPhoto } from '../fixtures/photos';
import type { Bitmap } from '../support/bitmap';
import { createNodeEngine } from '../support/nodeEngine';
import { scanBytes } from '../support/nodeScan';
import { readAsset } from '../support/nodeServices';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import {
  BACKGROUNDS,
  drawSheet,
  measureCornerError,
  photographSheet,
  PICTURE_RECT,
} from '../support/sheetPhotos';
import { createTestStorage } from '../support/testStorage';

const SHEET = drawSheet(undefined, 1);
const PHOTO = photographSheet(SHEET, { seed: 7, heightPx: 768 });

/** `x` and `y` are fractions of the page. */
function getColor({ width, height, data }: Bitmap, x: number, y: number) {
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

async function startScan() {
  const { storage, fileSystem } = await createTestStorage();
  const textRecogniser = { queueDocument: vi.fn(async () => {}) };
  const services = { storage, fileSystem, textRecogniser, pdfEngine: createNodeEngine(fileSystem) };
  async function createFile(name: string, bytes: Uint8Array) {
    await writeFile(fileSystem, name, async (writeChunk) => writeChunk(bytes));
    const uri = await fileSystem.getFileUrl(name);
    return { uri, name, sizeBytes: bytes.length, release: vi.fn(async () => {}) };
  }
  const saveDraft = (draft: ScanDraft) =>
    saveScan(services, draft, { name: 'Scan.pdf', folderId: null });
  async function readSavedPdf(draft: ScanDraft) {
    const document = (await saveDraft(draft))!;
    expect(textRecogniser.queueDocument).toHaveBeenCalledWith(document.id);
    expect(await fileSystem.listFiles('scan')).toEqual([]);
    return fileSystem.readFile(await storage.files.getFilePath(document.fileId!));
  }
  return { services, draft: await ScanDraft.open(services), createFile, saveDraft, readSavedPdf };
}

describe('sheet detection', () => {
  it.each(BACKGROUNDS)(
    'finds the corners on a %s background',
    async (background) => {
      const photo = photographSheet(SHEET, { seed: 100, background, heightPx: 640 });
      const { corners } = await scanBytes(photo.jpeg, readAsset).detectSheet();
      expect(measureCornerError(photo.corners, corners)).toBeLessThan(0.01);
    },
    30_000,
  );

  it('does not crop a flat scan to its picture or table', async () => {
    const detection = await scanBytes(SHEET.toBuffer('image/png'), readAsset).detectSheet();
    expect(detection).toEqual({ corners: null, isPaper: true });
  });

  it('rejects crossed corners', () => {
    const [first, second, ...others] = PHOTO_CORNERS;
    expect([isConvex(PHOTO_CORNERS), isConvex([second, first, ...others])]).toEqual([true, false]);
  });
});

describe('a scan', { timeout: 60_000 }, () => {
  it('has flat A4 pages without shadows, in each filter', async () => {
    const { draft, createFile, readSavedPdf } = await startScan();
    for (const filter of ['color', 'grey', 'bilevel'] as const) {
      await draft.addCameraPhoto(await createFile('photo', PHOTO.jpeg));
      draft.updatePage(draft.pages.at(-1)!.photoPath, { filter });
    }
    const bytes = await readSavedPdf(draft);
    const a4 = { widthPt: 595.28, heightPt: 841.89 };
    expect(await readPdfPages(bytes)).toMatchObject([a4, a4, a4]);
    for (const pageIndex of [0, 1, 2]) {
      const page = await renderWithPdfJs(bytes, { pageIndex, pixelsPerPoint: 0.5 });
      for (const [x, y] of [
        [0.02, 0.02],
        [0.98, 0.5],
        [0.02, 0.98],
        [0.5, 0.95],
        [0.98, 0.98],
      ])
        expect(Math.min(...getColor(page, x, y))).toBeGreaterThan(245);
      if (pageIndex === 2) expect(Math.max(...getColor(page, 0.3, 630 / 842))).toBeLessThan(200);
      const [red, , blue] = getColor(page, PICTURE_RECT.x + 0.1, PICTURE_RECT.y + 0.1);
      expect(blue - red > 80).toBe(pageIndex === 0);
      if (pageIndex === 1) expect(red).toBeLessThan(170);
    }
  });

  it.each([
    ['JPEG', createJpegPhoto],
    ['HEIC', readHeicPhoto],
  ])(
    'has a %s picture upright, in its own colours and without its location',
    async (_, readPhoto) => {
      const { draft, createFile, readSavedPdf } = await startScan();
      expect(readPhoto().includes(LOCATION_TEXT)).toBe(true);
      await draft.addFiles([await createFile('photo', readPhoto())]);
      const bytes = await readSavedPdf(draft);
      const page = await renderWithPdfJs(bytes, { pixelsPerPoint: 0.1 });
      expect(page.width / page.height).toBeCloseTo(0.75, 1);
      const matchColor = (levels: number[]) => levels.map((level) => expect.closeTo(level, -1.3));
      expect(getColor(page, 0.5, 0.25)).toEqual(matchColor([200, 30, 30]));
      expect(getColor(page, 0.5, 0.75)).toEqual(matchColor([30, 30, 200]));
      expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
        new RegExp(`Exif|${LOCATION_TEXT}`),
      );
    },
  );

  it('resumes with its order and rotations after a restart', async () => {
    const { services, draft, createFile, readSavedPdf } = await startScan();
    for (const rotation of [90, 270, 180, 0] as const) {
      await draft.addFiles([await createFile('photo', createJpegPhoto())]);
      draft.updatePage(draft.pages.at(-1)!.photoPath, { rotation });
    }
    await draft.removePage(draft.pages[3].photoPath);
    draft.movePage(2, 0);
    await draft.finishPages();
    draft.close();
    const bytes = await readSavedPdf(await ScanDraft.open(services));
    expect(await readPdfPages(bytes)).toHaveLength(3);
    const redPositions = [
      [0.5, 0.75],
      [0.75, 0.5],
      [0.25, 0.5],
    ];
    for (const [pageIndex, [x, y]] of redPositions.entries()) {
      const page = await renderWithPdfJs(bytes, { pageIndex, pixelsPerPoint: 0.1 });
      expect(getColor(page, x, y)[0]).toBeGreaterThan(180);
      expect(getColor(page, 1 - x, 1 - y)[0]).toBeLessThan(50);
    }
  });

  it('resumes with every photo if its manifest is damaged', async () => {
    const { services, draft, createFile } = await startScan();
    await draft.addFiles([await createFile('photo', createJpegPhoto())]);
    await draft.finishPages();
    await writeFile(services.fileSystem, 'scan/pages.json', streamText('[{"photoPa'));
    expect(await (await ScanDraft.open(services)).finishPages()).toHaveLength(1);
  });

  it('names each bad file, releases it and keeps the other pages', async () => {
    const { draft, createFile } = await startScan();
    const hugePng = SHEET.toBuffer('image/png');
    hugePng.writeUInt32BE(200_000, 16);
    const files = [
      { ...(await createFile('long.jpg', createJpegPhoto())), sizeBytes: MAX_IMAGE_SIZE_BYTES + 1 },
      await createFile('text.jpg', Buffer.from('not an image')),
      await createFile('good.jpg', createJpegPhoto()),
      await createFile('truncated.heic', readHeicPhoto().subarray(0, -150)),
      await createFile('wide.png', hugePng),
    ];
    await draft.addFiles(files);
    // A rejection while the pages are finishing stops the save.
    expect(await draft.finishPages()).toBeNull();
    await vi.waitUntil(() => draft.rejections.length === 4, 30_000);
    expect(draft.rejections).toMatchObject([
      { fileName: 'long.jpg', error: { code: 'IMAGE_TOO_LARGE' } },
      { fileName: 'text.jpg', error: { code: 'IMAGE_UNREADABLE' } },
      { fileName: 'truncated.heic', error: { code: 'IMAGE_UNREADABLE' } },
      { fileName: 'wide.png', error: { code: 'IMAGE_TOO_LARGE' } },
    ]);
    expect(draft.pages).toMatchObject([{ fileName: 'good.jpg' }]);
    for (const file of files) expect(file.release).toHaveBeenCalledOnce();
  });

  it('leaves no file if it is discarded while a page’s image is being written', async () => {
    const { services, draft, createFile } = await startScan();
    const { fileSystem } = services;
    const openWriter = fileSystem.openWriter.bind(fileSystem);
    let discardPromise: Promise<void> | undefined;
    vi.spyOn(fileSystem, 'openWriter').mockImplementation(async (path) => {
      if (path.startsWith('scan/images/')) {
        discardPromise ??= Promise.resolve().then(() => draft.discard());
        await yieldToEventLoop();
      }
      return openWriter(path);
    });
    await draft.addFiles([await createFile('photo', createJpegPhoto())]);
    await when(() => draft.images.size === 1);
    await discardPromise;
    expect(await fileSystem.listFiles('scan')).toEqual([]);
  });

  it('keeps its pages if saving fails', async () => {
    const { services, draft, createFile, saveDraft, readSavedPdf } = await startScan();
    await draft.addFiles([await createFile('photo', createJpegPhoto())]);
    vi.spyOn(services.pdfEngine, 'writePdf').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(saveDraft(draft)).rejects.toThrow('ENOSPC');
    expect(await readPdfPages(await readSavedPdf(draft))).toHaveLength(1);
  });
});
