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
/** The arguments of the latest call of each worklet host, as the UI runtime received them. */
const uiArgumentsByHost = new Map();
/** Under Jest, the libraries export ordinary functions for what a phone provides on both runtimes. */
const libraryExports = new Set();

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
  const worklet = vm.runInContext(original.__initData.code, uiContext).bind(receiver);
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
    return (callback, ...args) => value(callback.original ?? callback, ...args);
  if (!WORKLET_HOST_PATTERN.test(String(name))) return value;
  const callHost = (...args) => {
    const hasCopiedArguments = name === 'scheduleOnUI' && isAppWorklet(args[0]);
    const uiArguments = hasCopiedArguments ? copyValue(args, new Map()) : args.map(copyCallbacks);
    uiArgumentsByHost.set(name, uiArguments);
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

module.exports = { routeWorkletsToUiRuntime, uiArgumentsByHost };
