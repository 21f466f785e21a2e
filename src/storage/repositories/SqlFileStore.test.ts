import { expect, it } from 'vitest';
import { buildPagePlan } from '../../../test/support/libraryState';
import { createTestStorage } from '../../../test/support/testStorage';

it('deletes the replaced file when a document is purged during its verification', async () => {
  const { storage, fileSystem, addPdf } = await createTestStorage();
  const document = await addPdf(new Uint8Array(10), { pageCount: 2 });
  const plan = buildPagePlan([document], [[1, 0]]);
  const file = await storage.files.createTemporaryFile('pdf');
  fileSystem.files.set(file.path, new Uint8Array(10));
  await storage.verifications.addVerification(file.id, plan);
  await storage.pages.applyPagePlan(plan, file);
  expect(await fileSystem.listFiles('files')).toHaveLength(2);

  const entries = [{ type: 'document', id: document.id }] as const;
  await storage.trash.trashEntries(entries);
  await storage.trash.purgeEntries(entries);
  expect(await fileSystem.listFiles('files')).toEqual([]);
  expect(await storage.checkIntegrity()).toEqual([]);
});
