import type { PlannedPage } from '../../../../domain/pages/pagePlan';
import { createDict, type CosDict, type CosValue } from '../objects/model';
import { buildNameTree, readNameTree } from '../objects/trees';
import { DestinationTable } from './destinations';
import { buildForm } from './form';
import { buildOptionalContent } from './optionalContent';
import { buildOutline, nestOutline, pruneOutline, readOutline } from './outline';
import { buildPageLabels } from './pageLabels';
import type { PlanSource } from './planSource';
import { reserveNames } from './renaming';
import { isReordered, sortOutline } from './sortOutline';
import { buildStructureTree } from './structureTree';

/** Combines attachments, scripts and every other name tree except the destinations. */
function combineNameTrees(catalogs: readonly CosDict[]): CosDict {
  const nameDicts = catalogs.flatMap((catalog) => catalog.getDict('Names') ?? []);
  const output = createDict();
  for (const key of new Set(nameDicts.flatMap((dict) => [...dict.entries.keys()]))) {
    if (key === 'Dests') continue;
    const entries = new Map<string, CosValue>();
    for (const tree of nameDicts.map((dict) => readNameTree(dict.getDict(key)))) {
      const newNames = reserveNames(tree.keys(), new Set(entries.keys()));
      for (const [name, value] of tree) entries.set(newNames.get(name) ?? name, value);
    }
    output.set(key, buildNameTree(entries));
  }
  return output;
}

/** Returns the first source's catalog, updated with what refers to the pages of any source. */
export function buildCatalog(
  sources: readonly PlanSource[],
  plannedPages: readonly PlannedPage[],
  pages: ReadonlySet<CosDict>,
  outlineTitles?: readonly string[],
): CosDict {
  const destinations = new DestinationTable();
  const outlines = sources.map((source, sourceIndex) => {
    const outline = readOutline(source.catalog);
    const keptOutline = pruneOutline(outline, destinations.addSource(source, [...outline.keys()]));
    if (outlineTitles) return nestOutline(keptOutline, outlineTitles[sourceIndex], source);
    return isReordered(source, pages) ? sortOutline(keptOutline, source, pages) : keptOutline;
  });
  const catalogs = sources.map((source) => source.catalog);
  const names = combineNameTrees(catalogs);
  names.set('Dests', destinations.buildNameTree());

  const [catalog, ...otherCatalogs] = catalogs;
  catalog.set('Names', names);
  catalog.set('Dests', destinations.buildDict());
  catalog.set('Outlines', buildOutline(outlines));
  catalog.set('PageLabels', buildPageLabels(sources, plannedPages));
  catalog.set('AcroForm', buildForm(sources));
  catalog.set('StructTreeRoot', buildStructureTree(sources));
  catalog.set('MarkInfo', catalogs.map((item) => item.getDict('MarkInfo')).find(Boolean) ?? null);
  catalog.set('OCProperties', buildOptionalContent(catalogs));
  for (const otherCatalog of otherCatalogs) otherCatalog.isRemoved = true;
  return catalog;
}
