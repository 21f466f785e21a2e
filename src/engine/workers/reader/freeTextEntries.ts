import type { Pdfium } from '../pdfium/Pdfium';
import type { FreeTextEntries } from '../writer/content/freeText';
import { toPoints } from '../writer/content/operators';
import {
  readBorder,
  readColor,
  readFloats,
  readInsets,
  readNoteText,
  readNumberEntry,
  readTextEntry,
} from './annotationEntries';

export function readFreeTextEntries(pdfium: Pdfium, annotation: number): FreeTextEntries {
  const { api, scratch } = pdfium;
  const readText = (key: string): string => readTextEntry(pdfium, annotation, key) ?? '';
  api.FPDFAnnot_GetRect(annotation, scratch);
  const rect = pdfium.getScratchRect();
  const calloutPointCount = api.EPDFAnnot_GetCalloutLineCount(annotation);
  return {
    rect,
    insets: readInsets(pdfium, annotation),
    text: readNoteText(pdfium, annotation) ?? '',
    defaultAppearance: readText('DA'),
    defaultStyle: readText('DS'),
    quadding: readNumberEntry(pdfium, annotation, 'Q') ?? 0,
    rotationDegrees: readNumberEntry(pdfium, annotation, 'Rotate') ?? 0,
    border: readBorder(pdfium, annotation),
    backgroundColor: readColor(pdfium, annotation),
    calloutPoints: toPoints(
      readFloats(pdfium, 2 * calloutPointCount, (pointer) =>
        api.EPDFAnnot_GetCalloutLine(annotation, pointer, calloutPointCount),
      ),
    ),
  };
}
