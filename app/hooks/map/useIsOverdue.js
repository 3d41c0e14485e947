import { useEffect, useState } from 'react';

const PATIENCE_MS = 6000;

/** Whether the request named by `key`, which is null while none is out, has been out too long. */
export function useIsOverdue(key) {
  const [overdueKey, setOverdueKey] = useState(null);
  useEffect(() => {
    if (!key) return undefined;
    const timer = setTimeout(setOverdueKey, PATIENCE_MS, key);
    return () => {
      clearTimeout(timer);
      setOverdueKey(null);
    };
  }, [key]);
  return Boolean(key) && overdueKey === key;
}
