import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import type { Document } from '../../src/domain/entities';
import {
  deleteSelection,
  movePages,
  rotateSelection,
  selectPages,
} from '../../src/domain/pages/pageDraft';
import { mergeDocuments } from '../../src/documents/pagePlans/mergeDocuments';
import { OrganiserStore } from '../../src/screens/organiser/state/OrganiserStore';
import { DocumentRegistry } from '../../src/documents/DocumentRegistry';
import { PdfSessions } from '../../src/documents/PdfSessions';
import { createLinkedPdf } from '../fixtures/linkedPdf';
import { buildPdfDocument } from '../fixtures/pdf';
import { buildPaperPages, buildAnnotation, buildStroke } from '../fixtures/sampleLibrary';
import { createNodeEngine } from '../support/nodeEngine';
import { readPdfPages } from '../support/pdfReader';
import { dumpPdfObjects, readPdfStructure } from '../support/pdfStructure';
import { createTestStorage, restartTestStorage } from '../support/testStorage';

const PAGE_COUNT = 3;
const PASSWORD = 'secret';

/** `name` and `linkedName` are null for inserted paper. */
interface ModelPage {
  name: string | null;
  linkedName: string | null;
  label: string;
  rotation: number;
}

async function createLibrary() {
  const testStorage = await createTestStorage();
  const { storage, fileSystem, addPdf } = testStorage;
  const pdfEngine = createNodeEngine(fileSystem);
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verifyPassword) =>
    verifyPassword(PASSWORD),
  );
  const services = {
    storage,
    fileSystem,
    pdfEngine,
    pdfSessions,
    documents: new DocumentRegistry({ storage, pdfSessions }),
  };

  /** Each page gets a note and a bookmark that hold its name. */
  async function addMarkedPdf(tag: string, password?: string) {
    const bytes = await createLinkedPdf(tag, PAGE_COUNT, password);
    const document = await addPdf(bytes, {
      name: `${tag}.pdf`,
      pageCount: password ? 0 : PAGE_COUNT,
      encrypted: !!password,
    });
    const model: ModelPage[] = [];
    for (const [index, { id: pageId }] of (await storage.pages.listPages(document.id)).entries()) {
      const name = `${tag}${index}`;
      await storage.items.commitChange(document.id, {
        added: [buildAnnotation(pageId, { type: 'sticky', noteText: name })],
        removed: [],
      });
      await storage.bookmarks.saveBookmark({ pageId, label: name });
      model.push({
        name,
        linkedName: `${tag}${(index + 1) % PAGE_COUNT}`,
        label: `${tag}-${index + 1}`,
        rotation: 0,
      });
    }
    return { document, model };
  }

  const readBytes = async ({ id }: Document) =>
    fileSystem.readFile(
      await storage.files.getFilePath((await storage.library.getDocument(id))!.fileId!),
    );
  const openStore = async ({ id }: Document) => (await OrganiserStore.open(services, id))!;
  return { ...testStorage, services, addMarkedPdf, readBytes, openStore };
}

type Library = Awaited<ReturnType<typeof createLibrary>>;
type State = Awaited<ReturnType<Library['addMarkedPdf']>>;

