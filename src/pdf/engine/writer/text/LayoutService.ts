import type { FieldTextRequest } from '../../../../domain/forms/widgetAppearance';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../../../../domain/textBox';
import type { LayoutMethods } from '../../../rpc/layoutMethods';
import { positionFieldText } from '../forms/fieldTextLayout';
import type { WriteContext } from '../writeContext';
import { FontSet } from './FontSet';
import { convertToOutlines, layoutTextBox } from './textBoxLayout';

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
}
