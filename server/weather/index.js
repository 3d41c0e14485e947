import { openForecast } from './forecast/forecast.js';
import { hailRiskNear } from './outlooks/hailRisk.js';
import { openOutlooks } from './outlooks/outlooks.js';
import { openRadar } from './radar/radar.js';

/** Outlooks, radar and the forecast. What it can't vouch for is a refusal, never a quiet answer. */
export function openWeather(surroundings) {
  const outlooks = openOutlooks(surroundings);
  const forecast = openForecast(surroundings);

  return {
    radar: openRadar(surroundings),
    forecast: forecast.at,
    officeAt: forecast.officeAt,
    refreshGuidance: forecast.refreshGuidance,
    refreshOutlooks: outlooks.refresh,
    outlook: outlooks.current,
    /** The unexpired hail outlook that covers a storm day, or null. */
    hailOutlookFor: (stormDay) => outlooks.covering('hail', stormDay),
    async hailRisk(point) {
      const outlook = await outlooks.current('hail', 1);
      const { stormDay, issuedAt, expiresAt } = outlook;
      return { probability: hailRiskNear(outlook, point), stormDay, issuedAt, expiresAt };
    },
    close: forecast.close,
  };
}
