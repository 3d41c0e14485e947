// iOS prints through WebKit, which has no page counters and does not repeat a table's heading. So
// the pages are cut here, from blocks whose height is known or safely overstated.

import { markup } from './markup.js';

export const PAGE_POINTS = { width: 612, height: 792, margin: 36 };

/** The printable area in CSS pixels as WebKit lays it out; Chromium's is 720 by 960. */
export const PAGE_PIXELS = { width: 675, height: 900 };

/** In pixels. The style sheet makes a class of each, so that heights and styles cannot drift apart. */
export const TYPE = {
  title: { size: 22, line: 27, bold: true, above: 1, below: 2 },
  longTitle: { size: 13, line: 17, bold: true, above: 1, below: 2 },
  kicker: { size: 9, line: 13, bold: true, above: 12, below: 1 },
  headline: { size: 15, line: 19, bold: true, above: 2, below: 2 },
  heading: { size: 12, line: 16, bold: true, above: 13, below: 3 },
  strong: { size: 10, line: 14, bold: true, above: 0, below: 3 },
  body: { size: 10, line: 14, above: 0, below: 3 },
  small: { size: 9, line: 12, above: 0, below: 2 },
};

// The widest of each group, in ems, in Helvetica, Arial and Roboto.
const WIDTHS = [
  [/[ilj.,:;'!| ]/, 0.28],
  [/[ftrI()/·-]/, 0.42],
  [/[mw]/, 0.88],
  [/[a-z\d]/, 0.57],
  [/[A-LN-VX-Z]/, 0.78],
  [/[ -ÿ]/, 1.02],
];
const WIDEST = 1.3;
const BOLDER = 1.1;
const EMS_BY_CODE = Array.from(
  { length: 256 },
  (_, code) => WIDTHS.find(([group]) => group.test(String.fromCharCode(code)))?.[1],
);
const emsOf = (character) => EMS_BY_CODE[character.charCodeAt(0)] ?? WIDEST;

/** How many lines `words` can take at most, in one of TYPE and a width in pixels. */
export function linesFor(words, { size, bold }, width) {
  const room = width / size / (bold ? BOLDER : 1);
  let [lines, used] = [1, 0];
  for (const word of words.split(/\s+/)) {
    const ems = [...word].reduce((sum, character) => sum + emsOf(character), 0);
    if (used > 0 && used + ems > room) [lines, used] = [lines + 1, 0];
    // A word longer than the line is broken, up to one character short of its end.
    for (used += ems; used > room; used -= room - WIDEST) lines += 1;
    used += emsOf(' ');
  }
  return lines;
}

/**
 * @typedef {object} Block
 * @property {number} height in CSS pixels
 * @property {object} content
 * @property {Table} [table] set on its rows: each run of them on a page gets the table's heading
 * @property {boolean} [keepsNext] it never ends a page
 */

export const heightOf = (blocks) => blocks.reduce((sum, { height }) => sum + height, 0);
export const contentOf = (blocks) => blocks.map(({ content }) => content);

/** @param {{ width?: number, tone?: 'muted' | 'accent' | 'caution' }} [options] */
export function text(kind, words, { width = PAGE_PIXELS.width, tone } = {}) {
  const { line, above, below } = TYPE[kind];
  return {
    height: above + linesFor(words, TYPE[kind], width) * line + below,
    content: markup`<p class="${kind} ${tone}">${words}</p>`,
  };
}

export const heading = (title) => ({
  height: text('heading', title).height,
  content: markup`<h2 class="heading accent">${title}</h2>`,
  keepsNext: true,
});

/** Blocks under a heading, which is left out with them. */
export const titled = (title, blocks) => (blocks.length > 0 ? [heading(title), ...blocks] : []);

/** @param {{ width: number, blocks: Block[] }[]} columns */
export function sideBySide(columns, className) {
  const cells = columns.map(
    ({ width, blocks }) => markup`<div style="width:${width}px">${contentOf(blocks)}</div>`,
  );
  return {
    height: Math.max(...columns.map(({ blocks }) => heightOf(blocks))),
    content: markup`<div class="columns ${className}">${cells}</div>`,
  };
}

const NAME_WIDTH = 92;

/** A name, and beside it a value. */
export function fact(
  name,
  value,
  { kind = 'small', tone, nameWidth = NAME_WIDTH, width = PAGE_PIXELS.width } = {},
) {
  const column = (words, options) => ({
    width: options.width,
    blocks: [text(kind, words, options)],
  });
  return sideBySide(
    [
      column(name, { width: nameWidth, tone: 'muted' }),
      column(value, { width: width - nameWidth, tone }),
    ],
    'fact',
  );
}

const heightAfter = (before, { height, table }) =>
  height + (table && table !== before?.table ? table.headHeight : 0);

/** The height of a block and of all that must stay on its page. */
function heightKept(before, blocks, index) {
  const block = blocks[index];
  return heightAfter(before, block) + (block.keepsNext ? heightKept(block, blocks, index + 1) : 0);
}

/** How many of `blocks`, from the one at `start`, fit in `room` pixels. None is ever split. */
export function countFitting(blocks, room, start = 0) {
  let [index, used] = [start, 0];
  for (; index < blocks.length; index += 1) {
    const before = index > start ? blocks[index - 1] : null;
    if (used + heightKept(before, blocks, index) > room) break;
    used += heightAfter(before, blocks[index]);
  }
  return index - start;
}

/** Deals blocks onto pages of `room` pixels. */
export function paginate(blocks, room) {
  const pages = [];
  for (let start = 0; start < blocks.length; start += pages.at(-1).length) {
    pages.push(blocks.slice(start, start + Math.max(1, countFitting(blocks, room, start))));
  }
  return pages;
}
