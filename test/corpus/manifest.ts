import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface SearchProbe {
  readonly query: string;
  readonly kind: string;
  readonly pageIndex: number;
  readonly hitCount: number;
  /** The first hit, in displayed points. */
  readonly rect?: { x: number; y: number; w: number; h: number };
}

/** An entry of `manifest.json`. A missing measurement is unknown. */
export interface CorpusEntry {
  readonly file: string;
  readonly categories: readonly string[];
  readonly password: string | null;
  readonly pageCount: number;
  /** The displayed size of the first three pages. */
  readonly pages: readonly { width: number; height: number; rotation: number }[];
  readonly hasTextLayer?: boolean;
  readonly outlineItemCount?: number;
  readonly internalLinkCount?: number;
  readonly formFieldCount?: number;
  readonly annotationCounts?: Readonly<Record<string, number>>;
  readonly searchProbes?: readonly SearchProbe[];
}

const corpusDirectory = process.env.CORPUS_DIRECTORY;
if (!corpusDirectory) throw new Error('CORPUS_DIRECTORY is not set; run npm run test:corpus');

export const CORPUS: readonly CorpusEntry[] = JSON.parse(
  readFileSync(path.join(corpusDirectory, 'manifest.json'), 'utf8'),
);

export const getCorpusPath = (file: string): string => path.join(corpusDirectory, 'pdf', file);

export const readCorpusFile = (file: string): Uint8Array =>
  new Uint8Array(readFileSync(getCorpusPath(file)));
