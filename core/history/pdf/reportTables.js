import { shortDate } from '../../dates.js';
import { sizeStep } from '../../hailSizes.js';
import { formatSize } from '../../units.js';
import { hasRadarOn } from '../answer.js';
import { largestOf, leadingWindOf } from '../atPin.js';
import {
  hailRowLine,
  joined,
  savedWords,
  timeWords,
  windKindWords,
  windOffsetWords,
} from '../dayWords.js';
import { radarCell } from '../radarWords.js';
import { formatOffset, ringsOf } from '../rows.js';
import { dashWords } from '../words.js';
import { clipped } from './markup.js';
import { defineTable, tableRow } from './table.js';

// A storm day with more goes on in a further row, so that each row fits on a page.
const MOST_REPORTS_A_ROW = 12;
const LONGEST_COMMENT = 700;

const recordCell = ({ source, recordNumber, preliminary }) =>
  preliminary
    ? { words: `${source}, preliminary`, tone: 'caution' }
    : `${source} ${recordNumber ?? ''}`;

const sizeOf = ({ sizeIn }) => (sizeIn === null ? 'no size' : formatSize(sizeIn, 'us'));
const dotOf = (inches, sizeColors) => inches && sizeColors[sizeStep(inches)];

const DETAIL_COLUMNS = [
  [29, 'Report'],
  [20, 'From the pin'],
  [33, 'Local time'],
  [18, 'Source and record'],
];

/** Reports of one `date`, hail first, each with the weather service's comment. */
export function detailRows(title, reports, date, { history, sizeColors }) {
  const table = defineTable(title, DETAIL_COLUMNS);
  return reports.map((report) => {
    const words = report.type === 'hail' ? `Hail, ${sizeOf(report)}` : windKindWords(report, 'us');
    const cells = [
      { words, bold: true, dot: dotOf(report.sizeIn, sizeColors) },
      windOffsetWords(report),
      timeWords(report, history.zone, date),
      recordCell(report),
    ];
    return tableRow(table, [cells], clipped(report.comment, LONGEST_COMMENT));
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

function ringCell({ inches, hasReport }, sizeColors) {
  if (inches === null) return { words: hasReport ? 'no size' : '—', tone: 'muted' };
  return { words: inches.toFixed(2), bold: true, dot: dotOf(inches, sizeColors) };
}

/** The spec's table: each storm day's largest size in each ring, beside radar's estimate.
 * With `isBrief`, only a day's largest report is listed. */
export function hailRows(title, days, { history, sizeColors, isBrief }) {
  const table = defineTable(
    title,
    HAIL_COLUMNS,
    `Largest reported size within each distance, in inches. ${dashWords(days.map(({ hail }) => hail))} ` +
      'Radar is an estimate at the pin; n/a is not available.',
  );
  return days.flatMap((day) => {
    const { hail, savedAt } = day;
    const radar = radarCell(day, hasRadarOn(history, day.stormDay), 'us');
    const reports = hail && (isBrief ? [largestOf(hail.reports)] : hail.reports);
    const reportLines = reports?.map((report) => [
      sizeOf(report),
      formatOffset(report),
      timeWords(report, history.zone),
      recordCell(report),
    ]);
    return dayRows(table, day, {
      figures: [
        { words: radar.text, tone: radar.inches ? 'estimate' : 'muted' },
        ...ringsOf(hail).map((ring) => ringCell(ring, sizeColors)),
      ],
      reportLines: reportLines ?? [['', '', '', '']],
      note: hail ? savedAt && savedWords(savedAt) : hailRowLine(day, history.zone, 'us'),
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

export function windRows(title, days, { history, isBrief }) {
  const table = defineTable(title, WIND_COLUMNS);
  return days.flatMap((day) =>
    dayRows(table, day, {
      figures: [],
      reportLines: (isBrief ? leadingWindOf(day.wind) : day.wind.reports).map((report) => [
        { words: windKindWords(report, 'us'), bold: report.type === 'tornado' },
        windOffsetWords(report),
        timeWords(report, history.zone),
        recordCell(report),
      ]),
      note: day.savedAt && savedWords(day.savedAt),
    }),
  );
}
