// A StreetDay as a message, and as a spreadsheet. Each carries its cautions with it.
import { formatDate } from '../dates.js';
import { estimateParts, estimateWords } from '../history/radarWords.js';
import { sourceWords } from '../history/sharedText.js';
import { NOT_NO_HAIL } from '../history/words.js';
import { withCommas } from '../units.js';
import { stateOf } from './area.js';
import { numbersWords, streetDayWords } from './streetWords.js';

/** About 20,000 characters. Messaging apps cut or refuse much more. */
const MOST_IN_A_MESSAGE = 400;

const ESTIMATES =
  "Each size is radar's largest estimate on that street, and does not show what reached the ground.";

export function streetsText(day, units) {
  const { label, stormDay, streets, zips, coverage } = day;
  const { title, reports, note, cautions } = streetDayWords(day, units);
  const lineOf = (street) =>
    `${street.name}, ${numbersWords(street)}${zips.length > 1 ? ` (${street.zip})` : ''}: ${estimateWords(street.inches, units)}`;
  const leftOut = day.streetCount - MOST_IN_A_MESSAGE;
  return [
    [
      `Hail in ${label} on ${formatDate(stormDay)}`,
      reports,
      day.reports.length === 0 && NOT_NO_HAIL,
      ...cautions,
    ],
    [`${title}, hardest hit first. ${ESTIMATES}`],
    [
      ...streets.slice(0, MOST_IN_A_MESSAGE).map(lineOf),
      leftOut > 0 ? `And ${withCommas(leftOut)} more.` : note,
    ],
    [sourceWords(coverage)],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

/** The table that `csvFile` takes. Every row has the notes, so that sorting cannot lose them. */
export function streetsTable(day, units) {
  const { label, stormDay, streets, coverage } = day;
  const { note, cautions } = streetDayWords(day, units);
  const notes = [coverage.sample && sourceWords(coverage), ...cautions, note]
    .filter(Boolean)
    .join(' ');
  const sizeHeading = `Radar's largest estimate (${estimateParts(null, units).unit})`;
  const rowOf = ({ name, from, to, zip, inches, lat, lon }) => {
    const { word, value } = estimateParts(inches, units);
    const size = word === 'about' ? Number(value) : `${word} ${value}`;
    return [name, from, to, stateOf(day), zip, stormDay, size, lat, lon, notes];
  };
  return {
    name: `Hail streets ${label} ${stormDay}`,
    rows: [
      [
        'Street',
        'From',
        'To',
        'State',
        'ZIP',
        'Storm day',
        sizeHeading,
        'Latitude',
        'Longitude',
        'Notes',
      ],
      ...streets.map(rowOf),
    ],
  };
}
