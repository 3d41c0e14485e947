// Messages, forms and rows: which address they are about, and what else they give.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { placesWithStreets, testPlaces } from '../../testing/places.js';
import { block } from '../../testing/streetFiles.js';
import { splitCells } from './query/cells.js';
import { claimOf } from './query/claim.js';

const NORMAN = { zip: '73069', lat: 35.2226, lon: -97.4395 };
const SAINT_PAUL = { zip: '55106', lat: 44.968, lon: -93.049 };
const IN_NORMAN = ['Maple St', 'W Gray St', '21st St NE', 'Cannon Ln', 'Insurance Ln', 'Co Rd 191'];
const IN_SAINT_PAUL = ['Burns Ave', 'College Ave W', 'White Bear Ave N', 'Moore Lake Dr W'];
const REWORDED = ['Goat Mountain Rd', 'Post Office Rd', 'US Hwy 175 Bus', '2 1/2 St NE'];

const blocksOf = (town, names) =>
  names.map((name, at) => block({ ...town, lat: town.lat + at * 0.004, name }));

const places = await placesWithStreets({
  40027: blocksOf(NORMAN, [...IN_NORMAN, ...REWORDED]),
  27123: [
    ...blocksOf(SAINT_PAUL, [...IN_SAINT_PAUL, 'Albert St N']),
    block({ ...SAINT_PAUL, name: 'Mississippi Blvd', first: 10_700 }),
    block({ ...SAINT_PAUL, name: 'Dunkirk Ct', first: 700 }),
    block({ ...SAINT_PAUL, name: 'Dunkirk St' }),
    block({ name: 'Albert St N', zip: '55105', lat: 44.94, lon: -93.1, LTOHN: 9998, RTOHN: 9999 }),
  ],
});
const withoutStreets = testPlaces();
after(() => [places, withoutStreets].forEach((each) => each.close()));

const inNorman = (line) => `${line}, Norman, OK 73069`;
const inSaintPaul = (line) => `${line}, Saint Paul, MN 55106`;
const MAPLE = inNorman('412 Maple St');
const BURNS = inSaintPaul('421 Burns Ave');
const nameOf = (result) => result?.address ?? result?.label;

// What is pasted with the map on Norman, the address that is read, and whether it is clear.
const ONE_PLACE = [
  ['68069\tKaren Warren\tNorman\tOK\t73069\t412 Maple St', MAPLE, true],
  ['412\tMaple St\tNorman\tOK', MAPLE, true],
  ['Al Street\t412 Maple St\tNorman\tOK', MAPLE, true],
  ['Chad Warren - 10710 Mississippi Blvd, St Paul MN', inSaintPaul('10710 Mississippi Blvd'), true],
  ['Street: 412 Maple St\nLine 2:\nCity: Norman\nState:\nZIP: 73069', MAPLE, true],
  ['House Number: 412\nStreet Name: Maple St\nCity: Norman', MAPLE, true],
  ['Street: Maple St\nHouse #: 412\nCity: Norman', MAPLE, true],
  [`Subject: 412 Maple St\n\nThe house is at ${MAPLE}.`, MAPLE, true],
  ['412 21st st ne in norman', inNorman('412 21st St NE'), true],
  ['roof at 412 Insurance Ln, Norman, OK', inNorman('412 Insurance Ln'), true],
  ['roof at 4500 Insurance Ln, Dallas, TX 75205', '4500 Insurance Ln, Dallas, TX 75205', false],
  ["We're at 412 Maple St. Thanks, Susan", MAPLE, false],
  ['Could you quote 412 Maple St?\n\nTyler', MAPLE, false],
  ['412 21st St NE\nEugene Lane\n405-555-0100', inNorman('412 21st St NE'), false],
  ['leak at 412 Cannon Lane, ok?', inNorman('412 Cannon Ln'), false],
  ['see you at 412 maple tmrw', MAPLE, false],
  ['412 Maple St west side gutters are down', MAPLE, false],
  ['412 Burns Ave, St Pa', inSaintPaul('412 Burns Ave'), false],
  ['Highway 412 Maple, Albia, IA 52531', 'Albia, IA 52531', false],
  ['7441 East County Road Y, Gordon, WI', '7441 E Co Rd Y, Gordon, WI', false],
  ['412 Maple St, Tusla, OK', '412 Maple St, Tulsa, OK', false],
  ['9 Ash St 86881 Priya Lane Moore OK', '9 Ash St, Moore, OK', false],
  ['9412069 April Lee Moore OK', 'Moore, OK', false],
  ['Can you look at 412 Maple St?\nWill Olson\nAcme Realty\nTulsa, OK', MAPLE, false],
  ['412 Maple St, Austin', '412 Maple St, Austin, TX', false],
  ['412 Maple St, Pocatello, ID 83201', '412 Maple St, Pocatello, ID 83201', false],
  ['416 West Moore Lake Dr NE, St Paul, MN', inSaintPaul('416 Moore Lake Dr W'), false],
  ['412 Dunkirk Ct, St Paul, MN', inSaintPaul('412 Dunkirk St'), false],
  ['460 Albert St N, St Paul, MN', inSaintPaul('460 Albert St N'), true],
  [`${MAPLE} 35.2226, -97.4395`, MAPLE, true],
  [`${MAPLE} 35.2326, -97.4395`, MAPLE, false],
  [`the one on Nokomis Ave\nBob, ${MAPLE}`, MAPLE, false],
  [`hail hit 2200 Lincoln pretty hard\nBob, ${MAPLE}`, MAPLE, false],
];

