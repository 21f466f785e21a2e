import { getOrCreateDict, type ContentStream } from '../drawing/ContentStream';
import { toBytes } from '../objects/byteStrings';
import {
  CosStream,
  createDict,
  toReferences,
  type CosDict,
  type CosReference,
} from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import type { SourceFile } from '../objects/sourceFile';
import { writeCompactFile } from '../objects/writeCompactFile';
import { writeIncrementalUpdate } from '../objects/writeIncrementalUpdate';
import { buildPageLabels } from '../pagePlan/pageLabels';
import type { WriteOutput } from '../writeContext';
import { readPageFrame } from './pageFrame';

/** Saving the initial state n times restores it even if the content leaves n - 1 saves open. */
const ISOLATION_DEPTH = 6;

function createOperationStream(operations: string): CosReference {
  return new CosStream(createDict(), () => toBytes(operations)).toReference();
}

/** Adds content, annotations and pages to a file, and records which of its objects changed. */
export class FileEditor {
  /** Set when the output must not contain the file's earlier revisions. */
  requiresFullSave = false;
  private readonly modifiedDicts = new Set<CosDict>();
  private readonly insertedPages = new Map<CosDict, CosDict[]>();
  private readonly saveStateStream = createOperationStream('q\n'.repeat(ISOLATION_DEPTH));

  constructor(private readonly file: SourceFile) {}

  /** After changing a direct dictionary, also pass the indirect one that contains it. */
  markModified(...dicts: CosDict[]): void {
    for (const dict of dicts) this.modifiedDicts.add(dict);
  }

  /** Draws `content`, which is in user space, over the page. The page's own streams are not read. */
  appendContent(page: CosDict, content: ContentStream): void {
    const { left, bottom, right, top } = readPageFrame(page).cropBox;
    const bounds = { x: left, y: bottom, width: right - left, height: top - bottom };
    const form = content.takeFormXObject(bounds);
    const resources = getOrCreateDict(page, 'Resources');
    const xObjects = getOrCreateDict(resources, 'XObject');
    let nameIndex = xObjects.entries.size;
    while (xObjects.entries.has(`Marks${nameIndex}`)) nameIndex++;
    xObjects.set(`Marks${nameIndex}`, form.toReference());
    const overlay = createOperationStream(
      `${'\nQ'.repeat(ISOLATION_DEPTH)}\n/Marks${nameIndex} Do\n`,
    );
    page.set('Contents', [this.saveStateStream, ...page.getList('Contents'), overlay]);
    this.markModified(page, resources, xObjects);
  }

  addAnnotations(page: CosDict, annotations: readonly CosDict[]): void {
    if (annotations.length === 0) return;
    for (const annotation of annotations) annotation.set('P', page.toReference());
    page.set('Annots', [...page.getArray('Annots'), ...toReferences(annotations)]);
    this.markModified(page);
  }

  /** Places `newPages` after `page` and after the pages already inserted there. */
  insertPages(page: CosDict, newPages: readonly CosDict[]): void {
    if (newPages.length === 0) return;
    this.insertedPages.set(page, [...(this.insertedPages.get(page) ?? []), ...newPages]);
  }

  /** Saves incrementally unless the file needed repair or loses its encryption. */
  async saveFile(
    sourcePath: string,
    { shouldDecrypt }: { shouldDecrypt: boolean },
  ): Promise<WriteOutput> {
    const { file } = this;
    const { reader, catalog } = file;
    const pages = this.expandPages(file.pages);
    const isEncrypted = reader.securityHandler !== null;
    const password = (isEncrypted && !shouldDecrypt && file.password) || null;
    const expected = { pageCount: pages.length, password };
    const hasValidTree =
      file.pageTreeNodes.length > 0 &&
      [...file.pageTreeNodes, ...file.pages, catalog].every((dict) => dict.reference?.sourceNumber);

    if (!hasValidTree) catalog.set('Pages', buildPageTree(pages));
    if (this.insertedPages.size > 0) {
      if (hasValidTree) this.updatePageTree();
      this.updatePageLabels();
    }
    if (
      hasValidTree &&
      !file.isRepaired &&
      !(isEncrypted && shouldDecrypt) &&
      !this.requiresFullSave
    ) {
      const bytes = await writeIncrementalUpdate(file, toReferences(this.modifiedDicts));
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
    return nodes.flatMap((node) => [node, ...(this.insertedPages.get(node) ?? [])]);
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
    const plan = this.file.pages.flatMap((page, pageIndex) => [
      { type: 'source' as const, sourceIndex: 0, pageIndex },
      ...(this.insertedPages.get(page) ?? []).map(() => ({ type: 'paper' as const })),
    ]);
    const labels = buildPageLabels([this.file], plan);
    if (labels === null) return;
    this.file.catalog.set('PageLabels', labels);
    this.markModified(this.file.catalog);
  }
}
