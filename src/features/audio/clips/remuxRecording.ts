import {
  ADTS,
  CustomSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  NullTarget,
  Output,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';
import type { FileReader } from '../../../platform/FileSystem';
import type { ChunkConsumer } from '../../../storage/fileContent';
import { encodeSegmentIndex, type Fragment } from './segmentIndex';

interface RemuxResult {
  /** The boxes that must precede the fragments in the file. */
  readonly headerBoxes: readonly Uint8Array[];
  readonly durationMs: number;
}

const FRAGMENT_DURATION_SECONDS = 10;
const READ_CACHE_SIZE_BYTES = 1 << 20;
const SLICE_DURATION_MS = 12;

async function remuxTrack(track: InputAudioTrack, writeChunk: ChunkConsumer): Promise<RemuxResult> {
  const [codec, decoderConfig] = await Promise.all([track.getCodec(), track.getDecoderConfig()]);
  const sink = new EncodedPacketSink(track);
  let packet = await sink.getFirstPacket();
  if (!codec || !decoderConfig || !packet)
    throw new Error(`the ${codec} track has no usable packet`);

  const headerBoxes: Uint8Array[] = [];
  const unwrittenBoxes: Uint8Array[] = [];
  const fragments: Fragment[] = [];
  const addFragmentBox = (box: Uint8Array): void => {
    fragments[fragments.length - 1].sizeBytes += box.length;
    unwrittenBoxes.push(box);
  };
  const format = new Mp4OutputFormat({
    fastStart: 'fragmented',
    minimumFragmentDuration: FRAGMENT_DURATION_SECONDS,
    onFtyp: (box) => headerBoxes.push(box),
    onMoov: (box) => headerBoxes.push(box),
    onMoof(box, _position, startSeconds) {
      fragments.push({ startMs: Math.round(1000 * startSeconds), sizeBytes: 0 });
      addFragmentBox(box);
    },
    onMdat: addFragmentBox,
  });
  const output = new Output({ format, target: new NullTarget() });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();

  let endSeconds = 0;
  let sliceEndMs = 0;
  for (; packet; packet = await sink.getNextPacket(packet)) {
    await source.add(packet, endSeconds === 0 ? { decoderConfig } : undefined);
    endSeconds = packet.timestamp + packet.duration;
    if (Date.now() < sliceEndMs) continue;
    for (const box of unwrittenBoxes.splice(0)) await writeChunk(box);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceEndMs = Date.now() + SLICE_DURATION_MS;
  }
  await output.finalize();
  for (const box of unwrittenBoxes) await writeChunk(box);
  const durationMs = Math.round(1000 * endSeconds);
  return { headerBoxes: [...headerBoxes, encodeSegmentIndex(fragments, durationMs)], durationMs };
}

/**
 * Passes every complete packet of a recording, which may be truncated, to `writeChunk` as MP4
 * fragments. An unfragmented file needs a table of all packets, which is built in one long task.
 */
export async function remuxRecording(
  reader: FileReader,
  writeChunk: ChunkConsumer,
): Promise<RemuxResult> {
  const source = new CustomSource({
    getSize: () => reader.sizeBytes,
    read: (start, end) => reader.readBytes(start, end - start),
    maxCacheSize: READ_CACHE_SIZE_BYTES,
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, WEBM, ADTS] });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new Error('the recording has no audio track');
    return await remuxTrack(track, writeChunk);
  } finally {
    input.dispose();
  }
}
