import { afterEach, describe, expect, it, vi } from 'vitest';
import { AbortError } from '../../src/domain/task';
import { exportNotebookToLibrary } from '../../src/documents/export/exportDocument';
import { sendSummary } from '../../src/documents/export/sendDocument';
import { PdfError } from '../../src/engine/rpc/types';
import { createMark } from '../fixtures/marks';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf } from '../fixtures/rawPdf';
import { buildTextBox } from '../fixtures/textBox';
import { exportAnnotated } from '../support/annotatedExport';
import { readPdfPages } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { createSendHarness, FIRST_LINE, PASSWORD } from '../support/sendHarness';
import { restartTestStorage } from '../support/testStorage';

afterEach(() => vi.useRealTimers());

describe('sendDocuments', () => {
  it('exports a document that was never opened, under its current name', async () => {
    const { storage, addPdf, addMark, sendFile } = await createSendHarness();
    const document = await addPdf(await createPdf({ pages: 30 }), { pageCount: 30 });
    await addMark(document, 29, 'ink', { noteText: 'last page' });
    await storage.library.renameEntry({ type: 'document', id: document.id }, 'Wykład 1');
    const { path, bytes } = await sendFile(document, 'email');
    expect(path).toMatch(/\/Wykład 1\.pdf$/);
    expect((await readPdfPages(bytes))[29]).toMatchObject({
      text: 'Page 30',
      annotations: [{ subtype: 'Ink', contents: 'last page' }],
    });
  });

  it('includes a notebook that existed before its link only when it is selected', async () => {
    const { storage, addPdf, addNotebook, addMark, sendFile } = await createSendHarness();
    const document = await addPdf(await createPdf({ pages: 1 }));
    const [created, existing] = [await addNotebook('Created', 1), await addNotebook('Diary', 2)];
    for (const notebook of [created, existing]) {
      await addMark(document, 0, 'handwrittenInsert', {
        linkedNotebookId: notebook.id,
        hasCreatedNotebook: notebook === created,
      });
    }
    const countPagesAndMarkers = async (notebookChoices: Record<string, boolean>) => {
      const pages = await readPdfPages(
        (await sendFile(document, 'share', { notebookChoices })).bytes,
      );
      return [pages.length, pages[0].annotations.length];
    };
    expect(await countPagesAndMarkers({})).toEqual([2, 1]);
    expect(await countPagesAndMarkers({ [existing.id]: true })).toEqual([4, 2]);
    expect(await countPagesAndMarkers({ [created.id]: false })).toEqual([1, 0]);
    await storage.trash.trashEntries([{ type: 'document', id: created.id }]);
    expect(await countPagesAndMarkers({})).toEqual([1, 0]);
  });

  it('sends nothing and leaves no file when verification fails', async () => {
    const { services, fileSystem, addNotebook, sendFile, sentFiles } = await createSendHarness();
    const notebook = await addNotebook('Notes', 1);
    const paths = [...fileSystem.files.keys()];
    vi.spyOn(services.pdfEngine, 'writePdf').mockImplementation(async (_, outputPath) => {
      fileSystem.files.set(outputPath, new Uint8Array(1));
      throw new PdfError('VERIFICATION_FAILED', 'pageCount is 0');
    });
    await expect(sendFile(notebook, 'share')).rejects.toMatchObject({
      code: 'VERIFICATION_FAILED',
    });
    expect([sentFiles, [...fileSystem.files.keys()]]).toEqual([[], paths]);
  });

  it('deletes a shared copy after 60 minutes in the foreground', async () => {
    const { fileSystem, addPdf, sendFile, emitEvent } = await createSendHarness();
    const document = await addPdf(await createPdf({ pages: 1 }));
    vi.useFakeTimers({ shouldAdvanceTime: true });
    const { path } = await sendFile(document, 'share', { content: 'original' });
    emitEvent('background');
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(fileSystem.files.has(path)).toBe(true);
    emitEvent('foreground');
    await vi.advanceTimersByTimeAsync(3_600_000);
    await vi.waitFor(() => expect(fileSystem.files.has(path)).toBe(false));
  });
});

describe('a signed PDF with a comment', () => {
  async function addSignedPdf(isConfirmed: boolean) {
    const harness = await createSendHarness();
    const confirmRemoval = vi.fn(async () => isConfirmed);
    harness.services.confirmSignatureRemoval = confirmRemoval;
    const annotations = [{ entries: { Subtype: 'Text', Rect: [10, 10, 30, 30] } }];
    const document = await harness.addPdf(await createRawPdf({ annotations, isSigned: true }));
    await harness.addMark(document, 0, 'signature', {});
    return { ...harness, document, confirmRemoval };
  }

  it('is flattened without its signature once the user confirms', async () => {
    const { sendFile, document, confirmRemoval } = await addSignedPdf(true);
    const { bytes } = await sendFile(document, 'share', { content: 'flattened' });
    expect(confirmRemoval).toHaveBeenCalledOnce();
    expect(await dumpPdfObjects(bytes)).not.toMatch(/ByteRange|\/Text\b/);
  });

  it('is not sent when the user declines', async () => {
    const { sendFile, document, sentFiles } = await addSignedPdf(false);
    await expect(sendFile(document, 'share', { content: 'flattened' })).rejects.toThrow(AbortError);
    expect(sentFiles).toEqual([]);
  });

  it('is printed, and shared with notes, without a confirmation', async () => {
    const { sendFile, document, confirmRemoval } = await addSignedPdf(false);
    await sendFile(document, 'print', { content: 'flattened' });
    expect(await dumpPdfObjects((await sendFile(document, 'share')).bytes)).toContain('ByteRange');
    expect(confirmRemoval).not.toHaveBeenCalled();
  });
});

