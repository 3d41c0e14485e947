// From the feed's rows, through the real archive, to what a phone files and rings for.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filed } from '../../core/alerts/inbox.js';
import { writeCountyFile } from '../../testing/alertFiles.js';
import { FAR_FUTURE, areaWith } from '../../testing/alertsRig.js';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { lsrReplies } from '../../testing/stormFiles.js';
import { tempDir } from '../../testing/tempDir.js';
import { openArchive } from '../archive/index.js';
import { createUpstream } from '../upstream.js';
import { openAlerts } from './index.js';

const CORRECTS = 'Corrects previous hail report from Norman. ';

/** Times are a day of May 2024 and a time by Oklahoma's clock, like "21T20:00". */
async function setUp(t, field) {
  const feed = [{ time: '2024-05-19T22:00Z', sizeIn: 4 }];
  const fakeAgency = await startFakeAgency(lsrReplies(feed));
  let now = Date.parse('2024-05-21T12:00Z');
  const surroundings = {
    dataDir: tempDir(),
    clock: () => now,
    upstream: createUpstream({ mirror: fakeAgency.url }),
    log: { info() {}, warn() {} },
  };
  const archive = openArchive(surroundings);
  const alerts = openAlerts(surroundings, { archive });
  t.after(() => [alerts, archive, fakeAgency].forEach((each) => each.close()));
  await alerts.importFile(writeCountyFile());

  /** Returns a function that fetches, and gives a line for each item of the Inbox. */
  function addPhone(name) {
    const { pushToken } = alerts.installs.register(name, {
      proUntil: FAR_FUTURE,
      newsOptIn: false,
    });
    alerts.installs.subscribe(name, areaWith('OUN', [field]));
    let [page, filing] = [{ cursor: 0 }, { items: [] }];
    return () => {
      page = alerts.messagesFor(pushToken, page.cursor);
      filing = filed(filing.items, page.messages, [{ id: 'OUN' }], now);
      return filing.items.map((item) => {
        const rings = filing.ringing.some((ring) => ring.item === item);
        return [item.title, item.reportCount, item.maxHailIn, rings && 'rings']
          .filter(Boolean)
          .join('; ');
      });
    };
  }

  async function runJobsAt(time, { isFeedUp = true } = {}) {
    now = Date.parse(`2024-05-${time}-05:00`);
    if (isFeedUp) await archive.syncRecent();
    await alerts.sendDigests();
    await alerts.sendSummaries();
    await alerts.reviseMessages();
  }

  const phone = addPhone('first');
  return { feed, addPhone, runJobsAt, inboxAt: (...when) => runJobsAt(...when).then(phone) };
}

test('a correction rewrites its digest, which rings again only if its largest size rose', async (t) => {
  const { feed, addPhone, inboxAt } = await setUp(t, 'stormReports');
  const fetchesLater = addPhone('asleep');
  const time = '2024-05-21T21:30Z';
  feed.push({ time, sizeIn: 0.75 });
  assert.deepEqual(await inboxAt('21T17:00'), ['Hail reported; 1; 0.75; rings']);

  const joinedLater = addPhone('new');
  feed.push({ time, sizeIn: 2.75, comment: CORRECTS });
  assert.deepEqual(await inboxAt('21T17:05'), ['Hail reported; 1; 2.75; rings']);
  assert.deepEqual(fetchesLater(), ['Hail reported; 1; 2.75; rings']);
  assert.deepEqual(joinedLater(), []);

  feed.push(
    { time, sizeIn: 1.75, comment: CORRECTS.repeat(2) },
    { time: '2024-05-21T21:50Z', sizeIn: 1 },
  );
  assert.deepEqual(await inboxAt('21T17:10'), [
    'Hail reported; 1; 1.75',
    'Hail reported; 1; 1; rings',
  ]);
});

test('a report that arrives after its summary is written into it, days later too', async (t) => {
  const { feed, inboxAt } = await setUp(t, 'eveningSummary');
  assert.deepEqual(await inboxAt('21T20:01'), ['No storm reports today; rings']);
  feed.push({ time: '2024-05-22T00:50Z', sizeIn: 1.75 }, { time: '2024-05-22T01:00Z', sizeIn: 4 });
  assert.deepEqual(await inboxAt('21T20:30'), ['Evening storm summary; 1; 1.75; rings']);
  feed.push({ time: '2024-05-22T00:40Z', sizeIn: 1 });
  assert.deepEqual(await inboxAt('21T21:00'), ['Evening storm summary; 2; 1.75']);
  feed.push({ time: '2024-05-22T00:45Z', sizeIn: 2 });
  assert.deepEqual(await inboxAt('23T10:00'), ['Evening storm summary; 3; 2; rings']);
});

test('a feed that fails just before 8 PM makes no quiet day, until it has answered', async (t) => {
  const { runJobsAt, inboxAt } = await setUp(t, 'eveningSummary');
  await runJobsAt('21T19:55');
  assert.deepEqual(await inboxAt('21T20:01', { isFeedUp: false }), []);
  assert.deepEqual(await inboxAt('21T21:00', { isFeedUp: false }), [
    "Couldn't check today's storm reports; rings",
  ]);
  assert.deepEqual(await inboxAt('21T22:00'), ['No storm reports today']);
});

test('a summary of the reports from before an outage says that it is incomplete', async (t) => {
  const { feed, runJobsAt, inboxAt } = await setUp(t, 'eveningSummary');
  feed.push({ time: '2024-05-21T15:00Z', sizeIn: 1 });
  await runJobsAt('21T12:00');
  assert.deepEqual(await inboxAt('21T21:00', { isFeedUp: false }), [
    'Evening storm summary, incomplete; 1; 1; rings',
  ]);
  assert.deepEqual(await inboxAt('22T08:00'), ['Evening storm summary; 1; 1']);
});
