/** Runs the engine page from `file:`. bundles.test.ts checks that phones get these same bytes. */
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createCanvas } from '@napi-rs/canvas';
import { unzipSync } from 'fflate';
import { autorun } from 'mobx';
import { encodeQR } from 'qr';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ENGINE_OUTPUT_DIRECTORY } from '../../scripts/buildEngine';
import { getInkPaint } from '../../src/domain/drawing/drawCommands';
import { createZipCodec } from '../../src/engine/createZipCodec';
import { OutputFile } from '../../src/engine/OutputFile';
import { PdfEngineClient } from '../../src/engine/PdfEngineClient';
import { createVersionReaders } from '../../src/documents/revisions/createVersionReaders';
import { evaluateForm } from '../../src/engine/rpc/formScriptMethods';
import { getEngineFiles, startChromiumHost, startWebKitHost } from '../enginePage/browserHosts';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { ADTS_FRAME_DURATION_MS, createAdtsRecording } from '../fixtures/adts';
import { buildStrokeFromCoordinates } from '../fixtures/ink';
import { createContentPdf, createLigatureFont, showText } from '../fixtures/contentPdf';
import { createJapanesePdf, createPdf } from '../fixtures/pdf';
import { createNoisePdf } from '../fixtures/pdfScan';
import { createPhotoPdf, drawPhoto } from '../fixtures/photoPdf';
import { createScannedPdf } from '../fixtures/scannedPdf';
import { createScriptedFormPdf, EXPENSE_FIELDS } from '../fixtures/scriptedFormPdf';
import { writeText } from '../fixtures/handwriting';
import { getPixel } from '../support/bitmap';
import { encodeStroke } from '../support/handwriting';
import { decodeImage, findInkBounds } from '../support/nodeEngine';
import { buildSourcePages } from '../support/pagePlanJobs';
import { PHOTO_CORNERS } from '../../src/domain/scan/scanSettings';
import { writeFile } from '../../src/storage/fileContent';
import { readHeicPhoto } from '../fixtures/photos';
import { drawSheet, measureCornerError, photographSheet } from '../support/sheetPhotos';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { readPageTexts } from '../support/pageTexts';

const directory = fs.mkdtempSync(path.join(tmpdir(), 'engine page é-'));
const pageHtml = fs.readFileSync(path.join(ENGINE_OUTPUT_DIRECTORY, 'engine.html'), 'utf8');
const fontUrls = Object.fromEntries(
  ['jp.otf', 'latin.ttf', 'thai.ttf'].map((fileName) => [
    path.parse(fileName).name,
    pathToFileURL(path.join(ENGINE_OUTPUT_DIRECTORY, `fallback_${fileName}`)).href,
  ]),
);
const SOURCE = { path: 'input.pdf', password: null };
let fileCount = 0;

