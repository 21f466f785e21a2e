export interface ModelEntry {
  name: string;
  kind: 'folder' | 'notebook' | 'pdf';
  /** The bytes of a PDF, or of a notebook's recording. Empty for a folder. */
  content: string;
  children: ModelEntry[];
  parent: ModelEntry | null;
  /** Assigned from the storage's listing. */
  id: string | null;
}

export function listSubtree(entry: ModelEntry): ModelEntry[] {
  return [entry, ...entry.children.flatMap(listSubtree)];
}

/** The library's rules as a plain tree, written independently of the code under test. */
export class LibraryModel {
  readonly root: ModelEntry = {
    name: '',
    kind: 'folder',
    content: '',
    children: [],
    parent: null,
    id: null,
  };
  readonly trash = new Set<ModelEntry>();

  createEntry(
    parent: ModelEntry,
    { name, kind, content }: Pick<ModelEntry, 'name' | 'kind' | 'content'>,
  ) {
    const entry: ModelEntry = { name, kind, content, children: [], parent: null, id: null };
    this.moveEntry(entry, parent);
    return entry;
  }

  moveEntry(entry: ModelEntry, parent: ModelEntry, name = entry.name): void {
    this.detachEntry(entry);
    const extension = entry.kind === 'pdf' ? '.pdf' : '';
    const stem = name
      .trim()
      .normalize('NFC')
      .replace(/\.pdf$/, '');
    const siblingNames = parent.children.map((sibling) => sibling.name.toUpperCase());
    entry.name = stem + extension;
    for (let counter = 2; siblingNames.includes(entry.name.toUpperCase()); counter++) {
      entry.name = `${stem} (${counter})${extension}`;
    }
    entry.parent = parent;
    parent.children.push(entry);
  }

  copyEntry(entry: ModelEntry, parent: ModelEntry): void {
    const copy = this.createEntry(parent, entry);
    for (const child of entry.children) this.copyEntry(child, copy);
  }

  trashEntry(entry: ModelEntry): void {
    this.detachEntry(entry);
    this.trash.add(entry);
  }

  restoreEntry(entry: ModelEntry): void {
    this.trash.delete(entry);
    this.moveEntry(
      entry,
      listSubtree(this.root).find((folder) => folder === entry.parent) ?? this.root,
    );
  }

  private detachEntry(entry: ModelEntry): void {
    if (entry.parent)
      entry.parent.children = entry.parent.children.filter((child) => child !== entry);
  }
}
