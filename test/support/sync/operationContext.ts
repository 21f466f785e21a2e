/** What the simulation's operations share: their context, and random choices from a device's library. */
import type { EntryRef } from '../../../src/storage/api/library';
import type { Random } from '../../fixtures/Random';
import { getRawDatabase } from '../libraryState';
import type { Device } from './devices';

export const NAMES = ['Maths', 'maths', 'Notes', 'Notes (2)'];

export interface OperationContext {
  readonly device: Device;
  readonly random: Random;
  /** Returns a number that no stroke's `createdAt` and no word of a text has had. */
  readonly createToken: () => number;
}

export type Operation<Context> = readonly [
  weight: number,
  run: (context: Context) => Promise<unknown>,
];

export function pickOptional<Value>(random: Random, values: readonly Value[]) {
  return values.length === 0 ? undefined : random.pickItem(values);
}

export function pickEntry(
  { device, random }: OperationContext,
  condition: string,
  type?: EntryRef['type'],
) {
  const entries = getRawDatabase(device)
    .prepare(
      `SELECT 'folder' AS type, id FROM folders WHERE ${condition}
       UNION ALL SELECT 'document', id FROM documents WHERE ${condition}`,
    )
    .all() as unknown as EntryRef[];
  return pickOptional(
    random,
    entries.filter((entry) => !type || entry.type === type),
  );
}
