import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { MINUTE_MS } from '../../core/dates.js';
import { unavailable } from '../errors.js';
import { UpstreamError } from '../upstream.js';
import { createSchedule } from './schedule.js';

const silence = (host) =>
  new UpstreamError(`https://${host}/`, 'could not be reached (ENOTFOUND)', { silent: true });

/** Jobs that throw what `world.faults` holds under their names, on a clock that the test moves. */
async function running(t, faults, timing) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const world = { faults, lines: [], runs: [], second: 0, answers: 0 };
  const jobs = Object.keys(faults).map((name) => ({
    name,
    everyMs: 10 * MINUTE_MS,
    ...timing,
    run() {
      world.runs.push(world.second);
      if (faults[name]) throw faults[name];
      world.answers += 1;
    },
  }));
  const keep = (line) => world.lines.push(line);
  const schedule = createSchedule(jobs, {
    log: { info: keep, warn: keep },
    clock: () => world.second * 1000,
    upstream: { answers: () => world.answers },
  });
  schedule.start();
  t.after(schedule.stop);
  async function pass(seconds) {
    for (let left = seconds; left > 0; left -= 1) {
      world.second += 1;
      t.mock.timers.tick(1000);
      await settle();
    }
  }
  return Object.assign(world, { schedule, pass });
}

test('a source that refuses is left its pause, and its outage is logged once', async (t) => {
  const world = await running(t, { Radar: new Error('answered 500') }, { retryMs: 30_000 });
  await world.pass(60);
  assert.deepEqual(world.schedule.statuses(), [{ name: 'Radar', succeededAt: null, failures: 3 }]);
  world.faults.Radar = undefined;
  await world.pass(60);
  assert.deepEqual(world.runs, [0, 30, 60, 90]);
  assert.deepEqual(world.lines, ['Radar: answered 500', 'Radar: working again']);
  assert.deepEqual(world.schedule.statuses(), [
    { name: 'Radar', succeededAt: 90_000, failures: 0 },
  ]);
});

test("with no network, retries begin in seconds and slow to the job's own pause", async (t) => {
  const world = await running(t, { Radar: silence('a.example') }, { retryMs: 20_000 });
  await world.pass(70);
  assert.deepEqual(world.runs, [0, 2, 6, 14, 30, 50, 70]);
});

test('no network is one line for all jobs; a host that stays silent alone is then named', async (t) => {
  const world = await running(t, {
    Radar: unavailable('Not now.', { cause: silence('a.example') }),
    Outlooks: new AggregateError([silence('b.example'), silence('b.example')]),
    Warnings: silence('c.example'),
  });
  await world.pass(10);
  assert.equal(world.lines.length, 1);
  Object.assign(world.faults, { Radar: undefined, Outlooks: undefined });
  await world.pass(100);
  assert.deepEqual(world.lines.map((line) => line.split(' (')[0]).sort(), [
    'Radar: working again',
    'a.example could not be reached',
    'c.example could not be reached',
  ]);
});

test('a failure that is more than silence is logged in full', async (t) => {
  const mixed = new AggregateError([silence('a.example'), new Error('bad')], 'silent; and bad');
  const world = await running(t, { Outlooks: mixed });
  assert.deepEqual(world.lines, ['Outlooks: silent; and bad']);
});
