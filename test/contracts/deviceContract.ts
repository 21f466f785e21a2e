/** One contract for both sets of adapters. Cases return data, because a page has no `expect`. */
import type { ExternalFile } from '../../src/platform/DocumentInput';
import type { FileSystem } from '../../src/platform/FileSystem';
import type { PlatformServices } from '../../src/platform/PlatformServices';

export interface TextFile {
  name: string;
  text: string;
}

/** The adapters, and the actions of the user and the system on their other side. */
export interface Device extends Pick<
  PlatformServices,
  | 'fileSystem'
  | 'filePicker'
  | 'incomingFiles'
  | 'documentOutput'
  | 'lifecycle'
  | 'clipboard'
  | 'linkOpener'
> {
  /** Decides the result of the next picker. An empty list cancels it. */
  choosePickerFiles(files: TextFile[]): void;
  sendFileToApp(file: TextFile): Promise<void>;
  setInBackground(isInBackground: boolean): void;
  takeOutgoingFile(): Promise<TextFile>;
  readPrintedText(): Promise<string>;
  readClipboard(): Promise<string>;
  getOpenedUrl(): string;
}

const SPECIAL_CHARACTER_NAME = 'Re\u0301sumé [100%] #1 | 日本?.pdf';
const FILES = [
  { name: SPECIAL_CHARACTER_NAME, text: 'first' },
  { name: 'no extension', text: 'second' },
];

async function appendText(fileSystem: FileSystem, path: string, text: string) {
  const writer = await fileSystem.openWriter(path);
  await writer.appendBytes(new TextEncoder().encode(text));
  await writer.close();
}

async function readText(fileSystem: FileSystem, path: string) {
  const reader = await fileSystem.openReader(path);
  const bytes = await reader.readBytes(0, reader.sizeBytes);
  await reader.close();
  return String.fromCharCode(...bytes);
}

export async function importText(fileSystem: FileSystem, file: ExternalFile) {
  await fileSystem.importFile(file.uri, `imported/${file.name}`);
  await file.release();
  return { name: file.name, text: await readText(fileSystem, `imported/${file.name}`) };
}

