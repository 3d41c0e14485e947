import { constants, existsSync } from 'node:fs';
import { access, statfs } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { MINUTE_MS } from '../../../core/dates.js';
import { countOf } from '../../../core/units.js';
import { OFFICES_VERSION } from '../../alerts/countyTable.js';
import { STORE_VERSION as ALERTS_VERSION } from '../../alerts/store.js';
import { ARCHIVE_VERSION } from '../../archive/store/schema.js';
import { refuseIfNewer } from '../../database.js';
import { inspectDatabase } from '../../integrity/inspectDatabase.js';
import { MESH_VERSION } from '../../mesh/store.js';
import { STREETS_VERSION } from '../../places/streets/store.js';
import { GUIDANCE_VERSION } from '../../weather/forecast/guidanceStore.js';

const MOST_MINUTES_OFF = 5;
/** Reports, radar's estimates and the cache of radar frames come to about this. */
const LEAST_FREE_GB = 1;

const DATABASES = [
  ['archive.db', ARCHIVE_VERSION, 'storm reports and hail histories'],
  ['mesh.db', MESH_VERSION, "radar's hail estimates"],
  ['streets.db', STREETS_VERSION, 'searches to the house'],
  ['alerts.db', ALERTS_VERSION, 'their alert areas and messages'],
  ['offices.db', OFFICES_VERSION, 'alert areas by city or ZIP, and digests of reports'],
  ['guidance.db', GUIDANCE_VERSION, 'days 8 to 10 of the forecast'],
];

/** @returns {import('./index.js').Check} by the middle one of the agencies that have replied */
export const clockCheck = ({ upstream, clock }) => ({
  name: 'Clock',
  cost: 'Until it is set, users will lack the newest reports, radar and warnings.',
  run() {
    const times = upstream.timesAtSources().sort((a, b) => a - b);
    if (times.length === 0) return 'not checked, since no agency gave the time';
    const theirs = times[times.length >> 1];
    const minutes = Math.round((clock() - theirs) / MINUTE_MS);
    if (Math.abs(minutes) <= MOST_MINUTES_OFF) return 'agrees with the agencies';
    const side = minutes > 0 ? 'ahead of' : 'behind';
    throw new Error(
      `it is ${countOf(Math.abs(minutes), 'minute')} ${side} the agencies, who say ${new Date(theirs).toUTCString()}`,
    );
  },
});

const nearestThatExists = (path) => (existsSync(path) ? path : nearestThatExists(dirname(path)));

const diskCheck = (dataDir) => ({
  name: 'Disk',
  cost: 'Users will lack whatever cannot be stored.',
  async run() {
    const folder = nearestThatExists(dataDir);
    // The separator makes a file in the folder's place fail too.
    await access(folder + sep, constants.W_OK).catch(({ code }) => {
      throw new Error(`${folder} can't be written to (${code})`);
    });
    const { bavail, bsize } = await statfs(folder);
    const gigabytes = Math.floor((bavail * bsize) / 1e8) / 10;
    const free = `${gigabytes} GB free for ${dataDir}`;
    if (gigabytes < LEAST_FREE_GB) throw new Error(`${free}, which needs ${LEAST_FREE_GB} GB`);
    return free;
  },
});

const databaseCheck = (dataDir, [name, version, holds]) => ({
  name,
  cost: `Users will lack ${holds}.`,
  async run(signal) {
    const file = join(dataDir, name);
    if (!existsSync(file)) return 'not made yet';
    try {
      const { format, fault } = await inspectDatabase(file, signal);
      if (fault) throw fault;
      refuseIfNewer(file, format, version);
      return 'sound';
    } catch (error) {
      if (error.name !== 'AbortError') throw error;
      return 'not read to its end in time; no damage so far';
    }
  },
});

/** @returns {import('./index.js').Check[]} */
export const folderChecks = (dataDir) => [
  diskCheck(dataDir),
  ...DATABASES.map((database) => databaseCheck(dataDir, database)),
];
