/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'features',
  'canvas',
  'ui',
  'documents',
  'search',
  'pdf',
  'cloud',
  'storage',
  'platform',
  'domain',
];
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
      { path: '^src/', pathNot: '^src/(pdf/(engine|rpc)|domain)/' },
    ),
    forbidImports(
      'engine-only-through-rpc',
      { path: '^src/', pathNot: ['^src/engine/workers/'] },
      { path: '^src/engine/workers/' },
    ),
    forbidImports(
      'domain-has-no-ui',
      { path: '^src/domain/' },
      { path: '^node_modules/(react|expo|@shopify)' },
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
