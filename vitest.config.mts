import { globSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

const TEST_PATTERNS = ['{src,dev}/**/*.test.ts', 'test/integration/**/*.test.ts'];
const GLOBAL_REPLACEMENT_PATTERN = /\bvi\.(mock|doMock|useFakeTimers|stubGlobal|stubEnv)\(/;

const isolatedPaths = globSync(TEST_PATTERNS, { exclude: ['**/node_modules'] })
  .filter((path) => GLOBAL_REPLACEMENT_PATTERN.test(readFileSync(path, 'utf8')))
  .map((path) => path.replaceAll('\\', '/'));

const PROJECT_OPTIONS = { testTimeout: 60_000, restoreMocks: true };

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    // Loading the modules and compiling PDFium take longer than most files' tests. So only a file
    // that replaces a module, a timer or a global gets a process of its own.
    projects: [
      { test: { ...PROJECT_OPTIONS, name: 'isolated', include: isolatedPaths } },
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'shared',
          include: TEST_PATTERNS,
          exclude: [...isolatedPaths, '**/node_modules'],
          isolate: false,
        },
      },
    ],
  },
});
