// A pasted list as one text to search for each row.
import { MAX_LIST_ROWS, TOO_MANY_ROWS } from '../../core/lists/limits.js';
import { isLikeAddress, linesOf, mayHoldHouse } from '../../core/lists/pastedText.js';
import { MAX_QUERY_LENGTH } from '../../core/search/searchText.js';
import { Refusal } from '../errors.js';
import { isEmpty, recordsOf } from './cells.js';
import { columnsOf, isSurelyHeader, mended } from './headings.js';

const MOST_LINES = MAX_LIST_ROWS * 6;
const MOST_COLUMNS = 250;

/** After a state whose ZIPs begin with a zero. */
const SHORT_ZIP = /(?<=\b(?:CT|MA|ME|NH|NJ|RI|VT)[\s,]{1,3})\d{4}(?=(-\d{4})?([\t,]|$))/;
const TOWN_LINE = /^[a-z][a-z .'-]{1,40}(,? [a-z]{2}\.?,? \d{5}(-\d{4})?|, [a-z]{2})$/i;
const DAY_FIRST =
  /(?<![\w/.-])(1[3-9]|2\d|3[01])([/.-])(0?[1-9]|1[0-2])\2(20\d\d|(?<=\/)\d\d)(?![\w/-])/;

/** A row that is too long to read loses its longest notes. */
function fitted(parts, separator) {
  let room = MAX_QUERY_LENGTH;
  const byWorth = parts.toSorted(
    (a, b) => b.isNeeded - a.isNeeded || a.text.length - b.text.length,
  );
  const kept = new Set(byWorth.filter(({ text }) => (room -= text.length + separator.length) >= 0));
  return parts
    .filter((part) => kept.has(part))
    .map(({ text }) => text)
    .join(separator);
}

function headedRow(typed, columns) {
  const cells = mended(typed, columns);
  const parts = columns.flatMap(({ heading, kind }, at) =>
    cells[at] ? { text: `${heading && `${heading}: `}${cells[at]}`, isNeeded: Boolean(kind) } : [],
  );
  const hasPoints = columns.some(({ kind }) => kind === 'point');
  return { cells, columns, table: !hasPoints && columns, query: fitted(parts, '\n') };
}

function bareRow({ cells, delimiter }) {
  const parts = cells.filter(Boolean).map((text) => ({ text, isNeeded: false }));
  const query = fitted(parts, delimiter === ',' ? ', ' : '\t').replace(SHORT_ZIP, '0$&');
  return { cells, columns: [], table: cells.length > 1 && cells.length, query };
}

function rowsIn(records) {
  const rows = [];
  let columns = [];
  let hasBegun = false;
  for (const record of records) {
    const { line, lastLine, cells } = record;
    const header = columnsOf(cells);
    if (header && ((!hasBegun && columns.length === 0) || isSurelyHeader(header, columns))) {
      if (!hasBegun) for (const row of rows) row.isAboveHeader = true;
      // A lone heading may as well be a title, and says nothing of the cells.
      columns = cells.filter(Boolean).length > 1 ? header : [];
      continue;
    }
    hasBegun ||= isLikeAddress(cells.join(' '));
    // With more cells than headings, there is no telling which is under which.
    const isHeaded = cells.findLastIndex(Boolean) < columns.length;
    const row = isHeaded ? headedRow(cells, columns) : bareRow(record);
    const { query } = row;
    const above = rows.at(-1);
    const endsEnvelope =
      TOWN_LINE.test(query) && above?.lastLine === line - 1 && mayHoldHouse(above.query);
    if (endsEnvelope)
      Object.assign(above, { lastLine, table: false, query: `${above.query}\n${query}` });
    else rows.push({ ...row, line, lastLine, isAboveHeader: false });
  }
  return rows;
}

/** One such date means that 11/08 may be August too. */
function refuseDayFirst(lines) {
  const at = lines.findIndex((line) => DAY_FIRST.test(line));
  if (at < 0) return;
  const [date] = DAY_FIRST.exec(lines[at]);
  throw new Refusal(
    422,
    `Line ${at + 1} of the text has ${date}. Write every date with the month first.`,
  );
}

/**
 * @typedef {object} Row
 * @property {number} line with `lastLine`, counted from 1
 * @property {string} query the whole row, each cell under its heading
 * @property {string[]} cells under the `columns` of its header, if it has one
 * @property {unknown} table the same for rows whose cells line up, and false for a row apart
 * @property {boolean} isAboveHeader
 *
 * @returns {Row[]}
 */
export function rowsOf(text) {
  const lines = linesOf(text);
  if (lines.filter((line) => !isEmpty(line)).length > MOST_LINES)
    throw new Refusal(422, TOO_MANY_ROWS);
  const records = recordsOf(lines);
  const wide = records.find(({ cells }) => cells.length > MOST_COLUMNS);
  if (wide)
    throw new Refusal(
      422,
      `Line ${wide.line} of the text has over ${MOST_COLUMNS} columns. Paste fewer.`,
    );
  const rows = rowsIn(records);
  // A title or a greeting does not count.
  const first = rows.findIndex((row) => !row.isAboveHeader && mayHoldHouse(row.query));
  if (rows.length - Math.max(first, 0) > MAX_LIST_ROWS) throw new Refusal(422, TOO_MANY_ROWS);
  refuseDayFirst(lines);
  return rows;
}
