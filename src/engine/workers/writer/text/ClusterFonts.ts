import type { Path } from 'fontkit/core';
import {
  getPointBounds,
  getRectUnion,
  type Point,
  type Rect,
} from '../../../../domain/geometry/geometry';
import { ContentStream } from '../content/ContentStream';
import { formatOperation, toBoxArray, toNumberArray } from '../content/operators';
import { createDict, type CosDict } from '../objects/model';
import type { Cluster } from './shapeText';
import { createToUnicodeMap, formatHexString } from './toUnicodeMap';

const UNITS_PER_EM = 1000;
/** Readers treat some lower codes as spaces or control characters. */
const FIRST_CODE = 33;
const MAX_CLUSTER_COUNT = 256 - FIRST_CODE;

export interface EncodedText {
  readonly fontDict: CosDict;
  /** The string operand that shows the text. */
  readonly operand: string;
}

/** PDF has no quadratic curves, so each becomes the equal cubic one. */
function formatPath({ commands }: Path): string {
  const operations = commands.map(({ command, args }, index) => {
    if (command === 'closePath') return 'h\n';
    if (command === 'moveTo') return formatOperation('m', ...args);
    if (command === 'lineTo') return formatOperation('l', ...args);
    if (command === 'bezierCurveTo') return formatOperation('c', ...args);
    const endPoint = args.slice(2);
    const controlPoints = [...commands[index - 1].args.slice(-2), ...endPoint].map(
      (value, valueIndex) => (value + 2 * args[valueIndex % 2]) / 3,
    );
    return formatOperation('c', ...controlPoints, ...endPoint);
  });
  return operations.join('');
}

function createGlyph({ font, glyphs, widthEm }: Cluster): { stream: CosDict; bounds: Rect } {
  const { unitScale } = font;
  const paths = glyphs
    .map(({ glyph, offsetEm: { x, y } }) =>
      glyph.path.transform(unitScale, 0, 0, unitScale, x * UNITS_PER_EM, y * UNITS_PER_EM),
    )
    .filter(({ commands }) => commands.length > 0);
  const corners = paths.flatMap(({ cbox }): Point[] => [
    { x: cbox.minX, y: cbox.minY },
    { x: cbox.maxX, y: cbox.maxY },
  ]);
  const bounds = getPointBounds([{ x: 0, y: 0 }, ...corners]);
  const metrics = [...toNumberArray([widthEm * UNITS_PER_EM, 0]), ...toBoxArray(bounds)];
  const content = new ContentStream();
  content.writeText(`${metrics.join(' ')} d1\n`);
  for (const path of paths) content.writeText(`${formatPath(path)}f\n`);
  return { stream: content.takeStream(), bounds };
}

/** Readers reverse right-to-left text by character, also within a glyph. */
function getVisualText({ text, level }: Cluster): string {
  return level % 2 === 1 ? [...text].reverse().join('') : text;
}

async function embedFont(fontDict: CosDict, clusters: readonly Cluster[]): Promise<void> {
  const glyphs = clusters.map(createGlyph);
  const streams = glyphs.map(({ stream }, index) => [`c${index}`, stream.toReference()] as const);
  const texts = [...Array<string>(FIRST_CODE).fill(''), ...clusters.map(getVisualText)];
  const differences = [String(FIRST_CODE), ...streams.map(([name]) => `/${name}`)];
  fontDict.set('FontMatrix', toNumberArray([1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0]));
  fontDict.set('FontBBox', toBoxArray(getRectUnion(glyphs.map(({ bounds }) => bounds))));
  fontDict.set('FirstChar', String(FIRST_CODE));
  fontDict.set('LastChar', String(texts.length - 1));
  fontDict.set('Widths', toNumberArray(clusters.map(({ widthEm }) => widthEm * UNITS_PER_EM)));
  fontDict.set('Encoding', createDict({ Differences: differences }));
  fontDict.set('CharProcs', createDict(Object.fromEntries(streams)));
  fontDict.set('ToUnicode', (await createToUnicodeMap(texts, 1)).toReference());
}

/**
 * Type 3 fonts with one glyph for each cluster. Readers extract the separate glyphs of a cluster in
 * the order of their positions, with spaces at their offsets, and not all honour /ActualText.
 */
export class ClusterFonts {
  private readonly fonts: { fontDict: CosDict; clusters: Cluster[] }[] = [];
  private readonly encodingsByKey = new Map<string, EncodedText>();

  encodeCluster(cluster: Cluster): EncodedText {
    const { font, text, glyphs } = cluster;
    const shape = glyphs.map(({ glyph, offsetEm }) => [glyph.id, offsetEm.x, offsetEm.y]);
    const key = JSON.stringify([font.face.postscriptName, text, cluster.widthEm, shape]);
    const encoding = this.encodingsByKey.get(key) ?? this.addCluster(cluster);
    this.encodingsByKey.set(key, encoding);
    return encoding;
  }

  async embedFonts(): Promise<void> {
    for (const { fontDict, clusters } of this.fonts) await embedFont(fontDict, clusters);
  }

  private addCluster(cluster: Cluster): EncodedText {
    const clusterIndex = this.encodingsByKey.size % MAX_CLUSTER_COUNT;
    if (clusterIndex === 0) {
      this.fonts.push({ fontDict: createDict({ Type: '/Font', Subtype: '/Type3' }), clusters: [] });
    }
    const { fontDict, clusters } = this.fonts[this.fonts.length - 1];
    clusters.push(cluster);
    return { fontDict, operand: formatHexString([FIRST_CODE + clusterIndex], 1) };
  }
}
