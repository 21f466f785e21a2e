import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShareOptions } from '../../../documents/export/shareOptions';
import { shareTemporaryFile } from '../../../documents/export/shareTemporaryFile';
import { isFinishedClip, type FinishedClip } from '../../../documents/recording/ClipTimeline';
import { getClipTitle } from '../../../documents/recording/getClipTitle';
import type { Document } from '../../../domain/entities';
import { getBaseName } from '../../../domain/library/names';
import { MAX_SHARED_AUDIO_DURATION_MS } from '../../../domain/limits';
import { useServices, type AppServices } from '../../../services/AppServices';
import {
  Checkbox,
  formatCount,
  formatDateTime,
  formatDuration,
  Icon,
  radii,
  runWithProgress,
  showConfirmDialog,
  showError,
  spacing,
  Text,
  Touchable,
  useTheme,
  UserFacingError,
} from '../../../ui';
import { MAX_COMPLETE_PAGE_COUNT } from './planLecture';
import { writeLecture, type LectureRequest } from './writeLecture';

interface LectureChoices {
  readonly clips: readonly { readonly clip: FinishedClip; readonly title: string }[];
  /** The other documents of `clips`. */
  readonly documents: readonly { readonly document: Document; readonly clipIds: string[] }[];
}

const HOUR_MS = 60 * 60 * 1000;

async function loadChoices(
  { clipStore, storage }: AppServices,
  documentId: string,
): Promise<LectureChoices> {
  const clips = (await clipStore.listClips(documentId)).flatMap((clip, clipIndex) =>
    isFinishedClip(clip) ? { clip, title: getClipTitle(clip, clipIndex) } : [],
  );
  const sharedClips = await storage.clips.listSharedClips(clips.map(({ clip }) => clip.id));
  const documents: LectureChoices['documents'][number][] = [];
  for (const otherId of new Set(sharedClips.map((clip) => clip.documentId))) {
    const document = otherId !== documentId && (await storage.library.getDocument(otherId));
    const clipIds = sharedClips.filter((clip) => clip.documentId === otherId).map(({ id }) => id);
    if (document) documents.push({ document, clipIds });
  }
  return { clips, documents };
}

function describePages({ pageCount }: Document): string {
  return pageCount > MAX_COMPLETE_PAGE_COUNT
    ? 'The pages that the lecture used'
    : formatCount(pageCount, 'page');
}

function describeSentPages(document: Document, { pageIndexes }: ShareOptions): string {
  if (pageIndexes) return 'The pages that you chose';
  return document.pageCount > MAX_COMPLETE_PAGE_COUNT ? describePages(document) : 'The pages';
}

/** Calls `onStart` once the user has agreed to any loss of protection. */
async function shareLecture(
  services: AppServices,
  request: LectureRequest,
  onStart: () => void,
): Promise<void> {
  const { documents, clips, shareOptions } = request;
  if (clips.reduce((sumMs, clip) => sumMs + clip.durationMs, 0) > MAX_SHARED_AUDIO_DURATION_MS) {
    const limit = formatCount(MAX_SHARED_AUDIO_DURATION_MS / HOUR_MS, 'hour');
    throw new UserFacingError(`One file holds up to ${limit} of audio. Tick fewer recordings.`);
  }
  const protectedNames = documents
    .filter(({ encrypted }, index) => encrypted || (index === 0 && !!shareOptions.password))
    .map(({ name }) => `“${name}”`);
  const isConfirmed =
    protectedNames.length === 0 ||
    (await showConfirmDialog({
      title: 'Share without a password?',
      message: `A shared lecture has no password. Anyone who gets it can read ${protectedNames.join(' and ')}, with your notes.`,
      confirmLabel: 'Share',
    }));
  if (!isConfirmed) return;
  onStart();
  const name = `${getBaseName(documents[0].name, documents[0].kind)}.html`;
  await shareTemporaryFile(services, { name, mimeType: 'text/html' }, (path) =>
    runWithProgress('Preparing the lecture…', (options) =>
      writeLecture(services, request, path, options),
    ),
  );
}

/** The share sheet's part for a document with a recording. No other document is ticked at first. */
export function ShareLectureSection({
  document,
  shareOptions,
  onClose,
}: {
  readonly document: Document;
  readonly shareOptions: ShareOptions;
  readonly onClose: () => void;
}): ReactNode {
  const services = useServices();
  const { colors } = useTheme();
  const [choices, setChoices] = useState<LectureChoices>({ clips: [], documents: [] });
  /** By the ID of a clip or a document. */
  const [selection, setSelection] = useState<Readonly<Record<string, boolean | undefined>>>({});
  useEffect(() => {
    const reloadChoices = (): void =>
      void loadChoices(services, document.id).then(setChoices, (error: unknown) =>
        showError(error, 'Couldn’t list the recordings'),
      );
    reloadChoices();
    return services.clipStore.subscribe(reloadChoices);
  }, [services, document.id]);
  if (choices.clips.length === 0) return null;

  const clips = choices.clips.map(({ clip }) => clip).filter(({ id }) => selection[id] ?? true);
  const otherDocuments = choices.documents
    .filter(({ clipIds }) => clips.some(({ id }) => clipIds.includes(id)))
    .map((choice) => choice.document);
  const documents = [document, ...otherDocuments.filter(({ id }) => selection[id])];
  const setChecked = (id: string, isChecked: boolean): void =>
    setSelection({ ...selection, [id]: isChecked });
  return (
    <View style={styles.section}>
      <Touchable
        aria-label="Share lecture"
        isDisabled={clips.length === 0}
        style={[styles.button, { backgroundColor: colors.accentSoft }]}
        onPress={() =>
          void shareLecture(services, { documents, clips, shareOptions }, onClose).catch(
            (error: unknown) => showError(error, 'Nothing was sent'),
          )
        }
      >
        <Icon name="headphones" color="accent" />
        <Text variant="label">Share lecture</Text>
      </Touchable>
      <Text variant="caption" color="textMuted">
        {`${describeSentPages(document, shareOptions)}, your notes and the audio, as one file that plays in any browser.`}
      </Text>
      {choices.clips.length > 1 &&
        choices.clips.map(({ clip, title }) => (
          <Checkbox
            key={clip.id}
            label={title}
            description={`${formatDuration(clip.durationMs)} · ${formatDateTime(clip.startedAt)}`}
            isChecked={clips.includes(clip)}
            onChange={(isChecked) => setChecked(clip.id, isChecked)}
          />
        ))}
      {otherDocuments.length > 0 && <Text variant="label">Add to the lecture</Text>}
      {otherDocuments.map((other) => (
        <Checkbox
          key={other.id}
          label={other.name}
          description={describePages(other)}
          isChecked={documents.includes(other)}
          onChange={(isChecked) => setChecked(other.id, isChecked)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
