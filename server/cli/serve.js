import { once } from 'node:events';
import { buildApp } from '../http/app.js';
import { alertsJobs } from '../jobs/alerts.js';
import { archiveJobs } from '../jobs/archive.js';
import { meshJobs } from '../jobs/mesh.js';
import { createSchedule } from '../jobs/schedule.js';
import { streetsJobs } from '../jobs/streets.js';
import { weatherJobs } from '../jobs/weather.js';
import { giveWayToRequests, keepMemoryLow } from '../worker.js';
import { importFiles } from './importFiles.js';

const STOP_GRACE_MS = 2000;

/** All that the demo's first screens ask for, so that none of them meets a server still loading. */
export async function loadSample({ archive, mesh, places, weather, alerts }) {
  mesh.refuseIfReal();
  await Promise.all([
    archive.loadSample().then(mesh.loadSample),
    places.loadSample(),
    weather.refreshGuidance(),
    weather.refreshOutlooks(),
    alerts.downloadCounties(),
    alerts.pollWarnings(),
  ]);
}

/** Serves until SIGINT or SIGTERM. */
export async function serve(services, options) {
  const { log } = services;
  keepMemoryLow();
  if (options.import) await importFiles(services, options.import, options);
  if (options.sample) await loadSample(services);

  const jobs = [archiveJobs, streetsJobs, weatherJobs, alertsJobs, meshJobs].flatMap((list) =>
    list(services),
  );
  const schedule = createSchedule(jobs, services);
  const app = await buildApp(services, { ...options, schedule });
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await app.listen({ port: options.port, host: options.host });
  log.info(`Serving at ${app.listeningOrigin}`);

  giveWayToRequests();
  schedule.start();
  await stopSignal;
  schedule.stop();
  // A browser's spare connection, on which no request ever comes, would hold the stop for minutes.
  setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
  await app.close();
  log.info('Stopped.');
}
