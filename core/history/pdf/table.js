import { formatDate } from '../../dates.js';
import { sizeStep } from '../../hailSizes.js';
import { countOf, formatSize } from '../../units.js';
import { formatOffset, ringsOf } from '../rows.js';
import { reportTimeWords } from '../words.js';
import { LINE, ROW_PADDING } from './layout.js';
import { markup } from './markup.js';

// A storm day with more goes on in a further row, so that each row fits on a page.
const MOST_REPORTS_A_ROW = 40;
const DAY_LINES = 2;

const COLUMNS = [
  [20.5, 'Storm day', 'Source and status'],
  [7.5, 'Within', '1 mile'],
  [7.5, 'Within', '3 miles'],
  [10.5, 'Within', '5 miles'],
  [8.5, 'Reports', 'Size'],
  [15, '', 'From the pin'],
  [19.5, '', 'Local time'],
  [11, '', 'Record no.'],
];

export const table = (rows) =>
  markup`<table><thead><tr>${COLUMNS.map(
    ([percent, above, name]) => markup`<th style="width:${percent}%">${above}<br>${name}</th>`,
  )}</tr></thead><tbody>${rows}</tbody></table>`;

const lines = (texts) => markup`<td>${texts.map((text) => markup`<div>${text}</div>`)}</td>`;

function ringCell({ inches, hasReport }, sizeColors) {
  if (inches === null) return lines(['—', hasReport && markup`<span class="muted">no size</span>`]);
  const dot = markup`<i class="dot" style="color:${sizeColors[sizeStep(inches)]}"></i>`;
  return lines([markup`${dot}<b>${inches.toFixed(2)}</b>`]);
}

function sourceLine({ preliminary, reports }) {
  const status = preliminary ? markup`<span class="caution">preliminary</span>` : 'final';
  return markup`<span class="muted">${reports[0].source}, ${status}</span>`;
}

function rowBlock(row, start, sizeColors) {
  const reports = row.reports.slice(start, start + MOST_REPORTS_A_ROW);
  const count = start > 0 ? 'continued' : countOf(row.reports.length, 'report');
  const day = markup`<b>${formatDate(row.stormDay, { short: true })}</b> <span class="muted">${count}</span>`;
  const cells = [
    lines([day, sourceLine(row)]),
    ringsOf(row).map((ring) => ringCell(ring, sizeColors)),
    lines(reports.map(({ sizeIn }) => (sizeIn === null ? 'no size' : formatSize(sizeIn, 'us')))),
    lines(reports.map(formatOffset)),
    lines(reports.map(reportTimeWords)),
    lines(reports.map(({ recordNumber }) => recordNumber ?? 'none')),
  ];
  return {
    isRow: true,
    height: Math.max(DAY_LINES, reports.length) * LINE + ROW_PADDING,
    content: markup`<tr>${cells}</tr>`,
  };
}

/** A Block for each storm day, with a line for each of its reports. */
export const rowBlocks = (rows, sizeColors) =>
  rows.flatMap((row) =>
    Array.from({ length: Math.ceil(row.reports.length / MOST_REPORTS_A_ROW) }, (_, part) =>
      rowBlock(row, part * MOST_REPORTS_A_ROW, sizeColors),
    ),
  );
