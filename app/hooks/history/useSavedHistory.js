import { useEffect, useMemo } from 'react';
import { placeKey } from '../../../core/place.js';
import { useIsSample } from '../../context/useIsSample';
import { useRecord } from '../../context/useRecord';
import { saveArea } from '../../services/search/addresses';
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

/** What is saved of the area of `place`, as SAVED_AREA has it. */
export const useSavedArea = (place) => useSavedRecord(place).value?.area;

/** Keeps `value`, if there is one, as the "storms" or the "day" of the saved area of `place`. */
export function useSaveArea(place, part, value) {
  const sample = useIsSample();
  const hasHistory = useHasSavedHistory(place);
  useEffect(() => {
    if (value && hasHistory) saveArea(place, sample, { [part]: value });
  }, [place, sample, part, value, hasHistory]);
}
