import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seededRandom } from '../../core/random.js';
import { cleanQuery } from '../../core/search/searchText.js';
import { pasteMaker, withTypo } from '../../testing/pastes.js';
import { placesWithStreets } from '../../testing/places.js';
import { block } from '../../testing/streetFiles.js';

const NORMAN = { zip: '73069', lat: 35.2226, lon: -97.4395 };
// Some are also in the noise, as names and firms.
const STREETS =
  'Maple St|W Gray St|21st St NE|Saint Clair Dr|Oak Ridge Dr|US Hwy 77|State Hwy 9|Broadway|Lee Dr|Park Ave|Austin Cv|8 Mile Rd|Elm Ct|Prosperity Ave'.split(
    '|',
  );

const places = await placesWithStreets({
  40027: STREETS.map((name, at) => block({ ...NORMAN, lat: NORMAN.lat + at * 0.004, name })),
});
after(() => places.close());

const MAPLE = '412 Maple St, Norman, OK 73069';
const nameOf = (result) => result?.address ?? result?.label;

// What is pasted with the map on Norman, the address that is read, and whether it is clear.
const CASES = [
  ['412 Maple St Norman OK 73069 thanks', MAPLE, true],
  ['412 Maple St Norman OK 73069 Apt 3', MAPLE, true],
  ['Lead #310 412 Maple St, Norman OK', MAPLE, true],
  ['Job 410 412 Maple St, Norman OK', MAPLE, true],
  ['call me 412 Broadway, Norman OK', '412 Broadway, Norman, OK 73069', true],
  ['Mr. Lee 412 Maple St Norman OK', MAPLE, true],
  ['4 Seasons Siding\t405-555-0100\t412 Maple St\tNorman\tOK\tgate code 4412', MAPLE, true],
  ['{"street":"412 Maple St","city":"Norman","state":"OK","zip":"73069"}', MAPLE, true],
  ['https://example.com/homes/412-Maple-St-Norman-OK-73069/17', MAPLE, true],
  ['https://example.com/maps/place/412+Maple+St,+Norman,+OK/@35.3,-97.5,17z', MAPLE, true],
  ['<td>412 Maple St</td><td>Norman</td><td>OK</td>', MAPLE, true],
  ['street=412 Maple St&city=Norman&state=OK&zip=73069', MAPLE, true],
  ['412 Maple St, Norman, see below, Sue Marsh, PO Box 7, Dallas TX', MAPLE, false],
  ['Where: 412 Maple St, Norman Who: Rick', MAPLE, true],
  ['9 Ash St off Hwy 10 Moore OK 88123456', '9 Ash St, Moore, OK', false],
  ['9 Main Moore OK Pat Lane', '9 Main, Moore, OK', false],
  ['9 Ash Rd #204 Moore 73160', '9 Ash Rd, Moore, OK 73160', false],
  ['can you look at 412 Maple St tomorrow?', MAPLE, false],
  ['412 Maple St (blue house) Norman OK', MAPLE, false],
  ['The Taylors 4500 Highway 12 Norman OK 73069', '4500 Hwy 12, Norman, OK 73069', false],
  ['Jane 9 Ash St ask for Bob Moore OK', '9 Ash St, Moore, OK', false],
  // A house near the map never beats the place that was named.
  ['412 Maple St, Dallas TX, is that ok', '412 Maple St, Dallas, TX', false],
  ['412 Maple St 75201 J. R. St. Clair', '412 Maple St, Dallas, TX 75201', false],
  ['412 Maple St Gary IN thanks', '412 Maple St, Gary, IN', false],
  ['412 Maple St Tulsa call after 5', '412 Maple St, Tulsa, OK', false],
  ['Dallas TX, 412 Maple St', '412 Maple St, Dallas, TX', false],
  ['412 Maple St, Anchorage, AK 99501 thanks', undefined, false],
  ['please call me about the road work thanks', undefined, false],
];

for (const [text, address, clear] of CASES) {
  test(`${JSON.stringify(text)} is read as ${address ?? 'no place'}`, () => {
    const [first] = places.search(text, NORMAN);
    assert.deepEqual([nameOf(first), Boolean(first?.clear)], [address, clear]);
  });
}

test('two addresses are both given, in the order of the text, and neither is clear', () => {
  const results = places.search(`The loss is at 9 Ash St, Tulsa OK.\nBob, Acme Roofing, ${MAPLE}`);
  assert.deepEqual(results.map(nameOf), ['9 Ash St, Tulsa, OK', MAPLE]);
  assert.ok(results.every(({ clear }) => !clear));
});

/** The texts, of 600 made from table streets, that are not read as their clean address is. */
function missesAmong(where, rewrite) {
  const random = seededRandom(1);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const maker = pasteMaker(random);
  return Array.from({ length: 600 }).flatMap(() => {
    const street = pick(STREETS);
    const line = `${400 + Math.floor(random() * 99)} ${street}`;
    const clean = pick(maker.layouts)({ line, ...where });
    const expected = nameOf(places.search(clean)[0]);
    assert.ok(expected.startsWith(line.split(' ')[0]), clean);
    const text = rewrite(clean, { street, maker, random });
    return nameOf(places.search(text, NORMAN)[0]) === expected ? [] : text;
  });
}

const IN_NORMAN = { town: 'Norman', state: 'OK', zip: '73069' };

for (const [kind, where] of [
  ['a house', IN_NORMAN],
  ['a house whose streets are not held', { town: 'Cedar Rapids', state: 'IA', zip: '52402' }],
]) {
  test(`${kind} is read the same in noise, 98 times in 100`, () => {
    const misses = missesAmong(where, (clean, { maker }) => cleanQuery(maker.wrap(clean)));
    assert.ok(misses.length <= 12, misses.join('\n'));
  });
}

test("a slip in the longest word of a street's name is put right, 97 times in 100", () => {
  const misses = missesAmong(IN_NORMAN, (clean, { street, random }) => {
    const [word] = street.match(/\b[a-z]+/gi).sort((a, b) => b.length - a.length);
    return word.length < 4 ? clean : clean.replace(word, withTypo(word.toLowerCase(), random));
  });
  assert.ok(misses.length <= 18, misses.join('\n'));
});