export const DEVICE_CONTRACT: {
  title: string;
  expected: unknown;
  runCase(device: Device): Promise<unknown>;
}[] = [
  {
    title: 'FileSystem appends views and base64 in call order, across writers',
    expected: 'abcdef',
    async runCase({ fileSystem }) {
      await appendText(fileSystem, 'append/a/b', 'ab');
      const writer = await fileSystem.openWriter('append/a/b');
      await Promise.all([
        writer.appendBase64('Y2Q='),
        writer.appendBytes(Uint8Array.of(0, 101, 102, 0).subarray(1, 3)),
      ]);
      await writer.close();
      return readText(fileSystem, 'append/a/b');
    },
  },
  {
    title: 'FileSystem serves concurrent reads, and truncates them at the end of the file',
    expected: ['bc', 'ef', ''],
    async runCase({ fileSystem }) {
      await appendText(fileSystem, 'ranges', 'abcdef');
      const reader = await fileSystem.openReader('ranges');
      const ranges = await Promise.all([
        reader.readBytes(1, 2),
        reader.readBytes(4, 9),
        reader.readBytes(7, 1),
      ]);
      return ranges.map((bytes) => String.fromCharCode(...bytes));
    },
  },
  {
    title: 'FileSystem reads ranges as base64, and truncates them at the end of the file',
    expected: ['YmM=', 'ZWY=', '', ''],
    async runCase({ fileSystem }) {
      const path = `base64/${SPECIAL_CHARACTER_NAME}`;
      await appendText(fileSystem, path, 'abcdef');
      return Promise.all([
        fileSystem.readBase64(path, 1, 2),
        fileSystem.readBase64(path, 4, 9),
        fileSystem.readBase64(path, 7, 1),
        fileSystem.readBase64(path, 2 ** 31, 1),
      ]);
    },
  },
  {
    title: 'FileSystem syncs a file whose name has reserved URL characters',
    expected: 'durable',
    async runCase({ fileSystem }) {
      const path = `sync/${SPECIAL_CHARACTER_NAME}`;
      await appendText(fileSystem, path, 'durable');
      await fileSystem.syncFile(path);
      return readText(fileSystem, path);
    },
  },
  {
    title: 'FileSystem lists a file that is being written once, without disturbing the write',
    expected: [['open/file'], 'cd'],
    async runCase({ fileSystem }) {
      const writer = await fileSystem.openWriter('open/file');
      await writer.appendBase64('Y2Q=');
      const paths = await fileSystem.listFiles('open');
      await writer.close();
      return [paths, await readText(fileSystem, 'open/file')];
    },
  },
  {
    title: 'FileSystem replaces the target of a copy',
    expected: ['new', 3],
    async runCase({ fileSystem }) {
      await appendText(fileSystem, 'copy/source', 'new');
      await appendText(fileSystem, 'copy/target', 'longer');
      await fileSystem.copyFile('copy/source', 'copy/target');
      return [
        await readText(fileSystem, 'copy/target'),
        await fileSystem.getFileSize('copy/source'),
      ];
    },
  },
  {
    title: 'FileSystem lists and deletes recursively, with any characters in a name',
    expected: [[`tree/[a]/${SPECIAL_CHARACTER_NAME}`, 'tree/b'], ['tree/b']],
    async runCase({ fileSystem }) {
      await appendText(fileSystem, `tree/[a]/${SPECIAL_CHARACTER_NAME}`, 'a');
      await appendText(fileSystem, 'tree/b', '');
      const paths = (await fileSystem.listFiles('tree')).sort();
      await fileSystem.deletePath('tree/[a]');
      return [paths, await fileSystem.listFiles('tree')];
    },
  },
  {
    title: 'FileSystem rejects a missing path only when reading it',
    expected: [null, [], 'rejected'],
    async runCase({ fileSystem }) {
      await fileSystem.deletePath('missing/file');
      const [{ status }] = await Promise.allSettled([fileSystem.openReader('missing/file')]);
      return [
        await fileSystem.getFileSize('missing/file'),
        await fileSystem.listFiles('missing'),
        status,
      ];
    },
  },
  {
    title: 'FileSystem computes the standard digests of "abc"',
    expected: [
      '900150983cd24fb0d6963f7d28e17f72',
      'a9993e364706816aba3e25717850c26c9cd0d89d',
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ],
    async runCase({ fileSystem }) {
      await appendText(fileSystem, 'digest', 'abc');
      return Promise.all(
        (['MD5', 'SHA-1', 'SHA-256'] as const).map((name) =>
          fileSystem.computeDigest('digest', name),
        ),
      );
    },
  },
  {
    title: 'FilePicker returns the name and content of each chosen file',
    expected: FILES,
    async runCase({ fileSystem, filePicker, choosePickerFiles }) {
      choosePickerFiles(FILES);
      return Promise.all(
        (await filePicker.pickDocuments()).map((file) => importText(fileSystem, file)),
      );
    },
  },
  {
    title: 'FilePicker returns nothing when cancelled',
    expected: [[], null, null],
    async runCase({ filePicker, choosePickerFiles }) {
      choosePickerFiles([]);
      return [
        await filePicker.pickDocuments(),
        await filePicker.pickBackup(),
        await filePicker.pickImage('files'),
      ];
    },
  },
  {
    title: 'IncomingFiles delivers files from before and after subscribing, once each',
    expected: FILES,
    async runCase({ fileSystem, incomingFiles, sendFileToApp }) {
      const receivedFiles: ExternalFile[] = [];
      await sendFileToApp(FILES[0]);
      incomingFiles.subscribe((files) => receivedFiles.push(...files))();
      incomingFiles.subscribe((files) => receivedFiles.push(...files));
      await sendFileToApp(FILES[1]);
      return Promise.all(receivedFiles.map((file) => importText(fileSystem, file)));
    },
  },
  ...(['shareFile', 'shareFiles', 'emailFiles'] as const).map((method) => ({
    title: `DocumentOutput.${method} sends the name and the exact bytes`,
    expected: FILES[0],
    async runCase({ fileSystem, documentOutput, takeOutgoingFile }: Device) {
      const path = `${method}/${FILES[0].name}`;
      await appendText(fileSystem, path, FILES[0].text);
      const file = { path, mimeType: 'application/pdf' };
      if (method === 'shareFile') await documentOutput.shareFile(file);
      else await documentOutput[method]([file], 'Subject');
      return takeOutgoingFile();
    },
  })),
  {
    title: 'DocumentOutput.printFile sends the exact bytes',
    expected: FILES[0].text,
    async runCase({ fileSystem, documentOutput, readPrintedText }) {
      const path = `printFile/${FILES[0].name}`;
      await appendText(fileSystem, path, FILES[0].text);
      await documentOutput.printFile({ path, mimeType: 'application/pdf' });
      return readPrintedText();
    },
  },
  {
    title: 'AppLifecycle reports each transition until unsubscribed',
    expected: ['background', 'foreground', 'foreground'],
    async runCase({ lifecycle, setInBackground }) {
      const events: string[] = [];
      const unsubscribe = lifecycle.subscribe('background', () => events.push('background'));
      lifecycle.subscribe('foreground', () => events.push('foreground'));
      [true, false].forEach(setInBackground);
      unsubscribe();
      [true, false].forEach(setInBackground);
      return events;
    },
  },
  {
    title: 'Clipboard and LinkOpener pass text unchanged',
    expected: [SPECIAL_CHARACTER_NAME, 'https://example.org/?a=1&b=%20'],
    async runCase({ clipboard, linkOpener, readClipboard, getOpenedUrl }) {
      await clipboard.copyText(SPECIAL_CHARACTER_NAME);
      await linkOpener.openUrl('https://example.org/?a=1&b=%20');
      return [await readClipboard(), getOpenedUrl()];
    },
  },
];
