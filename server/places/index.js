import { readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { withFileInErrors, openReplaceable } from '../database.js';
import { watchQueue } from '../queue.js';
import { runInTurn } from '../worker.js';
import { createCountyLists } from './downloads/countiesToFetch.js';
import { downloadAll } from './downloads/downloadAll.js';
import { createMarker } from './downloads/marks.js';
import { createPrefetch } from './downloads/prefetch.js';
import { DOWNLOAD_LIMITS, createDownloadQueue } from './downloads/queue.js';
import { loadGazetteer } from './gazetteer/index.js';
import { largestTownsWithin } from './largestTowns.js';
import { areaNamed } from './namedAreas.js';
import { search } from './search.js';
import { createStreetMap } from './streetMap/index.js';
import { createAreas } from './streets/areas.js';
import { MAX_ZIP_BYTES, createCensus, readFileName } from './streets/census.js';
import { sampleCounty } from './streets/sample.js';
import { openStreetStore } from './streets/store.js';

const IMPORTER = new URL('./streets/importCounty.js', import.meta.url);

const markSample = (place) =>
  place.precision === 'address' || place.precision === 'street'
    ? { ...place, sample: true }
    : place;

/**
 * Search, and the street tables behind it.
 * @param {import('../cli/services.js').Surroundings} surroundings
 * @param {Partial<typeof DOWNLOAD_LIMITS>} [otherLimits]
 */
export function openPlaces({ dataDir, sample, clock, upstream, log }, otherLimits) {
  const limits = { ...DOWNLOAD_LIMITS, ...otherLimits };
  // A file of their own, so that made-up streets are never served as real from any folder.
  const database = join(dataDir, sample ? 'streets-sample.db' : 'streets.db');
  const store = openReplaceable(database, openStreetStore, log);
  const gazetteer = loadGazetteer();
  const areas = createAreas(gazetteer);
  const countyLists = createCountyLists(gazetteer, areas);
  const closing = new AbortController();
  const { signal } = closing;

  function load(job) {
    const knownZips = new Set(gazetteer.zips.map(({ code }) => Number(code)));
    return runInTurn(IMPORTER, 'importCounty', { database, knownZips, ...job }, { urgent: true });
  }

  const { offline } = upstream;
  const census = createCensus({ upstream, store, load, limits, signal });
  const queue = createDownloadQueue({ store, census, offline, clock, log, limits, signal });
  const prefetch = createPrefetch({ queue, countyLists });
  watchQueue('streets', () => queue.depth().asked);
  watchQueue('streets ahead', () => queue.depth().ahead);

  return {
    /** @param {{ client?: string, retry?: boolean }} [asker] */
    search: withFileInErrors(database, (text, near, asker = {}) => {
      const markStreets = createMarker({ queue, countyLists }, asker);
      const places = search({ gazetteer, store, areas, markStreets }, text, near);
      if (!offline) prefetch.forTyping(text, near, asker);
      return sample ? places.map(markSample) : places;
    }),

    streetsWithin: withFileInErrors(database, createStreetMap({ store, queue, countyLists })),

    areaNamed: (name) => areaNamed(gazetteer, name),

    countiesOf: countyLists.around,

    /** Queues the counties that are lacking, and says whether they are `pending` or `unchecked`. */
    askForStreets(counties, asker) {
      queue.ask(counties, asker);
      return queue.marksOf(counties);
    },

    streetsVersion: withFileInErrors(database, store.version),

    eachRangeOfZip: withFileInErrors(database, store.eachRangeOfZip),

    eachNamedRangeOfZip: withFileInErrors(database, store.eachNamedRangeOfZip),

    fetchStreetsAt: prefetch.atPoints,

    queueDepth: queue.depth,

    localityAt: gazetteer.localityAt,

    townsWithin: largestTownsWithin(gazetteer.towns),

    async importFile(file, { force } = {}) {
      if (sample) throw new Error('real streets cannot be loaded into the sample data');
      if ((await stat(file)).size > MAX_ZIP_BYTES)
        throw new Error(`it is over ${MAX_ZIP_BYTES / 2 ** 20} MB`);
      return load({ bytes: await readFile(file), named: readFileName(basename(file)), force });
    },

    async downloadStates(states) {
      const counties = countyLists.ofStates(states);
      if (counties.length === 0) throw new Error('Name a state, like Oklahoma or OK.');
      if (offline) throw new Error('Streets cannot be downloaded with --offline.');
      await downloadAll({ store, census, log }, counties);
    },

    loadSample() {
      if (!sample) throw new Error('Sample streets are loaded only with --sample.');
      store.replaceCounty(sampleCounty());
    },

    close() {
      closing.abort();
      store.close();
    },
  };
}
