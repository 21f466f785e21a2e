import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

const PACKAGE_DIRECTORY = 'node_modules/react-native-gesture-handler';
const requireFromReactNative = createRequire(import.meta.resolve('react-native/package.json'));
const loadCodegen = (name: string) =>
  requireFromReactNative(`@react-native/codegen/lib/${name}.js`);
const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

// iOS copies each touch into a generated C++ struct, which drops a field that the spec lacks.
it('fills every field of the generated iOS touch structs, in order', () => {
  const { TypeScriptParser } = loadCodegen('parsers/typescript/parser');
  const schema = new TypeScriptParser().parseFile(
    `${PACKAGE_DIRECTORY}/src/specs/RNGestureHandlerDetectorNativeComponent.ts`,
  );
  const header = loadCodegen('generators/components/GenerateEventEmitterH')
    .generate('rngesturehandler_codegen', schema)
    .get('EventEmitters.h');
  const declaredFields = listMatches(header, /struct \w+ChangedTouches \{([^}]*)/g).map((body) =>
    listMatches(body, /(\w+);/g),
  );
  const manager = readFileSync(`${PACKAGE_DIRECTORY}/apple/RNGestureHandlerManager.mm`, 'utf8');
  const assignedFields = listMatches(manager, /changedTouches\.push_back\(\{([^}]*)/g).map((body) =>
    listMatches(body, /\.(\w+) =/g),
  );
  const expectedFields = ['id', 'pointerType', 'pressure', 'x', 'y', 'absoluteX', 'absoluteY'];
  expect(declaredFields).toEqual([expectedFields, expectedFields]);
  expect(assignedFields).toEqual(declaredFields);
});
