import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { runSideBySide, withNeeds } from './sideBySide.js';

const STEPS = {
  install: {},
  build: { needs: ['install'] },
  browser: { needs: ['build'] },
  lint: {},
  unit: {},
};

async function runAll(failing) {
  const events = [];
  const failed = await runSideBySide(STEPS, Object.keys(STEPS), 2, async (name) => {
    events.push(`+${name}`);
    await nextTurn();
    events.push(`-${name}`);
    return name !== failing;
  });
  return { events: events.join(' '), failed };
}

test('a step brings all that it needs', () => {
  assert.deepEqual(withNeeds(STEPS, ['lint', 'browser']), ['install', 'build', 'browser', 'lint']);
});

test('steps run two at a time, each after what it needs', async () => {
  assert.deepEqual(await runAll(), {
    events: '+install +lint -install +build -lint +unit -build +browser -unit -browser',
    failed: [],
  });
});

test('a failure fails what needs it, and the rest still run', async () => {
  const { events, failed } = await runAll('build');
  assert.deepEqual(failed, ['build', 'browser']);
  assert.doesNotMatch(events, /browser/);
  assert.match(events, /-unit/);
});
