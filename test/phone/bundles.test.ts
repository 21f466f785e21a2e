import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { ENGINE_OUTPUT_DIRECTORY } from '../../scripts/buildEngine';
import { listAssetNames, PDFIUM_ASSET_NAME } from '../../src/engine/rpc/assets';
import { WORKER_NAMES } from '../../src/engine/rpc/services';
import { exportPhoneApps } from '../../scripts/expoCli';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'phone-export-'));
const readOutput = (filePath: string) => readFileSync(path.join(outputDirectory, filePath));

beforeAll(async () => {
  await exportPhoneApps(outputDirectory);
  return () => rmSync(outputDirectory, { recursive: true });
}, 900_000);

describe.each(['ios', 'android'])('the %s export', (platform) => {
  const readMetadata = () => JSON.parse(String(readOutput('metadata.json'))).fileMetadata[platform];

  it('is Hermes bytecode', () => {
    expect(readOutput(readMetadata().bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  it('contains no tooling and no code that belongs in the engine page', () => {
    const { sources } = JSON.parse(String(readOutput(`${readMetadata().bundle}.map`)));
    expect(sources).toContain('/src/registerApp.tsx');
    const forbiddenPattern =
      /^\/(dev|test|bench|scripts|src\/engine\/workers|node_modules\/(@libpdf|@embedpdf|@zip\.js|canvaskit-wasm|harfbuzzjs|mediabunny|pdfjs-dist))\//;
    expect(sources.filter((source) => forbiddenPattern.test(source))).toEqual([]);
  });

  it('has the current engine page as an asset', () => {
    const expected = readFileSync(path.join(ENGINE_OUTPUT_DIRECTORY, 'engine.html'));
    const pages = readMetadata().assets.filter((asset) => asset.ext === 'html');
    expect(pages.map((asset) => readOutput(asset.path).equals(expected))).toEqual([true]);
  });

  it.each([PDFIUM_ASSET_NAME, ...WORKER_NAMES.flatMap(listAssetNames)])(
    'has the engine asset %s',
    (name) => {
      const expected = readFileSync(path.join(ENGINE_OUTPUT_DIRECTORY, `${name}.bin`));
      const assets = readMetadata().assets.filter((asset) => asset.ext === 'bin');
      expect(assets.some((asset) => readOutput(asset.path).equals(expected))).toBe(true);
    },
  );
});
