import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts', 'test/integration/**/*.test.ts'],
    testTimeout: 60_000,
  },
});
