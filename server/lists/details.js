// A row's date of loss and claim number.
import { splitCells } from '../places/query/cells.js';
import { claimOf } from '../places/query/claim.js';
import { DAY_NUMBER } from './headings.js';

/** Not "TBD", a sum or a date, nor 1.23457E+11, whose last digits a spreadsheet has dropped. */
const CLAIM_NUMBER = /^(?!\d\d?\/\d)(?=.*\d)[\w #./-]{1,40}$/;

/** Where columns are headed for a `detail`, a note beside them has no say, even if they are empty. */
function sourceOf({ cells, columns, query }, detail) {
  const own = columns.flatMap((column, at) => (column.detail === detail ? cells[at] : []));
  return own.length > 0 ? { own: own.filter(Boolean) } : { query };
}

function claimNumberOf(row, houses) {
  const { own, query } = sourceOf(row, 'claimNumber');
  if (own) return own.find((cell) => CLAIM_NUMBER.test(cell))?.replace(/^# ?/, '');
  return claimOf(splitCells(query), { houses }).claimNumber;
}

function dateOf(row, address, zoneOf) {
  const { own, query } = sourceOf(row, 'lossDate');
  const text = splitCells(query ?? own.map((cell) => `Date of loss: ${cell}`).join('\n'));
  const zone = text.facts.length > 0 ? zoneOf?.() : undefined;
  const { lossDate } = claimOf(text, { isRow: true, zone, houses: [] });
  if (lossDate) return { lossDate };
  // With no heading, a day's number may as well be a sum or a job's, so it is named and not guessed.
  const mayBeDay = (cell) => DAY_NUMBER.test(cell) && !address.includes(cell);
  const [unreadDate] = own ?? (row.columns.length > 0 ? [] : row.cells.filter(mayBeDay));
  return unreadDate && { unreadDate };
}

/**
 * @param {string} [address] as it was read
 * @param {() => string | undefined} [zoneOf] its time zone
 * @returns {{ lossDate?: string, unreadDate?: string, claimNumber?: string }}
 */
export function detailsOf(row, address = '', zoneOf) {
  const claimNumber = claimNumberOf(row, address.split(' ', 1));
  return { ...dateOf(row, address, zoneOf), ...(claimNumber && { claimNumber }) };
}
