export const NO_INDEX = -1;

/** A partial mapping between the indexes of two versions' pages, or of their words. */
export class IndexMap {
  /** By old index. */
  readonly newIndexes: Int32Array;
  /** By new index. */
  readonly oldIndexes: Int32Array;

  constructor(oldCount: number, newCount: number) {
    this.newIndexes = new Int32Array(oldCount).fill(NO_INDEX);
    this.oldIndexes = new Int32Array(newCount).fill(NO_INDEX);
  }

  /** False also if either index is out of range. */
  canLink(oldIndex: number, newIndex: number): boolean {
    return this.newIndexes[oldIndex] === NO_INDEX && this.oldIndexes[newIndex] === NO_INDEX;
  }

  /** Does nothing, and returns false, if either index has a link already. */
  addLink(oldIndex: number, newIndex: number): boolean {
    if (!this.canLink(oldIndex, newIndex)) return false;
    this.newIndexes[oldIndex] = newIndex;
    this.oldIndexes[newIndex] = oldIndex;
    return true;
  }

  /** Returns `[oldIndex, newIndex]` pairs in the old order. */
  listLinks(): [number, number][] {
    return [...this.newIndexes.entries()].filter(([, newIndex]) => newIndex !== NO_INDEX);
  }
}
