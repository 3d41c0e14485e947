import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { tempDir } from './tempDir.js';

const FOLDER = fileURLToPath(new URL('released/0.1.0', import.meta.url));

export const RELEASED_NOW = '2024-05-21T22:05:00Z';

export const releasedJson = (name) =>
  JSON.parse(readFileSync(join(FOLDER, `${name}.json`), 'utf8'));

/** A copy of the data folder that 0.1.0 wrote. */
export function releasedDataDir() {
  const dir = tempDir();
  for (const name of readdirSync(join(FOLDER, 'data'))) {
    writeFileSync(
      join(dir, basename(name, '.gz')),
      gunzipSync(readFileSync(join(FOLDER, 'data', name))),
    );
  }
  return dir;
}
