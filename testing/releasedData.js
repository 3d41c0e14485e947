import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { tempDir } from './tempDir.js';

const FOLDER = fileURLToPath(new URL('released', import.meta.url));

export const RELEASES = ['0.1.0', '0.2.0'];

export const RELEASED_NOW = '2024-05-21T22:05:00Z';

export const releasedJson = (release, name) =>
  JSON.parse(readFileSync(join(FOLDER, release, `${name}.json`), 'utf8'));

/** A copy of the data folder that a release wrote. */
export function releasedDataDir(release = RELEASES[0]) {
  const [from, dir] = [join(FOLDER, release, 'data'), tempDir()];
  for (const name of readdirSync(from)) {
    writeFileSync(join(dir, basename(name, '.gz')), gunzipSync(readFileSync(join(from, name))));
  }
  return dir;
}
