// Joining the sources takes seconds and over 100 MB, which a process never gives back. So another
// process does it, at install or packing, and the result is kept beside this file.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const pathTo = (name) => fileURLToPath(new URL(name, import.meta.url));
const BUILDER = './printSnapshot.js';
const MADE_FROM = [
  BUILDER,
  './tables.js',
  './sources.js',
  './counties.js',
  './townNames.js',
  '../query/words.js',
];

function fingerprint() {
  // package.json pins the versions of the sources.
  const { dependencies } = JSON.parse(readFileSync(pathTo('../../../package.json')));
  const hash = createHash('sha256').update(JSON.stringify(dependencies));
  for (const name of MADE_FROM) hash.update(readFileSync(pathTo(name)));
  return hash.digest('hex');
}

function readIfCurrent(file, version) {
  try {
    const snapshot = JSON.parse(readFileSync(file, 'utf8'));
    return snapshot.version === version ? snapshot : null;
  } catch {
    return null;
  }
}

function rebuild(file, version) {
  const text = execFileSync(process.execPath, [pathTo(BUILDER), version], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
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