const operationArbitrary = fc.record({
  type: fc.constantFrom('move', 'delete', 'rotate', 'insert', 'extract', 'append', 'prepend'),
  indexes: fc.array(fc.nat(20), { minLength: 1, maxLength: 3 }),
  targetIndex: fc.nat(6),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(
  library: Library,
  state: State,
  operation: Operation,
  tag: string,
): Promise<State> {
  const { type, targetIndex } = operation;
  if (type === 'append' || type === 'prepend') {
    const other = await library.addMarkedPdf(tag);
    const [first, second] = type === 'append' ? [state, other] : [other, state];
    const document = await mergeDocuments(library.services, [first.document, second.document]);
    return { document, model: [...first.model, ...second.model] };
  }
  let { model } = state;
  const indexes = operation.indexes.map((index) => index % model.length);
  const selected = model.filter((_, index) => indexes.includes(index));
  const others = model.filter((page) => !selected.includes(page));
  const store = await library.openStore(state.document);
  store.updateDraft((draft) => selectPages(draft, indexes));
  if (type === 'extract') return { document: await store.extractSelection(), model: selected };
  if (type === 'move') {
    store.updateDraft((draft) => movePages(draft, draft.selectedKeys, targetIndex));
    model = others.toSpliced(targetIndex, 0, ...selected);
  } else if (type === 'rotate') {
    store.updateDraft((draft) => rotateSelection(draft, 90));
    model = model.map((page) =>
      selected.includes(page) ? { ...page, rotation: (page.rotation + 90) % 360 } : page,
    );
  } else if (type === 'insert') {
    await store.insertPaper('lined');
    model = model.toSpliced(Math.max(...indexes) + 1, 0, {
      name: null,
      linkedName: null,
      label: '',
      rotation: 0,
    });
  } else if (others.length > 0) {
    store.updateDraft(deleteSelection);
    model = others;
  }
  return { document: await store.saveDraft(), model };
}

async function expectState({ storage, readBytes }: Library, { document, model }: State) {
  const bytes = await readBytes(document);
  const { labels, outline, pages } = await readPdfStructure(bytes);
  const rows = await storage.pages.listPages(document.id);
  const notes = await storage.items.listDocumentItems(document.id, ['annotation']);
  const bookmarks = await storage.bookmarks.listBookmarks(document.id);
  const actual = (await readPdfPages(bytes)).map(({ text, rotation }, index) => ({
    rotation,
    label: labels?.[index] ?? '',
    linkTargets: pages[index].linkTargets,
    markers: [
      ...text.split(/\s*(?=[A-Z]\d:)/).filter(Boolean),
      ...outline.filter(({ pageIndex }) => pageIndex === index).map(({ title }) => title),
      ...pages[index].fields.map(({ value }) => value),
      ...notes
        .filter(({ pageId }) => pageId === rows[index].id)
        .map(({ noteText }) => `${noteText}:sticky`),
      ...bookmarks
        .filter(({ pageId }) => pageId === rows[index].id)
        .map(({ label }) => `${label}:bookmark`),
    ],
  }));
  const locations = ['text', 'xObject', 'nested', 'outline', 'field', 'sticky', 'bookmark'];
  expect(actual).toEqual(
    model.map(({ name, linkedName, label, rotation }) => ({
      rotation,
      label,
      linkTargets: model.flatMap((page, index) =>
        linkedName && page.name === linkedName ? index : [],
      ),
      markers: name ? locations.map((location) => `${name}:${location}`) : [],
    })),
  );
  const names = model.flatMap(({ name }) => name ?? []);
  expect(rows).toHaveLength(model.length);
  expect(new Set(pages.flatMap(({ fields }) => fields.map(({ name }) => name))).size).toBe(
    names.length,
  );
  expect(new Set((await dumpPdfObjects(bytes)).match(/[A-Z]\d(?=:)/g))).toEqual(new Set(names));
}

it('keeps file and database equal to a model under random operations', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 3, maxLength: 6 }),
    async (operations) => {
      const library = await createLibrary();
      let state = await library.addMarkedPdf('A');
      for (const [index, operation] of operations.entries()) {
        state = await applyOperation(library, state, operation, 'BCDEFG'[index]);
        await expectState(library, state);
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 12 });
}, 120_000);

describe('an interrupted save', () => {
  async function prepareSave() {
    const library = await createLibrary();
    const state = await library.addMarkedPdf('A');
    const store = await library.openStore(state.document);
    store.updateDraft((draft) => deleteSelection(selectPages(draft, [0])));
    return { library, state, store, filesBefore: new Map(library.fileSystem.files) };
  }

  it.each(['write', 'commit', 'abort'])(
    'leaves the old document intact after a failed %s',
    async (step) => {
      const { library, state, store, filesBefore } = await prepareSave();
      const controller = new AbortController();
      const error = new Error('injected failure');
      if (step === 'write') vi.spyOn(library.fileSystem, 'openWriter').mockRejectedValueOnce(error);
      if (step === 'commit')
        vi.spyOn(library.storage.pages, 'applyPagePlan').mockRejectedValueOnce(error);
      const onProgress = () => step === 'abort' && controller.abort();
      await expect(store.saveDraft({ signal: controller.signal, onProgress })).rejects.toThrow();
      expect(library.fileSystem.files).toEqual(filesBefore);
      await expectState(library, state);

      await store.saveDraft();
      await expectState(library, { ...state, model: state.model.slice(1) });
    },
  );

  it('leaves the old document intact when the app is killed before the commit', async () => {
    const { library, state, store, filesBefore } = await prepareSave();
    await new Promise((resolve) => {
      vi.spyOn(library.storage.pages, 'applyPagePlan').mockImplementation(
        () => new Promise(resolve),
      );
      void store.saveDraft();
    });
    expect(library.fileSystem.files.size).toBe(filesBefore.size + 1);
    const { storage } = await restartTestStorage(library);
    await vi.waitFor(() => expect(library.fileSystem.files).toEqual(filesBefore));
    expect(await storage.library.getDocument(state.document.id)).toMatchObject({
      fileId: state.document.fileId,
      pageCount: PAGE_COUNT,
    });
  });
});

