import { placeKey } from '../../../core/place.js';
import { useMapView } from '../../context/MapViewContext';
import { useMapFilter } from '../../context/useMapFilter';
import { useMapReports } from './useMapReports';

/**
 * What the map has to show: a history's day if one is open, and else the filter's reports, as
 * `useMapReports` gives them, with its `states`. `scope` changes whenever the subject does.
 */
export function useShownReports() {
  const filter = useMapFilter();
  const filtered = useMapReports(filter);
  const { historyDay } = useMapView();
  if (!historyDay) return { ...filtered, states: filter?.states, scope: JSON.stringify(filter) };
  const { place, row } = historyDay;
  return {
    reports: row.reports,
    range: { from: row.stormDay, to: row.stormDay },
    isLoading: false,
    notices: [],
    scope: `${placeKey(place)} ${row.stormDay}`,
  };
}
