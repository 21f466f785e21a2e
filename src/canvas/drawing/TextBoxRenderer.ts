import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { recordPicture, toSkiaMatrix } from './picture';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../../domain/items/textBox';
import type { PdfEngine } from '../../engine/PdfEngine';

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

/** Draws text boxes from the glyph outlines that the PDF engine lays out. */
export class TextBoxRenderer {
  private readonly layouts = new LRUCache<string, TextBoxLayout, TextBoxLayoutRequest>({
    max: MAX_CACHED_LAYOUT_COUNT,
    maxSize: MAX_CACHED_GLYPH_COUNT,
    sizeCalculation: ({ glyphs }) => glyphs.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleLayout, { context }) =>
      this.engine.callService('layout', 'layoutTextBox', context),
  });

  constructor(private readonly engine: Pick<PdfEngine, 'callService'>) {}

  loadLayout(request: TextBoxLayoutRequest): Promise<TextBoxLayout> {
    return this.layouts.forceFetch(`${request.maxWidthEm} ${request.text}`, { context: request });
  }

  async loadPicture(request: TextBoxLayoutRequest, color: string): Promise<SkPicture> {
    return recordTextPicture(await this.loadLayout(request), color);
  }
}
