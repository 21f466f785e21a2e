/** The rules for names of folders and documents. A name is never part of a stored file's path. */
import { strToU8 } from 'fflate';
import { foldText } from '../text/foldText';

export type EntryKind = 'folder' | 'notebook' | 'pdf';
export type NameErrorCode = 'NAME_EMPTY' | 'NAME_HAS_SLASH' | 'NAME_TOO_LONG';

/** In code points, including a PDF's extension. */
export const EDITABLE_COPY_EXTENSION = '.pdfnotes';
export const MAX_NAME_LENGTH = 100;

export const ROOT_FOLDER_NAME = 'Library';

const PDF_EXTENSION = '.pdf';
const DEFAULT_STEM = 'Untitled';
/** File systems allow 255 bytes, and some measure the decomposed form. */
const MAX_FILE_STEM_BYTES = 240;

export class NameError extends Error {
  override readonly name = 'NameError';

  constructor(
    readonly code: NameErrorCode,
    entryName: string,
  ) {
    super(`name ${JSON.stringify(entryName)} is invalid: ${code}`);
  }
}

function splitName(name: string, kind: EntryKind): { stem: string; extension: string } {
  const text = name
    .normalize('NFC')
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    // Unpaired surrogates have no UTF-8 form, and bidirectional overrides can disguise an extension.
    .replace(/[\ud800-\udfff\u202a-\u202e]/gu, '')
    // A name of only invisible characters is empty.
    .replace(/^[\s\p{Cf}]+(?=(\.pdf)?$)/iu, '')
    .trim();
  if (kind !== 'pdf') return { stem: text, extension: '' };
  return { stem: text.replace(/\.pdf$/i, '').trimEnd(), extension: PDF_EXTENSION };
}

function joinWithinLimit(stem: string, suffix: string): string {
  const codePoints = Array.from(stem).slice(0, MAX_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/** Checks a name that the user typed. Returns null when it is valid. */
export function findNameError(name: string, kind: EntryKind): NameError | null {
  const { stem, extension } = splitName(name, kind);
  if (stem === '') return new NameError('NAME_EMPTY', name);
  if (stem.includes('/')) return new NameError('NAME_HAS_SLASH', name);
  const isTooLong = Array.from(stem + extension).length > MAX_NAME_LENGTH;
  return isTooLong ? new NameError('NAME_TOO_LONG', name) : null;
}

/** Returns a valid name for any input. A PDF's name gets the extension ".pdf". */
export function repairName(name: string, kind: EntryKind): string {
  const { stem, extension } = splitName(name, kind);
  return joinWithinLimit(stem.replaceAll('/', '-') || DEFAULT_STEM, extension);
}

/** Two names conflict when their keys are equal. */
export function getNameKey(name: string): string {
  return name.toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
}

/** Returns `name` without its extension. */
export function getBaseName(name: string, kind: EntryKind): string {
  return splitName(name, kind).stem;
}

export function getPreviousVersionName(pdfName: string): string {
  return `${getBaseName(pdfName, 'pdf')} (previous version).pdf`;
}

/**
 * Returns `name`, or on a conflict the first unused one of "A (2).pdf", "A (3).pdf" and so on. A
 * number that `name` ends with, as in "Lecture (12)", may be part of the title and is never changed.
 */
export function resolveNameConflict(
  name: string,
  kind: EntryKind,
  siblingNames: readonly string[],
): string {
  const siblingKeys = new Set(siblingNames.map(getNameKey));
  const { stem, extension } = splitName(name, kind);
  let candidate = name;
  for (let counter = 2; siblingKeys.has(getNameKey(candidate)); counter++) {
    candidate = joinWithinLimit(stem, ` (${counter})${extension}`);
  }
  return candidate;
}

/** Keys in binary order ignore case and accents, and put "2" before "10". */
export function getSortKey(name: string, kind: EntryKind): string {
  return foldText(splitName(name, kind).stem).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );
}

/** Returns one path segment that is valid on iOS, Android and a recipient's Windows machine. */
export function getSafeFileName(displayName: string): string {
  const text = splitName(displayName, 'folder').stem.replace(/[/\\:*?"<>|]/g, '-');
  const extension = /\.[a-z\d]{1,8}$/i.exec(text)?.[0] ?? '';
  const stem = text.slice(0, text.length - extension.length).replace(/^[. ]+|[. ]+$/g, '');
  const codePoints = Array.from(stem || DEFAULT_STEM).slice(0, MAX_FILE_STEM_BYTES);
  while (strToU8(codePoints.join('').normalize('NFD')).length > MAX_FILE_STEM_BYTES) {
    codePoints.pop();
  }
  return codePoints.join('') + extension;
}
