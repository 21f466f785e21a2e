import { createCanvas } from '@napi-rs/canvas';
import { PDFString } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { buildSummary } from '../../src/documents/export/exportSummary';
import { findHiddenWords } from '../../src/documents/export/findHiddenWords';
import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from '../../src/documents/export/shareOptions';
import { applyRedactions } from '../../src/documents/redaction/applyRedactions';
import type { Document } from '../../src/domain/entities';
import type { OrientedRect } from '../../src/domain/geometry/pageGeometry';
import { createId } from '../../src/domain/id';
import { decodePoints } from '../../src/domain/ink/pointCodec';
import type { PageItem, Stroke } from '../../src/domain/items/pageItems';
import { listFindings } from '../../src/features/share/listFindings';
import { CheckStore, type CheckServices } from '../../src/features/share/CheckStore';
import { createCommentedPdf } from '../fixtures/commentedPdf';
import { createMark, createPolylineStroke } from '../fixtures/marks';
import { createRawPdf } from '../fixtures/rawPdf';
import { buildItemBase } from '../fixtures/sampleLibrary';
import { openForReview } from '../support/comments';
import { readPdfPages } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { createSendHarness } from '../support/sendHarness';

/** Three lines of 12 pt text, 14 pt apart. The number lies between x = 91 and x = 145. */
const CONTENT =
  'BT /F 12 Tf 14 TL 40 214 Td (The paying party keeps) Tj T* (Account 12345678, due today) Tj T* (Bank of Thule in England) Tj ET';
const NUMBER_RECT = { x: 90, y: 89, width: 55.5, height: 13, rotation: 0 } as const;

type Harness = Awaited<ReturnType<typeof createSendHarness>>;

function createBar(overrides: Partial<Stroke> = {}, [startX, endX] = [94, 141], y = 95.5) {
  const points = [startX, (startX + endX) / 2, endX].map((x) => ({ x, y }));
  return createPolylineStroke(points, { widthPt: 11, color: '#000000', ...overrides });
}

function createRedactionMark(
  rect: OrientedRect = NUMBER_RECT,
  query: string | null = null,
): PageItem {
  const origin = query ? 'search' : 'area';
  return { kind: 'redaction', ...buildItemBase(''), origin, rects: [rect], quotedText: query };
}

async function addCoveredPdf(
  { storage, addPdf }: Harness,
  items: readonly PageItem[],
  options: Parameters<typeof createRawPdf>[0] = {},
) {
  const document = await addPdf(await createRawPdf({ content: CONTENT, ...options }));
  const [{ id: pageId }] = await storage.pages.listPages(document.id);
  const added = items.map((item) => ({ ...item, pageId }));
  await storage.items.commitChange(document.id, { added, removed: [] });
  return document;
}

async function createPicture({ writeTemporaryFile }: Harness, color: string) {
  const canvas = createCanvas(8, 8);
  Object.assign(canvas.getContext('2d'), { fillStyle: color }).fillRect(0, 0, 8, 8);
  const { id: fileId } = await writeTemporaryFile('png', canvas.toBuffer('image/png'));
  return createMark('image', NUMBER_RECT).map((item) => ({ ...item, fileId }));
}

describe('findHiddenWords', () => {
  const hatching = [91.5, 93.5, 95.5, 97.5, 99.5].map((y) =>
    createBar({ widthPt: 3 }, [91, 145], y),
  );
  const cases: [string, number, (harness: Harness) => PageItem[] | Promise<PageItem[]>][] = [
    ['one wide stroke', 1, () => [createBar()]],
    ['several thin strokes', 1, () => hatching],
    ['a stroke over two words', 2, () => [createBar({}, [42, 141])]],
    ['a stroke over the first five digits', 1, () => [createBar({}, [94, 121])]],
    ['an opaque picture', 1, (harness) => createPicture(harness, 'white')],
    ['a translucent picture', 0, (harness) => createPicture(harness, 'rgba(0, 0, 0, 0.5)')],
    ['a strike-through', 0, () => [createBar({ widthPt: 2 }, [40, 200])]],
    ['a thick strike-through', 0, () => [createBar({ widthPt: 5 })]],
    ['a stroke and a redaction mark', 0, () => [createBar(), createRedactionMark()]],
    ['a marker stroke', 0, () => [createBar({ tool: 'marker' })]],
    ['a signature', 0, () => createMark('signature', { ...NUMBER_RECT, y: -140, height: 245 })],
  ];
  it.each(cases)('under %s counts %i', async (_, wordCount, createItems) => {
    const harness = await createSendHarness();
    const document = await addCoveredPdf(harness, await createItems(harness));
    const pages = await findHiddenWords(harness.services, document);
    expect(pages.at(0)?.wordCount ?? 0).toBe(wordCount);
  });

  it('counts the invisible text of a scan only under the user’s ink', async () => {
    const harness = await createSendHarness();
    const content = `3 Tr ${CONTENT}`;
    const countWords = async (stroke: Stroke) =>
      (await findHiddenWords(harness.services, await addCoveredPdf(harness, [stroke], { content })))
        .length;
    expect([await countWords(createBar()), await countWords(createBar({ widthPt: 1 }))]).toEqual([
      1, 0,
    ]);
  });
});

