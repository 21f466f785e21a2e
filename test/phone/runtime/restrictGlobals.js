/** Removes Node's APIs that Hermes lacks, and installs React Native's versions of others. */
for (const name of ['crypto', 'WebAssembly', 'SharedArrayBuffer', 'MessageChannel'])
  delete globalThis[name];
for (const name of [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
])
  delete Intl[name];
delete process.getBuiltinModule;

const loadWebApi = (name) =>
  require(`../../../node_modules/react-native/src/private/webapis/dom/${name}`);
for (const name of ['Event', 'EventTarget', 'CustomEvent'])
  globalThis[name] = loadWebApi(`events/${name}`).default;
globalThis.AbortController = loadWebApi('abort-api/AbortController').AbortController;
globalThis.AbortSignal = loadWebApi('abort-api/AbortSignal').AbortSignal_public;
