import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AT_LAUNCH, afterEvent } from '../../core/search/browsing.js';
import { bringQuestionsTo, setQuestion } from '../services/search/addresses';
import { addressesRecord } from '../services/search/addressesRecord';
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
      // The question is the address's, and comes back with its record.
      if (type === 'questionAsked') setQuestion(state.address?.id, details.question);
      else state = afterEvent(state, { type, ...details });
      changes.emit();
    },
  };
}

export function BrowsingProvider({ children }) {
  const [store] = useState(createStore);
  const today = useToday();
  useEffect(() => void bringQuestionsTo(today), [today]);
  useEffect(
    () =>
      addressesRecord.subscribe(() =>
        store.send('addressesChanged', { addresses: addressesRecord.snapshot().value }),
      ),
    [store],
  );
  return <BrowsingContext value={store}>{children}</BrowsingContext>;
}

/** A part of the Browsing state (core/search/browsing.js). `select` must not make a new object. */
export function useBrowsing(select) {
  const { subscribe, read } = use(BrowsingContext);
  return useSyncExternalStore(subscribe, () => select(read()));
}

/** Returns `send(type, details)`, for the events of core/search/browsing.js. */
export const useSend = () => use(BrowsingContext).send;

/** Returns a function that gives the state of the moment, for work that ends later. */
export const useReadBrowsing = () => use(BrowsingContext).read;

/** The SavedAddress that has the pin, or null. */
export const useAddress = () => useBrowsing((state) => state.address);

export const usePlace = () => useBrowsing((state) => state.address?.place ?? null);

export const useIsDoing = (activity) => useBrowsing((state) => state.activity === activity);

export const useQuestion = () => useBrowsing((state) => state.address?.question ?? null);

export const useLastQuestion = () => useBrowsing((state) => state.lastQuestion);
