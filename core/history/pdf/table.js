import { PAGE_PIXELS, TYPE, contentOf, heading, heightOf, linesFor, text } from './layout.js';
import { markup } from './markup.js';

export const CELL_GAP = 6;
export const ROW_PADDING = 3;
export const COLUMN_NAMES_HEIGHT = 18;

/**
 * @typedef {{ headHeight: number, columns: [number, string][], wrap: Function }} Table
 * @param {[number, string][]} columns each a width in percent and a name
 * @returns {Table} `wrap(rows, isContinued)` gives a run of its rows their heading
 */
export function defineTable(title, columns, note) {
  const top = (words) => [
    heading(words),
    ...(note ? [text('small', note, { tone: 'muted' })] : []),
  ];
  const continued = top(`${title}, continued`);
  const names = columns.map(
    ([percent, name]) => markup`<th style="width:${percent}%">${name}</th>`,
  );
  return {
    columns,
    headHeight: heightOf(continued) + COLUMN_NAMES_HEIGHT,
    wrap: (rows, isContinued) =>
      markup`${contentOf(isContinued ? continued : top(title))}<table><thead><tr>${names}</tr></thead>${rows}</table>`,
  };
}

/** @typedef {string | { words: string, bold?: boolean, tone?: string, dot?: string }} Cell */

const DOT_WIDTH = 11;

function cellOf(given, percent) {
  const { words, bold, tone, dot } = typeof given === 'string' ? { words: given } : given;
  const width = (PAGE_PIXELS.width * percent) / 100 - CELL_GAP - (dot ? DOT_WIDTH : 0);
  const mark = dot && markup`<i class="dot" style="color:${dot}"></i>`;
  return {
    height: linesFor(words, { ...TYPE.body, bold }, width) * TYPE.body.line,
    content: markup`<td class="${bold && 'bold'} ${tone}">${mark}${words}</td>`,
  };
}

function lineOf(cells, { columns }) {
  const blocks = cells.map((cell, index) => cellOf(cell, columns[index][0]));
  return {
    height: Math.max(...blocks.map(({ height }) => height)),
    content: markup`<tr>${contentOf(blocks)}</tr>`,
  };
}

function noteOf(note, { columns }) {
  const { height, content } = text('small', note, {
    tone: 'muted',
    width: PAGE_PIXELS.width - CELL_GAP,
  });
  return { height, content: markup`<tr><td colspan="${columns.length}">${content}</td></tr>` };
}

/**
 * A row that stays on one page.
 * @param {Cell[][]} lines
 * @param {string} [note] runs under them, across the table
 * @returns {Block}
 */
export function tableRow(table, lines, note) {
  const parts = [
    ...lines.map((cells) => lineOf(cells, table)),
    ...(note ? [noteOf(note, table)] : []),
  ];
  return {
    table,
    height: heightOf(parts) + 2 * ROW_PADDING + 1,
    content: markup`<tbody>${contentOf(parts)}</tbody>`,
  };
}

/** The content of each page, with each run of a table's rows under that table's heading. */
export function withTables(pages) {
  const begun = new Set();
  return pages.map((blocks) => {
    const runs = [];
    for (const { table, content } of blocks) {
      if (table && runs.at(-1)?.table === table) runs.at(-1).contents.push(content);
      else runs.push({ table, contents: [content] });
    }
    return runs.map(({ table, contents }) => {
      const isContinued = begun.has(table);
      begun.add(table);
      return table ? table.wrap(contents, isContinued) : contents;
    });
  });
}
