import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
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

export const fetchInBackground = () =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
