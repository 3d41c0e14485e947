import { PRODUCT_NAME, SAMPLE_LABEL } from '../notices.js';
import { addressOf, exactnessOf, isSpot } from '../place.js';
import { answerOf, factWords } from './answer.js';
import { joined } from './dayWords.js';
import { linkWords } from './links.js';
import { NO_REPORT_LINE, questionWords } from './words.js';

export const sourceWords = ({ sample }) =>
  sample
    ? `${SAMPLE_LABEL}: these storms are made up.`
    : `From NOAA and National Weather Service data, by ${PRODUCT_NAME}.`;

/** The answer as a message to a homeowner. `nights` are from `linksOf`, and `name` is the address's. */
export function sharedText(
  evidence,
  nights,
  { place, units, name = addressOf(place) ?? place.label },
) {
  const { kind, question, date, source } = evidence;
  const { title, aside, hail, radar, facts, wind, cautions } = answerOf(evidence, { place, units });
  return [
    name,
    !isSpot(place) && `Measured from ${place.label}. ${exactnessOf(place, units).detail}`,
    kind === 'period' && date && `Period: ${questionWords(question)}`,
    joined(title, aside),
    hail.long,
    ...facts.map(factWords),
    radar.long,
    ...(evidence.wind.reports.length > 0 ? wind.map(factWords) : []),
    ...nights.map((night) => `${night.title}. ${linkWords(night)}`),
    ...cautions.map(({ long }) => long),
    NO_REPORT_LINE,
    sourceWords(source),
  ]
    .filter(Boolean)
    .join('\n');
}
