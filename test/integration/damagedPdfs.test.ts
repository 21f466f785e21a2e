import { PDFDocument } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { MAX_DECODED_STREAM_SIZE_BYTES } from '../../src/domain/limits';
import { readAllBytes } from '../../src/engine/workers/bytes/LazyBytes';
import { CosStream, createDict } from '../../src/engine/workers/writer/objects/model';
import { decodeStream } from '../../src/engine/workers/writer/objects/streamFilters';
import { runWriteJob } from '../../src/engine/workers/writing/runWriteJob';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { encryptPdf } from '../fixtures/pdf';
import {
  createTwoPagePdf,
  formatCompressedStream,
  formatStream,
  encodeLatin1,
  decodeLatin1,
} from '../fixtures/pdfSyntax';
import { buildAnnotation } from '../fixtures/sampleLibrary';
import {
  createNodeEngine,
  createPdfium,
  createWriteContext,
  openPdfBytes,
  runVerifiedJob,
} from '../support/nodeEngine';
import { buildSourcePages, writePages } from '../support/pagePlanJobs';
import { readPdfPages } from '../support/pdfReader';

const SOURCE = { path: 'files/input.pdf', password: null };
const TOO_LARGE = { code: 'STREAM_TOO_LARGE' };
const tableFile = decodeLatin1(createTwoPagePdf());
const objectStreamFile = decodeLatin1(await (await PDFDocument.load(createTwoPagePdf())).save());

const truncateAtMarker = (file: string, marker: string) => file.slice(0, file.lastIndexOf(marker));

async function readTexts(bytes: Uint8Array, password?: string) {
  return (await readPdfPages(bytes, password)).map(({ text }) => text);
}

async function exportWithNote(bytes: Uint8Array, pageIndex: number) {
  const items = [buildAnnotation('page', { type: 'sticky', noteText: 'Note' })];
  const pages = [{ pageIndex, items, insertedPages: [] }];
  const output = await runVerifiedJob(
    { type: 'annotated', source: SOURCE, mode: 'notes', pages, imagePathsByFileId: {} },
    { [SOURCE.path]: bytes },
  );
  return readPdfPages(output.bytes);
}

it.each([
  ['a truncated trailer', `${truncateAtMarker(tableFile, '>>')}/ID[<0123`],
  ['a truncated /Root', truncateAtMarker(tableFile, ' 0 R>>')],
  ['no cross-reference table', truncateAtMarker(tableFile, '\nxref')],
  ['a truncated cross-reference stream', truncateAtMarker(objectStreamFile, '/Root')],
  ['an overwritten header', tableFile.replace('%PDF-1.7', '%       ')],
  ['no header line', tableFile.replace('%PDF-1.7\n', '')],
  ['no header, and object streams', objectStreamFile.slice(objectStreamFile.search(/\d+ 0 obj/))],
  ['neither header nor trailer', truncateAtMarker(tableFile, 'trailer').replace('%PDF-1.7\n', '')],
])('reads, exports and reorders a file with %s', async (_name, file) => {
  const bytes = encodeLatin1(file);
  expect((await (await openPdfBytes(bytes)).getTextLayout(1)).text).toBe('Second');
  expect(await exportWithNote(bytes, 0)).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  expect(await readTexts(await writePages([bytes], buildSourcePages([1, 0])))).toEqual([
    'Second',
    'First',
  ]);
});

it.each([
  ['NOT_PDF', 'plain text', 'Minutes of the meeting'],
  ['NOT_PDF', 'text about PDF syntax', 'Write 1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj'],
  ['DAMAGED', 'a download that ends between objects', truncateAtMarker(tableFile, '6 0 obj')],
  ['DAMAGED', 'a download that ends in a stream', truncateAtMarker(tableFile, 'Second')],
])('rejects with %s for %s', async (code, _name, file) => {
  await expect(openPdfBytes(encodeLatin1(file))).rejects.toMatchObject({ code });
});

it.each([
  ['contains its own root', '/Kids[3 0 R 2 0 R 4 0 R]/Count 3'],
  ['has a cycle through an inner node', '/Kids[3 0 R 7 0 R]/Count 2'],
  ['has too high a /Count', '/Kids[3 0 R 4 0 R]/Count 3'],
  ['has too low a /Count', '/Kids[4 0 R 3 0 R]/Count 1'],
])('exports the pages that it shows if the page tree %s', async (_name, rootEntries) => {
  const extraObjects = ['<</Type/Pages/Parent 2 0 R/Kids[4 0 R 2 0 R]/Count 1>>'];
  const bytes = createTwoPagePdf({ rootEntries, extraObjects });
  const pdf = await openPdfBytes(bytes);
  const layouts = await Promise.allSettled(
    Array.from({ length: pdf.pageCount }, (_, index) => pdf.getTextLayout(index)),
  );
  const texts = layouts.map((result) => (result.status === 'fulfilled' ? result.value.text : ''));
  const pages = await exportWithNote(bytes, texts.indexOf('Second'));
  expect(pages.map(({ text }) => text)).toEqual(texts);
  expect(pages.find(({ annotations }) => annotations.length > 0)?.text).toBe('Second');
});

