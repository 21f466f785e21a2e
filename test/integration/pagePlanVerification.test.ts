import { expect, it, vi } from 'vitest';
import { startPagePlanVerification } from '../../src/documents/pagePlans/pagePlanVerification';
import { PdfSessions } from '../../src/documents/PdfSessions';
import type { PagePlan } from '../../src/domain/pages/pagePlan';
import { executePagePlan } from '../../src/documents/pagePlans/executePagePlan';
import type { VerificationFailure } from '../../src/storage/api/verifications';
import { encryptPdf } from '../fixtures/pdf';
import { createNoisePdf } from '../fixtures/pdfScan';
import { buildAnnotation } from '../fixtures/sampleLibrary';
import { createNodeEngine } from '../support/nodeEngine';
import { buildSourcePages } from '../support/pagePlanJobs';
import { createTestStorage, restartTestStorage, type TestStorage } from '../support/testStorage';

const PASSWORD = 'secret';
const WAIT_OPTIONS = { timeout: 30_000 };
const scan = await createNoisePdf(4);

/** Applies a plan to a scan with a note on each page. Unless `isVerified`, its check never ends. */
async function editScan({
  target = { type: 'replace' } as PagePlan['target'],
  pageIndexes = [3, 2, 1, 0],
  password = null as string | null,
  isVerified = false,
} = {}) {
  const testStorage = await createTestStorage();
  const { storage, fileSystem, addPdf } = testStorage;
  const bytes = password ? await encryptPdf(scan, password) : scan;
  const { id, fileId } = await addPdf(bytes, {
    name: 'Scan.pdf',
    pageCount: 4,
    encrypted: !!password,
  });
  const added = (await storage.pages.listPages(id)).map((page, index) =>
    buildAnnotation(page.id, { type: 'sticky', noteText: `Note ${index}` }),
  );
  await storage.items.commitChange(id, { added, removed: [] });
  const pdfEngine = createNodeEngine(fileSystem);
  if (!isVerified) vi.spyOn(pdfEngine, 'verifyAllPages').mockReturnValue(new Promise(() => {}));
  const oldPath = await storage.files.getFilePath(fileId!);
  const plan = { sourceDocumentIds: [id], pages: buildSourcePages(pageIndexes), target };
  const document = await executePagePlan(
    { storage, fileSystem, pdfEngine, pdfSessions: { openSession: async () => null } },
    plan,
    [{ path: oldPath, password }],
  );
  /** Changes one pixel of a page that is neither the first nor the last. */
  const damageOutput = async () => {
    const path = await storage.files.getFilePath(document.fileId!);
    const output = fileSystem.readFile(path).slice();
    output[1_500_000] ^= 1;
    fileSystem.files.set(path, output);
  };
  return { ...testStorage, oldPath, damageOutput };
}

async function restartApp(oldStorage: TestStorage) {
  const { storage, fileSystem } = await restartTestStorage(oldStorage);
  const pdfEngine = createNodeEngine(fileSystem);
  const pdfSessions = new PdfSessions(storage, pdfEngine, (_, verify) => verify(PASSWORD));
  const { promise: failure, resolve } = Promise.withResolvers<VerificationFailure>();
  const resumeVerification = () =>
    startPagePlanVerification({ storage, pdfEngine, pdfSessions }, async (item) => resolve(item));
  return { storage, pdfSessions, failure, resumeVerification };
}

it('deletes the replaced file once every page is verified', async () => {
  const { storage, fileSystem, oldPath } = await editScan({ isVerified: true });
  await vi.waitFor(() => expect(fileSystem.files.has(oldPath)).toBe(false), WAIT_OPTIONS);
  expect(await storage.verifications.listFailures()).toEqual([]);
});

it('copies the images of the kept pages from the source into a full save', async () => {
  const { storage, fileSystem, oldPath } = await editScan({
    pageIndexes: [3, 1],
    isVerified: true,
  });
  await vi.waitFor(
    async () => expect(await storage.verifications.listVerifications()).toEqual([]),
    WAIT_OPTIONS,
  );
  expect(await storage.verifications.listFailures()).toEqual([]);
  expect(fileSystem.readFile(oldPath)).toHaveLength(scan.length);
});

it('keeps the replaced file across a restart, and verifies a locked one after its unlocking', async () => {
  const edit = await editScan({ password: PASSWORD });
  const { storage, pdfSessions, resumeVerification } = await restartApp(edit);
  const [{ lockedDocumentId }] = await storage.verifications.listVerifications();
  const verification = resumeVerification();
  expect(edit.fileSystem.files.has(edit.oldPath)).toBe(true);
  await pdfSessions.openSession((await storage.library.getDocument(lockedDocumentId!))!);
  await verification;
  expect(edit.fileSystem.files.has(edit.oldPath)).toBe(false);
});

it.each([
  ['a reorder', [3, 2, 1, 0]],
  ['a deletion', [0, 1, 3]],
])(
  'restores the previous version with its notes if %s damaged a page',
  async (_name, pageIndexes) => {
    const edit = await editScan({ pageIndexes });
    await edit.damageOutput();
    const { storage, failure, resumeVerification } = await restartApp(edit);
    await resumeVerification();
    const { restored } = await failure;
    expect(restored?.name).toBe('Scan (previous version).pdf');
    const document = (await storage.library.getDocument(restored!.id))!;
    expect(await storage.files.getFilePath(document.fileId!)).toBe(edit.oldPath);
    const pages = await storage.pages.listPages(document.id);
    expect(await Promise.all(pages.map(({ id }) => storage.items.listPageItems(id)))).toMatchObject(
      [0, 1, 2, 3].map((index) => [{ noteText: `Note ${index}` }]),
    );
    expect(await storage.checkIntegrity()).toEqual([]);
  },
);

it('reports a damaged extract, whose source is unchanged', async () => {
  const edit = await editScan({ target: { type: 'create', name: 'Part.pdf', folderId: null } });
  await edit.damageOutput();
  const { failure, resumeVerification } = await restartApp(edit);
  await resumeVerification();
  expect(await failure).toMatchObject({ documentName: 'Part.pdf', restored: null });
});
