import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Document } from '../../domain/entities';
import { Checkbox, formatCount, SegmentedControl, showError, spacing, Text } from '../../ui';
import { useServices } from '../../services/AppServices';
import {
  isNotebookIncluded,
  listLinkedNotebooks,
  type ExportContent,
  type ExportOptions,
  type LinkedNotebook,
} from '../../documents/export/exportOptions';

const CONTENT_OPTIONS: readonly { value: ExportContent; label: string }[] = [
  { value: 'notes', label: 'With notes' },
  { value: 'flattened', label: 'Flattened' },
  { value: 'original', label: 'Without notes' },
];

const CONTENT_DESCRIPTIONS: Record<ExportContent, string> = {
  notes:
    'Your marks and notes are added as standard PDF comments. Signatures become part of the page.',
  flattened:
    'Everyone’s marks become part of the page. Note texts and their authors are left out, except in print.',
  original:
    'The original PDF with its own comments and your page changes, but no marks, notes or form entries.',
};

const CLEAN_DESCRIPTIONS: Record<ExportContent, string> = {
  notes:
    'Clean: no comments or marks, not even yours, nor what they hide. No metadata, attachments or earlier versions. Signatures and form entries stay.',
  flattened:
    'Clean: marks become part of the page. No note texts, metadata, attachments or earlier versions.',
  original:
    'Clean: no comments or what they hide, none of your marks or form entries, and no metadata, attachments or earlier versions.',
};

interface ExportOptionsPickerProps {
  readonly documents: readonly Document[];
  readonly value: ExportOptions;
  /** Describes the content of a clean copy. */
  readonly isClean?: boolean;
  readonly onChange: (change: Partial<ExportOptions>) => void;
}

/** A notebook that several PDFs link to is ticked if any of them includes it by default. */
function joinLinks(links: readonly LinkedNotebook[]): LinkedNotebook[] {
  const linksById = new Map<string, LinkedNotebook>();
  for (const link of links) {
    if (!linksById.get(link.notebook.id)?.isIncludedByDefault)
      linksById.set(link.notebook.id, link);
  }
  return [...linksById.values()];
}

function LinkedNotebookList({ documents, value, onChange }: ExportOptionsPickerProps): ReactNode {
  const { storage } = useServices();
  const [links, setLinks] = useState<readonly LinkedNotebook[]>([]);
  const documentIdList = documents.map(({ id }) => id).join();
  useEffect(() => {
    Promise.all(documentIdList.split(',').map((id) => listLinkedNotebooks(storage, id))).then(
      (lists) => setLinks(joinLinks(lists.flat())),
      (error: unknown) => showError(error, 'Couldn’t list the linked notebooks'),
    );
  }, [storage, documentIdList]);

  if (links.length === 0 || value.content === 'original') return null;
  return (
    <View style={styles.notebooks}>
      <Text variant="label">Include handwritten pages</Text>
      {links.map((link) => {
        const { id, name, pageCount } = link.notebook;
        return (
          <Checkbox
            key={id}
            label={name}
            description={`${formatCount(pageCount, 'page')}${link.isSourceMarked ? ' · Handwriting isn’t redacted' : ''}`}
            isChecked={isNotebookIncluded(link, value)}
            onChange={(isChecked) =>
              onChange({ notebookChoices: { ...value.notebookChoices, [id]: isChecked } })
            }
          />
        );
      })}
    </View>
  );
}

/** Selects the content of a PDF export. Renders nothing for notebooks. */
export function ExportOptionsPicker(props: ExportOptionsPickerProps): ReactNode {
  const { documents, value, isClean, onChange } = props;
  if (documents.every(({ kind }) => kind === 'notebook')) return null;
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Content"
        options={CONTENT_OPTIONS}
        value={value.content}
        onChange={(content) => onChange({ content })}
      />
      <Text variant="caption" color="textMuted" style={styles.description}>
        {(isClean ? CLEAN_DESCRIPTIONS : CONTENT_DESCRIPTIONS)[value.content]}
      </Text>
      <LinkedNotebookList {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  // Two lines, so that the controls do not move when the description changes.
  description: { minHeight: 36 },
  notebooks: { gap: spacing.xs },
});
