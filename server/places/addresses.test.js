import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { distanceMi } from '../../core/geo.js';
import { placesWithStreets } from '../../testing/places.js';
import { BLOCK_DEGREES, block } from '../../testing/streetFiles.js';

const NORMAN = { zip: '73069', lat: 35.2226, lon: -97.4395 };
const ONE_SIDE = { RFROMHN: null, RTOHN: null };

/** Streets half a mile apart, so that a wrong one is never taken for the right one. */
const streetsOf = (town, streets) =>
  streets.map(([name, fields], at) =>
    block({ ...town, lat: town.lat + (at - streets.length / 2) * 0.004, name, ...fields }),
  );

const COUNTIES = {
  40027: streetsOf(NORMAN, [
    ['Maple St'],
    ['N Porter Ave'],
    ['W Gray St'],
    ['21st St NE'],
    ['Saint Clair Dr'],
    ['Oak Ridge Dr'],
    ['US Hwy 77'],
    ['State Hwy 9'],
    ['Co Rd E'],
    ['Ave N'],
    ['N Flood Ave'],
    ['Dr Martin Luther King Jr Blvd'],
    ['Cañon Ct'],
    ['Boyd St', ONE_SIDE],
    ['S Porter Ave'],
    ['Boyd Ln', { first: 2400 }],
    ['8 Mile Rd'],
    ['Lindsey St', { LFROMHN: 498, LTOHN: 400, RFROMHN: 499, RTOHN: 401 }],
    ['N 2870 E'],
    ['Duffy St'],
    ["Krista's Way"],
    ['66 1/2 Ave'],
    ['Monroe Ct'],
    ['Forest Rd 211'],
    ['Acres St', { ZIPL: null, ZIPR: null }],
    ['I- 35'],
    ['Duffy St'],
  ]),
  27003: streetsOf({ zip: '55433', lat: 45.165, lon: -93.32 }, [['Quinn St NW'], ['Grey St']]),
  48277: streetsOf({ zip: '75462', lat: 33.66, lon: -95.5 }, [
    ['Co Rd 31200', { first: 10_200 }],
    ['FM 195'],
  ]),
  31109: streetsOf({ zip: '68508', lat: 40.81, lon: -96.7 }, [
    ['East St', { first: 900 }],
    ['E St', { first: 900 }],
  ]),
  29510: streetsOf({ zip: '63102', lat: 38.63, lon: -90.19 }, [['Elm St', { first: 0 }]]),
  '09110': streetsOf({ zip: '06106', lat: 41.75, lon: -72.69 }, [['Maple St']]),
  55133: streetsOf({ zip: '53188', lat: 43.02, lon: -88.27 }, [
    ['Birch Ln', { first: 0 }],
    ['Birch Ln', { LFROMHN: 'N12W3400', LTOHN: 'N12W3498', ...ONE_SIDE }],
  ]),
  36081: streetsOf({ zip: '11103', lat: 40.76, lon: -73.91 }, [
    ['Broadway', { LFROMHN: '38-00', LTOHN: '38-98', ...ONE_SIDE }],
  ]),
};
const places = await placesWithStreets(COUNTIES);
after(() => places.close());

const inNorman = (street) => `${street}, Norman, OK 73069`;
const MAPLE = inNorman('412 Maple St');

