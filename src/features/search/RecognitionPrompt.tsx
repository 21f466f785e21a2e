import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { RecognitionJob } from '../../documents/recognition/TextRecogniser';
import {
  BarTextScope,
  Button,
  createThemedStyles,
  describeError,
  formatCount,
  ProgressBar,
  radii,
  spacing,
  Text,
  useIsTextLarge,
} from '../../ui';
import type { DocumentRecognition } from './DocumentRecognition';

interface RecognitionPromptProps {
  readonly recognition: DocumentRecognition;
  readonly unrecognisedPageCount: number;
  /** False for a PDF in which no page has text. */
  readonly hasText: boolean;
}

const PROTECTED_NOTICE = 'This PDF has a password, so the text is kept only while it is open.';

function getOfferText({
  recognition: { failure },
  unrecognisedPageCount,
  hasText,
}: RecognitionPromptProps): string {
  if (failure && 'error' in failure) return describeError(failure.error) ?? 'Recognition stopped.';
  if (failure) return `${formatCount(failure.failedPageCount, 'page')} couldn’t be recognised.`;
  return hasText
    ? `${formatCount(unrecognisedPageCount, 'scanned page')} can’t be searched yet.`
    : 'The pages of this PDF are pictures, as in a scan. Recognise their text to search, copy and highlight it. Nothing leaves this device.';
}

function getProgressText({ finishedPageCount, pageCount }: RecognitionJob): string {
  return pageCount === 0
    ? 'Starting…'
    : `${finishedPageCount} of ${formatCount(pageCount, 'page')} recognised`;
}

/** Offers to recognise a PDF's scanned pages, and then shows the progress. */
export const RecognitionPrompt = observer(function RecognitionPrompt(
  props: RecognitionPromptProps,
): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { recognition, hasText } = props;
  const { job } = recognition;
  if (job) {
    return (
      <View style={[styles.card, styles.progressRow]}>
        <BarTextScope>
          <View style={styles.progress}>
            <Text variant="label" isTabular>
              {getProgressText(job)}
            </Text>
            <ProgressBar
              label="Recognition progress"
              fraction={job.finishedPageCount / Math.max(job.pageCount, 1)}
            />
          </View>
          <Button label="Cancel" variant="plain" onPress={() => recognition.cancelJob()} />
        </BarTextScope>
      </View>
    );
  }
  const offer = (
    <BarTextScope>
      <Text color={hasText ? 'text' : 'textMuted'} isCentered={!hasText} style={styles.message}>
        {getOfferText(props)}
        {recognition.isEncrypted && ` ${PROTECTED_NOTICE}`}
      </Text>
      <Button
        label="Recognise text"
        variant={hasText ? 'plain' : 'primary'}
        onPress={() => recognition.startAtCurrentPage()}
      />
    </BarTextScope>
  );
  return hasText ? (
    <View style={[styles.card, isTextLarge && styles.stackedOffer]}>{offer}</View>
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.offer}
    >
      {offer}
    </ScrollView>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  progressRow: { gap: spacing.xs },
  progress: { flex: 1, gap: spacing.sm },
  stackedOffer: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: 0 },
  scrollView: { flexGrow: 0 },
  offer: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  message: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
}));
