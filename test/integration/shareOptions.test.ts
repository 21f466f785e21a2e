import { PDFDocument, PDFName, PDFRawStream, PDFString } from 'pdf-lib';
import { PNG } from 'pngjs';
import { describe, expect, it, vi } from 'vitest';
import { BackgroundPreparation } from '../../src/documents/export/BackgroundPreparation';
import {
  saveToLibrary,
  sendDocuments,
  sendPageImages,
} from '../../src/documents/export/sendDocument';
import { DEFAULT_SHARE_OPTIONS } from '../../src/documents/export/shareOptions';
import { AbortError } from '../../src/domain/task';
import { buildPdfDocument, createPdf, encryptPdf } from '../fixtures/pdf';
import { createJpegPhoto, LOCATION_TEXT } from '../fixtures/photos';
import { createPhotoPdf, drawPhoto } from '../fixtures/photoPdf';
import { createRawPdf } from '../fixtures/rawPdf';
import { getPixel } from '../support/bitmap';
import { readPdfPages, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects, readPdfStructure } from '../support/pdfStructure';
import { createSendHarness, PASSWORD } from '../support/sendHarness';

const readTexts = async (bytes: Uint8Array, password?: string) =>
  (await readPdfPages(bytes, password)).map(({ text }) => text);
const toLatin1 = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

describe('a page range', () => {
  async function addMarkedPdf() {
    const harness = await createSendHarness();
    const pdf = await buildPdfDocument({ pages: 4 });
    await pdf.attach(new TextEncoder().encode('All pages'), 'source.txt');
    const document = await harness.addPdf(await pdf.save(), { pageCount: 4 });
    const { id: linkedNotebookId } = await harness.addNotebook('Linked', 2);
    await harness.addMark(document, 0, 'handwrittenInsert', { linkedNotebookId });
    await harness.addMark(document, 1, 'sticky', { noteText: 'private' });
    await harness.addMark(document, 2, 'sticky', { noteText: 'public' });
    return { ...harness, document };
  }

  it('keeps its pages with their linked notebooks, and nothing of the others', async () => {
    const { sendFile, document } = await addMarkedPdf();
    const { bytes } = await sendFile(document, 'share', { pageIndexes: [0, 2] });
    expect(await readTexts(bytes)).toEqual(['Page 1', '', '', 'Page 3']);
    expect(await dumpPdfObjects(bytes)).toContain('public');
    expect(await dumpPdfObjects(bytes)).not.toMatch(/private|All pages/);
    const original = await sendFile(document, 'share', { pageIndexes: [2], content: 'original' });
    expect(await readPdfPages(original.bytes)).toMatchObject([{ text: 'Page 3', annotations: [] }]);
  });

  it.each(['notes', 'flattened'] as const)('prints only its own notes, as %s', async (content) => {
    const { sendFile, document } = await addMarkedPdf();
    const { bytes } = await sendFile(document, 'print', { pageIndexes: [2], content });
    const [pageText, notesText, ...otherTexts] = await readTexts(bytes);
    expect([pageText, otherTexts]).toEqual([expect.stringContaining('Page 3'), []]);
    expect(notesText).toContain('public');
    expect(notesText).not.toContain('private');
  });
});

describe('a password', () => {
  it('is added with AES-256, in its normal form', async () => {
    const { addPdf, sendFile } = await createSendHarness();
    const document = await addPdf(await createPdf({ pages: 1 }));
    const { bytes } = await sendFile(document, 'email', { password: 'cafe\u0301 1' });
    expect(toLatin1(bytes)).toMatch(/\/AESV3/);
    await expect(readTexts(bytes)).rejects.toMatchObject({ name: 'PasswordException' });
    expect(await readTexts(bytes, 'caf\u00e9 1')).toEqual(['Page 1']);
  });

  it('stays on every derived file unless it is removed', async () => {
    const { addPdf, sendFile, sendFiles } = await createSendHarness();
    const bytes = await createPdf({ pages: 2, password: PASSWORD });
    const document = await addPdf(bytes, { pageCount: 2, encrypted: true });
    const plain = await addPdf(await createPdf({ pages: 1 }));
    const derivedFiles = [
      await sendFile(document, 'share', { pageIndexes: [1], isClean: true, maxSizeBytes: 1e7 }),
      ...(await sendFiles([plain, document], 'share', { isCombined: true })),
    ];
    for (const file of derivedFiles) {
      await expect(readTexts(file.bytes)).rejects.toMatchObject({ name: 'PasswordException' });
      expect(await readTexts(file.bytes, PASSWORD)).toContain('Page 2');
    }
    const opened = await sendFile(document, 'share', { password: null, content: 'original' });
    expect(await readTexts(opened.bytes)).toEqual(['Page 1', 'Page 2']);
  });

  it('keeps the restrictions of a file that has only an owner password', async () => {
    const { addPdf, sendFile } = await createSendHarness();
    const original = await encryptPdf(await createPdf({ pages: 1 }), '', { copy: false });
    const { bytes } = await sendFile(await addPdf(original), 'share', { password: 'new' });
    const readPermissions = (file: Uint8Array, password?: string) =>
      runWithPdfJs(file, (pdf) => pdf.getPermissions(), password);
    expect(await readPermissions(bytes, 'new')).toEqual(await readPermissions(original));
  });
});