// The label, then things typed that clearly mean it.
const CLEAR = [
  [
    MAPLE,
    '412 maple street norman oklahoma',
    '412 Maple St\nNorman, OK 73069-1234\nUnited States',
    '412 Maple St 73069',
    '412 maple norman ok',
    '412maple st norman ok73069',
    '412 Maple St Norman',
    'Acme Roofing, 412 Maple St., Norman',
    'Apt 3, 412 Maple St, Norman OK',
    '412 Maple St Apt 3E Norman OK',
    '412 Maple St #3E, Norman OK',
    '412 Maple St, Bldg C, Suite 200, Norman, OK',
    '412 Maple St Apt E 73069',
    '412 Maple St 3E Norman OK',
    '412 Maple St, Norman, Cleveland County, OK',
    '412 Maple St Norman OK 730',
    'Maple St 412, Norman, OK',
    'Norman OK, 412 Maple St',
    '412 Maple St, 73069 Norman',
    '412 Maple St, Cleveland County, OK',
    '412 Maple St, Cleveland Co., Oklahoma',
    '412 MapleSt NormanOK',
    '412 maple stnorman ok',
    '412 maple st normanok',
  ],
  [inNorman('412B Maple St'), '412b maple st norman ok'],
  [inNorman('412 1/2 Maple St'), '412½ Maple St, Norman OK'],
  [inNorman('412-414 Maple St'), '412-414 Maple St, Norman OK'],
  [
    inNorman('412 W Gray St'),
    '412 West Gray Street Norman OK',
    '412 Gray St W, Norman OK',
    '412 Gray St Norman OK',
  ],
  [inNorman('412 N Porter Ave'), '412 no. porter av norman ok'],
  [
    inNorman('412 21st St NE'),
    '412 Twenty-First St N.E. Norman OK',
    '412 NE 21 St Norman OK',
    '412 21st street north east 73069',
  ],
  [inNorman('412 Saint Clair Dr'), '412 St. Clair Drive Norman OK'],
  [inNorman('412 Oak Ridge Dr'), '412 Oak Ridge Norman OK', '412 Oakridge Dr Norman OK'],
  [
    inNorman('412 US Hwy 77'),
    '412 US-77 Norman OK',
    '412 U.S. Highway 77, Norman OK',
    '412 hwy 77 73069',
    '412 us77 norman ok',
    '412 Route #77 Norman OK',
  ],
  [
    inNorman('412 State Hwy 9'),
    '412 SH 9 Norman OK',
    '412 OK-9 Norman OK',
    '412 State Route 9 Norman OK',
  ],
  [inNorman('412 Co Rd E'), '412 County Road E, Norman OK'],
  [inNorman('412 I-35'), '412 Interstate 35 Norman OK'],
  [inNorman('412 Ave N'), '412 Avenue N, Norman OK'],
  [inNorman('412 N 2870 E'), '412 north 2870 east norman ok'],
  [inNorman('412 Dr Martin Luther King Jr Blvd'), '412 MLK Blvd Norman OK'],
  [inNorman('412 Cañon Ct'), '412 canon court norman ok'],
  [inNorman('412 8 Mile Rd'), '412 Eight Mile Road Norman OK'],
  [inNorman("412 Krista's Way"), '412 Krista S Way, Norman OK'],
  [
    inNorman('412 66 1/2 Ave'),
    '412 66.5 Ave Norman OK',
    '412 66th & 1/2 Ave Norman OK',
    '412 66½ Ave 73069',
  ],
  [inNorman('412 Acres St'), '412 Acres St Norman OK'],
  [
    MAPLE,
    '412 Maple St, Norman, OK 73069 (405) 555-0100',
    '412 Maple St, Norman, OK 73069, Cleveland County',
    '412 Maple St, City of Norman, OK',
    '#412 Maple St Norman OK',
    'PO Box 7, 412 Maple St, Norman OK',
    '412 Maple St in Norman OK',
  ],
  [inNorman('598 Maple St'), '598 Maple St Norman OK'],
  [
    '412 Quinn St NW, Coon Rapids, MN 55433',
    '412 Quinn St NW Coon Rapids MN',
    '412 Quinn St NW, Minneapolis, MN 55433',
  ],
  ['10250 Co Rd 31200, Paris, TX 75462', '10250 CR 31200, Paris TX', '10,250 CR 31200, Paris TX'],
  ['412 FM 195, Paris, TX 75462', '412 Farm to Market Road 195 Paris TX'],
  ['900 E St, Lincoln, NE 68508', '900 E St, Lincoln NE'],
  ['20 Elm St, Saint Louis, MO 63102', '20 Elm St St Louis MO', '20 Elm St Louis MO'],
  ['N12W3456 Birch Ln, Waukesha, WI 53188', 'N12 W3456 Birch Ln, Waukesha WI'],
  ['38-04 Broadway, Astoria, NY 11103', '38-04 Broadway, Astoria NY', '3804 Broadway 11103'],
];

for (const [label, ...typings] of CLEAR) {
  test(`${label} is found as people type it`, () => {
    const [expected] = places.search(label);
    assert.deepEqual(
      [expected.label, expected.precision, expected.clear],
      [label, 'address', true],
    );
    for (const text of typings) {
      const { unit, ...first } = places.search(text)[0] ?? {};
      assert.deepEqual({ ...first, label: first.label?.replace(/^3804/, '38-04') }, expected, text);
    }
  });
}

