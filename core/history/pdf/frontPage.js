// What stands above and below the answer on page one, so that the page can be filed alone.
import { formatRange, gapWarning, sourceLines } from '../../coverage.js';
import { SAMPLE_LABEL } from '../../notices.js';
import { exactnessOf, formatPoint, isSpot } from '../../place.js';
import { FIRST_STORM_DAY, stormDayOf } from '../../stormDay.js';
import { radarGapWords, windGapWords } from '../cautions.js';
import { joined } from '../dayWords.js';
import { RADAR_MEANING } from '../radarWords.js';
import { NEARBY, NO_REPORT_LINE } from '../words.js';
import { PAGE_PIXELS, fact, heading, sideBySide, text } from './layout.js';
import { clipped } from './markup.js';

const LONGEST_LABEL = 300;
const LONG_LABEL = 80;

/** What the user may add to a PDF. Each is printed as typed. */
export const CLAIM_FIELDS = {
  claimNumber: 'Claim number',
  insured: 'Insured',
  preparer: 'Prepared by',
};
export const LONGEST_CLAIM_FIELD = 120;

/** "2024-05-03 22:15 UTC". */
export const utcStamp = (time) =>
  `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;

// Not "X County": it may be a parish, or a city that is its own county.
const localityWords = ({ town, county, state }) => `Near ${town}, ${state} (county: ${county})`;

function claimBlocks(claim) {
  const given = Object.entries(CLAIM_FIELDS).filter(([field]) => claim[field]?.trim());
  if (given.length === 0) return [];
  const width = PAGE_PIXELS.width / Object.keys(CLAIM_FIELDS).length;
  const columns = given.map(([field, name]) => ({
    width,
    blocks: [
      text('kicker', name, { tone: 'muted' }),
      text('strong', claim[field], { width: width - 12, tone: 'typed' }),
    ],
  }));
  return [sideBySide(columns, 'claim')];
}

/** A house number is never shown on a center. */
export const pinLabelOf = ({ place, name = place.label }) =>
  clipped(place.standIn ? place.label : name, LONGEST_LABEL);

export function titleBlocks({ place, name, history: { locality }, claim }) {
  const label = pinLabelOf({ place, name });
  const { title, detail } = exactnessOf(place, 'us');
  const pin = `${title}. ${detail}`;
  const near = place.precision === 'point' && locality && localityWords(locality);
  const caution = (words) => text('strong', words, { tone: 'caution' });
  const address = place.standIn && place.address && clipped(name ?? place.address, LONGEST_LABEL);
  return [
    text('kicker', 'Hail history report', { tone: 'accent' }),
    text(label.length > LONG_LABEL ? 'longTitle' : 'title', label),
    text(
      'body',
      joined(near, label !== formatPoint(place) && formatPoint(place), isSpot(place) && pin),
      { tone: 'muted' },
    ),
    address && caution(`Searched for ${address}. The pin is not on that house.`),
    !isSpot(place) && caution(pin),
    place.sample && caution(`${SAMPLE_LABEL}: this address is made up.`),
    ...claimBlocks(claim),
  ].filter(Boolean);
}

const SOURCES =
  'NOAA NCEI Storm Events Database (final), NWS Local Storm Reports (preliminary), and NOAA MRMS ' +
  "MESH (radar's estimate).";

/** @param {Evidence} whole of all dates */
export function searchedBlocks({ radar }, whole, { history: { coverage, fetchedAt }, now }) {
  const { gaps } = whole.cover.hail;
  const period = formatRange({ from: FIRST_STORM_DAY, to: stormDayOf(now) });
  const through = sourceLines(coverage).join(' ');
  const lacking = [radarGapWords(whole), windGapWords(whole)].filter(Boolean).join(' ');
  return [
    heading('What was searched'),
    fact('Period', `Storm days ${period}, ${NEARBY} of the pin. ${through}`),
    gaps.length > 0
      ? fact('Gaps', gapWarning(gaps), { tone: 'caution' })
      : fact('Gaps', 'None in the hail reports.'),
    lacking && fact('', lacking),
    fact(
      'Data source',
      coverage.sample ? 'Generated sample storms. None of them happened.' : SOURCES,
    ),
    fact('Dates', `Data fetched ${utcStamp(fetchedAt)}. Generated ${utcStamp(now)}.`),
    fact('Limits', NO_REPORT_LINE),
    radar.state !== 'unknown' && fact('', RADAR_MEANING),
  ].filter(Boolean);
}
