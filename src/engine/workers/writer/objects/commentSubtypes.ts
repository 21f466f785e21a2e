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
