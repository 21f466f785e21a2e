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
    'Leaves out your marks, notes and form entries. Page changes and comments that came with the PDF stay.',
};

interface ExportOptionsPickerProps {
  readonly document: Document;
  readonly value: ExportOptions;
  readonly onChange: (value: ExportOptions) => void;
}

function LinkedNotebookList({ document, value, onChange }: ExportOptionsPickerProps): ReactNode {
  const { storage } = useServices();
  const [links, setLinks] = useState<readonly LinkedNotebook[]>([]);
  useEffect(() => {
    listLinkedNotebooks(storage, document.id).then(setLinks, (error: unknown) =>
      showError(error, 'Couldn’t list the linked notebooks'),
    );
  }, [storage, document.id]);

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
            description={formatCount(pageCount, 'page')}
            isChecked={isNotebookIncluded(link, value)}
            onChange={(isChecked) =>
              onChange({ ...value, notebookChoices: { ...value.notebookChoices, [id]: isChecked } })
            }
          />
        );
      })}
    </View>
  );
}

/** Selects the content of a PDF export. Renders nothing for a notebook. */
export function ExportOptionsPicker(props: ExportOptionsPickerProps): ReactNode {
  const { document, value, onChange } = props;
  if (document.kind === 'notebook') return null;
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Content"
        options={CONTENT_OPTIONS}
        value={value.content}
        onChange={(content) => onChange({ ...value, content })}
      />
      <Text variant="caption" color="textMuted" style={styles.description}>
        {CONTENT_DESCRIPTIONS[value.content]}
        {document.encrypted && ' It keeps its password, except in print.'}
      </Text>
      <LinkedNotebookList key={document.id} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  // Two lines, so that the controls do not move when the description changes.
  description: { minHeight: 36 },
  notebooks: { gap: spacing.xs },
});
