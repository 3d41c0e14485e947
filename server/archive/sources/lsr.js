import { hash } from 'node:crypto';
import { WIND_BASES, numberIn, stateIn, utcTime } from './cells.js';
import { countyName } from './countyNames.js';
import { matchCorrections, timesCorrected } from './lsrCorrections.js';
import { eachLsrRow } from './lsrRows.js';
import { flawOf, skippedRows } from './skippedRows.js';

const MAX_REPORTS = 500_000;
const GUSTS = ['TSTM WND GST', 'TSTM WIND GST', 'TSTM WIND', 'DOWNBURST'];
const DAMAGE = ['TSTM WND DMG', 'TSTM WIND DMG', 'TREES DOWN'];
const TYPES = new Map([
  ['HAIL', 'hail'],
  ...[...GUSTS, ...DAMAGE].map((text) => [text, 'wind']),
  ['TORNADO', 'tornado'],
  ['LANDSPOUT', 'tornado'],
]);
const AREA_CODE = /^[A-Z]{2}([CZ])\d{3}$/i;

function timeOf(valid, spelled) {
  const digits = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(?:\.0+)?$/.exec(valid);
  if (digits) return utcTime(...digits.slice(1).map(Number));
  // A spreadsheet rounds VALID to 2.02605E+11 and respells VALID2, which that month then settles.
  const parts = /^(\d+)[-/.](\d+)[-/.](\d+)[ T](\d+):(\d\d)(?::00)?$/.exec(spelled);
  if (!parts) return NaN;
  const [a, b, c, hour, minute] = parts.slice(1).map(Number);
  const yearMonth = Math.floor(numberIn(valid) / 1e6);
  const fitting = [
    [a, b, c],
    [c, a, b],
    [c, b, a],
  ].find(([y, m]) => y * 100 + m === yearMonth);
  return fitting ? utcTime(...fitting, hour, minute) : NaN;
}

/** The service writes each comma as "_". Those in links and account names were always there. */
const withCommas = (remark) =>
  remark.replace(/\S+/g, (word) =>
    /@|:\/\//.test(word) ? word.replace(/_$/, ',') : word.replaceAll('_', ','),
  );

/** COUNTY can hold the code of a county, or of a zone such as a stretch of sea. */
function countyIn(cell) {
  const [, area] = AREA_CODE.exec(cell('COUNTY')) ?? [];
  if (!area) return cell('COUNTY');
  return area.toUpperCase() === 'C' && cell('UGCNAME') !== 'None' ? cell('UGCNAME') : '';
}

function rowOf(cell) {
  const typeText = cell('TYPETEXT').toUpperCase();
  const type = TYPES.get(typeText);
  const magnitude = numberIn(cell('MAG'));
  const facts = {
    type,
    time: timeOf(cell('VALID'), cell('VALID2')),
    lat: numberIn(cell('LAT')),
    lon: numberIn(cell('LON')),
    sizeIn: type === 'hail' && magnitude > 0 ? magnitude : null,
    windMph: type === 'wind' && magnitude > 0 ? Math.round(magnitude) : null,
  };
  return {
    ...facts,
    // The rows have no id, so one is made of what was seen, when and where.
    id: `lsr-${hash('sha1', Object.values(facts).join()).slice(0, 16)}`,
    state: stateIn(cell('STATE')),
    county: countyIn(cell),
    comment: withCommas(cell('REMARK')),
    windBasis: facts.windMph && WIND_BASES[cell('QUALIFIER').toUpperCase()],
    typeText,
    office: cell('WFO').toUpperCase(),
    place: cell('CITY').toUpperCase(),
    reporter: cell('SOURCE') || null,
  };
}

/** Of rows with the same facts, the one with the fullest remark. */
function withoutRepeats(rows) {
  const fullestLast = rows.toSorted((a, b) => a.comment.length - b.comment.length);
  return new Map(fullestLast.map((row) => [row.id, row]));
}

/**
 * Reads Local Storm Reports as the Iowa Environmental Mesonet writes them. Impossible rows are
 * still among `rows`, since a correction may mean one, and so are corrections into other types.
 * @returns {Promise<{ rows: object[], skipped: ReturnType<typeof skippedRows> }>}
 */
export async function readLsr(file) {
  const rows = [];
  const skipped = skippedRows();
  await eachLsrRow(file, skipped, (cell, line) => {
    const row = rowOf(cell);
    if (!row.type && !timesCorrected(row)) return skipped.add('of other event types');
    if (Number.isNaN(row.time)) {
      return skipped.addUnreadable(line, `VALID "${cell('VALID')}" is not like 202405032130`);
    }
    skipped.checkNumbers(line, row, ['LAT', 'LON', 'MAG'].map(cell));
    if (rows.push(row) > MAX_REPORTS) throw new Error('it holds over 500,000 reports: split it');
  });
  skipped.refuseIfMisread(rows.length);
  return { rows, skipped };
}

/**
 * The reports that stand among the rows read, once they and `heldRows` have corrected one another.
 * @returns {{ reports: object[], withdrawnIds: string[] }} a report's `firstId` is the id that it
 *   had before any correction
 */
export function standingReports({ rows, skipped }, heldRows, now) {
  const all = [...rows, ...heldRows];
  const meant = matchCorrections(all);
  const corrected = new Set([...meant.values()].flat());
  const firstIdOf = (row) => (meant.get(row)?.length ? firstIdOf(meant.get(row)[0]) : row.id);
  const sound = [];
  for (const row of rows) {
    const flaw = row.type ? flawOf(row, now) : 'of other event types';
    const reason = corrected.has(row) ? 'replaced by a correction' : flaw;
    if (reason) skipped.add(reason);
    else sound.push(row);
  }
  const byId = withoutRepeats(sound);
  skipped.add('repeated', sound.length - byId.size);
  // A correction of the remark alone has the id of its row.
  const standingIds = new Set(all.filter((row) => !corrected.has(row)).map(({ id }) => id));
  return {
    reports: [...byId.values()].map((row) => ({
      ...row,
      firstId: firstIdOf(row),
      county: countyName(row.county, row.state),
      source: 'LSR',
      preliminary: true,
      recordNumber: null,
    })),
    withdrawnIds: [...corrected].map(({ id }) => id).filter((id) => !standingIds.has(id)),
  };
}
