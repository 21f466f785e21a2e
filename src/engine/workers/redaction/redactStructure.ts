import { CosStream, resolveDict, resolveNumber, type CosDict } from '../writer/objects/model';
import { listDescendants } from '../writer/objects/trees';
import { pruneStructureTree } from '../writer/pagePlan/structureTree';

/** Null if the page has lost all of its marked content. */
export type ChangedMcids = ReadonlySet<number> | null;

/** Removes the descriptions, such as /ActualText and /Alt, of every element over changed content. */
export function redactStructure(
  catalog: CosDict,
  mcidsByPage: ReadonlyMap<CosDict, ChangedMcids>,
): void {
  const nodes = listDescendants(catalog.getDicts('StructTreeRoot'), (node) => node.getDicts('K'));
  const inheritedPages = new Map<CosDict, CosDict | null>();
  const getPage = (node: CosDict): CosDict | null =>
    node.getDict('Pg') ?? inheritedPages.get(node) ?? null;
  for (const node of nodes) {
    for (const child of node.getDicts('K')) inheritedPages.set(child, getPage(node));
  }
  /** Content of an unknown page may be on any. */
  const getChangedMcids = (node: CosDict): ChangedMcids | undefined => {
    const page = getPage(node);
    return page ? mcidsByPage.get(page) : null;
  };
  for (const node of nodes) {
    // Such a reference would keep the original of a redacted form or image in the file.
    const isStreamReference = (node.get('Stm') ?? node.get('Obj')) instanceof CosStream;
    if (isStreamReference && getChangedMcids(node) !== undefined) node.isRemoved = true;
  }
  for (const element of nodes.filter((node) => node.entries.has('S'))) {
    const children = element.getList('K');
    const isChanged = children.some((child) => {
      const reference = resolveDict(child);
      const mcid = reference ? reference.getNumber('MCID') : resolveNumber(child);
      const mcids = getChangedMcids(reference ?? element);
      return mcid !== null && mcids !== undefined && (mcids?.has(mcid) ?? true);
    });
    // An element without content may describe any part of its page.
    if (children.length === 0 && getChangedMcids(element) !== undefined)
      element.deleteKeys('ActualText', 'Alt', 'E');
    // Pruning takes the null for removed content, and clears the element and its ancestors.
    if (isChanged) element.set('K', [...children, null]);
  }
  pruneStructureTree({ catalog });
}
