import { toNumberArray } from '../content/operators';
import type { FileEditor } from '../editing/FileEditor';
import {
  CosDict,
  CosReference,
  resolveNumber,
  resolveValue,
  type CosValue,
} from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { findPage } from '../pagePlan/destinations';
import type { UserSpaceGaps } from './UserSpaceGaps';

/** The entries on a path from the catalog or a page to a destination. */
const PATH_KEYS = 'OpenAction Names Dests Kids Outlines First Next Annots A AA Dest D'.split(' ');
/** Dictionaries whose keys are arbitrary. */
const MAP_KEYS = ['Dests', 'AA'];

/** The axis of each coordinate of a destination, by its type. */
const COORDINATE_AXES = new Map<CosValue, readonly ('x' | 'y')[]>([
  ['/XYZ', ['x', 'y']],
  ['/FitH', ['y']],
  ['/FitBH', ['y']],
  ['/FitV', ['x']],
  ['/FitBV', ['x']],
  ['/FitR', ['x', 'y', 'x', 'y']],
]);

interface PathNode {
  readonly value: CosValue;
  /** The indirect object that contains `value`. */
  readonly container: CosReference;
  readonly isMap?: boolean;
}

/** Returns whether a coordinate changed. */
function moveDestination(destination: CosValue[], gaps: UserSpaceGaps): boolean {
  const axes = COORDINATE_AXES.get(resolveValue(destination[1])) ?? [];
  let hasMoved = false;
  axes.forEach((axis, index) => {
    const value = resolveNumber(destination[index + 2] ?? null);
    if (value === null) return;
    // Coordinates come in pairs. An unpaired one applies to the page's edge.
    const pairedValue = resolveNumber(destination[(index ^ 1) + 2] ?? null) ?? 0;
    const offset = gaps.getOffset({ x: pairedValue, y: pairedValue, [axis]: value })[axis];
    if (offset === 0) return;
    [destination[index + 2]] = toNumberArray([value + offset]);
    hasMoved = true;
  });
  return hasMoved;
}

/** Updates the named destinations, links, outline items and actions that lead to a page with gaps. */
export function moveDestinations(
  editor: FileEditor,
  file: SourceFile,
  gapsByPage: ReadonlyMap<CosDict | null, UserSpaceGaps>,
): void {
  const visitedObjects = new Set<CosValue>();
  const nodes: PathNode[] = [file.catalog, ...file.pages].map((value) => ({
    value,
    container: value.toReference(),
  }));
  for (let node = nodes.pop(); node; node = nodes.pop()) {
    const container = node.value instanceof CosReference ? node.value : node.container;
    const object = resolveValue(node.value);
    if (visitedObjects.has(object)) continue;
    visitedObjects.add(object);
    if (object instanceof CosDict) {
      // The destination of any other action, such as GoToR, is in another file.
      const isLocal = (object.get('S') ?? '/GoTo') === '/GoTo';
      for (const key of node.isMap ? object.entries.keys() : PATH_KEYS) {
        if (!object.entries.has(key) || (key === 'D' && !isLocal && !node.isMap)) continue;
        nodes.push({ value: object.getUnresolved(key), container, isMap: MAP_KEYS.includes(key) });
      }
    } else if (Array.isArray(object)) {
      const type = resolveValue(object[1] ?? null);
      if (typeof type !== 'string') for (const value of object) nodes.push({ value, container });
      const gaps = COORDINATE_AXES.has(type) && gapsByPage.get(findPage(object, file));
      if (gaps && moveDestination(object, gaps)) editor.markModified(container);
    }
  }
}