it('deletes a page of a file whose crypt filters are an indirect object', async () => {
  const file = decodeLatin1(await encryptPdf(createTwoPagePdf(), 'secret'));
  const [entry, filters] = /\/CF\s*(<<.*?>>\s*>>)/s.exec(file)!;
  const [, trailer, sectionOffset] = /trailer\s*<<(.*)>>\s*startxref\s*(\d+)/s.exec(file)!;
  const body = `${file.replace(entry, '/CF 99 0 R'.padEnd(entry.length))}\n99 0 obj${filters}endobj\n`;
  const update = `xref\n99 1\n${String(file.length + 1).padStart(10, '0')} 00000 n \ntrailer
    <<${trailer}/Size 100/Prev ${sectionOffset}>>\nstartxref\n${body.length}\n%%EOF`;
  const output = await writePages([encodeLatin1(body + update)], buildSourcePages([1]), ['secret']);
  expect(await readTexts(output, 'secret')).toEqual(['Second']);
});

it('repairs a large file without rewriting it in memory', async () => {
  const file = decodeLatin1(createTwoPagePdf({ extraObjects: [formatStream('x'.repeat(33e6))] }));
  const damagedFile = file
    .replace('\n1 0 obj', '\n\n\n\n\n1 0 obj')
    .replace('/Length 3', '/Length 1');
  const context = createWriteContext({ [SOURCE.path]: encodeLatin1(damagedFile) });
  const rewriteWithPdfium = vi.spyOn(context, 'rewriteWithPdfium');
  const pages = buildSourcePages([1, 0]);
  const { bytes } = await runWriteJob({ type: 'pagePlan', sources: [SOURCE], pages }, context);
  expect(await readTexts(readAllBytes(bytes))).toEqual(['Second', 'First']);
  expect(rewriteWithPdfium).not.toHaveBeenCalled();
});

describe('MAX_DECODED_STREAM_SIZE_BYTES', () => {
  const bytes = createTwoPagePdf({ firstContent: formatCompressedStream(3000) });

  /** Each worker gets its own PDFium, because the limit leaves an instance unusable. */
  function startEngine(fileSystem: MemoryFileSystem) {
    const instances: Awaited<ReturnType<typeof createPdfium>>[] = [];
    const client = createNodeEngine(fileSystem, async (environment) => {
      const pdfium = await createPdfium();
      instances.push(pdfium);
      return { ...environment, pdfium };
    });
    const countLargeHeaps = () =>
      instances.filter(({ runtime }) => runtime.HEAPU8.length > 1e8).length;
    return { client, countLargeHeaps };
  }

  it('caches the failure of an oversized page, also across a restart, and reads the other pages', async () => {
    const fileSystem = new MemoryFileSystem([[SOURCE.path, bytes]]);
    // The first failure is confirmed on a new worker.
    for (const expectedCount of [2, 0]) {
      const { client, countLargeHeaps } = startEngine(fileSystem);
      const pdf = await client.openDocument(SOURCE);
      expect(
        await Promise.allSettled([pdf.renderThumbnail(0, 10), pdf.getTextLayout(0)]),
      ).toMatchObject(Array(2).fill({ reason: TOO_LARGE }));
      expect((await pdf.getTextLayout(1)).text).toBe('Second');
      expect(countLargeHeaps()).toBe(expectedCount);
    }
  });

  it('reads a page whose stream is at the limit', async () => {
    const firstContent = formatCompressedStream(MAX_DECODED_STREAM_SIZE_BYTES / 1e6);
    const { client } = startEngine(
      new MemoryFileSystem([[SOURCE.path, createTwoPagePdf({ firstContent })]]),
    );
    expect((await (await client.openDocument(SOURCE)).getTextLayout(0)).text).toBe('');
  });

  it('rejects a merge, and leaves no output', async () => {
    const other = { path: 'other.pdf', password: null };
    const fileSystem = new MemoryFileSystem([
      [SOURCE.path, bytes],
      [other.path, createTwoPagePdf()],
    ]);
    const pages = [...buildSourcePages([0, 1]), ...buildSourcePages([0, 1], 1)];
    const job = { type: 'pagePlan', sources: [SOURCE, other], pages } as const;
    await expect(startEngine(fileSystem).client.writePdf(job, 'output.pdf')).rejects.toMatchObject(
      TOO_LARGE,
    );
    expect(fileSystem.files.has('output.pdf')).toBe(false);
  });

  /** Each code names the newest table entry, and then the longest one. */
  function createLzwRun(codeCount: number) {
    const codes = Array.from({ length: codeCount }, (_, index) => Math.min(258 + index, 4095));
    const bits = codes.map((code) =>
      code.toString(2).padStart(Math.min((code + 1).toString(2).length, 12), '0'),
    );
    return Uint8Array.from(`000100000${bits.join('')}`.match(/.{8}/g)!, (byte) =>
      parseInt(byte, 2),
    );
  }

  it.each([
    [
      '/FlateDecode',
      () => encodeLatin1(/stream\n(.*)\nendstream/s.exec(formatCompressedStream(201))![1]),
    ],
    ['/RunLengthDecode', () => new Uint8Array(MAX_DECODED_STREAM_SIZE_BYTES / 64 + 2).fill(129)],
    ['/LZWDecode', () => createLzwRun(60_000)],
  ])('rejects to decode a larger %s stream for a write', (filter, createData) => {
    expect(() => decodeStream(new CosStream(createDict({ Filter: filter }), createData))).toThrow(
      expect.objectContaining(TOO_LARGE),
    );
  });
});
