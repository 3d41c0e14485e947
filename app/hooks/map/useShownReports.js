import { placeKey } from '../../../core/place.js';
import { useShownFilter } from '../../context/useMapFilter';
import { useHistoryDay } from '../history/useHistoryDay';
import { useMapReports } from './useMapReports';

const NONE = [];

/**
 * What the map has to show: a history's day if one is open, and else the filter's reports, as
 * `useMapReports` gives them, with its `states`. `scope` changes whenever the subject does.
 */
export function useShownReports() {
  const filter = useShownFilter();
  const filtered = useMapReports(filter);
  const historyDay = useHistoryDay();
  if (!historyDay) return { ...filtered, states: filter?.states, scope: JSON.stringify(filter) };
  const { place, day } = historyDay;
  return {
    reports: day.hail?.reports ?? NONE,
    range: { from: day.stormDay, to: day.stormDay },
    isLoading: false,
    notices: [],
    scope: `${placeKey(place)} ${day.stormDay}`,
  };
}
