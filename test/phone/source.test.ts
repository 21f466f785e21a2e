import path from 'node:path';
import ts from 'typescript';
import { expect, it } from 'vitest';
import { ROOT_DIRECTORY } from '../../scripts/expoCli';
import { findWorkletFaults } from './findWorkletFaults';

const FAULTY_PATH = path.join(import.meta.dirname, 'faultyWorklets.ts');

const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT_DIRECTORY);
const program = ts.createProgram([...fileNames, FAULTY_PATH], options);
const checker = program.getTypeChecker();
const appFiles = fileNames.map((fileName) => program.getSourceFile(fileName)!);

// One dependency that references these types would make `npm run typecheck` accept them everywhere.
it('compiles the app without DOM or Node globals in scope', () => {
  const globalNames = ['document', 'localStorage', 'WebAssembly', 'Buffer', '__dirname'];
  expect(
    globalNames.filter((name) => checker.resolveName(name, undefined, ts.SymbolFlags.Value, false)),
  ).toEqual([]);
});

it('finds no fault in the worklets of the app', () => {
  const { faults, workletCount } = findWorkletFaults(checker, appFiles);
  expect(faults).toEqual([]);
  expect(workletCount).toBeGreaterThan(50);
});

it('finds each kind of worklet fault', () => {
  const { faults } = findWorkletFaults(checker, [program.getSourceFile(FAULTY_PATH)!]);
  expect(faults.map((fault) => fault.replace(/^.*:\d+: /, ''))).toEqual([
    'getLaterValue is captured before it is defined',
    'onChange is not a worklet',
    'scheduleOnRN receives a function that was created on the UI runtime',
    'setCount is not a worklet',
    'getOrdinaryValue is not a worklet',
  ]);
});
