/** Reads the entries of an annotation's dictionary. */
import type { EmbeddedAnnotation } from '../../../domain/pdfContent';
import type { Pdfium } from '../pdfium/Pdfium';
import { convertRichText } from '../writer/content/convertRichText';
import { ANNOTATION_FLAGS } from '../writer/objects/annotationFlags';
import { formatColor } from '../writer/content/defaultAppearance';

type AnnotationType = EmbeddedAnnotation['type'] | 'widget';

export const TEXT_MARKUP_TYPES = {
  Highlight: 'highlight',
  Underline: 'underline',
  Squiggly: 'squiggly',
  StrikeOut: 'strikeout',
} as const;
const OTHER_SUBTYPES = 'Line Square Circle Polygon PolyLine Stamp Caret FileAttachment'.split(' ');
const TYPES_BY_SUBTYPE = new Map<string | null, AnnotationType>([
  ...Object.entries(TEXT_MARKUP_TYPES),
  ...OTHER_SUBTYPES.map((subtype) => [subtype, 'other'] as const),
  ['Text', 'sticky'],
  ['FreeText', 'freeText'],
  ['Ink', 'ink'],
  ['Widget', 'widget'],
]);
export const FPDF_ANNOT_LINK = 2;
const HIDDEN_OR_NO_VIEW_FLAGS = ANNOTATION_FLAGS.hidden | ANNOTATION_FLAGS.noView;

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

/** Reads /C as "#rrggbb". */
export function readColor(pdfium: Pdfium, annotation: number): string | null {
  const { api, scratch } = pdfium;
  if (!api.EPDFAnnot_GetColor(annotation, 0, scratch, scratch + 4, scratch + 8)) return null;
  return formatColor([0, 1, 2].map((index) => pdfium.getScratchInteger(index) / 255));
}

export function readNoteText(pdfium: Pdfium, annotation: number): string | null {
  return (
    readTextEntry(pdfium, annotation, 'Contents') ??
    normaliseText(convertRichText(readTextEntry(pdfium, annotation, 'RC') ?? ''))
  );
}

/** True for a stamp that only adds to the appearance of another annotation, as in an export. */
function isAuxiliaryStamp(pdfium: Pdfium, stamp: number): boolean {
  const isLocked = (pdfium.api.FPDFAnnot_GetFlags(stamp) & ANNOTATION_FLAGS.locked) !== 0;
  const isGrouped = readTextEntry(pdfium, stamp, 'RT') === 'Group';
  return (isLocked || isGrouped) && readNoteText(pdfium, stamp) === null;
}

/** Returns null unless the annotation is a visible comment or field. */
export function readVisibleType(pdfium: Pdfium, annotation: number): AnnotationType | null {
  const { api } = pdfium;
  // Most annotations are links. This getter is cheap, but does not resolve a reference.
  if (api.FPDFAnnot_GetSubtype(annotation) === FPDF_ANNOT_LINK) return null;
  if (api.FPDFAnnot_GetFlags(annotation) & HIDDEN_OR_NO_VIEW_FLAGS) return null;
  const subtype = readTextEntry(pdfium, annotation, 'Subtype');
  if (subtype === 'Stamp' && isAuxiliaryStamp(pdfium, annotation)) return null;
  return TYPES_BY_SUBTYPE.get(subtype) ?? null;
}
