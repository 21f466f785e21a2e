import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CloudEntry } from '../../cloud/CloudDrive';
import {
  CheckIndicator,
  EmptyState,
  formatDate,
  formatSize,
  Icon,
  ListRow,
  spacing,
  VirtualList,
} from '../../ui';

interface DriveListingProps {
  readonly entries: readonly CloudEntry[];
  readonly selectedIds: readonly string[];
  readonly onEntryPress: (entry: CloudEntry) => void;
}

function describeFile({ sizeBytes, modifiedTime = '' }: CloudEntry): string {
  const modifiedAt = Date.parse(modifiedTime);
  return [sizeBytes !== undefined && formatSize(sizeBytes), modifiedAt && formatDate(modifiedAt)]
    .filter(Boolean)
    .join(' · ');
}

export function DriveListing({ entries, selectedIds, onEntryPress }: DriveListingProps): ReactNode {
  const renderEntry = ({ item: entry }: { item: CloudEntry }): ReactElement => {
    const rowProps = {
      testID: 'cloud-item',
      title: entry.name,
      style: styles.row,
      onPress: () => onEntryPress(entry),
    };
    if (entry.kind === 'folder') {
      return (
        <ListRow
          {...rowProps}
          icon="folder"
          trailing={<Icon name="chevronRight" color="textMuted" />}
        />
      );
    }
    const isSelected = selectedIds.includes(entry.id);
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        icon="pdf"
        subtitle={describeFile(entry)}
        isSelected={isSelected}
        trailing={<CheckIndicator isChecked={isSelected} />}
      />
    );
  };

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="folder"
        title="No PDFs here"
        message="Only folders and PDFs are shown. You can upload a document to this folder."
      />
    );
  }
  return (
    <VirtualList
      data={entries}
      extraData={selectedIds}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      getItemType={({ kind }) => kind}
      renderItem={renderEntry}
    />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, marginBottom: spacing.sm } });
