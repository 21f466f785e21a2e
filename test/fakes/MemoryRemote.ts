import type { FileSystem } from '../../src/platform/FileSystem';
import { streamFile, writeFile } from '../../src/storage/fileContent';
import { RemoteError, type RemoteStore } from '../../src/sync/api/RemoteStore';
import type { Random } from '../fixtures/Random';

interface FeedEntry {
  readonly name: string;
  readonly isDeleted: boolean;
}

/** The most recent feed entries that an unreliable listing can omit. */
const MAX_LAG_ENTRY_COUNT = 8;

/** A drive without encryption, for testing what lies above `RemoteStore`. */
export class MemoryRemote {
  readonly files = new Map<string, Buffer>();
  serverTimeMs = Date.UTC(2027, 0, 1);
  requestCount = 0;
  uploadedBytes = 0;
  /** While set, requests and replies are lost, and listings lag, repeat and reorder. */
  faultRandom: Random | null = null;
  private readonly feed: FeedEntry[] = [];

  constructor(readonly secret = 'secret') {}

  listNames(prefix = '') {
    return [...this.files.keys()].filter((name) => name.startsWith(prefix));
  }

  addFile(name: string, bytes: Buffer) {
    if (this.files.has(name)) return;
    this.files.set(name, bytes);
    this.feed.push({ name, isDeleted: false });
    this.uploadedBytes += bytes.length;
  }

  removeFile(name: string) {
    if (this.files.delete(name)) this.feed.push({ name, isDeleted: true });
  }

  connect(fileSystem: FileSystem): RemoteStore {
    return {
      secret: this.secret,
      listChanges: (cursor) => this.runRequest(() => this.listChanges(cursor)),
      readText: (name) => this.runRequest(() => this.readFile(name).toString()),
      writeText: (name, text) => this.runRequest(() => this.addFile(name, Buffer.from(text))),
      deleteFile: (name) => this.runRequest(() => this.removeFile(name)),
      canResumeUpload: async (name) => this.files.has(name),
      downloadFile: async (name, path) => {
        const bytes = await this.runRequest(() => this.readFile(name));
        await writeFile(fileSystem, path, async (writeChunk) => writeChunk(bytes));
      },
      uploadFile: async (name, path) => {
        const chunks: Uint8Array[] = [];
        await streamFile(fileSystem, path)((chunk) => void chunks.push(chunk));
        await this.runRequest(() => this.addFile(name, Buffer.concat(chunks)));
      },
    };
  }

  private hasFault(probability: number) {
    return this.faultRandom !== null && this.faultRandom.drawNumber() < probability;
  }

  private async runRequest<Result>(handleRequest: () => Result) {
    this.requestCount++;
    if (this.hasFault(0.02)) throw new Error('network: the request was lost');
    const result = handleRequest();
    if (this.hasFault(0.02)) throw new Error('network: the reply was lost');
    return result;
  }

  private readFile(name: string) {
    const bytes = this.files.get(name);
    if (!bytes || this.hasFault(0.02))
      throw new RemoteError('NOT_FOUND', `name ${name} is missing`);
    return bytes;
  }

  /** A cursor holds the length of the feed, and the indexes of the entries that it has withheld. */
  private listChanges(cursor: string | null) {
    const { feed, serverTimeMs } = this;
    const isComplete = cursor === null || this.hasFault(0.1);
    const [cursorIndex, ...owedIndexes]: number[] = isComplete ? [0] : JSON.parse(cursor);
    const startIndex = this.hasFault(0.1) ? Math.max(0, cursorIndex - 5) : cursorIndex;
    const lagProbability = this.hasFault(0.4) ? 0.4 : 0;
    const withheldIndexes: number[] = [];
    const entries = [
      ...owedIndexes,
      ...feed.slice(startIndex).map((_, index) => startIndex + index),
    ]
      .filter((index) => {
        const isWithheld =
          index >= feed.length - MAX_LAG_ENTRY_COUNT && this.hasFault(lagProbability);
        if (isWithheld) withheldIndexes.push(index);
        return !isWithheld;
      })
      .map((index) => feed[index]);
    const deletedNames = new Set(entries.flatMap(({ name, isDeleted }) => (isDeleted ? name : [])));
    const addedNames = entries.flatMap(({ name, isDeleted }) => (isDeleted ? [] : name));
    return {
      cursor: JSON.stringify([feed.length, ...withheldIndexes]),
      isComplete,
      serverTimeMs,
      addedNames: isComplete ? addedNames.filter((name) => !deletedNames.has(name)) : addedNames,
      deletedNames: isComplete ? [] : [...deletedNames],
    };
  }
}
