import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CloudEntry } from '../../cloud/CloudDrive';
import {
  Banner,
  EmptyState,
  navigateBack,
  Screen,
  spacing,
  TopBar,
  useBackHandler,
  useIsTablet,
  useScreenMargin,
} from '../../ui';
import type { CloudAccount } from '../../cloud/client/CloudAccount';
import { DriveBrowser } from './DriveBrowser';
import { DriveOverview } from './DriveOverview';
import { useCloudStore } from './useCloudStore';

interface DriveLocation {
  readonly account: CloudAccount;
  readonly folderPath: readonly CloudEntry[];
}

export const CloudScreen = observer(function CloudScreen(): ReactNode {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const { isOnline } = useCloudStore();
  const isTablet = useIsTablet();
  const screenMargin = useScreenMargin();
  const [lastLocation, setLocation] = useState<DriveLocation | null>(null);
  const location = lastLocation?.account.status === 'disconnected' ? null : lastLocation;

  const handleBack = (): void => {
    if (location?.folderPath.length && isOnline)
      setLocation({ ...location, folderPath: location.folderPath.slice(0, -1) });
    else if (location && !isTablet) setLocation(null);
    else navigateBack();
  };
  useBackHandler(useIsFocused() && location !== null, handleBack);

  return (
    <Screen>
      <TopBar title="Cloud" onBack={handleBack} />
      <View style={[styles.body, { paddingHorizontal: screenMargin }]}>
        {!isOnline && <Banner icon="offline" message="Offline – cloud drives unavailable" />}
        <View style={styles.panes}>
          {(isTablet || !location) && (
            <View style={isTablet ? styles.sidePane : styles.mainPane}>
              <DriveOverview
                selectedAccount={location?.account ?? null}
                onBrowse={(account) => setLocation({ account, folderPath: [] })}
              />
            </View>
          )}
          {(isTablet || location) && (
            <View style={styles.mainPane}>
              {location ? (
                <DriveBrowser
                  {...location}
                  libraryFolderId={folderId || null}
                  onNavigate={(folderPath) => setLocation({ ...location, folderPath })}
                />
              ) : (
                <EmptyState
                  icon="cloud"
                  title="Choose a drive"
                  message="Connect a drive and open it to download PDFs or upload your documents."
                />
              )}
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  sidePane: { width: 340 },
  mainPane: { flex: 1 },
});
