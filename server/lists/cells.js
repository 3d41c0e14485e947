// A pasted text as records of cells.
import Papa from 'papaparse';
import { mayHoldHouse } from '../../core/lists/pastedText.js';

/** Commas come last, since addresses and names have them whatever parts the cells. */
const DELIMITERS = ['\t', '|', ';'];
const MOST_LINES_A_RECORD = 20;

function delimiterOf(lines) {
  const numbered = lines.filter((line) => /\d/.test(line));
  const isUsual = (sign) =>
    numbered.filter((line) => line.includes(sign)).length * 2 >= Math.max(1, numbered.length);
  return DELIMITERS.find(isUsual) ?? ',';
}

function parse(text, delimiter) {
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +"`, 'g');
  const { data, errors } = Papa.parse(
    text.replace(spaceBeforeQuote, '$1"').replace(/(?<=") +$/, ''),
    {
      delimiter,
      newline: '\n',
    },
  );
  return { cells: data[0] ?? [], fault: data.length > 1 ? 'TwoRecords' : errors[0]?.code };
}

/** A quoted cell may run over several lines, but a stray quote never swallows another house. */
function recordAt(lines, first, delimiter) {
  const taken = [];
  for (const line of lines.slice(first, first + MOST_LINES_A_RECORD)) {
    taken.push(line);
    if (taken.length > 1 && taken.filter(mayHoldHouse).length > 1) break;
    const { cells, fault } = parse(taken.join('\n'), delimiter);
    if (!fault) return { cells, height: taken.length };
    if (fault !== 'MissingQuotes') break;
  }
  return { cells: lines[first].split(delimiter), height: 1 };
}

/** Less the marks by which a spreadsheet keeps a number as text. */
const tidy = (cell) =>
  cell
    .trim()
    .replace(/^="(.*)"$|^'(?=\d)/, '$1')
    .split('\n')
    .join(', ');

/**
 * Leaves out those with no letter or digit.
 * @returns {{ line: number, lastLine: number, cells: string[] }[]} lines count from 1
 */
export function recordsOf(lines) {
  const delimiter = delimiterOf(lines);
  const records = [];
  for (let at = 0; at < lines.length; at += 1) {
    if (isEmpty(lines[at])) continue;
    const { cells, height } = recordAt(lines, at, delimiter);
    records.push({ line: at + 1, lastLine: at + height, cells: cells.map(tidy), delimiter });
    at += height - 1;
  }
  return records;
}

export const isEmpty = (text) => !/[\p{L}\d]/u.test(text);
