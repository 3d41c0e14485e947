import { GAP_MEANING, coverageLines } from '../../coverage.js';
import { formatDate } from '../../dates.js';
import { SAMPLE_LABEL } from '../../notices.js';
import { exactnessOf, formatPoint, isSpot } from '../../place.js';
import { countOf } from '../../units.js';
import { largestReportOf, ringOf, ringsOf } from '../rows.js';
import { largestByRing } from '../summary.js';
import {
  NO_REPORT_LINE,
  largestWords,
  nearestWords,
  nightWords,
  sizeWords,
  withinWords,
} from '../words.js';
import { EM, FIGURE_HEIGHT, LINE, PAGE_PIXELS, heading, linesFor, paragraph } from './layout.js';
import { markup } from './markup.js';
import { DRAWING_HEIGHT, ringDrawing } from './ringDrawing.js';

const LONG_LABEL = 80;
const FACT_WIDTH = PAGE_PIXELS.width - 95;

/** "2024-05-03 22:15 UTC". */
export const utcStamp = (time) =>
  `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

export function titleBlock(label) {
  const isLong = label.length > LONG_LABEL;
  const [fontSize, lineHeight] = isLong ? [14, 18] : [22, 27];
  return {
    height: 44 + linesFor(label, { fontSize, em: EM.widest }) * lineHeight,
    content: markup`<div class="kicker">HAIL REPORT HISTORY</div><h1 class="${isLong && 'long'}">${label}</h1>`,
  };
}

const fact = (name, value, { em, isCaution } = {}) => ({
  height: linesFor(value, { width: FACT_WIDTH, em }) * LINE + 3,
  content: markup`<dl><dt>${name}</dt><dd class="${isCaution && 'caution'}">${value}</dd></dl>`,
});

export function factBlocks(place, { coverage, fetchedAt }, now) {
  const { title, detail } = exactnessOf(place, 'us');
  const source = coverage.sample
    ? 'Generated sample storms. None of them happened.'
    : 'NOAA NCEI Storm Events Database (final) and NWS Local Storm Reports (preliminary)';
  return [
    place.sample && fact(SAMPLE_LABEL, 'This address is made up.', { isCaution: true }),
    fact('Coordinates', formatPoint(place)),
    fact('Pin precision', `${title}. ${detail}`, { isCaution: !isSpot(place) }),
    place.typed &&
      fact('Searched for', `${place.typed} (the house was not found)`, { em: EM.widest }),
    fact('Data source', source),
    fact('Data fetched', utcStamp(fetchedAt)),
    fact('Generated', utcStamp(now)),
    ...coverageLines(coverage).map((line, index) => fact(index === 0 && 'Coverage', line)),
    coverage.gaps.length > 0 && fact('', GAP_MEANING, { isCaution: true }),
  ].filter(Boolean);
}

const largeSize = (inches) =>
  inches === null ? '—' : markup`${inches.toFixed(2)} <small>in</small>`;

const caption = (title, notes) =>
  markup`<div><b>${title}</b>${notes.map((note) => markup`<div class="muted">${note}</div>`)}</div>`;

function figure(inches, title, ...notes) {
  return markup`<div class="figure"><b>${largeSize(inches)}</b>${caption(title, notes)}</div>`;
}

const dayWords = (row) =>
  [formatDate(row.stormDay, { short: true }), nightWords(row), row.preliminary && 'Preliminary']
    .filter(Boolean)
    .join(' · ');

function latestFigure(row) {
  if (!row) return figure(null, 'Latest', 'No report on record');
  const title = `Latest, ${withinWords(ringOf(largestReportOf(row)))}`;
  return figure(row.max5, title, dayWords(row), largestWords(row));
}

function largestFigure({ ringMi, inches, row, dayCount }) {
  const title = `Largest ${withinWords(ringMi)}`;
  if (dayCount === 0) return figure(null, title, 'No report on record');
  const days = `Hail of any size on ${countOf(dayCount, 'storm day')}`;
  return figure(inches, title, row && dayWords(row), `${sizeWords(inches)}. ${days}`);
}

function askedRow(row) {
  const sizes = ringsOf(row).map(
    ({ ringMi, inches, hasReport }) =>
      markup`<b>${largeSize(inches)}<span class="muted">${inches === null && hasReport && 'no size, '}within ${ringMi} mi</span></b>`,
  );
  const words = caption(dayWords(row), [largestWords(row), nearestWords(row)]);
  return { height: FIGURE_HEIGHT, content: markup`<div class="figure">${sizes}${words}</div>` };
}

/** @param {object} found from findDate */
export const askedBlocks = ({ date, sentences, rows }) => [
  heading(`Date asked about: ${formatDate(date)}`),
  paragraph(sentences.join(' ')),
  ...rows.map(askedRow),
];

export const summaryBlock = (rows, markedRows, sizeColors) => ({
  height: DRAWING_HEIGHT,
  content: markup`<div class="summary"><div class="figures">${latestFigure(rows[0])}${largestByRing(
    rows,
  ).map(
    largestFigure,
  )}<p>${NO_REPORT_LINE}</p></div>${ringDrawing(rows, markedRows, sizeColors)}</div>`,
});
