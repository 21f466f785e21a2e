import { createContentStream, getOrCreateDict, type ContentStream } from '../content/ContentStream';
import { findEntryOwner } from '../objects/fieldEntries';
import { toBytes } from '../objects/byteStrings';
import { CosDict, CosReference, CosStream, isAbsent, toReferences } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import type { SourceFile } from '../objects/sourceFile';
import { writeCompactFile } from '../objects/writeCompactFile';
import { writeIncrementalUpdate } from '../objects/writeIncrementalUpdate';
import { buildPageLabels } from '../pagePlan/pageLabels';
import type { WriteOutput } from '../writeContext';
import { isolateContent } from './isolateContent';
import { readPageFrame } from '../objects/pageFrame';

/** Extra `q` operators balance unmatched `Q` in the page's form XObjects, which pdf.js executes. */
const ISOLATION_DEPTH = 6;

function createOperationStream(operations: string): CosReference {
  return createContentStream(toBytes(operations)).toReference();
}

/** PDFium accepts a stream in place of a dictionary. Other readers do not. */
function getOrRepairDict(parent: CosDict, key: string): CosDict {
  const dict = parent.getDict(key);
  if (dict instanceof CosStream) parent.set(key, new CosDict(new Map(dict.entries)));
  return getOrCreateDict(parent, key);
}

/** Returns the operation that draws `form`. */
function registerForm(xObjects: CosDict, form: CosStream): string {
  let nameIndex = xObjects.entries.size;
  while (xObjects.entries.has(`Marks${nameIndex}`)) nameIndex++;
  xObjects.set(`Marks${nameIndex}`, form.toReference());
  return `/Marks${nameIndex} Do\n`;
}

/** Adds content, annotations and pages to a file, and records which of its objects changed. */
export class FileEditor {
  /** Set when the output must not contain the file's earlier revisions. */
  requiresFullSave = false;
  private readonly modifiedObjects = new Set<CosDict | CosReference>();
  private readonly insertedPages = new Map<CosDict | null, CosDict[]>();
  private readonly saveStateStream = createOperationStream('q\n'.repeat(ISOLATION_DEPTH));

  constructor(private readonly file: SourceFile) {}

  /** After changing a direct dictionary, also pass the indirect one that contains it. */
  markModified(...objects: (CosDict | CosReference)[]): void {
    for (const object of objects) this.modifiedObjects.add(object);
  }

  /** A direct annotation is saved with its page, so this makes the page's array direct too. */
  markAnnotationsModified(page: CosDict, annotations: Iterable<CosDict>): void {
    page.set(
      'Annots',
      page.getList('Annots').filter((value) => !isAbsent(value)),
    );
    this.markModified(page, ...annotations);
  }

  /** False when the save rewrites the whole file, which invalidates any digital signature. */
  get canSaveIncrementally(): boolean {
    return this.hasValidTree && !this.file.isRepaired && !this.requiresFullSave;
  }

  private get hasValidTree(): boolean {
    const { pageTreeNodes, pages, catalog } = this.file;
    return (
      pageTreeNodes.length > 0 &&
      [...pageTreeNodes, ...pages, catalog].every((dict) => dict.reference?.sourceNumber)
    );
  }

  /** Draws `content`, which is in user space, over the page. */
  appendContent(page: CosDict, content: ContentStream): void {
    const { left, bottom, right, top } = readPageFrame(page).cropBox;
    const bounds = { x: left, y: bottom, width: right - left, height: top - bottom };
    // A reference to a missing object counts as absent, so readers use an ancestor's resources.
    if (!page.get('Resources')) {
      page.set(
        'Resources',
        findEntryOwner(page, 'Resources').getDict('Resources')?.toReference() ?? null,
      );
    }
    const resources = getOrRepairDict(page, 'Resources');
    const xObjects = getOrRepairDict(resources, 'XObject');
    const original = isolateContent(page, resources, bounds);
    const overlay = createOperationStream(
      ('form' in original ? registerForm(xObjects, original.form) : original.closingOperations) +
        'Q\n'.repeat(ISOLATION_DEPTH) +
        registerForm(xObjects, content.takeFormXObject(bounds)),
    );
    const originalStreams = 'form' in original ? [] : page.getList('Contents');
    page.set('Contents', [this.saveStateStream, ...originalStreams, overlay]);
    this.markModified(page, resources, xObjects);
  }

