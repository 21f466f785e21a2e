const path = require('node:path');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
/** Name prefixes of the packages that ship ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES =
  '@?react-native|@?expo|@exodus|@shopify|@gorhom|standard-navigation|reanimated|lucide|mobx|uuid|birpc|fractional-indexing|rbush|quickselect|p-|is-network-error|mediabunny|qr/|image-dimensions';

/** Metro prefers the `react-native` field. The worklets of a CommonJS build capture whole modules. */
const SOURCE_ENTRIES = Object.fromEntries(
  ['@gorhom/bottom-sheet', 'reanimated-color-picker'].map((name) => [
    `^${name}$`,
    `<rootDir>/node_modules/${name}/${require(`${name}/package.json`)['react-native']}`,
  ]),
);

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Jest accepts these only at the top level.
  delete preset.watchPlugins;
  delete preset.passWithNoTests;
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const transformer = [
    babelJest,
    {
      ...babelOptions,
      // Selects the Babel transforms of a phone build.
      caller: { ...babelOptions.caller, engine: 'hermes' },
      plugins: [require.resolve('./metroImportsPlugin')],
    },
  ];
  return {
    ...preset,
    rootDir: path.join(__dirname, '../../..'),
    roots: [__dirname],
    testMatch: ['**/*.test.js'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...SOURCE_ENTRIES },
    testEnvironment: require.resolve('./environment'),
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: transformer,
      '\\.mjs$': transformer,
      '\\.bin$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js',
      require.resolve('./restrictGlobals'),
      require.resolve('./mockNativeModules'),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
