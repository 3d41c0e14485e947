// What a header says of its columns. The reader of searches is given each heading as a label, and
// decides what it means; these are only the columns that a spreadsheet splits or spoils.
import { addDays } from '../../core/dates.js';
import { mayHoldHouse } from '../../core/lists/pastedText.js';
import { splitCells } from '../places/query/cells.js';
import { claimOf } from '../places/query/claim.js';

const MOST_HEADING_WORDS = 4;

/** The first that fits is the column's kind. */
const KINDS = Object.entries({
  other: /\b(e ?-?mail|unknown|missing|tbd|pending)\b|^no /i,
  houseNumber: /\b(house|street|st|addr|address) ?(number|num|nbr|no\b|#)/i,
  zip: /\b(zip|post(al)? ?code)/i,
  unit: /^(unit|apt|apartment|suite)\b(?! (type|price|cost|count))|^(street|addr(ess)?)( line)? 2$/i,
  street: /\b(address(es)?|addr|street|location)\b|^(property|site|job ?site)$/i,
  point: /^(lat|latitude|lon|long|lng|longitude)$/i,
  town: /\b(city|town)$|^city/i,
  state: /\bstate$|^st$/i,
  date: /\b(date|dol)\b/i,
});

const inWords = (heading) =>
  heading
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/[_:*\s]+/g, ' ')
    .trim();

/** Which of a claim's details a column is for. A bare "Loss" or "Hail" may hold anything. */
function detailUnder({ heading, kind }) {
  const [detail, example] = kind === 'date' ? ['lossDate', '5/21/2024'] : ['claimNumber', 'A-17'];
  return claimOf(splitCells(`${heading}: ${example}`), { houses: [] })[detail] && detail;
}

/** @returns {{ heading, kind?, detail? }[] | undefined} undefined unless they are a header */
export function columnsOf(cells) {
  if (cells.some((cell) => mayHoldHouse(cell) || /^[\d\W]{3,}$/.test(cell))) return undefined;
  const columns = cells.map(inWords).map((heading) => ({
    heading,
    kind: KINDS.find(
      ([, pattern]) => heading.split(' ').length <= MOST_HEADING_WORDS && pattern.test(heading),
    )?.[0],
  }));
  if (!columns.some(({ kind }) => kind === 'street' || kind === 'point')) return undefined;
  const isMail = ({ heading }) => /\b(mail(ing)?|bill(ing)?)\b/i.test(heading);
  const hasProperty = columns.some((column) => column.kind === 'street' && !isMail(column));
  return columns.map((column) => ({
    ...column,
    ...(hasProperty && isMail(column) && { kind: 'mail' }),
    detail: detailUnder(column),
  }));
}

/** Among rows, "Maple Street" is no header: only the same one again is, or one that names more. */
export const isSurelyHeader = (header, columns) =>
  header.filter(({ kind }) => kind).length > 1 ||
  header.every(({ heading }, at) => heading === columns[at]?.heading);

export function zipAsTyped(cell) {
  const [, digits, extension = ''] =
    /^(\d{3,9})(?:\.0+|(-\d{4}))?$/.exec(cell.replace(/(?<=\d)[, ](?=\d{3}\b)/, '')) ?? [];
  return digits ? digits.padStart(digits.length > 5 ? 9 : 5, '0') + extension : cell;
}

const SPREADSHEET_DAY_ZERO = '1899-12-30';

/** Days from 2009 to 2064, in a column that has lost its format. */
export const DAY_NUMBER = /^[45]\d{4}(\.\d+)?$/;

const dateAsTyped = (cell) =>
  DAY_NUMBER.test(cell) ? addDays(SPREADSHEET_DAY_ZERO, Math.floor(cell)) : cell;

const MENDS = { zip: zipAsTyped, date: dateAsTyped, mail: () => '' };

/** A row's cells as a person would have typed them, less the address that only gets the mail. */
export function mended(cells, columns) {
  const values = columns.map(({ kind }, at) => (MENDS[kind] ?? String)(cells[at] ?? ''));
  const [number, street] = ['houseNumber', 'street'].map((sought) =>
    columns.findIndex(({ kind }) => kind === sought),
  );
  if (number < 0 || street < 0) return values;
  const isWhole = values[street].startsWith(`${values[number]} `);
  const line = isWhole ? values[street] : `${values[number]} ${values[street]}`.trim();
  return values.with(street, line).with(number, '');
}
