/** Each of these fonts covers the Unicode script of the same name. */
export const SINGLE_SCRIPT_FONTS = [
  'arabic',
  'armenian',
  'bengali',
  'ethiopic',
  'gujarati',
  'gurmukhi',
  'hebrew',
  'kannada',
  'khmer',
  'lao',
  'malayalam',
  'myanmar',
  'oriya',
  'sinhala',
  'tamil',
  'telugu',
  'thai',
] as const;

/** `latin` also covers Greek, Cyrillic and Devanagari. */
export type FontScript =
  (typeof SINGLE_SCRIPT_FONTS)[number] | 'latin' | 'math' | 'emoji' | 'jp' | 'kr' | 'sc' | 'tc';