for (const [text, address, clear] of ONE_PLACE) {
  test(`${JSON.stringify(text)} is ${address}${clear ? '' : ', but not clearly'}`, () => {
    const [first] = places.search(text, NORMAN);
    assert.deepEqual([nameOf(first), Boolean(first?.clear)], [address, clear]);
  });
}

test('a first name that ends a message is no small town far away', () => {
  for (const text of [
    'can you run 412 Maple St, Susan?',
    "we're at 412 maple st grace",
    '412 Maple St\nTake care,\nNorman',
  ]) {
    assert.deepEqual(places.search(text, NORMAN).map(nameOf), [MAPLE], text);
    assert.deepEqual(withoutStreets.search(text, NORMAN), [], text);
  }
  for (const text of ['412 Maple St, Grace', 'we are at 412 Maple St in Grace'])
    assert.equal(nameOf(withoutStreets.search(text, NORMAN)[0]), '412 Maple St, Grace, ID', text);
});

test('five digits in a cell of their own are a far ZIP, unless the very house is near', () => {
  const namesOf = (text) => places.search(text, NORMAN).map(nameOf);
  const inToledo = (line) => `${line}, Toledo, OH 43609`;
  assert.deepEqual(namesOf('412 Maple St\t43609'), [MAPLE, inToledo('412 Maple St')]);
  assert.deepEqual(namesOf('412 Maple St\nZIP: 43609'), [inToledo('412 Maple St')]);
  for (const line of ['550 Maple St', '9000 Maple St', '412 Marple St'])
    assert.deepEqual(namesOf(`${line}\t43609`), [inToledo(line)]);
});

test('a street is found under another wording of its name', () => {
  for (const [typed, street] of [
    ['Cleveland County Rd 191', 'Co Rd 191'],
    ['Goat Mt Rd', 'Goat Mountain Rd'],
    ['PO Rd', 'Post Office Rd'],
    ['P O Rd', 'Post Office Rd'],
    ['Business 175', 'US Hwy 175 Bus'],
    ['two and a half st ne', '2 1/2 St NE'],
  ])
    assert.equal(places.search(`412 ${typed}, Norman OK`)[0].label, inNorman(`412 ${street}`));
});

test('of two addresses the loss comes first, and neither is clear', () => {
  for (const [text, loss = MAPLE] of [
    [
      `Hail got the roof at 2200 Lincoln, Norman. Can you look?\nBob\n${BURNS}`,
      '2200 Lincoln, Norman, OK',
    ],
    [`Shipping Address: ${BURNS}\nProperty Street: 412 Maple St\nProperty City: Norman`],
    [`Billing Information\nAddress: ${BURNS}\nJob Information\nAddress: ${MAPLE}`],
    [`${BURNS} (mailing)\n${MAPLE} (property)`],
    [`Adjuster: Pat Lee, ${BURNS}\nInsured: Bo Hill, ${MAPLE}`],
    [`We moved from ${BURNS} to ${MAPLE}`],
    [`Please see ${MAPLE}. The roof has storm damage.\nPat Lee\n${BURNS}`],
  ]) {
    const [first, second] = places.search(text);
    assert.deepEqual([nameOf(first), nameOf(second), first.clear], [loss, BURNS, undefined], text);
  }
});

test("a stand-in's address leads to the house once the streets are held", () => {
  for (const [text, house] of [
    ['440 college ave w st paul mn', inSaintPaul('440 College Ave W')],
    ['465 white bear ave n saint paul mn', inSaintPaul('465 White Bear Ave N')],
    ['Please inspect 441 Cannon Lane, Norman OK 73069 today', inNorman('441 Cannon Ln')],
    ['68069\tKaren Warren\tNorman\tOK\t73069\t412 Maple St', MAPLE],
    ['412 Cleveland County Rd 191, Norman OK', inNorman('412 Co Rd 191')],
  ]) {
    const [{ standIn, address }] = withoutStreets.search(text);
    assert.deepEqual([standIn, places.search(address)[0].label], [true, house], text);
  }
});

