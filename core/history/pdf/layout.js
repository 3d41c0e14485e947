// iOS prints through WebKit, which has no page counters and does not repeat a table's heading. So
// the pages are cut here, from blocks whose height is known or safely overstated.

import { markup } from './markup.js';

export const PAGE_POINTS = { width: 612, height: 792, margin: 36 };

/** The printable area in CSS pixels as WebKit lays it out; Chromium's is 720 by 960. */
export const PAGE_PIXELS = { width: 675, height: 900 };

export const LINE = 14;
export const HEADING_HEIGHT = 36;
export const FIGURE_HEIGHT = 54;
export const ROW_PADDING = 9;
export const TABLE_HEAD_HEIGHT = 38;

/** Average character widths in ems: of our own sentences, and the worst for outside text. */
export const EM = { prose: 0.56, widest: 1.05 };

export const linesFor = (text, { fontSize = 10, width = PAGE_PIXELS.width, em = EM.prose } = {}) =>
  Math.ceil((text.length * fontSize * em) / width);

/**
 * @typedef {object} Block
 * @property {number} height in CSS pixels
 * @property {object} content
 * @property {boolean} [isRow] a table's row: each run of them on a page gets the table's heading
 * @property {boolean} [keepsNext] a heading, which never ends a page
 */

export const heading = (title) => ({
  height: HEADING_HEIGHT,
  content: markup`<h2>${title}</h2>`,
  keepsNext: true,
});

export const paragraph = (text, lead = '') => ({
  height: linesFor(`${lead} ${text}`) * LINE + 4,
  content: markup`<p>${lead && markup`<b>${lead}</b> `}${text}</p>`,
});

const heightAfter = (before, block) =>
  block.height + (block.isRow && !before?.isRow ? TABLE_HEAD_HEIGHT : 0);

/** The height of a block and of all that must stay on its page. */
function heightKept(before, blocks, index) {
  const block = blocks[index];
  return heightAfter(before, block) + (block.keepsNext ? heightKept(block, blocks, index + 1) : 0);
}

/** Deals blocks onto pages of `room` pixels, splitting none. */
export function paginate(blocks, room) {
  const pages = [[]];
  let used = 0;
  blocks.forEach((block, index) => {
    if (used > 0 && used + heightKept(pages.at(-1).at(-1), blocks, index) > room) {
      pages.push([]);
      used = 0;
    }
    used += heightAfter(pages.at(-1).at(-1), block);
    pages.at(-1).push(block);
  });
  return pages;
}
