import { readFile } from 'node:fs/promises';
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

/** The package is not built with Emscripten’s `DYNAMIC_EXECUTION=0`, which would do this. */
export const EVAL_FREE_OPEN_CV_PLUGIN: Plugin = {
  name: 'eval-free-opencv',
  setup(build) {
    build.onLoad({ filter: /[\\/]opencv\.js$/ }, async ({ path }) => {
      let contents = await readFile(path, 'utf8');
      for (const [expression, closure] of Object.entries(CLOSURES_BY_EXPRESSION)) {
        if (!contents.includes(expression)) throw new Error(`${path} lacks ${expression}`);
        contents = contents.replace(expression, () => `(${closure})`);
      }
      return { contents };
    });
  },
};
