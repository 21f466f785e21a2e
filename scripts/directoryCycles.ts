export interface ModuleImport {
  from: string;
  to: string;
}

/** The imports from one directory into another. A name that ends in `/*` excludes subdirectories. */
export interface DirectoryEdge {
  from: string;
  to: string;
  imports: ModuleImport[];
}

/** The child directory that contains `segments` at `depth`, or the files of the parent itself. */
function getNodeName(segments: string[], depth: number): string {
  const isFile = depth === segments.length - 1;
  return [...segments.slice(0, depth), isFile ? '*' : segments[depth]].join('/');
}

/** Attributes each import to the two children of its modules' lowest common directory. */
function listDirectoryEdges(imports: ModuleImport[]): DirectoryEdge[] {
  const edges = new Map<string, DirectoryEdge>();
  for (const moduleImport of imports) {
    const fromSegments = moduleImport.from.split('/');
    const toSegments = moduleImport.to.split('/');
    const depth = fromSegments.findIndex((segment, index) => segment !== toSegments[index]);
    const from = getNodeName(fromSegments, depth);
    const to = getNodeName(toSegments, depth);
    if (from === to) continue;
    const key = `${from} ${to}`;
    const edge = edges.get(key) ?? { from, to, imports: [] };
    edge.imports.push(moduleImport);
    edges.set(key, edge);
  }
  return [...edges.values()];
}

function isReachable(edges: DirectoryEdge[], start: string, target: string): boolean {
  const visited = new Set([start]);
  for (const node of visited) {
    for (const edge of edges) if (edge.from === node) visited.add(edge.to);
  }
  return visited.has(target);
}

/**
 * Returns the edges that lie on a cycle between sibling directories, or between a directory's own
 * files and its subdirectories. dependency-cruiser's folder scope cannot detect the second kind,
 * because it counts a subdirectory as part of its parent.
 */
export function findCyclicEdges(imports: ModuleImport[]): DirectoryEdge[] {
  const edges = listDirectoryEdges(imports);
  return edges.filter((edge) => isReachable(edges, edge.to, edge.from));
}
