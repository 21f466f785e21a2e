import { CosDict, createDict, resolveDict, toReferences, type CosValue } from './model';
import { buildBalancedTree } from './trees';

export interface PageTree {
  /** In page order. Each has its own Resources and MediaBox, and any inherited CropBox and Rotate. */
  readonly pages: readonly CosDict[];
  /** The nodes above the pages. */
  readonly pageTreeNodes: readonly CosDict[];
}

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];
/** What viewers assume for a page that has no MediaBox. */
const US_LETTER_BOX = ['0', '0', '612', '792'];

/** Numbers the pages as PDFium does: a node without /Kids is a page, and so is a missing node. */
export function readPageTree(root: CosDict): PageTree {
  const pages = new Set<CosDict>();
  const treeNodes = new Set<CosDict>();
  const visitNode = (value: CosValue, parent: CosDict): void => {
    const node = resolveDict(value) ?? createDict();
    for (const key of INHERITED_KEYS) {
      if (node.entries.has(key)) continue;
      node.set(key, parent.getDict(key)?.toReference() ?? parent.getUnresolved(key));
    }
    if (!Array.isArray(node.get('Kids'))) {
      // A page object that occurs twice is copied, so that each occurrence can change separately.
      pages.add(pages.has(node) ? new CosDict(new Map(node.entries)) : node);
      return;
    }
    if (treeNodes.has(node)) throw new SyntaxError('page tree contains a node twice');
    treeNodes.add(node);
    for (const child of node.getArray('Kids')) visitNode(child, node);
  };
  visitNode(root, createDict({ MediaBox: US_LETTER_BOX, Resources: createDict() }));
  return { pages: [...pages], pageTreeNodes: [...treeNodes] };
}

/** Returns a reference to the root of a new tree over `pages`, and sets each page's /Parent. */
export function buildPageTree(pages: readonly CosDict[]): CosValue {
  if (pages.length === 0) throw new RangeError('pages is empty');
  for (const page of pages) page.set('Type', '/Page');
  const pageCounts = new Map<CosDict, number>();
  return buildBalancedTree(pages, (children) => {
    const count = children.reduce((sum, child) => sum + (pageCounts.get(child) ?? 1), 0);
    const node = createDict({ Type: '/Pages', Kids: toReferences(children), Count: String(count) });
    for (const child of children) child.set('Parent', node.toReference());
    pageCounts.set(node, count);
    return node;
  }).toReference();
}
