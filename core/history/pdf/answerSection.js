// The question, its answer, the drawing, and the reports behind them.
import { commentText } from '../../map/reportPins.js';
import { answerOf } from '../answer.js';
import { capitalized, joined } from '../dayWords.js';
import { linkWords } from '../links.js';
import { questionWords } from '../words.js';
import { DRAWING_WIDTH, drawingBlocks } from './drawing.js';
import { PAGE_PIXELS, fact, sideBySide, text, titled } from './layout.js';
import { markup } from './markup.js';
import { detailRows, hailRows, recordWords, windRows } from './reportTables.js';
import { FIGURES_HEIGHT, RINGS_HEIGHT } from './styles.js';

const GUTTER = 22;
const WORDS = { width: PAGE_PIXELS.width - DRAWING_WIDTH - GUTTER };
const FACT = { ...WORDS, kind: 'body', nameWidth: 135 };
// A summary can run to pages, and a block cannot.
const SUMMARY_PART = /\S.{0,1199}(?=\s|$)|\S{1200}/g;

const SUBJECTS = { date: 'Date asked about', period: 'Period asked about' };
const RING_TITLES = {
  latest: 'Largest reports since 2015',
  date: 'Largest reports that day',
  period: 'Largest reports in this period',
};

function figure({ label, short, parts, where, note }, tone) {
  const shown = parts
    ? markup`${parts.word} <b>${parts.value}</b> ${parts.unit}`
    : capitalized(short);
  return markup`<div><span class="muted">${label}</span><p class="${parts && tone}">${shown}</p><span class="muted">${joined(where, note)}</span></div>`;
}

const ring = ({ label, short, note }) =>
  markup`<div><span class="muted">${capitalized(label)}</span><b>${short}</b><span class="muted">${note}</span></div>`;

/** What must be on page one. */
export function answerBlock(evidence, { nights }, context) {
  const { kind, question, hail } = evidence;
  const answer = answerOf(evidence, context);
  const factOf = ({ label, text: words }) => fact(label, words, FACT);
  const caution = (words) => text('strong', words, { ...WORDS, tone: 'caution' });
  const asked = question ? `${SUBJECTS[kind]}: ${questionWords(question)}` : 'Any date since 2015';
  const blocks = [
    text('kicker', asked, { ...WORDS, tone: 'accent' }),
    text('headline', joined(answer.title, answer.aside), WORDS),
    {
      height: FIGURES_HEIGHT,
      content: markup`<div class="figures">${figure(answer.hail)}${figure(answer.radar, 'estimate')}</div>`,
    },
    ...nights.map((night) => caution(`${night.title}. ${linkWords(night)}`)),
    ...answer.cautions.map(({ long }) => caution(long)),
    ...(hail.report ? [fact('Source and record', recordWords(hail.report), FACT)] : []),
    ...answer.facts.map(factOf),
    text('kicker', RING_TITLES[kind], { ...WORDS, tone: 'muted' }),
    { height: RINGS_HEIGHT, content: markup`<div class="rings">${answer.rings.map(ring)}</div>` },
    ...answer.wind.map(factOf),
  ];
  const picture = { width: DRAWING_WIDTH, blocks: drawingBlocks(evidence, context) };
  return sideBySide([{ ...WORDS, blocks }, picture], 'pictured');
}

/** Those that the answer names come first, since page one may not hold them all. */
function reportsOf(title, { date, hail, wind }, context) {
  const named = [hail.report, hail.larger, wind.tornado, wind.gust].filter(Boolean);
  return detailRows(
    title,
    [...new Set([...named, ...hail.reports, ...wind.reports])],
    date,
    context,
  );
}

const summaryBlocks = (summary) =>
  (commentText(summary).match(SUMMARY_PART) ?? []).map((part) => text('body', part));

const linkBlocks = (title, links) =>
  titled(
    title,
    links.map((link) => fact(link.title, linkWords(link), { ...FACT, width: undefined })),
  );

/** What the answer rests on. It starts on page one, and may run on. */
export function evidenceBlocks(evidence, { nights, closest, around }, context) {
  const { kind, rank, hailDays, windDays, summaries } = evidence;
  const links = [
    ...linkBlocks('Closest storms', closest),
    ...linkBlocks('Nearest other dates', around),
  ];
  if (kind === 'period') {
    const brief = { ...context, isBrief: true };
    return [
      ...hailRows(
        'Hail in this period, with the leading and the largest report of each storm day',
        hailDays,
        brief,
      ),
      ...windRows(
        'Wind in this period, with the strongest gust and closest tornado of each storm day',
        windDays,
        brief,
      ),
      ...links,
    ];
  }
  if (kind === 'latest') {
    const leading = hailDays.filter((day) => day.rank === rank);
    return [
      ...links,
      ...leading.flatMap((day) => reportsOf('Reports of the storm of', day, context)),
    ];
  }
  const nextDates = [...nights, ...around]
    .filter(({ isNext }) => isNext)
    .map((link) => link.evidence);
  return [
    ...reportsOf('Reports on', evidence, context),
    ...titled("The weather service's summary", summaries.flatMap(summaryBlocks)),
    ...links,
    ...nextDates.flatMap((next) =>
      reportsOf(
        `Reports of the day ${next.date < evidence.date ? 'before' : 'after'},`,
        next,
        context,
      ),
    ),
  ];
}
