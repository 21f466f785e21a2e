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
import { globSync } from 'node:fs';
import { createElement } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { importPdf } from '../../../src/features/import/importPdf';
import { addExternalFile } from '../../fakes/expoFileSystem';
import { uiArgumentsByHost } from './uiRuntime';

const ROUTES = globSync('**/[!_+]*.tsx', { cwd: 'src/app' }).map(
  (filePath) => `/${filePath.replaceAll('\\', '/').replace(/(index)?\.tsx$/, '')}`,
);
const consoleError = jest.spyOn(console, 'error');
let storage;
let entries;

/** No layout engine runs under Jest, so every view that asks gets the size of the window. */
async function dispatchLayout() {
  const { width, height } = Dimensions.get('window');
  for (const view of screen.container.queryAll((node) => node.props.onLayout)) {
    await fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    });
  }
}

function waitForLabel(label) {
  return waitFor(async () => {
    if (screen.queryByText('Something went wrong')) return;
    await dispatchLayout();
    expect(screen.getAllByLabelText(label)).not.toHaveLength(0);
  });
}

async function openRoute(route) {
  const document = route.startsWith('/notebook') ? entries.notebook : entries.pdf;
  await act(() =>
    router.replace(
      route.replace('[documentId]', document.id).replace('[folderId]', entries.folder.id),
    ),
  );
  await waitForLabel(route.includes('[documentId]') ? /^Page 1\b/ : /^(Back|Settings)$/);
}

beforeAll(async () => {
  configure({ asyncUtilTimeout: 30_000 });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  await render(createElement(registerComponent.mock.calls.at(-1)[1]()));
  await screen.findByText('Create a notebook or import a PDF');

  const services = await require('../../../src/features/shell/openServices').openServices.mock
    .results[0].value;
  ({ storage } = services);
  const file = await storage.files.createTemporaryFile('pdf');
  addExternalFile('file:///paper', await globalThis.hostModules.createPdf({ pages: 3 }), 'Paper');
  await services.fileSystem.importFile('file:///paper', file.path);
  const createNotebook = jest.spyOn(storage.library, 'createNotebook');
  await fireEvent.press(screen.getByText('New notebook'));
  await waitForLabel(/^Page 1\b/);
  await act(async () => {
    entries = {
      notebook: await createNotebook.mock.results[0].value,
      folder: await storage.library.createFolder('Work', null),
      pdf: await importPdf(services, { file, name: 'Paper', folderId: null }),
    };
  });
});

afterEach(() => {
  const errors = consoleError.mock.calls.splice(0).map((args) => args.slice(0, 2).map(String));
  expect(errors).toEqual([]);
});
afterAll(cleanup);

it.each(ROUTES)('renders %s', async (route) => {
  await openRoute(route);
  expect(screen.queryByText('Back to library')).toBeNull();
});

it('stores a stroke that serialised worklets captured', async () => {
  await openRoute('/notebook/[documentId]');
  const [gesture] = uiArgumentsByHost.get('useManualGesture');
  const phases = ['onTouchesDown', ...Array(40).fill('onTouchesMove'), 'onTouchesUp'];
  for (const [index, phase] of phases.entries()) {
    const touch = {
      id: 0,
      x: 200 + index * 5,
      y: 300 + (index % 7) * 3,
      pointerType: PointerType.STYLUS,
      pressure: 0.5,
    };
    await act(() =>
      gesture[phase]({ changedTouches: [touch], allTouches: [touch], state: State.ACTIVE }),
    );
  }
  await screen.findByLabelText('Page 1 of 1, 1 stroke');
  await waitFor(async () =>
    expect((await storage.library.getDocument(entries.notebook.id)).sizeBytes).toBeGreaterThan(
      entries.notebook.sizeBytes,
    ),
  );
});

it('leads back to the library from a screen that throws', async () => {
  const getSetting = jest.spyOn(storage.settings, 'getSetting').mockImplementation(() => {
    throw new Error('planted fault');
  });
  await consoleError.withImplementation(
    () => {},
    () => openRoute('/settings'),
  );
  consoleError.mockClear();
  getSetting.mockRestore();
  await fireEvent.press(screen.getByText('Back to library'));
  await screen.findByText('Library');
});
