import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { SyncStatusLine } from '../../features/sync/SyncStatusLine';
import type { CloudProvider } from '../../platform/CloudPlatform';
import { useServices } from '../../services/AppServices';
import { getSyncController } from '../../services/sync/loadSync';
import { useSetting } from '../../services/useSetting';
import type { SetupStep } from '../../sync/drive/SyncConnector';
import type { SyncController } from '../../sync/drive/SyncController';
import { MAX_CELLULAR_SIZE_BYTES, SYNC_SETTINGS } from '../../sync/drive/syncSettings';
import {
  Banner,
  Checkbox,
  createThemedStyles,
  formatSize,
  Icon,
  ListRow,
  radii,
  Screen,
  SectionHeading,
  showError,
  spacing,
  Text,
  TopBar,
  useColumnStyle,
} from '../../ui';
import { JoinDialog } from './JoinDialog';
import { RecoveryKeySheet } from './RecoveryKeySheet';
import { beginSetup, confirmTurnOff, createLibrary, promptForLibraryReset } from './syncActions';
import { SyncNoticeList } from './SyncNoticeList';

interface SectionProps {
  readonly controller: SyncController;
  readonly onSetUp: (provider: CloudProvider) => void;
}

const DriveChoice = observer(function DriveChoice({
  controller,
  onSetUp,
}: SectionProps): ReactNode {
  const styles = useStyles();
  const accounts = Object.values(controller.accounts).filter(
    ({ status }) => status !== 'unconfigured',
  );
  return (
    <View style={styles.stack}>
      <Text variant="title" role="heading">
        One library on all your devices
      </Text>
      <Text color="textMuted">
        Your documents, notes and recordings travel through your own drive, encrypted with a key
        that only you have. Choose the same drive and account on each device.
      </Text>
      {!controller.isOnline && <Banner icon="offline" message="Go online to turn on sync." />}
      {accounts.length === 0 && <Banner message="No drive is set up in this version of the app." />}
      <View style={styles.card}>
        {accounts.map(({ provider, displayName }) => (
          <ListRow
            key={provider}
            icon="cloud"
            title={`Sync with ${displayName}`}
            trailing={<Icon name="chevronRight" color="textMuted" />}
            isDisabled={!controller.isOnline || accounts.some(({ isBusy }) => isBusy)}
            onPress={() => onSetUp(provider)}
          />
        ))}
      </View>
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        If two devices already have documents, both end up with all of them.
      </Text>
    </View>
  );
});

const ConnectionSettings = observer(function ConnectionSettings({
  controller,
  provider,
  onSetUp,
}: SectionProps & { readonly provider: CloudProvider }): ReactNode {
  const styles = useStyles();
  const [waitsForWifi, saveWaitsForWifi] = useSetting(SYNC_SETTINGS.waitsForWifi);
  const [shownKey, setShownKey] = useState<string | null>(null);
  const { connector, engine } = controller;
  return (
    <>
      <SectionHeading title={PROVIDER_NAMES[provider]} />
      <View style={styles.card}>
        <SyncStatusLine provider={provider} onSetUp={() => onSetUp(provider)} />
      </View>
      {engine && <SyncNoticeList engine={engine} />}
      <SectionHeading title="Options" />
      <View style={styles.card}>
        <ListRow
          icon="lock"
          title="Show recovery key"
          isDisabled={!engine}
          onPress={() => void connector.readRecoveryKey(provider).then(setShownKey, showError)}
        />
        <Checkbox
          label="Large files wait for Wi-Fi"
          description={`PDFs, recordings and images over ${formatSize(MAX_CELLULAR_SIZE_BYTES)} don’t use mobile data.`}
          isChecked={waitsForWifi}
          onChange={saveWaitsForWifi}
        />
        <ListRow
          icon="cloudOff"
          title="Turn off sync"
          isDestructive
          onPress={() => void confirmTurnOff(connector, provider)}
        />
      </View>
      <Text variant="caption" color="textMuted" style={[styles.footnote, styles.spaced]}>
        To add a device, turn on sync there with the same {PROVIDER_NAMES[provider]} account and
        scan your recovery key. Sync is not a backup: what you delete is deleted on every device.
      </Text>
      {shownKey && <RecoveryKeySheet recoveryKey={shownKey} onClose={() => setShownKey(null)} />}
    </>
  );
});

export const SyncScreen = observer(function SyncScreen(): ReactNode {
  const controller = getSyncController(useServices());
  const columnStyle = useColumnStyle();
  const [step, setStep] = useState<SetupStep | null>(null);
  const { connector } = controller;
  const closeStep = (): void => setStep(null);
  const sectionProps: SectionProps = {
    controller,
    onSetUp: (provider) => void beginSetup(controller, provider).then(setStep),
  };
  return (
    <Screen>
      <TopBar title="Sync" />
      {/* The key resets the scroll offset when the content is replaced. */}
      <ScrollView key={connector.connection?.provider} contentContainerStyle={columnStyle}>
        {connector.connection ? (
          <ConnectionSettings {...sectionProps} provider={connector.connection.provider} />
        ) : (
          <DriveChoice {...sectionProps} />
        )}
      </ScrollView>
      {step?.type === 'saveKey' && (
        <RecoveryKeySheet
          recoveryKey={step.recoveryKey}
          onContinue={() => {
            closeStep();
            void createLibrary(connector, step.provider, step.recoveryKey).then(setStep);
          }}
          onClose={closeStep}
        />
      )}
      {step?.type === 'enterKey' && (
        <JoinDialog
          provider={step.provider}
          onJoin={(typedKey) => connector.joinLibrary(step.provider, step.libraries, typedKey)}
          onKeyLost={() => {
            closeStep();
            void promptForLibraryReset(connector, step.provider, step.libraries).then((nextStep) =>
              setStep(nextStep ?? step),
            );
          }}
          onClose={closeStep}
        />
      )}
    </Screen>
  );
});

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: spacing.md, paddingTop: spacing.md },
  card: { borderRadius: radii.control, backgroundColor: colors.surface },
  footnote: { paddingHorizontal: spacing.md },
  spaced: { paddingTop: spacing.sm },
}));
