/**
 * The package is built with Emscripten's `SINGLE_FILE`, and without `DYNAMIC_EXECUTION=0`. This
 * gives the script and the binary that the opposite options would. A changed package fails the build.
 */
import { readFile } from 'node:fs/promises';
import { runInNewContext } from 'node:vm';
import type { Plugin } from 'esbuild';

/**
 * Embind compiles its argument conversions with `new Function`, which the engine page's policy
 * forbids. Each closure has the same behaviour, and uses the variables of the code around it.
 */
const CLOSURES_BY_EXPRESSION = {
  // JavaScript calls C++.
  'new Function(args1,invokerFnBody)': `(name, throwError, invoker, fn, runDestructors, fromWire, toThisWire, ...toWires) =>
    function (...args) {
      const destructors = needsDestructorStack ? [] : null;
      const wired = isClassMethodFunc ? [toThisWire(destructors, this)] : [];
      for (let index = 0; index < argCount; index++) wired.push(toWires[index](destructors, args[index]));
      const result = invoker(fn, ...wired);
      if (destructors) runDestructors(destructors);
      else wired.forEach((value, index) => (0, argTypes[index + (isClassMethodFunc ? 1 : 2)].destructorFunction)?.(value));
      if (returns) return fromWire(result);
    }`,
  // C++ calls JavaScript. `kind` is a function, a method, a constructor or a cast.
  'new Function(Object.keys(captures),functionBody)(...Object.values(captures))': `
    function (handle, methodName, destructorsRef, pointer) {
      const values = argFromPtr.map((readValue, index) => readValue(pointer + index * GenericWireTypeSize));
      const result =
        kind === 0 ? Emval.toValue(handle)(...values)
        : kind === 1 ? Emval.toValue(handle)[getStringOrSymbol(methodName)](...values)
        : kind === 2 ? new (Emval.toValue(handle))(...values)
        : values[0];
      if (!retType.isVoid) return emval_returnValue(toReturnWire, destructorsRef, result);
    }`,
};

/** The binary is a string literal, with one character per byte. */
const BINARY_PREFIX = 'function findWasmBinary(){return binaryDecode(';
const BINARY_SUFFIX = ')}function getBinarySync(';

function findBinaryLiteral(script: string): string {
  const [start, end] = [script.indexOf(BINARY_PREFIX), script.lastIndexOf(BINARY_SUFFIX)];
  if (start < 0 || end < start)
    throw new Error(`the script lacks ${BINARY_PREFIX}${BINARY_SUFFIX}`);
  return script.slice(start + BINARY_PREFIX.length, end);
}

export function extractOpenCvBinary(scriptBytes: Buffer): Uint8Array {
  return Buffer.from(runInNewContext(findBinaryLiteral(String(scriptBytes))) as string, 'latin1');
}

/** Makes the package export Emscripten's module factory, which needs `instantiateWasm`. */
export const OPEN_CV_PLUGIN: Plugin = {
  name: 'split-opencv',
  setup(build) {
    build.onLoad({ filter: /[\\/]opencv\.js$/ }, async ({ path }) => {
      const script = await readFile(path, 'utf8');
      let contents = script.split(findBinaryLiteral(script)).join("''");
      const replacements = { ...CLOSURES_BY_EXPRESSION, 'cv(Module)': 'cv' };
      for (const [expression, replacement] of Object.entries(replacements)) {
        if (!contents.includes(expression)) throw new Error(`${path} lacks ${expression}`);
        contents = contents.replace(expression, () => `(${replacement})`);
      }
      return { contents };
    });
  },
};
