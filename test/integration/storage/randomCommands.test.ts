import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPaperPages } from '../../fixtures/sampleLibrary';
import { SORT_BY_NAME, getEntryRef, getRawDatabase } from '../../support/libraryState';
import { createTestStorage, type TestStorage } from '../../support/testStorage';
import { LibraryModel, listSubtree, type ModelEntry } from './LibraryModel';

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'folder',
    'folder',
    'notebook',
    'pdf',
    'rename',
    'move',
    'copy',
    'trash',
    'restore',
    'purge',
  ),
  name: fc.constantFrom('A', 'a', ' A ', 'A (2)', 'É', 'e\u0301', 'B'),
  entryChoice: fc.nat(),
  folderChoice: fc.nat(),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createEntry(
  { storage, addPdf, writeTemporaryFile }: TestStorage,
  folderId: string | null,
  { name, kind, content }: Pick<ModelEntry, 'name' | 'kind' | 'content'>,
) {
  if (kind === 'folder') return storage.library.createFolder(name, folderId);
  if (kind === 'pdf') return addPdf(Buffer.from(content), { name, folderId });
  const notebook = await storage.library.createNotebook(name, folderId, buildPaperPages(1));
  const file = await writeTemporaryFile('m4a', Buffer.from(content));
  return storage.clips.saveClip({
    id: 'clip',
    documentId: notebook.id,
    fileId: file.id,
    durationMs: 1,
    startedAt: 0,
  });
}

async function runCommand(
  testStorage: TestStorage,
  model: LibraryModel,
  command: Command,
  commandIndex: number,
) {
  const { library, trash } = testStorage.storage;
  const { type, name } = command;
  const folders = listSubtree(model.root).filter(({ kind }) => kind === 'folder');
  const folder = folders[command.folderChoice % folders.length];
  if (type === 'folder' || type === 'notebook' || type === 'pdf') {
    const fields = {
      name,
      kind: type,
      content: type === 'folder' ? '' : `content ${commandIndex}`,
    };
    model.createEntry(folder, fields);
    return createEntry(testStorage, folder.id, fields);
  }
  const entries =
    type === 'restore' || type === 'purge' ? [...model.trash] : listSubtree(model.root).slice(1);
  if (entries.length === 0) return;
  const entry = entries[command.entryChoice % entries.length];
  const entryRefs = [getEntryRef({ ...entry, id: entry.id! })];
  switch (type) {
    case 'rename':
      model.moveEntry(entry, entry.parent!, name);
      return library.renameEntry(entryRefs[0], name);
    case 'move':
    case 'copy': {
      const result = library[`${type}Entries`](entryRefs, folder.id);
      if (listSubtree(entry).includes(folder))
        return expect(result).rejects.toMatchObject({ code: 'FOLDER_CYCLE' });
      model[`${type}Entry`](entry, folder);
      return result;
    }
    case 'trash':
    case 'restore':
      model[`${type}Entry`](entry);
      return trash[`${type}Entries`](entryRefs);
    case 'purge':
      model.trash.delete(entry);
      return trash.purgeEntries(entryRefs);
  }
}

async function expectEqualFolder(testStorage: TestStorage, folder: ModelEntry) {
  const { storage, fileSystem } = testStorage;
  const children = [
    ...(await storage.library.listFolders(folder.id)),
    ...(await storage.library.listDocuments(folder.id, SORT_BY_NAME)),
  ];
  expect(children.map(({ name }) => name).sort()).toEqual(
    folder.children.map(({ name }) => name).sort(),
  );
  for (const child of children) {
    const expected = folder.children.find(({ name }) => name === child.name)!;
    expected.id ??= child.id;
    expect(child.id).toBe(expected.id);
    if ('fileCount' in child) {
      const isFile = ({ kind }: ModelEntry) => kind !== 'folder';
      expect(child.fileCount).toBe(expected.children.filter(isFile).length);
      expect(await storage.library.countDescendantFiles(child.id)).toBe(
        listSubtree(expected).filter(isFile).length,
      );
      await expectEqualFolder(testStorage, expected);
    } else {
      const fileId = child.fileId ?? (await storage.clips.listClips(child.id))[0].fileId;
      const bytes = fileSystem.readFile(await storage.files.getFilePath(fileId));
      expect(Buffer.from(bytes).toString()).toBe(expected.content);
    }
  }
}

async function expectNoOrphans(testStorage: TestStorage, model: LibraryModel) {
  const entries = [...model.root.children, ...model.trash].flatMap(listSubtree);
  const contents = entries.map(({ content }) => content).filter(Boolean);
  const countRows = (table: string) =>
    getRawDatabase(testStorage).prepare(`SELECT count(*) AS count FROM ${table}`).get()!.count;
  expect(['folders', 'documents', 'pages'].map(countRows)).toEqual([
    entries.length - contents.length,
    contents.length,
    contents.length,
  ]);
  expect(await testStorage.fileSystem.listFiles('files')).toHaveLength(new Set(contents).size);
  expect(await testStorage.storage.checkIntegrity()).toEqual([]);
}

it('agrees with a simple model under random commands, and leaves no orphan row or file', async () => {
  const commandLists = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(commandLists, async (commands) => {
    const testStorage = await createTestStorage();
    const model = new LibraryModel();
    for (const [commandIndex, command] of commands.entries()) {
      await runCommand(testStorage, model, command, commandIndex);
      await expectEqualFolder(testStorage, model.root);
      const trashEntries = await testStorage.storage.trash.listEntries();
      expect(trashEntries.map(({ id }) => id).sort()).toEqual(
        [...model.trash].map(({ id }) => id).sort(),
      );
    }
    await expectNoOrphans(testStorage, model);
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
});
