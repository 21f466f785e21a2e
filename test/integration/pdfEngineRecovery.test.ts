import { PDFDocument } from 'pdf-lib';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MAX_IMPORT_SIZE_BYTES } from '../../src/domain/limits';
import { PdfEngineClient } from '../../src/engine/PdfEngineClient';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { createPdf } from '../fixtures/pdf';
import { createNoisePdf } from '../fixtures/pdfScan';
import {
  createNodeEngine,
  decodeImage,
  runVerifiedJob,
  verifyWithPdfium,
} from '../support/nodeEngine';
import { buildSourcePages } from '../support/pagePlanJobs';
import { readPageTexts } from '../support/pageTexts';

const SOURCE = { path: 'input.pdf', password: null };
const DECRYPT_JOB = { type: 'decrypted', source: SOURCE } as const;
const EXTRACT_JOB = {
  type: 'pagePlan',
  sources: [SOURCE],
  pages: [2, 0].map(
    (pageIndex) => ({ type: 'source', sourceIndex: 0, pageIndex, addedRotation: 0 }) as const,
  ),
} as const;
const IMAGE = { mimeType: 'image/png' };

/** `handleRender` runs in the worker for each image, and `handleText` for each page's text. */
async function startEngine(bytes?: Uint8Array) {
  const fileSystem = new MemoryFileSystem([
    [SOURCE.path, bytes ?? (await createPdf({ pages: 3 }))],
  ]);
  const handleRender = vi.fn<(heightPx: number) => Promise<void>>();
  const handleText = vi.fn<(pageWidthPt: number) => void>();
  const client = createNodeEngine(fileSystem, (environment) => {
    const { pdfium } = environment;
    const FPDFText_LoadPage = (page: number) => {
      handleText(pdfium.api.FPDF_GetPageWidthF(page));
      return pdfium.api.FPDFText_LoadPage(page);
    };
    return {
      ...environment,
      pdfium: Object.create(pdfium, { api: { value: { ...pdfium.api, FPDFText_LoadPage } } }),
      encodeImage: async (bitmap) => {
        await handleRender(bitmap.height);
        return environment.encodeImage(bitmap);
      },
    };
  });
  const pdf = await client.openDocument(SOURCE);
  handleRender.mockClear();
  const blockNextRender = () => {
    const { promise, resolve } = Promise.withResolvers<void>();
    handleRender.mockReturnValueOnce(promise);
    return resolve;
  };
  return { fileSystem, client, pdf, handleRender, handleText, blockNextRender };
}

/** Messages are delivered in microtasks, which all run before the next macrotask. */
const flushMessages = () => new Promise(setImmediate);

afterEach(() => void vi.useRealTimers());

