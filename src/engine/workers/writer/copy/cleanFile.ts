/** Removes from a file what its pages do not show. The file must then be saved in full. */
import { isComment } from '../export/embeddedMarks';
import { CosDict, CosStream, isAbsent, resolveValue, type CosValue } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { listAnnotations } from '../pagePlan/planSource';
import { pruneStructureTree } from '../pagePlan/structureTree';
import { stripJpegMetadata } from './jpegSegments';
import { isJpegStream } from './recompressImage';

/** XMP packets, editors' private data, associated and embedded files, and media. */
const HIDDEN_DATA_KEYS = [
  'Metadata',
  'PieceInfo',
  'LastModified',
  'SpiderInfo',
  'Thumb',
  'AF',
  'EF',
  'RF',
  'PTEX.FileName',
  'PTEX.InfoDict',
];
/** Their keys are names that the file's producer chose, and may equal any of the above. */
const NAME_MAP_KEYS = new Set([
  'Dests',
  'Font',
  'XObject',
  'ExtGState',
  'ColorSpace',
  'Pattern',
  'Shading',
  'Properties',
  'CharProcs',
  'RoleMap',
  'ClassMap',
  'N',
  'D',
]);

export function isFileAnnotation(annotation: CosDict): boolean {
  return annotation.get('Subtype') === '/FileAttachment';
}

/** Removes the annotations that match `isRemoved`, with their pop-ups, replies and tags. */
export function removeAnnotations(
  file: SourceFile,
  isRemoved: (annotation: CosDict) => boolean,
): void {
  const annotations = listAnnotations(file.pages);
  const removed = new Set(annotations.filter(isRemoved));
  if (removed.size === 0) return;
  const dependents = annotations.filter(isComment);
  for (let previousSize = 0; previousSize < removed.size;) {
    previousSize = removed.size;
    for (const annotation of dependents) {
      const owner = annotation.getDict('IRT') ?? annotation.getDict('Parent');
      if (owner && removed.has(owner)) removed.add(annotation);
    }
  }
  for (const annotation of removed) annotation.isRemoved = true;
  for (const page of file.pages) {
    const values = page.getList('Annots').filter((value) => !isAbsent(value));
    page.set('Annots', values.length > 0 ? values : null);
  }
  pruneStructureTree(file);
}

/** Visits every object that `catalog` reaches. It includes the Exif data of photographs. */
export function removeMetadata(catalog: CosDict): void {
  const visitedDicts = new Set<CosDict>();
  const pending: [key: string, value: CosValue][] = [['Root', catalog]];
  const visitedArrays = new Set<CosValue[]>();
  for (let next = pending.pop(); next; next = pending.pop()) {
    const [key, value] = next;
    const object = resolveValue(value);
    if (Array.isArray(object) && !visitedArrays.has(object)) {
      visitedArrays.add(object);
      for (const item of object) pending.push(['', item]);
    }
    if (!(object instanceof CosDict) || visitedDicts.has(object)) continue;
    visitedDicts.add(object);
    const isStream = object instanceof CosStream;
    const isNameMap = !isStream && NAME_MAP_KEYS.has(key) && !object.get('Type');
    if (!isNameMap) object.deleteKeys(...HIDDEN_DATA_KEYS);
    const jpeg = isStream && isJpegStream(object) && stripJpegMetadata(object.openData());
    if (jpeg) object.replaceData(jpeg.bytes);
    for (const entry of object.entries) pending.push(entry);
  }
}
