/** The writer emits only reachable objects, so removing content means deleting every reference to it. */
import { toReferences, type CosDict } from '../objects/model';
import { listDescendants } from '../objects/trees';
import { editMetadata } from './editMetadata';
import { listFields, pruneFields } from './formFields';
import { listAnnotations, type PlanSource } from './planSource';
import { pruneResources } from './resources';
import { pruneStructureTree } from './structureTree';

const XMP_THUMBNAIL = /<(x[ma]pGImg:image)>[^<]*<\/\1>|\sx[ma]pGImg:image=("[^"]*"|'[^']*')/g;

function removeAnnotations(source: PlanSource): void {
  const removedPages = new Set<CosDict | null>(source.removedPages);
  const widgets = listFields(source).filter((field) => removedPages.has(field.getDict('P')));
  const keptAnnotations = listAnnotations(source.keptPages);
  // Some producers also give a parent field the /P of its first widget.
  const keptDicts = new Set(
    listDescendants(keptAnnotations, (item) =>
      item.get('Subtype') === '/Popup' ? [] : item.getDicts('Parent'),
    ),
  );
  for (const annotation of [...listAnnotations(source.removedPages), ...widgets]) {
    annotation.isRemoved = !keptDicts.has(annotation);
  }
}

/** An article thread is a circular list of beads, each on one page. */
function pruneThreads(catalog: CosDict): void {
  const threads = catalog.getDicts('Threads');
  for (const thread of threads) {
    const allBeads = listDescendants(thread.getDicts('F'), (bead) => bead.getDicts('N'));
    const beads = allBeads.filter((bead) => bead.getDict('P'));
    for (const [index, bead] of beads.entries()) {
      const nextBead = beads[(index + 1) % beads.length];
      bead.set('T', thread.toReference());
      bead.set('N', nextBead.toReference());
      nextBead.set('V', bead.toReference());
    }
    if (beads.length > 0) thread.set('F', beads[0].toReference());
    else thread.isRemoved = true;
  }
  if (threads.length > 0) catalog.set('Threads', toReferences(catalog.getDicts('Threads')));
}

/** Removes what authoring programs store about pages: editable copies, indexes and thumbnails. */
export function removeDerivedData({ catalog, keptPages }: PlanSource): void {
  catalog.deleteKeys('PieceInfo', 'SpiderInfo', 'DPartRoot');
  catalog.getDict('Names')?.deleteKeys('IDS', 'URLS', 'AlternatePresentations');
  for (const page of keptPages) page.deleteKeys('PieceInfo', 'DPart');
  editMetadata(catalog, (xml) => xml.replace(XMP_THUMBNAIL, ''));
}

/** Links and outline items are left to `DestinationTable`, which every plan applies. */
export function removePages(source: PlanSource): void {
  if (source.removedPages.length === 0) return;
  removeAnnotations(source);
  for (const page of source.removedPages) page.isRemoved = true;
  pruneFields(source);
  pruneThreads(source.catalog);
  pruneStructureTree(source);
  pruneResources(source);
  removeDerivedData(source);
}
