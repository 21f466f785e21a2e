const MAX_VARINT_SHIFT = 28;

/** Returns the zigzag varints in `hex`, up to its end or an overlong one. */
export function decodeVarints(hex: string): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let shift = 0;
  for (let offset = 1; offset < hex.length && shift <= MAX_VARINT_SHIFT; offset += 2) {
    const high = hex.charCodeAt(offset - 1);
    const low = hex.charCodeAt(offset);
    // Bit 6 of an ASCII code is set for the digits A to F, whose low nibble is their value minus 9.
    const byte = (((high & 15) + 9 * (high >> 6)) << 4) | ((low & 15) + 9 * (low >> 6));
    zigzag |= (byte & 0x7f) << shift;
    shift += 7;
    if (byte > 0x7f) continue;
    values.push((zigzag >>> 1) ^ -(zigzag & 1));
    zigzag = 0;
    shift = 0;
  }
  return values;
}
