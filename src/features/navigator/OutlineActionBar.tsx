import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import {
  indentEntry,
  moveEntryDown,
  moveEntryUp,
  outdentEntry,
  type OutlineEdit,
} from '../../domain/outline/outlineEdits';
import { ActionBar, ActionButton, type IconName } from '../../ui';
import { promptForEntryRename } from './outlineActions';
import type { OutlineStore } from './OutlineStore';

const MOVES: readonly { label: string; icon: IconName; editOutline: OutlineEdit }[] = [
  { label: 'Up', icon: 'chevronUp', editOutline: moveEntryUp },
  { label: 'Down', icon: 'chevronDown', editOutline: moveEntryDown },
  { label: 'Nest', icon: 'indent', editOutline: indentEntry },
  { label: 'Unnest', icon: 'outdent', editOutline: outdentEntry },
];

interface OutlineActionBarProps {
  readonly outline: OutlineStore;
  readonly selectedKey: string | null;
  readonly onDelete: (entryIndex: number) => void;
}

/** The edits of the selected entry. */
export const OutlineActionBar = observer(function OutlineActionBar({
  outline,
  selectedKey,
  onDelete,
}: OutlineActionBarProps): ReactNode {
  const { entries } = outline;
  const entryIndex = entries.findIndex(({ key }) => key === selectedKey);
  const hasSelection = entryIndex >= 0;
  return (
    <ActionBar>
      <ActionButton
        label="Rename"
        icon="rename"
        isDisabled={!hasSelection}
        onPress={() => void promptForEntryRename(outline, entryIndex)}
      />
      {MOVES.map(({ editOutline, ...button }) => {
        const newEntries = hasSelection ? editOutline(entries, entryIndex) : null;
        return (
          <ActionButton
            key={button.label}
            {...button}
            isDisabled={!newEntries}
            onPress={() => newEntries && outline.saveEntries(newEntries, entries[entryIndex].key)}
          />
        );
      })}
      <ActionButton
        label="Delete"
        icon="trash"
        isDestructive
        isDisabled={!hasSelection}
        onPress={() => onDelete(entryIndex)}
      />
    </ActionBar>
  );
});
