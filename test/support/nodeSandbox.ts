import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { INLINE_WASM_PLUGIN } from '../../scripts/inlineWasm';
import type { SandboxFactory } from '../../src/engine/workers/formScript/FormSandbox';

let bundle: Promise<string> | undefined;

/** Runs pdf.js's sandbox as the engine build bundles it, in a context that has its own `window`. */
export const createNodeSandbox: SandboxFactory = async (window) => {
  bundle ??= build({
    entryPoints: ['pdfjs-dist/build/pdf.sandbox.mjs'],
    bundle: true,
    write: false,
    define: { 'import.meta.url': '""' },
    plugins: [INLINE_WASM_PLUGIN],
  }).then(({ outputFiles }) => outputFiles[0].text);
  const globals = { window, console, fetch, URL, TextDecoder, WebAssembly, Map };
  return runInNewContext(`${await bundle}; pdfjsSandbox.QuickJSSandbox()`, globals);
};
