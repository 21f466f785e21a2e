import { toBytes } from '../objects/byteStrings';
import { createDict, type CosStream } from '../objects/model';
import { createFlateStream } from '../objects/streamFilters';

const MAX_BLOCK_MAPPING_COUNT = 100;

export function formatHexString(codes: readonly number[], codeSizeBytes = 2): string {
  return `<${codes.map((code) => code.toString(16).padStart(2 * codeSizeBytes, '0')).join('')}>`;
}

/** `texts` is indexed by character code. */
export function createToUnicodeMap(
  texts: readonly string[],
  codeSizeBytes: 1 | 2,
): Promise<CosStream> {
  const mappings = texts.flatMap((text, code) => {
    const codeUnits = text.split('').map((unit) => unit.charCodeAt(0));
    return text ? `${formatHexString([code], codeSizeBytes)} ${formatHexString(codeUnits)}` : [];
  });
  const blocks: string[] = [];
  for (let index = 0; index < mappings.length; index += MAX_BLOCK_MAPPING_COUNT) {
    const block = mappings.slice(index, index + MAX_BLOCK_MAPPING_COUNT);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  const codeRange = [0, 256 ** codeSizeBytes - 1].map((code) =>
    formatHexString([code], codeSizeBytes),
  );
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    `1 begincodespacerange ${codeRange.join(' ')} endcodespacerange`,
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ];
  return createFlateStream(createDict(), toBytes(lines.join('\n')));
}
