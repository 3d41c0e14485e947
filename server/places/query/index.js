// How a text is read, before any street is looked up. For "Claim 77, 412 Maple St NormanOK thx":
//
//   tidy       drops what can be no address, such as phones, and parts glued words
//   localities the runs of words that say where                  norman ok
//   lines      the numbers that may be a house                   77, 412
//   spans      one line's address, cut from the text             maple st norman ok
//   readings   the ways to divide a span, read from the right    maple st | norman | ok
//
// The street tables then price each reading. Where they have no such street, `whereabouts` picks
// the town or ZIP that stands in, and `sureStreet` says how much of the street may be repeated.
import { splitWords } from '../names/words.js';
import { houseLinesIn } from './paste/houseLines.js';
import { withLocalities } from './paste/locality.js';
import { withSpacePut } from './paste/missingSpace.js';
import { withSurroundings } from './paste/surroundings.js';
import { tidy } from './paste/tidy.js';

export { withLinksRead } from './paste/links.js';
export { findPoint } from './point.js';
export { spanOf, spansOf } from './paste/spans.js';
export { readingsOf } from './readings.js';
export { whereabouts } from './whereabouts.js';
export { sureStreet } from './sureStreet.js';

/**
 * A whole query, with all that can be seen in it without the street tables.
 * @typedef {object} Text
 * @property {object} gazetteer
 * @property {{ words: string[], breaks: number[] }} query
 * @property {{ lat: number, lon: number }} [near]
 * @property {import('./paste/locality.js').Locality[]} localities by the place of their first word
 * @property {import('./paste/surroundings.js').Line[]} lines in the order of the text
 */

/** @returns {Text} */
export function readText(gazetteer, typed, near) {
  const query = splitWords(tidy(typed));
  const text = withSpacePut(withLocalities({ gazetteer, query, near }));
  return { ...text, lines: withSurroundings(text, houseLinesIn(text)) };
}
