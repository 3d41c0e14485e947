import { createUpstream } from '../server/upstream.js';
import { openWeather } from '../server/weather/index.js';
import { testApp, testServices } from './services.js';
import { startStandIn } from './standIn.js';
import { tempDir } from './tempDir.js';

/** The HTTP app over a stand-in for the weather feeds, on a clock that the test sets: `rig.now`. */
export async function weatherRig(t, now, replies, { dataDir = tempDir(), rateLimit } = {}) {
  const standIn = await startStandIn(replies);
  t.after(standIn.close);
  const services = testServices(t);
  const rig = { now, standIn, dataDir, lines: services.lines };
  const clock = () => rig.now;
  const upstream = createUpstream({ mirror: standIn.url, limits: { retryDelayMs: 0 } });
  const weather = openWeather({ dataDir, clock, upstream, log: services.log });
  t.after(weather.close);
  const parts = Object.create(services, { weather: { value: weather }, clock: { value: clock } });
  const app = await testApp(t, parts, { rateLimit });
  return Object.assign(rig, {
    weather,
    get: (url, remoteAddress) => app.inject({ url, remoteAddress }),
    asked: (part) => standIn.requests.filter((path) => path.includes(part)).length,
  });
}

export const failWith = (status, body) => (request, response) =>
  response.writeHead(status).end(body);
