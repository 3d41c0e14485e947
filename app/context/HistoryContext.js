import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState } from 'react';
import { deviceDateOf } from '../../core/dates.js';
import { placeKey } from '../../core/place.js';
import { useLayout } from '../hooks/useLayout';
import { useSavedHistoryCleanup } from '../hooks/useSavedHistoryCleanup';
import { usePlace } from './PlaceContext';

/**
 * One reading of a place's history. It outlives the screen, so that coming back from a day on the
 * map finds everything as it was left.
 * @typedef {object} Visit
 * @property {Place} place
 * @property {string} day the local date on which it began
 * @property {boolean} isAnswered its lookup is settled, so nothing more is counted
 * @property {string} dateText what is typed in Find a date
 * @property {boolean} prefersSaved the user chose the saved copy over an answer with gaps
 * @property {{ time: number, stormDay: string } | null} leftAt set on leaving for a day on the map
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

  function startVisit(place, dateText) {
    const day = deviceDateOf(Date.now());
    setVisit({ place, day, dateText, isAnswered: false, prefersSaved: false, leftAt: null });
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