test('a unit is bare and in capitals, however it was spelled', () => {
  const unitOf = (line) => places.search(`${line}, Norman OK`)[0].unit;
  for (const unit of ['Apt 2b', '#2B', 'unit 2-B', ', Suite # 2 B', '2B', '\nUnit: 2B'])
    assert.equal(unitOf(`412 Maple St ${unit}`), '2B', unit);
  assert.equal(unitOf('Apt 2, 9 Ash St'), '2');
  for (const line of ['Job #7, 412 Maple St', '412 Maple St 3 bed', '412 Co Rd 191'])
    assert.equal(unitOf(line), undefined, line);
});

test('a date of loss and a claim number are read only where they are labelled', () => {
  for (const [notes, lossDate, claimNumber] of [
    ['DOL 5/21/24, Claim # 23-4410-K88', '2024-05-21', '23-4410-K88'],
    ['Date of Loss\nMay 21, 2024\nClaim Number\nHO1234567', '2024-05-21', 'HO1234567'],
    ['Inspected 6/3/2024. Storm date: 2024-05-21', '2024-05-21'],
    ['"dateOfLoss":"2024-05-22T01:30:00Z"', '2024-05-21'],
    ['Hail on May 21, 2024 hit our place.', '2024-05-21'],
    ['Sent 5/21/2024, Policy # 5521887'],
    ['DOL 2/30/2024'],
    ['DOL 5/21/2024, loss date 6/13/2018'],
    ['New claim:'],
  ]) {
    const [first] = places.search(`${notes} ${MAPLE}`);
    assert.deepEqual(
      [first.label, first.lossDate, first.claimNumber],
      [MAPLE, lossDate, claimNumber],
      notes,
    );
  }
});

test("a row's only date is its date of loss", () => {
  const dateOf = (cells) =>
    claimOf(splitCells(`${MAPLE}\t${cells}`), { isRow: true, houses: [] }).lossDate;
  assert.deepEqual(['5/21/2024', '5/21/2024\t6/3/2024'].map(dateOf), ['2024-05-21', undefined]);
});

test('in any wrapping the house is offered, no name comes back, and two places are never clear', () => {
  const oneOf = (list) => fc.constantFrom(...list.split('|'));
  const NAMES = [
    'Susan|Austin|Tyler|Priya|Virginia|Eugene',
    'Lane|Hill|Warren|Nguyen|Marshall|Brooks',
  ];
  const anyName = new RegExp(NAMES.join('|'));
  const person = fc.tuple(...NAMES.map(oneOf)).map((parts) => parts.join(' '));
  const notes = fc.array(
    fc.oneof(
      person,
      fc.tuple(oneOf('Insured:|Thanks,|ask for|68069\t'), person).map((parts) => parts.join(' ')),
      oneOf('(405) 555-0142|Phone: 4055550142|5/21/2024|DOL May 21, 2024|Claim # 88123|2 story'),
    ),
    { maxLength: 3 },
  );
  const houseIn = (streets, town) =>
    fc
      .tuple(fc.integer({ min: 400, max: 499 }), fc.constantFrom(...streets))
      .map((parts) => town(parts.join(' ')));
  const label = oneOf('|Address: |Loss location: |Mailing address: |we are at ');
  const wrapping = fc.record({
    house: houseIn(IN_NORMAN, inNorman),
    other: fc.option(houseIn(IN_SAINT_PAUL, inSaintPaul), { freq: 2 }),
    labels: fc.tuple(label, label),
    around: fc.tuple(notes, notes, notes),
    isOtherFirst: fc.boolean(),
    joint: oneOf('\n|\t|, |. | - '),
    near: fc.constantFrom(NORMAN, SAINT_PAUL, undefined),
  });
  const holds = ({ house, other, labels, around, isOtherFirst, joint, near }) => {
    const both = [labels[0] + house, other ? labels[1] + other : []];
    const [first, second] = isOtherFirst ? both.reverse() : both;
    const text = [around[0], first, around[1], second, around[2]].flat().join(joint);
    const results = places.search(text, near);
    assert.ok(
      results.some((each) => each.label === house),
      text,
    );
    assert.ok(!results.some((each) => anyName.test(`${each.label} ${each.address}`)), text);
    assert.ok(!(other && results[0].clear), text);
  };
  fc.assert(fc.property(wrapping, holds), { seed: 1, numRuns: 1000 });
});
