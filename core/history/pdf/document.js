import { MOST_GAPS_NAMED, formatRange } from '../../coverage.js';
import { utcDateOf } from '../../dates.js';
import { markSvg } from '../../mark.js';
import { DISCLAIMER, PRODUCT_NAME, SAMPLE_LABEL } from '../../notices.js';
import { countOf } from '../../units.js';
import { withDetails } from '../dayDetails.js';
import { evidenceOf } from '../evidence.js';
import { linksOf } from '../links.js';
import { hailPhrase, windPhrase } from '../phrases.js';
import { answerBlock, evidenceBlocks } from './answerSection.js';
import { pinLabelOf, searchedBlocks, titleBlocks, utcStamp } from './frontPage.js';
import {
  PAGE_PIXELS,
  TYPE,
  countFitting,
  fact,
  heading,
  heightOf,
  linesFor,
  paginate,
  text,
} from './layout.js';
import { markup } from './markup.js';
import { METHOD } from './method.js';
import { hailRows, windRows } from './reportTables.js';
import { INK, SAMPLE_STRIP_HEIGHT, styleSheet } from './styles.js';
import { withTables } from './table.js';

const LONGEST_NAME_PART = 80;
const HEADER_LABEL_WIDTH = PAGE_PIXELS.width - 200;
// For the header's rule, and so that a rounding error cannot spill a page onto a blank one.
const SLACK = 20;
const GAPS_A_BLOCK = 30;

function wholeHistoryBlocks({ hailDays, windDays, hail, wind }, context) {
  const table = (subject, days, rowsOf, { long }) =>
    days.length > 0
      ? rowsOf(`${subject} since 2015: ${countOf(days.length, 'storm day')}`, days, context)
      : [heading(`${subject} since 2015`), text('body', `${long}.`)];
  return [
    ...table('Hail', hailDays, hailRows, hailPhrase(hail, context)),
    ...table('Wind and tornadoes', windDays, windRows, windPhrase(wind, context)),
  ];
}

/** Page one only counts the gaps when there are many. */
function gapBlocks({ gaps }) {
  if (gaps.length <= MOST_GAPS_NAMED) return [];
  const lists = Array.from({ length: Math.ceil(gaps.length / GAPS_A_BLOCK) }, (_, part) =>
    gaps
      .slice(part * GAPS_A_BLOCK, (part + 1) * GAPS_A_BLOCK)
      .map(formatRange)
      .join('; '),
  );
  return [heading('Storm days with no data'), ...lists.map((list) => text('small', list))];
}

const closingBlocks = () => [
  heading('Method'),
  ...METHOD.map(([name, words]) => ({ ...fact(name, words), keepsNext: true })),
  heading('Disclaimer'),
  text('small', DISCLAIMER),
];

/** Page one holds as much of the evidence as leaves room for what was searched. */
function pagesOf({ top, evidence, searched, rest }, room) {
  const left = room - heightOf([...top, ...searched]);
  const more = text('kicker', 'Continued on the next page', { tone: 'muted' });
  const fitsWhole = countFitting(evidence, left) === evidence.length;
  const count = fitsWhole ? evidence.length : countFitting(evidence, left - more.height);
  const isCut = evidence[count]?.table && evidence[count].table === evidence[count - 1]?.table;
  const front = [...top, ...evidence.slice(0, count), ...(isCut ? [more] : []), ...searched];
  return [...paginate(front, room), ...paginate([...evidence.slice(count), ...rest], room)];
}

const MARK = { markup: markSvg({ ink: INK.accent, stone: INK.text }) };

const pageOf = (content, index, count, { label, sample, now }) =>
  markup`<section><header>${MARK}
    <div><b>${PRODUCT_NAME}</b><br><span class="muted">${label}</span></div>
    <div><b>Page ${index + 1} of ${count}</b><br><span class="muted">${utcStamp(now)}</span></div>
  </header>${
    sample && markup`<div class="sample caution">${SAMPLE_LABEL}: these storms are made up</div>`
  }${content}</section>`;

/** Without an extension, and with no character that a file system or a URI treats specially. */
function fileNameOf({ label, sample, now }) {
  const letters = label.normalize('NFD').replace(/[\u0300-\u036f']/g, '');
  const words = letters.replace(/[^A-Za-z0-9.-]+/g, ' ').slice(0, LONGEST_NAME_PART);
  return [sample && SAMPLE_LABEL, 'Hail history', words.trim(), utcDateOf(now)]
    .filter(Boolean)
    .join(' - ');
}

/**
 * A history as a page of HTML to print on US Letter.
 * @param {object} content a `place`, its `history`, the `question` and `now`, and:
 * @param {string} [content.name] of the address, with its unit
 * @param {boolean} [content.isShort] leaves out the days that the question does not ask about
 * @param {object} [content.claim] any of CLAIM_FIELDS
 * @param {Swath} [content.swath] of the `swathDay` of `subjectOf`
 * @param {Details} [content.details]
 * @param {string[]} content.sizeColors one for each of SIZE_STEPS
 * @param {number} content.marginPoints 0 where the printer adds the margins itself
 * @returns {{ name: string, html: string }}
 */
export function historyDocument(content) {
  const context = { claim: {}, units: 'us', zone: content.history.zone, ...content };
  const { history, question, now, isShort, marginPoints } = context;
  const evidence = withDetails(evidenceOf(history, question, now), context.details);
  const links = linksOf(history, evidence, now, context);
  const whole = evidenceOf(history, null, now);
  const header = {
    label: pinLabelOf(context),
    sample: history.coverage.sample,
    now,
  };
  const headerLines = 1 + linesFor(header.label, TYPE.body, HEADER_LABEL_WIDTH);
  const taken = headerLines * TYPE.body.line + (header.sample ? SAMPLE_STRIP_HEIGHT : 0) + SLACK;
  const parts = {
    top: [...titleBlocks(context), answerBlock(evidence, links, context)],
    evidence: evidenceBlocks(evidence, links, context),
    searched: searchedBlocks(evidence, whole, context),
    rest: [
      ...(isShort ? [] : wholeHistoryBlocks(whole, context)),
      ...gapBlocks(whole.cover.hail),
      ...closingBlocks(),
    ],
  };
  const pages = withTables(pagesOf(parts, PAGE_PIXELS.height - taken));
  const name = fileNameOf(header);
  const page = markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>${name}</title>
    <style>${styleSheet(marginPoints)}</style></head>
    <body>${pages.map((each, index) => pageOf(each, index, pages.length, header))}</body></html>`;
  return { name, html: page.markup };
}
