// Readers for api.weather.gov's replies. Each throws on a reply of another shape.
import { notFound } from '../../errors.js';

const MAX_STATION_METRES = 50_000;
const MAX_STATIONS = 12;

export const noForecastHere = () =>
  notFound('The National Weather Service has no forecast for this point.');

/** The grid is named by its parts, so that a reply can't send us to an address of its choice. */
export function readPoint({ properties: { gridId, gridX, gridY, timeZone } }) {
  const grid = `${gridId}/${gridX},${gridY}`;
  if (!/^[A-Z]{3}\/\d+,\d+$/.test(grid)) throw noForecastHere();
  if (!timeZone) throw new Error('no time zone');
  return {
    grid,
    timeZone: new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone,
  };
}

/** Nearest first. */
export const readStations = ({ features }) =>
  features
    .map(({ properties }) => properties)
    .filter(({ distance }) => (distance?.value ?? Infinity) <= MAX_STATION_METRES)
    .slice(0, MAX_STATIONS)
    .map(({ stationIdentifier: id, name }) => ({ id: String(id), name: String(name ?? id) }));

// The API has announced that the plain number will become `{ value, unitCode }`.
function fahrenheitOf({ temperature, temperatureUnit }) {
  const degrees = temperature?.value ?? temperature;
  if (!Number.isFinite(degrees)) return null;
  const isCelsius = (temperature.unitCode ?? temperatureUnit ?? '').endsWith('C');
  return isCelsius ? Math.round((degrees * 9) / 5 + 32) : degrees;
}

// Times carry the local offset, so their first ten characters are the local date.
const localDate = (time) => time.slice(0, 10);

// After midnight the reply starts with the rest of yesterday's night.
const isLeftoverNight = ({ isDaytime, startTime, endTime }) =>
  !isDaytime && localDate(startTime) === localDate(endTime);

export function readForecast({ properties: { periods, updateTime } }) {
  const issuedAt = Date.parse(updateTime);
  if (periods.length === 0 || Number.isNaN(issuedAt)) throw new Error('no periods');
  return {
    issuedAt,
    periods: periods
      .filter((period) => !isLeftoverNight(period))
      .map((period) => ({
        date: localDate(period.startTime),
        endsAt: Date.parse(period.endTime),
        isDaytime: period.isDaytime,
        temperatureF: fahrenheitOf(period),
        precipChance: period.probabilityOfPrecipitation?.value ?? null,
        summary: period.shortForecast || null,
      })),
  };
}
