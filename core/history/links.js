// Other dates to ask about. Each is worded from its own Evidence, so it shows what it leads to.
import { addDays, monthAndDay, shortDate } from '../dates.js';
import { without } from '../ranges.js';
import { askedOf } from './asked.js';
import { nightPhrase } from './cautions.js';
import { joined, timeWords } from './dayWords.js';
import { evidenceOf } from './evidence.js';
import { hailPhrase, radarPhrase, windPhrase } from './phrases.js';
import { dateQuestion } from './question.js';
import { byRank, isStormEstimate } from './ranking.js';

const MOST_CLOSEST = 3;

/** @typedef {{ title, note, hail: Phrase | null, radar: Phrase | null, evidence }} Link */
export const linkTo = (evidence, options) => ({
  title: shortDate(evidence.date),
  note: '',
  hail: evidence.hail.report && hailPhrase(evidence.hail, options),
  radar: evidence.radar.estimate && radarPhrase(evidence.radar, options),
  evidence,
});

export const linkWords = ({ hail, radar, note }) => joined(hail?.long, radar?.long, note);

const closestDates = ({ hailDays, date: leading }) =>
  [...new Set([...hailDays].sort(byRank).map(({ date }) => date))]
    .filter((date) => date !== leading)
    .slice(0, MOST_CLOSEST);

/** The nearest date with hail beyond `edge`, and the nearest of any tornado and wind before it. */
function datesBeyond({ reports, estimates }, edge, isAfter) {
  const isPast = (date, mark) => (isAfter ? date > mark : date < mark);
  const nearest = (type, more = []) =>
    [...reports.filter((report) => report.type === type).map(({ date }) => date), ...more]
      .filter((date) => isPast(date, edge))
      .sort()
      .at(isAfter ? 0 : -1);
  const hail = nearest(
    'hail',
    estimates.filter(isStormEstimate).flatMap(({ dates }) => dates),
  );
  const dates = new Set([hail, nearest('tornado'), nearest('wind')]);
  return [...dates].filter((date) => date && !isPast(date, hail)).sort();
}

function linksBeyond(whole, evidence, isAfter, linkOn, options) {
  const edge = evidence.question[isAfter ? 'to' : 'from'];
  const night = evidence.hail.report
    ? null
    : evidence.nights.find((day) => day >= edge === isAfter);
  return datesBeyond(whole, edge, isAfter).map((date) => {
    const link = linkOn(date);
    const { hail, wind, zone } = link.evidence;
    const isNext = date === addDays(edge, isAfter ? 1 : -1);
    const isNight = isNext && Boolean(night);
    const [from, to] = [date, edge].sort();
    const title =
      isNext && evidence.kind === 'date'
        ? `Day ${isAfter ? 'after' : 'before'}, ${monthAndDay(date)}`
        : `${isAfter ? 'Later' : 'Earlier'}, ${link.title}`;
    const note = joined(
      isNight && hail.report && timeWords(hail.report, zone, edge),
      (wind.tornado || !link.evidence.rank) && windPhrase(wind, options).lines[0],
      without([{ from, to }], whole.covered.hail).length > 0 && 'Data is missing in between',
    );
    return {
      ...link,
      title: isNight ? nightPhrase(night, evidence).long : title,
      note,
      isNext,
      isNight,
    };
  });
}

/**
 * @returns {{ nights: Link[], closest: Link[], around: Link[] }} `nights` missed a date only by
 *   midnight, so they belong with its answer. A period with hail names only the dates that touch it.
 */
export function linksOf(history, evidence, now, options) {
  const { kind, question, rank } = evidence;
  const linkOn = (date) => linkTo(evidenceOf(history, dateQuestion(date), now), options);
  const whole = question && askedOf(history, null);
  const beyond = whole
    ? [false, true].flatMap((isAfter) => linksBeyond(whole, evidence, isAfter, linkOn, options))
    : [];
  return {
    nights: beyond.filter(({ isNight }) => isNight),
    closest: closestDates(evidence).map(linkOn),
    around: beyond.filter(
      ({ isNight, isNext }) => !isNight && (isNext || kind === 'date' || !rank),
    ),
  };
}

/** The `nights` alone, which few dates have. */
export const nightsOf = (history, evidence, now, options) =>
  evidence.nights.length > 0 ? linksOf(history, evidence, now, options).nights : [];
