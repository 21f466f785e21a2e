import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'library-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
