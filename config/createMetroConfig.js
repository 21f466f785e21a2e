const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** No bundle reads these, and they hold half of the files that Metro would crawl and watch. */
const UNWATCHED_PATH_PATTERNS = [
  'bench',
  'dist',
  'dev/dist',
  'test-results',
  'node_modules/(@jest|jest.*|@testing-library|@playwright|playwright.*|@?vitest|\\.vite.*)',
  'node_modules/(@types|@typescript-eslint|@?eslint.*|typescript|knip|dependency-cruiser|prettier)',
  'node_modules/(box-node-sdk|dropbox|@googleapis|pdf-lib|pdfjs-dist)',
  'node_modules/lucide-react-native/dist/(cjs|types)',
  'node_modules/(@shopify/)?(react-native|expo)[\\w-]*/(android|ios|apple|cpp|ReactAndroid|ReactCommon)',
];

/** Returns the Metro configuration that the phone and browser projects share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  const rootPattern = RegExp.escape(path.dirname(__dirname));
  const pathPattern = `/(${UNWATCHED_PATH_PATTERNS.join('|')})(/|$)`;
  config.resolver.blockList.push(
    new RegExp(`^${rootPattern}${pathPattern.replaceAll('/', '[\\\\/]')}`),
  );
  // The assets of the engine's services.
  config.resolver.assetExts.push('bin');
  return config;
}

module.exports = { createMetroConfig };
