import { shortDate } from '../../dates.js';
import { SIZE_STEPS } from '../../hailSizes.js';
import { markOf, missingSwathWords, sketchOf, subjectOf } from '../../map/sketch.js';
import { SWATH_SCALE } from '../../radarHail.js';
import { radarHoursWords } from '../radarWords.js';
import { text } from './layout.js';
import { markup } from './markup.js';
import { INK } from './styles.js';

export const DRAWING_WIDTH = 250;
const HALF = DRAWING_WIDTH / 2;
const KEY = { line: 14, left: 48, step: 42 };
const ABOVE = 13;

const path = ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
  markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;

const label = (x, y, words, anchor = 'start') =>
  markup`<text x="${x}" y="${(y + 3).toFixed(1)}" text-anchor="${anchor}">${words}</text>`;

/** Each line of the key: its name, and for each entry what gives its Path and what it says. */
function keyLines(reports, swath, colors) {
  const has = (type) => reports.some((report) => report.type === type);
  const stones = SIZE_STEPS.map((inches, step) => [
    (spot) => markOf({ type: 'hail', sizeIn: inches || 0.5 }, spot, colors),
    step === 0 ? `<${SIZE_STEPS[1]} in` : `${inches}+`,
  ]);
  const cells = SWATH_SCALE.map(({ fromIn, color }) => [
    ({ x, y }) => ({ d: `M${x - 5} ${y - 5}h10v10h-10z`, fill: color }),
    `${fromIn}+`,
  ]);
  const others = ['wind', 'tornado']
    .filter(has)
    .map((type) => [(spot) => markOf({ type }, spot, colors), type]);
  return [
    has('hail') && ['Reported', stones],
    swath?.cells?.length > 0 && ['Radar', cells],
    others.length > 0 && ['Other', others],
  ].filter(Boolean);
}

function keyLine([name, entries], index) {
  const y = DRAWING_WIDTH + KEY.line * (index + 1) - 3;
  const marks = entries.map(([pathAt, words], at) => {
    const x = KEY.left + at * KEY.step;
    return [path(pathAt({ x, y })), label(x + 8, y, words)];
  });
  return [label(0, y, name), marks];
}

function swathCaption({ cells, preliminary, lacking }, stormDay, zone) {
  const status = lacking?.length > 0 ? ' (preliminary, with hours missing)' : ' (preliminary)';
  const hours = radarHoursWords(stormDay, zone) + (preliminary ? status : '');
  return cells.length > 0
    ? `Shading is radar's estimate in inches, ${hours}.`
    : `Radar's estimate is under 0.5 in here, or unknown, ${hours}.`;
}

/** @returns {Block[]} the sketch of an Evidence, with its key and its caption */
export function drawingBlocks(evidence, { place, swath, sizeColors }) {
  const subject = subjectOf(evidence);
  const colors = {
    ink: INK.text,
    ground: '#fff',
    ring: INK.accent,
    house: INK.accent,
    sizes: sizeColors,
  };
  const { shading, rings, labels, marks } = sketchOf(
    { ...subject, swath },
    { place, size: DRAWING_WIDTH, colors },
  );
  const key = keyLines(subject.reports, swath, colors);
  const height = DRAWING_WIDTH + KEY.line * key.length + 7;
  const content = markup`<svg width="${DRAWING_WIDTH}" height="${height}" style="margin-top:${ABOVE}px" role="img" aria-label="Reports around the pin">
    <svg width="${DRAWING_WIDTH}" height="${DRAWING_WIDTH}"><g transform="translate(${HALF} ${HALF})">
      <rect x="${-HALF}" y="${-HALF}" width="100%" height="100%" fill="${INK.card}"/>
      ${[...shading, ...rings].map(path)}${labels.map(({ y, text: words }) => label(0, y, words, 'middle'))}
      ${marks.map(path)}
    </g></svg>${key.map(keyLine)}</svg>`;
  const day = evidence.kind === 'date' ? 'Reports of' : 'The storm of';
  const caption = [
    evidence.date && `${day} ${shortDate(evidence.date)}.`,
    'The pin is at the center.',
    swath?.cells
      ? swathCaption(swath, subject.swathDay, evidence.zone)
      : missingSwathWords(subject, swath),
  ];
  return [
    { height: ABOVE + height, content },
    text('small', caption.filter(Boolean).join(' '), { width: DRAWING_WIDTH, tone: 'muted' }),
  ];
}
