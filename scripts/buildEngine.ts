import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { getScriptName, PDFIUM_ASSET_NAME } from '../src/engine/rpc/assets';
import { WORKER_NAMES } from '../src/engine/rpc/services';
import { ASSET_NAMES, createAsset, FALLBACK_FONT_PATHS, PDFIUM_WASM_PATH } from './engineInputs';
import { ROOT_DIRECTORY } from './expoCli';
import { INLINE_WASM_PLUGIN } from './inlineWasm';
import { OPEN_CV_PLUGIN } from './splitOpenCv';

export const ENGINE_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/generated');

async function bundleScript(entryName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, `src/engine/workers/entries/${entryName}.entry.ts`)],
    bundle: true,
    minify: true,
    write: false,
    // harfbuzzjs has a top-level `await`, which `iife` rejects although its import is dynamic.
    format: 'esm',
    banner: { js: '(() => { "use strict";' },
    footer: { js: '})();' },
    // harfbuzzjs and Tesseract import these Node modules only under Node.
    external: ['module', 'fs', 'path', 'crypto'],
    plugins: [INLINE_WASM_PLUGIN, OPEN_CV_PLUGIN],
    target: ['safari16.4', 'chrome111'],
    define: { 'import.meta.url': 'location.href' },
  });
  return outputFiles[0].text;
}

async function createEnginePage(): Promise<string> {
  const pageScript = await bundleScript('page');
  const scriptHash = createHash('sha256').update(pageScript).digest('base64');
  // Workers inherit the policy. 'self' serves the assets in the browser; on a phone it is `file:`.
  // `data:` serves the WebAssembly that is inlined in a worker.
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "connect-src 'self' blob: file: data:",
  ].join('; ');
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<title>PDF engine</title>',
    `<script>${pageScript}</script>`,
  ].join('\n');
}

/** Leaves an identical file untouched, so that Metro does not reload the app. */
async function writeAsset(fileName: string, content: Uint8Array): Promise<void> {
  const filePath = path.join(ENGINE_OUTPUT_DIRECTORY, fileName);
  if (existsSync(filePath) && (await readFile(filePath)).equals(content)) return;
  await writeFile(filePath, content);
}

/** Writes the engine page, its fallback fonts and its workers' assets to `ENGINE_OUTPUT_DIRECTORY`. */
export async function buildEngine(): Promise<void> {
  await mkdir(ENGINE_OUTPUT_DIRECTORY, { recursive: true });
  await writeAsset('engine.html', Buffer.from(await createEnginePage()));
  for (const [script, fontPath] of Object.entries(FALLBACK_FONT_PATHS)) {
    await writeAsset(`fallback_${script}${path.extname(fontPath)}`, await readFile(fontPath));
  }
  await writeAsset(`${PDFIUM_ASSET_NAME}.bin`, await readFile(PDFIUM_WASM_PATH));
  await Promise.all(
    WORKER_NAMES.map(getScriptName).map(async (name) =>
      writeAsset(`${name}.bin`, Buffer.from(await bundleScript(name))),
    ),
  );
  for (const name of ASSET_NAMES) await writeAsset(`${name}.bin`, createAsset(name));
}
