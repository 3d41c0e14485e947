import { useMemo } from 'react';
import { placeKey } from '../../../core/place.js';
import { useIsSample } from '../../context/useIsSample';
import { useRecord } from '../../context/useRecord';
import { historyRecord, unpackHistory } from '../../services/search/savedHistories';

function useSavedRecord(place) {
  const [key, sample] = [place && placeKey(place), useIsSample()];
  return useRecord(useMemo(() => historyRecord({ key, sample }), [key, sample]));
}

export const useHasSavedHistory = (place) => useSavedRecord(place).value !== null;

/** The saved History of `place`: null if there is none, and undefined until that is known. */
export function useSavedHistory(place) {
  const { value, isLoaded } = useSavedRecord(place);
  return useMemo(() => (isLoaded ? value && unpackHistory(value) : undefined), [isLoaded, value]);
}
