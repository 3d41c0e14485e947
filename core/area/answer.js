// The Evidence of an area's history in words: a house's, without distances and with its share.
import { answerOf } from '../history/answer.js';
import { radarGapWords } from '../history/cautions.js';
import { capitalized, joined } from '../history/dayWords.js';
import { evidenceOf } from '../history/evidence.js';
import { linkTo, linksOf } from '../history/links.js';
import { hailPhrase, radarPhrase, ringPhrase } from '../history/phrases.js';
import { dateQuestion } from '../history/question.js';
import { countOf } from '../units.js';
import { IN_AREA, areaNameOf, lacksStreets } from './area.js';

const MOST_WIDEST = 3;
const REACH =
  'A report counts within a mile of any street here. A block is one side of a street, from corner to corner.';

export const inchWords = (units) => (units === 'metric' ? '25 mm' : '1 in');

function tenthsWords(part, isAtLeast) {
  const tenths = isAtLeast ? Math.floor(part * 10) : Math.round(part * 10);
  if (part === 1) return { amount: 'all', cell: 'all' };
  if (isAtLeast) {
    return tenths > 0
      ? { amount: `at least ${tenths} in 10`, cell: `${tenths}+ in 10` }
      : { amount: 'some', cell: 'some' };
  }
  if (tenths === 0) return { amount: 'under 1 in 10', cell: '<1 in 10' };
  if (tenths === 10) return { amount: 'over 9 in 10', cell: '>9 in 10' };
  return { amount: `about ${tenths} in 10`, cell: `${tenths} in 10` };
}

/** @returns {Phrase} for how much of the area had an inch or more, with that `part` from 0 to 1 */
function sharePhrase({ state, estimate, isPartial }, units) {
  const label = `${inchWords(units)} or more by radar`;
  const { share: part = 0, isOfPart } = estimate ?? {};
  const phrase = (short, cell) => ({ label, part, short, cell, long: `${label}: ${short}` });
  if (part === 0) {
    return state === 'unknown' || isPartial ? phrase('unknown', '?') : phrase('no blocks', 'none');
  }
  // Hours that radar lacks can only raise the share, but missing streets can also lower it.
  const { amount, cell } = tenthsWords(part, isPartial && !isOfPart);
  return phrase(`${amount} ${isOfPart ? 'known ' : ''}blocks`, cell);
}

function largestPhrase(hail, options) {
  const { parts, note } = hailPhrase(hail, options);
  return {
    ...ringPhrase(hail, options),
    label: hail.report ? 'Largest report' : 'Hail',
    where: parts ? null : IN_AREA,
    parts,
    note: parts && hail.isPartial ? 'or more: data is missing' : note,
  };
}

/** @returns {{ hail: Phrase, radar: Phrase, share: Phrase }} for an Evidence or one of its days */
export function areaPhrases({ hail, radar }, units) {
  const options = { units, where: IN_AREA };
  return {
    hail: largestPhrase(hail, options),
    radar: { ...radarPhrase(radar, options), where: radar.estimate ? 'at its largest' : IN_AREA },
    share: sharePhrase(radar, units),
  };
}

/** @returns {Answer} with a `share`. Missing streets have a notice of their own, and are no gap. */
export function areaAnswerOf(area, evidence, units) {
  const { title, aside, cautions } = answerOf(evidence, { units, where: IN_AREA });
  return {
    title,
    aside,
    ...areaPhrases(evidence, units),
    cautions: cautions.filter(({ canRefresh }) => !(canRefresh && lacksStreets(area))),
  };
}

/** The dates that hit most of the area, but for the one that leads. */
function widestDates({ hailDays, date: leading }) {
  const shareOf = ({ radar }) => radar.estimate?.share ?? 0;
  const widestFirst = hailDays.filter(shareOf).sort((a, b) => shareOf(b) - shareOf(a));
  return [...new Set(widestFirst.map(({ date }) => date))]
    .filter((date) => date !== leading)
    .slice(0, MOST_WIDEST);
}

/** As `linksOf`, with the `widest` storms in place of the closest. */
export function areaLinksOf({ history }, evidence, now, units) {
  const options = { units, where: IN_AREA };
  const { nights, around } = linksOf(history, evidence, now, options);
  const widest = widestDates(evidence).map((date) =>
    linkTo(evidenceOf(history, dateQuestion(date), now), options),
  );
  function reworded(link) {
    const { hail, share } = areaPhrases(link.evidence, units);
    const note = joined(share.part > 0 && capitalized(share.short), link.note);
    return { ...link, hail: link.hail && hail, note };
  }
  return {
    nights: nights.map(reworded),
    widest: widest.map(reworded),
    around: around.map(reworded),
  };
}

/** What the area of `place` takes in, as a `title` and the `detail` behind it. */
export function extentWords(place, area, evidence) {
  if (!area) return { title: 'The whole area', detail: REACH };
  const { label, zips } = area;
  const { zip } = areaNameOf(place);
  const isPoBox = Boolean(zip) && !zips.includes(zip);
  const whole = zips.length === 1 ? `ZIP code ${zips[0]}` : countOf(zips.length, 'ZIP code');
  const detail = [
    isPoBox && `${zip} has no streets of its own, so its town stands for it.`,
    (isPoBox || !zip) &&
      `A town is the streets of its ZIP codes, which can reach past its limits: ${zips.join(', ')}.`,
    REACH,
    'Where data is missing, ? means unknown and + means at least.',
    !lacksStreets(area) && radarGapWords(evidence),
  ];
  return {
    title: isPoBox ? `All of ${label}` : `All of ${whole}`,
    detail: detail.filter(Boolean).join(' '),
  };
}
