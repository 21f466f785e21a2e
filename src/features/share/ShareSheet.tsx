import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Document } from '../../domain/entities';
import {
  createThemedStyles,
  Icon,
  ListRow,
  radii,
  runWithProgress,
  Sheet,
  showConfirmDialog,
  showError,
  showToast,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../ui';
import { useServices } from '../../services/AppServices';
import { confirmSignatureRemoval } from './confirmSignatureRemoval';
import { DEFAULT_EXPORT_OPTIONS } from '../../documents/export/exportOptions';
import { ExportOptionsPicker } from './ExportOptionsPicker';
import { ShareLectureSection } from './lecture/ShareLectureSection';
import {
  sendDocument,
  sendSummary,
  type Destination,
  type SendServices,
} from '../../documents/export/sendDocument';

/** The system's share sheet lists both other apps and nearby devices. */
const ACTIONS: readonly { label: string; icon: IconName; destination: Destination }[] = [
  { label: 'Print', icon: 'printer', destination: 'print' },
  { label: 'Email', icon: 'mail', destination: 'email' },
  { label: 'Open in another app', icon: 'externalLink', destination: 'share' },
  { label: 'Send to nearby device', icon: 'nearby', destination: 'share' },
];

interface ShareSheetProps {
  readonly document: Document;
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

/** Offers sharing when the device has no mail account. Resolves to null if the user declines. */
async function resolveDestination(
  { documentOutput }: SendServices,
  destination: Destination,
): Promise<Destination | null> {
  if (destination !== 'email' || (await documentOutput.canSendEmail())) return destination;
  const shouldShare = await showConfirmDialog({
    title: 'No mail account',
    message: 'Mail isn’t set up on this device. You can send the file with another app instead.',
    confirmLabel: 'Choose an app',
  });
  return shouldShare ? 'share' : null;
}

function confirmPlainTextSummary(): Promise<boolean> {
  return showConfirmDialog({
    title: 'Export without a password?',
    message:
      'This PDF has a password, but its summary is plain text. Anyone who gets the summary can read the quotes and notes in it.',
    confirmLabel: 'Export',
  });
}

function ShareSheetContent({ document, onClose }: Omit<ShareSheetProps, 'isVisible'>): ReactNode {
  const styles = useStyles();
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const appServices = useServices();
  const services: SendServices = {
    ...appServices,
    confirmSignatureRemoval,
    runTask: (task) => runWithProgress('Preparing the file…', task),
  };
  const { pdfEngine } = appServices;
  useEffect(() => pdfEngine.prepareWriter(), [pdfEngine]);

  const handleSend = async (requestedDestination: Destination): Promise<void> => {
    try {
      const destination = await resolveDestination(services, requestedDestination);
      if (destination === null) return;
      onClose();
      await sendDocument(services, document, options, destination);
    } catch (error) {
      showError(error, `Nothing was ${requestedDestination === 'print' ? 'printed' : 'sent'}`);
    }
  };

  const handleSummary = async (): Promise<void> => {
    if (document.encrypted && !(await confirmPlainTextSummary())) return;
    onClose();
    try {
      const isSent = await sendSummary(services, document);
      if (!isSent) showToast('Nothing to summarise yet. Highlight some text or add a note first.');
    } catch (error) {
      showError(error, 'Couldn’t export the summary');
    }
  };

  return (
    <>
      <Text color="textMuted" numberOfLines={1} style={styles.name}>
        {document.name}
      </Text>
      <ExportOptionsPicker document={document} value={options} onChange={setOptions} />
      <View style={styles.actions}>
        {ACTIONS.map(({ label, icon, destination }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={styles.action}
            onPress={() => void handleSend(destination)}
          >
            <Icon name={icon} color="accent" />
            <Text variant="label" style={styles.actionLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {document.kind === 'pdf' && (
        <ListRow
          title="Export summary"
          subtitle="Highlights and notes as a Markdown file"
          icon="notes"
          onPress={() => void handleSummary()}
        />
      )}
      <ShareLectureSection document={document} onClose={onClose} />
    </>
  );
}

/** Every opening starts from the default options, so a private notebook never stays selected. */
export function ShareSheet({ document, isVisible, onClose }: ShareSheetProps): ReactNode {
  return (
    <Sheet
      title={document.kind === 'notebook' ? 'Share as PDF' : 'Share or print'}
      isVisible={isVisible}
      onClose={onClose}
    >
      <ShareSheetContent document={document} onClose={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  name: { marginTop: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  actionLabel: { flex: 1 },
}));
