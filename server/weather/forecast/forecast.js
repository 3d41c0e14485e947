import { HOUR_MS } from '../../../core/dates.js';
import { clockInZone } from '../../../core/localTime.js';
import { unavailable } from '../../errors.js';
import { forecastDays } from './forecastDays.js';
import { openGuidance } from './guidance.js';
import { openNws } from './nws.js';

/** Offices issue at least twice a day, so a forecast this old has been replaced several times. */
const MAX_AGE_MS = 36 * HOUR_MS;

export function openForecast(surroundings) {
  const { clock } = surroundings;
  const nws = openNws(surroundings);
  const guidance = openGuidance(surroundings);

  async function at(point) {
    const { grid, timeZone } = await nws.gridAt(point);
    const [forecast, stations] = await Promise.allSettled([
      nws.forecastFor(grid),
      nws.stationsNear(grid),
    ]);
    const now = clock();
    const issued = now - forecast.value?.issuedAt <= MAX_AGE_MS ? forecast.value : null;
    const model = guidance.nearest(stations.value ?? []);
    const days = forecastDays(
      clockInZone(now, timeZone).date,
      issued?.periods.filter(({ endsAt }) => endsAt > now) ?? [],
      model?.periods ?? [],
    );
    if (days.every(({ source }) => source === null)) {
      throw forecast.reason ?? unavailable('The forecast is out of date.');
    }
    return { days, issuedAt: issued?.issuedAt ?? null, modelStation: model?.station ?? null };
  }

  // In the lower 48, a forecast grid is named for its office.
  const officeAt = async (point) => (await nws.gridAt(point)).grid.split('/')[0];

  return { at, officeAt, refreshGuidance: guidance.refresh, close: guidance.close };
}
