import { HOUR_MS } from '../../../core/dates.js';

const PREFIX = /corrects previous .+? report from /gi;
const CORRECTION = /^corrects previous (.+?) report from (.+)/i;
const REACH_MS = 3 * HOUR_MS;

/** 0 for a first report. A correction of a correction keeps the earlier one's words after its own. */
export const timesCorrected = ({ comment }) =>
  CORRECTION.test(comment) ? comment.match(PREFIX).length : 0;

/** The rows that a correction must mean. In doubt there are none: a true report is worth more. */
function meantBy(correction, nearby) {
  const [, typeWords, rest] = CORRECTION.exec(correction.comment.toUpperCase());
  const sameRemark = (row) => row.comment && rest.includes(row.comment.toUpperCase().slice(0, 60));
  const named = nearby.filter(
    (row) =>
      typeWords.startsWith(row.typeText) &&
      `${rest}.`.startsWith(`${row.place}.`) &&
      (row.reporter === correction.reporter || sameRemark(row)) &&
      row.state === correction.state &&
      timesCorrected(row) === timesCorrected(correction) - 1,
  );
  const sameMinute = (row) => row.time === correction.time;
  const sameSize = (row) => row.sizeIn === correction.sizeIn && row.windMph === correction.windMph;
  const sameFacts = (row) => row.id === correction.id;
  const [likeliest = []] = [sameFacts, sameMinute, sameRemark, sameSize]
    .map((sign) => named.filter(sign))
    .filter((rows) => rows.length);
  return likeliest.every(({ id }) => id === likeliest[0].id) ? likeliest : [];
}

/**
 * A forecast office corrects a report by sending another, whose remark starts "Corrects previous
 * hail report from 2 E Sawyer.", and the feed keeps both.
 * @returns {Set<object>} those of `rows` that another has corrected
 */
export function correctedRows(rows) {
  const byPeriod = new Map();
  const periodOf = ({ time }) => Math.floor(time / REACH_MS);
  for (const row of rows) {
    if (!byPeriod.has(periodOf(row))) byPeriod.set(periodOf(row), []);
    byPeriod.get(periodOf(row)).push(row);
  }
  const near = (correction) =>
    [-1, 0, 1]
      .flatMap((step) => byPeriod.get(periodOf(correction) + step) ?? [])
      .filter(({ time }) => Math.abs(time - correction.time) <= REACH_MS);
  return new Set(rows.filter(timesCorrected).flatMap((each) => meantBy(each, near(each))));
}
