import { strToU8 } from 'fflate';
import { readDocument } from '../../../documents/DocumentSession';
import { requirePdfSession, type ExportServices } from '../../../documents/export/exportServices';
import { listErasedRegions } from '../../../documents/export/listErasedRegions';
import type { ShareOptions } from '../../../documents/export/shareOptions';
import type { PdfSession } from '../../../documents/PdfSessions';
import type { FinishedClip } from '../../../documents/recording/ClipTimeline';
import { runWithRedactions } from '../../../documents/redaction/runWithRedactions';
import type { Document } from '../../../domain/entities';
import { getBaseName } from '../../../domain/library/names';
import { throwIfAborted, type TaskOptions } from '../../../domain/task';
import type { EncodedImage } from '../../../engine/rpc/types';
import { writeFile } from '../../../storage/fileContent';
import { formatDuration } from '../../../ui/formatting/format';
import { buildPageMarkup, type PageMarkup } from './buildPageMarkup';
import { encodePdfPage, encodePhoto, type ImageServices } from './encodeImages';
import { escapeHtml, formatElement, formatStartTag } from './html';
import {
  CONTENT_SECURITY_POLICY,
  PLAYER_CONTROLS,
  PLAYER_SCRIPT,
  PLAYER_STYLE,
} from './lecturePlayer';
import { MarkupPainter } from './MarkupPainter';
import { planLecture, type LecturePlan, type LectureSource } from './planLecture';

type LectureServices = ImageServices & ExportServices;

export interface LectureRequest {
  /** The shared document, and then those that the user ticked. */
  readonly documents: readonly Document[];
  readonly clips: readonly FinishedClip[];
  /** Its page range and its choice for hidden words apply to the first document. */
  readonly shareOptions: ShareOptions;
}

type TextWriter = (text: string) => Promise<void> | void;

const HOUR_MS = 60 * 60 * 1000;
const REFERENCE_SLIDE_COUNT = 40;
/** The file may be twice its audio, of which base64 takes four thirds and the player a little. */
const PAGES_TO_AUDIO_RATIO = 0.65;
const MIN_IMAGE_LENGTH = 60_000;
/** A multiple of 3, so that the chunks' base64 has no padding between them. */
const AUDIO_CHUNK_SIZE_BYTES = 3 << 18;
/** The completed fraction after the markup, and after the images. */
const PROGRESS_STEPS = [0.2, 0.8];

function formatTitle({ name, kind }: Document): string {
  return escapeHtml(getBaseName(name, kind));
}

/** Buttons for the start of each recording, if there are several, and for each flag. */
function formatNavigation({ timeline, playerTimeline }: LecturePlan): string {
  const clipLinks = playerTimeline.clips.map(({ startMs }, index) => ({
    timeMs: startMs,
    label: timeline.clips[index].name ?? `Part ${index + 1}`,
  }));
  const links = [
    ...(clipLinks.length > 1 ? clipLinks : []),
    ...playerTimeline.flagTimesMs.map((timeMs) => ({
      timeMs,
      label: `Flag at ${formatDuration(timeMs)}`,
    })),
  ].sort((first, second) => first.timeMs - second.timeMs);
  const buttons = links.map(({ timeMs, label }) =>
    formatElement('button', { 'data-seek': timeMs }, escapeHtml(label)),
  );
  return buttons.length > 0 ? formatElement('nav', {}, buttons.join('')) : '';
}

function formatHeader(document: Document, plan: LecturePlan): string {
  const { clips } = plan.timeline;
  const clipName = clips.length === 1 && clips[0].name ? `${clips[0].name} · ` : '';
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8">',
    formatStartTag('meta', {
      'http-equiv': 'Content-Security-Policy',
      content: CONTENT_SECURITY_POLICY,
    }),
    '<meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover">',
    formatElement('title', {}, formatTitle(document)),
    '<link rel="icon" href="data:,">',
    formatElement('style', {}, PLAYER_STYLE),
    formatStartTag('main', { 'data-timeline': JSON.stringify(plan.playerTimeline) }),
    formatElement('h1', { dir: 'auto' }, formatTitle(document)),
    formatElement('p', {}, escapeHtml(`${clipName}Tap the notes to hear that moment.`)),
    formatNavigation(plan),
  ].join('\n');
}

/** A shorter lecture gets the image quality of an hour's, since its size is no concern. */
function getMaxImageLength(
  audio: { sizeBytes: number; durationMs: number },
  markupLength: number,
  photoCount: number,
): number {
  const referenceSizeBytes = audio.sizeBytes * Math.max(1, HOUR_MS / audio.durationMs);
  const availableLength = PAGES_TO_AUDIO_RATIO * referenceSizeBytes - markupLength;
  return Math.max(MIN_IMAGE_LENGTH, availableLength / (REFERENCE_SLIDE_COUNT + photoCount));
}

/** Base64 needs no escaping. */
function formatImage(id: string, { mimeType, base64 }: EncodedImage): string {
  return `<image id="${id}" width="1" height="1" preserveAspectRatio="none" href="data:${mimeType};base64,${base64}"/>`;
}

