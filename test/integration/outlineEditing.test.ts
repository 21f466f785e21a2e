import { describe, expect, it } from 'vitest';
import { exportDocument } from '../../src/documents/export/exportDocument';
import {
  DEFAULT_EXPORT_OPTIONS,
  type ExportContent,
} from '../../src/documents/export/exportOptions';
import { loadSourceOutline } from '../../src/documents/outline/loadSourceOutline';
import { executePagePlan } from '../../src/documents/pagePlans/executePagePlan';
import { mergeDocuments } from '../../src/documents/pagePlans/mergeDocuments';
import { PdfPageAdapter } from '../../src/documents/PdfPageAdapter';
import { PdfSessions } from '../../src/documents/PdfSessions';
import type { Document } from '../../src/domain/entities';
import { EditedOutline, type OutlineEntry } from '../../src/domain/outline/EditedOutline';
import {
  deleteEntry,
  indentEntry,
  insertEntry,
  moveEntryUp,
} from '../../src/domain/outline/outlineEdits';
import { createPdf } from '../fixtures/pdf';
import { buildPaperPages, buildTape } from '../fixtures/sampleLibrary';
import { startsWithBytes } from '../support/annotatedExport';
import { buildPagePlan, getEntryRef, getRawDatabase, SORT_BY_NAME } from '../support/libraryState';
import { createNodeEngine } from '../support/nodeEngine';
import { readPdfPages, renderWithPdfJs, runWithPdfJs } from '../support/pdfReader';
import { readPdfStructure } from '../support/pdfStructure';
import { createTestStorage } from '../support/testStorage';

const PASSWORD = 'secret';
const FILE_OUTLINE = [
  { title: 'Cells', pageIndex: 0, children: [{ title: 'Nucleus', pageIndex: 2 }] },
  { title: 'Genes', pageIndex: 2 },
  { title: 'Glossary', pageIndex: 3 },
  { title: 'Index', pageIndex: 4 },
];
const EDITED_OUTLINE = ['Cells 0', ' Zażółć 1', ' Organelles 2', 'Index 4', 'Genes 2'];

async function createHarness() {
  const testStorage = await createTestStorage();
  const { storage, fileSystem } = testStorage;
  const pdfEngine = createNodeEngine(fileSystem);
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verify) => verify(PASSWORD));
  const services = { storage, fileSystem, pdfEngine, pdfSessions };

  async function editOutline(
    document: Document,
    edit: (entries: readonly OutlineEntry[], outline: EditedOutline) => OutlineEntry[] | null,
  ) {
    const session = document.kind === 'pdf' ? await pdfSessions.openSession(document) : null;
    const pages = await storage.pages.listPages(document.id);
    const source = await loadSourceOutline(session && new PdfPageAdapter(session, pages));
    session?.release();
    const items = await storage.items.listDocumentItems(document.id, ['outlineEntry']);
    const outline = new EditedOutline(source.items, items, pages);
    await storage.items.commitChange(
      document.id,
      outline.buildChange(edit(outline.entries, outline)!),
    );
  }

  async function addEditedPdf(password?: string) {
    const bytes = await createPdf({ pages: 5, outline: FILE_OUTLINE, password });
    const document = await testStorage.addPdf(bytes, { pageCount: 5, encrypted: !!password });
    await editOutline(document, (entries) =>
      entries.with(1, { ...entries[1], title: 'Organelles' }),
    );
    await editOutline(document, (entries) => deleteEntry(entries, 3));
    await editOutline(document, (entries) => moveEntryUp(entries, 3));
    await editOutline(document, (entries, outline) =>
      insertEntry(
        entries,
        1,
        outline.createEntry('Zażółć', { pageIndex: 1, point: { x: 0, y: 92 } }),
      ),
    );
    return { document, bytes };
  }

  async function exportBytes(document: Document, content: ExportContent = 'notes') {
    const file = await exportDocument(services, document, { ...DEFAULT_EXPORT_OPTIONS, content });
    return fileSystem.readFile(file.path);
  }

  async function readExportedOutline(document: Document, content?: ExportContent) {
    const password = document.encrypted ? PASSWORD : null;
    const { outline } = await readPdfStructure(await exportBytes(document, content), password);
    return outline.map(
      ({ title, depth, pageIndex }) => `${' '.repeat(depth)}${title} ${pageIndex}`,
    );
  }

  return { ...testStorage, services, editOutline, addEditedPdf, exportBytes, readExportedOutline };
}

