import { EncodedAudioPacketSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny';
import { concatenateBytes } from '../../../domain/concatenateBytes';
import type { RemuxResult } from '../../rpc/audioMethods';
import type { ByteSource } from '../pdfium/ByteSource';
import { PacketReader } from './PacketReader';
import { encodeSegmentIndex, type Fragment } from './segmentIndex';

type BoxConsumer = (box: Uint8Array) => Promise<void> | void;

interface MuxResult extends RemuxResult {
  /** The boxes that must precede the fragments in the file. */
  readonly header: Uint8Array;
}

interface FragmentMuxer {
  readonly output: Output;
  readonly headerBoxes: Uint8Array[];
  readonly unwrittenBoxes: Uint8Array[];
  readonly fragments: Fragment[];
}

const FRAGMENT_DURATION_SECONDS = 10;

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

async function muxPackets(reader: PacketReader, handleBox: BoxConsumer): Promise<MuxResult> {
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
  for (; packet; packet = await reader.readPacket()) {
    await source.add(packet, endSeconds === 0 ? { decoderConfig } : undefined);
    endSeconds = packet.timestamp + packet.duration;
    for (const box of unwrittenBoxes.splice(0)) await handleBox(box);
  }
  await output.finalize();
  for (const box of unwrittenBoxes) await handleBox(box);
  const index = encodeSegmentIndex(fragments, endSeconds, decoderConfig.sampleRate);
  const header = concatenateBytes([...headerBoxes, index]);
  const sizeBytes = fragments.reduce((sum, fragment) => sum + fragment.sizeBytes, header.length);
  return { header, sizeBytes, durationMs: Math.round(1000 * endSeconds) };
}

/**
 * Passes a recording's packets to `handleBox` as MP4 fragments. An unfragmented file would need a
 * table of all packets, which mediabunny holds in memory.
 */
export async function muxFragments(file: ByteSource, handleBox: BoxConsumer): Promise<MuxResult> {
  const reader = await PacketReader.open(file);
  return muxPackets(reader, handleBox).finally(() => reader.close());
}
