// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = '\ufeff';

// Where semicolons part the cells, Excel starts a new one at each, quoted or not.
const FORMULA_START = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;
/** Excel would drop its zeros, round it, or make a date or a power of it. */
const LIKE_A_NUMBER = /^(0\d+|\d{12,}|\d+e\d+|\d{1,2}[-/]\d{1,4}|\d{4}[-/]\d{1,2})$/i;

function cellOf(value) {
  if (typeof value !== 'string') return String(value ?? '');
  const line = value.replace(/\s+/g, ' ').trim();
  const safe = LIKE_A_NUMBER.test(line) ? `#${line}` : line.replace(FORMULA_START, "$1'");
  return /[",;]/.test(safe) ? `"${safe.replaceAll('"', '""')}"` : safe;
}

/**
 * A file that Excel opens as it is meant. Text stays text: "02108" is written "#02108", and what
 * could run as a formula gets an apostrophe.
 * @param {{ name: string, rows: (string | number | null)[][] }} table the headings are its first row
 */
export const csvFile = ({ name, rows }) => ({
  fileName: `${name.replace(/[^\w-]+/g, ' ').trim()}.csv`,
  text: BYTE_ORDER_MARK + rows.map((row) => `${row.map(cellOf).join()}\r\n`).join(''),
});
