import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startJobs } from './schedule.js';

test('a failing job is tried again, and its outage is logged once', async (t) => {
  const lines = [];
  const keep = (line) => lines.push(line);
  let runs = 0;
  function run() {
    runs += 1;
    if (runs <= 3) throw new Error('no answer');
  }

  t.after(
    startJobs([{ name: 'Radar', everyMs: 60_000, retryMs: 1, run }], { info: keep, warn: keep }),
  );
  while (runs < 4) await sleep(5);
  assert.deepEqual(lines, ['Radar: no answer', 'Radar: working again']);
});
