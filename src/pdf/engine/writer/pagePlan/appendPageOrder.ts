import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import type { LazyBytes } from '../../LazyBytes';
import { createDict, toReferences, type CosDict } from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import type { SourceFile } from '../objects/sourceFile';
import { writeIncrementalUpdate } from '../objects/writeIncrementalUpdate';
import { buildPageLabels } from './pageLabels';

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

/**
 * Saves a plan that keeps every page of `file` as an incremental update. Whatever refers to a page
 * stays valid, so only the page tree is parsed. Returns null when a full save is needed.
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
  return writeIncrementalUpdate(file, toReferences([catalog, ...groups.keys(), ...changedPages]));
}
