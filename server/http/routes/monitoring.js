import { addDays } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { unavailable } from '../../errors.js';
import { boolean, object, text } from '../schemas.js';

export async function monitoringRoutes(app, { services: { archive, clock }, metrics }) {
  app.get(
    '/ready',
    {
      schema: {
        summary:
          'Answers if the archive is sound, and covers every storm day before yesterday; else 503',
        response: { 200: object({ ready: boolean }) },
      },
    },
    async () => {
      await archive.refuseIfDamaged();
      // A short outage of the feed hits every machine at once, and must not take them all out.
      const yesterday = addDays(stormDayOf(clock()), -1);
      const gaps = archive.coverage().gaps.filter(({ from }) => from < yesterday);
      if (gaps.length > 0) throw unavailable('Storm reports are missing for some days.', { gaps });
      return { ready: true };
    },
  );

  app.get(
    '/metrics',
    {
      schema: {
        summary: "Feeds' ages, requests and queues, in Prometheus's text format",
        response: { 200: { content: { 'text/plain': { schema: text } } } },
      },
    },
    (request, reply) => {
      reply.type(metrics.contentType);
      return metrics.metrics();
    },
  );
}
