/** The names in the drive's directory. They end in ".bin", because SharePoint rewrites known types. */
import type { FileSearch } from '../../cloud/directory/DirectoryProtocol';

export const DIRECTORY_NAME = 'Pdf Note Taking Sync';
/** The version of the names and the encryption. */
export const DRIVE_FORMAT = 1;

const MARKER_NAME_PATTERN = /^([\da-f]{16})\.library-(\d+)\.bin$/;
const PART_NAME_PATTERN = /^([\da-f]{16})\.([\w.-]+)\.(\d+)-(\d+)\.bin$/;

/** The file whose presence means that a library exists. */
export interface MarkerName {
  readonly libraryId: string;
  readonly format: number;
}

/** One separately encrypted part of the `RemoteStore` file `name`. */
export interface PartName {
  readonly libraryId: string;
  readonly name: string;
  readonly partIndex: number;
  readonly partCount: number;
}

export function formatMarkerName(libraryId: string): string {
  return `${libraryId}.library-${DRIVE_FORMAT}.bin`;
}

export function parseMarkerName(fileName: string): MarkerName | null {
  const match = MARKER_NAME_PATTERN.exec(fileName);
  return match && { libraryId: match[1], format: Number(match[2]) };
}

export const MARKER_SEARCH: FileSearch = {
  word: 'library',
  extension: 'bin',
  isMatch: (fileName) => MARKER_NAME_PATTERN.test(fileName),
};

export function formatPartName({ libraryId, name, partIndex, partCount }: PartName): string {
  return `${libraryId}.${name}.${partIndex}-${partCount}.bin`;
}

export function parsePartName(fileName: string): PartName | null {
  const match = PART_NAME_PATTERN.exec(fileName);
  if (!match) return null;
  const [partIndex, partCount] = [Number(match[3]), Number(match[4])];
  return partIndex < partCount
    ? { libraryId: match[1], name: match[2], partIndex, partCount }
    : null;
}
