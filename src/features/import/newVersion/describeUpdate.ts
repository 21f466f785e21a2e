import { getUpdatedPassword, listKeptPageIndexes } from '../../../documents/revisions/applyUpdate';
import type { PreparedUpdate } from '../../../documents/revisions/prepareUpdate';
import type { PageChange } from '../../../domain/revisions/pageChanges';
import { formatCount } from '../../../ui/formatting/format';

export const CHANGE_LABELS: Record<PageChange['type'], string> = {
  changed: 'Changed',
  added: 'Added',
  removed: 'Removed',
  moved: 'Moved',
};

/** Such as "2 pages changed, 1 added". */
export function summariseChanges(changes: readonly PageChange[]): string {
  const parts = Object.keys(CHANGE_LABELS)
    .map((type) => ({ type, count: changes.filter((change) => change.type === type).length }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }, index) => `${index === 0 ? formatCount(count, 'page') : count} ${type}`);
  return parts.join(', ') || 'The text is the same';
}

export function describeNotes(update: PreparedUpdate): string {
  const { placedCount } = update.plan;
  const keptCount = listKeptPageIndexes(update).length;
  return [
    placedCount > 0 &&
      `${formatCount(placedCount, 'note')} ${placedCount === 1 ? 'moves' : 'move'} to the new version.`,
    keptCount > 0 &&
      `${formatCount(keptCount, 'old page')} with notes ${keptCount === 1 ? 'is' : 'are'} kept and labelled.`,
    'The previous version goes to the trash.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function listWarnings(update: PreparedUpdate, isNewVersionSigned: boolean): string[] {
  const { plan, pdfs } = update;
  const oldPassword = pdfs.old.source.password;
  const password = getUpdatedPassword(update);
  const addedCount = plan.changes.filter(({ type }) => type === 'added').length;
  return [
    addedCount === pdfs.new.pageCount &&
      'These files have no page in common. Check that you chose the right one.',
    password === null &&
      oldPassword !== null &&
      'The new version has no password, so this document will no longer need one.',
    password !== null &&
      password !== oldPassword &&
      'From now on, this document opens with the new version’s password.',
    isNewVersionSigned &&
      listKeptPageIndexes(update).length > 0 &&
      'Keeping old pages removes the new version’s digital signature from this document.',
  ].filter((warning) => warning !== false);
}
