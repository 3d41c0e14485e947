import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { APP, ROOT, exportApp, sourceFiles } from './run.js';

const BUILD = join(APP, 'dist');
const STAMP = join(BUILD, '.sources');
const COMPRESSIBLE = /\.(css|html|ico|js)$/;

function sourcesHash() {
  const hash = createHash('sha256');
  for (const file of [...sourceFiles('app', 'core'), join(ROOT, 'package.json')]) {
    if (!file.endsWith('.test.js')) hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Far harder than a server could afford for each request. It sends these as they are. */
function compressBuild() {
  const names = readdirSync(BUILD, { recursive: true }).filter((name) => COMPRESSIBLE.test(name));
  for (const file of names.map((name) => join(BUILD, name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

export function ensureBrowserBuild() {
  const hash = sourcesHash();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  console.error('Building the browser app.');
  // This build talks to the server that serves it, whatever the phone builds are set to.
  exportApp(['--platform', 'web'], { HAIL_API_URL: undefined, HAIL_BILLING: undefined });
  compressBuild();
  writeFileSync(STAMP, hash);
}
