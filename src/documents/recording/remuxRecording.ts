import { EncodedAudioPacketSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny';
import type { FileReader } from '../../platform/FileSystem';
import type { ChunkConsumer } from '../../storage/fileContent';
import { PacketReader } from './PacketReader';
import { encodeSegmentIndex, type Fragment } from './segmentIndex';

interface RemuxResult {
  /** The boxes that must precede the fragments in the file. */
  readonly headerBoxes: readonly Uint8Array[];
  readonly durationMs: number;
}

interface FragmentMuxer {
  readonly output: Output;
  readonly headerBoxes: Uint8Array[];
  readonly unwrittenBoxes: Uint8Array[];
  readonly fragments: Fragment[];
}

const FRAGMENT_DURATION_SECONDS = 10;
const SLICE_DURATION_MS = 12;

function createFragmentMuxer(): FragmentMuxer {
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
      fragments.push({ startSeconds, sizeBytes: 0 });
      addFragmentBox(box);
    },
    onMdat: addFragmentBox,
  });
  const output = new Output({ format, target: new NullTarget() });
  return { output, headerBoxes, unwrittenBoxes, fragments };
}

async function remuxPackets(reader: PacketReader, writeChunk: ChunkConsumer): Promise<RemuxResult> {
  const codec = await reader.track.getCodec();
  const decoderConfig = await reader.track.getDecoderConfig();
  let packet = await reader.readPacket();
  if (!codec || !decoderConfig || !packet)
    throw new Error(`the ${codec} track has no usable packet`);
  const { output, headerBoxes, unwrittenBoxes, fragments } = createFragmentMuxer();
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();

  let endSeconds = 0;
  let sliceEndMs = 0;
  for (; packet; packet = await reader.readPacket()) {
    await source.add(packet, endSeconds === 0 ? { decoderConfig } : undefined);
    endSeconds = packet.timestamp + packet.duration;
    if (Date.now() < sliceEndMs) continue;
    for (const box of unwrittenBoxes.splice(0)) await writeChunk(box);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceEndMs = Date.now() + SLICE_DURATION_MS;
  }
  await output.finalize();
  for (const box of unwrittenBoxes) await writeChunk(box);
  headerBoxes.push(encodeSegmentIndex(fragments, endSeconds, decoderConfig.sampleRate));
  return { headerBoxes, durationMs: Math.round(1000 * endSeconds) };
}

/**
 * Passes a recording's packets to `writeChunk` as MP4 fragments. An unfragmented file would need a
 * table of all packets, which mediabunny holds in memory and encodes in one long task.
 */
export async function remuxRecording(
  file: FileReader,
  writeChunk: ChunkConsumer,
): Promise<RemuxResult> {
  const reader = await PacketReader.open(file);
  return remuxPackets(reader, writeChunk).finally(() => reader.close());
}