function writeTemporaryFile(extension: string, content: string | Uint8Array) {
  const filePath = path.join(directory, `${fileCount++}.${extension}`);
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe.each([
  ['Chromium', startChromiumHost],
  ['WebKitGTK', startWebKitHost],
])('the engine page in %s', (hostName, startHost) => {
  async function startEngine(html: string, assetUrls: Record<string, string> = {}) {
    const fileSystem = new MemoryFileSystem();
    fileSystem.getFileUrl = async (filePath) =>
      writeTemporaryFile('pdf', fileSystem.readFile(filePath));
    fileSystem.importFile = async (url, filePath) =>
      void fileSystem.files.set(filePath, fs.readFileSync(new URL(url)));
    const client = new PdfEngineClient(fileSystem);
    const pageUrl = writeTemporaryFile('html', html);
    const locateAsset = async (name: string) =>
      assetUrls[name] ?? getEngineFiles().locateAsset(name);
    const hosts: ReturnType<typeof startHost>[] = [];
    const stopMounting = autorun(() => {
      hosts.push(startHost({ pageUrl, fontUrls, locateAsset }, client.channel.hostProps));
    });
    await client.probeHost();
    const stopHost = async () => {
      stopMounting();
      for (const stop of await Promise.all(hosts)) await stop();
    };
    const openBytes = (bytes: Uint8Array, password: string | null = null) => {
      fileSystem.files.set(SOURCE.path, bytes);
      return client.openDocument({ ...SOURCE, password });
    };
    return { fileSystem, client, openBytes, stopHost };
  }

  /** Opens a URL of a local server in the page, and returns the server's request count. */
  async function countNetworkRequests(html: string) {
    let requestCount = 0;
    const server = createServer((_request, response) => response.end(String(++requestCount)));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { fileSystem, openBytes, stopHost } = await startEngine(html);
    onTestFinished(() => stopHost().finally(() => server.close()));
    fileSystem.getFileUrl = async () =>
      `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    await expect(openBytes(await createPdf({ pages: 1 }))).rejects.toMatchObject({
      code: 'ENGINE_FAILED',
    });
    return requestCount;
  }

  async function expectRecognition(openBytes: typeof engine.openBytes) {
    const pdf = await openBytes(await createScannedPdf([{ lines: ['Quarterly report'] }]));
    const { lines } = await pdf.recognisePage({ pageIndex: 0, defaultLanguage: 'eng' });
    expect(lines).toMatchObject([{ text: 'Quarterly report' }]);
  }

  let engine: Awaited<ReturnType<typeof startEngine>>;
  beforeAll(async () => {
    engine = await startEngine(pageHtml);
    return engine.stopHost;
  }, 60_000);

  it('renders a tile and reads text', async () => {
    const filledRects = [{ x: 20, y: 10, width: 30, height: 40 }];
    const pdf = await engine.openBytes(await createPdf({ pages: [{ filledRects }] }));
    const pixelRect = { x: 0, y: 0, width: 128, height: 128 };
    const tile = await pdf.renderTile({ pageIndex: 0, pixelsPerPoint: 2, pixelRect });
    expect(findInkBounds(decodeImage(tile))).toEqual({ x: 40, y: 20, width: 60, height: 80 });
    expect(await readPageTexts(pdf, 0, 1)).toEqual(['Page 1']);
  });

  it('decodes text with pdf.js', async () => {
    const options = { createFont: createLigatureFont };
    const pdf = await engine.openBytes(await createContentPdf(showText('pro\\036t'), options));
    expect(await pdf.extractPageTexts(0, 1)).toMatchObject([{ source: 'pdfjs', text: 'profit' }]);
  });

  it('recognises a scan with the assets beside the page', async () => {
    await expectRecognition(engine.openBytes);
  }, 60_000);

  it('recognises handwriting with the assets beside the page', async () => {
    const strokes = writeText('ocean', { x: 50, y: 50 }).map(encodeStroke);
    const line = await engine.client.callService('handwriting', 'recogniseLine', {
      strokes,
      rotation: 0,
    });
    expect(line.words).toMatchObject([{ text: 'ocean' }]);
  }, 60_000);

  it('scans a photo with OpenCV and the image codecs of the page', async () => {
    const { client, fileSystem } = engine;
    const photo = photographSheet(drawSheet(), { seed: 1 });
    for (const [path, bytes] of [
      ['photo.jpg', photo.jpeg],
      ['photo.heic', readHeicPhoto()],
    ] as const)
      await writeFile(fileSystem, path, async (writeChunk) => writeChunk(bytes));
    await client.serveFiles(async (callbacks) => {
      const { corners } = await client.callService('scan', 'detectSheet', 'photo.jpg', {
        callbacks,
      });
      expect(measureCornerError(photo.corners, corners)).toBeLessThan(0.01);
      const request = { path: 'photo.heic', corners: PHOTO_CORNERS, filter: 'color' } as const;
      expect(await client.callService('scan', 'scanPage', request, { callbacks })).toMatchObject({
        sizePx: { width: 192, height: 256 },
      });
    });
  }, 60_000);

  it('loads a fallback font', async () => {
    const pdf = await engine.openBytes(await createJapanesePdf('日本語'));
    expect(await readPageTexts(pdf, 0, 1)).toEqual(['日本語']);
    expect(findInkBounds(decodeImage(await pdf.renderThumbnail(0, 400)))).not.toBeNull();
  });

  it('reads a file that is too large to preload, and reopens it', async () => {
    const pdf = await engine.openBytes(await createNoisePdf(20));
    const images = await Promise.all(
      Array.from({ length: 21 }, (_, index) => pdf.renderThumbnail(index % 20, 100)),
    );
    expect(images[0].mimeType).toBe('image/jpeg');
    expect(new Set(images.map(({ base64 }) => base64)).size).toBe(20);
    expect(images[20]).toEqual(images[0]);
  });

  it('writes a file', async () => {
    const password = 'pässword';
    const { source } = await engine.openBytes(await createPdf({ pages: 2, password }), password);
    await engine.client.writePdf({ type: 'decrypted', source }, 'output.pdf');
    const pages = await readPdfPages(engine.fileSystem.readFile('output.pdf'));
    expect(pages.map(({ text }) => text)).toEqual(['Page 1', 'Page 2']);
  });

  it('reduces the JPEG and lossless images of a file', async () => {
    const canvas = drawPhoto(1800, 1200, 1);
    const original = await createPhotoPdf([
      { format: 'jpeg', canvas },
      { format: 'png', canvas },
    ]);
    const { source } = await engine.openBytes(original);
    const job = { type: 'copy', parts: [{ source, title: '' }], maxSizeBytes: 1e7 } as const;
    await engine.client.writePdf(job, 'reduced.pdf');
    const reduced = engine.fileSystem.readFile('reduced.pdf');
    expect(
      Buffer.from(reduced)
        .toString('latin1')
        .match(/\/Width ?900\b/g),
    ).toHaveLength(2);
    expect((await readPdfPages(reduced)).map(({ text }) => text)).toEqual(['Page 1', 'Page 2']);
  });

  it('remuxes a recording', async () => {
    const { client, fileSystem } = engine;
    fileSystem.files.set('clip.aac', createAdtsRecording(600 * ADTS_FRAME_DURATION_MS));
    const output = new OutputFile(fileSystem, 'clip.m4a');
    const result = await client.serveFiles((fileCallbacks) =>
      client.callService('audio', 'remuxRecording', 'clip.aac', {
        callbacks: { ...fileCallbacks, ...output.callbacks },
      }),
    );
    expect(result).toEqual({
      durationMs: Math.round(600 * ADTS_FRAME_DURATION_MS),
      sizeBytes: fileSystem.readFile('clip.m4a').length,
    });
  });

  it('decodes a QR code', async () => {
    const modules = encodeQR('recovery key', 'raw', { scale: 6, border: 4 });
    const canvas = createCanvas(modules.length, modules.length);
    const context = canvas.getContext('2d');
    modules.forEach((row, y) =>
      row.forEach((isDark, x) => {
        context.fillStyle = isDark ? 'black' : 'white';
        context.fillRect(x, y, 1, 1);
      }),
    );
    const base64 = canvas.toBuffer('image/jpeg').toString('base64');
    const image = { mimeType: 'image/jpeg', base64 } as const;
    expect(await engine.client.callService('qrCode', 'decodeQrCode', image)).toBe('recovery key');
  });

  it('edits a large file, which it reads in parts where ranges are ignored', async () => {
    const pdf = await engine.openBytes(await createNoisePdf(33));
    const job = {
      type: 'pagePlan',
      sources: [pdf.source],
      pages: buildSourcePages([32, 7]),
    } as const;
    await engine.client.writePdf(job, 'edited.pdf');
    await engine.client.verifyAllPages(job, 'edited.pdf');
    const output = await engine.client.openDocument({ path: 'edited.pdf', password: null });
    expect(await output.renderThumbnail(0, 100)).toEqual(await pdf.renderThumbnail(32, 100));
    const partPaths = await engine.fileSystem.listFiles('engine-cache/parts');
    expect(partPaths.length > 0).toBe(hostName === 'WebKitGTK');
  });

  it('receives files, fonts and assets over the bridge if its workers cannot read them', async () => {
    const { openBytes, stopHost } = await startEngine(
      pageHtml.replace("connect-src 'self' blob: file:", 'connect-src blob:'),
    );
    onTestFinished(stopHost);
    await expectRecognition(openBytes);
    const pdf = await openBytes(await createJapanesePdf('日本語'));
    expect(findInkBounds(decodeImage(await pdf.renderThumbnail(0, 400)))).not.toBeNull();
  }, 120_000);

  it('fails with WEBASSEMBLY_DISABLED without WebAssembly, as in Lockdown Mode', async () => {
    const { openBytes, stopHost } = await startEngine(
      pageHtml.replace(/<meta http-equiv.*/, '<script>delete window.WebAssembly</script>'),
    );
    onTestFinished(stopHost);
    await expect(openBytes(await createPdf({ pages: 1 }))).rejects.toMatchObject({
      code: 'WEBASSEMBLY_DISABLED',
    });
  });

  it('shapes Thai text, and breaks it between words', async () => {
    const layOutText = (text: string) =>
      engine.client.callService('layout', 'layoutTextBox', { text, maxWidthEm: 3.8 });
    expect(await layOutText('ภาษาไทย')).toEqual(await layOutText('ภาษา\nไทย'));
  });

  it('runs the scripts of a form', async () => {
    const { source } = await engine.openBytes(await createScriptedFormPdf(EXPENSE_FIELDS));
    const results = await evaluateForm(
      await engine.client.readFormFields(source),
      ['120', '80', null],
      (request) => engine.client.callService('formScript', 'runScripts', request),
    );
    expect(results[2].formattedValue).toBe('$200.00');
  });

  it('matches the pages of two versions, also one without text', async () => {
    const pages = [{ lines: ['Every cell has a membrane'] }, { lines: [] }];
    const openVersion = async (path: string, versionPages: typeof pages) => {
      engine.fileSystem.files.set(path, await createPdf({ pages: versionPages }));
      return { pdf: await engine.client.openDocument({ path, password: null }) };
    };
    const files = {
      old: await openVersion('old.pdf', pages),
      new: await openVersion('new.pdf', pages.toReversed()),
    };
    const request = {
      pages: ['text', 'blank'].map((id, pdfPageIndex) => ({
        id,
        pdfPageIndex,
        paperStyle: null,
        geometry: null,
      })),
      itemPageIds: [],
      bookmarks: [],
      canStoreQuotes: true,
    };
    const callbacks = {
      ...createVersionReaders(files, new AbortController().signal, () => undefined),
      readPageItems: async () => [],
      replacePageItems: async () => undefined,
    };
    const parameters = { request, pageCounts: { old: 2, new: 2 } };
    const plan = await engine.client.callService('revision', 'planUpdate', parameters, {
      callbacks,
    });
    expect(plan.pages.map(({ id }) => id)).toEqual(['blank', 'text']);
  });

  it('writes a zip, and extracts its encrypted entry only with the password', async () => {
    const content = Buffer.alloc(3000, 'stroke');
    const files: Record<string, Buffer> = { input: content };
    let outputPath = '';
    const access = {
      readBase64: async ({ path, offset, sizeBytes }) =>
        files[path].toString('base64', offset, offset + sizeBytes),
      async startFile(filePath: string) {
        outputPath = filePath;
        files[outputPath] = Buffer.alloc(0);
      },
      async appendBase64(base64: string) {
        files[outputPath] = Buffer.concat([files[outputPath], Buffer.from(base64, 'base64')]);
      },
    };
    const codec = createZipCodec(engine.client);
    const source = { path: 'input', offset: 0, sizeBytes: content.length };
    const inputs = [
      { name: 'plain', source, isCompressed: true },
      { name: 'encrypted', source, isCompressed: true, password: 'secret' },
    ];
    await codec.writeZip({ path: 'zip', inputs }, access);
    const { plain } = unzipSync(files.zip, { filter: ({ name }) => name === 'plain' });
    expect(Buffer.from(plain)).toEqual(content);

    const zip = { path: 'zip', offset: 0, sizeBytes: files.zip.length };
    const targets = [{ name: 'encrypted', path: 'output' }];
    expect(await codec.extractEntries({ zip, targets, password: 'wrong' }, access)).toEqual([null]);
    await codec.extractEntries({ zip, targets, password: 'secret' }, access);
    expect(files.output).toEqual(content);
  });

  it('renders an ink tile', async () => {
    const stroke = buildStrokeFromCoordinates('page', '20,30 60,30', {
      color: '#ff0000',
      widthPt: 9.6,
    });
    const bitmap = decodeImage(
      await engine.client.callService('ink', 'renderInkTile', {
        pixelsPerPoint: 2,
        pixelRect: { x: 10, y: 10, width: 128, height: 128 },
        backgroundColor: 'white',
        runs: [{ ...stroke, paint: getInkPaint(stroke), encodedPaths: [stroke.encodedPoints] }],
      }),
    );
    expect(findInkBounds(bitmap)).toEqual({ x: 20, y: 40, width: 100, height: 20 });
    expect(getPixel(bitmap, { x: 70, y: 50 })).toEqual([255, 0, 0]);
  });

  it('exports a dense page through its ink workers', async () => {
    const items = Array.from({ length: 300 }, (_, y) =>
      buildStrokeFromCoordinates('page', `20,${y} 60,${y}`, { color: '#ff0000', widthPt: 4 }),
    );
    const geometry = { widthPt: 100, heightPt: 300, rotation: 0 } as const;
    const pages = [{ geometry, paperStyle: 'blank', items } as const];
    await engine.client.writePdf(
      { type: 'notebook', title: '', pages, imagePathsByFileId: {} },
      'ink.pdf',
    );
    const bitmap = await renderWithPdfJs(engine.fileSystem.readFile('ink.pdf'));
    expect(getPixel(bitmap, { x: 40, y: 290 })).toEqual([255, 0, 0]);
  });

  it('makes no network request, unless its policy is removed', async () => {
    expect(await countNetworkRequests(pageHtml)).toBe(0);
    expect(await countNetworkRequests(pageHtml.replace(/<meta http-equiv.*/, ''))).toBeGreaterThan(
      0,
    );
  });

  it('fails with ENGINE_FAILED when the WebAssembly binary is corrupt', async () => {
    const { openBytes, stopHost } = await startEngine(pageHtml, {
      pdfium: writeTemporaryFile('bin', 'corrupt'),
    });
    onTestFinished(stopHost);
    await expect(openBytes(await createPdf({ pages: 1 }))).rejects.toMatchObject({
      code: 'ENGINE_FAILED',
    });
  });
});
