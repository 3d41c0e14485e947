import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { queueLengths } from '../queue.js';

const SECONDS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 8];

/**
 * Times every request from here on. A label is a route's pattern or the name of a job or queue,
 * and never comes from a request.
 * @returns {Registry}
 */
export function measure(app, { archive, mesh, clock }, schedule) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name, help, label, rowsNow) =>
    new Gauge({
      name,
      help,
      labelNames: [label],
      registers,
      collect() {
        for (const [key, value] of rowsNow()) this.set({ [label]: key }, value);
      },
    });
  const secondsSince = (time) => (time ? (clock() - new Date(time)) / 1000 : Infinity);
  const ofJobs = (valueOf) => () =>
    (schedule?.statuses() ?? []).map((job) => [job.name, valueOf(job)]);

  gauge(
    'hail_job_age_seconds',
    'Time since a feed was last read, or another job last worked',
    'name',
    ofJobs(({ succeededAt }) => secondsSince(succeededAt)),
  );
  gauge(
    'hail_job_failures',
    "A job's failures since it last worked",
    'name',
    ofJobs(({ failures }) => failures),
  );
  gauge('hail_data_age_seconds', 'Time since stored data was last updated', 'name', () => [
    ['storm reports', secondsSince(archive.coverage().updatedAt)],
    ['radar hail', secondsSince(mesh.newestAt())],
  ]);
  gauge('hail_queue_waiting', 'Things that wait in a queue', 'name', queueLengths);

  const requests = new Histogram({
    name: 'hail_request_seconds',
    help: 'Requests and the time to answer them',
    labelNames: ['route', 'status'],
    buckets: SECONDS,
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { route: request.routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  return registry;
}
