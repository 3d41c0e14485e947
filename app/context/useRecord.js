import { useEffect, useSyncExternalStore } from 'react';

/** A stored record's `{ value, isLoaded }`. Change it with the record's own `update`. */
export function useRecord(record) {
  useEffect(() => void record.load(), [record]);
  return useSyncExternalStore(record.subscribe, record.snapshot);
}
