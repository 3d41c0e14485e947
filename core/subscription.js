import { DAY_MS } from './dates.js';

export const TRIAL_DAYS = 7;

export const PLANS = {
  yearly: { title: 'Yearly', price: '$59.99', period: 'year', months: 12 },
  monthly: { title: 'Monthly', price: '$9.99', period: 'month', months: 1 },
};

function addMonths(time, months) {
  const later = new Date(time);
  const day = later.getUTCDate();
  later.setUTCMonth(later.getUTCMonth() + months);
  // January 31 plus a month ends on February's last day, not in March.
  if (later.getUTCDate() !== day) later.setUTCDate(0);
  return later.getTime();
}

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
  const start = Math.max(now, Date.parse(earlier.expiresAt));
  const expiresAt = new Date(addMonths(start, PLANS[plan].months)).toISOString();
  return { plan, trialEndsAt: null, expiresAt };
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
