import { useEffect, useState } from 'react';

/** Whether the wait named by `key`, which is falsy while there is none, has lasted too long. */
export function useIsOverdue(key, patienceMs) {
  const [overdueKey, setOverdueKey] = useState(null);
  useEffect(() => {
    if (!key) return undefined;
    const timer = setTimeout(setOverdueKey, patienceMs, key);
    return () => {
      clearTimeout(timer);
      setOverdueKey(null);
    };
  }, [key, patienceMs]);
  return Boolean(key) && overdueKey === key;
}
