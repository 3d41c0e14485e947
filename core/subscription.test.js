import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entitlementAt, grantFor } from './subscription.js';

const at = Date.parse;
const trial = grantFor('monthly', null, at('2027-01-06T10:00Z'));

test('the first purchase is a seven-day trial, and its end is the end of Pro', () => {
  assert.equal(trial.trialEndsAt, '2027-01-13T10:00:00.000Z');
  assert.equal(entitlementAt(trial, at('2027-01-13T09:59Z')).isPro, true);
  const { isPro, plan } = entitlementAt(trial, at('2027-01-13T10:00Z'));
  assert.deepEqual({ isPro, plan }, { isPro: false, plan: 'none' });
});

test('a purchase during the trial keeps the days that were left', () => {
  assert.deepEqual(grantFor('yearly', trial, at('2027-01-08T00:00Z')), {
    plan: 'yearly',
    trialEndsAt: null,
    expiresAt: '2028-01-13T10:00:00.000Z',
  });
});

test('there is no second trial, and a month from January 31 ends in February', () => {
  assert.equal(
    grantFor('monthly', trial, at('2027-01-31T10:00Z')).expiresAt,
    '2027-02-28T10:00:00.000Z',
  );
});
