/** Simulates the UI runtime: a worklet runs from its serialised code, on copies of its captures. */
const vm = require('node:vm');
const { WORKLET_HOST_PATTERN } = require('../workletHosts');

const uiContext = vm.createContext({
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
  requestAnimationFrame: globalThis.requestAnimationFrame,
  cancelAnimationFrame: globalThis.cancelAnimationFrame,
  queueMicrotask,
  performance,
  console,
});
/** The arguments of the last two calls of each worklet host, as the UI runtime received them. */
const uiCallsByHost = new Map();
/** Has an entry for every worklet that was copied to the UI runtime. */
const workletCallCounts = new Map();
/** Under Jest, the libraries export ordinary functions for what a phone provides on both runtimes. */
const libraryExports = new Set();
const compiledWorklets = new Map();

function isAppWorklet(value) {
  return value?.__workletHash !== undefined && !value.__initData.location.includes('node_modules');
}

function isPlainObject(value) {
  return typeof value === 'object' && value?.constructor?.name === 'Object';
}

function copyFunction(original, copies) {
  if (original.__workletHash === undefined) {
    const remoteFunction = () => {
      throw new Error(
        `${original.name || 'an anonymous function'} is not a worklet, but was called on the UI runtime`,
      );
    };
    return Object.assign(remoteFunction, { original });
  }
  if (!isAppWorklet(original)) return original;
  const receiver = {};
  const { code } = original.__initData;
  if (!compiledWorklets.has(code)) compiledWorklets.set(code, vm.runInContext(code, uiContext));
  const compiledWorklet = compiledWorklets.get(code);
  const { name } = compiledWorklet;
  workletCallCounts.set(name, workletCallCounts.get(name) ?? 0);
  const worklet = (...args) => {
    workletCallCounts.set(name, workletCallCounts.get(name) + 1);
    return compiledWorklet.apply(receiver, args);
  };
  copies.set(original, worklet);
  receiver.__closure = copyValue(original.__closure, copies);
  receiver._recur = worklet;
  return Object.assign(worklet, original, { original });
}

function copyValue(value, copies) {
  if (copies.has(value)) return copies.get(value);
  if (libraryExports.has(value)) return value;
  if (typeof value === 'function') return copyFunction(value, copies);
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  const isHostObject =
    value._isReanimatedSharedValue || 'CanvasKit' in value || 'PictureRecorder' in value;
  if (isHostObject) return value;
  if (value instanceof Map || value instanceof Set)
    return new value.constructor(copyValue([...value], copies));
  if (!Array.isArray(value) && !isPlainObject(value)) {
    throw new Error(
      `a worklet captures an instance of ${value.constructor?.name}, which cannot be serialised`,
    );
  }
  const copy = Array.isArray(value) ? [] : {};
  copies.set(value, copy);
  for (const [key, property] of Object.entries(value)) copy[key] = copyValue(property, copies);
  // A phone caches the copy, so a later change to the original would not reach the UI runtime.
  Object.freeze(value);
  return copy;
}

function copyCallbacks(argument) {
  const copyCallback = (value) => (isAppWorklet(value) ? copyValue(value, new Map()) : value);
  if (!isPlainObject(argument) || !Object.values(argument).some(isAppWorklet))
    return copyCallback(argument);
  return Object.fromEntries(
    Object.entries(argument).map(([key, value]) => [key, copyCallback(value)]),
  );
}

function wrapExport(name, value) {
  if (name === 'scheduleOnRN')
    return (callback, ...args) =>
      callback.original
        ? value(callback.original, ...structuredClone(args))
        : value(callback, ...args);
  if (!WORKLET_HOST_PATTERN.test(String(name))) return value;
  const callHost = (...args) => {
    const hasCopiedArguments = name === 'scheduleOnUI' && isAppWorklet(args[0]);
    const uiArguments = hasCopiedArguments ? copyValue(args, new Map()) : args.map(copyCallbacks);
    uiCallsByHost.set(name, [...(uiCallsByHost.get(name)?.slice(-1) ?? []), uiArguments]);
    return value(...uiArguments);
  };
  return value && Object.assign(callHost, value);
}

/** Returns `library` with each function that accepts a worklet sending it to the UI runtime. */
function routeWorkletsToUiRuntime(library, overrides = {}) {
  return new Proxy(overrides, {
    get(exportsByName, name) {
      exportsByName[name] ??= wrapExport(name, library[name]);
      libraryExports.add(exportsByName[name]);
      return exportsByName[name];
    },
  });
}

module.exports = { routeWorkletsToUiRuntime, uiCallsByHost, workletCallCounts };
