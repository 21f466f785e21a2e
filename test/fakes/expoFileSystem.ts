/** expo-file-system in memory, with the failure modes of its Swift and Kotlin sources. */
import { createHash } from 'node:crypto';

/** File contents by decoded URL. A directory's value is null. */
const entries = new Map<string, Buffer | null>([
  ['file:///app/files', null],
  ['file:///app/cache', null],
]);
const displayNames = new Map<string, string>();
const getParentKey = (key: string) => key.replace(/\/[^/]*$/, '');

/** Adds a file that belongs to the system or another app. */
export function addExternalFile(url: string, bytes: Uint8Array, displayName: string) {
  entries.set(decodeURIComponent(url), Buffer.from(bytes));
  displayNames.set(url, displayName);
}

/** The function of `modules/file-sync`. */
export async function syncPath(path: string) {
  if (!entries.has(`file://${path}`)) throw new Error(`open failed: ENOENT for path ${path}`);
}

class Entry {
  uri: string;

  constructor(...[base, ...names]: (string | Entry)[]) {
    const baseUrl = typeof base === 'string' ? base : base.uri;
    const segments = names.map((name) => String(name).replace(/[%\\\s?#]/g, encodeURIComponent));
    this.uri = [baseUrl.replace(/\/$/, ''), ...segments].join('/');
  }

  get key() {
    if (/[ [\]|^]/.test(this.uri))
      throw new Error(`java.net.URI: illegal character in ${this.uri}`);
    return decodeURIComponent(this.uri.replace(/[?#].*/, '')).replace(/\/$/, '');
  }

  get name() {
    return this.key.split('/').at(-1)!;
  }

  delete() {
    if (!entries.delete(this.key)) throw new Error(`${this.uri} does not exist`);
    for (const key of entries.keys()) if (key.startsWith(`${this.key}/`)) entries.delete(key);
  }

  createEntry(content: Buffer | null, { intermediates = false, overwrite = false }) {
    if (entries.has(this.key) && !overwrite) throw new Error(`${this.uri} already exists`);
    for (let key = getParentKey(this.key); !entries.has(key); key = getParentKey(key)) {
      if (!intermediates) throw new Error(`the parent of ${this.uri} does not exist`);
      entries.set(key, null);
    }
    entries.set(this.key, content);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync(): Promise<Directory> {
    throw Object.assign(new Error('the picker was cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  }

  constructor(...parts: (string | Entry)[]) {
    super(...parts);
    this.uri += '/';
  }

  get exists() {
    return entries.get(this.key) === null;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    this.createEntry(null, { intermediates, overwrite: idempotent });
  }

  list() {
    return [...entries]
      .filter(([key]) => getParentKey(key) === this.key)
      .map(
        ([key, content]) =>
          new (content ? File : Directory)(this.uri + encodeURIComponent(key.split('/').at(-1)!)),
      );
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(entries.get(this.key));
  }

  get size() {
    return entries.get(this.key)?.length ?? 0;
  }

  create(options = {}) {
    this.createEntry(Buffer.alloc(0), options);
  }

  async copy(target: File | Directory, options = {}) {
    const name = encodeURIComponent(displayNames.get(this.uri) ?? this.name);
    (target instanceof File ? target : new File(target.uri + name)).createEntry(
      this.readContent(),
      options,
    );
  }

  async move(target: File, options = {}) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }

  async write(content: string, { encoding, append }) {
    entries.set(
      this.key,
      Buffer.concat([...(append ? [this.readContent()] : []), Buffer.from(content, encoding)]),
    );
  }

  async digest(algorithm: string) {
    return createHash(algorithm).update(this.readContent()).digest('hex');
  }

  open() {
    this.readContent();
    const handle = {
      offset: 0,
      readBytes: async (length: number) => {
        // The native read runs later, on another thread.
        await Promise.resolve();
        return new Uint8Array(
          this.readContent().subarray(handle.offset, (handle.offset += length)),
        );
      },
      writeBytes: async (bytes: Uint8Array) =>
        void entries.set(this.key, Buffer.concat([this.readContent(), bytes])),
      close: () => undefined,
    };
    return handle;
  }

  private readContent() {
    const content = entries.get(this.key);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }
}

/** The function of `expo-file-system/legacy`. */
export async function readAsStringAsync(url: string, { encoding, position, length }) {
  const handle = Object.assign(new File(url).open(), { offset: position | 0 });
  return Buffer.from(await handle.readBytes(length)).toString(encoding);
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const Paths = {
  document: new Directory('file:///app/files'),
  cache: new Directory('file:///app/cache'),
  availableDiskSpace: 2 ** 32,
};
