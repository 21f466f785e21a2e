/** Keyword spotting on whole pages of real ink. Run with `--reporter=verbose` to see the figures. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { getRectCenter } from '../../src/domain/geometry/geometry';
import { findPageHits } from '../../src/domain/handwriting/handwritingHits';
import { createKeyword } from '../../src/domain/handwriting/spotKeyword';
import { foldText } from '../../src/domain/text/foldText';
import { buildPoints } from '../fixtures/ink';
import { recognisePoints } from '../support/handwriting';
import { readInkRecording } from '../support/inkRecordings';

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY!;

/** Model-labelled from renderings: each line's text, and the x range and middle y of its ink in points. */
const LABELS_BY_RECORDING = {
  'timed-cell-structure-notes.json': `
    115 780 35 Digital Ink is intelligent biology
    115 425 115 Eukaryotic Cell Structure
    115 490 165 There are two types of cells
    155 315 205 prokaryotic
    155 315 246 eukaryotic
    120 670 285 Single called organism with simple cytoplasm
    120 570 325 Cells make up multicellular organism
    440 545 375 Ribosomes
    120 500 483 can be free floating in the
    135 485 518 cytoplasm or attached to the
    135 430 553 endoplasmatic reticulum
    930 980 80 cell
    910 1030 103 membran
    1065 1205 74 endoplasmatic
    1070 1170 97 reticulum
    1230 1350 133 Chromatin
    1235 1340 179 proteins
    880 975 196 attached
    880 990 222 ribosomes
    795 880 273 Vacuole
    1215 1315 265 Nucleolus
    1170 1335 338 free ribosomes
    720 785 380 Golgi
    710 815 410 apparatus
    1110 1220 421 secretory
    1110 1185 443 vesicle
    990 1120 500 Mitochondria`,
  'timed-four-lines-of-prose.json': `
    140 700 55 Digital Ink is processable
    145 840 170 Semantic Ink powered by Universal Ink Model
    145 875 270 The Universal Ink Model is designed to capture
    145 915 325 the meaning of digital Ink on several dimensions`,
  'page-mathematics-lecture-notes.json': `
    52 156 63 Example
    298 346 89 integers
    320 540 113 aka the modular group
    72 145 115 projective
    46 132 135 scalar
    48 148 157 multiples are
    48 136 178 the same
    226 270 123 linear
    300 390 148 matrices
    195 245 159 special
    400 578 210 We're only ever going
    398 596 231 to call it the modular
    450 512 258 group
    56 182 254 Why discrete
    404 566 302 this is the integer
    406 506 321 lattice in
    408 588 455 all of these points are
    463 538 479 isolated
    48 362 470 is a Fuchsian group`,
};

function readLabelledPage(fileName: keyof typeof LABELS_BY_RECORDING) {
  const labels = Array.from(
    LABELS_BY_RECORDING[fileName].matchAll(/(\d+) (\d+) (\d+) (.+)/g),
    ([, left, right, y, text]) => ({
      left: Number(left),
      right: Number(right),
      y: Number(y),
      text,
    }),
  );
  return { labels, strokes: readInkRecording(CORPUS_DIRECTORY, fileName) };
}

/** Sets a writer's labelled lines below each other, at the height of 30 pt and 2 pt apart. */
function composePage(writer: string) {
  const allLines: { writer: string; text: string; strokes: number[][][] }[] = JSON.parse(
    readFileSync(path.join(CORPUS_DIRECTORY, 'handwriting/labelled-lines.json'), 'utf8'),
  );
  const lines = allLines.filter((line) => line.writer === writer);
  return {
    labels: lines.map(({ text }, index) => ({
      left: 0,
      right: Infinity,
      y: 32 * index + 15,
      text,
    })),
    strokes: lines.flatMap(({ strokes }, index) => {
      const scale = 30 / Math.max(...strokes.flat().map(([, y]) => y));
      return strokes.map((points) =>
        buildPoints(points.map(([x, y]) => [scale * x, 32 * index + scale * y])),
      );
    }),
  };
}

type LabelledPage = ReturnType<typeof composePage>;

const PAGES_BY_WRITER: Record<string, LabelledPage[]> = {
  tuning: [
    readLabelledPage('timed-cell-structure-notes.json'),
    readLabelledPage('timed-four-lines-of-prose.json'),
  ],
  heldOut: [readLabelledPage('page-mathematics-lecture-notes.json'), composePage('saber')],
  joined: [composePage('rnote-german-cursive')],
};

function listWords(text: string) {
  return [...new Set(foldText(text).match(/[a-z]{4,}/g))];
}

const LABELLED_TEXT = Object.values(PAGES_BY_WRITER)
  .flatMap((pages) => pages.flatMap(({ labels }) => labels.map(({ text }) => text)))
  .join(' ');

/** Every writer's words are queries. A hit is correct on a line that has the word, once per occurrence. */
async function measureSpotting(writer: string) {
  const counts = { correct: 0, wrong: 0, missed: 0 };
  for (const { labels, strokes } of PAGES_BY_WRITER[writer]) {
    const lines = await recognisePoints(strokes);
    for (const query of listWords(LABELLED_TEXT)) {
      const occurrences = labels.flatMap((label) =>
        foldText(label.text)
          .split(query)
          .slice(1)
          .map(() => label),
      );
      for (const { rect } of await findPageHits(lines, createKeyword(query)!)) {
        const { x, y } = getRectCenter(rect);
        const index = occurrences.findIndex(
          (label) => x > label.left && x < label.right && Math.abs(y - label.y) < rect.height / 2,
        );
        if (index >= 0) occurrences.splice(index, 1);
        counts[index >= 0 ? 'correct' : 'wrong']++;
      }
      counts.missed += occurrences.length;
    }
  }
  console.info(writer, counts);
  return {
    recall: counts.correct / (counts.correct + counts.missed),
    precision: counts.correct / (counts.correct + counts.wrong),
  };
}

describe('handwriting search', () => {
  it.each([
    ['tuning', 0.85, 0.95],
    ['heldOut', 0.85, 0.95],
    ['joined', 0.45, 0.9],
  ])('finds the words of the %s writer', async (writer, minRecall, minPrecision) => {
    const { recall, precision } = await measureSpotting(writer);
    expect(recall).toBeGreaterThanOrEqual(minRecall);
    expect(precision).toBeGreaterThanOrEqual(minPrecision);
  });
});