describe('words under ink', () => {
  const readText = async (bytes: Uint8Array) =>
    (await readPdfPages(bytes))[0].text.replace(/\s+/g, ' ');
  const REDACTED_TEXT = /^The paying party keeps ?Account ?, due today ?Bank of Thule in England$/;

  it('are removed from a flattened copy by default, and from one with notes on request', async () => {
    const harness = await createSendHarness();
    const document = await addCoveredPdf(harness, [createBar()]);
    const sendText = async (options: Partial<ShareOptions>) =>
      readText((await harness.sendFile(document, 'share', options)).bytes);
    expect(await sendText({ content: 'flattened' })).toMatch(REDACTED_TEXT);
    expect(await sendText({ content: 'flattened', password: null })).toMatch(REDACTED_TEXT);
    expect(await sendText({ hiddenWords: 'remove' })).toMatch(REDACTED_TEXT);
    expect(await sendText({ isClean: true })).toMatch(REDACTED_TEXT);
    expect(await sendText({ isClean: true, hiddenWords: 'keep' })).toContain('12345678');
    expect(await sendText({})).toContain('12345678');
    expect(await sendText({ content: 'flattened', hiddenWords: 'keep' })).toContain('12345678');
    expect(await sendText({ content: 'original', hiddenWords: 'remove' })).toContain('12345678');
  });

  it('are not quoted in a printout or a summary from which they are removed', async () => {
    const harness = await createSendHarness();
    const texts = { quotedText: 'Account 12345678', noteText: 'Check this' };
    const highlight = createMark('highlight', { ...NUMBER_RECT, x: 40, width: 105 }, texts);
    const document = await addCoveredPdf(harness, [createBar(), ...highlight]);
    const options = { ...DEFAULT_SHARE_OPTIONS, content: 'flattened' } as const;
    const printedPages = await readPdfPages(
      (await harness.sendFile(document, 'print', options)).bytes,
    );
    const { markdown } = (await buildSummary(harness.services, document, options))!;
    for (const text of [printedPages.at(-1)!.text, markdown]) {
      expect(text).toContain('Check this');
      expect(text).not.toContain('12345678');
    }
  });

  it('stay hidden if a redaction mark covers another part of the stroke', async () => {
    const harness = await createSendHarness();
    const mark = createRedactionMark({ ...NUMBER_RECT, x: 39, width: 50 });
    const source = await addCoveredPdf(harness, [createBar({}, [42, 141]), mark]);
    const { document } = await applyRedactions(harness.services, source);
    expect(await findHiddenWords(harness.services, document)).toMatchObject([{ wordCount: 1 }]);
    const [stroke] = await harness.storage.items.listDocumentItems(document.id, ['stroke']);
    expect(decodePoints(stroke.encodedPoints)[0].x).toBeCloseTo(89.5, 0);
  });

  it('are removed from a form field of the file', async () => {
    const harness = await createSendHarness();
    const entries = {
      Subtype: 'Widget',
      FT: 'Tx',
      T: PDFString.of('account'),
      V: PDFString.of('12345678'),
      Rect: [85, 195, 185, 215],
    };
    const annotations = [{ entries, appearance: 'BT /F 12 Tf 6 5 Td (12345678) Tj ET' }];
    const document = await addCoveredPdf(harness, [createBar()], { content: '', annotations });
    const { bytes } = await harness.sendFile(document, 'share', { content: 'flattened' });
    expect(await dumpPdfObjects(bytes)).not.toContain('12345678');
  });

  it.each([true, false])('in a signed PDF need one question, answered %s', async (isRemoved) => {
    const harness = await createSendHarness();
    const choose = (harness.services.chooseHiddenWordRemoval = vi.fn(async () => isRemoved));
    const confirm = (harness.services.confirmSignatureRemoval = vi.fn());
    const document = await addCoveredPdf(harness, [createBar()], { isSigned: true });
    const { bytes } = await harness.sendFile(document, 'share', { content: 'flattened' });
    expect([choose.mock.calls.length, confirm.mock.calls.length]).toEqual([1, 0]);
    expect((await readText(bytes)).includes('12345678')).toBe(!isRemoved);
    expect((await dumpPdfObjects(bytes)).includes('ByteRange')).toBe(!isRemoved);
  });
});

