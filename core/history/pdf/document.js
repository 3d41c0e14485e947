import { utcDateOf } from '../../dates.js';
import { DISCLAIMER, PRODUCT_NAME, SAMPLE_LABEL } from '../../notices.js';
import { countOf } from '../../units.js';
import { findDate } from '../findDate.js';
import { dashWords, emptyWords } from '../words.js';
import { askedBlocks, factBlocks, summaryBlock, titleBlock, utcStamp } from './frontPage.js';
import { EM, LINE, PAGE_PIXELS, heading, linesFor, paginate, paragraph } from './layout.js';
import { markup } from './markup.js';
import { METHOD } from './method.js';
import { styleSheet } from './styles.js';
import { rowBlocks, table } from './table.js';

const LONGEST_LABEL = 300;
const LONGEST_NAME_PART = 80;
const HEADER_LABEL_WIDTH = PAGE_PIXELS.width - 190;
const SAMPLE_STRIP_HEIGHT = 30;
// For the header's rule, and so that a rounding error cannot spill a page onto a blank one.
const SLACK = 20;

const clipped = (text) =>
  text?.length > LONGEST_LABEL ? `${text.slice(0, LONGEST_LABEL - 1)}…` : text;

function tableBlocks({ rows, coverage }, sizeColors) {
  if (rows.length === 0) return [heading('Storm days'), paragraph(emptyWords(coverage))];
  const note = `Newest first, with the largest size in inches and then each report. ${dashWords(rows)}`;
  const blocks = rowBlocks(rows, sizeColors);
  const opening = heading(`${countOf(rows.length, 'storm day')} with hail reported within 5 miles`);
  return [opening, { ...paragraph(note), keepsNext: true }, ...blocks];
}

/** Puts each run of rows into a table of its own. */
function pageBody(blocks) {
  const runs = [];
  for (const block of blocks) {
    if (block.isRow && runs.at(-1)?.isRow) runs.at(-1).contents.push(block.content);
    else runs.push({ isRow: block.isRow, contents: [block.content] });
  }
  return runs.map(({ isRow, contents }) => (isRow ? table(contents) : contents));
}

function pagesOf(blocks, { label, sample, now }) {
  const labelLines = linesFor(label, { width: HEADER_LABEL_WIDTH, em: EM.widest });
  const taken = (labelLines + 1) * LINE + (sample ? SAMPLE_STRIP_HEIGHT : 0) + SLACK;
  return paginate(blocks, PAGE_PIXELS.height - taken).map(
    (page, index, { length }) => markup`<section><header>
      <div><b>${label}</b><br><span class="muted">${PRODUCT_NAME}</span></div>
      <div><b>Page ${index + 1} of ${length}</b><br><span class="muted">${utcStamp(now)}</span></div>
    </header>${
      sample && markup`<div class="sample caution">${SAMPLE_LABEL}: these storms are made up</div>`
    }${pageBody(page)}</section>`,
  );
}

/** Without an extension, and with no character that a file system or a URI treats specially. */
function fileNameOf(label, sample, now) {
  const letters = label.normalize('NFD').replace(/[\u0300-\u036f']/g, '');
  const words = letters.replace(/[^A-Za-z0-9.-]+/g, ' ').slice(0, LONGEST_NAME_PART);
  return [sample && SAMPLE_LABEL, 'Hail history', words.trim(), utcDateOf(now)]
    .filter(Boolean)
    .join(' - ');
}

/**
 * A history as a page of HTML to print on US Letter.
 * @param {object} content
 * @param {string} [content.askedDate]
 * @param {string[]} content.sizeColors one for each of SIZE_STEPS
 * @param {number} content.marginPoints 0 where the printer adds the margins itself
 * @returns {{ name: string, html: string }}
 */
export function historyDocument({ place, history, askedDate, now, sizeColors, marginPoints }) {
  const label = clipped(place.label);
  const { sample } = history.coverage;
  const found = askedDate && findDate(history, askedDate, now);
  const blocks = [
    titleBlock(label),
    ...factBlocks({ ...place, typed: clipped(place.typed) }, history, now),
    ...(found ? askedBlocks(found) : []),
    heading('Summary'),
    summaryBlock(history.rows, found?.rows ?? [], sizeColors),
    ...tableBlocks(history, sizeColors),
    heading('Method'),
    ...METHOD.map(([name, text]) => ({ ...paragraph(text, name), keepsNext: true })),
    heading('Disclaimer'),
    paragraph(DISCLAIMER),
  ];
  const name = fileNameOf(label, sample, now);
  const page = markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>${name}</title>
    <style>${styleSheet(marginPoints)}</style></head>
    <body>${pagesOf(blocks, { label, sample, now })}</body></html>`;
  return { name, html: page.markup };
}
