import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressWithin } from './pastedAddress.js';

const CASES = [
  ['', '77 Nowhere Ln, Norman, OK 73069', ''],
  ['Pat Example 405-555-0142 ', '77 Nowhere Ln, Norman, OK 73069', ''],
  ['Claim 88123, ', '90 Absent Rd, Norman OK 73071', ''],
  ['Claim 88123 ', '90 Absent Rd Norman Oklahoma', ', (405) 555 0142'],
  ['The Examples ', '4500 Highway 9 Norman OK 73069', ' thanks'],
  ['A1 Roofing, pat@example.com, ', '10250 CR 31200, Paris TX', ''],
  ['Pat ', '12 N 5th St NW Mount Vernon IA', ' 319.555.0142'],
  ['Pat, ', 'N12 W3456 Birch Ln, Waukesha WI', ''],
  ['Pat, ', '410 Broadway Cedar Rapids, Iowa', ''],
  ['', '412 maple st norman', ''],
  ['', '412 Maple St', ' Pat Example 4055550142'],
  ['Pat, ', '412 maple norman', ''],
];

for (const [before, address, after] of CASES) {
  test(`"${before}${address}${after}" is ${address}`, () =>
    assert.equal(addressWithin(before + address + after), address));
}