describe('reading', () => {
  it('runs requests by priority and skips cancelled ones', async () => {
    const { pdf, handleRender, blockNextRender } = await startEngine();
    const resumeRender = blockNextRender();
    const controller = new AbortController();
    const results = Promise.allSettled([
      pdf.renderThumbnail(0, 10),
      pdf.renderThumbnail(0, 20, { priority: 'thumbnail' }),
      pdf.renderThumbnail(0, 30, { priority: 'prefetch' }),
      pdf.renderThumbnail(0, 40, { signal: controller.signal }),
      pdf.renderThumbnail(0, 50),
    ]);
    controller.abort();
    await flushMessages();
    resumeRender();
    expect((await results)[3]).toMatchObject({ reason: { name: 'AbortError' } });
    expect(handleRender.mock.calls.flat()).toEqual([10, 50, 30, 20]);
  });

  it('starts a visible request before an earlier prefetch of the same task', async () => {
    const { pdf, handleRender } = await startEngine();
    await flushMessages();
    await Promise.all([
      pdf.renderThumbnail(0, 10, { priority: 'prefetch' }),
      pdf.renderThumbnail(0, 20),
    ]);
    expect(handleRender.mock.calls.flat()).toEqual([20, 10]);
  });

  it('pauses text extraction during a write, and still renders', async () => {
    const { fileSystem, client, pdf, handleText } = await startEngine();
    const writer = Promise.withResolvers<never>();
    const openWriter = vi.spyOn(fileSystem, 'openWriter').mockReturnValue(writer.promise);
    client.prepareWriter();
    const write = client.writePdf(EXTRACT_JOB, 'output.pdf');
    await vi.waitFor(() => expect(openWriter).toHaveBeenCalled(), { timeout: 20_000 });
    const texts = readPageTexts(pdf, 0, 3);
    expect(await pdf.renderThumbnail(0, 10)).toMatchObject(IMAGE);
    expect(handleText).not.toHaveBeenCalled();
    writer.reject(new Error('ENOSPC'));
    await expect(write).rejects.toThrow('ENOSPC');
    expect(await texts).toHaveLength(3);
  });

  it('extracts the text of a scan without reading its images, and still renders them', async () => {
    const document = await PDFDocument.load(await createNoisePdf(3));
    for (const page of document.getPages()) page.drawText('Recognised');
    // A content stream as large as an image must still be read.
    const [{ node }] = document.getPages();
    const [fontName] = node.normalizedEntries().Font.keys();
    const content = `BT ${fontName.asString()} 9 Tf 9 400 Td (Caption) Tj ET`.padStart(40_000);
    node.addContentStream(document.context.register(document.context.stream(content)));
    let readSizeBytes = 0;
    const fileSystem = new MemoryFileSystem([[SOURCE.path, await document.save()]]);
    const client = createNodeEngine(fileSystem, (environment) => ({
      ...environment,
      openSource(location) {
        const source = environment.openSource(location);
        const readRange = (offset: number, length: number) => {
          readSizeBytes += length;
          return source.readRange(offset, length);
        };
        return { ...source, readRange };
      },
    }));
    const pdf = await client.openDocument(SOURCE);
    expect(await readPageTexts(pdf, 0, 3)).toEqual([
      'Recognised\nCaption',
      'Recognised',
      'Recognised',
    ]);
    expect(readSizeBytes).toBeLessThan(200_000);
    expect(new Set(decodeImage(await pdf.renderThumbnail(1, 400)).data).size).toBeGreaterThan(100);
  });

  it('repeats a request after a crash', async () => {
    const { pdf, handleRender } = await startEngine();
    handleRender.mockRejectedValueOnce(new WebAssembly.RuntimeError('unreachable'));
    expect(await pdf.renderThumbnail(0, 10)).toMatchObject(IMAGE);
  });

  it('repeats a request after a timeout', async () => {
    const { pdf, blockNextRender } = await startEngine();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    blockNextRender();
    const image = pdf.renderThumbnail(0, 10);
    await flushMessages();
    vi.advanceTimersToNextTimer();
    expect(await image).toMatchObject(IMAGE);
  });

  it('repeats a request after the page terminates', async () => {
    const { client, pdf, blockNextRender } = await startEngine();
    blockNextRender();
    const image = pdf.renderThumbnail(0, 10);
    await flushMessages();
    client.channel.hostProps.onTerminate('test');
    expect(await image).toMatchObject(IMAGE);
  });

  it('fails a page after two crashes, and keeps the other pages readable', async () => {
    const { pdf, handleRender } = await startEngine();
    handleRender.mockRejectedValue(new WebAssembly.RuntimeError('unreachable'));
    const results = await Promise.allSettled([
      pdf.renderThumbnail(1, 10),
      pdf.renderThumbnail(1, 20),
    ]);
    expect(results).toMatchObject(Array(2).fill({ reason: { code: 'PAGE_FAILED' } }));
    expect(handleRender).toHaveBeenCalledTimes(2);
    handleRender.mockReset();
    expect(await pdf.renderThumbnail(2, 10)).toMatchObject(IMAGE);
  });

  it('returns empty text only for the page that crashes', async () => {
    const { pdf, handleText } = await startEngine(
      await createPdf({ pages: [{}, { widthPt: 300 }, {}] }),
    );
    handleText.mockImplementation((pageWidthPt) => {
      if (pageWidthPt === 300) throw new WebAssembly.RuntimeError('unreachable');
    });
    expect(await readPageTexts(pdf, 0, 3)).toEqual(['Page 1', null, 'Page 3']);
  });

  it('rejects with AbortError after close', async () => {
    const { pdf } = await startEngine();
    pdf.close();
    await expect(pdf.getLinks(0)).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects with ENGINE_FAILED when the page never responds', async () => {
    const fileSystem = new MemoryFileSystem([[SOURCE.path, await createPdf({ pages: 1 })]]);
    vi.useFakeTimers();
    const results = Promise.allSettled([new PdfEngineClient(fileSystem).openDocument(SOURCE)]);
    await vi.advanceTimersByTimeAsync(120_000);
    expect(await results).toMatchObject([{ reason: { code: 'ENGINE_FAILED' } }]);
  });
});

