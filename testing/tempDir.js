import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const made = [];
process.on('exit', () => made.forEach((dir) => rmSync(dir, { recursive: true, force: true })));

/** A new empty folder, removed when the process ends. */
export function tempDir() {
  made.push(mkdtempSync(join(tmpdir(), 'hail-')));
  return made.at(-1);
}
