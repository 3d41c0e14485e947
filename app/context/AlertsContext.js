import { createContext, use } from 'react';

export const AlertsContext = createContext(null);

/** `check` is from useAlertCheck, and `sync` from usePushSync. */
export const useAlerts = () => use(AlertsContext);