it('a clean copy has no comment, metadata, attachment or earlier revision', async () => {
  const { addPdf, addMark, sendFile } = await createSendHarness();
  const Rect = [10, 10, 30, 30];
  const original = await createRawPdf({
    content: 'BT /F 12 Tf 40 200 Td (Visible) Tj ET 40 0 0 20 200 0 cm /Photo Do',
    annotations: [
      { entries: { Subtype: 'Text', Rect, Contents: PDFString.of('SECRET comment') } },
      { entries: { Subtype: 'FileAttachment', Rect, FS: { F: PDFString.of('SECRET.txt') } } },
      {
        entries: { Subtype: 'Link', Rect, A: { S: 'URI', URI: PDFString.of('https://a.example') } },
      },
    ],
    async editDocument(pdf) {
      pdf.setAuthor('SECRET author');
      await pdf.attach(new TextEncoder().encode('SECRET attachment'), 'a.txt');
      const page = pdf.getPage(0);
      const { ref } = await pdf.embedJpg(new Uint8Array(createJpegPhoto(40, 20)));
      page.node.Resources()!.set(PDFName.of('XObject'), pdf.context.obj({ Photo: ref }));
      for (const owner of [pdf.catalog, page.node])
        owner.set(PDFName.of('Metadata'), pdf.context.register(pdf.context.stream('SECRET xmp')));
      pdf.context.register(PDFString.of('SECRET unreferenced'));
    },
  });
  const document = await addPdf(original);
  await addMark(document, 0, 'highlight', { noteText: 'SECRET note' });
  const { bytes } = await sendFile(document, 'share', { isClean: true });
  expect(await readPdfPages(bytes)).toMatchObject([
    { text: 'Visible', annotations: [{ subtype: 'Link' }] },
  ]);
  expect(await dumpPdfObjects(bytes)).not.toContain('SECRET');
  expect([original, bytes].map((file) => toLatin1(file).includes(LOCATION_TEXT))).toEqual([
    true,
    false,
  ]);
  expect(toLatin1(bytes).match(/%%EOF/g)).toHaveLength(1);
  expect(getPixel(await renderWithPdfJs(bytes), { x: 205, y: 290 })[2]).toBeLessThan(40);
});

describe('a reduced copy', () => {
  const photo = drawPhoto(900, 600, 1);

  async function listImageWidths(bytes: Uint8Array) {
    const { context } = await PDFDocument.load(bytes);
    return context
      .enumerateIndirectObjects()
      .flatMap(
        ([, object]) =>
          (object instanceof PDFRawStream && object.dict.get(PDFName.of('Width'))) || [],
      )
      .map(String);
  }

  it('has its images at 150 dpi, or less if the limit needs it, and keeps its text', async () => {
    const { addPdf, sendFile } = await createSendHarness();
    const original = await createPhotoPdf([
      { format: 'jpeg', canvas: photo },
      { format: 'png', canvas: photo },
    ]);
    const document = await addPdf(original, { pageCount: 2 });
    const { bytes } = await sendFile(document, 'share', { maxSizeBytes: 1e7 });
    expect(await listImageWidths(bytes)).toEqual(['450', '450']);
    expect(await readTexts(bytes)).toEqual(['Page 1', 'Page 2']);
    for (const pageIndex of [0, 1]) {
      const [expected, actual] = await Promise.all(
        [original, bytes].map((file) => renderWithPdfJs(file, { pageIndex })),
      );
      const errors = Array.from(expected.data, (value, index) =>
        Math.abs(value - actual.data[index]),
      );
      expect(errors.filter((error) => error > 40).length).toBeLessThan(200);
    }

    const maxSizeBytes = Math.round(0.6 * bytes.length);
    const smaller = await sendFile(document, 'share', { maxSizeBytes });
    expect(smaller.bytes.length).toBeLessThan(maxSizeBytes);
  });

  it('shares the limit among separate files', async () => {
    const { addPdf, sendFiles } = await createSendHarness();
    const original = await createPhotoPdf([{ format: 'jpeg', canvas: photo }]);
    const documents = [await addPdf(original), await addPdf(original)];
    const sumSizeBytes = async (maxSizeBytes: number) =>
      (await sendFiles(documents, 'email', { maxSizeBytes })).reduce(
        (sum, { bytes }) => sum + bytes.length,
        0,
      );
    const maxSizeBytes = 0.7 * (await sumSizeBytes(1e7));
    expect(await sumSizeBytes(maxSizeBytes)).toBeLessThan(maxSizeBytes);
  });

  it('is no larger than an input that is already compact', async () => {
    const { addPdf, sendFile } = await createSendHarness();
    const compact = await sendFile(await addPdf(await createPdf({ pages: 1 })), 'share', {
      isClean: true,
    });
    const { bytes } = await sendFile(await addPdf(compact.bytes), 'share', { maxSizeBytes: 1e7 });
    expect(bytes.length).toBeLessThanOrEqual(compact.bytes.length);
  });
});