// Offered first with the map on Norman, but left for the user to confirm.
const UNSURE = [
  [
    MAPLE,
    '412 map',
    '412 maple st',
    '412 maple str',
    '412 Maple St Nor',
    '412 Maple St Apt 3E',
    '412 mpale st norman ok',
    '412 mapple st norman ok',
    '412 maple stret norman ok',
    '412 maple sst norman ok',
    '412 maplest norman ok',
    '412 maple st nroman ok',
    '412 N Maple St Norman OK',
    '412 Maple Ct Norman OK',
    '412 Maple St, Tulsa OK 73069',
    '412 Maple St, Norman OK 00000',
    '412 Maple St, Summit Hill, Norman OK',
    '412 Maple St, Norman Township, OK',
    '412 & 414 Maple St Norman OK',
    '412/414 Maple St Norman OK',
    '412 Maple St Nowheresville Oklahoma',
    '412 Maple St, Norman OK 73072',
    '412 Maple St, Norman OK 73096',
    '412 Maple St, Norman OK 13069',
  ],
  [inNorman('412 US Hwy 77'), '412 us highw', '412 hihgway 77 norman ok'],
  [inNorman('412 W Gray St'), '412 W Gry St Norman OK'],
  [inNorman('412 21st St NE'), '412 21sst St NE Norman OK', '412 21st St N 73069'],
  [inNorman('412 Oak Ridge Dr'), '412 Oak Ridge Rd Norman OK'],
  [inNorman('413 Boyd St'), '413 Boyd St Norman OK'],
  ['10250 Co Rd 31200, Paris, TX 75462', '10250 CR 31200'],
];

for (const [label, ...typings] of UNSURE) {
  test(`${label} is offered, not chosen, when something was guessed`, () => {
    for (const text of typings) {
      const [first] = places.search(text, NORMAN);
      assert.deepEqual(
        [first?.label, first?.precision, first?.clear],
        [label, 'address', undefined],
        text,
      );
    }
  });
}

// What is typed, and what stands in for the house.
const STAND_INS = [
  ['600 Maple St Norman OK', inNorman('Maple St')],
  ['412 Maple Ave Norman OK', 'Norman, OK'],
  ['412 Duffy Ct Norman OK', 'Norman, OK'],
  ['550 Maple Ct Norman OK', 'Norman, OK'],
  ['412 S Flood Ave 73069', 'Norman, OK 73069'],
  ['412 21st St NW Norman OK', 'Norman, OK'],
  ['412 22nd St NE Norman OK', 'Norman, OK'],
  ['412 E 2870 N Norman OK', 'Norman, OK'],
  ['412 Hwy 78 Norman OK', 'Norman, OK'],
  ['412 County Road 77 Norman OK', 'Norman, OK'],
  ['412 Avenue M Norman OK', 'Norman, OK'],
  ['412 Grey St Norman OK', 'Norman, OK'],
  ['2412 Boyd St Norman OK', inNorman('Boyd St')],
  ['412 Maple St Moore OK', 'Moore, OK'],
  ['412 Maple St, Tulsa County, OK', 'Tulsa, OK'],
  ['412 Maple St Norman AR', 'Norman, AR'],
  ['412 Maple St 73072', 'Norman, OK 73072'],
  ['412 Maple St, Dallas TX 73069', 'Norman, OK 73069'],
  ['412 Maple St West Hartford CT', 'West Hartford, CT'],
  ['N99 W3456 Birch Ln, Waukesha WI', 'Birch Ln, Waukesha, WI 53188'],
  ['PO Box 412, Norman OK 73069', 'Norman, OK 73069'],
  ['P.O. Box 412 Norman OK', 'Norman, OK'],
  ['RR 2 Box 412, Norman OK', 'Norman, OK'],
];

for (const [text, label] of STAND_INS) {
  test(`"${text}" is no address: ${label} stands in`, () => {
    const results = places.search(text, NORMAN);
    assert.equal(results[0]?.label, label);
    for (const { precision, standIn, clear, pending } of results) {
      assert.deepEqual(
        [precision === 'address', standIn, clear, pending],
        [false, true, undefined, undefined],
      );
    }
  });
}

