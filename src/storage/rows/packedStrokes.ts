/** The compact JSON form of a page's strokes, used by queries, snapshots and backups. */
import type { Stroke } from '../../domain/items/pageItems';

type StrokeStyle = Omit<
  Stroke,
  'kind' | 'pageId' | 'id' | 'zIndex' | 'createdAt' | 'audioOffsetMs' | 'encodedPoints'
>;

type StrokeTuple = readonly [
  id: string,
  styleIndex: number,
  zIndex: number,
  timeOffsetMs: number,
  audioOffsetMs: number | null,
  encodedPoints: string,
];

/** A stroke's `createdAt` is its style's `baseTime` plus its own `timeOffsetMs`. */
type StyleTuple = readonly [styleIndex: number, baseTime: number, style: StrokeStyle];

export interface PackedStrokes {
  readonly styles: readonly StyleTuple[];
  readonly strokes: readonly StrokeTuple[];
}

type PageStyleTuple = readonly [...StyleTuple, pageId: string];

/** Strokes of any number of pages. A stroke is on the page of its style. */
export interface PackedPageStrokes extends Pick<PackedStrokes, 'strokes'> {
  readonly styles: readonly PageStyleTuple[];
}

/** Keeps a stroke visible when its style row is damaged. */
export const FALLBACK_STROKE_STYLE: StrokeStyle = {
  tool: 'pen',
  color: '#000000',
  widthPt: 2,
  audioClipId: null,
  annotationId: null,
};

export function packStrokes(pageStrokes: readonly Stroke[]): PackedPageStrokes {
  const stylesByKey = new Map<string, PageStyleTuple>();
  const strokes = pageStrokes.map((stroke): StrokeTuple => {
    const { tool, color, widthPt, audioClipId, annotationId, createdAt, pageId } = stroke;
    const style: StrokeStyle = { tool, color, widthPt, audioClipId, annotationId };
    const styleKey = pageId + Object.values(style).join();
    const styleTuple = stylesByKey.get(styleKey) ?? [stylesByKey.size, createdAt, style, pageId];
    stylesByKey.set(styleKey, styleTuple);
    const { id, zIndex, audioOffsetMs, encodedPoints } = stroke;
    return [id, styleTuple[0], zIndex, createdAt - styleTuple[1], audioOffsetMs, encodedPoints];
  });
  return { styles: [...stylesByKey.values()], strokes };
}

export function unpackStrokes(pageId: string, { styles, strokes }: PackedStrokes): Stroke[] {
  const stylesByIndex = new Map(styles.map((styleTuple) => [styleTuple[0], styleTuple]));
  // Indexing avoids the iterator that array destructuring allocates on Hermes.
  return strokes.map((tuple) => {
    const { 1: baseTime, 2: style } =
      stylesByIndex.get(tuple[1]) ?? ([0, 0, FALLBACK_STROKE_STYLE] as const);
    return {
      kind: 'stroke',
      pageId,
      id: tuple[0],
      zIndex: tuple[2],
      createdAt: baseTime + tuple[3],
      audioOffsetMs: tuple[4],
      encodedPoints: tuple[5],
      tool: style.tool,
      color: style.color,
      widthPt: style.widthPt,
      audioClipId: style.audioClipId,
      annotationId: style.annotationId,
    };
  });
}
