import { listDictValues, type CosDict } from '../objects/model';
import { listDescendants } from '../objects/trees';

/** Lists once each the actions that annotations, fields, pages, outline items or a catalog run. */
export function listActions(owners: Iterable<CosDict>): CosDict[] {
  const actions: CosDict[] = [];
  for (const owner of owners) {
    const action = owner.getDict('A') ?? owner.getDict('OpenAction');
    if (action) actions.push(action);
    const additionalActions = owner.getDict('AA');
    if (additionalActions) actions.push(...listDictValues(additionalActions));
  }
  return listDescendants(actions, (action) => action.getDicts('Next'));
}