describe('the decrypted print copy', () => {
  async function printProtectedPdf() {
    const harness = await createSendHarness();
    const document = await harness.addPdf(await createPdf({ pages: 1, password: PASSWORD }), {
      encrypted: true,
    });
    const readerSession = (await harness.services.pdfSessions.openSession(document))!;
    vi.useFakeTimers({ shouldAdvanceTime: true });
    const file = await harness.sendFile(document, 'print', { content: 'original' });
    return { harness, readerSession, file, hasCopy: () => harness.fileSystem.files.has(file.path) };
  }

  it('is deleted once the document and the print dialog are closed', async () => {
    const { harness, readerSession, file, hasCopy } = await printProtectedPdf();
    harness.emitEvent('background');
    expect(await readPdfPages(file.bytes)).toMatchObject([{ text: 'Page 1' }]);
    readerSession.release();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(hasCopy()).toBe(true);
    harness.emitEvent('foreground');
    await vi.advanceTimersByTimeAsync(5000);
    await vi.waitFor(() => expect(hasCopy()).toBe(false));
  });

  it('is deleted at start-up', async () => {
    const { harness, hasCopy } = await printProtectedPdf();
    expect(hasCopy()).toBe(true);
    await restartTestStorage(harness);
    await vi.waitFor(() => expect(hasCopy()).toBe(false));
  });
});

describe('sendSummary', () => {
  it('lists own and embedded marks in reading order, and escapes their text', async () => {
    const { services, addPdf, addMark, readSentFile } = await createSendHarness();
    const original = await createPdf({
      pages: [{}, { lines: ['a *starred* line', 'second line'] }],
      pageLabels: [{ startIndex: 0, style: 'r' }],
      password: PASSWORD,
    });
    const items = createMark('strikeout', { ...FIRST_LINE, y: 108 });
    const bytes = await exportAnnotated(original, 'notes', [{ pageIndex: 1, items }], PASSWORD);
    const document = await addPdf(bytes, { name: 'My_paper.pdf', pageCount: 2, encrypted: true });
    const noteText = '# ![x](y) <b>\n1. one\n- two';
    await addMark(document, 1, 'sticky', { noteText }, { ...FIRST_LINE, x: 200, y: 400 });
    await addMark(document, 1, 'highlight', { noteText: 'check' });
    await addMark(document, 0, 'ink', {});
    await sendSummary(services, document);
    const file = readSentFile();
    expect(file.path).toMatch(/\/My_paper\.md$/);
    expect(new TextDecoder().decode(file.bytes).trim().split('\n\n')).toEqual([
      '# My\\_paper',
      '## Page 2 (ii)',
      '**Highlight**',
      '> a \\*starred\\* line',
      'check',
      '**Strikeout**',
      '> second line',
      '**Sticky note**',
      '\\# !\\[x\\](y) \\<b\\>  \n1\\. one  \n\\- two',
    ]);
  });

  it('lists text boxes', async () => {
    const { services, storage, addPdf, readSentFile } = await createSendHarness();
    const document = await addPdf(await createPdf({ pages: 1 }));
    const [{ id: pageId }] = await storage.pages.listPages(document.id);
    const box = buildTextBox({ widthPt: 612, heightPt: 792, rotation: 0 }, { pageId, text: 'Yes' });
    await storage.items.commitChange(document.id, { added: [box], removed: [] });
    await sendSummary(services, document);
    expect(new TextDecoder().decode(readSentFile().bytes)).toContain('**Text**\n\nYes');
  });

  it('sends nothing for a PDF without marks', async () => {
    const { services, addPdf, sentFiles } = await createSendHarness();
    expect(await sendSummary(services, await addPdf(await createPdf({ pages: 1 })))).toBe(false);
    expect(sentFiles).toEqual([]);
  });
});

it('exportNotebookToLibrary saves a PDF beside the notebook, and overwrites nothing', async () => {
  const { services, storage, addNotebook } = await createSendHarness();
  const folder = await storage.library.createFolder('Work', null);
  const notebook = await addNotebook('Lecture', 2, folder.id);
  await exportNotebookToLibrary(services, notebook);
  expect(await exportNotebookToLibrary(services, notebook)).toMatchObject({
    name: 'Lecture (2).pdf',
    folderId: folder.id,
    pageCount: 2,
  });
});
