import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS } from '../../../core/dates.js';
import { Refusal } from '../../errors.js';
import { coverageOf } from '../coverage.js';
import { recordReader } from './reader.js';
import { openArchiveDatabase, readLedger } from './schema.js';

export const MAX_REPORTS = 50_000;
const REPORTS_A_COUNT = 10_000;
const REPORTS_A_CHUNK = 500;
const CACHE_KB = 512;
const MAX_REPLY_MS = 5 * MINUTE_MS;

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
  const [matched, most] = [count, MAX_REPORTS].map((number) => number.toLocaleString('en-US'));
  const message = `${matched} reports match, and the most for one request is ${most}. Choose fewer states, days or types.`;
  throw new Refusal(422, message, { count });
}

async function* replyChunks(db, slices, coverage) {
  const rowIdsIn = db.prepare(`SELECT row_id ${MATCHING} ORDER BY storm_day DESC, time DESC`);
  const recordsOf = recordReader(db);
  let separator = '';
  yield '{"reports":[';
  for (const slice of slices) {
    const rowIds = rowIdsIn.pluck().all(slice);
    for (let at = 0; at < rowIds.length; at += REPORTS_A_CHUNK) {
      yield separator + recordsOf(rowIds.slice(at, at + REPORTS_A_CHUNK)).join();
      separator = ',';
      await nextTurn();
    }
    await nextTurn();
  }
  yield `],"coverage":${JSON.stringify(coverage)}}`;
}

/**
 * `{ reports, coverage }` as a stream of JSON, newest report first. It is made a little at a time,
 * between other requests, on a connection of its own that keeps one view of the archive.
 * @param {{ from?: string, to?: string, states?: string[], types?: string[], minSize?: number }} filter
 */
export async function searchReports(dataDir, filter, now) {
  const db = openArchiveDatabase(dataDir);
  try {
    db.pragma(`cache_size = -${CACHE_KB}`);
    db.exec('BEGIN');
    const coverage = coverageOf(readLedger(db), now);
    const slices = slicesOf(db, filter);
    await refuseIfTooMany(db, slices);
    const reply = Readable.from(replyChunks(db, slices, coverage), { objectMode: false });
    const deadline = setTimeout(() => reply.destroy(), MAX_REPLY_MS).unref();
    return reply.once('close', () => {
      clearTimeout(deadline);
      db.close();
    });
  } catch (error) {
    db.close();
    throw error;
  }
}
