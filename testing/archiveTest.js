import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { STATES } from '../core/states.js';
import { startFakeAgency } from './fakeAgency.js';
import { testApp, testServices } from './services.js';
import { NORMAN } from './stormFiles.js';
import { tempDir } from './tempDir.js';

/** Writes a file into a new folder, and returns its path. */
export function fileOf(name, content) {
  const file = join(tempDir(), name);
  writeFileSync(file, content);
  return file;
}

/** Hail and wind in every state, spread evenly from January 1 to the 28th of `lastMonth`. */
export const nationwideReports = (year, count, lastMonth = 12) =>
  Array.from({ length: count }, (_, index) => ({
    type: index % 3 ? 'wind' : 'hail',
    time: Date.UTC(year, Math.floor((index * lastMonth) / count), 1 + (index % 28), 20),
    state: STATES[index % STATES.length].code,
    lat: 40 + (index % 100) / 100,
    lon: -100,
  }));

/** An archive behind the HTTP app. With `replies` it syncs from a fake agency, and else it is offline. */
export async function archiveTest(t, { now = '2024-09-10T18:00Z', replies, ...options } = {}) {
  const fakeAgency = replies && (await startFakeAgency(replies));
  t.after(() => fakeAgency?.close());
  const services = testServices(t, { now: Date.parse(now), upstream: fakeAgency?.url, ...options });
  const app = await testApp(t, services);
  const get = async (url) => (await app.inject(url)).json();
  const history = async ({ lat, lon } = NORMAN) => get(`/history?lat=${lat}&lon=${lon}`);
  return {
    ...{ services, app, fakeAgency, get, history },
    archive: services.archive,
    load: (name, content, how) => services.archive.importFile(fileOf(name, content), how),
    /** Norman's history in brief: "2024-05-03 NCEI 1,1.75", with every report's source and size. */
    brief: async () =>
      (await history()).rows.map(({ stormDay, reports }) => {
        const sources = new Set(reports.map(({ source }) => source));
        return `${stormDay} ${[...sources]} ${reports.map(({ sizeIn }) => sizeIn).sort()}`;
      }),
  };
}
