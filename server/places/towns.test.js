import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { distanceMi } from '../../core/geo.js';
import { testPlaces } from '../../testing/places.js';
import { loadGazetteer } from './gazetteer/index.js';

const places = testPlaces();
after(() => places.close());
const labels = (text, near) => places.search(text, near).map(({ label }) => label);

// What is typed, the first label, and whether the Search key may choose it.
const CASES = [
  ['norman ok', 'Norman, OK', true],
  ['  NORMAN,OKLAHOMA, USA ', 'Norman, OK', true],
  ['Norman, Cleveland County, Oklahoma', 'Norman, OK', true],
  ['city of norman', 'Norman, OK', true],
  ['norman okla', 'Norman, OK', true],
  ['nroman ok', 'Norman, OK', false],
  ['oklahoma ci', 'Oklahoma City, OK', false],
  ['springfield', 'Springfield, MO', false],
  ['anchorage', 'Anchorage, KY', false],
  ['st. louis', 'Saint Louis, MO', true],
  ['ft worth', 'Fort Worth, TX', true],
  ['mt vernon il', 'Mount Vernon, IL', true],
  ['canon city co', 'Cañon City, CO', true],
  ['O’Fallon MO', "O'Fallon, MO", true],
  ['winston salem', 'Winston-Salem, NC', true],
  ['washington d.c.', 'Washington, DC', true],
  ['nashville tennessee', 'Nashville, TN', true],
  ['new york new york', 'New York, NY', true],
  ['lincoln ia', 'Lincoln, IA', true],
  ['saint paul tx', 'Saint Paul, Collin County, TX', false],
  ['73069', 'Norman, OK 73069', true],
  ['02108', 'Boston, MA 02108', true],
  ['02108-1234', 'Boston, MA 02108', true],
  ['73069-', 'Norman, OK 73069', true],
  ['StPaul MN', 'Saint Paul, MN', true],
  ['Lee s Summit MO', "Lee's Summit, MO", true],
  ['hail in Norman OK last night', 'Norman, OK', false],
  ['73069 Norman', 'Norman, OK 73069', true],
  ['Norman 73069 OK', 'Norman, OK 73069', true],
  ['55433', 'Coon Rapids, MN 55433', true],
  ['Minneapolis MN 55433', 'Coon Rapids, MN 55433', true],
  ['11201', 'Brooklyn, NY 11201', true],
  ['Norman OK 55104', 'Saint Paul, MN 55104', false],
  ['Crown Heights, Brooklyn, New York', 'Brooklyn, NY', false],
  ['35.2226, -97.4395', '35.2226, -97.4395', true],
  ['Lat: 35.2226, Long: -97.4395', '35.2226, -97.4395', true],
  ['geo:35.2226,-97.4395;u=35', '35.2226, -97.4395', true],
  ['35.2226, 97.4395', '35.2226, -97.4395', false],
  ['35.22N 97.44W', '35.2200, -97.4400', true],
  ['35 13 21 N 97 26 22 W', '35.2225, -97.4394', true],
  ['N 35 13.356 W 97 26.370', '35.2226, -97.4395', true],
  ['I am at 35.2226, -97.4395, by 2 oaks', '35.2226, -97.4395', true],
  ['https://maps.example.com/?q=35.2226%2C-97.4395', '35.2226, -97.4395', true],
  [
    'https://example.com/maps/@35.3,-97.5,17z/data=!3d35.2226!4d-97.4395',
    '35.2226, -97.4395',
    true,
  ],
  ['https://example.com/?mlat=35.2226&mlon=-97.4395#map=17/35.3/-97.5', '35.2226, -97.4395', true],
  ['N35.2226 W97.4395', '35.2226, -97.4395', true],
  ['(-97.4395 35.2226)', '35.2226, -97.4395', true],
  ['35°13\'21"N 97°26\'22"W', '35.2225, -97.4394', true],
];

for (const [text, label, clear] of CASES) {
  test(`"${text}" is ${label}${clear ? '' : ', but not clearly'}`, () => {
    const [first, ...others] = places.search(text);
    assert.deepEqual([first.label, Boolean(first.clear)], [label, clear]);
    assert.ok(others.every((other) => !other.clear));
  });
}

test('places outside the lower 48 and DC give no results', () => {
  const outside = [
    'honolulu hi',
    'bethel ak',
    'Juneau, Alaska',
    '99501',
    'san juan pr',
    'paris france',
  ];
  const houses = [
    '111 Banyan Drive Hilo HI',
    '100 Main St, Anchorage, AK 99501',
    '100 Main St, Anchorage, 99501',
    '100 Main St, Houston, AK 99694',
    '1 Main St, Mountain View, HI 96771',
    '1 Yonge St Toronto ON',
  ];
  const points = ['61.2, -149.9', '43.65, -79.38', '26, -90', '35.2 N, 97.4 E', '35.7, 139.7'];
  for (const text of [...outside, ...houses, ...points, '', ' , '])
    assert.deepEqual(labels(text), [], text);
});

test('a typed state binds, and the map ranks the rest', () => {
  const illinois = { lat: 39.8, lon: -89.6 };
  assert.equal(labels('springfield', illinois)[0], 'Springfield, IL');
  assert.ok(places.search('springfield or', illinois).every(({ state }) => state === 'OR'));
  assert.match(labels('627', illinois)[0], /^Springfield, IL 627/);
});

test('a ZIP that GeoNames misplaces takes the Census point', () => {
  assert.ok(distanceMi(places.search('66040')[0], places.search('la cygne ks')[0]) < 10);
});

test("searching for a town's or a ZIP's label finds it first, wherever the map is", () => {
  const { towns, zips } = loadGazetteer();
  const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
  const text = fc.oneof(
    oneOf(towns).map(({ name }) => name),
    oneOf(zips).map(({ code }) => code.slice(0, 4)),
  );
  const findsItself = (typed, near) => {
    for (const { label, lat, lon, precision } of places.search(typed)) {
      const [first] = places.search(label, near);
      assert.deepEqual(
        [first.label, first.lat, first.lon, first.precision],
        [label, lat, lon, precision],
      );
    }
  };
  const center = oneOf(zips.map(({ lat, lon }) => ({ lat, lon })));
  fc.assert(fc.property(text, center, findsItself), { seed: 1, numRuns: 1500 });
});

test('a locality names the town, state and county', () => {
  assert.deepEqual(places.localityAt({ lat: 35.2226, lon: -97.4395 }), {
    town: 'Norman',
    county: 'Cleveland',
    label: 'Norman, OK',
    state: 'OK',
    countyFips: '40027',
  });
  assert.equal(places.localityAt({ lat: 39.1, lon: -94.65 }).state, 'KS');
  assert.equal(places.localityAt({ lat: 24.5551, lon: -81.78 }).label, 'Key West, FL');
  assert.equal(places.localityAt({ lat: 43.65, lon: -79.38 }), null);
});

test('every point inside a county has a locality', () => {
  const point = fc.record({
    lat: fc.double({ min: 33, max: 41, noNaN: true }),
    lon: fc.double({ min: -117, max: -80, noNaN: true }),
  });
  fc.assert(
    fc.property(point, (each) => places.localityAt(each) !== null),
    { seed: 1, numRuns: 300 },
  );
});
