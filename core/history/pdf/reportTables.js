import { formatDate, shortDate } from '../../dates.js';
import { sizeStep } from '../../hailSizes.js';
import { commentText } from '../../map/reportPins.js';
import { formatSize } from '../../units.js';
import { joined, rowLine, timeWords, windKindWords, windOffsetWords } from '../dayWords.js';
import { radarPhrase, ringPhrase, windPhrase } from '../phrases.js';
import { TABLE_KEY } from '../words.js';
import { clipped } from './markup.js';
import { defineTable, tableRow } from './table.js';

// A storm day with more goes on in a further row, so that each row fits on a page.
const MOST_REPORTS_A_ROW = 12;
const LONGEST_COMMENT = 700;

export const recordWords = ({ source, recordNumber, preliminary }) =>
  preliminary ? `${source}, preliminary` : `${source} ${recordNumber ?? ''}`;

/** The columns that end each of the tables. */
const sightingCells = (report, zone, knownDate) => [
  windOffsetWords(report),
  timeWords(report, zone, knownDate),
  { words: recordWords(report), tone: report.preliminary && 'caution' },
];

const sizeOf = ({ sizeIn }) => (sizeIn === null ? 'no size' : formatSize(sizeIn, 'us'));
const dotOf = (inches, sizeColors) => inches && sizeColors[sizeStep(inches)];

const DETAIL_COLUMNS = [
  [21, 'Report'],
  [22, 'Reported by'],
  [18, 'From the pin'],
  [24, 'Local time'],
  [15, 'Source and record'],
];

/** Reports of one `date`, each with the weather service's comment. */
export function detailRows(title, reports, date, { zone, sizeColors }) {
  const table = defineTable(`${title} ${formatDate(date)}`, DETAIL_COLUMNS);
  return reports.map((report) => {
    const words = report.type === 'hail' ? `Hail, ${sizeOf(report)}` : windKindWords(report, 'us');
    const cells = [
      { words, bold: true, dot: dotOf(report.sizeIn, sizeColors) },
      report.reporter ?? '',
      ...sightingCells(report, zone, date),
    ];
    return tableRow(table, [cells], clipped(commentText(report.comment), LONGEST_COMMENT));
  });
}

/** A storm day's rows: its own `figures` on the first line, and then a line for each report. */
function dayRows(table, { stormDay }, { figures, reportLines, note }) {
  const count = Math.ceil(reportLines.length / MOST_REPORTS_A_ROW);
  const blank = ['', ...figures.map(() => '')];
  return Array.from({ length: count }, (_, part) => {
    const own = reportLines.slice(part * MOST_REPORTS_A_ROW, (part + 1) * MOST_REPORTS_A_ROW);
    const first = [{ words: shortDate(stormDay), bold: true }, ...figures];
    const lines = own.map((cells, index) => [...(index === 0 ? first : blank), ...cells]);
    return tableRow(table, lines, part > 0 ? joined('Continued from the row above', note) : note);
  });
}

const HAIL_COLUMNS = [
  [13, 'Storm day'],
  [7, 'Radar'],
  [7.5, '1 mile'],
  [7.5, '3 miles'],
  [8.5, '5 miles'],
  [7.5, 'Report'],
  [14.5, 'From the pin'],
  [19.5, 'Local time'],
  [15, 'Source and record'],
];

/**
 * The spec's table: each storm day's largest size in each ring, beside radar's estimate. With
 * `isBrief`, only a day's leading and largest reports are listed.
 */
export function hailRows(title, days, context) {
  const { zone, sizeColors, isBrief } = context;
  const key = `Largest reported size within each distance, in inches. ${TABLE_KEY}`;
  const table = defineTable(title, HAIL_COLUMNS, key);
  const ringCell = ({ cell, inches }) =>
    inches
      ? { words: cell, bold: true, dot: dotOf(inches, sizeColors) }
      : { words: cell, tone: 'muted' };
  return days.flatMap((day) => {
    const { report, larger, reports } = day.hail;
    const radar = radarPhrase(day.radar, context);
    const listed = isBrief ? [report, larger].filter(Boolean) : reports;
    return dayRows(table, day, {
      figures: [
        { words: radar.cell, tone: radar.isAtPin ? 'estimate' : 'muted' },
        ...day.rings.map((ring) => ringCell(ringPhrase(ring, context))),
      ],
      reportLines: report
        ? listed.map((each) => [sizeOf(each), ...sightingCells(each, zone)])
        : [['', 'Radar only', '', '']],
      note: rowLine(day, 'hail', context),
    });
  });
}

const WIND_COLUMNS = [
  [13, 'Storm day'],
  [26, 'Report'],
  [20, 'From the pin'],
  [26, 'Local time'],
  [15, 'Source and record'],
];

export function windRows(title, days, context) {
  const table = defineTable(title, WIND_COLUMNS);
  return days.flatMap((day) =>
    dayRows(table, day, {
      figures: [],
      reportLines: (context.isBrief ? windPhrase(day.wind, context) : day.wind).reports.map(
        (report) => [
          { words: windKindWords(report, 'us'), bold: report.type === 'tornado' },
          ...sightingCells(report, context.zone),
        ],
      ),
      note: rowLine(day, 'wind', context),
    }),
  );
}
