/** The logical structure (tags) that screen readers use. */
import { CosDict, resolveDict, resolveValue, toReferences, type CosValue } from '../objects/model';
import {
  buildNameTree,
  buildNumberTree,
  listDescendants,
  readNameTree,
  readNumberTree,
} from '../objects/trees';
import { listAnnotations, type PlanSource } from './planSource';

/** Entries that repeat or describe the content under an element. */
const DESCRIPTION_KEYS = ['ActualText', 'Alt', 'E', 'T', 'AF'];
const PARENT_TREE_KEYS = ['StructParent', 'StructParents'];

const isElement = (node: CosDict): boolean => node.entries.has('S');

/** Lists the root, its elements and their content references, parents first. */
function listNodes(root: CosDict): CosDict[] {
  return listDescendants([root], (node) => node.getDicts('K'));
}

/** Removes the content of removed pages and annotations, and the elements that this empties. */
export function pruneStructureTree({ catalog }: Pick<PlanSource, 'catalog'>): void {
  const root = catalog.getDict('StructTreeRoot');
  if (!root) return;
  const nodes = listNodes(root);
  const inheritedPages = new Map<CosDict, CosValue>();
  const getPage = (node: CosDict): CosValue =>
    node.getUnresolved('Pg') ?? inheritedPages.get(node) ?? null;
  for (const node of nodes) {
    for (const child of node.getDicts('K')) inheritedPages.set(child, getPage(node));
  }
  const childLists = new Map(nodes.map((node) => [node, node.getList('K')]));
  const nodesWithContent = new Set<CosDict>();
  const changedNodes = new Set<CosDict | null>();
  for (const [node, children] of [...childLists].reverse()) {
    const isOnRemovedPage = getPage(node) !== null && resolveDict(getPage(node)) === null;
    if (node !== root && !isElement(node)) {
      node.isRemoved = node.entries.has('Obj')
        ? isObjectRemoved(node, isOnRemovedPage)
        : isOnRemovedPage;
      nodesWithContent.add(node);
      continue;
    }
    // A child that is a number identifies marked content on the element's own page.
    const keptChildren = children.filter((child) =>
      typeof resolveValue(child) === 'string' ? !isOnRemovedPage : resolveDict(child) !== null,
    );
    const hasContent = keptChildren
      .map(resolveDict)
      .some((child) => !child || nodesWithContent.has(child));
    const hasRemovedContent = keptChildren.length < children.length;
    if (hasContent) nodesWithContent.add(node);
    if (hasRemovedContent) node.set('K', keptChildren);
    if (hasRemovedContent || keptChildren.some((child) => changedNodes.has(resolveDict(child)))) {
      changedNodes.add(node);
      node.deleteKeys(...DESCRIPTION_KEYS);
    }
    node.isRemoved = node !== root && !hasContent && (hasRemovedContent || isOnRemovedPage);
  }
}

/** Removes the alternative text of the elements that contain one of `annotations`. */
export function removeDescriptions(
  { catalog }: Pick<PlanSource, 'catalog'>,
  annotations: ReadonlySet<CosDict | null>,
): void {
  const root = catalog.getDict('StructTreeRoot');
  for (const node of root && annotations.size > 0 ? listNodes(root) : []) {
    const hasAnnotation = node.getDicts('K').some((child) => annotations.has(child.getDict('Obj')));
    if (hasAnnotation) node.deleteKeys(...DESCRIPTION_KEYS);
  }
}

/** An annotation is kept by its own page, whatever page the reference to it inherits. */
function isObjectRemoved(objectReference: CosDict, isOnRemovedPage: boolean): boolean {
  const object = objectReference.getDict('Obj');
  return object === null || (isOnRemovedPage && !object.get('Rect'));
}

/** Adds `keyOffset` to the parent tree keys in use in `source`, and returns the original keys. */
function offsetParentKeys(source: PlanSource, root: CosDict | null, keyOffset: number): number[] {
  const contentObjects = (root ? listNodes(root) : []).flatMap(
    (node) => node.getDict('Obj') ?? node.getDict('Stm') ?? [],
  );
  const owners = new Set([
    ...source.keptPages,
    ...listAnnotations(source.keptPages),
    ...contentObjects,
  ]);
  const keys: number[] = [];
  for (const owner of owners) {
    for (const entryName of PARENT_TREE_KEYS) {
      const key = owner.getNumber(entryName);
      if (key === null) continue;
      owner.set(entryName, String(key + keyOffset));
      keys.push(key);
    }
  }
  return keys;
}

function combineEntries(maps: Iterable<[string, CosValue]>[]): Map<string, CosValue> {
  // Reversed, so that the first source takes precedence for a duplicate key.
  return new Map(maps.reverse().flatMap((entries) => [...entries]));
}

/** Combines the structure trees of `sources`. Returns null when there are none. */
export function buildStructureTree(sources: readonly PlanSource[]): CosValue {
  const roots = sources.flatMap(({ catalog }) => catalog.getDict('StructTreeRoot') ?? []);
  if (roots.length === 0) return null;
  const parents = new Map<number, CosValue>();
  let nextKey = 0;
  for (const source of sources) {
    const root = source.catalog.getDict('StructTreeRoot');
    const ownParents = readNumberTree(root && root.getDict('ParentTree'));
    const keyOffset = nextKey;
    for (const key of offsetParentKeys(source, root, keyOffset)) {
      parents.set(key + keyOffset, ownParents.get(key) ?? null);
      nextKey = Math.max(nextKey, key + keyOffset + 1);
    }
  }
  const [output] = roots;
  const elements = roots.flatMap((root) => root.getDicts('K'));
  for (const element of elements) element.set('P', output.toReference());
  output.set('K', toReferences(elements));
  output.set('ParentTree', buildNumberTree(parents));
  output.set('ParentTreeNextKey', String(nextKey));
  output.set(
    'IDTree',
    buildNameTree(combineEntries(roots.map((root) => readNameTree(root.getDict('IDTree'))))),
  );
  for (const key of ['RoleMap', 'ClassMap']) {
    const entries = combineEntries(roots.map((root) => root.getDict(key)?.entries ?? []));
    output.set(key, entries.size > 0 ? new CosDict(entries) : null);
  }
  const namespaces = roots.flatMap((root) => root.getArray('Namespaces'));
  output.set('Namespaces', namespaces.length > 0 ? namespaces : null);
  return output.toReference();
}
