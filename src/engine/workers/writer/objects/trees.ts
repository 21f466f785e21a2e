/** Name trees and number trees. */
import {
  CosString,
  createDict,
  isAbsent,
  resolveDict,
  resolveNumber,
  resolveValue,
  toReferences,
  type CosDict,
  type CosValue,
} from './model';

const MAX_NODE_ENTRY_COUNT = 64;

/** Lists `roots` and their descendants once each, parents before children. */
export function listDescendants(
  roots: Iterable<CosDict>,
  listChildren: (node: CosDict) => CosDict[],
): CosDict[] {
  const nodes = new Set(roots);
  for (const node of nodes) for (const child of listChildren(node)) nodes.add(child);
  return [...nodes];
}

function splitIntoNodes<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_NODE_ENTRY_COUNT) }, (_, index) =>
    items.slice(index * MAX_NODE_ENTRY_COUNT, (index + 1) * MAX_NODE_ENTRY_COUNT),
  );
}

/** Returns the root of a balanced tree over `leaves`, which must not be empty. */
export function buildBalancedTree(
  leaves: readonly CosDict[],
  createParent: (children: CosDict[]) => CosDict,
): CosDict {
  const parents = splitIntoNodes(leaves).map(createParent);
  return parents.length === 1 ? parents[0] : buildBalancedTree(parents, createParent);
}

function readTree<Key>(
  root: CosDict | null,
  arrayKey: string,
  parseKey: (value: CosValue) => Key | null,
): Map<Key, CosValue> {
  const entries = new Map<Key, CosValue>();
  for (const node of listDescendants(root ? [root] : [], (parent) => parent.getDicts('Kids'))) {
    const items = node.getArray(arrayKey);
    for (let index = 0; index + 1 < items.length; index += 2) {
      const key = parseKey(items[index]);
      if (key !== null && !entries.has(key)) entries.set(key, items[index + 1]);
    }
  }
  return entries;
}

function buildTree(sortedEntries: [CosValue, CosValue][], arrayKey: string): CosValue {
  const entries = sortedEntries.filter(([, value]) => !isAbsent(value));
  if (entries.length === 0) return null;
  const leaves = splitIntoNodes(entries).map((items) =>
    createDict({ [arrayKey]: items.flat(), Limits: [items[0][0], items[items.length - 1][0]] }),
  );
  const createParent = (children: CosDict[]): CosDict =>
    createDict({
      Kids: toReferences(children),
      Limits: [
        children[0].getArray('Limits')[0],
        children[children.length - 1].getArray('Limits')[1],
      ],
    });
  const root = leaves.length === 1 ? leaves[0] : buildBalancedTree(leaves, createParent);
  root.deleteKeys('Limits');
  return root.toReference();
}

function resolveName(value: CosValue): string | null {
  const key = resolveValue(value);
  return key instanceof CosString ? key.value : null;
}

export function readNameTree(root: CosDict | null): Map<string, CosValue> {
  return readTree(root, 'Names', resolveName);
}

/** Bisects the children of `node` for the one whose /Limits include `name`. */
function findChild(node: CosDict, name: string): CosDict | null {
  const children = node.getArray('Kids');
  for (let start = 0, end = children.length; start < end;) {
    const index = (start + end) >> 1;
    const child = resolveDict(children[index]);
    const [firstName, lastName] = child?.getArray('Limits').map(resolveName) ?? [];
    if (name < (firstName ?? '')) end = index;
    else if (name > (lastName ?? '')) start = index + 1;
    else return child;
  }
  return null;
}

/** Reads only the nodes that /Limits lead to, and the whole tree if a name is not there. */
export function createNameLookup(root: CosDict | null): (name: string) => CosValue {
  const entriesByNode = new Map<CosDict | null, Map<string, CosValue>>();
  const findInSubtree = (node: CosDict | null, name: string): CosValue => {
    const entries = entriesByNode.get(node) ?? readNameTree(node);
    entriesByNode.set(node, entries);
    return entries.get(name) ?? null;
  };
  return (name) => {
    const path = new Set(root ? [root] : []);
    for (const node of path) path.add(findChild(node, name) ?? node);
    return findInSubtree([...path].at(-1) ?? null, name) ?? findInSubtree(root, name);
  };
}

export function readNumberTree(root: CosDict | null): Map<number, CosValue> {
  return readTree(root, 'Nums', resolveNumber);
}

/** Omits entries whose value was removed. Returns null for an empty tree. */
export function buildNameTree(entries: ReadonlyMap<string, CosValue>): CosValue {
  const names = [...entries.keys()].sort();
  return buildTree(
    names.map((name) => [new CosString(name), entries.get(name) ?? null]),
    'Names',
  );
}

/** Omits entries whose value was removed. Returns null for an empty tree. */
export function buildNumberTree(entries: ReadonlyMap<number, CosValue>): CosValue {
  const sortedEntries = [...entries].sort(([first], [second]) => first - second);
  return buildTree(
    sortedEntries.map(([key, value]) => [String(key), value]),
    'Nums',
  );
}
