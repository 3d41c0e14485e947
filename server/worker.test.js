import assert from 'node:assert/strict';
import { getPriority } from 'node:os';
import { test } from 'node:test';
import { giveWayToRequests, runInWorker } from './worker.js';

const skip = process.platform !== 'linux' && 'needs Linux';

test('a worker gives way only while the request thread is busy', { skip }, async (t) => {
  const own = getPriority();
  const priorityOfWorker = () => runInWorker('node:os', 'getPriority');
  const share = t.mock.method(performance, 'eventLoopUtilization', () => ({ utilization: 0.9 }));
  let sample;
  t.mock.method(globalThis, 'setInterval', (tick) => ((sample = tick), { unref() {} }));
  giveWayToRequests();

  sample();
  assert.equal(await priorityOfWorker(), Math.max(own, 10));
  assert.equal(getPriority(), own);
  share.mock.mockImplementation(() => ({ utilization: 0.1 }));
  sample();
  assert.equal(await priorityOfWorker(), own);
});
