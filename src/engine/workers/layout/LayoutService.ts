import type { FieldTextRequest } from '../../../domain/forms/widgetAppearance';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../../../domain/items/textBox';
import type { LayoutMethods } from '../../rpc/layoutMethods';
import { positionFieldText } from '../writer/forms/fieldTextLayout';
import type { WriteContext } from '../writer/writeContext';
import { FontSet } from '../writer/text/FontSet';
import { layoutText } from '../writer/text/layoutText';
import { MISSING_GLYPH_ID } from '../writer/text/SubsetFont';
import { convertToOutlines, layoutTextBox } from '../writer/text/textBoxLayout';

/** Lays out text for the screen, in a worker that no export occupies. */
export class LayoutService implements LayoutMethods {
  private readonly fonts: FontSet;

  constructor(readFont: WriteContext['readFont']) {
    this.fonts = new FontSet({ readFont });
  }

  layoutTextBox(request: TextBoxLayoutRequest): Promise<TextBoxLayout> {
    return layoutTextBox(request, this.fonts);
  }

  async layoutFieldText(request: FieldTextRequest): Promise<TextBoxLayout> {
    return convertToOutlines(await positionFieldText(request, this.fonts));
  }

  async findMissingCharacters(text: string): Promise<string[]> {
    const lines = await layoutText([...text].join('\n'), this.fonts, { fontSizePt: 1 });
    return lines
      .flatMap(({ clusters }) => clusters)
      .filter(({ glyphs }) => glyphs.some(({ glyph }) => glyph.id === MISSING_GLYPH_ID))
      .map((cluster) => cluster.text);
  }
}
