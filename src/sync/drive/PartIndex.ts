import { parsePartName, type PartName } from './driveFileNames';

export interface StoredPart extends PartName {
  readonly fileId: string;
  /** By the drive's clock. NaN until a listing or the feed has reported the part. */
  readonly modifiedTimeMs: number;
}

/** The known parts of one library's files. Google Drive can hold a part twice, under two IDs. */
export class PartIndex {
  private readonly partsByFileId = new Map<string, StoredPart>();
  private readonly partsByName = new Map<string, Set<StoredPart>>();

  constructor(private readonly libraryId: string) {}

  get names(): string[] {
    return [...this.partsByName.keys()];
  }

  /** Returns null, and adds nothing, unless `fileName` is a part of this library. */
  addFile(fileId: string, fileName: string, modifiedTime = ''): StoredPart | null {
    const partName = parsePartName(fileName);
    if (partName?.libraryId !== this.libraryId) return null;
    this.removeFile(fileId);
    const part = { ...partName, fileId, modifiedTimeMs: Date.parse(modifiedTime) };
    this.partsByFileId.set(fileId, part);
    this.partsByName.set(
      part.name,
      (this.partsByName.get(part.name) ?? new Set<StoredPart>()).add(part),
    );
    return part;
  }

  removeFile(fileId: string): StoredPart | null {
    const part = this.partsByFileId.get(fileId);
    if (!part) return null;
    this.partsByFileId.delete(fileId);
    const siblings = this.partsByName.get(part.name)!;
    siblings.delete(part);
    if (siblings.size === 0) this.partsByName.delete(part.name);
    return part;
  }

  /** Sorted by `partIndex`. */
  listParts(name: string): StoredPart[] {
    return [...(this.partsByName.get(name) ?? [])].sort(
      (first, second) => first.partIndex - second.partIndex,
    );
  }

  /** Returns one part per index, in order, or null unless all are known. */
  getCompleteParts(name: string): StoredPart[] | null {
    const partsByIndex = new Map(this.listParts(name).map((part) => [part.partIndex, part]));
    const parts = [...partsByIndex.values()];
    return parts.length === parts.at(0)?.partCount ? parts : null;
  }
}
