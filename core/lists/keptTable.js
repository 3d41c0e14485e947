// The kept addresses as a table to export. Like the PDF, it always gives inches.
import { deviceClockOf, deviceDateOf } from '../dates.js';
import { RINGS_MI } from '../geo.js';
import { cautionsOf, nightPhrase, radarGapWords, windGapWords } from '../history/cautions.js';
import { hailPhrase, radarPhrase, ringPhrase, windPhrase } from '../history/phrases.js';
import { nearbyEstimateWords } from '../history/radarWords.js';
import { evidenceOfSummary } from '../history/summary.js';
import { withinWords } from '../history/words.js';
import { SAMPLE_LABEL } from '../notices.js';
import { exactnessOf, standInWords } from '../place.js';
import { nameOf } from '../search/address.js';

const US = { units: 'us' };

const pinWords = (place) =>
  [exactnessOf(place).title, place.standIn && standInWords(place).title].filter(Boolean).join('. ');

// The ZIP stays in the address, where no spreadsheet takes it for a number.
const ADDRESS_COLUMNS = Object.entries({
  Address: ({ place }) => nameOf({ place }).label,
  Unit: ({ unit }) => unit,
  'Claim number': ({ claim }) => claim.claimNumber,
  Pin: ({ place }) => pinWords(place),
  Question: ({ question }) => question?.label ?? 'Any date',
});

/** A size stays a number, to sort by. A file has no key to signs, so its absence is in words. */
const sizeCell = ({ inches, cell, short }) => (inches === null ? short : cell);

function radarCell({ radar }, place) {
  const { inches, short, where } = radarPhrase(radar, { ...US, place });
  if (inches === null) return short;
  return [`${short} ${where}`, nearbyEstimateWords(radar.estimate, US.units)]
    .filter(Boolean)
    .join(', ');
}

const gapsCell = (evidence) =>
  [
    evidence.source.sample && `${SAMPLE_LABEL}.`,
    ...cautionsOf(evidence).map(({ long }) => long),
    radarGapWords(evidence),
    windGapWords(evidence),
    ...evidence.nights.map((night) => `${nightPhrase(night, evidence).long}.`),
    evidence.hail.report?.preliminary && 'The leading report is preliminary.',
  ]
    .filter(Boolean)
    .join(' ');

/** Over a period, the rings and the wind can be of other days than the one that leads. */
const EVIDENCE_COLUMNS = [
  ['Hail found on', ({ rank, date }) => rank && date],
  ['Leading report (in)', ({ hail }) => sizeCell(hailPhrase(hail, US))],
  ['Its distance', ({ hail }) => hailPhrase(hail, US).offset],
  ["Radar's estimate", radarCell],
  ...RINGS_MI.map((ringMi, at) => [
    `Largest ${withinWords(ringMi)} on any date asked (in)`,
    ({ rings }) => sizeCell(ringPhrase(rings[at], US)),
  ]),
  [
    'Wind or tornado on any date asked',
    ({ wind }) => windPhrase(wind, US)[wind.reports.length > 0 ? 'long' : 'short'],
  ],
  ['Gaps and cautions', gapsCell],
  ['Checked', ({ fetchedAt }) => `${deviceDateOf(fetchedAt)} ${deviceClockOf(fetchedAt)}`],
];

function rowOf(address, now) {
  const evidence = address.summary && evidenceOfSummary(address.summary, now);
  return [
    ...ADDRESS_COLUMNS.map(([, cellOf]) => cellOf(address)),
    ...EVIDENCE_COLUMNS.map(([, cellOf]) =>
      evidence ? cellOf(evidence, address.place) : 'Not checked',
    ),
  ];
}

/** What `csvFile` takes, with a row for each SavedAddress. */
export const keptTable = (addresses, now) => ({
  name: `Hail at kept addresses ${deviceDateOf(now)}`,
  rows: [
    [...ADDRESS_COLUMNS, ...EVIDENCE_COLUMNS].map(([heading]) => heading),
    ...addresses.map((address) => rowOf(address, now)),
  ],
});
