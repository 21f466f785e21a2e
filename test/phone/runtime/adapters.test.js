import { setStringAsync } from 'expo-clipboard';
import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { composeAsync } from 'expo-mail-composer';
import { printAsync } from 'expo-print';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { multiShareModule } from '../../../src/platform/expo/multiShareModule';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createElement, createRef } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { createId } from '../../../src/domain/id';
import { createExpoServices } from '../../../src/platform/expo/createExpoServices';
import '../../../src/platform/expo/installPolyfills';
import { DEVICE_CONTRACT, importText } from '../../contracts/deviceContract';
import { cameraState } from '../../fakes/expoCamera';
import { addExternalFile, Directory, File, Paths } from '../../fakes/expoFileSystem';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const PAPER = { name: 'Paper.pdf', text: 'content' };

/** iOS supplies a copy in the inbox. Android supplies a URL that does not contain the name. */
function createSystemUrl({ name, text }) {
  const url =
    Platform.OS === 'ios'
      ? `file:///app/files/Inbox/${encodeURIComponent(name)}`
      : `content://mail/${createId()}`;
  addExternalFile(url, Buffer.from(text), name);
  return url;
}

function sendUrl(url) {
  addEventListener.mock.lastCall[1]({ url });
  return flushPromises();
}

function createDevice() {
  const stateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  };
  const setAppState = (state) => {
    AppState.currentState = state;
    for (const listener of stateListeners) listener(state);
  };
  const services = createExpoServices();
  return {
    ...services,
    setAppState,
    setInBackground: (isInBackground) =>
      ['inactive', isInBackground ? 'background' : 'active'].forEach(setAppState),
    choosePickerFiles(files) {
      const assets = files.map((file) => ({ uri: createSystemUrl(file), name: file.name }));
      getDocumentAsync.mockResolvedValue({ assets: files.length > 0 ? assets : null });
    },
    sendFileToApp: (file) => sendUrl(createSystemUrl(file)),
    takeOutgoingFile() {
      const sharedPath = multiShareModule.shareFiles.mock.lastCall?.[0][0];
      const uri = sharedPath
        ? `file://${sharedPath.split('/').map(encodeURIComponent).join('/')}`
        : (shareAsync.mock.lastCall?.[0] ?? composeAsync.mock.lastCall[0].attachments[0]);
      return importText(services.fileSystem, { uri, name: new File(uri).name, release() {} });
    },
    async readPrintedText() {
      const file = { uri: printAsync.mock.lastCall[0].uri, name: 'printed', release() {} };
      return (await importText(services.fileSystem, file)).text;
    },
    readClipboard: async () => setStringAsync.mock.lastCall[0],
    getOpenedUrl: () => Linking.openURL.mock.lastCall[0],
  };
}

async function receiveFiles({ fileSystem, incomingFiles }) {
  const files = [];
  const unsubscribe = incomingFiles.subscribe((received) => files.push(...received));
  await flushPromises();
  unsubscribe();
  return Promise.all(files.map((file) => importText(fileSystem, file)));
}

beforeEach(() => {
  jest.clearAllMocks();
  getLinkingURL.mockReturnValue(null);
  getInitialURL.mockResolvedValue(null);
});

it.each(DEVICE_CONTRACT)('$title', async ({ runCase, expected }) => {
  expect(await runCase(createDevice())).toEqual(expected);
});

it('delivers the file of a cold start once, and deletes only an inbox copy', async () => {
  const url = createSystemUrl(PAPER);
  (Platform.OS === 'ios' ? getLinkingURL : getInitialURL).mockReturnValue(url);
  const device = createDevice();
  expect([await receiveFiles(device), await receiveFiles(device)]).toEqual([[PAPER], []]);
  expect(new File(url).exists).toBe(Platform.OS === 'android');
});

it('keeps a library file that an incoming URL points at', async () => {
  const device = createDevice();
  await device.fileSystem.importFile(createSystemUrl(PAPER), 'files/stored.pdf');
  await sendUrl(await device.fileSystem.getFileUrl('files/stored.pdf'));
  await receiveFiles(device);
  expect(await device.fileSystem.getFileSize('files/stored.pdf')).toBe(PAPER.text.length);
});

