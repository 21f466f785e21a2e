import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDocument } from '../../features/routing/documentRoutes';
import { useServices } from '../../services/AppServices';
import { describeSyncNotice } from '../../services/sync/describeSyncNotice';
import type { SyncEngine, SyncNotice } from '../../sync/api/SyncEngine';
import { IconButton, ListRow, SectionHeading, showError, showToast, spacing } from '../../ui';

export const SyncNoticeList = observer(function SyncNoticeList({
  engine,
}: {
  readonly engine: SyncEngine;
}): ReactNode {
  const { library } = useServices().storage;
  if (engine.notices.length === 0) return null;

  async function openSubject({ kind, copyId, documentId }: SyncNotice): Promise<void> {
    const document = await library.getDocument(copyId ?? documentId);
    if (document?.deletedAt !== null) return showToast('It is no longer in the library.');
    const lastPage = { pageIndex: document.pageCount - 1 };
    openDocument(document, kind === 'detachedItems' ? lastPage : undefined);
  }

  return (
    <>
      <SectionHeading title="Conflicting changes" />
      <View style={styles.list}>
        {engine.notices.map((notice) => (
          <ListRow
            key={notice.id}
            title={notice.documentName}
            subtitle={describeSyncNotice(notice)}
            onPress={() => void openSubject(notice).catch(showError)}
            actions={
              <IconButton
                icon="close"
                color="textMuted"
                label="Dismiss"
                onPress={() => void engine.dismissNotice(notice.id).catch(showError)}
              />
            }
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
