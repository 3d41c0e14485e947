// Joining the sources takes seconds and over 100 MB, which a process never gives back. So another
// process does it, in a checkout, and the result is kept beside this file.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const pathTo = (name) => fileURLToPath(new URL(name, import.meta.url));
const BUILDER = './printSnapshot.js';
const LOCAL_IMPORT = /(?<=from ')\.[^']+/g;

/** A module and all of ours that it imports, however far down. */
export function filesBehind(entry) {
  const files = new Set([entry]);
  for (const file of files) {
    for (const path of readFileSync(file, 'utf8').match(LOCAL_IMPORT) ?? [])
      files.add(join(dirname(file), path));
  }
  return [...files];
}

/** Changes with the code that builds the tables, and with the version of any package it names. */
function fingerprint() {
  const code = filesBehind(pathTo(BUILDER))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const manifest = JSON.parse(readFileSync(pathTo('../../../package.json')));
  const packages = Object.entries({ ...manifest.dependencies, ...manifest.devDependencies });
  const used = packages.filter(([name]) => code.includes(`'${name}`));
  return createHash('sha256').update(code).update(used.sort().join()).digest('hex');
}

function readIfCurrent(file, version) {
  try {
    const snapshot = JSON.parse(readFileSync(file, 'utf8'));
    return snapshot.version === version ? snapshot : null;
  } catch {
    return null;
  }
}

function runBuilder(file, version) {
  try {
    return execFileSync(process.execPath, [pathTo(BUILDER), version], {
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  } catch (cause) {
    // Only a checkout has the sources.
    throw new Error(`${file} is missing, damaged or out of date. Install again.`, { cause });
  }
}

function rebuild(file, version) {
  const text = runBuilder(file, version);
  const partial = `${file}.${process.pid}`;
  try {
    writeFileSync(partial, text);
    renameSync(partial, file);
  } catch {
    // On a full or read-only disk search still works, and the next start builds the tables again.
    rmSync(partial, { force: true });
  }
  return JSON.parse(text);
}

function inflate({ counties, towns: t, zips: z, names }) {
  const zips = z.code.map((code, at) => ({
    code,
    state: z.state[at],
    county: z.county[at],
    lat: z.lat[at],
    lon: z.lon[at],
    hasArea: z.hasArea[at],
    postalTown: null,
    towns: null,
  }));
  const towns = t.name.map((name, at) => ({
    name,
    countyName: t.countyName[at],
    state: t.state[at],
    county: t.county[at],
    lat: t.lat[at],
    lon: t.lon[at],
    population: t.population[at],
    hasLimits: t.hasLimits[at],
    zips: t.zips[at].map((index) => zips[index]),
  }));
  zips.forEach((zip, at) => {
    zip.postalTown = towns[z.postalTown[at]];
    zip.towns = z.towns[at].map((index) => towns[index]);
  });
  return {
    counties,
    towns,
    zips,
    names: { ...names, places: names.places.map((index) => towns[index]) },
  };
}

/** What buildTables gives, from `file`, which is made anew if it is missing, old or damaged. */
export function loadTables(file = pathTo('./towns.json')) {
  const version = fingerprint();
  return inflate(readIfCurrent(file, version) ?? rebuild(file, version));
}
