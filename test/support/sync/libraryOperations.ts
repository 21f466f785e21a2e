/** Every kind of write to the folder tree, the trash and the signatures, with random arguments. */
import { createId } from '../../../src/domain/id';
import type { EntryRef } from '../../../src/storage/api/library';
import { buildPaperPages, SAMPLE_DRAWING } from '../../fixtures/sampleLibrary';
import {
  NAMES,
  pickEntry,
  pickOptional,
  type Operation,
  type OperationContext,
} from './operationContext';

function pickFolderId(context: OperationContext) {
  return (
    (context.random.drawNumber() < 0.6 && pickEntry(context, 'deleted_at IS NULL', 'folder')?.id) ||
    null
  );
}

function defineEntryOperation(
  weight: number,
  condition: string,
  run: (entry: EntryRef, context: OperationContext) => Promise<unknown>,
): Operation<OperationContext> {
  return [
    weight,
    async (context) => {
      const entry = pickEntry(context, condition);
      if (entry) await run(entry, context);
    },
  ];
}

export const LIBRARY_OPERATIONS: Record<string, Operation<OperationContext>> = {
  createNotebook: [
    0.5,
    (context) =>
      context.device.storage.library.createNotebook(
        context.random.pickItem(NAMES),
        pickFolderId(context),
        buildPaperPages(2),
      ),
  ],
  importPdf: [
    0.5,
    (context) => {
      const { device, random, createToken } = context;
      const encrypted = random.drawNumber() < 0.2;
      const fields = { name: random.pickItem(NAMES), folderId: pickFolderId(context), encrypted };
      return device.addPdf(Buffer.from(`pdf ${createToken()}`), {
        ...fields,
        pageCount: encrypted ? 0 : 3,
      });
    },
  ],
  createFolder: [
    1,
    (context) =>
      context.device.storage.library.createFolder(
        context.random.pickItem(NAMES),
        pickFolderId(context),
      ),
  ],
  renameEntry: defineEntryOperation(1, 'deleted_at IS NULL', async (entry, { device, random }) => {
    await device.storage.library.renameEntry(entry, random.pickItem(NAMES));
    await device.storage.excerpts.refreshSources([entry.id], false);
  }),
  moveEntry: defineEntryOperation(2, 'deleted_at IS NULL', (entry, context) =>
    context.device.storage.library.moveEntries([entry], pickFolderId(context)),
  ),
  copyEntry: defineEntryOperation(0.4, 'deleted_at IS NULL', (entry, context) =>
    context.device.storage.library.copyEntries([entry], pickFolderId(context)),
  ),
  trashEntry: defineEntryOperation(2, 'deleted_at IS NULL', (entry, { device }) =>
    device.storage.trash.trashEntries([entry]),
  ),
  restoreEntry: defineEntryOperation(1.5, 'trash_root_id = id', (entry, { device }) =>
    device.storage.trash.restoreEntries([entry]),
  ),
  purgeEntry: defineEntryOperation(2, 'trash_root_id = id', (entry, { device }) =>
    device.storage.trash.purgeEntries([entry]),
  ),
  toggleSignature: [
    1,
    async ({ device: { storage }, random }) => {
      const signature = pickOptional(random, await storage.signatures.listSignatures());
      if (signature) await storage.signatures.deleteSignature(signature.id);
      else
        await storage.signatures.saveSignature({
          id: createId(),
          createdAt: Date.now(),
          ...SAMPLE_DRAWING,
        });
    },
  ],
};
