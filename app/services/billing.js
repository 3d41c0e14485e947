import Constants from 'expo-constants';
import * as v from 'valibot';
import { PLANS, TRIAL_DAYS, entitlementAt, grantFor } from '../../core/subscription.js';
import { defineRecord, moment } from './records';

const SLOW_MS = 3000;

const grantRecord = defineRecord({
  name: 'purchase',
  title: 'subscription',
  schema: v.nullable(
    v.object({
      plan: v.picklist(Object.keys(PLANS)),
      trialEndsAt: v.nullable(moment),
      expiresAt: moment,
    }),
  ),
  initial: null,
});

const modeRecord = defineRecord({
  name: 'billing-mode',
  title: 'billing mode',
  schema: v.picklist(['instant', 'slow', 'fail']),
  initial: Constants.expoConfig?.extra?.billingMode ?? 'instant',
});

async function reachStore() {
  const mode = await modeRecord.load();
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  if (mode === 'fail') throw new Error("The store didn't answer, and nothing changed. Try again.");
}

const getEntitlement = async () => entitlementAt(await grantRecord.load(), Date.now());

/** The local version: it charges nothing. A real one must use the app stores' own billing. */
export const Billing = {
  /** @returns {Promise<{ plan, title, price, period, trialDays }[]>} */
  async getOffers() {
    const trialDays = (await grantRecord.load()) ? 0 : TRIAL_DAYS;
    return Object.entries(PLANS).map(([plan, offer]) => ({ plan, ...offer, trialDays }));
  },

  async purchase(plan) {
    const offeredOn = await grantRecord.load();
    await reachStore();
    // If another purchase landed meanwhile, this one was a repeat of it.
    await grantRecord.update((earlier) =>
      earlier === offeredOn ? grantFor(plan, earlier, Date.now()) : earlier,
    );
    return getEntitlement();
  },

  async restore() {
    await reachStore();
    return getEntitlement();
  },

  getEntitlement,
};
