jest.mock('expo-audio', () => require('../../fakes/expoAudio'));
jest.mock('expo-camera', () => require('../../fakes/expoCamera'));
jest.mock('expo-sqlite', () => require('../../fakes/expoSqlite'));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {},
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-file-system/legacy', () => require('../../fakes/expoFileSystem'));
jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem'));
jest.mock('../../../src/platform/expo/files/fileSyncModule', () => ({
  fileSyncModule: { syncPath: jest.fn(require('../../fakes/expoFileSystem').syncPath) },
}));
jest.mock('../../../src/platform/expo/deviceInputModule', () => ({
  deviceInputModule: {
    attachListeners: jest.fn(async () => {}),
    setExcludedBand: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));
jest.mock('expo-crypto', () => require('../../fakes/expoCrypto'));
jest.mock('../../../src/platform/expo/multiShareModule', () => ({
  multiShareModule: { shareFiles: jest.fn() },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `pdfnotetaking://${path}`,
  getLinkingURL: jest.fn(() => null),
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The engine runs in this process. Its WebView host and its page have their own tests.
jest.mock('../../../src/engine/PdfEngineClient', () => ({
  PdfEngineClient: jest.fn((fileSystem) => globalThis.hostModules.createNodeEngine(fileSystem)),
}));

jest.mock('react-native-worklets', () =>
  require('./uiRuntime').routeWorkletsToUiRuntime(jest.requireActual('react-native-worklets'), {
    getUIRuntimeHolder: () => ({}),
  }),
);
jest.mock('react-native-reanimated', () =>
  require('./uiRuntime').routeWorkletsToUiRuntime(jest.requireActual('react-native-reanimated')),
);
jest.mock('react-native-gesture-handler', () =>
  require('./uiRuntime').routeWorkletsToUiRuntime(
    jest.requireActual('react-native-gesture-handler'),
  ),
);

// Exposes the services of the running app to tests.
jest.mock('../../../src/screens/shell/openServices', () => ({
  openServices: jest.fn(jest.requireActual('../../../src/screens/shell/openServices').openServices),
}));
