/** Runs Poppler and qpdf. Only corpus tests may use this: `npm test` needs neither program. */
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import type { Bitmap, RenderOptions } from './bitmap';

const MAX_OUTPUT_BYTES = 256_000_000;

export function getPasswordFlags(password?: string | null): string[] {
  return password ? ['-upw', password] : [];
}

function runWithTemporaryPdf<Result>(
  bytes: Uint8Array,
  operation: (filePath: string) => Result,
): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'pdf-tools-'));
  try {
    const filePath = path.join(directory, 'input.pdf');
    writeFileSync(filePath, bytes);
    return operation(filePath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Renders a page's crop box as displayed, with its annotations. Poppler ignores UserUnit. */
export function renderWithPoppler(bytes: Uint8Array, options: RenderOptions = {}): Bitmap {
  const { pageIndex = 0, pixelsPerPoint = 1, maxSidePx, password } = options;
  const flags = ['-q', '-png', '-singlefile', '-cropbox', ...getPasswordFlags(password)];
  flags.push('-f', `${pageIndex + 1}`, '-r', `${72 * pixelsPerPoint}`);
  if (maxSidePx) flags.push('-scale-to', `${maxSidePx}`);
  return runWithTemporaryPdf(bytes, (filePath) =>
    PNG.sync.read(execFileSync('pdftoppm', [...flags, filePath], { maxBuffer: MAX_OUTPUT_BYTES })),
  );
}

export function runPdftotext(bytes: Uint8Array, flags: readonly string[]): string {
  const output = runWithTemporaryPdf(bytes, (filePath) =>
    execFileSync('pdftotext', ['-q', ...flags, filePath, '-'], { maxBuffer: MAX_OUTPUT_BYTES }),
  );
  return String(output);
}

/** Returns `pdftotext`'s text of each page. */
export function extractWithPoppler(bytes: Uint8Array, flags: readonly string[] = []): string[] {
  return runPdftotext(bytes, flags).split('\f').slice(0, -1);
}

/** Returns the warnings and errors of `qpdf --check`, without the file's path. */
export function listQpdfProblems(bytes: Uint8Array, password?: string | null): string[] {
  return runWithTemporaryPdf(bytes, (filePath) => {
    const result = spawnSync('qpdf', ['--check', `--password=${password ?? ''}`, filePath], {
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    if (result.error) throw result.error;
    return result.stderr.replaceAll(filePath, '').split('\n').filter(Boolean);
  });
}

/** Returns `pdfsig`'s verdict on each digital signature, such as "Signature is Valid." */
export function listSignatureVerdicts(bytes: Uint8Array): string[] {
  return runWithTemporaryPdf(bytes, (filePath) => {
    const result = spawnSync('pdfsig', ['-nocert', filePath], { encoding: 'utf8' });
    if (result.error) throw result.error;
    return [...result.stdout.matchAll(/Signature Validation: (.*)/g)].map((match) => match[1]);
  });
}

/** Returns the first page's text in the order of its content stream. */
export function extractFirstPageWithPoppler(bytes: Uint8Array, password?: string | null): string {
  return runPdftotext(bytes, ['-raw', '-l', '1', ...getPasswordFlags(password)]);
}

/** Returns every image and mask that `pdfimages` finds on a page. */
export function extractImagesWithPoppler(bytes: Uint8Array, pageIndex: number): Bitmap[] {
  return runWithTemporaryPdf(bytes, (filePath) => {
    const pageNumber = `${pageIndex + 1}`;
    execFileSync('pdfimages', [
      '-q',
      '-png',
      '-f',
      pageNumber,
      '-l',
      pageNumber,
      filePath,
      filePath,
    ]);
    const directory = path.dirname(filePath);
    return readdirSync(directory)
      .filter((name) => name.endsWith('.png'))
      .map((name) => PNG.sync.read(readFileSync(path.join(directory, name))));
  });
}

/** Returns the decrypted file with every object, reachable or not, and every stream decompressed. */
export function decompressWithQpdf(bytes: Uint8Array, password?: string | null): Buffer {
  const flags = ['--qdf', '--object-streams=disable', '--preserve-unreferenced', '--decrypt'];
  flags.push(
    '--normalize-content=n',
    '--warning-exit-0',
    '--no-warn',
    `--password=${password ?? ''}`,
  );
  return runWithTemporaryPdf(bytes, (filePath) =>
    execFileSync('qpdf', [...flags, filePath, '-'], { maxBuffer: MAX_OUTPUT_BYTES }),
  );
}
