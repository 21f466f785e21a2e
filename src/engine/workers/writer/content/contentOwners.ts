/** A content owner is a page, a form XObject, a tiling pattern or a Type 3 font. */
import { CosDict, CosStream, listDictValues, resolveValue, type CosValue } from '../objects/model';
import { listDescendants } from '../objects/trees';

function listChildren(dict: CosDict): CosDict[] {
  const arrays = new Set<readonly CosValue[]>([[...dict.entries.values()]]);
  const children: CosDict[] = [];
  for (const array of arrays) {
    for (const object of array.map(resolveValue)) {
      if (object instanceof CosDict) children.push(object);
      else if (Array.isArray(object)) arrays.add(object);
    }
  }
  return children;
}

export function listReachableDicts(roots: readonly CosDict[]): CosDict[] {
  return listDescendants(roots, listChildren);
}

/** Lists `pages`, and the dictionaries that their resources and their annotations' appearances reach. */
export function listPageDicts(pages: readonly CosDict[]): CosDict[] {
  const roots = pages.flatMap((page) => [
    ...page.getDicts('Resources'),
    ...page.getDicts('Annots').flatMap((annotation) => annotation.getDicts('AP')),
  ]);
  return [...pages, ...listReachableDicts(roots)];
}

/** Empty if `dict` owns no content. */
export function listContentStreams(dict: CosDict, pages: ReadonlySet<CosDict>): CosValue[] {
  if (pages.has(dict)) return dict.getList('Contents');
  if (dict instanceof CosStream) return dict.get('BBox') ? [dict] : [];
  return listDictValues(dict.getDict('CharProcs'));
}