describe('several documents', () => {
  async function addDocuments() {
    const harness = await createSendHarness();
    const outline = [{ title: 'Chapter', pageIndex: 1 }];
    const pdf = await harness.addPdf(await createPdf({ pages: 2, outline }), {
      name: 'Notes.pdf',
      pageCount: 2,
    });
    await harness.addMark(pdf, 1, 'sticky', { noteText: 'check' });
    return { ...harness, documents: [await harness.addNotebook('Notes', 1), pdf] };
  }

  it('are sent as separate files with distinct names', async () => {
    const { sendFiles, documents } = await addDocuments();
    const files = await sendFiles(documents, 'share');
    expect(files.map(({ path }) => path.split('/').at(-1))).toEqual(['Notes.pdf', 'Notes (2).pdf']);
  });

  it('are saved as one PDF with an outline item each, and leave no other file', async () => {
    const { services, storage, fileSystem, documents } = await addDocuments();
    const fileCount = fileSystem.files.size;
    const options = { ...DEFAULT_SHARE_OPTIONS, isCombined: true };
    const saved = await saveToLibrary(services, { documents, name: 'Packet.pdf', options }, null);
    expect(saved).toMatchObject({ name: 'Packet.pdf', pageCount: 3, encrypted: false });
    const bytes = fileSystem.readFile(await storage.files.getFilePath(saved.fileId!));
    expect((await readPdfStructure(bytes)).outline).toEqual([
      { title: 'Notes', depth: 0, pageIndex: 0 },
      { title: 'Notes', depth: 0, pageIndex: 1 },
      { title: 'Chapter', depth: 1, pageIndex: 2 },
    ]);
    expect((await readPdfPages(bytes))[2].annotations).toMatchObject([{ contents: 'check' }]);
    await vi.waitFor(() => expect(fileSystem.files.size).toBe(fileCount + 1));
  });
});

it('pages are sent as PNG images with their marks, named by page number', async () => {
  const { services, fileSystem, sentFiles, addPdf, addMark } = await createSendHarness();
  const pages = Array(3).fill({ widthPt: 400, heightPt: 100, lines: [] });
  const document = await addPdf(await createPdf({ pages, password: PASSWORD }), {
    pageCount: 3,
    encrypted: true,
  });
  await addMark(document, 2, 'highlight', {}, { x: 0, y: 0, width: 200, height: 100, rotation: 0 });
  const options = { ...DEFAULT_SHARE_OPTIONS, pageIndexes: [0, 2] };
  await sendPageImages(services, { documents: [document], name: 'Slides.pdf', options });
  const images = sentFiles.map(({ path, mimeType }) => {
    const image = PNG.sync.read(Buffer.from(fileSystem.readFile(path)));
    return [
      path.split('/').at(-1),
      mimeType,
      image.width,
      getPixel(image, { x: 400, y: 240 })[1] < 200,
    ];
  });
  expect(images).toEqual([
    ['Slides 1.png', 'image/png', 1920, false],
    ['Slides 3.png', 'image/png', 1920, true],
  ]);
});

describe('BackgroundPreparation', () => {
  it('writes once, and its file is sent under a name that was typed later', async () => {
    const { services, addNotebook, readSentFile } = await createSendHarness();
    const request = { documents: [await addNotebook('Notes', 1)], options: DEFAULT_SHARE_OPTIONS };
    const writePdf = vi.spyOn(services.pdfEngine, 'writePdf');
    const preparation = new BackgroundPreparation(services, request);
    await sendDocuments(services, { ...request, name: 'Final.pdf' }, 'email', preparation);
    expect(writePdf).toHaveBeenCalledOnce();
    expect(readSentFile().path).toMatch(/\/Final\.pdf$/);
    expect(readSentFile().bytes).toHaveLength(preparation.files![0].sizeBytes);
  });

  it('shows no prompt, and its file is not sent if a prompt was skipped', async () => {
    const { services, fileSystem, addPdf, sentFiles } = await createSendHarness();
    const confirmRemoval = (services.confirmSignatureRemoval = vi.fn(async () => false));
    const documents = [await addPdf(await createRawPdf({ isSigned: true }))];
    const fileCount = fileSystem.files.size;
    const request = { documents, options: { ...DEFAULT_SHARE_OPTIONS, password: 'new' } };
    const preparation = new BackgroundPreparation(services, request);
    await vi.waitFor(() => expect(preparation.files).not.toBeNull(), { timeout: 20_000 });
    expect(confirmRemoval).not.toHaveBeenCalled();
    await expect(sendDocuments(services, request, 'share', preparation)).rejects.toThrow(
      AbortError,
    );
    expect(sentFiles).toEqual([]);
    await vi.waitFor(() => expect(fileSystem.files.size).toBe(fileCount));
  });
});
