// What a header says of its columns. The reader of searches is given each heading as a label, and
// decides what it means; these are only the columns that a spreadsheet splits or spoils.
import { addDays } from '../../core/dates.js';
import { mayHoldHouse } from '../../core/lists/pastedText.js';

const MOST_HEADING_WORDS = 4;

/** The first that fits is the column's kind. */
const KINDS = Object.entries({
  other: /\b(e ?-?mail|unknown|missing|tbd|pending)\b|^no /i,
  houseNumber: /\b(house|street|st|addr|address) ?(number|num|nbr|no\b|#)/i,
  zip: /\b(zip|post(al)? ?code)/i,
  street: /\b(address(es)?|addr|street|location)\b|^(property|site|job ?site)$/i,
  point: /^(lat|latitude|lon|long|lng|longitude)$/i,
  town: /\b(city|town|state)$|^(st|city.*)$/i,
  date: /\b(date|dol)\b/i,
});

const inWords = (heading) =>
  heading
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .replace(/[_:*\s]+/g, ' ')
    .trim();

/** @returns {{ heading: string, kind?: string }[] | undefined} undefined unless they are a header */
export function columnsOf(cells) {
  if (cells.some((cell) => mayHoldHouse(cell) || /^[\d\W]{3,}$/.test(cell))) return undefined;
  const columns = cells.map(inWords).map((heading) => ({
    heading,
    kind: KINDS.find(
      ([, pattern]) => heading.split(' ').length <= MOST_HEADING_WORDS && pattern.test(heading),
    )?.[0],
  }));
  return columns.some(({ kind }) => kind === 'street' || kind === 'point') ? columns : undefined;
}

/** Among rows, "Maple Street" is no header: only the same one again is, or one that names more. */
export const isSurelyHeader = (header, columns) =>
  header.filter(({ kind }) => kind).length > 1 ||
  header.every(({ heading }, at) => heading === columns[at]?.heading);

function zipAsTyped(cell) {
  const [, digits, extension = ''] =
    /^(\d{3,9})(?:\.0+|(-\d{4}))?$/.exec(cell.replace(/(?<=\d)[, ](?=\d{3}\b)/, '')) ?? [];
  return digits ? digits.padStart(digits.length > 5 ? 9 : 5, '0') + extension : cell;
}

const SPREADSHEET_DAY_ZERO = '1899-12-30';

/** Days from 2009 to 2064, in a column that has lost its format. */
const dateAsTyped = (cell) =>
  /^[45]\d{4}(\.\d+)?$/.test(cell) ? addDays(SPREADSHEET_DAY_ZERO, Math.floor(cell)) : cell;

const MENDS = { zip: zipAsTyped, date: dateAsTyped };

/** @returns {{ text: string, isNeeded: boolean }[]} the filled cells of a row, each under its heading */
export function labelled(cells, columns) {
  const fields = columns.map((column, at) => ({ ...column, value: cells[at] ?? '' }));
  const number = fields.find(({ kind }) => kind === 'houseNumber');
  const street = fields.find(({ kind }) => kind === 'street');
  if (number && street && !street.value.startsWith(`${number.value} `)) {
    street.value = `${number.value} ${street.value}`.trim();
  }
  return fields
    .filter((field) => field.value && field !== number)
    .map(({ heading, kind, value }) => ({
      text: `${heading && `${heading}: `}${MENDS[kind]?.(value) ?? value}`,
      isNeeded: Boolean(kind),
    }));
}
