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

const isTreeNode = (node: CosDict): boolean => Array.isArray(node.get('Kids'));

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
    if (!isTreeNode(node)) {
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

/** Builds a tree over `leaves`, which are pages or counted subtrees, and returns its root. */
export function buildPageTree(leaves: readonly CosDict[]): CosValue {
  if (leaves.length === 0) throw new RangeError('leaves is empty');
  const countPages = (node: CosDict): number =>
    isTreeNode(node) ? (node.getNumber('Count') ?? 0) : 1;
  return buildBalancedTree(leaves, (children) => {
    const count = children.reduce((sum, child) => sum + countPages(child), 0);
    const node = createDict({ Type: '/Pages', Kids: toReferences(children), Count: String(count) });
    for (const child of children) {
      child.set('Type', isTreeNode(child) ? '/Pages' : '/Page');
      child.set('Parent', node.toReference());
    }
    return node;
  }).toReference();
}