describe('an edited outline', () => {
  it('is in exports with notes, and leaves the stored PDF as it is', async () => {
    const { addEditedPdf, exportBytes, readExportedOutline } = await createHarness();
    const { document, bytes } = await addEditedPdf();
    expect(await readExportedOutline(document)).toEqual(EDITED_OUTLINE);
    expect(await readExportedOutline(document, 'flattened')).toEqual(EDITED_OUTLINE);
    expect(Buffer.compare(await exportBytes(document, 'original'), bytes)).toBe(0);
    const exported = await exportBytes(document);
    expect(startsWithBytes(exported, bytes)).toBe(true);
    const [{ items }] = (await runWithPdfJs(exported, (pdf) => pdf.getOutline()))!;
    expect(items[0].dest.slice(1)).toEqual([{ name: 'XYZ' }, 0, 700, null]);
  });

  it.each([undefined, PASSWORD])('follows a page plan, with password %s', async (password) => {
    const { services, addEditedPdf, readExportedOutline } = await createHarness();
    const { document } = await addEditedPdf(password);
    const session = (await services.pdfSessions.openSession(document))!;
    // The file's two entries for its third page change order.
    const plan = buildPagePlan([document], [[2, 0, 1, 4]]);
    const result = await executePagePlan(services, plan, [session.source]);
    session.release();
    expect(await readExportedOutline(result)).toEqual([
      'Genes 0',
      'Cells 1',
      ' Zażółć 2',
      ' Organelles 0',
      'Index 3',
    ]);
  });

  it.each([undefined, PASSWORD])(
    'keeps the edit of a heading whose first page is deleted, with password %s',
    async (password) => {
      const { services, addPdf, editOutline, readExportedOutline } = await createHarness();
      const outline = [{ title: 'Part', children: FILE_OUTLINE.slice(1) }];
      const bytes = await createPdf({ pages: 5, outline, password });
      const document = await addPdf(bytes, { pageCount: 5, encrypted: !!password });
      await editOutline(document, (entries) => entries.with(0, { ...entries[0], title: 'Exam' }));
      const session = (await services.pdfSessions.openSession(document))!;
      const plan = buildPagePlan([document], [[0, 3, 4]]);
      const result = await executePagePlan(services, plan, [session.source]);
      session.release();
      expect(await readExportedOutline(result)).toEqual(['Exam null', ' Glossary 1', ' Index 2']);
    },
  );

  describe.each([undefined, PASSWORD])(
    'of entries without a page, with password %s',
    (password) => {
      const outline = [
        { title: 'Web' },
        { title: 'Part', children: [FILE_OUTLINE[1], { title: 'Web' }, FILE_OUTLINE[2]] },
        { title: 'Web' },
        FILE_OUTLINE[3],
        { title: 'Shop' },
      ];

      it.each([
        ['a deletion', [[1, 3]], undefined, ['Home', 'Exam', ' Help', ' Glossary', 'Web']],
        ['a deletion of all their pages', [[1]], undefined, ['Home', 'Exam', ' Help', 'Web']],
        ['an extract', [[3]], 'B.pdf', ['Home', 'Exam', ' Help', ' Glossary', 'Web']],
        [
          'a reorder',
          [[1, 4, 2, 3, 0]],
          undefined,
          ['Home', 'Index', 'Exam', ' Genes', ' Help', ' Glossary', 'Web'],
        ],
        [
          'a merge',
          [[4], [4]],
          'B.pdf',
          [0, 1].flatMap(() => ['Home', 'Exam', ' Help', 'Web', 'Index']),
        ],
      ])('survives %s', async (_, pageIndexes, name, expectedTitles) => {
        const { storage, services, addPdf, editOutline, readExportedOutline } =
          await createHarness();
        const bytes = await createPdf({ pages: 5, outline, password });
        const document = await addPdf(bytes, { pageCount: 5, encrypted: !!password });
        const titles = ['Home', 'Exam', undefined, 'Help'];
        await editOutline(document, (entries) =>
          entries
            .slice(0, -1)
            .map((entry, index) => ({ ...entry, title: titles[index] ?? entry.title })),
        );
        const session = (await services.pdfSessions.openSession(document))!;
        const plan = buildPagePlan(
          pageIndexes.map(() => document),
          pageIndexes,
          name,
        );
        const result = await executePagePlan(
          services,
          plan,
          pageIndexes.map(() => session.source),
        );
        session.release();
        const lines = await readExportedOutline(result);
        expect(lines.map((line) => line.replace(/ \w+$/, ''))).toEqual(expectedTitles);
        expect(await storage.checkIntegrity()).toEqual([]);
      });
    },
  );

  it('follows a copy, and a merge of a document with its copy', async () => {
    const { storage, services, addEditedPdf, readExportedOutline } = await createHarness();
    const { document } = await addEditedPdf();
    await storage.library.copyEntries([getEntryRef(document)], null);
    const [first, second] = await storage.library.listDocuments(null, SORT_BY_NAME);
    expect(await readExportedOutline(await mergeDocuments(services, [first, second]))).toEqual([
      ...EDITED_OUTLINE,
      ...EDITED_OUTLINE.map((line) => line.replace(/\d$/, (index) => String(Number(index) + 5))),
    ]);
  });

  it('stores none of the titles of an encrypted PDF', async () => {
    const harness = await createHarness();
    const { document } = await harness.addEditedPdf(PASSWORD);
    const rows = JSON.stringify(getRawDatabase(harness).prepare('SELECT * FROM items').all());
    expect(rows).toContain('Organelles');
    expect(rows).not.toMatch(/Cells|Nucleus|Genes|Glossary|Index"/);
    expect(await harness.readExportedOutline(document)).toEqual(EDITED_OUTLINE);
  });

  it('is in the export of a notebook', async () => {
    const { storage, editOutline, readExportedOutline } = await createHarness();
    const notebook = await storage.library.createNotebook('Notes', null, buildPaperPages(3));
    await editOutline(notebook, (_, outline) =>
      [0, 2].map((pageIndex) =>
        outline.createEntry(`Week (${pageIndex}`, { pageIndex, point: null }),
      ),
    );
    await editOutline(notebook, (entries) => indentEntry(entries, 1));
    expect(await readExportedOutline(notebook)).toEqual(['Week (0 0', ' Week (2 2']);
  });
});

describe('tape', () => {
  it.each(['notes', 'flattened', 'notebook'] as const)(
    'is absent from a %s export',
    async (kind) => {
      const { storage, addPdf, exportBytes } = await createHarness();
      const document = await (kind === 'notebook'
        ? storage.library.createNotebook('Notes', null, buildPaperPages(1))
        : addPdf(await createPdf({ pages: 1 })));
      const content = kind === 'notebook' ? 'notes' : kind;
      const expected = await renderWithPdfJs(await exportBytes(document, content));
      const [page] = await storage.pages.listPages(document.id);
      await storage.items.commitChange(document.id, { added: [buildTape(page.id)], removed: [] });
      const bytes = await exportBytes(document, content);
      expect(
        Buffer.from((await renderWithPdfJs(bytes)).data).equals(Buffer.from(expected.data)),
      ).toBe(true);
      expect((await readPdfPages(bytes))[0].annotations).toEqual([]);
    },
  );
});
