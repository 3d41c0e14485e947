import { useEffect } from 'react';
import { useRecord } from '../../context/useRecord';
import { areasRecord, newsOptInRecord } from '../../services/alerts/areas';
import { setBackgroundFetch } from '../../services/alerts/push/background';
import { useWantsMessages } from './useAreas';

/** Has the system wake the app for as long as any message is opted in to. */
export function useBackgroundFetch() {
  const wantsMessages = useWantsMessages();
  // To unregister while they load would put off the next run at every start.
  const isKnown = [useRecord(areasRecord), useRecord(newsOptInRecord)].every(
    ({ isLoaded }) => isLoaded,
  );
  useEffect(() => {
    // A phone that refuses still syncs in the foreground.
    if (isKnown) setBackgroundFetch(wantsMessages).catch(() => {});
  }, [isKnown, wantsMessages]);
}
