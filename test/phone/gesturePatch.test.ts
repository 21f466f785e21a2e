import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

const PACKAGE_DIRECTORY = 'node_modules/react-native-gesture-handler';
const TOUCH_FIELDS = [
  'id',
  'pointerType',
  'pressure',
  'ageMs',
  'isCancelled',
  'x',
  'y',
  'absoluteX',
  'absoluteY',
];
const readSource = (path: string) => readFileSync(`${PACKAGE_DIRECTORY}/${path}`, 'utf8');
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
  const manager = readSource('apple/RNGestureHandlerManager.mm');
  const assignedFields = listMatches(manager, /changedTouches\.push_back\(\{([^}]*)/g).map((body) =>
    listMatches(body, /\.(\w+) =/g),
  );
  expect(declaredFields).toEqual([TOUCH_FIELDS, TOUCH_FIELDS]);
  expect(assignedFields).toEqual(declaredFields);
});

it.each([
  [
    'apple/RNGestureHandlerPointerTracker.mm',
    /@"(\w+)" :/g,
    'coalescedTouchesForTouch',
    TOUCH_FIELDS,
  ],
  [
    'android/src/main/java/com/swmansion/gesturehandler/core/GestureHandler.kt',
    /put\w+\("(\w+)"/g,
    'getHistoricalEventTime',
    // An Apple Pencil has no button.
    TOUCH_FIELDS.toSpliced(TOUCH_FIELDS.indexOf('x'), 0, 'buttons'),
  ],
])(
  'reports every field, and the samples between two frames, in %s',
  (path, keyPattern, historyApi, expectedFields) => {
    const source = readSource(path);
    expect(listMatches(source, keyPattern)).toEqual(expectedFields);
    expect(source).toContain(historyApi);
  },
);
