import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'liftline-'));

afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(join(rootDirectory, 'test-'));
}
