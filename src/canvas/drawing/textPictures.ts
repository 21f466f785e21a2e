import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import type { TextCommand } from '../../domain/drawing/drawCommands';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../../domain/items/textBox';
import type { PdfEngine } from '../../engine/PdfEngine';
import { recordPicture, toSkiaMatrix } from './picture';

type LayoutEngine = Pick<PdfEngine, 'callService'>;

const MAX_CACHED_GLYPH_COUNT = 50_000;
const MAX_CACHED_LAYOUT_COUNT = 200;

/** Returns a picture in ems, which the caller disposes. */
export function recordTextPicture({ outlines, glyphs }: TextBoxLayout, color: string): SkPicture {
  const paths = outlines.map(({ pathData }) =>
    pathData ? Skia.Path.MakeFromSVGString(pathData) : null,
  );
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  const picture = recordPicture((canvas) => {
    for (const [outlineIndex, xEm, yEm] of glyphs) {
      const path = paths[outlineIndex];
      if (!path) continue;
      const scale = 1 / outlines[outlineIndex].unitsPerEm;
      canvas.save();
      canvas.concat(toSkiaMatrix([scale, 0, 0, -scale, xEm, yEm]));
      canvas.drawPath(path, paint);
      canvas.restore();
    }
  });
  for (const resource of [paint, ...paths]) resource?.dispose();
  return picture;
}

const layoutCache = new LRUCache<string, TextBoxLayout, () => Promise<TextBoxLayout>>({
  max: MAX_CACHED_LAYOUT_COUNT,
  maxSize: MAX_CACHED_GLYPH_COUNT,
  sizeCalculation: ({ glyphs }) => glyphs.length + 1,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleLayout, { context: requestLayout }) => requestLayout(),
});

/** Returns the glyph outlines that the engine lays out, with the line breaks of an export. */
export function loadTextLayout(
  engine: LayoutEngine,
  { text, maxWidthEm }: TextBoxLayoutRequest,
): Promise<TextBoxLayout> {
  return layoutCache.forceFetch(`${maxWidthEm} ${text}`, {
    context: () => engine.callService('layout', 'layoutTextBox', { text, maxWidthEm }),
  });
}

export async function loadTextPicture(
  engine: LayoutEngine,
  command: Pick<TextCommand, 'text' | 'maxWidthEm' | 'color'>,
): Promise<SkPicture> {
  return recordTextPicture(await loadTextLayout(engine, command), command.color);
}
