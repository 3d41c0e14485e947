import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { APP, ROOT, exportApp, sourceFiles } from './run.js';

const STAMP = join(APP, 'dist', '.sources');

function sourcesHash() {
  const hash = createHash('sha256');
  for (const file of [...sourceFiles('app', 'core'), join(ROOT, 'package.json')]) {
    if (!file.endsWith('.test.js')) hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export function ensureBrowserBuild() {
  const hash = sourcesHash();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  console.error('Building the browser app.');
  // This build talks to the server that serves it, whatever the phone builds are set to.
  exportApp(['--platform', 'web'], { HAIL_API_URL: undefined, HAIL_BILLING: undefined });
  writeFileSync(STAMP, hash);
}
