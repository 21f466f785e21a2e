import type { EmbeddedType } from '../../../../domain/pdfContent';

/** The subtypes that count towards a comment's rank. Stored edits depend on this list. */
export const COMMENT_SUBTYPES: ReadonlyMap<string | null, EmbeddedType> = new Map([
  ['Highlight', 'highlight'],
  ['Underline', 'underline'],
  ['Squiggly', 'squiggly'],
  ['StrikeOut', 'strikeout'],
  ['Text', 'sticky'],
  ['FreeText', 'freeText'],
  ['Ink', 'ink'],
  ['Line', 'shape'],
  ['Square', 'shape'],
  ['Circle', 'shape'],
  ['Polygon', 'shape'],
  ['PolyLine', 'shape'],
  ['Caret', 'caret'],
  ['Stamp', 'stamp'],
  ['FileAttachment', 'other'],
]);

const MARK_SUBTYPE =
  /^\/(Text|FreeText|Line|Square|Circle|Poly(gon|Line)|Highlight|Underline|Squiggly|StrikeOut|Caret|Stamp|Ink|Redact|Sound)$/;
const OTHER_COMMENT_SUBTYPE = /^\/(Popup|FileAttachment|Projection)$/;

/** Whether flattening draws such an annotation. `subtype` has its slash. */
export function isMarkSubtype(subtype: string): boolean {
  return MARK_SUBTYPE.test(subtype);
}

/** Whether a copy without comments omits such an annotation, with or without a rank. */
export function isCommentSubtype(subtype: string): boolean {
  return isMarkSubtype(subtype) || OTHER_COMMENT_SUBTYPE.test(subtype);
}
