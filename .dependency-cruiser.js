/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'screens',
  'features',
  'editor',
  'canvas',
  'services',
  'ui',
  'sync',
  'documents',
  'search',
  'engine',
  'cloud',
  'storage',
  'platform',
  'domain',
];
const HEADLESS_LAYERS = LAYERS.slice(LAYERS.indexOf('sync')).filter(
  (layer) => layer !== 'platform',
);
const UI_PACKAGE = '^node_modules/(react|expo|@shopify/|mobx-react|@types/react)';
const TEST_FILE = '\\.test\\.ts$';

function forbidImports(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { ...from, pathNot: [TEST_FILE, ...(from.pathNot ?? [])] },
    to,
  };
}

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbidImports(
        `${layer}-imports-downwards`,
        { path: `^src/${layer}/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbidImports(
      'directories-are-layers',
      {},
      { path: '^src/[^/]+/', pathNot: `^src/(${LAYERS.join('|')})/` },
    ),
    forbidImports(
      'layers-do-not-import-app-root',
      { path: '^src/[^/]+/' },
      { path: '^src/[^/]+$' },
    ),
    ...['features', 'screens'].map((layer) =>
      forbidImports(
        `${layer}-are-independent`,
        { path: `^src/${layer}/([^/]+)/` },
        { path: `^src/${layer}/`, pathNot: `^src/${layer}/$1/` },
      ),
    ),
    forbidImports(
      'flash-list-only-through-virtual-list',
      { pathNot: ['/VirtualList\\.tsx$'] },
      { path: '^node_modules/@shopify/flash-list/' },
    ),
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports(
      'no-tooling-in-app',
      { path: '^(src/|index)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbidImports(
      'no-dev-dependencies-in-app',
      { path: '^(src/|index)' },
      { dependencyTypes: ['core', 'npm-dev'], dependencyTypesNot: ['type-only'] },
    ),
    forbidImports(
      'adapters-only-from-entry-points',
      { path: '^src/', pathNot: ['^src/platform/expo/'] },
      { path: '^src/platform/expo/' },
    ),
    forbidImports(
      'engine-imports-only-rpc-and-domain',
      { path: '^src/engine/workers/' },
      { path: '^src/', pathNot: '^src/(engine/(workers|rpc)|domain)/' },
    ),
    forbidImports(
      'engine-only-through-rpc',
      { path: '^src/', pathNot: ['^src/engine/workers/'] },
      { path: '^src/engine/workers/' },
    ),
    forbidImports(
      'headless-layers-have-no-react',
      { path: `^src/(${HEADLESS_LAYERS.join('|')})/` },
      { path: UI_PACKAGE },
    ),
    // An adapter can be a component or return a Skia object, so its interface names those types.
    forbidImports(
      'platform-interfaces-load-no-react',
      { path: '^src/platform/[^/]+$' },
      { path: UI_PACKAGE, dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/dist|assets)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
