import { describe, expect, it } from 'vitest';
import { invertChangeSet } from '../../../src/domain/changes/changeSet';
import { getRectUnion } from '../../../src/domain/geometry/geometry';
import { createId } from '../../../src/domain/id';
import { getItemBounds, transformItem } from '../../../src/domain/items/itemOperations';
import type { PageItem } from '../../../src/domain/items/pageItems';
import { buildGapChange } from '../../../src/domain/space/gaps';
import {
  buildAnnotation,
  buildEditedComment,
  buildItemBase,
  buildPaperPages,
  buildStroke,
  SAMPLE_RECT,
} from '../../fixtures/sampleLibrary';
import {
  buildPagePlan,
  describeLibrary,
  getEntryRef,
  listDocumentNames,
  SORT_BY_NAME,
} from '../../support/libraryState';
import { addSampleLibrary } from '../../support/sampleStorage';
import {
  createDevices,
  describeSharedState,
  syncDevices,
  type Device,
} from '../../support/sync/devices';

async function createPair(kind: 'notebook' | 'pdf') {
  const { drive, devices } = await createDevices(2);
  const [phone, tablet] = devices;
  const document =
    kind === 'pdf'
      ? await phone.addPdf(Buffer.from('%PDF first'), { name: 'Notes', pageCount: 3 })
      : await phone.storage.library.createNotebook('Notes', null, buildPaperPages(3));
  const pages = await phone.storage.pages.listPages(document.id);
  async function syncPair() {
    await syncDevices(drive, devices);
    expect(await describeSharedState(tablet)).toEqual(await describeSharedState(phone));
    for (const { storage } of devices) expect(await storage.checkIntegrity()).toEqual([]);
  }
  await syncPair();
  const listItems = (id = document.id) => phone.storage.items.listDocumentItems(id);
  return { drive, phone, tablet, document, pages, syncPair, listItems };
}

async function listNoticeKinds(device: Device) {
  return (await device.listNotices()).map(({ kind }) => kind);
}

async function replacePdf(device: Device, document: { id: string }, pageIndexes: number[]) {
  const file = await device.writeTemporaryFile('pdf', Buffer.from(`%PDF ${pageIndexes.join()}`));
  await device.storage.pages.applyPagePlan(buildPagePlan([document], [pageIndexes]), file);
}

it('replicates the whole library to a second device, and publishes nothing back', async () => {
  const { drive, devices } = await createDevices(2);
  await addSampleLibrary(devices[0]);
  await devices[0].runRound();
  const names = drive.listNames();
  expect(await syncDevices(drive, devices)).toEqual(['upToDate', 'upToDate']);
  expect(drive.listNames()).toEqual(names);
  const [expected, actual] = await Promise.all(devices.map(describeLibrary));
  // Items with equal `zIndex` have no defined order.
  for (const { pages } of [expected, actual].flatMap(({ documents }) => Object.values(documents))) {
    for (const { items } of pages) items.sort((first, second) => first.id.localeCompare(second.id));
  }
  for (const document of Object.values(expected.documents)) {
    Object.assign(document, { modifiedAt: expect.closeTo(document.modifiedAt, -2) });
  }
  expect(actual).toEqual({ ...expected, setting: null });
  expect(await devices[1].storage.checkIntegrity()).toEqual([]);
});

it('merges two libraries, and numbers equal names identically on both devices', async () => {
  const { drive, devices } = await createDevices(2);
  for (const { storage } of devices)
    await storage.library.createNotebook('Maths', null, buildPaperPages(1));
  await syncDevices(drive, devices);
  expect(await listDocumentNames(devices[0].storage)).toEqual(['Maths', 'Maths (2)']);
  expect(await describeSharedState(devices[1])).toEqual(await describeSharedState(devices[0]));
});

