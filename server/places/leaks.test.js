// The app stores, shows and prints a label and an `address`, so nothing else in a paste may reach them.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seededRandom } from '../../core/random.js';
import { cleanQuery } from '../../core/search/searchText.js';
import { testPlaces } from '../../testing/places.js';

const places = testPlaces();
after(() => places.close());

const listOf = (text) => text.split('|');
const FIRST = listOf('Imani|Gus|Priya|Wendell|Rosa Maria|Mrs|Thuy|Bo|Colleen|T. J.');
const LAST = listOf('Okafor|Brooks|Lane|Nguyen|Fields|De Luca|Wells|Van Dorn|Pike|Hill|Abbott');
const FIRMS = listOf(
  'Apex 365 Storm Repair|Best 4 Less Gutters|Top 10 Home Services|Crew 12 Tear Off|Big 3 Supply Co|Pro 911 Water Damage',
);
const NOTES = listOf(
  'needs tarp|wants 2 bids|has 3 big dogs|leak over kitchen|left voicemail|built 1987 brick ranch|gate stays locked|adjuster coming friday',
);
const LABELS = listOf('Claim|claim no.|Policy #|File|Invoice|Acct:|Case|Work order|Permit number');
// Only its comma tells "S Wabasha, Gus Pike" from a pike of that name.
const STREETS = listOf(
  'Maple St|N Gray Ave|Oak Ridge Dr|21st St NE|Highway 9|County Road 120|Quail Run Blvd|Elm Court|Broadway|Camino Real|Fox Hollow|S Wabasha,',
);
const TOWNS = listOf('Norman OK|Norman, OK 73069|73069|Norman, Oklahoma');

const random = seededRandom(5);
const pick = (list) => list[Math.floor(random() * list.length)];
const digits = (count) => String(Math.floor((0.1 + 0.9 * random()) * 10 ** count));
const person = () => `${pick(FIRST)} ${pick(LAST)}`;
const PIECES = [
  person,
  () => pick(FIRMS),
  () => pick(NOTES),
  () => `${pick(LABELS)} ${digits(pick([3, 4, 5, 6]))} ${person()}`,
  () => `${person()} 405-555-01${digits(2)}`,
];
const noise = (least, most) =>
  Array.from({ length: least + Math.floor(random() * (most - least + 1)) }, () => pick(PIECES)());

function pasteOf(parts) {
  const text = cleanQuery(parts.join(pick([' ', ' ', ', ', '\n', '\t'])));
  return pick([text, text.toLowerCase(), text.toUpperCase()]);
}

const wordsOf = (text) => text.toLowerCase().match(/\w+/g);

/** The texts in whose results is a word that the clean query's result lacks. */
function leaksAmong(make) {
  return Array.from({ length: 1000 }, make).flatMap(({ clean, text }) => {
    const [{ label, address = '' }] = places.search(clean);
    const allowed = new Set(wordsOf(`${label} ${address}`));
    const shown = places.search(text).map((each) => `${each.label} ${each.address ?? ''}`);
    const leaked = shown.filter((each) => wordsOf(each).some((word) => !allowed.has(word)));
    return leaked.length > 0 ? `${text} => ${leaked}` : [];
  });
}

function houseInNoise() {
  const [line, town] = [`${digits(pick([3, 4]))} ${pick(STREETS)}`, pick(TOWNS)];
  const between = random() < 0.3 ? noise(1, 1) : [];
  return {
    clean: `${line}, ${town}`,
    text: pasteOf([...noise(0, 2), line, ...between, town, ...noise(0, 2)]),
  };
}

test('no word of the noise around a town reaches a label or an address', () => {
  const leaks = leaksAmong(() => {
    const town = pick(TOWNS);
    return { clean: town, text: pasteOf([...noise(1, 3), town, ...noise(0, 1)]) };
  });
  assert.deepEqual(leaks, []);
});

test('nor does a word of the noise around a house, or between it and its town', () => {
  assert.deepEqual(leaksAmong(houseInNoise), []);
});

test('a house whose street is unsure is a stand-in all the same, with no address', () => {
  for (const text of [
    '412 Nowhere Pat Smith 405-555-0142 Norman OK 73069',
    'Jane 412 Sam Houston, Norman OK',
    '68069\tKaren Lane\tNorman\tOK',
  ]) {
    const [{ standIn, address, clear }] = places.search(text);
    assert.deepEqual([standIn, address, clear], [true, undefined, undefined], text);
  }
});
