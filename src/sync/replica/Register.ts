/** The one replicated data type: a multi-value register. Merging is commutative and idempotent. */

/** An actor's latest write. A null `value` is a tombstone: a later write has superseded it. */
export type Entry = readonly [clock: number, value: string | null];
/** Keyed by actor. An actor's write supersedes its own earlier ones. */
export type Entries = Readonly<Partial<Record<string, Entry>>>;

export interface Version {
  readonly actor: string;
  readonly clock: number;
  readonly value: string;
}

/** What the library's rows showed for the key when they were last compared or written. */
export interface Baseline {
  /** By actor, the versions that the user could see. A local edit supersedes only these. */
  readonly clocks: Readonly<Partial<Record<string, number>>>;
  readonly value: string | null;
}

/** Every device writes as this actor where only the latest value matters. */
export const SHARED_ACTOR = '';

function isLater(entry: Entry | undefined, other: Entry | undefined): entry is Entry {
  if (!entry || !other) return !!entry;
  if (entry[0] !== other[0]) return entry[0] > other[0];
  return other[1] !== null && (entry[1] === null || entry[1] > other[1]);
}

export class Register {
  /** True when its row has to be written. */
  isModified = false;
  baseline: Baseline;

  /** A null `baseline` shows the newest version, and has seen all. */
  constructor(
    readonly key: string,
    public entries: Entries = {},
    baseline: Baseline | null = null,
    /** True while the library's rows may not show the merged value. */
    public isPending = false,
    /** True while the drive has everything that `entries` has. */
    public isPublished = true,
  ) {
    this.baseline = baseline ?? this.buildBaseline(this.value);
  }

  /** The newest version's. */
  get value(): string | null {
    return this.listVersions().at(0)?.value ?? null;
  }

  /** Null where the constructor's default applies, which is true of nearly every register. */
  get storedBaseline(): Baseline | null {
    const versions = this.listVersions();
    const isDefault =
      this.baseline.value === (versions.at(0)?.value ?? null) &&
      versions.every((version) => this.isSeen(version));
    return isDefault ? null : this.baseline;
  }

  /** The versions that nothing has superseded, newest first. Several are concurrent. */
  listVersions(): Version[] {
    const versions: Version[] = [];
    for (const actor in this.entries) {
      const { 0: clock, 1: value } = this.entries[actor]!;
      if (value !== null) versions.push({ actor, clock, value });
    }
    return versions.sort(
      (first, second) => second.clock - first.clock || (first.actor < second.actor ? 1 : -1),
    );
  }

  isSeen({ actor, clock }: Version): boolean {
    return this.baseline.clocks[actor] === clock;
  }

  /** Records a local edit, or with a null `value` a deletion. Returns false if `entries` stay equal. */
  writeValue(actor: string, clock: number, value: string | null): boolean {
    const entries = { ...this.entries };
    const seenVersions = this.listVersions().filter((version) => this.isSeen(version));
    for (const version of seenVersions) entries[version.actor] = [version.clock, null];
    if (value !== null) entries[actor] = [clock, value];
    const isChanged = value !== null || seenVersions.length > 0;
    this.entries = entries;
    this.setBaseline({ clocks: value === null ? {} : { [actor]: clock }, value });
    if (isChanged) this.isPublished = false;
    return isChanged;
  }

  /** `isOnDrive` is whether the drive has `incoming`. Returns false if nothing in it was new. */
  mergeEntries(incoming: Entries, isOnDrive: boolean): boolean {
    const entries = { ...this.entries };
    const isCovered = Object.keys(entries).every(
      (actor) => !isLater(entries[actor], incoming[actor]),
    );
    let isChanged = false;
    for (const actor in incoming) {
      if (!isLater(incoming[actor], entries[actor])) continue;
      entries[actor] = incoming[actor];
      isChanged = true;
    }
    const isPublished = isOnDrive ? this.isPublished || isCovered : this.isPublished && !isChanged;
    this.isModified ||= isChanged || isPublished !== this.isPublished;
    this.isPending ||= isChanged;
    this.isPublished = isPublished;
    this.entries = entries;
    return isChanged;
  }

  /** Records that the library's rows show `value` for all of the versions. */
  markApplied(value: string | null): void {
    const isUnchanged =
      !this.isPending &&
      value === this.baseline.value &&
      this.listVersions().every((version) => this.isSeen(version));
    if (isUnchanged) return;
    this.setBaseline(this.buildBaseline(value));
    this.isPending = false;
  }

  markPending(): void {
    this.isModified ||= !this.isPending;
    this.isPending = true;
  }

  markUnpublished(): void {
    if (!this.isPublished || Object.keys(this.entries).length === 0) return;
    this.isPublished = false;
    this.isModified = true;
  }

  setBaseline(baseline: Baseline): void {
    this.baseline = baseline;
    this.isModified = true;
  }

  private buildBaseline(value: string | null): Baseline {
    const clocks: Record<string, number> = {};
    for (const { actor, clock } of this.listVersions()) clocks[actor] = clock;
    return { clocks, value };
  }
}
