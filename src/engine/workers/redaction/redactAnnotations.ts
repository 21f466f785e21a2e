import type { Rect } from '../../../domain/geometry/geometry';
import { overlapsObject } from '../../../domain/redaction/coverage';
import { listAnnotationRects } from '../writer/content/annotationRects';
import { findEntryOwner, readQualifiedName } from '../writer/objects/fieldEntries';
import { isAbsent, type CosDict } from '../writer/objects/model';
import { listFields, pruneFields } from '../writer/pagePlan/formFields';
import { listAnnotations, type PlanSource } from '../writer/pagePlan/planSource';

function isCovered(annotation: CosDict, areas: readonly Rect[]): boolean {
  if (annotation.get('Subtype') === '/Popup') return false;
  return listAnnotationRects(annotation).some((rect) => overlapsObject(areas, rect));
}

function dropAbsentItems(dict: CosDict | null, key: string): void {
  if (dict?.get(key))
    dict.set(
      key,
      dict.getArray(key).filter((value) => !isAbsent(value)),
    );
}

/** Every widget of a field shows its value, so one covered widget removes them all. */
function removeFields(source: PlanSource, coveredWidgets: readonly CosDict[]): void {
  const names = new Set(coveredWidgets.map(readQualifiedName));
  names.delete('');
  const nodes = listFields(source).filter((node) => names.has(readQualifiedName(node)));
  for (const node of [...coveredWidgets, ...nodes]) {
    for (const key of ['V', 'DV', 'RV']) findEntryOwner(node, key).deleteKeys(key);
  }
  for (const node of [...coveredWidgets, ...nodes]) node.isRemoved = true;
  pruneFields(source);
  for (const key of ['Fields', 'CO']) dropAbsentItems(source.catalog.getDict('AcroForm'), key);
}

/**
 * Removes the annotations under the areas, which are in user space, and those that `shouldRemove`
 * selects, with their replies and pop-ups.
 */
export function redactAnnotations(
  source: PlanSource,
  areasByPage: ReadonlyMap<CosDict, readonly Rect[]>,
  shouldRemove: (annotation: CosDict) => boolean,
): void {
  const annotations = listAnnotations(source.pages);
  const removed = new Set([
    ...[...areasByPage].flatMap(([page, areas]) =>
      page.getDicts('Annots').filter((annotation) => isCovered(annotation, areas)),
    ),
    ...annotations.filter(shouldRemove),
  ]);
  const dependants = annotations.filter(
    (item) => item.get('IRT') ?? item.get('Subtype') === '/Popup',
  );
  for (const annotation of removed) {
    for (const item of dependants) {
      if ((item.getDict('IRT') ?? item.getDict('Parent')) === annotation) removed.add(item);
    }
    for (const popup of annotation.getDicts('Popup')) removed.add(popup);
  }
  removeFields(
    source,
    [...removed].filter((item) => item.get('Subtype') === '/Widget'),
  );
  for (const annotation of removed) annotation.isRemoved = true;
  for (const page of source.pages) dropAbsentItems(page, 'Annots');
}
