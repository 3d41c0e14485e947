import { useMemo } from 'react';
import { dayEvidenceOf } from '../../../core/history/evidence.js';
import { dayShown } from '../../../core/search/browsing.js';
import { useBrowsing, usePlace } from '../../context/BrowsingContext';
import { useThisHour } from '../../context/useClock';
import { useVisitHistory } from './useVisitHistory';

/** `{ place, history, day }` while the map shows one DayEvidence of a history, and else null. */
export function useHistoryDay() {
  const place = usePlace();
  // Only then, or the map would be drawn again for each letter of a question.
  const question = useBrowsing((state) => (dayShown(state) ? state.address.question : null));
  const now = useThisHour();
  const visit = useBrowsing((state) => (dayShown(state) === 'point' ? state.visit : null));
  const { history } = useVisitHistory(visit && place, visit);
  return useMemo(() => {
    if (!visit || !history) return null;
    return { place, history, day: dayEvidenceOf(history, question, visit.stormDay, now) };
  }, [place, history, question, visit, now]);
}
