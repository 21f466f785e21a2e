import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'esbuild';

const WASM_URL = /new URL\("([\w-]+\.wasm)",import\.meta\.url\)/;
const QUICKJS_SPECIFIER = /`\$\{wasmUrl\}(quickjs-eval\.js)`/;

/** `pattern` captures the name of the file that the module at `modulePath` refers to. */
async function replaceReference(
  modulePath: string,
  pattern: RegExp,
  formatReference: (fileName: string) => string | Promise<string>,
): Promise<{ contents: string }> {
  const source = await readFile(modulePath, 'utf8');
  const fileName = pattern.exec(source)?.[1];
  if (!fileName) throw new Error(`${modulePath} has no match for ${String(pattern)}`);
  return { contents: source.replace(pattern, await formatReference(fileName)) };
}

/**
 * Bundles the files that HarfBuzz and pdf.js's sandbox load by relative URL at run time. A worker
 * of the engine page starts from a `blob:` URL, against which no relative URL resolves.
 */
export const INLINE_WASM_PLUGIN: Plugin = {
  name: 'inline-wasm',
  setup(build) {
    build.onLoad({ filter: /pdf\.sandbox\.mjs$/ }, (module) =>
      replaceReference(module.path, QUICKJS_SPECIFIER, (fileName) => `"../wasm/${fileName}"`),
    );
    build.onLoad({ filter: /(harfbuzz|quickjs-eval)\.js$/ }, (module) =>
      replaceReference(module.path, WASM_URL, async (fileName) => {
        const base64 = await readFile(path.join(module.path, '..', fileName), 'base64');
        return `new URL("data:application/wasm;base64,${base64}")`;
      }),
    );
  },
};
