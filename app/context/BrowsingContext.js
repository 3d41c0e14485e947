import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AT_LAUNCH, afterEvent } from '../../core/search/browsing.js';
import { createSignal } from '../services/signal';
import { useToday } from './useClock';

const BrowsingContext = createContext(null);

// Not useReducer: each reader draws again only for the part that it selects.
function createStore() {
  const changes = createSignal();
  let state = AT_LAUNCH;
  return {
    subscribe: changes.subscribe,
    read: () => state,
    send(type, details) {
      state = afterEvent(state, { type, ...details });
      changes.emit();
      return state;
    },
  };
}

export function BrowsingProvider({ children }) {
  const [store] = useState(createStore);
  const today = useToday();
  useEffect(() => void store.send('dateChanged', { today }), [store, today]);
  return <BrowsingContext value={store}>{children}</BrowsingContext>;
}

/** A part of the Browsing state (core/search/browsing.js). `select` must not make a new object. */
export function useBrowsing(select) {
  const { subscribe, read } = use(BrowsingContext);
  return useSyncExternalStore(subscribe, () => select(read()));
}

/** Returns `send(type, details)`, for the events of core/search/browsing.js. It gives the new state. */
export const useSend = () => use(BrowsingContext).send;

export const usePlace = () => useBrowsing((state) => state.place);

export const useIsDoing = (activity) => useBrowsing((state) => state.activity === activity);

export const useQuestion = () => useBrowsing((state) => state.question);
