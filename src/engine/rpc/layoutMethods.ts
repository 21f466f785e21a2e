import type { FieldTextRequest } from '../../domain/forms/widgetAppearance';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../../domain/items/textBox';

export interface LayoutMethods {
  /** Uses the fonts and line breaks of an export. */
  layoutTextBox(request: TextBoxLayoutRequest): Promise<TextBoxLayout>;
  /** The layout's `sizeEm` corresponds to `request.size`. */
  layoutFieldText(request: FieldTextRequest): Promise<TextBoxLayout>;
  /** Returns the characters of `text` that no bundled font has. */
  findMissingCharacters(text: string): Promise<string[]>;
}
