import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FREE_DAYS, isDayFree } from '../../core/plan.js';
import { useVisit } from '../context/HistoryContext';
import { useMapView } from '../context/MapViewContext';
import { usePlan } from '../context/PlanContext';
import { useToday } from './useClock';

// The table starts below the first screenful, so few rows are needed at once.
const FIRST_ROWS = 3;
const ROWS_A_SCREEN = 10;

/** Opens a row's day on the map, and on the way back puts the list where it was. */
export function useHistoryDay({ coverage }, rows, scrollTo) {
  const { visit, changeVisit } = useVisit();
  const { showHistoryDay } = useMapView();
  const { requirePro } = usePlan();
  const today = useToday();
  const [returnTo] = useState(visit.leftAt);
  const scrollY = useRef(null);

  // The way back is taken once. The next opening is a new visit.
  const arrive = useEffectEvent(() => returnTo && changeVisit({ leftAt: null }));
  useEffect(() => void arrive(), []);

  function open(row) {
    const leftAt = { scrollY: scrollY.current ?? 0, rowCount: rows.indexOf(row) + ROWS_A_SCREEN };
    const show = () => {
      changeVisit({ leftAt: { ...leftAt, time: Date.now() } });
      showHistoryDay({ place: visit.place, row, coverage });
    };
    if (isDayFree(row.stormDay, today)) show();
    else requirePro(`The map of a storm more than ${FREE_DAYS} days old needs Pro.`, show);
  }

  return {
    open,
    rowsAtFirst: returnTo?.rowCount ?? FIRST_ROWS,
    noteScroll: (y) => void (scrollY.current = y),
    restoreScroll() {
      if (returnTo && scrollY.current === null) scrollTo(returnTo.scrollY);
    },
  };
}
