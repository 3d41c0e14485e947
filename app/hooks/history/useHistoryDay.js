import { useEffect, useEffectEvent, useState } from 'react';
import { FREE_DAYS, isDayFree } from '../../../core/plan.js';
import { useVisit } from '../../context/HistoryContext';
import { useMapView } from '../../context/MapViewContext';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';

/** Opens a row's day on the map. `returnedFrom` is the storm day that the user is back from. */
export function useHistoryDay({ coverage }) {
  const { visit, changeVisit } = useVisit();
  const { showHistoryDay } = useMapView();
  const { isPro, openPaywall } = usePlan();
  const today = useToday();
  const [returnedFrom] = useState(visit.leftFor);

  const arrive = useEffectEvent(() => returnedFrom && changeVisit({ leftFor: null }));
  useEffect(() => void arrive(), []);

  const isLocked = (row) => !isPro && !isDayFree(row.stormDay, today);

  function open(row) {
    const show = () => {
      changeVisit({ leftFor: row.stormDay });
      showHistoryDay({ place: visit.place, row, coverage });
    };
    if (!isLocked(row)) return show();
    return openPaywall(`The map of a storm more than ${FREE_DAYS} days old needs Pro.`, show);
  }

  return { open, isLocked, returnedFrom };
}
