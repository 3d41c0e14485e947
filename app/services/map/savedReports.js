import * as v from 'valibot';
import { filterOfKey } from '../../../core/map/filter.js';
import { fitForSaving } from '../../../core/map/savedCopy.js';
import {
  COVERAGE,
  VERSION_1_FIELDS,
  areWholeReports,
  fieldsOf,
  packerOf,
  unpackerOf,
} from '../packedReports';
import { defineRecord } from '../records';

// A damaged one is dropped whole, since a map that lacks reports would mislead.
const savedRecord = (name, schema, migrations) =>
  defineRecord({
    name,
    title: 'saved map',
    schema: v.union([v.null(), schema]),
    initial: null,
    migrations,
    givesWay: true,
  });

const STAMP = { key: v.string(), fetchedAt: v.number() };

const reportsRecord = savedRecord(
  'map-reports',
  v.pipe(
    v.object({
      ...STAMP,
      coverage: COVERAGE,
      total: v.number(),
      fields: v.array(v.string()),
      rows: v.array(v.unknown()),
    }),
    v.check(({ fields, rows }) => areWholeReports(fields, rows)),
  ),
  [(saved) => saved && { ...saved, fields: VERSION_1_FIELDS }],
);
const commentsRecord = savedRecord(
  'map-comments',
  v.object({ ...STAMP, comments: v.array(v.string()) }),
);

/** Keeps an answer of `/reports` under its filter's `key`, in place of the last one. */
export async function saveReports(key, { reports, coverage }, fetchedAt) {
  const fields = fieldsOf(reports);
  const { rows, comments } = fitForSaving(reports, packerOf(fields));
  // The old comments go first, so that old and new together never pass the limit.
  await commentsRecord.remove();
  await reportsRecord.update(() => ({
    key,
    fetchedAt,
    coverage,
    total: reports.length,
    fields,
    rows,
  }));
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
  const unpack = unpackerOf(saved.fields);
  // A comment that was not kept is null, which a card tells from a report that had none.
  const reports = rows.map((row, at) => ({ ...unpack(row), comment: comments[at] ?? null }));
  const lacksComments = comments.length < rows.length;
  return { reports, coverage, fetchedAt, total, lacksComments, savedFor: filterOfKey(key) };
}
