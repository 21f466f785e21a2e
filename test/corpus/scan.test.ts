/** Scans generated photos of real pages. No constant of the scanner was chosen on these seeds. */
import { describe, expect, it } from 'vitest';
import type { ImagePage } from '../../src/engine/rpc/writeJob';
import { openPdfBytes, runVerifiedJob } from '../support/nodeEngine';
import { scanBytes } from '../support/nodeScan';
import { readAsset } from '../support/nodeServices';
import { listQpdfProblems } from '../support/pdfTools';
import {
  listEvaluationPages,
  measureRecall,
  readExpectedTexts,
  renderSourcePage,
} from '../support/recognitionRecall';
import { BACKGROUNDS, measureCornerError, photographSheet } from '../support/sheetPhotos';
import { getCorpusPath } from './manifest';

const PAGES = listEvaluationPages(getCorpusPath(''));
const PHOTO_COUNT = 20;

describe('scanning', { timeout: 600_000 }, () => {
  it('detects 90% of the sheets on each background, to 1% of the photo’s height', async () => {
    const sheets = await Promise.all(PAGES.map((page) => renderSourcePage(page, ['-r', '60'])));
    for (const [backgroundIndex, background] of BACKGROUNDS.entries()) {
      const errors: number[] = [];
      for (let index = 0; index < PHOTO_COUNT; index++) {
        const seed = 1000 * (backgroundIndex + 1) + index;
        const photo = photographSheet(sheets[index % sheets.length], {
          seed,
          background,
          heightPx: 768,
        });
        const { corners } = await scanBytes(photo.jpeg, readAsset).detectSheet();
        errors.push(measureCornerError(photo.corners, corners));
      }
      const foundCount = errors.filter((error) => error < 0.01).length;
      console.log(`${background}: ${foundCount} of ${PHOTO_COUNT} sheets found`);
      expect.soft(foundCount, background).toBeGreaterThanOrEqual(0.9 * PHOTO_COUNT);
    }
  });

  it('stores each page in about 200 KB, and keeps it legible', async () => {
    const filters = ['color', 'grey', 'bilevel'] as const;
    const [files, imagePages] = [{}, [] as ImagePage[]];
    for (const [seed, page] of PAGES.entries()) {
      const photo = photographSheet(await renderSourcePage(page, ['-r', '250']), {
        seed: 9000 + seed,
        heightPx: 4000,
      });
      const scanner = scanBytes(photo.jpeg, readAsset);
      const { corners } = await scanner.detectSheet();
      const sizesKb: number[] = [];
      for (const filter of filters) {
        const { base64, encoding, sizePx, sizePt } = await scanner.scanPage(corners!, filter);
        const [path, data] = [`${seed}-${filter}`, Buffer.from(base64, 'base64')];
        sizesKb.push(Math.round(data.length / 1000));
        if (filter !== filters[seed % filters.length]) continue;
        files[path] = data;
        imagePages.push({ path, encoding, sizePx, sizePt, rotation: 0 });
      }
      console.log(`page ${seed}: ${sizesKb.join(', ')} KB`);
      expect.soft(Math.max(...sizesKb)).toBeLessThanOrEqual(210);
    }
    const { bytes } = await runVerifiedJob({ type: 'images', pages: imagePages }, files);
    expect(listQpdfProblems(bytes)).toEqual([]);
    const pdf = await openPdfBytes(bytes);
    const texts: string[] = [];
    for (const pageIndex of PAGES.keys()) {
      const { lines } = await pdf.recognisePage({ pageIndex, defaultLanguage: 'eng' });
      texts.push(lines.map(({ text }) => text).join('\n'));
    }
    const recall = measureRecall(PAGES.map(readExpectedTexts), texts);
    console.log(recall);
    expect(recall.orderedRecall).toBeGreaterThanOrEqual(0.95);
  });
});
