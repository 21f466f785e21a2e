/** Named destinations, and the links, outline items and actions that lead to a destination. */
import { listActions } from './actions';
import {
  CosDict,
  CosReference,
  CosString,
  resolveDict,
  resolveNumber,
  resolveValue,
  type CosValue,
} from '../objects/model';
import { decodeName } from '../objects/Parser';
import type { SourceFile } from '../objects/sourceFile';
import { buildNameTree, createNameLookup, readNameTree } from '../objects/trees';
import { reserveNames } from './renaming';
import { listAnnotations, type PlanSource } from './planSource';

/** Returns the array of an explicit destination, or an empty one. */
function resolveDestination(value: CosValue): CosValue[] {
  const destination = resolveDict(value)?.get('D') ?? resolveValue(value);
  return Array.isArray(destination) ? destination : [];
}

/** Returns the page of an explicit destination. */
export function findPage(
  [target = null]: readonly CosValue[],
  { pages }: SourceFile,
): CosDict | null {
  return resolveDict(target) ?? pages[resolveNumber(target) ?? -1] ?? null;
}

function getDestinationTree(catalog: CosDict): CosDict | null {
  return catalog.getDict('Names')?.getDict('Dests') ?? null;
}

/** Returns a function from a link or an outline item to the page of `file` that it leads to. */
export function createTargetPageFinder(file: SourceFile): (owner: CosDict) => CosDict | null {
  const { catalog } = file;
  const findInTree = createNameLookup(getDestinationTree(catalog));
  const dictEntries = new Map<string, CosValue>();
  for (const [key, value] of catalog.getDict('Dests')?.entries ?? []) {
    dictEntries.set(decodeName(key), value);
  }
  return (owner) => {
    const action = owner.getDict('A');
    const target = owner.get('Dest') ?? (action?.get('S') === '/GoTo' ? action.get('D') : null);
    if (typeof target !== 'string' && !(target instanceof CosString)) {
      return findPage(resolveDestination(target), file);
    }
    const name = typeof target === 'string' ? decodeName(target.slice(1)) : target.value;
    return findPage(resolveDestination(dictEntries.get(name) ?? findInTree(name)), file);
  };
}

/** Returns whether an explicit destination is on a kept page. A page index becomes a reference. */
function bindToKeptPage(value: CosValue, source: PlanSource): boolean {
  const destination = resolveDestination(value);
  const page = findPage(destination, source);
  if (!page || !source.keptPages.has(page)) return false;
  destination[0] = page.toReference();
  return true;
}

/** Returns whether the output has the named destination `value`. */
function keepDestination(value: CosValue, source: PlanSource): boolean {
  if (!source.isExtended) return bindToKeptPage(value, source);
  if (value instanceof CosReference) value.isRetained = true;
  return true;
}

function isVisibleLink(link: CosDict): boolean {
  const borderWidth =
    link.getDict('BS')?.getNumber('W') ?? resolveNumber(link.getArray('Border')[2] ?? null) ?? 1;
  return borderWidth > 0 || link.getDict('AP') !== null;
}

/** Collects the named destinations of all sources in one namespace. */
export class DestinationTable {
  private readonly treeEntries = new Map<string, CosValue>();
  /** The catalog's /Dests, whose keys are names rather than strings. */
  private readonly dictEntries = new Map<string, CosValue>();
  private readonly usedNames = new Set<string>();

  /**
   * Adds the kept destinations of `source` and updates everything that refers to one. Returns the
   * annotations and `outlineItems` whose destination is not kept.
   */
  addSource(source: PlanSource, outlineItems: readonly CosDict[]): Set<CosDict> {
    const mapDestination = this.addNamedDestinations(source);
    if (source.isExtended) return new Set();
    const { catalog } = source;
    const annotations = listAnnotations(source.keptPages);
    const owners = [...annotations, ...outlineItems];
    const targetOwners = owners.filter((owner) => owner.get('A') ?? owner.get('Dest'));

    for (const action of listActions([...owners, ...source.keptPages, catalog])) {
      if (action.get('S') !== '/GoTo') continue;
      action.set('D', mapDestination(action.getUnresolved('D')));
      action.isRemoved = action.get('D') === null;
    }
    if (!catalog.getDict('OpenAction')) {
      catalog.set('OpenAction', mapDestination(catalog.getUnresolved('OpenAction')));
    }
    for (const owner of targetOwners)
      owner.set('Dest', mapDestination(owner.getUnresolved('Dest')));

    const danglingOwners = targetOwners.filter((owner) => !owner.get('A') && !owner.get('Dest'));
    for (const link of danglingOwners.filter((owner) => owner.get('Subtype') === '/Link')) {
      // A drawn border is part of the page's appearance, so it stays without its target.
      link.isRemoved = !isVisibleLink(link);
      link.deleteKeys('Contents');
    }
    return new Set(danglingOwners);
  }

  buildNameTree(): CosValue {
    return buildNameTree(this.treeEntries);
  }

  buildDict(): CosValue {
    return this.dictEntries.size > 0 ? new CosDict(this.dictEntries).toReference() : null;
  }

  /** Returns a function from a destination of `source` to its output form, or to null. */
  private addNamedDestinations(source: PlanSource): (value: CosValue) => CosValue {
    const { catalog } = source;
    const filterKept = (entries: Iterable<[string, CosValue]>): [string, CosValue][] =>
      [...entries].filter(([, value]) => keepDestination(value, source));
    const treeEntries = filterKept(readNameTree(getDestinationTree(catalog)));
    const dictEntries = filterKept(catalog.getDict('Dests')?.entries ?? []);
    const names = new Set([
      ...treeEntries.map(([name]) => name),
      ...dictEntries.map(([key]) => decodeName(key)),
    ]);
    const newNames = reserveNames(names, this.usedNames);
    const getSuffix = (name: string): string =>
      newNames.get(name)?.slice(name.length).replaceAll('\0', '#00') ?? '';
    for (const [name, value] of treeEntries)
      this.treeEntries.set(newNames.get(name) ?? name, value);
    for (const [key, value] of dictEntries)
      this.dictEntries.set(key + getSuffix(decodeName(key)), value);

    return (value) => {
      const destination = resolveValue(value);
      if (destination instanceof CosString) {
        const name = destination.value;
        return names.has(name) ? new CosString(newNames.get(name) ?? name) : null;
      }
      if (typeof destination === 'string') {
        const name = decodeName(destination.slice(1));
        return names.has(name) ? destination + getSuffix(name) : null;
      }
      return bindToKeptPage(destination, source) ? value : null;
    };
  }
}
