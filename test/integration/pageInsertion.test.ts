import { expect, it, vi } from 'vitest';
import type { Document } from '../../src/domain/entities';
import { selectPages } from '../../src/domain/pages/pageDraft';
import { openPageSource, OrganiserStore } from '../../src/screens/organiser/state/OrganiserStore';
import { createPolylineStroke } from '../fixtures/marks';
import { buildPdfDocument, createPdf, encryptPdf } from '../fixtures/pdf';
import { readPdfPages } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { buildAreaMark } from '../support/redaction';
import { createSendHarness, FIRST_LINE, PASSWORD } from '../support/sendHarness';

async function createHarness() {
  const harness = await createSendHarness();
  const { storage } = harness;
  const services = {
    ...harness.services,
    documents: {
      runPageEdit: <Result>(_: string, runEdit: () => Promise<Result>) => runEdit(),
      holdRemoteChanges: () => () => {},
    },
  };
  const notebook = await harness.addNotebook('Sketch', 1);
  const [{ id: pageId }] = await storage.pages.listPages(notebook.id);
  const points = [50, 200].map((x) => ({ x, y: 50 }));
  const added = [createPolylineStroke(points, { pageId })];
  await storage.items.commitChange(notebook.id, { added, removed: [] });

  /** Inserts after the first page. */
  async function openDraft(target: Document, insertions: [Document, number[]][]) {
    const store = (await OrganiserStore.open(services, target.id))!;
    store.updateDraft((draft) => selectPages(draft, [0]));
    for (const [{ id }, pageIndexes] of insertions.toReversed())
      store.insertSourcePages((await openPageSource(services, id))!, pageIndexes);
    return store;
  }
  const readPages = async (document: Document, password?: string) =>
    (await readPdfPages((await harness.sendFile(document, 'share')).bytes, password)).map(
      ({ text, annotations }) => [text, ...annotations.map(({ subtype }) => subtype)].join(),
    );
  return { ...harness, notebook, openDraft, readPages };
}

it('inserts copies of pages with their notes, and neither the password nor the attachments of their file', async () => {
  const { storage, addPdf, addMark, sendFile, notebook, openDraft, readPages } =
    await createHarness();
  const target = await addPdf(await createPdf({ pages: 2 }), { pageCount: 2 });
  const pdf = await buildPdfDocument({ pages: ['B1', 'B2'].map((line) => ({ lines: [line] })) });
  await pdf.attach(new TextEncoder().encode('Attached text'), 'b.txt');
  const source = await addPdf(await encryptPdf(await pdf.save(), PASSWORD), {
    pageCount: 2,
    encrypted: true,
  });
  await addMark(source, 1, 'sticky', { noteText: 'note' });
  const store = await openDraft(target, [
    [notebook, [0]],
    [source, [1]],
    [source, [1]],
  ]);

  expect(await store.saveDraft()).toMatchObject({ id: target.id, pageCount: 5, encrypted: false });
  expect(await readPages(target)).toEqual(['Page 1', ',Ink', 'B2,Text', 'B2,Text', 'Page 2']);
  expect(await dumpPdfObjects((await sendFile(target, 'share')).bytes)).not.toContain(
    'Attached text',
  );
  expect(await readPages(source, PASSWORD)).toEqual(['B1', 'B2,Text']);
  await vi.waitFor(async () => expect(await storage.verifications.listVerifications()).toEqual([]));
  expect(await storage.verifications.listFailures()).toEqual([]);
});

it('inserts notebook pages into a notebook, and into a PDF without a new file', async () => {
  const { storage, addPdf, addNotebook, notebook, openDraft } = await createHarness();
  for (const target of [
    await addNotebook('Other', 1),
    await addPdf(await createPdf({ pages: 1 })),
  ]) {
    const saved = await (await openDraft(target, [[notebook, [0]]])).saveDraft();
    expect(saved).toMatchObject({ pageCount: 2, fileId: target.fileId });
    const [, { id: pageId }] = await storage.pages.listPages(target.id);
    expect(await storage.items.listDocumentItems(target.id)).toMatchObject([{ pageId }]);
  }
  expect(await storage.items.listDocumentItems(notebook.id)).toHaveLength(1);
});

it('carries the redaction marks of inserted pages, which every copy then applies', async () => {
  const { storage, addPdf, openDraft, readPages } = await createHarness();
  const target = await addPdf(await createPdf({ pages: 1 }));
  const source = await addPdf(await createPdf({ pages: [{ lines: ['Secret'] }] }));
  const [{ id: pageId }] = await storage.pages.listPages(source.id);
  const added = [buildAreaMark(pageId, FIRST_LINE)];
  await storage.items.commitChange(source.id, { added, removed: [] });
  await (await openDraft(target, [[source, [0]]])).saveDraft();
  expect(await readPages(target)).toEqual(['Page 1', '']);
});

it('extracts inserted pages from the draft', async () => {
  const { addPdf, openDraft, readPages } = await createHarness();
  const target = await addPdf(await createPdf({ pages: 1 }));
  const source = await addPdf(await createPdf({ pages: [{ lines: ['B1'] }] }));
  const store = await openDraft(target, [[source, [0]]]);
  store.updateDraft((draft) => selectPages(draft, [1]));
  expect(await readPages(await store.extractSelection())).toEqual(['B1']);
});