describe('writing', () => {
  it('returns a large output in chunks, then reads again', async () => {
    const { client, pdf } = await startEngine(await createNoisePdf(33));
    const onProgress = vi.fn();
    await client.writePdf(EXTRACT_JOB, 'output.pdf', { onProgress });
    const output = await client.openDocument({ path: 'output.pdf', password: null });
    expect(await output.renderThumbnail(0, 50)).toEqual(await pdf.renderThumbnail(2, 50));
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('keeps a prepared worker until the idle timeout after its first job', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const fileSystem = new MemoryFileSystem([[SOURCE.path, await createPdf({ pages: 3 })]]);
    const handleWorkerStart = vi.fn((environment) => environment);
    const client = createNodeEngine(fileSystem, handleWorkerStart);
    await client.callService('writing', 'warmUp', null);
    handleWorkerStart.mockClear();
    for (const expectedStartCount of [0, 1]) {
      await vi.advanceTimersByTimeAsync(60_000);
      await client.writePdf(EXTRACT_JOB, 'output.pdf');
      expect(handleWorkerStart).toHaveBeenCalledTimes(expectedStartCount);
    }
  });

  it('rejects inputs past MAX_IMPORT_SIZE_BYTES', async () => {
    const { client, fileSystem } = await startEngine();
    fileSystem.getFileSize = async () => MAX_IMPORT_SIZE_BYTES + 1;
    await expect(client.writePdf(EXTRACT_JOB, 'output.pdf')).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
  });

  it.each(['AbortError', 'RangeError'])('deletes the partial output after %s', async (name) => {
    const { client, fileSystem } = await startEngine();
    const controller = new AbortController();
    const openWriter = fileSystem.openWriter.bind(fileSystem);
    fileSystem.openWriter = async (path) => ({
      ...(await openWriter(path)),
      appendBase64: async () => {
        if (name === 'RangeError') throw new RangeError('ENOSPC');
        controller.abort();
      },
    });
    await expect(
      client.writePdf(EXTRACT_JOB, 'output.pdf', { signal: controller.signal }),
    ).rejects.toMatchObject({ name });
    await flushMessages();
    expect([...fileSystem.files.keys()]).toEqual([SOURCE.path]);
  });

  it.each([
    ['a missing page', { pages: 1 }, null],
    ['lost content', { pages: [{}, { lines: [] }] }, null],
    ['changed content', { pages: [{}, { lines: ['Different text'] }] }, null],
    ['lost encryption', { pages: 2 }, 'secret'],
    ['another password', { pages: 2, password: 'other' }, 'secret'],
  ])('fails verification for %s', async (_name, options, password) => {
    const files = { [SOURCE.path]: await createPdf({ pages: 2 }) };
    const output = {
      bytes: await createPdf(options),
      prefix: null,
      expected: { pageCount: 2, password },
    };
    await expect(verifyWithPdfium(DECRYPT_JOB, output, files)).rejects.toMatchObject({
      code: 'VERIFICATION_FAILED',
    });
  });

  it('fails verification of an incremental save that swaps two pages', async () => {
    const files = { [SOURCE.path]: await createNoisePdf(5) };
    const createJob = (pageIndexes: number[]) => ({
      ...EXTRACT_JOB,
      pages: buildSourcePages(pageIndexes),
    });
    const output = await runVerifiedJob(createJob([0, 2, 1, 3, 4]), files);
    expect(output.prefix).not.toBeNull();
    await expect(verifyWithPdfium(createJob([0, 1, 2, 3, 4]), output, files)).rejects.toMatchObject(
      { code: 'VERIFICATION_FAILED' },
    );
  });
});
