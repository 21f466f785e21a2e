import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { runInAction } from 'mobx';
import { globSync } from 'node:fs';
import { AppState, Platform } from 'react-native';
import { deviceInputModule } from '../../../src/platform/expo/deviceInputModule';
import { getSyncController } from '../../../src/services/sync/loadSync';
import { showToastAfterOverlays } from '../../../src/ui';
import { CameraView } from '../../fakes/expoCamera';
import { PHONE, TABLET } from '../../support/viewports';
import {
  app,
  consoleError,
  findElement,
  openRoute,
  pressAction,
  pressElement,
  resizeWindow,
} from './runningApp';

const ROUTES = globSync('**/[!_+]*.tsx', { cwd: 'src/app' }).map(
  (filePath) => `/${filePath.replaceAll('\\', '/').replace(/(index)?\.tsx$/, '')}`,
);
const NOTEBOOK = '/notebook/[documentId]';
const READER = '/reader/[documentId]';
const ORGANISER = '/organiser/[documentId]';

/** A route, the elements to press in turn, and the element that must then appear. */
const SHEETS = [
  ['/', ['New folder'], 'Name'],
  ['/', ['Sort'], 'Name, A to Z'],
  ['/', ['Select', 'Select all', 'Copy'], 'Copy here'],
  [NOTEBOOK, ['Colour and width', 'Custom colour'], 'Hue'],
  [NOTEBOOK, ['Eraser', 'Erasing options'], 'Whole strokes'],
  [NOTEBOOK, ['Paper for page 1'], 'Landscape'],
  [NOTEBOOK, ['Share'], 'Print'],
  [NOTEBOOK, ['Zoom window'], 'Next line'],
  [READER, [/^(\d tabs?|Open another document)$/], 'Find a document'],
  [READER, ['Outline'], 'Introduction'],
  [READER, ['Thumbnails'], 'Go to page 3'],
  [READER, ['Bookmarks'], /^No bookmarks/],
  [READER, ['Notes'], /^No notes/],
  [READER, ['Go to page'], 'Cancel'],
  [READER, ['Share'], 'Flattened'],
  [READER, ['Insert', 'Signature'], 'Signature pad'],
  [ORGANISER, ['Insert'], 'Grid page'],
];

/** The step that follows a sign-in, the elements to press in turn, and the one that must then appear. */
const SYNC_SHEETS = [
  [{ type: 'saveKey', recoveryKey: '006H-M9SM' }, [], 'The recovery key as a QR code'],
  [{ type: 'enterKey', libraries: [] }, [], 'Recovery key'],
  [{ type: 'enterKey', libraries: [] }, ['Scan the code'], /Show recovery key/],
  [{ type: 'enterKey', libraries: [] }, ['Lost key?'], 'Erase and start again'],
];

describe.each([
  ['phone', PHONE],
  ['tablet', TABLET],
])('at %s size', (_name, size) => {
  beforeEach(() => resizeWindow(size));

  it.each(ROUTES)('renders and rotates %s', async (route) => {
    await openRoute(route);
    await resizeWindow({ width: size.height, height: size.width });
  });

  it.each(SHEETS)('opens on %s: %j', async (route, [action, ...names], expectedName) => {
    await openRoute(route);
    await pressAction(action);
    for (const name of names) await pressElement(name);
    await findElement(expectedName);
  });

  it.each(SYNC_SHEETS)('opens on /sync: %j %j', async (step, names, expectedName) => {
    const { accounts, connector } = getSyncController(app.services);
    await act(() => runInAction(() => (accounts.dropbox.status = 'disconnected')));
    jest.spyOn(accounts.dropbox, 'connectDrive').mockResolvedValue(true);
    jest.spyOn(connector, 'beginSetup').mockResolvedValue({ ...step, provider: 'dropbox' });
    // The scanner waits for its first frame.
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockReturnValue(new Promise(() => {}));
    await openRoute('/');
    await openRoute('/sync');
    for (const name of ['Sync with Dropbox', ...names]) await pressElement(name);
    await findElement(expectedName);
  });

  it('searches a PDF', async () => {
    await openRoute(READER);
    await pressAction('Search');
    await fireEvent.changeText(await findElement('Find in this PDF'), 'page');
    await findElement('3 results');
  });
});

it('shows a toast of background work only after the open sheet has closed', async () => {
  await openRoute('/');
  await pressAction('Sort');
  await findElement('Name, A to Z');
  await act(() => showToastAfterOverlays('Downloaded'));
  expect(screen.queryByText('Downloaded')).toBeNull();
  await pressElement('Name, A to Z');
  await findElement('Downloaded');
});

it('records, remuxes and reviews a clip', async () => {
  await openRoute(NOTEBOOK);
  await pressAction('Record');
  await findElement('0:01');
  await pressElement('Stop recording');
  await pressElement('Review');
  await findElement('Playback position');
});

it('sends shortcuts to the pane of a split view that was touched last', async () => {
  async function pressFindInPane(paneIndex) {
    await fireEvent(screen.getByTestId(`pane-${paneIndex}`), 'touchStart');
    const { calls, results } = deviceInputModule.addListener.mock;
    const subscriptions = calls.filter(
      ([name], index) => name === 'onKey' && results[index].value.remove.mock.calls.length === 0,
    );
    const keyPress = { key: 'f', isCommand: true, isShift: false };
    await act(() => subscriptions.forEach(([, listener]) => listener(keyPress)));
  }
  await resizeWindow(TABLET);
  await openRoute(READER);
  await act(() => app.services.tabs.showBeside(app.notebook.id));
  await waitFor(async () => expect(await screen.findAllByText(/^\d of \d$/)).toHaveLength(2));
  const queryField = (paneIndex) =>
    within(screen.getByTestId(`pane-${paneIndex}`)).queryByTestId('search-input');

  await pressFindInPane(1);
  expect([0, 1].map((paneIndex) => queryField(paneIndex) !== null)).toEqual([false, true]);
  await pressFindInPane(0);
  expect(queryField(0)).not.toBeNull();
  await act(() => app.services.tabs.closeTabs([app.notebook.id]));
});

it('keeps the page on screen after a memory warning', async () => {
  AppState.addEventListener.mockClear();
  await openRoute(READER);
  const eventName = Platform.OS === 'ios' ? 'memoryWarning' : 'change';
  const subscriptions = AppState.addEventListener.mock.calls.filter(([name]) => name === eventName);
  expect(subscriptions).not.toHaveLength(0);
  await act(() => subscriptions.forEach(([, listener]) => listener('background')));
  await findElement(/^Page \d of 3/);
});

it('navigates to the library from a screen that throws', async () => {
  const getSetting = jest.spyOn(app.services.storage.settings, 'getSetting');
  getSetting.mockImplementation(() => {
    throw new Error('injected fault');
  });
  await consoleError.withImplementation(
    () => {},
    () => openRoute('/settings'),
  );
  consoleError.mockClear();
  getSetting.mockRestore();
  await pressElement('Back to library');
  await findElement('Library');
});