// A stand-in's address, then other ways to type it.
const ADDRESSES = [
  [inNorman('600 Maple St'), '600 maple street norman oklahoma', '600 Maple St #3, 73069'],
  [inNorman('4500 Hwy 12'), 'Acme, 4500 HIGHWAY 12 Norman OK 73069', '4500 Route 12, 73069'],
  ['9 NW 23rd St, Moore, OK', '9 north west twenty-third street apt 3 moore ok'],
  ['9 Saint Johns Pkwy S, Moore, OK', "9 St. John's Parkway South, Moore, Oklahoma"],
  ['9 Co Rd 12, Moore, OK', '9 CR 12 Moore OK', '9 county road 12, moore ok'],
  ['9 Elm Rd, Meagher County, MT', '9 elm road meagher co montana'],
  [inNorman('9 Wesdon Ct'), '9 wesdon ct 73069'],
  ['9 Ave B, Moore, OK', '9 avenue b moore ok'],
  ['9 McKinley Way, Moore, OK', '9 MCKINLEY WAY MOORE OK'],
  [inNorman('PO Box 412'), 'p.o. box 412 73069'],
  ['RR 2 Box 412, Norman, OK', 'rural route 2 box 412 norman ok'],
];

for (const typings of ADDRESSES) {
  test(`a stand-in names ${typings[0]} however that is typed`, () => {
    for (const text of typings) assert.equal(places.search(text)[0].address, typings[0], text);
  });
}

test('a spelled-out state is the state, with or without a town', () => {
  const first = (text, near) => places.search(text, near)[0]?.label;
  assert.equal(first('410 Broadway Cedar Rapids, Iowa'), 'Cedar Rapids, IA');
  assert.equal(first('320 Broadway Hudson Falls New York'), 'Hudson Falls, NY');
  assert.equal(first('868 Camino Real Spring Lake Park Minnesota'), 'Spring Lake Park, MN');
  assert.equal(first('410 Oak Drive, Indiana'), undefined);
  assert.equal(first('410 Oak Drive, Indiana', { lat: 40.6, lon: -79.2 }), 'Indiana, PA');
  assert.equal(first('412 Maple St Oklahoma'), MAPLE);
  assert.equal(first('412 Maple St North Carolina', NORMAN), undefined);
});

test('a corner is not searched, and its town stands in', () => {
  const [{ label, standIn, address }] = places.search('Snelling and Grand St Paul');
  assert.deepEqual(
    [label, standIn, address],
    ['Saint Paul, MN', true, 'Snelling & Grand, Saint Paul, MN'],
  );
});

test('a town that the tables lack gives no house far from the map, or in another state', () => {
  const wichita = { lat: 37.7, lon: -97.3 };
  assert.deepEqual(places.search('412 Maple St, Nowheresville, OK', wichita), []);
  assert.deepEqual(places.search('412 Quinn St NW, Nowheresville, MI'), []);
  for (const near of [NORMAN, undefined])
    assert.deepEqual(places.search('412 Maple St, Anchorage, 99501', near), []);
});

test('a house lies its share of the way along its own side of the block', () => {
  const at = (text) => places.search(inNorman(text))[0];
  const share = ({ lon }) => Number(((lon - NORMAN.lon) / BLOCK_DEGREES).toFixed(1));
  const houses = ['400 Maple St', '450 Maple St', '498 Maple St', '560 Maple St', '420 Lindsey St'];
  assert.deepEqual(houses.map(at).map(share), [0, 0.5, 1, 1, 0.8]);
  const [[, centerLine]] = COUNTIES[40027][0].line;
  assert.ok(at('412 Maple St').lat > centerLine && at('413 Maple St').lat < centerLine);
});

test('equally good houses are all given, and none is clear', () => {
  for (const street of ['Porter Ave', 'Duffy St']) {
    const [first, second, ...others] = places.search(`412 ${street} Norman OK`);
    assert.deepEqual(
      [first.precision, second.precision, first.clear, others],
      ['address', 'address', undefined, []],
    );
    assert.notEqual(first.label, second.label);
    assert.ok(distanceMi(first, second) > 0.5);
  }
});

test('a range filed on the wrong block gives way to its neighbors', async (t) => {
  const astray = await placesWithStreets({
    40027: [
      block({ ...NORMAN, name: 'Maple St', lat: NORMAN.lat + 0.03, ...ONE_SIDE }),
      block({ ...NORMAN, name: 'Maple St', LFROMHN: null, LTOHN: null }),
      block({ ...NORMAN, name: 'Maple St', lon: NORMAN.lon - BLOCK_DEGREES, first: 300 }),
    ],
  });
  t.after(() => astray.close());
  const [first, second] = astray.search(MAPLE);
  assert.deepEqual(
    [distanceMi(first, NORMAN) < 0.1, distanceMi(second, NORMAN) > 2, first.clear],
    [true, true, undefined],
  );
});

