import { DAY_MS, addMonths } from './dates.js';

export const TRIAL_DAYS = 7;

export const PLANS = {
  yearly: { title: 'Yearly', price: '$59.99', period: 'year', months: 12 },
  monthly: { title: 'Monthly', price: '$9.99', period: 'month', months: 1 },
};

/**
 * What buying `plan` grants: the trial the first time, and after that the plan's period, added to
 * any time that is left.
 * @returns {{ plan: string, trialEndsAt: string | null, expiresAt: string }}
 */
export function grantFor(plan, earlier, now) {
  if (!earlier) {
    const trialEndsAt = new Date(now + TRIAL_DAYS * DAY_MS).toISOString();
    return { plan, trialEndsAt, expiresAt: trialEndsAt };
  }
  const start = new Date(Math.max(now, Date.parse(earlier.expiresAt)));
  const [date, time] = start.toISOString().split('T');
  return { plan, trialEndsAt: null, expiresAt: `${addMonths(date, PLANS[plan].months)}T${time}` };
}

export const isInForce = (grant, now) =>
  Boolean(grant?.expiresAt) && now < Date.parse(grant.expiresAt);

/**
 * @returns {{ isPro: boolean, plan: 'monthly' | 'yearly' | 'none', trialEndsAt: string | null,
 *   expiresAt: string | null, checkedAt: string }} the Entitlement
 */
export function entitlementAt(grant, now) {
  const isPro = isInForce(grant, now);
  return {
    isPro,
    plan: isPro ? grant.plan : 'none',
    trialEndsAt: grant?.trialEndsAt ?? null,
    expiresAt: grant?.expiresAt ?? null,
    checkedAt: new Date(now).toISOString(),
  };
}
