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

function createDefaultNode(): CosDict {
  return createDict({ MediaBox: US_LETTER_BOX, Resources: createDict() });
}

function inheritEntries(node: CosDict, parent: CosDict): void {
  for (const key of INHERITED_KEYS) {
    if (node.entries.has(key)) continue;
    node.set(key, parent.getDict(key)?.toReference() ?? parent.getUnresolved(key));
  }
}

/** A page object that occurs twice is copied, so that each occurrence can change separately. */
function addPage(pages: Set<CosDict>, page: CosDict): void {
  pages.add(pages.has(page) ? new CosDict(new Map(page.entries)) : page);
}

/**
 * A node without /Kids is a page, and so is a missing node. Pages are numbered as in PDFium if the
 * tree `isWellFormed`: no inner node occurs twice, and the root's /Count is right.
 */
export function readPageTree(root: CosDict): PageTree & { readonly isWellFormed: boolean } {
  const pages = new Set<CosDict>();
  const treeNodes = new Set<CosDict>();
  let hasRepeatedNode = false;
  const visitNode = (value: CosValue, parent: CosDict): void => {
    const node = resolveDict(value) ?? createDict();
    if (treeNodes.has(node)) {
      hasRepeatedNode = true;
      return;
    }
    inheritEntries(node, parent);
    if (!isTreeNode(node)) return addPage(pages, node);
    treeNodes.add(node);
    for (const child of node.getArray('Kids')) visitNode(child, node);
  };
  visitNode(root, createDefaultNode());
  const isWellFormed = !hasRepeatedNode && (root.getNumber('Count') || pages.size) === pages.size;
  return { pages: [...pages], pageTreeNodes: [...treeNodes], isWellFormed };
}

/** Gives `catalog` a new tree of `pageValues`. A value that is not a page becomes a blank one. */
export function replacePageTree(
  catalog: CosDict,
  oldTree: PageTree,
  pageValues: readonly CosValue[],
): PageTree {
  for (const node of oldTree.pageTreeNodes) node.isRemoved = true;
  const pages = new Set<CosDict>();
  for (const value of pageValues) addPage(pages, resolveDict(value) ?? createDefaultNode());
  for (const page of oldTree.pages) page.isRemoved = !pages.has(page);
  catalog.set('Pages', buildPageTree([...pages]));
  return readPageTree(catalog.getDict('Pages') ?? createDict());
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
