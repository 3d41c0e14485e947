import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { FetchingPush } from './fetchingPush';
import { syncPush } from './sync';

const TASK = 'fetch-messages';
// Android's least; both systems treat it as a wish.
const INTERVAL_MINUTES = 15;

// At load, since the system may start the app for this alone, with nothing on screen.
defineTask(TASK, () =>
  syncPush(FetchingPush).then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** The system keeps a task, across restarts too, until it is unregistered. */
export const setBackgroundFetch = (isOn) =>
  isOn ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK);