describe('concurrent edits of a notebook', () => {
  it('keeps the strokes of both devices, and gives a move priority over an erasure', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('notebook');
    const [moved, erased, ownStroke, otherStroke] = [0, 1, 2, 3].map((zIndex) =>
      buildStroke(pages[0].id, { zIndex }),
    );
    await phone.editItems(document.id, [moved, erased]);
    await syncPair();
    const target = transformItem(moved, [1, 0, 0, 1, 50, 0]);
    await phone.editItems(document.id, [ownStroke], [moved, erased]);
    await tablet.editItems(document.id, [target, otherStroke], [moved]);
    await syncPair();
    expect(await listItems()).toEqual([target, ownStroke, otherStroke]);
  });

  it('restores a deleted page with the stroke that the deleting device had not seen', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('notebook');
    const stroke = buildStroke(pages[1].id);
    const removedPages = [{ page: pages[1], pageIndex: 1 }];
    await phone.storage.items.commitChange(document.id, { added: [], removed: [], removedPages });
    await tablet.editItems(document.id, [stroke]);
    await syncPair();
    expect(await phone.storage.pages.listPages(document.id)).toEqual(pages);
    expect(await listItems()).toEqual([stroke]);
    expect(await listNoticeKinds(phone)).toEqual(['restoredPage']);
  });

  it.each(['trash', 'purge'])(
    'brings back a whole document after a concurrent %s',
    async (action) => {
      const { phone, tablet, document, pages, syncPair, listItems } = await createPair('notebook');
      const strokes = [0, 1].map((zIndex) => buildStroke(pages[0].id, { zIndex }));
      await phone.editItems(document.id, [strokes[0]]);
      await syncPair();
      await phone.storage.trash.trashEntries([getEntryRef(document)]);
      if (action === 'purge') await phone.storage.trash.purgeEntries([getEntryRef(document)]);
      await phone.runRound();
      await tablet.editItems(document.id, [strokes[1]]);
      await syncPair();
      expect(await listDocumentNames(phone.storage)).toEqual(['Notes']);
      expect(await listItems()).toEqual(strokes);
      expect(await listNoticeKinds(phone)).toEqual(['restoredDocument']);
    },
  );

  it('does not count the loss of a handwritten insert with its notebook as an edit', async () => {
    const { phone, tablet, document, syncPair } = await createPair('notebook');
    const pdf = await phone.addPdf(Buffer.from('%PDF'));
    const { id: pageId } = (await phone.storage.pages.getFirstPage(pdf.id))!;
    const link = { linkedNotebookId: document.id, hasCreatedNotebook: true };
    await phone.editItems(pdf.id, [
      buildAnnotation(pageId, { type: 'handwrittenInsert', ...link }),
    ]);
    await syncPair();
    await phone.storage.trash.trashEntries([document, pdf].map(getEntryRef));
    await phone.storage.trash.purgeEntries([getEntryRef(document)]);
    await syncPair();
    expect(await listDocumentNames(tablet.storage)).toEqual([]);
  });

  it('breaks a cycle of folders', async () => {
    const { phone, tablet, syncPair } = await createPair('notebook');
    const first = await phone.storage.library.createFolder('First', null);
    const second = await phone.storage.library.createFolder('Second', null);
    await syncPair();
    await phone.storage.library.moveEntries([getEntryRef(first)], second.id);
    await tablet.storage.library.moveEntries([getEntryRef(second)], first.id);
    await syncPair();
    expect(await phone.storage.library.listFolders(null)).toHaveLength(1);
  });
});

