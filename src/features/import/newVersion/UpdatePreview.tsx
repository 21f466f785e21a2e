import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { applyUpdate, listKeptPageIndexes } from '../../../documents/revisions/applyUpdate';
import type { PreparedUpdate } from '../../../documents/revisions/prepareUpdate';
import type { Document } from '../../../domain/entities';
import type { PageChange } from '../../../domain/revisions/pageChanges';
import type { MissingMark } from '../../../domain/revisions/updatePlan';
import { useServices } from '../../../services/AppServices';
import {
  Banner,
  Button,
  formatCount,
  runWithProgress,
  SectionHeading,
  Sheet,
  showError,
  showToast,
  spacing,
  Text,
} from '../../../ui';
import { useAsyncValue } from '../../../ui/hooks/useAsyncValue';
import { describeNotes, listWarnings, summariseChanges } from './describeUpdate';
import { PageChangeRow } from './PageChangeRow';
import { showUpdateStep } from './updateFlow';

const TABLET_WIDTH_DP = 600;

/** A string is a heading. */
type PreviewRow = string | MissingMark | PageChange;

function listRows({ plan: { missingMarks, changes } }: PreparedUpdate): PreviewRow[] {
  const missingHeading = `${formatCount(missingMarks.length, 'mark')} on text that is gone`;
  return [
    ...(missingMarks.length > 0 ? [missingHeading, ...missingMarks] : []),
    ...(changes.length > 0 ? ['Pages', ...changes] : []),
  ];
}

function MissingMarkRow({ oldPageIndex, quotedText, noteText }: MissingMark): ReactNode {
  return (
    <View testID="missing-mark" style={styles.missingMark}>
      <Text numberOfLines={4}>“{quotedText}”</Text>
      {noteText !== null && (
        <Text variant="caption" numberOfLines={3}>
          {noteText}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        Old page {oldPageIndex + 1} · Stays in Notes
      </Text>
    </View>
  );
}

function Summary({ update }: { readonly update: PreparedUpdate }): ReactNode {
  const { value: formInfo } = useAsyncValue(
    useCallback(() => update.pdfs.new.getFormInfo(), [update]),
  );
  return (
    <View style={styles.summary}>
      <Text testID="update-summary" variant="label">
        {summariseChanges(update.plan.changes)}
      </Text>
      <Text variant="caption" color="textMuted">
        {describeNotes(update)}
      </Text>
      {listWarnings(update, Boolean(formInfo?.signatureCount)).map((warning) => (
        <Banner key={warning} icon="alert" message={warning} />
      ))}
    </View>
  );
}

interface UpdatePreviewProps {
  readonly update: PreparedUpdate;
  readonly onOpenDocument: (document: Document) => void;
}

export function UpdatePreview({ update, onOpenDocument }: UpdatePreviewProps): ReactNode {
  const services = useServices();
  const [isUpdating, setIsUpdating] = useState(false);
  const rows = useMemo(() => listRows(update), [update]);
  const keptIndexes = useMemo(() => new Set<unknown>(listKeptPageIndexes(update)), [update]);

  async function commitUpdate(): Promise<void> {
    setIsUpdating(true);
    try {
      const document = await runWithProgress('Updating…', (options) =>
        applyUpdate(services, update, options),
      );
      showUpdateStep(null);
      if (update.importedDocumentId !== null) onOpenDocument(document);
      showToast('Updated. The previous version is in the trash.');
    } catch (error) {
      showError(error, 'Couldn’t update');
      setIsUpdating(false);
    }
  }

  function renderRow(row: PreviewRow): ReactNode {
    if (typeof row === 'string') return <SectionHeading title={row} />;
    if (!('type' in row)) return <MissingMarkRow {...row} />;
    return (
      <PageChangeRow change={row} pdfs={update.pdfs} isKept={keptIndexes.has(row.oldPageIndex)} />
    );
  }

  return (
    <Sheet
      isVisible
      title={`Changes to “${update.document.name}”`}
      layout="fill"
      tabletWidth={TABLET_WIDTH_DP}
      onClose={() => isUpdating || showUpdateStep(null)}
      footer={<Button label="Update" isBusy={isUpdating} onPress={() => void commitUpdate()} />}
    >
      <FlatList
        tabIndex={0}
        data={rows}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <>{renderRow(item)}</>}
        ListHeaderComponent={<Summary update={update} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  summary: { gap: spacing.xs, paddingVertical: spacing.sm },
  missingMark: { gap: spacing.xs, paddingBottom: spacing.sm },
});
