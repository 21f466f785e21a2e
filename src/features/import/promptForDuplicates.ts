import type { Document } from '../../domain/entities';
import { showChoiceDialog } from '../../ui';

export function promptForDuplicates(
  duplicates: readonly { readonly existing: Document }[],
): Promise<'open' | 'keep' | null> {
  const keepChoice = { value: 'keep', label: 'Keep both' } as const;
  return showChoiceDialog({
    title: 'Already in your library',
    ...(duplicates.length === 1
      ? {
          message: `You already have this file as “${duplicates[0].existing.name}”.`,
          choices: [{ value: 'open', label: 'Open it' }, keepChoice],
        }
      : {
          message: `You already have ${duplicates.length} of these files:\n${duplicates.map(({ existing }) => existing.name).join('\n')}`,
          choices: [keepChoice],
          cancelLabel: 'Skip them',
        }),
  });
}
