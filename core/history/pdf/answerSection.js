// The question, its answer, the drawing, and the reports behind them.
import { formatDate, shortDate } from '../../dates.js';
import { countOf } from '../../units.js';
import { dateOf } from '../answerLines.js';
import { answerWords, questionWords } from '../answerWords.js';
import { hailWithin, leadingWindOf, windWithin } from '../atPin.js';
import { capitalized } from '../dayWords.js';
import { RADAR_MEANING, radarWords } from '../radarWords.js';
import { withinWords } from '../words.js';
import { DRAWING_WIDTH, drawing } from './drawing.js';
import { PAGE_PIXELS, TYPE, fact, heading, sideBySide, text } from './layout.js';
import { markup } from './markup.js';
import { detailRows, hailRows, windRows } from './reportTables.js';
import { FIGURE_HEIGHT, RINGS_HEIGHT } from './styles.js';
import { drawnDaysOf, swathCaption } from './swaths.js';

const GUTTER = 22;
const WORDS = { width: PAGE_PIXELS.width - DRAWING_WIDTH - GUTTER };
const NEARBY_NAME_WIDTH = 125;

const SUBJECTS = { date: 'Date asked about', period: 'Period asked about' };

const figureBlock = ({ word, value, unit, name, isEstimate }) => ({
  height: FIGURE_HEIGHT,
  content: markup`<div class="figure ${isEstimate && 'estimate'}">${word && markup`<small>${word} </small>`}<b>${value}</b><small> ${unit}</small><span class="muted"> ${name}</span></div>`,
});

function ringsBlock({ kind, hail, cover }) {
  const cell = ({ ringMi, inches, dayCount }) => {
    const none = cover.hail.extent === 'full' ? 'no report' : 'incomplete data';
    const found =
      kind === 'date' ? 'largest report' : `any size: ${countOf(dayCount, 'storm day')}`;
    const size = inches ? `${inches.toFixed(2)} in` : dayCount > 0 ? 'no size' : '—';
    const name = `${kind === 'date' ? '' : 'largest '}${withinWords(ringMi)}`;
    return markup`<div><span class="muted">${capitalized(name)}</span><b>${size}</b><span class="muted">${dayCount > 0 ? found : none}</span></div>`;
  };
  return {
    height: RINGS_HEIGHT,
    content: markup`<div class="rings">${hail.rings.map(cell)}</div>`,
  };
}

function wordsBlocks(answer, { headline, isUncertain, figure, detail, lines, cautions }) {
  const { kind, question, hail, cover } = answer;
  const asked = question ? `${SUBJECTS[kind]}: ${questionWords(question)}` : 'Any date since 2015';
  const lineBlocks = lines.map((line) => text('body', line.text, WORDS));
  const rings = (hail.largest || cover.hail.extent !== 'none') && [ringsBlock(answer)];
  const allDates = text('kicker', 'All dates since 2015', { ...WORDS, tone: 'muted' });
  return [
    text('kicker', asked, { ...WORDS, tone: 'accent' }),
    text('headline', headline, { ...WORDS, tone: isUncertain && 'caution' }),
    figure && figureBlock(figure),
    detail && text('strong', detail, WORDS),
    question ? [rings, lineBlocks] : [lineBlocks, rings && [allDates, rings]],
    cautions.map((caution) => text('strong', caution, { ...WORDS, tone: 'caution' })),
  ]
    .flat(3)
    .filter(Boolean);
}

const reportsOf = ({ hail, wind }) => [...(hail?.reports ?? []), ...(wind?.reports ?? [])];

function besideDrawing(blocks, { stormDay, reports, paleReports = [], subject }, context) {
  const swath = context.swaths[stormDay];
  const caption = [
    `${subject} The cross is the pin.`,
    paleReports.length > 0 && 'Pale dots are from other days.',
    stormDay && swathCaption(stormDay, swath, context.history.zone),
  ];
  const picture = [
    { height: TYPE.kicker.above + TYPE.kicker.below, content: markup`<p class="kicker"></p>` },
    drawing({ reports, paleReports, swath: swath?.cells && swath }, context),
    text('small', caption.filter(Boolean).join(' '), { width: DRAWING_WIDTH, tone: 'muted' }),
  ];
  const columns = [
    { ...WORDS, blocks },
    { width: DRAWING_WIDTH, blocks: picture },
  ];
  return sideBySide(columns, 'pictured');
}

