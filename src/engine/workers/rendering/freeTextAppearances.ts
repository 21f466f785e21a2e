/**
 * PDFium's own appearance for free text has only Latin-1 glyphs, and always a border. This module
 * puts glyph outlines from the layout service into PDFium's copy of the page instead.
 */
import type { FieldTextRequest } from '../../../domain/forms/widgetAppearance';
import type { TextBoxLayout } from '../../../domain/items/textBox';
import type { Pdfium } from '../pdfium/Pdfium';
import { readNumberEntry, readVisibleType } from '../reader/annotationEntries';
import { readFreeTextEntries } from '../reader/freeTextEntries';
import { planFreeText, type FreeTextPlan } from '../writer/content/freeText';
import { formatFillColor, formatOperation, formatTransform } from '../writer/content/operators';

const NORMAL_APPEARANCE_MODE = 0;
const PATH_OPERATORS: Readonly<Record<string, string>> = { M: 'm', L: 'l', Q: 'c', C: 'c', Z: 'h' };

export type TextLayoutProvider = (request: FieldTextRequest) => Promise<TextBoxLayout>;

interface PageHandle {
  readonly pdfium: Pdfium;
  readonly handle: number;
}

interface MissingAppearance extends FreeTextPlan {
  readonly annotationIndex: number;
  readonly isTranslucent: boolean;
}

const checkedPages = new WeakSet<PageHandle>();

function listMissingAppearances({ pdfium, handle }: PageHandle): MissingAppearance[] {
  const { api } = pdfium;
  const appearances: MissingAppearance[] = [];
  const annotationCount = api.FPDFPage_GetAnnotCount(handle);
  for (let annotationIndex = 0; annotationIndex < annotationCount; annotationIndex++) {
    const annotation = api.FPDFPage_GetAnnot(handle, annotationIndex);
    const entries =
      readVisibleType(pdfium, annotation) === 'freeText' &&
      (!api.EPDFAnnot_HasAppearanceStream(annotation, NORMAL_APPEARANCE_MODE) ||
        api.FPDFAnnot_HasKey(annotation, 'PDFIUM_HasGeneratedAP')) &&
      readFreeTextEntries(pdfium, annotation);
    if (entries && entries.rect.width * entries.rect.height > 0) {
      const isTranslucent = (readNumberEntry(pdfium, annotation, 'CA') ?? 1) < 1;
      appearances.push({ ...planFreeText(entries), annotationIndex, isTranslucent });
    }
    api.FPDFPage_CloseAnnot(annotation);
  }
  return appearances;
}

/** Converts SVG path data with absolute commands. PDF has cubic curves only. */
function formatSvgPath(pathData: string): string {
  let currentPoint = [0, 0];
  return pathData.replace(/([MLQCZ])([^MLQCZ]*)/g, (_, command: string, operandText: string) => {
    let operands = operandText
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(Number);
    const endPoint = operands.slice(-2);
    if (command === 'Q') {
      const controlPoints = [...currentPoint, ...endPoint].map(
        (value, index) => (value + 2 * operands[index % 2]) / 3,
      );
      operands = [...controlPoints, ...endPoint];
    }
    currentPoint = endPoint;
    return formatOperation(PATH_OPERATORS[command], ...operands);
  });
}

function formatGlyphs({ outlines, glyphs }: TextBoxLayout, fontSize: number): string {
  const paths = outlines.map(({ pathData }) => formatSvgPath(pathData));
  const operations = glyphs.map(([outlineIndex, xEm, yEm]) => {
    const scale = fontSize / outlines[outlineIndex].unitsPerEm;
    const transform = formatTransform([scale, 0, 0, -scale, xEm * fontSize, yEm * fontSize]);
    return `q\n${transform}${paths[outlineIndex]}f Q\n`;
  });
  return operations.join('');
}

function setAppearance(
  { pdfium, handle }: PageHandle,
  { annotationIndex, isTranslucent, operations, textRequest, textColor }: MissingAppearance,
  layout: TextBoxLayout,
): void {
  const { api } = pdfium;
  const glyphs = formatGlyphs(layout, textRequest.size.width / layout.sizeEm.width);
  // FPDFAnnot_SetAP defines /GS from the annotation's /CA.
  const content = `${isTranslucent ? '/GS gs\n' : ''}${operations}${formatFillColor(textColor)}${glyphs}`;
  const annotation = api.FPDFPage_GetAnnot(handle, annotationIndex);
  const pointer = pdfium.allocateString(content);
  api.FPDFAnnot_SetAP(annotation, NORMAL_APPEARANCE_MODE, pointer);
  pdfium.freePointer(pointer);
  api.FPDFPage_CloseAnnot(annotation);
}

/** Calls `render` once the page's free text has appearances. Only then is the page visited twice. */
export function renderWithFreeText<Page extends PageHandle, Result>(
  visitPage: <Value>(visitor: (page: Page) => Value) => Value,
  layoutText: TextLayoutProvider,
  render: (page: Page) => Result | Promise<Result>,
): Promise<Result> {
  return visitPage(async (page) => {
    const appearances = checkedPages.has(page) ? [] : listMissingAppearances(page);
    if (appearances.length === 0) {
      checkedPages.add(page);
      return render(page);
    }
    // After a failed layout the page still renders, with PDFium's own appearance.
    const layouts = await Promise.allSettled(
      appearances.map(({ textRequest }) => layoutText(textRequest)),
    );
    // `page` may have been closed meanwhile.
    return visitPage((currentPage) => {
      for (const [index, layout] of layouts.entries()) {
        if (layout.status === 'fulfilled')
          setAppearance(currentPage, appearances[index], layout.value);
      }
      checkedPages.add(currentPage);
      return render(currentPage);
    });
  });
}
