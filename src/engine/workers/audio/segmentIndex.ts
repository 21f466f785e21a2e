export interface Fragment {
  readonly startSeconds: number;
  /** Of the `moof` and `mdat` boxes together. */
  sizeBytes: number;
}

const BOX_TYPE = 0x73696478; // "sidx"
const TRACK_ID = 1;
/** starts_with_SAP = 1 and SAP_type = 1: decoding can begin at the fragment's first sample. */
const ACCESS_POINT_FLAGS = 0x90000000;

/**
 * Returns the `sidx` box (ISO/IEC 14496-12) for `fragments`, which must directly follow it.
 * Android's player cannot seek a fragmented file without one, and mediabunny writes none for MP4.
 * `timescale` must be the track's, or FFmpeg-based players compute a wrong duration.
 */
export function encodeSegmentIndex(
  fragments: readonly Fragment[],
  endSeconds: number,
  timescale: number,
): Uint8Array {
  const [versionAndFlags, firstOffset] = [0, 0];
  const boundaryTicks = [...fragments.map(({ startSeconds }) => startSeconds), endSeconds].map(
    (seconds) => Math.max(0, Math.round(seconds * timescale)),
  );
  const words = [
    BOX_TYPE,
    versionAndFlags,
    TRACK_ID,
    timescale,
    boundaryTicks[0],
    firstOffset,
    fragments.length,
    ...fragments.flatMap(({ sizeBytes }, index) => [
      sizeBytes,
      boundaryTicks[index + 1] - boundaryTicks[index],
      ACCESS_POINT_FLAGS,
    ]),
  ];
  const view = new DataView(new ArrayBuffer(4 * (words.length + 1)));
  [view.byteLength, ...words].forEach((word, index) => view.setUint32(4 * index, word));
  return new Uint8Array(view.buffer);
}
