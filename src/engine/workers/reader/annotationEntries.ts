/** Reads the entries of an annotation's dictionary. */
import type { EmbeddedType } from '../../../domain/pdfContent';
import type { Pdfium } from '../pdfium/Pdfium';
import { convertRichText } from '../writer/content/convertRichText';
import { formatColor } from '../writer/content/defaultAppearance';
import type { BorderStyle } from '../writer/content/operators';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';
import { COMMENT_SUBTYPES } from '../writer/objects/commentSubtypes';

export const FPDF_ANNOT_LINK = 2;
export const HIDDEN_OR_NO_VIEW_FLAGS = ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView;
const COLOR_TYPES = { C: 0, IC: 1 };

export function normaliseText(text: string): string | null {
  return text.replace(/\r\n?/g, '\n').trim() || null;
}

/** Reads a string, a name or a text stream, also through a reference. */
export function readTextEntry(pdfium: Pdfium, annotation: number, key: string): string | null {
  return normaliseText(
    pdfium.readString((...buffer) =>
      pdfium.api.FPDFAnnot_GetStringValue(annotation, key, ...buffer),
    ),
  );
}

export function readNumberEntry(pdfium: Pdfium, annotation: number, key: string): number | null {
  const hasValue = pdfium.api.FPDFAnnot_GetNumberValue(annotation, key, pdfium.scratch);
  return hasValue ? pdfium.getScratchFloat(0) : null;
}

/** Returns "#rrggbb". */
export function readColor(
  pdfium: Pdfium,
  annotation: number,
  key: keyof typeof COLOR_TYPES = 'C',
): string | null {
  const { api, scratch } = pdfium;
  if (!api.EPDFAnnot_GetColor(annotation, COLOR_TYPES[key], scratch, scratch + 4, scratch + 8))
    return null;
  return formatColor([0, 1, 2].map((index) => pdfium.getScratchInteger(index) / 255));
}

export function readNoteText(pdfium: Pdfium, annotation: number): string | null {
  return (
    readTextEntry(pdfium, annotation, 'Contents') ??
    normaliseText(convertRichText(readTextEntry(pdfium, annotation, 'RC') ?? ''))
  );
}

export function readFloats(
  pdfium: Pdfium,
  count: number,
  fillBuffer: (pointer: number) => unknown,
): number[] {
  let isFilled = false;
  const bytes = pdfium.readBuffer((pointer) => {
    isFilled = pointer !== 0 && Boolean(fillBuffer(pointer));
    return 4 * count;
  });
  return isFilled ? [...new Float32Array(bytes.buffer)] : [];
}

export function readBorder(pdfium: Pdfium, annotation: number): BorderStyle {
  const { api, scratch } = pdfium;
  const dashCount = api.EPDFAnnot_GetBorderDashPatternCount(annotation);
  const dashPattern = readFloats(pdfium, dashCount, (pointer) =>
    api.EPDFAnnot_GetBorderDashPattern(annotation, pointer, dashCount),
  );
  if (api.FPDFAnnot_HasKey(annotation, 'BS')) {
    api.EPDFAnnot_GetBorderStyle(annotation, scratch);
  } else if (!api.FPDFAnnot_GetBorder(annotation, scratch + 4, scratch + 8, scratch)) {
    return { width: 1, dashPattern };
  }
  return { width: Math.max(0, pdfium.getScratchFloat(0)), dashPattern };
}

/** Reads /RD. */
export function readInsets(pdfium: Pdfium, annotation: number): number[] {
  return readFloats(pdfium, 4, (left) =>
    pdfium.api.EPDFAnnot_GetRectangleDifferences(annotation, left, left + 4, left + 8, left + 12),
  );
}

/** Returns null unless the annotation is a visible comment or field. */
export function readVisibleType(
  pdfium: Pdfium,
  annotation: number,
): EmbeddedType | 'widget' | null {
  const { api } = pdfium;
  // Most annotations are links. This getter is cheap, but does not resolve a reference.
  if (api.FPDFAnnot_GetSubtype(annotation) === FPDF_ANNOT_LINK) return null;
  if (api.FPDFAnnot_GetFlags(annotation) & HIDDEN_OR_NO_VIEW_FLAGS) return null;
  const subtype = readTextEntry(pdfium, annotation, 'Subtype');
  return subtype === 'Widget' ? 'widget' : (COMMENT_SUBTYPES.get(subtype) ?? null);
}