it('merges a file that has never been unlocked, and protects the result', async () => {
  const { addMarkedPdf, services, readBytes } = await createLibrary();
  const [first, second] = [await addMarkedPdf('A'), await addMarkedPdf('B', PASSWORD)];
  const merged = await mergeDocuments(services, [first.document, second.document]);
  expect(merged).toMatchObject({ name: 'A + B.pdf', pageCount: 6, encrypted: true });
  expect((await readPdfPages(await readBytes(merged), PASSWORD))[3].text).toContain('B0:text');
});

it('moves ink, audio links and the reading position with the pages of a notebook', async () => {
  const { storage, openStore } = await createLibrary();
  const pages = buildPaperPages(3);
  const notebook = await storage.library.createNotebook('Notes', null, pages);
  const pageId = pages[2].id;
  const stroke = buildStroke(pageId, { audioClipId: 'c'.repeat(32), audioOffsetMs: 5000 });
  await storage.items.commitChange(notebook.id, { added: [stroke], removed: [] });
  await storage.library.saveReadingPosition(notebook.id, {
    pageId,
    xFraction: 0,
    yFraction: 0,
    zoom: 1,
  });

  const store = await openStore(notebook);
  store.updateDraft((draft) =>
    rotateSelection(movePages(selectPages(draft, [2]), new Set([2]), 1), 90),
  );
  await store.insertPaper('grid');
  await store.saveDraft();

  expect(await storage.pages.listPages(notebook.id)).toMatchObject([
    pages[0],
    { id: pageId, geometry: { rotation: 90 } },
    { paperStyle: 'grid', geometry: { widthPt: pages[2].geometry!.heightPt, rotation: 0 } },
    pages[1],
  ]);
  expect(await storage.items.listPageItems(pageId)).toEqual([stroke]);
  expect((await openStore(notebook)).scrollTarget).toEqual({ index: 1 });
});

it.each([
  ['extracting one page', [0], 'extract', false],
  ['extracting every page', [0, 1, 2], 'extract', false],
  ['deleting a page', [0], 'delete', false],
  ['deleting a page with shouldKeepAttachments', [0], 'delete', true],
  ['rotating a page', [0], 'rotate', true],
])('%s (indexes %j, %s) keeps an attachment: %s', async (_, indexes, operation, isKept) => {
  const { addPdf, openStore, readBytes } = await createLibrary();
  const pdf = await buildPdfDocument({ pages: PAGE_COUNT });
  await pdf.attach(new TextEncoder().encode('Text of every page'), 'source.txt');
  const store = await openStore(await addPdf(await pdf.save(), { pageCount: PAGE_COUNT }));
  expect(await store.session?.pdf.getAttachmentNames()).toEqual(['source.txt']);
  store.updateDraft((draft) => selectPages(draft, indexes));
  if (operation === 'delete') store.updateDraft(deleteSelection);
  if (operation === 'rotate') store.updateDraft((draft) => rotateSelection(draft, 90));
  const result = await (operation === 'extract'
    ? store.extractSelection()
    : store.saveDraft({}, operation === 'delete' && isKept));
  const dump = await dumpPdfObjects(await readBytes(result));
  expect([dump.includes('Text of every page'), dump.includes('source.txt')]).toEqual([
    isKept,
    isKept,
  ]);
});
