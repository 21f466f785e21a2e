/** Checks the rules of .dependency-cruiser.js, and that no directories import each other. */
import { cruise, format, type ICruiseResult } from 'dependency-cruiser';
import extractDepcruiseOptions from 'dependency-cruiser/config-utl/extract-depcruise-options';
import { findCyclicEdges } from './directoryCycles';

const MAX_LISTED_IMPORT_COUNT = 4;

const options = await extractDepcruiseOptions('./.dependency-cruiser.js');
const result = (await cruise(['index.ts', 'src', 'dev', 'scripts', 'test', 'bench'], options))
  .output as ICruiseResult;
console.log((await format(result, { outputType: 'err' })).output);

// An import that breaks a rule is already reported, and would put every layer on one cycle.
const cyclicEdges = findCyclicEdges(
  result.modules
    .filter(({ source }) => !source.endsWith('.test.ts'))
    .flatMap(({ source, dependencies }) =>
      dependencies
        .filter(({ valid, dependencyTypes }) => valid && dependencyTypes.includes('local'))
        .map(({ resolved }) => ({ from: source, to: resolved })),
    ),
);
for (const { from, to, imports } of cyclicEdges) {
  console.log(`  error no-directory-cycles: ${from} → ${to} (import count: ${imports.length})`);
  if (imports.length > MAX_LISTED_IMPORT_COUNT) continue;
  for (const moduleImport of imports)
    console.log(`      ${moduleImport.from} → ${moduleImport.to}`);
}

if (result.summary.error > 0 || cyclicEdges.length > 0) process.exitCode = 1;
