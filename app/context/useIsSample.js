import { useSyncExternalStore } from 'react';
import { settingsRecord } from '../services/settings';

/** Whether the server, when last heard from, served generated data. */
export const useIsSample = () =>
  useSyncExternalStore(
    settingsRecord.subscribe,
    () => settingsRecord.snapshot().value.serverIsSample,
  );
