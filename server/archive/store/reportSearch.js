import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS } from '../../../core/dates.js';
import { withCommas } from '../../../core/units.js';
import { Refusal, explain, isStorageFault } from '../../errors.js';
import { coverageOf } from '../coverage.js';
import { recordReader } from './historyReaders.js';
import { openArchiveDatabase, readLedger } from './schema.js';

const MAX_REPORTS = 50_000;
const REPORTS_A_COUNT = 10_000;
const REPORTS_A_CHUNK = 500;
const MAX_REPLY_MS = 2 * MINUTE_MS;

const OPENING = '{"reports":[';
const MATCHING = `
  FROM reports WHERE storm_day BETWEEN :from AND :to AND served
    AND (:states IS NULL OR instr(:states, state))
    AND (:types IS NULL OR instr(:types, type))
    AND (:minSize = 0 OR type != 'hail' OR size_in >= :minSize)`;

/** The filter cut into runs of storm days, newest first, each quick to search. */
function slicesOf(db, { from = '0000', to = '9999', states, types, minSize = 0 }) {
  const days = db.prepare(`
    SELECT storm_day, report_count FROM storm_days
    WHERE storm_day BETWEEN ? AND ? ORDER BY storm_day DESC`);
  const shared = { states: states?.join() ?? null, types: types?.join() ?? null, minSize };
  const slices = [];
  let reports = Infinity;
  for (const [day, count] of days.raw().all(from, to)) {
    if (reports > REPORTS_A_COUNT) {
      slices.push({ ...shared, to: day });
      reports = 0;
    }
    slices.at(-1).from = day;
    reports += count;
  }
  return slices;
}

async function refuseIfTooMany(db, slices) {
  const countIn = db.prepare(`SELECT count(*) ${MATCHING}`).pluck();
  let count = 0;
  for (const slice of slices) {
    count += countIn.get(slice);
    await nextTurn();
  }
  if (count <= MAX_REPORTS) return;
  const [matched, most] = [count, MAX_REPORTS].map(withCommas);
  const message = `${matched} reports match, and the most for one request is ${most}. Choose fewer states, days or types.`;
  throw new Refusal(422, message, { count });
}

async function* replyChunks(db, slices, coverage) {
  const rowIdsIn = db.prepare(`SELECT row_id ${MATCHING} ORDER BY storm_day DESC, time DESC`);
  const recordsOf = recordReader(db);
  let lead = OPENING;
  for (const slice of slices) {
    const rowIds = rowIdsIn.pluck().all(slice);
    for (let at = 0; at < rowIds.length; at += REPORTS_A_CHUNK) {
      yield lead + recordsOf(rowIds.slice(at, at + REPORTS_A_CHUNK)).join();
      lead = ',';
      await nextTurn();
    }
    await nextTurn();
  }
  yield `${lead === OPENING ? lead : ''}],"coverage":${JSON.stringify(coverage)}}`;
}

async function replyStream(db, filter, now, loading) {
  db.exec('BEGIN');
  const coverage = { ...coverageOf(readLedger(db), now), loading };
  const slices = slicesOf(db, filter);
  await refuseIfTooMany(db, slices);
  const chunks = replyChunks(db, slices, coverage);
  // Read before the status is sent, so that a damaged database gives a 503 and not a broken reply.
  const first = await chunks.next();
  const reply = Readable.from(chunks, { objectMode: false });
  reply.unshift(first.value);
  const deadline = setTimeout(() => reply.destroy(), MAX_REPLY_MS).unref();
  return reply.once('close', () => clearTimeout(deadline));
}

/**
 * A search gives `{ reports, coverage }` as a stream of JSON, newest report first. It is made a
 * little at a time, between other requests, on a connection that keeps one view of the archive.
 * @returns {(filter: { from?: string, to?: string, states?: string[], types?: string[],
 *   minSize?: number }) => Promise<Readable>}
 */
export function createReportSearch({ dataDir, clock, log, loading, noteFailure }) {
  return async (filter) => {
    const db = openArchiveDatabase(dataDir, { cacheMb: 0.5 });
    try {
      const reply = await replyStream(db, filter, clock(), loading());
      reply.on('error', (error) => isStorageFault(error) && log.warn(explain(error)));
      return reply.on('error', noteFailure).once('close', () => db.close());
    } catch (error) {
      db.close();
      noteFailure(error);
      throw Object.assign(error, { file: db.name });
    }
  };
}
