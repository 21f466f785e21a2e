// Hermes has neither.
delete globalThis.crypto;
delete globalThis.WebAssembly;

jest.mock('expo-audio', () => ({}));
jest.mock('expo-file-system', () => require('../../fakes/expoFileSystem'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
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
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The browser tests run the real SQL adapter and engine transport.
jest.mock('../../../src/platform/expo/expoSqlDriver', () => {
  const { NodeSqlDriver } = require('../../fakes/NodeSqlDriver');
  return { expoSqlDriver: new NodeSqlDriver() };
});
jest.mock('../../../src/pdf/PdfEngineClient', () => ({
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

// Lets a test reach the services of the running app.
jest.mock('../../../src/features/shell/openServices', () => ({
  openServices: jest.fn(
    jest.requireActual('../../../src/features/shell/openServices').openServices,
  ),
}));
