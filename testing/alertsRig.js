import { randomUUID } from 'node:crypto';
import { AREA_TOGGLES } from '../core/alerts/areas.js';
import { openAlerts } from '../server/alerts/index.js';
import { WARNINGS_PATH, alertsReply } from '../server/sample/alertFiles.js';
import { createUpstream } from '../server/upstream.js';
import { openWeather } from '../server/weather/index.js';
import { writeCountyFile } from './alertFiles.js';
import { startFakeAgency } from './fakeAgency.js';
import { tempDir } from './tempDir.js';

export const FAR_FUTURE = '2099-01-01T00:00:00.000Z';

const quiet = { info() {}, warn() {} };

/** An area with the named toggles on; with all four if none is named. */
export const areaWith = (officeCode, fields, createdAt = '2024-01-01T00:00:00.000Z') => ({
  officeCode,
  createdAt,
  ...Object.fromEntries(AREA_TOGGLES.map(({ field }) => [field, fields?.includes(field) ?? true])),
});

/**
 * The alerts service with a clock, storm reports and outlooks that a test sets through
 * `world`. The counties are real, and the agency is a fake.
 */
export async function alertsRig(t, startAt, { countyFile = writeCountyFile() } = {}) {
  const fakeAgency = await startFakeAgency();
  const world = { now: Date.parse(startAt), reports: [], outlooks: {}, isFeedUp: true };
  const surroundings = {
    dataDir: tempDir(),
    clock: () => world.now,
    upstream: createUpstream({ mirror: fakeAgency.url, limits: { retries: 0 } }),
    log: quiet,
  };
  const archive = {
    isSample: () => world.isSample,
    coverage: () => ({ updatedAt: world.now }),
    hasAnsweredFor: () => world.isFeedUp,
    reportsBetween: ({ from, to }) =>
      world.reports.filter(({ occurredAtUtc }) => {
        const time = Date.parse(occurredAtUtc);
        return time >= from && time <= to;
      }),
  };
  const realWeather = openWeather(surroundings);
  const weather = {
    officeAt: realWeather.officeAt,
    hailOutlookFor: (stormDay) => world.outlooks[stormDay] ?? null,
  };
  const open = () => openAlerts(surroundings, { archive, weather });

  const rig = {
    world,
    fakeAgency,
    dataDir: surroundings.dataDir,
    alerts: open(),
    setTime(time) {
      world.now = Date.parse(time);
    },
    restart(whileStopped) {
      rig.alerts.close();
      whileStopped?.();
      rig.alerts = open();
    },
    poll(messages) {
      fakeAgency.replies[WARNINGS_PATH] = alertsReply(messages);
      return rig.alerts.pollWarnings();
    },
    /** Registers a phone, Pro unless told otherwise, and returns a reader of all its messages. */
    phone(areas, { proUntil = FAR_FUTURE, newsOptIn = false } = {}) {
      const installId = randomUUID();
      const { pushToken } = rig.alerts.installs.register(installId, { proUntil, newsOptIn });
      for (const area of areas) rig.alerts.installs.subscribe(installId, area);
      const readFrom = (after) => {
        const { messages, cursor, more } = rig.alerts.messagesFor(pushToken, after);
        return more ? [...messages, ...readFrom(cursor)] : messages;
      };
      return Object.assign(() => readFrom(0), { installId, pushToken });
    },
  };
  t.after(() => {
    rig.alerts.close();
    realWeather.close();
    fakeAgency.close();
  });
  if (countyFile) await rig.alerts.importFile(countyFile);
  return rig;
}
