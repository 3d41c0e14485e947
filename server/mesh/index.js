import { readFile, stat } from 'node:fs/promises';
import { DAY_MS } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { later } from '../../core/ranges.js';
import { stormDayStart } from '../../core/stormDay.js';
import { watchQueue } from '../queue.js';
import { runInTurn, runInWorker } from '../worker.js';
import { createAnswers } from './answers.js';
import { createBackfill, witnessFiles } from './backfill.js';
import { MAX_FILE_BYTES, TOO_LARGE, openGridFile } from './gridFile.js';
import { openReader } from './reader.js';
import { createRunningDay } from './runningDay.js';
import { createSource } from './source.js';
import { statesBlocks } from './statesBlocks.js';
import { dayNumberOf } from './store.js';

const LOAD_GRID = new URL('./loadGrid.js', import.meta.url);
const SAMPLE = new URL('./sample.js', import.meta.url);

/** Radar's estimate of hail size, by storm day: NOAA's MRMS MESH. */
export function openMesh(surroundings, services) {
  const { dataDir, clock, radarSince = FIRST_RADAR_DAY } = surroundings;
  const reader = openReader(surroundings);
  const answers = createAnswers(reader, surroundings);
  const heldDays = () => reader.ledger().held;

  const load = (grid) =>
    runInTurn(LOAD_GRID, 'loadGrid', { ...grid, dataDir, asked: statesBlocks() });
  const since = later(radarSince, FIRST_RADAR_DAY);
  const source = createSource(surroundings, load, () => witnessFiles(heldDays(), since, clock()));
  const backfill = createBackfill(surroundings, source, heldDays, since);
  const updateRunningDay = createRunningDay(surroundings, source, heldDays, since);
  const isFetching = radarSince !== 'off';
  watchQueue('radar hail days', backfill.backlog);

  function refuseIfSample() {
    if (!services.archive.isSample()) return;
    throw new Error(`${dataDir} is for sample data, and takes no real grids. Use another --data.`);
  }

  function refuseIfReal() {
    if (reader.ledger().sample || heldDays().size === 0) return;
    throw new Error(`${dataDir} holds real grids, and takes no sample data. Use another --data.`);
  }

  return {
    ...answers,
    isFetching,
    backfill: backfill.run,
    updateRunningDay,
    refuseIfReal,
    coverage: () => ({ ...answers.coverage(), loading: backfill.loading() }),

    /** The time, in milliseconds, up to which the newest grid reaches; null with none. */
    newestAt() {
      const { through } = answers.coverage();
      if (!through) return null;
      return heldDays().get(dayNumberOf(through))?.at(-1).to ?? stormDayStart(through) + DAY_MS;
    },

    async importFile(file, { force = false } = {}) {
      refuseIfSample();
      if ((await stat(file)).size > MAX_FILE_BYTES) throw new Error(TOO_LARGE);
      return load({ ...(await openGridFile(await readFile(file), clock())), replace: force });
    },

    /** Fetches all that is lacking, today included. */
    async sync() {
      if (!isFetching || services.archive.isSample()) return;
      await backfill.run();
      await updateRunningDay();
    },

    /** Makes swaths for the sample storms as far as the archive has made them. */
    loadSample() {
      const now = Math.min(clock(), Date.parse(services.archive.coverage().updatedAt));
      const { gaps, through } = answers.coverage();
      const from = [gaps[0]?.from, through].filter(Boolean).sort()[0] ?? FIRST_RADAR_DAY;
      const reports = services.archive
        .reportsBetween({ from: stormDayStart(from), to: now })
        .filter(({ type }) => type === 'hail')
        .map(({ stormDay, lat, lon, sizeIn }) => ({ stormDay, lat, lon, sizeIn }));
      return runInWorker(SAMPLE, 'loadSample', { dataDir, now, from, reports });
    },

    close: reader.close,
  };
}