it('ignores a sign-in redirect', async () => {
  const device = createDevice();
  await sendUrl('pdfnotetaking://oauth/dropbox?code=1');
  expect(await receiveFiles(device)).toEqual([]);
});

it('rejects a base64 append before the disk is full', async () => {
  const writer = await createDevice().fileSystem.openWriter('full');
  const property = jest.replaceProperty(Paths, 'availableDiskSpace', 1024);
  await expect(writer.appendBase64('YWJj')).rejects.toThrow('ENOSPC');
  property.restore();
});

if (Platform.OS === 'ios') {
  it('resolves a cancelled print and rejects a failed one', async () => {
    const printFile = (code) => {
      printAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
      return createDevice().documentOutput.printFile({ path: 'Paper.pdf' });
    };
    await expect(printFile('ERR_PRINT_INCOMPLETE')).resolves.toBeUndefined();
    await expect(printFile('ERR_PRINTING_JOB_FAILED')).rejects.toThrow();
  });

  it('reports no transition for a permission prompt', () => {
    const { lifecycle, setAppState } = createDevice();
    const listener = jest.fn();
    lifecycle.subscribe('background', listener);
    lifecycle.subscribe('foreground', listener);
    ['inactive', 'active'].forEach(setAppState);
    expect(listener).not.toHaveBeenCalled();
  });
} else {
  it('saves a file to a picked directory, and overwrites none', async () => {
    const { documentOutput, fileSystem } = createDevice();
    const file = { path: 'outgoing/1/Notes backup.zip' };
    const writer = await fileSystem.openWriter(file.path);
    await writer.appendBytes(new Uint8Array(3));
    await writer.close();
    await expect(documentOutput.saveFile(file)).resolves.toBe(false);

    const directory = new Directory(Paths.cache, 'Picked');
    directory.create();
    const picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    await expect(documentOutput.saveFile(file)).resolves.toBe(true);
    expect(new File(directory, 'Notes backup.zip').size).toBe(3);
    await expect(documentOutput.saveFile(file)).rejects.toThrow('already exists');
    picker.mockRestore();
  });

  it('delivers the files of a share intent, but not its web address', async () => {
    const device = createDevice();
    getSharedPayloads.mockReturnValue([
      { value: createSystemUrl(PAPER) },
      { value: 'https://example.org' },
    ]);
    await sendUrl('pdfnotetaking://expo-sharing');
    expect(await receiveFiles(device)).toEqual([PAPER]);
    expect(clearSharedPayloads).toHaveBeenCalled();
  });

  it('delivers the launch file of a new activity in the same process', async () => {
    const device = createDevice();
    device.setAppState('background');
    await receiveFiles(device);
    getInitialURL.mockResolvedValue(createSystemUrl(PAPER));
    device.setAppState('active');
    expect(await receiveFiles(device)).toEqual([PAPER]);
  });
}

describe('the camera', () => {
  it.each([true, false])('reports a permission of %s', async (isGranted) => {
    cameraState.isGranted = isGranted;
    const { cameraPermission } = createExpoServices();
    expect(await cameraPermission.requestAccess()).toBe(isGranted);
    expect(await cameraPermission.isGranted()).toBe(isGranted);
  });

  it.each([
    ['photos', true],
    ['frames', false],
  ])('takes %s, and deletes each from the cache on release', async (mode, shutterSound) => {
    const { CameraPreview, fileSystem } = createExpoServices();
    const [ref, onReady] = [createRef(), jest.fn()];
    Object.assign(cameraState, { isGranted: true, photoUri: `${Paths.cache.uri}/photo.jpg` });
    addExternalFile(cameraState.photoUri, Buffer.from('pixels'), '');
    await render(createElement(CameraPreview, { ref, mode, onReady, onError: jest.fn() }));
    expect(onReady).toHaveBeenCalled();
    const photo = await ref.current.takePhoto();
    expect(cameraState.pictureOptions.at(-1)).toMatchObject({ shutterSound });
    expect((await importText(fileSystem, photo)).text).toBe('pixels');
    await photo.release();
    expect(new File(cameraState.photoUri).exists).toBe(false);
  });
});
