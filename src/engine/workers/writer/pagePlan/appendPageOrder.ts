import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import type { LazyBytes } from '../../bytes/LazyBytes';
import { createDict, toReferences, type CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import type { SourceFile } from '../objects/sourceFile';
import { writeIncrementalUpdate } from '../objects/writeIncrementalUpdate';
import { buildOutline, readOutline } from './outline';
import { buildPageLabels } from './pageLabels';
import { isReordered, sortOutline } from './sortOutline';

const OUTLINE_LINK_KEYS = ['Parent', 'Prev', 'Next', 'First', 'Last', 'Count'];

/** Splits `pages` into consecutive groups, so that as many pages as possible keep their parent. */
function groupByParent(file: SourceFile, pages: Iterable<CosDict>): Map<CosDict, CosDict[]> {
  const oldParents = new Map(
    file.pageTreeNodes.flatMap((node) =>
      node.getDicts('Kids').map((child) => [child, node] as const),
    ),
  );
  const groups = new Map<CosDict, CosDict[]>();
  let group: CosDict[] | null = null;
  for (const page of pages) {
    const parent = oldParents.get(page);
    if (!group || (parent && !groups.has(parent))) {
      group = [];
      groups.set(parent ?? createDict(), group);
    }
    group.push(page);
  }
  return groups;
}

/** Sorts the outline, and returns the items that changed. */
function reorderOutline(file: SourceFile, pages: readonly CosDict[]): CosDict[] {
  const outline = isReordered(file, pages) ? readOutline(file.catalog) : null;
  if (!outline?.size) return [];
  const items = [...outline.keys()];
  const oldLinks = items.map((item) => OUTLINE_LINK_KEYS.map((key) => item.getUnresolved(key)));
  file.catalog.set('Outlines', buildOutline([sortOutline(outline, file, pages)]));
  return items.filter((item, itemIndex) =>
    OUTLINE_LINK_KEYS.some((key, index) => item.getUnresolved(key) !== oldLinks[itemIndex][index]),
  );
}

/**
 * Saves a plan that keeps every page of `file` as an incremental update. Whatever refers to a page
 * stays valid, so only the page tree and the outline are parsed. Returns null when a full save is
 * needed.
 */
export async function appendPageOrder(
  file: SourceFile,
  pages: readonly CosDict[],
  plannedPages: readonly PlannedPage[],
): Promise<LazyBytes | null> {
  const { catalog } = file;
  if (file.isRepaired || !catalog.reference?.sourceNumber) return null;
  const changedPages = pages.filter((_, index) => {
    const plannedPage = plannedPages[index];
    return plannedPage.type === 'source' && plannedPage.addedRotation !== 0;
  });
  const groups = groupByParent(file, pages);
  for (const [parent, children] of groups) {
    parent.set('Kids', toReferences(children));
    parent.set('Count', String(children.length));
    for (const page of children.filter((child) => child.getDict('Parent') !== parent)) {
      page.set('Parent', parent.toReference());
      // Explicit defaults stop the page from inheriting its new parent's values.
      page.set('Rotate', page.get('Rotate') ?? '0');
      page.set('CropBox', page.get('CropBox') ?? page.get('MediaBox'));
      changedPages.push(page);
    }
  }
  catalog.set('PageLabels', buildPageLabels([file], plannedPages));
  catalog.set('Pages', buildPageTree([...groups.keys()]));
  const changedDicts = [catalog, ...groups.keys(), ...changedPages, ...reorderOutline(file, pages)];
  return writeIncrementalUpdate(file, toReferences(changedDicts));
}
