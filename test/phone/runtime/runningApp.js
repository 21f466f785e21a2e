/** Runs the production entry for one test file, with a folder, a notebook and a PDF in its library. */
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { router } from 'expo-router';
import { createElement } from 'react';
import { AppRegistry, Dimensions, View } from 'react-native';
import { importPdf } from '../../../src/documents/import/importPdf';
import { openServices } from '../../../src/screens/shell/openServices';
import { dispatchBack } from '../../../src/ui/hooks/useBackHandler';
import { addExternalFile } from '../../fakes/expoFileSystem';

export const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.fn();
// In a debug build, Reanimated warns about @gorhom/bottom-sheet's dependency arrays, which it ignores.
jest.spyOn(console, 'warn').mockImplementation((...args) => {
  // The simulated UI runtime adds a frame between a hook and its caller.
  const stack = new Error().stack.replace(/.*uiRuntime\.js.*\n/g, '');
  const isFromSheetLibrary = /reanimated[^\n]*\n[^\n]*@gorhom.bottom-sheet/.test(stack);
  if (!isFromSheetLibrary || !/Dependencies should only be used on the web/.test(args[0]))
    consoleWarn(...args);
});
export const app = { services: null, folder: null, notebook: null, pdf: null };
let measuredViews = new WeakSet();

/** No layout engine runs under Jest, so every view fills the window. */
function getViewRect() {
  const { width, height } = Dimensions.get('window');
  return { x: 0, y: 0, left: 0, top: 0, right: width, bottom: height, width, height };
}

/** Calls `onLayout` of each view that has not received the current window size. */
export async function dispatchLayout() {
  const views = screen.container.queryAll(
    (node) => node.props.onLayout && !measuredViews.has(node),
  );
  const event = { persist() {}, nativeEvent: { layout: getViewRect() } };
  await act(async () => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout(event);
    }
  });
  if (views.length > 0) await dispatchLayout();
}

export async function resizeWindow(size) {
  const window = { ...Dimensions.get('window'), ...size };
  await act(() => Dimensions.set({ window, screen: window }));
  measuredViews = new WeakSet();
  await dispatchLayout();
}

function queryElement(name) {
  return screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
}

/** Finds an element of the topmost layer by its label or text. */
export function findElement(name) {
  return waitFor(async () => {
    await dispatchLayout();
    const element = queryElement(name);
    if (element) return element;
    const names = screen.container
      .queryAll(() => true)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? props.children);
    throw new Error(
      `name ${name} is not among: ${names.filter((value) => typeof value === 'string').join('|')}`,
    );
  });
}

export async function pressElement(name) {
  await fireEvent.press(await findElement(name));
}

/** Presses a screen's action, which is in its "More" menu where the window is narrow. */
export async function pressAction(name) {
  if (!queryElement(name)) await pressElement('More');
  await pressElement(name);
}

export async function openRoute(route) {
  const document = route.startsWith('/notebook') ? app.notebook : app.pdf;
  const path = route.replace('[documentId]', document.id).replace('[folderId]', app.folder.id);
  const previousPage = screen.queryAllByTestId(/^page-\d/).at(0);
  await act(() => router.replace(path));
  // Navigation is a React transition, so the previous screen can outlast `act`.
  await waitFor(() =>
    expect(screen.container.queryAll((node) => node === previousPage).length).toBe(0),
  );
  await findElement(route.includes('[documentId]') ? /^Page \d\b/ : /^(Back|Import)\b/);
}

/** React Native's C++ reads these as integers, and a fraction throws. */
function listFractionalAccessibilityValues() {
  return screen.container
    .queryAll((node) => node.type === 'View')
    .flatMap(({ props }) =>
      ['min', 'max', 'now'].map(
        (key) => props[`aria-value${key}`] ?? props.accessibilityValue?.[key],
      ),
    )
    .filter((value) => value !== undefined && !Number.isInteger(value));
}

beforeAll(async () => {
  configure({ asyncUtilTimeout: 30_000 });
  // React Native's Jest mock lacks this method of a native element.
  View.prototype.getBoundingClientRect = getViewRect;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  await render(createElement(registerComponent.mock.lastCall[1]()));
  await screen.findByText('Create a notebook or import a PDF', {}, { timeout: 120_000 });

  app.services = await openServices.mock.results[0].value;
  const { storage, fileSystem } = app.services;
  const file = await act(() => storage.files.createTemporaryFile('pdf'));
  const outline = [{ title: 'Introduction', pageIndex: 0 }];
  const bytes = await globalThis.hostModules.createPdf({ pages: 3, outline });
  addExternalFile('file:///report', bytes, 'Report');
  await fileSystem.importFile('file:///report', file.path);
  const createNotebook = jest.spyOn(storage.library, 'createNotebook');
  await pressElement('New notebook');
  await findElement(/^Page 1\b/);
  await act(async () => {
    app.notebook = await createNotebook.mock.results[0].value;
    app.folder = await storage.library.createFolder('Work', null);
    app.pdf = await importPdf(app.services, { file, name: 'Report', folderId: null });
  });
});

afterEach(async () => {
  const fractionalValues = listFractionalAccessibilityValues();
  // A dialog outlives its route.
  await act(async () => dispatchBack());
  const messages = [consoleError, consoleWarn]
    .flatMap(({ mock }) => mock.calls.splice(0))
    .map((args) => args.slice(0, 2).join(' '));
  expect(messages).toEqual([]);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(fractionalValues).toEqual([]);
});

afterAll(async () => {
  await cleanup();
  // The snapshot and maintenance timers of an open library keep the process running.
  await app.services?.storage.close();
});
