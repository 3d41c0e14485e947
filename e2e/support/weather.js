import { HOUR_MS } from '../../core/dates.js';
import { radarPicture } from '../../server/sample/weatherFiles.js';
import { NORMAN } from '../../testing/stormFiles.js';
import {
  bulletinReplies,
  forecastReplies,
  outlookReplies,
  radarReplies,
  squareAround,
} from '../../testing/weatherFiles.js';

export const central = (clock) => Date.parse(`2024-05-21T${clock}-05:00`);
export const NOW = central('15:02');
const MISSING_FRAME = central('14:50');
export const IN_NORMAN = {
  geolocation: { latitude: NORMAN.lat, longitude: NORMAN.lon },
  permissions: ['geolocation'],
};

const picture = radarPicture([
  { ...NORMAN, index: 185, radius: 70 },
  { lat: 36.1, lon: -96.7, index: 165, radius: 50 },
]);

/** Every weather feed on a stormy afternoon in Norman, with one radar frame missing. */
export const stormyFeeds = () => ({
  ...outlookReplies('2024-05-21', {
    severe: { MRGL: squareAround(NORMAN, 5), SLGT: squareAround(NORMAN, 3) },
    hail: { 0.05: squareAround(NORMAN, 5), '0.30': squareAround(NORMAN, 2) },
  }),
  ...forecastReplies(NORMAN, NOW - HOUR_MS, [
    'Thunderstorms',
    'Cloudy',
    'Sunny',
    'Clear',
    'Partly Sunny',
    'Clear',
  ]),
  ...bulletinReplies(central('07:00')),
  ...radarReplies(picture, { from: central('10:00'), to: NOW, without: [MISSING_FRAME] }),
});

/** Starts the server on a fake agency with these replies, and sets both clocks to NOW. */
export async function serveFeeds({ page, serve, fakeAgency }, replies, args = []) {
  const feeds = await fakeAgency(replies);
  await page.clock.install({ time: NOW });
  return serve(['--upstream', feeds.url, '--now', new Date(NOW).toISOString(), ...args]);
}
