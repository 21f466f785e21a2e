import { expect, it, vi } from 'vitest';
import { ADTS_FRAME_DURATION_MS, createAdtsRecording } from '../fixtures/adts';
import { buildPaperPages } from '../fixtures/sampleLibrary';
import { addUnfinishedClip, createClipStore } from '../support/audio';
import { createNodeEngine } from '../support/nodeEngine';
import { createTestStorage } from '../support/testStorage';

async function createLibrary(bytes: Uint8Array, extension?: string) {
  const testStorage = await createTestStorage();
  const { storage, fileSystem } = testStorage;
  const { id } = await storage.library.createNotebook('Lecture', null, buildPaperPages(1));
  const clip = await addUnfinishedClip(testStorage, id, bytes, extension);
  const readClips = async () =>
    Promise.all(
      (await storage.clips.listClips(id)).map(async (stored) => ({
        ...stored,
        bytes: fileSystem.readFile(await storage.files.getFilePath(stored.fileId)),
      })),
    );
  return { ...testStorage, clip, clipStore: createClipStore(testStorage), readClips };
}

/** Splits an MP4 file into its top-level boxes, without mediabunny. */
function listBoxes(bytes: Uint8Array) {
  const boxes: Buffer[] = [];
  for (let rest = Buffer.from(bytes); rest.length > 0; rest = rest.subarray(rest.readUInt32BE())) {
    boxes.push(rest.subarray(0, rest.readUInt32BE()));
  }
  return boxes;
}

it.each([1, 100, 275])(
  'recovers every complete frame of a recording that lacks its last %i bytes',
  async (missingSizeBytes) => {
    const { clipStore, readClips, clip, storage, fileSystem } = await createLibrary(
      createAdtsRecording(600 * ADTS_FRAME_DURATION_MS).slice(0, -missingSizeBytes),
    );
    await clipStore.finishClips();
    expect(await readClips()).toMatchObject([
      { id: clip.id, durationMs: Math.round(599 * ADTS_FRAME_DURATION_MS) },
    ]);
    expect([...fileSystem.files.keys()].filter((path) => /^(files|outgoing)/.test(path))).toEqual([
      expect.stringMatching(/\.m4a$/),
    ]);
    expect(await storage.checkIntegrity()).toEqual([]);
  },
);

it('writes an index of every fragment, and under 30 MB an hour', async () => {
  const { clipStore, readClips } = await createLibrary(createAdtsRecording(25_000));
  await clipStore.finishClips();
  const [{ bytes, durationMs }] = await readClips();
  const boxes = listBoxes(bytes);
  expect(boxes.map((box) => box.toString('ascii', 4, 8)).join(' ')).toBe(
    `ftyp moov sidx${' moof mdat'.repeat(3)}`,
  );
  const [, , sidx, ...fragmentBoxes] = boxes;
  expect(sidx.readUInt16BE(30)).toBe(3);
  expect(sidx.readUInt32BE(16)).toBe(22_050);
  let startTicks = 0;
  for (let index = 0; index < 3; index++) {
    const [moof, mdat] = fragmentBoxes.slice(2 * index);
    const decodeTime = Number(moof.readBigUInt64BE(moof.indexOf('tfdt') + 8));
    expect(startTicks).toBe(decodeTime);
    expect(sidx.readUInt32BE(32 + 12 * index)).toBe(moof.length + mdat.length);
    startTicks += sidx.readUInt32BE(36 + 12 * index);
  }
  expect(Math.round(startTicks / 22.05)).toBe(durationMs);
  expect((bytes.length / durationMs!) * 3_600_000).toBeLessThan(30e6);
});

it.each([
  ['intact', 4500, 0],
  ['sent in several chunks', 15_000, 0],
  ['truncated one frame after the demuxer is replaced', 2049, 0],
  ['damaged in the middle', 4500, 1000],
])(
  'keeps each frame once in a long recording that is %s',
  async (_, frameCount, corruptSizeBytes) => {
    const recording = createAdtsRecording(frameCount * ADTS_FRAME_DURATION_MS).slice(0, -270);
    const corruptOffset = createAdtsRecording(10_000).length;
    const { clipStore, readClips } = await createLibrary(
      Buffer.concat([
        recording.slice(0, corruptOffset),
        Buffer.alloc(corruptSizeBytes),
        recording.slice(corruptOffset),
      ]),
    );
    await clipStore.finishClips();
    const [{ durationMs }] = await readClips();
    expect(durationMs).toBe(Math.round((frameCount - 1) * ADTS_FRAME_DURATION_MS));
  },
);

