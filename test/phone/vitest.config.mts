import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/phone/*.test.ts'], testTimeout: 120_000, fileParallelism: false },
});
