// A forecast office corrects a report by sending another, and the feed keeps both. The remark
// starts "Corrects previous hail report from 2 E Sawyer.", or "Corrects time of previous ...".
import { HOUR_MS } from '../../../core/dates.js';

const PREFIX = /corrects (?:[a-z ,/&]{1,40}? of )?previous .+? report from /gi;
const CORRECTION = /^corrects (?:([a-z ,/&]{1,40}?) of )?previous (.+?) report from (.+)/i;
const SAME_STORM_MS = 3 * HOUR_MS;
/** A report cuts its place's name at about this length. */
const PLACE_LETTERS = 22;

/** How far in time a correction can lie from its row, as when the date was wrong. */
export const CORRECTION_REACH_DAYS = 2;
const REACH_MS = CORRECTION_REACH_DAYS * 24 * HOUR_MS;

/** 0 for a first report. A correction of a correction keeps the earlier one's words after its own. */
export const timesCorrected = ({ comment }) =>
  CORRECTION.test(comment) ? comment.match(PREFIX).length : 0;

const reporterOf = ({ reporter }) => (reporter ?? '').toUpperCase();
const placeKeyOf = (text) => text.split('.')[0].slice(0, PLACE_LETTERS);

/** The row that a correction must mean. In doubt there is none: a true report is worth more. */
function meantBy(correction, rowsByPlace) {
  const [, fault = '', typeWords, rest] = CORRECTION.exec(correction.comment.toUpperCase());
  const apart = (row) => Math.abs(row.time - correction.time);
  const sameFacts = (row) => row.id === correction.id;
  const sameMinute = (row) => apart(row) === 0;
  const sameClock = (row) => apart(row) % (12 * HOUR_MS) === 0;
  const sameStorm = (row) => apart(row) <= SAME_STORM_MS;
  const samePoint = (row) => row.lat === correction.lat && row.lon === correction.lon;
  const sameSize = (row) => row.sizeIn === correction.sizeIn && row.windMph === correction.windMph;
  const sameRemark = (row) => row.comment && rest.includes(row.comment.toUpperCase().slice(0, 60));

  const wasMistimed = /TIME|DATE/.test(fault);
  const named = (rowsByPlace.get(placeKeyOf(rest)) ?? []).filter(
    (row) =>
      apart(row) <= REACH_MS &&
      typeWords.startsWith(row.typeText) &&
      rest.startsWith(row.place) &&
      (reporterOf(row) === reporterOf(correction) || sameRemark(row)) &&
      (row.state === correction.state || (row.office && row.office === correction.office)) &&
      timesCorrected(row) === timesCorrected(correction) - 1 &&
      !(wasMistimed && sameMinute(row)) &&
      !(fault.includes('LOCATION') && samePoint(row)),
  );
  // Hail of one size falls on a town two days running, so another storm's row needs more than that.
  const mayBeFarOff = wasMistimed || !named.some(sameStorm);
  const isAlike = (row) =>
    sameMinute(row) || sameRemark(row) || (sameSize(row) && (sameStorm(row) || mayBeFarOff));
  const signs = [sameFacts, sameMinute, sameRemark, sameSize, sameClock, sameStorm];
  const likeliest = signs.reduce(
    (rows, sign) => (rows.some(sign) ? rows.filter(sign) : rows),
    named.filter(isAlike),
  );
  return likeliest.every(({ id }) => id === likeliest[0].id) ? likeliest : [];
}

/** @returns {Map<object, object[]>} for each correction among `rows`, the copies of its row */
export function matchCorrections(rows) {
  const rowsByPlace = new Map();
  for (const row of rows) {
    const key = placeKeyOf(row.place);
    if (!rowsByPlace.has(key)) rowsByPlace.set(key, []);
    rowsByPlace.get(key).push(row);
  }
  return new Map(rows.filter(timesCorrected).map((row) => [row, meantBy(row, rowsByPlace)]));
}