describe('the findings of the share sheet', () => {
  async function openStore({ services }: { services: CheckServices }, document: Document) {
    const store = new CheckStore(services, [document]);
    const closeStore = store.open();
    await vi.waitFor(() => expect(store.inspections.size).toBe(1), { timeout: 20_000 });
    closeStore();
    return store;
  }
  const listMessages = (store: CheckStore) => listFindings(store).map(({ message }) => message);

  it('are empty for a clean document', async () => {
    const harness = await createSendHarness();
    const store = await openStore(
      harness,
      await addCoveredPdf(harness, [createBar({ widthPt: 2 })]),
    );
    for (const content of ['notes', 'flattened', 'original'] as const) {
      store.updateOptions({ content });
      expect(listMessages(store)).toEqual([]);
    }
    expect(harness.services.pdfSessions.sessionCount).toBe(0);
  });

  it('report the text that redaction marks remove and retain', async () => {
    const harness = await createSendHarness();
    const signature = createMark('signature', { ...NUMBER_RECT, y: 95, height: 50 });
    const document = await addCoveredPdf(
      harness,
      [createRedactionMark(NUMBER_RECT, '12345678'), ...signature],
      {
        content: `${CONTENT} BT /F 12 Tf 40 40 Td (Ref 12345678) Tj ET`,
        editDocument: (pdf) => pdf.attach(new TextEncoder().encode('Salaries'), 'pay.csv'),
      },
    );
    const store = await openStore(harness, document);
    const sendDump = async () =>
      dumpPdfObjects((await harness.sendFile(document, 'share', store.options)).bytes);
    expect(listMessages(store)).toEqual([
      'You redacted “12345678”, but it can still be read on page 1.',
      'Your signature on page 1 will be left out: a redaction mark overlaps it.',
      'The attached file “pay.csv” will be left out.',
    ]);
    expect(await sendDump()).not.toContain('Salaries');
    store.updateOptions(listFindings(store)[2].action as Partial<ShareOptions>);
    expect(await sendDump()).toContain('Salaries');
  });

  it('report the redaction marks of another app, which a clean copy applies', async () => {
    const harness = await createSendHarness();
    const annotations = [{ entries: { Subtype: 'Redact', Rect: [90, 198, 145.5, 211] } }];
    const store = await openStore(harness, await addCoveredPdf(harness, [], { annotations }));
    const marks = 'Another app marked 1 area on page 1 for redaction';
    expect(listFindings(store)).toMatchObject([
      {
        message: `${marks}, but what is there is still in the file.`,
        action: { shouldApplyFileRedactions: true },
      },
    ]);
    store.updateOptions({ isClean: true });
    expect(listMessages(store)).toEqual([`${marks}. What is there will be removed from the copy.`]);
  });

  it('say that a copy without notes has a deleted comment', async () => {
    const review = await openForReview(await createCommentedPdf());
    review.store.deleteThread((await review.loadThreads())[0]);
    await review.model.saveQueue.flush();
    const store = await openStore({ services: review }, review.document);
    store.updateOptions({ content: 'original' });
    expect(listMessages(store)).toEqual([
      expect.stringMatching(/even what you deleted or rewrote/),
    ]);
  });

  it('are empty if every hit of a redacted search is marked', async () => {
    const harness = await createSendHarness();
    const document = await addCoveredPdf(harness, [createRedactionMark(NUMBER_RECT, '12345678')]);
    expect(listMessages(await openStore(harness, document))).toEqual([]);
  });

  it('follow the content, and each fix changes the copy', async () => {
    const harness = await createSendHarness();
    const createField = (name: string, y: number) => ({
      entries: {
        Subtype: 'Widget',
        FT: 'Tx',
        Ff: 2,
        T: PDFString.of(name),
        Rect: [10, y, 110, y + 20],
      },
    });
    const enteredValue: PageItem = {
      id: createId(),
      pageId: '',
      zIndex: 0,
      createdAt: 0,
      kind: 'formValue',
      rect: { x: 10, y: 240, width: 100, height: 20, rotation: 0 },
      value: 'Ada',
    };
    const comment = {
      Subtype: 'Text',
      Rect: [300, 10, 320, 30],
      Contents: PDFString.of('Too low'),
    };
    const document = await addCoveredPdf(harness, [createBar(), enteredValue], {
      annotations: [createField('City', 10), createField('Name', 40), { entries: comment }],
      editDocument: (pdf) => pdf.attach(new TextEncoder().encode('Salaries'), 'pay.csv'),
    });
    const store = await openStore(harness, document);
    expect(listMessages(store)).toEqual([
      '1 word that you covered on page 1 can still be copied out.',
      'The required field “City” is empty on page 1.',
      'The attached file “pay.csv” will be sent too.',
    ]);

    store.updateOptions({ content: 'original' });
    const [hiddenWords, ...removals] = listFindings(store);
    expect(hiddenWords).toMatchObject({ action: { content: 'flattened' } });
    for (const { action } of removals) store.updateOptions(action as Partial<ShareOptions>);
    expect(listMessages(store).slice(1)).toEqual([
      'The attached file “pay.csv” will be left out.',
      '1 comment that came with the PDF will be left out, along with anything that is hidden underneath.',
    ]);
    const { bytes } = await harness.sendFile(document, 'share', store.options);
    expect(await dumpPdfObjects(bytes)).not.toMatch(/Salaries|Too low/);
  });
});
