/** Reads the JavaScript of a form (ISO 32000-2, 12.6.3 and 12.6.4.17). */
import type { FormField } from '../../../../domain/forms/formField';
import { resolveDict, type CosDict } from '../objects/model';
import { listDescendants, readNameTree } from '../objects/trees';
import { listAncestors, readQualifiedName, readText } from '../objects/fieldEntries';

const TRIGGER_KEYS = { Keystroke: 'K', Validate: 'V', Calculate: 'C', Format: 'F' };

function listScripts(actions: readonly CosDict[]): string[] {
  return listDescendants(actions, (action) => action.getDicts('Next'))
    .map((action) => readText(action.get('JS')).replaceAll('\0', '').trim())
    .filter(Boolean);
}

export function readFieldScripts(widget: CosDict): FormField['scripts'] {
  const triggerDicts = listAncestors(widget).flatMap((node) => node.getDicts('AA'));
  const entries = Object.entries(TRIGGER_KEYS).map(([eventName, key]) => {
    const actions = triggerDicts.flatMap((triggers) => triggers.getDicts(key));
    return [eventName, listScripts(actions.slice(0, 1))] as const;
  });
  return Object.fromEntries(entries.filter(([, scripts]) => scripts.length > 0));
}

export function readDocumentScripts(catalog: CosDict): string[] {
  const actions = readNameTree(catalog.getDict('Names')?.getDict('JavaScript') ?? null);
  return listScripts([...actions.values()].flatMap((action) => resolveDict(action) ?? []));
}

/** Fields that /CO omits come last. */
export function readCalculationOrder(catalog: CosDict, fields: readonly FormField[]): number[] {
  const listedFields = catalog.getDict('AcroForm')?.getDicts('CO') ?? [];
  const ranks = new Map(listedFields.map((field, rank) => [readQualifiedName(field), rank]));
  const getRank = (index: number): number => ranks.get(fields[index].name) ?? listedFields.length;
  return fields
    .flatMap(({ scripts }, index) => (scripts.Calculate ? index : []))
    .sort((first, second) => getRank(first) - getRank(second));
}
