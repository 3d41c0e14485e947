import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openMesh } from '../server/mesh/index.js';
import { createUpstream } from '../server/upstream.js';
import { startFakeAgency } from './fakeAgency.js';
import { testApp, testServices } from './services.js';
import { tempDir } from './tempDir.js';

/** Radar's estimates over a fake of NOAA's archive, on a clock that the test sets: `rig.now`. */
export async function meshRig(t, now, { replies, ...options } = {}) {
  const fakeAgency = await startFakeAgency(replies);
  t.after(fakeAgency.close);
  const services = testServices(t, options);
  const rig = { now: Date.parse(now), fakeAgency, services, lines: services.lines };
  const upstream = createUpstream({ mirror: fakeAgency.url, limits: { retryDelayMs: 0 } });
  const { dataDir, radarSince, log } = services;
  const mesh = openMesh({ dataDir, radarSince, log, upstream, clock: () => rig.now }, services);
  t.after(mesh.close);
  let app;
  return Object.assign(rig, {
    mesh,
    async get(url) {
      app ??= await testApp(t, Object.create(services, { mesh: { value: mesh } }));
      return app.inject(url);
    },
    importBytes(bytes, how) {
      const file = join(tempDir(), 'grid.grib2');
      writeFileSync(file, bytes);
      return mesh.importFile(file, how);
    },
    /** The times in the names of the files asked for since the last call, as "0521-1300", or "listing". */
    asked: () =>
      fakeAgency.requests
        .splice(0)
        .map((path) => /(\d{4}-\d{4})\d\d\.grib2/.exec(path)?.[1] ?? 'listing'),
  });
}