describe('concurrent edits of a PDF', () => {
  it('keeps both texts of a note, and the text of one that was also moved', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const notes = [0, 1].map((zIndex) =>
      buildAnnotation(pages[0].id, { type: 'sticky', noteText: 'Old', zIndex }),
    );
    await phone.editItems(document.id, notes);
    await syncPair();
    await phone.editItems(
      document.id,
      notes.map((note) => ({ ...note, noteText: 'Phone' })),
      notes,
    );
    await phone.runRound();
    const movedNote = transformItem(notes[1], [1, 0, 0, 1, 9, 9]);
    await tablet.editItems(document.id, [{ ...notes[0], noteText: 'Tablet' }, movedNote], notes);
    await syncPair();
    const texts = (await listItems()).map(
      (item) => 'noteText' in item && item.noteText!.split('\n\n').sort(),
    );
    expect(texts).toEqual([['Phone', 'Tablet'], ['Phone']]);
    expect(await listNoticeKinds(tablet)).toEqual(['mergedText']);
  });

  it("lets an edit of the file's own comment beat its deletion", async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const [edit] = buildEditedComment(pages[0].id);
    await tablet.editItems(document.id, [{ ...edit, noteText: 'New' } as PageItem]);
    await tablet.runRound();
    await phone.editItems(document.id, [{ ...edit, isDeleted: true } as PageItem]);
    await syncPair();
    expect(await listItems()).toMatchObject([{ noteText: 'New', isDeleted: false }]);
  });

  it("shows the file's deleted comment for as long as it has a concurrent reply", async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const [edit, reply] = buildEditedComment(pages[0].id);
    await tablet.editItems(document.id, [reply]);
    await phone.editItems(document.id, [{ ...edit, isDeleted: true } as PageItem]);
    await syncPair();
    expect(await listItems()).toEqual([edit, reply]);
    await tablet.editItems(document.id, [], [reply]);
    await syncPair();
    expect(await listItems()).toMatchObject([{ isDeleted: true }]);
  });

  it('keeps an erased drawing for a concurrent reply', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const group = buildAnnotation(pages[0].id, { type: 'ink' });
    await phone.editItems(document.id, [
      group,
      buildStroke(pages[0].id, { annotationId: group.id }),
    ]);
    await syncPair();
    const reply = { ...buildEditedComment(pages[0].id)[1], parentId: group.id };
    await tablet.editItems(document.id, [reply]);
    await phone.editItems(document.id, [], await listItems());
    await syncPair();
    expect(await listItems()).toMatchObject([{ id: group.id }, reply]);
  });

  it('shows the concurrent note of a handwritten insert whose notebook was purged', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const notebook = await phone.storage.library.createNotebook('Proof', null, buildPaperPages(1));
    const link = { linkedNotebookId: notebook.id, hasCreatedNotebook: true };
    const insert = buildAnnotation(pages[0].id, { type: 'handwrittenInsert', ...link });
    await phone.editItems(document.id, [insert]);
    await syncPair();
    await tablet.editItems(document.id, [{ ...insert, noteText: 'Note' }], [insert]);
    await phone.storage.trash.trashEntries([getEntryRef(notebook)]);
    await phone.storage.trash.purgeEntries([getEntryRef(notebook)]);
    await syncPair();
    expect(await listItems()).toMatchObject([{ type: 'sticky', noteText: 'Note' }]);
  });

  it('puts the notes of a page that a new version replaced on paper, and keeps the page index', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const [, reply] = buildEditedComment(pages[1].id);
    const [keptStroke, stroke] = [0, 1].map((index) => buildStroke(pages[index].id));
    const position = { pageId: pages[1].id, xFraction: 0, yFraction: 0.5, zoom: 1 };
    await tablet.editItems(document.id, [keptStroke, stroke, reply]);
    await tablet.storage.library.saveReadingPosition(document.id, position);
    const newPages = pages.with(1, { ...pages[1], id: createId() });
    const filePages = pages.map((_, pageIndex) => ({ version: 'new', pageIndex }) as const);
    await phone.storage.revisions.applyUpdate({
      document,
      plan: { pages: newPages, filePages, successorIds: {}, bookmarks: [] },
      itemsByPageId: new Map(),
      file: await phone.writeTemporaryFile('pdf', Buffer.from('%PDF second')),
      isEncrypted: false,
      importedDocumentId: null,
    });
    await syncPair();
    expect(await phone.storage.pages.listPages(document.id)).toMatchObject([
      ...newPages,
      { id: pages[1].id, paperStyle: 'blank' },
    ]);
    expect(await listItems()).toMatchObject([
      keptStroke,
      stroke,
      { id: reply.id, type: 'sticky', noteText: 'Agreed' },
    ]);
    expect(await listNoticeKinds(tablet)).toEqual(['conflictCopy', 'detachedItems']);
    expect(await listNoticeKinds(phone)).toEqual(['detachedItems']);
    expect((await tablet.storage.library.getDocument(document.id))!.readingPosition).toEqual({
      ...position,
      pageId: newPages[1].id,
    });
  });

  it('keeps a losing form value in a conflict copy', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    for (const [device, value] of [
      [phone, 'Ada'],
      [tablet, 'Grace'],
    ] as const) {
      await device.editItems(document.id, [
        { kind: 'formValue', ...buildItemBase(pages[0].id), rect: SAMPLE_RECT, value },
      ]);
    }
    await syncPair();
    const documents = await phone.storage.library.listDocuments(null, SORT_BY_NAME);
    expect(documents.map(({ name }) => name)).toEqual(['Notes.pdf', 'Notes (conflict copy).pdf']);
    const items = (await Promise.all(documents.map(({ id }) => listItems(id)))).flat();
    expect(items.map((item) => 'value' in item && item.value).sort()).toEqual(['Ada', 'Grace']);
  });

  it('lets ink follow its page through a reorder, without a copy', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const note = buildAnnotation(pages[0].id, { type: 'sticky', noteText: 'Note' });
    await replacePdf(phone, document, [2, 1, 0]);
    await tablet.editItems(document.id, [note]);
    await syncPair();
    expect((await tablet.storage.pages.listPages(document.id))[2].id).toBe(pages[0].id);
    expect(await listItems()).toEqual([note]);
    expect(await listDocumentNames(phone.storage)).toEqual(['Notes.pdf']);
  });

  it('keeps both versions when one device deletes the page that the other wrote on', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const note = buildAnnotation(pages[0].id, { type: 'sticky', noteText: 'Note' });
    await replacePdf(phone, document, [1, 2]);
    await tablet.editItems(document.id, [note]);
    await syncPair();
    const copyId = (await tablet.listNotices()).find(
      ({ kind }) => kind === 'conflictCopy',
    )!.copyId!;
    expect(await phone.storage.library.getDocument(copyId)).toMatchObject({
      pageCount: 3,
      sizeBytes: 10,
    });
    expect(await listItems(copyId)).toMatchObject([{ noteText: 'Note' }]);
    expect(await listItems()).toEqual([note]);
  });

  it('keeps both files when both devices replace the PDF', async () => {
    const { phone, tablet, document, syncPair } = await createPair('pdf');
    await replacePdf(phone, document, [2, 1, 0]);
    await replacePdf(tablet, document, [1, 0, 2]);
    await syncPair();
    const { documents } = await describeSharedState(phone);
    expect(documents.map((row) => (row as { file_id: string }).file_id).sort()).toEqual([
      '%PDF 1,0,2',
      '%PDF 2,1,0',
    ]);
  });

  it('moves a mark with the text below a gap that the other device inserted', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const geometry = { widthPt: 600, heightPt: 800, rotation: 0 } as const;
    const edit = { axis: 'y', positionPt: 50, sizePt: 100 } as const;
    const change = buildGapChange({ page: pages[0], pageIndex: 0 }, geometry, [], edit);
    await phone.storage.items.commitChange(document.id, change);
    await tablet.editItems(document.id, [
      buildAnnotation(pages[0].id, { type: 'highlight', quotedText: 'Text' }),
    ]);
    await syncPair();
    const [mark] = await listItems();
    expect(getItemBounds(mark).y).toBe(SAMPLE_RECT.y + 100);
    await tablet.storage.items.commitChange(document.id, {
      ...invertChangeSet(change),
      removed: [mark],
      added: [],
    });
    await syncPair();
    expect(await listItems()).toEqual([]);
  });

  it('restores for a remaining stroke the drawing that the other device deleted', async () => {
    const { phone, tablet, document, pages, syncPair, listItems } = await createPair('pdf');
    const group = buildAnnotation(pages[0].id, { type: 'ink' });
    const [first, second] = [1, 2].map((zIndex) =>
      buildStroke(pages[0].id, { annotationId: group.id, zIndex }),
    );
    await phone.editItems(document.id, [group, first]);
    await syncPair();
    await phone.editItems(document.id, [], await listItems());
    await tablet.editItems(document.id, [second]);
    await syncPair();
    expect(await listItems()).toMatchObject([
      { id: group.id, rects: [getRectUnion([getItemBounds(second)])] },
      second,
    ]);
  });
});
