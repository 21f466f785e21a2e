import { CHROMIUM_LAUNCH_OPTIONS } from '../../scripts/chromium';

/** Chromium reads only the last `--disable-features`, so Playwright's own list is repeated. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

/** For each window, these start renderers that no test uses, which takes a second of CPU time. */
const PRELOADING_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** A test's page runs for seconds, too briefly to gain from early tier-up or from a small heap. */
const V8_FLAGS = [
  '--wasm-tiering-budget=100000000',
  '--wasm-lazy-validation',
  '--min-semi-space-size=32',
  '--initial-old-space-size=512',
  '--single-threaded-gc',
  '--no-memory-reducer',
];

/** For tests only: the benchmarks measure with V8's defaults. */
export const TEST_LAUNCH_OPTIONS = {
  ...CHROMIUM_LAUNCH_OPTIONS,
  args: [
    ...CHROMIUM_LAUNCH_OPTIONS.args,
    `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...PRELOADING_FEATURES].join()}`,
    `--js-flags=${V8_FLAGS.join(' ')}`,
  ],
};
