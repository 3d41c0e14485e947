import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { detailDaysOf, mergeDetails } from '../../../core/history/dayDetails.js';
import { detailsQuery } from '../../api/dayDetails';
import { saveHistory } from '../../services/search/addresses';

/** The Details for a date's Evidence: at once those saved with the history, and then the server's. */
export function useDayDetails(place, history, evidence, now) {
  const { data: details } = useQuery(detailsQuery(place, detailDaysOf(evidence, now)));
  // Not for each `history`: saving a saved copy gives a new one.
  const save = useEffectEvent(() => saveHistory(place, { ...history, details }));
  useEffect(() => {
    if (details && Object.keys(details).length > 0) save();
  }, [details]);
  return mergeDetails(history.details, details);
}
