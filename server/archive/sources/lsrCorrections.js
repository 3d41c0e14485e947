import { HOUR_MS } from '../../../core/dates.js';

const CORRECTION = /^corrects previous (.+?) report from (.+)/i;
const REACH_MS = 3 * HOUR_MS;

const isCorrection = (report) => CORRECTION.test(report.comment);
const typeNamed = (words) =>
  [
    ['hail', /^hail$/i],
    ['wind', /^tstm wnd/i],
    ['tornado', /^tornado$/i],
  ].find(([, name]) => name.test(words))?.[0];

/** Of rows with the same facts, a correction has the last word, and else the fullest remark. */
function withoutRepeats(rows) {
  const rank = (row) => row.comment.length + (isCorrection(row) ? 1e6 : 0);
  const byId = new Map();
  for (const row of rows) {
    if (!byId.has(row.id) || rank(row) > rank(byId.get(row.id))) byId.set(row.id, row);
  }
  return [...byId.values()];
}

/** The one row that a correction must mean. In doubt there is none: a true report is worth more. */
function correctedBy(correction, nearby) {
  const [, typeWords, rest] = CORRECTION.exec(correction.comment);
  const named = nearby.filter(
    (row) =>
      !isCorrection(row) &&
      row.type === typeNamed(typeWords) &&
      row.state === correction.state &&
      row.reporter === correction.reporter &&
      `${rest.toUpperCase()}.`.startsWith(`${row.place}.`),
  );
  // A row with the correction's own facts is the one meant, and only its remark has changed.
  if (named.some(({ id }) => id === correction.id)) return undefined;
  const sameMinute = named.filter(({ time }) => time === correction.time);
  const ids = new Set((sameMinute.length ? sameMinute : named).map(({ id }) => id));
  return ids.size === 1 ? [...ids][0] : undefined;
}

/**
 * A forecast office corrects a report by sending another, whose remark starts "Corrects previous
 * hail report from 2 E Sawyer.", and the feed keeps both. This leaves the corrected one out.
 */
export function withoutCorrected(rows) {
  const byPeriod = new Map();
  const periodOf = ({ time }) => Math.floor(time / REACH_MS);
  for (const row of rows) {
    if (!byPeriod.has(periodOf(row))) byPeriod.set(periodOf(row), []);
    byPeriod.get(periodOf(row)).push(row);
  }
  const near = (report) =>
    [-1, 0, 1]
      .flatMap((step) => byPeriod.get(periodOf(report) + step) ?? [])
      .filter(({ time }) => Math.abs(time - report.time) <= REACH_MS);

  const distinct = withoutRepeats(rows);
  const meant = new Set(distinct.filter(isCorrection).map((each) => correctedBy(each, near(each))));
  const isWithdrawn = (row) => meant.has(row.id) && !isCorrection(row);
  return {
    reports: distinct.filter((row) => !isWithdrawn(row)),
    withdrawnIds: distinct.filter(isWithdrawn).map(({ id }) => id),
  };
}