test('a street between two ZIPs is offered from the other one, but only along the border', async (t) => {
  const across = { ...NORMAN, name: 'Maple St', zip: '73071' };
  const border = await placesWithStreets({
    40027: [
      block({ ...NORMAN, name: 'Maple St', lon: NORMAN.lon - 0.02, first: 0 }),
      block({ ...NORMAN, name: 'Elm St', lat: NORMAN.lat + 0.001 }),
      block(across),
      block({ ...across, lon: NORMAN.lon + 0.02, first: 900 }),
    ],
  });
  t.after(() => border.close());
  const [{ label, precision, clear }] = border.search(MAPLE);
  assert.deepEqual(
    [label, precision, clear],
    ['412 Maple St, Norman, OK 73071', 'address', undefined],
  );
  assert.equal(border.search(inNorman('912 Maple St'))[0].precision, 'street');
});

test('a house is found among hundreds of stretches of one name', async (t) => {
  const rows = Array.from({ length: 250 }, (_, at) =>
    block({
      name: 'Northern Blvd',
      zip: '11354',
      lat: 40.76,
      lon: -73.9 + at / 2000,
      LFROMHN: `${at + 1}-00`,
      LTOHN: `${at + 1}-98`,
      ...ONE_SIDE,
    }),
  );
  const queens = await placesWithStreets({ 36081: rows });
  t.after(() => queens.close());
  for (const house of ['1-10', '130-10', '250-10', '25010']) {
    assert.equal(queens.search(`${house} Northern Blvd, Flushing NY`)[0].precision, 'address');
  }
});

test('a street without a house is a street, and stands in for nothing', () => {
  for (const [text, street] of [
    ['maple street norman ok', 'Maple St'],
    ['8 Mile Rd, Norman, OK', '8 Mile Rd'],
    ['Monroe Ct, Norman, OK', 'Monroe Ct'],
    ['Forest Rd 211, Norman, OK', 'Forest Rd 211'],
  ]) {
    const [{ label, precision, standIn, clear }] = places.search(text);
    assert.deepEqual(
      [label, precision, standIn, clear],
      [inNorman(street), 'street', undefined, true],
    );
  }
});

test('an address with no town is found far from the map too, but not in another typed state', () => {
  const seattle = { lat: 47.6, lon: -122.3 };
  assert.equal(places.search('412 W Gray St', seattle)[0].label, inNorman('412 W Gray St'));
  assert.deepEqual(places.search('412 W Gray St, TX', NORMAN), []);
});

test("searching for a street's or an address's label finds it first", () => {
  const query = fc.record({
    row: fc.constantFrom(...Object.values(COUNTIES).flat()),
    offset: fc.integer({ min: -150, max: 300 }),
  });
  const findsItself = ({ row, offset }) => {
    const number = Math.abs(offset + (Number(row.LFROMHN) || 400));
    const results = places.search(`${number} ${row.FULLNAME} ${row.ZIPL ?? NORMAN.zip}`);
    assert.ok(results.length > 0);
    for (const { label, lat, lon, precision } of results) {
      const [first] = places.search(label, { lat: 40, lon: -100 });
      assert.deepEqual(
        [first.label, first.lat, first.lon, first.precision],
        [label, lat, lon, precision],
      );
    }
  };
  fc.assert(fc.property(query, findsItself), { seed: 1, numRuns: 600 });
});

test('no string throws, stalls or gives a malformed result', { timeout: 60_000 }, () => {
  const words =
    '412 12-14 1/2 n e ne st saint maple hwy us cr 77 apt # box po one first norman ok ct new york 73069 usa county of and in city zip https:// 35.2 -97.4 ( ) ° \' " , \n constructor __proto__'.split(
      ' ',
    );
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc
      .array(fc.constantFrom(...words), { maxLength: 14, size: 'max' })
      .map((some) => some.join(' ')),
    fc
      .array(fc.constantFrom(...words, ' '), { minLength: 1, maxLength: 3 })
      .map((some) => some.join(' ').repeat(200).slice(0, 200)),
  );
  const near = fc.option(fc.constantFrom(NORMAN, { lat: 90, lon: 180 }, { lat: -90, lon: 0 }), {
    nil: undefined,
  });
  const wellFormed = (typed, center) => {
    const results = places.search(typed, center);
    assert.ok(results.length <= 6);
    for (const { label, lat, lon, state } of results) {
      assert.ok(
        label.includes(', ') &&
          !label.includes('undefined') &&
          lat > 24 &&
          lon < -66 &&
          state.length === 2,
      );
    }
  };
  fc.assert(fc.property(text, near, wellFormed), { seed: 1, numRuns: 4000 });
});
