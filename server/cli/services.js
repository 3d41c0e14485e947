import { join, resolve } from 'node:path';
import { openAlerts } from '../alerts/index.js';
import { openArchive } from '../archive/index.js';
import { openArea } from '../area/index.js';
import { createClock } from '../clock.js';
import { openMesh } from '../mesh/index.js';
import { openPlaces } from '../places/index.js';
import { sampleAgencies } from '../sample/agencies.js';
import { createUpstream } from '../upstream.js';
import { openWeather } from '../weather/index.js';

/**
 * What every part of the server is opened with.
 * @typedef {object} Surroundings
 * @property {string} dataDir
 * @property {boolean} sample the folder holds generated data, and nothing real
 * @property {string} [radarSince] the first storm day of radar's estimates to fetch, or "off"
 * @property {() => number} clock
 * @property {ReturnType<typeof createUpstream>} upstream
 * @property {{ info(line: string): void, warn(line: string): void }} log
 */

/** The parts of the server. Each opens on first use, so a command pays only for its own. */
export function openServices(options, log) {
  const { data, sample = false, now, offline, upstream: mirror, contact, radarSince } = options;
  const surroundings = {
    dataDir: resolve(data),
    sample,
    radarSince,
    clock: createClock(now),
    upstream: createUpstream({ offline: offline || sample, mirror, contact }),
    log,
  };
  // The demo's weather is made up, and kept where a real server would never read it.
  const reportsBetween = (span) => services.archive.reportsBetween(span);
  const forFeeds = sample
    ? {
        ...surroundings,
        dataDir: join(surroundings.dataDir, 'sample-feeds'),
        upstream: createUpstream({ send: sampleAgencies(surroundings.clock, reportsBetween) }),
      }
    : surroundings;
  const opened = {};
  const services = {
    ...surroundings,
    get archive() {
      return (opened.archive ??= openArchive(surroundings));
    },
    get places() {
      return (opened.places ??= openPlaces(surroundings));
    },
    get weather() {
      return (opened.weather ??= openWeather(forFeeds));
    },
    get alerts() {
      return (opened.alerts ??= openAlerts(forFeeds, this));
    },
    get mesh() {
      return (opened.mesh ??= openMesh(surroundings, this));
    },
    get area() {
      return (opened.area ??= openArea(this));
    },
    async close() {
      for (const service of Object.values(opened).reverse()) await service.close?.();
    },
  };
  return services;
}
