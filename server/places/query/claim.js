import { readTypedDate } from '../../../core/history/typedDate.js';
import { wordsBefore } from './cells.js';

const MOST_LABEL_WORDS = 7;
const EVENT = '(loss|storm|hail|hailstorm|incident|event|occurrence)';
const FIELD = new RegExp(
  `\\b(dol|(${EVENT}|damage) (date|dt)|date (and )?(time )?of (the )?(${EVENT} ?|damage)+)( is| was| of| on)*$`,
);
const SENTENCE = new RegExp(
  `\\b${EVENT}( is| was| of| on| from| back| hit| us| here| occurred| happened| came| through| fell| damage from)*$`,
);
const EARLIER = /\b(prior|previous)\b/;

/** A field outranks a sentence. Two dates with the same right to it give none. */
function lossDateOf(text, isRow, zone) {
  const { facts, colons } = text;
  const dates = facts.flatMap(({ at, startsCell, date: typed = '' }, nth) => {
    const { date } = readTypedDate(typed, zone);
    const label =
      facts[nth - 1]?.at === at ? '' : wordsBefore(text, at, MOST_LABEL_WORDS).join(' ');
    const isField = colons.has(at) && label !== '';
    return date && !EARLIER.test(label) ? { date, label, isField, startsCell } : [];
  });
  const likeliest = [
    dates.filter(({ label }) => FIELD.test(label)),
    dates.filter(
      ({ label, isField, startsCell }) => SENTENCE.test(label) && (isField || !startsCell),
    ),
    dates.filter(
      ({ label, isField }) => isRow && dates.length === 1 && (!isField || label === 'date'),
    ),
  ].find(({ length }) => length > 0);
  return likeliest?.every(({ date }) => date === likeliest[0].date) ? likeliest[0].date : undefined;
}

/**
 * The date of loss and the claim number, where the text labels them.
 * @param {import('./cells.js').Cells} text
 * @param {{ isRow?: boolean, houses: string[], zone?: string }} known the 412 of "New claim: 412 Oak St" is one of
 *   the `houses`. In a list's row, the only date needs no label
 */
export function claimOf(text, { isRow, houses, zone }) {
  const lossDate = lossDateOf(text, isRow, zone);
  const claimNumber = text.facts.find(({ claim }) => claim && !houses.includes(claim))?.claim;
  return { ...(lossDate && { lossDate }), ...(claimNumber && { claimNumber }) };
}