it('measures a finished file that database recovery registered', async () => {
  const original = await createLibrary(createAdtsRecording(25_000));
  await original.clipStore.finishClips();
  const [{ bytes, durationMs }] = await original.readClips();
  const recovered = await createLibrary(bytes, 'm4a');
  await recovered.clipStore.finishClips();
  expect(await recovered.readClips()).toMatchObject([{ durationMs }]);
});

it('keeps a recording that does not parse, and deletes only an empty one', async () => {
  const bytes = new Uint8Array(5000).fill(7);
  const [damaged, empty] = [await createLibrary(bytes), await createLibrary(new Uint8Array())];
  await Promise.all([damaged.clipStore.finishClips(), empty.clipStore.finishClips()]);
  expect(await damaged.readClips()).toEqual([{ ...damaged.clip, bytes }]);
  expect(damaged.clipStore.errorsByFileId.has(damaged.clip.fileId)).toBe(true);
  expect(await empty.readClips()).toEqual([]);
});

it.each([
  ['fails', () => Promise.reject(new Error('ENOSPC'))],
  ['stores nothing and reports no error', async () => {}],
])('keeps the recording when a write %s, and finishes it on retry', async (_, appendBase64) => {
  const durationMs = Math.round(22 * ADTS_FRAME_DURATION_MS);
  const bytes = createAdtsRecording(durationMs);
  const { clipStore, readClips, clip, storage, fileSystem } = await createLibrary(bytes);
  const openWriter = fileSystem.openWriter.bind(fileSystem);
  const spy = vi
    .spyOn(fileSystem, 'openWriter')
    .mockImplementation(async (path) => ({ ...(await openWriter(path)), appendBase64 }));
  await clipStore.finishClips();
  const [{ bytes: storedBytes, ...storedClip }] = await readClips();
  expect(storedClip).toEqual(clip);
  expect(Buffer.compare(storedBytes, bytes)).toBe(0);
  spy.mockRestore();
  await clipStore.finishClips();
  expect(await readClips()).toMatchObject([{ durationMs }]);
  expect(await storage.checkIntegrity()).toEqual([]);
});

it.each([
  [1, 'finishes it on the new page', true],
  [2, 'keeps the recording for the next attempt', false],
])(
  'after %i terminations of the engine during the output, %s',
  async (terminationCount, _, isFinished) => {
    const durationMs = Math.round(4000 * ADTS_FRAME_DURATION_MS);
    const { readClips, clip, storage, fileSystem } = await createLibrary(
      createAdtsRecording(durationMs),
    );
    const pdfEngine = createNodeEngine(fileSystem);
    const clipStore = createClipStore({ storage, fileSystem }, pdfEngine);
    const openWriter = fileSystem.openWriter.bind(fileSystem);
    let attemptCount = 0;
    vi.spyOn(fileSystem, 'openWriter').mockImplementation(async (path) => {
      const writer = await openWriter(path);
      if (++attemptCount > terminationCount) return writer;
      const terminateEngine = () => pdfEngine.channel.close('the test terminated the page');
      return {
        ...writer,
        appendBase64: (base64) => writer.appendBase64(base64).then(terminateEngine),
      };
    });
    await clipStore.finishClips();
    expect(await readClips()).toMatchObject([
      isFinished ? { durationMs } : { fileId: clip.fileId },
    ]);
    await clipStore.finishClips();
    expect(await readClips()).toMatchObject([{ durationMs }]);
    expect(await storage.checkIntegrity()).toEqual([]);
  },
);

it('finishes a copy made during the remux, and does not restore a clip deleted during it', async () => {
  const { clipStore, readClips, clip, storage, fileSystem } = await createLibrary(
    createAdtsRecording(1000),
  );
  const openReader = fileSystem.openReader.bind(fileSystem);
  vi.spyOn(fileSystem, 'openReader').mockImplementationOnce(async (path) => {
    await storage.library.copyEntries([{ type: 'document', id: clip.documentId }], null);
    await clipStore.deleteClip(clip);
    return openReader(path);
  });
  await clipStore.finishClips();
  const [copy] = (await storage.search.searchNames('(2)', 1)).documents;
  expect(await storage.clips.listClips(copy.id)).toMatchObject([{ durationMs: 1022 }]);
  expect(await readClips()).toEqual([]);
});

it('hides a clip during its deletion, and lists it again if that fails', async () => {
  const { clipStore, clip, storage } = await createLibrary(createAdtsRecording(1000));
  const { promise, reject } = Promise.withResolvers<void>();
  vi.spyOn(storage.clips, 'deleteClip').mockReturnValue(promise);
  const deletion = clipStore.deleteClip(clip);
  expect(await clipStore.listClips(clip.documentId)).toEqual([]);
  reject(new Error('disk full'));
  await expect(deletion).rejects.toThrow('disk full');
  expect(await clipStore.listClips(clip.documentId)).toMatchObject([{ id: clip.id }]);
});
