/**
 * Joins a stored entry to the registers that other devices have for its ID, as after a restore or a
 * recovery. It is unknown which side is newer, so nothing of the stored entry is dropped.
 */
import { createId } from '../../domain/id';
import { isGroupItem } from '../../domain/items/itemOperations';
import { visitInTimeSlices } from '../../domain/timeSlices';
import {
  CLIP_PREFIX,
  ENTRY_KEYS,
  ENTRY_PREFIX,
  ITEM_PREFIX,
  LAYOUT_KEY,
  NOTE_PREFIX,
  PAGE_PREFIX,
  parseKey,
} from '../replica/keys';
import type { Register } from '../replica/Register';
import { matchPrefix } from '../replica/Replica';
import { decodeValue, type LocalValues } from '../replica/values';
import { readClipValues } from './clipValues';
import { saveConflictCopy } from './conflictCopies';
import { isDocument, listEntryValues, type LocalDocument, type LocalEntry } from './entryValues';
import { listContentPageIds } from './listContentPageIds';
import { layoutSchema, readPageListValues } from './pageValues';
import { readItemValues } from './readItemValues';
import type { ScopeContext } from './ScopeContext';

type ValueVisitor = (register: Register, value: string, isWork: boolean) => void;

/** Whether `key` holds the user's work, as opposed to a label or an arrangement of it. */
function isWorkKey(key: string): boolean {
  return (
    key.startsWith(ITEM_PREFIX) ||
    key.startsWith(NOTE_PREFIX) ||
    (key.startsWith(PAGE_PREFIX) && key.endsWith('/space')) ||
    (key.startsWith(CLIP_PREFIX) && key.endsWith('/audio'))
  );
}

/** A protected PDF that was never unlocked has no pages, and so no work. */
function isLockedLayout(value: string): boolean {
  return decodeValue(layoutSchema, value)?.pageIdRuns.length === 0;
}

async function visitContent(
  context: ScopeContext,
  document: LocalDocument,
  visitValue: ValueVisitor,
): Promise<void> {
  const { replica } = context;
  const visitValues = async (values: LocalValues, isWork = isWorkKey): Promise<void> => {
    await visitInTimeSlices(values, ({ 0: key, 1: value }) => {
      const register = replica.getRegister(key);
      if (value === null) return;
      if (key !== LAYOUT_KEY) visitValue(register, value, isWork(key));
      else if (isLockedLayout(value)) visitValue(register, value, false);
      else if (!register.listVersions().every((version) => isLockedLayout(version.value))) {
        visitValue(register, value, true);
      }
    });
    await replica.unloadRegisters();
  };
  await visitValues((await readPageListValues(context, document, false)).values);
  await visitValues(await readClipValues(context));
  for (const pageId of await listContentPageIds(context)) {
    const { values, itemsByKey } = await readItemValues(context, pageId);
    // A group's rectangle follows from its members.
    await visitValues(values, (key) => {
      const item = key.startsWith(ITEM_PREFIX) && itemsByKey.get(parseKey(key).rest);
      return isWorkKey(key) && !(item && isGroupItem(item));
    });
  }
}

/** Makes the merged value replace `value`, and counts only the equal versions as seen. */
function acceptMergedValue(register: Register, value: string): void {
  const equalVersions = register.listVersions().filter((version) => version.value === value);
  const clocks = Object.fromEntries(equalVersions.map(({ actor, clock }) => [actor, clock]));
  register.setBaseline({ clocks, value });
  register.markPending();
}

/** The values that this leaves without a baseline become new versions. */
export async function adoptEntry(context: ScopeContext, entry: LocalEntry): Promise<void> {
  const { replica } = context;
  if (isDocument(entry)) {
    let conflictCount = 0;
    await visitContent(context, entry, (register, value, isWork) => {
      const isKnown = Object.keys(register.entries).length > 0;
      const isEqual = register.listVersions().some((version) => version.value === value);
      if (isWork && isKnown && !isEqual) conflictCount++;
    });
    if (conflictCount > 0) await saveConflictCopy(context, createId());
    await visitContent(context, entry, (register, value) => {
      if (conflictCount > 0 || register.value !== null) acceptMergedValue(register, value);
    });
  }
  await replica.loadRegisters(matchPrefix(ENTRY_PREFIX));
  for (const [key, value] of listEntryValues(entry)) {
    const register = replica.getRegister(key);
    const isAccepted =
      key === ENTRY_KEYS.trash
        ? register.listVersions().some((version) => version.value === value)
        : register.value !== null;
    if (value !== null && isAccepted) acceptMergedValue(register, value);
  }
  // A deletion by another device has not seen this copy.
  if (!entry.trash) replica.writeMarker();
  replica.scope.state = 'pending';
}
