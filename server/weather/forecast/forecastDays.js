import { addDays } from '../../../core/dates.js';

/**
 * @typedef {object} ForecastDay
 * @property {string} date
 * @property {'nws' | 'model' | null} source null, like all that follows, on a day with no data
 * @property {number | null} highF
 * @property {number | null} lowF that night's low
 * @property {number | null} precipChance percent, the higher of day and night
 * @property {string | null} summary
 * @property {string | null} sky one of SKIES
 */

const DAYS = 10;
const FORECASTERS_DAYS = 7;

// The first that matches wins, so that "Sunny then Chance Thunderstorms" is not drawn as a sun.
const SKY_WORDS = [
  ['thunder', /thunder|t-storm/i],
  ['snow', /snow|sleet|freezing|flurries|blizzard|wintry|\bice\b/i],
  ['rain', /rain|shower|drizzle|precipitation|tropical|hurricane/i],
  ['fog', /fog|haze|smoke|dust/i],
  ['partly', /partly/i],
  ['cloudy', /cloud|overcast/i],
  ['clear', /sunny|clear/i],
];
export const SKIES = SKY_WORDS.map(([sky]) => sky);

const skyOf = (words) => SKY_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;

/** The model gives figures only. These are about the forecasters' own steps. */
function modelSummary({ precipChance, cloudCover }) {
  if (precipChance >= 55) return 'Precipitation Likely';
  if (precipChance >= 25) return 'Chance of Precipitation';
  if (cloudCover === null) return null;
  if (cloudCover >= 70) return 'Mostly Cloudy';
  return cloudCover >= 30 ? 'Partly Cloudy' : 'Mostly Clear';
}

function summaryOf(source, day, night) {
  const [first, second] = [day, night]
    .filter(Boolean)
    .map((period) => (source === 'model' ? modelSummary(period) : period.summary));
  // Hail often comes after six, so a stormy night is not left behind a sunny day.
  const isNightWorse = skyOf(second) === 'thunder' && skyOf(first) !== 'thunder';
  return isNightWorse ? [first, `${second} at night`].filter(Boolean).join(', then ') : first;
}

function dayFrom(date, source, periods) {
  const own = periods.filter((period) => period.date === date);
  if (own.length === 0) return undefined;
  const day = own.find((period) => period.isDaytime);
  const night = own.find((period) => !period.isDaytime);
  const chances = own.map((period) => period.precipChance).filter(Number.isFinite);
  const summary = summaryOf(source, day, night);
  return {
    date,
    source,
    highF: day?.temperatureF ?? null,
    lowF: night?.temperatureF ?? null,
    precipChance: chances.length > 0 ? Math.max(...chances) : null,
    summary,
    sky: skyOf(summary),
  };
}

const NO_DATA = {
  source: null,
  highF: null,
  lowF: null,
  precipChance: null,
  summary: null,
  sky: null,
};

/**
 * Ten days from `today`: the forecasters' seven, then the model's three. Either stands in where the
 * other has nothing.
 * @returns {ForecastDay[]}
 */
export const forecastDays = (today, nwsPeriods, modelPeriods) =>
  Array.from({ length: DAYS }, (_, ahead) => {
    const date = addDays(today, ahead);
    const nws = dayFrom(date, 'nws', nwsPeriods);
    const model = dayFrom(date, 'model', modelPeriods);
    return (ahead < FORECASTERS_DAYS ? (nws ?? model) : (model ?? nws)) ?? { date, ...NO_DATA };
  });
