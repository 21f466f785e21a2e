import { listDictValues, resolveDict, type CosDict } from '../objects/model';
import { readNameTree } from '../objects/trees';
import { listAnnotations, type PlanSource } from './planSource';

/** Lists the specifications of the files that are attached to the document as a whole. */
export function listAttachments(catalog: CosDict): CosDict[] {
  const entries = readNameTree(catalog.getDict('Names')?.getDict('EmbeddedFiles') ?? null);
  return [...entries.values(), ...catalog.getList('AF')].flatMap(
    (value) => resolveDict(value) ?? [],
  );
}

function listFileObjects(specifications: readonly CosDict[]): CosDict[] {
  return specifications.flatMap((item) => [item, ...listDictValues(item.getDict('EF'))]);
}

/** A file stays only if an annotation on a kept page shows it. */
export function removeAttachments({ catalog, keptPages }: PlanSource): void {
  const pageFiles = listAnnotations(keptPages).flatMap((annotation) => annotation.getDicts('FS'));
  const keptObjects = new Set(listFileObjects(pageFiles));
  for (const object of listFileObjects(listAttachments(catalog))) {
    object.isRemoved = !keptObjects.has(object);
  }
  catalog.getDict('Names')?.deleteKeys('EmbeddedFiles');
  catalog.deleteKeys('AF', 'Collection');
  if (catalog.get('PageMode') === '/UseAttachments') catalog.deleteKeys('PageMode');
}
