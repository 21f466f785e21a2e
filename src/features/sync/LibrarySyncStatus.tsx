import { router, useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useServices } from '../../services/AppServices';
import { getSyncController } from '../../services/sync/loadSync';
import { useSetting } from '../../services/useSetting';
import { SYNC_SETTINGS } from '../../sync/drive/syncSettings';
import { Banner, formatCount, spacing, TOUCH_TARGET_SIZE_DP } from '../../ui';
import { SyncStatusLine } from './SyncStatusLine';

function openSyncScreen(): void {
  router.navigate('/sync');
}

const NoticeBanner = observer(function NoticeBanner(): ReactNode {
  const notices = getSyncController(useServices()).engine?.notices ?? [];
  if (notices.length === 0) return null;
  const documentCount = new Set(notices.map(({ documentId }) => documentId)).size;
  const subject =
    documentCount === 1 ? `“${notices[0].documentName}”` : formatCount(documentCount, 'document');
  return (
    <Banner
      message={`Conflicting changes to ${subject} were all kept.`}
      action={{ label: 'Review', onPress: openSyncScreen }}
      style={styles.banner}
    />
  );
});

/** Renders and loads nothing while sync is off. */
export function LibrarySyncStatus({ style }: { readonly style: ViewProps['style'] }): ReactNode {
  const [connection] = useSetting(SYNC_SETTINGS.connection);
  const isFocused = useIsFocused();
  if (!connection) return null;
  return (
    <View style={[styles.container, style]}>
      {/* A covered library does not render each status change of an open document. */}
      {isFocused && <SyncStatusLine provider={connection.provider} onSetUp={openSyncScreen} />}
      <NoticeBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TOUCH_TARGET_SIZE_DP, gap: spacing.xs, marginBottom: spacing.xs },
  banner: { marginBottom: spacing.xs },
});
