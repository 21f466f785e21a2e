import { createDict, toReferences, type CosDict, type CosValue } from '../objects/model';

/** Lists the layers that are hidden when the file opens. */
function listHiddenGroups(properties: CosDict): CosDict[] {
  const configuration = properties.getDict('D') ?? createDict();
  if (configuration.get('BaseState') !== '/OFF') return configuration.getDicts('OFF');
  const visibleGroups = new Set(configuration.getDicts('ON'));
  return properties.getDicts('OCGs').filter((group) => !visibleGroups.has(group));
}

/** Combines the layers of `catalogs`. A layer that no catalog lists would become visible. */
export function buildOptionalContent(catalogs: readonly CosDict[]): CosValue {
  const properties = catalogs.flatMap((catalog) => catalog.getDict('OCProperties') ?? []);
  if (properties.length <= 1) return properties[0] ?? null;
  const configuration = createDict({ OFF: toReferences(properties.flatMap(listHiddenGroups)) });
  for (const key of ['Order', 'RBGroups', 'Locked', 'AS']) {
    configuration.set(
      key,
      properties.flatMap((item) => item.getDict('D')?.getArray(key) ?? []),
    );
  }
  return createDict({
    OCGs: properties.flatMap((item) => item.getArray('OCGs')),
    D: configuration,
  });
}