  addAnnotations(page: CosDict, annotations: readonly CosDict[]): void {
    if (annotations.length === 0) return;
    for (const annotation of annotations) annotation.set('P', page.toReference());
    page.set('Annots', [...page.getArray('Annots'), ...toReferences(annotations)]);
    this.markModified(page);
  }

  /** Places `newPages` after `page`, or at the start for null, and after the pages already inserted there. */
  insertPages(page: CosDict | null, newPages: readonly CosDict[]): void {
    if (newPages.length === 0) return;
    this.insertedPages.set(page, [...(this.insertedPages.get(page) ?? []), ...newPages]);
  }

  /** Saves incrementally if it can, and if the file keeps its encryption. */
  async saveFile(
    sourcePath: string,
    { shouldDecrypt }: { shouldDecrypt: boolean },
  ): Promise<WriteOutput> {
    const { file, hasValidTree } = this;
    const { reader, catalog } = file;
    const pages = this.expandPages(file.pages);
    const isEncrypted = reader.securityHandler !== null;
    const password = (isEncrypted && !shouldDecrypt && file.password) || null;
    const expected = { pageCount: pages.length, password };

    if (!hasValidTree) catalog.set('Pages', buildPageTree(pages));
    if (this.insertedPages.size > 0) {
      if (hasValidTree) this.updatePageTree();
      this.updatePageLabels();
    }
    if (this.canSaveIncrementally && !(isEncrypted && shouldDecrypt)) {
      const references = Array.from(this.modifiedObjects, (object) =>
        object instanceof CosReference ? object : object.toReference(),
      );
      const bytes = await writeIncrementalUpdate(file, references);
      return { bytes, prefix: { path: sourcePath, sizeBytes: file.bytes.length }, expected };
    }
    const bytes = await writeCompactFile({
      catalog,
      info: reader.trailer.getDict('Info'),
      version: reader.version,
      protectedSource: shouldDecrypt ? null : file,
    });
    return { bytes, prefix: null, expected };
  }

  private expandPages(nodes: readonly CosDict[]): CosDict[] {
    return nodes.flatMap((node) => [
      ...((node === this.file.pages[0] && this.insertedPages.get(null)) || []),
      node,
      ...(this.insertedPages.get(node) ?? []),
    ]);
  }

  /** Changes only the ancestors of inserted pages. */
  private updatePageTree(): void {
    const pageCounts = new Map<CosDict, number>();
    // Reversed, the list has each node after its descendants.
    for (const node of [...this.file.pageTreeNodes].reverse()) {
      const children = this.expandPages(node.getDicts('Kids'));
      const pageCount = children.reduce((sum, child) => sum + (pageCounts.get(child) ?? 1), 0);
      pageCounts.set(node, pageCount);
      if (pageCount === node.getNumber('Count')) continue;
      for (const child of children) child.set('Parent', node.toReference());
      node.set('Kids', toReferences(children));
      node.set('Count', String(pageCount));
      this.markModified(node);
    }
  }

  private updatePageLabels(): void {
    const indexesByPage = new Map(this.file.pages.map((page, pageIndex) => [page, pageIndex]));
    const plan = this.expandPages(this.file.pages).map((page) => {
      const pageIndex = indexesByPage.get(page);
      return pageIndex === undefined
        ? { type: 'paper' as const }
        : { type: 'source' as const, sourceIndex: 0, pageIndex };
    });
    const labels = buildPageLabels([this.file], plan);
    if (labels === null) return;
    this.file.catalog.set('PageLabels', labels);
    this.markModified(this.file.catalog);
  }
}