async function readAudioFiles(
  { storage, fileSystem }: LectureServices,
  clips: readonly FinishedClip[],
): Promise<{ path: string; sizeBytes: number }[]> {
  return Promise.all(
    clips.map(async ({ fileId }) => {
      const path = await storage.files.getFilePath(fileId);
      const sizeBytes = await fileSystem.getFileSize(path);
      if (sizeBytes === null) throw new Error(`the audio file at path ${path} is missing`);
      return { path, sizeBytes };
    }),
  );
}

async function streamLecture(
  services: LectureServices,
  plan: LecturePlan,
  writeText: TextWriter,
  { signal, onProgress }: Required<TaskOptions>,
): Promise<void> {
  const { pages, timeline } = plan;
  const reportProgress = (stepIndex: number, fraction: number): void => {
    throwIfAborted(signal);
    const [start, end] = [0, ...PROGRESS_STEPS, 1].slice(stepIndex);
    onProgress(start + fraction * (end - start));
  };
  const audioFiles = await readAudioFiles(services, timeline.clips);
  const audio = {
    sizeBytes: audioFiles.reduce((sum, file) => sum + file.sizeBytes, 0),
    durationMs: timeline.durationMs,
  };

  await writeText(formatHeader(pages[0].document, plan));
  const painter = new MarkupPainter();
  const backgrounds: NonNullable<PageMarkup['background']>[] = [];
  let markupLength = 0;
  for (const [index, page] of pages.entries()) {
    reportProgress(0, index / pages.length);
    if (index > 0 && page.document !== pages[index - 1].document)
      await writeText(formatElement('h2', { dir: 'auto' }, formatTitle(page.document)));
    const { markup, background } = await buildPageMarkup(
      { services, timeline, painter, signal },
      page,
    );
    await writeText(`${markup}\n`);
    markupLength += markup.length;
    if (background) backgrounds.push(background);
  }

  await writeText('</main><svg id="definitions" aria-hidden="true"><defs>');
  const maxLength = getMaxImageLength(audio, markupLength, painter.imageIdsByFileId.size);
  for (const [index, background] of backgrounds.entries()) {
    reportProgress(1, index / backgrounds.length);
    await writeText(
      formatImage(background.imageId, await encodePdfPage(services, background, maxLength, signal)),
    );
  }
  for (const [fileId, imageId] of painter.imageIdsByFileId) {
    throwIfAborted(signal);
    await writeText(formatImage(imageId, await encodePhoto(services, fileId, maxLength)));
  }

  await writeText('</defs></svg><footer>');
  let writtenSizeBytes = 0;
  for (const [index, { path, sizeBytes }] of audioFiles.entries()) {
    // The script plays each later recording in the first one's element.
    await writeText(`${index > 0 ? '<template>' : ''}<audio controls src="data:audio/mp4;base64,`);
    for (let offset = 0; offset < sizeBytes; offset += AUDIO_CHUNK_SIZE_BYTES) {
      reportProgress(2, (writtenSizeBytes + offset) / audio.sizeBytes);
      await writeText(await services.fileSystem.readBase64(path, offset, AUDIO_CHUNK_SIZE_BYTES));
    }
    await writeText(`"></audio>${index > 0 ? '</template>' : ''}`);
    writtenSizeBytes += sizeBytes;
  }
  await writeText(
    `${PLAYER_CONTROLS}</footer>${formatElement('script', {}, PLAYER_SCRIPT)}</html>`,
  );
}

async function writeLectureFile(
  services: LectureServices,
  { documents, clips, shareOptions }: LectureRequest,
  path: string,
  options: Required<TaskOptions>,
): Promise<void> {
  const sessions: PdfSession[] = [];
  try {
    const sources: LectureSource[] = [];
    for (const { id } of documents) {
      const document = await readDocument(services.storage, id);
      const session = document.kind === 'pdf' ? await requirePdfSession(services, document) : null;
      if (session) sessions.push(session);
      const pageIndexes = sources.length === 0 ? shareOptions.pageIndexes : undefined;
      sources.push({ document, pdf: session?.pdf ?? null, pageIndexes });
    }
    const plan = await planLecture(services.storage, sources, clips);
    await writeFile(services.fileSystem, path, (writeChunk) =>
      streamLecture(services, plan, (text) => writeChunk(strToU8(text)), options),
    );
  } finally {
    for (const session of sessions) session.release();
  }
}

/** Writes the lecture as one HTML file, with any redaction marks applied. Prompts for each password. */
export async function writeLecture(
  services: LectureServices,
  request: LectureRequest,
  path: string,
  options: Required<TaskOptions>,
): Promise<void> {
  const { documents, shareOptions } = request;
  const erasedRegions = await listErasedRegions(
    services,
    documents[0],
    shareOptions,
    options.signal,
  );
  return runWithRedactions(
    services,
    documents,
    { ...options, erasedRegions },
    (view, viewOptions) => writeLectureFile(view, request, path, { ...options, ...viewOptions }),
  );
}
