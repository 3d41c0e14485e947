// When Android starts the app for a background run, expo-background-task 57 looks at any one run of
// its chain, finished ones included, to tell if a run is alive. If it finds none, it cancels the one
// that woke it. This has it look for the live one; package.json has the module built from source.
const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SCHEDULER = join(
  dirname(require.resolve('expo-background-task/package.json')),
  'android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt',
);
const ANY_RUN = 'workInfos.firstOrNull()';
const LIVE_RUN =
  'workInfos.find { it.state in setOf(WorkInfo.State.ENQUEUED, WorkInfo.State.RUNNING) }';

function mendedScheduler() {
  const source = readFileSync(SCHEDULER, 'utf8').replace(`return ${ANY_RUN}`, `return ${LIVE_RUN}`);
  if (!source.includes(LIVE_RUN))
    throw new Error('expo-background-task has changed. From 58.0.11 it needs no mending.');
  return source;
}

const withMendedBackgroundTask = (config) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      const source = mendedScheduler();
      // The installed file may be a link into a package cache.
      rmSync(SCHEDULER);
      writeFileSync(SCHEDULER, source);
      return project;
    },
  ]);

module.exports = { mendedScheduler, withMendedBackgroundTask };
