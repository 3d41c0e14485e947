import { useMemo } from 'react';
import { reportsOfDay } from '../../../core/map/dayPins.js';
import { placeKey, placeKeyPoint } from '../../../core/place.js';
import { useShownFilter } from '../../context/useMapFilter';
import { useHistoryDay } from '../history/useHistoryDay';
import { useMapReports } from './useMapReports';

/**
 * What the map has to show: a history's day `around` its place if one is open, and else the
 * filter's reports, as `useMapReports` gives them, with its `states`. `scope` changes whenever the
 * subject does.
 */
export function useShownReports() {
  const filter = useShownFilter();
  const filtered = useMapReports(filter);
  const { place, day } = useHistoryDay() ?? {};
  const dayReports = useMemo(() => day && reportsOfDay(day), [day]);
  if (!day) return { ...filtered, states: filter?.states, scope: JSON.stringify(filter) };
  return {
    reports: dayReports,
    around: placeKeyPoint(place),
    range: { from: day.stormDay, to: day.stormDay },
    isLoading: false,
    notices: [],
    scope: `${placeKey(place)} ${day.stormDay}`,
  };
}
