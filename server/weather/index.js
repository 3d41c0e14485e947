import { hailRiskNear } from './outlooks/hailRisk.js';
import { openOutlooks } from './outlooks/outlooks.js';

/** Outlooks, radar and the forecast. What it can't vouch for is a refusal, never a quiet answer. */
export function openWeather(surroundings) {
  const outlooks = openOutlooks(surroundings);

  return {
    refreshOutlooks: outlooks.refresh,
    outlook: outlooks.current,
    /** The unexpired hail outlook that covers a storm day, or null. */
    hailOutlookFor: (stormDay) => outlooks.covering('hail', stormDay),
    async hailRisk(point) {
      const outlook = await outlooks.current('hail', 1);
      const { stormDay, issuedAt, expiresAt } = outlook;
      return { probability: hailRiskNear(outlook, point), stormDay, issuedAt, expiresAt };
    },
    close() {},
  };
}
