import { describe, expect, it } from 'vitest';
import { EditedOutline } from '../../src/domain/outline/EditedOutline';
import { insertEntry, moveEntryUp } from '../../src/domain/outline/outlineEdits';
import type { AnnotatedJob } from '../../src/engine/rpc/writeJob';
import { openPdfBytes, runVerifiedJob } from '../support/nodeEngine';
import { readPdfStructure } from '../support/pdfStructure';
import { listQpdfProblems } from '../support/pdfTools';
import { CORPUS, readCorpusFile } from './manifest';

/** Readers differ in how they normalise white space and control characters. */
const normaliseTitle = (title: string) => title.replace(/[\s\p{C}]/gu, '');

describe.each(CORPUS.filter(({ outlineItemCount }) => outlineItemCount))(
  '$file',
  ({ file, password, pageCount }) => {
    it('exports an edited outline that pdf.js reads as the app shows it', async () => {
      const bytes = readCorpusFile(file);
      const pdf = await openPdfBytes(bytes, password);
      const source = await pdf.getOutline();
      pdf.close();
      const pages = Array.from({ length: pageCount }, (_, index) => ({ id: String(index) }));
      const outline = new EditedOutline(source, [], pages);
      const newEntry = outline.createEntry('Zażółć', { pageIndex: 0, point: { x: 0, y: 50 } });
      const entries = moveEntryUp(insertEntry(outline.entries, 0, newEntry), source.length)!;
      const job: AnnotatedJob = {
        type: 'annotated',
        mode: 'notes',
        canRemoveSignatures: true,
        source: { path: 'input.pdf', password },
        pages: [],
        imagePathsByFileId: {},
        outline: { items: entries, sourceItemCount: source.length },
      };
      const output = (await runVerifiedJob(job, { 'input.pdf': bytes })).bytes;
      const { outline: actual } = await readPdfStructure(output, password);
      expect(
        actual.map((item) => [normaliseTitle(item.title), item.depth, item.pageIndex]),
      ).toEqual(
        entries.map((entry) => [
          normaliseTitle(entry.title),
          entry.depth,
          entry.destination?.pageIndex ?? null,
        ]),
      );
      expect(listQpdfProblems(output, password).length).toBeLessThanOrEqual(
        listQpdfProblems(bytes, password).length,
      );
    });
  },
);
