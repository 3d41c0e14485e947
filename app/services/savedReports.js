import * as v from 'valibot';
import { filterOfKey } from '../../core/map/filter.js';
import { fitForSaving } from '../../core/map/savedCopy.js';
import { COVERAGE, reportPacking } from './packedReports';
import { defineRecord } from './records';

const { schema: ROW, pack, unpack } = reportPacking();

// A damaged one is dropped whole, since a map that lacks reports would mislead.
const savedRecord = (name, fields) =>
  defineRecord({
    name,
    title: 'saved map',
    schema: v.union([v.null(), v.object({ key: v.string(), fetchedAt: v.number(), ...fields })]),
    initial: null,
  });

const reportsRecord = savedRecord('map-reports', {
  coverage: COVERAGE,
  total: v.number(),
  rows: v.array(ROW),
});
const commentsRecord = savedRecord('map-comments', { comments: v.array(v.string()) });

/** Keeps an answer of `/reports` under its filter's `key`, in place of the last one. */
export async function saveReports(key, { reports, coverage }, fetchedAt) {
  const { rows, comments } = fitForSaving(reports, pack);
  // The old comments go first, so that old and new together never pass the limit.
  await commentsRecord.remove();
  await reportsRecord.update(() => ({ key, fetchedAt, coverage, total: reports.length, rows }));
  await commentsRecord.update(() => ({ key, fetchedAt, comments }));
}

/**
 * The saved answer, if it is from this kind of server. `savedFor` is the Filter that it answered.
 * @returns {Promise<{ reports, coverage, fetchedAt, total, lacksComments, savedFor } | null>}
 */
export async function loadSavedReports(isSample) {
  const [saved, extra] = await Promise.all([reportsRecord.load(), commentsRecord.load()]);
  if (saved?.coverage.sample !== isSample) return null;
  const { key, rows, coverage, fetchedAt, total } = saved;
  const comments = extra?.key === key && extra.fetchedAt === fetchedAt ? extra.comments : [];
  // A comment that was not kept is null, which a card tells from a report that had none.
  const reports = rows.map((row, at) => ({ ...unpack(row), comment: comments[at] ?? null }));
  const lacksComments = comments.length < rows.length;
  return { reports, coverage, fetchedAt, total, lacksComments, savedFor: filterOfKey(key) };
}
