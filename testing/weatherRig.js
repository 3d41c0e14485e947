import { createUpstream } from '../server/upstream.js';
import { openWeather } from '../server/weather/index.js';
import { startFakeAgency } from './fakeAgency.js';
import { testApp, testServices } from './services.js';
import { tempDir } from './tempDir.js';

/** The HTTP app over a fake of the weather feeds, on a clock that the test sets: `rig.now`. */
export async function weatherRig(t, now, replies, { dataDir = tempDir(), rateLimit } = {}) {
  const fakeAgency = await startFakeAgency(replies);
  t.after(fakeAgency.close);
  const services = testServices(t);
  const rig = { now, fakeAgency, dataDir, lines: services.lines };
  const clock = () => rig.now;
  const upstream = createUpstream({ mirror: fakeAgency.url, limits: { retryDelayMs: 0 } });
  const weather = openWeather({ dataDir, clock, upstream, log: services.log });
  t.after(weather.close);
  const parts = Object.create(services, { weather: { value: weather }, clock: { value: clock } });
  const app = await testApp(t, parts, { rateLimit });
  return Object.assign(rig, {
    weather,
    get: (url, remoteAddress) => app.inject({ url, remoteAddress }),
    asked: (part) => fakeAgency.requests.filter((path) => path.includes(part)).length,
  });
}

export const failWith = (status, body) => (request, response) =>
  response.writeHead(status).end(body);
