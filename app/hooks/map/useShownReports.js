import { useMemo } from 'react';
import { reportsOfDay } from '../../../core/map/dayPins.js';
import { placeKey, placeKeyPoint } from '../../../core/place.js';
import { useShownFilter } from '../../context/useMapFilter';
import { useHistoryDay } from '../history/useHistoryDay';
import { useStreetDay } from '../history/useStreetDay';
import { useMapReports } from './useMapReports';

const NONE = [];

const ofDay = (place, stormDay, reports) => ({
  reports,
  range: { from: stormDay, to: stormDay },
  isLoading: false,
  notices: [],
  scope: `${placeKey(place)} ${stormDay}`,
});

/**
 * What the map has to show: an area's day, a history's day `around` its place, or else the filter's
 * reports, as `useMapReports` gives them, with its `states`. `scope` changes whenever the subject does.
 */
export function useShownReports() {
  const filter = useShownFilter();
  const filtered = useMapReports(filter);
  const area = useStreetDay();
  const { place, day } = useHistoryDay() ?? {};
  const dayReports = useMemo(() => day && reportsOfDay(day), [day]);
  if (area) return ofDay(area.place, area.visit.stormDay, area.day?.reports ?? NONE);
  if (day) return { ...ofDay(place, day.stormDay, dayReports), around: placeKeyPoint(place) };
  return { ...filtered, states: filter?.states, scope: JSON.stringify(filter) };
}
