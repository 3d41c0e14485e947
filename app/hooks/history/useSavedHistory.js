import { useMemo } from 'react';
import { placeKey } from '../../../core/place.js';
import { useIsSample } from '../../context/useIsSample';
import { useRecord } from '../../context/useRecord';
import { historyRecord, unpackHistory } from '../../services/search/savedHistories';

/** The saved History of `place`: null if there is none, and undefined until that is known. */
export function useSavedHistory(place) {
  const [key, sample] = [place && placeKey(place), useIsSample()];
  const { value, isLoaded } = useRecord(
    useMemo(() => historyRecord({ key, sample }), [key, sample]),
  );
  return useMemo(() => (isLoaded ? value && unpackHistory(value) : undefined), [isLoaded, value]);
}
