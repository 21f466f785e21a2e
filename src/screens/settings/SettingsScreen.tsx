import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PROVIDER_NAMES } from '../../cloud/providerNames';
import { SETTINGS, TOOL_SETTINGS } from '../../domain/settings';
import type { Storage } from '../../storage/api/Storage';
import { SYNC_SETTINGS } from '../../sync/drive/syncSettings';
import {
  Banner,
  Checkbox,
  createThemedStyles,
  formatSize,
  Icon,
  ListRow,
  PropertyList,
  radii,
  Screen,
  SectionHeading,
  SegmentedControl,
  showError,
  spacing,
  Text,
  TextField,
  TopBar,
  useColumnStyle,
  type Property,
} from '../../ui';
import { BackupRows } from '../../features/backup/BackupRows';
import { useSetting } from '../../services/useSetting';
import { useLibraryQuery } from '../../services/useLibraryQuery';
import { useServices } from '../../services/AppServices';

/** Where the publisher hosts the policy. The bundler inlines the expression. */
const PRIVACY_POLICY_URL: string | undefined = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const STYLUS_OPTIONS = [
  {
    value: 'automatic',
    label: 'Automatic',
    description: 'A finger writes until you use a stylus. Then fingers only scroll and zoom.',
  },
  { value: 'stylusOnly', label: 'Stylus only', description: 'Fingers never write.' },
  {
    value: 'fingerAndStylus',
    label: 'Finger and stylus',
    description: 'Both write. Scroll with two fingers.',
  },
] as const;

const PRIVACY_PARAGRAPHS = [
  'Your documents, notes and recordings are stored on this device. There is no account, no advertising and no analytics, and the developer collects nothing.',
  'A file leaves the app only when you share, print, upload or back it up, or turn on sync. The app contacts a cloud drive only after you connect it. PDF and backup passwords are never stored.',
  'Sync sends your library directly to your own drive, encrypted with your recovery key. The drive sees how many files there are, their sizes and when they change, but no name or content. The key stays on your devices.',
  'The microphone is on only while you record. Scans and handwriting are recognised on this device.',
  'The camera is on only while you scan paper or a sync code. Its pictures are processed on this device. A PDF made from photos contains neither their location nor their other details, and the app deletes its copies of the photos when you save or discard the scan.',
  'On iPhone and iPad, your iCloud or computer backup includes the library. You can turn that off for this app in the iCloud settings. On Android, the library is left out of Google’s cloud backup, but comes along in a direct transfer to a new device.',
];

const USAGE_ROWS = [
  ['PDFs', 'pdfBytes'],
  ['Recordings', 'audioBytes'],
  ['Notes and search data', 'noteBytes'],
  ['Trash', 'trashBytes'],
  ['Total', 'totalBytes'],
] as const;

function loadUsage(storage: Storage): ReturnType<Storage['getUsage']> {
  return storage.getUsage();
}

function StorageUsage(): ReactNode {
  const { result, errorMessage } = useLibraryQuery(loadUsage);
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;
  // The rows render before their values load, which avoids a layout shift.
  const properties = USAGE_ROWS.map(([label, key]): Property => [
    label,
    result ? formatSize(result[key]) : '…',
  ]);
  return <PropertyList properties={properties} />;
}

function UserNameField(): ReactNode {
  const [userName, saveUserName] = useSetting(SETTINGS.userName);
  const [text, setText] = useState(userName ?? '');
  return (
    <>
      <TextField
        label="Your name"
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={(value) => {
          setText(value);
          saveUserName(value.trim());
        }}
      />
      <Text variant="caption" color="textMuted">
        Shown as the author of your marks and replies in PDFs that you share. It can stay empty.
      </Text>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { linkOpener } = useServices();
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const [theme, saveTheme] = useSetting(SETTINGS.theme);
  const [stylusMode, saveStylusMode] = useSetting(TOOL_SETTINGS.stylusMode);
  const [, saveHasDetectedStylus] = useSetting(TOOL_SETTINGS.hasDetectedStylus);
  const [recognisesImports, saveRecognisesImports] = useSetting(SETTINGS.recognisesImports);
  const [syncConnection] = useSetting(SYNC_SETTINGS.connection);
  return (
    <Screen>
      <TopBar title="Settings" />
      <ScrollView contentContainerStyle={columnStyle}>
        <SectionHeading title="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={saveTheme}
        />
        <SectionHeading title="Comments" />
        <View style={[styles.card, styles.paragraphs]}>
          <UserNameField />
        </View>
        <SectionHeading title="Stylus" />
        <View role="radiogroup" aria-label="Stylus mode" style={styles.card}>
          {STYLUS_OPTIONS.map(({ value, ...option }) => (
            <Checkbox
              key={value}
              role="radio"
              {...option}
              isChecked={value === stylusMode}
              onChange={() => {
                saveStylusMode(value);
                saveHasDetectedStylus(false);
              }}
            />
          ))}
        </View>
        <SectionHeading title="Scans" />
        <View style={styles.card}>
          <Checkbox
            label="Recognise text in every import"
            description="Makes scanned pages searchable without asking. It runs on this device and uses battery."
            isChecked={recognisesImports}
            onChange={saveRecognisesImports}
          />
        </View>
        <SectionHeading title="Other devices" />
        <ListRow
          icon="cloud"
          title="Sync"
          trailing={<Icon name="chevronRight" color="textMuted" />}
          onPress={() => router.navigate('/sync')}
        />
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {syncConnection
            ? `On, through ${PROVIDER_NAMES[syncConnection.provider]}.`
            : 'Off. Keep one library on your phone and tablet, through your own drive.'}
        </Text>
        <SectionHeading title="Storage used" />
        <View style={styles.card}>
          <StorageUsage />
        </View>
        <SectionHeading title="Backup" />
        <View style={styles.card}>
          <BackupRows />
        </View>
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          A backup is one file with all your documents, notes and recordings. Restoring adds to your
          library and overwrites nothing.
        </Text>
        <SectionHeading title="Privacy" />
        <View style={[styles.card, styles.paragraphs]}>
          {PRIVACY_PARAGRAPHS.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
        <SectionHeading title="About" />
        <View style={styles.card}>
          {PRIVACY_POLICY_URL ? (
            <ListRow
              role="link"
              icon="lock"
              title="Privacy policy"
              trailing={<Icon name="chevronRight" color="textMuted" />}
              onPress={() => void linkOpener.openUrl(PRIVACY_POLICY_URL).catch(showError)}
            />
          ) : null}
          <ListRow
            icon="licence"
            title="Third-party licences"
            trailing={<Icon name="chevronRight" color="textMuted" />}
            onPress={() => router.navigate('/licences')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.control, backgroundColor: colors.surface },
  footnote: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  paragraphs: { gap: spacing.md, padding: spacing.md },
}));
