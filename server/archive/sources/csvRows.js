import { Readable } from 'node:stream';
import Papa from 'papaparse';

const MAX_ROW_LENGTH = 1024 * 1024;

/** The parser takes one kind of line ending, and a file can mix three. */
async function* textWithLineFeeds(bytes) {
  const decoder = new TextDecoder();
  let endedInReturn = false;
  for await (const chunk of bytes) {
    const text = decoder.decode(chunk, { stream: true });
    const rest = endedInReturn ? text.replace(/^\n/, '') : text;
    yield rest.includes('\r') ? rest.replace(/\r\n?/g, '\n') : rest;
    endedInReturn = text.endsWith('\r');
  }
}

async function* afterLine(count, texts) {
  let left = count;
  for await (let text of texts) {
    for (; left > 0 && text.includes('\n'); left -= 1) text = text.slice(text.indexOf('\n') + 1);
    if (left === 0) yield text;
  }
}

function lineBreaksIn(cells) {
  let count = 0;
  for (const cell of cells) if (cell && cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}

/**
 * Calls `onRow(cells, line)` for each row below the header of a file from openStormFile. A bare
 * inch mark is text, but a quote that is left open would swallow rows, and fails the file.
 */
export function eachCsvRow({ bytes, delimiter, headerLine }, onRow) {
  const input = Readable.from(afterLine(headerLine, textWithLineFeeds(bytes())));
  let line = headerLine + 1;
  let sinceLastRow = 0;
  const damaged = (problem) => new Error(`line ${line} ${problem}: the file is cut off or damaged`);

  function step({ data: cells, errors }) {
    const breaks = lineBreaksIn(cells);
    if (errors.some(({ code }) => breaks > 0 || code === 'MissingQuotes')) {
      throw damaged('has a quote that is not closed');
    }
    onRow(cells, line);
    line += 1 + breaks;
    sinceLastRow = 0;
  }

  return new Promise((complete, error) => {
    Papa.parse(input, { delimiter, newline: '\n', step, complete, error });
    input.on('data', ({ length }) => {
      sinceLastRow += length;
      if (sinceLastRow > MAX_ROW_LENGTH) error(damaged('runs on for over 1 MB'));
    });
    // The parser stops listening after a failure, and the source may yet report another.
    input.on('error', error);
  }).finally(() => input.destroy());
}
