import { OFFICES, OFFICE_BY_CODE, officesNear } from '../../core/alerts/offices.js';
import { clockInZone } from '../../core/localTime.js';
import { bulletinFile, forecastFile, stationsFile } from './weatherFiles.js';

/** Ten days of spring from today: a stormy day, a cold front, and the next storms. */
const DAYS = [
  ['Showers And Thunderstorms', 70, 4],
  ['Chance Rain Showers', 40, -5],
  ['Mostly Cloudy', 10, -8],
  ['Sunny', 0, -3],
  ['Sunny', 0, 2],
  ['Partly Sunny', 10, 5],
  ['Chance Thunderstorms', 40, 3],
  ['Rain', 60, -2],
  ['Partly Sunny', 10, -4],
  ['Sunny', 0, 1],
];
const AT_NIGHT = { Sunny: 'Clear', 'Partly Sunny': 'Partly Cloudy' };
const NIGHT_DROP_F = 20;
const STATION_LETTER = 'X';

/** The weather of the half-day that comes `ahead` days from today. */
function halfDayAt({ town }, ahead, isDaytime) {
  const [summary, precipChance, swing] = DAYS.at(ahead % DAYS.length);
  return {
    summary: isDaytime ? summary : (AT_NIGHT[summary] ?? summary),
    precipChance,
    cloudCover: summary === 'Sunny' ? 10 : 50,
    temperatureF: Math.round(113 - town.lat + swing - (isDaytime ? 0 : NIGHT_DROP_F)),
  };
}

export function samplePoint(point) {
  const [{ code, zone }] = officesNear(point, 1);
  return { properties: { gridId: code, gridX: 0, gridY: 0, timeZone: zone } };
}

export function sampleForecast(code, now) {
  const office = OFFICE_BY_CODE.get(code);
  const { hour } = clockInZone(now, office.zone);
  // The first period is under way: today's night in the evening, and yesterday's before dawn.
  const halvesGone = Math.floor((hour - 6) / 12);
  return forecastFile(now, {
    hoursBehind: (new Date(now).getUTCHours() - hour + 24) % 24,
    weatherOf: (at, isDaytime) => halfDayAt(office, Math.floor((at + halvesGone) / 2), isDaytime),
  });
}

export const sampleStations = (code) => stationsFile({ [STATION_LETTER + code]: 5 }, 'Sample');

export function sampleBulletin(bulletin, cycle) {
  const stations = OFFICES.map(({ code }) => STATION_LETTER + code);
  const firstMorning = new Date(cycle).getUTCHours() === 12 ? 0 : -12;
  return bulletinFile(bulletin, cycle, stations, (station, hours, isDaytime) =>
    halfDayAt(
      OFFICE_BY_CODE.get(station.slice(1)),
      Math.floor((hours - 12 - firstMorning) / 24),
      isDaytime,
    ),
  );
}
