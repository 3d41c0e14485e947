// Which of a text's addresses it is about: that of the loss, and not one that only gets mail.

const weighing = (weight, list) => list.split(/\s+/).map((word) => [word, weight]);

const CUES = new Map([
  ...weighing(
    -3,
    `loss property job jobsite site risk service subject situs physical premises
    project inspection inspect damaged damage hail storm roof rental dwelling correct install performed`,
  ),
  ...weighing(
    -1,
    `insured homeowner customer client claimant house home place location located re
    look check hit leak leaking actually meant instead new now report appointment`,
  ),
  ...weighing(1, `from live send thanks thank regards sincerely best cheers suite owner insurance`),
  ...weighing(
    3,
    `not llc inc roofing exteriors construction builders restoration contractor company
    agency agent adjuster adjusting realtor realty broker manager attorney law carrier
    mortgagee lender bank staying moved old previous prior former wrong shop dont shipping ship`,
  ),
  ...weighing(
    6,
    `mailing mail billing invoice remit correspondence office offices
    headquarters hq management`,
  ),
]);
const HEADING = /^(site|jobsite|property|premises|information|info|details)$/;
const MOST_WORDS = 14;

const weightOf = (words) =>
  [...new Set(words)].reduce((sum, word) => sum + (CUES.get(word) ?? 0), 0);

function cellsBetween({ words, breaks, colons, isLabel }, from, to) {
  const ends = [...breaks].filter((at) => from < at && at < to).concat(to);
  return ends.map((end, nth) => ({
    words: words.slice(ends[nth - 1] ?? from, end),
    isHeading: colons.has(end) || isLabel[end - 1] || HEADING.test(words[end - 1]),
  }));
}

/**
 * What the nearest words before an address say of it. Another sentence can only speak against it,
 * since talk of the roof comes before a signature too.
 */
function weightBefore(cells) {
  const weights = cells.map(({ words, isHeading }, nth) =>
    isHeading || nth === cells.length - 1 ? weightOf(words) : Math.max(0, weightOf(words)),
  );
  return weights.findLast((weight) => weight !== 0) ?? 0;
}

/**
 * @param {import('./readings.js').Reading[]} readings one for each address, in the text's order
 * @returns {number[]} lowest for the likeliest to be the loss
 */
export function rolesOf(text, readings) {
  const ends = readings.map(({ end, isBeside, locality }) =>
    Math.max(end, isBeside ? locality.end : 0),
  );
  const after = ends.map(
    (end, nth) => cellsBetween(text, end, readings[nth + 1]?.start ?? text.words.length)[0].words,
  );
  const before = readings.map(({ start }, nth) =>
    weightBefore(cellsBetween(text, Math.max(ends[nth - 1] ?? 0, start - MOST_WORDS), start)),
  );
  // "12 Oak St (mailing), 9 Elm St (loss)".
  const areTrailing = before[0] === 0 && after.every((words) => weightOf(words) !== 0);
  return readings.map(({ faults, end }, nth) => {
    const goesOn =
      before[nth] === 0 &&
      !text.breaks.has(ends[nth]) &&
      text.breaks.has(ends[nth] + after[nth].length);
    const isOffice = faults.box || /^(suite|ste)$/.test(text.words[end]);
    return (areTrailing || goesOn ? weightOf(after[nth]) : before[nth]) + (isOffice ? 2 : 0);
  });
}
