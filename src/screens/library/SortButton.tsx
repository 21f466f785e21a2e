import type { ReactNode } from 'react';
import { MenuButton } from '../../ui';
import type { SortOrder } from './LibraryStore';

const SORT_OPTIONS: readonly (SortOrder & { label: string })[] = [
  { label: 'Date, newest first', sortKey: 'date', isDescending: true },
  { label: 'Date, oldest first', sortKey: 'date', isDescending: false },
  { label: 'Name, A to Z', sortKey: 'name', isDescending: false },
  { label: 'Name, Z to A', sortKey: 'name', isDescending: true },
  { label: 'Size, largest first', sortKey: 'size', isDescending: true },
  { label: 'Size, smallest first', sortKey: 'size', isDescending: false },
];

interface SortButtonProps {
  readonly value: SortOrder;
  readonly onChange: (sortOrder: SortOrder) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactNode {
  const items = SORT_OPTIONS.map(({ label, sortKey, isDescending }) => ({
    label,
    isChecked: sortKey === value.sortKey && isDescending === value.isDescending,
    onPress: () => onChange({ sortKey, isDescending }),
  }));
  return <MenuButton icon="sort" label="Sort" title="Sort by" items={items} />;
}