const dayDrawn = (day) => ({
  stormDay: day.stormDay,
  reports: reportsOf(day),
  subject: `Storm day ${shortDate(day.stormDay)}.`,
});

function leadingDrawn(answer, { days }) {
  const { leading } = drawnDaysOf(answer);
  if (answer.kind === 'date' || !leading) {
    const subject = answer.question
      ? `Reports of ${answer.question.label}.`
      : 'Reports of all dates.';
    return { stormDay: leading, reports: answer.kind === 'date' ? reportsOf(answer) : [], subject };
  }
  const paleReports = answer.hail.reports.filter(({ stormDay }) => stormDay !== leading);
  return { ...dayDrawn(days.find(({ stormDay }) => stormDay === leading)), paleReports };
}

function nearbyBlocks({ nearby }) {
  const style = { ...WORDS, kind: 'body', nameWidth: NEARBY_NAME_WIDTH };
  const facts = nearby.map((each) =>
    fact(each.title, each.text, { ...style, tone: each.isEmpty && 'muted' }),
  );
  return facts.length > 0 ? [heading('Nearest other dates'), ...facts] : [];
}

/** What must be on page one. */
export function answerBlock(answer, context) {
  const words = answerWords(answer, { place: context.place, units: 'us' });
  const blocks = [...wordsBlocks(answer, words), ...nearbyBlocks(words)];
  return besideDrawing(blocks, leadingDrawn(answer, context.history), context);
}

/** Those that the answer names come first, since page one may not hold them all. */
function reportsOn(title, date, context) {
  const range = { from: date, to: date };
  const [hail, wind] = [hailWithin, windWithin].map((find) => find(context.history, range));
  const named = [hail.largest, hail.closest, ...leadingWindOf(wind)].filter(Boolean);
  const reports = [...new Set([...named, ...reportsOf({ hail, wind })])];
  return detailRows(`${title} ${formatDate(date)}`, reports, date, context);
}

function reportBlocks(answer, context) {
  const { kind, question, latest, neighbours, hailDays, windDays } = answer;
  if (kind === 'period') {
    return [
      ...hailRows('Hail in this period, with the largest report of each storm day', hailDays, {
        ...context,
        isBrief: true,
      }),
      ...windRows(
        'Wind in this period, with the strongest gust and closest tornado of each storm day',
        windDays,
        { ...context, isBrief: true },
      ),
    ];
  }
  if (kind === 'latest') {
    return latest?.report ? reportsOn('Reports on', dateOf(latest.report, answer), context) : [];
  }
  return [
    ...reportsOn('Reports on', question.from, context),
    ...neighbours.flatMap(({ date }) =>
      reportsOn(`Reports of the day ${date < question.from ? 'before' : 'after'},`, date, context),
    ),
  ];
}

function otherRadarBlocks(answer, context) {
  const { otherDay } = drawnDaysOf(answer);
  if (!otherDay) return [];
  const estimate = radarWords(otherDay.radar, { place: context.place, units: 'us' });
  const blocks = [
    text('kicker', `Radar's estimate, storm day ${shortDate(otherDay.stormDay)}`, {
      ...WORDS,
      tone: 'accent',
    }),
    text('headline', capitalized(estimate), WORDS),
    text('body', RADAR_MEANING, WORDS),
  ];
  return [besideDrawing(blocks, dayDrawn(otherDay), context)];
}

/** What the answer rests on. It starts on page one, and may run on. */
export const evidenceBlocks = (answer, context) => [
  ...reportBlocks(answer, context),
  ...otherRadarBlocks(answer, context),
];
