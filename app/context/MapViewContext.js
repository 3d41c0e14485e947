import { useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { OUTER_RING_MI } from '../../core/history/rows.js';
import { FIRST_FILTER, filterForDay, statesReaching } from '../../core/map/filter.js';
import { boundsWithinMiles } from '../../core/mercator.js';
import { placeKey } from '../../core/place.js';
import { boundsOfStates, nearestState } from '../services/stateShapes';
import { usePlace } from './PlaceContext';
import { changeFilter, useMapFilter } from './useMapFilter';

const MapViewContext = createContext(null);

export function MapViewProvider({ children }) {
  const navigation = useNavigation();
  const { place, showPlace } = usePlace();
  const filter = useMapFilter();
  const canvasRef = useRef(null);
  const [historyDay, setHistoryDay] = useState(null);

  const pinKey = place && placeKey(place);

  // A day belongs to its pin, and ends when the pin goes.
  if (historyDay && placeKey(historyDay.place) !== pinKey) setHistoryDay(null);

  const flyTo = (goal) => canvasRef.current?.flyTo(goal);
  const openMap = () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });

  function reach(point) {
    const shown = filter?.states ?? [];
    const states = statesReaching(shown, point.state ?? nearestState(point));
    if (states !== shown) changeFilter({ states });
  }

  // Outside the filter's states, a pin would stand on an empty map that looks like calm weather.
  const reachPlace = useEffectEvent(() => reach(place));
  useEffect(() => void (pinKey && reachPlace()), [pinKey]);

  const mapView = {
    canvasRef,
    historyDay,
    getCenter: () => canvasRef.current.getCenter(),
    flyTo,
    reach,
    closeHistoryDay: () => setHistoryDay(null),

    showDay(day, isPro) {
      const chosen = filterForDay(filter ?? FIRST_FILTER, day, isPro);
      changeFilter(chosen);
      showPlace(null);
      flyTo({ bounds: boundsOfStates(chosen.states) });
      openMap();
    },

    showHistoryDay(day) {
      showPlace(day.place);
      setHistoryDay(day);
      flyTo({ bounds: boundsWithinMiles(day.place, OUTER_RING_MI) });
      openMap();
    },
  };
  return <MapViewContext value={mapView}>{children}</MapViewContext>;
}

/**
 * `showDay({ stormDay, states }, isPro)` and `showHistoryDay({ place, row, coverage })` open the Map on a
 * day. `flyTo` moves it, and `reach(point)` brings the state at a point into its filter.
 */
export const useMapView = () => use(MapViewContext);
