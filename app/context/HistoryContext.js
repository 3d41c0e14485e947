import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState } from 'react';
import { placeKey } from '../../core/place.js';
import { usePlace } from './PlaceContext';
import { useLayout } from './useLayout';
import { useSavedHistoryCleanup } from './useSavedHistoryCleanup';

/**
 * One reading of a place's history. It outlives the screen, so that coming back from a day on the
 * map finds everything as it was left.
 * @typedef {object} Visit
 * @property {Place} place
 * @property {string} day the local date on which it began, which its lookup is counted against
 * @property {boolean} mayAsk false when it began offline with no lookups left, on the saved copy
 * @property {boolean} isAnswered its lookup is settled, so nothing more is counted
 * @property {string} dateText what is typed in Find a date
 * @property {boolean} prefersSaved the user chose the saved copy over an answer with gaps
 * @property {string | null} leftFor the storm day that the user left to see on the map
 */

const HistoryContext = createContext(null);

export function HistoryProvider({ children }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [visit, setVisit] = useState(null);
  const [isPaneOpen, setPaneOpen] = useState(false);
  const pin = usePlace().place;
  useSavedHistoryCleanup();

  // Beside the map, a history of anywhere but the pin would be misread.
  if (isPaneOpen && !(pin && placeKey(pin) === placeKey(visit.place))) setPaneOpen(false);

  function showVisit() {
    setPaneOpen(isWide);
    if (!isWide) navigation.navigate('History');
  }

  function startVisit(start) {
    setVisit({ ...start, isAnswered: false, prefersSaved: false, leftFor: null });
    showVisit();
  }

  const changeVisit = (changes) => setVisit((current) => ({ ...current, ...changes }));
  const pane = { place: isPaneOpen ? visit.place : null, close: () => setPaneOpen(false) };

  return (
    <HistoryContext value={{ visit, startVisit, showVisit, changeVisit, pane }}>
      {children}
    </HistoryContext>
  );
}

export const useVisit = () => use(HistoryContext);

/** `place` is set while a wide window shows its history beside the map. */
export const useHistoryPane = () => use(HistoryContext).pane;
