import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { refuseIfReportShapefile } from '../archive/sources/stormFile.js';
import { explain, unknownFormat } from '../errors.js';

const SERVICE_BY_ENDING = [
  [/\.grib2( \(\d+\))?(\.gz)?$/i, 'mesh'],
  [/\.(csv|txt|gz)$/i, 'archive'],
  [/\.zip$/i, 'places'],
  [/\.dbx$/i, 'alerts'],
];

async function filesAt(path) {
  const found = await stat(path).catch((error) => {
    throw error.code === 'ENOENT' ? new Error(`${path}: no such file or folder`) : error;
  });
  if (!found.isDirectory()) return [{ file: path, named: true }];
  const entries = await readdir(path, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
    .map((file) => ({ file, named: false }));
}

const serviceFor = (file) => SERVICE_BY_ENDING.find(([ending]) => ending.test(file))?.[1];

async function importFile(services, file, options) {
  const service = serviceFor(file);
  if (!service) throw unknownFormat('not a .csv, .csv.gz, .grib2.gz, .zip or .dbx file');
  if (service === 'places') await refuseIfReportShapefile(file);
  return services[service].importFile(file, options);
}

/**
 * Loads every file that it can, and throws at the end if any failed. With `readAhead`, storm files
 * are read side by side, which takes memory that a process about to serve should not.
 */
export async function importFiles(services, paths, { force, readAhead }) {
  const { log } = services;
  const files = (await Promise.all(paths.map(filesAt))).flat();
  const load = (file) => importFile(services, file, { force });
  const begun = files.map(({ file }) =>
    readAhead && serviceFor(file) === 'archive' ? load(file) : undefined,
  );
  // Their failures are awaited below, and must not count as unhandled until then.
  Promise.allSettled(begun);
  let loaded = 0;
  let failed = 0;
  for (const [index, { file, named }] of files.entries()) {
    const heading = `[${index + 1}/${files.length}] ${basename(file)}`;
    try {
      log.info(`${heading}: ${await (begun[index] ?? load(file))}`);
      loaded += 1;
    } catch (error) {
      const passedOver = error.code === 'UNKNOWN_FORMAT' && !named;
      log.warn(`${heading}: ${passedOver ? 'passed over' : 'not loaded'}: ${explain(error)}`);
      if (!passedOver) failed += 1;
    }
  }
  if (failed) throw new Error(`${failed} of ${files.length} files could not be loaded.`);
  if (!loaded) throw new Error(`Found nothing to load in ${paths.join(', ')}.`);
}
