import {
  ADTS,
  CustomSource,
  EncodedPacketSink,
  Input,
  MP4,
  WEBM,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';
import type { ByteSource } from '../pdfium/ByteSource';

interface Demuxer {
  readonly track: InputAudioTrack;
  readonly sink: EncodedPacketSink;
  readonly isAdts: boolean;
  nextPacket: EncodedPacket | null;
}

const READ_CACHE_SIZE_BYTES = 1 << 20;
const PACKETS_PER_DEMUXER = 2048;

async function openDemuxer(file: ByteSource, offset: number): Promise<Demuxer> {
  const source = new CustomSource({
    getSize: () => file.sizeBytes - offset,
    read: (start, end) => file.readRange(offset + start, end - start),
    maxCacheSize: READ_CACHE_SIZE_BYTES,
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, WEBM, ADTS] });
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error(`the recording has no audio track at offset ${offset}`);
  const sink = new EncodedPacketSink(track);
  return {
    track,
    sink,
    isAdts: (await input.getFormat()) === ADTS,
    nextPacket: await sink.getFirstPacket(),
  };
}

/** Reads the complete packets of a recording, which may be truncated, in order. */
export class PacketReader {
  private packetCount = 0;
  private offset = 0;
  private demuxerStartSeconds = 0;

  private constructor(
    private readonly file: ByteSource,
    private demuxer: Demuxer,
  ) {}

  static async open(file: ByteSource): Promise<PacketReader> {
    return new PacketReader(file, await openDemuxer(file, 0));
  }

  get track(): InputAudioTrack {
    return this.demuxer.track;
  }

  async readPacket(): Promise<EncodedPacket | null> {
    if (++this.packetCount % PACKETS_PER_DEMUXER === 0) await this.replaceDemuxer();
    const { sink, nextPacket: packet } = this.demuxer;
    if (!packet) return null;
    this.offset += packet.byteLength;
    this.demuxer.nextPacket = await sink.getNextPacket(packet);
    return packet.clone({ timestamp: this.demuxerStartSeconds + packet.timestamp });
  }

  close(): void {
    this.track.input.dispose();
  }

  /**
   * A demuxer keeps a record of every packet that it has read. ADTS can be opened at any frame, so
   * a new demuxer bounds the memory. After damaged bytes `offset` is wrong, and the old one stays.
   */
  private async replaceDemuxer(): Promise<void> {
    const { isAdts, nextPacket } = this.demuxer;
    if (!isAdts || !nextPacket) return;
    const demuxer = await openDemuxer(this.file, this.offset).catch(() => null);
    if (demuxer?.nextPacket?.data.join() !== nextPacket.data.join()) return;
    this.close();
    this.demuxer = demuxer;
    this.demuxerStartSeconds += nextPacket.timestamp;
  }
}
